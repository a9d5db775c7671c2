// What the console draws over the streets. A point is `{ lat, lng, kind, color, label, id, hollow, faded }`, where
// `kind` is a key of RADIUS; a line is `{ coordinates, color, dashed, faded }`.
import { colors } from '@route-manager/core/tokens';
import { bus } from 'ionicons/icons';
import { MAP_FONT } from '../../../map/index.js';

const RADIUS = { dot: 4, loose: 5, depot: 7, pin: 9, stop: 11, van: 14 };
const STACKING = Object.keys(RADIUS);

const get = (name) => ['get', name];
const when = (name, yes, no) => ['case', ['to-boolean', get(name)], yes, no];
const isKind = (...kinds) => ['in', get('kind'), ['literal', kinds]];
const INK = when('faded', '#B3BACC', get('color'));
const collection = (features) => ({ type: 'FeatureCollection', features });

const line = (id, filter, paint) => ({
  id,
  type: 'line',
  source: 'route-lines',
  filter,
  layout: { 'line-join': 'round', 'line-cap': 'round', 'line-sort-key': when('faded', 0, 1) },
  paint: { 'line-color': INK, 'line-opacity': 0.85, 'line-width': when('faded', 1.5, 3), ...paint },
});

export const POINTS_LAYER = 'route-points';

const LAYERS = [
  line('route-solid', when('dashed', false, true)),
  line('route-dashed', when('dashed', true, false), { 'line-dasharray': [0.5, 2], 'line-width': 2 }),
  {
    id: 'route-halos',
    type: 'circle',
    source: 'route-points',
    filter: isKind('van', 'pin'),
    paint: { 'circle-radius': ['+', get('radius'), 10], 'circle-color': INK, 'circle-opacity': 0.22 },
  },
  {
    id: POINTS_LAYER,
    type: 'circle',
    source: 'route-points',
    layout: { 'circle-sort-key': get('stacking') },
    paint: {
      'circle-radius': get('radius'),
      'circle-color': when('hollow', colors.surface, INK),
      'circle-stroke-color': when('hollow', INK, colors.surface),
      'circle-stroke-width': ['case', isKind('dot'), 1, 2],
    },
  },
  {
    id: 'route-numbers',
    type: 'symbol',
    source: 'route-points',
    filter: isKind('stop'),
    layout: {
      'text-field': get('label'),
      'text-font': MAP_FONT,
      'text-size': 12,
      'text-padding': 4,
      'symbol-sort-key': ['-', 0, get('stacking')],
    },
    paint: { 'text-color': when('hollow', get('color'), colors.onBrand) },
  },
  {
    id: 'route-vans',
    type: 'symbol',
    source: 'route-points',
    filter: isKind('van'),
    layout: { 'icon-image': 'van', 'icon-allow-overlap': true },
  },
  {
    id: 'route-names',
    type: 'symbol',
    source: 'route-points',
    filter: isKind('van', 'depot'),
    layout: {
      'text-field': get('label'),
      'text-font': MAP_FONT,
      'text-size': 13,
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      'text-radial-offset': ['case', isKind('van'), 1.5, 1.1],
    },
    paint: { 'text-color': colors.text, 'text-halo-color': colors.surface, 'text-halo-width': 2 },
  },
];

/** An icon in white, 18 px wide and drawn at twice that. */
async function whiteImage(icon) {
  const image = new Image();
  image.src = icon.replace('<svg ', "<svg fill='white' width='36' height='36' ");
  await image.decode();
  return image;
}

export async function addLayers(map) {
  map.addImage('van', await whiteImage(bus), { pixelRatio: 2 });
  for (const source of ['route-lines', 'route-points'])
    map.addSource(source, { type: 'geojson', data: collection([]) });
  LAYERS.forEach((layer) => map.addLayer(layer));
}

// Where stops overlap, the earlier one lies on top and keeps its number.
const pointFeature = ({ lat, lng, ...point }, index, { length }) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lng, lat] },
  properties: { ...point, radius: RADIUS[point.kind], stacking: STACKING.indexOf(point.kind) - index / length },
});

const lineFeature = ({ coordinates, ...properties }) => ({
  type: 'Feature',
  geometry: { type: 'LineString', coordinates },
  properties,
});

export const drawPoints = (map, points) => map.getSource('route-points').setData(collection(points.map(pointFeature)));
export const drawLines = (map, lines) =>
  map
    .getSource('route-lines')
    .setData(collection(lines.filter(({ coordinates }) => coordinates.length > 1).map(lineFeature)));

/** Shows every point of `around`. */
export function frameAround(map, { around: points, maxZoom = 16 }) {
  if (points.length === 0) return;
  const [lngs, lats] = [points.map((point) => point.lng), points.map((point) => point.lat)];
  const bounds = [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
  map.fitBounds(bounds, { padding: 48, maxZoom, animate: false });
}
