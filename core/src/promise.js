// The slot that a customer is promised. Instants are epoch milliseconds.
import { HOUR, MINUTE } from './time.js';

const QUARTER = 15 * MINUTE;

/**
 * `{ start, end }` for a timeline's stop, or null when it is expected after its window. `offsetMin` is the org's UTC
 * offset, since a slot begins and ends on its clock's quarter hours.
 */
export function promiseFor({ stop, earliestAt, etaAt, from, to, slot }, { offsetMin }) {
  const [opensAt, closesAt] = [stop.order.windowStart, stop.order.windowEnd].map(Date.parse);
  if (etaAt > closesAt) return null;
  const offset = offsetMin * MINUTE;
  const onQuarter = (round, at) => round((at + offset) / QUARTER) * QUARTER - offset;

  // What history asks for is cut to the nearest quarter hours. With no history, the range is rounded outwards.
  const first = slot ? Math.max(opensAt, slot.from) : onQuarter(Math.floor, from);
  const last = slot ? Math.min(closesAt, slot.to) : onQuarter(Math.ceil, to);
  const width = Math.max(HOUR, Math.round((last - first) / QUARTER) * QUARTER);
  // A slot that is widened to an hour gains nothing from a time before the van could set off.
  const centred = Math.max(onQuarter(Math.round, (first + last - width) / 2), onQuarter(Math.floor, earliestAt));
  const holdingEta = Math.min(onQuarter(Math.floor, etaAt), Math.max(centred, onQuarter(Math.ceil, etaAt - width)));

  const start = Math.max(opensAt, Math.min(holdingEta, onQuarter(Math.floor, closesAt - HOUR)));
  return { start, end: Math.min(closesAt, Math.max(holdingEta + width, onQuarter(Math.ceil, start + HOUR))) };
}
