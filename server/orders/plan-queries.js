// The orders that planning has yet to deal with.
import { ownedBy } from '../db/owned.js';

/** A query for the orders that open between two instants, each joined to its current stop if it has one. */
export const ordersOpening = (db, orgId, from, to) =>
  ownedBy(db, 'orders', orgId)
    .leftJoin('stops', (join) => join.onRef('stops.orderId', '=', 'orders.id').on('stops.formerWindow', 'is', null))
    .where('orders.windowStart', '>=', from)
    .where('orders.windowStart', '<', to)
    .where('orders.cancelledAt', 'is', null);

/** A query for a date's orders that have no stop and need no new date. The date's hours are as in plans/day.js. */
export const unplannedOrders = (db, orgId, { from, to, night }) =>
  ordersOpening(db, orgId, from, night?.until ?? to)
    .where('orders.needsNewDate', '=', false)
    .where('stops.id', 'is', null)
    .$if(Boolean(night), (query) =>
      query.where((eb) => eb('orders.windowStart', '<', to).or('orders.windowEnd', '<=', night.closeBy)),
    );

export const idsOf = async (orders) => (await orders.select('orders.id').execute()).map(({ id }) => id);

export const countOf = async (orders) =>
  Number((await orders.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst()).count);
