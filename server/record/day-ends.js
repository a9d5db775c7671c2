// Whatever was not delivered needs a new date by its day's end, however long its window is. A stop that is ahead stays on
// its route until the order has that date, so that a driver with no signal can still report it.
import { MISTAKE } from '@route-manager/core/stop-state';
import { DAY, toIso } from '@route-manager/core/time';
import { sql } from 'kysely';
import { ownedBy } from '../db/owned.js';
import { inChunks } from '../db/portable.js';
import { idsOf, ordersOpening } from '../orders/plan-queries.js';
import { setOrders } from '../orders/queries.js';
import { takeOffRoute, touchRoute } from './writes.js';

// A stop can be reopened after its day has ended, so each day's end looks this far back.
const LOOK_BACK_MS = 31 * DAY;

const isUnfinished = sql`(stops.id is null or (stops.status in ('Pending', 'CheckedIn') and stops.removed is null))`;

export const lastDayEnd = (db, orgId) => ownedBy(db, 'dayEnds', orgId).selectAll().executeTakeFirst();

/** The link and the emails of each of an order's stops follow the order, so their routes are touched. */
export async function setNeedsNewDate(trx, orderIds, needsNewDate) {
  await setOrders(trx, orderIds, { needsNewDate });
  for (const ids of inChunks(orderIds)) {
    const routes = await trx.selectFrom('stops').select('routeId').distinct().where('orderId', 'in', ids).execute();
    for (const { routeId } of routes) touchRoute(trx, routeId);
  }
}

/** Takes back the end of a day that only a wrong clock had ended. */
async function undoEnd(trx, { orgId, date, orderIds }, from) {
  const ended = new Set(orderIds);
  const unfinished = ordersOpening(trx, orgId, from, toIso(Date.parse(date) + 3 * DAY)).where(isUnfinished);
  const untouched = (await idsOf(unfinished)).filter((id) => ended.has(id));
  await setNeedsNewDate(trx, untouched, false);
}

/** A check-in by mistake that nobody has reopened by now was no attempt. Its order needs a new date already. */
async function takeOffOwedStops(trx, orgId, from, date) {
  const owed = await ownedBy(trx, 'plans', orgId)
    .innerJoin('routes', 'routes.planId', 'plans.id')
    .innerJoin('stops', 'stops.routeId', 'routes.id')
    .select(['stops.id', 'dispatchedAt'])
    .where((eb) => eb.between('plans.date', from.slice(0, 10), date))
    .where('rescheduleReason', '=', MISTAKE)
    .where('removed', 'is', null)
    .execute();
  for (const { id, ...route } of owed) await takeOffRoute(trx, route, [id]);
}

/** Ends `date`, whose midnight is `to`. An order's day is its route's if it has one, as after midnight on a night shift. */
export async function endDay(trx, orgId, { date, to }, now) {
  const last = await lastDayEnd(trx, orgId);
  const from = toIso(last ? Math.min(Date.parse(last.date), now) - LOOK_BACK_MS : 0);
  if (last?.date > date) await undoEnd(trx, last, from);
  // An order that was entered for a day already gone is left to whoever entered it, until the next day's end.
  const isUnplanned = sql`(stops.id is null and orders."windowStart" < ${to} and orders."createdAt" < ${to})`;
  const left = ordersOpening(trx, orgId, from, toIso(now))
    .leftJoin('routes', 'routes.id', 'stops.routeId')
    .where('orders.needsNewDate', '=', false)
    .where(isUnfinished)
    .where((eb) => eb('routes.date', '<=', date).or(isUnplanned));
  const orderIds = await idsOf(left);
  await setNeedsNewDate(trx, orderIds, true);
  await takeOffOwedStops(trx, orgId, from, date);
  await trx
    .insertInto('dayEnds')
    .values({ orgId, date, orderIds })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet({ date, orderIds }))
    .execute();
}
