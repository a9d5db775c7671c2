import { belongsTo, columnTypes, primary, required } from '../portable.js';

export async function up(db) {
  const { instant, json } = columnTypes(db);

  // What a van did on a past route, with the router's times, so that no refit has to ask the router again.
  await db.schema
    .createTable('rounds')
    .addColumn('routeId', 'text', (column) => primary(column).references('routes.id').onDelete('cascade'))
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('date', 'text', required)
    // Changes when the route does, as after a late sync.
    .addColumn('stamp', 'text', required)
    // The generations of the org's model that first saw this round, and that first saw this stamp.
    .addColumn('newIn', 'integer', required)
    .addColumn('changedIn', 'integer', required)
    // JSON, kept as text because only the worker thread parses it.
    .addColumn('round', 'text', required)
    .execute();
  await db.schema.createIndex('rounds_day').on('rounds').columns(['orgId', 'date', 'routeId']).execute();
  await db.schema.createIndex('rounds_changed').on('rounds').columns(['orgId', 'changedIn']).execute();

  await db.schema
    .createTable('etaModels')
    .addColumn('orgId', 'text', (column) => primary(column).references('orgs.id'))
    .addColumn('generation', 'integer', required)
    .addColumn('model', json, required)
    .addColumn('misses', json, required)
    .addColumn('scores', json, required)
    .addColumn('through', 'text', required)
    .addColumn('learnedAt', instant, required)
    .execute();
}
