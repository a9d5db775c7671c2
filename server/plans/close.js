import { amendPlan } from './amend.js';
import { requireLive } from './day.js';
import { deleteRun, revisePlan, updateRows } from './queries.js';
import { saveOutings } from './save.js';
import { timeOutings } from './timetable.js';
import { locateVans, pendingOrders } from './vans.js';

/** Ends the day by hand. Pending stops and unassigned orders go to "Needs new date"; a checked-in stop can be finished. */
export const closePlan = (services, orgId, planId) =>
  amendPlan(services, orgId, planId, async (day) => {
    requireLive(day);
    const vans = (await locateVans(services, day)).filter((van) => van.pending.length > 0);
    const outings = await timeOutings(
      services.maps,
      vans.map((van) => ({ van, orders: [] })),
    );
    return {
      vans: day.vans,
      async write(trx, touch, latest) {
        const left = [...vans.flatMap(pendingOrders), ...latest.waiting.map(({ order }) => order)];
        await deleteRun(trx, planId);
        await saveOutings(trx, touch, { day, outings, now: services.now(), reasons: {} });
        const orderIds = left.map((order) => order.id);
        await updateRows(trx, 'orders', orderIds, { needsNewDate: true });
        await revisePlan(trx, planId, { status: 'closed' });
      },
    };
  });
