// When the driver is tracked, and the third lane, which sends points and pauses. Each route has a switch
// `{ mode, at, told, notice }`: 'on', 'paused' by the driver, or 'stopped' by the app. A check-in overrides only the last.
import { knownSpeed, onPhoneClock, sampleFixes } from '@route-manager/core/gps';
import { isOffDuty } from '@route-manager/core/standing';
import { checkedInStop } from '@route-manager/core/stop-state';
import { DAY, MINUTE, toIso } from '@route-manager/core/time';
import { Failure, isRefusal } from '../services/failure.js';
import { createLane } from './lane.js';
import { createPointBuffer } from './point-buffer.js';
import { isAllowed } from './receiver.js';

const SWITCH_KEPT_MS = 8 * DAY;

const withoutNotices = (switches) => Object.fromEntries(switches.map(([id, old]) => [id, { ...old, notice: null }]));

export function createTracking(day, { routes, onRouteVersion }) {
  const { api, device, rows, owner, signal, clock, stores, publish, receiver, inBackground } = day;
  const switches = rows.record(`tracking/${owner}`, { signal });
  const buffer = createPointBuffer(day);
  const lane = createLane(day, async () => (await tellOfSwitch(api)) || buffer.sendOldest(sendPoints));
  let lastKept = null;
  let leaving = false;

  const find = (test) => Object.entries(switches.get()).find(([, position]) => test(position)) ?? [];
  const trackedId = () => find(({ mode }) => mode === 'on')[0];

  // A switch takes effect before it is written: Pause must stop the receiver even on a full disk.
  function turn(routeId, mode, notice = null) {
    const at = device.now();
    const kept = Object.entries(switches.get()).filter(([, old]) => at - old.at < SWITCH_KEPT_MS);
    const next = withoutNotices(kept);
    if (mode === 'on' && trackedId()) next[trackedId()] = { mode: 'stopped', at, told: false };
    lastKept = null;
    publish('tracking', { notice, fix: null });
    return switches.force({ ...next, [routeId]: { mode, at, told: false, notice } });
  }

  async function tellOfSwitch(calls) {
    const [routeId, position] = find(({ told }) => !told);
    if (!routeId) return false;
    const notice = { routeId, points: [], paused: position.mode !== 'on', at: toIso(position.at) };
    await calls.sendLocations(notice).catch((error) => (isRefusal(error) ? null : Promise.reject(error)));
    if (switches.get()[routeId] === position && !signal.aborted) {
      inBackground(switches.force({ ...switches.get(), [routeId]: { ...position, told: true } }));
    }
    return true;
  }

  async function sendPoints(batch) {
    const { routeVersion } = await api.sendLocations(batch);
    await onRouteVersion(batch.routeId, routeVersion);
  }

  function isOver(route) {
    const { mode, at } = switches.get()[route.id] ?? {};
    return isOffDuty(route, { now: clock.now(), switchedOnAt: mode === 'on' ? at + clock.skewMs() : 0 });
  }

  function followRoutes() {
    const all = routes.all();
    const routeId = trackedId();
    const tracked = all.find(({ id }) => id === routeId);
    if (routeId && (!tracked || tracked.finished || isOver(tracked))) {
      inBackground(turn(routeId, 'stopped', tracked?.finished === false ? 'idle' : null));
    }
    const begun = all.find((route) => checkedInStop(route.stops) && !isOver(route));
    const mode = begun && (switches.get()[begun.id]?.mode ?? 'stopped');
    if (mode === 'stopped') inBackground(turn(begun.id, 'on'));
  }

  /** Brings the switch and the receiver in line with the routes. */
  async function review() {
    if (signal.aborted) return;
    const before = switches.get();
    if (!leaving) followRoutes();
    const { route } = stores.routes.getState();
    publish('tracking', { available: Boolean(trackedId() || (route && !route.finished)) });
    if (switches.get() !== before) lane.wake();
    await receiver.want(Boolean(trackedId()));
  }

  return {
    lane,
    review,
    async load() {
      await Promise.all([switches.load(), buffer.load()]);
      publish('tracking', { notice: find(({ notice }) => notice)[1]?.notice ?? null });
    },

    /** Keeps the fixes that are due. Resolves to true if there were any. */
    async record(fixes) {
      await review();
      const [routeId, position] = find(({ mode }) => mode === 'on');
      if (!routeId || signal.aborted) return false;
      const time = { now: device.now(), skewMs: clock.skewMs() };
      // A receiver may begin with the last position it knew, which could be the driver's home.
      const earliest = toIso(Math.min(position.at, time.now) - MINUTE);
      const stamped = fixes
        .map(({ timestamp, ...fix }) => ({ ...fix, at: toIso(onPhoneClock(timestamp, time)) }))
        .filter(({ at }) => at >= earliest);
      const points = sampleFixes(lastKept, stamped).map((fix) => ({
        id: device.newId(),
        ...fix,
        speedMps: knownSpeed(fix.speedMps),
      }));
      if (points.length === 0) return false;
      lastKept = points.at(-1);
      publish('tracking', {
        fix: { routeId, lat: lastKept.lat, lng: lastKept.lng, at: toIso(Date.parse(lastKept.at) + clock.skewMs()) },
      });
      await buffer.add(routeId, points).catch(() => publish('tracking', { notice: 'storage_full' }));
      return true;
    },

    /** Stops for a sign-out, and resolves to the function that tells the server so. */
    async leave() {
      const routeId = trackedId();
      leaving = true;
      if (routeId) await inBackground(turn(routeId, 'stopped'));
      return tellOfSwitch;
    },

    actions: {
      async setTracking(on) {
        if (on && !isAllowed(stores.tracking.getState())) await receiver.actions.askLocation();
        const { route } = stores.routes.getState();
        const routeId = on ? route?.finished === false && route.id : (trackedId() ?? route?.id);
        if (!routeId) throw new Failure('no_route');
        const written = turn(routeId, on ? 'on' : 'paused');
        lane.wake();
        await Promise.all([written, review()]);
      },
      async dismissTrackingNotice() {
        publish('tracking', { notice: null });
        await inBackground(switches.force(withoutNotices(Object.entries(switches.get()))));
      },
    },
  };
}
