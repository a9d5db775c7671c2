// A few seeded days. `npm run bench:sync -- simulation` runs two thousand, and cuts a failing one down to its steps.
import { afterAll, beforeAll, expect, test } from 'vitest';
import { checkDay } from './simulation.js';
import { openStage } from './stage.js';

// On these two days, a van that left with no signal is given orders that are still at the depot.
const LEFT_UNHEARD = [253, 1507];
const SEEDS = [...Array.from({ length: 18 }, (_, i) => i + 1), ...LEFT_UNHEARD];

let stage;
beforeAll(async () => {
  stage = await openStage();
});
afterAll(() => stage.close());

test.each(SEEDS)('every invariant holds through the day of seed %i', async (seed) => {
  const { report, actions } = await checkDay(stage, seed);
  expect(report ?? '').toBe('');
  expect(actions).toBeGreaterThan(0);
});
