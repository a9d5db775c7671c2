// Reads everything that planning a date depends on, in one shape for live plans and simulations.
//
//   vans     [{ vehicle, route, stops, driver, shift }]  one for each vehicle; route and driver may be null
//   waiting  [{ order, stop }]  the date's orders that are on no route; stop is one that the planner removed, or null
//   held     the date's orders that another day's route still has
import { isOnRoute, UNTOUCHED } from '@route-manager/core/stop-state';
import { findOwned } from '../db/owned.js';
import { dayBounds, shiftOn } from '../org-time.js';
import { stopsOfRoutes } from '../stops/queries.js';
import { driversOf, findSimulation, ordersOffPlan, routesOfPlan, vehiclesOfPlan } from './queries.js';
import { planRefusal } from './refusals.js';

async function readLive(db, plan, timezone) {
  const routes = await routesOfPlan(db, plan.id);
  const stopsByRoute = new Map(routes.map((route) => [route.id, []]));
  for (const stop of await stopsOfRoutes(db, [...stopsByRoute.keys()])) stopsByRoute.get(stop.routeId).push(stop);
  const drivers = new Map((await driversOf(db, plan.orgId)).map((driver) => [driver.id, driver]));
  const vans = (await vehiclesOfPlan(db, plan)).map((vehicle) => {
    const route = routes.find(({ vehicleId }) => vehicleId === vehicle.id) ?? null;
    // A route names a driver only once one is chosen for it or it is dispatched.
    const driver = drivers.get(route?.driverId ?? vehicle.driverId) ?? null;
    return { vehicle, route, driver, stops: stopsByRoute.get(route?.id) ?? [] };
  });
  const offPlan = await ordersOffPlan(db, plan, dayBounds(timezone, plan.date));
  const isHeld = ({ stop }) => Boolean(stop && isOnRoute(stop));
  return {
    vans,
    waiting: offPlan.filter((item) => !isHeld(item)),
    held: offPlan.filter(isHeld).map(({ order }) => order),
    simulation: null,
  };
}

async function readSimulation(db, plan) {
  const simulation = await findSimulation(db, plan.id);
  const unrouted = new Map(simulation.orders.map((order) => [order.id, order]));
  const vans = simulation.vehicles.map((vehicle) => {
    const saved = simulation.routes.find(({ vehicleId }) => vehicleId === vehicle.id);
    if (!saved) return { vehicle, route: null, driver: null, stops: [] };
    const { visits, ...times } = saved;
    const route = { ...times, id: vehicle.id, version: plan.version, dispatchedAt: null, startedAt: null };
    const stops = visits.map((visit, i) => {
      const order = unrouted.get(visit.orderId);
      unrouted.delete(order.id);
      return { ...UNTOUCHED, ...visit, id: order.id, routeId: route.id, seq: i + 1, order };
    });
    return { vehicle, route, driver: null, stops };
  });
  return { vans, waiting: [...unrouted.values()].map((order) => ({ order, stop: null })), held: [], simulation };
}

export async function readDay(db, orgId, planId) {
  const plan = await findOwned(db, 'plans', orgId, planId);
  const { timezone } = await db.selectFrom('orgs').select('timezone').where('id', '=', orgId).executeTakeFirst();
  const { vans, ...rest } = await (plan.kind === 'live' ? readLive(db, plan, timezone) : readSimulation(db, plan));
  return {
    ...rest,
    plan,
    timezone,
    vans: vans.map((van) => ({ ...van, shift: shiftOn(timezone, plan.date, van.vehicle) })),
    dispatched: vans.some(({ route }) => route?.dispatchedAt),
  };
}

export function requireLive({ plan }) {
  if (plan.kind !== 'live') throw planRefusal.simulation();
}

export function requireVersion({ plan }, planVersion = plan.version) {
  if (planVersion !== plan.version) throw planRefusal.stalePlan();
}
