import { isOnRoute } from '@route-manager/core/stop-state';
import { findOwned } from '../db/owned.js';
import { hasNewDate } from '../record/refusals.js';
import { reopen } from '../record/reopen.js';
import { requireRoom } from './faults.js';

export const reopenStop = ({ record }, planner, id) =>
  record.change(planner.orgId, async (trx, now) => {
    const stop = await findOwned(trx, 'stops', planner.orgId, id);
    if (stop.formerWindow) throw hasNewDate();
    if (stop.status === 'Pending' && stop.removed !== 'postponed') return;
    await reopen(trx, stop, { now, by: planner });
    // A postponed stop's room in the van may since have gone to another order.
    if (!isOnRoute(stop)) await requireRoom(trx, stop.routeId);
  });
