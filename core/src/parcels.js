// Where a stop's parcel is, for planning. Once its route is dispatched, a parcel belongs to that van, also after a miss.
import { callsOf } from './standing.js';
import { stateOf } from './stop-state.js';

function awaitsCollection(stop, route) {
  const stops = [...route.stops.filter(({ id }) => id !== stop.id), stop];
  return callsOf({ ...route, stops }).some(({ id }) => id === stop.collectFrom.id);
}

/**
 * `{ at, vehicleId }`. `route` is the stop's own, with its `stops`, if it is one of the day that is being planned.
 *
 *   depot       it has not been dispatched that day
 *   van         in the van `vehicleId`
 *   collection  still in `vehicleId`, at the stop's `collectFrom`, until the route's van fetches it
 *   delivered
 */
export function parcelPlace(stop, route) {
  if (stateOf(stop) === 'delivered') return { at: 'delivered', vehicleId: null };
  if (!route?.dispatchedAt) return { at: 'depot', vehicleId: null };
  if (stop.vehicleId) return { at: 'van', vehicleId: stop.vehicleId };
  if (stop.collectFrom && awaitsCollection(stop, route)) {
    return { at: 'collection', vehicleId: stop.collectFrom.vehicleId };
  }
  return { at: 'van', vehicleId: route.vehicleId };
}
