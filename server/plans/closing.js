// Ending a day's plan, by hand, with its last stop or at the day's end. Each way leaves every undelivered
// order on one list: its plan's, or "Needs new date".
import { stateOf } from '@route-manager/core/stop-state';
import { allOrgs } from '../accounts/orgs.js';
import { idsOf, unplannedOrders } from '../orders/plan-queries.js';
import { endDay, lastDayEnd, setNeedsNewDate } from '../record/day-ends.js';
import { livePlanOn, routesOfPlan } from '../record/plan-queries.js';
import { takeOffRoute, touchRoute } from '../record/writes.js';
import { dateIn, dayBounds } from '../util/org-time.js';
import { changePlan, saveSchedules } from './change.js';
import { fleetOf, hoursOf, isOnDuty, readDay, requireLive } from './day.js';
import { deleteRun } from './runs.js';
import { scheduleAll } from './schedule.js';
import { locateVans } from './vans.js';

/** Stops that are ahead or owed come off their routes. Their orders, and the unassigned ones, need a new date. */
export const closePlan = (services, orgId, planId) =>
  changePlan(services, orgId, planId, async (day) => {
    requireLive(day);
    const vans = (await locateVans(services, day)).filter((van) => van.pending.length > 0);
    const emptied = vans.map((van) => ({ van, stops: [] }));
    const schedules = await scheduleAll(services.maps, emptied);
    return {
      vans: day.vans,
      async write(trx) {
        const planned = vans.flatMap((van) => van.pending.map((stop) => stop.orderId));
        const unplanned = await idsOf(unplannedOrders(trx, orgId, day.hours));
        await setNeedsNewDate(trx, [...planned, ...unplanned], true);
        await deleteRun(trx, planId);
        await saveSchedules(trx, day, schedules, { reasons: {}, status: 'closed' });
        for (const { route, stops } of day.vans) {
          const owedIds = stops.filter((stop) => stateOf(stop) === 'owed').map(({ id }) => id);
          await takeOffRoute(trx, route, owedIds);
          // A driver who is at a door finishes there, and the plan closes with that stop.
          if (stops.some((stop) => stateOf(stop) === 'at_door')) touchRoute(trx, route.id);
        }
      },
    };
  });

/** When a plan's last stop closes, what it left out needs a new date, unless a second load can take it. */
export async function giveUpOnUnassigned(trx, { orgId, planId }, now) {
  const { plan, vans, waiting } = await readDay(trx, orgId, planId);
  const working = vans.filter(({ vehicle, shift }) => isOnDuty(vehicle) && shift.end > now);
  const fitsSecondLoad = ({ id, load }) =>
    ['capacity', 'shift'].includes(plan.reasons[id]) && working.some(({ vehicle }) => vehicle.capacity >= load);
  const ids = waiting
    .filter((order) => (plan.reasons[order.id] && !fitsSecondLoad(order)) || Date.parse(order.windowEnd) < now)
    .map(({ id }) => id);
  await setNeedsNewDate(trx, ids, true);
}

/** A day ends at midnight, or with its last night shift. */
export async function endDays({ db, now, record }) {
  for (const { id, timezone } of await allOrgs(db)) {
    const date = dateIn(timezone, Date.parse(dayBounds(timezone, dateIn(timezone, now())).from) - 1);
    if (date === (await lastDayEnd(db, id))?.date) continue;
    const plan = await livePlanOn(db, id, date);
    const { to, night } = hoursOf(timezone, date, plan ? await fleetOf(db, plan, await routesOfPlan(db, plan.id)) : []);
    if (night && now() < Date.parse(night.until)) continue;
    await record.change(id, (trx, at) => endDay(trx, id, { date, to }, at));
  }
}
