// Lists of orders. Their ids are chosen first, and the orders are then read a few at a time, between other requests.
import { setImmediate } from 'node:timers/promises';
import { LIMITS } from '@route-manager/core/limits';
import { inChunks } from '../db/portable.js';
import { refusal } from '../util/errors.js';
import { listable, onDate, ordersOf, ordersWithStops } from './queries.js';
import { matching, searchIds } from './search.js';

const idsOf = async (query, most) => {
  const orders = await query.where(listable).select('orders.id').limit(most).execute();
  return orders.map(({ id }) => id);
};

async function wholeList(db, org, { date, needsNewDate, q }) {
  const orders = ordersOf(db, org.id)
    .$if(Boolean(date), (query) => query.$call(onDate(org, date)))
    .$if(Boolean(needsNewDate), (query) => query.where('orders.needsNewDate', '=', true))
    .$if(Boolean(q), (query) => query.$call(matching(q)))
    .orderBy('orders.windowStart')
    .orderBy('orders.createdAt')
    .orderBy('orders.id');
  const ids = await idsOf(orders, LIMITS.listedOrders + 1);
  if (ids.length > LIMITS.listedOrders) throw refusal.tooLarge('This list', `${LIMITS.listedOrders} orders`);
  return { ids, more: false };
}

async function latest(db, org, { q }) {
  const newest = ordersOf(db, org.id).orderBy('orders.windowStart', 'desc');
  const ids = await (q ? searchIds(db, org.id, q) : idsOf(newest, LIMITS.foundOrders + 1));
  return { ids: ids.slice(0, LIMITS.foundOrders), more: ids.length > LIMITS.foundOrders };
}

/**
 * The orders of a date or those that need a new one, in window order. With neither, the latest of all dates. Gives
 * `batches` of them as JSON arrays, and whether `more` were left out.
 */
export async function listOrders(db, org, wanted) {
  const { ids, more } = await (wanted.date || wanted.needsNewDate ? wholeList : latest)(db, org, wanted);
  const batches = [];
  for (const some of inChunks(ids)) {
    await setImmediate();
    const byId = new Map((await ordersWithStops(db, some)).map((order) => [order.id, order]));
    if (byId.size > 0) batches.push(JSON.stringify(some.flatMap((id) => byId.get(id) ?? [])));
  }
  return { more, batches };
}
