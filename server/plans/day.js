// Reads everything that planning a date depends on, in one shape for live plans and simulations.
//
//   vans     [{ vehicle, route, stops, driver, shift }]  one for each vehicle; route and driver may be null
//   waiting  [{ order, stop }]  the date's orders that are on no route; stop is one that the planner removed, or null
//   held     the date's orders that another day's route still has
//   unlisted how many more of those two there are, on a date that has more than a plan can hold
import { LIMITS } from '@route-manager/core/limits';
import { NOTHING_SAID } from '@route-manager/core/said';
import { isOnRoute, UNTOUCHED } from '@route-manager/core/stop-state';
import { DAY, toIso } from '@route-manager/core/time';
import { findOrg } from '../accounts/orgs.js';
import { findOwned } from '../db/owned.js';
import { dayBounds, shiftOn } from '../util/org-time.js';
import { stopsOfRoutes } from '../record/queries.js';
import {
  countOf,
  driversOf,
  findSimulation,
  ordersOffPlan,
  routesOfPlan,
  vehiclesOfPlan,
  withCurrentStops,
} from './queries.js';
import { planRefusal } from './refusals.js';

const LISTED_WHEN_OVERFULL = 100;

export const isOnDuty = (vehicle) => !vehicle.retiredAt && !vehicle.offRoad;

/** Gives a function from each of these vehicles to its shift on the date. Most of a fleet share a few patterns. */
function shiftsOn(timezone, date, fleet) {
  const keyOf = (vehicle) => JSON.stringify([vehicle.shiftStart, vehicle.shiftEnd, vehicle.break]);
  const patterns = new Map(fleet.map((vehicle) => [keyOf(vehicle), vehicle]));
  const shifts = new Map([...patterns].map(([key, vehicle]) => [key, shiftOn(timezone, date, vehicle)]));
  return (vehicle) => shifts.get(keyOf(vehicle));
}

/**
 * A date's orders are those that open between `from` and `to`. With a night shift, so are those that open before
 * `night.until` and can't wait for the next day's vans, since they close by `night.closeBy`.
 */
export function hoursOf(timezone, date, fleet) {
  const bounds = dayBounds(timezone, date);
  const shifts = fleet.filter(isOnDuty).map(shiftsOn(timezone, date, fleet));
  const lastEnd = Math.max(...shifts.map(({ end }) => end));
  if (lastEnd <= Date.parse(bounds.to)) return { ...bounds, night: null };
  const closeBy = Math.max(lastEnd, Math.min(...shifts.map(({ start }) => start)) + DAY);
  return { ...bounds, night: { until: toIso(lastEnd), closeBy: toIso(closeBy) } };
}

/** The plan's vehicles as they are on its date. */
export const fleetOf = async (db, plan) =>
  (await vehiclesOfPlan(db, plan)).map((vehicle) => ({ ...vehicle, ...plan.vehicleDays[vehicle.id] }));

async function readLive(db, plan, timezone, only) {
  const routes = new Map((await routesOfPlan(db, plan.id)).map((route) => [route.vehicleId, route]));
  const drivers = new Map((await driversOf(db, plan.orgId)).map((driver) => [driver.id, driver]));
  const fleet = await fleetOf(db, plan);
  const vans = fleet
    .map((vehicle) => {
      const route = routes.get(vehicle.id) ?? null;
      // A route names a driver only once one is chosen for it or it is dispatched.
      return { vehicle, route, driver: drivers.get(route?.driverId ?? vehicle.driverId) ?? null, stops: [] };
    })
    .filter(only);
  const byRoute = new Map(vans.filter((van) => van.route).map((van) => [van.route.id, van]));
  for (const stop of await stopsOfRoutes(db, [...byRoute.keys()])) byRoute.get(stop.routeId).stops.push(stop);

  const orders = ordersOffPlan(db, plan, hoursOf(timezone, plan.date, fleet));
  const count = await countOf(orders);
  const isOverfull = count > LIMITS.planOrders;
  const listed = isOverfull ? orders.orderBy('orders.windowStart').limit(LISTED_WHEN_OVERFULL) : orders;
  const offPlan = count > 0 ? await withCurrentStops(listed) : [];
  const isHeld = ({ stop }) => Boolean(stop && isOnRoute(stop));
  return {
    fleet,
    vans,
    dispatchedRoute: [...routes.values()].find((route) => route.dispatchedAt),
    waiting: offPlan.filter((item) => !isHeld(item)),
    held: offPlan.filter(isHeld).map(({ order }) => order),
    unlisted: isOverfull ? count - offPlan.length : 0,
    simulation: null,
  };
}

function simulated(plan, simulation) {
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
  return { fleet: simulation.vehicles, vans, waiting, held: [], unlisted: 0, simulation };
}

function dayOf(plan, timezone, { fleet, vans, ...rest }) {
  const shiftOf = shiftsOn(timezone, plan.date, fleet);
  return {
    ...rest,
    plan,
    timezone,
    vans: vans.map((van) => ({ ...van, shift: shiftOf(van.vehicle) })),
    dispatched: Boolean(rest.dispatchedRoute),
    lastShiftEnd: Math.max(...fleet.filter(isOnDuty).map((vehicle) => shiftOf(vehicle).end)),
  };
}

/** The day that a simulation's contents make. */
export const simulatedDay = ({ plan, timezone }, simulation) => dayOf(plan, timezone, simulated(plan, simulation));

/** `only({ vehicle, route })` narrows a live day's vans, which spares a small change from reading every stop. */
export async function readDay(db, orgId, planId, only = () => true) {
  const plan = await findOwned(db, 'plans', orgId, planId);
  const { timezone } = await findOrg(db, orgId);
  if (plan.kind !== 'live') return simulatedDay({ plan, timezone }, await findSimulation(db, plan.id));
  return dayOf(plan, timezone, await readLive(db, plan, timezone, only));
}

/** Gives how many orders the day has. */
export function requireWithinLimits({ vans, waiting, unlisted }) {
  const count = vans.reduce((sum, van) => sum + van.stops.length, waiting.length + unlisted);
  if (count > LIMITS.planOrders) throw planRefusal.tooManyOrders();
  if (vans.length > LIMITS.planVehicles) throw planRefusal.tooManyVehicles();
  return count;
}

export function requireLive({ plan }) {
  if (plan.kind !== 'live') throw planRefusal.simulation();
}

export function requireVersion({ plan }, planVersion = plan.version) {
  if (planVersion !== plan.version) throw planRefusal.stalePlan();
}
