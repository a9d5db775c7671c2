// Optimize, for a draft, a dispatched plan or a simulation: gather road times, search, and save.
import { LIMITS } from '@route-manager/core/limits';
import { SECOND } from '@route-manager/core/time';
import { amendPlan } from './amend.js';
import { readDay, requireWithinLimits } from './day.js';
import { relieveVans } from './hand-over.js';
import { looseParcel, mayCarry, parcelsOn } from './parcels.js';
import { buildProblem } from './problem.js';
import { secondSearch, sequencesOf } from './promised.js';
import { groundsOf } from './reasons.js';
import { gatherRoadsFor, pointsOf } from './roads.js';
import { saveOutings } from './save.js';
import { baselineFor, saveSimulated } from './simulations.js';
import { timeOutings } from './timetable.js';
import { fixesOf, learnedOf, vansAt } from './vans.js';

// A planner is waiting, so only a plan of about 1,000 orders is worth the whole time limit.
const searchMsFor = (orderCount) => Math.max(SECOND, 30 * orderCount);

// A result that the day has overtaken is mended, not searched for again, so that the next event is less likely to.
const MEND_MS = 300;

// A van's own dispatched stops come first, then those of a van that cannot go on, then urgent orders.
function priorityOf({ promised, home, order }) {
  if (promised) return home.barred ? 2 : 3;
  return Number(order.urgent);
}

function parcelsOf(day, vans) {
  const loose = day.waiting.map((item) => looseParcel(vans, item));
  return { loose, parcels: [...vans.flatMap(parcelsOn), ...loose] };
}

const startOf = (sequences) =>
  new Map(sequences.map(({ van, orders }) => [van.vehicle.id, orders.map(({ id }) => id)]));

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

  const vans = vansAt(day, now(), { fixes, leadMs: timeLimitMs, ...(await learnedOf(timelines, day)) });
  const { parcels, loose } = parcelsOf(day, vans);
  async function solve(rules, options) {
    const problem = buildProblem({ parcels, roads, priorityOf, ...rules });
    const [{ routes, unassigned }] = await plans.optimizer.solve([problem], { orgId, signal, ...options });
    const carried = routes.map((jobs) => jobs.map((job) => parcels[job]));
    return { carried, unassigned, sequences: sequencesOf(day, vans, parcels, carried) };
  }

  run.phase = 'search';
  const starts = earlier ? [startOf(earlier.sequences)] : [];
  const first = await solve(
    { vans, mayCarry, starts },
    { timeLimitMs, progress: earlier ? undefined : progress.fill(0) },
  );
  const again = secondSearch(day, vans, parcels, first.carried);
  const { sequences } = again
    ? await solve({ ...again, starts: [startOf(first.sequences)] }, { timeLimitMs: Math.min(timeLimitMs, SECOND) })
    : first;

  const placed = new Set(sequences.flatMap(({ orders }) => orders));
  const leftOut = parcels.map(({ order }) => order).filter((order) => !placed.has(order));
  const found = new Map(first.unassigned.map(({ job, reason }) => [parcels[job].order, reason]));
  const changed = sequences.filter(({ van, orders }) => van.pending.length + orders.length > 0);
  return {
    ...{ fixes, roads, vans, loose, sequences },
    outings: await timeOutings(maps, changed, roads),
    reasons: Object.fromEntries(leftOut.map((order) => [order.id, found.get(order) ?? 'shift'])),
    grounds: groundsOf(sequences, leftOut),
  };
}

async function replan(services, plan, { timeLimitMs, goal }, run) {
  if (plan.kind === 'live' && plan.status !== 'draft') await relieveVans(services, plan, run.signal);
  let earlier = null;
  await amendPlan(services, plan.orgId, plan.id, async (read) => {
    const day = { ...read, plan: { ...read.plan, goal } };
    const limit = earlier ? Math.min(timeLimitMs, MEND_MS) : timeLimitMs;
    earlier = await search(services, day, { run, timeLimitMs: limit, earlier });
    const { vans, loose, outings, reasons, grounds } = earlier;
    const planAlike = async (other) => (await search(services, other, { run, timeLimitMs })).outings;
    const baseline = day.simulation && (await baselineFor(day, outings, planAlike));
    return {
      vans,
      loose: day.waiting,
      async write(trx) {
        await run.finish(trx);
        if (day.simulation) await saveSimulated(trx, day.plan, outings, reasons, baseline);
        else await saveOutings(trx, { day, outings, loose, reasons, grounds, replanned: true });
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
  const day = await readDay(services.db, orgId, planId);
  const orderCount = requireWithinLimits(day);
  // Once every shift has ended there is no time left to plan, and a dispatched day is never moved into the past.
  if (day.dispatched && day.lastShiftEnd <= services.now()) return;
  const timeLimitMs = Math.min(timeLimitSec * SECOND, searchMsFor(orderCount));
  await services.plans.runs.start(planId, (run) => replan(services, day.plan, { timeLimitMs, goal }, run));
}
