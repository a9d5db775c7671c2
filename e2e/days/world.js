// The simulation's own picture of what happened. It is written by the commands and read by the invariants, and uses
// none of the product's rules. Times are ISO strings.
//
//   order   { name, id, fields, parcel, cancelledAt, changedAt }. `fields` are as the planner last gave them, and
//           `parcel` is 'depot', a van or 'customer'
//   van     { name, id, spot, outOn, hasFridge }. `outOn` has the dates of the routes that it has set off on
//   stop    { id, order, routeId, date, driver, drivers }, as last dispatched. `driver` is null once it is on no route
//   action  { type, at, by, stop, routeId, arrivedAt, … }: a driver's tap, or a planner's reopen, move or outcome.
//           `arrivedAt` is when the server took it, and `shown` is the order as the driver's phone had it
import { DAY, toIso } from '@route-manager/core/time';

export const OFFICE = { name: 'The office' };
export const MISTAKE = 'checked_in_by_mistake';
export const DEPOT = { lat: 43.73, lng: 7.41 };

export const dateOf = (instant) => instant.slice(0, 10);
export const dateAfter = (date, days) => dateOf(toIso(Date.parse(date) + days * DAY));
export const isWithin = (ms, a, b) => Math.abs(Date.parse(a) - Date.parse(b)) <= ms;
export const choose = (list, pick) => list[pick % list.length];

export const createWorld = (drivers) => ({
  drivers: drivers.map((driver) => ({ ...driver, phones: [], mayKnow: new Set() })),
  vans: [],
  orders: [],
  stops: new Map(),
  actions: [],
  houses: 100,
});

/** An address with a gate code, both found nowhere else. The spots lie on a grid, 550 m apart. */
export function newAddress(world, pick) {
  const house = (world.houses += 1);
  const [north, east] = [1 + (pick % 5), (Math.floor(pick / 5) % 7) - 3];
  const spot = { lat: DEPOT.lat + north * 0.005, lng: DEPOT.lng + east * 0.007 };
  return { address: `${house} Mill Lane`, notes: `Gate code ${house}`, ...spot };
}

/** A van that has only been out before its day has come back since. */
export const isAtDepot = (parcel) => parcel === 'depot' || parcel.outOn?.size === 0;

export const housesIn = (text) =>
  [...text.matchAll(/(\d+) Mill Lane|Gate code (\d+)/g)].map(([, house, code]) => house ?? code);

/** Those that the server has, in the order that they were made. */
export const arrived = (world, test) => world.actions.filter((action) => action.arrivedAt && test(action));
export const arrivedAt = (world, stop, ...types) =>
  arrived(world, (action) => action.stop === stop && types.includes(action.type));

/** Notes that the server has taken an action. Work on a stop that has left its driver counts only on the route's day. */
export function noteArrival(action, at) {
  if (action.arrivedAt) return;
  action.arrivedAt = at;
  const { stop, by } = action;
  const hasLeft = Boolean(stop) && by !== OFFICE && (stop.driver !== by || stop.isWithdrawn);
  action.isAfterDay = hasLeft && dateOf(action.at) > stop.date;
  action.hadLeft = hasLeft;
  action.addressOnArrival = stop?.order.fields.address;
  // A delivery takes back a new date that the planner gave in the meantime.
  if (action.status === 'Completed' && !action.isAfterDay) Object.assign(stop.order.fields, stop.window);
}

/** A Reopen takes back a delivery that the planner had heard of, and a driver's later outcome replaces the office's. */
function isTakenBack(world, delivery) {
  const { stop, by } = delivery;
  if (arrivedAt(world, stop, 'reopen').some(({ at }) => at > delivery.arrivedAt)) return true;
  const later = arrivedAt(world, stop, 'outcome').filter((each) => each.by !== OFFICE && each.at > delivery.at);
  // A mistake by a driver who no longer has the stop only withdraws their own check-in.
  return (
    by === OFFICE && later.some(({ isAfterDay, hadLeft, reason }) => !isAfterDay && !(hadLeft && reason === MISTAKE))
  );
}

/** The order's deliveries that the server has heard of, and that nobody has taken back. */
export const deliveriesOf = (world, order) =>
  arrived(world, ({ stop, status }) => stop?.order === order && status === 'Completed').filter(
    (delivery) => !delivery.isAfterDay && !isTakenBack(world, delivery),
  );

/** 'delivered', 'cancelled', or null while the order is still to come. */
export function endOf(world, order) {
  if (deliveriesOf(world, order).length > 0) return 'delivered';
  return order.cancelledAt ? 'cancelled' : null;
}

/** Still to be done, going by what Plan, Live or a phone lists. */
export const isToDo = (listed) =>
  ['Pending', 'CheckedIn'].includes(listed.status) || listed.rescheduleReason === MISTAKE;
