import { colors } from '@route-manager/core/tokens';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getQuery } from '../../api/queries.js';
import { MapView } from '../../map/MapView.jsx';
import { routeColor, routePoints } from '../../routes/route-points.js';

const TRAIL_POLL_MS = 10_000;
const dataOfEach = (results) => results.map(({ data }) => data);

/** Every van and stop, and the breadcrumb trail of each open route. */
export function LiveMap({ date, routes, openIds, onSelect }) {
  const breadcrumbs = useQueries({
    queries: routes.map((route) => ({
      ...getQuery(`/routes/${route.id}/breadcrumbs`),
      enabled: openIds.has(route.id) && Boolean(route.startedAt),
      refetchInterval: TRAIL_POLL_MS,
    })),
    combine: dataOfEach,
  });

  const lines = useMemo(
    () =>
      routes.flatMap((route, index) => {
        const trails = (openIds.has(route.id) && breadcrumbs[index]?.trails) || [];
        return trails.map(({ points }) => ({ coordinates: points, color: routeColor(index) }));
      }),
    [routes, openIds, breadcrumbs],
  );

  const points = useMemo(() => {
    const vanOf = (route, index) => {
      if (!route.position || route.finishedAt) return [];
      const isCurrent = !route.stale && !route.paused;
      return {
        lat: route.position.lat,
        lng: route.position.lng,
        kind: 'van',
        label: isCurrent ? route.vehicle.name : `${route.vehicle.name} (last known)`,
        color: isCurrent ? routeColor(index) : colors.muted,
      };
    };
    return [...routePoints(routes, openIds), ...routes.flatMap(vanOf)];
  }, [routes, openIds]);

  return (
    <MapView
      label="Map of the vans"
      points={points}
      lines={lines}
      frame={{ key: date, around: points }}
      onSelect={onSelect}
    />
  );
}
