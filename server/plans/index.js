// Planning: the optimizer's workers, the optimize runs in progress, and what other subjects may ask of a plan.
import { createOptimizer } from '../optimizer/pool.js';
import { requireRoom } from './problems.js';
import { retime } from './retime.js';
import { createRuns } from './runs.js';

export function createPlans(services) {
  const optimizer = createOptimizer();
  const runs = createRuns(services);
  return {
    optimizer,
    runs,
    requireRoom,
    /** Never throws: the edit that it follows has been saved, whatever becomes of the planned times. */
    retime: (orgId, routeId) =>
      retime(services, orgId, routeId).catch((error) => services.log.error({ err: error, routeId }, 'Retiming failed')),
    async close() {
      await runs.close();
      await optimizer.close();
    },
  };
}
