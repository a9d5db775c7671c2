// Live tracking: drivers' positions in, and ETAs and customers' views out.
import { HOUR } from '@route-manager/core/time';
import { follow } from './follow.js';
import { createLinks } from './links.js';
import { deleteOldBreadcrumbs } from './locations.js';
import { openTokenOf } from './queries.js';
import { etasOf } from './snapshot.js';

export { newestFixes } from './location-queries.js';

export function createTracking(services) {
  const links = createLinks(services);
  services.jobs.every('delete-breadcrumbs', HOUR, (signal) => deleteOldBreadcrumbs(services, signal));

  return {
    links,
    follow: (trx, routeId) => follow(services, trx, routeId),
    viewFor: links.viewFor,
    async etas(routeId) {
      const snapshot = await links.snapshotOf(routeId);
      return snapshot ? etasOf(snapshot, services.now()) : [];
    },
    /** Null before dispatch, and while the org has links switched off. */
    async urlFor(stopId) {
      const token = await openTokenOf(services.db, stopId);
      return token && `${services.publicUrl()}/t/${token}`;
    },
    close: links.close,
  };
}
