// A round is what one van really did on one route, and is all that learning reads:
//
//   { date, offsetMin, driverId, count, start: { lat, lng, at },
//     stops: [{ lat, lng, roadSec, serviceMin, windowStart, arrivedAt, leftAt }] }
//
// Stops are in the order driven, out of the `count` that the route held. `at`, `arrivedAt` and `leftAt` are epoch
// milliseconds as the phone recorded them, so a late sync changes nothing. This file decides which of them to believe.
import { describeVisit } from '@route-manager/core/learned-effects';
import { isClosed, isMistake, isOnRoute } from '@route-manager/core/stop-state';
import { MINUTE, SECOND } from '@route-manager/core/time';
import { visitedStops } from '@route-manager/core/upcoming';

// Nobody drives a leg in under a fifth of the router's time: the taps were made somewhere else.
const FASTEST_SHARE = 0.2;
const isTooQuick = (ms, roadSec) => ms < FASTEST_SHARE * roadSec * SECOND;

// A van that could have been early and arrives about when the window opens has waited, for a time that nobody recorded.
const NEAR_OPENING_MS = 5 * MINUTE;

/** The stops that this route's van has been to and closed. */
export const servedStops = (route) => visitedStops(route).filter(isClosed);

/** The `[from, to]` places of each leg that the van has driven. */
export const drivenLegs = (route) =>
  servedStops(route).map((stop, i, served) => [i === 0 ? route.depot : served[i - 1].order, stop.order]);

/** Null when the route began with its first check-in, since nothing then says when the van left. */
function setOffAt({ startedAt, departAt }, firstStop) {
  if (!startedAt || !firstStop || startedAt >= firstStop.checkInAt) return null;
  return Date.parse(startedAt < departAt && departAt < firstStop.checkInAt ? departAt : startedAt);
}

/** A check-out that was only tapped at the next door says less about leaving than the outcome does. */
function leftAt(stop, next, nextRoadSec) {
  const checkOutAt = Date.parse(stop.checkOutAt ?? stop.outcomeAt);
  const overdue = next && isTooQuick(Date.parse(next.checkInAt) - checkOutAt, nextRoadSec);
  return overdue ? Date.parse(stop.outcomeAt) : checkOutAt;
}

/** `route` has its `depot` and its `stops` with their orders. `roadSecs` has the router's time for each of `drivenLegs`. */
export function roundOf(route, roadSecs, offsetMin) {
  const served = servedStops(route);
  return {
    date: route.date,
    offsetMin,
    driverId: route.driverId,
    count: route.stops.filter((stop) => isOnRoute(stop) && !stop.elsewhere && !isMistake(stop)).length,
    start: { ...route.depot, at: setOffAt(route, served[0]) },
    stops: served.map((stop, i) => ({
      lat: stop.order.lat,
      lng: stop.order.lng,
      roadSec: roadSecs[i],
      serviceMin: stop.order.serviceMin,
      windowStart: stop.order.windowStart,
      arrivedAt: Date.parse(stop.checkInAt),
      leftAt: leftAt(stop, served[i + 1], roadSecs[i + 1]),
    })),
  };
}

/** When and from where the van set off for the stop at `index`. */
export function departureFor(round, index) {
  const origin = index === 0 ? round.start : round.stops[index - 1];
  return { origin, at: index === 0 ? origin.at : origin.leftAt };
}

/** False for a stop that was ticked off from afar, as when a driver catches up on several at once. */
export function wasTimedAtTheDoor(round, index) {
  const { at } = departureFor(round, index);
  return at === null || !isTooQuick(round.stops[index].arrivedAt - at, round.stops[index].roadSec);
}

/** Each stop as `{ visit, roadSec, legSec, serviceSec }`. A time that can't be known or believed is null. */
export function timingsOf(round, weeksAgo = 0) {
  const { driverId, offsetMin, count } = round;
  return round.stops.map((stop, index) => {
    const { origin: from, at } = departureFor(round, index);
    const { roadSec, arrivedAt } = stop;
    const opensAt = stop.windowStart ? Date.parse(stop.windowStart) : -Infinity;
    const waited = at + roadSec * SECOND < opensAt && arrivedAt > opensAt - NEAR_OPENING_MS;
    const believed = wasTimedAtTheDoor(round, index);
    const servedFrom = opensAt > arrivedAt && opensAt < stop.leftAt ? opensAt : arrivedAt;
    const first = index === 0;
    return {
      visit: describeVisit({ driverId, at: at ?? arrivedAt, offsetMin, from, stop, index, count, first, weeksAgo }),
      roadSec,
      legSec: believed && at !== null && !waited ? (arrivedAt - at) / SECOND : null,
      serviceSec: believed ? (stop.leftAt - servedFrom) / SECOND : null,
    };
  });
}
