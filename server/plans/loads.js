// Loads are added in millionths, so that 0.1 and 0.2 fit a capacity of 0.3.
const UNITS = 1_000_000;

export const toUnits = (load) => Math.round(load * UNITS);
export const unitsOf = (orders) => orders.reduce((sum, order) => sum + toUnits(order.load), 0);
export const loadOf = (orders) => unitsOf(orders) / UNITS;

/** What a van can still take, beyond the stops that it has begun. Negative when they alone are too much. */
export const roomAhead = ({ vehicle, stops }) =>
  toUnits(vehicle.capacity) - unitsOf(stops.filter((stop) => stop.status !== 'Pending').map((stop) => stop.order));

export const isOverloaded = (van, orders) => unitsOf(orders) > roomAhead(van);
