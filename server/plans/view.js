// A plan as the planner sees it.
import { setImmediate } from 'node:timers/promises';
import { statesOf } from '@route-manager/core/results';
import { callsOf } from '@route-manager/core/standing';
import { isAhead } from '@route-manager/core/stop-state';
import { visitedStops } from '@route-manager/core/upcoming';
import { findOwned } from '../db/owned.js';
import { stopShape } from '../http/shapes.js';
import { lastGoalOf, livePlanOn } from '../record/plan-queries.js';
import { stopsOfRoutes } from '../record/queries.js';
import { pick, sum } from '../util/collections.js';
import { readDay } from './day.js';
import { dispatchWarnings, problemsOf } from './dispatch.js';
import { follow, lateMinAt, stopsPastShift, timesOf } from './following.js';
import { carriersOf } from './parcels.js';
import { REASONS } from './refusals.js';
import { progressOf } from './runs.js';
import { rounded } from './schedule.js';
import { cannotGoOn, findVan, loadOf, roomAfter, toUnits, vansAt } from './vans.js';

const STOP_FIELDS = Object.keys(stopShape.shape);
const PLAN_FIELDS = [
  'id',
  'orgId',
  'date',
  'kind',
  'status',
  'version',
  'goal',
  'lastOptimize',
  'totalsKm',
  'totalsMin',
];

const plannedLateMin = (stop) => lateMinAt(stop.plannedArrival, stop.order);

export function totalsOfDay({ vans, waiting, unlisted }, lateMinOf = plannedLateMin) {
  const working = vans.filter((van) => van.stops.length > 0);
  const total = (field) => rounded(sum(vans, ({ route }) => route?.[field] ?? 0));
  const lateness = working.flatMap((van) => van.stops.map(lateMinOf));
  return {
    km: total('distanceKm'),
    minutes: total('durationMin'),
    driveMin: total('driveMin'),
    waitMin: total('waitMin'),
    vehicles: working.length,
    stops: lateness.length,
    lateStops: lateness.filter(Boolean).length,
    lateMin: sum(lateness),
    unassigned: waiting.length + unlisted,
  };
}

const vehicleView = (vehicle) => ({
  ...pick(vehicle, ['id', 'name', 'capacity', 'shiftStart', 'shiftEnd']),
  offRoad: Boolean(vehicle.offRoad),
});
const driverView = ({ driver }) => ({ driverId: driver?.id ?? null, driverName: driver?.displayName ?? null });

/** A dispatched route's stops have the times and the lateness that Live shows. */
function stopView(stop, followed) {
  const { etaAt, lateMin } = followed ? timesOf(stop, followed.etas) : { etaAt: null, lateMin: plannedLateMin(stop) };
  return Object.assign(pick(stop, STOP_FIELDS), statesOf(stop), {
    etaAt: isAhead(stop) ? etaAt : null,
    late: lateMin > 0,
    lateMin,
    pastShift: followed?.pastShift.includes(stop.id) ?? false,
  });
}

async function followVan({ maps, now, timelines }, { route, shift }) {
  if (!route.dispatchedAt) return null;
  const snapshot = await timelines.snapshotOf(route.id);
  const pastShift = await stopsPastShift(maps, snapshot, shift.end);
  return { ...follow(snapshot, now()), pastShift, isPastShift: pastShift.length > 0 };
}

async function routeView(services, day, van) {
  const { depotLat, depotLng, phoneVersion, interludes, ...route } = van.route;
  const followed = await followVan(services, van);
  return {
    ...route,
    ...(interludes && {
      interludes,
      noBreakDue: Boolean(route.plannedBreak) && !interludes.some(({ kind }) => kind === 'break'),
    }),
    ...followed?.course,
    ...driverView(van),
    vehicle: vehicleView(van.vehicle),
    depot: { lat: depotLat, lng: depotLng },
    load: loadOf(van),
    cannotGoOn: cannotGoOn(van, services.now()),
    problems: van.pending.length > 0 ? problemsOf(day, van, followed ?? {}) : [],
    stops: van.stops.map((stop) => stopView(stop, followed)),
  };
}

