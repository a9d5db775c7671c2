// Everything that can happen in a day. A command is `name: [weight, run(day, { which, pick })]`. The two numbers choose
// among whatever is there at the time, so every command is possible in every state. It says what it did with `day.say`,
// and writes what really happened into `day.world`.
import fc from 'fast-check';
import { COLLISIONS } from './collisions.js';
import { DRIVER } from './driver.js';
import { MISHAPS } from './mishaps.js';
import { PLANNER } from './planner.js';

const COMMANDS = { ...PLANNER, ...DRIVER, ...MISHAPS, ...COLLISIONS };

export const aNumber = fc.noShrink(fc.nat(9999));

const command = (name, which, pick) => ({
  check: () => true,
  run: (_world, day) => day.step(() => COMMANDS[name][1](day, { which, pick })),
  toString: () => `${name}(${which}, ${pick})`,
});

export const aCommand = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, [weight]]) => ({
    weight,
    arbitrary: fc.tuple(aNumber, aNumber).map((numbers) => command(name, ...numbers)),
  })),
);
