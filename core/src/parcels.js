// Where a stop's parcel is, for planning. Once its route is dispatched, a parcel belongs to that van, also after a miss.
import { openCollections } from './standing.js';
import { isDriven, isOnRoute, stateOf, UNTOUCHED } from './stop-state.js';

function awaitsCollection(stop, route) {
  // A stop that has left its route, or that nobody took the parcel to, is asked about as if it were still ahead.
  const wasTaken = isDriven(stop) && stop.rescheduleReason !== 'missing_parcel';
  const asked = wasTaken ? stop : { ...stop, ...UNTOUCHED, removed: null };
  const stops = [...route.stops.filter(({ id }) => id !== stop.id), asked];
  return openCollections({ ...route, stops }).some(({ id }) => id === stop.collectFrom.id);
}

/**
 * `{ at, vehicleId }`. `route` is the stop's own, with its `stops`, if it is one of the day that is being planned.
 *
 *   depot       it has not been dispatched that day, or its stop was taken off before the route started
 *   van         in the van `vehicleId`
 *   collection  still at the stop's `collectFrom`, in `vehicleId` or else at the depot, until the route's van fetches it
 *   delivered
 */
export function parcelPlace(stop, route) {
  if (stateOf(stop) === 'delivered') return { at: 'delivered', vehicleId: null };
  if (!route?.dispatchedAt) return { at: 'depot', vehicleId: null };
  if (stop.elsewhere) return { at: 'van', vehicleId: stop.vehicleId };
  if (stop.collectFrom && awaitsCollection(stop, route)) {
    return { at: 'collection', vehicleId: stop.collectFrom.vehicleId };
  }
  const isLeftBehind = !isOnRoute(stop) && stop.removedAt && (!route.startedAt || stop.removedAt < route.startedAt);
  return isLeftBehind ? { at: 'depot', vehicleId: null } : { at: 'van', vehicleId: stop.vehicleId ?? route.vehicleId };
}
