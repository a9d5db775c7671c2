// What differs for a vehicle on one date: it is off the road, it works later, or someone else drives it.
import { findOrg } from '../accounts/orgs.js';
import { findOwned } from '../db/owned.js';
import { refusal } from '../util/errors.js';
import { checkDriver } from '../fleet/vehicles.js';
import { shiftOn } from '../util/org-time.js';
import { changeDriver } from '../record/driver-change.js';
import { routesOfPlan } from '../record/plan-queries.js';
import { revisePlan } from '../record/writes.js';
import { retime } from './change.js';
import { requireLive } from './day.js';

/** The plan's `vehicleDays` after `changes`, which are by vehicle id. A field that is false or null goes back to the usual. */
export function withVehicleDays(plan, changes) {
  const vehicleDays = { ...plan.vehicleDays };
  for (const [id, fields] of Object.entries(changes)) {
    vehicleDays[id] = Object.fromEntries(
      Object.entries({ ...vehicleDays[id], ...fields }).filter(([, value]) => value),
    );
  }
  return { vehicleDays };
}

async function checkShiftEnd(trx, plan, vehicle, shiftEnd) {
  const { timezone } = await findOrg(trx, plan.orgId);
  const endOf = (hours) => shiftOn(timezone, plan.date, hours).end;
  if (endOf({ ...vehicle, shiftEnd }) >= endOf(vehicle)) return;
  throw refusal.invalid([{ field: 'shiftEnd', message: `must not be before the usual ${vehicle.shiftEnd}` }]);
}

export async function changeVehicleDay(services, orgId, planId, { vehicleId, ...changes }) {
  const route = await services.record.change(orgId, async (trx, now) => {
    const plan = await findOwned(trx, 'plans', orgId, planId);
    const vehicle = await findOwned(trx, 'vehicles', orgId, vehicleId);
    requireLive({ plan });
    const driverId = 'driverId' in changes && (changes.driverId ?? vehicle.driverId);
    if (driverId) await checkDriver(trx, orgId, driverId);
    if (changes.shiftEnd) await checkShiftEnd(trx, plan, vehicle, changes.shiftEnd);
    await revisePlan(trx, planId, withVehicleDays(plan, { [vehicleId]: changes }));
    const own = (await routesOfPlan(trx, planId)).find((other) => other.vehicleId === vehicleId);
    if (own && driverId && driverId !== own.driverId) await changeDriver(trx, own, driverId, now);
    return own;
  });
  if (route && 'shiftEnd' in changes) await retime(services, orgId, route.id);
}

/** Returns the id of the route's plan. */
export const setDriver = ({ record }, orgId, routeId, { driverId }) =>
  record.change(orgId, async (trx, now) => {
    const route = await findOwned(trx, 'routes', orgId, routeId);
    await checkDriver(trx, orgId, driverId);
    if (route.driverId !== driverId) await changeDriver(trx, route, driverId, now);
    return route.planId;
  });
