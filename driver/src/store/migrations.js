// How a row that an earlier release stored becomes one of today's. A row is upgraded as it is read, and goes back to disk
// in the new format when it next changes, so an upgrade needs no free space and a kill during one harms nothing.
import { NOTHING_SAID } from '@route-manager/core/said';
import { toIso } from '@route-manager/core/time';

const NEW_WORK = { handover: null, missing: [], distanceM: null };

const routeFrom1 = (route) => ({
  said: NOTHING_SAID,
  shiftStartAt: route.departAt,
  plannedBreak: null,
  ...route,
  stops: route.stops.map((stop) => ({
    ...NEW_WORK,
    promise: null,
    collectFrom: null,
    ...stop,
    order: { customerPhone: null, ...stop.order },
  })),
});

// Format 1 had one switch for each route. The one that is on becomes the last.
function trackingFrom1(byRoute) {
  const switches = Object.entries(byRoute).sort(([, a], [, b]) => (a.mode === 'on') - (b.mode === 'on') || a.at - b.at);
  return {
    turns: switches.map(([routeId, { mode, at, told }]) => ({ routeId, mode, at: toIso(at), era: 0, told })),
    notice: switches.find(([, { notice }]) => notice)?.[1].notice ?? null,
  };
}

// By the first part of a row's key. A row that is not named has not changed.
const FROM_1 = {
  routes: ({ route, held, change }) => ({ change, route: routeFrom1(route), held: held && routeFrom1(held) }),
  org: ({ org }) => ({ org: org && { contact: { phone: null, email: null }, units: 'km', ...org } }),
  outbox: (item) => ({ ...item, era: 0, reply: item.reply && { ...NEW_WORK, ...item.reply } }),
  tracking: trackingFrom1,
  points: (row) => ({ ...row, era: 0 }),
};

const NO_OFFICE_WORK = { recordedBy: null, oldAddress: false };

// A stop whose window opens after the shift was held over on its route, and now leaves it. It stays in the row, where
// unsent work on it still shows.
function stopFrom2(stop, { shiftEndAt }) {
  const { windowStart: start, windowEnd: end } = stop.order;
  const isHeldOver = stop.status === 'Pending' && start > shiftEndAt;
  const left = isHeldOver && { removed: 'postponed', formerWindow: { start, end } };
  return { ...NO_OFFICE_WORK, number: stop.seq, movedVersion: 0, formerWindow: null, ...stop, ...left };
}

const routeFrom2 = ({ gone, ...route }) => ({
  ...route,
  driverId: gone ? null : route.driverId,
  stops: route.stops.map((stop) => stopFrom2(stop, route)),
});

const switchFrom2 = ({ told, mode, ...rest }) => ({ ...rest, mode: mode === 'stopped' ? 'off' : mode, sent: told });

const FROM_2 = {
  routes: ({ route, held, change }) => ({
    route: routeFrom2(route),
    held: held && routeFrom2(held),
    change: change && { ...change, recorded: [], oldAddress: [] },
  }),
  outbox: (item) => ({ ...item, reply: item.reply && { ...NO_OFFICE_WORK, ...item.reply } }),
  tracking: ({ turns, notice }) => ({ switches: turns.map(switchFrom2), notice }),
};

const STEPS = [FROM_1, FROM_2];

export const FORMAT = STEPS.length + 1;

export const upgraded = (key, value, format) =>
  STEPS.slice(format - 1).reduce((row, step) => step[key.split('/')[0]]?.(row) ?? row, value);
