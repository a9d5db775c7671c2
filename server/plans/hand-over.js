// Gives a van's Pending stops to another, which drives to their parcels first. Each keeps its id, link and promise.
import { changePlan, saveSchedules } from './change.js';
import { readDay, requireLive } from './day.js';
import { askVans, bestOffer, describeOffers } from './offers.js';
import { planRefusal } from './refusals.js';
import { scheduleAll } from './schedule.js';
import { cannotGoOn, findVan, locateVans, without } from './vans.js';
import { withVehicleDays } from './vehicle-day.js';

function stopsNamed(source, stopIds) {
  const stops = source.pending.filter(({ id }) => !stopIds || stopIds.includes(id));
  if (stopIds && stops.length < new Set(stopIds).size) throw planRefusal.notPendingOn(source);
  if (stops.length === 0) throw planRefusal.nothingToHandOver(source);
  return stops;
}

// Naming a van that is off the road as the taker puts it back on the road.
function backOnRoad(day, vehicleId) {
  const back = (van) => (van.vehicle.id === vehicleId ? { ...van, vehicle: { ...van.vehicle, offRoad: false } } : van);
  return { ...day, vans: day.vans.map(back) };
}

async function gatherOffers(services, day, { vehicleId, toVehicleId, stopIds }) {
  requireLive(day);
  const vans = await locateVans(services, backOnRoad(day, toVehicleId));
  const source = findVan(vans, { vehicleId });
  const chosen = toVehicleId ? findVan(vans, { vehicleId: toVehicleId }) : null;
  if (chosen === source) throw planRefusal.sameVan();
  return askVans(services, day, { vans, source, chosen, stops: stopsNamed(source, stopIds) });
}

export async function proposeHandOver(services, orgId, planId, request) {
  const found = await gatherOffers(services, await readDay(services.db, orgId, planId), request);
  return describeOffers(found, ({ schedule }) => ({ returnAt: schedule.times.returnAt }));
}

/** `changes` are to the vehicles' days, by vehicle id. */
async function accept(maps, day, source, { van, schedule, taken }, changes = {}) {
  const [left] = await scheduleAll(maps, [without(source, taken)]);
  return {
    vans: day.vans.filter(({ vehicle }) => vehicle.id === source.vehicle.id || vehicle.id === van.vehicle.id),
    write: (trx, { plan }) => saveSchedules(trx, day, [schedule, left], withVehicleDays(plan, changes)),
  };
}

/** A van that hands over all of its stops is off the road for the date, unless the request says otherwise. */
export const handOver = (services, orgId, planId, request) =>
  changePlan(services, orgId, planId, async (day) => {
    const { vehicleId, toVehicleId, stopIds, offRoad = !stopIds } = request;
    const found = await gatherOffers(services, day, request);
    return accept(services.maps, day, found.source, bestOffer(found, planRefusal.noTaker), {
      ...(offRoad && { [vehicleId]: { offRoad } }),
      ...(toVehicleId && { [toVehicleId]: { offRoad: false } }),
    });
  });

/**
 * For Optimize: shares out the stops of each van that cannot go on, as far as they fit. While no van has started, every
 * parcel is at its depot and the search does that better.
 */
export async function relieveVans(services, { orgId, id }, signal) {
  const tried = new Set();
  for (let isDone = false; !isDone && !signal.aborted;) {
    await changePlan(services, orgId, id, async (day) => {
      const vans = await locateVans(services, day);
      const source = vans.find((van) => cannotGoOn(van, services.now()) && !tried.has(van.vehicle.id));
      isDone = !source || !vans.some((van) => van.started);
      if (isDone) return null;
      const { offers } = await askVans(services, day, { vans, source, stops: source.pending, partly: true });
      if (offers.length > 0) return accept(services.maps, day, source, offers[0]);
      tried.add(source.vehicle.id);
      return null;
    });
  }
}
