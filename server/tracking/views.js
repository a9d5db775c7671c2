// Holds the customers' views of each route for as long as its snapshot holds.
//
// The steady times that customers see are stored, and a process that moves them says so on the bus:
//   shown { routeId, by }
import { randomUUID } from 'node:crypto';
import { toIso } from '@route-manager/core/time';
import { LRUCache } from 'lru-cache';
import { CACHED_ROUTES } from '../timelines/index.js';
import { customerView, expiryOf } from './customer-view.js';
import { deliveriesOf, saveShownTimes, shownTimesOf } from './queries.js';
import { steadyTimes } from './steady.js';

/** Gives `viewsOf`. `onChange` is called with the id of each route whose views may have changed. */
export function createViews({ bus, db, log, timelines }, onChange) {
  const self = randomUUID();
  const entries = new LRUCache({ max: CACHED_ROUTES });

  async function settleShownTimes(entry, { route, arrivals, asOf, refined }) {
    if (arrivals.size === 0) return {};
    const before = await shownTimesOf(db, route.id);
    const shown = {};
    for (const { id, order, promise } of route.stops.filter((stop) => arrivals.has(stop.id))) {
      const bounds = { now: asOf, windowStart: order.windowStart, windowEnd: promise?.end ?? order.windowEnd };
      shown[id] = steadyTimes(before[id], arrivals.get(id), bounds);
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
      const retried = snapshot.route.stops.filter((stop) => stop.formerWindow).map(({ order }) => order);
      const known = { shown, deliveries: await deliveriesOf(db, retried) };
      const viewOf = (stop) => {
        let json;
        const write = () => (json ??= JSON.stringify(customerView(snapshot, stop, known)));
        return { snapshot, stop, expiresAt: expiryOf(stop), json: write };
      };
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

  /** Each of the route's stops by id, as `{ snapshot, stop, expiresAt, json() }`. */
  return function viewsOf(routeId) {
    const snapshot = timelines.snapshotOf(routeId);
    if (entries.get(routeId)?.snapshot !== snapshot) entries.set(routeId, { snapshot, views: null, hasSaved: false });
    const entry = entries.peek(routeId);
    return (entry.views ??= buildViews(entry));
  };
}
