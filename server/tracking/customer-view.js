// Everything that a link reveals: the org's name and this one delivery. Nothing else may be added to a view lightly.
import { isDeepStrictEqual } from 'node:util';
import { isOffDuty, isStale } from '@route-manager/core/standing';
import { isMistake } from '@route-manager/core/stop-state';
import { DAY, toIso } from '@route-manager/core/time';
import { positionFor } from './position.js';
import { printedTimes } from './steady.js';

export const expiryOf = (stop) => Date.parse(stop.order.windowEnd) + DAY;

/** How a stop ended for its customer, or null while they should still expect the van. */
function endingOf({ route, asOf }, stop) {
  if (stop.status === 'Completed' || stop.flags.includes('already_delivered')) return 'delivered';
  if (stop.removed === 'cancelled') return 'cancelled';
  if (stop.formerWindow || (stop.status === 'Rescheduled' && !isMistake(stop))) return 'rescheduled';
  // Nobody reopened it while the driver was still out, so the van is not coming.
  if (isMistake(stop) && isOffDuty(route, { now: asOf })) return 'rescheduled';
  return stop.removed && stop.status !== 'CheckedIn' ? 'rescheduled' : null;
}

function stateOf({ timeline }, stop) {
  if (stop.status === 'CheckedIn') return 'arrived';
  if (!timeline.started || timeline.heldOver.includes(stop)) return 'scheduled';
  return stop === timeline.next ? 'next' : 'on_the_way';
}

const NO_ESTIMATE = { etaAt: null, etaRange: null, stopsAway: null, estimated: false };
const NO_VAN = { stale: false, paused: false, driverPos: null, breakUntil: null, lastHeardAt: null };

// A view is served until the snapshot's `nextTickAt`, so no time in it is earlier than that.
function estimateFor({ arrivals, timeline, nextTickAt }, stop, shown) {
  if (stop.status === 'CheckedIn') return { ...NO_ESTIMATE, etaAt: toIso(nextTickAt), stopsAway: 0 };
  if (timeline.heldOver.includes(stop)) {
    const { windowStart: from, windowEnd: to } = stop.order;
    return { ...NO_ESTIMATE, etaAt: from, etaRange: { from, to } };
  }
  // After a check-in by mistake, nobody can say when the van will come until the planner reopens the stop.
  if (!arrivals.has(stop.id)) return NO_ESTIMATE;
  const { stopsAway, estimated } = arrivals.get(stop.id);
  const earliest = Math.max(nextTickAt, Date.parse(stop.order.windowStart));
  const { etaAt, from, to } = printedTimes(shown[stop.id], earliest);
  return { etaAt: toIso(etaAt), etaRange: { from: toIso(from), to: toIso(to) }, stopsAway, estimated };
}

function vanFor(snapshot, stop, state) {
  const { route, track, timeline, asOf } = snapshot;
  // The van at the door of a stop marked `elsewhere` is not this route's.
  if (state === 'scheduled' || stop.elsewhere) return NO_VAN;
  return {
    stale: isStale(timeline, asOf),
    paused: track.paused,
    driverPos: state === 'next' || state === 'arrived' ? positionFor(snapshot, stop) : null,
    breakUntil: timeline.phase === 'on_break' ? toIso(timeline.takingBreak.until) : null,
    lastHeardAt: route.lastHeardAt,
  };
}

/** `shown` holds the steady times of the snapshot's Pending stops, by stop id. */
export function customerView(snapshot, stop, shown) {
  const { org, asOf } = snapshot;
  const { lat, lng, address, windowStart, windowEnd } = stop.order;
  const window = { start: windowStart, end: windowEnd };
  const firstWindow = isDeepStrictEqual(stop.firstWindow, window) ? null : stop.firstWindow;
  const delivery = {
    orgName: org.name,
    timezone: org.timezone,
    window,
    firstWindow,
    destination: { lat, lng, address },
  };

  const ending = endingOf(snapshot, stop);
  if (ending) {
    const closedAt =
      stop.status === 'Completed' || (ending === 'rescheduled' && !isMistake(stop)) ? stop.outcomeAt : null;
    return { ...delivery, state: ending, ...NO_ESTIMATE, late: false, ...NO_VAN, closedAt };
  }
  const state = stateOf(snapshot, stop);
  const estimate = estimateFor(snapshot, stop, shown);
  const late = state !== 'arrived' && (estimate.etaAt ?? toIso(asOf)) > window.end;
  return { ...delivery, state, ...estimate, late, ...vanFor(snapshot, stop, state), closedAt: null };
}
