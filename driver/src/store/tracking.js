// When the driver is tracked, and the third lane, which sends pauses and points. Only the driver starts tracking, with the
// switch or a check-in, and only on today's route.
import { knownSpeed, onPhoneClock, sampleFixes } from '@route-manager/core/gps';
import { FRESH_MS } from '@route-manager/core/policy';
import { isWithinDay } from '@route-manager/core/said';
import { isOffDuty } from '@route-manager/core/standing';
import { checkedInStop } from '@route-manager/core/stop-state';
import { HOUR, MINUTE, toIso } from '@route-manager/core/time';
import { Failure } from '../services/failure.js';
import { createLane } from './lane.js';
import { createPointBuffer } from './point-buffer.js';
import { isAllowed } from './receiver.js';
import { hasWorkLeft } from './route-view.js';
import { createSwitches } from './switches.js';

const SILENT_MS = 2 * MINUTE;
const NIGHT_NOTICE_MS = 4 * HOUR;

export function createTracking(day, { routes, outbox, onRouteVersion }) {
  const { api, device, signal, sessionId, clock, settleClock, stores, publish, receiver, inBackground } = day;
  const switches = createSwitches(day);
  const buffer = createPointBuffer(day);
  const lane = createLane(day, async () => (await switches.sendOldest()) || buffer.sendOldest(sendPoints));
  let lastKept = null;
  let lastFixAt = null;
  let seenCounter = null;

  function openRoute() {
    const route = routes.worked();
    return route?.finished ? null : route;
  }

  function switchTo(mode, route, notice = null) {
    lastKept = null;
    lastFixAt = null;
    buffer.endRow();
    const written = switches.add(route, mode, notice);
    publish('tracking', { notice, fix: null });
    lane.wake();
    return written;
  }

  async function sendPoints({ routeId, era, points }) {
    await settleClock({ era });
    const timed = points.map((point) => ({ ...point, at: clock.forServer({ at: point.at, era }) }));
    const { routeVersion } = await api.sendLocations({ routeId, points: timed });
    await onRouteVersion(routeId, routeVersion);
  }

  function stopIfOver(on) {
    const stop = (notice) => switchTo('off', { id: on.routeId, date: on.date }, notice);
    const now = clock.now();
    const route = routes.byId(on.routeId);
    const isLaterDay = route?.date > stores.routes.getState().today && !isWithinDay(route, toIso(now));
    if (!route || route.finished || isLaterDay || on.sessionId !== sessionId) return stop();
    const onAt = clock.corrected(on);
    // A stop that is still owed keeps the route open, but may never be reopened, and the driver goes home.
    if (!hasWorkLeft(route) && route.stops.some(({ checkOutAt }) => checkOutAt >= onAt)) return stop();
    if (isOffDuty(route, { now, switchedOnAt: Date.parse(onAt) })) return stop('idle');
  }

  // A check-in starts tracking as it is made. One that is found on disk, or on the server, starts nothing.
  function followDriver() {
    const route = openRoute();
    const last = route && switches.lastFor(route);
    const atDoor = route && checkedInStop(route.stops);
    const isNew = ({ event, counter }) => event?.type === 'checkin' && counter > seenCounter;
    const hasCheckedIn = atDoor && outbox.about(atDoor.id).some(isNew);
    seenCounter = outbox.counter();
    // The server keeps a track for each route, so it is told that a Pause holds on this one too.
    const mode = last?.mode === 'paused' ? 'paused' : hasCheckedIn && 'on';
    if (mode && (last?.mode !== mode || last.routeId !== route.id)) return switchTo(mode, route);
  }

  function noteSilence() {
    const { on, notice } = stores.tracking.getState();
    lastFixAt = on ? (lastFixAt ?? clock.now()) : null;
    if (on && !notice && clock.now() - lastFixAt > SILENT_MS) publish('tracking', { notice: 'no_fixes' });
  }

  // A driver who was in another app never saw the first notice. A browser is known to stop there.
  function endSilence() {
    const { notice, backgroundPossible } = stores.tracking.getState();
    const wasLong = backgroundPossible && lastFixAt !== null && clock.now() - lastFixAt > FRESH_MS;
    if (wasLong || notice === 'no_fixes') publish('tracking', { notice: wasLong ? 'was_silent' : null });
    lastFixAt = clock.now();
  }

  // A notice ends with its route's date, or some hours after work that ran into the night.
  function expireNotice() {
    const last = switches.last();
    if (switches.running() || !(last?.date < stores.routes.getState().today)) return;
    const route = routes.byId(last.routeId);
    if (!route || isOffDuty(route, { now: clock.now() - NIGHT_NOTICE_MS })) publish('tracking', { notice: null });
  }

  /** Brings the switch and the receiver in line with the routes. */
  async function review() {
    if (signal.aborted) return;
    seenCounter ??= outbox.counter();
    if (switches.running()) inBackground(stopIfOver(switches.running()));
    inBackground(followDriver());
    expireNotice();
    publish('tracking', { available: Boolean(switches.running() || openRoute()) });
    await receiver.want(Boolean(switches.running()));
    noteSilence();
  }

  return {
    lane,
    review,
    sendAgain: switches.sendAgain,
    async load() {
      await Promise.all([switches.load(), buffer.load()]);
      publish('tracking', { notice: switches.notice() });
    },

    /** Keeps the fixes that are due. Resolves to true if there were any. */
    async record(fixes) {
      await review();
      const on = switches.running();
      if (!on || signal.aborted) return false;
      const { at, era } = clock.stamp();
      const time = { now: Date.parse(at), skewMs: clock.skewMs() };
      // A receiver may begin with the last position it knew, which could be the driver's home.
      const earliest = toIso(Math.min(Date.parse(clock.forServer(on)), time.now));
      const stamped = fixes
        .map(({ timestamp, ...fix }) => ({ ...fix, at: toIso(onPhoneClock(timestamp, time)) }))
        .filter((fix) => fix.at >= earliest);
      const points = sampleFixes(lastKept, stamped).map((fix) => ({
        id: device.newId(),
        ...fix,
        speedMps: knownSpeed(fix.speedMps),
      }));
      if (points.length === 0) return false;
      lastKept = points.at(-1);
      endSilence();
      const { lat, lng } = lastKept;
      publish('tracking', { fix: { routeId: on.routeId, lat, lng, at: clock.corrected({ at: lastKept.at, era }) } });
      const kept = buffer.add({ routeId: on.routeId, era, points }, switches.saveAgain);
      await kept.catch(() => publish('tracking', { notice: 'storage_full' }));
      return true;
    },

    actions: {
      async setTracking(on) {
        if (on && !isAllowed(stores.tracking.getState())) await receiver.actions.askLocation();
        // Location may be allowed hours from now, and must not start tracking then.
        if (on && !isAllowed(stores.tracking.getState())) return;
        const route = (!on && routes.byId(switches.running()?.routeId)) || openRoute();
        if (!route) throw new Failure('no_route');
        await Promise.all([switchTo(on ? 'on' : 'paused', route), review()]);
      },
      async dismissTrackingNotice() {
        lastFixAt = null;
        publish('tracking', { notice: null });
        await inBackground(switches.forgetNotice());
      },
    },
  };
}
