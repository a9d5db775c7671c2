// Finds the rows that are orders already: imported before, or entered by hand, as a row that waited for a pin is.
import { setImmediate } from 'node:timers/promises';
import { DAY, toIso } from '@route-manager/core/time';
import { groupBy } from '../group-by.js';
import { dateIn } from '../org-time.js';
import { likenessOf, sameDetails } from './keys.js';
import { ordersByKey, ordersByReference, ordersEnteredByHand } from './queries.js';

// References such as 1, 2, 3 come round every day, so one on another date is another order, and only worth a warning.
const NEARBY_DAYS = 7;

export const readyRows = (rows) => rows.filter((row) => row.status === 'ready');

export function note(row, level, message, field = null, column = null) {
  row.problems.push({ level, field, column, message });
}

function markDuplicate(row, existing) {
  if (existing.cancelledAt) note(row, 'warning', 'This order is already here, and has been cancelled.');
  else if (sameDetails(row.order, existing)) note(row, 'notice', 'This order is already here.');
  else note(row, 'warning', 'This order is already here with other details, which an import does not change.');
  row.status = 'duplicate';
  row.order.id = existing.id;
}

/** Marks the rows that were imported before. Inside `change`, this also settles a race between two imports. */
export async function markImported(db, orgId, rows) {
  if (rows.length === 0) return;
  const byKey = new Map(rows.map((row) => [row.key, row]));
  for (const existing of await ordersByKey(db, orgId, [...byKey.keys()]))
    markDuplicate(byKey.get(existing.key), existing);
}

async function markByReference({ db, org, columns }, rows) {
  if (rows.length === 0) return;
  const starts = rows.map((row) => Date.parse(row.order.windowStart));
  const span = {
    from: toIso(Math.min(...starts) - NEARBY_DAYS * DAY),
    to: toIso(Math.max(...starts) + NEARBY_DAYS * DAY),
  };
  const references = rows.map((row) => row.order.reference);
  const byReference = groupBy(await ordersByReference(db, org.id, references, span), (order) => order.reference);
  const dateOf = (order) => dateIn(org.timezone, Date.parse(order.windowStart));
  for (const row of rows) {
    const away = (order) => Math.abs(Date.parse(order.windowStart) - Date.parse(row.order.windowStart));
    const nearby = (byReference.get(row.order.reference) ?? []).filter((order) => away(order) < NEARBY_DAYS * DAY);
    const sameDay = nearby.find((order) => away(order) < 2 * DAY && dateOf(order) === row.date);
    const moved = nearby.find((order) => order.customerName === row.order.customerName);
    if (sameDay) markDuplicate(row, sameDay);
    else if (moved) {
      const message = `This customer has another order with this reference on ${dateOf(moved)}.`;
      note(row, 'warning', message, 'reference', columns.reference);
    }
  }
}

/** Gives a function that marks a batch's rows which match an order that was entered or moved by hand. */
export function createHandMatcher(context) {
  const { db, org } = context;
  const unclaimed = new Map();
  return async function markEnteredByHand(rows) {
    const referenced = rows.filter((row) => row.order.reference);
    await markByReference(context, referenced);
    for (const row of rows.filter(({ order }) => !order.reference)) {
      if (!unclaimed.has(row.date)) {
        unclaimed.set(row.date, groupBy(await ordersEnteredByHand(db, org, row.date), likenessOf));
        await setImmediate();
      }
      const existing = unclaimed.get(row.date).get(likenessOf(row.order))?.pop();
      if (existing) markDuplicate(row, existing);
    }
  };
}
