// The SQL behind links and customers' views.
import { inChunks } from '../db/portable.js';

export async function routeIdOfStop(db, stopId) {
  const stop = await db.selectFrom('stops').select('routeId').where('id', '=', stopId).executeTakeFirst();
  return stop?.routeId ?? null;
}

const tokensWithStops = (db) => db.selectFrom('trackingTokens').innerJoin('stops', 'stops.id', 'trackingTokens.stopId');

export const linkByToken = (db, token) =>
  tokensWithStops(db).select(['stopId', 'routeId', 'generation']).where('token', '=', token).executeTakeFirst();

/** The stop's token, unless its org has switched links off. */
export async function openTokenOf(db, stopId) {
  const link = await tokensWithStops(db)
    .innerJoin('orgs', 'orgs.id', 'stops.orgId')
    .select('token')
    .where('stopId', '=', stopId)
    .whereRef('generation', '=', 'linkGeneration')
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

export const linkedStopsOf = (db, orderId) =>
  tokensWithStops(db)
    .select(['stopId', 'generation'])
    .where('orderId', '=', orderId)
    .whereRef('generation', '=', 'linkGeneration')
    .execute();

/** The stops that delivered these orders, by order id. */
export async function deliveriesOf(db, orders) {
  if (orders.length === 0) return new Map();
  const ids = orders.map(({ id }) => id);
  const stops = await db.selectFrom('stops').selectAll().where('orderId', 'in', ids).execute();
  const withOrder = (stop) => [stop.orderId, { ...stop, order: orders[ids.indexOf(stop.orderId)] }];
  return new Map(stops.filter(({ status }) => status === 'Completed').map(withOrder));
}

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

export const deleteShownTimes = (db, before) => db.deleteFrom('shownTimes').where('updatedAt', '<', before).execute();
