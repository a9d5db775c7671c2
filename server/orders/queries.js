import { randomUUID } from 'node:crypto';
import { ORDER_DEFAULTS } from '@route-manager/core/schemas/order';
import { isOpen, stateOf } from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { ownedBy } from '../db/owned.js';
import { inChunks } from '../db/portable.js';
import { SEARCHED_FIELDS, searchedText } from '../util/fold-text.js';
import { dayBounds } from '../util/org-time.js';

const insertTexts = (trx, orders) =>
  trx
    .insertInto('orderTexts')
    .values(orders.map((order) => ({ orderId: order.id, orgId: order.orgId, text: searchedText(order) })))
    .execute();

/** Stores orders that `orderInput` has passed and that have coordinates. Gives the rows. */
export async function insertOrders(trx, orgId, orders, now) {
  const fresh = { orgId, needsNewDate: false, cancelledAt: null, createdAt: toIso(now) };
  const rows = orders.map((order) => ({ id: randomUUID(), ...ORDER_DEFAULTS, ...order, ...fresh }));
  for (const chunk of inChunks(rows)) {
    await trx.insertInto('orders').values(chunk).execute();
    await insertTexts(trx, chunk);
  }
  return rows;
}

export const windowOf = (order) => ({ start: order.windowStart, end: order.windowEnd });

export async function setOrder(trx, id, changes) {
  const order = await trx.updateTable('orders').set(changes).where('id', '=', id).returningAll().executeTakeFirst();
  if (SEARCHED_FIELDS.some((field) => field in changes)) {
    await trx.deleteFrom('orderTexts').where('orderId', '=', id).execute();
    await insertTexts(trx, [order]);
  }
  return order;
}

/** Narrows a query on orders to one of the org's dates. */
export function onDate(org, date) {
  const { from, to } = dayBounds(org.timezone, date);
  return (query) => query.where('orders.windowStart', '>=', from).where('orders.windowStart', '<', to);
}

/** A cancelled order is in no list, unless a driver with no signal delivered it all the same. */
export function listable({ or, eb, exists, selectFrom }) {
  const stops = selectFrom('stops').select('stops.id').whereRef('stops.orderId', '=', 'orders.id');
  return or([eb('orders.cancelledAt', 'is', null), exists(stops.where('stops.status', '=', 'Completed'))]);
}

/** One of LISTED_STATES, from an order's row joined to its current stop. */
function listedState(row) {
  const state = row.stopId && stateOf(row);
  if (state === 'delivered' || state === 'owed') return state;
  if (row.needsNewDate) return 'needs_date';
  return state && isOpen(row) ? state : 'unplanned';
}

/** Each with its `state`, the id and status of its current stop, and the van that visited it or else has it. */
export async function ordersWithStops(db, ids) {
  const rows = await ordersAmong(db, ids)
    .leftJoin('stops', (join) => join.onRef('stops.orderId', '=', 'orders.id').on('stops.formerWindow', 'is', null))
    .leftJoin('routes', (join) => join.onRef('routes.id', '=', 'stops.routeId').on('stops.removed', 'is', null))
    .leftJoin('vehicles', (join) =>
      join.on((eb) => eb('vehicles.id', '=', eb.fn.coalesce('stops.vehicleId', 'routes.vehicleId'))),
    )
    .selectAll('orders')
    .select(['stops.id as stopId', 'stops.status', 'stops.removed', 'stops.rescheduleReason'])
    .select('vehicles.name as vehicleName')
    .execute();
  return rows.map((row) => Object.assign(row, { state: listedState(row) }));
}

/** For fields that no search reads. */
export async function setOrders(trx, ids, changes) {
  for (const chunk of inChunks(ids)) await trx.updateTable('orders').set(changes).where('id', 'in', chunk).execute();
}

export const deleteOrderRow = (trx, id) => trx.deleteFrom('orders').where('id', '=', id).execute();

/** A query for one org's orders, for other folders to narrow. */
export const ordersOf = (db, orgId) => ownedBy(db, 'orders', orgId);

/** A query for the orders with these ids. */
export const ordersAmong = (db, ids) => db.selectFrom('orders').where('orders.id', 'in', ids);
