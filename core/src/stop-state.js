// How a driver's events change a stop. The server applies them to its rows, and the phone applies its unsent ones to
// the last state that it heard, so both arrive at the same stop.
import { MINUTE } from './time.js';

export const RESCHEDULE_REASONS = {
  nobody_home: 'Nobody home',
  no_access: 'No access',
  wrong_address: 'Wrong address',
  refused: 'Refused',
  damaged: 'Damaged',
  missing_parcel: 'Missing parcel',
  out_of_time: 'Out of time',
  checked_in_by_mistake: 'Checked in by mistake',
  other: 'Other',
};

/** Who or what a delivery was left with. */
export const HANDOVERS = {
  customer: 'The customer',
  someone_else: 'Someone else there',
  neighbour: 'A neighbour',
  reception: 'Reception',
  safe_place: 'A safe place',
};

export const FORGOTTEN_CHECKOUT_MS = 15 * MINUTE;

/** The fields of a stop that nobody has worked on. */
export const UNTOUCHED = {
  status: 'Pending',
  checkInAt: null,
  outcomeAt: null,
  checkOutAt: null,
  checkOutAssumed: false,
  rescheduleReason: null,
  rescheduleNote: null,
  handover: null,
  missing: [],
  distanceM: null,
  proofIds: [],
  driverId: null,
};

// Where two reports disagree, the higher one stands.
const RANK = { Pending: 0, CheckedIn: 1, Rescheduled: 2, Completed: 3 };

export const isClosed = (stop) => stop.status === 'Completed' || stop.status === 'Rescheduled';
export const isMistake = (stop) => stop.status === 'Rescheduled' && stop.rescheduleReason === 'checked_in_by_mistake';
/** Checked in by mistake, and waiting for the planner to reopen it. */
export const isStillOwed = (stop) => isMistake(stop) && !stop.removed && !stop.elsewhere;
export const awaitsCheckOut = (stop) => isClosed(stop) && !stop.checkOutAt && !stop.elsewhere;

/** A stop that the planner removed leaves its route, unless work on it had begun. */
export const isOnRoute = (stop) => !stop.removed || stop.status !== 'Pending';

/** On its route, and not begun. */
export const isWaiting = (stop) => stop.status === 'Pending' && !stop.removed;

/** The last thing that the driver did at a stop. */
export const lastActionAt = (stop) => stop.checkOutAt ?? stop.outcomeAt ?? stop.checkInAt;

/**
 * True when a stop's work was done in another van than the one that `driverId` drives. A visit that was over before its
 * route changed hands was made in this one.
 */
export const isElsewhere = (stop, driverId) =>
  Boolean(stop.driverId) && stop.driverId !== driverId && (stop.elsewhere || !stop.checkOutAt);

/** Where this route's van is. */
export const checkedInStop = (stops) => stops.find((stop) => stop.status === 'CheckedIn' && !stop.elsewhere);

/** True when the event was made before the planner last reopened the stop. */
export function predatesReopen(stop, event) {
  if (!stop.reopenedAt) return false;
  if (event.attempt != null) return event.attempt < stop.attempt;
  const hadSeenIt = event.routeVersion >= stop.changedVersion;
  return !hadSeenIt && event.at < stop.reopenedAt;
}

// A phone's clock can be set back between two taps; a stop's times still never run backwards.
const notBefore = (at, earlier) => (earlier && earlier > at ? earlier : at);
const byAnotherDriver = (stop, event) => Boolean(stop.driverId && event.driverId && stop.driverId !== event.driverId);

/**
 * True for a late report from another driver that is older than what the stop holds. Only the server asks this: a phone
 * goes on showing its own driver's visit. A delivery is never overtaken.
 */
export const isOvertaken = (stop, event) =>
  byAnotherDriver(stop, event) && event.status !== 'Completed' && event.at < (stop.outcomeAt ?? stop.checkInAt);

const CHANGES = {
  checkin(stop, event) {
    if (predatesReopen(stop, event)) return null;
    // A second driver standing at the door may yet deliver what the first did not.
    const takesOver = stop.status !== 'Completed' && byAnotherDriver(stop, event);
    if (stop.status !== 'Pending' && !takesOver) return null;
    return { ...UNTOUCHED, status: 'CheckedIn', checkInAt: event.at, driverId: event.driverId ?? null };
  },

  outcome(stop, event) {
    if (RANK[event.status] <= RANK[stop.status]) return null;
    // A mistake only withdraws its own check-in.
    const isGone = (stop.reopenedAt && stop.status === 'Pending') || predatesReopen(stop, event);
    if (event.reason === 'checked_in_by_mistake' && (isGone || byAnotherDriver(stop, event))) return null;
    // A reopen stands against what the planner had seen, but not against news such as a delivery made offline.
    if (predatesReopen(stop, event) && RANK[event.status] <= RANK[stop.reopenedFrom]) return null;
    const sameVisit = stop.status === 'CheckedIn' && !byAnotherDriver(stop, event);
    const rescheduled = event.status === 'Rescheduled';
    return {
      ...UNTOUCHED,
      status: event.status,
      checkInAt: sameVisit ? stop.checkInAt : event.at,
      outcomeAt: sameVisit ? notBefore(event.at, stop.checkInAt) : event.at,
      rescheduleReason: rescheduled ? event.reason : null,
      rescheduleNote: rescheduled ? event.note || null : null,
      handover: rescheduled ? null : (event.handover ?? null),
      missing: rescheduled ? [] : (event.missing ?? []),
      distanceM: event.reason === 'checked_in_by_mistake' ? null : (event.distanceM ?? null),
      proofIds: event.proofIds ?? [],
      driverId: event.driverId ?? null,
    };
  },

  checkout(stop, event) {
    if (!isClosed(stop) || byAnotherDriver(stop, event)) return null;
    if (stop.checkOutAt && !stop.checkOutAssumed) return null;
    if (predatesReopen(stop, event) && event.at < stop.outcomeAt) return null;
    return { checkOutAt: notBefore(event.at, stop.outcomeAt), checkOutAssumed: false };
  },

  discard: ({ proofIds }, { proofId }) =>
    proofIds.includes(proofId) ? { proofIds: proofIds.filter((id) => id !== proofId) } : null,

  scan: () => null,
  unscan: () => null,
};

/** The fields that `event` changes on `stop`, or null when it changes none. */
export const changesFrom = (stop, event) => CHANGES[event.type](stop, event);

/**
 * The check-outs that the driver forgot, as `{ id, checkOutAt, checkOutAssumed }`. Each takes its outcome's time, once
 * the driver has checked in elsewhere or, when no stop is left, 15 minutes after the outcome.
 */
export function forgottenCheckOuts(stops, now) {
  const waiting = stops.filter(awaitsCheckOut);
  if (waiting.length === 0) return [];
  const own = stops.filter((stop) => !stop.elsewhere);
  const atAnotherStop = Boolean(checkedInStop(own));
  const noneLeft = own.every(isClosed);
  const movedOn = (stop) => atAnotherStop || own.some((other) => other !== stop && other.checkInAt > stop.checkInAt);
  return waiting
    .filter((stop) => movedOn(stop) || (noneLeft && now - Date.parse(stop.outcomeAt) >= FORGOTTEN_CHECKOUT_MS))
    .map((stop) => ({ id: stop.id, checkOutAt: stop.outcomeAt, checkOutAssumed: true }));
}

/** True once every stop is closed, and checked out of unless another van served it. */
export const isRouteFinished = (stops) =>
  stops.every((stop) => isClosed(stop) && (stop.elsewhere || Boolean(stop.checkOutAt)));
