// Everything that a link reveals: the org's name and contact, and this one delivery. Nothing else may be added lightly.
import { isDeepStrictEqual } from 'node:util';
import { isStale } from '@route-manager/core/standing';
import { isMistake } from '@route-manager/core/stop-state';
import { DAY, toIso } from '@route-manager/core/time';
import { windowOf } from '../orders/queries.js';
import { doingOf, isHeadedFor, isNext } from './driver.js';
import { endingOf, itemsOf, newWindowOf } from './fate.js';
import { positionFor } from './position.js';
import { printedTimes } from './shown-times.js';

export const expiryOf = (stop) => Date.parse(stop.order.windowEnd) + DAY;

const NOTHING_KNOWN = {
  ...{ promise: null, firstPromise: null, newWindow: null },
  ...{ etaAt: null, etaRange: null, stopsAway: null, estimated: false, late: false, overdue: false },
  ...{
    stale: false,
    paused: false,
    heading: false,
    driver: null,
    driverPos: null,
    breakUntil: null,
    lastHeardAt: null,
  },
  ...{ arrivedAt: null, closedAt: null, reason: null, handover: null, items: null },
};

const unlessSame = (first, present) => (first && !isDeepStrictEqual(first, present) ? first : null);

const deliveredBy = (stop) =>
  stop?.status === 'Completed' && { closedAt: stop.outcomeAt, handover: stop.handover, items: itemsOf(stop) };

const missOf = (stop) =>
  stop.status === 'Rescheduled' && !isMistake(stop) && { closedAt: stop.outcomeAt, reason: stop.rescheduleReason };

/** The view of a stop that this route's van is not going to, or null. */
function offTheRoute({ route, asOf }, stop, deliveries) {
  const delivery = deliveredBy(stop) || deliveredBy(deliveries.get(stop.orderId));
  const ending = delivery ? 'delivered' : endingOf(route, stop, asOf);
  if (ending === 'missed') return { state: 'rescheduled', ...missOf(stop) };
  if (ending) return { state: ending, promise: ending === 'delivered' ? stop.promise : null, ...delivery };
  const newWindow = newWindowOf(route, stop, asOf);
  if (!newWindow) return null;
  if (stop.formerWindow) return { state: 'rescheduled', newWindow, ...missOf(stop) };
  const { start: from, end: to } = newWindow;
  return { state: 'scheduled', newWindow, ...(from > toIso(asOf) && { etaAt: from, etaRange: { from, to } }) };
}

// A view is served until the snapshot's `nextTickAt`, so no time in it is earlier than that.
function estimateFor({ arrivals, timeline, nextTickAt }, stop, shown) {
  if (timeline.phase === 'over' && !isMistake(stop)) return { overdue: true };
  if (stop.status === 'CheckedIn') return { etaAt: toIso(nextTickAt), stopsAway: 0 };
  // After a check-in by mistake, nobody can say when the van will come until the planner reopens the stop.
  if (!arrivals.has(stop.id)) return {};
  const { stopsAway, estimated } = arrivals.get(stop.id);
  const earliest = Math.max(nextTickAt, Date.parse(stop.order.windowStart));
  const { etaAt, from, to } = printedTimes(shown[stop.id], earliest);
  return { etaAt: toIso(etaAt), etaRange: { from: toIso(from), to: toIso(to) }, stopsAway, estimated };
}

function stateOf(snapshot, stop, { etaAt }) {
  if (stop.status === 'CheckedIn') return 'arrived';
  if (!snapshot.timeline.started) return 'scheduled';
  return isNext(snapshot, stop, Date.parse(etaAt)) ? 'next' : 'on_the_way';
}

function vanFor(snapshot, stop, state) {
  const { route, track, timeline, asOf } = snapshot;
  // The van at the door of a stop marked `elsewhere` is not this route's.
  if (state === 'scheduled' || stop.elsewhere) return {};
  const driver = doingOf(snapshot, stop);
  return {
    stale: isStale(timeline, asOf),
    paused: track.paused,
    heading: state === 'next' && isHeadedFor(snapshot, stop),
    driver,
    // A driver who forgets to record the outcome must not be followed from that door.
    driverPos: state === 'next' || driver === 'at_door' ? positionFor(snapshot, stop) : null,
    breakUntil: driver === 'on_break' ? toIso(timeline.takingBreak.until) : null,
    lastHeardAt: route.lastHeardAt,
  };
}

function onTheRoute(snapshot, stop, shown) {
  const { promise, promiseBasis, order } = stop;
  const estimate = estimateFor(snapshot, stop, shown);
  const state = stateOf(snapshot, stop, estimate);
  const isAwaited = state !== 'arrived' && !estimate.overdue;
  const view = {
    state,
    promise,
    firstPromise: unlessSame(promiseBasis?.first, promise),
    late: isAwaited && (estimate.etaAt ?? toIso(snapshot.asOf)) > (promise?.end ?? order.windowEnd),
    arrivedAt: state === 'arrived' ? stop.checkInAt : null,
  };
  return Object.assign(view, estimate, vanFor(snapshot, stop, state));
}

/**
 * `shown` holds the steady times of the snapshot's Pending stops, by stop id. `deliveries` holds, by order id, the stops
 * that delivered what this route's earlier attempts did not.
 */
export function customerView(snapshot, stop, { shown, deliveries }) {
  const { org } = snapshot;
  const { lat, lng, address, reference } = stop.order;
  const window = windowOf(stop.order);
  const delivery = {
    orgName: org.name,
    timezone: org.timezone,
    contact: org.contact,
    reference,
    destination: { lat, lng, address },
    window,
    firstWindow: unlessSame(stop.firstWindow, window),
  };
  const news = offTheRoute(snapshot, stop, deliveries) ?? onTheRoute(snapshot, stop, shown);
  return Object.assign(delivery, NOTHING_KNOWN, news);
}
