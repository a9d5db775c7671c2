import { colors } from '@route-manager/core/tokens';

// Far apart in hue, and each dark enough to carry a white number.
const ROUTE_COLORS = [colors.accent, '#B4480B', '#2B7A2B', '#8E3B96', '#6B6B00', '#B02A5B', '#1B2A6B', '#7A5230'];

export const routeColor = (index) => ROUTE_COLORS[index % ROUTE_COLORS.length];

/** Routes that are open in the list stand out on the map. With none open, all are equal. */
export const isFaded = (route, openIds) => openIds.size > 0 && !openIds.has(route.id);

/** The depots and stops of `routes`, for a MapView. Only open routes are numbered. */
export function routePoints(routes, openIds) {
  const depots = new Map(routes.map(({ depot }) => [`${depot.lat},${depot.lng}`, depot]));
  const stopsOf = (route, index) =>
    route.stops.map((stop) => ({
      id: stop.id,
      lat: stop.order.lat,
      lng: stop.order.lng,
      kind: openIds.has(route.id) ? 'stop' : 'dot',
      label: String(stop.number),
      color: routeColor(index),
      hollow: ['delivered', 'missed'].includes(stop.state),
      faded: isFaded(route, openIds),
    }));
  return [
    ...[...depots.values()].map(({ lat, lng }) => ({ lat, lng, kind: 'depot', label: 'Depot', color: colors.text })),
    ...routes.flatMap(stopsOf),
  ];
}
