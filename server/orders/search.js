// Finds orders on any date by part of a word, through each database's index of three characters in a row.
import { LIMITS } from '@route-manager/core/limits';
import { isPostgres } from '../db/portable.js';
import { bareWords } from '../util/fold-text.js';
import { listable, ordersOf } from './queries.js';

const MOST_WORDS = 12;
const MOST_TRIGRAMS = 16;
const SAMPLE = 100;
const isIndexed = (part) => [...part].length >= 3;

/** What an order's text must hold. One or two characters are too few for the index, so they must begin a word. */
function partsOf(q) {
  const words = [...new Set(q.split(/[\s,]+/).map(bareWords))].filter(Boolean).slice(0, MOST_WORDS);
  const parts = words.map((word) => (isIndexed(word) ? word : ` ${word}`));
  return parts.some(isIndexed) ? parts : parts.map((part) => `${part} `);
}

const holdsAll = (column, parts) => (eb) =>
  parts.length > 0 ? eb.and(parts.map((part) => eb(column, 'like', `%${part}%`))) : eb.lit(false);

/** Narrows a query on a few orders, such as one date's, to those that match. */
export const matching = (q) => (query) =>
  query.innerJoin('orderTexts', 'orderTexts.orderId', 'orders.id').where(holdsAll('orderTexts.text', partsOf(q)));

/** SQLite reads the whole list of orders for each trigram, so those of "street" or "example.com" are left out. */
async function rareTrigrams(db, parts) {
  const sample = await db.selectFrom('orderTexts').select('text').orderBy('serial', 'desc').limit(SAMPLE).execute();
  const trigrams = parts.flatMap((part) => [...part].slice(2).map((_, i) => [...part].slice(i, i + 3).join('')));
  const counted = [...new Set(trigrams)]
    .map((trigram) => ({ trigram, count: sample.filter(({ text }) => text.includes(trigram)).length }))
    .sort((a, b) => a.count - b.count);
  return counted
    .filter(({ count }, i) => i === 0 || count < SAMPLE / 4)
    .slice(0, MOST_TRIGRAMS)
    .map(({ trigram }) => trigram);
}

/** Starts a query on the texts that may hold `parts`, the newest first. */
async function candidates(db, parts) {
  if (isPostgres(db)) return db.selectFrom('orderTexts').orderBy('orderTexts.serial', 'desc');
  const phrases = (await rareTrigrams(db, parts)).map((trigram) => `"${trigram}"`);
  return db
    .selectFrom('orderTrigrams')
    .crossJoin('orderTexts')
    .whereRef('orderTexts.serial', '=', 'orderTrigrams.rowid')
    .where('orderTrigrams', 'match', phrases.join(' '))
    .orderBy('orderTrigrams.rowid', 'desc');
}

/** The ids of the orders with just that reference, and then of the other matches, the last entered first. */
export async function searchIds(db, orgId, q) {
  const parts = partsOf(q);
  if (parts.length === 0) return [];
  const idsOf = (query) =>
    query
      .where(listable)
      .select('orders.id')
      .limit(LIMITS.foundOrders + 1)
      .execute();
  const referenced = ordersOf(db, orgId).where('reference', 'in', [q, q.toUpperCase(), `#${q}`]);
  const matches = (await candidates(db, parts))
    .crossJoin('orders')
    .whereRef('orders.id', '=', 'orderTexts.orderId')
    .where('orderTexts.orgId', '=', orgId)
    .where(holdsAll('orderTexts.text', parts));
  const found = await Promise.all([referenced.orderBy('reference').orderBy('windowStart', 'desc'), matches].map(idsOf));
  return [...new Set(found.flat().map(({ id }) => id))];
}
