// A plan keeps the goal that it was last optimized for, and a route its waiting time.
import { columnTypes, defaulting } from '../portable.js';

// Until now a route's time was only driving, service and waiting.
const waitOf = ({ durationMin, driveMin }, serviceMin) =>
  Math.max(0, Math.round(100 * (durationMin - driveMin - serviceMin)) / 100);

async function fillRoutes(db) {
  const routes = await db
    .selectFrom('routes')
    .innerJoin('stops', 'stops.routeId', 'routes.id')
    .innerJoin('orders', 'orders.id', 'stops.orderId')
    .select(({ fn }) => ['routes.id', 'durationMin', 'driveMin', fn.sum('serviceMin').as('serviceMin')])
    .where('stops.removed', 'is', null)
    .groupBy(['routes.id', 'durationMin', 'driveMin'])
    .execute();
  for (const route of routes) {
    const waitMin = waitOf(route, Number(route.serviceMin));
    if (waitMin > 0) await db.updateTable('routes').set({ waitMin }).where('id', '=', route.id).execute();
  }
}

async function fillSimulations(db) {
  for (const { planId } of await db.selectFrom('simulations').select('planId').execute()) {
    const saved = await db.selectFrom('simulations').selectAll().where('planId', '=', planId).executeTakeFirst();
    const serviceMins = new Map(saved.orders.map(({ id, serviceMin }) => [id, serviceMin]));
    const serviceOf = ({ visits }) => visits.reduce((sum, { orderId }) => sum + serviceMins.get(orderId), 0);
    const routes = saved.routes.map((route) => ({ ...route, waitMin: waitOf(route, serviceOf(route)) }));
    await db.updateTable('simulations').set({ routes }).where('planId', '=', planId).execute();
  }
}

export async function up(db) {
  const { real } = columnTypes(db);
  await db.schema.alterTable('plans').addColumn('goal', 'text', defaulting('driving')).execute();
  await db.schema.alterTable('routes').addColumn('waitMin', real, defaulting(0)).execute();
  await fillRoutes(db);
  await fillSimulations(db);
}
