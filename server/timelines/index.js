// Holds each route's snapshot until the route changes or its minute is up. A change in this process drops it before its
// writer gets a reply, so what is read from here is never outdated.
import { MINUTE } from '@route-manager/core/time';
import { LRUCache } from 'lru-cache';
import { createKeptStops } from './kept-stops.js';
import { createLivePace } from './live-pace.js';
import { createModels } from './models.js';
import { createRoadLegs } from './road-legs.js';
import { takeSnapshot } from './snapshot.js';

export const CACHED_ROUTES = 2000;

export function createTimelines({ bus, db, log, maps, now }) {
  const modelFor = createModels({ bus, db });
  const paceOf = createLivePace({ maps, log });
  const roadLegs = createRoadLegs({ maps, log });
  const entries = new LRUCache({ max: CACHED_ROUTES });
  const keptStops = createKeptStops({ db, now }, CACHED_ROUTES);
  const watchers = [];
  const readers = [];

  const notify = (routeId) => watchers.forEach((onChange) => onChange(routeId));
  const isCurrent = (entry) => entries.peek(entry.routeId) === entry;
  // One that was made while the clock was ahead would otherwise hold until the clock got there again.
  const isFresh = (entry) => Boolean(entry) && entry.madeAt <= now() && now() < entry.validUntil;

  function drop(routeId, { keepStops = false } = {}) {
    if (!keepStops) keptStops.forget(routeId);
    entries.delete(routeId);
    notify(routeId);
  }

  async function learnedFor(route) {
    const model = await modelFor(route.orgId);
    return { model, pace: await paceOf(model, route) };
  }

  async function load(entry) {
    const snapshot = await takeSnapshot({ db, now, learnedFor, roadLegs, stopsOf: keptStops.read }, entry.routeId);
    entry.orgId = snapshot?.route.orgId;
    entry.validUntil = snapshot?.validUntil ?? 0;
    if (snapshot) readers.forEach((onTaken) => onTaken(snapshot));
    snapshot?.refined
      ?.then((refined) => {
        entry.snapshot = Promise.resolve(refined);
        if (isCurrent(entry)) notify(entry.routeId);
      })
      .catch((error) => log.error({ err: error }, 'ETAs could not be refined'));
    return snapshot;
  }

  /** The same promise for as long as the snapshot holds. */
  function snapshotOf(routeId) {
    const known = entries.get(routeId);
    if (isFresh(known)) return known.snapshot;
    const entry = { routeId, orgId: null, madeAt: now(), validUntil: now() + MINUTE };
    entry.snapshot = load(entry).catch((error) => {
      // A failure is the caller's to report, and is not kept.
      if (isCurrent(entry)) entries.delete(routeId);
      throw error;
    });
    entries.set(routeId, entry);
    // Whoever finds that the minute is up first does so for the open pages too.
    if (known) notify(routeId);
    return entry.snapshot;
  }

  const dropWhere = (test) => [...entries.values()].filter(test).forEach(({ routeId }) => drop(routeId));
  bus.subscribe('route', ({ routeId }) => drop(routeId));
  bus.subscribe('fix', ({ routeId }) => drop(routeId, { keepStops: true }));
  // An entry that is still loading does not know its org yet.
  bus.subscribe('org', ({ orgId }) => dropWhere((entry) => entry.orgId === orgId || !entry.orgId));
  bus.subscribe('resync', () => {
    keptStops.forgetAll();
    dropWhere(() => true);
  });

  return {
    modelFor,
    snapshotOf,
    drop,
    isFresh: (routeId) => isFresh(entries.peek(routeId)),
    /** True while `snapshotOf` would still give this promise. */
    holds: (routeId, snapshot) => entries.peek(routeId)?.snapshot === snapshot,
    /** `onChange` is called with the id of each route whose snapshot may have changed. */
    watch: (onChange) => void watchers.push(onChange),
    /** `onTaken` is called with each new snapshot, and so sees every forecast that anybody is given. */
    overhear: (onTaken) => void readers.push(onTaken),
  };
}
