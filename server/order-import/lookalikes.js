// Where a row or an order has no reference, only their details can show that they are one. A row is compared with the
// orders on its date and those that files gave for that date, less the ones that this file's other rows stand for.
import { setImmediate } from 'node:timers/promises';
import { inChunks } from '../db/portable.js';
import { groupBy } from '../util/collections.js';
import { markDuplicate, note } from './duplicates.js';
import { likenessOf, marksOf } from './keys.js';
import { orderIdsOn, ordersById, rowsFor } from './queries.js';

/** A date's spare orders, listed under their likeness and their marks, as they are now and as they were imported. */
async function indexSpareOrders({ db, org, keys }, date, unreferenced) {
  const fromFiles = await rowsFor(db, org.id, date);
  const onDate = await orderIdsOn(db, org, date, { unreferenced });
  const ids = new Set([...fromFiles.map((row) => row.orderId), ...onDate.map(({ id }) => id)]);
  const mayBePinnedByHand = fromFiles.some((row) => row.held);
  const index = new Map();
  for (const some of inChunks([...ids], 200)) {
    for (const origins of groupBy(await ordersById(db, some), ({ id }) => id).values()) {
      if (origins.some(({ key }) => keys.has(key))) continue;
      const [order] = origins;
      const likeness = likenessOf(order);
      const isAwaited = keys.has(`${likeness} 1`);
      const marks = isAwaited ? [] : [marksOf(order), ...origins.map((origin) => origin.marks ?? {})];
      order.wasPinned = origins.some(({ key, held }) => (key ? held : mayBePinnedByHand));
      for (const mark of new Set([likeness, ...marks.flatMap(Object.values)])) {
        if (!index.has(mark)) index.set(mark, []);
        index.get(mark).push(order);
      }
    }
    await setImmediate();
  }
  return index;
}

/** Gives a function that marks a batch's rows which are an order already, and warns of those that may be one. */
export function createLookalikeMatcher(context) {
  const indexes = new Map();
  const claimed = new Set();

  async function finderFor({ date, order }) {
    const name = `${date} ${Boolean(order.reference)}`;
    if (!indexes.has(name)) indexes.set(name, await indexSpareOrders(context, date, Boolean(order.reference)));
    const index = indexes.get(name);
    if (index.size === 0) return null;
    return (mark) => {
      const orders = index.get(mark) ?? [];
      while (claimed.has(orders.at(-1)?.id)) orders.pop();
      return orders.at(-1);
    };
  }

  return async function markLookalikes(rows) {
    for (const row of rows) {
      const find = await finderFor(row);
      if (!find) continue;
      const marks = marksOf(row.order);
      const corrected = [marks.butAddress, marks.butWindow].map(find).find((order) => order?.wasPinned);
      const same = find(likenessOf(row.order)) ?? corrected;
      const similar = find(marks.customer) ?? find(marks.address);
      if (same) {
        claimed.add(same.id);
        markDuplicate(row, same);
      } else if (similar) {
        const other = `${similar.customerName}, ${similar.address}`;
        note(row, 'warning', `This may be an order that is already here (${other}). If so, delete one of the two.`);
      }
    }
  };
}
