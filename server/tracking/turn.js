// Whose turn it is on a route: who is told that the van is coming, and who may watch it.
import { isHeldOver } from '@route-manager/core/eta';
import { isOnRoute, UNTOUCHED } from '@route-manager/core/stop-state';
import { isOutOfSequence, upcomingStops, visitedStops } from '@route-manager/core/upcoming';

const isPending = (stop) => stop.status === 'Pending';

/**
 * `next` is the one Pending stop that is at most one stop away. There is none from an out-of-sequence check-in until the
 * check-in after it, since the driver may go on from there or turn back. `told` are the stops that are due their second
 * email: the first in the upcoming order, and the one that follows the last visited.
 */
export function whoseTurn(route, now) {
  if (!route.startedAt) return { next: null, told: [] };
  const stops = route.stops.filter((stop) => isOnRoute(stop) && !isHeldOver(route, stop, now));
  const first = upcomingStops(stops).find(isPending) ?? null;
  const last = visitedStops(stops).at(-1);
  const following = last && stops.find((stop) => isPending(stop) && stop.seq > last.seq);
  const beforeLastVisit = stops.map((stop) => (stop === last ? { ...stop, ...UNTOUCHED } : stop));
  const pathIsUnknown = last && isOutOfSequence(beforeLastVisit, last.id);
  return { next: pathIsUnknown ? null : first, told: [...new Set([first, following])].filter(Boolean) };
}
