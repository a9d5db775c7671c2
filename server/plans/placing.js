// The least change to routes that stand: each stop is put where it does least harm, and the others keep their order.
// It is exact and has no chance in it, so what is proposed is what is then saved.
//
// A `route` here is `{ van, calls, cost, … }`, and is never edited: each step gives a new one.
import { setImmediate } from 'node:timers/promises';
import { callAt, callToCollect } from '@route-manager/core/standing';
import { HOUR, MINUTE, SECOND } from '@route-manager/core/time';
import { costOf, GOALS, LATE_WEIGHT } from '../optimizer/cost.js';
import { sum } from '../util/collections.js';
import { meetsNeeds, takeOn } from './parcels.js';
import { gatherRoadsFor } from './roads.js';
import { deadlineOf, marginMsOf, timeAhead } from './schedule.js';
import { isOverloaded } from './vans.js';

// Costs are in seconds of driving, as the optimizer's are.
const WORTH_A_CHANGE = (10 * MINUTE) / SECOND;
const LATE_STOP = (LATE_WEIGHT * HOUR) / SECOND;
const BROKEN_PROMISE = (3 * HOUR) / SECOND;
const OUTSIDE_PROMISE_WEIGHT = 10;
/** An edited stop's own window comes before any other's. */
const EDITED_WEIGHT = 1000;
const PASSES = 4;

/** A stop that is ahead of its promise already only must not get earlier, or a quick van would be sent round in circles. */
function limitsOf(stop, van, { etaAt = Infinity, isEdited }) {
  const closes = Date.parse(stop.order.windowEnd);
  const { promise } = stop;
  return {
    closes,
    weight: isEdited ? EDITED_WEIGHT : 1,
    aims: promise || etaAt < Infinity ? closes : deadlineOf(stop, marginMsOf(van)).aims,
    from: promise ? Math.min(Date.parse(promise.start), etaAt) : -Infinity,
    until: promise ? Date.parse(promise.end) : Infinity,
  };
}

const beyond = (at, limit) => Math.max(0, at - limit) / SECOND;

function priced(route, calls) {
  const { van, roads, limits } = route;
  const { timed, waitMs, returns, homeSec } = timeAhead(van, calls, roads.secondsOf);
  let [harm, tight, drive] = [0, 0, homeSec];
  for (const [i, { etaAt, legSec }] of timed.entries()) {
    drive += legSec;
    if (!calls[i].stop) continue;
    const { closes, weight, aims, from, until } = limits.get(calls[i].id);
    const outside = beyond(from, etaAt) + beyond(etaAt, until);
    if (etaAt > closes) harm += weight * (LATE_STOP + LATE_WEIGHT * beyond(etaAt, closes));
    if (outside > 0) harm += BROKEN_PROMISE + OUTSIDE_PROMISE_WEIGHT * outside;
    tight += beyond(Math.min(etaAt, closes), aims);
  }
  const overrun = calls.length > 0 ? beyond(returns, van.shift.end) : 0;
  const cost = harm + costOf(GOALS[van.goal], { drive, late: overrun, tight, wait: waitMs / SECOND });
  return { ...route, calls, cost, overrun };
}

const confirmLegs = ({ van, roads }, calls) => roads.confirm([[van.origin, ...calls, van.depot].map(roads.rowOf)]);

/** The van's route as it stands, ready to be given any of `wanted`. `vans` are all that their parcels may be in. */
export async function openRoute(maps, van, { vans = [], wanted = [], editedId }) {
  const offered = takeOn(vans, van, wanted);
  const roads = await gatherRoadsFor(maps, [van], [...van.pending, ...offered]);
  const { calls } = van.standing;
  await confirmLegs({ van, roads }, calls);
  const etas = new Map(timeAhead(van, calls, roads.secondsOf).timed.map(({ etaAt }, i) => [calls[i].id, etaAt]));
  const entryOf = (stop) => [
    stop.id,
    limitsOf(stop, van, { etaAt: etas.get(stop.id), isEdited: stop.id === editedId }),
  ];
  const limits = new Map([...van.pending, ...offered].map(entryOf));
  return priced({ van, roads, limits, offered: new Map(offered.map((stop) => [stop.id, callAt(stop)])) }, calls);
}

/** The stop that the driver is heading for, calls on other vans, the rest, then stops put off. No door before its parcel. */
function isInOrder({ standing, facts }, calls) {
  const rankOf = ({ id, collection }) => {
    if (standing.heading && [standing.heading.id, standing.heading.collectFrom?.id].includes(id)) return -2;
    return collection?.vehicleId ? -1 : facts.said.putOff.indexOf(id) + 1;
  };
  const comesTooLate = ({ id }, i) => calls.slice(0, i).some(({ stop }) => stop?.collectFrom?.id === id);
  return calls.every(
    (call, i) => (i === 0 || rankOf(calls[i - 1]) <= rankOf(call)) && !(call.collection && comesTooLate(call, i)),
  );
}

/** The cheapest of `choices`, which are lists of calls, if it `fits` and costs less than `toBeat`. */
async function cheapest(route, choices, { toBeat = Infinity, fits = () => true }) {
  let best = null;
  for (const calls of choices.filter((choice) => isInOrder(route.van, choice))) {
    const tried = priced(route, calls);
    if (tried.cost < (best?.cost ?? toBeat) && fits(tried)) best = tried;
  }
  // Drivers' calls are let through between two searches.
  await setImmediate();
  const wasGuessed = best && (await confirmLegs(route, best.calls)).length > 0;
  return wasGuessed ? cheapest(route, choices, { toBeat, fits }) : best;
}

const everywhere = (calls, call) => [...calls.keys(), calls.length].map((i) => calls.toSpliced(i, 0, call));
const except = (calls, id) => calls.filter((call) => call.id !== id);

