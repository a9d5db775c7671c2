// Which vans may be given a stop, and what a van must fetch first.
import { randomUUID } from 'node:crypto';
import { distanceM } from '@route-manager/core/geo';
import { parcelPlace } from '@route-manager/core/parcels';
import { AT_DOOR_M } from '@route-manager/core/policy';
import { UNTOUCHED } from '@route-manager/core/stop-state';
import { SECOND, toIso } from '@route-manager/core/time';
import { pick } from '../util/collections.js';

/** The stop that an order on no route will have once a schedule with it is saved. */
export const newStop = (order) => ({ ...UNTOUCHED, id: randomUUID(), orderId: order.id, order, collectFrom: null });

export const unmetNeeds = ({ vehicle: { features = [] } }, { needs = [] }) =>
  needs.filter((need) => !features.some((feature) => feature.toLowerCase() === need.toLowerCase()));
export const meetsNeeds = (van, order) => unmetNeeds(van, order).length === 0;

/** For each of a day's vans, whether it may be given this order. */
export const carriersOf = (vans, order) => vans.map((van) => !van.barred && meetsNeeds(van, order));

/** The van that has the order's parcel, if any, and its number there. An earlier stop of the day, such as a miss, says so too. */
function holderOf(vans, { orderId }) {
  const stops = vans.flatMap((van) => van.everyStop.filter((stop) => stop.orderId === orderId));
  const [stop] = stops.sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  const home = stop && vans.find(({ route }) => route?.id === stop.routeId);
  const { at, vehicleId } = parcelPlace(stop ?? UNTOUCHED, home?.facts);
  // A delivery is reopened because it did not take place.
  const van = vans.find(({ vehicle }) => vehicle.id === (at === 'delivered' ? stop.vehicleId : vehicleId));
  return van ? { van, number: van === home ? stop.number : stop.collectFrom?.number } : {};
}

const isBeingLoaded = ({ hasLeft, standing }) => !hasLeft && !standing.started;

function canLoadFirst(target, source) {
  if (!source) return !target.hasLeft && !target.standing.enRoute;
  return [source, target].every(isBeingLoaded) && distanceM(source.depot, target.depot) <= AT_DOOR_M;
}

/**
 * These stops as `target` would have them, each with its `collectFrom`. A van makes one call for all that a place has. One
 * that can load a parcel before it leaves keeps that call as `unlessLoaded`, since it may have left with no signal.
 */
export function takeOn(vans, target, wanted) {
  const collections = target.standing.calls.flatMap(({ collection }) => collection ?? []);
  return wanted.map((stop) => {
    const { van: source, number = null } = holderOf(vans, stop);
    const taken = { ...stop, collectFrom: null, unlessLoaded: null };
    const { id: vehicleId = null, name: vehicleName = 'the depot' } = source?.vehicle ?? {};
    if (stop.aboard || vehicleId === target.vehicle.id) return taken;

    const isThere = (collection) => collection.vehicleId === vehicleId;
    const spot = pick(source?.origin ?? target.depot, ['lat', 'lng']);
    if (!collections.some(isThere)) collections.push({ ...spot, id: randomUUID(), vehicleId, vehicleName });
    const { stops, ...collection } = collections.find(isThere);
    const collectFrom = { ...collection, number, sinceVersion: (target.route?.version ?? 0) + 1 };
    if (!canLoadFirst(target, source)) return { ...taken, collectFrom };
    // A van's `now` is rounded up to a second.
    const isSent = source || target.route?.dispatchedAt;
    return isSent ? { ...taken, unlessLoaded: { ...collectFrom, at: toIso(target.standing.now - SECOND) } } : taken;
  });
}
