// Every write to plans, routes and stops. Each takes the transaction of a change, and notes there what it touched.
import { randomUUID } from 'node:crypto';
import { isOnRoute } from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { sql } from 'kysely';
import { ownedBy } from '../db/owned.js';
import { inChunks } from '../db/portable.js';
import { notesOf } from './change.js';

const stamp = (trx) => ({ updatedAt: toIso(notesOf(trx).now) });

/** Has the route settled, followed and announced although nothing was written to it. */
export const touchRoute = (trx, routeId) => void notesOf(trx).touched.add(routeId);

/** The link and the emails of an earlier attempt follow its order, so they hear of an edit too. */
export async function touchAttempts(trx, orderId) {
  const attempts = trx.selectFrom('stops').select('routeId').where('orderId', '=', orderId);
  for (const { routeId } of await attempts.where('formerWindow', 'is not', null).execute()) touchRoute(trx, routeId);
}

/** Makes the driver's phone fetch the route again. */
export function resendRoute(trx, routeId) {
  touchRoute(trx, routeId);
  notesOf(trx).resent.add(routeId);
}

/** A planner's change. An event on one of `stopIds` that was made before it is answered with 409. */
export function reviseRoute(trx, routeId, stopIds = []) {
  const { revised } = notesOf(trx);
  resendRoute(trx, routeId);
  revised.set(routeId, [...(revised.get(routeId) ?? []), ...stopIds]);
}

export async function setRoute(trx, id, changes) {
  touchRoute(trx, id);
  await trx.updateTable('routes').set(changes).where('id', '=', id).execute();
}

export const addRoute = (trx, row) => trx.insertInto('routes').values(row).execute();

export async function deleteDraftRoutes(trx, ids) {
  for (const chunk of inChunks(ids)) await trx.deleteFrom('routes').where('id', 'in', chunk).execute();
}

/** Lets the route's driver report work on each of its stops, now and after any later move. A removed one can return. */
export const entrustStops = (trx, routeId) =>
  trx
    .insertInto('stopDrivers')
    .columns(['stopId', 'driverId'])
    .expression(
      trx
        .selectFrom('stops')
        .innerJoin('routes', 'routes.id', 'stops.routeId')
        .select(['stops.id', 'routes.driverId'])
        .where('routes.id', '=', routeId)
        .where('routes.driverId', 'is not', null),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export async function sendToDriver(trx, routeId, driverId) {
  await setRoute(trx, routeId, { driverId, dispatchedAt: toIso(notesOf(trx).now) });
  await entrustStops(trx, routeId);
}

/** Gives the stop's row as it now is. */
export async function setStop(trx, id, changes) {
  const stop = await trx
    .updateTable('stops')
    .set({ ...changes, ...stamp(trx) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  touchRoute(trx, stop.routeId);
  return stop;
}

/** A planner's change to one stop or its order, after which its route is timed again. */
export async function reviseStop(trx, id, changes = {}) {
  const stop = await setStop(trx, id, changes);
  reviseRoute(trx, stop.routeId, [id]);
  notesOf(trx).mistimed.add(stop.routeId);
  return stop;
}

/** Adds stops, or gives existing ones their route, seq and time. It never writes a field that a driver's event sets. */
export async function placeStops(trx, stops) {
  const placed = ['routeId', 'seq', 'plannedArrival', 'collectFrom', 'removed', 'updatedAt'];
  const asPlaced = ({ ref }) => Object.fromEntries(placed.map((column) => [column, ref(`excluded.${column}`)]));
  for (const chunk of inChunks(stops)) {
    await trx
      .insertInto('stops')
      .values(chunk.map((stop) => ({ ...stop, removed: null, ...stamp(trx) })))
      .onConflict((conflict) => conflict.column('id').doUpdateSet(asPlaced))
      .execute();
  }
}

/** A draft's stops are deleted. Dispatched ones stay on record, since a driver with no signal may yet serve them. */
export async function takeOffRoute(trx, route, stopIds) {
  for (const ids of inChunks(stopIds)) {
    const postponed = trx.updateTable('stops').set({ removed: 'postponed', ...stamp(trx) });
    await (route.dispatchedAt ? postponed : trx.deleteFrom('stops')).where('id', 'in', ids).execute();
  }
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
  reviseRoute(trx, routeId);
  notesOf(trx).mistimed.add(routeId);
}

/** A stop that had left its route gets its seq back, or goes to the end if one of the `others` has taken it. */
export const seqOnReturn = (stop, others) =>
  others.some((other) => other.seq === stop.seq && isOnRoute(other)) ? others.at(-1).seq + 1 : stop.seq;

export const withFlags = (stop, ...flags) => [...new Set([...stop.flags, ...flags])];

/** Needs no change, since an empty draft is nobody's news. */
export async function ensureLivePlan(db, orgId, date) {
  const find = () =>
    ownedBy(db, 'plans', orgId).selectAll().where('date', '=', date).where('kind', '=', 'live').executeTakeFirst();
  const found = await find();
  if (found) return found;
  await addPlan(db, { id: randomUUID(), orgId, date, kind: 'live', status: 'draft' });
  return find();
}

export const addPlan = (db, plan) =>
  db
    .insertInto('plans')
    .values(plan)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Sets fields of a plan and raises its version. */
export const revisePlan = (trx, planId, fields = {}) =>
  trx
    .updateTable('plans')
    .set({ ...fields, version: sql`version + 1` })
    .where('id', '=', planId)
    .execute();

export const deletePlan = (trx, planId) => trx.deleteFrom('plans').where('id', '=', planId).execute();
