// Everything that a link reveals: the org's name and contact, and this one delivery. Nothing else may be added lightly.
import { isDeepStrictEqual } from 'node:util';
import { isStale } from '@route-manager/core/standing';
import { isLatestAttempt } from '@route-manager/core/results';
import { lastVisitOf, orderStateOf, stateOf } from '@route-manager/core/stop-state';
import { DAY, toIso } from '@route-manager/core/time';
import { windowOf } from '../orders/queries.js';
import { doingOf, isHeadedFor, isNext } from './driver.js';
import { positionFor } from './position.js';
import { viewShape } from './shapes.js';
import { printedTimes } from './shown-times.js';
import { endingOf } from './summary.js';

export const dayAfter = ({ windowEnd }) => Date.parse(windowEnd) + DAY;

/**
 * A link lasts for its order's window, though an offline phone may have visited by an earlier one. That of a stop that left
 * its route unvisited lasts for the new date too, unless it had expired by then.
 */
export function expiryOf(stop) {
  const own = dayAfter(stop.order);
  const followsOrder = isLatestAttempt(stop) || (stateOf(stop) === 'moved' && Date.parse(stop.updatedAt) < own);
  return followsOrder ? Math.max(own, dayAfter(stop.currentOrder)) : own;
}

/** Every view has every field. A flag that does not apply is false, and anything else null. */
const NOTHING_KNOWN = Object.fromEntries(
  Object.entries(viewShape.shape).map(([field, { type }]) => [field, type === 'boolean' ? false : null]),
);

const unlessSame = (first, present) => (first && !isDeepStrictEqual(first, present) ? first : null);

/** What a customer reads of a visit. `earlierAddress` is where it went, if the order now has another address. */
function visitOf({ outcomeAt, rescheduleReason, handover, missing, order }, { currentOrder }) {
  const ordered = Math.max(order.barcodes.length, missing.length);
  const items = missing.length > 0 ? { delivered: ordered - missing.length, ordered } : null;
  const earlierAddress = unlessSame(order.address, currentOrder.address);
  return { closedAt: outcomeAt, reason: rescheduleReason, handover, items, earlierAddress };
}

/** The view of a stop that this route's van is not going to, or null. */
function offTheRoute(stop, delivery) {
  if (delivery) return { state: 'delivered', promise: stop.promise, ...visitOf(delivery, stop) };
  const ending = endingOf(stop);
  if (ending && ending !== 'missed') return { state: ending };
  if (!ending && orderStateOf(stop) !== 'moved') return null;
  const miss = lastVisitOf(stop);
  const newWindow = ending ? null : windowOf(stop.currentOrder);
  return { state: 'rescheduled', newWindow, ...(miss && visitOf(miss, stop)) };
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
  const earlierAddress = unlessSame(stop.order.address, stop.currentOrder.address);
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
  const { promiseBasis, order } = stop;
  const promise = stateOf(stop) === 'owed' ? null : stop.promise;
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
  return {
    ...NOTHING_KNOWN,
    orgName: org.name,
    timezone: org.timezone,
    contact: org.contact,
    reference,
    destination: { lat, lng, address },
    window,
    firstWindow: unlessSame(stop.firstWindow, window),
    ...news,
  };
}
