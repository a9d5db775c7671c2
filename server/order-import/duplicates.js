// Finds the rows that are orders already: by the key of a row that was imported before, or by a reference.
import { DAY, toIso } from '@route-manager/core/time';
import { foldText } from '../util/fold-text.js';
import { groupBy } from '../util/collections.js';
import { dateIn } from '../util/org-time.js';
import { sameDetails } from './keys.js';
import { ordersByReference, rowsByKey } from './queries.js';

// References such as 1, 2, 3 come round every day, so one on another date is another order, and only worth a warning.
const NEARBY_DAYS = 7;

export const readyRows = (rows) => rows.filter((row) => row.status === 'ready');

export function note(row, level, message, field = null, column = null) {
  row.problems.push({ level, field, column, message });
}

export function markDuplicate(row, existing) {
  if (existing.cancelledAt) note(row, 'warning', 'This order is already here, and has been cancelled.');
  else if (sameDetails(row.order, existing)) note(row, 'notice', 'This order is already here.');
  else note(row, 'warning', 'This order is already here with other details, which an import does not change.');
  row.status = 'duplicate';
  row.order.id = existing.id;
}

/** Marks the rows that were imported or pinned before. Inside `change`, this also settles a race between two imports. */
export async function markImported(db, orgId, rows) {
  if (rows.length === 0) return;
  const byKey = new Map(rows.map((row) => [row.key, row]));
  for (const { key, held, ...existing } of await rowsByKey(db, orgId, [...byKey.keys()])) {
    if (existing.orgId === orgId) markDuplicate(byKey.get(key), existing);
    else byKey.get(key).wasHeld = held;
  }
}

/** Warns of each row that the file now calls cancelled, when an earlier import has made it an order. */
export async function markCalledOff(db, orgId, rows) {
  const byKey = new Map(rows.filter((row) => row.status === 'skipped' && row.key).map((row) => [row.key, row]));
  if (byKey.size === 0) return;
  for (const { key, id, cancelledAt } of await rowsByKey(db, orgId, [...byKey.keys()])) {
    if (id && !cancelledAt) note(byKey.get(key), 'warning', 'It was imported before. To stop it, delete it in Orders.');
  }
}

/** Marks the rows whose reference is on an order that was entered by hand or came from another row. */
export async function markByReference({ db, org, columns }, rows) {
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
    const isCustomers = (order) => foldText(order.customerName) === foldText(row.order.customerName);
    const nearby = (byReference.get(row.order.reference) ?? []).filter((order) => away(order) < NEARBY_DAYS * DAY);
    const sameDay = nearby.filter((order) => away(order) < 2 * DAY && dateOf(order) === row.date);
    const moved = nearby.find(isCustomers);
    // Yesterday's number 7 may have been moved to today, and is not today's number 7.
    const same =
      sameDay.find((order) => isCustomers(order) || !order.key) ??
      nearby.find((order) => row.wasHeld && !order.key && isCustomers(order));
    const other = moved ?? sameDay[0];
    if (same) markDuplicate(row, same);
    else if (other) {
      const message = `${moved ? 'This' : 'Another'} customer has another order with this reference on ${dateOf(other)}.`;
      note(row, 'warning', message, 'reference', columns.reference);
    }
  }
}
