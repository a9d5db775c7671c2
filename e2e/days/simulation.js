// The day simulation. A seed gives a day: a dispatched morning, random commands, and an evening on which every phone
// gets through. The invariants are checked after each step.
import { MINUTE } from '@route-manager/core/time';
import fc from 'fast-check';
import { sampleVehicle } from '../../server/testing/day.js';
import { checkOut, giveOutcome, phoneInHand } from './commands/driver.js';
import { aCommand, aNumber } from './commands/index.js';
import { pass, revive, sleep } from './commands/mishaps.js';
import { addOrder, dispatch, optimize } from './commands/planner.js';
import { createDay } from './day.js';
import { INVARIANTS, SWITCHED_ON } from './invariants/index.js';
import { DEPOT } from './world.js';

const aMorning = fc.noShrink(fc.array(aNumber, { minLength: 5, maxLength: 7 }));
const someCommands = fc.commands([aCommand], { maxCommands: 30, size: 'max' });

async function addVan(day, driver, fields) {
  const name = `Van ${day.world.vans.length + 1}`;
  const vehicle = sampleVehicle({ name, driverId: driver.id, shiftEnd: '18:00', ...fields });
  const { id } = await day.planner.demand('POST', '/vehicles', vehicle);
  day.world.vans.push({ name, id, spot: DEPOT, outOn: new Set(), hasFridge: Boolean(fields.features) });
}

/** Two vans share the orders. A third, with a later shift, is there for Ana's second route or for the spare driver. */
async function morning(day, picks) {
  const [ana, ben, spare] = day.world.drivers;
  for (const driver of [ana, ben]) await addVan(day, driver, { capacity: Math.ceil(picks.length / 2) });
  for (const pick of picks) await addOrder(day, pick);
  await optimize(day);
  await dispatch(day);
  for (const { id } of day.world.vans) await day.planner.demand('PATCH', `/vehicles/${id}`, { capacity: 6 });
  await day.planner.demand('PATCH', `/vehicles/${day.world.vans[0].id}`, { features: ['fridge'] });
  day.world.vans[0].hasFridge = true;
  await addVan(day, picks[0] % 3 > 0 ? ana : spare, { shiftStart: '10:00', shiftEnd: '20:00', features: ['Fridge'] });
  for (const driver of [ana, ben]) await phoneInHand(day, driver);
}

function describeRoutes({ views, world, say }) {
  for (const { vehicle, driver, stops } of views.routes) {
    say(`${vehicle.name}, ${driver.displayName}: ${stops.map(({ id }) => world.stops.get(id).order.name).join(', ')}`);
  }
}

async function evening(day) {
  for (const handset of day.handsets()) {
    if (!handset.isConnected()) await day.step(() => revive(day, handset));
    if (handset.screen().atDoor) await day.step(() => giveOutcome(day, handset, 0).then(() => checkOut(day, handset)));
  }
  await day.step(() => pass(day, 20 * MINUTE, '20 minutes pass'));
  await day.step(() => sleep(day, 1));
}

/** Resolves to the number of steps, or rejects with a fault that has the day's `story`. */
export async function playDay(stage, picks, commands, invariants = SWITCHED_ON) {
  const day = await createDay(
    stage,
    invariants.flatMap((number) => INVARIANTS[number]),
  );
  try {
    await day.step(() => morning(day, picks));
    describeRoutes(day);
    await fc.asyncModelRun(() => ({ model: day.world, real: day }), commands);
    await evening(day);
    return day.story.length;
  } catch (error) {
    throw Object.assign(error, { story: day.story });
  } finally {
    await day.close();
  }
}

/**
 * Plays the day of `seed`, and gives `{ seed, actions, rule, report }`. The last two are there if it ended badly. It is
 * then cut down for up to `shrinkMs` to the fewest steps that break the same rule.
 */
export async function checkDay(stage, seed, { invariants, shrinkMs = 0 } = {}) {
  let [actions, rule, deadline] = [0, undefined, Infinity];
  const property = fc.asyncProperty(aMorning, someCommands, async (picks, commands) => {
    if (performance.now() > deadline) return;
    try {
      actions += await playDay(stage, picks, commands, invariants);
    } catch (error) {
      rule ??= error.rule ?? error.message;
      deadline = Math.min(deadline, performance.now() + shrinkMs);
      if (rule === (error.rule ?? error.message)) throw error;
    }
  });
  const { errorInstance: error } = await fc.check(property, { seed, numRuns: 1, unbiased: true });
  if (!error) return { seed, actions };
  const report = [`The day of seed ${seed}:`, ...(error.story ?? []), error.rule ? error.message : error.stack];
  return { seed, actions, rule, report: report.join('\n') };
}
