// Gives a van's Pending stops to another, which drives to their parcels first, and reopens a stop on either. Each stop
// keeps its id, link and promise.
import { isLatestAttempt } from '@route-manager/core/results';
import { isAhead, isOnRoute, orderStateOf, stateOf, UNTOUCHED } from '@route-manager/core/stop-state';
import { findOwned } from '../db/owned.js';
import { findRoute } from '../record/queries.js';
import { hasNewDate } from '../record/refusals.js';
import { reopen } from '../record/visits.js';
import { changePlan, saveSchedules } from './change.js';
import { isOnDuty, readDay, requireLive, routeOfStop } from './day.js';
import { askVans, bestOffer, describeOffers } from './offers.js';
import { planRefusal } from './refusals.js';
import { scheduleAll } from './schedule.js';
import { findVan, isNamed, isOverloaded, locateVans, without } from './vans.js';
import { setVehicleDays } from './vehicle-day.js';

function stopsNamed(source, stopIds) {
  const stops = source.pending.filter(({ id }) => !stopIds || stopIds.includes(id));
  if (stopIds && stops.length < new Set(stopIds).size) throw planRefusal.notPendingOn(source);
  if (stops.length === 0) throw planRefusal.nothingToHandOver(source);
  return stops;
}

// Naming a van that is off the road as the taker puts it back on the road.
async function locateWithTaker(services, day, vehicleId) {
  const back = (van) => (van.vehicle.id === vehicleId ? { ...van, vehicle: { ...van.vehicle, offRoad: false } } : van);
  const vans = await locateVans(services, { ...day, vans: day.vans.map(back) });
  return { vans, chosen: vehicleId ? findVan(vans, { vehicleId }) : null };
}

async function gatherOffers(services, day, { vehicleId, toVehicleId, stopIds }) {
  requireLive(day);
  const { vans, chosen } = await locateWithTaker(services, day, toVehicleId);
  const source = findVan(vans, { vehicleId });
  if (chosen === source) throw planRefusal.sameVan();
  return askVans(services, day, { vans, source, chosen, stops: stopsNamed(source, stopIds) });
}

const describeTakers = (found) => describeOffers(found, ({ schedule }) => ({ returnAt: schedule.times.returnAt }));

export const proposeHandOver = async (services, orgId, planId, request) =>
  describeTakers(await gatherOffers(services, await readDay(services.db, orgId, planId), request));

/** Saves the best offer. `changes` are to the vehicles' days, by vehicle id. */
async function accept(maps, day, found, changes) {
  const { source, stops } = found;
  const { van, schedule } = bestOffer(found, planRefusal.noTaker);
  const [left] = await scheduleAll(maps, [without(source, stops)]);
  return {
    vans: day.vans.filter(({ vehicle }) => vehicle.id === source.vehicle.id || vehicle.id === van.vehicle.id),
    async write(trx, { plan }) {
      await saveSchedules(trx, day, [schedule, left]);
      await setVehicleDays(trx, plan, changes);
    },
  };
}

/** A van that hands over all of its stops is off the road for the date, unless the request says otherwise. */
export const handOver = (services, orgId, planId, request) =>
  changePlan(services, orgId, planId, async (day) => {
    const { vehicleId, toVehicleId, stopIds, offRoad = !stopIds } = request;
    return accept(services.maps, day, await gatherOffers(services, day, request), {
      ...(offRoad && { [vehicleId]: { offRoad } }),
      ...(toVehicleId && { [toVehicleId]: { offRoad: false } }),
    });
  });

async function offersToReopen(services, day, stopId, toVehicleId) {
  const { vans, chosen } = await locateWithTaker(services, day, toVehicleId);
  const source = vans.find((van) => van.everyStop.some(({ id }) => id === stopId));
  const stop = source.everyStop.find(({ id }) => id === stopId);
  if (chosen === source) throw planRefusal.sameVan();
  if (!isLatestAttempt(stop)) throw hasNewDate();
  if (orderStateOf(stop) === 'cancelled') throw planRefusal.cancelled();
  const stops = [{ ...stop, ...UNTOUCHED, removed: null, elsewhere: false, order: stop.currentOrder }];
  return askVans(services, day, { vans, source, chosen, stops });
}

export async function proposeReopen(services, orgId, stopId) {
  const { planId } = await routeOfStop(services.db, orgId, stopId);
  const day = await readDay(services.db, orgId, planId);
  return describeTakers(await offersToReopen(services, day, stopId));
}

async function reopenIn(trx, planner, stopId, now) {
  const stop = await findOwned(trx, 'stops', planner.orgId, stopId);
  if (!isLatestAttempt(stop)) throw hasNewDate();
  if (['ahead', 'cancelled'].includes(stateOf(stop))) return null;
  await reopen(trx, stop, { now, by: planner });
  return stop;
}

/** Puts a stop back to Pending: on the van that is named, which fetches its parcel, or else on its own if that can take it. */
export async function reopenStop(services, planner, stopId, request) {
  const { db, maps, now, record } = services;
  const { orgId } = planner;
  const { planId, vehicleId: own } = await routeOfStop(db, orgId, stopId);
  const vehicleId = request?.vehicleId ?? own;
  if (vehicleId === own) {
    return record.change(orgId, async (trx, at) => {
      const stop = await reopenIn(trx, planner, stopId, at);
      if (stop) await requireAble(trx, stop);
    });
  }
  return changePlan(services, orgId, planId, async (day) => {
    const found = await offersToReopen(services, day, stopId, vehicleId);
    const { vans, write } = await accept(maps, day, found, { [vehicleId]: { offRoad: false } });
    return { vans, write: (trx, latest) => reopenIn(trx, planner, stopId, now()).then(() => write(trx, latest)) };
  });
}

/** A stop that was taken off its route may have lost its room in the van to another order. */
async function requireAble(trx, stop) {
  const { orgId, planId, id: routeId } = await findRoute(trx, stop.routeId);
  const [van] = (await readDay(trx, orgId, planId, (each) => isNamed(each, { routeId }))).vans;
  const ahead = van.stops.filter(isAhead);
  if (!ahead.some(({ id }) => id === stop.id)) return;
  if (!isOnDuty(van.vehicle)) throw planRefusal.chooseVan(van.vehicle.retiredAt ? 'retired' : 'off_road', van);
  if (!isOnRoute(stop) && isOverloaded(van, ahead)) throw planRefusal.van('capacity', van);
}
