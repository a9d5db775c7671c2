// A simulation is a snapshot of a live plan's vehicles, orders and routes, with hypothetical ones added or real ones
// left out. It is stored as one document and has no rows among the org's orders, vehicles, routes or stops.
import { randomUUID } from 'node:crypto';
import { ORDER_DEFAULTS } from '@route-manager/core/schemas/order';
import { toIso } from '@route-manager/core/time';
import { findOwned } from '../db/owned.js';
import { refusal } from '../util/errors.js';
import { checkBreak, depotOf } from '../fleet/vehicles.js';
import { withPlace } from '../orders/create.js';
import { dateIn } from '../util/org-time.js';
import { plansOn } from '../record/plan-queries.js';
import { addPlan, deletePlan, revisePlan } from '../record/writes.js';
import { isOnDuty, readDay, requireLive, requireWithinLimits, simulatedDay } from './day.js';
import { planRefusal } from './refusals.js';
import { deleteRun } from './runs.js';
import { totalsOfRoutes } from './schedule.js';
import { totalsOfDay } from './view.js';

const updateSimulation = (trx, planId, fields) =>
  trx.updateTable('simulations').set(fields).where('planId', '=', planId).execute();

const savedRoute = (vehicle, times, visits) => ({
  ...times,
  vehicleId: vehicle.id,
  visits: visits.map(({ orderId, plannedArrival }) => ({ orderId, plannedArrival })),
});

const timesOnly = ({ id, planId, driverId, said, lastHeardAt, interludes, ...times }) => times;

// Planning needs none of these, and a copy would outlive the order's deletion.
const UNNEEDED = { customerEmail: null, notes: null, barcodes: [] };

function snapshotOf(day) {
  const { vans } = day;
  const onDuty = vans.filter(({ vehicle }) => isOnDuty(vehicle));
  // An order that was tried twice in the day is simulated once, as its latest attempt.
  const timeOf = (stop) => Date.parse(stop.checkInAt ?? stop.plannedArrival);
  const stops = vans.flatMap((van) => van.stops).sort((a, b) => timeOf(a) - timeOf(b));
  const latest = new Map([...stops, ...day.waiting.map((order) => ({ order }))].map((each) => [each.order.id, each]));
  const stopsOf = (van) => van.stops.filter((stop) => latest.get(stop.orderId) === stop);
  const working = vans.filter((van) => stopsOf(van).length > 0);
  return {
    baseline: totalsOfDay(day),
    vehicles: onDuty.map(({ vehicle }) => ({ ...vehicle, driverId: null, hypothetical: false })),
    orders: [...latest.values()].map(({ order }) => ({ ...order, ...UNNEEDED, hypothetical: false })),
    routes: working.every((van) => onDuty.includes(van))
      ? working.map((van) => savedRoute(van.vehicle, timesOnly(van.route), stopsOf(van)))
      : [],
    leftOut: { vehicles: [], orders: [] },
  };
}

/** Returns the copy's id. */
export const copyPlan = (services, orgId, planId, { name = 'Simulation' }) =>
  services.record.change(orgId, async (trx) => {
    const day = await readDay(trx, orgId, planId);
    requireLive(day);
    requireWithinLimits(day);
    const plan = {
      ...day.plan,
      id: randomUUID(),
      kind: 'simulation',
      status: 'draft',
      version: 1,
      lastOptimize: null,
      goalChosenAt: null,
    };
    const contents = snapshotOf(day);
    await addPlan(trx, { ...plan, reasons: contents.routes.length > 0 ? plan.reasons : {} });
    const row = { ...contents, planId: plan.id, name, createdAt: toIso(services.now()) };
    await trx.insertInto('simulations').values(row).execute();
    return plan.id;
  });

export async function listSimulations({ db }, orgId, planId) {
  const { date } = await findOwned(db, 'plans', orgId, planId);
  const ofDate = plansOn(db, orgId, date).innerJoin('simulations', 'simulations.planId', 'plans.id');
  const oldestFirst = ofDate.select(['plans.id', 'name', 'createdAt']).orderBy('createdAt').orderBy('plans.id');
  return { simulations: await oldestFirst.execute() };
}

async function requireSimulation(db, orgId, id) {
  if ((await findOwned(db, 'plans', orgId, id)).kind !== 'simulation') throw refusal.notFound('simulation');
}

