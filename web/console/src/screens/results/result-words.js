import { resultsOf } from '@route-manager/core/results';
import { formatMinutes } from '../../utils/format.js';

/** "6 h 12 min worked · 95% on time" for a route of Live that is finished or whose day is over, and otherwise null. */
export function resultWords(route) {
  const results = (route.finishedAt || route.phase === 'over') && resultsOf(route);
  if (!results) return null;
  const { minutes, delivered, onTime } = results;
  // Rounded down, so that 100% means every one.
  const share = delivered > 0 ? `${Math.floor((100 * onTime) / delivered)}% on time` : 'none delivered';
  return `${formatMinutes(minutes)} worked · ${share}`;
}
