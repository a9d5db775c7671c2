import { randomUUID } from 'node:crypto';
import { fitsInShift } from '@route-manager/core/schemas/vehicle';
import { toIso } from '@route-manager/core/time';
import { findOrg } from '../accounts/orgs.js';
import { findOwned, ownedBy } from '../db/owned.js';
import { refusal } from '../util/errors.js';

/** Retired ones too. */
export const everyVehicle = (db, orgId) =>
  ownedBy(db, 'vehicles', orgId).selectAll().orderBy('name').orderBy('id').execute();

export const listVehicles = async (db, orgId) => (await everyVehicle(db, orgId)).filter(({ retiredAt }) => !retiredAt);

/** Refuses anyone but an active driver of the org. */
export async function checkDriver(db, orgId, driverId) {
  const { role, active } = await findOwned(db, 'users', orgId, driverId);
  if (role !== 'driver' || !active) throw refusal.invalid([{ field: 'driverId', message: 'must be an active driver' }]);
}

export function checkBreak(vehicle) {
  if (vehicle.break && !fitsInShift(vehicle))
    throw refusal.invalid([{ field: 'break', message: 'must fit in the shift' }]);
}

export async function depotOf(db, orgId, { depotLat, depotLng }) {
  if (depotLat !== undefined && depotLng !== undefined) return { depotLat, depotLng };
  const { depot } = await findOrg(db, orgId);
  if (depot && depotLat === depotLng)
    return { depotLat: depot.lat, depotLng: depot.lng, depotAddress: depot.address ?? null };
  throw refusal.invalid([
    { field: 'depotLat', message: "and depotLng are both required, unless the org's depot is set" },
  ]);
}

export async function createVehicle(db, orgId, fields) {
  checkBreak(fields);
  if (fields.driverId) await checkDriver(db, orgId, fields.driverId);
  const row = { ...fields, ...(await depotOf(db, orgId, fields)), id: randomUUID(), orgId };
  return db.insertInto('vehicles').values(row).returningAll().executeTakeFirst();
}

export async function updateVehicle(db, orgId, id, changes) {
  const vehicle = await findOwned(db, 'vehicles', orgId, id);
  // A shift may be cut short whatever its break.
  if (changes.break) checkBreak({ ...vehicle, ...changes });
  if (changes.driverId && changes.driverId !== vehicle.driverId) await checkDriver(db, orgId, changes.driverId);
  // A depot that moves must not keep its old address.
  const moves = ['depotLat', 'depotLng'].some((field) => field in changes && changes[field] !== vehicle[field]);
  return db
    .updateTable('vehicles')
    .set({ orgId, ...(moves && { depotAddress: null }), ...changes })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

/** A retired vehicle gets no new routes. Its row stays, for the routes that it has driven. */
export const retireVehicle = ({ db, now }, orgId, id) => updateVehicle(db, orgId, id, { retiredAt: toIso(now()) });
