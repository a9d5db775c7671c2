// Changing a plan. Routing and search are too slow for a transaction, so a change is worked out on a copy of the day. It is
// saved only if what it rests on is still so, and is otherwise worked out again: a driver's event, an edit or a cancel
// that lands meanwhile is never overwritten.
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { isDriven, stateOf } from '@route-manager/core/stop-state';
import { routesOfPlan } from '../record/plan-queries.js';
import {
  addRoute,
  deleteDraftRoutes,
  entrustStops,
  placeStops,
  retimeRoute,
  revisePlan,
  reviseRoute,
  sendToDriver,
  takeOffRoute,
  touchRoute,
} from '../record/writes.js';
import { readDay } from './day.js';
import { planRefusal } from './refusals.js';
import { seqsFor, totalsOfRoutes } from './schedule.js';

const ATTEMPTS = 10;

const ORDER_FACTS = [
  'id',
  'lat',
  'lng',
  'windowStart',
  'windowEnd',
  'serviceMin',
  'load',
  'urgent',
  'needs',
  'cancelledAt',
];

/** What planning reads of an order, as text to compare. */
export const orderFacts = (order) => JSON.stringify(order, ORDER_FACTS);

const vanFacts = ({ vehicle, route, driver, shift, stops }) =>
  JSON.stringify([
    [vehicle, shift, driver?.id],
    route && [route.id, route.driverId, route.dispatchedAt, Boolean(route.startedAt), route.said.revision],
    stops.map((stop) => [stop.id, stop.seq, stateOf(stop), isDriven(stop), orderFacts(stop.order)]),
  ]);

function hasSameVans(day, latest, vans) {
  if (day.simulation) return day.plan.version === latest.plan.version;
  const facts = new Set(latest.vans.map(vanFacts));
  return day.dispatched === latest.dispatched && vans.every((van) => facts.has(vanFacts(van)));
}

/**
 * `propose(day)` returns null when there is nothing to change, or else:
 *
 *   vans                       the vans that the change rests on
 *   isCurrent(trx, latestDay)  optional: whether all else that it rests on is unchanged
 *   write(trx, latestDay)      saves it
 *
 * `only` is as in readDay.
 */
export async function changePlan(services, orgId, planId, propose, only) {
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const day = await readDay(services.db, orgId, planId, only);
    const proposal = await propose(day);
    if (!proposal) return;
    const { vans, isCurrent = () => true, write } = proposal;
    const involved = new Set(vans.map(({ vehicle }) => vehicle.id));
    // SQLite's queries never yield, so drivers' calls that have queued up are let through here.
    await setImmediate();
    const saved = await services.record.change(orgId, async (trx) => {
      const latest = await readDay(trx, orgId, planId, ({ vehicle }) => involved.has(vehicle.id));
      if (!hasSameVans(day, latest, vans) || !(await isCurrent(trx, latest))) return false;
      await write(trx, latest);
      return true;
    });
    if (saved) return;
  }
  throw planRefusal.overtaken();
}

/** The rows of the stops that a schedule adds, moves or retimes, and the ids of those that it adds or moves. */
function changedStops({ van, stops, arrivals }, seqs, { orgId, routeId }) {
  const own = new Set(van.pending);
  const [rows, movedIds] = [[], []];
  for (const [i, stop] of stops.entries()) {
    const { id, orderId, collectFrom, unlessLoaded = null } = stop;
    const row = { id, orgId, orderId, collectFrom, unlessLoaded, routeId, seq: seqs[i], plannedArrival: arrivals[i] };
    const isMoved = !own.has(stop) || stop.seq !== row.seq;
    if (isMoved) movedIds.push(id);
    if (isMoved || stop.plannedArrival !== row.plannedArrival) rows.push(row);
  }
  return { rows, movedIds };
}

async function saveSchedule(trx, day, schedule, { placed, replanned }) {
  const { van, stops, times } = schedule;
  const { route, pending } = van;
  const { orgId, date, id: planId } = day.plan;
  const routeId = route?.id ?? randomUUID();
  const resequenced = stops.length !== pending.length || stops.some((stop, i) => stop !== pending[i]);
  const keepsSeqs = !resequenced && route?.dispatchedAt;
  const seqs = keepsSeqs ? pending.map((stop) => stop.seq) : seqsFor(van, stops.length);
  const { rows, movedIds } = changedStops(schedule, seqs, { orgId, routeId });
  const droppedIds = pending.map(({ id }) => id).filter((id) => !placed.has(id));
  const retimed = Object.entries(times).some(([field, value]) => !isDeepStrictEqual(route?.[field], value));
  if (!resequenced && !retimed && rows.length === 0 && !(replanned && route.dispatchedAt)) return;

  if (route) {
    await retimeRoute(trx, routeId, times);
    await takeOffRoute(trx, route, droppedIds);
    reviseRoute(trx, routeId, route.dispatchedAt ? movedIds : []);
  } else {
    await addRoute(trx, { id: routeId, orgId, planId, date, vehicleId: van.vehicle.id, ...times });
  }
  await placeStops(trx, rows);

  const goesOut = day.dispatched && van.driver && resequenced && stops.length > 0;
  if (route?.dispatchedAt) await entrustStops(trx, routeId);
  else if (goesOut) await sendToDriver(trx, routeId, van.driver.id);
}

/**
 * Writes schedules to a live plan. A stop keeps its id wherever it goes, and one of these vans' that no schedule holds
 * comes off its route. With `replanned`, each dispatched route gets a new version even if it is as it was.
 * `changes` are more fields of the plan to set.
 */
export async function saveSchedules(trx, day, schedules, { replanned = false, ...changes } = {}) {
  const placed = new Set(schedules.flatMap(({ stops }) => stops.map(({ id }) => id)));
  const inUse = schedules.filter(({ van, stops }) => van.route || stops.length > 0);
  for (const schedule of inUse) await saveSchedule(trx, day, schedule, { placed, replanned });

  const emptied = inUse.flatMap(({ van: { route }, stops }) => (stops.length || route.dispatchedAt ? [] : route.id));
  await deleteDraftRoutes(trx, emptied);
  const routes = await routesOfPlan(trx, day.plan.id);
  // With its last undispatched route gone, a plan may have no open stop left. Touching a route has that checked.
  if (emptied.length > 0 && day.dispatched) touchRoute(trx, routes.find((route) => route.dispatchedAt).id);
  const totals = totalsOfRoutes(routes);
  const open = day.dispatched ? 'dispatched' : 'draft';
  await revisePlan(trx, day.plan.id, { ...totals, status: placed.size > 0 ? open : undefined, ...changes });
}
