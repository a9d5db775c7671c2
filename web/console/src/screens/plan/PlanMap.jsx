import { useThrottledValue } from '@mantine/hooks';
import { tones } from '@route-manager/core/tokens';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../../api/http.js';
import { dataOfEach } from '../../api/queries.js';
import { MapView } from '../../map/MapView.jsx';
import { isFaded, routeColor, routePoints } from '../../routes/route-points.js';

const REDRAW_MS = 700;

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

/** A plan's routes along the streets. Each is a dashed straight line until its path has come. */
export function PlanMap({ plan, openIds, onSelect }) {
  const { id, routes, unassigned } = plan;
  const queries = useMemo(() => routes.map((route) => pathQuery(id, route)), [id, routes]);
  const paths = useQueries({ queries, combine: dataOfEach });

  const lines = useMemo(
    () =>
      routes.map((route, index) => ({
        coordinates: paths[index]?.line ?? straightLine(route),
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
      lines={useThrottledValue(lines, REDRAW_MS)}
      frame={{ key: `${id} ${routes.length > 0}`, around: points }}
      onSelect={onSelect}
    />
  );
}
