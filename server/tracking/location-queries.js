// The SQL behind GPS points and tracks.
import { inChunks } from '../db/portable.js';

const ROWS_PER_DELETE = 2000;

export const routeForLocations = (db, orgId, routeId) =>
  db
    .selectFrom('routes')
    .select(['driverId', 'version', 'dispatchedAt', 'startedAt'])
    .where('id', '=', routeId)
    .where('orgId', '=', orgId)
    .executeTakeFirst();

/** Makes the track if it is missing. Writing its row makes other batches of this phone wait for the transaction. */
export const holdTrack = (trx, { routeId, driverId }, updatedAt) =>
  trx
    .insertInto('tracks')
    .values({ routeId, driverId, beginnings: [], paused: false, updatedAt })
    .onConflict((conflict) => conflict.columns(['routeId', 'driverId']).doUpdateSet({ updatedAt }))
    .returning(['fix', 'beginnings', 'paused', 'switchedAt', 'resumedAt'])
    .executeTakeFirstOrThrow();

const ofTrack =
  ({ routeId, driverId }) =>
  (query) =>
    query.where('routeId', '=', routeId).where('driverId', '=', driverId);

/** True when the driver has reported on the route before, or was once sent one of its stops. */
export async function hadRoute(db, key) {
  const track = db.selectFrom('tracks').select('routeId').$call(ofTrack(key));
  const stop = db
    .selectFrom('stops')
    .innerJoin('stopDrivers', 'stopDrivers.stopId', 'stops.id')
    .select('routeId')
    .where('routeId', '=', key.routeId)
    .where('stopDrivers.driverId', '=', key.driverId);
  return Boolean((await track.executeTakeFirst()) ?? (await stop.executeTakeFirst()));
}

export const saveTrack = (trx, key, track) => trx.updateTable('tracks').set(track).$call(ofTrack(key)).execute();

/** Returns those of `points` that were not stored before. */
export async function insertPoints(trx, key, points) {
  const storedIds = new Set();
  for (const chunk of inChunks(points)) {
    const stored = await trx
      .insertInto('locationPoints')
      .values(chunk.map((point) => ({ ...point, ...key })))
      .onConflict((conflict) => conflict.columns(['routeId', 'id']).doNothing())
      .returning('id')
      .execute();
    for (const { id } of stored) storedIds.add(id);
  }
  return points.filter(({ id }) => storedIds.delete(id));
}

export const markHeard = (trx, { routeId, driverId }, lastHeardAt) =>
  trx.updateTable('routes').set({ lastHeardAt }).where('id', '=', routeId).where('driverId', '=', driverId).execute();

export const markStarted = (trx, { routeId, driverId }, startedAt) =>
  trx
    .updateTable('routes')
    .set({ startedAt })
    .where('id', '=', routeId)
    .where('driverId', '=', driverId)
    .where('startedAt', 'is', null)
    .execute();

/** Each route with the track of the driver who has it now, if there is one. */
export const routesWithTracks = (db) =>
  db
    .selectFrom('routes')
    .leftJoin('tracks', (join) =>
      join.onRef('tracks.routeId', '=', 'routes.id').onRef('tracks.driverId', '=', 'routes.driverId'),
    );

/** The newest fix from each route's present driver, by route id. A route with none has no entry. */
export async function newestFixes(db, routeIds) {
  const fixes = new Map();
  for (const chunk of inChunks(routeIds)) {
    const tracks = await routesWithTracks(db).select(['routeId', 'fix']).where('routes.id', 'in', chunk).execute();
    for (const { routeId, fix } of tracks) if (fix) fixes.set(routeId, fix);
  }
  return fixes;
}

export const pointsOfRoute = (db, routeId) =>
  db
    .selectFrom('locationPoints')
    .select(['driverId', 'lat', 'lng'])
    .where('routeId', '=', routeId)
    .orderBy('at')
    .execute();

/** Deletes a few of the points captured before `at`, and says whether more may be left. */
export async function deleteSomePoints(db, at) {
  const oldest = db.selectFrom('locationPoints').select(['routeId', 'id']).where('at', '<', at).limit(ROWS_PER_DELETE);
  const { numDeletedRows } = await db
    .deleteFrom('locationPoints')
    .where(({ eb, refTuple }) => eb(refTuple('routeId', 'id'), 'in', oldest))
    .executeTakeFirst();
  return Number(numDeletedRows) === ROWS_PER_DELETE;
}

export async function deleteIdleTracks(db, at) {
  await db.deleteFrom('tracks').where('updatedAt', '<', at).execute();
  await db.deleteFrom('shownTimes').where('updatedAt', '<', at).execute();
}
