// Reads everything that planning a date depends on, in one shape for live plans and simulations.
//
//   vans     [{ vehicle, route, stops, driver, shift }]  one for each vehicle; route and driver may be null
//   waiting  [{ order, stop }]  the date's orders that are on no route; stop is one that the planner removed, or null
//   held     the date's orders that another day's route still has
import { NOTHING_SAID } from '@route-manager/core/said';
import { isOnRoute, UNTOUCHED } from '@route-manager/core/stop-state';
import { findOrg } from '../accounts/orgs.js';
import { findOwned } from '../db/owned.js';
import { dayBounds, shiftOn } from '../org-time.js';
import { stopsOfRoutes } from '../record/queries.js';
import { driversOf, findSimulation, ordersOffPlan, routesOfPlan, vehiclesOfPlan } from './queries.js';
import { planRefusal } from './refusals.js';

async function readLive(db, plan, timezone, only) {
  const routes = new Map((await routesOfPlan(db, plan.id)).map((route) => [route.vehicleId, route]));
  const drivers = new Map((await driversOf(db, plan.orgId)).map((driver) => [driver.id, driver]));
  const fleet = await vehiclesOfPlan(db, plan);
  const vans = fleet
    .map((vehicle) => {
      const route = routes.get(vehicle.id) ?? null;
      // A route names a driver only once one is chosen for it or it is dispatched.
      return { vehicle, route, driver: drivers.get(route?.driverId ?? vehicle.driverId) ?? null, stops: [] };
    })
    .filter(only);
  const byRoute = new Map(vans.filter((van) => van.route).map((van) => [van.route.id, van]));
  for (const stop of await stopsOfRoutes(db, [...byRoute.keys()])) byRoute.get(stop.routeId).stops.push(stop);

  const offPlan = await ordersOffPlan(db, plan, dayBounds(timezone, plan.date));
  const isHeld = ({ stop }) => Boolean(stop && isOnRoute(stop));
  return {
    fleet,
    vans,
    dispatchedRoute: [...routes.values()].find((route) => route.dispatchedAt),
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
    const route = {
      ...times,
      id: vehicle.id,
      version: plan.version,
      said: NOTHING_SAID,
      dispatchedAt: null,
      startedAt: null,
    };
    const stops = visits.map((visit, i) => {
      const order = unrouted.get(visit.orderId);
      unrouted.delete(order.id);
      return { ...UNTOUCHED, ...visit, id: order.id, routeId: route.id, seq: i + 1, order };
    });
    return { vehicle, route, driver: null, stops };
  });
  const waiting = [...unrouted.values()].map((order) => ({ order, stop: null }));
  return { fleet: simulation.vehicles, vans, waiting, held: [], simulation };
}

/** `only({ vehicle, route })` narrows a live day's vans, which spares a small change from reading every stop. */
export async function readDay(db, orgId, planId, only = () => true) {
  const plan = await findOwned(db, 'plans', orgId, planId);
  const { timezone } = await findOrg(db, orgId);
  const { fleet, vans, ...rest } = await (plan.kind === 'live' ? readLive : readSimulation)(db, plan, timezone, only);
  const hoursOf = (vehicle) => JSON.stringify([vehicle.shiftStart, vehicle.shiftEnd, vehicle.break]);
  const patterns = new Map(fleet.map((vehicle) => [hoursOf(vehicle), vehicle]));
  const shifts = new Map([...patterns].map(([hours, vehicle]) => [hours, shiftOn(timezone, plan.date, vehicle)]));
  const shiftOf = (vehicle) => shifts.get(hoursOf(vehicle));
  return {
    ...rest,
    plan,
    timezone,
    vans: vans.map((van) => ({ ...van, shift: shiftOf(van.vehicle) })),
    dispatched: Boolean(rest.dispatchedRoute),
    lastShiftEnd: Math.max(...fleet.filter((vehicle) => !vehicle.retiredAt).map((vehicle) => shiftOf(vehicle).end)),
  };
}

export function requireLive({ plan }) {
  if (plan.kind !== 'live') throw planRefusal.simulation();
}

export function requireVersion({ plan }, planVersion = plan.version) {
  if (planVersion !== plan.version) throw planRefusal.stalePlan();
}
