// What came of a day's work, in the words that the console and the results file share.
import { isAhead, isMistake, lastActionAt, lastVisitOf, orderStateOf, stateOf } from './stop-state.js';
import { MINUTE } from './time.js';

/** The word for each result of a stop, and for the two that only an order can be in. */
export const STATE_WORDS = {
  unplanned: 'Not planned',
  ahead: 'Pending',
  at_door: 'Checked in',
  owed: 'Checked in by mistake',
  delivered: 'Completed',
  missed: 'Rescheduled',
  needs_date: 'Needs new date',
  not_attempted: 'Not attempted',
  cancelled: 'Cancelled',
};

/** The states that an order shows in a list. */
export const LISTED_STATES = ['unplanned', 'ahead', 'at_door', 'owed', 'delivered', 'needs_date'];

/** False once the stop's order has been given a new date. Such a stop can no longer be changed. */
export const isLatestAttempt = (stop) => !stop.formerWindow;

// A day's end leaves its unvisited stops on their route, with their orders in need of a new date.
const isGivenUp = (stop) =>
  ['not_attempted', 'moved'].includes(stateOf(stop)) || (isAhead(stop) && orderStateOf(stop) === 'needs_date');

/** What a stop's result is read from: the stop itself, or the miss that was reopened and then not tried again. */
export const resultVisitOf = (stop) => (isGivenUp(stop) && lastVisitOf(stop)) || stop;

/** The state that a planner reads. A stop that will get no further visit is `missed` if it had one, else `not_attempted`. */
export function resultOf(stop) {
  if (!isGivenUp(stop)) return stateOf(stop);
  // A simulation's stops have no visits.
  return stop.earlierVisits && lastVisitOf(stop) ? 'missed' : 'not_attempted';
}

export const statesOf = (stop) => ({ state: stateOf(stop), orderState: orderStateOf(stop), result: resultOf(stop) });

export const outcomeWords = (visit) => (visit.missing.length > 0 ? 'Completed in part' : STATE_WORDS[resultOf(visit)]);

/** When the driver came to the door. The office's record does not say, and a check-in by mistake was no visit. */
export const arrivalOf = (visit) => (visit.recordedBy || isMistake(visit) ? null : visit.checkInAt);

/** A stop is late when its service starts after its window ends. */
export const lateMsOf = (startsAt, order) => Math.max(0, Date.parse(startsAt) - Date.parse(order.windowEnd));

/** Null unless a driver delivered it. */
export const wasOnTime = (visit) =>
  stateOf(visit) === 'delivered' && arrivalOf(visit) ? lateMsOf(visit.checkInAt, visit.order) === 0 : null;

/**
 * Each driver's work in a route's van, the earliest first: their `minutes` up to the last thing that they did at a stop,
 * and how many stops they `delivered` and how many `onTime`. The times are the driver's own: `finishedAt` is only when
 * the server heard.
 */
export function resultsOf({ startedAt, vehicleId, stops }) {
  const visits = stops
    .flatMap((stop) => [...stop.earlierVisits, stop])
    .filter((visit) => visit.vehicleId === vehicleId && arrivalOf(visit))
    .sort((a, b) => Date.parse(a.checkInAt) - Date.parse(b.checkInAt));
  return [...new Set(visits.map((visit) => visit.driverId))].map((driverId, i) => {
    const own = visits.filter((visit) => visit.driverId === driverId);
    const starts = [i === 0 && startedAt, own[0].checkInAt].filter(Boolean).map(Date.parse);
    // A delivery that was reopened took its time, but is no delivery.
    const delivered = stops.filter((stop) => own.includes(stop) && stateOf(stop) === 'delivered');
    return {
      driverId,
      minutes: (Math.max(...own.map(lastActionAt).map(Date.parse)) - Math.min(...starts)) / MINUTE,
      delivered: delivered.length,
      onTime: delivered.filter(wasOnTime).length,
    };
  });
}
