import { sql } from 'kysely';
import { ownedBy } from '../db/owned.js';

export const routesOfPlan = (db, planId) => db.selectFrom('routes').selectAll().where('planId', '=', planId).execute();

/** The org's fleet, and any retired vehicle that still has a route in the plan. */
export const vehiclesOfPlan = (db, plan) =>
  ownedBy(db, 'vehicles', plan.orgId)
    .selectAll()
    .where(({ or, eb, selectFrom }) =>
      or([
        eb('retiredAt', 'is', null),
        eb('id', 'in', selectFrom('routes').select('vehicleId').where('planId', '=', plan.id)),
      ]),
    )
    .orderBy('name')
    .orderBy('id')
    .execute();

export const driversOf = (db, orgId) =>
  ownedBy(db, 'users', orgId)
    .select(['id', 'displayName'])
    .where('role', '=', 'driver')
    .where('active', '=', true)
    .execute();

/** Orders, each with its current stop if it has one, and that stop's plan. */
async function withCurrentStops(query) {
  const rows = await query
    .leftJoin('stops', (join) => join.onRef('stops.orderId', '=', 'orders.id').on('stops.formerWindow', 'is', null))
    .leftJoin('routes', 'routes.id', 'stops.routeId')
    .selectAll('orders')
    .select([
      'stops.id as stopId',
      'stops.routeId',
      'stops.status',
      'stops.removed',
      'stops.updatedAt',
      'routes.planId',
    ])
    .orderBy('orders.createdAt')
    .orderBy('orders.id')
    .execute();
  return rows.map(({ stopId, routeId, status, removed, updatedAt, planId, ...order }) => ({
    order,
    stop: stopId && { id: stopId, routeId, status, removed, updatedAt, planId },
  }));
}

/** The orders between two instants that are still to be delivered and are on none of this plan's routes. */
export const ordersOffPlan = (db, plan, { from, to }) =>
  withCurrentStops(
    ownedBy(db, 'orders', plan.orgId)
      .where('orders.windowStart', '>=', from)
      .where('orders.windowStart', '<', to)
      .where('orders.cancelledAt', 'is', null)
      .where('orders.needsNewDate', '=', false)
      .where(
        sql`(stops.id is null or (stops.status = 'Pending' and (stops.removed is not null or routes."planId" <> ${plan.id})))`,
      ),
  );

export const orderWithStop = async (db, orgId, orderId) =>
  (await withCurrentStops(ownedBy(db, 'orders', orgId).where('orders.id', '=', orderId)))[0];

export const insertSimulation = (trx, planId, contents) =>
  trx
    .insertInto('simulations')
    .values({ planId, ...contents })
    .execute();

export const findSimulation = (db, planId) =>
  db.selectFrom('simulations').selectAll().where('planId', '=', planId).executeTakeFirstOrThrow();

export const updateSimulation = (trx, planId, fields) =>
  trx.updateTable('simulations').set(fields).where('planId', '=', planId).execute();

export const simulationsOn = (db, orgId, date) =>
  ownedBy(db, 'plans', orgId)
    .innerJoin('simulations', 'simulations.planId', 'plans.id')
    .select(['plans.id', 'name', 'createdAt'])
    .where('date', '=', date)
    .orderBy('createdAt')
    .orderBy('plans.id')
    .execute();

export const findRun = (db, planId) =>
  db.selectFrom('planRuns').selectAll().where('planId', '=', planId).executeTakeFirst();

export const replaceRun = (db, run) =>
  db
    .insertInto('planRuns')
    .values(run)
    .onConflict((conflict) => conflict.column('planId').doUpdateSet(run))
    .execute();

/** False when the run is no longer its plan's own. */
export async function updateRun(db, { planId, id }, fields) {
  const query = db.updateTable('planRuns').set(fields).where('planId', '=', planId).where('id', '=', id);
  return (await query.executeTakeFirst()).numUpdatedRows > 0;
}

export const deleteRun = (trx, planId) => trx.deleteFrom('planRuns').where('planId', '=', planId).execute();
