// Which vans may be given a stop, and what a van must fetch first. Both follow from where the stop's parcel is.
import { randomUUID } from 'node:crypto';
import { distanceM } from '@route-manager/core/geo';
import { parcelPlace } from '@route-manager/core/parcels';
import { SAME_SPOT_M } from '@route-manager/core/policy';
import { UNTOUCHED } from '@route-manager/core/stop-state';
import { pick } from '../util/collections.js';
import { callsFor } from './schedule.js';

/** The stop that an order on no route will have once a schedule with it is saved. */
export const newStop = (order) => ({ ...UNTOUCHED, id: randomUUID(), orderId: order.id, order, collectFrom: null });

/** The van whose route has, or last had, the stop. */
const homeOf = (vans, stop) => vans.find(({ route }) => route && route.id === stop.routeId);

/**
 * For each of a day's vans, whether a search of the whole plan may give it this stop. A dispatched parcel changes van
 * only while both are at their depots. Otherwise it takes a hand-over or a move, which fetch it.
 */
export function carriersOf(vans, stop) {
  const home = homeOf(vans, stop);
  if (parcelPlace(stop, home?.facts).at === 'depot') return vans.map((van) => !van.barred);
  if (home.started || stop.collectFrom) return vans.map((van) => van === home);
  const canStay = !home.barred || home.barred === 'no_driver';
  return vans.map((van) => (van === home ? canStay : !van.barred && !van.started && Boolean(van.driver)));
}

/** Where another van has the stop's parcel, or null when `target` has it or can load it like any other. */
function whereToFetch(vans, target, stop) {
  const home = homeOf(vans, stop);
  const { at, vehicleId } = parcelPlace(stop, home?.facts);
  if (at === 'depot' || vehicleId === target.vehicle.id) return null;
  if (at === 'collection') return stop.collectFrom;
  if (!home.started && !target.started) return null;
  return { ...pick(home.origin, ['lat', 'lng']), vehicleId, vehicleName: home.vehicle.name };
}

/**
 * Gives `{ van, stops }`: the `target` with the drives to fetch these stops' parcels among its calls, and the stops, each
 * with its `collectFrom`. Parcels that wait at one spot are one collection. `vans` are all that they may be in.
 */
export function takeOn(vans, target, wanted) {
  const collections = target.standing.calls.flatMap(({ collection }) => collection ?? []);
  function collectionAt(spot) {
    const isThere = (other) => other.vehicleId === spot.vehicleId && distanceM(other, spot) <= SAME_SPOT_M;
    if (!collections.some(isThere)) collections.push({ ...spot, id: randomUUID() });
    return pick(collections.find(isThere), ['id', 'lat', 'lng', 'vehicleId', 'vehicleName']);
  }
  const stops = wanted.map((stop) => {
    const spot = whereToFetch(vans, target, stop);
    return { ...stop, collectFrom: spot && collectionAt(spot) };
  });
  const calls = callsFor({ van: target, stops: [...target.pending, ...stops] });
  return { van: { ...target, standing: { ...target.standing, calls } }, stops };
}
