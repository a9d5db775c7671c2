// What makes two rows the same order: a reference on one date, or with no reference, the customer, address, window and
// barcodes. Rows alike in all of those are as many orders as the file lists.
import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { foldText } from '../util/fold-text.js';

const hash = (parts) => createHash('sha256').update(JSON.stringify(parts));
const digest = (...parts) => hash(parts).digest('base64url').slice(0, 22);

export const likenessOf = ({ customerName, address, windowStart, windowEnd, barcodes }) =>
  digest(foldText(customerName), foldText(address), windowStart, windowEnd, barcodes.toSorted());

/** What a row may still share with its order once the file has been corrected. */
export function marksOf({ customerName, address, windowStart, windowEnd, barcodes }) {
  const [customer, door] = [foldText(customerName), foldText(address)];
  const rest = [windowStart, windowEnd, barcodes.toSorted()];
  return {
    butAddress: digest('but address', customer, rest),
    butWindow: digest('but window', customer, door, barcodes.toSorted()),
    customer: digest('customer', customer),
    address: digest('address', door),
  };
}

const COMPARED = ['customerEmail', 'customerPhone', 'serviceMin', 'load', 'needs', 'urgent', 'notes'];

export const sameDetails = (a, b) =>
  likenessOf(a) === likenessOf(b) && COMPARED.every((field) => isDeepStrictEqual(a[field], b[field]));

/** Gives a function that makes each row's key, to be called in the file's order. With no `date`, any date will do. */
export function createKeys() {
  const counts = new Map();
  return (order, date) => {
    if (order.reference) return digest(order.reference, date ?? foldText(order.customerName));
    const likeness = likenessOf(order);
    counts.set(likeness, (counts.get(likeness) ?? 0) + 1);
    return `${likeness} ${counts.get(likeness)}`;
  };
}

/** The id that a row which waits for a pin is to be saved with. It is the same in every import, so the row is saved once. */
export const heldOrderId = (orgId, key) =>
  hash([orgId, key])
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

export const headersKeyOf = (headers) => digest(headers.toSorted());
