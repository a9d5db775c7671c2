// Adds one order to a plan. Each van's remaining stops are replanned with it, and the van that it costs least is
// proposed. No stop changes van or is given up to make room.
import { isOnRoute } from '@route-manager/core/stop-state';
import { MINUTE, SECOND } from '@route-manager/core/time';
import { refusal } from '../errors.js';
import { LATE_WEIGHT } from '../optimizer/network.js';
import { dateIn } from '../org-time.js';
import { amendPlan } from './amend.js';
import { readDay, requireLive } from './day.js';
import { isOverloaded } from './loads.js';
import { looseParcel, mayCarry, parcelsOn } from './parcels.js';
import { seqsFor } from './seqs.js';
import { buildProblem } from './problem.js';
import { orderWithStop } from './queries.js';
import { planRefusal, vanProblem } from './refusals.js';
import { gatherRoadsFor } from './roads.js';
import { saveOutings } from './save.js';
import { lateMsOf, rounded, timeOutings } from './timetable.js';
import { asItStands, findVan, locateVans, pendingOrders } from './vans.js';

const SEARCH_MS = SECOND / 2;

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

/** What rules a van out before any search. */
function obstacle(day, van, order) {
  if (van.barred) return van.barred;
  if (day.dispatched && !van.driver) return 'no_driver';
  return isOverloaded(van, [...pendingOrders(van), order]) ? 'capacity' : null;
}

async function priceOffer(maps, { van, parcels, roads }, { routes: [jobs], unassigned }) {
  if (unassigned.length > 0) {
    const reason = unassigned.some(({ reason }) => reason === 'unreachable') ? 'unreachable' : 'shift';
    return { van, reason };
  }
  const orders = [...jobs.map((job) => parcels[job].order), ...van.heldOver];
  const [before, outing] = await timeOutings(maps, [asItStands(van), { van, orders }], roads);
  const addedMin = outing.times.driveMin - before.times.driveMin;
  const addedKm = outing.times.distanceKm - before.times.distanceKm;
  const addedLateMin = (outing.lateMs - before.lateMs) / MINUTE;
  return { van, outing, addedMin, addedKm, addedLateMin, cost: addedMin + LATE_WEIGHT * addedLateMin };
}

/** `{ offers, refused }`, with the cheapest offer first. */
async function askVans({ maps, plans }, day, vans, parcel) {
  const screened = vans.map((van) => ({ van, reason: obstacle(day, van, parcel.order) }));
  const prepare = async ({ van }) => {
    const parcels = [...parcelsOn(van).filter(({ order }) => !van.heldOver.has(order)), parcel];
    const roads = await gatherRoadsFor(maps, [van], parcels);
    const rules = { mayCarry: () => true, priorityOf: (other) => Number(other !== parcel) };
    return { van, parcels, roads, problem: buildProblem({ vans: [van], parcels, roads, ...rules }) };
  };
  const asked = await Promise.all(screened.filter(({ reason }) => !reason).map(prepare));
  const problems = asked.map(({ problem }) => problem);
  const results = await plans.optimizer.solve(problems, { timeLimitMs: SEARCH_MS });
  const answers = await Promise.all(asked.map((question, i) => priceOffer(maps, question, results[i])));
  return {
    offers: answers.filter(({ outing }) => outing).sort((a, b) => a.cost - b.cost),
    refused: [...screened, ...answers].filter(({ reason }) => reason),
  };
}

async function gatherOffers(services, day, { orderId, ...target }) {
  requireLive(day);
  const item = await findLoose(services.db, day, orderId);
  const vans = await locateVans(services, day);
  const parcel = looseParcel(vans, item);
  const chosen = target.routeId || target.vehicleId ? findVan(vans, target) : null;
  const candidates = chosen ? [chosen] : vans.filter((van) => !parcel.aboard || mayCarry(van, parcel));
  return { item, parcel, chosen, ...(await askVans(services, day, candidates, parcel)) };
}

const naming = ({ route, vehicle }) => ({
  routeId: route?.id ?? null,
  vehicleId: vehicle.id,
  vehicleName: vehicle.name,
});

export async function proposeInsertion(services, orgId, planId, orderId) {
  const day = await readDay(services.db, orgId, planId);
  const { parcel, offers, refused } = await gatherOffers(services, day, { orderId });
  const describe = ({ van, outing, addedMin, addedKm, addedLateMin }) => {
    const index = outing.orders.indexOf(parcel.order);
    return {
      ...naming(van),
      seq: seqsFor(van.stops, outing.orders.length)[index],
      plannedArrival: outing.arrivals[index],
      late: lateMsOf(outing.arrivals[index], parcel.order) > 0,
      addedMin: rounded(addedMin),
      addedKm: rounded(addedKm),
      addedLateMin: rounded(addedLateMin),
    };
  };
  return {
    proposals: offers.map(describe),
    refused: refused.map(({ van, reason }) => ({ ...naming(van), reason, message: vanProblem(reason, van).message })),
  };
}

/** The obstacle of the van that came closest to taking the order. */
const overallReason = (refused) =>
  ['unreachable', 'shift', 'capacity'].find((code) =>
    refused.some(({ van, reason }) => reason === code && !van.barred),
  );

export const insertOrder = (services, orgId, planId, request) =>
  amendPlan(services, orgId, planId, async (day) => {
    const { item, parcel, chosen, offers, refused } = await gatherOffers(services, day, request);
    if (offers.length === 0 && chosen) throw planRefusal.van(refused[0].reason, chosen);
    if (offers.length === 0) throw planRefusal.unplaceable(overallReason(refused) ?? 'no_vehicle');
    const [{ van, outing }] = offers;
    return {
      vans: [van],
      loose: [item],
      write: (trx) => saveOutings(trx, { day, outings: [outing], loose: [parcel] }),
    };
  });
