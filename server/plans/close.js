import { checkedInStop } from '@route-manager/core/stop-state';
import { setOrders } from '../orders/queries.js';
import { revisePlan, touchRoute } from '../record/writes.js';
import { amendPlan } from './amend.js';
import { requireLive } from './day.js';
import { deleteRun } from './queries.js';
import { saveOutings } from './save.js';
import { timeOutings } from './timetable.js';
import { hasLaterDate, locateVans, pendingOrders } from './vans.js';

const undelivered = (day, van) => pendingOrders(van).filter((order) => !hasLaterDate(day, van, order));

/** Ends the day by hand: Pending stops and unassigned orders go to "Needs new date". */
export const closePlan = (services, orgId, planId) =>
  amendPlan(services, orgId, planId, async (day) => {
    requireLive(day);
    const vans = (await locateVans(services, day)).filter((van) => van.pending.length > 0);
    const emptied = vans.map((van) => ({ van, orders: [] }));
    const outings = await timeOutings(services.maps, emptied);
    return {
      vans: day.vans,
      async write(trx, latest) {
        const left = [...vans.flatMap((van) => undelivered(day, van)), ...latest.waiting.map(({ order }) => order)];
        const leftIds = left.map((order) => order.id);
        await deleteRun(trx, planId);
        await saveOutings(trx, { day, outings, reasons: {} });
        await setOrders(trx, leftIds, { needsNewDate: true });
        await revisePlan(trx, planId, { status: 'closed' });
        // A driver who is at a door finishes there, and the plan closes with that stop.
        for (const { route, stops } of day.vans) if (checkedInStop(stops)) touchRoute(trx, route.id);
      },
    };
  });
