// What has become of a delivery, as its customer should understand it. The page and the update emails both go by this.
import { isHeldOver, isOffDuty } from '@route-manager/core/standing';
import { isMistake } from '@route-manager/core/stop-state';
import { windowOf } from '../orders/queries.js';

/** The window of an order that is now to come after this stop's route, or null. */
export function newWindowOf(route, stop, now) {
  if (stop.order.needsNewDate || stop.order.cancelledAt) return null;
  if (stop.formerWindow) return windowOf(stop.currentOrder);
  const isAfterShift = stop.status === 'Pending' && stop.order.windowStart > route.shiftEndAt;
  const isLeftOut = isAfterShift && (stop.removed || isHeldOver(route, stop, now) || isOffDuty(route, { now }));
  return isLeftOut ? windowOf(stop.order) : null;
}

/** 'delivered', 'cancelled', 'missed', or null while the customer should expect it, on this route or at a new date. */
export function endingOf(route, stop, now) {
  if (stop.status === 'Completed' || stop.flags.includes('already_delivered')) return 'delivered';
  if (stop.removed === 'cancelled' || stop.order.cancelledAt) return 'cancelled';
  if (newWindowOf(route, stop, now)) return null;
  if (stop.formerWindow) return 'missed';
  // Until the driver is off duty, the planner may yet reopen it.
  if (isMistake(stop)) return stop.removed || isOffDuty(route, { now }) ? 'missed' : null;
  if (stop.status === 'CheckedIn') return null;
  return stop.status === 'Rescheduled' || stop.removed || stop.order.needsNewDate ? 'missed' : null;
}

/** `{ delivered, ordered }` for a stop that was Completed in part, or null. */
export function itemsOf({ missing, order }) {
  const ordered = Math.max(order.barcodes.length, missing.length);
  return missing.length > 0 ? { delivered: ordered - missing.length, ordered } : null;
}

/** A van that gets no further puts its promises back twice. After that its customers are given none until it does. */
export const isStalled = (promiseBasis) => promiseBasis?.slips > 2;

// After a check-in by mistake there is no forecast to renew the promise from, so it can only run out.
const hasRunOut = (stop, now) => isMistake(stop) && now > Date.parse(stop.promise?.end ?? stop.order.windowEnd);

/** The facts that an email must not be left wrong about. */
export function fateOf(route, stop, { now, phase }) {
  const newWindow = newWindowOf(route, stop, now);
  return {
    ending: endingOf(route, stop, now),
    address: stop.order.address,
    window: newWindow ?? windowOf(stop.order),
    promise: newWindow ? null : stop.promise,
    expectedAt: newWindow ? null : (stop.promiseBasis?.etaAt ?? null),
    stalled: !newWindow && (isStalled(stop.promiseBasis) || hasRunOut(stop, now)),
    overdue: !newWindow && phase === 'over',
    leftWith: stop.handover?.to ?? null,
    inPart: stop.missing.length > 0,
  };
}
