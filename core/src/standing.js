// Where a route stands at one moment, read from recorded facts alone: its phase, where its van is, whose turn it is and
// what lies ahead. The timeline adds the times. `now` is in epoch milliseconds, and `fix` is the route's newest believed
// GPS point, or null.
import { distanceM } from './geo.js';
import { pausesOf } from './pauses.js';
import { AT_DOOR_M, FRESH_MS, OFF_DUTY_MS, SAME_SPOT_M } from './policy.js';
import { dueAt, isWithinDay } from './said.js';
import { checkedInStop, isOnRoute, isRouteFinished, lastActionAt, UNTOUCHED } from './stop-state.js';
import { HOUR, MINUTE, SECOND } from './time.js';
import {
  followingStop,
  headingStop,
  isOutOfSequence,
  passedOverStops,
  upcomingStops,
  visitedDoors,
  visitedStops,
} from './upcoming.js';

export const PHASES = ['not_due', 'waiting', 'under_way', 'on_break', 'over'];

const EARLY_START_MS = 15 * MINUTE;

/** True once the shift's end, the last stop event and the driver's own Start are all two hours past. */
export function isOffDuty(route, { now, switchedOnAt = 0 }) {
  const isLongPast = (instant) => !instant || now - Date.parse(instant) >= OFF_DUTY_MS;
  return (
    isLongPast(route.shiftEndAt) &&
    now - switchedOnAt >= OFF_DUTY_MS &&
    route.stops.every((stop) => stop.elsewhere || stop.recordedBy || isLongPast(lastActionAt(stop)))
  );
}

/**
 * The collections still to make, as `{ id, lat, lng, vehicleId, vehicleName, stops }`. One at the depot has no `vehicleId`.
 * Beginning one of its stops proves one made, unless the parcel turns out to be missing.
 */
export function openCollections({ stops, said, vehicleId }) {
  const handedOver = stops.filter((stop) => stop.collectFrom && isOnRoute(stop));
  const begun = visitedStops({ stops: handedOver, vehicleId }).filter(
    (stop) => stop.rescheduleReason !== 'missing_parcel',
  );
  const made = [...said.collected, ...begun.map((stop) => stop.collectFrom)].map(({ id }) => id);
  const open = new Map();
  for (const stop of handedOver.filter(({ status }) => status === 'Pending')) {
    const { id } = stop.collectFrom;
    if (!made.includes(id)) open.set(id, { ...stop.collectFrom, stops: [...(open.get(id)?.stops ?? []), stop] });
  }
  return [...open.values()];
}

/** Where the van last called, as `{ spot, at }`: at the `last` stop visited, or where it has collected since. */
function lastCalled({ stops, said }, last, counts) {
  const made = said.collected.findLast(({ at }) => counts(at));
  const spot = made && stops.find(({ collectFrom }) => collectFrom?.id === made.id)?.collectFrom;
  if (spot && (!last || (last.outcomeAt && last.outcomeAt <= made.at))) return { spot, at: made.at };
  return last && { spot: last.order, at: lastActionAt(last) };
}

/** A call is anywhere that the van has to go. Service starts on a whole second, as it does in the optimizer. */
export const callAt = (stop) => ({
  kind: 'stop',
  id: stop.id,
  stop,
  lat: stop.order.lat,
  lng: stop.order.lng,
  serviceMin: stop.order.serviceMin,
  opensAt: Math.ceil(Date.parse(stop.order.windowStart) / SECOND) * SECOND,
});

/** Loading parcels takes five minutes, and ten seconds for each stop. */
export const callToCollect = (collection) => ({
  kind: 'collection',
  id: collection.id,
  collection,
  lat: collection.lat,
  lng: collection.lng,
  serviceMin: 5 + collection.stops.length / 6,
  opensAt: -Infinity,
});

/**
 * The van calls on another van before anything but the stop that it is driving to. It calls at the depot before the stop
 * that was planned to follow, and in any case before a door that needs it. That holds even if the driver heads there.
 */
export function callsOf(route) {
  const heading = headingStop(route);
  const calls = upcomingStops(route).flatMap((stop) => (stop.status === 'Pending' ? callAt(stop) : []));
  const passedOver = passedOverStops(route);
  for (const call of calls) call.isPassedOver = passedOver.includes(call.stop);
  for (const fetch of openCollections(route).reverse()) {
    const follows = ({ id, stop }) => id === fetch.beforeStopId || fetch.stops.includes(stop);
    const at = fetch.vehicleId ? 0 : calls.findIndex(follows);
    const soonest = fetch.stops.includes(heading) ? 0 : calls.findIndex(({ id }) => id === heading?.id) + 1;
    calls.splice(Math.max(at, soonest), 0, callToCollect(fetch));
  }
  return calls;
}

// After an out-of-sequence check-in the driver may go on from there or turn back, so nobody is next until they say.
function wasLastVisitExpected(route) {
  const last = visitedDoors(route).at(-1);
  if (!last) return true;
  const visited = visitedStops(route);
  const atThatDoor = visited.slice(visited.indexOf(last));
  const stops = route.stops.map((stop) =>
    atThatDoor.includes(stop) ? { ...stop, ...UNTOUCHED, removed: null } : stop,
  );
  return !isOutOfSequence({ ...route, stops }, last.id);
}

function turnOf(route, [first], heading) {
  if (!first?.stop) return { next: null, soon: [] };
  if (heading) return { next: heading, soon: [heading] };
  const soon = [...new Set([first.stop, followingStop(route)])].filter(Boolean);
  return { next: wasLastVisitExpected(route) ? first.stop : null, soon };
}

