import { sql } from 'kysely';
import { belongsTo, columnTypes, defaulting, primary, required } from '../portable.js';

export async function up(db) {
  const { instant, json, real } = columnTypes(db);

  await db.schema
    .createTable('plans')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('date', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('totalsKm', real, defaulting(0))
    .addColumn('totalsMin', real, defaulting(0))
    .addColumn('version', 'integer', defaulting(1))
    // Why the last optimize left each order out, by order id.
    .addColumn('reasons', json, defaulting('{}'))
    .execute();
  await db.schema.createIndex('plans_day').on('plans').columns(['orgId', 'date']).execute();
  await db.schema
    .createIndex('plans_one_live')
    .unique()
    .on('plans')
    .columns(['orgId', 'date'])
    .where(sql.ref('kind'), '=', 'live')
    .execute();

  await db.schema
    .createTable('routes')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('planId', 'text', belongsTo('plans'))
    .addColumn('date', 'text', required)
    .addColumn('vehicleId', 'text', belongsTo('vehicles'))
    .addColumn('driverId', 'text', (column) => column.references('users.id'))
    .addColumn('version', 'integer', defaulting(1))
    .addColumn('depotLat', real, required)
    .addColumn('depotLng', real, required)
    .addColumn('departAt', instant, required)
    .addColumn('returnAt', instant)
    .addColumn('shiftEndAt', instant, required)
    .addColumn('distanceKm', real, defaulting(0))
    .addColumn('durationMin', real, defaulting(0))
    .addColumn('driveMin', real, defaulting(0))
    // Some of its travel times are straight-line estimates.
    .addColumn('estimated', 'boolean', defaulting(false))
    // One of its Pending stops has no road link, which an edit to its order can cause.
    .addColumn('unreachable', 'boolean', defaulting(false))
    .addColumn('dispatchedAt', instant)
    .addColumn('startedAt', instant)
    .addColumn('finishedAt', instant)
    .addColumn('lastHeardAt', instant)
    .execute();
  await db.schema.createIndex('routes_plan').on('routes').column('planId').execute();
  await db.schema.createIndex('routes_driver').on('routes').columns(['driverId', 'date']).execute();
  await db.schema.createIndex('routes_finished').on('routes').column('finishedAt').execute();

  await db.schema
    .createTable('stops')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('routeId', 'text', belongsTo('routes'))
    .addColumn('orderId', 'text', belongsTo('orders'))
    .addColumn('seq', 'integer', required)
    .addColumn('plannedArrival', instant, required)
    .addColumn('status', 'text', defaulting('Pending'))
    .addColumn('checkInAt', instant)
    .addColumn('outcomeAt', instant)
    .addColumn('checkOutAt', instant)
    .addColumn('checkOutAssumed', 'boolean', defaulting(false))
    .addColumn('rescheduleReason', 'text')
    .addColumn('rescheduleNote', 'text')
    .addColumn('proofIds', json, defaulting('[]'))
    // Who gave the stop its status, and whether that was someone other than its route's driver.
    .addColumn('driverId', 'text')
    .addColumn('elsewhere', 'boolean', defaulting(false))
    // Rises with each reopen.
    .addColumn('attempt', 'integer', defaulting(1))
    .addColumn('reopenedAt', instant)
    .addColumn('reopenedFrom', 'text')
    // Why the planner took a dispatched stop off its route: 'cancelled' or 'postponed'.
    .addColumn('removed', 'text')
    // Set when the order got a new date, and so will get a new stop. It keeps this attempt's window.
    .addColumn('formerWindow', json)
    // The window that the customer was first given, once the planner has edited it after dispatch.
    .addColumn('firstWindow', json)
    .addColumn('flags', json, defaulting('[]'))
    // Rises with each change of status, so a phone can tell the newer of two copies.
    .addColumn('revision', 'integer', defaulting(1))
    // The route's version when the planner last changed this stop.
    .addColumn('changedVersion', 'integer', defaulting(0))
    .addColumn('updatedAt', instant, required)
    .execute();
  await db.schema.createIndex('stops_route').on('stops').columns(['routeId', 'seq']).execute();
  await db.schema.createIndex('stops_order').on('stops').column('orderId').execute();

  // Every driver that a stop was ever dispatched to. Each may still report work on it.
  await db.schema
    .createTable('stopDrivers')
    .addColumn('stopId', 'text', belongsTo('stops'))
    .addColumn('driverId', 'text', belongsTo('users'))
    .addPrimaryKeyConstraint('stop_drivers_key', ['stopId', 'driverId'])
    .execute();
}
