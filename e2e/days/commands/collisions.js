// Runs of commands that chance alone would seldom put in a row. Each part is a step of its own.
import { choose } from '../world.js';
import { DRIVER } from './driver.js';
import { MISHAPS } from './mishaps.js';
import { PLANNER } from './planner.js';

const SIMPLE = { ...PLANNER, ...DRIVER, ...MISHAPS };

/** Each part is a command's name, or a list to choose from. They share `which`, so one driver does them all. */
const inTurn =
  (...parts) =>
  async (day, { which, pick }) => {
    for (const [i, part] of parts.entries()) {
      const own = (pick * (2 * i + 7)) % 9973;
      const name = Array.isArray(part) ? choose(part, own >> 4) : part;
      await day.step(() => SIMPLE[name][1](day, { which, pick: own }));
    }
  };

const WORK = ['later', 'later', 'serve', 'serve', 'arrive'];
const EDITS = ['move', 'insertUrgent', 'editAddress', 'newDate', 'cancel', 'handOver', 'changeDriver', 'officeOutcome'];

export const COLLISIONS = {
  editWhileOffline: [5, inTurn('loseSignal', WORK, EDITS, ['revivePhone', 'revivePhone', 'serve'])],
  phoneDiesWithWorkUnsent: [
    3,
    inTurn('loseSignal', [...WORK, 'takeBreak', 'takeBreak', 'takeBreak'], 'phoneDies', [
      'serve',
      'arrive',
      'navigate',
    ]),
  ],
  trackOnTwoPhones: [1, inTurn('arrive', 'takeOtherPhone', 'serve', 'serve', 'signOutOtherPhone')],
  pauseBeforeSecondRoute: [
    1,
    inTurn('serve', 'switchTracking', ['changeDriver', 'handOver'], 'showOtherRoute', 'arrive'),
  ],
};
