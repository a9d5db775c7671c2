// The facts of a delivery that its customer's emails must stay true to. Each email that is sent stores them as `told`.
import { orderStateOf, stateOf } from '@route-manager/core/stop-state';
import { windowOf } from '../orders/queries.js';

const ENDINGS = { delivered: 'delivered', cancelled: 'cancelled', needs_date: 'missed' };

/** 'delivered', 'cancelled', 'missed', or null while the customer should expect it, on this stop or a later one. */
export function endingOf(stop) {
  const ending = ENDINGS[orderStateOf(stop)] ?? null;
  // A driver who is at the door when the day is closed may yet deliver.
  return ending === 'missed' && stateOf(stop) === 'at_door' ? null : ending;
}

/** A van that gets no further puts its promises back twice. After that its customers are given none until it does. */
export const isStalled = (promiseBasis) => promiseBasis?.slips > 2;

// After a check-in by mistake there is no forecast to renew the promise from, so it can only run out.
const hasRunOut = (stop, now) =>
  stateOf(stop) === 'owed' && now > Date.parse(stop.promise?.end ?? stop.order.windowEnd);

export function summaryOf(stop, { now, phase }) {
  const { order, currentOrder, promise, promiseBasis, handover, missing } = stop;
  const ending = endingOf(stop);
  const { address } = currentOrder;
  if (orderStateOf(stop) === 'moved') return { ending, address, window: windowOf(currentOrder), moved: true };
  const wasLeftUnusually = handover && !['customer', 'someone_else'].includes(handover.to);
  return {
    ending,
    address,
    window: windowOf(ending === 'delivered' ? order : currentOrder),
    promise,
    expectedAt: promiseBasis?.etaAt,
    stalled: isStalled(promiseBasis) || hasRunOut(stop, now),
    overdue: phase === 'over',
    atEarlierAddress: stateOf(stop) === 'at_door' && order.address !== address,
    // Only a delivery that the customer may not know all about is emailed.
    unusual: wasLeftUnusually || missing.length > 0 || order.address !== address,
  };
}
