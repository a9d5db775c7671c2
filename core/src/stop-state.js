// What a stop is, and how a driver's events change it. The server applies them to its rows, and the phone applies its
// unsent ones to the last copy that it heard, so both arrive at the same stop.
import { STOPPED_MS } from './policy.js';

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
  vehicleId: null,
  recordedBy: null,
};

export const STOP_STATES = ['ahead', 'at_door', 'owed', 'delivered', 'missed', 'not_attempted', 'moved', 'cancelled'];
export const ORDER_STATES = ['coming', 'delivered', 'cancelled', 'needs_date', 'moved'];

export const MISTAKE = 'checked_in_by_mistake';

// Where two reports disagree, the higher one stands.
const RANK = { Pending: 0, CheckedIn: 1, Rescheduled: 2, Completed: 3 };

const isClosed = (stop) => stop.status === 'Completed' || stop.status === 'Rescheduled';
export const isMistake = (stop) => stop.status === 'Rescheduled' && stop.rescheduleReason === MISTAKE;

/**
 * What the stop's van did, or is to do. Only a Reopen or a better report changes a visit's state.
 *
 *   ahead          on its route, and not begun
 *   at_door        checked in
 *   owed           checked in by mistake, which is no visit. It waits for the planner's Reopen
 *   delivered, missed
 *   not_attempted  taken off its route with no visit, when the day was closed
 *   moved          no visit, and its order has gone to another date or stop
 *   cancelled      no visit, and its order is not to be delivered
 */
export function stateOf(stop) {
  if (stop.status === 'Completed') return 'delivered';
  if (stop.status === 'CheckedIn') return 'at_door';
  if (stop.status === 'Rescheduled' && !isMistake(stop)) return 'missed';
  if (stop.removed === 'cancelled') return 'cancelled';
  if (stop.formerWindow) return 'moved';
  if (stop.removed) return 'not_attempted';
  return stop.status === 'Pending' ? 'ahead' : 'owed';
}

/** What has become of the stop's order: `coming` on this stop, `moved` to a later one, or else as named. */
export function orderStateOf(stop) {
  const state = stateOf(stop);
  if (state === 'delivered' || stop.flags?.includes('already_delivered')) return 'delivered';
  if (stop.removed === 'cancelled' || stop.order.cancelledAt) return 'cancelled';
  if (stop.formerWindow) return stop.order.needsNewDate ? 'needs_date' : 'moved';
  // The planner may give an owed stop's order a new date, but until then its customer should expect it.
  if (state === 'owed') return 'coming';
  return stop.order.needsNewDate || stop.removed || state === 'missed' ? 'needs_date' : 'coming';
}

export const hasItsReason = (outcome) => outcome.status === 'Completed' || Boolean(outcome.reason);

export const isAhead = (stop) => stateOf(stop) === 'ahead';
export const isOpen = (stop) => ['ahead', 'at_door', 'owed'].includes(stateOf(stop));
export const hasOutcome = (stop) => isClosed(stop) && !isMistake(stop);
export const awaitsCheckOut = (stop) => isClosed(stop) && !stop.checkOutAt && !stop.elsewhere;

/** A stop that the planner removed leaves its route's list, unless work on it had begun. */
export const isOnRoute = (stop) => !stop.removed || stop.status !== 'Pending';

/** True when this route's own van has been to the stop. What the office records says nothing of where a van went. */
export const isDriven = (stop) => stop.status !== 'Pending' && !isMistake(stop) && !stop.elsewhere && !stop.recordedBy;

/** True once no stop is open, and the driver has checked out of the last. */
export const isRouteFinished = (stops) => !stops.some((stop) => isOpen(stop) || awaitsCheckOut(stop));

/** The stop, if it has an outcome, or else the miss that was reopened, if any. A delivery that was reopened never happened. */
export const lastVisitOf = (stop) =>
  hasOutcome(stop) ? stop : (stop.earlierVisits.findLast(({ status }) => status === 'Rescheduled') ?? null);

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
 * True for a late report that is older than what another driver or the office has put on the stop. Only the server asks
 * this: a phone goes on showing its own driver's visit. A delivery is never overtaken.
 */
export function isOvertaken(stop, event) {
  const byOffice = stop.recordedBy && (stop.status === 'Completed' || event.type === 'checkin');
  const isOlder = event.at < (stop.outcomeAt ?? stop.checkInAt);
  return Boolean(byOffice || byAnotherDriver(stop, event)) && event.status !== 'Completed' && isOlder;
}

/** The fields of a stop that has the outcome `event`. */
export function visitFrom(event, checkInAt) {
  const rescheduled = event.status === 'Rescheduled';
  return {
    ...UNTOUCHED,
    status: event.status,
    checkInAt,
    outcomeAt: notBefore(event.at, checkInAt),
    rescheduleReason: rescheduled ? event.reason : null,
    rescheduleNote: rescheduled ? event.note || null : null,
    handover: rescheduled ? null : (event.handover ?? null),
    missing: rescheduled ? [] : (event.missing ?? []),
    distanceM: event.reason === MISTAKE ? null : (event.distanceM ?? null),
    proofIds: event.proofIds ?? [],
    driverId: event.driverId ?? null,
  };
}

const CHANGES = {
  checkin(stop, event) {
    if (predatesReopen(stop, event)) return null;
    // A driver who is standing at the door may yet deliver what another driver or the office gave up on.
    const takesOver = stop.status !== 'Completed' && (stop.recordedBy || byAnotherDriver(stop, event));
    if (stop.status !== 'Pending' && !takesOver) return null;
    return { ...UNTOUCHED, status: 'CheckedIn', checkInAt: event.at, driverId: event.driverId ?? null };
  },

  outcome(stop, event) {
    const replacesMistake = isMistake(stop) && event.reason !== MISTAKE;
    if (RANK[event.status] <= RANK[stop.status] && !replacesMistake && !stop.recordedBy) return null;
    // A mistake only withdraws its own check-in.
    const isGone = (stop.reopenedAt && stop.status === 'Pending') || predatesReopen(stop, event);
    if (event.reason === MISTAKE && (isGone || byAnotherDriver(stop, event))) return null;
    // A reopen stands against what the planner had seen, but not against news: a better outcome, or a later one.
    const wasSeen = RANK[event.status] <= RANK[stop.reopenedFrom] && event.at <= stop.reopenedAt;
    if (predatesReopen(stop, event) && wasSeen) return null;
    const sameVisit = stop.status === 'CheckedIn' && !byAnotherDriver(stop, event);
    return visitFrom(event, sameVisit ? stop.checkInAt : (event.checkInAt ?? event.at));
  },

  checkout(stop, event) {
    if (!isClosed(stop) || stop.recordedBy || byAnotherDriver(stop, event)) return null;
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
  const own = stops.filter((stop) => !stop.elsewhere && !stop.recordedBy);
  const atAnotherStop = Boolean(checkedInStop(own));
  const noneLeft = own.every(isClosed);
  const movedOn = (stop) => atAnotherStop || own.some((other) => other !== stop && other.checkInAt > stop.checkInAt);
  return waiting
    .filter((stop) => movedOn(stop) || (noneLeft && now - Date.parse(stop.outcomeAt) >= STOPPED_MS))
    .map((stop) => ({ id: stop.id, checkOutAt: stop.outcomeAt, checkOutAssumed: true }));
}
