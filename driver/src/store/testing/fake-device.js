// A phone in memory, for running the real engine in tests. Its `hardware` outlives the app, so a test can kill one
// device and start another on the same disk. Timers fire only when the test says so.

export const createHardware = () => ({
  rows: new Map(),
  files: new Map(),
  /** Captures that wait in the cache, by uri. */
  cache: new Map(),
  secret: null,
  gpsRunning: false,
  access: { permission: 'always', approximate: false },
  diskFull: false,
  /** As on iOS, a row that could not be written turns up later all the same. */
  failedRowsLinger: false,
  keychainLocked: false,
  inFront: true,
  /** The app dies in place of the write that finds this at 0. */
  writesUntilKill: Infinity,
});

export const NEVER = new Promise(() => undefined);

function createTimers(now) {
  const timers = new Set();
  return {
    later(ms, run) {
      const timer = { dueAt: now() + ms, run };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    runDueTimers() {
      for (const timer of [...timers].filter(({ dueAt }) => dueAt <= now())) if (timers.delete(timer)) timer.run();
    },
  };
}

/** `adapter` is an axios adapter that stands for the network. `timerNow` is a clock that setting the time leaves alone. */
export function createFakeDevice({
  adapter,
  hardware = createHardware(),
  serverUrl = 'https://routes.example.com',
  now = Date.now,
  timerNow = now,
} = {}) {
  const { later, runDueTimers } = createTimers(timerNow);
  const listeners = { front: new Set(), network: new Set(), fixes: new Set(), rows: new Set() };
  const listen = (name) => (listener) => {
    listeners[name].add(listener);
    return () => listeners[name].delete(listener);
  };
  const state = { alive: true, chimes: 0, crashes: [], onRowChange: () => undefined };
  let kill;
  const killed = new Promise((resolve) => (kill = resolve));
  const die = () => {
    state.alive = false;
    kill();
  };

  const reading =
    (read) =>
    async (...input) =>
      state.alive ? read(...input) : NEVER;
  const changing = (write) =>
    reading((...input) => {
      hardware.writesUntilKill -= 1;
      if (hardware.writesUntilKill < 0) {
        hardware.writesUntilKill = Infinity;
        die();
        return NEVER;
      }
      return write(...input);
    });
  function demandRoom() {
    if (hardware.diskFull) throw new Error('database or disk is full');
  }
  const writing = (write) => changing((...input) => demandRoom() ?? write(...input));

  function setRow(key, text) {
    if (text === null) hardware.rows.delete(key);
    else hardware.rows.set(key, text);
    state.onRowChange(key, text);
  }

  const device = {
    defaultServerUrl: serverUrl,
    adapter: adapter && reading(adapter),
    storage: {
      keys: reading(() => [...hardware.rows.keys()].sort()),
      read: reading((keys) => keys.map((key) => [key, hardware.rows.get(key) ?? null])),
      write: changing((key, text) => {
        if (!hardware.diskFull || hardware.failedRowsLinger) setRow(key, text);
        demandRoom();
      }),
      remove: changing((keys) => keys.forEach((key) => setRow(key, null))),
      onChangeElsewhere: listen('rows'),
    },
    keychain: {
      read: reading(() => (hardware.keychainLocked ? Promise.reject(new Error('Locked')) : hardware.secret)),
      write: writing((secret) => void (hardware.secret = secret)),
      remove: changing(() => void (hardware.secret = null)),
    },
    files: {
      keep: writing((name, { uri, text }) => void hardware.files.set(name, text ?? hardware.cache.get(uri) ?? uri)),
      dropCapture: changing((uri) => void hardware.cache.delete(uri)),
      formPart: reading((name, type) => hardware.files.has(name) && new Blob([hardware.files.get(name)], { type })),
      uriOf: reading((name) => `file:///documents/${name}`),
      names: reading(() => [...hardware.files.keys()]),
      remove: changing((name) => void hardware.files.delete(name)),
    },
    gps: {
      backgroundPossible: true,
      onFixes: listen('fixes'),
      access: reading(() => hardware.access),
      ask: reading(() => undefined),
      askBackground: reading(() => undefined),
      start: reading(() => void (hardware.gpsRunning = true)),
      stop: reading(() => void (hardware.gpsRunning = false)),
    },
    passkeys: { isSupported: () => false },
    crashReports: { setUser: () => undefined, report: (error) => void state.crashes.push(error) },
    chime: async () => void (state.chimes += 1),
    newId: () => globalThis.crypto.randomUUID(),
    now,
    uptime: timerNow,
    later,
    isInFront: () => hardware.inFront,
    onFrontChange: listen('front'),
    onNetworkChange: listen('network'),
  };

  /** Tells the app of something, as the system would: 'front', 'network', 'fixes' or another tab's 'rows'. */
  const emit = (name, ...input) => Promise.all([...listeners[name]].map((listener) => listener(...input)));
  return { device, hardware, state, emit, runDueTimers, kill: die, killed };
}
