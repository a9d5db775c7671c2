// What is wrong with a route as it stands. Edits to orders, vehicles and drivers are never refused for a plan's sake,
// so a route that was sound when it was made can stop being so.
import { isOverloaded } from './loads.js';
import { vanProblem } from './refusals.js';
import { overrunMs } from './timetable.js';
import { isPastReview, pendingOrders } from './vans.js';

const those = (van, tests) => Object.keys(tests).flatMap((code) => (tests[code] ? vanProblem(code, van) : []));

/** The problems that keep a route from being dispatched. `times` are its newest. */
export const faultsOf = (day, van, times = van.route) =>
  those(van, {
    no_driver: !van.driver && !day.simulation,
    retired: van.barred === 'retired',
    unreachable: times.unreachable,
    capacity: isOverloaded(van, pendingOrders(van)),
    shift: van.barred === 'shift' || overrunMs(van, times) > 0,
  });

export const noticesOf = (day, van) =>
  those(van, {
    shift_over: van.shiftOver && !van.barred,
    departure_passed: !day.simulation && !van.route.dispatchedAt && isPastReview(van),
  });
