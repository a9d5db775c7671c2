// Optimize, for a draft, a dispatched plan or a simulation: gather road times, search, and save.
import { LIMITS } from '@route-manager/core/limits';
import { SECOND } from '@route-manager/core/time';
import { amendPlan } from './amend.js';
import { readDay } from './day.js';
import { looseParcel, mayCarry, parcelsOn } from './parcels.js';
import { buildProblem } from './problem.js';
import { planRefusal } from './refusals.js';
import { gatherRoadsFor, pointsOf } from './roads.js';
import { saveOutings } from './save.js';
import { saveSimulated } from './simulations.js';
import { sum, timeOutings } from './timetable.js';
import { fixesOf, vansAt } from './vans.js';

// A planner is waiting, so only a plan of about 1,000 orders is worth the whole time limit.
const searchMsFor = (orderCount) => Math.max(SECOND, 30 * orderCount);

// A result that the day has overtaken is mended, not searched for again, so that the next event is less likely to.
const MEND_MS = 300;

// A stop that a customer has been promised is given up last. Then urgent orders come before the rest.
const priorityOf = ({ promised, order }) => 2 * Number(promised) + Number(order.urgent);

function parcelsOf(day, vans) {
  const loose = day.waiting.map((item) => looseParcel(vans, item));
  return { loose, parcels: [...vans.flatMap(parcelsOn), ...loose] };
}

/** `earlier` is what the run's last attempt found, if there was one. */
async function search(services, day, { run, timeLimitMs, earlier }) {
  const { db, maps, now, plans, timelines } = services;
  const { orgId } = day.plan;
  const { signal, progress } = run;
  const fixes = earlier?.fixes ?? (await fixesOf(db, day));
  const before = vansAt(day, now(), { fixes });
  const wanted = [before, parcelsOf(day, before).parcels];
  const onProgress = (share) => earlier || progress.fill(100 * share);
  const known = earlier && pointsOf(...wanted).every(earlier.roads.has);
  const roads = known ? earlier.roads : await gatherRoadsFor(maps, ...wanted, { orgId, signal, onProgress });

  const vans = vansAt(day, now(), { fixes, leadMs: timeLimitMs, model: await timelines.modelFor(orgId) });
  const { parcels, loose } = parcelsOf(day, vans);
  const problem = buildProblem({ vans, parcels, roads, mayCarry, priorityOf, starts: earlier ? [earlier.start] : [] });
  run.phase = 'search';
  const watched = earlier ? undefined : progress.fill(0);
  const [result] = await plans.optimizer.solve([problem], { timeLimitMs, orgId, signal, progress: watched });

  const sequences = vans.map((van, i) => ({ van, orders: result.routes[i].map((job) => parcels[job].order) }));
  return {
    fixes,
    roads,
    vans,
    loose,
    sequences: sequences.filter(({ van, orders }) => van.pending.length + orders.length > 0),
    start: new Map(sequences.map(({ van, orders }) => [van.vehicle.id, orders.map((order) => order.id)])),
    reasons: Object.fromEntries(result.unassigned.map(({ job, reason }) => [parcels[job].order.id, reason])),
  };
}

function replan(services, { orgId, id }, { timeLimitMs, goal }, run) {
  let earlier = null;
  return amendPlan(services, orgId, id, async (read) => {
    const day = { ...read, plan: { ...read.plan, goal } };
    const limit = earlier ? Math.min(timeLimitMs, MEND_MS) : timeLimitMs;
    earlier = await search(services, day, { run, timeLimitMs: limit, earlier });
    const { vans, loose, sequences, roads, reasons } = earlier;
    const outings = await timeOutings(services.maps, sequences, roads);
    return {
      vans,
      loose: day.waiting,
      async write(trx) {
        await run.finish(trx);
        if (day.simulation) await saveSimulated(trx, day.plan, outings, reasons);
        else await saveOutings(trx, { day, outings, loose, reasons, replanned: true });
      },
    };
  });
}

export async function startOptimizing(
  services,
  orgId,
  planId,
  { timeLimitSec = LIMITS.optimizeSec, goal = 'driving' },
) {
  const { plan, vans, waiting } = await readDay(services.db, orgId, planId);
  const orderCount = waiting.length + sum(vans, (van) => van.stops.length);
  if (orderCount > LIMITS.planOrders) throw planRefusal.tooManyOrders();
  if (vans.length > LIMITS.planVehicles) throw planRefusal.tooManyVehicles();
  const timeLimitMs = Math.min(timeLimitSec * SECOND, searchMsFor(orderCount));
  await services.plans.runs.start(plan.id, (run) => replan(services, plan, { timeLimitMs, goal }, run));
}
