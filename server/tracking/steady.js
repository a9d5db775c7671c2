// Keeps the time that a customer sees steady. Times are `{ etaAt, from, to }` in epoch milliseconds.
import { MINUTE } from '@route-manager/core/time';

const ROUND_RANGES_FROM_MS = 20 * MINUTE;

/** A twentieth of the time still to wait, from one minute to three. */
const smallChangeMs = (waitMs) => Math.min(3 * MINUTE, Math.max(MINUTE, waitMs / 20));

/** The times to show: those `shown` already, unless the `fresh` ones differ by enough to matter. */
export function steadyTimes(shown, fresh, { now, windowStart, windowEnd }) {
  const { etaAt, from, to } = fresh;
  if (!shown) return { etaAt, from, to };
  const small = smallChangeMs(etaAt - now);
  const holds =
    Math.abs(etaAt - shown.etaAt) <= small &&
    Math.max(Math.abs(from - shown.from), Math.abs(to - shown.to)) <= 2 * small &&
    shown.etaAt >= Date.parse(windowStart) &&
    // A broken promise is never a small change.
    (etaAt <= Date.parse(windowEnd) || shown.etaAt > Date.parse(windowEnd));
  return holds ? shown : { etaAt, from, to };
}

/** Times as they are printed: none before `earliest`, and a range in round minutes that holds the ETA. */
export function printedTimes(times, earliest) {
  const etaAt = Math.max(times.etaAt, earliest);
  const step = times.to - times.from >= ROUND_RANGES_FROM_MS ? 5 * MINUTE : MINUTE;
  const round = (ms) => Math.round(ms / step) * step;
  return {
    etaAt,
    from: Math.min(etaAt, Math.max(round(times.from), earliest)),
    to: Math.max(round(times.to), etaAt + MINUTE),
  };
}
