// The SQL behind GPS points and tracks.
import { inChunks } from '../db/portable.js';

const ROWS_PER_DELETE = 2000;

/** Makes the track if it is missing. Writing its row makes other batches of this phone wait for the transaction. */
export const holdTrack = (trx, { routeId, driverId }, updatedAt) =>
  trx
    .insertInto('tracks')
    .values({ routeId, driverId, privateSpots: [], paused: false, updatedAt })
    .onConflict((conflict) => conflict.columns(['routeId', 'driverId']).doUpdateSet({ updatedAt }))
    .returning(['fix', 'movedTo', 'recent', 'privateSpots', 'switches', 'paused', 'resumedAt'])
    .executeTakeFirstOrThrow();

const ofTrack =
  ({ routeId, driverId }) =>
  (query) =>
    query.where('routeId', '=', routeId).where('driverId', '=', driverId);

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

/** Gives the route's `said`, if it is still this driver's. It locks the route before the track, as a change does. */
export async function markHeard(trx, { routeId, driverId }, lastHeardAt) {
  const route = trx.updateTable('routes').set({ lastHeardAt }).where('id', '=', routeId);
  return (await route.where('driverId', '=', driverId).returning('said').executeTakeFirst()) ?? {};
}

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

export const pointsOfTrack = (db, key) =>
  db
    .selectFrom('locationPoints')
    .select(['lat', 'lng', 'accuracyM', 'speedMps', 'at'])
    .$call(ofTrack(key))
    .orderBy('at')
    .execute();

export const tracksOfRoute = (db, routeId) =>
  db.selectFrom('tracks').select(['driverId', 'switches']).where('routeId', '=', routeId).execute();

/** Deletes a few of the points captured before `at`, and says whether more may be left. */
export async function deleteSomePoints(db, at) {
  const oldest = db.selectFrom('locationPoints').select(['routeId', 'id']).where('at', '<', at).limit(ROWS_PER_DELETE);
  const { numDeletedRows } = await db
    .deleteFrom('locationPoints')
    .where(({ eb, refTuple }) => eb(refTuple('routeId', 'id'), 'in', oldest))
    .executeTakeFirst();
  return Number(numDeletedRows) === ROWS_PER_DELETE;
}

export const deleteIdleTracks = (db, at) => db.deleteFrom('tracks').where('updatedAt', '<', at).execute();

export const deletePointsAfter = (trx, key, at) =>
  trx.deleteFrom('locationPoints').$call(ofTrack(key)).where('at', '>', at).execute();
