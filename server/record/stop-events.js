// Records one of a driver's events. Whatever happened to the stop meanwhile, the event is kept: the rules in core
// decide what it changes, and a collision is flagged for the planner.
import { OFF_DUTY_MS } from '@route-manager/core/policy';
import { isWithinDay } from '@route-manager/core/said';
import { isExpected } from '@route-manager/core/scans';
import {
  changesFrom,
  checkedInStop,
  hasOutcome,
  isElsewhere,
  isMistake,
  isOvertaken,
  predatesReopen,
  UNTOUCHED,
  visitFrom,
} from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { findOrg } from '../accounts/orgs.js';
import { findOwned } from '../db/owned.js';
import { refusal } from '../util/errors.js';
import { dayBounds } from '../util/org-time.js';
import { collectLeftBehind } from './collections.js';
import { copyShown, recordOf } from './copies.js';
import { recordForgottenCheckOuts, takeBackCheckIn } from './loose-ends.js';
import { findRoute, stopDispatchedTo, withOrder } from './queries.js';
import { alreadyCheckedIn } from './refusals.js';
import { hearDriver } from './route-events.js';
import { storeOnce } from './store-once.js';
import { beginVisit, reopen, withEarlierVisit } from './visits.js';
import { resendRoute, setRoute, setStop, touchRoute, withFlags } from './writes.js';

const isSamePlace = (a, b) => a.address === b.address && a.lat === b.lat && a.lng === b.lng;

/**
 * What an event is judged by: its `stop`, `route` and `order`; whether that is the driver's `own` route, and whether the stop
 * `hasLeft` them; the `copy` that their phone showed, if the stop has changed since; and the `shown` order, the `shownRoute`
 * and when its day ends.
 */
async function factsOf(trx, stop, event, now) {
  const route = await findRoute(trx, stop.routeId);
  const order = await findOwned(trx, 'orders', stop.orgId, stop.orderId);
  const copy = await copyShown(trx, stop, route, event);
  const own = route.driverId === event.driverId;
  const shownRoute = copy && copy.routeId !== route.id ? await findRoute(trx, copy.routeId) : route;
  const hasLeft = !own || stop.removed || stop.formerWindow;
  const dayEndsAt = hasLeft || copy ? await endOfDay(trx, shownRoute) : Infinity;
  const isRecorded = stop.removed || stop.driverId === event.driverId;
  const seen = copy?.stop.order ?? (isRecorded ? withOrder(stop, order).order : order);
  // A new gate code or phone number is of use to a driver who still has the stop, on its day.
  const isOfUse = copy && !hasLeft && now < dayEndsAt && isSamePlace(seen, order);
  const shown = isOfUse ? { ...seen, notes: order.notes, customerPhone: order.customerPhone } : seen;
  return { stop, route, order, event, own, hasLeft, copy, shown, shownRoute, dayEndsAt };
}

async function endOfDay(trx, { orgId, date, shiftEndAt }) {
  const { timezone } = await findOrg(trx, orgId);
  return Math.max(Date.parse(dayBounds(timezone, date).to), Date.parse(shiftEndAt) + OFF_DUTY_MS);
}

function collisions({ stop, order, event, own }) {
  const found = {
    moved: !own,
    cancelled: stop.removed === 'cancelled' || Boolean(order.cancelledAt),
    postponed: stop.removed === 'postponed',
    reopened: event.type === 'outcome' && predatesReopen(stop, event),
    two_drivers: Boolean(stop.driverId) && stop.driverId !== event.driverId,
  };
  return Object.keys(found).filter((flag) => found[flag]);
}

// A stop that was reopened since keeps the event with the attempt that it was made in.
const attemptOf = (stop, event) => (predatesReopen(stop, event) ? (event.attempt ?? stop.attempt - 1) : stop.attempt);

/** Gives false for a repeat. */
function storeEvent(trx, { stop, shown, event }, now) {
  const { id, type, at, counter, code, status, reason, note, handover } = event;
  const row = {
    ...{ id, type, at, counter, code, status, reason, note, handover },
    stopId: stop.id,
    userId: event.driverId,
    attempt: attemptOf(stop, event),
    matched: type === 'scan' ? isExpected(shown.barcodes, code) : null,
    receivedAt: toIso(now),
  };
  return storeOnce(row, {
    insert: trx.insertInto('stopEvents'),
    stored: trx.selectFrom('stopEvents'),
    about: 'stopId',
  });
}

/** The time of the check-in that came before an outcome, where the stop does not hold it. */
async function checkInTimeOf(trx, { stop, event }) {
  const checkIn = await trx
    .selectFrom('stopEvents')
    .select('at')
    .where((eb) =>
      eb.and({ stopId: stop.id, userId: event.driverId, type: 'checkin', attempt: attemptOf(stop, event) }),
    )
    .where('at', '<=', event.at)
    .orderBy('at', 'desc')
    .executeTakeFirst();
  return checkIn?.at ?? event.at;
}

async function requireNoOtherCheckIn(trx, { stop, event }, now) {
  const others = trx.selectFrom('stops').selectAll().where('routeId', '=', stop.routeId).where('id', '<>', stop.id);
  const current = checkedInStop(await others.where('status', '=', 'CheckedIn').execute());
  if (current && !event.afterRestore) throw alreadyCheckedIn(current.id);
  // The phone had seen the other stop reopened, and the backup had not.
  if (current) await takeBackCheckIn(trx, current, now);
}

