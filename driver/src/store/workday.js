// Everything that belongs to the signed-in driver: routes, outbox and tracking. It is opened from disk with no network
// call, and it goes silent when its session ends, whatever is still in flight.
import { isAtDoor } from '@route-manager/core/driver-stop';
import { SECOND } from '@route-manager/core/time';
import { driverCalls } from '../services/api.js';
import { Failure } from '../services/failure.js';
import { createPushChannel } from '../services/push-channel.js';
import { createArchive } from './archive.js';
import { createDoor } from './door.js';
import { createEtas } from './etas.js';
import { createOutbox } from './outbox.js';
import { createPoller } from './poller.js';
import { createQueue } from './queue.js';
import { createReceipts } from './receipts.js';
import { createRouteEvents } from './route-events.js';
import { createRoutes } from './routes.js';
import { createSender } from './sender.js';
import { publishTo } from './stores.js';
import { createTracking } from './tracking.js';

const POLL_MS = 15 * SECOND;

function refusalsOf(outbox) {
  const refused = outbox.inState('refused').map(({ id, event, proof, stopName, at, refusal }) => ({
    id,
    what: event?.status ?? event?.type ?? proof.kind,
    stopName,
    at,
    ...refusal,
  }));
  const unknown = { what: 'unknown', stopName: null, at: null, code: 'unreadable', message: null };
  return [...refused, ...outbox.unreadable().map((id) => ({ id, ...unknown }))];
}

export async function openWorkday(context, { id: sessionId, user, request, signal }) {
  const { device, clock, stores, inBackground } = context;
  const publish = (name, state) => signal.aborted || publishTo(stores[name], state);
  const mine = { ...context, owner: user.id, sessionId, signal, publish };
  const receipts = createReceipts(mine, { request, onWentBack: () => archive.recover() });
  const api = driverCalls(receipts.request);
  // Any reply tells the time, and this is the shortest.
  const settleClock = (stamp) => clock.needsServerTime(stamp) && api.receipts([]);
  // The driver's actions run one at a time, so a double tap meets the result of the first.
  const enqueue = createQueue();
  const act = (task) => enqueue(() => (signal.aborted ? Promise.reject(new Failure('signed_out')) : task()));
  const day = { ...mine, api, settleClock, act };
  let opened = false;
  let cancelTick = null;

  const outbox = createOutbox(day, { onChange: onOutboxChange, onAdded: () => sender.events.wake() });
  const routes = createRoutes(day, outbox);
  const etas = createEtas(day, { routes, outbox });
  const door = createDoor(day, { outbox, routes });
  const routeEvents = createRouteEvents(day, { outbox, routes });
  const tracking = createTracking(day, { routes, outbox, onRouteVersion });
  const archive = createArchive(day, { outbox, routes, receipts, tracking, onRecovered: () => sendAndFetch() });
  const poll = createPoller(day, { routes, etas, archive, onPolled });
  const sender = createSender(day, { outbox, routes, receipts, onConflict: () => poll({ list: true }) });
  const push = createPushChannel({ api, later: device.later, report: device.crashReports.report });

  function show(options) {
    routes.show(options);
    publish('outbox', { pending: outbox.countWaiting(), refused: refusalsOf(outbox) });
    inBackground(tracking.review());
  }

  function onOutboxChange() {
    if (!opened || signal.aborted) return;
    show();
    etas.showSoon();
    sender.events.wakeIfIdle();
    sender.proofs.wakeIfIdle();
  }

  function showWithEtas(options) {
    show(options);
    etas.show();
  }

  function onPolled() {
    showWithEtas();
    sender.proofs.wakeIfIdle();
  }

  // With the app in the background nothing polls, so the reply to a batch of points is how a change is heard of.
  async function onRouteVersion(routeId, version) {
    const entry = routes.cache.entries().find(({ route }) => route.id === routeId);
    if (entry && !device.isInFront() && version !== (entry.held ?? entry.route).version) await poll();
  }

  const send = () => Promise.all([sender.events.wake(), sender.proofs.wake(), tracking.lane.wake()]);

  const sendAndFetch = () => Promise.all([poll({ list: true }), send()]);

  function tick() {
    cancelTick = device.later(POLL_MS, tick);
    // Time alone moves ETAs, the date and a forgotten check-out, even while a poll is waiting for its answer.
    showWithEtas();
    poll();
  }

  function rest() {
    cancelTick?.();
    push.unregister();
  }

  await Promise.all([outbox.load(), routes.load(), door.load(), tracking.load(), receipts.load()]);
  opened = true;
  inBackground(device.storage.persist?.());
  showWithEtas({ quietly: true });
  push.onMessage(() => poll({ list: true }));
  signal.addEventListener('abort', rest);

  return {
    send,
    rest,

    /** For a sign-out. Customers' addresses leave the phone, unless there is work to come back to. */
    async leave() {
      const isAllSent = outbox.all().every(({ state }) => state === 'sent');
      if (isAllSent && !routes.all().some(({ stops }) => stops.some(isAtDoor))) {
        await inBackground(routes.cache.erase().then(() => outbox.remove(outbox.inState('sent'))));
      }
      await inBackground(archive.erase());
    },

    /** The app is in front, or its connection changed: send, fetch, and go on polling. */
    resume() {
      rest();
      if (signal.aborted) return;
      sendAndFetch();
      tick();
      push.register();
    },

    /**
     * Resolves once the fixes, and any events that wait, have been tried, since the system may sleep the app then. Where
     * it rations the time until then and lets the app run on, this resolves as soon as the fixes are on disk.
     */
    async recordFixes(fixes) {
      if (!device.isInFront()) routes.show();
      if (!(await tracking.record(fixes))) return;
      sender.proofs.wake();
      const sent = Promise.all([sender.events.wake(), tracking.lane.wake()]);
      if (!device.gps.timeIsRationed) await sent;
    },

    actions: {
      ...door.actions,
      ...routeEvents,
      /** Resolves to the stop's new ETA. */
      async putOff(stopId) {
        await routeEvents.putOff(stopId);
        etas.show();
        return stores.etas.getState().byStop[stopId] ?? null;
      },
      async discard(itemId) {
        await act(() => outbox.discard(itemId));
        poll({ list: true });
      },
      dismissChange: routes.dismissChange,
      async showRoute(routeId) {
        routes.choose(routeId);
        showWithEtas();
      },
      ...tracking.actions,
      async retry(itemId) {
        outbox.retry(itemId);
        send();
      },
      async refresh() {
        publish('routes', { refreshing: true });
        send();
        await poll({ list: true });
        publish('routes', { refreshing: false });
      },
    },
  };
}
