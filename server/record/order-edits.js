// Editing and deleting an order, and what each means for its stop.
import { isDeepStrictEqual } from 'node:util';
import { orderInput } from '@route-manager/core/schemas/order';
import { isClosed } from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { findOrg } from '../accounts/orgs.js';
import { findOwned } from '../db/owned.js';
import { parseOrRefuse } from '../util/errors.js';
import { isPin, withPlace } from '../orders/create.js';
import { rememberPin } from '../orders/locate.js';
import { deleteOrderRow, setOrder, windowOf } from '../orders/queries.js';
import { alreadyDelivered, driverAtStop, orderCancelled } from '../orders/refusals.js';
import { dateIn } from '../util/org-time.js';
import { notesOf } from './change.js';
import { currentStopOf } from './queries.js';
import { dropDraftStop, reviseStop, setStop, touchAttempts } from './writes.js';

/** Runs `work(trx, order, stop, now)` on the order and its current stop. */
const changeOrder = ({ record }, orgId, id, work) =>
  record.change(orgId, async (trx, now) =>
    work(trx, await findOwned(trx, 'orders', orgId, id), await currentStopOf(trx, id), now),
  );

const sameWindow = (a, b) => a.windowStart === b.windowStart && a.windowEnd === b.windowEnd;

/** Ends an attempt, so that the order gets a new stop and link when it is planned again. */
function releaseStop(trx, stop, order) {
  if (!stop.dispatched) return dropDraftStop(trx, stop);
  const formerWindow = windowOf(order);
  if (isClosed(stop) || stop.removed) return setStop(trx, stop.id, { formerWindow });
  return reviseStop(trx, stop.id, { formerWindow, removed: 'postponed' });
}

async function followEdit(trx, stop, before, after) {
  const { timezone } = await findOrg(trx, before.orgId);
  if (!stop.dispatched && dateIn(timezone, Date.parse(after.windowStart)) !== stop.date)
    return dropDraftStop(trx, stop);
  const isFirstNewWindow = stop.dispatched && !stop.firstWindow && !sameWindow(before, after);
  return reviseStop(trx, stop.id, isFirstNewWindow ? { firstWindow: windowOf(before) } : {});
}

function whyLocked(order, stop) {
  if (order.cancelledAt) return orderCancelled();
  if (stop?.status === 'Completed') return alreadyDelivered();
  return stop?.status === 'CheckedIn' && !stop.removed && !order.needsNewDate ? driverAtStop() : null;
}

/** A dispatched order keeps its stop whatever its window becomes, unless it needed a new date or `leavesRoute`. */
export async function applyEdits(trx, order, stop, edits, { leavesRoute = false } = {}) {
  const fields = parseOrRefuse(orderInput, { ...order, ...edits });
  if (isDeepStrictEqual({ ...order, ...fields }, order)) return order;
  if (order.customerEmail !== fields.customerEmail) notesOf(trx).readdressed.add(order.id);
  const refusal = whyLocked(order, stop);
  if (refusal) {
    // A link that went to a stranger can always be ended.
    if (!isDeepStrictEqual({ ...order, ...fields, customerEmail: order.customerEmail }, order)) throw refusal;
    return setOrder(trx, order.id, fields);
  }

  const needsNewDate = order.needsNewDate && sameWindow(order, fields);
  const edited = await setOrder(trx, order.id, { ...fields, needsNewDate });
  await touchAttempts(trx, order.id);
  if (stop && (leavesRoute || needsNewDate !== order.needsNewDate)) await releaseStop(trx, stop, order);
  else if (stop) await followEdit(trx, stop, order, edited);
  return edited;
}

export async function editOrder(services, orgId, id, input) {
  const { address } = await findOwned(services.db, 'orders', orgId, id);
  const pinned = await isPin(services, { address, ...input });
  // A new address never keeps the old address's coordinates.
  const lookUp = (input.address ?? address) !== address || input.lat === null || input.lng === null;
  const edits = lookUp ? { lat: null, lng: null, ...(await withPlace(services, orgId, { address, ...input })) } : input;

  return changeOrder(services, orgId, id, async (trx, order, stop) => {
    const edited = await applyEdits(trx, order, stop, edits);
    if (pinned) await rememberPin(trx, orgId, edited);
    return edited;
  });
}

/** An order that a driver may have seen is only cancelled, so that work done on it offline still has a home. */
export async function cancelOrder(trx, order, stop, now) {
  if (order.cancelledAt) return order;
  if (stop?.status === 'Completed') throw alreadyDelivered();
  if (stop?.dispatched) await reviseStop(trx, stop.id, { removed: 'cancelled' });
  else if (stop) await dropDraftStop(trx, stop);

  const cancelled = await setOrder(trx, order.id, { cancelledAt: toIso(now), needsNewDate: false });
  await touchAttempts(trx, order.id);
  const attempt = await trx.selectFrom('stops').select('id').where('orderId', '=', order.id).executeTakeFirst();
  if (!attempt) await deleteOrderRow(trx, order.id);
  return cancelled;
}

export const deleteOrder = (services, orgId, id) => changeOrder(services, orgId, id, cancelOrder);
