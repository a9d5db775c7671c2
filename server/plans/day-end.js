// Whatever was not delivered needs a new date by its day's end. Its stop stays on its route until it has one, so that a
// driver with no signal can still report it.
import { DAY, toIso } from '@route-manager/core/time';
import { sql } from 'kysely';
import { inChunks } from '../db/portable.js';
import { setOrders } from '../orders/queries.js';
import { dateIn, dayBounds } from '../util/org-time.js';
import { fleetOf, hoursOf, readDay } from './day.js';
import { idsOf, livePlanOn, ordersDue, ordersWithRoutes } from './queries.js';

// A stop can be reopened after its day has ended, so each day's end looks this far back.
const LOOK_BACK_MS = 31 * DAY;

const isOpen = sql`(stops.id is null or stops.status in ('Pending', 'CheckedIn'))`;

/** When a plan's last stop closes, no van is left for what could not be placed. Later orders can still be planned. */
export async function giveUpOnUnassigned(trx, { orgId, planId }, now) {
  const { plan, waiting } = await readDay(trx, orgId, planId, () => false);
  const lost = waiting.filter(({ order }) => plan.reasons[order.id] || Date.parse(order.windowEnd) < now);
  await setOrders(
    trx,
    lost.map(({ order }) => order.id),
    { needsNewDate: true },
  );
}

/** Takes back the end of a day that only a wrong clock had ended. */
async function undoEnd(trx, orgId, orderIds) {
  for (const ids of inChunks(orderIds)) {
    const untouched = ordersWithRoutes(trx, orgId).where('orders.id', 'in', ids).where(isOpen);
    await setOrders(trx, await idsOf(untouched.where('stops.removed', 'is', null)), { needsNewDate: false });
  }
}

const lastEndOf = (db, orgId) => db.selectFrom('dayEnds').selectAll().where('orgId', '=', orgId).executeTakeFirst();

async function endDay(trx, orgId, { date, to, now }) {
  const last = await lastEndOf(trx, orgId);
  if (last?.date > date) await undoEnd(trx, orgId, last.orderIds);
  const from = last ? Math.min(Date.parse(last.date), now) - LOOK_BACK_MS : 0;
  // An order that was entered for a day already gone is left to whoever entered it, until the next day's end.
  const left = ordersDue(trx, orgId, toIso(from), to).where('orders.createdAt', '<', to);
  const orderIds = await idsOf(left.where('orders.windowEnd', '<=', toIso(now)).where(isOpen));
  await setOrders(trx, orderIds, { needsNewDate: true });
  await trx
    .insertInto('dayEnds')
    .values({ orgId, date, orderIds })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet({ date, orderIds }))
    .execute();
}

/** A day ends at midnight, or with its last night shift. */
export async function endDays({ db, now, record }) {
  const orgs = db.selectFrom('orgs').leftJoin('dayEnds', 'dayEnds.orgId', 'orgs.id');
  for (const { id, timezone, date: ended } of await orgs.select(['id', 'timezone', 'date']).execute()) {
    const date = dateIn(timezone, Date.parse(dayBounds(timezone, dateIn(timezone, now())).from) - 1);
    if (date === ended) continue;
    const plan = await livePlanOn(db, id, date);
    const { to, night } = hoursOf(timezone, date, plan ? await fleetOf(db, plan) : []);
    if (night && now() < Date.parse(night.until)) continue;
    await record.change(id, (trx, at) => endDay(trx, id, { date, to, now: at }));
  }
}
