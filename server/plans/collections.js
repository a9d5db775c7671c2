// A van that is given a stop whose parcels it does not have drives to them first.
import { randomUUID } from 'node:crypto';
import { distanceM } from '@route-manager/core/geo';
import { callsOf, SAME_SPOT_M } from '@route-manager/core/standing';

const collectionsIn = (calls) => calls.flatMap(({ collection }) => collection ?? []);

function callsWith(van, stops) {
  const ids = new Set(stops.map(({ id }) => id));
  return callsOf({ ...van.facts, stops: [...van.stops.filter(({ id }) => !ids.has(id)), ...stops] });
}

const asPending = ({ order, stop }, collectFrom) => {
  return { ...stop, id: stop?.id ?? order.id, orderId: order.id, order, status: 'Pending', removed: null, collectFrom };
};

/** The van that holds a parcel and where it stands, or null when `target` can load the parcel like any other. */
function holderOf(parcel, target) {
  const { stop, home, promised, aboard } = parcel;
  const isUncollected = (from) => callsWith(home, [asPending(parcel, from)]).some(({ id }) => id === from.id);
  if (stop?.collectFrom && isUncollected(stop.collectFrom)) return stop.collectFrom;
  if (!aboard && !(promised && target.started)) return null;
  return { ...home.origin, vehicleId: home.vehicle.id, vehicleName: home.vehicle.name };
}

/**
 * Gives `{ van, parcels }`: the target with its `incoming` stops and the drives to fetch them, and the parcels, each with
 * its `collectFrom`. Those that wait at one spot are one collection.
 */
export function takeOn(target, parcels) {
  const collections = collectionsIn(target.standing.calls);
  function collectionAt(holder) {
    if (!holder || holder.vehicleId === target.vehicle.id) return null;
    const isThere = (other) => other.vehicleId === holder.vehicleId && distanceM(other, holder) <= SAME_SPOT_M;
    if (!collections.some(isThere)) collections.push({ ...holder, id: randomUUID() });
    const { id, lat, lng, vehicleId, vehicleName } = collections.find(isThere);
    return { id, lat, lng, vehicleId, vehicleName };
  }
  const taken = parcels.map((parcel) => {
    return { ...parcel, aboard: false, collectFrom: collectionAt(holderOf(parcel, target)) };
  });
  const incoming = taken.map((parcel) => asPending(parcel, parcel.collectFrom));
  const standing = { ...target.standing, calls: callsWith(target, incoming) };
  return { van: { ...target, standing, incoming }, parcels: taken };
}
