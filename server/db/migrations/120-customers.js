// What each customer has been promised and told, and links that can end. What happened before is taken as known to them,
// so that an upgrade sends no email about the past.
import { sql } from 'kysely';
import { belongsTo, columnTypes, defaulting, primary, required } from '../portable.js';
import { up as addLanes } from './110-mail-lanes.js';

const HOUR_MS = 60 * 60 * 1000;

// SQLite can't drop a constraint, so a table that loses one is made again.
async function rebuild(db, table, define, fill) {
  await db.schema.createTable('before120').as(db.selectFrom(table).selectAll()).execute();
  await db.schema.dropTable(table).execute();
  await define(db.schema.createTable(table)).execute();
  await fill(db.insertInto(table), db.selectFrom('before120')).execute();
  await db.schema.dropTable('before120').execute();
}

async function allowSeveralLinks(db) {
  await rebuild(
    db,
    'trackingTokens',
    (table) =>
      table
        .addColumn('token', 'text', primary)
        .addColumn('stopId', 'text', (column) => belongsTo('stops')(column).onDelete('cascade'))
        .addColumn('generation', 'integer', defaulting(0))
        .addUniqueConstraint('tracking_tokens_once', ['stopId', 'generation']),
    (insert, old) => insert.columns(['token', 'stopId']).expression(old.select(['token', 'stopId'])),
  );
}

async function allowSeveralEmails(db) {
  const { instant, json } = columnTypes(db);
  const kept = 'id orgId stopId kind channel status attempts sending nextAttemptAt sentAt error createdAt'.split(' ');
  await rebuild(
    db,
    'notifications',
    (table) =>
      table
        .addColumn('id', 'text', primary)
        .addColumn('orgId', 'text', belongsTo('orgs'))
        .addColumn('stopId', 'text', belongsTo('stops'))
        .addColumn('orderId', 'text', required)
        // Rises with each email about the order.
        .addColumn('number', 'integer', required)
        .addColumn('kind', 'text', required)
        .addColumn('channel', 'text', defaulting('email'))
        .addColumn('status', 'text', defaulting('queued'))
        .addColumn('attempts', 'integer', defaulting(0))
        .addColumn('sending', 'boolean', defaulting(false))
        .addColumn('nextAttemptAt', instant)
        .addColumn('sentAt', instant)
        .addColumn('error', 'text')
        .addColumn('createdAt', instant, required)
        .addColumn('told', json)
        // A second email whose turn is to come again.
        .addColumn('spent', 'boolean', defaulting(false))
        // An email that gave a new date can become untrue until then, with no change to any route.
        .addColumn('watchUntil', instant),
    (insert, old) =>
      insert.columns([...kept, 'orderId', 'number']).expression(
        old
          .innerJoin('stops', 'stops.id', 'before120.stopId')
          .select([...kept.map((column) => `before120.${column}`), 'stops.orderId'])
          .select(sql`row_number() over (partition by "orderId" order by "createdAt", kind)`.as('number')),
      ),
  );
  const indexes = { due: ['status', 'nextAttemptAt'], stop: ['stopId'], order: ['orderId'], watch: ['watchUntil'] };
  for (const [name, columns] of Object.entries(indexes)) {
    await db.schema.createIndex(`notifications_${name}`).on('notifications').columns(columns).execute();
  }
  await addLanes(db);
}

function endingOf({ status, rescheduleReason, cancelledAt, needsNewDate, removed, formerWindow, ...times }, over) {
  if (status === 'Completed') return 'delivered';
  if (cancelledAt) return 'cancelled';
  const hasNewDate = !needsNewDate && (formerWindow || times.windowStart > times.shiftEndAt);
  const isMiss = status === 'Rescheduled' && rescheduleReason !== 'checked_in_by_mistake';
  return !hasNewDate && (isMiss || removed || formerWindow || times.shiftEndAt < over) ? 'missed' : null;
}

async function takeThePastAsTold(db) {
  const [recently, shiftsOver] = [48, 2].map((hours) => new Date(Date.now() - hours * HOUR_MS).toISOString());
  const stops = await db
    .selectFrom('stops')
    .innerJoin('orders', 'orders.id', 'stops.orderId')
    .innerJoin('routes', 'routes.id', 'stops.routeId')
    .select(['stops.id', 'routeId', 'stops.status', 'rescheduleReason', 'removed', 'formerWindow', 'routes.shiftEndAt'])
    .select(['windowStart', 'windowEnd', 'cancelledAt', 'needsNewDate'])
    .where('dispatchedAt', 'is not', null)
    .where((row) => row('stops.status', '<>', 'Completed').or('windowEnd', '>', recently))
    .execute();
  for (const stop of stops) {
    const window = { start: stop.windowStart, end: stop.windowEnd };
    const told = { ending: endingOf(stop, shiftsOver), window, promise: null, routeId: stop.routeId, inherited: true };
    await db.updateTable('notifications').set({ told }).where('stopId', '=', stop.id).execute();
    await db.updateTable('stops').set({ promiseBasis: { window } }).where('id', '=', stop.id).execute();
  }
}

export async function up(db) {
  const { instant, json } = columnTypes(db);
  await db.schema.alterTable('stops').addColumn('promiseBasis', json).execute();
  await db.schema.alterTable('stops').addColumn('linkGeneration', 'integer', defaulting(0)).execute();
  await db.schema.alterTable('tracks').addColumn('movedTo', json).execute();
  await db.schema.alterTable('tracks').addColumn('backlogAt', instant).execute();
  await db.schema.createIndex('routes_shift_end').on('routes').column('shiftEndAt').execute();
  await allowSeveralLinks(db);
  await allowSeveralEmails(db);
  await takeThePastAsTold(db);
}