async function applyVisit(trx, facts, changes, now) {
  const { stop, route, order, event, own, shown, shownRoute } = facts;
  // Another van's driver can only withdraw their check-in, and the stop is then its own van's to serve.
  if (!own && isMistake(changes)) return stop.status === 'CheckedIn' && reopen(trx, stop, { now });
  if (own && event.type === 'checkin') await requireNoOtherCheckIn(trx, facts, now);
  const isVisit = !isMistake(changes);
  const stops = await beginVisit(trx, stop, order, {
    ...changes,
    vehicleId: shownRoute.vehicleId,
    elsewhere: isElsewhere({ ...stop, ...changes }, route.driverId),
    shownOrder: isVisit || stop.removed || stop.formerWindow ? recordOf(shown) : null,
    removed: stop.removed ?? (stop.formerWindow && !isVisit ? 'postponed' : null),
    flag: isVisit && !isSamePlace(shown, order) && 'old_address',
  });
  // An outcome sent long after the fact is about to be followed by its own check-out, so the clock is not consulted.
  await recordForgottenCheckOuts(trx, stops, -Infinity);
}

/** A real outcome that does not stand was still a visit, unless the stop has it already. */
async function keepAsEarlier(trx, { stop, event, shown, shownRoute: { vehicleId } }) {
  const visit = { ...visitFrom(event, event.checkInAt), attempt: attemptOf(stop, event), vehicleId, officeNote: null };
  const isSame = (other) => ['attempt', 'driverId', 'status'].every((field) => other[field] === visit[field]);
  if (!hasOutcome(visit) || [stop, ...stop.earlierVisits].filter(hasOutcome).some(isSame)) return;
  await setStop(trx, stop.id, { earlierVisits: withEarlierVisit(stop, visit, shown) });
}

/** Gives the `said` of the route that the phone showed, or null when that is no longer this driver's. */
async function hear(trx, { stop, shownRoute, event }, changes, now) {
  // An outcome whose check-in has not arrived stands for both.
  const isAlone = changes?.status && stop.status === 'Pending' && event.checkInAt === event.at;
  const arrived = event.type === 'checkin' || isAlone;
  if (arrived) await collectLeftBehind(trx, shownRoute, event.at);
  if (shownRoute.driverId !== event.driverId) {
    // The van has left, whoever drives it now.
    const starts = arrived && !shownRoute.startedAt && isWithinDay(shownRoute, event.at);
    if (starts) await setRoute(trx, shownRoute.id, { startedAt: event.at });
    return null;
  }
  const heard = arrived ? { event: { ...event, type: 'checkin', stopId: stop.id }, starts: true } : {};
  return hearDriver(trx, shownRoute, { ...heard, now });
}

async function apply(trx, facts, now) {
  const { stop, route, event, own } = facts;
  if (event.type === 'outcome') event.checkInAt = await checkInTimeOf(trx, facts);
  const changes = isOvertaken(stop, event) ? null : changesFrom(stop, event);
  const said = await hear(trx, facts, changes, now);
  if (changes?.status) await applyVisit(trx, facts, changes, now);
  else if (changes) await setStop(trx, stop.id, { ...changes, revision: stop.revision + 1 });
  else if (event.type === 'outcome') await keepAsEarlier(trx, facts);
  // The route's own driver did not do this, so their phone has to be told.
  if (changes && !own) resendRoute(trx, route.id);
  return said;
}

/** A driver reads nothing newer of an order that has left them, nor of its stop once their day is over. */
function asDriverMayRead(stop, { order, event, own, copy, dayEndsAt }, now) {
  const present = withOrder(stop, order);
  if (own || !copy || (stop.driverId === event.driverId && !isMistake(stop))) return present;
  if (now <= dayEndsAt) return { ...present, order: copy.stop.order, promise: copy.stop.promise };
  // Their check-in was taken back, and their phone must not be left at that door.
  return { ...copy.stop, ...(copy.stop.status === 'CheckedIn' && UNTOUCHED), revision: stop.revision };
}

/** Gives the `stop` as it now is, its route's `said`, and whether the stop had changed since the driver last saw it. */
export const recordStopEvent = ({ record }, driver, stopId, input) =>
  record.change(driver.orgId, async (trx, now) => {
    const event = { ...input, driverId: driver.id };
    const stop = await stopDispatchedTo(trx, driver.id, stopId);
    if (!stop) throw refusal.notFound('stop');
    const facts = await factsOf(trx, stop, event, now);
    const { route, own, shownRoute, dayEndsAt } = facts;
    const saidBefore = shownRoute.driverId === driver.id ? shownRoute.said : null;
    if (!(await storeEvent(trx, facts, now))) {
      return { stop: asDriverMayRead(stop, facts, now), said: saidBefore, own, collided: false };
    }

    const endsOwnVisit = event.type === 'checkout' && stop.driverId === driver.id;
    const isAfterDay = facts.hasLeft && Date.parse(event.at) > dayEndsAt && !endsOwnVisit;
    const flags = isAfterDay ? ['after_day'] : collisions(facts);
    if (flags.length > 0) facts.stop = await setStop(trx, stop.id, { flags: withFlags(stop, ...flags) });
    const said = isAfterDay ? saidBefore : await apply(trx, facts, now);
    // An outcome that comes too late to count still ends its own check-in.
    const isAtDoor = stop.status === 'CheckedIn' && stop.driverId === driver.id;
    if (isAfterDay && isAtDoor && event.type === 'outcome') await reopen(trx, facts.stop, { now });
    touchRoute(trx, route.id);
    return {
      stop: asDriverMayRead(await findOwned(trx, 'stops', driver.orgId, stopId), facts, now),
      said,
      own,
      collided: flags.length > 0 || predatesReopen(stop, event) || event.routeVersion < stop.changedVersion,
    };
  });
