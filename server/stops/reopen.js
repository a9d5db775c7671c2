import { randomUUID } from 'node:crypto';
import { UNTOUCHED } from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { change } from '../change.js';
import { findOwned } from '../db/owned.js';
import { followStatus } from './order-after-outcome.js';
import { setStop, stopRows } from './queries.js';
import { hasNewDate } from './refusals.js';
import { reviseRoute } from './revise.js';

/** A stop that had left its route goes back to its place, or to the end if another has taken it. */
async function placeFor(trx, stop) {
  const others = (await stopRows(trx, stop.routeId)).filter((other) => other.id !== stop.id);
  return others.some((other) => other.seq === stop.seq && !other.removed) ? others.at(-1).seq + 1 : stop.seq;
}

/** Puts a stop back to Pending as a new attempt. The old attempt keeps its events and proof. */
export async function reopenStop(services, planner, id) {
  const routeId = await change(services, planner.orgId, async (trx, touch) => {
    const stop = await findOwned(trx, 'stops', planner.orgId, id);
    if (stop.formerWindow) throw hasNewDate();
    if (stop.status === 'Pending' && stop.removed !== 'postponed') return null;

    const now = services.now();
    const at = toIso(now);
    const attempt = stop.attempt + 1;
    const reopened = await setStop(
      trx,
      id,
      {
        ...UNTOUCHED,
        attempt,
        seq: await placeFor(trx, stop),
        elsewhere: false,
        removed: stop.removed === 'cancelled' ? stop.removed : null,
        reopenedAt: at,
        reopenedFrom: stop.status,
        revision: stop.revision + 1,
      },
      now,
    );
    const event = { id: randomUUID(), stopId: id, userId: planner.id, type: 'reopen', attempt, at, receivedAt: at };
    await trx.insertInto('stopEvents').values(event).execute();
    await followStatus(trx, touch, reopened, await findOwned(trx, 'orders', planner.orgId, stop.orderId), now);
    await reviseRoute(trx, stop.routeId, [id]);
    touch(stop.routeId);
    return stop.routeId;
  });
  if (routeId) await services.plans.retime(planner.orgId, routeId);
}
