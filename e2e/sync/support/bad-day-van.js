// One driver and their phone on a bad day, with a ledger of what they saw. An entry is `confirmed` when the app said
// so, `unsure` when the app died before it answered, and `withdrawn` when the app refused it or the proof was removed.
import assert from 'node:assert/strict';
import { NEVER } from '../../../driver/src/store/testing/fake-device.js';
import { FAULTS } from './bad-day-steps.js';
import { createPhone } from './phone.js';

const EXPECTED_REFUSALS = [
  'not_saved',
  'too_many_photos',
  'unreachable',
  'keychain',
  'too_many',
  'signed_out',
  'no_route',
];
const DIED = Symbol('died');

export async function createVan(day, driver, { clockErrorMs, sabotage }) {
  const { server } = day;
  const phone = createPhone(server, { alterDevice: sabotage.device });
  const ledger = [];
  const faults = [];
  let unseenChanges = 0;

  // The kill is noticed at once, but a request may be left hanging on purpose, and then the action never ends.
  async function attempt(action) {
    const refused = (error) => (EXPECTED_REFUSALS.includes(error.code) ? 'withdrawn' : Promise.reject(error));
    const ended = action().then((done) => (done === false ? 'withdrawn' : 'confirmed'), refused);
    const result = await Promise.race([ended, phone.app.killed.then(() => DIED), phone.settle().then(() => DIED)]);
    return result === DIED ? 'unsure' : result;
  }

  function noteReply({ url }, reply) {
    if (url.startsWith('/routes') && !phone.hardware.diskFull && phone.hardware.writesUntilKill > 9) unseenChanges = 0;
    return reply;
  }

  phone.clockErrorMs = clockErrorMs;
  phone.network = (request, send) => {
    sabotage.request?.(request);
    const name = faults.shift();
    if (!name) return send().then((reply) => noteReply(request, reply));
    day.tally('network faults');
    const exchange = FAULTS[name](request, send, day.later);
    if (exchange === NEVER) return NEVER;
    return exchange.then((reply) => sabotage.reply?.(request, reply) ?? reply);
  };

  const van = {
    driver,
    phone,
    ledger,
    faults,
    /** The clock has been wrong at some time. */
    hadWrongClock: clockErrorMs !== 0,
    /** The app started anew with two changes to the clock that the server had not seen, so their times can't be known. */
    lostTrackOfTime: false,
    /** The app started anew on a changed clock, which it can't tell from the moments that it was closed. */
    startedOnChangedClock: false,
    /** The last moment at which a sign-out or a full disk may have taken the copies of acknowledged work. */
    lostCopiesAt: -Infinity,
    get actions() {
      return phone.actions;
    },
    isSignedIn: (who = driver) => phone.app.state.alive && phone.state('session').user?.id === who.user.id,

    /** Opens the app again if it died, and signs in if it asks. */
    async getReady() {
      if (!phone.app.state.alive) {
        day.tally('app kills');
        van.lostTrackOfTime ||= unseenChanges > 1;
        van.startedOnChangedClock ||= unseenChanges > 0;
        await phone.launch();
      }
      if (phone.app.state.alive && !van.isSignedIn()) await van.switchTo(driver);
    },

    async switchTo(who) {
      if (phone.state('session').user) {
        van.lostCopiesAt = server.clock.now();
        await attempt(phone.actions.signOut);
      }
      if (!phone.app.state.alive || phone.state('session').user) return;
      await attempt(() => phone.actions.signIn(who));
      await phone.settle();
    },

    setClock(errorMs) {
      if (errorMs === phone.clockErrorMs) return;
      day.tally('clock changes');
      unseenChanges += 1;
      van.hadWrongClock = true;
      phone.clockErrorMs = errorMs;
    },

    setDisk(state) {
      if (state.diskFull || phone.hardware.diskFull) van.lostCopiesAt = state.diskFull ? Infinity : server.clock.now();
      Object.assign(phone.hardware, state);
    },

    /** After a restore, work on a stop that the server no longer has is listed, and the driver discards it. */
    async discardStrays() {
      const strays = phone
        .state('outbox')
        .refused.filter(({ code }) => code === 'not_found' && day.restores.length > 0);
      for (const { id, at } of strays) {
        for (const entry of ledger.filter(({ phoneAt }) => phoneAt === at)) entry.seen = 'unsure';
        day.tally('listed after a restore');
        await phone.actions.discard(id);
      }
    },

    async lendTo(stranger) {
      await van.switchTo(stranger);
      if (!van.isSignedIn(stranger)) return;
      assert.equal(phone.state('routes').places.size, 0, "The next user sees the last one's stops");
      assert.equal(phone.state('outbox').pending, 0, "The next user sees the last one's work");
    },

    async act({ type, stop, content }, action) {
      const replaced = ledger.filter(
        (entry) =>
          ['note', 'signature'].includes(type) &&
          entry.type === type &&
          phone.place(stop).visit.proofs.some(({ at }) => at === entry.phoneAt),
      );
      const [at, phoneAt] = [server.clock.now(), server.clock.iso(phone.clockErrorMs)];
      const entry = { type, stopId: stop?.id, attempt: stop?.attempt, content, at, phoneAt };
      entry.seen = await attempt(action);
      ledger.push(entry);
      if (entry.seen === 'withdrawn') return;
      for (const old of replaced) old.seen = entry.seen === 'confirmed' ? 'withdrawn' : 'unsure';
    },

    async removeProof(stop, proof) {
      if (!proof?.removable) return;
      const entry = ledger.find(({ stopId, phoneAt }) => stopId === stop.id && phoneAt === proof.at);
      const removal = await attempt(() => phone.actions.removeProof(proof.id));
      if (removal !== 'withdrawn') entry.seen = removal === 'confirmed' ? 'withdrawn' : 'unsure';
    },

    async report(place) {
      if (!van.isSignedIn()) return;
      const before = phone.state('tracking').fix;
      await attempt(() => phone.fixes(place));
      const { fix } = phone.state('tracking');
      const isKept = fix && fix !== before && phone.app.state.alive && !phone.hardware.diskFull;
      ledger.push({ type: 'point', content: place.lat, at: server.clock.now(), seen: isKept ? 'confirmed' : 'unsure' });
    },
  };

  await phone.launch();
  await phone.signIn(driver);
  return van;
}
