// Holds each route's snapshot until the route changes or its minute is up. A change in this process drops it before its
// writer gets a reply, so what is read from here is never outdated.
import { EventEmitter } from 'node:events';
import { NO_HISTORY } from '@route-manager/core/learned';
import { MINUTE, SECOND } from '@route-manager/core/time';
import { LRUCache } from 'lru-cache';
import { createLivePace } from './live-pace.js';
import { findLearned } from './models.js';
import { createRoadLegs } from './road-legs.js';
import { takeSnapshot } from './snapshot.js';

export const CACHED_ROUTES = 2000;

export function createTimelines({ bus, db, log, maps, now }) {
  const paceOf = createLivePace({ maps, log });
  const roadLegs = createRoadLegs({ maps, log });
  const models = new LRUCache({ max: CACHED_ROUTES, memoMethod: loadModel });
  const modelFor = (orgId) => models.memo(orgId);
  const entries = new LRUCache({ max: CACHED_ROUTES });
  // Its events are named by route id.
  const watchers = new EventEmitter().setMaxListeners(0);
  const readers = [];

  async function loadModel(orgId) {
    try {
      return (await findLearned(db, orgId, ['model']))?.model ?? NO_HISTORY;
    } catch (error) {
      models.delete(orgId);
      throw error;
    }
  }

  // `madeAt` is for a clock that has been set back: the entry would otherwise hold until the clock got there again.
  const isFresh = (entry) => Boolean(entry) && entry.madeAt <= now() && now() < entry.validUntil;

  async function load(entry, routeId, knownRoute) {
    const snapshot = await takeSnapshot({ db, now, modelFor, paceOf, roadLegs }, routeId, knownRoute);
    entry.route = snapshot?.route;
    entry.validUntil = snapshot?.validUntil ?? 0;
    if (snapshot) readers.forEach((onTaken) => onTaken(snapshot));
    snapshot?.refined
      ?.then((refined) => {
        entry.snapshot = Promise.resolve(refined);
        watchers.emit(routeId);
      })
      .catch((error) => log.error({ err: error }, 'ETAs could not be refined'));
    return snapshot;
  }

  /** The same promise for as long as the snapshot holds. */
  function snapshotOf(routeId) {
    const known = entries.get(routeId);
    if (isFresh(known) && !known.hasNewFix) return known.snapshot;
    const entry = { madeAt: now(), validUntil: now() + MINUTE, route: null, hasNewFix: false };
    // Most snapshots follow a batch of fixes, which changes no stop, and reading the stops is the dearest part of one.
    entry.snapshot = load(entry, routeId, isFresh(known) ? known.route : null).catch((error) => {
      entry.validUntil = 0;
      throw error;
    });
    entries.set(routeId, entry);
    // Whoever finds that the minute is up first does so for the open pages too.
    if (known && !isFresh(known)) watchers.emit(routeId);
    return entry.snapshot;
  }

  function drop(routeId) {
    entries.delete(routeId);
    watchers.emit(routeId);
  }

  /** Drops what is held for an org, or with no `orgId` for all. An entry that is still loading does not know its org. */
  function dropOrg({ orgId }) {
    if (orgId) models.delete(orgId);
    else models.clear();
    for (const [routeId, { route }] of [...entries]) if (!orgId || !route || route.orgId === orgId) drop(routeId);
  }

  bus.subscribe('route', ({ routeId }) => drop(routeId));
  bus.subscribe('fix', ({ routeId }) => {
    if (entries.has(routeId)) entries.peek(routeId).hasNewFix = true;
    watchers.emit(routeId);
  });
  for (const topic of ['org', 'resync']) bus.subscribe(topic, dropOrg);

  // Time alone changes a snapshot: ETAs slide, and a fix goes stale.
  const clock = setInterval(() => {
    for (const routeId of watchers.eventNames()) if (!isFresh(entries.peek(routeId))) watchers.emit(routeId);
  }, SECOND).unref();

  return {
    modelFor,
    snapshotOf,
    drop,
    /** Calls `onChange` whenever the route's snapshot may have changed. Gives the function that stops it. */
    watch(routeId, onChange) {
      watchers.on(routeId, onChange);
      return () => watchers.off(routeId, onChange);
    },
    /** `onTaken` is called with each new snapshot, and so sees every forecast that anybody is given. */
    overhear: (onTaken) => void readers.push(onTaken),
    close: () => clearInterval(clock),
  };
}
