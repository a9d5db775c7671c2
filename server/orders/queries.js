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

/** The stop of the order's present attempt, if it has been planned. `dispatched` says that a driver may have it. */
export async function currentStopOf(trx, orderId) {
  const stop = await trx
    .selectFrom('stops')
    .innerJoin('routes', 'routes.id', 'stops.routeId')
    .leftJoin('stopDrivers', 'stopDrivers.stopId', 'stops.id')
    .selectAll('stops')
    .select(['routes.date', 'routes.dispatchedAt', 'stopDrivers.driverId as sentTo'])
    .where('orderId', '=', orderId)
    .where('formerWindow', 'is', null)
    .executeTakeFirst();
  return stop && { ...stop, dispatched: Boolean(stop.dispatchedAt ?? stop.sentTo) };
}
