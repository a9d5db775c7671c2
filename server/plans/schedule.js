// Times a van's day for a sequence, `{ van, stops }`, which is one order of the stops that it has yet to make. The result
// is a schedule:
//
//   { van, stops, arrivals, lateMs, times }   times holds the route's fields, and covers the stops already made too
import { walk } from '@route-manager/core/arrivals';
import { learnedTimes } from '@route-manager/core/learned';
import { lateMsOf } from '@route-manager/core/results';
import { NOTHING_SAID } from '@route-manager/core/said';
import { callsOf } from '@route-manager/core/standing';
import { isAhead, lastActionAt } from '@route-manager/core/stop-state';
import { MINUTE, SECOND, toIso } from '@route-manager/core/time';
import { freeAt, legsAhead, withBreaks } from '@route-manager/core/timeline';
import { upcomingStops } from '@route-manager/core/upcoming';
import { GOALS } from '../optimizer/cost.js';
import { LATER_TRIES } from '../optimizer/timing.js';
import { pick, sum } from '../util/collections.js';
import { interludesOf } from './following.js';
import { gatherLegs, isAnyCutOff } from './roads.js';

/** A learned time is a usual one, so about half of all arrivals come after it, and few more than this much. */
const LEARNED_MARGIN_MS = 40 * MINUTE;
/** A van that may leave later would otherwise be planned to arrive in a window's last second. */
const LEAVING_LATER_MARGIN_MS = 15 * MINUTE;
const MOST_OF_WINDOW = 1 / 3;

/** With no history and the default goal it is 0, which leaves the plain formula. */
export function marginMsOf({ model, goal }) {
  if (model.legs) return LEARNED_MARGIN_MS;
  return GOALS[goal].waitWeight > 0 ? LEAVING_LATER_MARGIN_MS : 0;
}

// Placing a stop times the same route many times over, and parsing dates would be most of that.
const windows = new WeakMap();

/** When a stop's service must have begun (`closes`) and when it should have (`aims`), on whole seconds. A promise is its window. */
export function deadlineOf(stop, marginMs) {
  const { order, promise } = stop;
  const parsed = () => [promise?.start ?? order.windowStart, promise?.end ?? order.windowEnd].map(Date.parse);
  const [start, end] = windows.get(stop) ?? windows.set(stop, parsed()).get(stop);
  const closes = Math.floor(end / SECOND) * SECOND;
  return { closes, aims: closes - Math.floor(Math.min(marginMs, MOST_OF_WINDOW * (end - start)) / SECOND) * SECOND };
}

export const rounded = (value) => Math.round(value * 100) / 100;

const legsAlong = (points) => points.slice(1).map((to, i) => [points[i], to]);
const legsOfDay = ({ depot, visited }, calls) =>
  legsAlong([depot, ...visited.map((stop) => stop.order), ...calls, depot]);

/**
 * `count` seqs on a route with these stops, in the order that the driver will be sent to them. Begun stops keep theirs, and
 * a seq that the driver has passed over is served last, so the free ones are not always driven in numerical order.
 */
export function seqsFor({ stops, vehicle }, count) {
  const begun = stops.filter((stop) => !isAhead(stop));
  const taken = new Set(begun.map((stop) => stop.seq));
  const free = [];
  for (let seq = 1; free.length < count; seq++) if (!taken.has(seq)) free.push({ id: seq, seq, status: 'Pending' });
  const upcoming = upcomingStops({ stops: [...begun, ...free], said: NOTHING_SAID, vehicleId: vehicle.id });
  return upcoming.filter(isAhead).map((stop) => stop.seq);
}

/** The van's calls for a sequence. A stop that its driver is heading for still comes first, and those put off last. */
export function callsFor({ van, stops }) {
  const seqs = seqsFor(van, stops.length);
  const all = [...van.stops.filter((stop) => !isAhead(stop)), ...stops.map((stop, i) => ({ ...stop, seq: seqs[i] }))];
  return callsOf({ ...van.facts, stops: all.sort((a, b) => a.seq - b.seq) });
}

