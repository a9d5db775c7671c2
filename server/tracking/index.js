// Customers' links, and the views behind them.
import { DAY, HOUR, toIso } from '@route-manager/core/time';
import { createLinks, issueMissingLinks } from './links.js';
import { deleteShownTimes, openTokenOf } from './queries.js';

export function createTracking(services) {
  const { config, db, jobs, now, publicUrl, record } = services;
  const links = createLinks(services);
  record.follow('route', issueMissingLinks);
  jobs.every('delete-shown-times', HOUR, () => deleteShownTimes(db, toIso(now() - config.breadcrumbDays * DAY)));

  return {
    links,
    viewFor: links.viewFor,
    /** Null before dispatch, and while the org has links switched off. */
    async urlFor(stopId) {
      const token = await openTokenOf(db, stopId);
      return token && `${publicUrl()}/t/${token}`;
    },
    close: links.close,
  };
}
