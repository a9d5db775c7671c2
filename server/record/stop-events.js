// Records one of a driver's events. Whatever happened to the stop meanwhile, the event is kept: the rules in core
// decide what it changes, and a collision is flagged for the planner.
import { isExpected } from '@route-manager/core/scans';
import {
  changesFrom,
  checkedInStop,
  isElsewhere,
  isOnRoute,
  isOvertaken,
  predatesReopen,
} from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { findOwned } from '../db/owned.js';
import { refusal } from '../util/errors.js';
import { recordForgottenCheckOuts, takeBackCheckIn } from './loose-ends.js';
import { followStatus } from './order-after-outcome.js';
import { findRoute, stopDispatchedTo, stopRows, withOrder } from './queries.js';
import { alreadyCheckedIn } from './refusals.js';
import { hearDriver } from './route-events.js';
import { storeOnce } from './store-once.js';
import { resendRoute, seqOnReturn, setStop, touchRoute, withFlags } from './writes.js';

function collisions(stop, route, order, event) {
  const found = {
    moved: route.driverId !== event.driverId,
    cancelled: stop.removed === 'cancelled' || Boolean(order.cancelledAt),
    postponed: stop.removed === 'postponed',
    reopened: event.type === 'outcome' && predatesReopen(stop, event),
    two_drivers: Boolean(stop.driverId) && stop.driverId !== event.driverId,
  };
  return Object.keys(found).filter((flag) => found[flag]);
}

/** Gives false for a repeat. */
function storeEvent(trx, stop, order, event, now) {
  const { id, type, at, counter, code, status, reason, note, handover } = event;
  const row = {
    ...{ id, type, at, counter, code, status, reason, note, handover },
    stopId: stop.id,
    userId: event.driverId,
    attempt: predatesReopen(stop, event) ? (event.attempt ?? stop.attempt - 1) : stop.attempt,
    matched: type === 'scan' ? isExpected(order.barcodes, code) : null,
    receivedAt: toIso(now),
  };
  return storeOnce(row, {
    insert: trx.insertInto('stopEvents'),
    stored: trx.selectFrom('stopEvents'),
    about: 'stopId',
  });
}

async function applyChanges(trx, { stop, route, order, event }, changes, now) {
  const own = route.driverId === event.driverId;
  const others = (await stopRows(trx, route.id)).filter((other) => other.id !== stop.id);
  const current = own && event.type === 'checkin' && checkedInStop(others);
  if (current && !event.afterRestore) throw alreadyCheckedIn(current.id);
  // The phone had seen the other stop reopened, and the backup had not.
  if (current) await takeBackCheckIn(trx, current, now);

  const seq = isOnRoute(stop) ? stop.seq : seqOnReturn(stop, others);
  const elsewhere = isElsewhere({ ...stop, ...changes }, route.driverId);
  const changed = await setStop(trx, stop.id, { ...changes, elsewhere, seq, revision: stop.revision + 1 });
  // The route's own driver did not do this, so their phone has to be told.
  if (!own) resendRoute(trx, route.id);
  if (!changes.status) return;
  await followStatus(trx, changed, order);
  // An outcome sent long after the fact is about to be followed by its own check-out, so the clock is not consulted.
  await recordForgottenCheckOuts(trx, [...others, changed], -Infinity);
}

/** Gives the route's `said`, or null when the route is not this driver's. */
async function hear(trx, { stop, route, event }, changes, now) {
  if (route.driverId !== event.driverId) return null;
  // An outcome whose check-in has not arrived stands for both.
  const arrived = changes?.status && (event.type === 'checkin' || stop.status === 'Pending');
  const heard = arrived ? { event: { ...event, type: 'checkin', stopId: stop.id }, starts: true } : {};
  return hearDriver(trx, route, { ...heard, now });
}

/** Gives the `stop` as it now is, its route's `said`, and whether the stop had changed since the driver last saw it. */
export const recordStopEvent = ({ record }, driver, stopId, input) =>
  record.change(driver.orgId, async (trx, now) => {
    const event = { ...input, driverId: driver.id };
    const stop = await stopDispatchedTo(trx, driver.id, stopId);
    if (!stop) throw refusal.notFound('stop');
    const route = await findRoute(trx, stop.routeId);
    const order = await findOwned(trx, 'orders', driver.orgId, stop.orderId);
    if (!(await storeEvent(trx, stop, order, event, now))) {
      return { stop: withOrder(stop, order), said: route.driverId === driver.id ? route.said : null, collided: false };
    }

    const facts = { stop, route, order, event };
    const flags = collisions(stop, route, order, event);
    const changes = isOvertaken(stop, event) ? null : changesFrom(stop, event);
    const said = await hear(trx, facts, changes, now);
    if (flags.length > 0) await setStop(trx, stop.id, { flags: withFlags(stop, ...flags) });
    if (changes) await applyChanges(trx, facts, changes, now);
    touchRoute(trx, route.id);
    return {
      stop: withOrder(await findOwned(trx, 'stops', driver.orgId, stopId), withOrder(stop, order).order),
      said,
      collided: flags.length > 0 || predatesReopen(stop, event) || event.routeVersion < stop.changedVersion,
    };
  });
