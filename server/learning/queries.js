import { ownedBy } from '../db/owned.js';

// PostgreSQL locks rows as it inserts them, so two processes that insert the same rows in different orders deadlock.
const byKey = (a, b) => a.routeId.localeCompare(b.routeId, 'en') || a.period - b.period;

export const allOrgs = (db) => db.selectFrom('orgs').select(['id', 'timezone']).execute();

/** A date's routes that were begun, each with the stamp of its round if it has one. */
export const startedRoutes = (db, orgId, date) =>
  ownedBy(db, 'plans', orgId)
    .innerJoin('routes', 'routes.planId', 'plans.id')
    .leftJoin('rounds', 'rounds.routeId', 'routes.id')
    .selectAll('routes')
    .select('rounds.stamp')
    .where('plans.date', '=', date)
    .where('routes.startedAt', 'is not', null)
    .execute();

export const plannedDates = (db, orgId, { from, before }) =>
  ownedBy(db, 'plans', orgId).select('date').distinct().where('date', '>=', from).where('date', '<', before).execute();

export const saveRounds = (db, rows) =>
  db
    .insertInto('rounds')
    .values(rows.toSorted(byKey))
    .onConflict((conflict) =>
      conflict.column('routeId').doUpdateSet((eb) => ({
        stamp: eb.ref('excluded.stamp'),
        changedIn: eb.ref('excluded.changedIn'),
        round: eb.ref('excluded.round'),
      })),
    )
    .execute();

export const anyRoundChangedIn = (db, orgId, generation) =>
  ownedBy(db, 'rounds', orgId).select('routeId').where('changedIn', '=', generation).limit(1).executeTakeFirst();

export const roundDates = (db, orgId) =>
  ownedBy(db, 'rounds', orgId).select('date').distinct().orderBy('date').execute();

export const roundsOn = (db, orgId, date) =>
  ownedBy(db, 'rounds', orgId)
    .select(['routeId', 'newIn', 'round'])
    .where('date', '=', date)
    .orderBy('routeId')
    .execute();

export const forgetRounds = (db, orgId, date) =>
  db.deleteFrom('rounds').where('orgId', '=', orgId).where('date', '=', date).execute();

export const saveForecasts = (db, rows) =>
  db
    .insertInto('forecasts')
    .values(rows.toSorted(byKey))
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const forecastsOn = (db, orgId, date) =>
  ownedBy(db, 'forecasts', orgId).select(['routeId', 'told']).where('date', '=', date).execute();

export const forgetForecasts = (db, orgId, before) =>
  db.deleteFrom('forecasts').where('orgId', '=', orgId).where('date', '<', before).execute();

export const findLearned = (db, orgId, columns) => ownedBy(db, 'etaModels', orgId).select(columns).executeTakeFirst();

export const saveLearned = (db, orgId, learned) =>
  db
    .insertInto('etaModels')
    .values({ orgId, ...learned })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet(learned))
    .execute();
