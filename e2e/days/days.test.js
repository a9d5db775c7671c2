// A few seeded days. `npm run bench:sync -- simulation` runs two thousand, and cuts a failing one down to its steps.
import { afterAll, beforeAll, expect, test } from 'vitest';
import { checkDay } from './simulation.js';
import { openStage } from './stage.js';

// Rare days: a van that left with no signal is given orders from the depot (253, 1507), a delivery by another van is
// reopened (264), and a plan is closed while another van is at one of its doors (989).
const SEEDS = [...Array.from({ length: 16 }, (_, i) => i + 1), 253, 264, 989, 1507];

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
