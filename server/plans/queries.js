import { sql } from 'kysely';
import { ownedBy } from '../db/owned.js';

export const livePlanOn = (db, orgId, date) =>
  ownedBy(db, 'plans', orgId)
    .select(['id', 'orgId', 'vehicleDays'])
    .where('date', '=', date)
    .where('kind', '=', 'live')
    .executeTakeFirst();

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

export const ordersWithRoutes = (db, orgId) =>
  ownedBy(db, 'orders', orgId)
    .leftJoin('stops', (join) => join.onRef('stops.orderId', '=', 'orders.id').on('stops.formerWindow', 'is', null))
    .leftJoin('routes', 'routes.id', 'stops.routeId');

/** Orders as `{ order, stop }`, each with its current stop if it has one, oldest first. */
export async function withCurrentStops(query) {
  const rows = await query
    .selectAll('orders')
    .select(['stops.id as stopId', 'stops.routeId', 'stops.status', 'stops.removed', 'stops.updatedAt'])
    .select(['stops.collectFrom', 'routes.planId'])
    .execute();
  return rows
    .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1))
    .map(({ stopId, routeId, status, removed, updatedAt, collectFrom, planId, ...order }) => ({
      order,
      stop: stopId && { id: stopId, routeId, status, removed, updatedAt, collectFrom, planId },
    }));
}

/** A query for the orders that open between two instants, and are neither cancelled nor in need of a new date. */
export const ordersDue = (db, orgId, from, to) =>
  ordersWithRoutes(db, orgId)
    .where('orders.windowStart', '>=', from)
    .where('orders.windowStart', '<', to)
    .where('orders.cancelledAt', 'is', null)
    .where('orders.needsNewDate', '=', false);

/**
 * A query for the plan's orders that are still to be delivered and are on none of its routes. `hours` are as `hoursOf`
 * gives them. An order that another day's route is to serve within its shift is that day's, as at night.
 */
export function ordersOffPlan(db, plan, { from, to, night }) {
  const isLoose = sql`(stops.id is null or (stops.status = 'Pending' and stops.removed is not null))`;
  const isHeld = sql`(stops.status = 'Pending' and routes."planId" <> ${plan.id} and orders."windowStart" < ${to}
    and (orders."windowStart" >= routes."shiftEndAt" or routes.date > ${plan.date}))`;
  return ordersDue(db, plan.orgId, from, night?.until ?? to)
    .where((eb) => eb.or([isLoose, isHeld]))
    .$if(Boolean(night), (query) =>
      query.where((eb) => eb('orders.windowStart', '<', to).or('orders.windowEnd', '<=', night.closeBy)),
    );
}

export const idsOf = async (orders) => (await orders.select('orders.id').execute()).map(({ id }) => id);

export const countOf = async (orders) =>
  Number((await orders.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst()).count);

export const orderWithStop = async (db, orgId, orderId) =>
  (await withCurrentStops(ordersWithRoutes(db, orgId).where('orders.id', '=', orderId)))[0];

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
