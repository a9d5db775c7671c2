// A plan as the planner sees it.
import { setImmediate } from 'node:timers/promises';
import { upcomingStops, visitedStops } from '@route-manager/core/upcoming';
import { findOwned } from '../db/owned.js';
import { stopsOfRoutes } from '../record/queries.js';
import { readDay } from './day.js';
import { loadOf } from './loads.js';
import { problemsOf } from './faults.js';
import { REASONS } from './refusals.js';
import { progressOf } from './runs.js';
import { lateMinOf, totalsOfDay } from './totals.js';
import { findVan, vansAt } from './vans.js';

const vehicleView = ({ id, name, capacity }) => ({ id, name, capacity });

function stopView(stop) {
  const lateMin = lateMinOf(stop);
  return { ...stop, late: lateMin > 0, lateMin };
}

function routeView(day, van) {
  const { depotLat, depotLng, phoneVersion: _, ...route } = van.route;
  return {
    finishedAt: null,
    ...route,
    vehicle: vehicleView(van.vehicle),
    driverId: van.driver?.id ?? null,
    driverName: van.driver?.displayName ?? null,
    depot: { lat: depotLat, lng: depotLng },
    load: loadOf(van.stops.map((stop) => stop.order)),
    problems: van.pending.length > 0 ? problemsOf(day, van) : [],
    stops: van.stops.map(stopView),
  };
}

const unassignedView = (order, reason) => ({ orderId: order.id, reason, message: REASONS[reason], order });

function simulationView({ name, baseline, vehicles, orders }) {
  return { name, baseline, vehicles, orders };
}

export async function viewPlan({ db, now }, orgId, planId) {
  // A large plan takes a while to read, and often follows a large write. Other calls get a turn between the two.
  await setImmediate();
  // Progress is read first, so that a plan which says that it is idle already holds its run's result.
  const progress = await progressOf(db, planId, now());
  const day = await readDay(db, orgId, planId);
  const { reasons, ...plan } = day.plan;
  const vans = vansAt(day, now());
  const routes = vans.filter((van) => van.route).map((van) => routeView(day, van));
  return {
    ...plan,
    ...progress,
    totals: totalsOfDay(day),
    estimated: routes.some((route) => route.estimated),
    routes,
    unassigned: [
      ...day.waiting.map(({ order }) => unassignedView(order, reasons[order.id] ?? 'not_planned')),
      ...day.held.map((order) => unassignedView(order, 'on_another_plan')),
    ],
    idleVehicles: vans.filter((van) => !van.route).map((van) => vehicleView(van.vehicle)),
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
  const driven = [...visitedStops(facts), ...upcomingStops(facts).filter((stop) => stop.status === 'Pending')];
  return { line: await maps.path([depot, ...driven.map(({ order: { lat, lng } }) => ({ lat, lng })), depot]) };
}
