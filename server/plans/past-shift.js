import { straightLineLeg } from '@route-manager/core/geo';
import { MINUTE, SECOND } from '@route-manager/core/time';

// No road is taken to be this much slower than the straight line, which spares the router most of a route's stops.
const longestMs = (from, to) => 4 * straightLineLeg(from, to).seconds * SECOND + 15 * MINUTE;

/** The ids of the stops ahead from which the van would not be back by `shiftEnd`, going by its timeline. */
export async function stopsPastShift(maps, { route: { depot }, timeline }, shiftEnd) {
  const doubtful = timeline.items.filter((item) => item.stop && item.leaveAt + longestMs(item, depot) > shiftEnd);
  if (doubtful.length === 0) return [];
  const legs = await maps.legs(doubtful.map(({ lat, lng }) => [{ lat, lng }, depot]));
  return doubtful.filter(({ leaveAt }, i) => leaveAt + legs[i].seconds * SECOND > shiftEnd).map(({ id }) => id);
}
