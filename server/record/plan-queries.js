import { ownedBy } from '../db/owned.js';

export const plansOn = (db, orgId, date) => ownedBy(db, 'plans', orgId).where('date', '=', date);

export const livePlanOn = (db, orgId, date) =>
  plansOn(db, orgId, date).select(['id', 'orgId', 'date', 'vehicleDays']).where('kind', '=', 'live').executeTakeFirst();

export const routesOfPlan = (db, planId) => db.selectFrom('routes').selectAll().where('planId', '=', planId).execute();
