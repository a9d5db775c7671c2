import os from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createOptimizer } from './pool.js';

const NO_CORRECTIONS = { legs: [], factors: [], ends: [] };
const problem = (review) => ({
  travel: { size: 2, seconds: Int32Array.of(0, 10, 10, 0) },
  jobs: [{ row: 1, opens: 0, closes: 100, service: 0, load: 1 }],
  vehicles: [{ start: 0, end: 0, from: 0, until: 100, capacity: 1 }],
  review,
});

test("another org's search finishes while one org's many are stuck, and a failed review ends its search", async () => {
  const optimizer = createOptimizer();
  onTestFinished(optimizer.close);
  const cancel = new AbortController();
  const solve = (review, options) => optimizer.solve(problem(review), { timeLimitMs: 100, ...options });
  const stuck = Array.from({ length: 5 * os.availableParallelism() }, () =>
    solve(() => new Promise(() => {}), { orgId: 'large', signal: cancel.signal }).catch(({ name }) => name),
  );
  const solved = { routes: [[0]], unassigned: [] };
  expect(await solve(async () => NO_CORRECTIONS, { orgId: 'small' })).toEqual(solved);
  await expect(solve(() => Promise.reject(new Error('No map')))).rejects.toThrow('No map');
  cancel.abort();
  expect(new Set(await Promise.all(stuck))).toEqual(new Set(['AbortError']));
});

test("a worker that is woken by its last answer's late signal goes on waiting for the next answer", async () => {
  const optimizer = createOptimizer();
  onTestFinished(optimizer.close);
  const notify = vi.spyOn(Atomics, 'notify');
  onTestFinished(() => notify.mockRestore());
  let strayWakeUps = 0;
  async function review() {
    // Piscina signals through a longer array of its own.
    const [answered] = notify.mock.calls.find(([shared]) => shared.length === 1) ?? [];
    if (!answered) return NO_CORRECTIONS;
    await vi.waitUntil(() => Atomics.notify(answered, 0) === 1, { interval: 5, timeout: 10_000 });
    strayWakeUps++;
    await setTimeout(50);
    return NO_CORRECTIONS;
  }
  const { routes } = await optimizer.solve({ ...problem(review), starts: [[[0]]] }, { timeLimitMs: 100 });
  expect(routes).toEqual([[0]]);
  expect(strayWakeUps).toBeGreaterThan(0);
});
