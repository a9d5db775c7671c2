// The reads behind Live, a stop's panel and the results file. Each starts from one plan, route or order, so none grows
// with other days.
import { sql } from 'kysely';
import { ownedBy } from '../db/owned.js';
import { stopsWithOrders } from './queries.js';

export const livePlansBetween = (db, orgId, { from, to }) =>
  ownedBy(db, 'plans', orgId)
    .select('id')
    .where('kind', '=', 'live')
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .execute();

/** A plan's routes, drafts included, each with its van's name and when that was removed from the fleet. */
export const namedRoutesOf = (db, planId) =>
  db
    .selectFrom('routes')
    .innerJoin('vehicles', 'vehicles.id', 'routes.vehicleId')
    .selectAll('routes')
    .select(['vehicles.name as vehicleName', 'vehicles.retiredAt'])
    .where('planId', '=', planId)
    .orderBy('vehicles.name')
    .orderBy('routes.id')
    .execute();

/** The stops of any date with work dated after their day that no planner has seen. An index has just this condition. */
export const stopsWorkedAfterDay = (db, orgId) =>
  stopsWithOrders(
    ownedBy(db, 'stops', orgId).where(
      sql`cast(flags as text) like '%after_day%' and cast(seen as text) not like '%after_day%'`,
    ),
  );

export const attemptsOf = (db, orderId) =>
  db.selectFrom('stops').selectAll().where('orderId', '=', orderId).orderBy('plannedArrival').execute();

const ofRoutes = (db, routeIds, table) =>
  db.selectFrom('stops').innerJoin(table, `${table}.stopId`, 'stops.id').where('stops.routeId', 'in', routeIds);

/** The scans, and those taken back, of each stop's latest attempt. */
export const scansOf = (db, routeIds) =>
  ofRoutes(db, routeIds, 'stopEvents')
    .select(['stopId', 'type', 'code'])
    .where('type', 'in', ['scan', 'unscan'])
    .orderBy('at')
    .orderBy('counter', (order) => order.nullsLast())
    .whereRef('stopEvents.attempt', '=', 'stops.attempt')
    .execute();

export const loadScansOf = (db, routeIds) =>
  db
    .selectFrom('routeEvents')
    .select(['routeId', 'type', 'code', 'at'])
    .where('routeId', 'in', routeIds)
    .where('type', 'in', ['load', 'unscan'])
    .orderBy('at')
    .orderBy('counter', (order) => order.nullsLast())
    .execute();

export const proofsOf = (db, routeIds) => ofRoutes(db, routeIds, 'proofs').select('proofs.id').execute();

// Asked for `failed` by name, SQLite would start from the status's index and walk every org's failures.
export const failedEmailsOf = (db, routeIds) =>
  ofRoutes(db, routeIds, 'notifications')
    .select('stopId')
    .where('notifications.status', 'not in', ['queued', 'sent'])
    .execute();
