// The forecasts that customers were really given, with every change of order, replan, break and jam in them. A route's
// first forecast is kept, and then its first in each quarter of an hour.
import { missesAt } from '@route-manager/core/learned-spread';
import { MINUTE } from '@route-manager/core/time';
import { pick } from '../util/collections.js';
import { wasTimedAtTheDoor } from '../timelines/rounds.js';

const PERIOD_MS = 15 * MINUTE;

/** One forecast is kept for each period. Null when there is nothing to forecast. */
export function periodOf({ phase, started, calls, now }) {
  if (phase === 'over' || calls.length === 0) return null;
  return started ? Math.floor(now / PERIOD_MS) : 0;
}

/**
 * `middle` is the median miss that the model had allowed for, or null for the plain formula. Before the van sets off, a
 * forecast is what slots are cut from, and keeps each `window`.
 */
export function forecastOf({ timeline, model }) {
  const items = timeline.items.filter(({ stop }) => stop);
  const stops = items.map(({ id, stop, earliestAt, etaAt, from, to, uncertainty }) => {
    const middle = model.legs ? missesAt(model, uncertainty.horizon).middle : null;
    const forSlot = !timeline.started && { earliestAt, window: pick(stop.order, ['windowStart', 'windowEnd']) };
    return { id, etaAt, from, to, uncertainty, middle, ...forSlot };
  });
  return { at: timeline.now, stops };
}

/** Each stop of a round's `forecasts`, with the real arrival. One for a stop that had been made already is left out. */
export function outcomesOf(round) {
  const timed = round.stops.filter((_, index) => wasTimedAtTheDoor(round, index));
  const arrivals = new Map(timed.map(({ id, arrivedAt }) => [id, arrivedAt]));
  return round.forecasts.flatMap(({ at, stops }) =>
    stops
      .map((stop, i) => ({ ...stop, stopsAhead: i + 1, arrivedAt: arrivals.get(stop.id) }))
      .filter(({ arrivedAt }) => arrivedAt >= at),
  );
}
