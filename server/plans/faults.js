// What is wrong with a route as it stands. Edits to orders, vehicles and drivers are never refused for a plan's sake,
// so a route that was sound when it was made can stop being so.
import { isClosed } from '@route-manager/core/stop-state';
import { findRoute } from '../record/queries.js';
import { readDay } from './day.js';
import { isOverloaded } from './loads.js';
import { planRefusal, vanProblem } from './refusals.js';
import { overrunMs } from './timetable.js';
import { isNamed, isPastReview, pendingOrders } from './vans.js';

const those = (van, tests) => Object.keys(tests).flatMap((code) => (tests[code] ? vanProblem(code, van) : []));

/** The problems that keep a route from being dispatched. `times` are its newest. */
export function faultsOf(day, van, times = van.route, isPastShift = overrunMs(van, times) > 0) {
  if (!day.simulation && pendingOrders(van).some((order) => order.needsNewDate)) return [vanProblem('day_over', van)];
  return those(van, {
    no_driver: !van.driver && !day.simulation,
    retired: van.barred === 'retired',
    off_road: van.barred === 'off_road',
    unreachable: times.unreachable,
    capacity: isOverloaded(van, pendingOrders(van)),
    shift: van.barred === 'shift' || isPastShift,
  });
}

const sharesDriver = (van, other) =>
  other.vehicle !== van.vehicle &&
  other.driver === van.driver &&
  other.stops.some((stop) => !isClosed(stop)) &&
  other.route.departAt < van.route.returnAt &&
  van.route.departAt < other.route.returnAt;

const noticesOf = (day, van) =>
  those(van, {
    driver_busy: van.driver && day.vans.some((other) => sharesDriver(van, other)),
    held_over: van.heldOver.size > 0,
    shift_over: van.shiftOver && !van.barred,
    departure_passed: !day.simulation && !van.route.dispatchedAt && isPastReview(van),
  });

/** `isPastShift` is given for a route that is being driven, whose planned times no longer say. */
export const problemsOf = (day, van, isPastShift) => [
  ...faultsOf(day, van, van.route, isPastShift).map((fault) => ({ ...fault, blocking: true })),
  ...noticesOf(day, van).map((notice) => ({ ...notice, blocking: false })),
];

/** For a transaction that has just put a stop back on a route: refuses if the van is now over its capacity. */
export async function requireRoom(trx, routeId) {
  const { orgId, planId } = await findRoute(trx, routeId);
  const { vans } = await readDay(trx, orgId, planId, (van) => isNamed(van, { routeId }));
  const orders = vans[0].stops.filter((stop) => stop.status === 'Pending').map((stop) => stop.order);
  if (isOverloaded(vans[0], orders)) throw planRefusal.van('capacity', vans[0]);
}