/** The longest that the van has stood since half an hour before a planned break's hours, in a pause that ran into them. */
function pausedMs({ from }, seen) {
  const pauses = pausesOf(seen).filter(({ to }) => to > Date.parse(from));
  return Math.max(0, ...pauses.map(({ ms, to }) => Math.min(ms, to - Date.parse(from) + HOUR / 2)));
}

/** The break that the vehicle's plan still owes, less what the driver has taken, declared or not. */
function breaksOf({ said, plannedBreak }, now, seen) {
  const open = said.breaks.find(({ endedAt }) => !endedAt);
  const endOf = ({ from, minutes, endedAt }) =>
    endedAt ? Date.parse(endedAt) : Math.max(now, Math.min(now, Date.parse(from)) + minutes * MINUTE);
  const declaredMs = said.breaks.reduce((sum, taken) => sum + Math.max(0, endOf(taken) - Date.parse(taken.from)), 0);
  const restedMs = Math.max(declaredMs, plannedBreak ? pausedMs(plannedBreak, seen) : 0);
  const owedMs = plannedBreak ? plannedBreak.minutes * MINUTE - restedMs : 0;
  // A break that was ended a few minutes early is not taken up again.
  const isOwed = owedMs > (restedMs > 0 ? 10 * MINUTE : 0);
  const firstStopAt = seen.visited.length > 0 ? Date.parse(seen.visited[0].checkInAt) : null;
  return {
    takingBreak: open ? { from: Date.parse(open.from), until: endOf(open) } : null,
    owedBreak: isOwed
      ? { ms: owedMs, from: Date.parse(plannedBreak.from), until: Date.parse(plannedBreak.until), firstStopAt }
      : null,
    breakAllowanceMs: restedMs + Math.max(0, owedMs),
  };
}

function phaseOf(route, now, { started, takingBreak }) {
  if (now < dueAt(route)) return 'not_due';
  const signsOfLife = [route.dispatchedAt, route.startedAt, route.said.latest?.at];
  const switchedOnAt = Math.max(...signsOfLife.map((at) => (at ? Date.parse(at) : 0)));
  const finished = route.stops.length > 0 && isRouteFinished(route.stops);
  if (finished || isOffDuty(route, { now, switchedOnAt })) return 'over';
  if (!started) return 'waiting';
  return takingBreak ? 'on_break' : 'under_way';
}

/**
 * phase        one of PHASES
 * started      the driver has been heard from within the route's day
 * hasLeft      they have navigated, checked in or collected, or the van is away from the depot. Until then it leaves as planned
 * fix          the fix, unless it is from before the day
 * freshUntil   the last moment at which the route is not stale. It goes by when the fix was captured, not uploaded
 * current      the checked-in stop
 * visited      the stops that the van has been to, `current` included
 * heading      the stop that the driver says they are driving to
 * next         the one Pending stop that is at most one stop away
 * soon         the stops that are due their second email
 * calls        where the van has yet to go, in order
 * lastCall     the last stop visited or collection made, or the depot
 * origin       where the van will drive from, and `enRoute` when that is a fix away from `lastCall`
 * departAt     the earliest that it can, the current stop and any break aside
 */
export function standingOf(route, { now, fix: given = null }) {
  const counts = (at) => now >= dueAt(route) && isWithinDay(route, at);
  const fix = counts(given?.at) ? given : null;
  const current = checkedInStop(route.stops) ?? null;
  const visited = visitedStops(route);
  const last = [current, visited.at(-1)].find((stop) => stop && counts(lastActionAt(stop)));
  const called = lastCalled(route, last, counts);
  const started = Boolean(fix || called) || counts(route.startedAt) || counts(route.said.heading?.at);
  const breaks = breaksOf(route, now, { visited, fix });
  const phase = phaseOf(route, now, { started, ...breaks });

  const heading = headingStop(route) ?? null;
  const calls = callsOf(route);

  const lastCall = called ? called.spot : route.depot;
  // An action that a wrong clock dated in the future would otherwise outrank every fix until then.
  const actedSinceFix = fix && called && called.at >= fix.at && Date.parse(called.at) <= now + MINUTE;
  const enRoute =
    Boolean(fix) && !(current && last === current) && !actedSinceFix && distanceM(fix, lastCall) > SAME_SPOT_M;
  const { said } = route;
  const hasSetOff = counts(said.heading?.at) || (said.breaks.length === 0 && counts(said.latest?.at));
  const hasLeft = Boolean(called) || hasSetOff || (Boolean(fix) && distanceM(fix, route.depot) > AT_DOOR_M);
  // Tracking that is switched on at home does not bring the whole day forward.
  const readyAt = called || heading ? now : Date.parse(route.shiftStartAt) - EARLY_START_MS;
  const heardAt = started && !route.finishedAt && (fix?.at ?? route.startedAt);
  return {
    now,
    driverId: route.driverId,
    phase,
    started,
    hasLeft,
    fix,
    freshUntil: heardAt ? Date.parse(heardAt) + FRESH_MS : Infinity,
    current,
    visited,
    heading,
    ...turnOf(route, isOut({ phase }) && !route.offRoad ? calls : [], heading),
    calls,
    ...breaks,
    lastCall,
    origin: enRoute ? { ...fix, isVan: true } : lastCall,
    enRoute,
    departAt: Math.max(now, hasLeft ? readyAt : Date.parse(route.departAt)),
  };
}

export const isOut = ({ phase }) => phase === 'under_way' || phase === 'on_break';
export const isStale = ({ freshUntil }, now) => now > freshUntil;