/** The reasons are the last Optimize's. `needs`, `no_vehicle` and `capacity` are checked against the vans as they are now. */
function unassignedView({ plan, waiting }, vans) {
  const rooms = vans.map((van) => roomAfter(van, van.pending));
  function reasonFor(order) {
    const found = plan.reasons[order.id];
    const carriers = carriersOf(vans, order);
    const room = Math.max(...rooms.filter((_, i) => carriers[i]));
    if (room === -Infinity) return vans.some((van) => !van.barred) ? 'needs' : (found ?? 'not_planned');
    const isOutdated = ['no_vehicle', 'needs'].includes(found) || (found === 'capacity' && toUnits(order.load) <= room);
    return !found || isOutdated ? 'not_planned' : found;
  }
  return waiting.map((order) => {
    const reason = reasonFor(order);
    return { orderId: order.id, reason, message: REASONS[reason], order };
  });
}

async function simulationView(services, { plan: { orgId, date }, simulation }) {
  const { totals } = await viewPlan(services, orgId, (await livePlanOn(services.db, orgId, date)).id);
  return { ...pick(simulation, ['name', 'baseline', 'vehicles', 'orders']), live: totals };
}

export async function viewPlan(services, orgId, planId) {
  const { db, now } = services;
  // A large plan takes a while to read, and often follows a large write. Other calls are let through between the two.
  await setImmediate();
  // Progress is read first, so that a plan which says that it is idle already holds its run's result.
  const progress = await progressOf(db, planId, now());
  const day = await readDay(db, orgId, planId);
  await setImmediate();
  const vans = vansAt(day, now());
  const routes = await Promise.all(vans.filter((van) => van.route).map((van) => routeView(services, day, van)));
  const lateMins = new Map(routes.flatMap((route) => route.stops.map(({ id, lateMin }) => [id, lateMin])));
  return {
    ...pick(day.plan, PLAN_FIELDS),
    ...progress,
    totals: totalsOfDay(day, ({ id }) => lateMins.get(id)),
    estimated: routes.some((route) => route.estimated),
    shiftsOver: day.dispatched && day.hours.lastShiftEnd <= now(),
    lastGoal: await lastGoalOf(db, orgId),
    dispatchWarnings: day.simulation ? [] : dispatchWarnings(services, vans),
    routes,
    unassigned: unassignedView(day, vans),
    idleVehicles: vans.filter((van) => !van.route).map((van) => ({ ...vehicleView(van.vehicle), ...driverView(van) })),
    simulation: day.simulation && (await simulationView(services, day)),
  };
}

export async function viewProgress({ db, now }, orgId, planId) {
  const progress = await progressOf(db, planId, now());
  return { ...progress, version: (await findOwned(db, 'plans', orgId, planId)).version };
}

/** A live route is read by itself, since the console asks for every route's path. */
async function routeWithStops(db, orgId, planId, routeId) {
  const plan = await findOwned(db, 'plans', orgId, planId);
  if (plan.kind !== 'live') return findVan((await readDay(db, orgId, planId)).vans, { routeId });
  return { route: await findOwned(db, 'routes', orgId, routeId), stops: await stopsOfRoutes(db, [routeId]) };
}

export async function viewPath({ db, maps }, orgId, planId, { routeId }) {
  const { route, stops } = await routeWithStops(db, orgId, planId, routeId);
  const depot = { lat: route.depotLat, lng: route.depotLng };
  const facts = { ...route, stops };
  const driven = [...visitedStops(facts).map(({ order }) => order), ...callsOf(facts)];
  return { line: await maps.path([depot, ...driven.map(({ lat, lng }) => ({ lat, lng })), depot]) };
}
