import { belongsTo, columnTypes, defaulting, primary, required } from '../portable.js';

export async function up(db) {
  const { instant, json, real } = columnTypes(db);

  await db.schema
    .createTable('vehicles')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('name', 'text', required)
    .addColumn('capacity', real, required)
    .addColumn('shiftStart', 'text', required)
    .addColumn('shiftEnd', 'text', required)
    .addColumn('depotLat', real, required)
    .addColumn('depotLng', real, required)
    .addColumn('driverId', 'text', (column) => column.references('users.id'))
    .addColumn('retiredAt', instant)
    .execute();
  await db.schema.createIndex('vehicles_org').on('vehicles').column('orgId').execute();

  await db.schema
    .createTable('orders')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('reference', 'text')
    .addColumn('customerName', 'text', required)
    .addColumn('customerEmail', 'text')
    .addColumn('address', 'text', required)
    .addColumn('lat', real, required)
    .addColumn('lng', real, required)
    .addColumn('windowStart', instant, required)
    .addColumn('windowEnd', instant, required)
    .addColumn('serviceMin', 'integer', required)
    .addColumn('load', real, required)
    .addColumn('barcodes', json, required)
    .addColumn('urgent', 'boolean', required)
    .addColumn('notes', 'text')
    .addColumn('needsNewDate', 'boolean', defaulting(false))
    .addColumn('cancelledAt', instant)
    .addColumn('createdAt', instant, required)
    .execute();
  await db.schema.createIndex('orders_day').on('orders').columns(['orgId', 'windowStart']).execute();
  await db.schema.createIndex('orders_reference').on('orders').columns(['orgId', 'reference']).execute();
  await db.schema
    .createIndex('orders_undated')
    .on('orders')
    .columns(['orgId', 'needsNewDate', 'windowStart'])
    .execute();

  await db.schema
    .createTable('pins')
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('addressKey', 'text', required)
    .addColumn('lat', real, required)
    .addColumn('lng', real, required)
    .addPrimaryKeyConstraint('pins_key', ['orgId', 'addressKey'])
    .execute();
}
