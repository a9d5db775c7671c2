// Gives a van's Pending stops to another, which drives to their parcels first. Each keeps its id, link and promise.
import { amendPlan } from './amend.js';
import { readDay, requireLive } from './day.js';
import { askVans, bestOffer, describeOffers } from './offers.js';
import { parcelsOn } from './parcels.js';
import { planRefusal } from './refusals.js';
import { saveOutings } from './save.js';
import { timeOutings } from './timetable.js';
import { findVan, hasLaterDate, locateVans, pendingOrders } from './vans.js';
import { setVehicleDays } from './vehicle-day.js';

const stillToday = (day, van) => parcelsOn(van).filter(({ order }) => !hasLaterDate(day, van, order));

function parcelsNamed(day, source, stopIds) {
  const parcels = stopIds ? parcelsOn(source).filter(({ stop }) => stopIds.includes(stop.id)) : stillToday(day, source);
  if (stopIds && parcels.length < new Set(stopIds).size) throw planRefusal.notPendingOn(source);
  if (parcels.length === 0) throw planRefusal.nothingToHandOver(source);
  return parcels;
}

// A planner who names a van that was off the road has it back.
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
  const others = chosen ? [chosen] : vans.filter((van) => van !== source);
  return { source, chosen, ...(await askVans(services, day, others, parcelsNamed(day, source, stopIds))) };
}

export async function proposeHandOver(services, orgId, planId, request) {
  const day = await readDay(services.db, orgId, planId);
  return describeOffers(await gatherOffers(services, day, request), ({ outing }) => ({
    returnAt: outing.times.returnAt,
  }));
}

async function accept(maps, day, source, { van, outing, taken }) {
  const gone = new Set(taken.map(({ order }) => order));
  const [left] = await timeOutings(maps, [{ van: source, orders: pendingOrders(source).filter((o) => !gone.has(o)) }]);
  return {
    vans: day.vans.filter(({ vehicle }) => vehicle.id === source.vehicle.id || vehicle.id === van.vehicle.id),
    write: (trx) => saveOutings(trx, { day, outings: [outing, left], loose: taken }),
  };
}

/** A van that hands over all of its stops is off the road for the date, unless the request says otherwise. */
export const handOver = (services, orgId, planId, request) =>
  amendPlan(services, orgId, planId, async (day) => {
    const { vehicleId, toVehicleId, stopIds, offRoad = !stopIds } = request;
    const found = await gatherOffers(services, day, request);
    const { vans, write } = await accept(services.maps, day, found.source, bestOffer(found, planRefusal.noTaker));
    const changes = {
      ...(offRoad && { [vehicleId]: { offRoad } }),
      ...(toVehicleId && { [toVehicleId]: { offRoad: false } }),
    };
    return {
      vans,
      async write(trx, latest) {
        await setVehicleDays(trx, latest.plan, changes);
        await write(trx);
      },
    };
  });

const cannotGoOn = (van) => van.barred && van.barred !== 'no_driver' && van.route?.dispatchedAt && van.pending.length;

/**
 * For Optimize: shares out the stops of each van that cannot go on, as far as they fit. While no van has started, every
 * parcel is at its depot and the search does that better.
 */
export async function relieveVans(services, { orgId, id }, signal) {
  const tried = new Set();
  for (let isDone = false; !isDone && !signal.aborted;) {
    await amendPlan(services, orgId, id, async (day) => {
      const vans = await locateVans(services, day);
      const source = vans.find((van) => cannotGoOn(van) && !tried.has(van.vehicle.id));
      isDone = !source || !vans.some((van) => van.started);
      if (isDone) return null;
      const others = vans.filter((van) => van !== source);
      const { offers } = await askVans(services, day, others, stillToday(day, source), { partly: true });
      if (offers.length > 0) return accept(services.maps, day, source, offers[0]);
      tried.add(source.vehicle.id);
      return null;
    });
  }
}
