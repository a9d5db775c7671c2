// A visit is a record: its outcome, who gave it in which van, and the order as they saw it. A stop holds its present visit
// in its own fields. One that is reopened or replaced by a better report goes to its `earlierVisits`, and never changes.
import { randomUUID } from 'node:crypto';
import { hasOutcome, isOnRoute, UNTOUCHED } from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { findOwned } from '../db/owned.js';
import { pick } from '../util/collections.js';
import { recordOf } from './copies.js';
import { followStatus } from './order-after-outcome.js';
import { stopRows } from './queries.js';
import { movedByPlanner, reviseStop, setStop, withFlags } from './writes.js';

const KEPT = [
  ...['attempt', 'status', 'checkInAt', 'outcomeAt', 'rescheduleReason', 'rescheduleNote', 'handover', 'missing'],
  ...['distanceM', 'proofIds', 'driverId', 'vehicleId', 'recordedBy', 'officeNote'],
];

/** The stop's earlier visits with `visit` among them, which has a stop's fields. */
export function withEarlierVisit(stop, visit, order) {
  const visits = [...stop.earlierVisits, { ...pick(visit, KEPT), order: visit.shownOrder ?? recordOf(order) }];
  return visits.sort((a, b) => Date.parse(a.outcomeAt) - Date.parse(b.outcomeAt));
}

/** The fields that clear a stop for its next visit. One that had left its route returns at its seq, if that is free. */
function cleared(stop, order, others) {
  const isTaken = !isOnRoute(stop) && others.some((other) => other.seq === stop.seq && isOnRoute(other));
  return {
    ...UNTOUCHED,
    officeNote: null,
    elsewhere: false,
    flags: stop.flags.filter((flag) => flag !== 'old_address'),
    earlierVisits: hasOutcome(stop) ? withEarlierVisit(stop, stop, order) : stop.earlierVisits,
    seq: isTaken ? others.at(-1).seq + 1 : stop.seq,
    revision: stop.revision + 1,
  };
}

const othersOn = async (trx, stop) => (await stopRows(trx, stop.routeId)).filter(({ id }) => id !== stop.id);

/** Gives the stop a check-in or an outcome. `visit` has the fields that it sets. Gives its route's stops as they now are. */
export async function beginVisit(trx, stop, order, { flag, ...visit }) {
  const others = await othersOn(trx, stop);
  const blank = cleared(stop, order, others);
  const changed = await setStop(trx, stop.id, { ...blank, ...visit, flags: withFlags(blank, flag) });
  await followStatus(trx, changed, order);
  return [...others, changed];
}

/** A planner's own entry in a stop's history. */
export const addPlannerEvent = (trx, event, now) =>
  trx
    .insertInto('stopEvents')
    .values({ id: randomUUID(), at: toIso(now), receivedAt: toIso(now), ...event })
    .execute();

/**
 * Puts a stop back to Pending as a new attempt. The old attempt keeps its events and proof. `by` is the planner who asked
 * for it, and only they bring back a stop that was taken off its route.
 */
export async function reopen(trx, stop, { now, by, flag }) {
  const order = await findOwned(trx, 'orders', stop.orgId, stop.orderId);
  const blank = cleared(stop, order, await othersOn(trx, stop));
  const removed = by && stop.removed !== 'cancelled' ? null : stop.removed;
  const attempt = stop.attempt + 1;
  const reopened = await reviseStop(trx, stop.id, {
    ...blank,
    attempt,
    removed,
    shownOrder: removed ? stop.shownOrder : null,
    flags: withFlags(blank, flag),
    reopenedAt: toIso(now),
    // The office's own word was no delivery, so a driver's is still news.
    reopenedFrom: stop.recordedBy ? 'Rescheduled' : stop.status,
  });
  await movedByPlanner(trx, stop.id);
  if (by) await addPlannerEvent(trx, { stopId: stop.id, userId: by.id, type: 'reopen', attempt }, now);
  await followStatus(trx, reopened, order);
}
