import { ownedBy } from '../db/owned.js';
import { routesWithVans } from './queries.js';

export const plansOn = (db, orgId, date) => ownedBy(db, 'plans', orgId).where('date', '=', date);

export const livePlanOn = (db, orgId, date) =>
  plansOn(db, orgId, date).select(['id', 'orgId', 'date', 'vehicleDays']).where('kind', '=', 'live').executeTakeFirst();

export const routesOfPlan = (db, planId) => db.selectFrom('routes').selectAll().where('planId', '=', planId).execute();

/** The dispatched routes that have a stop for any of these orders. */
export function routesOfOrders(db, orgId, orderIds) {
  const stops = db
    .selectFrom('stops')
    .select('routeId')
    .where('orderId', 'in', ['', ...orderIds]);
  return routesWithVans(db).where('routes.orgId', '=', orgId).where('routes.id', 'in', stops).execute();
}

export async function lastGoalOf(db, orgId) {
  const chosen = ownedBy(db, 'plans', orgId).select('goal').where('goalChosenAt', 'is not', null);
  return (await chosen.orderBy('goalChosenAt', 'desc').limit(1).executeTakeFirst())?.goal ?? 'driving';
}
