// Everything that a link reveals: the org's name and contact, and this one delivery. Nothing else may be added lightly.
import { isDeepStrictEqual } from 'node:util';
import { isStale } from '@route-manager/core/standing';
import { lastVisitOf, orderStateOf, stateOf } from '@route-manager/core/stop-state';
import { DAY, toIso } from '@route-manager/core/time';
import { windowOf } from '../orders/queries.js';
import { doingOf, isHeadedFor, isNext } from './driver.js';
import { positionFor } from './position.js';
import { printedTimes } from './shown-times.js';
import { endingOf } from './summary.js';

export const dayAfter = ({ windowEnd }) => Date.parse(windowEnd) + DAY;

/** The link of a stop that left its route unvisited lasts for the order's new date, unless it had expired by then. */
export function expiryOf(stop) {
  const own = dayAfter(stop.order);
  const followsOrder = stateOf(stop) === 'moved' && Date.parse(stop.updatedAt) < own;
  return followsOrder ? Math.max(own, dayAfter(stop.currentOrder)) : own;
}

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
  ...{ arrivedAt: null, closedAt: null, reason: null, handover: null, items: null, earlierAddress: null },
};

const unlessSame = (first, present) => (first && !isDeepStrictEqual(first, present) ? first : null);

/** The address that a visit went to, if the order now has another. */
const earlierAddressOf = (visit, { currentOrder }) => unlessSame(visit.order.address, currentOrder.address);

function delivered(stop, visit) {
  const { outcomeAt, handover, missing, order } = visit;
  const ordered = Math.max(order.barcodes.length, missing.length);
  const items = missing.length > 0 ? { delivered: ordered - missing.length, ordered } : null;
  return { closedAt: outcomeAt, handover, items, earlierAddress: earlierAddressOf(visit, stop) };
}

/** The view of a stop that this route's van is not going to, or null. */
function offTheRoute(stop, delivery) {
  const ending = delivery ? 'delivered' : endingOf(stop);
  if (ending === 'cancelled') return { state: ending };
  if (ending === 'delivered')
    return { state: ending, promise: stop.promise, ...(delivery && delivered(stop, delivery)) };
  if (!ending && orderStateOf(stop) !== 'moved') return null;
  const view = { state: 'rescheduled', newWindow: ending ? null : windowOf(stop.currentOrder) };
  const miss = lastVisitOf(stop);
  if (!miss) return view;
  return {
    ...view,
    closedAt: miss.outcomeAt,
    reason: miss.rescheduleReason,
    earlierAddress: earlierAddressOf(miss, stop),
  };
}

// A view is served until the snapshot's `nextTickAt`, so no time in it is earlier than that.
function estimateFor({ arrivals, timeline, nextTickAt }, stop, shown) {
  if (timeline.phase === 'over') return { overdue: true };
  if (stateOf(stop) === 'at_door') return { etaAt: toIso(nextTickAt), stopsAway: 0 };
  // After a check-in by mistake, nobody can say when the van will come until the planner reopens the stop.
  if (stateOf(stop) === 'owed') return {};
  const { stopsAway, estimated } = arrivals.get(stop.id);
  const earliest = Math.max(nextTickAt, Date.parse(stop.order.windowStart));
  const { etaAt, from, to } = printedTimes(shown[stop.id], earliest);
  return { etaAt: toIso(etaAt), etaRange: { from: toIso(from), to: toIso(to) }, stopsAway, estimated };
}

function stageOf(snapshot, stop, { etaAt }) {
  if (stateOf(stop) === 'at_door') return 'arrived';
  if (stateOf(stop) === 'owed' || !snapshot.timeline.started) return 'scheduled';
  return isNext(snapshot, stop, Date.parse(etaAt)) ? 'next' : 'on_the_way';
}

function vanFor(snapshot, stop, state) {
  const { route, track, timeline, asOf } = snapshot;
  if (state === 'scheduled') return {};
  const earlierAddress = earlierAddressOf(stop, stop);
  // The van that has checked in is another route's, or is not at this customer's door.
  if (state === 'arrived' && (timeline.current !== stop || earlierAddress)) return { earlierAddress };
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
  const state = stageOf(snapshot, stop, estimate);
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

/** `shown` holds the route's shown times. `delivery` is the stop that delivered the order, which may be a later one. */
export function customerView(snapshot, stop, shown, delivery) {
  const { org } = snapshot;
  const news = offTheRoute(stop, delivery) ?? onTheRoute(snapshot, stop, shown);
  // A visit keeps the order as the driver had it. What is still to come goes by the order as it is.
  const { lat, lng, address, reference } =
    delivery?.order ?? (news.state === 'arrived' ? stop.order : stop.currentOrder);
  const window = windowOf(stop.order);
  const booking = {
    orgName: org.name,
    timezone: org.timezone,
    contact: org.contact,
    reference,
    destination: { lat, lng, address },
    window,
    firstWindow: unlessSame(stop.firstWindow, window),
  };
  return Object.assign(booking, NOTHING_KNOWN, news);
}
