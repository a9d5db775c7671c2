import { sql } from 'kysely';
import { belongsTo, columnTypes, defaulting, required } from '../portable.js';

export async function up(db) {
  const { instant, json } = columnTypes(db);

  // A row that is `held` for a pin names the order that it will become, so `orderId` can no longer be a foreign key.
  // `date` and `marks` say what a row with no reference held, by which it is known once the file has been corrected.
  await db.schema
    .createTable('fileRows')
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('key', 'text', required)
    .addColumn('orderId', 'text', required)
    .addColumn('held', 'boolean', defaulting(false))
    .addColumn('date', 'text')
    .addColumn('marks', json)
    .addPrimaryKeyConstraint('imported_rows_org_key', ['orgId', 'key'])
    .execute();
  await sql`insert into "fileRows" ("orgId", key, "orderId") select "orgId", key, "orderId" from "importedRows"`.execute(
    db,
  );
  await db.schema.dropTable('importedRows').execute();
  await db.schema.alterTable('fileRows').renameTo('importedRows').execute();
  await db.schema.createIndex('imported_rows_order').on('importedRows').column('orderId').execute();
  await db.schema
    .createIndex('imported_rows_date')
    .on('importedRows')
    .columns(['orgId', 'date'])
    .where('date', 'is not', null)
    .execute();

  // The columns that a planner chose for files with these headers.
  await db.schema
    .createTable('importMappings')
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('headersKey', 'text', required)
    .addColumn('columns', json, required)
    .addColumn('usedAt', instant, required)
    .addPrimaryKeyConstraint('import_mappings_key', ['orgId', 'headersKey'])
    .execute();
}
