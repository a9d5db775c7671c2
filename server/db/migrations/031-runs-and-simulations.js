import { columnTypes, primary, required } from '../portable.js';

const ofPlan = (column) => primary(column).references('plans.id').onDelete('cascade');

export async function up(db) {
  const { instant, json } = columnTypes(db);

  // A plan's optimize while it runs, or after it failed.
  await db.schema
    .createTable('planRuns')
    .addColumn('planId', 'text', ofPlan)
    .addColumn('id', 'text', required)
    .addColumn('phase', 'text', required)
    .addColumn('percent', 'integer', required)
    .addColumn('heardAt', instant, required)
    .addColumn('error', 'text')
    .execute();

  // A simulation is one document, so nothing in it can reach Orders, Fleet, a driver or a customer.
  await db.schema
    .createTable('simulations')
    .addColumn('planId', 'text', ofPlan)
    .addColumn('name', 'text', required)
    .addColumn('createdAt', instant, required)
    .addColumn('baseline', json, required)
    .addColumn('vehicles', json, required)
    .addColumn('orders', json, required)
    .addColumn('routes', json, required)
    .execute();
}
