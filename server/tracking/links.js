// Tracking links. A link is `{ stopId, routeId, generation }`, where `routeId` is the route that the stop was last seen on.
import { randomInt } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { inChunks } from '../db/portable.js';
import { setLinkGeneration } from '../record/writes.js';

// Letters and digits only: mail programs leave a trailing dash or underscore out of a link.
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const TOKEN_LENGTH = 32;
const TOKEN = new RegExp(`^[${ALPHABET}]{${TOKEN_LENGTH}}$`);
const CACHED_LINKS = 100_000;

const newToken = () => Array.from({ length: TOKEN_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

const links = (db) =>
  db
    .selectFrom('trackingTokens')
    .innerJoin('stops', 'stops.id', 'trackingTokens.stopId')
    .select(['stopId', 'routeId', 'generation']);

const currentLinks = (db) => links(db).whereRef('generation', '=', 'linkGeneration');

/** Null before dispatch. */
export const linkOfStop = async (db, stopId) =>
  (await currentLinks(db).where('stopId', '=', stopId).executeTakeFirst()) ?? null;

/** The stop's token, unless its org has switched links off. */
export async function openTokenOf(db, stopId) {
  const link = await currentLinks(db)
    .innerJoin('orgs', 'orgs.id', 'stops.orgId')
    .select('token')
    .where('stopId', '=', stopId)
    .where('orgs.trackingLinks', '=', true)
    .executeTakeFirst();
  return link?.token ?? null;
}

export async function issueMissingLinks(trx, route) {
  const linked = new Set((await links(trx).where('routeId', '=', route.id).execute()).map(({ stopId }) => stopId));
  const rows = route.stops.filter(({ id }) => !linked.has(id)).map(({ id }) => ({ token: newToken(), stopId: id }));
  for (const chunk of inChunks(rows)) await trx.insertInto('trackingTokens').values(chunk).execute();
}

/** Whoever has one of the order's links is not its customer any more. Those links end, and each stop gets a new one. */
export async function replaceLinks(trx, orderId) {
  for (const link of await currentLinks(trx).where('orderId', '=', orderId).execute()) {
    const generation = link.generation + 1;
    await setLinkGeneration(trx, link.stopId, generation);
    await trx.insertInto('trackingTokens').values({ token: newToken(), stopId: link.stopId, generation }).execute();
  }
}

/** Gives the function that finds a token's link. A token never changes its stop, so nothing has to clear this cache. */
export function createLinkFinder(db) {
  const known = new LRUCache({ max: CACHED_LINKS });
  return async (token) => {
    if (!known.has(token) && TOKEN.test(token)) {
      known.set(token, await links(db).where('token', '=', token).executeTakeFirst());
    }
    return known.get(token);
  };
}
