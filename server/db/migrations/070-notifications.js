import { belongsTo, columnTypes, defaulting, primary, required } from '../portable.js';

export async function up(db) {
  const { instant } = columnTypes(db);

  await db.schema
    .createTable('notifications')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('stopId', 'text', belongsTo('stops'))
    .addColumn('kind', 'text', required)
    .addColumn('channel', 'text', defaulting('email'))
    .addColumn('status', 'text', defaulting('queued'))
    .addColumn('attempts', 'integer', defaulting(0))
    // While a process is sending the email, `nextAttemptAt` is the end of its lease.
    .addColumn('sending', 'boolean', defaulting(false))
    .addColumn('nextAttemptAt', instant)
    .addColumn('sentAt', instant)
    .addColumn('error', 'text')
    .addColumn('createdAt', instant, required)
    .addUniqueConstraint('notifications_once', ['stopId', 'kind'])
    .execute();
  await db.schema.createIndex('notifications_due').on('notifications').columns(['status', 'nextAttemptAt']).execute();
}
