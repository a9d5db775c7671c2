// Customers' links and promises, and the views behind them.
import { notesOf } from '../record/change.js';
import { createLinkFinder, issueMissingLinks, linkOfStop, openTokenOf, replaceLinks } from './links.js';
import { createPromises } from './promises.js';
import { summaryOf } from './summary.js';
import { createViews } from './views.js';

export function createTracking(services) {
  const { db, now, publicUrl, record, timelines } = services;
  const promises = createPromises(services);
  const views = createViews(services);

  record.follow('readdressed', replaceLinks);
  record.follow('route', async (trx, routeId, { route }) => {
    if (await promises.follow(trx, route)) notesOf(trx).afterwards.push(() => promises.give(routeId));
    // A stop that has been through its promise has its link.
    if (route.stops.some((stop) => !stop.promiseBasis)) await issueMissingLinks(trx, route);
  });

  return {
    findLink: createLinkFinder(db),
    read: views.read,
    watch: views.watch,
    reviewPromises: promises.review,
    isDueUpdate: promises.isDueUpdate,

    /** What an email needs, which is worth waiting for its promise and for road times. `review` may renew the promise. */
    async latestFor(stopId, { review } = {}) {
      const link = await linkOfStop(db, stopId);
      if (!link) return null;
      await (review ? promises.review : promises.give)(link.routeId);
      const present = await timelines.snapshotOf(link.routeId);
      await present.refined;
      const { snapshot, stop, expiresAt, json } = await views.find(link);
      const summary = summaryOf(stop, snapshot.timeline);
      return { view: JSON.parse(await json()), summary, routeId: stop.routeId, expired: now() >= expiresAt };
    },

    /** Null before dispatch, and while the org has links switched off. */
    async urlFor(stopId) {
      const token = await openTokenOf(db, stopId);
      return token && `${publicUrl()}/t/${token}`;
    },
  };
}
