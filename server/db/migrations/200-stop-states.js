// Stops keep their numbers and their visits, and none is held over. Nothing here sends an email.
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import { belongsTo, columnTypes, defaulting, required } from '../portable.js';

const MISTAKE = 'checked_in_by_mistake';
const RECORDED = 'reference customerName customerPhone address lat lng windowStart windowEnd barcodes notes'.split(' ');

const orderOf = (db, { orderId }) => db.selectFrom('orders').selectAll().where('id', '=', orderId).executeTakeFirst();
const setStop = (db, id, changes) => db.updateTable('stops').set(changes).where('id', '=', id).execute();
const stopsOnRoutes = (db) => db.selectFrom('stops').innerJoin('routes', 'routes.id', 'stops.routeId');
const has = async (stops) => Boolean(await stops.select('stops.id').limit(1).executeTakeFirst());

function recordOf(order, window) {
  const record = Object.fromEntries(RECORDED.map((field) => [field, order[field]]));
  return window ? { ...record, windowStart: window.start, windowEnd: window.end } : record;
}

/** The stop's own route if the driver has it or has worked it, as before a swap. Else their route of that day, if any. */
async function routeOf(db, driverId, { routeId }) {
  const own = await db.selectFrom('routes').selectAll().where('id', '=', routeId).executeTakeFirst();
  const visits = db.selectFrom('stops').where((eb) => eb.and({ routeId, driverId, elsewhere: false }));
  if (own.driverId === driverId || (await has(visits))) return own;
  const theirs = db.selectFrom('routes').selectAll().where('planId', '=', own.planId).where('driverId', '=', driverId);
  return (await theirs.executeTakeFirst()) ?? own;
}

