// A small org's first days, driven as bench:days drives them. What must hold on any day is checked here, and the shares
// that need many days are left to the benchmark.
import { expect, test } from 'vitest';
import { runDays } from '../../bench/days/run.js';

test('on made-up days every stop gets a slot, every update goes in time, and the console scores what was told', async () => {
  const { first, after, panel } = await runDays({ seed: 'check', vans: 1, stops: 24, history: 2, days: 1 });
  const values = (measure) => new Set([first, after].flatMap((days) => days[measure] ?? []));
  expect(values('promised')).toEqual(new Set([1]));
  expect(values('updatesSent')).toEqual(new Set([1]));
  expect(new Set(first.pastWindow)).toEqual(new Set([0]));
  expect([...values('staleUpdates'), ...values('silentChanges')]).not.toContain(1);
  expect(panel.routes).toBe(3);
  expect(panel.forecasts).toBeGreaterThan(3 * 24 * 4);
}, 180_000);
