// Times a van's day for a given order of its remaining stops. The result is an outing:
//
//   { van, orders, arrivals, lateMs, times }   times holds the route's fields, and covers the stops already made too
import { lateMsOf } from '@route-manager/core/results';
import { callAt, callsOf } from '@route-manager/core/standing';
import { lastActionAt } from '@route-manager/core/stop-state';
import { MINUTE, SECOND, toIso } from '@route-manager/core/time';
import { legsAhead, timeStanding } from '@route-manager/core/timeline';
import { GOALS } from '../optimizer/cost.js';
import { LATER_TRIES } from '../optimizer/timing.js';
import { sum } from '../util/collections.js';
import { deadlineOf, marginMsOf } from './deadlines.js';
import { gatherLegs, isAnyCutOff } from './roads.js';
import { seqsFor } from './seqs.js';

/** The fields of a route that timing it sets. */
export const ROUTE_TIMES = [
  'depotLat',
  'depotLng',
  'departAt',
  'returnAt',
  'shiftStartAt',
  'shiftEndAt',
  'plannedBreak',
  'distanceKm',
  'driveMin',
  'durationMin',
  'waitMin',
  'estimated',
  'unreachable',
];

export const rounded = (value) => Math.round(value * 100) / 100;

export const opensAt = (order) => callAt({ order }).opensAt;

const legsAlong = (points) => points.slice(1).map((to, i) => [points[i], to]);
const legsOfDay = ({ depot, visited }, calls) =>
  legsAlong([depot, ...visited.map((stop) => stop.order), ...calls, depot]);

/** The van's calls if its Pending stops were these orders. What its driver has said still comes first. */
export function callsFor({ van, orders }) {
  const known = new Map([...van.pending, ...(van.incoming ?? [])].map((stop) => [stop.orderId, stop]));
  const due = orders.filter((order) => !van.heldOver.has(order));
  const seqs = seqsFor(van.stops, due.length);
  const pending = due.map((order, i) => ({
    id: order.id,
    ...known.get(order.id),
    status: 'Pending',
    seq: seqs[i],
    order,
  }));
  const stops = [...van.stops.filter((stop) => stop.status !== 'Pending'), ...pending];
  return callsOf({ ...van.facts, stops: stops.sort((a, b) => a.seq - b.seq) });
}

function leavingAt(departAt, { standing, model, pace }, calls, { roadSecs, homeSec }) {
  const { items, freeAt } = timeStanding({ ...standing, calls, departAt }, { roadSecs, model, pace });
  let [clock, waitMs] = [freeAt, 0];
  const timed = [];
  // A break that the driver is on now is behind `freeAt`.
  for (const item of items.slice(standing.takingBreak ? 1 : 0)) {
    waitMs += item.etaAt - clock - (item.legSec ?? 0) * SECOND;
    clock = item.leaveAt;
    if (item.kind !== 'break') timed.push(Object.assign(item, { waitedMs: waitMs }));
  }
  return { departAt, items, timed, waitMs, returns: clock + homeSec * SECOND };
}

/** Turns as much of the waiting as puts no stop at risk into a later start, by the optimizer's rule in its timing.js. */
function leavingLater(van, soonest, timeFrom) {
  const marginMs = marginMsOf(van);
  const ofStops = ({ timed }, valueOf) =>
    timed.filter(({ stop }) => stop).map((item) => valueOf(item, deadlineOf(item.stop, marginMs)));
  const lateMs = (times) => sum(ofStops(times, ({ etaAt }, { closes }) => Math.max(0, etaAt - closes)));
  const slacks = ofStops(soonest, ({ etaAt, waitedMs }, { aims }) => waitedMs + Math.max(0, aims - etaAt));
  let delaySec = Math.min(soonest.waitMs, ...slacks) / SECOND;
  for (let tries = 0; delaySec > 0 && tries < LATER_TRIES; tries++, delaySec = Math.floor(delaySec / 2)) {
    const later = timeFrom(soonest.departAt + delaySec * SECOND);
    if (lateMs(later) <= lateMs(soonest) && later.returns <= Math.max(soonest.returns, van.shift.end)) return later;
  }
  return soonest;
}

const lastWorkedAt = ({ visited, route }) =>
  Math.max(Date.parse(route.departAt), ...visited.map(lastActionAt).map(Date.parse));

