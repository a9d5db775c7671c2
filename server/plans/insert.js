// Adds one order to a plan, on the van that it costs least or on one that the planner names.
import { LIMITS } from '@route-manager/core/limits';
import { lateMsOf } from '@route-manager/core/results';
import { isOnRoute } from '@route-manager/core/stop-state';
import { findOwned } from '../db/owned.js';
import { setNeedsNewDate } from '../record/day-ends.js';
import { currentStopOf } from '../record/queries.js';
import { supersede } from '../record/writes.js';
import { pick, sum } from '../util/collections.js';
import { dateIn } from '../util/org-time.js';
import { changePlan, orderFacts, saveSchedules } from './change.js';
import { readDay, requireLive } from './day.js';
import { askVans, bestOffer, describeOffers } from './offers.js';
import { newStop } from './parcels.js';
import { planRefusal } from './refusals.js';
import { seqsFor } from './schedule.js';
import { findVan, locateVans } from './vans.js';

/** The order, with the stop that was taken off when a plan was closed, if it has one. */
async function findUnplanned(db, day, orderId) {
  const order = await findOwned(db, 'orders', day.plan.orgId, orderId);
  const takenOff = await currentStopOf(db, orderId);
  if (order.cancelledAt) throw planRefusal.cancelled();
  if (takenOff && isOnRoute(takenOff)) throw planRefusal.alreadyPlanned();
  const opens = Date.parse(order.windowStart);
  // A night shift serves orders dated the next day.
  const inShift = day.vans.some(({ shift }) => opens >= shift.start && opens < shift.end);
  if (!inShift && dateIn(day.timezone, opens) !== day.plan.date) throw planRefusal.wrongDate(day.plan.date);
  return { order, takenOff };
}

async function gatherOffers(services, day, { orderId, aboard, ...target }) {
  requireLive(day);
  const { order, takenOff } = await findUnplanned(services.db, day, orderId);
  if (sum(day.vans, (van) => van.stops.length) >= LIMITS.planOrders) throw planRefusal.tooManyOrders();
  // A stop that was taken off this plan returns with its id and link. Another day's stays there, as an earlier attempt.
  const returns = takenOff?.date === day.plan.date;
  const stop = { ...newStop(order), aboard, ...(returns && pick(takenOff, ['id', 'routeId', 'number'])) };
  const vans = await locateVans(services, day);
  const chosen = target.routeId || target.vehicleId ? findVan(vans, target) : null;
  return { stop, takenOff, ...(await askVans(services, day, { vans, chosen, stops: [stop] })) };
}

function numberOn(route, stop, seq) {
  if (!route?.dispatchedAt) return seq;
  return (stop.routeId === route.id && stop.number) || route.lastNumber + 1;
}

export async function proposeInsertion(services, orgId, planId, request) {
  const day = await readDay(services.db, orgId, planId);
  const { stop, ...found } = await gatherOffers(services, day, request);
  return describeOffers(found, ({ van, schedule }) => {
    const index = schedule.stops.findIndex(({ id }) => id === stop.id);
    const seq = seqsFor(van, schedule.stops.length)[index];
    const plannedArrival = schedule.arrivals[index];
    const late = lateMsOf(plannedArrival, stop.order) > 0;
    return { seq, number: numberOn(van.route, stop, seq), plannedArrival, late };
  });
}

export const insertOrder = (services, orgId, planId, request) =>
  changePlan(services, orgId, planId, async (day) => {
    const { stop, takenOff, ...found } = await gatherOffers(services, day, request);
    const { van, schedule } = bestOffer(found, planRefusal.unplaceable);
    return {
      vans: [van],
      async isCurrent(trx) {
        const latest = await findUnplanned(trx, day, stop.orderId);
        return orderFacts(latest.order) === orderFacts(stop.order) && latest.takenOff?.id === takenOff?.id;
      },
      async write(trx) {
        await setNeedsNewDate(trx, [stop.orderId], false);
        if (takenOff && takenOff.id !== stop.id) await supersede(trx, takenOff);
        await saveSchedules(trx, day, [schedule]);
      },
    };
  });
