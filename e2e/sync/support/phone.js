// The app's real engine in Node, on a phone in memory, talking real HTTP. A test can cut its signal, tamper with its
// requests, move its clock, and kill and restart the app.
import { setImmediate } from 'node:timers/promises';
import axios, { AxiosError } from 'axios';
import { createEngine } from '../../../driver/src/store/engine.js';
import { createFakeDevice, createHardware, NEVER } from '../../../driver/src/store/testing/fake-device.js';
import { PNG } from '../../../server/testing/driving.js';

const http = axios.getAdapter('http');

export const SIGNATURE = '<svg xmlns="http://www.w3.org/2000/svg"><path d="M1 1L40 30"/></svg>';

// What a network can do to a request. Each takes the request and the function that really sends it.
export const lose = (request) => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', request));
export const loseReply = (request, send) => send().then(() => lose(request));
export const answer = (status, data) => async (request) => ({ status, data, headers: {}, config: request });
export const loginPage = answer(200, '<html><body>Welcome to Harbour Wi-Fi</body></html>');

/**
 * `phone.network = (request, send) => …` stands between the app and the server. It may give NEVER, or a reply with
 * a `heldUntil` promise. Nudges are left unanswered unless `push` is set.
 * `alterDevice` may change the device modules before each start.
 */
export function createPhone(server, { hardware = createHardware(), push = false, url = server.url, alterDevice } = {}) {
  const inFlight = new Set();
  let fake;
  let engine;
  let stop;
  let captures = 0;

  async function adapter(request) {
    if (request.url === '/push') return push && phone.online ? http(request) : NEVER;
    const { state, device } = fake;
    phone.requests.push(request);
    const exchange = phone.online ? phone.network(request, () => http(request)) : lose(request);
    if (exchange !== NEVER) {
      inFlight.add(exchange);
      Promise.allSettled([exchange]).then(() => inFlight.delete(exchange));
    }
    let cancelTimeout;
    const aborted = new Promise((resolve) => {
      request.signal.addEventListener('abort', resolve);
      if (request.timeout > 0) cancelTimeout = device.later(request.timeout, resolve);
    });
    try {
      const delivered = exchange.then((reply) => reply.heldUntil?.then(() => reply) ?? reply);
      return await Promise.race([delivered, aborted.then(() => lose(request))]);
    } finally {
      cancelTimeout?.();
      if (!state.alive) await NEVER;
    }
  }

  const phone = {
    hardware,
    online: true,
    network: (_request, send) => send(),
    requests: [],
    crashes: [],
    clockErrorMs: 0,

    get actions() {
      return engine.actions;
    },
    get app() {
      return fake;
    },
    state: (store) => engine.stores[store].getState(),
    stores: () => engine.stores,
    stops: () => phone.state('routes').route?.stops ?? [],
    allStops: () => [...phone.state('routes').places.values()].map(({ stop }) => stop),
    statuses: () => phone.stops().map(({ status }) => status),
    place: (stop) => phone.state('routes').places.get(stop.id),

    /** Starts the app, killing it first if it runs. With `screen: false` it is launched as for the location task. */
    async launch({ screen = true } = {}) {
      phone.kill();
      const now = () => server.clock.now() + phone.clockErrorMs;
      fake = createFakeDevice({ adapter, hardware, serverUrl: url, now, timerNow: server.clock.now });
      fake.state.crashes = phone.crashes;
      engine = createEngine(alterDevice?.(fake.device) ?? fake.device);
      hardware.inFront = screen;
      if (screen) stop = engine.start();
      await phone.settle();
    },
    kill() {
      fake?.kill();
      stop?.();
    },

    /** Resolves when the app has nothing left to do until a timer fires. */
    async settle() {
      for (let quiet = 0; quiet < 2; quiet = inFlight.size > 0 ? 0 : quiet + 1) {
        await Promise.allSettled(inFlight);
        await setImmediate();
      }
    },
    /** Moves the clock that the phone and the server share. */
    async wait(ms) {
      await phone.settle();
      server.clock.advance(ms);
      fake.runDueTimers();
      await phone.settle();
    },
    async reconnect() {
      phone.online = true;
      await fake.emit('network');
      await phone.settle();
    },

    async signIn({ email, password }) {
      await engine.actions.signIn({ email, password });
      await phone.settle();
    },
    /** A photo in the camera's cache, as `addProof` takes it. */
    photo(bytes = PNG) {
      const uri = `file:///cache/${(captures += 1)}.jpg`;
      hardware.cache.set(uri, bytes);
      return { kind: 'photo', uri };
    },
    async deliver({ id }, ...proofs) {
      await engine.actions.checkIn(id, { confirmed: true });
      for (const proof of proofs) await engine.actions.addProof(id, proof);
      await engine.actions.complete(id);
      await engine.actions.checkOut(id);
    },
    /** Hands the app fixes as the system would, stamped with the phone's clock unless they say otherwise. */
    fixes: (...fixes) =>
      fake.emit(
        'fixes',
        fixes.map((fix) => ({ accuracyM: 10, speedMps: null, timestamp: fake.device.now(), ...fix })),
      ),
  };
  return phone;
}

export async function signedInPhone(server, driver, options) {
  const phone = createPhone(server, options);
  await phone.launch();
  await phone.signIn(driver);
  return phone;
}
