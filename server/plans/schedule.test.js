import { NO_HISTORY } from '@route-manager/core/learned';
import { NOTHING_SAID } from '@route-manager/core/said';
import { callAt, standingOf } from '@route-manager/core/standing';
import { MINUTE, SECOND, toIso } from '@route-manager/core/time';
import { upcomingStops } from '@route-manager/core/upcoming';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { GOALS } from '../optimizer/cost.js';
import { buildNetwork } from '../optimizer/network.js';
import { Solution } from '../optimizer/solution.js';
import { sum } from '../util/collections.js';
import { newStop } from './parcels.js';
import { buildProblem } from './problem.js';
import { seqsFor, timeAhead } from './schedule.js';

const START = Date.parse('2027-03-18T08:00Z');
const after = (minutes) => START + minutes * MINUTE;
const between = (min, max) => fc.integer({ min, max });

const days = fc.record({
  goal: fc.constantFrom(...Object.keys(GOALS)),
  plannedBreak: fc.option(fc.tuple(between(10, 60), between(0, 300), between(0, 120))),
  visits: fc.array(fc.tuple(between(1, 1500), between(0, 60), between(10, 240), between(0, 30)), {
    minLength: 1,
    maxLength: 12,
    size: 'max',
  }),
});

/** Each stop is known by its latitude, and the drive to it is the same from anywhere. Windows open in turn. */
function layOut({ goal, plannedBreak: rest, visits }) {
  const orders = visits.map(([, , width, serviceMin], i) => {
    const opens = after(sum(visits.slice(0, i + 1), ([, gap]) => gap));
    const window = { windowStart: toIso(opens), windowEnd: toIso(opens + width * MINUTE) };
    return { id: `${i}`, lat: i + 1, lng: 0, load: 0, urgent: false, serviceMin, ...window };
  });
  const depot = { lat: 0, lng: 0 };
  const facts = {
    said: NOTHING_SAID,
    stops: [],
    depot,
    departAt: toIso(START),
    shiftStartAt: toIso(START),
    shiftEndAt: toIso(after(600)),
    plannedBreak: rest && { minutes: rest[0], from: toIso(after(rest[1])), until: toIso(after(sum(rest, Number))) },
  };
  const van = { facts, route: facts, goal, depot, origin: depot, from: START, model: NO_HISTORY };
  Object.assign(van, { vehicle: { capacity: 1 }, stops: [], visited: [], pending: [], shift: { end: after(600) } });
  van.standing = standingOf(facts, { now: START });
  const size = orders.length + 1;
  const secondsTo = (row) => visits[row - 1]?.[0] ?? 300;
  const roads = {
    travel: { size, seconds: Int32Array.from({ length: size * size }, (_, cell) => secondsTo(cell % size)) },
    rowOf: ({ lat }) => lat,
    secondsOf: (_from, to) => secondsTo(to.lat),
  };
  return { van, orders, roads };
}

test('the optimizer times a route exactly as the timeline does, with any goal, break and later start', () => {
  const seen = { rested: 0, delayed: 0 };
  const check = (day) => {
    const { van, orders, roads } = layOut(day);
    const stops = orders.map(newStop);
    const problem = buildProblem({ vans: [van], stops, roads });
    const solution = new Solution(buildNetwork(problem));
    solution.setRoute(0, [...orders.keys()]);
    const { departs, ends, wait, late, rest } = solution.totals[0];

    const calls = orders.map((order) => callAt({ order }));
    const { departAt, returns, waitMs, timed } = timeAhead(van, calls, roads.secondsOf);
    const lateMs = sum(timed.map(({ etaAt }, i) => Math.max(0, etaAt - Date.parse(orders[i].windowEnd))));
    expect([departs, ends, wait, late].map((seconds) => seconds * SECOND)).toEqual([departAt, returns, waitMs, lateMs]);
    seen.rested += Number(rest > 0);
    seen.delayed += Number(departAt > Math.max(START, calls[0].opensAt));
  };
  fc.assert(fc.property(days, check), { seed: 1, numRuns: 1000 });
  expect(Math.min(seen.rested, seen.delayed)).toBeGreaterThan(50);
});

const doorOf = (seq) => ({ lat: seq, lng: 0 });

test('a driver who follows the list serves a replan in its order, whatever they passed over before', () => {
  const visits = fc.uniqueArray(fc.integer({ min: 1, max: 9 }), { maxLength: 6 });
  const check = (visited, stillThere, count) => {
    let clock = 10;
    const begun = visited.map((seq) => ({ seq, order: doorOf(seq), status: 'Completed', checkInAt: `${clock++}` }));
    if (stillThere && begun.length > 0) begun.at(-1).status = 'CheckedIn';
    const seqs = seqsFor({ stops: begun, vehicle: {} }, count);
    expect(new Set([...visited, ...seqs]).size).toBe(visited.length + count);

    const stops = [...begun, ...seqs.map((seq) => ({ id: seq, seq, order: doorOf(seq), status: 'Pending' }))].sort(
      (a, b) => a.seq - b.seq,
    );
    const left = () =>
      upcomingStops({ stops, said: NOTHING_SAID }).flatMap((stop) => (stop.status === 'Pending' ? stop.seq : []));
    for (let served = 0; upcomingStops({ stops, said: NOTHING_SAID }).length > 0;) {
      expect(left()).toEqual(seqs.slice(served));
      const [next] = upcomingStops({ stops, said: NOTHING_SAID });
      if (next.status === 'Pending') served++;
      Object.assign(next, { status: 'Completed', checkInAt: next.checkInAt ?? `${clock++}` });
    }
  };
  fc.assert(fc.property(visits, fc.boolean(), fc.integer({ min: 0, max: 8 }), check), { seed: 1, numRuns: 500 });
});
