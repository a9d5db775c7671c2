// Keeps a sample of the forecasts that are given, and refits each org's ETA model once a day has ended.
import { HOUR } from '@route-manager/core/time';
import { allOrgs } from './queries.js';
import { refit } from './refit.js';
import { sampleForecasts } from './sampler.js';

export function createLearning(services) {
  const { db, jobs, log } = services;
  const flushForecasts = sampleForecasts(services);

  // Hourly, because midnight comes at a different time for each org, and a late sync at any.
  jobs.every('learning', HOUR, async (signal) => {
    await flushForecasts();
    for (const org of await allOrgs(db)) {
      try {
        await refit(services, org, signal);
      } catch (error) {
        if (signal.aborted) return;
        log.error({ err: error, orgId: org.id }, "An org's ETA model could not be refitted, and stays as it was");
      }
    }
  });

  return { close: flushForecasts };
}
