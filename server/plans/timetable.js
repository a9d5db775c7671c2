// Times a van's day for a given order of its remaining stops. The result is an outing:
//
//   { van, orders, arrivals, lateMs, times }   times holds the route's fields, and covers the stops already made too
import { callAt, callsOf } from '@route-manager/core/standing';
import { MINUTE, SECOND, toIso } from '@route-manager/core/time';
import { legsAhead, timeStanding } from '@route-manager/core/timeline';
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
  'estimated',
  'unreachable',
];

export const rounded = (value) => Math.round(value * 100) / 100;
export const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

/** A stop is late when its service starts after its window ends. */
export const lateMsOf = (arrival, order) => Math.max(0, Date.parse(arrival) - Date.parse(order.windowEnd));

export const opensAt = (order) => callAt({ order }).opensAt;

const legsAlong = (points) => points.slice(1).map((to, i) => [points[i], to]);
const legsOfDay = ({ depot, visited }, calls) =>
  legsAlong([depot, ...visited.map((stop) => stop.order), ...calls, depot]);

/** The van's calls if its Pending stops were these orders. What its driver has said still comes first. */
function callsFor({ van, orders }) {
  const known = new Map(van.pending.map((stop) => [stop.orderId, stop]));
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

function timeOuting({ van, orders }, calls, leg) {
  const roadSecs = legsAhead({ origin: van.origin, calls }).map((pair) => leg(...pair).seconds);
  // A van that has not left waits at the depot rather than at its first door.
  const leaves = van.started || calls.length === 0 ? 0 : calls[0].opensAt - roadSecs[0] * SECOND;
  const departAt = Math.max(van.standing.departAt, leaves);
  const { items, freeAt } = timeStanding({ ...van.standing, calls, departAt }, { roadSecs });
  const etas = new Map(items.filter(({ stop }) => stop).map(({ stop, etaAt }) => [stop.order, etaAt]));
  const arrivals = orders.map((order) => toIso(etas.get(order) ?? opensAt(order)));
  const departs = van.started ? Date.parse(van.route.departAt) : departAt;
  const returns = (items.at(-1)?.leaveAt ?? freeAt) + leg(calls.at(-1) ?? van.origin, van.depot).seconds * SECOND;
  const legs = legsOfDay(van, calls).map((pair) => leg(...pair));
  const driveMin = sum(legs, ({ seconds }) => seconds) / 60;
  // A van that set off early, or whose shift is over, has spent time that its timetable no longer shows.
  const busyMin = driveMin + sum([...van.visited.map((stop) => stop.order), ...calls], (call) => call.serviceMin);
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
