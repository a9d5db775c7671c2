// Loads are added in millionths, so that 0.1 and 0.2 fit a capacity of 0.3.
const UNITS = 1_000_000;

export const toUnits = (load) => Math.round(load * UNITS);
export const unitsOf = (orders) => orders.reduce((sum, order) => sum + toUnits(order.load), 0);
export const loadOf = (orders) => unitsOf(orders) / UNITS;

/** The stops whose parcels a van carries or is to carry. What has been delivered takes no room. */
export const carriedBy = ({ stops }) => stops.filter((stop) => stop.status !== 'Completed' && !stop.elsewhere);

/** What a van can still take, beyond what it carries for stops that it has begun. Negative when that is too much. */
export const roomAhead = (van) =>
  toUnits(van.vehicle.capacity) -
  unitsOf(carriedBy(van).flatMap((stop) => (stop.status === 'Pending' ? [] : stop.order)));

export const isOverloaded = (van, orders) => unitsOf(orders) > roomAhead(van);
