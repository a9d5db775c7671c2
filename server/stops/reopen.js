import { randomUUID } from 'node:crypto';
import { isOnRoute, UNTOUCHED } from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { change } from '../change.js';
import { findOwned } from '../db/owned.js';
import { followStatus } from './order-after-outcome.js';
import { setStop, stopRows } from './queries.js';
import { hasNewDate } from './refusals.js';
import { placeFor, reviseRoute } from './revise.js';

/** Puts a stop back to Pending as a new attempt. The old attempt keeps its events and proof. */
export async function reopenStop(services, planner, id) {
  const routeId = await change(services, planner.orgId, async (trx, touch) => {
    const stop = await findOwned(trx, 'stops', planner.orgId, id);
    if (stop.formerWindow) throw hasNewDate();
    if (stop.status === 'Pending' && stop.removed !== 'postponed') return null;

    const order = await findOwned(trx, 'orders', planner.orgId, stop.orderId);
    const others = (await stopRows(trx, stop.routeId)).filter((other) => other.id !== id);

    const now = services.now();
    const at = toIso(now);
    const attempt = stop.attempt + 1;
    const reopened = await setStop(
      trx,
      id,
      {
        ...UNTOUCHED,
        attempt,
        seq: placeFor(stop, others),
        elsewhere: false,
        removed: stop.removed === 'cancelled' ? stop.removed : null,
        reopenedAt: at,
        reopenedFrom: stop.status,
        revision: stop.revision + 1,
      },
      now,
    );
    // A postponed stop's room in the van may since have gone to another order.
    if (!isOnRoute(stop)) await services.plans.requireRoom(trx, stop.routeId);
    const event = { id: randomUUID(), stopId: id, userId: planner.id, type: 'reopen', attempt, at, receivedAt: at };
    await trx.insertInto('stopEvents').values(event).execute();
    await followStatus(trx, touch, reopened, order, now);
    await reviseRoute(trx, stop.routeId, [id]);
    touch(stop.routeId);
    return stop.routeId;
  });
  if (routeId) await services.plans.retime(planner.orgId, routeId);
}
