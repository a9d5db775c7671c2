// What came of a day's work, read alike by Plan, Live and the results file.
import { lastActionAt } from './stop-state.js';
import { MINUTE } from './time.js';

/** A stop is late when its service starts after its window ends. */
export const lateMsOf = (startsAt, order) => Math.max(0, Date.parse(startsAt) - Date.parse(order.windowEnd));

/** Null for a stop that was not delivered. */
export const wasOnTime = ({ status, checkInAt, order }) =>
  status === 'Completed' ? lateMsOf(checkInAt, order) === 0 : null;

/**
 * A route's `minutes` from its start to the last thing done at a stop, and how many were `delivered` and `onTime`. Null
 * if its van served no stop. The times are the driver's own: `finishedAt` is only when the server heard.
 */
export function resultsOf({ startedAt, stops }) {
  const served = stops.filter((stop) => stop.checkInAt && !stop.elsewhere);
  if (served.length === 0) return null;
  const starts = [startedAt, ...served.map((stop) => stop.checkInAt)].filter(Boolean).map(Date.parse);
  const ends = served.map(lastActionAt).map(Date.parse);
  return {
    minutes: (Math.max(...ends) - Math.min(...starts)) / MINUTE,
    delivered: served.filter((stop) => stop.status === 'Completed').length,
    onTime: served.filter(wasOnTime).length,
  };
}
