// Holds the customers' views of each route for as long as its snapshot holds.
//
// The steady times that customers see are stored, and a process that moves them says so on the bus:
//   shown { routeId, by }
import { randomUUID } from 'node:crypto';
import { toIso } from '@route-manager/core/time';
import { LRUCache } from 'lru-cache';
import { CACHED_ROUTES } from '../timelines/index.js';
import { customerView, expiryOf } from './customer-view.js';
import { saveShownTimes, shownTimesOf } from './queries.js';
import { steadyTimes } from './steady.js';

/** Gives `viewsOf`. `onChange` is called with the id of each route whose views may have changed. */
export function createViews({ bus, db, log, timelines }, onChange) {
  const self = randomUUID();
  const entries = new LRUCache({ max: CACHED_ROUTES });

  async function settleShownTimes(entry, { route, arrivals, asOf, refined }) {
    if (arrivals.size === 0) return {};
    const before = await shownTimesOf(db, route.id);
    const shown = {};
    for (const { id, order } of route.stops) {
      if (arrivals.has(id)) shown[id] = steadyTimes(before[id], arrivals.get(id), { ...order, now: asOf });
    }
    const moved = Object.keys(shown).some((id) => shown[id] !== before[id]);
    // One save for each snapshot: two processes that disagree, say with one's router down, must not answer each other forever.
    if (moved && !refined && !entry.hasSaved && timelines.holds(route.id, entry.snapshot)) {
      entry.hasSaved = true;
      // A page must still open when the disk is full.
      await saveShownTimes(db, route.id, shown, toIso(asOf)).then(
        () => bus.publish('shown', { routeId: route.id, by: self }),
        (error) => log.warn({ err: error }, "Customers' times could not be saved"),
      );
    }
    return shown;
  }

  async function buildViews(entry) {
    try {
      const snapshot = await entry.snapshot;
      if (!snapshot) return new Map();
      const shown = await settleShownTimes(entry, snapshot);
      const viewOf = (stop) => ({
        json: JSON.stringify(customerView(snapshot, stop, shown)),
        expiresAt: expiryOf(stop),
        linksOn: snapshot.org.trackingLinks,
      });
      return new Map(snapshot.route.stops.map((stop) => [stop.id, viewOf(stop)]));
    } catch (error) {
      entry.views = null;
      throw error;
    }
  }

  timelines.watch(onChange);
  bus.subscribe('shown', ({ routeId, by }) => {
    if (by === self || !entries.has(routeId)) return;
    entries.peek(routeId).views = null;
    onChange(routeId);
  });

  /** Each of the route's stops by id, as `{ json, expiresAt, linksOn }`. */
  return function viewsOf(routeId) {
    const snapshot = timelines.snapshotOf(routeId);
    if (entries.get(routeId)?.snapshot !== snapshot) entries.set(routeId, { snapshot, views: null, hasSaved: false });
    const entry = entries.peek(routeId);
    return (entry.views ??= buildViews(entry));
  };
}
