// How a row that an earlier release stored becomes one of today's. A row is upgraded as it is read, and goes back to disk
// in the new format when it next changes, so an upgrade needs no free space and a kill during one harms nothing.
import { NOTHING_SAID } from '@route-manager/core/said';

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

// By the first part of a row's key. A row that is not named has not changed.
const FROM_1 = {
  routes: ({ route, held, ...rest }) => ({ ...rest, route: routeFrom1(route), held: held && routeFrom1(held) }),
  org: ({ org }) => ({ org: org && { contact: { phone: null, email: null }, units: 'km', ...org } }),
  outbox: (item) => ({ ...item, era: 0, reply: item.reply && { ...NEW_WORK, ...item.reply } }),
  points: (row) => ({ ...row, era: 0 }),
};

const STEPS = [FROM_1];

export const FORMAT = STEPS.length + 1;

export const upgraded = (key, value, format) =>
  STEPS.slice(format - 1).reduce((row, step) => step[key.split('/')[0]]?.(row) ?? row, value);
