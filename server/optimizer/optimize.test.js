import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withFamiliarVehicles } from './familiar.js';
import { optimize } from './optimize.js';

const solve = (problem, options) => optimize(problem, { timeLimitMs: 30_000, ...options });
const matrix = (rows) => ({ size: rows.length, seconds: Int32Array.from(rows.flat()) });
const line = (...positions) => matrix(positions.map((from) => positions.map((to) => Math.abs(to - from))));
const van = (fields) => ({ start: 0, end: 0, from: 0, until: 10_000, capacity: 100, ...fields });
const job = (row, fields) => ({ row, opens: 0, closes: 10_000, service: 0, load: 1, ...fields });

/** The objective of one route, or Infinity if it breaks a rule. It shares no code with the optimizer. */
function judge({ travel, jobs, vehicles }, vehicle, route) {
  const { start, end, from, until, capacity } = vehicles[vehicle];
  let [at, clock, cost, load] = [start, from, 0, 0];
  for (const stop of [...route.map((index) => jobs[index]), job(end, { closes: Infinity, load: 0 })]) {
    const leg = travel.seconds[at * travel.size + stop.row];
    if (leg < 0 || stop.allowed?.[vehicle] === false) return Infinity;
    clock = Math.max(clock + leg, stop.opens);
    cost += leg + 1000 * Math.max(0, clock - stop.closes);
    [at, clock, load] = [stop.row, clock + stop.service, load + stop.load];
  }
  return route.length > 0 && (load > capacity || clock > until) ? Infinity : cost;
}

const costOf = (problem, routes) => routes.reduce((sum, route, vehicle) => sum + judge(problem, vehicle, route), 0);

/** Every way to put the jobs on the vehicles, or to leave them out. */
function* allPlans(routes, jobsLeft) {
  if (jobsLeft === 0) return yield routes;
  yield* allPlans(routes, jobsLeft - 1);
  for (const [vehicle, route] of routes.entries()) {
    for (let at = 0; at <= route.length; at++) {
      yield* allPlans(routes.with(vehicle, route.toSpliced(at, 0, jobsLeft - 1)), jobsLeft - 1);
    }
  }
}

/** One-way times that need not obey the triangle inequality, mixed vehicles, and windows that often can't be met. */
function problems({ maxJobs, maxVehicles, leg }) {
  const size = 8;
  const between = (min, max) => fc.integer({ min, max });
  const row = between(0, size - 1);
  const list = (item, minLength, maxLength) => fc.array(item, { minLength, maxLength, size: 'max' });
  return fc.record({
    travel: list(leg, size * size, size * size).map((legs) => ({
      size,
      seconds: Int32Array.from(legs, (seconds, cell) => (cell % (size + 1) === 0 ? 0 : seconds)),
    })),
    vehicles: list(
      fc
        .tuple(row, between(0, 500), between(200, 4000), between(0, 30))
        .map(([depot, from, hours, capacity]) =>
          van({ start: depot, end: depot, from, until: from + hours, capacity }),
        ),
      0,
      maxVehicles,
    ),
    jobs: list(
      fc
        .tuple(row, between(0, 2000), between(1, 900), between(0, 120), between(0, 10))
        .map(([at, opens, width, service, load]) => job(at, { opens, closes: opens + width, service, load })),
      0,
      maxJobs,
    ),
  });
}

test('every job is routed once or unassigned, and no route breaks a hard constraint', () => {
  const leg = fc.oneof({ weight: 12, arbitrary: fc.integer({ min: 0, max: 400 }) }, fc.constant(-1));
  const limits = fc.array(fc.option(fc.array(fc.boolean(), { minLength: 4, maxLength: 4 })));
  const check = (problem, allowed) => {
    problem.jobs.forEach((item, i) => Object.assign(item, { allowed: allowed[i], priority: i % 3 }));
    const starts = [problem.vehicles.map((_, vehicle) => (vehicle === 0 ? [...problem.jobs.keys()] : []))];
    const { routes, unassigned } = solve({ ...problem, starts });
    const seen = [...routes.flat(), ...unassigned.map((left) => left.job)];
    expect(seen.sort((a, b) => a - b)).toEqual([...problem.jobs.keys()]);
    expect(costOf(problem, routes)).toBeLessThan(Infinity);
  };
  fc.assert(fc.property(problems({ maxJobs: 12, maxVehicles: 4, leg }), limits, check), { seed: 1, numRuns: 100 });
});

test('a tiny plan is the best that there is', () => {
  const check = (problem) => {
    const score = (routes) => costOf(problem, routes) - 1e9 * routes.flat().length;
    const every = [
      ...allPlans(
        problem.vehicles.map(() => []),
        problem.jobs.length,
      ),
    ];
    expect(score(solve(problem).routes)).toBe(Math.min(...every.map(score)));
  };
  const leg = fc.integer({ min: 200, max: 400 });
  fc.assert(fc.property(problems({ maxJobs: 5, maxVehicles: 2, leg }), check), { seed: 1, numRuns: 100 });
});

