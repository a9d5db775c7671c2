import { randomUUID } from 'node:crypto';
import { ORDER_DEFAULTS } from '@route-manager/core/schemas/order';
import { toIso } from '@route-manager/core/time';
import { ownedBy } from '../db/owned.js';
import { inChunks } from '../db/portable.js';
import { dayBounds } from '../org-time.js';

/** Stores orders that `orderInput` has passed and that have coordinates. Gives the rows. */
export async function insertOrders(trx, orgId, orders, now) {
  const fresh = { orgId, needsNewDate: false, cancelledAt: null, createdAt: toIso(now) };
  const rows = orders.map((order) => ({ id: randomUUID(), ...ORDER_DEFAULTS, ...order, ...fresh }));
  for (const chunk of inChunks(rows)) await trx.insertInto('orders').values(chunk).execute();
  return rows;
}

export const windowOf = (order) => ({ start: order.windowStart, end: order.windowEnd });

export const setOrder = (trx, id, changes) =>
  trx.updateTable('orders').set(changes).where('id', '=', id).returningAll().executeTakeFirst();

/** Narrows a query on orders to one of the org's dates. */
export function onDate(org, date) {
  const { from, to } = dayBounds(org.timezone, date);
  return (query) => query.where('orders.windowStart', '>=', from).where('orders.windowStart', '<', to);
}

/** The org's orders, each with the id and status of its current stop. */
export const ordersWithStops = (db, orgId) =>
  ownedBy(db, 'orders', orgId)
    .leftJoin('stops', (join) => join.onRef('stops.orderId', '=', 'orders.id').on('stops.formerWindow', 'is', null))
    .selectAll('orders')
    .select(['stops.id as stopId', 'stops.status', 'stops.rescheduleReason']);

export async function setOrders(trx, ids, changes) {
  for (const chunk of inChunks(ids)) await trx.updateTable('orders').set(changes).where('id', 'in', chunk).execute();
}

export const deleteOrderRow = (trx, id) => trx.deleteFrom('orders').where('id', '=', id).execute();
