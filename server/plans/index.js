// Planning: the optimizer's workers, the optimize runs in progress, and what other subjects may ask of a plan.
import { createOptimizer } from '../optimizer/pool.js';
import { retime } from './retime.js';
import { createRuns } from './runs.js';

export function createPlans(services) {
  const optimizer = createOptimizer();
  const runs = createRuns(services);
  return {
    optimizer,
    runs,
    retime: (orgId, routeId) => retime(services, orgId, routeId),
    async close() {
      await runs.close();
      await optimizer.close();
    },
  };
}
