import { belongsTo, columnTypes, primary, required } from '../portable.js';

// A draft's routes and stops can be deleted, and looking at one's ETAs must not stand in the way.
const goesWith = (table) => (column) => belongsTo(table)(column).onDelete('cascade');

export async function up(db) {
  const { instant, json, real } = columnTypes(db);

  await db.schema
    .createTable('trackingTokens')
    .addColumn('token', 'text', primary)
    .addColumn('stopId', 'text', (column) => goesWith('stops')(column).unique())
    .execute();

  await db.schema
    .createTable('locationPoints')
    .addColumn('routeId', 'text', belongsTo('routes'))
    .addColumn('id', 'text', required)
    .addColumn('driverId', 'text', required)
    .addColumn('lat', real, required)
    .addColumn('lng', real, required)
    .addColumn('accuracyM', real)
    .addColumn('speedMps', real)
    .addColumn('at', instant, required)
    .addPrimaryKeyConstraint('location_points_key', ['routeId', 'id'])
    .execute();
  await db.schema.createIndex('location_points_age').on('locationPoints').column('at').execute();

  // What one driver's phone has reported on one route, so that no view has to read the points.
  await db.schema
    .createTable('tracks')
    .addColumn('routeId', 'text', belongsTo('routes'))
    .addColumn('driverId', 'text', belongsTo('users'))
    .addColumn('fix', json)
    .addColumn('beginnings', json, required)
    .addColumn('paused', 'boolean', required)
    .addColumn('switchedAt', instant)
    .addColumn('resumedAt', instant)
    .addColumn('updatedAt', instant, required)
    .addPrimaryKeyConstraint('tracks_key', ['routeId', 'driverId'])
    .execute();
  await db.schema.createIndex('tracks_age').on('tracks').column('updatedAt').execute();

  // The times that a route's customers are being shown, which every server process holds steady.
  await db.schema
    .createTable('shownTimes')
    .addColumn('routeId', 'text', (column) => goesWith('routes')(column).primaryKey())
    .addColumn('times', json, required)
    .addColumn('updatedAt', instant, required)
    .execute();
  await db.schema.createIndex('shown_times_age').on('shownTimes').column('updatedAt').execute();
}