async function relocate(route, id, fits) {
  const call = route.calls.find((each) => each.id === id);
  return (await cheapest(route, everywhere(except(route.calls, id), call), { toBeat: route.cost, fits })) ?? route;
}

export const stopsOn = ({ calls }) => calls.flatMap(({ stop }) => stop ?? []);

/** What rules a van out for these stops, whatever their order. */
export function obstacle(van, stops, { ahead = van.pending, needsDriver }) {
  if (van.barred) return van.barred;
  if (!stops.every(({ order }) => meetsNeeds(van, order))) return 'needs';
  if (needsDriver && !van.driver) return 'no_driver';
  return isOverloaded(van, [...ahead, ...stops]) ? 'capacity' : null;
}

function obstacleTo(route, id) {
  const { van, roads, offered } = route;
  const call = offered.get(id);
  const isJoined = roads.isJoined(van.depot, call) && roads.isJoined(call, van.depot);
  return obstacle(van, [call.stop], { ahead: stopsOn(route) }) ?? (isJoined ? null : 'unreachable');
}

/** Why the route can't take one of the stops that it was opened for. */
export const whyNot = (route, id) => obstacleTo(route, id) ?? 'shift';

const isBackInTime = ({ overrun }) => overrun === 0;

async function withStop(route, id) {
  const call = route.offered.get(id);
  const { collectFrom } = call.stop;
  const options = { fits: isBackInTime };
  if (!collectFrom) return cheapest(route, everywhere(route.calls, call), options);

  // The collection is tried where it is, as early as it can be, and just before its first door.
  const sharesIt = ({ stop }) => stop?.collectFrom?.id === collectFrom.id;
  const fetch = callToCollect({ ...collectFrom, stops: stopsOn({ calls: [...route.calls, call].filter(sharesIt) }) });
  const places = [
    route.calls.findIndex((each) => each.id === fetch.id),
    route.calls.findIndex(({ stop }) => stop && stop === route.van.standing.heading) + 1,
  ];
  const choices = everywhere(except(route.calls, fetch.id), call).flatMap((calls) =>
    [...new Set([...places, calls.findIndex(sharesIt)])].flatMap((i) => (i < 0 ? [] : [calls.toSpliced(i, 0, fetch)])),
  );
  const found = await cheapest(route, choices, options);
  return found && relocate(await relocate(found, fetch.id, isBackInTime), id, isBackInTime);
}

function withoutStop(route, id) {
  const calls = except(route.calls, id).flatMap((call) => {
    const stops = call.collection?.stops.filter((stop) => stop.id !== id);
    if (!stops) return call;
    return stops.length > 0 ? callToCollect({ ...call.collection, stops }) : [];
  });
  return priced(route, calls);
}

/** Gives the routes with the stop on the one that it adds least to, or null if none can take it. */
async function placeOne(routes, id) {
  let [best, least] = [null, Infinity];
  for (const [i, route] of routes.entries()) {
    const tried = !obstacleTo(route, id) && (await withStop(route, id));
    if (tried && tried.cost - route.cost < least) [best, least] = [routes.with(i, tried), tried.cost - route.cost];
  }
  return best;
}

export const holds = (route, id) => route.calls.some((call) => call.id === id);
const totalOf = (routes) => sum(routes, ({ cost }) => cost);

/** Places as many of `stops` as fit, in that order, and then tries each again now that the others are there. */
export async function placeAll(opened, stops, isOutOfTime = () => false) {
  let routes = opened;
  for (let pass = 0, before; routes !== before && pass < Math.min(PASSES, stops.length); pass++) {
    before = routes;
    for (const { id } of stops) {
      if (pass > 0 && isOutOfTime()) break;
      const at = routes.findIndex((route) => holds(route, id));
      const tried = await placeOne(at < 0 ? routes : routes.with(at, withoutStop(routes[at], id)), id);
      if (tried && (at < 0 || totalOf(tried) < totalOf(routes))) routes = tried;
    }
  }
  return routes;
}

const ifWorthIt = (changed, route) => (changed.cost <= route.cost - WORTH_A_CHANGE ? changed : route);

/** Moves an edited stop alone. `freed` is its van as if its driver had neither set off for it nor put it off. */
export const withEdited = async (route, freed, id) => ifWorthIt(await relocate({ ...route, van: freed }, id), route);

/** Moves single calls and reverses stretches for as long as that helps. */
export async function improved(route, isOutOfTime) {
  let best = route;
  for (let before; best !== before;) {
    before = best;
    for (let i = 0; i < best.calls.length && !isOutOfTime(); i++) {
      const { calls } = best;
      const reversedTo = (end) => calls.toSpliced(i, end - i, ...calls.slice(i, end).reverse());
      const reversals = calls.slice(i + 2).map((_, n) => reversedTo(i + n + 3));
      const choices = [...everywhere(calls.toSpliced(i, 1), calls[i]), ...reversals];
      best = (await cheapest(best, choices, { toBeat: best.cost - 1 })) ?? best;
    }
  }
  return ifWorthIt(best, route);
}

/** The route as a sequence for schedule.js. Its stops keep the place of their call at the depot. */
export function sequenceOf(route) {
  const { van, calls } = route;
  const stops = stopsOn(route).map((stop) => {
    const at = calls.findIndex(({ id, collection }) => id === stop.collectFrom?.id && !collection.vehicleId);
    const beforeStopId = calls.slice(at).find((call) => call.stop)?.id;
    const isMoved = at >= 0 && calls !== van.standing.calls && stop.collectFrom.beforeStopId !== beforeStopId;
    return isMoved ? { ...stop, collectFrom: { ...stop.collectFrom, beforeStopId } } : stop;
  });
  return { van, stops };
}
