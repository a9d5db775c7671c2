// The office's own record of an outcome, for a phone that is dead or lost. A driver's later report replaces it.
import { dueAt } from '@route-manager/core/said';
import { stateOf, visitFrom } from '@route-manager/core/stop-state';
import { MINUTE, toIso } from '@route-manager/core/time';
import { findOwned } from '../db/owned.js';
import { orderCancelled } from '../orders/refusals.js';
import { refusal } from '../util/errors.js';
import { recordOf } from './copies.js';
import { changeEach } from './order-batches.js';
import { findRoute } from './queries.js';
import { hasNewDate, hasOutcomeAlready, notDispatched } from './refusals.js';
import { addPlannerEvent, beginVisit } from './visits.js';
import { reviseRoute } from './writes.js';

const badTime = (message) => refusal.invalid([{ field: 'at', message }]);

function requireRecordable(stop, route, order, { status, at }) {
  const state = stateOf(stop);
  if (!route.dispatchedAt) throw notDispatched();
  if (state === 'delivered' || (state === 'missed' && status !== 'Completed')) throw hasOutcomeAlready(stop.status);
  if (order.cancelledAt) throw orderCancelled();
  if (stop.formerWindow) throw hasNewDate();
  if (Date.parse(at) < Math.min(dueAt(route), Date.parse(route.dispatchedAt)))
    throw badTime("is before its route's day");
}

async function recordOne(trx, planner, stopId, input, now) {
  const { status, note } = input;
  const reason = status === 'Rescheduled' ? (input.reason ?? 'other') : null;
  const stop = await findOwned(trx, 'stops', planner.orgId, stopId);
  // A second tap, or a retry after a lost reply, changes nothing. Any other account of it is refused, not dropped.
  const isSame = stop.status === status && stop.rescheduleReason === reason && stop.officeNote === note;
  if (stop.recordedBy === planner.id && isSame) return;
  const route = await findRoute(trx, stop.routeId);
  const order = await findOwned(trx, 'orders', planner.orgId, stop.orderId);
  const at = toIso(Math.min(now, input.at ? Date.parse(input.at) : now));
  requireRecordable(stop, route, order, { status, at });

  const isAtDoor = stop.status === 'CheckedIn';
  const visit = visitFrom({ status, reason, note, at }, isAtDoor ? stop.checkInAt : at);
  await beginVisit(trx, stop, order, {
    ...visit,
    checkOutAt: visit.outcomeAt,
    checkOutAssumed: true,
    recordedBy: planner.id,
    officeNote: note,
    vehicleId: isAtDoor ? stop.vehicleId : route.vehicleId,
    shownOrder: isAtDoor ? stop.shownOrder : recordOf(order),
    flag: isAtDoor && stop.flags.includes('old_address') && 'old_address',
  });
  const event = { stopId, userId: planner.id, type: 'outcome', attempt: stop.attempt, status, reason, note };
  await addPlannerEvent(trx, { ...event, at: visit.outcomeAt }, now);
  reviseRoute(trx, route.id, [stopId]);
}

// A browser's clock may be a little ahead of the server's.
function requirePast({ at }, now) {
  if (Date.parse(at) > now + MINUTE) throw badTime('is in the future');
}

export async function recordOfficeOutcome({ record, now }, planner, stopId, input) {
  requirePast(input, now());
  await record.change(planner.orgId, (trx, at) => recordOne(trx, planner, stopId, input, at));
}

export async function recordOfficeOutcomes(services, planner, { stopIds, ...input }) {
  requirePast(input, services.now());
  return changeEach(services, planner.orgId, stopIds, (trx, id, now) => recordOne(trx, planner, id, input, now));
}
