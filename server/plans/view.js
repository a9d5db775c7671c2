// A plan as the planner sees it.
import { setImmediate } from 'node:timers/promises';
import { callsOf } from '@route-manager/core/standing';
import { visitedStops } from '@route-manager/core/upcoming';
import { findOwned } from '../db/owned.js';
import { stopsOfRoutes } from '../record/queries.js';
import { readDay } from './day.js';
import { problemsOf } from './faults.js';
import { follow, timesOf } from './following.js';
import { carriedBy, loadOf } from './loads.js';
import { stopsPastShift } from './past-shift.js';
import { reasonsIn } from './reasons.js';
import { REASONS } from './refusals.js';
import { progressOf } from './runs.js';
import { plannedLateMin, totalsOfDay } from './totals.js';
import { findVan, vansAt } from './vans.js';

const vehicleView = ({ id, name, capacity, shiftEnd, offRoad = false }) => ({ id, name, capacity, shiftEnd, offRoad });
const driverView = ({ driver }) => ({ driverId: driver?.id ?? null, driverName: driver?.displayName ?? null });

/** A dispatched route's stops have the times and the lateness that Live shows. */
function stopView({ seen, ...stop }, followed) {
  if (followed && stop.status === 'Pending') {
    return Object.assign(stop, timesOf(stop, followed.etas), { pastShift: followed.pastShift.includes(stop.id) });
  }
  const lateMin = followed ? timesOf(stop, followed.etas).lateMin : plannedLateMin(stop);
  return Object.assign(stop, { etaAt: null, late: lateMin > 0, lateMin, pastShift: false });
}

async function followVan({ maps, now, timelines }, { route, shift }) {
  if (!route.dispatchedAt) return null;
  const snapshot = await timelines.snapshotOf(route.id);
  return { ...follow(snapshot, now()), pastShift: await stopsPastShift(maps, snapshot, shift.end) };
}

async function routeView(services, day, van) {
  const { depotLat, depotLng, phoneVersion, ...route } = van.route;
  const followed = await followVan(services, van);
  return {
    finishedAt: null,
    ...route,
    ...followed?.course,
    ...driverView(van),
    vehicle: vehicleView(van.vehicle),
    depot: { lat: depotLat, lng: depotLng },
    load: loadOf(carriedBy(van).map((stop) => stop.order)),
    problems: van.pending.length > 0 ? problemsOf(day, van, followed ? followed.pastShift.length > 0 : undefined) : [],
    stops: van.stops.map((stop) => stopView(stop, followed)),
  };
}

const unassignedView = (order, reason) => ({ orderId: order.id, reason, message: REASONS[reason], order });

function simulationView({ name, baseline, vehicles, orders }) {
  return { name, baseline, vehicles, orders };
}

export async function viewPlan(services, orgId, planId) {
  const { db, now } = services;
  // A large plan takes a while to read, and often follows a large write. Other calls get a turn between the two.
  await setImmediate();
  // Progress is read first, so that a plan which says that it is idle already holds its run's result.
  const progress = await progressOf(db, planId, now());
  const day = await readDay(db, orgId, planId);
  await setImmediate();
  const { reasons, grounds, vehicleDays, ...plan } = day.plan;
  const vans = vansAt(day, now());
  const routes = await Promise.all(vans.filter((van) => van.route).map((van) => routeView(services, day, van)));
  const lateMins = new Map(routes.flatMap((route) => route.stops.map(({ id, lateMin }) => [id, lateMin])));
  const reasonOf = reasonsIn(day, vans);
  return {
    ...plan,
    ...progress,
    totals: totalsOfDay(day, ({ id }) => lateMins.get(id)),
    estimated: routes.some((route) => route.estimated),
    shiftsOver: day.dispatched && day.lastShiftEnd <= now(),
    routes,
    unassigned: [
      ...day.waiting.map(({ order }) => unassignedView(order, reasonOf(order))),
      ...day.held.map((order) => unassignedView(order, 'on_another_plan')),
    ],
    idleVehicles: vans.filter((van) => !van.route).map((van) => ({ ...vehicleView(van.vehicle), ...driverView(van) })),
    simulation: day.simulation && simulationView(day.simulation),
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

export async function viewPath({ db, maps }, orgId, planId, routeId) {
  const { route, stops } = await routeWithStops(db, orgId, planId, routeId);
  const depot = { lat: route.depotLat, lng: route.depotLng };
  const facts = { ...route, stops };
  const driven = [...visitedStops(facts).map(({ order }) => order), ...callsOf(facts)];
  return { line: await maps.path([depot, ...driven.map(({ lat, lng }) => ({ lat, lng })), depot]) };
}
