// A few seeded days. `npm run bench:sync -- simulation` runs two thousand, and cuts a failing one down to its steps.
import { afterAll, beforeAll, expect, test } from 'vitest';
import { checkDay } from './simulation.js';
import { openStage } from './stage.js';

// The first days, and rare ones that each once ended badly.
const SEEDS = [...Array.from({ length: 11 }, (_, i) => i + 1), 253, 264, 336, 989, 1210, 1507, 1743, 1749, 1908];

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
