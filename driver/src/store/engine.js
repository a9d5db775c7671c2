// Builds the stores and their actions on a set of device modules. Nothing here imports React or a native module, so
// the same engine runs on a phone, in a browser, in the background task and in Node.
import { Failure } from '../services/failure.js';
import { createHttp } from '../services/http.js';
import { createClock } from './clock.js';
import { itemsIn } from './outbox.js';
import { createReceiver } from './receiver.js';
import { createRows } from './rows.js';
import { createSession } from './session.js';
import { createSettings } from './settings.js';
import { clearDriverState, createStores } from './stores.js';
import { openWorkday } from './workday.js';

const DRIVER_ACTIONS = [
  ...['checkIn', 'chooseHandover', 'chooseTogether', 'complete', 'reschedule', 'checkOut'],
  ...['scan', 'unscan', 'scanLoad', 'unscanLoad', 'addProof', 'removeProof', 'noteRecording'],
  ...['headFor', 'putOff', 'startBreak', 'endBreak', 'collected'],
  ...['refresh', 'retry', 'discard', 'showRoute', 'dismissChange', 'setTracking', 'dismissTrackingNotice'],
];

export function createEngine(device) {
  const stores = createStores(device);
  const rows = createRows(device.storage);
  let workday = null;
  let opening = null;
  let started = false;

  /**
   * For work that nobody is waiting on and that is safe to lose, such as caching. No signal or a full disk is
   * expected there; anything else is a fault to report. Never rejects.
   */
  const inBackground = (work) =>
    Promise.resolve(work).catch((error) => error instanceof Failure || device.crashReports.report(error));

  const clock = createClock({ device, rows, inBackground });
  const receiver = createReceiver({ device, stores });
  const request = createHttp({
    device,
    clock,
    serverUrl: () => stores.settings.getState().serverUrl,
    onContact(reached) {
      if (!workday || stores.outbox.getState().offline === !reached) return;
      stores.outbox.setState({ offline: !reached });
      if (reached) workday.send();
    },
  });
  const context = { device, stores, rows, clock, receiver, request, inBackground };
  const settings = createSettings(context);
  const session = createSession(context, { onChange: onSession, beforeSignIn: settings.prepareFor });

  async function onSession(current, endedBy) {
    const userId = current?.user.id ?? null;
    workday = null;
    if (!current) stores.session.setState({ status: 'signedOut', user: null, endedBy });
    clearDriverState(stores);
    device.crashReports.setUser(userId);
    if (!current) return void (await Promise.all([receiver.want(false), findUnsent()].map(inBackground)));
    const opened = await openWorkday(context, current);
    if (current.signal.aborted) return;
    workday = opened;
    stores.session.setState({ status: 'signedIn', user: current.user, endedBy });
    if (started && device.isInFront()) workday.resume();
  }

  // Sign-in says only that there is some, since whoever holds the phone may not be its owner.
  async function findUnsent() {
    const items = (await rows.readAll('outbox/')).flatMap(([, row]) => itemsIn(row));
    stores.session.setState({ hasUnsent: items.some(({ state }) => state !== 'sent') });
  }

  async function load() {
    try {
      await Promise.all([settings.load(), clock.load(), inBackground(receiver.readAccess())]);
      await session.load();
    } catch (error) {
      // Storage that can't be read now may hold unsent work, so this is no sign-out, and can be tried again.
      opening = null;
      device.crashReports.report(error);
      stores.session.setState({ status: 'broken' });
    }
  }

  /** Reads what is on disk, once. It makes no network call, and never rejects. */
  const open = () => (opening ??= load());

  function followApp() {
    if (!device.isInFront()) return workday?.rest();
    open();
    workday?.resume();
    inBackground(receiver.recheck());
  }

  device.gps.onFixes(async (fixes) => {
    await open();
    await inBackground(workday?.recordFixes(fixes));
  });

  const asDriver =
    (name) =>
    async (...input) => {
      if (!workday) throw new Failure('signed_out');
      return workday.actions[name](...input);
    };

  return {
    stores,

    /** For an app with a screen: opens, then polls and listens. Returns the function that stops it. */
    start() {
      started = true;
      const unsubscribe = [device.onFrontChange(followApp), device.onNetworkChange(followApp)];
      if (workday) followApp();
      open();
      return () => {
        started = false;
        unsubscribe.forEach((stop) => stop());
        workday?.rest();
      };
    },

    actions: {
      open,
      reportCrash: async (error) => device.crashReports.report(error),
      ...settings.actions,
      ...session.actions,
      ...receiver.actions,
      ...Object.fromEntries(DRIVER_ACTIONS.map((name) => [name, asDriver(name)])),
      async signOut() {
        if (workday) await session.signOut(workday.leave);
      },
    },
  };
}
