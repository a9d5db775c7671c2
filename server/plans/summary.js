// Says what a planner's action changed. It compares the timelines before and after, so it reports what Live and the
// customers will see, whatever the action was.
import { toIso } from '@route-manager/core/time';
import { routesOfOrders } from '../record/plan-queries.js';
import { namedRoutesOf } from '../record/planner-queries.js';
import { pick } from '../util/collections.js';

/** The stops ahead on these routes, by id and in the order of driving. Null if none of the routes is dispatched. */
async function stopsAhead({ timelines }, routes) {
  const dispatched = routes.filter((route) => route.dispatchedAt);
  const ahead = new Map();
  for (const { id: routeId, vehicleName } of dispatched) {
    const snapshot = await timelines.snapshotOf(routeId);
    for (const item of snapshot.arrivals.values()) {
      if (item.stop)
        ahead.set(item.id, { stop: item.stop, etaAt: toIso(item.etaAt), routeId, vehicleName, item, snapshot });
    }
  }
  return dispatched.length > 0 ? ahead : null;
}

const isLate = ({ stop, etaAt }) => etaAt > stop.order.windowEnd;
const isOutside = ({ etaAt, stop: { promise } }) => Boolean(promise) && (etaAt < promise.start || etaAt > promise.end);
// A customer is emailed a new address or window, but not a pin that has moved.
const addressAndTime = ({ stop: { order } }) => [order.address, order.windowStart, order.windowEnd].join();
const placeAndTime = (each) => [each.stop.order.lat, each.stop.order.lng, addressAndTime(each)].join();

/** The most ids that are on the same route and in the same order as before. The rest are the ones that moved. */
function unmoved(before, after) {
  const places = new Map([...before.keys()].map((id, i) => [id, i]));
  const runsByRoute = new Map();
  for (const [id, { routeId }] of after) {
    if (before.get(id)?.routeId !== routeId || placeAndTime(before.get(id)) !== placeAndTime(after.get(id))) continue;
    // The run at `n` is the one of that length which ends earliest.
    const runs = runsByRoute.get(routeId) ?? runsByRoute.set(routeId, [[]]).get(routeId);
    const n = runs.findLastIndex((run) => run.length === 0 || places.get(run.at(-1)) < places.get(id));
    runs[n + 1] = [...runs[n], id];
  }
  return new Set([...runsByRoute.values()].flatMap((runs) => runs.at(-1)));
}

const describe = (is, was, emailed) => ({
  ...pick(is, ['routeId', 'vehicleName', 'etaAt']),
  ...pick(is.stop, ['orderId', 'number', 'collectFrom', 'promise']),
  stopId: is.stop.id,
  customerName: is.stop.order.customerName,
  fromVehicleName: was && was.routeId !== is.routeId ? was.vehicleName : null,
  late: isLate(is),
  emailed,
});

function changesBetween({ mailConfigured, tracking }, before, after, orderIds = []) {
  const stayed = unmoved(before, after);
  const isDueUpdate = ({ item, snapshot }) => tracking.isDueUpdate(item, snapshot);
  const hasEmail = ({ stop }) => mailConfigured && Boolean(stop.order.customerEmail);
  const gone = [...before.values()].filter(({ stop }) => orderIds.includes(stop.orderId) && !after.has(stop.id));
  const removed = gone.map((was) => describe(was, was, hasEmail(was)));
  const changes = { added: [], moved: [], removed, toFetch: [], affected: [] };
  for (const [stopId, is] of after) {
    const was = before.get(stopId);
    const { collectFrom } = is.stop;
    const isNews = !was || placeAndTime(was) !== placeAndTime(is);
    const isReworded = !was || addressAndTime(was) !== addressAndTime(is);
    const emailed = isReworded ? hasEmail(is) : isDueUpdate(is) && !isDueUpdate(was);
    const entry = describe(is, was, emailed);
    const hasBecome = (test) => test(is) && !test(was);
    if (!stayed.has(stopId)) changes[was ? 'moved' : 'added'].push(entry);
    if (is.snapshot.arrivals.has(collectFrom?.id) && collectFrom.id !== was?.stop.collectFrom?.id) {
      changes.toFetch.push(entry);
    }
    if (!isNews && (emailed || hasBecome(isLate) || hasBecome(isOutside))) changes.affected.push(entry);
  }
  return changes;
}

/** Runs `action`, and gives its `result` and its `changes` to a plan's routes, or to those that have these orders. */
export async function summarize(services, { orgId, planId, orderIds }, action) {
  const { db } = services;
  const routes = planId ? await namedRoutesOf(db, planId) : await routesOfOrders(db, orgId, orderIds);
  const before = await stopsAhead(services, routes);
  const result = await action();
  const after = before && (await stopsAhead(services, planId ? await namedRoutesOf(db, planId) : routes));
  return { result, changes: after && changesBetween(services, before, after, orderIds) };
}
