import { belongsTo, columnTypes, defaulting, required } from '../portable.js';

export async function up(db) {
  // A sample of the forecasts that were given, kept until their day has been learned from. They are written late,
  // so one may outlive its route.
  await db.schema
    .createTable('forecasts')
    .addColumn('routeId', 'text', required)
    .addColumn('period', 'integer', required)
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('date', 'text', required)
    // JSON, kept as text because only the worker thread parses it.
    .addColumn('told', 'text', required)
    .addPrimaryKeyConstraint('forecasts_key', ['routeId', 'period'])
    .execute();
  await db.schema.createIndex('forecasts_day').on('forecasts').columns(['orgId', 'date']).execute();

  await db.schema.alterTable('etaModels').addColumn('trials', columnTypes(db).json, defaulting('[]')).execute();
  // These misses were of replays in the order really driven, which no customer could have been told.
  await db.updateTable('etaModels').set({ misses: '[]' }).execute();
}
