// The view behind each link. A route's views belong to its snapshot, and go when it does.
import { orderStateOf, stateOf } from '@route-manager/core/stop-state';
import { deliveryOf } from '../record/customer-queries.js';
import { Refusal } from '../util/errors.js';
import { customerView, expiryOf } from './customer-view.js';
import { linkOfStop } from './links.js';
import { shownTimesFor } from './shown-times.js';

export function createViews({ db, log, now, timelines }) {
  const viewsBySnapshot = new WeakMap();

  function deliveryFor(stop) {
    if (stateOf(stop) === 'delivered') return stop;
    return ['moved', 'delivered'].includes(orderStateOf(stop)) ? deliveryOf(db, stop.orderId) : null;
  }

  async function buildViews(snapshot) {
    const shown = await shownTimesFor({ db, log }, snapshot);
    const entryOf = (stop) => {
      let json;
      const write = async () => JSON.stringify(customerView(snapshot, stop, shown, await deliveryFor(stop)));
      return { snapshot, stop, expiresAt: expiryOf(stop), json: async () => (json ??= await write()) };
    };
    return new Map(snapshot.route.stops.map((stop) => [stop.id, entryOf(stop)]));
  }

  function viewsOf(snapshot) {
    if (!viewsBySnapshot.has(snapshot)) {
      const views = buildViews(snapshot);
      viewsBySnapshot.set(snapshot, views);
      // A failure is the caller's to report, and is not kept.
      views.catch(() => viewsBySnapshot.delete(snapshot));
    }
    return viewsBySnapshot.get(snapshot);
  }

  /** `{ snapshot, stop, expiresAt, json() }`, or null for a stop that is gone. It follows one that has changed route. */
  async function find(link) {
    const snapshot = await timelines.snapshotOf(link.routeId);
    const entry = snapshot && (await viewsOf(snapshot)).get(link.stopId);
    if (entry) return entry;
    const latest = await linkOfStop(db, link.stopId);
    if (!latest) return null;
    // Another process put the stop on this route, and its announcement is still on its way.
    if (latest.routeId === snapshot?.route.id) timelines.drop(latest.routeId);
    link.routeId = latest.routeId;
    return find(link);
  }

  /** The view as JSON text. A link that was replaced, or whose org has switched links off, reads as expired too. */
  async function read(link) {
    const entry = await find(link);
    const isOpen = entry?.snapshot.org.trackingLinks && link.generation >= entry.stop.linkGeneration;
    if (!isOpen || now() >= entry.expiresAt) throw new Refusal(410, 'link_expired', 'Link expired.');
    return entry.json();
  }

  /** Calls `onChange` whenever `read` may give something new, until `stop`. */
  function watch(link, onChange) {
    let routeId = link.routeId;
    let unwatch = timelines.watch(routeId, onChange);
    return {
      async read() {
        const json = await read(link);
        if (unwatch && link.routeId !== routeId) {
          unwatch();
          routeId = link.routeId;
          unwatch = timelines.watch(routeId, onChange);
          onChange();
        }
        return json;
      },
      stop() {
        unwatch?.();
        unwatch = null;
      },
    };
  }

  return { find, read, watch };
}