/** `timed` has the times of each of `calls`. */
function leavingAt(departAt, { standing, model, pace }, calls, { roadSecs, homeSec }) {
  const { owedBreak } = standing;
  const ahead = { ...standing, calls, departAt };
  let [clock, waitMs] = [freeAt(ahead, model).at, 0];
  const timed = walk(calls, { startAt: clock, owedBreak }, learnedTimes(model, ahead, { roadSecs, pace }));
  for (const times of timed) {
    waitMs += times.etaAt - clock - times.legSec * SECOND - (times.breakAt === null ? 0 : owedBreak.ms);
    clock = times.leaveAt;
    times.waitedMs = waitMs;
  }
  return { departAt, timed, waitMs, homeSec, returns: clock + homeSec * SECOND };
}

/** `valueOf(times, deadline)` for each stop among the calls. */
function ofStops(van, calls) {
  const deadlines = calls.map(({ stop }) => stop && deadlineOf(stop, marginMsOf(van)));
  return ({ timed }, valueOf) => timed.flatMap((times, i) => (deadlines[i] ? valueOf(times, deadlines[i]) : []));
}

const lateBy = ({ etaAt }, { closes }) => Math.max(0, etaAt - closes);

/** Turns as much of the waiting as puts no stop at risk into a later start, by the optimizer's rule in its timing.js. */
function leavingLater(van, each, soonest, timeFrom) {
  const lateMs = (times) => sum(each(times, lateBy));
  const slacks = each(soonest, ({ etaAt, waitedMs }, { aims }) => waitedMs + Math.max(0, aims - etaAt));
  let delaySec = Math.min(soonest.waitMs, ...slacks) / SECOND;
  for (let tries = 0; delaySec > 0 && tries < LATER_TRIES; tries++, delaySec = Math.floor(delaySec / 2)) {
    const later = timeFrom(soonest.departAt + delaySec * SECOND);
    if (lateMs(later) <= lateMs(soonest) && later.returns <= Math.max(soonest.returns, van.shift.end)) return later;
  }
  return soonest;
}

/** A driver who has been given a time to leave keeps it, unless leaving sooner makes a stop or the van less late. */
function leavingAsDispatched(van, each, soonest, timeFrom) {
  const kept = timeFrom(Math.max(soonest.departAt, Date.parse(van.route.departAt)));
  const lateness = (times) => [...each(times, lateBy), Math.max(0, times.returns - van.shift.end)];
  const sooner = timeFrom(
    Math.max(soonest.departAt, kept.departAt - Math.max(...lateness(kept)) - LEAVING_LATER_MARGIN_MS),
  );
  return sum(lateness(sooner)) < sum(lateness(kept)) ? sooner : kept;
}

const lastWorkedAt = ({ visited, route }) =>
  Math.max(Date.parse(route.departAt), ...visited.map(lastActionAt).map(Date.parse));

/** The timeline of these calls, with when the van leaves and `returns`. `secondsOf(from, to)` is the router's time. */
export function timeAhead(van, calls, secondsOf) {
  const roadSecs = calls.map((call, i) => secondsOf(calls[i - 1] ?? van.origin, call));
  const roads = { roadSecs, homeSec: secondsOf(calls.at(-1) ?? van.origin, van.depot) };
  const timeFrom = (departAt) => leavingAt(departAt, van, calls, roads);
  // Stops that are cleared away after the shift, or the next morning, did not keep the van out until then.
  if (calls.length === 0 && van.shiftOver && van.hasLeft) {
    return { ...timeFrom(van.from), returns: lastWorkedAt(van) + roads.homeSec * SECOND };
  }
  const { departAt } = van.standing;
  if (van.hasLeft || calls.length === 0) return timeFrom(departAt);

  // A van that has not left waits at the depot rather than at its first door.
  const [{ opensAt: opens }] = calls;
  const firstLeg = () => timeFrom(Math.max(departAt, opens - roadSecs[0] * SECOND)).timed[0].legSec;
  const soonest = timeFrom(Math.max(departAt, opens - (van.model.legs ? firstLeg() : roadSecs[0]) * SECOND));
  if (van.keepsDeparture) return leavingAsDispatched(van, ofStops(van, calls), soonest, timeFrom);
  return GOALS[van.goal].waitWeight > 0 ? leavingLater(van, ofStops(van, calls), soonest, timeFrom) : soonest;
}

