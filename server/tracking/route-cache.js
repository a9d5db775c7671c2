// Holds each route's snapshot and its customers' views until the route changes or its minute is up. A change in this
// process drops them before its writer gets a reply, so what is read from here is never outdated.
//
// The steady times that customers see are stored, and a process that moves them says so on the bus:
//   shown { routeId, by }
import { randomUUID } from 'node:crypto';
import { MINUTE, toIso } from '@route-manager/core/time';
import { LRUCache } from 'lru-cache';
import { customerView, expiryOf } from './customer-view.js';
import { saveShownTimes, shownTimesOf } from './queries.js';
import { createRoadLegs } from './road-legs.js';
import { takeSnapshot } from './snapshot.js';
import { steadyTimes } from './steady.js';

const CACHED_ROUTES = 2000;

/** `onChange` is called with the id of each route whose views may have changed. */
export function createRouteCache(services, onChange) {
  const { bus, db, log, now } = services;
  const self = randomUUID();
  const roadLegs = createRoadLegs(services);
  const entries = new LRUCache({ max: CACHED_ROUTES });

  const isCurrent = (entry) => entries.peek(entry.routeId) === entry;
  const isFresh = (entry) => Boolean(entry) && now() < entry.validUntil;

  function drop(routeId) {
    entries.delete(routeId);
    onChange(routeId);
  }

  function dropViews(entry) {
    entry.views = null;
    onChange(entry.routeId);
  }

  /** A failure is the caller's to report, and is not kept. */
  function forgetOnFailure(entry, error) {
    if (isCurrent(entry)) entries.delete(entry.routeId);
    throw error;
  }

  async function load(entry) {
    const snapshot = await takeSnapshot(services, roadLegs, entry.routeId);
    entry.orgId = snapshot?.route.orgId;
    entry.validUntil = snapshot?.validUntil ?? 0;
    snapshot?.refined
      ?.then((refined) => {
        entry.snapshot = Promise.resolve(refined);
        if (isCurrent(entry)) dropViews(entry);
      })
      .catch((error) => log.error({ err: error }, 'ETAs could not be refined'));
    return snapshot;
  }

  function entryFor(routeId) {
    const known = entries.get(routeId);
    if (isFresh(known)) return known;
    const entry = { routeId, orgId: null, validUntil: now() + MINUTE, views: null, hasSaved: false };
    entry.snapshot = load(entry).catch((error) => forgetOnFailure(entry, error));
    entries.set(routeId, entry);
    // Whoever finds that the minute is up first does so for the open pages too.
    if (known) onChange(routeId);
    return entry;
  }

  async function settleShownTimes(entry, { route, arrivals, asOf, refined }) {
    if (arrivals.size === 0) return {};
    const before = await shownTimesOf(db, route.id);
    const shown = {};
    for (const { id, order } of route.stops) {
      if (arrivals.has(id)) shown[id] = steadyTimes(before[id], arrivals.get(id), { ...order, now: asOf });
    }
    const moved = Object.keys(shown).some((id) => shown[id] !== before[id]);
    // One save for each snapshot: two processes that disagree, say with one's router down, must not answer each other forever.
    if (moved && !refined && !entry.hasSaved && isCurrent(entry)) {
      entry.hasSaved = true;
      await saveShownTimes(db, route.id, shown, toIso(asOf));
      bus.publish('shown', { routeId: route.id, by: self });
    }
    return shown;
  }

  async function buildViews(entry) {
    const snapshot = await entry.snapshot;
    if (!snapshot) return new Map();
    const shown = await settleShownTimes(entry, snapshot);
    const viewOf = (stop) => ({
      json: JSON.stringify(customerView(snapshot, stop, shown)),
      expiresAt: expiryOf(stop),
      linksOn: snapshot.org.trackingLinks,
    });
    return new Map(snapshot.route.stops.map((stop) => [stop.id, viewOf(stop)]));
  }

  const dropWhere = (test) => [...entries.values()].filter(test).forEach(({ routeId }) => drop(routeId));
  const subscriptions = [
    bus.subscribe('route', ({ routeId }) => drop(routeId)),
    bus.subscribe('fix', ({ routeId }) => drop(routeId)),
    // An entry that is still loading does not know its org yet.
    bus.subscribe('org', ({ orgId }) => dropWhere((entry) => entry.orgId === orgId || !entry.orgId)),
    bus.subscribe('resync', () => dropWhere(() => true)),
    bus.subscribe(
      'shown',
      ({ routeId, by }) => by !== self && entries.has(routeId) && dropViews(entries.peek(routeId)),
    ),
  ];

  return {
    drop,
    isFresh: (routeId) => isFresh(entries.peek(routeId)),
    snapshotOf: (routeId) => entryFor(routeId).snapshot,
    /** Each of the route's stops by id, as `{ json, expiresAt, linksOn }`. */
    viewsOf(routeId) {
      const entry = entryFor(routeId);
      return (entry.views ??= buildViews(entry).catch((error) => forgetOnFailure(entry, error)));
    },
    close: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
