// What makes two rows the same order: a reference on one date, or with no reference, the customer, address, window and
// barcodes. Rows alike in all of those are as many orders as the file lists.
import { createHash } from 'node:crypto';
import { foldText } from '../fold-text.js';

const digest = (...parts) => createHash('sha256').update(JSON.stringify(parts)).digest('base64url').slice(0, 22);

const referenceKey = (reference, date) => digest(reference, date);

export const likenessOf = ({ customerName, address, windowStart, windowEnd, barcodes }) =>
  digest(foldText(customerName), foldText(address), windowStart, windowEnd, barcodes.toSorted());

const COMPARED = ['customerEmail', 'serviceMin', 'load', 'urgent', 'notes'];

export const sameDetails = (a, b) =>
  likenessOf(a) === likenessOf(b) && COMPARED.every((field) => a[field] === b[field]);

/** Gives a function that makes each row's key, to be called in the file's order. */
export function createKeys() {
  const counts = new Map();
  return (order, date) => {
    if (order.reference) return referenceKey(order.reference, date);
    const likeness = likenessOf(order);
    counts.set(likeness, (counts.get(likeness) ?? 0) + 1);
    return `${likeness} ${counts.get(likeness)}`;
  };
}
