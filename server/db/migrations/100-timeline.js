import { DateTime } from 'luxon';
import { belongsTo, columnTypes, defaulting, primary, required } from '../portable.js';

const NOTHING_SAID = '{"heading":null,"putOff":[],"breaks":[],"collected":[],"latest":null,"revision":0}';
const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

async function addColumns(db, table, columns) {
  for (const [name, ...type] of columns) {
    await db.schema
      .alterTable(table)
      .addColumn(name, ...type)
      .execute();
  }
}

// A route that is still open learns its shift's start, and is no longer started by what arrived before its day.
async function fillShiftStarts(db) {
  await db
    .updateTable('routes')
    .set(({ ref }) => ({ shiftStartAt: ref('departAt') }))
    .execute();
  const open = await db
    .selectFrom('routes')
    .innerJoin('vehicles', 'vehicles.id', 'routes.vehicleId')
    .innerJoin('orgs', 'orgs.id', 'routes.orgId')
    .select(['routes.id', 'date', 'departAt', 'startedAt', 'lastHeardAt', 'shiftStart', 'timezone'])
    .where('finishedAt', 'is', null)
    .execute();
  for (const { id, date, departAt, startedAt, lastHeardAt, shiftStart, timezone } of open) {
    const start = Math.min(DateTime.fromISO(`${date}T${shiftStart}`, { zone: timezone }), Date.parse(departAt));
    const dueAt = new Date(start - TWO_HOURS_MS).toISOString();
    const early = startedAt !== null && startedAt < dueAt;
    await db
      .updateTable('routes')
      .set({
        shiftStartAt: new Date(start).toISOString(),
        ...(early && { startedAt: lastHeardAt >= dueAt ? dueAt : null }),
      })
      .where('id', '=', id)
      .execute();
  }
}

// A track held only its latest switch. Each spot where tracking began becomes a resume, so that it stays private.
async function fillSwitches(db) {
  for (const track of await db.selectFrom('tracks').selectAll().execute()) {
    const { routeId, driverId, fix, privateSpots, paused, switchedAt } = track;
    const switches = privateSpots
      .filter(({ at }) => !paused || at < switchedAt)
      .map(({ at }) => ({ paused: false, at }));
    if (switchedAt) switches.push({ paused, at: switchedAt });
    switches.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
    await db
      .updateTable('tracks')
      .set({ switches, recent: { believed: fix ? [fix] : [], doubted: [] } })
      .where('routeId', '=', routeId)
      .where('driverId', '=', driverId)
      .execute();
  }
}

export async function up(db) {
  const { instant, json, real } = columnTypes(db);

  await addColumns(db, 'orgs', [
    ['contact', json, defaulting('{"phone":null,"email":null}')],
    ['units', 'text', defaulting('km')],
  ]);
  await addColumns(db, 'vehicles', [['break', json]]);
  await addColumns(db, 'orders', [['customerPhone', 'text']]);
  await addColumns(db, 'routes', [
    ['shiftStartAt', instant],
    // The vehicle's break on this date, as { minutes, from, until } with instants.
    ['plannedBreak', json],
    // What its driver's route events add up to.
    ['said', json, defaulting(NOTHING_SAID)],
  ]);
  await addColumns(db, 'stops', [
    ['handover', json],
    // The codes of the items that a Completed stop did not get.
    ['missing', json, defaulting('[]')],
    // How far from the door the phone was at the outcome.
    ['distanceM', real],
    // The slot that the customer was given, as { start, end }.
    ['promise', json],
    // Where its parcels wait in another van, as { id, lat, lng, vehicleName }.
    ['collectFrom', json],
  ]);
  await addColumns(db, 'stopEvents', [['handover', json]]);
  await fillShiftStarts(db);
  await db.schema.createIndex('stops_elsewhere').on('stops').columns(['elsewhere', 'status']).execute();

  // Every heading, Later, break, load scan and collection, whether or not it changed the route.
  await db.schema
    .createTable('routeEvents')
    .addColumn('id', 'text', primary)
    .addColumn('routeId', 'text', belongsTo('routes'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('type', 'text', required)
    .addColumn('counter', 'bigint')
    .addColumn('stopId', 'text')
    .addColumn('collectionId', 'text')
    .addColumn('minutes', 'integer')
    .addColumn('code', 'text')
    .addColumn('at', instant, required)
    .addColumn('receivedAt', instant, required)
    .execute();
  await db.schema.createIndex('route_events_route').on('routeEvents').column('routeId').execute();

  await db.schema.alterTable('tracks').renameColumn('beginnings', 'privateSpots').execute();
  await addColumns(db, 'tracks', [
    ['switches', json, defaulting('[]')],
    ['recent', json, defaulting('{"believed":[],"doubted":[]}')],
  ]);
  await fillSwitches(db);
  await db.schema.alterTable('tracks').dropColumn('switchedAt').execute();
}
