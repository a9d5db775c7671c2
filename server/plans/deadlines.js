// When a plan wants each stop's service to have begun: at the latest, and with a margin to spare.
import { arrivalSpread } from '@route-manager/core/learned';
import { MINUTE, SECOND } from '@route-manager/core/time';
import { GOALS } from '../optimizer/cost.js';

/** The margin is how late one van in ten is, this far into its day. */
const TYPICAL = { workSec: 3 * 60 * 60, stopsAhead: 24 };
/** A van that may leave later would otherwise be planned to arrive in a window's last second. */
const LEAST_WHEN_LEAVING_LATER_MS = 15 * MINUTE;
const MOST_OF_WINDOW = 1 / 3;

/** With no history and the default goal it is 0, which leaves the plain formula. */
export function marginMsOf({ model, goal }) {
  const learnedMs = model.legs ? arrivalSpread(model, TYPICAL).lateSec * SECOND : 0;
  return Math.max(learnedMs, GOALS[goal].waitWeight > 0 ? LEAST_WHEN_LEAVING_LATER_MS : 0);
}

/** `{ closes, aims }`, on whole seconds. A promise takes the window's place, unless the window has since left it behind. */
export function deadlineOf({ order, promise }, marginMs) {
  const [opens, ends] = [order.windowStart, order.windowEnd].map(Date.parse);
  const [from, until] = [promise?.start, promise?.end].map(Date.parse);
  const [start, end] = until > opens && until <= ends ? [from, until] : [opens, ends];
  const closes = Math.floor(end / SECOND) * SECOND;
  return { closes, aims: closes - Math.floor(Math.min(marginMs, MOST_OF_WINDOW * (end - start)) / SECOND) * SECOND };
}
