// The ETAs on screen: the server's while they are fresh and it knows all that the phone does, and otherwise the same
// sum worked out here from the leg times that it last gave.
import { offlineTimeline } from '@route-manager/core/offline-timeline';
import { MINUTE, toIso } from '@route-manager/core/time';
import { etasByStop } from '@route-manager/core/timeline';

const USED_FOR_MS = MINUTE / 2;
// A tap's own screen is drawn first, and the ETAs that it moves follow.
const AFTER_TAP_MS = 300;

const minuteOf = (instant) => instant?.slice(0, 16);

export function createEtas({ device, clock, stores, publish, signal }, { routes, outbox }) {
  const received = new Map();
  let cancel = null;

  // The ETAs of another version, such as one that is held, are for another order of stops.
  const receivedFor = ({ id, version }) => (received.get(id)?.version === version ? received.get(id) : {});

  function timelineOf(route, now) {
    const { fix } = stores.tracking.getState();
    const etas = receivedFor(route).etas ?? route.etas;
    return offlineTimeline({ ...route, etas }, { now, fix: fix?.routeId === route.id ? fix : null });
  }

  function etasOf(route, timeline) {
    const { etas, at, counter } = receivedFor(route);
    const { now } = timeline;
    const worked = Object.fromEntries([...etasByStop(timeline, now)].map(([stopId, etaAt]) => [stopId, toIso(etaAt)]));
    if (!(Math.abs(now - at) < USED_FOR_MS) || counter !== outbox.counter()) return worked;
    const given = etas.filter(({ stopId }) => stopId in worked).map(({ stopId, etaAt }) => [stopId, etaAt]);
    return { ...worked, ...Object.fromEntries(given) };
  }

  function show() {
    cancel?.();
    cancel = null;
    const shown = stores.etas.getState().byStop;
    const open = routes.all().filter((route) => !route.finished);
    const timelines = new Map(open.map((route) => [route.id, timelineOf(route, clock.now())]));
    const etas = open.flatMap((route) => Object.entries(etasOf(route, timelines.get(route.id))));
    // Rows show minutes, so one is redrawn only when its minute changes.
    const steady = etas.map(([id, etaAt]) => [id, minuteOf(shown[id]) === minuteOf(etaAt) ? shown[id] : etaAt]);
    const timeline = timelines.get(stores.routes.getState().route?.id) ?? null;
    publish('etas', { byStop: Object.fromEntries(steady), timeline });
  }

  signal.addEventListener('abort', () => cancel?.());
  return {
    show,
    showSoon() {
      cancel ??= device.later(AFTER_TAP_MS, show);
    },
    /** Call it before a request, and give the reply to the function that it returns: the server knew only what it had then. */
    expect() {
      const counter = outbox.inState('waiting').some(({ event }) => event) ? null : outbox.counter();
      return (routeId, { version, etas }) => received.set(routeId, { version, etas, at: clock.now(), counter });
    },
  };
}
