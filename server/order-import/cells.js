// Readers for the cells that hold codes and keywords.
import { splitCodes } from '@route-manager/core/schemas/order';
import { foldText } from '../util/fold-text.js';
import { BadCell, quoted } from './refusals.js';

/** What exports write where there is no value. */
export const isNothing = (text) => /^(?:|-+|—|n\/a|#n\/a|null|none|nan|\\n)$/i.test(text);

/** A value with full-width characters made plain, and without the ".0" that some exports give every whole number. */
export const plainValue = (text) => text.normalize('NFKC').replace(/^([1-9]\d*)\.0$/, '$1');

/** Without the `="…"` or apostrophe that stops a spreadsheet from treating it as a number. */
export const unguarded = (text) => text.replace(/^="(.*)"$|^'(.*)$/s, '$1$2');

/** A reference or barcode. */
export function readCode(text) {
  const [damaged] = text.match(/(?<![\w.-])\d(?:[.,]\d{1,20})?e\+\d{1,3}\b/i) ?? [];
  if (damaged) {
    const remedy = 'Format the column as text and enter it again';
    throw new BadCell(`is ${quoted(damaged)}: the spreadsheet made it a number and dropped digits. ${remedy}`);
  }
  return unguarded(text);
}

export const readBarcodes = (text) => splitCodes(readCode(text));

const meanings = (groups) => {
  const known = new Map(groups.flatMap(([words, meaning]) => words.split(', ').map((word) => [word, meaning])));
  return (text) => known.get(foldText(text));
};

/** True, false, or undefined for a word that is not known. */
export const isUrgent = meanings([
  ['c, h, critical, high, highest, urgent, asap, yes, y, true, t, 1, x, oui, vrai, haute, ja, wahr, si, alta', true],
  ['m, l, medium, low, lowest, normal, standard, no, n, false, f, 0, non, faux, basse, nein, falsch', false],
]);

/** True, false, or undefined for a word that is not known. */
export const isDelivery = meanings([
  ['d, delivery, deliver, drop, dropoff, drop off, drop-off, livraison, entrega, lieferung', true],
  ['p, pickup, pick up, pick-up, collection, collect, enlevement, collecte, recogida, abholung', false],
]);