async function hypotheticalItems(services, orgId, { addVehicles = [], addOrders = [] }) {
  addVehicles.forEach(checkBreak);
  const made = (fields) => ({ ...fields, id: randomUUID(), hypothetical: true });
  const fresh = { needsNewDate: false, cancelledAt: null, createdAt: toIso(services.now()) };
  const vehicle = async (fields) =>
    made({ features: [], ...fields, ...(await depotOf(services.db, orgId, fields)), driverId: null });
  const order = async (fields) =>
    made({ ...ORDER_DEFAULTS, ...(await withPlace(services, orgId, fields)), ...UNNEEDED, ...fresh });
  return { vehicles: await Promise.all(addVehicles.map(vehicle)), orders: await Promise.all(addOrders.map(order)) };
}

const real = (items) => items.filter(({ hypothetical }) => !hypothetical);

const without = (items, ids = []) => items.filter(({ id }) => !ids.includes(id));

/** A change to its vehicles or orders clears its routes, since they no longer answer the question. */
export async function editSimulation(services, orgId, id, { name, ...changes }) {
  await requireSimulation(services.db, orgId, id);
  const added = await hypotheticalItems(services, orgId, changes);
  await services.record.change(orgId, async (trx) => {
    const { plan, simulation, timezone } = await readDay(trx, orgId, id);
    if (name) await updateSimulation(trx, id, { name });
    if (Object.values(changes).every((list) => list.length === 0)) return;

    const vehicles = [...without(simulation.vehicles, changes.removeVehicleIds), ...added.vehicles];
    const orders = [...without(simulation.orders, changes.removeOrderIds), ...added.orders];
    const offDate = ({ windowStart }) => dateIn(timezone, Date.parse(windowStart)) !== plan.date;
    if (added.orders.some(offDate)) throw planRefusal.wrongDate(plan.date);
    requireWithinLimits(simulatedDay({ plan, timezone }, { vehicles, orders, routes: [] }));
    await deleteRun(trx, id);
    const taken = (kind, kept) => [
      ...simulation.leftOut[kind],
      ...real(simulation[kind]).filter((item) => !kept.includes(item)),
    ];
    const leftOut = simulation.leftOut && { vehicles: taken('vehicles', vehicles), orders: taken('orders', orders) };
    await updateSimulation(trx, id, { vehicles, orders, leftOut });
    await saveSimulated(trx, plan, [], {});
  });
}

const savedRoutes = (schedules) =>
  schedules
    .filter(({ stops }) => stops.length > 0)
    .map(({ van, stops, arrivals, times }) => {
      const visits = stops.map(({ orderId }, i) => ({ orderId, plannedArrival: arrivals[i] }));
      // A simulated stop is known by its order's id.
      const orderIdOf = (stopId) => stops.find(({ id }) => id === stopId).orderId;
      const interludes = times.interludes.map((each) => ({ ...each, beforeStopId: orderIdOf(each.beforeStopId) }));
      return savedRoute(van.vehicle, { ...times, interludes }, visits);
    });

/**
 * The totals to compare a simulation's `schedules` with: its real vehicles and orders, planned by `planAlike(day)` as it was
 * itself. Null when its stored baseline is still right, or when it is from 0.1.0, which did not keep what was left out.
 */
export async function baselineFor(day, schedules, planAlike) {
  const { plan, simulation } = day;
  const { vehicles, orders, leftOut } = simulation;
  if (!leftOut) return null;
  const isChanged =
    [...vehicles, ...orders].some((item) => item.hypothetical) || Object.values(leftOut).flat().length > 0;
  if (isChanged && simulation.baselineGoal === plan.goal) return null;
  const original = { vehicles: [...real(vehicles), ...leftOut.vehicles], orders: [...real(orders), ...leftOut.orders] };
  const routes = savedRoutes(isChanged ? await planAlike(simulatedDay(day, { ...original, routes: [] })) : schedules);
  return { baseline: totalsOfDay(simulatedDay(day, { ...original, routes })), baselineGoal: plan.goal };
}

export async function saveSimulated(trx, plan, schedules, reasons, baseline) {
  const routes = savedRoutes(schedules);
  await updateSimulation(trx, plan.id, { routes, ...baseline });
  await revisePlan(trx, plan.id, { ...totalsOfRoutes(routes), reasons, goal: plan.goal });
}

export const deleteSimulation = (services, orgId, id) =>
  services.record.change(orgId, async (trx) => {
    await requireSimulation(trx, orgId, id);
    await deletePlan(trx, id);
  });
