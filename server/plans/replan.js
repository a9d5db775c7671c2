// Optimize, for a draft, a dispatched plan or a simulation: gather road times, search, and save.
import { LIMITS } from '@route-manager/core/limits';
import { DAY, SECOND } from '@route-manager/core/time';
import { changePlan, orderFacts, saveSchedules } from './change.js';
import { readDay, requireWithinLimits } from './day.js';
import { relieveVans } from './hand-over.js';
import { carriersOf, newStop } from './parcels.js';
import { buildProblem } from './problem.js';
import { gatherRoadsFor, pointsOf } from './roads.js';
import { finishRun } from './runs.js';
import { scheduleAll } from './schedule.js';
import { baselineFor, saveSimulated } from './simulations.js';
import { fixesOf, inDriversOrder, learnedOf, vansAt } from './vans.js';

// A planner is waiting, so only a plan of about 1,000 orders is worth the whole time limit.
const searchMsFor = (orderCount) => Math.max(SECOND, 30 * orderCount);

// A result that the day has overtaken is mended, not searched for again, so that the next event is less likely to.
const MEND_MS = 300;

const withEndlessShift = (van) => ({ ...van, shift: { ...van.shift, end: Math.max(van.shift.end, van.from) + DAY } });

/**
 * Optimize takes no dispatched stop off its route unasked. One that fits no van is `stranded`: it stays where it is, and
 * its van runs past its shift. This gives the vans and the rule for a second search that puts such routes in order. A
 * van with a stranded stop carries only what it had and no other van has taken, so it is never fuller than it was.
 */
function keepingStranded(vans, homes, { sequences, stranded }) {
  const kept = new Set(stranded);
  const stuck = new Set(stranded.map((stop) => homes.get(stop)));
  for (const van of stuck) {
    for (const stop of sequences[vans.indexOf(van)].stops.filter((each) => homes.has(each))) {
      kept.add(stop);
      stuck.add(homes.get(stop));
    }
  }
  const onlyHome = (stop) => vans.map((van) => van === homes.get(stop));
  const notStuck = (stop) => carriersOf(vans, stop).map((may, i) => may && !stuck.has(vans[i]));
  return {
    vans: vans.map((van) => (stuck.has(van) ? withEndlessShift(van) : van)),
    carriersOf: (stop) => (kept.has(stop) ? onlyHome(stop) : notStuck(stop)),
  };
}

/** `earlier` is what the run's last attempt found, if there was one. */
async function search(services, day, { run, timeLimitMs, earlier }) {
  const { db, maps, now, plans, timelines } = services;
  const { orgId } = day.plan;
  const { signal, progress } = run;
  const fixes = earlier?.fixes ?? (await fixesOf(db, day));
  const before = vansAt(day, now(), { fixes });
  const stops = [...before.flatMap((van) => van.pending), ...day.waiting.map(newStop)];
  const onProgress = (share) => earlier || progress.fill(100 * share);
  const known = earlier && pointsOf(before, stops).every(earlier.roads.has);
  const roads = known ? earlier.roads : await gatherRoadsFor(maps, before, stops, { orgId, signal, onProgress });

  const vans = vansAt(day, now(), { fixes, leadMs: timeLimitMs, ...(await learnedOf(timelines, day)) });
  // The van of each dispatched stop.
  const homes = new Map(vans.flatMap((van) => (van.route?.dispatchedAt ? van.pending.map((stop) => [stop, van]) : [])));
  // A van's own dispatched stops come first, then those of a van that cannot go on, then urgent orders.
  function priorityOf(stop) {
    if (homes.has(stop)) return homes.get(stop).barred ? 2 : 3;
    return Number(stop.order.urgent);
  }
  async function solve(rules, options) {
    const problem = buildProblem({ stops, roads, priorityOf, ...rules });
    const [{ routes, unassigned }] = await plans.optimizer.solve([problem], { orgId, signal, ...options });
    const stranded = unassigned.map(({ job }) => stops[job]).filter((stop) => homes.has(stop));
    const sequences = vans.map((van, i) =>
      inDriversOrder(van, [...routes[i].map((job) => stops[job]), ...stranded.filter((s) => homes.get(s) === van)]),
    );
    return { sequences, stranded, unassigned };
  }

  run.phase = 'search';
  const first = await solve(
    { vans, carriersOf: (stop) => carriersOf(vans, stop), start: earlier?.sequences },
    { timeLimitMs, progress: earlier ? undefined : progress.fill(0) },
  );
  const again = first.stranded.length > 0 && { ...keepingStranded(vans, homes, first), start: first.sequences };
  const { sequences, unassigned } = again ? await solve(again, { timeLimitMs: Math.min(timeLimitMs, SECOND) }) : first;

  const found = new Map(first.unassigned.map(({ job, reason }) => [job, reason]));
  const leftOut = unassigned.filter(({ job }) => !homes.has(stops[job]));
  const reasons = Object.fromEntries(leftOut.map(({ job }) => [stops[job].orderId, found.get(job) ?? 'shift']));
  const changed = sequences.filter((sequence) => sequence.van.pending.length + sequence.stops.length > 0);
  return { fixes, roads, sequences, reasons, schedules: await scheduleAll(maps, changed, roads) };
}

async function replan(services, plan, { timeLimitMs, goal }, run) {
  if (plan.kind === 'live' && plan.status !== 'draft') await relieveVans(services, plan, run.signal);
  let earlier = null;
  await changePlan(services, plan.orgId, plan.id, async (read) => {
    const day = { ...read, plan: { ...read.plan, goal } };
    const limit = earlier ? Math.min(timeLimitMs, MEND_MS) : timeLimitMs;
    earlier = await search(services, day, { run, timeLimitMs: limit, earlier });
    const { schedules, reasons } = earlier;
    const planAlike = async (other) => (await search(services, other, { run, timeLimitMs })).schedules;
    const baseline = day.simulation && (await baselineFor(day, schedules, planAlike));
    return {
      vans: day.vans,
      isCurrent(_trx, latest) {
        const waiting = new Set(latest.waiting.map(orderFacts));
        return day.waiting.every((order) => waiting.has(orderFacts(order)));
      },
      async write(trx) {
        await finishRun(trx, run);
        if (day.simulation) await saveSimulated(trx, day.plan, schedules, reasons, baseline);
        else await saveSchedules(trx, day, schedules, { replanned: true, reasons, goal });
      },
    };
  });
}

export async function startOptimizing(services, orgId, planId, request) {
  const { timeLimitSec = LIMITS.optimizeSec, goal = 'driving' } = request;
  const day = await readDay(services.db, orgId, planId);
  const orderCount = requireWithinLimits(day);
  // Once every shift has ended there is no time left to plan, and a dispatched day is never moved into the past.
  if (day.dispatched && day.hours.lastShiftEnd <= services.now()) return;
  const timeLimitMs = Math.min(timeLimitSec * SECOND, searchMsFor(orderCount));
  await services.plans.runs.start(planId, (run) => replan(services, day.plan, { timeLimitMs, goal }, run));
}
