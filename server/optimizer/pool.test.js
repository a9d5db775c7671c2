import os from 'node:os';
import { expect, onTestFinished, test } from 'vitest';
import { createOptimizer } from './pool.js';

const ALL_WELL = { legs: [], paces: [], ends: [] };
const problem = (review) => ({
  travel: { size: 2, seconds: Int32Array.of(0, 10, 10, 0) },
  jobs: [{ row: 1, opens: 0, closes: 100, service: 0, load: 1 }],
  vehicles: [{ start: 0, end: 0, from: 0, until: 100, capacity: 1 }],
  review,
});

test("another org's search and an urgent one finish while one org's many are stuck, and a failed review ends its search", async () => {
  const optimizer = createOptimizer();
  onTestFinished(optimizer.close);
  const cancel = new AbortController();
  const solve = (review, options) => optimizer.solve([problem(review)], { timeLimitMs: 100, ...options });
  const stuck = Array.from({ length: 5 * os.availableParallelism() }, () =>
    solve(() => new Promise(() => {}), { orgId: 'large', signal: cancel.signal }).catch(({ name }) => name),
  );
  const solved = [{ routes: [[0]], unassigned: [] }];
  expect(await solve(async () => ALL_WELL, { orgId: 'small' })).toEqual(solved);
  expect(await solve()).toEqual(solved);
  await expect(solve(() => Promise.reject(new Error('No map')))).rejects.toThrow('No map');
  cancel.abort();
  expect(new Set(await Promise.all(stuck))).toEqual(new Set(['AbortError']));
});
