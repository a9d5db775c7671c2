// Reads everything that planning a date depends on, in one shape for live plans and simulations.
//
//   vans     [{ vehicle, route, stops, everyStop, driver, shift }]  one for each vehicle; route and driver may be null, and
//            `everyStop` includes those that have been taken off the route
//   waiting  the date's orders that have no stop, oldest first
//   unlisted how many more of those there are, on a date that has more than a plan can hold
import { LIMITS } from '@route-manager/core/limits';
import { NOTHING_SAID } from '@route-manager/core/said';
import { isOnRoute, UNTOUCHED } from '@route-manager/core/stop-state';
import { DAY, toIso } from '@route-manager/core/time';
import { findOrg } from '../accounts/orgs.js';
import { listUsers } from '../accounts/users.js';
import { findOwned } from '../db/owned.js';
import { everyVehicle } from '../fleet/vehicles.js';
import { countOf, unplannedOrders } from '../orders/plan-queries.js';
import { routesOfPlan } from '../record/plan-queries.js';
import { everyStopOf } from '../record/queries.js';
import { dayBounds, shiftOn } from '../util/org-time.js';
import { planRefusal } from './refusals.js';

const LISTED_WHEN_OVERFULL = 100;

export const isOnDuty = (vehicle) => !vehicle.retiredAt && !vehicle.offRoad;

/**
 * A date's orders are those that open between `from` and `to`. With a night shift, so are those that open before
 * `night.until` and can't wait for the next day's vans, since they close by `night.closeBy`. `shiftOf` gives the shift of
 * any vehicle in the fleet, most of which share a few patterns.
 */
export function hoursOf(timezone, date, fleet) {
  const keyOf = (vehicle) => JSON.stringify([vehicle.shiftStart, vehicle.shiftEnd, vehicle.break]);
  const patterns = new Map(fleet.map((vehicle) => [keyOf(vehicle), vehicle]));
  const byPattern = new Map([...patterns].map(([key, vehicle]) => [key, shiftOn(timezone, date, vehicle)]));
  const shiftOf = (vehicle) => byPattern.get(keyOf(vehicle));

  const { from, to } = dayBounds(timezone, date);
  const shifts = fleet.filter(isOnDuty).map(shiftOf);
  const lastShiftEnd = Math.max(...shifts.map(({ end }) => end));
  const closeBy = Math.max(lastShiftEnd, Math.min(...shifts.map(({ start }) => start)) + DAY);
  const night = lastShiftEnd > Date.parse(to) ? { until: toIso(lastShiftEnd), closeBy: toIso(closeBy) } : null;
  return { from, to, night, lastShiftEnd, shiftOf };
}

/** The org's fleet as it is on the plan's date, with any retired vehicle that has one of the plan's `routes`. */
export const fleetOf = async (db, plan, routes) =>
  (await everyVehicle(db, plan.orgId))
    .filter(({ id, retiredAt }) => !retiredAt || routes.some(({ vehicleId }) => vehicleId === id))
    .map((vehicle) => ({ ...vehicle, ...plan.vehicleDays[vehicle.id] }));

async function readWaiting(db, orgId, hours) {
  const orders = unplannedOrders(db, orgId, hours);
  const count = await countOf(orders);
  const isOverfull = count > LIMITS.planOrders;
  const listed = isOverfull ? orders.orderBy('orders.windowStart').limit(LISTED_WHEN_OVERFULL) : orders;
  const waiting = count > 0 ? await listed.selectAll('orders').execute() : [];
  waiting.sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
  return { waiting, unlisted: isOverfull ? count - waiting.length : 0 };
}

async function readLive(db, plan, timezone, only) {
  const routes = await routesOfPlan(db, plan.id);
  const drivers = (await listUsers(db, plan.orgId)).filter(({ role, active }) => role === 'driver' && active);
  const fleet = await fleetOf(db, plan, routes);
  const hours = hoursOf(timezone, plan.date, fleet);
  const vans = fleet
    .map((vehicle) => {
      const route = routes.find(({ vehicleId }) => vehicleId === vehicle.id) ?? null;
      // A route names a driver only once one is chosen for it or it is dispatched.
      const driver = drivers.find(({ id }) => id === (route?.driverId ?? vehicle.driverId)) ?? null;
      return { vehicle, route, driver, everyStop: [], shift: hours.shiftOf(vehicle) };
    })
    .filter(only);
  const byRoute = new Map(vans.filter((van) => van.route).map((van) => [van.route.id, van]));
  for (const stop of await everyStopOf(db, [...byRoute.keys()])) byRoute.get(stop.routeId).everyStop.push(stop);
  for (const van of vans) van.stops = van.everyStop.filter(isOnRoute);

  const dispatched = routes.some((route) => route.dispatchedAt);
  return { plan, timezone, hours, vans, dispatched, ...(await readWaiting(db, plan.orgId, hours)), simulation: null };
}

const NEVER_SENT = { said: NOTHING_SAID, dispatchedAt: null, startedAt: null, finishedAt: null };

/** The day that a simulation's contents make. */
export function simulatedDay({ plan, timezone }, simulation) {
  const hours = hoursOf(timezone, plan.date, simulation.vehicles);
  const unrouted = new Map(simulation.orders.map((order) => [order.id, order]));
  const vans = simulation.vehicles.map((vehicle) => {
    const { visits = [], ...times } = simulation.routes.find(({ vehicleId }) => vehicleId === vehicle.id) ?? {};
    const route = visits.length > 0 ? { ...times, ...NEVER_SENT, id: vehicle.id, version: plan.version } : null;
    const stops = visits.map((visit, i) => {
      const order = unrouted.get(visit.orderId);
      unrouted.delete(order.id);
      return { ...UNTOUCHED, ...visit, id: order.id, routeId: route.id, seq: i + 1, number: i + 1, order };
    });
    return { vehicle, route, driver: null, stops, shift: hours.shiftOf(vehicle) };
  });
  return { plan, timezone, hours, vans, dispatched: false, waiting: [...unrouted.values()], unlisted: 0, simulation };
}

/** `only({ vehicle, route })` narrows a live day's vans, which spares a small change from reading every stop. */
export async function readDay(db, orgId, planId, only = () => true) {
  const plan = await findOwned(db, 'plans', orgId, planId);
  const { timezone } = await findOrg(db, orgId);
  if (plan.kind === 'live') return readLive(db, plan, timezone, only);
  const simulation = await db
    .selectFrom('simulations')
    .selectAll()
    .where('planId', '=', planId)
    .executeTakeFirstOrThrow();
  return simulatedDay({ plan, timezone }, simulation);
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

export const routeOfStop = async (db, orgId, stopId) =>
  findOwned(db, 'routes', orgId, (await findOwned(db, 'stops', orgId, stopId)).routeId);
