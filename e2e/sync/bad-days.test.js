// A few seeded bad days. `npm run bench:sync` runs a thousand.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startServer } from '../../server/testing/server.js';
import { everyDayEndsWell, SABOTAGE } from './support/bad-day.js';

const SLOW = { timeout: 240_000 };

test('after a bad day every confirmed action is on the server once, and phone and server agree', SLOW, async () => {
  let confirmed = 0;
  const tally = (what) => (confirmed += what === 'confirmed actions' ? 1 : 0);
  await fc.assert(everyDayEndsWell(await startServer(), { tally }), { seed: 1, numRuns: 5, endOnFailure: true });
  expect(confirmed).toBeGreaterThan(50);
});

const step = (kind, pick, faults) => ({ kind, van: 0, pick, faults });
const checkIn = step('work', 1);

// The shortest day that needs each safeguard. The benchmark finds such days by itself, at random.
const DAYS = {
  'an event keeps its id when it is sent again': [/Doubled/, [step('faults', 0, ['loseReply', 'loseReply']), checkIn]],
  'an action is on disk before it shows': [
    /not on the server/,
    [step('signal', 0), step('diskFull', 2), checkIn, step('killAtWrite', 0), checkIn],
  ],
  "only the API's own reply counts as sent": [
    /not on the server/,
    [step('faults', 0, ['loginPage', 'loginPage']), checkIn],
  ],
  "each request carries the phone's clock": [/not on the server/, [checkIn], -3_600_000],
  'each request names what was acknowledged': [
    /not on the server/,
    [checkIn, step('backUp'), step('work', 4), step('restore')],
  ],
  'a change to the clock is noticed': [/not on the server/, [step('signal', 0), checkIn, step('setClock', 2)]],
};

test.each(Object.keys(SABOTAGE))('the simulation fails unless %s', SLOW, async (safeguard) => {
  const [fault, steps, clockError = 0] = DAYS[safeguard];
  const property = everyDayEndsWell(await startServer({ env: { DATABASE_URL: undefined } }), {
    sabotage: SABOTAGE[safeguard],
  });
  const examples = [[{ clockErrors: [clockError, 0], steps }]];
  const { errorInstance } = await fc.check(property, { examples, numRuns: 1, endOnFailure: true });
  expect(errorInstance?.message).toMatch(fault);
});
