// Planning: the optimizer's workers, the optimize runs in progress, and new planned times for routes that are edited.
import { createOptimizer } from '../optimizer/pool.js';
import { retime } from './retime.js';
import { createRuns } from './runs.js';

export function createPlans(services) {
  const { log, record } = services;
  const optimizer = createOptimizer();
  const runs = createRuns(services);
  // The edit has been saved, whatever becomes of the planned times.
  record.follow('mistimed', (orgId, routeId) =>
    retime(services, orgId, routeId).catch((error) => log.error({ err: error, routeId }, 'Retiming failed')),
  );
  return {
    optimizer,
    runs,
    async close() {
      await runs.close();
      await optimizer.close();
    },
  };
}
