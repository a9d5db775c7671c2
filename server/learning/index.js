// Each org's learned ETA model: kept in memory for the live ETA, and refitted by a timed job once a day has ended.
import { NO_HISTORY } from '@route-manager/core/learned';
import { HOUR } from '@route-manager/core/time';
import { LRUCache } from 'lru-cache';
import { createLivePace } from './live-pace.js';
import { allOrgs, findLearned } from './queries.js';
import { refit } from './refit.js';

const CACHED_MODELS = 500;

export function createLearning(services) {
  const { db, bus, jobs, log } = services;
  const paceOf = createLivePace(services);
  const models = new LRUCache({ max: CACHED_MODELS, memoMethod: (orgId) => loadModel(orgId) });
  const modelFor = (orgId) => models.memo(orgId);

  async function loadModel(orgId) {
    try {
      return (await findLearned(db, orgId, ['model']))?.model ?? NO_HISTORY;
    } catch (error) {
      models.delete(orgId);
      throw error;
    }
  }

  const subscriptions = [
    bus.subscribe('model', ({ orgId }) => models.delete(orgId)),
    bus.subscribe('resync', () => models.clear()),
  ];

  // Hourly, because midnight comes at a different time for each org, and a late sync at any.
  jobs.every('learning', HOUR, async (signal) => {
    for (const org of await allOrgs(db)) {
      try {
        await refit(services, org, signal);
      } catch (error) {
        if (signal.aborted) return;
        log.error({ err: error, orgId: org.id }, "An org's ETA model could not be refitted, and stays as it was");
      }
    }
  });

  return {
    modelFor,
    /** `route` has its `depot`, and its `stops` with their orders. */
    paceOf: async (route) => paceOf(await modelFor(route.orgId), route),
    close: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
