// Sends routes to their drivers, and changes who drives one.
import { isDeepStrictEqual } from 'node:util';
import { toIso } from '@route-manager/core/time';
import { findOwned } from '../db/owned.js';
import { checkDriver } from '../fleet/vehicles.js';
import { changeDriver } from '../record/driver-change.js';
import { revisePlan, sendToDriver } from '../record/writes.js';
import { amendPlan } from './amend.js';
import { requireLive, requireVersion } from './day.js';
import { faultsOf } from './faults.js';
import { planRefusal } from './refusals.js';
import { requireIdle } from './runs.js';
import { saveOutings } from './save.js';
import { overrunMs, timeOutings } from './timetable.js';
import { asItStands, isPastReview, locateVans, overdueMs } from './vans.js';

const vehicleHasChanged = ({ route, shift, depot }) =>
  route.shiftStartAt !== toIso(shift.start) ||
  route.shiftEndAt !== toIso(shift.end) ||
  !isDeepStrictEqual(route.plannedBreak, shift.plannedBreak) ||
  route.depotLat !== depot.lat ||
  route.depotLng !== depot.lng;

/** New times for the routes that the clock or the fleet has overtaken. */
async function refreshStale(maps, vans) {
  const stale = vans.filter((van) => vehicleHasChanged(van) || overdueMs(van) > 0);
  const outings = await timeOutings(maps, stale.map(asItStands));
  return outings.filter(({ van, times }) => vehicleHasChanged(van) || isPastReview(van) || !overrunMs(van, times));
}

/** Sends every route that has not gone out yet, or none of them. A draft that has gone stale is timed again first. */
export function dispatchPlan(services, orgId, planId, { planVersion }) {
  const { db, maps, now } = services;
  return amendPlan(services, orgId, planId, async (day) => {
    requireLive(day);
    await requireIdle(db, planId, now());
    const vans = (await locateVans(services, day)).filter((van) => van.pending.length > 0 && !van.route.dispatchedAt);
    if (vans.length === 0 && day.dispatched) return null;
    if (vans.length === 0) throw planRefusal.nothingToDispatch();

    const outings = await refreshStale(maps, vans);
    const faults = vans.flatMap((van) => faultsOf(day, van, outings.find((outing) => outing.van === van)?.times));
    if (faults.length > 0) throw planRefusal.unfit(faults);
    return {
      vans: day.vans,
      async write(trx, latest) {
        requireVersion(latest, planVersion);
        await requireIdle(trx, planId, now());
        await saveOutings(trx, { day, outings });
        for (const { route, driver } of vans) await sendToDriver(trx, route.id, driver.id);
        await revisePlan(trx, planId, { status: 'dispatched' });
      },
    };
  });
}

/** Returns the id of the route's plan. */
export const setDriver = ({ record }, orgId, routeId, { driverId }) =>
  record.change(orgId, async (trx, now) => {
    const route = await findOwned(trx, 'routes', orgId, routeId);
    await checkDriver(trx, orgId, driverId);
    if (route.driverId !== driverId) await changeDriver(trx, route, driverId, now);
    return route.planId;
  });
