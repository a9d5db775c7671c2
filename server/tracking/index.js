// Customers' links and promises, and the views behind them.
import { DAY, HOUR, toIso } from '@route-manager/core/time';
import { notesOf } from '../record/change.js';
import { createLinks, issueMissingLinks, replaceLinks } from './links.js';
import { createPromises } from './promises.js';
import { deleteShownTimes, openTokenOf } from './queries.js';

export function createTracking(services) {
  const { config, db, jobs, now, publicUrl, record } = services;
  const promises = createPromises(services);
  const links = createLinks(services, promises);

  record.follow('readdressed', replaceLinks);
  record.follow('route', async (trx, routeId, { route }) => {
    if (await promises.follow(trx, route)) notesOf(trx).afterwards.push(() => promises.give(routeId));
    // A stop that has been through its promise has its link.
    if (route.stops.some((stop) => !stop.promiseBasis)) await issueMissingLinks(trx, routeId);
  });
  jobs.every('delete-shown-times', HOUR, () => deleteShownTimes(db, toIso(now() - config.breadcrumbDays * DAY)));

  return {
    links,
    reviewPromises: promises.review,
    newsFor: links.newsFor,
    viewFor: async (stopId) => (await links.newsFor(stopId))?.view ?? null,
    /** Null before dispatch, and while the org has links switched off. */
    async urlFor(stopId) {
      const token = await openTokenOf(db, stopId);
      return token && `${publicUrl()}/t/${token}`;
    },
    close: links.close,
  };
}
