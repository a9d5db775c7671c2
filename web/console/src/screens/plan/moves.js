// What a drop means. A position is `{ routeId, vehicleId, index }`, where `index` counts a route's stops from 0 and
// `routeId` is null for a vehicle that has no route yet.

/** Where a dragged stop will land beside the stop that it is over: below it only when moving down its own route. */
export const landsAfter = (from, to) => from.routeId === to.routeId && from.index < to.index;

/** The body of the move call, or null when the drop changes nothing. */
export function moveRequest(plan, from, to) {
  if (!to.routeId) return { vehicleId: to.vehicleId, seq: 1, planVersion: plan.version };
  const { stops } = plan.routes.find((route) => route.id === to.routeId);
  const isOwnRoute = from.routeId === to.routeId;
  if (isOwnRoute && Math.min(to.index, stops.length - 1) === from.index) return null;
  const seq = stops[to.index]?.seq ?? Math.max(0, ...stops.map((stop) => stop.seq)) + 1;
  return { routeId: to.routeId, seq, planVersion: plan.version };
}

/** The routes as they will be, to show while the server checks the move. */
export function withMove(routes, stopId, to) {
  const stop = routes.flatMap((route) => route.stops).find(({ id }) => id === stopId);
  if (!stop || !to.routeId) return routes;
  return routes.map((route) => {
    const others = route.stops.filter((other) => other !== stop);
    if (route.id === to.routeId) return { ...route, stops: others.toSpliced(to.index, 0, stop) };
    return others.length === route.stops.length ? route : { ...route, stops: others };
  });
}

/** The empty route of a vehicle that has none yet. */
export const idleRoute = (vehicle) => ({ id: null, vehicle, stops: [], load: 0 });