/** The fields that a route takes from its vehicle. */
export const vehicleFields = ({ depot, facts }) => ({
  depotLat: depot.lat,
  depotLng: depot.lng,
  ...pick(facts, ['shiftStartAt', 'shiftEndAt', 'plannedBreak']),
});

function schedule({ van, stops }, calls, leg) {
  const { departAt, timed, waitMs, returns } = timeAhead(van, calls, (from, to) => leg(from, to).seconds);
  const etas = new Map(timed.map(({ etaAt }, i) => [calls[i].id, etaAt]));
  const arrivals = stops.map(({ id }) => toIso(etas.get(id)));
  const departs = van.hasLeft ? Date.parse(van.route.departAt) : departAt;
  const legs = legsOfDay(van, calls).map((pair) => leg(...pair));
  const roadSecsAhead = legsAhead({ origin: van.origin, calls }).map((pair) => leg(...pair).seconds);
  const learnedSec = sum(timed, ({ legSec }) => legSec) - sum(roadSecsAhead);
  const driveMin = (sum(legs, ({ seconds }) => seconds) + learnedSec) / 60;
  // A van that set off early, or whose shift is over, has spent time that its schedule no longer shows.
  const busyMin =
    driveMin + sum(van.visited, ({ order }) => order.serviceMin) + sum(timed, ({ serviceSec }) => serviceSec) / 60;
  const times = {
    ...vehicleFields(van),
    departAt: toIso(departs),
    returnAt: toIso(returns),
    distanceKm: rounded(sum(legs, ({ metres }) => metres) / 1000),
    driveMin: rounded(driveMin),
    durationMin: rounded(Math.max(busyMin, (returns - departs) / MINUTE)),
    waitMin: rounded(waitMs / MINUTE),
    estimated: legs.some(({ estimated }) => estimated),
    interludes: interludesOf({
      items: withBreaks(
        timed.map((each, i) => ({ ...each, ...calls[i] })),
        van.standing,
      ),
    }),
  };
  return { van, stops, arrivals, times, lateMs: sum(stops.map(({ order }, i) => lateMsOf(arrivals[i], order))) };
}

/** A schedule for each sequence. Legs that are not in `roads` are asked of the map. */
export async function scheduleAll(maps, sequences, roads) {
  const calls = sequences.map(callsFor);
  const pairs = sequences.flatMap(({ van }, i) => [
    ...legsOfDay(van, calls[i]),
    ...legsAlong([van.origin, ...calls[i], van.depot]),
  ]);
  const leg = await gatherLegs(maps, pairs, roads);
  const schedules = sequences.map((sequence, i) => schedule(sequence, calls[i], leg));
  for (const [i, { van, times }] of schedules.entries()) {
    // The optimizer, which alone brings `roads`, never uses a missing road.
    times.unreachable = !roads && times.estimated && (await isAnyCutOff(maps, van.depot, calls[i]));
  }
  return schedules;
}

export const overrunMs = (van, { returnAt }) => Math.max(0, Date.parse(returnAt) - van.shift.end);

export const totalsOfRoutes = (routes) => ({
  totalsKm: rounded(sum(routes, (route) => route.distanceKm)),
  totalsMin: rounded(sum(routes, (route) => route.durationMin)),
});
