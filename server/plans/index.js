// Planning: the optimizer's workers, the optimize runs in progress, new planned times for routes that are edited, and
// each day's end.
import { MINUTE } from '@route-manager/core/time';
import { createOptimizer } from '../optimizer/pool.js';
import { endDays, giveUpOnUnassigned } from './closing.js';
import { retime } from './retime.js';
import { createRuns } from './runs.js';

export function createPlans(services) {
  const { jobs, log, record } = services;
  const optimizer = createOptimizer();
  const runs = createRuns(services);
  // The edit has been saved, whatever becomes of the planned times.
  record.follow('mistimed', (orgId, routeId, [editedId]) =>
    retime(services, orgId, routeId, { editedId }).catch((error) =>
      log.error({ err: error, routeId }, 'Retiming failed'),
    ),
  );
  record.follow('closed', giveUpOnUnassigned);
  jobs.every('end-days', MINUTE, () => endDays(services));
  return {
    optimizer,
    runs,
    async close() {
      await runs.close();
      await optimizer.close();
    },
  };
}
