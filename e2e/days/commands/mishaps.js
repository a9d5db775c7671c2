// What happens to phones and to the server, and time passing.
import { DAY, HOUR, MINUTE } from '@route-manager/core/time';
import { createHandset } from '../handset.js';
import { choose, dateAfter, DEPOT } from '../world.js';
import { driverFor, onPhone } from './driver.js';
import { dispatch, optimize } from './planner.js';

export async function revive(day, handset) {
  if (!handset.isConnected()) day.say(`${handset.name} is switched on, signed in and has a signal`);
  await handset.open();
  await handset.phone.reconnect();
}

const otherPhone = (handset) => handset.driver.phones.find((other) => other !== handset);

async function signOut(day, handset) {
  if (!handset?.isSignedIn()) return;
  day.pause();
  day.say(`${handset.name} is signed out`);
  await handset.phone.actions.signOut();
}

async function takeOtherPhone(day, handset) {
  const { driver } = handset;
  driver.inHand = otherPhone(handset) ?? (await createHandset(day, driver));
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
  for (const van of vans) Object.assign(van, { spot: DEPOT, outOn: new Set() });
  for (const order of orders) if (order.parcel !== 'customer') order.parcel = 'depot';
  if (nights > 1) await day.wait(DAY);
  await pass(day, morning - Date.parse(day.now()), nights > 1 ? `${nights} days pass` : 'The night passes');
}

export const MISHAPS = {
  loseSignal: [3, onPhone(loseSignal)],
  revivePhone: [5, onAnyPhone(revive)],
  takeOtherPhone: [2, onPhone(takeOtherPhone)],
  phoneDies: [1, onPhone(die)],
  restartApp: [
    1,
    onPhone((day, handset) => {
      day.say(`The app on ${handset.name} is restarted`);
      return handset.phone.launch();
    }),
  ],
  signOut: [1, onPhone(signOut)],
  signOutOtherPhone: [1, onPhone((day, handset) => signOut(day, otherPhone(handset)))],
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
