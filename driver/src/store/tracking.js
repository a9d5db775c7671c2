// When the driver is tracked, and the third lane, which sends pauses and points. Only the driver starts tracking, with the
// switch or a check-in, and only on today's route.
import { knownSpeed, onPhoneClock, sampleFixes } from '@route-manager/core/gps';
import { isWithinDay } from '@route-manager/core/said';
import { isOffDuty } from '@route-manager/core/standing';
import { checkedInStop, isRouteFinished } from '@route-manager/core/stop-state';
import { MINUTE, toIso } from '@route-manager/core/time';
import { Failure } from '../services/failure.js';
import { createLane } from './lane.js';
import { createPointBuffer } from './point-buffer.js';
import { isAllowed } from './receiver.js';
import { createSwitches } from './switches.js';

const SILENT_MS = 2 * MINUTE;
// By then customers' pages have said that the position is old.
const LONG_SILENT_MS = 5 * MINUTE;

export function createTracking(day, { routes, outbox, onRouteVersion }) {
  const { api, device, signal, sessionId, clock, settleClock, stores, publish, receiver, inBackground } = day;
  const switches = createSwitches(day);
  const buffer = createPointBuffer(day);
  const lane = createLane(day, () =>
    switches.firstUntold() ? switches.tellNext().then(() => true) : buffer.sendOldest(sendPoints),
  );
  let lastKept = null;
  let heardAt = null;
  let seenCounter = null;
  let leaving = false;

  function todaysRoute() {
    const { todayRouteId } = stores.routes.getState();
    return routes.all().find(({ id, finished }) => id === todayRouteId && !finished);
  }

  function turn(routeId, mode, notice = null) {
    lastKept = null;
    heardAt = null;
    buffer.endRow();
    const written = switches.turn(routeId, mode, notice);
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
    const now = clock.now();
    const route = routes.all().find(({ id, finished }) => id === on.routeId && !finished);
    const isLaterDay = route?.date > stores.routes.getState().today && !isWithinDay(route, toIso(now));
    if (!route || isLaterDay || on.sessionId !== sessionId) return turn(on.routeId, 'stopped');
    const onAt = clock.corrected(on);
    // A stop that is still owed keeps the route open, but may never be reopened, and the driver goes home.
    const hasLeftLast = isRouteFinished(route.stops) && route.stops.some(({ checkOutAt }) => checkOutAt >= onAt);
    if (hasLeftLast) return turn(on.routeId, 'stopped');
    if (isOffDuty(route, { now, switchedOnAt: Date.parse(onAt) })) return turn(on.routeId, 'stopped', 'idle');
  }

  // A check-in counts as it is made. One that is found on disk, or on the server, starts nothing.
  function startOnCheckIn() {
    const isNew = ({ event, counter }) => event?.type === 'checkin' && counter > seenCounter;
    const route = outbox.counter() > seenCounter && todaysRoute();
    const atDoor = route && checkedInStop(route.stops);
    const isAsked = atDoor && outbox.ofStop(atDoor.id).some(isNew) && switches.modeOf(route.id) === 'stopped';
    seenCounter = outbox.counter();
    if (isAsked) return turn(route.id, 'on');
  }

  function noteSilence() {
    const { on, notice } = stores.tracking.getState();
    heardAt = on ? (heardAt ?? clock.now()) : null;
    if (on && !notice && clock.now() - heardAt > SILENT_MS) publish('tracking', { notice: 'no_fixes' });
  }

  // A driver who was in another app never saw the first notice. A browser is known to stop there.
  function endSilence() {
    const { notice, backgroundPossible } = stores.tracking.getState();
    const wasLong = backgroundPossible && heardAt !== null && clock.now() - heardAt > LONG_SILENT_MS;
    if (wasLong || notice === 'no_fixes') publish('tracking', { notice: wasLong ? 'was_silent' : null });
    heardAt = clock.now();
  }

  /** Brings the switch and the receiver in line with the routes. */
  async function review() {
    if (signal.aborted) return;
    seenCounter ??= outbox.counter();
    if (switches.running()) inBackground(stopIfOver(switches.running()));
    if (!leaving) inBackground(startOnCheckIn());
    publish('tracking', { available: Boolean(switches.running() || todaysRoute()) });
    await receiver.want(Boolean(switches.running()));
    noteSilence();
  }

  return {
    lane,
    review,
    tellAgain: switches.tellAgain,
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

    /** Stops for a sign-out, and resolves to the function that tells the server so. */
    async leave() {
      leaving = true;
      if (switches.running()) await inBackground(turn(switches.running().routeId, 'stopped'));
      return switches.lastWords();
    },

    actions: {
      async setTracking(on) {
        if (on && !isAllowed(stores.tracking.getState())) await receiver.actions.askLocation();
        // Location may be allowed hours from now, and must not start tracking then.
        if (on && !isAllowed(stores.tracking.getState())) return;
        const routeId = (!on && switches.running()?.routeId) || todaysRoute()?.id;
        if (!routeId) throw new Failure('no_route');
        await Promise.all([turn(routeId, on ? 'on' : 'paused'), review()]);
      },
      async dismissTrackingNotice() {
        heardAt = null;
        publish('tracking', { notice: null });
        await inBackground(switches.forgetNotice());
      },
    },
  };
}
