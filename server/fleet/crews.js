// The names of who did a piece of work, and in which van. Former drivers and removed vans keep theirs.
import { listUsers } from '../accounts/users.js';
import { everyVehicle } from './vehicles.js';

/**
 * Gives `crewOf(route, visit)`: the `vehicle` and `driver` of a visit, or the `planner` who recorded it instead. A stop
 * that nobody has visited, or no `visit` at all, has its route's.
 */
export async function crewsOf(db, orgId) {
  const vans = new Map((await everyVehicle(db, orgId)).map(({ id, name }) => [id, { id, name }]));
  const users = new Map((await listUsers(db, orgId)).map(({ id, displayName }) => [id, { id, displayName }]));
  return (route, { vehicleId, driverId, recordedBy } = {}) => ({
    vehicle: vans.get(vehicleId ?? route.vehicleId),
    driver: (!recordedBy && users.get(driverId ?? route.driverId)) || null,
    planner: users.get(recordedBy) ?? null,
  });
}
