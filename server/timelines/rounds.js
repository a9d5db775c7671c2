// A round is what one van really did on one route, and is all that learning reads:
//
//   { date, offsetMin, driverId, count, start: { lat, lng, at }, breaks: [{ from, to }],
//     stops: [{ id, driverId, lat, lng, roadSec, serviceMin, windowStart, promise, arrivedAt, leftAt, fetched }] }
//
// Stops are in the order driven, out of the `count` that the route held. `at`, `arrivedAt` and `leftAt` are epoch
// milliseconds as the phone recorded them, so a late sync changes nothing. `breaks` are those declared, and `fetched`
// marks a stop that was reached by way of another van. A stop with no `driverId` was made by the round's driver.
// `promise` is the one given at dispatch. This file decides which of the times to believe.
import { doorShares, hourOf } from '@route-manager/core/learned';
import { hasOutcome, isAhead, isDriven } from '@route-manager/core/stop-state';
import { MINUTE, SECOND } from '@route-manager/core/time';
import { atOneDoor, visitedStops } from '@route-manager/core/upcoming';
import { inChunks } from '../db/portable.js';
import { sum } from '../util/collections.js';

// Live ETAs share the router, and never wait behind more than this many of a round's legs.
const LEGS_AT_ONCE = 5;

// Nobody drives a leg in under a fifth of the router's time: the taps were made somewhere else.
const FASTEST_SHARE = 0.2;
const isTooQuick = (ms, roadSec) => ms < FASTEST_SHARE * roadSec * SECOND;

// A van that could have been early and arrives about when the window opens has waited, for a time that nobody recorded.
const NEAR_OPENING_MS = 5 * MINUTE;

/**
 * The stops that this route's van has finished, up to the first that follows an outcome which the office recorded, in
 * time or in sequence. Nobody knows where the van went for that one, so the legs and forecasts beyond it can't be judged.
 */
export function servedStops(route) {
  const byOffice = route.stops.filter((stop) => stop.recordedBy);
  const follows = (stop) => byOffice.some(({ seq, checkInAt }) => seq < stop.seq || checkInAt < stop.checkInAt);
  const served = visitedStops(route).filter(hasOutcome);
  return served.some(follows) ? served.slice(0, served.findIndex(follows)) : served;
}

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

/** The stops that followed a collection: by the time that the driver gave, or else the first that needed its parcels. */
const afterCollections = (served, collected) =>
  served.flatMap(({ collectFrom }) => {
    if (!collectFrom) return [];
    const at = collected.find(({ id }) => id === collectFrom.id)?.at;
    return served.find((stop) => (at && stop.checkInAt > at) || stop.collectFrom?.id === collectFrom.id);
  });

/** The round so far of a route that has its `depot`, and its `stops` with their orders. */
export async function readRound(maps, route, offsetMin) {
  const served = servedStops(route);
  const pairs = served.map((stop, i) => [served[i - 1]?.order ?? route.depot, stop.order]);
  const roadSecs = [];
  for (const some of inChunks(pairs, LEGS_AT_ONCE)) roadSecs.push(...(await maps.legs(some)).map((leg) => leg.seconds));
  const fetched = afterCollections(served, route.said.collected);
  return {
    date: route.date,
    offsetMin,
    driverId: route.driverId,
    count: route.stops.filter((stop) => isDriven(stop) || isAhead(stop)).length,
    start: { ...route.depot, at: setOffAt(route, served[0]) },
    breaks: route.said.breaks.flatMap(({ from, endedAt }) =>
      endedAt ? { from: Date.parse(from), to: Date.parse(endedAt) } : [],
    ),
    stops: served.map((stop, i) => ({
      id: stop.id,
      driverId: stop.driverId,
      lat: stop.order.lat,
      lng: stop.order.lng,
      roadSec: roadSecs[i],
      serviceMin: stop.order.serviceMin,
      windowStart: stop.order.windowStart,
      promise: stop.promiseBasis?.renewed ? stop.promiseBasis.first : stop.promise,
      arrivedAt: Date.parse(stop.checkInAt),
      leftAt: leftAt(stop, served[i + 1], roadSecs[i + 1]),
      ...(fetched.includes(stop) && { fetched: true }),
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

const restMs = ({ breaks = [] }, from, to) =>
  sum(breaks, (taken) => Math.max(0, Math.min(to, taken.to) - Math.max(from, taken.from)));

// Stops that are handed over together are stamped in a moment, with all of the time on one of them and no leg between.
function shareServices(timings) {
  for (let first = 0; first < timings.length; first += timings[first].visit.together) {
    const atDoor = timings.slice(first, first + timings[first].visit.together);
    const isKnown = atDoor.every(({ serviceSec }) => serviceSec !== null);
    const totalSec = sum(atDoor, ({ serviceSec, legSec, sameDoor }) => serviceSec + (sameDoor ? legSec : 0));
    for (const timing of atDoor) {
      timing.serviceSec = isKnown ? totalSec / atDoor.length : null;
      if (timing.sameDoor) timing.legSec = null;
    }
  }
  return timings;
}

/**
 * Each stop as `{ visit, sameDoor, roadSec, legSec, serviceSec, restSec }`. A time that can't be known or believed is null. `restSec`
 * is the declared break on the way there or at the door, which is in neither time.
 */
export function timingsOf(round, weeksAgo = 0) {
  const { offsetMin, count } = round;
  const shares = doorShares(round.stops);
  const timings = round.stops.map((stop, index) => {
    const { origin: from, at } = departureFor(round, index);
    const { roadSec, arrivedAt } = stop;
    const opensAt = stop.windowStart ? Date.parse(stop.windowStart) : -Infinity;
    const legRestMs = at === null ? 0 : restMs(round, at, arrivedAt);
    const waited = at + legRestMs + roadSec * SECOND < opensAt && arrivedAt > opensAt - NEAR_OPENING_MS;
    const believed = wasTimedAtTheDoor(round, index);
    // A break that was ended only by the next check-in hides when the van drove on.
    const legMs = arrivedAt - at - legRestMs;
    const isDirect = !stop.fetched && (index === 0 || from.driverId === stop.driverId);
    const isLeg = believed && at !== null && !waited && isDirect && !isTooQuick(legMs, roadSec);
    const servedFrom = opensAt > arrivedAt && opensAt < stop.leftAt ? opensAt : arrivedAt;
    const doorRestMs = restMs(round, servedFrom, stop.leftAt);
    const [driverId, hour] = [stop.driverId ?? round.driverId, hourOf(at ?? arrivedAt, offsetMin)];
    const together = shares[index];
    return {
      visit: { driverId, from, stop, hour, first: index === 0, count, left: count - index, together, weeksAgo },
      sameDoor: together > 1 && atOneDoor(from, stop),
      roadSec,
      legSec: isLeg ? legMs / SECOND : null,
      serviceSec: believed ? (stop.leftAt - servedFrom - doorRestMs) / SECOND : null,
      restSec: (legRestMs + doorRestMs) / SECOND,
    };
  });
  return shareServices(timings);
}
