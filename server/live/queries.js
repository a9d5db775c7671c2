// The SQL behind the console's live board. Each query starts from one plan, so none grows with other days.
import { ownedBy } from '../db/owned.js';

export const livePlanOn = (db, orgId, date) =>
  ownedBy(db, 'plans', orgId).select('id').where('date', '=', date).where('kind', '=', 'live').executeTakeFirst();

export const dispatchedRoutes = (db, planId) =>
  db
    .selectFrom('routes')
    .innerJoin('vehicles', 'vehicles.id', 'routes.vehicleId')
    .leftJoin('users', 'users.id', 'routes.driverId')
    .select(['routes.id', 'routes.vehicleId', 'vehicles.name', 'routes.driverId', 'users.displayName'])
    .where('planId', '=', planId)
    .where('dispatchedAt', 'is not', null)
    .execute();

const ofPlan = (db, planId, table) =>
  db
    .selectFrom('routes')
    .innerJoin('stops', 'stops.routeId', 'routes.id')
    .innerJoin(table, `${table}.stopId`, 'stops.id')
    .where('routes.planId', '=', planId);

/** The scans, and those taken back, of each stop's latest attempt. */
export const scansOfPlan = (db, planId) =>
  ofPlan(db, planId, 'stopEvents')
    .select(['stopId', 'type', 'code'])
    .where('type', 'in', ['scan', 'unscan'])
    .orderBy('at')
    .orderBy('counter', (order) => order.nullsLast())
    .whereRef('stopEvents.attempt', '=', 'stops.attempt')
    .execute();

export const proofsOfPlan = (db, planId) => ofPlan(db, planId, 'proofs').select('proofs.id').execute();

// The status is read, not filtered on, or SQLite would start from its index and walk every org's failures.
export const emailsOfPlan = (db, planId) =>
  ofPlan(db, planId, 'notifications').select(['stopId', 'notifications.status']).execute();
