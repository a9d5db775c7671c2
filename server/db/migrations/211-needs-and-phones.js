import { sql } from 'kysely';
import { columnTypes, defaulting } from '../portable.js';

// A simulation holds its own copies of vehicles and orders. Those from 0.1.0 lack a phone too.
const filled = ({ vehicles, orders }) => ({
  vehicles: vehicles.map((vehicle) => ({ ...vehicle, features: [] })),
  orders: orders.map((order) => ({ customerPhone: null, ...order, needs: [] })),
});

/** A day's score was kept by how many stops ahead each forecast was, and counted no promises. */
function flatScore({ routes, bands }) {
  const total = (name) => bands.reduce((sum, band) => sum + band[name], 0);
  return {
    routes,
    promises: 0,
    kept: 0,
    forecasts: total('forecasts'),
    errorMs: total('errorMs'),
    inRange: total('inRange'),
  };
}

export async function up(db) {
  const { json } = columnTypes(db);
  await db.schema.alterTable('orders').addColumn('needs', json, defaulting('[]')).execute();
  await db.schema.alterTable('vehicles').addColumn('features', json, defaulting('[]')).execute();
  await db.schema.alterTable('users').addColumn('phone', 'text').execute();

  for (const { planId } of await db.selectFrom('simulations').select('planId').execute()) {
    const saved = await db.selectFrom('simulations').selectAll().where('planId', '=', planId).executeTakeFirst();
    const changes = { ...filled(saved), leftOut: saved.leftOut && filled(saved.leftOut) };
    await db.updateTable('simulations').set(changes).where('planId', '=', planId).execute();
  }

  for (const model of await db.selectFrom('etaModels').select(['orgId', 'scores']).execute()) {
    const scores = Object.fromEntries(Object.entries(model.scores).map(([date, score]) => [date, flatScore(score)]));
    await db.updateTable('etaModels').set({ scores }).where('orgId', '=', model.orgId).execute();
  }

  // Live asks for these stops, whatever their date, in just these words.
  await sql`create index "stops_afterDay" on stops ("orgId")
    where cast(flags as text) like '%after_day%' and cast(seen as text) not like '%after_day%'`.execute(db);
}
