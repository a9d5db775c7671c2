// Adds one order to a plan, on the van that it costs least or on one that the planner names.
import { LIMITS } from '@route-manager/core/limits';
import { lateMsOf } from '@route-manager/core/results';
import { isOnRoute } from '@route-manager/core/stop-state';
import { refusal } from '../util/errors.js';
import { dateIn } from '../util/org-time.js';
import { sum } from '../util/collections.js';
import { amendPlan } from './amend.js';
import { readDay, requireLive } from './day.js';
import { askVans, bestOffer, describeOffers } from './offers.js';
import { looseParcel } from './parcels.js';
import { orderWithStop } from './queries.js';
import { planRefusal } from './refusals.js';
import { saveOutings } from './save.js';
import { seqsFor } from './seqs.js';
import { findVan, locateVans } from './vans.js';

async function findLoose(db, day, orderId) {
  const item = await orderWithStop(db, day.plan.orgId, orderId);
  if (!item) throw refusal.notFound('order');
  if (item.order.cancelledAt) throw planRefusal.cancelled();
  if (item.stop && isOnRoute(item.stop)) throw planRefusal.alreadyPlanned();
  const opens = Date.parse(item.order.windowStart);
  // A night shift serves orders dated the next day.
  const inShift = day.vans.some(({ shift }) => opens >= shift.start && opens < shift.end);
  if (!inShift && dateIn(day.timezone, opens) !== day.plan.date) throw planRefusal.wrongDate(day.plan.date);
  return item;
}

async function gatherOffers(services, day, { orderId, ...target }) {
  requireLive(day);
  const item = await findLoose(services.db, day, orderId);
  if (sum(day.vans, (van) => van.stops.length) >= LIMITS.planOrders) throw planRefusal.tooManyOrders();
  const vans = await locateVans(services, day);
  const chosen = target.routeId || target.vehicleId ? findVan(vans, target) : null;
  return { item, chosen, ...(await askVans(services, day, chosen ? [chosen] : vans, [looseParcel(vans, item)])) };
}

export async function proposeInsertion(services, orgId, planId, orderId) {
  const day = await readDay(services.db, orgId, planId);
  return describeOffers(await gatherOffers(services, day, { orderId }), ({ van, outing, taken: [{ order }] }) => {
    const index = outing.orders.indexOf(order);
    return {
      seq: seqsFor(van.stops, outing.orders.length)[index],
      plannedArrival: outing.arrivals[index],
      late: lateMsOf(outing.arrivals[index], order) > 0,
    };
  });
}

export const insertOrder = (services, orgId, planId, request) =>
  amendPlan(services, orgId, planId, async (day) => {
    const found = await gatherOffers(services, day, request);
    const { van, outing, taken } = bestOffer(found, planRefusal.unplaceable);
    return {
      vans: [van],
      loose: [found.item],
      write: (trx) => saveOutings(trx, { day, outings: [outing], loose: taken }),
    };
  });
