import { belongsTo, columnTypes, primary, required } from '../portable.js';

export async function up(db) {
  const { instant, real } = columnTypes(db);

  // Every check-in, scan, outcome, check-out and reopen, whether or not it changed the stop.
  await db.schema
    .createTable('stopEvents')
    .addColumn('id', 'text', primary)
    .addColumn('stopId', 'text', belongsTo('stops'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('type', 'text', required)
    .addColumn('attempt', 'integer', required)
    .addColumn('counter', 'bigint')
    .addColumn('code', 'text')
    .addColumn('matched', 'boolean')
    .addColumn('status', 'text')
    .addColumn('reason', 'text')
    .addColumn('note', 'text')
    .addColumn('at', instant, required)
    .addColumn('receivedAt', instant, required)
    .execute();
  await db.schema.createIndex('stop_events_stop').on('stopEvents').column('stopId').execute();

  await db.schema
    .createTable('proofs')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('stopId', 'text', belongsTo('stops'))
    .addColumn('driverId', 'text', belongsTo('users'))
    .addColumn('kind', 'text', required)
    .addColumn('attempt', 'integer', required)
    .addColumn('fileKey', 'text')
    .addColumn('contentType', 'text')
    .addColumn('text', 'text')
    .addColumn('signerName', 'text')
    .addColumn('durationSec', real)
    .addColumn('at', instant, required)
    .execute();
  await db.schema.createIndex('proofs_stop').on('proofs').column('stopId').execute();
}
