// What a stop's new status means for its order.
import { currentStopOf, setOrder, windowOf } from '../orders/queries.js';
import { setStop } from './queries.js';
import { dropDraftStop, reviseRoute } from './revise.js';

export const withFlags = (stop, ...flags) => [...new Set([...stop.flags, ...flags])];

/** A delivery can sync after the planner has given its order a new date. It must not go out a second time. */
async function takeBackNewDate(trx, touch, stop, order, now) {
  const next = await currentStopOf(trx, stop.orderId);
  if (next) touch(next.routeId);
  if (next?.dispatched) {
    const flags = withFlags(next, 'already_delivered');
    if (next.status === 'Completed') return setStop(trx, next.id, { flags }, now);
    await setStop(trx, next.id, { flags, removed: 'cancelled', formerWindow: windowOf(order) }, now);
    await reviseRoute(trx, next.routeId, [next.id]);
  } else if (next) {
    await dropDraftStop(trx, next);
  }
  const { start, end } = stop.formerWindow;
  await setOrder(trx, stop.orderId, { windowStart: start, windowEnd: end, needsNewDate: false });
  await setStop(trx, stop.id, { formerWindow: null }, now);
}

export async function followStatus(trx, touch, stop, order, now) {
  const delivered = stop.status === 'Completed';
  if (stop.formerWindow) return delivered && takeBackNewDate(trx, touch, stop, order, now);
  const needsNewDate =
    !order.cancelledAt && !delivered && (stop.status === 'Rescheduled' || stop.removed === 'postponed');
  if (needsNewDate !== order.needsNewDate) await setOrder(trx, order.id, { needsNewDate });
}
