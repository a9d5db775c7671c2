import { belongsTo, required } from '../portable.js';

export async function up(db) {
  // The order that each imported row became. A row is known again by its key, however that order has been edited since.
  await db.schema
    .createTable('importedRows')
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('key', 'text', required)
    .addColumn('orderId', 'text', (column) => belongsTo('orders')(column).onDelete('cascade'))
    .addPrimaryKeyConstraint('imported_rows_key', ['orgId', 'key'])
    .execute();
  await db.schema.createIndex('imported_rows_order').on('importedRows').column('orderId').execute();
}
