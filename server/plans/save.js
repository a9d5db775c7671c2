// Writes outings to a live plan's routes and stops. A stop keeps its id wherever it goes.
import { randomUUID } from 'node:crypto';
import { toIso } from '@route-manager/core/time';
import { windowOf } from '../orders/queries.js';
import { setRoute } from '../stops/queries.js';
import { reviseRoute } from '../stops/revise.js';
import { parcelsOn } from './parcels.js';
import { placesFor } from './places.js';
import { deleteRows, entrustStops, placeStops, revisePlan, routesOfPlan, updateRows } from './queries.js';
import { totalsOfRoutes } from './totals.js';

export async function sendToDriver(trx, routeId, driver, at) {
  await setRoute(trx, routeId, { driverId: driver.id, dispatchedAt: at });
  await entrustStops(trx, routeId);
}

/** A draft's stops are deleted. Dispatched ones stay on record, since a driver with no signal may yet serve them. */
async function takeOffRoute(trx, route, stops, at) {
  const ids = stops.map((stop) => stop.id);
  if (route.dispatchedAt) await updateRows(trx, 'stops', ids, { removed: 'postponed', updatedAt: at });
  else await deleteRows(trx, 'stops', ids);
}

/** The rows of the stops that an outing adds, moves or retimes. `moved` is true unless only the time differs. */
function changedStops({ van, orders, arrivals }, routeId, { plan, parcels, at, resequenced }) {
  const keepsPlaces = !resequenced && van.route?.dispatchedAt;
  const places = keepsPlaces ? van.pending.map((stop) => stop.seq) : placesFor(van.stops, orders.length);
  return orders.flatMap((order, i) => {
    const { stop } = parcels.get(order.id);
    const place = { routeId, seq: places[i], plannedArrival: arrivals[i], removed: null, updatedAt: at };
    const moved = stop?.routeId !== routeId || stop.seq !== place.seq || Boolean(stop.removed);
    if (!moved && stop.plannedArrival === place.plannedArrival) return [];
    return { moved, row: { id: stop?.id ?? randomUUID(), orgId: plan.orgId, orderId: order.id, ...place } };
  });
}

async function saveOuting(trx, touch, outing, context) {
  const { day, plan, placed, at, resequenced, replanned } = context;
  const { van, orders, times } = outing;
  const { route } = van;
  const routeId = route?.id ?? randomUUID();
  const changes = changedStops(outing, routeId, context);
  const dropped = van.pending.filter((stop) => !placed.has(stop.orderId));
  const retimed = Object.entries(times).some(([field, value]) => route?.[field] !== value);
  const differs = resequenced || retimed || changes.length > 0;
  if (!differs && !(replanned && route.dispatchedAt)) return;

  if (route) {
    await setRoute(trx, routeId, times);
    await takeOffRoute(trx, route, dropped, at);
  } else {
    const { orgId, date } = plan;
    const row = { id: routeId, orgId, planId: plan.id, date, vehicleId: van.vehicle.id, ...times };
    await trx.insertInto('routes').values(row).execute();
  }
  await placeStops(
    trx,
    changes.map(({ row }) => row),
  );

  const movedIds = [...changes.filter(({ moved }) => moved).map(({ row }) => row), ...dropped].map(({ id }) => id);
  if (route) await reviseRoute(trx, routeId, route.dispatchedAt ? movedIds : []);
  const goesOut = day.dispatched && !route?.dispatchedAt && van.driver && resequenced && orders.length > 0;
  if (goesOut) await sendToDriver(trx, routeId, van.driver, at);
  else if (route?.dispatchedAt) await entrustStops(trx, routeId);
  if (goesOut || route?.dispatchedAt) touch(routeId);
}

/** Orders that get a stop again after the planner had given up on them for the day. */
async function takeBack(trx, parcels) {
  for (const { order, formerStop } of parcels) {
    if (order.needsNewDate) await updateRows(trx, 'orders', [order.id], { needsNewDate: false });
    if (formerStop) await updateRows(trx, 'stops', [formerStop.id], { formerWindow: windowOf(order) });
  }
}

const isResequenced = ({ van, orders }) =>
  orders.length !== van.pending.length || orders.some((order, i) => order.id !== van.pending[i].orderId);

/**
 * Pending stops of these vans that no outing holds come off their routes. `loose` are the parcels that were on no
 * route. With `replanned`, each dispatched route gets a new version even if the search left it as it was.
 */
export async function saveOutings(trx, touch, { day, outings, loose = [], now, replanned = false, reasons }) {
  const { plan } = day;
  const placed = new Set(outings.flatMap(({ orders }) => orders.map((order) => order.id)));
  const parcels = new Map([...outings.flatMap(({ van }) => parcelsOn(van)), ...loose].map((p) => [p.order.id, p]));
  await takeBack(
    trx,
    loose.filter(({ order }) => placed.has(order.id)),
  );
  const context = { day, plan, parcels, placed, at: toIso(now) };
  for (const outing of outings.filter(({ van, orders }) => van.route || orders.length > 0)) {
    const resequenced = isResequenced(outing);
    await saveOuting(trx, touch, outing, { ...context, resequenced, replanned });
  }

  const emptied = outings.filter(({ van, orders }) => van.route && !van.route.dispatchedAt && orders.length === 0);
  await deleteRows(
    trx,
    'routes',
    emptied.map(({ van }) => van.route.id),
  );
  // With its last undispatched route gone, a plan may have nothing open left, which a touch finds out.
  if (emptied.length > 0 && day.dispatched) touch(day.dispatchedRoute.id);
  const open = day.dispatched ? 'dispatched' : 'draft';
  const totals = totalsOfRoutes(await routesOfPlan(trx, plan.id));
  await revisePlan(trx, plan.id, { ...totals, reasons, status: placed.size > 0 ? open : undefined });
}
