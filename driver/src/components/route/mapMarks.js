import { hasOutcome } from '@route-manager/core/stop-state';
import { atOneDoor } from '@route-manager/core/upcoming';
import { words } from '../../i18n';
import { colors, tones } from '../../theme';
import { boundsOf, inFrame } from '../../utils/mapFit';
import { stopRows } from '../../utils/stopRows';
import { statusLook } from '../stop/statusLook';

function paintOf(stop, isNext) {
  if (isNext) return { fill: colors.brand, ink: colors.onBrand, rank: 2 };
  if (!hasOutcome(stop)) return { fill: colors.surface, ink: colors.brand, rank: 1 };
  const { text, ground } = tones[statusLook(stop).tone];
  return { fill: ground, ink: text, rank: 0 };
}

/**
 * What both maps draw: the `line` from the depot and back in the order of driving, and the stops as `marks`, the most
 * important last. Of two that are alike, that is the earlier stop.
 * A mark that hides others at its door has a plus.
 */
export function mapMarks(route, nextStopId) {
  const { depot, stops } = route;
  const marks = stopRows(route).map(({ stop }) => ({
    id: stop.id,
    label: `${stop.number}${stops.some((other) => other !== stop && atOneDoor(other.order, stop.order)) ? '+' : ''}`,
    lat: stop.order.lat,
    lng: stop.order.lng,
    ...paintOf(stop, stop.id === nextStopId),
  }));
  return { depot, line: [depot, ...marks, depot], marks: [...marks].reverse().sort((a, b) => a.rank - b.rank) };
}

const DISC = {
  'circle-radius': ['case', ['>', ['length', ['get', 'label']], 2], 20, 14],
  'circle-color': ['get', 'fill'],
  'circle-stroke-color': ['get', 'ink'],
  'circle-stroke-width': 2,
};
const LABEL = { 'text-field': ['get', 'label'], 'text-size': 13, 'symbol-sort-key': ['*', -1, ['get', 'rank']] };
const LAYERS = [
  { id: 'route-line', type: 'line', source: 'route', paint: { 'line-color': colors.accent, 'line-width': 3 } },
  { id: 'stop-discs', type: 'circle', source: 'stops', paint: DISC },
  { id: 'stop-labels', type: 'symbol', source: 'stops', layout: LABEL, paint: { 'text-color': ['get', 'ink'] } },
];

const position = ({ lng, lat }) => [lng, lat];
const feature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});
const point = (place, { label, fill, ink, rank = 0 }) => feature('Point', position(place), { label, fill, ink, rank });

/** The same as `sources` and `layers` for Mapbox or MapLibre, with the `bounds` to open on as `[southWest, northEast]`. */
export function routeStyle({ depot, line, marks, fix }) {
  const { north, east, south, west } = boundsOf(inFrame(marks, [depot]));
  const features = [
    point(depot, { label: words.map.depot, fill: colors.text, ink: colors.surface }),
    ...marks.map((mark) => point(mark, mark)),
    ...(fix ? [point(fix, { label: words.map.you, fill: tones.urgent.ground, ink: tones.urgent.text })] : []),
  ];
  return {
    bounds: [position({ lng: west, lat: south }), position({ lng: east, lat: north })],
    sources: {
      route: { type: 'geojson', data: feature('LineString', line.map(position)) },
      stops: { type: 'geojson', data: { type: 'FeatureCollection', features } },
    },
    layers: LAYERS,
  };
}
