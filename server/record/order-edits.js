// Editing and deleting an order, and what each means for its stop.
import { isDeepStrictEqual } from 'node:util';
import { orderInput } from '@route-manager/core/schemas/order';
import { hasOutcome } from '@route-manager/core/stop-state';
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
import { keepCopies } from './copies.js';
import { currentStopOf } from './queries.js';
import { pastDate } from './refusals.js';
import { asRemoved, dropDraftStop, reviseStop, setStop, touchAttempts } from './writes.js';

/** Makes `work(trx, order, stop, now)`, on an order and its current stop, into work on the order's id. */
export const onOrder = (orgId, work) => async (trx, id, now) =>
  work(trx, await findOwned(trx, 'orders', orgId, id), await currentStopOf(trx, id), now);

const changeOrder = ({ record }, orgId, id, work) =>
  record.change(orgId, (trx, now) => onOrder(orgId, work)(trx, id, now));

const sameWindow = (a, b) => a.windowStart === b.windowStart && a.windowEnd === b.windowEnd;

/** Ends an attempt, so that the order gets a new stop and link when it is planned again. */
function releaseStop(trx, stop, order) {
  if (!stop.dispatched) return dropDraftStop(trx, stop);
  const formerWindow = windowOf(order);
  if (hasOutcome(stop) || stop.removed) return setStop(trx, stop.id, { formerWindow });
  return reviseStop(trx, stop.id, { formerWindow, ...asRemoved(trx, stop, order, 'postponed') });
}

/** A draft holds its own date's orders. A dispatched stop stays while its van can serve it, as after midnight on a night shift. */
const fitsRoute = (stop, { windowStart }, date) =>
  stop.dispatched ? date >= stop.date && windowStart < stop.shiftEndAt : date === stop.date;

function whyLocked(order, stop) {
  if (order.cancelledAt) return orderCancelled();
  if (stop?.status === 'Completed') return alreadyDelivered();
  return stop?.status === 'CheckedIn' && !stop.removed && !order.needsNewDate ? driverAtStop() : null;
}

/** A dispatched order keeps its stop, unless it needed a new date, its new window does not fit, or it `leavesRoute`. */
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

  const { timezone } = await findOrg(trx, order.orgId);
  const [date, dateBefore] = [fields, order].map(({ windowStart }) => dateIn(timezone, Date.parse(windowStart)));
  const isNewWindow = !sameWindow(order, fields);
  const leaves = leavesRoute || (isNewWindow && (order.needsNewDate || (stop && !fitsRoute(stop, fields, date))));
  // A night route's own date is past at midnight, while its van can still serve the stop.
  const needsPlanning = leaves || (date !== dateBefore && !stop?.dispatched);
  if (needsPlanning && date < dateIn(timezone, notesOf(trx).now)) throw pastDate('windowStart');

  if (stop) await keepCopies(trx, trx.selectFrom('stops').where('stops.id', '=', stop.id));
  const edited = await setOrder(trx, order.id, { ...fields, needsNewDate: order.needsNewDate && !isNewWindow });
  await touchAttempts(trx, order.id);
  const isFirstNewWindow = isNewWindow && stop?.dispatched && !stop.firstWindow;
  const isDisplaced = stop?.dispatched && (isNewWindow || order.lat !== fields.lat || order.lng !== fields.lng);
  if (stop && leaves) await releaseStop(trx, stop, order);
  else if (stop) await reviseStop(trx, stop.id, isFirstNewWindow ? { firstWindow: windowOf(order) } : {}, isDisplaced);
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
  if (stop?.dispatched) await reviseStop(trx, stop.id, asRemoved(trx, stop, order, 'cancelled'));
  else if (stop) await dropDraftStop(trx, stop);

  const cancelled = await setOrder(trx, order.id, { cancelledAt: toIso(now), needsNewDate: false });
  await touchAttempts(trx, order.id);
  const attempt = await trx.selectFrom('stops').select('id').where('orderId', '=', order.id).executeTakeFirst();
  if (!attempt) await deleteOrderRow(trx, order.id);
  return cancelled;
}

export const deleteOrder = (services, orgId, id) => changeOrder(services, orgId, id, cancelOrder);
