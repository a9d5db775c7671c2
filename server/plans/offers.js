// What it would cost each van to take some more stops. Its remaining stops are replanned with them, and none of those
// changes van or is given up to make room.
import { MINUTE, SECOND } from '@route-manager/core/time';
import { inChunks } from '../db/portable.js';
import { costOf, GOALS } from '../optimizer/cost.js';
import { takeOn } from './parcels.js';
import { buildProblem } from './problem.js';
import { planRefusal, vanProblem } from './refusals.js';
import { gatherRoadsFor } from './roads.js';
import { rounded, scheduleAll } from './schedule.js';
import { asItStands, inDriversOrder, isOverloaded } from './vans.js';

const SEARCH_MS = SECOND / 2;
const THREADS = 4;
const VANS_FOR_A_THREAD = 8;
const OBSTACLES = ['unreachable', 'shift', 'capacity'];

/** What rules a van out before any search. */
export function obstacle(van, stops, needsDriver) {
  if (van.barred) return van.barred;
  if (needsDriver && !van.driver) return 'no_driver';
  return isOverloaded(van, [...van.pending, ...stops]) ? 'capacity' : null;
}

async function prepare(maps, { van, stops: offered }) {
  const stops = [...van.pending, ...offered];
  const roads = await gatherRoadsFor(maps, [van], stops);
  const priorityOf = (stop) => (offered.includes(stop) ? Number(stop.order.urgent) : 2);
  const problem = buildProblem({ vans: [van], stops, roads, carriersOf: () => [true], priorityOf });
  return { van, offered, stops, roads, problem };
}

/** A search mostly waits for the router to confirm its legs, so a large fleet's searches share a few threads. */
async function solveAll(optimizer, asked) {
  const problems = asked.map(({ problem }) => problem);
  const shares = inChunks(problems, Math.max(VANS_FOR_A_THREAD, Math.ceil(problems.length / THREADS)));
  const solve = (share) => optimizer.solve(share, { timeLimitMs: (SEARCH_MS * share.length) / problems.length });
  return (await Promise.all(shares.map(solve))).flat();
}

async function price(maps, { van, offered, stops, roads }, { routes: [jobs], unassigned }, partly) {
  const placed = jobs.map((job) => stops[job]);
  const taken = offered.filter((stop) => placed.includes(stop));
  const keepsItsOwn = placed.length - taken.length === van.pending.length;
  if (!keepsItsOwn || taken.length < (partly ? 1 : offered.length)) {
    return { van, reason: unassigned.some(({ reason }) => reason === 'unreachable') ? 'unreachable' : 'shift' };
  }
  const [before, after] = await scheduleAll(maps, [asItStands(van), inDriversOrder(van, placed)], roads);
  const added = (field) => after.times[field] - before.times[field];
  const late = (after.lateMs - before.lateMs) / MINUTE;
  const cost = costOf(GOALS[van.goal], { drive: added('driveMin'), late, wait: added('waitMin') });
  const extra = {
    addedMin: rounded(added('driveMin')),
    addedKm: rounded(added('distanceKm')),
    addedLateMin: rounded(late),
    collects: taken.some(({ collectFrom }) => collectFrom),
  };
  return { van, schedule: after, taken, cost, extra };
}

/**
 * Asks the `chosen` one of the day's `vans`, or else all but the `source`, to take `stops`. Gives `{ offers, refused }`, with
 * the cheapest offer first. An offer is for all of the stops or, with `partly`, for as many as fit, and the one that has
 * `taken` most comes first.
 */
export async function askVans({ maps, plans }, day, { vans, stops, source, chosen, partly = false }) {
  const candidates = chosen ? [chosen] : vans.filter((van) => van !== source);
  const screened = candidates.map((van) => ({ van, reason: obstacle(van, partly ? [] : stops, day.dispatched) }));
  const able = screened.filter(({ reason }) => !reason);
  const prepareAll = (some) => Promise.all(some.map(({ van }) => prepare(maps, takeOn(vans, van, stops))));
  // One van goes ahead, or each would ask the router for the same ways between the depot and the stops.
  const asked = [...(await prepareAll(able.slice(0, 1))), ...(await prepareAll(able.slice(1)))];
  const results = await solveAll(plans.optimizer, asked);
  const answers = await Promise.all(asked.map((question, i) => price(maps, question, results[i], partly)));
  return {
    source,
    chosen,
    offers: answers.filter(({ reason }) => !reason).sort((a, b) => b.taken.length - a.taken.length || a.cost - b.cost),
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
  proposals: offers.map((offer) => ({ ...naming(offer.van), ...offer.extra, ...more(offer) })),
  refused: refused.map(({ van, reason }) => ({ ...naming(van), reason, message: vanProblem(reason, van).message })),
});
