import { useShallow } from 'zustand/react/shallow';
import { useRoutes } from '../../store';

function placeOf({ route, otherRoutes }, stopId) {
  for (const { stops } of route ? [route, ...otherRoutes] : otherRoutes) {
    const index = stops.findIndex((stop) => stop.id === stopId);
    if (index >= 0) return { number: index + 1, total: stops.length };
  }
  return { number: null, total: null };
}

/** A stop's `number` on its route, and that route's `total`. */
export const useStopPlace = (stopId) => useRoutes(useShallow((routes) => placeOf(routes, stopId)));
