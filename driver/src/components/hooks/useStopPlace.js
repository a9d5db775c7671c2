import { useShallow } from 'zustand/react/shallow';
import { useRoutes } from '../../store';

function routeOf({ route, otherRoutes, places }, stopId) {
  const routeId = places.get(stopId)?.routeId;
  return [route, ...otherRoutes].find((each) => each?.id === routeId);
}

export const useRouteOf = (stopId) => useRoutes((routes) => routeOf(routes, stopId));

function numberOf(route, stopId) {
  const index = route?.stops.findIndex((stop) => stop.id === stopId);
  return index >= 0 ? { number: index + 1, total: route.stops.length } : { number: null, total: null };
}

/** A stop's `number` on its route, and that route's `total`. */
export const useStopPlace = (stopId) => useRoutes(useShallow((routes) => numberOf(routeOf(routes, stopId), stopId)));