/** The timeline of these calls, with when the van leaves and `returns`. `secondsOf(from, to)` is the router's time. */
export function timeAhead(van, calls, secondsOf) {
  const roadSecs = legsAhead({ origin: van.origin, calls }).map((pair) => secondsOf(...pair));
  const roads = { roadSecs, homeSec: secondsOf(calls.at(-1) ?? van.origin, van.depot) };
  const timeFrom = (departAt) => leavingAt(departAt, van, calls, roads);
  // Stops that are cleared away after the shift, or the next morning, did not keep the van out until then.
  if (calls.length === 0 && van.shiftOver && van.started) {
    return { ...timeFrom(van.from), returns: lastWorkedAt(van) + roads.homeSec * SECOND };
  }
  const { departAt } = van.standing;
  if (van.started || calls.length === 0) return timeFrom(departAt);

  // A van that has not left waits at the depot rather than at its first door.
  const [{ opensAt: opens }] = calls;
  const firstLeg = () => timeFrom(Math.max(departAt, opens - roadSecs[0] * SECOND)).timed[0].legSec;
  const soonest = timeFrom(Math.max(departAt, opens - (van.model.legs ? firstLeg() : roadSecs[0]) * SECOND));
  return GOALS[van.goal].waitWeight > 0 ? leavingLater(van, soonest, timeFrom) : soonest;
}

function timeOuting({ van, orders }, calls, leg) {
  const { departAt, timed, waitMs, returns } = timeAhead(van, calls, (from, to) => leg(from, to).seconds);
  const etas = new Map(timed.filter(({ stop }) => stop).map(({ stop, etaAt }) => [stop.order, etaAt]));
  const arrivals = orders.map((order) => toIso(etas.get(order) ?? opensAt(order)));
  const departs = van.started ? Date.parse(van.route.departAt) : departAt;
  const legs = legsOfDay(van, calls).map((pair) => leg(...pair));
  const roadSecsAhead = legsAhead({ origin: van.origin, calls }).map((pair) => leg(...pair).seconds);
  const learnedSec = sum(timed, ({ legSec }) => legSec) - sum(roadSecsAhead);
  const driveMin = (sum(legs, ({ seconds }) => seconds) + learnedSec) / 60;
  // A van that set off early, or whose shift is over, has spent time that its timetable no longer shows.
  const busyMin =
    driveMin + sum(van.visited, ({ order }) => order.serviceMin) + sum(timed, ({ serviceSec }) => serviceSec) / 60;
  const times = {
    depotLat: van.depot.lat,
    depotLng: van.depot.lng,
    departAt: toIso(departs),
    returnAt: toIso(returns),
    shiftStartAt: van.facts.shiftStartAt,
    shiftEndAt: van.facts.shiftEndAt,
    plannedBreak: van.facts.plannedBreak,
    distanceKm: rounded(sum(legs, ({ metres }) => metres) / 1000),
    driveMin: rounded(driveMin),
    durationMin: rounded(Math.max(busyMin, (returns - departs) / MINUTE)),
    waitMin: rounded(waitMs / MINUTE),
    estimated: legs.some(({ estimated }) => estimated),
  };
  return { van, orders, arrivals, times, lateMs: sum([...orders.keys()], (i) => lateMsOf(arrivals[i], orders[i])) };
}

/** `sequences` is `[{ van, orders }]`. Legs that are not in `roads` are asked of the map. */
export async function timeOutings(maps, sequences, roads) {
  const calls = sequences.map(callsFor);
  const pairs = sequences.flatMap(({ van }, i) => [
    ...legsOfDay(van, calls[i]),
    ...legsAlong([van.origin, ...calls[i], van.depot]),
  ]);
  const leg = await gatherLegs(maps, pairs, roads);
  const outings = sequences.map((sequence, i) => timeOuting(sequence, calls[i], leg));
  for (const [i, { van, times }] of outings.entries()) {
    // The optimizer, which alone brings `roads`, never uses a missing road.
    times.unreachable = !roads && times.estimated && (await isAnyCutOff(maps, van.depot, calls[i]));
  }
  return outings;
}

export const overrunMs = (van, { returnAt }) => Math.max(0, Date.parse(returnAt) - van.shift.end);
