// What differs for a vehicle on one date: it is off the road, it works other hours, or someone else drives it.
import { HOUR } from '@route-manager/core/time';
import { findOrg } from '../accounts/orgs.js';
import { findOwned } from '../db/owned.js';
import { checkDriver } from '../fleet/vehicles.js';
import { shiftOn } from '../util/org-time.js';
import { changeDriver } from '../record/driver-change.js';
import { routesOfPlan } from '../record/plan-queries.js';
import { resendRoute, revisePlan } from '../record/writes.js';
import { requireLive } from './day.js';
import { planRefusal } from './refusals.js';
import { retime } from './retime.js';

/** Gives the plan's `vehicleDays` after `changes`, which are by vehicle id. A field that is false or null goes back to the usual. */
export async function setVehicleDays(trx, plan, changes) {
  const vehicleDays = { ...plan.vehicleDays };
  for (const [id, fields] of Object.entries(changes)) {
    vehicleDays[id] = Object.fromEntries(
      Object.entries({ ...vehicleDays[id], ...fields }).filter(([, value]) => value),
    );
  }
  await revisePlan(trx, plan.id, { vehicleDays });
  for (const { id, vehicleId } of await routesOfPlan(trx, plan.id)) {
    if (vehicleDays[vehicleId]?.offRoad !== plan.vehicleDays[vehicleId]?.offRoad) resendRoute(trx, id);
  }
  return vehicleDays;
}

/** A day shift may be extended past midnight, but 06:00 for one that ends at 16:00 is a slip, not the next morning. */
async function checkShift(trx, plan, usual, changed) {
  const { timezone } = await findOrg(trx, plan.orgId);
  const laterMs = shiftOn(timezone, plan.date, changed).end - shiftOn(timezone, plan.date, usual).end;
  if (laterMs < 0) throw planRefusal.endsEarlier(usual);
  if (laterMs >= 12 * HOUR && changed.shiftEnd <= changed.shiftStart) throw planRefusal.endsBeforeStart(changed);
}

export async function changeVehicleDay(services, orgId, planId, { vehicleId, ...changes }) {
  const isNewShift = 'shiftStart' in changes || 'shiftEnd' in changes;
  const route = await services.record.change(orgId, async (trx, now) => {
    const plan = await findOwned(trx, 'plans', orgId, planId);
    const vehicle = await findOwned(trx, 'vehicles', orgId, vehicleId);
    requireLive({ plan });
    const driverId = 'driverId' in changes && (changes.driverId ?? vehicle.driverId);
    if (driverId) await checkDriver(trx, orgId, driverId);
    const vehicleDays = await setVehicleDays(trx, plan, { [vehicleId]: changes });
    if (isNewShift) await checkShift(trx, plan, vehicle, { ...vehicle, ...vehicleDays[vehicleId] });
    const own = (await routesOfPlan(trx, planId)).find((other) => other.vehicleId === vehicleId);
    if (own && driverId && driverId !== own.driverId) await changeDriver(trx, own, driverId, now);
    return own;
  });
  if (route && isNewShift) await retime(services, orgId, route.id, { leavesAfresh: 'shiftStart' in changes });
}

/** Returns the id of the route's plan. */
export const setDriver = ({ record }, orgId, routeId, { driverId }) =>
  record.change(orgId, async (trx, now) => {
    const route = await findOwned(trx, 'routes', orgId, routeId);
    await checkDriver(trx, orgId, driverId);
    if (route.driverId !== driverId) await changeDriver(trx, route, driverId, now);
    return route.planId;
  });
