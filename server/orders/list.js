import { onDate, ordersWithStops } from './queries.js';
import { foldText } from './locate.js';

const SEARCHED_ORDERS = 10_000;
const MOST_FOUND = 500;

const searchedText = (order) =>
  foldText([order.reference, order.customerName, order.customerEmail, order.address, ...order.barcodes].join(' '));

/**
 * The orders of a date or those that need a new one, in window order. With neither, the latest of all dates.
 * A search ignores case and accents, which SQLite can't, so it is done here on a bounded number of rows.
 */
export async function listOrders(db, org, { date, needsNewDate, q }) {
  const bounded = Boolean(date || needsNewDate);
  const orders = await ordersWithStops(db, org.id)
    .where((eb) => eb.or([eb('orders.cancelledAt', 'is', null), eb('stops.status', '=', 'Completed')]))
    .$if(Boolean(date), (query) => query.$call(onDate(org, date)))
    .$if(Boolean(needsNewDate), (query) => query.where('orders.needsNewDate', '=', true))
    .$if(bounded, (query) => query.orderBy('orders.windowStart').orderBy('orders.createdAt').orderBy('orders.id'))
    .$if(!bounded, (query) => query.orderBy('orders.windowStart', 'desc').limit(q ? SEARCHED_ORDERS : MOST_FOUND))
    .execute();
  if (!q) return orders;

  const words = foldText(q).split(' ');
  const found = orders.filter((order) => {
    const text = searchedText(order);
    return words.every((word) => text.includes(word));
  });
  return bounded ? found : found.slice(0, MOST_FOUND);
}
