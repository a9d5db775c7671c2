// Creating, editing and deleting an order, and what each means for its stop.
import { isDeepStrictEqual } from 'node:util';
import { orderInput } from '@route-manager/core/schemas/order';
import { toIso } from '@route-manager/core/time';
import { findOrg } from '../accounts/orgs.js';
import { change } from '../change.js';
import { findOwned } from '../db/owned.js';
import { parseOrRefuse } from '../errors.js';
import { dateIn } from '../org-time.js';
import { setStop } from '../stops/queries.js';
import { dropDraftStop, reviseRoute } from '../stops/revise.js';
import { locateAddresses, rememberPin } from './locate.js';
import { currentStopOf, insertOrders, setOrder, windowOf } from './queries.js';
import { addressNotFound, alreadyDelivered, driverAtStop, orderCancelled } from './refusals.js';

export async function withPlace(services, orgId, fields) {
  if (fields.lat != null || fields.lng != null) return fields;
  const [place] = await locateAddresses(services, orgId, [fields.address]);
  if (!place) throw addressNotFound();
  return { ...fields, ...place };
}

/** Unless the caller says otherwise, coordinates given for an address that the map lacks are a pin to remember. */
const isPin = async ({ maps }, { pinned, address, lat }) => pinned ?? (lat != null && !(await maps.findHouse(address)));

/** Runs `work(trx, order, stop, touch)` on the order and its current stop, then refreshes the route's planned times. */
async function changeOrder(services, orgId, id, work) {
  let routeId;
  const result = await change(services, orgId, async (trx, touch) => {
    const order = await findOwned(trx, 'orders', orgId, id);
    const stop = await currentStopOf(trx, id);
    return work(trx, order, stop, () => touch((routeId = stop.routeId)));
  });
  if (routeId) await services.plans.retime(orgId, routeId);
  return result;
}

export async function createOrder(services, orgId, input) {
  const pinned = await isPin(services, input);
  const { pinned: _asked, ...fields } = await withPlace(services, orgId, input);
  return change(services, orgId, async (trx) => {
    if (pinned) await rememberPin(trx, orgId, fields);
    const [order] = await insertOrders(trx, orgId, [fields], services.now());
    return order;
  });
}

const sameWindow = (a, b) => a.windowStart === b.windowStart && a.windowEnd === b.windowEnd;

async function followEdit({ mail, now }, trx, stop, before, after) {
  if (before.needsNewDate && !after.needsNewDate)
    return setStop(trx, stop.id, { formerWindow: windowOf(before) }, now());
  // What went to a mistyped address never reached the customer.
  if (before.customerEmail !== after.customerEmail) await mail.forget(trx, stop.id);
  if (stop.dispatched && !stop.firstWindow && !sameWindow(before, after)) {
    await setStop(trx, stop.id, { firstWindow: windowOf(before) }, now());
  }
  const { timezone } = await findOrg(trx, before.orgId);
  const leftTheDay = dateIn(timezone, Date.parse(after.windowStart)) !== stop.date;
  return leftTheDay && !stop.dispatched ? dropDraftStop(trx, stop) : reviseRoute(trx, stop.routeId, [stop.id]);
}

export async function editOrder(services, orgId, id, input) {
  const { address } = await findOwned(services.db, 'orders', orgId, id);
  const pinned = await isPin(services, { address, ...input });
  // A new address never keeps the old address's coordinates.
  const lookUp = (input.address ?? address) !== address || input.lat === null || input.lng === null;
  const edits = lookUp ? await withPlace(services, orgId, { address, ...input }) : input;

  return changeOrder(services, orgId, id, async (trx, order, stop, touch) => {
    const fields = parseOrRefuse(orderInput, { ...order, ...(lookUp && { lat: null, lng: null }), ...edits });
    if (pinned) await rememberPin(trx, orgId, fields);
    if (isDeepStrictEqual({ ...order, ...fields }, order)) return order;
    if (order.cancelledAt) throw orderCancelled();
    if (stop?.status === 'Completed') throw alreadyDelivered();
    if (stop?.status === 'CheckedIn' && !stop.removed) throw driverAtStop();

    const edited = await setOrder(trx, id, {
      ...fields,
      needsNewDate: order.needsNewDate && sameWindow(order, fields),
    });
    if (stop) {
      await followEdit(services, trx, stop, order, edited);
      touch();
    }
    return edited;
  });
}

/** An order that a driver may have seen is only cancelled, so that work done on it offline still has a home. */
export const deleteOrder = (services, orgId, id) =>
  changeOrder(services, orgId, id, async (trx, order, stop, touch) => {
    if (order.cancelledAt) return order;
    if (stop?.status === 'Completed') throw alreadyDelivered();
    if (stop?.dispatched) {
      await setStop(trx, stop.id, { removed: 'cancelled' }, services.now());
      await reviseRoute(trx, stop.routeId, [stop.id]);
    } else if (stop) {
      await dropDraftStop(trx, stop);
    }
    if (stop) touch();

    const cancelled = await setOrder(trx, id, { cancelledAt: toIso(services.now()), needsNewDate: false });
    const attempt = await trx.selectFrom('stops').select('id').where('orderId', '=', id).executeTakeFirst();
    if (!attempt) await trx.deleteFrom('orders').where('id', '=', id).execute();
    return cancelled;
  });