async function addTablesAndColumns(db) {
  const { instant, json } = columnTypes(db);
  const add = (table, ...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  // The highest number that the route has given to a stop.
  await add('routes', 'lastNumber', 'integer', defaulting(0));
  // Null until the stop is dispatched on its present route.
  await add('stops', 'number', 'integer');
  // The route's version when the planner last put this stop in its place.
  await add('stops', 'movedVersion', 'integer', defaulting(0));
  // The order as the driver's phone showed it, once the stop has been visited or has left its route.
  await add('stops', 'shownOrder', json);
  await add('stops', 'removedAt', instant);
  // The van that made the visit.
  await add('stops', 'vehicleId', 'text');
  // The planner who recorded the outcome in place of a driver, and what they wrote.
  await add('stops', 'recordedBy', 'text');
  await add('stops', 'officeNote', 'text');
  await add('stops', 'earlierVisits', json, defaulting('[]'));
  await db.schema.alterTable('plans').dropColumn('grounds').execute();
  await db.schema
    .createIndex('stops_not_checked_out')
    .on('stops')
    .column('outcomeAt')
    .where(sql`"checkOutAt" is null and "outcomeAt" is not null`)
    .execute();

  // A stop, with its order, as a driver was sent it up to this version of this route.
  await db.schema
    .createTable('stopCopies')
    .addColumn('stopId', 'text', (column) => belongsTo('stops')(column).onDelete('cascade'))
    .addColumn('routeId', 'text', belongsTo('routes'))
    .addColumn('version', 'integer', required)
    .addColumn('driverId', 'text', belongsTo('users'))
    .addColumn('until', instant, required)
    .addColumn('stop', json, required)
    .addPrimaryKeyConstraint('stop_copies_key', ['stopId', 'routeId', 'version', 'driverId'])
    .execute();
  await db.schema.createIndex('stop_copies_driver').on('stopCopies').columns(['driverId', 'routeId']).execute();
}

// Plans and phones showed a stop's seq, so that is its number. One that is off its route gets a new one if it returns.
async function numberStops(db) {
  const ofRoute = db.selectFrom('routes').whereRef('routes.id', '=', 'stops.routeId');
  await db
    .updateTable('stops')
    .set({ number: sql`seq`, vehicleId: sql`case when status <> 'Pending' then (${ofRoute.select('vehicleId')}) end` })
    .where(({ exists }) => exists(ofRoute.select('routes.id').where('dispatchedAt', 'is not', null)))
    .where((eb) => eb('removed', 'is', null).or('status', '<>', 'Pending'))
    .execute();
  await db
    .updateTable('routes')
    .set({ lastNumber: sql`coalesce((select max(seq) from stops where "routeId" = routes.id), 0)` })
    .where('dispatchedAt', 'is not', null)
    .execute();
  for (const stop of await db.selectFrom('stops').selectAll().where('elsewhere', '=', true).execute()) {
    await setStop(db, stop.id, { vehicleId: (await routeOf(db, stop.driverId, stop)).vehicleId });
  }
}

/** A stop whose window was moved past its route's shift, or to an earlier day, leaves the route. Gives the routes' ids. */
async function releaseHeldOver(db) {
  const pending = await stopsOnRoutes(db)
    .innerJoin('orders', 'orders.id', 'stops.orderId')
    .innerJoin('orgs', 'orgs.id', 'routes.orgId')
    .select(['stops.id', 'routeId', 'removed', 'firstWindow', 'windowStart', 'windowEnd', 'shiftEndAt'])
    .select(['routes.date', 'timezone'])
    .where('stops.status', '=', 'Pending')
    .where('dispatchedAt', 'is not', null)
    .where('formerWindow', 'is', null)
    .where('cancelledAt', 'is', null)
    .where('needsNewDate', '=', false)
    .execute();
  const dateOf = ({ windowStart, timezone }) => DateTime.fromISO(windowStart, { zone: timezone }).toISODate();
  const held = pending.filter(
    (stop) => stop.removed || stop.windowStart >= stop.shiftEndAt || dateOf(stop) < stop.date,
  );
  for (const { id, firstWindow, windowStart, windowEnd } of held) {
    await setStop(db, id, {
      removed: 'postponed',
      formerWindow: firstWindow ?? { start: windowStart, end: windowEnd },
    });
  }
  return held.map(({ routeId }) => routeId);
}

/** A check-in by mistake keeps its route open, unless its order has moved on or its day is past. Gives the routes' ids. */
async function settleMistakes(db) {
  const mistakes = await stopsOnRoutes(db)
    .leftJoin('dayEnds', 'dayEnds.orgId', 'routes.orgId')
    .select(['stops.id', 'routeId', 'formerWindow', 'routes.date', 'dayEnds.date as ended'])
    .where('rescheduleReason', '=', MISTAKE)
    .where('removed', 'is', null)
    .execute();
  const isOwed = ({ formerWindow, date, ended }) => !formerWindow && !(ended && date <= ended);
  for (const { id } of mistakes.filter((stop) => !isOwed(stop))) await setStop(db, id, { removed: 'postponed' });
  return mistakes.filter(isOwed).map(({ routeId }) => routeId);
}

const isOpen = sql`(stops.status = 'CheckedIn'
  or (removed is null and (stops.status = 'Pending' or "rescheduleReason" = ${MISTAKE})))`;

async function settleRoute(db, id) {
  const stops = stopsOnRoutes(db).where('routes.id', '=', id);
  const awaited = stops
    .where('outcomeAt', 'is not', null)
    .where('checkOutAt', 'is', null)
    .where('elsewhere', '=', false);
  const isFinished = !(await has(stops.where(isOpen))) && !(await has(awaited));
  const { planId } = await db
    .updateTable('routes')
    .set({
      version: sql`version + 1`,
      finishedAt: isFinished ? sql`coalesce("finishedAt", "lastHeardAt", "dispatchedAt")` : null,
    })
    .where('id', '=', id)
    .returning('planId')
    .executeTakeFirst();
  const status = (await has(stopsOnRoutes(db).where('planId', '=', planId).where(isOpen))) ? 'dispatched' : 'closed';
  await db
    .updateTable('plans')
    .set({ status, version: sql`version + 1` })
    .where('id', '=', planId)
    .execute();
}

// No earlier release kept what a phone showed, so the order as it stands is the record. A delivered one can't be edited.
async function recordVisits(db) {
  const editable = db.selectFrom('stops').select(['id', 'orderId', 'formerWindow'])
    .where(sql`("formerWindow" is not null or removed is not null or status = 'CheckedIn'
      or (status = 'Rescheduled' and "rescheduleReason" <> ${MISTAKE}))`);
  for (const stop of await editable.execute()) {
    await setStop(db, stop.id, { shownOrder: recordOf(await orderOf(db, stop), stop.formerWindow) });
  }
}

async function recordEarlierVisits(db) {
  for (const stop of await db.selectFrom('stops').selectAll().where('attempt', '>', 1).execute()) {
    const events = await db.selectFrom('stopEvents').selectAll().where('stopId', '=', stop.id).orderBy('at').execute();
    const isEarlier = ({ type, reason, attempt, at }) =>
      type === 'outcome' && reason !== MISTAKE && attempt < stop.attempt && at !== stop.outcomeAt;
    const earlierVisits = [];
    for (const { attempt, userId, status, reason, note, handover, at } of events.filter(isEarlier)) {
      const checkIn = events.find(
        (each) => each.type === 'checkin' && each.attempt === attempt && each.userId === userId,
      );
      earlierVisits.push({
        ...{ attempt, status, checkInAt: checkIn?.at ?? at, outcomeAt: at, handover, driverId: userId },
        ...{ rescheduleReason: reason, rescheduleNote: note, missing: [], distanceM: null, proofIds: [] },
        ...{ vehicleId: (await routeOf(db, userId, stop)).vehicleId, recordedBy: null, officeNote: null },
        order: recordOf(await orderOf(db, stop), stop.formerWindow),
      });
    }
    await setStop(db, stop.id, { earlierVisits });
  }
}

// A driver whom a stop has left reads it as it is at this upgrade, and never anything newer.
async function copyForFormerDrivers(db) {
  const former = await stopsOnRoutes(db)
    .innerJoin('stopDrivers', 'stopDrivers.stopId', 'stops.id')
    .selectAll('stops')
    .select('stopDrivers.driverId as sentTo')
    .whereRef('stopDrivers.driverId', '<>', 'routes.driverId')
    .execute();
  for (const { sentTo: driverId, shownOrder, earlierVisits, ...row } of former) {
    const { id: routeId, version } = await routeOf(db, driverId, row);
    const stop = { ...row, number: row.number ?? row.seq, order: { ...(await orderOf(db, row)), ...shownOrder } };
    const copy = { stopId: row.id, routeId, version, driverId, until: row.updatedAt, stop };
    await db.insertInto('stopCopies').values(copy).execute();
  }
}

export async function up(db) {
  await addTablesAndColumns(db);
  const routeIds = new Set([...(await releaseHeldOver(db)), ...(await settleMistakes(db))]);
  for (const id of routeIds) await settleRoute(db, id);
  await numberStops(db);
  await recordVisits(db);
  await recordEarlierVisits(db);
  await copyForFormerDrivers(db);
}
