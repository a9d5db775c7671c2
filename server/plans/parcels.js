// Which vans may be given a stop, and what a van must fetch first.
import { randomUUID } from 'node:crypto';
import { distanceM } from '@route-manager/core/geo';
import { parcelPlace } from '@route-manager/core/parcels';
import { AT_DOOR_M } from '@route-manager/core/policy';
import { UNTOUCHED } from '@route-manager/core/stop-state';
import { pick } from '../util/collections.js';

/** The stop that an order on no route will have once a schedule with it is saved. */
export const newStop = (order) => ({ ...UNTOUCHED, id: randomUUID(), orderId: order.id, order, collectFrom: null });

export const meetsNeeds = ({ vehicle: { features = [] } }, { needs = [] }) =>
  needs.every((need) => features.some((feature) => feature.toLowerCase() === need.toLowerCase()));

/** For each of a day's vans, whether it may be given this order. */
export const carriersOf = (vans, order) => vans.map((van) => !van.barred && meetsNeeds(van, order));

/** The van that has the order's parcel, or null for the depot. An earlier stop of the day, such as a miss, says so too. */
function holderOf(vans, { orderId }) {
  const stops = vans.flatMap((van) => van.everyStop.filter((stop) => stop.orderId === orderId));
  const [stop] = stops.sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  const home = stop && vans.find(({ route }) => route?.id === stop.routeId);
  const { at, vehicleId } = parcelPlace(stop ?? UNTOUCHED, home?.facts);
  // A delivery is reopened because it did not take place.
  const van = at === 'delivered' ? home : vans.find(({ vehicle }) => vehicle.id === vehicleId);
  return van ? { van, number: van === home ? stop.number : (stop.collectFrom?.number ?? null) } : null;
}

const isBeingLoaded = ({ hasLeft, standing }) => !hasLeft && !standing.started;

/** Null when `target` has the parcel, or can load it before it leaves. */
function whereToFetch(holder, target) {
  const isAway = target.hasLeft || target.standing.enRoute;
  if (!holder) return isAway ? { ...target.depot, vehicleId: null, vehicleName: 'the depot' } : null;
  const { vehicle, origin } = holder.van;
  const isAlongside = [holder.van, target].every(isBeingLoaded) && distanceM(origin, target.depot) <= AT_DOOR_M;
  if (vehicle.id === target.vehicle.id || isAlongside) return null;
  return { ...pick(origin, ['lat', 'lng']), vehicleId: vehicle.id, vehicleName: vehicle.name };
}

/** These stops as `target` would have them, each with its `collectFrom`. A van makes one call for all that a place has. */
export function takeOn(vans, target, wanted) {
  const collections = target.standing.calls.flatMap(({ collection }) => collection ?? []);
  return wanted.map((stop) => {
    const holder = holderOf(vans, stop);
    const spot = !stop.aboard && whereToFetch(holder, target);
    if (!spot) return { ...stop, collectFrom: null };
    const isThere = ({ vehicleId }) => vehicleId === spot.vehicleId;
    if (!collections.some(isThere)) collections.push({ ...spot, id: randomUUID() });
    const { stops, ...collection } = collections.find(isThere);
    const sinceVersion = (target.route?.version ?? 0) + 1;
    return { ...stop, collectFrom: { ...collection, number: holder?.number ?? null, sinceVersion } };
  });
}
