// What a shop's export has that a list of deliveries lacks: a row for each item, a billing address, and dead orders.
import { foldText } from '../util/fold-text.js';
import { CONTACT, isItemHeader } from './columns.js';
import { readNumber } from './numbers.js';
import { BadCell, quoted } from './refusals.js';

/** `billed` has the texts of the billing columns. They stand in for a missing shipping address, name or contact. */
export function withBilling(texts, billed) {
  const isBilled = Boolean(billed.address) && !texts.address;
  const standsIn = (field) => {
    if (CONTACT.includes(field)) return !texts[field];
    return isBilled || (['customerName', 'lastName'].includes(field) && !texts.customerName && !texts.lastName);
  };
  return { ...texts, isBilled, ...Object.fromEntries(Object.entries(billed).filter(([field]) => standsIn(field))) };
}

/**
 * Makes one row of those with one reference, when each only repeats the order's cells or leaves them blank. Its `items`
 * are the texts of all its rows.
 */
export function mergeItems(rows, columns) {
  const ofOrder = Object.keys(columns).filter(
    (field) => !['barcodes', 'needs'].includes(field) && !isItemHeader(columns[field]),
  );
  const firsts = new Map();
  return rows.filter((row) => {
    const { texts } = row;
    if (!texts?.reference) return true;
    const first = firsts.get(texts.reference);
    if (!first) return firsts.set(texts.reference, Object.assign(row, { items: [{ ...texts }] }));
    if (ofOrder.some((field) => texts[field] && first.texts[field] && texts[field] !== first.texts[field])) return true;
    for (const [field, text] of Object.entries(texts)) first.texts[field] ||= text;
    first.items.push(texts);
    return false;
  });
}

/** The texts of an order with all its items' barcodes and needs and, when the load is an item's column, the sum of those. */
export function withTotals({ texts, items = [] }, { columns, decimalMark }) {
  if (items.length < 2) return texts;
  const all = (field) => items.map((item) => item[field]).filter(Boolean);
  const barcodes = isItemHeader(columns.barcodes) ? all('barcodes') : [...new Set(all('barcodes'))];
  const totals = { ...texts, barcodes: barcodes.join(';'), needs: all('needs').join(';') };
  if (!texts.load || !isItemHeader(columns.load)) return totals;
  let load = 0;
  for (const text of all('load')) {
    try {
      load += readNumber(text, decimalMark);
    } catch (error) {
      if (error instanceof BadCell) return { ...totals, load: text };
      throw error;
    }
  }
  return { ...totals, load: load.toFixed(6) };
}

const statusIs = (words, status = '') => words.test(foldText(status).replace(/^wc-/, ''));

/** The field that says that the order was called off, with the reason, or null. */
export function whyCancelled(texts, isShop) {
  if (texts.cancelled && !/^(no?|false|0)$/i.test(texts.cancelled)) {
    return ['cancelled', `is ${quoted(texts.cancelled)}, so the order is skipped as cancelled`];
  }
  const isDead = statusIs(/^(cancell?ed|voided|refunded|trash|(checkout-)?draft)$/, texts.status);
  // In a list of deliveries, a failed one is there to be tried again.
  if (!isDead && !(isShop && statusIs(/^failed$/, texts.status))) return null;
  return ['status', `is ${quoted(texts.status)}, so the order is skipped`];
}

/** The same for an order that the shop has sent out already. */
export function whySent(texts, isShop) {
  const field = ['fulfilment', isShop && 'status'].find((name) => statusIs(/^(fulfilled|completed)$/, texts[name]));
  return field ? [field, `is ${quoted(texts[field])}, so the order is skipped as sent already`] : null;
}
