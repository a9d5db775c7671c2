// What happens to phones and to the server, and time passing.
import { DAY, HOUR, MINUTE } from '@route-manager/core/time';
import { createHandset } from '../handset.js';
import { choose, dateAfter, DEPOT } from '../world.js';
import { DRIVER, driverFor, onPhone } from './driver.js';
import { dispatch, optimize } from './planner.js';

export async function revive(day, handset) {
  if (!handset.isConnected()) day.say(`${handset.name} is switched on, signed in and has a signal`);
  await handset.open();
  await handset.phone.reconnect();
}

async function takeOtherPhone(day, handset) {
  const { driver } = handset;
  driver.inHand = driver.phones.find((other) => other !== handset) ?? (await createHandset(day, driver));
  day.say(`${driver.name} goes on with ${driver.inHand.name}`);
  await driver.inHand.open();
}

function loseSignal(day, handset) {
  if (handset.phone.online) day.say(`${handset.name} loses its signal`);
  handset.phone.online = false;
}

function die(day, handset) {
  day.say(`${handset.name} dies`);
  handset.phone.kill();
  handset.phone.hardware.gpsRunning = false;
  return takeOtherPhone(day, handset);
}

const onAnyPhone =
  (run) =>
  (day, { which, pick }) => {
    const handset = choose(driverFor(day, which).phones, pick);
    return handset && run(day, handset, pick);
  };

export async function pass(day, ms, words) {
  day.say(words);
  await day.wait(ms);
  day.touchAll();
}

/** The vans go home, and what they did not deliver is unloaded. */
export async function sleep(day, nights) {
  const { vans, orders } = day.world;
  const morning = Date.parse(`${dateAfter(day.today(), nights)}T08:00Z`);
  for (const van of vans) Object.assign(van, { spot: DEPOT, isOut: false });
  for (const order of orders) if (order.parcel !== 'customer') order.parcel = 'depot';
  if (nights > 1) await day.wait(DAY);
  await pass(day, morning - Date.parse(day.now()), nights > 1 ? `${nights} days pass` : 'The night passes');
}

export const MISHAPS = {
  loseSignal: [5, onPhone(loseSignal)],
  revivePhone: [5, onAnyPhone(revive)],
  takeOtherPhone: [2, onPhone(takeOtherPhone)],
  phoneDies: [1, onPhone(die)],
  phoneDiesWithWorkUnsent: [
    3,
    async (day, numbers) => {
      const work = (name) => day.step(() => DRIVER[name][1](day, numbers));
      await day.step(() => onPhone(loseSignal)(day, numbers));
      await work(choose(['takeBreak', 'takeBreak', 'serve', 'arrive', 'later', 'switchTracking'], numbers.pick));
      await day.step(() => onPhone(die)(day, numbers));
      await work(choose(['serve', 'arrive', 'navigate'], numbers.pick >> 3));
    },
  ],
  restartApp: [
    1,
    onPhone((day, handset) => {
      day.say(`The app on ${handset.name} is restarted`);
      return handset.phone.launch();
    }),
  ],
  signOut: [
    2,
    onAnyPhone(async (day, handset) => {
      if (!handset.isSignedIn()) return;
      day.pause();
      day.say(`${handset.name} is signed out`);
      await handset.phone.actions.signOut();
    }),
  ],
  retryRefused: [
    1,
    onAnyPhone(async (day, handset) => {
      for (const { id, what } of handset.isSignedIn() ? handset.phone.state('outbox').refused.toReversed() : []) {
        day.say(`On ${handset.name}: Retry for a refused ${what}`);
        await handset.phone.actions.retry(id);
        await handset.phone.settle();
      }
    }),
  ],

  // It takes as long as a whole day, so it is rare.
  restartServer: [
    1,
    async (day, { pick }) => {
      if (pick % 4 > 0) return;
      day.say('The server is restarted');
      await day.stage.server.restart();
    },
  ],

  wait: [
    4,
    (day, { pick }) => {
      const ms = choose([6 * MINUTE, 6 * MINUTE, 20 * MINUTE, 20 * MINUTE, 3 * HOUR], pick);
      return pass(day, ms, `${ms / MINUTE} minutes pass`);
    },
  ],
  night: [
    2,
    async (day, { pick }) => {
      await day.step(() => sleep(day, pick % 4 > 0 ? 1 : 20));
      await optimize(day);
      await dispatch(day);
    },
  ],
};
