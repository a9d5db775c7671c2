// Runs one bad day: two drivers' real engines against the real server, then an evening with good signal.
import { randomUUID } from 'node:crypto';
import { nextStep } from '@route-manager/core/driver-stop';
import { HOUR, MINUTE, SECOND } from '@route-manager/core/time';
import fc from 'fast-check';
import { signIn } from '../../../server/testing/client.js';
import { addUser, dispatchedDay } from '../../../server/testing/day.js';
import { backUp, canBackUp } from './backup.js';
import { checkEndOfDay, checkScreen } from './bad-day-checks.js';
import { badDays, runStep, work } from './bad-day-steps.js';
import { createVan } from './bad-day-van.js';

const STEP_MS = 5 * SECOND;
const LATE_BY_STEPS = 2;

/** Each takes one safeguard out from the outside, so the app's code needs no switch for it. */
export const SABOTAGE = {
  'an event keeps its id when it is sent again': {
    request(request) {
      if (request.url.endsWith('/events'))
        request.data = JSON.stringify({ ...JSON.parse(request.data), id: randomUUID() });
    },
  },
  'an action is on disk before it shows': {
    device: (device) => {
      const write = async (...row) => void Promise.allSettled([device.storage.write(...row)]);
      return { ...device, storage: { ...device.storage, write } };
    },
  },
  "only the API's own reply counts as sent": {
    // The receipts would put this right too.
    request: (request) => request.headers.delete('X-Acknowledged'),
    reply(request, reply) {
      const stopId = request.url.match(/^\/stops\/(.+)\/events/)?.[1];
      if (stopId && typeof reply.data === 'string')
        return { ...reply, status: 200, data: { stop: { id: stopId, revision: 0 } } };
    },
  },
  "each request carries the phone's clock": { request: (request) => request.headers.delete('X-Device-Time') },
  'each request names what was acknowledged': { request: (request) => request.headers.delete('X-Acknowledged') },
  'a change to the clock is noticed': { device: (device) => ({ ...device, uptime: device.now }) },
};

async function beginDay(server, { clockErrors }, { sabotage = {}, tally = () => undefined }) {
  const made = await dispatchedDay(server, { stops: Array(6).fill({ load: 1 }), vans: 2 });
  const { vehicles } = await made.admin.get('/vehicles');
  for (const { id } of vehicles) await made.admin.patch(`/vehicles/${id}`, { capacity: 100 });
  let delayed = [];
  let backup = null;
  const settle = async () => {
    for (const { phone } of day.vans) await phone.settle();
  };

  async function runDelayed(steps) {
    const due = delayed.filter((task) => (task.steps -= steps) <= 0);
    delayed = delayed.filter((task) => !due.includes(task));
    for (const { run } of due) await run();
    await settle();
  }

  const day = {
    ...made,
    server,
    tally,
    stranger: await addUser(made.admin, 'driver'),
    vans: [],
    restores: [],
    later: (run) => delayed.push({ run, steps: LATE_BY_STEPS }),
    endSessionsOf: ({ user }) => server.services.db.deleteFrom('sessions').where('userId', '=', user.id).execute(),

    async wait(ms) {
      while (ms > STEP_MS && delayed.length > 0) await runDelayed(Infinity);
      server.clock.advance(ms);
      if (ms > STEP_MS) await server.services.jobs.run('forgotten-check-outs');
      day.vans.forEach(({ phone }) => phone.app.runDueTimers());
      await runDelayed(1);
    },

    // The phones are not warned, so whatever they have in flight meets the restart.
    async restartServer() {
      tally('server restarts');
      await Promise.all([server.restart(), ...day.vans.map(({ phone }) => phone.app.emit('network'))]);
    },

    async backUp() {
      if (canBackUp(server)) backup = { at: server.clock.now(), restore: await backUp(server) };
    },
    async restore() {
      if (!backup) return;
      tally('restores');
      day.restores.push({ from: backup.at, at: server.clock.now() });
      await backup.restore();
    },
    settle,
  };
  for (const [i, driver] of made.drivers.entries()) {
    day.vans.push(await createVan(day, driver, { clockErrorMs: clockErrors[i], sabotage }));
  }
  return day;
}

// Nobody pulls to refresh or taps Retry: the app has to put everything right by itself.
async function evening(day) {
  for (const { phone, faults, setDisk } of day.vans) {
    faults.length = 0;
    phone.online = true;
    setDisk({ diskFull: false, writesUntilKill: Infinity });
  }
  for (const ms of [MINUTE, MINUTE, 5 * MINUTE, 2 * HOUR, 5 * MINUTE, 5 * MINUTE]) {
    for (const van of day.vans) {
      await van.getReady();
      const isOpen = () => van.phone.allStops().some((stop) => ['outcome', 'checkOut'].includes(nextStep(stop)));
      for (let taps = 0; taps < 8 && isOpen(); taps += 1) {
        await work(van, 0);
        await day.wait(STEP_MS);
      }
    }
    await day.wait(ms);
  }
  for (const van of day.vans) {
    await van.discardStrays();
    await van.phone.app.emit('front');
    van.client = await signIn(day.server.url, van.driver.email, van.driver.password);
  }
  await day.settle();
}

async function runBadDay(server, plan, options) {
  const day = await beginDay(server, plan, options);
  try {
    for (const step of plan.steps) {
      await runStep(day, step);
      await day.settle();
      await day.wait(STEP_MS);
      day.vans.forEach((van) => checkScreen(day, van));
    }
    await evening(day);
    await checkEndOfDay(day);
  } finally {
    day.vans.forEach(({ phone }) => phone.kill());
  }
}

/** The property that every bad day ends well. `tally(name)` hears of each thing that happened. */
export const everyDayEndsWell = (server, options = {}) =>
  fc.asyncProperty(badDays, (plan) => runBadDay(server, plan, options));