test('the same seed gives the same plan', () => {
  const positions = Array.from({ length: 13 }, (_, i) => (i * 37) % 101);
  const jobs = positions.slice(1).map((_, i) => job(i + 1));
  const problem = { travel: line(...positions), jobs, vehicles: Array(4).fill(van({ capacity: 4 })) };
  expect(solve(problem, { seed: 7 })).toEqual(solve(problem, { seed: 7 }));
});

test('a one-way loop is driven in its own direction', () => {
  const travel = matrix([0, 1, 2, 3].map((from) => [0, 1, 2, 3].map((to) => 100 * ((from - to + 4) % 4))));
  expect(solve({ travel, jobs: [job(1), job(2), job(3)], vehicles: [van()] }).routes).toEqual([[2, 1, 0]]);
});

test('a second of lateness costs as much as 1000 seconds of driving', () => {
  // One van serving both makes one of them a second late. The spare van's depot is this far from them.
  const plan = (away) =>
    solve({
      travel: line(0, 10, 10 + away),
      jobs: [job(1, { opens: 1000, closes: 1000, service: 1 }), job(1, { opens: 1000, closes: 1000, service: 1 })],
      vehicles: [van(), van({ start: 2, end: 2 })],
    }).routes.map((route) => route.length);
  expect(plan(499)).toEqual([1, 1]);
  expect(plan(501)).toEqual([2, 0]);
});

test('each job that is left out has its reason', () => {
  const travel = line(0, 100, 6000, 200);
  travel.seconds[3 * travel.size] = travel.seconds[3 * travel.size + 1] = -1;
  const jobs = [job(1, { load: 101 }), job(2), job(3), job(1, { allowed: [false] }), job(1, { opens: 9950 })];
  const reasons = solve({ travel, jobs, vehicles: [van()] }).unassigned.map(({ reason }) => reason);
  expect(reasons).toEqual(['capacity', 'shift', 'unreachable', 'no_vehicle', 'shift']);
});

test('one job of a higher priority outweighs any number below it', () => {
  const jobs = [job(1), job(1), job(1), job(2, { load: 3, priority: 1 })];
  expect(solve({ travel: line(0, 10, 900), jobs, vehicles: [van({ capacity: 3 })] }).routes).toEqual([[3]]);
});

test('a plan that the search cannot better is left as it is', () => {
  const problem = { travel: line(0, 10, 20, 30), jobs: [job(1), job(2), job(3)], vehicles: [van(), van()] };
  for (const route of [
    [0, 1, 2],
    [2, 1, 0],
  ]) {
    expect(solve({ ...problem, starts: [[[], route]] }).routes).toEqual([[], route]);
  }
});

test('routes go back to the interchangeable vehicles that had most of their jobs', () => {
  const former = [[1, 2, 3], [4, 5], [6], []];
  const found = [[4, 5, 3], [6], [], [2, 1]];
  expect(withFamiliarVehicles(found, former, [0, 0, 2, 0])).toEqual([[2, 1], [4, 5, 3], [], [6]]);
});

test('with no time at all, the first plan is still whole, and progress ends at 1', () => {
  const shares = [];
  const problem = { travel: line(0, 10, 20), jobs: [job(1), job(2)], vehicles: [van()] };
  const { unassigned } = solve(problem, { timeLimitMs: 0, onProgress: (share) => shares.push(share) });
  expect(unassigned).toEqual([]);
  expect(shares).toEqual([1]);
});

test('no guessed leg is kept unconfirmed, and a route that its true times make too long is cut', () => {
  const truth = line(...Array.from({ length: 13 }, (_, i) => 100 * i));
  const guessed = Uint8Array.from(truth.seconds, (seconds) => seconds > 100);
  const travel = { ...truth, seconds: truth.seconds.map((seconds, cell) => (guessed[cell] ? 10 : seconds)), guessed };
  const jobs = Array.from({ length: 12 }, (_, i) => job(i + 1));
  const problem = { travel, jobs, vehicles: [van({ until: 1650 })] };
  const confirmed = new Set();
  const cellsOf = ([route]) => [...route, -1].map((to, i) => ((route[i - 1] ?? -1) + 1) * truth.size + to + 1);
  function review(routes) {
    const cells = cellsOf(routes).filter((cell) => guessed[cell] && !confirmed.has(cell));
    for (const cell of cells) confirmed.add(cell);
    return { legs: cells.map((cell) => [cell, truth.seconds[cell]]), factors: [], ends: [] };
  }
  const { routes } = solve(problem, { review });
  expect(cellsOf(routes).filter((cell) => guessed[cell] && !confirmed.has(cell))).toEqual([]);
  expect(costOf({ ...problem, travel: truth }, routes)).toBeLessThan(Infinity);
  expect(routes[0].length).toBeGreaterThan(0);
});
