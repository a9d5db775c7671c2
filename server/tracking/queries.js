// The SQL behind links and customers' views.
import { inChunks } from '../db/portable.js';
import { everyStopOf } from '../stops/queries.js';
import { routesWithTracks } from './location-queries.js';

/**
 * A route with its stops, its org's settings and the track of the driver who has it now. The track is read first: the
 * other way round, a fix from after a delivery could meet the stop still open. Removed stops are included, since their
 * links still answer.
 */
export async function routeWithTrack(db, routeId) {
  const row = await routesWithTracks(db)
    .innerJoin('orgs', 'orgs.id', 'routes.orgId')
    .selectAll('routes')
    .select(['orgs.name', 'orgs.timezone', 'orgs.trackingLinks'])
    .select(['tracks.fix', 'tracks.beginnings', 'tracks.paused', 'tracks.resumedAt'])
    .where('routes.id', '=', routeId)
    .executeTakeFirst();
  if (!row) return null;
  const { name, timezone, trackingLinks, fix, beginnings, paused, resumedAt, depotLat, depotLng, ...route } = row;
  return {
    org: { name, timezone, trackingLinks },
    route: { ...route, depot: { lat: depotLat, lng: depotLng }, stops: await everyStopOf(db, [routeId]) },
    track: { fix, beginnings: beginnings ?? [], paused: Boolean(paused), resumedAt },
  };
}

export async function routeIdOfStop(db, stopId) {
  const stop = await db.selectFrom('stops').select('routeId').where('id', '=', stopId).executeTakeFirst();
  return stop?.routeId ?? null;
}

const tokensWithStops = (db) => db.selectFrom('trackingTokens').innerJoin('stops', 'stops.id', 'trackingTokens.stopId');

export const linkByToken = (db, token) =>
  tokensWithStops(db).select(['stopId', 'routeId']).where('token', '=', token).executeTakeFirst();

/** The stop's token, unless its org has switched links off. */
export async function openTokenOf(db, stopId) {
  const link = await tokensWithStops(db)
    .innerJoin('orgs', 'orgs.id', 'stops.orgId')
    .select('token')
    .where('stopId', '=', stopId)
    .where('orgs.trackingLinks', '=', true)
    .executeTakeFirst();
  return link?.token ?? null;
}

export const stopsWithoutToken = (db, routeId) =>
  db
    .selectFrom('stops')
    .leftJoin('trackingTokens', 'trackingTokens.stopId', 'stops.id')
    .select('stops.id')
    .where('routeId', '=', routeId)
    .where('token', 'is', null)
    .execute();

export async function insertTokens(trx, rows) {
  for (const chunk of inChunks(rows)) await trx.insertInto('trackingTokens').values(chunk).execute();
}

export async function shownTimesOf(db, routeId) {
  const row = await db.selectFrom('shownTimes').select('times').where('routeId', '=', routeId).executeTakeFirst();
  return row?.times ?? {};
}

export const saveShownTimes = (db, routeId, times, updatedAt) =>
  db
    .insertInto('shownTimes')
    .values({ routeId, times, updatedAt })
    .onConflict((conflict) =>
      conflict.column('routeId').doUpdateSet(({ ref }) => ({ times: ref('excluded.times'), updatedAt })),
    )
    .execute();
