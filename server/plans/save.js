// Writes outings to a live plan's routes and stops. A stop keeps its id wherever it goes.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { setOrders, windowOf } from '../orders/queries.js';
import * as record from '../record/writes.js';
import { parcelsOn } from './parcels.js';
import { routesOfPlan } from './queries.js';
import { seqsFor } from './seqs.js';
import { totalsOfRoutes } from './totals.js';

/** The rows of the stops that an outing adds, moves or retimes. `moved` is true unless only the time differs. */
function changedStops({ van, orders, arrivals }, routeId, { plan, parcels, resequenced, replanned }) {
  const keepsSeqs = !resequenced && !replanned && van.route?.dispatchedAt;
  const seqs = keepsSeqs ? van.pending.map((stop) => stop.seq) : seqsFor(van.stops, orders.length);
  return orders.flatMap((order, i) => {
    const { stop, collectFrom = stop?.collectFrom ?? null } = parcels.get(order.id);
    const placed = { routeId, seq: seqs[i], plannedArrival: arrivals[i], collectFrom };
    const moved = stop?.routeId !== routeId || stop.seq !== placed.seq || Boolean(stop.removed);
    if (!moved && stop.plannedArrival === placed.plannedArrival) return [];
    return { moved, row: { id: stop?.id ?? randomUUID(), orgId: plan.orgId, orderId: order.id, ...placed } };
  });
}

async function saveOuting(trx, outing, context) {
  const { day, plan, placed, resequenced, replanned } = context;
  const { van, orders, times } = outing;
  const { route } = van;
  const routeId = route?.id ?? randomUUID();
  const changes = changedStops(outing, routeId, context);
  const droppedIds = van.pending.filter((stop) => !placed.has(stop.orderId)).map(({ id }) => id);
  const retimed = Object.entries(times).some(([field, value]) => !isDeepStrictEqual(route?.[field], value));
  const differs = resequenced || retimed || changes.length > 0;
  if (!differs && !(replanned && route.dispatchedAt)) return;

  if (route) {
    const movedIds = changes.filter(({ moved }) => moved).map(({ row }) => row.id);
    await record.setRoute(trx, routeId, times);
    await record.takeOffRoute(trx, route, droppedIds);
    record.reviseRoute(trx, routeId, route.dispatchedAt ? [...movedIds, ...droppedIds] : []);
  } else {
    const { orgId, date } = plan;
    await record.addRoute(trx, { id: routeId, orgId, planId: plan.id, date, vehicleId: van.vehicle.id, ...times });
  }
  await record.placeStops(
    trx,
    changes.map(({ row }) => row),
  );

  const goesOut = day.dispatched && !route?.dispatchedAt && van.driver && resequenced && orders.length > 0;
  if (goesOut) await record.sendToDriver(trx, routeId, van.driver.id);
  else if (route?.dispatchedAt) await record.entrustStops(trx, routeId);
}

/** Orders that get a stop again after the planner had given up on them for the day. */
async function takeBack(trx, parcels) {
  for (const { order, formerStop } of parcels) {
    if (order.needsNewDate) await setOrders(trx, [order.id], { needsNewDate: false });
    if (formerStop) await record.setStop(trx, formerStop.id, { formerWindow: windowOf(order) });
  }
}

const isResequenced = ({ van, orders }) =>
  orders.length !== van.pending.length || orders.some((order, i) => order.id !== van.pending[i].orderId);

/**
 * Pending stops of these vans that no outing holds come off their routes. `loose` are the parcels that were on no
 * route or that change van by hand. With `replanned`, each dispatched route gets a new version even if the search left it as it was.
 */
export async function saveOutings(trx, { day, outings, loose = [], replanned = false, reasons, grounds }) {
  const { plan } = day;
  const placed = new Set(outings.flatMap(({ orders }) => orders.map((order) => order.id)));
  const parcels = new Map([...outings.flatMap(({ van }) => parcelsOn(van)), ...loose].map((p) => [p.order.id, p]));
  await takeBack(
    trx,
    loose.filter(({ order }) => placed.has(order.id)),
  );
  const context = { day, plan, parcels, placed };
  for (const outing of outings.filter(({ van, orders }) => van.route || orders.length > 0)) {
    const resequenced = isResequenced(outing);
    await saveOuting(trx, outing, { ...context, resequenced, replanned });
  }

  const emptied = outings.filter(({ van, orders }) => van.route && !van.route.dispatchedAt && orders.length === 0);
  await record.deleteDraftRoutes(
    trx,
    emptied.map(({ van }) => van.route.id),
  );
  // With its last undispatched route gone, a plan may have nothing open left, which a touch finds out.
  if (emptied.length > 0 && day.dispatched) record.touchRoute(trx, day.dispatchedRoute.id);
  const open = day.dispatched ? 'dispatched' : 'draft';
  const totals = totalsOfRoutes(await routesOfPlan(trx, plan.id));
  await record.revisePlan(trx, plan.id, {
    ...totals,
    reasons,
    grounds,
    goal: replanned ? plan.goal : undefined,
    status: placed.size > 0 ? open : undefined,
  });
}
