// Sends routes to their drivers, and changes who drives one.
import { toIso } from '@route-manager/core/time';
import { change } from '../change.js';
import { findOwned } from '../db/owned.js';
import { checkDriver } from '../fleet/vehicles.js';
import { setRoute, setStop, stopRows } from '../stops/queries.js';
import { reviseRoute } from '../stops/revise.js';
import { amendPlan } from './amend.js';
import { requireLive, requireVersion } from './day.js';
import { faultsOf } from './problems.js';
import { entrustStops, revisePlan } from './queries.js';
import { planRefusal } from './refusals.js';
import { requireIdle } from './runs.js';
import { saveOutings, sendToDriver } from './save.js';
import { overrunMs, timeOutings } from './timetable.js';
import { asItStands, isPastReview, overdueMs, vansAt } from './vans.js';

const vehicleHasChanged = ({ route, shift, depot }) =>
  route.departAt < toIso(shift.start) ||
  route.shiftEndAt !== toIso(shift.end) ||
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
    const vans = vansAt(day, now()).filter((van) => van.pending.length > 0 && !van.route.dispatchedAt);
    if (vans.length === 0 && day.dispatched) return null;
    if (vans.length === 0) throw planRefusal.nothingToDispatch();

    const outings = await refreshStale(maps, vans);
    const faults = vans.flatMap((van) => faultsOf(day, van, outings.find((outing) => outing.van === van)?.times));
    if (faults.length > 0) throw planRefusal.unfit(faults);
    return {
      vans: day.vans,
      async write(trx, touch, latest) {
        requireVersion(latest, planVersion);
        await requireIdle(trx, planId, now());
        await saveOutings(trx, touch, { day, outings, now: now() });
        for (const { route, driver } of vans) {
          await sendToDriver(trx, route.id, driver, toIso(now()));
          touch(route.id);
        }
        await revisePlan(trx, planId, { status: 'dispatched' });
      },
    };
  });
}

/**
 * A stop that the former driver is checked in at must not hold up the new driver's first check-in, and whatever the new
 * driver did on the route before it was theirs now counts as this van's.
 */
async function handOver(trx, routeId, driverId, now) {
  await entrustStops(trx, routeId);
  for (const stop of await stopRows(trx, routeId)) {
    const elsewhere = stop.driverId !== driverId && (stop.elsewhere || stop.status === 'CheckedIn');
    if (elsewhere !== stop.elsewhere) await setStop(trx, stop.id, { elsewhere, revision: stop.revision + 1 }, now);
  }
}

/** Returns the id of the route's plan. The former driver can still report work on the stops that they were sent. */
export const setDriver = (services, orgId, routeId, { driverId }) =>
  change(services, orgId, async (trx, touch) => {
    const route = await findOwned(trx, 'routes', orgId, routeId);
    await checkDriver(trx, orgId, driverId);
    if (route.driverId === driverId) return route.planId;
    await setRoute(trx, routeId, { driverId });
    await reviseRoute(trx, routeId, []);
    if (route.dispatchedAt) {
      await handOver(trx, routeId, driverId, services.now());
      touch(routeId);
    }
    return route.planId;
  });
