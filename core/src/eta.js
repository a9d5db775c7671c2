// When the van will reach each open stop. The server and the phone run the same sum: the server on road times, and the
// phone, while it is offline, on the legs that it was last given. `now` is in epoch milliseconds, a route's `stops` are
// in sequence and each has its `order`, and `fix` is the route's newest GPS point or null.
import { distanceM, straightLineLeg } from './geo.js';
import { checkedInStop, isMistake, isOnRoute } from './stop-state.js';
import { HOUR, MINUTE, SECOND, toIso } from './time.js';
import { upcomingStops, visitedStops } from './upcoming.js';

const STALE_AFTER_MS = 5 * MINUTE;

/** Two points this close are one place, give or take GPS. */
export const SAME_PLACE_M = 50;

/**
 * The arrival at each of `legs`, which are `[{ legSec, serviceSec, opensAt }]`, for a van that sets off at `startAt`.
 * A van that is early waits, and the wait carries forward. A stop's own service comes after its arrival.
 */
export function arrivalTimes(startAt, legs) {
  let leavesAt = startAt;
  return legs.map(({ legSec, serviceSec, opensAt }) => {
    const arrival = Math.max(leavesAt + legSec * SECOND, opensAt);
    leavesAt = arrival + serviceSec * SECOND;
    return arrival;
  });
}

/** When the van can leave a stop that it checked in at. Service that runs over is taken to end now. */
export const freeAt = (checkInAt, serviceSec, now) =>
  Math.max(now, Math.min(now, Date.parse(checkInAt)) + serviceSec * SECOND);

/** True for a stop whose window was moved to after the shift, such as to another day, until that window is near. */
export const isHeldOver = (route, stop, now) =>
  stop.status === 'Pending' &&
  stop.order.windowStart > route.shiftEndAt &&
  Date.parse(stop.order.windowStart) > now + HOUR;

/** The last thing that the driver did at a stop. */
export const lastActionAt = (stop) => stop.checkOutAt ?? stop.outcomeAt ?? stop.checkInAt;

/**
 * What is left of a route: the `current` stop, the `pending` ones in the order that they will be served, and the `place`
 * that the van will drive from at `departAt`. `origin` is the last stop that it `served`, or the depot.
 */
export function roadAhead(route, { now, fix }) {
  const stops = route.stops.filter(isOnRoute);
  const current = checkedInStop(stops) ?? null;
  const visited = visitedStops(stops).filter((stop) => !isMistake(stop));
  const last = current ?? visited.at(-1);
  const origin = last?.order ?? route.depot;
  // An action that a wrong clock dated in the future would otherwise outrank every fix until then.
  const actedSinceFix = fix && last && lastActionAt(last) >= fix.at && Date.parse(lastActionAt(last)) <= now + MINUTE;
  const underWay = Boolean(fix) && !current && !actedSinceFix && distanceM(fix, origin) > SAME_PLACE_M;
  const started = Boolean(route.startedAt || fix || last);
  // Nobody waits at a door until tomorrow, so a held-over stop must not delay the others.
  const pending = upcomingStops(stops).filter((stop) => stop !== current);
  const heldOver = pending.filter((stop) => isHeldOver(route, stop, now));
  heldOver.sort((a, b) => Date.parse(a.order.windowStart) - Date.parse(b.order.windowStart));
  return {
    current,
    pending: [...pending.filter((stop) => !heldOver.includes(stop)), ...heldOver],
    origin,
    served: visited.length,
    place: underWay ? fix : origin,
    underWay,
    departAt: started ? now : Math.max(now, Date.parse(route.departAt)),
  };
}

/** The seconds from `from` to `to`, going by a `known` leg `{ from, legSec }` to the same place where there is one. */
export function legLike(known, from, to) {
  if (known && distanceM(known.from, from) <= SAME_PLACE_M) return known.legSec;
  const { seconds } = straightLineLeg(from, to);
  if (!known) return seconds;
  const knownSeconds = straightLineLeg(known.from, to).seconds;
  // A short leg is mostly parking, so its pace is not carried over to a longer one.
  if (seconds >= knownSeconds) return known.legSec + seconds - knownSeconds;
  return Math.round((known.legSec * seconds) / knownSeconds);
}

/** Each open stop's ETA by its id, from `route.etas` as the server last sent them and what has happened since. */
export function offlineEtas(route, { now, fix }) {
  const { current, pending, place, departAt } = roadAhead(route, { now, fix });
  const given = new Map(route.etas.map((eta) => [eta.stopId, eta]));
  const serviceSec = (stop) => given.get(stop.id)?.serviceSec ?? stop.order.serviceMin * 60;
  const legs = pending.map((stop, i) => ({
    legSec: legLike(given.get(stop.id), i === 0 ? place : pending[i - 1].order, stop.order),
    serviceSec: serviceSec(stop),
    opensAt: Date.parse(stop.order.windowStart),
  }));
  const arrivals = arrivalTimes(current ? freeAt(current.checkInAt, serviceSec(current), now) : departAt, legs);
  const etas = Object.fromEntries(pending.map((stop, i) => [stop.id, toIso(arrivals[i])]));
  return current ? { [current.id]: toIso(now), ...etas } : etas;
}

/** The last moment at which a route's ETAs are not stale. It goes by when the fix was captured, not uploaded. */
export function freshUntil(route, fix) {
  const since = fix?.at ?? route.startedAt;
  return since && !route.finishedAt ? Date.parse(since) + STALE_AFTER_MS : Infinity;
}

export const isStale = (route, { now, fix }) => now > freshUntil(route, fix);
