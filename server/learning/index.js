// Keeps a sample of the forecasts that are given, and refits each org's ETA model once a day has ended.
import { HOUR } from '@route-manager/core/time';
import { LRUCache } from 'lru-cache';
import { CACHED_ROUTES } from '../timelines/index.js';
import { allOrgs, saveForecast } from './queries.js';
import { refit } from './refit.js';
import { periodOf, toldBy } from './told.js';

export function createLearning(services) {
  const { db, jobs, log, timelines } = services;
  const sampled = new LRUCache({ max: CACHED_ROUTES });
  let saving = Promise.resolve();

  // Nobody waits for the write, and a sample that is lost, as on a full disk, only leaves less to learn from.
  timelines.overhear((snapshot) => {
    const { id: routeId, orgId, date, dispatchedAt } = snapshot.route;
    const period = periodOf(snapshot.timeline);
    if (!dispatchedAt || period === null || sampled.get(routeId) === period) return;
    sampled.set(routeId, period);
    saving = saving
      .then(() => saveForecast(db, { routeId, period, orgId, date, told: JSON.stringify(toldBy(snapshot)) }))
      .catch((error) => log.warn({ err: error }, 'A forecast could not be kept for learning'));
  });

  // Hourly, because midnight comes at a different time for each org, and a late sync at any.
  jobs.every('learning', HOUR, async (signal) => {
    await saving;
    for (const org of await allOrgs(db)) {
      try {
        await refit(services, org, signal);
      } catch (error) {
        if (signal.aborted) return;
        log.error({ err: error, orgId: org.id }, "An org's ETA model could not be refitted, and stays as it was");
      }
    }
  });

  return { close: () => saving };
}
