// What a stop's new status means for its order.
import { setOrder, windowOf } from '../orders/queries.js';
import { currentStopOf } from './queries.js';
import { asRemoved, dropDraftStop, reviseStop, setStop, touchAttempts, withFlags } from './writes.js';

/** A delivery can sync after the planner has given its order a new date. It must not go out a second time. */
async function takeBackNewDate(trx, stop, order) {
  const next = await currentStopOf(trx, stop.orderId);
  if (next?.dispatched) {
    const flags = withFlags(next, 'already_delivered');
    if (next.status === 'Completed') return setStop(trx, next.id, { flags });
    await reviseStop(trx, next.id, {
      flags,
      ...asRemoved(trx, next, order, 'cancelled'),
      formerWindow: windowOf(order),
    });
  } else if (next) {
    await dropDraftStop(trx, next);
  }
  const { start, end } = stop.formerWindow;
  await setOrder(trx, stop.orderId, { windowStart: start, windowEnd: end, needsNewDate: false });
  await setStop(trx, stop.id, { formerWindow: null });
}

const hasDayEnded = (trx, { routeId }) =>
  trx
    .selectFrom('routes')
    .innerJoin('dayEnds', 'dayEnds.orgId', 'routes.orgId')
    .select('routes.id')
    .where('routes.id', '=', routeId)
    .whereRef('routes.date', '<=', 'dayEnds.date')
    .executeTakeFirst();

/** An open stop is still coming, unless it was taken off its route, or reopened or checked in after its day had ended. */
async function isGivenUp(trx, stop, order) {
  if (stop.status === 'Rescheduled' || stop.removed === 'postponed') return true;
  return (stop.status === 'Pending' || order.needsNewDate) && Boolean(await hasDayEnded(trx, stop));
}

export async function followStatus(trx, stop, order) {
  const delivered = stop.status === 'Completed';
  await touchAttempts(trx, order.id);
  if (stop.formerWindow) return delivered && takeBackNewDate(trx, stop, order);
  const needsNewDate = !order.cancelledAt && !delivered && (await isGivenUp(trx, stop, order));
  if (needsNewDate !== order.needsNewDate) await setOrder(trx, order.id, { needsNewDate });
}
