// Keeps a sample of the forecasts that are given, and refits each org's ETA model once a day has ended.
import { setImmediate } from 'node:timers/promises';
import { HOUR } from '@route-manager/core/time';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { allOrgs } from '../accounts/orgs.js';
import { CACHED_ROUTES } from '../timelines/index.js';
import { forecastOf, periodOf } from './forecasts.js';
import { saveForecast } from './queries.js';
import { refit } from './refit.js';

export function createLearning(services) {
  const { db, jobs, log, timelines } = services;
  const sampledPeriods = new LRUCache({ max: CACHED_ROUTES });
  const saving = new PQueue({ concurrency: 1 });

  // No request waits for a forecast to be saved. One that is lost, as on a full disk, only leaves less to learn from.
  timelines.overhear((snapshot) => {
    const { id: routeId, orgId, date, dispatchedAt } = snapshot.route;
    const period = periodOf(snapshot.timeline);
    if (!dispatchedAt || period === null || sampledPeriods.get(routeId) === period) return;
    sampledPeriods.set(routeId, period);
    const save = async () => {
      await setImmediate();
      await saveForecast(db, { routeId, period, orgId, date, forecast: JSON.stringify(forecastOf(snapshot)) });
    };
    saving.add(save).catch((error) => log.warn({ err: error }, 'A forecast could not be kept for learning'));
  });

  // Hourly, because midnight comes at a different time for each org, and a late sync at any.
  jobs.every('learning', HOUR, async (signal) => {
    await saving.onIdle();
    for (const org of await allOrgs(db)) {
      try {
        await refit(services, org, signal);
      } catch (error) {
        if (signal.aborted) return;
        log.error({ err: error, orgId: org.id }, "An org's ETA model could not be refitted, and stays as it was");
      }
    }
  });

  return { close: () => saving.onIdle() };
}
