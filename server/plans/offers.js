// What it would cost each van to take some more parcels. Its remaining stops are replanned with them, and none of those
// changes van or is given up to make room.
import { MINUTE, SECOND } from '@route-manager/core/time';
import { inChunks } from '../db/portable.js';
import { costOf, GOALS } from '../optimizer/cost.js';
import { takeOn } from './collections.js';
import { isOverloaded } from './loads.js';
import { parcelsOn } from './parcels.js';
import { buildProblem } from './problem.js';
import { planRefusal, vanProblem } from './refusals.js';
import { gatherRoadsFor } from './roads.js';
import { rounded, timeOutings } from './timetable.js';
import { asItStands, asSaid, pendingOrders } from './vans.js';

const SEARCH_MS = SECOND / 2;
const THREADS = 4;
const VANS_FOR_A_THREAD = 8;
const OBSTACLES = ['unreachable', 'shift', 'capacity'];

/** What rules a van out before any search. */
function obstacle(day, van, orders) {
  if (van.barred) return van.barred;
  if (day.dispatched && !van.driver) return 'no_driver';
  return isOverloaded(van, [...pendingOrders(van), ...orders]) ? 'capacity' : null;
}

async function prepare(maps, van, wanted) {
  const { van: taker, parcels: offered } = takeOn(van, wanted);
  const own = parcelsOn(van).filter(({ order }) => !van.heldOver.has(order));
  const parcels = [...own, ...offered];
  const roads = await gatherRoadsFor(maps, [taker], parcels);
  const priorityOf = (parcel) => (own.includes(parcel) ? 2 : Number(parcel.order.urgent));
  const problem = buildProblem({ vans: [taker], parcels, roads, mayCarry: () => true, priorityOf });
  return { van, taker, offered, parcels, roads, problem };
}

/** A search mostly waits for the router to confirm its legs, so a large fleet's searches share a few threads. */
async function solveAll(optimizer, asked) {
  const problems = asked.map(({ problem }) => problem);
  const shares = inChunks(problems, Math.max(VANS_FOR_A_THREAD, Math.ceil(problems.length / THREADS)));
  const solve = (share) => optimizer.solve(share, { timeLimitMs: (SEARCH_MS * share.length) / problems.length });
  return (await Promise.all(shares.map(solve))).flat();
}

async function price(maps, { van, taker, offered, parcels, roads }, { routes: [jobs], unassigned }, partly) {
  const placed = jobs.map((job) => parcels[job]);
  const taken = offered.filter((parcel) => placed.includes(parcel));
  const isEnough = partly
    ? taken.length > 0 && unassigned.length === offered.length - taken.length
    : !unassigned.length;
  if (!isEnough)
    return { van, reason: unassigned.some(({ reason }) => reason === 'unreachable') ? 'unreachable' : 'shift' };

  const orders = asSaid(van, [...placed.map(({ order }) => order), ...van.heldOver]);
  const [before, outing] = await timeOutings(maps, [asItStands(van), { van: taker, orders }], roads);
  const addedMin = outing.times.driveMin - before.times.driveMin;
  const addedKm = outing.times.distanceKm - before.times.distanceKm;
  const addedLateMin = (outing.lateMs - before.lateMs) / MINUTE;
  const wait = outing.times.waitMin - before.times.waitMin;
  const cost = costOf(GOALS[van.goal], { drive: addedMin, late: addedLateMin, wait });
  return { van, outing, taken, addedMin, addedKm, addedLateMin, cost };
}

/**
 * `{ offers, refused }`, with the cheapest offer first. An offer is for all of the parcels or, with `partly`, for as many
 * as fit, and the one that has `taken` most comes first.
 */
export async function askVans({ maps, plans }, day, vans, parcels, { partly = false } = {}) {
  const orders = partly ? [] : parcels.map(({ order }) => order);
  const screened = vans.map((van) => ({ van, reason: obstacle(day, van, orders) }));
  const able = screened.filter(({ reason }) => !reason);
  const prepareAll = (some) => Promise.all(some.map(({ van }) => prepare(maps, van, parcels)));
  // One van goes ahead, or each would ask the router for the same ways between the depot and the parcels.
  const asked = [...(await prepareAll(able.slice(0, 1))), ...(await prepareAll(able.slice(1)))];
  const results = await solveAll(plans.optimizer, asked);
  const answers = await Promise.all(asked.map((question, i) => price(maps, question, results[i], partly)));
  return {
    offers: answers.filter(({ outing }) => outing).sort((a, b) => b.taken.length - a.taken.length || a.cost - b.cost),
    refused: [...screened, ...answers].filter(({ reason }) => reason),
  };
}

/** The cheapest offer. With none, it refuses for the `chosen` van's obstacle, or that of the van that came closest. */
export function bestOffer({ offers, refused, chosen }, refuse) {
  if (offers.length > 0) return offers[0];
  if (chosen) throw planRefusal.van(refused[0].reason, chosen);
  const met = (code) => refused.some(({ van, reason }) => reason === code && !van.barred);
  throw refuse(OBSTACLES.find(met) ?? 'no_vehicle');
}

const naming = ({ route, vehicle }) => ({
  routeId: route?.id ?? null,
  vehicleId: vehicle.id,
  vehicleName: vehicle.name,
});

/** Offers as a reply gives them. `more(offer)` adds fields to each. */
export const describeOffers = ({ offers, refused }, more) => ({
  proposals: offers.map((offer) => ({
    ...naming(offer.van),
    addedMin: rounded(offer.addedMin),
    addedKm: rounded(offer.addedKm),
    addedLateMin: rounded(offer.addedLateMin),
    collects: offer.taken.some(({ collectFrom }) => collectFrom),
    ...more(offer),
  })),
  refused: refused.map(({ van, reason }) => ({ ...naming(van), reason, message: vanProblem(reason, van).message })),
});
