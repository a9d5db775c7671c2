// Tracking links: making them, reading the view behind one, and telling its open pages when that may have changed.
import { randomInt } from 'node:crypto';
import { SECOND } from '@route-manager/core/time';
import { LRUCache } from 'lru-cache';
import { setStop } from '../record/writes.js';
import { fateOf } from './fate.js';
import { insertTokens, linkByToken, linkedStopsOf, routeIdOfStop, stopsWithoutToken } from './queries.js';
import { linkExpired } from './refusals.js';
import { createViews } from './views.js';

// Letters and digits only: mail programs leave a trailing dash or underscore out of a link.
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const TOKEN_LENGTH = 32;
const TOKEN = new RegExp(`^[${ALPHABET}]{${TOKEN_LENGTH}}$`);
const CACHED_LINKS = 100_000;

const newToken = () => Array.from({ length: TOKEN_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export async function issueMissingLinks(trx, routeId) {
  const stops = await stopsWithoutToken(trx, routeId);
  await insertTokens(
    trx,
    stops.map(({ id }) => ({ token: newToken(), stopId: id })),
  );
}

/** Whoever has one of the order's links is not its customer any more. Those links end, and each stop gets a new one. */
export async function replaceLinks(trx, orderId) {
  for (const { stopId, generation } of await linkedStopsOf(trx, orderId)) {
    await setStop(trx, stopId, { linkGeneration: generation + 1 });
    await insertTokens(trx, [{ token: newToken(), stopId, generation: generation + 1 }]);
  }
}

/** A link is `{ stopId, routeId, generation }`, where `routeId` is the route that the stop was last seen on. */
export function createLinks(services, promises) {
  const { db, now, timelines } = services;
  const known = new LRUCache({ max: CACHED_LINKS });
  const watchersByRoute = new Map();
  const notify = (routeId) => watchersByRoute.get(routeId)?.forEach((onChange) => onChange());
  const viewsOf = createViews(services, notify);

  // Time alone changes a view: ETAs slide, and a fix goes stale.
  const clock = setInterval(() => {
    for (const routeId of watchersByRoute.keys()) if (!timelines.isFresh(routeId)) notify(routeId);
  }, SECOND).unref();

  /** Follows a stop that has moved to another route. */
  async function entryOf(link) {
    const entry = (await viewsOf(link.routeId)).get(link.stopId);
    if (entry) return entry;
    const routeId = await routeIdOfStop(db, link.stopId);
    if (!routeId) return null;
    link.routeId = routeId;
    const moved = (await viewsOf(routeId)).get(link.stopId);
    if (moved) return moved;
    // The move was made by another process, whose announcement is still on its way.
    timelines.drop(routeId);
    return entryOf(link);
  }

  /** The view as JSON text. */
  async function read(link) {
    const entry = await entryOf(link);
    const isOpen = entry?.snapshot.org.trackingLinks && link.generation >= entry.stop.linkGeneration;
    if (!isOpen || now() >= entry.expiresAt) throw linkExpired();
    return entry.json();
  }

  function listen(routeId, onChange) {
    const watchers = watchersByRoute.get(routeId) ?? new Set();
    watchersByRoute.set(routeId, watchers.add(onChange));
    return () => watchers.delete(onChange) && watchers.size === 0 && watchersByRoute.delete(routeId);
  }

  return {
    read,

    async find(token) {
      if (known.has(token)) return known.get(token);
      const link = TOKEN.test(token) ? await linkByToken(db, token) : null;
      if (link) known.set(token, link);
      return link ?? null;
    },

    /** Calls `onChange` whenever `read` may give something new, until `stop`. */
    watch(link, onChange) {
      let routeId = link.routeId;
      let unlisten = listen(routeId, onChange);
      return {
        async read() {
          const json = await read(link);
          if (unlisten && link.routeId !== routeId) {
            unlisten();
            routeId = link.routeId;
            unlisten = listen(routeId, onChange);
            onChange();
          }
          return json;
        },
        stop() {
          unlisten?.();
          unlisten = null;
        },
      };
    },

    /** What an email needs, which is worth waiting for its promise and for road times. `review` may renew the promise. */
    async newsFor(stopId, { review } = {}) {
      const routeId = await routeIdOfStop(db, stopId);
      if (!routeId) return null;
      await promises.give(routeId);
      if (review) await promises.review(routeId);
      const present = await timelines.snapshotOf(routeId);
      await present?.refined;
      const entry = await entryOf({ stopId, routeId });
      if (!entry) return null;
      const { snapshot, stop, expiresAt, json } = entry;
      const fate = fateOf(snapshot.route, stop, snapshot.timeline);
      return { view: JSON.parse(json()), fate, routeId: stop.routeId, expired: now() >= expiresAt };
    },

    close: () => clearInterval(clock),
  };
}
