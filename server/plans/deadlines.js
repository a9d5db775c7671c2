// When a plan wants each stop's service to have begun: at the latest, and with a margin to spare.
import { MINUTE, SECOND } from '@route-manager/core/time';
import { GOALS } from '../optimizer/cost.js';

/** A learned time is a usual one, so about half of all arrivals come after it, and few more than this much. */
const LEARNED_MARGIN_MS = 40 * MINUTE;
/** A van that may leave later would otherwise be planned to arrive in a window's last second. */
const LEAVING_LATER_MARGIN_MS = 15 * MINUTE;
const MOST_OF_WINDOW = 1 / 3;

/** With no history and the default goal it is 0, which leaves the plain formula. */
export function marginMsOf({ model, goal }) {
  if (model.legs) return LEARNED_MARGIN_MS;
  return GOALS[goal].waitWeight > 0 ? LEAVING_LATER_MARGIN_MS : 0;
}

/** `{ closes, aims }`, on whole seconds. A promise takes the window's place, unless the window has since left it behind. */
export function deadlineOf({ order, promise }, marginMs) {
  const [opens, ends] = [order.windowStart, order.windowEnd].map(Date.parse);
  const [from, until] = [promise?.start, promise?.end].map(Date.parse);
  const [start, end] = until > opens && until <= ends ? [from, until] : [opens, ends];
  const closes = Math.floor(end / SECOND) * SECOND;
  return { closes, aims: closes - Math.floor(Math.min(marginMs, MOST_OF_WINDOW * (end - start)) / SECOND) * SECOND };
}
