// Times a van's day for a given order of its remaining stops. The result is an outing:
//
//   { van, orders, arrivals, lateMs, times }   times holds the route's fields, and covers the stops already made too
import { MINUTE, SECOND, toIso } from '@route-manager/core/time';
import { gatherLegs, isAnyCutOff } from './roads.js';

/** The fields of a route that timing it sets. */
export const ROUTE_TIMES = [
  'depotLat',
  'depotLng',
  'departAt',
  'returnAt',
  'shiftEndAt',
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

/** Service starts on a whole second, as it does in the optimizer. */
export const opensAt = (order) => Math.ceil(Date.parse(order.windowStart) / SECOND) * SECOND;

const legsAlong = (points) => points.slice(1).map((to, i) => [points[i], to]);
const due = (van, orders) => orders.filter((order) => !van.heldOver.has(order));
const wholeDay = (van, orders) => [...van.visited.map((stop) => stop.order), ...due(van, orders)];
const legsOfDay = (van, orders) => legsAlong([van.depot, ...wholeDay(van, orders), van.depot]);
const legsAhead = (van, orders) => legsAlong([van.origin, ...due(van, orders), van.depot]);

function departure(van, [first], driveMs) {
  if (van.started) return Date.parse(van.route.departAt);
  return first ? Math.max(van.from, opensAt(first) - driveMs(van.origin, first)) : van.from;
}

function timeOuting({ van, orders }, leg) {
  const driveMs = (from, to) => leg(from, to).seconds * SECOND;
  let clock = van.from;
  let at = van.origin;
  const arrivals = orders.map((order) => {
    if (van.heldOver.has(order)) return toIso(opensAt(order));
    const begins = Math.max(clock + driveMs(at, order), opensAt(order));
    [at, clock] = [order, begins + order.serviceMin * MINUTE];
    return toIso(begins);
  });
  const departs = departure(van, due(van, orders), driveMs);
  const returns = clock + driveMs(at, van.depot);
  const legs = legsOfDay(van, orders).map((pair) => leg(...pair));
  const driveMin = sum(legs, ({ seconds }) => seconds) / 60;
  // A van that set off early, or whose shift is over, has spent time that its timetable no longer shows.
  const busyMin = driveMin + sum(wholeDay(van, orders), (order) => order.serviceMin);
  const times = {
    depotLat: van.depot.lat,
    depotLng: van.depot.lng,
    departAt: toIso(departs),
    returnAt: toIso(returns),
    shiftEndAt: toIso(van.shift.end),
    distanceKm: rounded(sum(legs, ({ metres }) => metres) / 1000),
    driveMin: rounded(driveMin),
    durationMin: rounded(Math.max(busyMin, (returns - departs) / MINUTE)),
    estimated: legs.some(({ estimated }) => estimated),
  };
  return { van, orders, arrivals, times, lateMs: sum([...orders.keys()], (i) => lateMsOf(arrivals[i], orders[i])) };
}

/** `sequences` is `[{ van, orders }]`. Legs that are not in `roads` are asked of the map. */
export async function timeOutings(maps, sequences, roads) {
  const pairs = sequences.flatMap(({ van, orders }) => [...legsOfDay(van, orders), ...legsAhead(van, orders)]);
  const leg = await gatherLegs(maps, pairs, roads);
  const outings = sequences.map((sequence) => timeOuting(sequence, leg));
  for (const { van, orders, times } of outings) {
    // The optimizer, which alone brings `roads`, never uses a missing road.
    times.unreachable = !roads && times.estimated && (await isAnyCutOff(maps, van.depot, due(van, orders)));
  }
  return outings;
}

export const overrunMs = (van, { returnAt }) => Math.max(0, Date.parse(returnAt) - van.shift.end);
