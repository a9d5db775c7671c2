// Loads are added in millionths, so that 0.1 and 0.2 fit a capacity of 0.3.
import { sum } from '../util/collections.js';

const UNITS = 1_000_000;

export const toUnits = (load) => Math.round(load * UNITS);
export const unitsOf = (orders) => sum(orders, (order) => toUnits(order.load));
export const loadOf = (orders) => unitsOf(orders) / UNITS;

/** The stops whose parcels a van carries or is to carry. What has been delivered takes no room. */
export const carriedBy = ({ stops }) => stops.filter((stop) => stop.status !== 'Completed' && !stop.elsewhere);

/** What a van can still take, beyond what it carries for stops that it has begun. Negative when that is too much. */
export const roomAhead = (van) =>
  toUnits(van.vehicle.capacity) -
  unitsOf(carriedBy(van).flatMap((stop) => (stop.status === 'Pending' ? [] : stop.order)));

export const isOverloaded = (van, orders) => unitsOf(orders) > roomAhead(van);
