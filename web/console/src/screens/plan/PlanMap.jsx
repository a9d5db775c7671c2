import { tones } from '@route-manager/core/tokens';
import { useQueries } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { api } from '../../api/http.js';
import { MapView } from '../../map/MapView.jsx';
import { isFaded, routeColor, routePoints } from '../../routes/route-points.js';

const straightLine = ({ depot, stops }) =>
  [depot, ...stops.map((stop) => stop.order), depot].map(({ lng, lat }) => [lng, lat]);

// A browser opens few connections, so fifty paths asked for at once would hold up the planner's next action.
let lastPath = Promise.resolve();
function inTurn(fetchPath) {
  lastPath = lastPath.then(fetchPath, fetchPath);
  return lastPath;
}

const pathQuery = (planId, route) => ({
  queryKey: ['path', route.id, straightLine(route).join()],
  queryFn: ({ signal }) => inTurn(() => api.get(`/plans/${planId}/routes/${route.id}/path`, undefined, signal)),
  staleTime: 'static',
  structuralSharing: false,
});

/** A plan's routes along the streets. An open one is a dashed straight line until its path has come. */
export function PlanMap({ plan, openIds, onSelect }) {
  const { id, routes, unassigned } = plan;
  const queries = useMemo(() => routes.map((route) => pathQuery(id, route)), [id, routes]);
  // Folded routes appear together, since each redrawing of a large map takes frames from a drag.
  const combine = useCallback(
    (results) => {
      const isComplete = results.every((result) => !result.isPending);
      return results.map(({ data }, index) => (isComplete || openIds.has(routes[index]?.id) ? data : undefined));
    },
    [routes, openIds],
  );
  const paths = useQueries({ queries, combine });

  const lines = useMemo(
    () =>
      routes.map((route, index) => ({
        coordinates: paths[index]?.line ?? (openIds.has(route.id) ? straightLine(route) : []),
        dashed: !paths[index],
        color: routeColor(index),
        faded: isFaded(route, openIds),
      })),
    [routes, paths, openIds],
  );
  const points = useMemo(() => {
    const left = unassigned.map(({ order: { lat, lng } }) => ({
      lat,
      lng,
      kind: 'loose',
      color: tones.warning.text,
      hollow: true,
    }));
    return [...routePoints(routes, openIds), ...left];
  }, [routes, unassigned, openIds]);

  return (
    <MapView
      label="Map of the routes"
      points={points}
      lines={lines}
      frame={{ key: `${id} ${routes.length > 0}`, around: points }}
      onSelect={onSelect}
    />
  );
}
