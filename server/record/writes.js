// Every write to plans, routes and stops. Each takes the transaction of a change, and notes there what it touched.
import { randomUUID } from 'node:crypto';
import { toIso } from '@route-manager/core/time';
import { sql } from 'kysely';
import { ownedBy } from '../db/owned.js';
import { inChunks } from '../db/portable.js';
import { windowOf } from '../orders/queries.js';
import { notesOf } from './change.js';
import { keepCopies, recordOf } from './copies.js';
import { stopsWithOrders } from './queries.js';

const stamp = (trx) => ({ updatedAt: toIso(notesOf(trx).now) });

function noteIn(idsByRoute, routeId, ids) {
  if (!idsByRoute.has(routeId)) idsByRoute.set(routeId, []);
  idsByRoute.get(routeId).push(...ids);
}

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
  resendRoute(trx, routeId);
  noteIn(notesOf(trx).revised, routeId, stopIds);
}

/** The planner has put this stop in its place, which undoes a Later on it, even one that has yet to arrive. */
function noteMoved(trx, { id, routeId }) {
  reviseRoute(trx, routeId, [id]);
  noteIn(notesOf(trx).moved, routeId, [id]);
}

export const movedByPlanner = async (trx, stopId) => noteMoved(trx, await setStop(trx, stopId, {}));

export async function setRoute(trx, id, changes) {
  touchRoute(trx, id);
  await trx.updateTable('routes').set(changes).where('id', '=', id).execute();
}

/** For a stop that the driver was heading for, and that is no longer to be their next. */
export const dropHeading = (trx, { id, said }) =>
  setRoute(trx, id, { said: { ...said, heading: null, revision: said.revision + 1 } });

export const retimeRoute = (trx, id, times) => setRoute(trx, id, times);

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

// What the floors above keep on a stop.
export const setPromise = (trx, id, { promise, promiseBasis }) => setStop(trx, id, { promise, promiseBasis });
export const setLinkGeneration = (trx, id, linkGeneration) => setStop(trx, id, { linkGeneration });
export const setSeen = (trx, id, seen) => setStop(trx, id, { seen });

/** A planner's change to one stop or its order, after which its route is timed again. One that `isDisplaced` gets a new place on it. */
export async function reviseStop(trx, id, changes = {}, isDisplaced = false) {
  const stop = await setStop(trx, id, changes);
  reviseRoute(trx, stop.routeId, [id]);
  noteIn(notesOf(trx).mistimed, stop.routeId, isDisplaced ? [id] : []);
  return stop;
}

/** A stop that goes to another van, or comes back after it was taken off, is as if it had just been dispatched. */
async function joinRoutes(trx, placed) {
  const routeIds = new Map(placed.map(({ id, routeId }) => [id, routeId]));
  const known = trx.selectFrom('stops').where('stops.id', 'in', [...routeIds.keys()]);
  const stops = await known.select(['id', 'routeId', 'removed']).execute();
  const leaving = stops.filter(({ id, routeId }) => routeId !== routeIds.get(id)).map(({ id }) => id);
  const returning = stops.filter(({ removed }) => removed).map(({ id }) => id);
  if (leaving.length > 0) {
    await keepCopies(trx, trx.selectFrom('stops').where('stops.id', 'in', leaving));
    await trx.updateTable('stops').set({ number: null }).where('id', 'in', leaving).execute();
    for (const id of leaving) noteMoved(trx, { id, routeId: routeIds.get(id) });
  }
  for (const id of returning) await setStop(trx, id, { removed: null, shownOrder: null });
}

/** Adds stops, or gives existing ones their route, seq and time. It never writes a field that a driver's event sets. */
export async function placeStops(trx, stops) {
  const placed = ['routeId', 'seq', 'plannedArrival', 'collectFrom', 'unlessLoaded', 'updatedAt'];
  const asPlaced = ({ ref }) => Object.fromEntries(placed.map((column) => [column, ref(`excluded.${column}`)]));
  for (const chunk of inChunks(stops)) {
    await joinRoutes(trx, chunk);
    await trx
      .insertInto('stops')
      .values(chunk.map((stop) => ({ ...stop, ...stamp(trx) })))
      .onConflict((conflict) => conflict.column('id').doUpdateSet(asPlaced))
      .execute();
  }
}

/** The fields of a dispatched stop that is taken off its route. It keeps its order as it then was. */
export const asRemoved = (trx, stop, order, removed) => ({
  removed,
  removedAt: toIso(notesOf(trx).now),
  shownOrder: stop.shownOrder ?? recordOf(order),
});

/** A draft's stops are deleted. Dispatched ones stay on record, since a driver with no signal may yet serve them. */
export async function takeOffRoute(trx, route, stopIds) {
  for (const ids of inChunks(stopIds)) {
    if (!route.dispatchedAt) await trx.deleteFrom('stops').where('id', 'in', ids).execute();
    for (const stop of await stopsWithOrders(trx.selectFrom('stops').where('stops.id', 'in', ids))) {
      await setStop(trx, stop.id, asRemoved(trx, stop, stop.order, 'postponed'));
      reviseRoute(trx, stop.routeId, [stop.id]);
    }
  }
}

/** Ends an attempt that is off its route or has an outcome, so that its order gets a new stop and link. */
export async function supersede(trx, { id }) {
  const [{ order }] = await stopsWithOrders(trx.selectFrom('stops').where('stops.id', '=', id));
  await setStop(trx, id, { formerWindow: windowOf(order) });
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
  noteIn(notesOf(trx).mistimed, routeId, []);
}

export const withFlags = (stop, ...flags) => [...new Set([...stop.flags, ...flags.filter(Boolean)])];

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

export const setLastOptimize = (trx, planId, lastOptimize) =>
  trx.updateTable('plans').set({ lastOptimize }).where('id', '=', planId).execute();

export const deletePlan = (trx, planId) => trx.deleteFrom('plans').where('id', '=', planId).execute();
