import { LIMITS } from '@route-manager/core/limits';
import { Refusal } from '../util/errors.js';
import { unmetNeeds } from './parcels.js';

const NO_ROUTE = {
  capacity: 'No vehicle has room for its load.',
  shift: 'No vehicle can serve it and be back by the end of its shift.',
  unreachable: "It can't be reached by road. Check its pin.",
  needs: 'No vehicle on duty has all that it needs.',
  no_vehicle: 'No vehicle is available for it.',
};

/** Why an order is on no route. Only a search can tell `shift` and `unreachable`, so those say when they were found. */
export const REASONS = {
  ...NO_ROUTE,
  shift: 'At the last Optimize, no vehicle with room could serve it and be back by the end of its shift.',
  unreachable: 'At the last Optimize, it could not be reached by road. Check its pin.',
  not_planned: 'It is waiting for Optimize or Insert.',
};

const WRONG_WITH_VAN = {
  capacity: (name) => `${name} would be over its capacity.`,
  shift: (name) => `${name} would not be back by the end of its shift.`,
  unreachable: (name) => `${name} can't reach every stop by road. Check the pins.`,
  needs(name, van, stops) {
    const { order } = stops.find((stop) => unmetNeeds(van, stop.order).length > 0);
    return `${name} lacks what the order of ${order.customerName} needs: ${unmetNeeds(van, order).join(', ')}.`;
  },
  retired: (name) => `${name} has been removed from the fleet.`,
  off_road: (name) => `${name} is off the road on this date.`,
  no_driver: (name) => `${name} has no active driver.`,
  day_over: (name) => `The day has ended. The orders left on ${name} are in Orders, under Needs new date.`,
  shift_over: (name) => `The shift of ${name} is over, so its times run from the shift's start.`,
  driver_busy: (name) => `The driver of ${name} has another route at the same time.`,
  departure_passed: (name) => `${name} was due to leave already. Dispatch will move its times later.`,
};

const NO_TAKER = {
  capacity: 'No other vehicle has room for all of these stops.',
  shift: 'No other vehicle can serve all of these stops and be back by the end of its shift.',
  unreachable: 'No other vehicle can reach all of these stops by road.',
  needs: 'No other vehicle has all that these orders need.',
  no_vehicle: 'No other vehicle with a driver is on duty.',
};

/** `stops` are those that the van was asked to take, or else its own. */
export const vanProblem = (code, van, stops = van.pending) => ({
  code,
  message: WRONG_WITH_VAN[code](van.vehicle.name, van, stops),
});

const conflict = (code, message) => new Refusal(409, code, message);
const impossible = (code, message, details) => new Refusal(422, code, message, details);

export const planRefusal = {
  van: (code, van, stops) => impossible(code, vanProblem(code, van, stops).message, { vehicleId: van.vehicle.id }),
  chooseVan: (code, van) =>
    impossible(code, `${vanProblem(code, van).message} Choose another van for this stop.`, {
      vehicleId: van.vehicle.id,
    }),
  endsEarlier: ({ name, shiftEnd }) =>
    impossible('invalid_shift', `${name} usually works until ${shiftEnd}. Its shift can end later, but not earlier.`),
  endsBeforeStart: ({ shiftStart, shiftEnd }) =>
    impossible('invalid_shift', `A shift that starts at ${shiftStart} can't end at ${shiftEnd}, which is no later.`),
  unfit(problems) {
    const [{ code }] = problems;
    const mend = code === 'day_over' ? [] : ['Change the plan, or optimize it again.'];
    return impossible(code, [...problems.map(({ message }) => message), ...mend].join(' '), problems);
  },
  unplaceable: (reason) => impossible(reason, `This order fits no route. ${NO_ROUTE[reason]}`),
  noTaker: (reason) => impossible(reason, NO_TAKER[reason]),
  sameVan: () => impossible('same_vehicle', 'A vehicle cannot hand over to itself.'),
  nothingToHandOver: ({ vehicle }) => impossible('nothing_to_hand_over', `${vehicle.name} has no Pending stops.`),
  notPendingOn: ({ vehicle }) =>
    conflict('stop_begun', `Some of these stops are not Pending stops of ${vehicle.name}.`),
  wrongDate: (date) => impossible('wrong_date', `This order's window is not on ${date}.`),
  cancelled: () => impossible('cancelled', 'This order has been cancelled.'),
  nothingToDispatch: () => impossible('nothing_to_dispatch', 'This plan has no routes yet. Optimize it first.'),
  simulation: () => impossible('simulation', 'A simulation can only be edited and optimized. It is never dispatched.'),
  tooManyOrders: () => impossible('too_many_orders', `One plan can hold at most ${LIMITS.planOrders} orders.`),
  tooManyVehicles: () => impossible('too_many_vehicles', `One plan can hold at most ${LIMITS.planVehicles} vehicles.`),
  alreadyPlanned: () => conflict('already_planned', 'This order already has a stop. Move it, or give it a new date.'),
  stopBegun: () => conflict('stop_begun', 'Only a Pending stop that is on a route can be moved.'),
  stalePlan: () => conflict('stale_plan', 'The plan has changed since you loaded it. Reload it and try again.'),
  optimizing: () => conflict('optimizing', 'The plan is being optimized. Try again when that has finished.'),
  overtaken: () => conflict('overtaken', 'The routes kept changing meanwhile, so nothing was saved. Try again.'),
};
