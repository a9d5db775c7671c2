// Optimize. A draft or a simulation is searched afresh. A dispatched plan is changed as little as will do.
import { LIMITS } from '@route-manager/core/limits';
import { SECOND, toIso } from '@route-manager/core/time';
import { setLastOptimize } from '../record/writes.js';
import { changePlan, orderFacts, saveSchedules } from './change.js';
import { readDay, requireWithinLimits } from './day.js';
import { closestObstacle } from './offers.js';
import { newStop } from './parcels.js';
import { holds, improved, openRoute, placeAll, sequenceOf, whyNot } from './placing.js';
import { buildProblem } from './problem.js';
import { gatherRoadsFor, pointsOf } from './roads.js';
import { requireCurrent } from './runs.js';
import { scheduleAll } from './schedule.js';
import { baselineFor, saveSimulated } from './simulations.js';
import { summarize } from './summary.js';
import { cannotGoOn, learnedOf, locateVans, vansAt, without } from './vans.js';

// A planner is waiting, so only a plan of about 1,000 orders is worth the whole time limit.
const searchMsFor = (orderCount) => Math.max(SECOND, 30 * orderCount);

// A result that the day has overtaken is mended, not searched for again, so that the next event is less likely to.
const MEND_MS = 300;

const inUse = (sequences) => sequences.filter(({ van, stops }) => van.pending.length + stops.length > 0);

/** `earlier` is what the run's last attempt found, if there was one. */
async function search(services, day, { run, timeLimitMs, earlier }) {
  const { maps, now, plans, timelines } = services;
  const { orgId } = day.plan;
  const { signal, progress } = run;
  const before = vansAt(day, now());
  const stops = [...before.flatMap((van) => van.pending), ...day.waiting.map(newStop)];
  const onProgress = (share) => earlier || progress.fill(100 * share);
  const known = earlier && pointsOf(before, stops).every(earlier.roads.has);
  const roads = known ? earlier.roads : await gatherRoadsFor(maps, before, stops, { orgId, signal, onProgress });

  const vans = vansAt(day, now(), { leadMs: timeLimitMs, ...(await learnedOf(timelines, day)) });
  run.phase = 'search';
  const problem = buildProblem({ vans, stops, roads, start: earlier?.sequences });
  const options = { orgId, signal, timeLimitMs, progress: earlier ? undefined : progress.fill(0) };
  const { routes, unassigned } = await plans.optimizer.solve(problem, options);
  const sequences = vans.map((van, i) => ({ van, stops: routes[i].map((job) => stops[job]) }));
  const reasons = Object.fromEntries(unassigned.map(({ job, reason }) => [stops[job].orderId, reason]));
  return { roads, sequences, reasons, schedules: await scheduleAll(maps, inUse(sequences), roads) };
}

const urgentFirst = ({ order: a }, { order: b }) => b.urgent - a.urgent || a.windowEnd.localeCompare(b.windowEnd);

/** The van as if its draft route were empty. */
const unplanned = (van) => ({ ...van, pending: [], standing: { ...van.standing, calls: [] } });

/**
 * Shares out the stops of vans that can't go on, then places the orders that no driver has. A dispatched stop that fits
 * nowhere else stays where it is. A van with no driver takes only what the others can't.
 */
async function mend(services, day, { run, timeLimitMs }) {
  const { maps, now } = services;
  const vans = await locateVans(services, day);
  const isDraft = (van) => !van.route?.dispatchedAt;
  const stranded = vans.flatMap((van) => (cannotGoOn(van, now()) ? van.pending : [])).sort(urgentFirst);
  const unsent = [...vans.filter(isDraft).flatMap((van) => van.pending), ...day.waiting.map(newStop)].sort(urgentFirst);
  const wanted = [...stranded, ...unsent];
  const able = vans.filter((van) => !van.barred);
  const opened = [];
  for (const [i, van] of able.entries()) {
    run.signal.throwIfAborted();
    run.progress.fill((100 * i) / able.length);
    opened.push(await openRoute(maps, isDraft(van) ? unplanned(van) : van, { vans, wanted }));
  }

  run.phase = 'search';
  const ends = performance.now() + timeLimitMs;
  const isOutOfTime = () => run.signal.aborted || performance.now() > ends;
  const leftOf = (stops, routes) => stops.filter(({ id }) => !routes.some((route) => holds(route, id)));
  async function settle(routes, stops) {
    const better = [];
    for (const route of await placeAll(routes, stops, isOutOfTime)) better.push(await improved(route, isOutOfTime));
    // A better order can make time for more.
    const hasChanged = better.some((route, i) => route !== routes[i]);
    const left = leftOf(stops, better);
    return hasChanged && left.length > 0 ? settle(better, left) : better;
  }
  const hasDriver = ({ van }) => Boolean(van.driver);
  const driven = await settle(opened.filter(hasDriver), wanted);
  const spare = opened.filter((route) => !hasDriver(route));
  const routes = [...driven, ...(await settle(spare, leftOf(unsent, driven)))];

  const placed = wanted.filter(({ id }) => routes.some((route) => holds(route, id)));
  const sequences = vans.map((van) => {
    const route = routes.find((each) => each.van.vehicle === van.vehicle);
    return route ? { ...sequenceOf(route), van } : without(van, [...placed, ...unsent]);
  });
  const reasonFor = ({ id, orderId }) => [orderId, closestObstacle(routes.map((route) => whyNot(route, id)))];
  const reasons = Object.fromEntries(leftOf(unsent, routes).map(reasonFor));
  return { reasons, schedules: await scheduleAll(maps, inUse(sequences)) };
}

async function replan(services, plan, { timeLimitMs, goal }, run) {
  let earlier = null;
  await changePlan(services, plan.orgId, plan.id, async (read) => {
    const day = { ...read, plan: { ...read.plan, goal: goal ?? (read.dispatched ? read.plan.goal : 'driving') } };
    const limit = earlier ? Math.min(timeLimitMs, MEND_MS) : timeLimitMs;
    earlier = await (day.dispatched ? mend : search)(services, day, { run, timeLimitMs: limit, earlier });
    const { schedules, reasons } = earlier;
    const planAlike = async (other) => (await search(services, other, { run, timeLimitMs })).schedules;
    const baseline = day.simulation && (await baselineFor(day, schedules, planAlike));
    const chosen = { goal: day.plan.goal, ...(goal && { goalChosenAt: toIso(services.now()) }) };
    return {
      vans: day.vans,
      isCurrent(_trx, latest) {
        const waiting = new Set(latest.waiting.map(orderFacts));
        return day.waiting.every((order) => waiting.has(orderFacts(order)));
      },
      async write(trx) {
        await requireCurrent(trx, run);
        if (day.simulation) await saveSimulated(trx, day.plan, schedules, reasons, baseline);
        else await saveSchedules(trx, day, schedules, { replanned: true, reasons, ...chosen });
      },
    };
  });
}

export async function startOptimizing(services, orgId, planId, { timeLimitSec = LIMITS.optimizeSec, goal }) {
  const { db, now, plans } = services;
  const day = await readDay(db, orgId, planId);
  const orderCount = requireWithinLimits(day);
  // Once every shift has ended there is no time left to plan, and a dispatched day is never moved into the past.
  if (day.dispatched && day.hours.lastShiftEnd <= now()) return;
  const timeLimitMs = Math.min(timeLimitSec * SECOND, searchMsFor(orderCount));
  await plans.runs.start(planId, async (run) => {
    const { changes } = await summarize(services, { planId }, () =>
      replan(services, day.plan, { timeLimitMs, goal }, run),
    );
    await setLastOptimize(db, planId, changes);
  });
}
