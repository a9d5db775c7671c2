import { columnTypes, defaulting } from '../portable.js';

// A simulation holds its own copies of vehicles and orders.
const filled = ({ vehicles, orders }) => ({
  vehicles: vehicles.map((vehicle) => ({ ...vehicle, features: [] })),
  orders: orders.map((order) => ({ ...order, needs: [] })),
});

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
}
