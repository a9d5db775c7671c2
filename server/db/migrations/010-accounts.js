import { belongsTo, columnTypes, defaulting, primary, required } from '../portable.js';

export async function up(db) {
  const { instant, json } = columnTypes(db);

  await db.schema
    .createTable('orgs')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('timezone', 'text', required)
    .addColumn('proofPolicy', json, required)
    .addColumn('customButton', json)
    .addColumn('trackingLinks', 'boolean', defaulting(true))
    .addColumn('depot', json)
    .addColumn('emailTemplate', json)
    .addColumn('createdAt', instant, required)
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('role', 'text', required)
    .addColumn('displayName', 'text', required)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('authSubject', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text', required)
    .addColumn('active', 'boolean', defaulting(true))
    .addColumn('createdAt', instant, required)
    .execute();
  await db.schema.createIndex('users_org').on('users').column('orgId').execute();

  await db.schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('expiresAt', instant, required)
    .execute();
  await db.schema.createIndex('sessions_user').on('sessions').column('userId').execute();

  await db.schema
    .createTable('passkeys')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('publicKey', 'text', required)
    .addColumn('counter', 'bigint', required)
    .addColumn('createdAt', instant, required)
    .execute();
  await db.schema.createIndex('passkeys_user').on('passkeys').column('userId').execute();

  await db.schema
    .createTable('passkeyChallenges')
    .addColumn('challenge', 'text', primary)
    .addColumn('userId', 'text')
    .addColumn('expiresAt', instant, required)
    .execute();

  await db.schema
    .createTable('jobs')
    .addColumn('name', 'text', primary)
    .addColumn('dueAt', instant, required)
    .execute();
}
