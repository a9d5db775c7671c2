// The slot that a customer is promised. Instants are epoch milliseconds.
import { HOUR, MINUTE } from './time.js';

const QUARTER = 15 * MINUTE;

/**
 * `{ start, end }` for a timeline's stop, or null when it is expected after its window. `offsetMin` is the org's UTC
 * offset, since a slot begins and ends on its clock's quarter hours.
 */
export function promiseFor({ stop, etaAt, from, to }, { offsetMin }) {
  const [opensAt, closesAt] = [stop.order.windowStart, stop.order.windowEnd].map(Date.parse);
  if (etaAt > closesAt) return null;
  const offset = offsetMin * MINUTE;
  const onQuarter = (round, at) => round((at + offset) / QUARTER) * QUARTER - offset;
  const spare = Math.max(0, HOUR - (to - from)) / 2;
  const start = Math.max(
    opensAt,
    Math.min(onQuarter(Math.floor, from - spare), onQuarter(Math.floor, closesAt - HOUR)),
  );
  const end = Math.min(closesAt, Math.max(onQuarter(Math.ceil, to), onQuarter(Math.ceil, start + HOUR)));
  return { start, end };
}
