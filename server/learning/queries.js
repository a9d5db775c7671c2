import { ownedBy } from '../db/owned.js';
import { routesWithVans } from '../record/queries.js';

/** The routes of some dates that were begun, each with the stamp of its round if it has one. */
export const startedRoutes = (db, orgId, { from, before }) =>
  routesWithVans(db)
    .innerJoin('plans', 'plans.id', 'routes.planId')
    .leftJoin('rounds', 'rounds.routeId', 'routes.id')
    .clearSelect()
    .select(['routes.id', 'routes.version', 'lastHeardAt', 'finishedAt', 'shiftEndAt', 'stamp'])
    .where('plans.orgId', '=', orgId)
    .where('plans.date', '>=', from)
    .where('plans.date', '<', before)
    .where('startedAt', 'is not', null)
    .execute();

/** `newIn` stays as it was for a round that is saved again. */
export const saveRound = (db, { newIn, ...row }) =>
  db
    .insertInto('rounds')
    .values({ newIn, ...row })
    .onConflict((conflict) => conflict.column('routeId').doUpdateSet(row))
    .execute();

export const anyRoundChangedIn = (db, orgId, generation) =>
  ownedBy(db, 'rounds', orgId).select('routeId').where('changedIn', '=', generation).limit(1).executeTakeFirst();

export const roundDates = (db, orgId) =>
  ownedBy(db, 'rounds', orgId).select('date').distinct().orderBy('date').execute();

export const roundsOn = (db, orgId, date) =>
  ownedBy(db, 'rounds', orgId).select(['routeId', 'round']).where('date', '=', date).orderBy('routeId').execute();

export const forgetRounds = (db, orgId, before) =>
  db.deleteFrom('rounds').where('orgId', '=', orgId).where('date', '<', before).execute();

export const saveForecast = (db, row) =>
  db
    .insertInto('forecasts')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** The forecasts on the rounds that this generation of the model is the first to see. */
export const unscoredForecasts = (db, orgId, generation) =>
  ownedBy(db, 'rounds', orgId)
    .innerJoin('forecasts', 'forecasts.routeId', 'rounds.routeId')
    .select(['forecasts.routeId', 'forecast'])
    .where('newIn', '=', generation)
    .execute();

export const forgetForecasts = (db, orgId, before) =>
  db.deleteFrom('forecasts').where('orgId', '=', orgId).where('date', '<', before).execute();
