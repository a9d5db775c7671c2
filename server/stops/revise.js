// What every planner's change does to a route's and a plan's version.
import { isOnRoute } from '@route-manager/core/stop-state';
import { inChunks } from '../db/portable.js';

const raised = (eb) => ({ version: eb('version', '+', 1) });

/** Makes the driver's phone fetch the route again. */
export const raiseRouteVersion = (trx, routeId) =>
  trx.updateTable('routes').set(raised).where('id', '=', routeId).returning(['planId', 'version']).executeTakeFirst();

/** Raises both versions, and marks the stops as changed so that an event made before now is answered with 409. */
export async function reviseRoute(trx, routeId, changedStopIds = []) {
  const { planId, version } = await raiseRouteVersion(trx, routeId);
  await trx.updateTable('plans').set(raised).where('id', '=', planId).execute();
  for (const ids of inChunks(changedStopIds)) {
    await trx.updateTable('stops').set({ changedVersion: version }).where('id', 'in', ids).execute();
  }
  return version;
}

/** Deletes a stop that no driver has seen, and closes the gap. */
export async function dropDraftStop(trx, { id, routeId, seq }) {
  await trx.deleteFrom('stops').where('id', '=', id).execute();
  await trx
    .updateTable('stops')
    .set((eb) => ({ seq: eb('seq', '-', 1) }))
    .where('routeId', '=', routeId)
    .where('seq', '>', seq)
    .execute();
  await reviseRoute(trx, routeId);
}

/** A stop that had left its route goes back to its place, or to the end if one of the `others` has taken it. */
export const placeFor = (stop, others) =>
  others.some((other) => other.seq === stop.seq && isOnRoute(other)) ? others.at(-1).seq + 1 : stop.seq;
