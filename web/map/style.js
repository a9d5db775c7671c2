// The map's style: pale and quiet, so that routes, pins and the van are the only strong colours on it.
import { colors } from '@route-manager/core/tokens';
import { MAP_FONT } from './font-name.js';

const ink = {
  land: '#E7EAF1',
  green: '#D3E7D0',
  wood: '#CDE3CA',
  water: '#C5D8F7',
  waterText: '#34508F',
  greenText: '#35633F',
  building: '#D9DDE8',
  buildingEdge: '#CACFDD',
  road: colors.surface,
  roadEdge: '#CBD0DE',
  mainRoad: '#FFF9EA',
  mainRoadEdge: '#DCCCA2',
  motorway: '#FCEBC6',
  path: '#C5CAD8',
  rail: '#B8BECE',
};

/** Road classes from the least to the most important: fill, edge, and width in pixels at zooms 10, 14 and 18. */
const ROADS = {
  service: [ink.road, ink.roadEdge, [0, 0.8, 8]],
  street: [ink.road, ink.roadEdge, [0.3, 3, 22]],
  secondary: [ink.road, ink.roadEdge, [1.1, 5, 28]],
  primary: [ink.mainRoad, ink.mainRoadEdge, [1.6, 6, 32]],
  motorway: [ink.motorway, ink.mainRoadEdge, [2.2, 6, 32]],
};

const byZoom = (...stops) => ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];
const isKind = (...kinds) => ['in', ['get', 'kind'], ['literal', kinds]];
const layer = (id, type, source, rest) => ({ id, type, source: 'streets', 'source-layer': source, ...rest });
const fill = (kind, color, paint) =>
  layer(kind, 'fill', 'areas', { filter: isKind(kind), paint: { 'fill-color': color, ...paint } });
const line = (id, kind, color, width, paint) =>
  layer(id, 'line', 'lines', {
    filter: isKind(kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width, ...paint },
  });
const label = (id, source, { color = colors.muted, filter, minzoom = 0, maxzoom = 24, ...layout }) =>
  layer(id, 'symbol', source, {
    filter,
    minzoom,
    maxzoom,
    layout: { 'text-field': ['get', 'name'], 'text-font': MAP_FONT, 'text-max-width': 8, ...layout },
    paint: { 'text-color': color, 'text-halo-color': 'rgba(255, 255, 255, 0.85)', 'text-halo-width': 1.2 },
  });

const roads = Object.entries(ROADS);
const roadWidth = ([far, middle, near], edge) => byZoom(10, far + edge * 0.6, 14, middle + edge, 18, near + edge * 1.5);
const alongLine = { 'symbol-placement': 'line', 'symbol-spacing': 320, 'text-size': byZoom(13, 10.5, 18, 14) };

const LAYERS = [
  fill('sea', ink.water),
  fill('island', ink.land),
  line('coast', 'coast', ink.water, byZoom(8, 1, 18, 3)),
  fill('green', ink.green),
  fill('wood', ink.wood),
  line('stream', 'stream', ink.water, byZoom(10, 0.8, 18, 8)),
  fill('water', ink.water),
  fill('building', ink.building, {
    'fill-outline-color': ink.buildingEdge,
    'fill-opacity': byZoom(14, 0.55, 15.5, 1),
  }),
  line('path', 'path', ink.path, byZoom(14, 0.6, 18, 1.8), { 'line-dasharray': [1.5, 2] }),
  line('rail', 'rail', ink.rail, byZoom(10, 0.6, 18, 2.4)),
  ...roads.map(([kind, [, edge, widths]]) => line(`${kind}-edge`, kind, edge, roadWidth(widths, 1.4))),
  ...roads.map(([kind, [color, , widths]]) => line(kind, kind, color, roadWidth(widths, 0))),
  label('house-numbers', 'labels', { filter: isKind('house'), minzoom: 17, 'text-size': 10 }),
  label('park-names', 'labels', { filter: isKind('green', 'wood'), color: ink.greenText, 'text-size': 11.5 }),
  label('lake-names', 'labels', { filter: isKind('water'), color: ink.waterText, 'text-size': 11.5 }),
  label('river-names', 'lines', { filter: isKind('stream'), color: ink.waterText, ...alongLine }),
  label('street-names', 'lines', { filter: isKind('street'), minzoom: 14, ...alongLine }),
  label('road-names', 'lines', { filter: isKind('secondary', 'primary', 'motorway'), minzoom: 12, ...alongLine }),
  label('district-names', 'labels', {
    filter: isKind('district'),
    maxzoom: 15.5,
    'text-size': 11,
    'text-transform': 'uppercase',
    'text-letter-spacing': 0.12,
  }),
  label('town-names', 'labels', { filter: isKind('town'), maxzoom: 14, color: colors.text, 'text-size': 15 }),
];

/** `imported` is the `map` of `GET /map`, or null. */
export function mapStyle(imported, origin) {
  const ground = { id: 'ground', type: 'background', paint: { 'background-color': ink.land } };
  if (!imported) return { version: 8, sources: {}, layers: [ground] };
  const { tiles, bounds, maxZoom } = imported;
  return {
    version: 8,
    sources: { streets: { type: 'vector', tiles: [origin + tiles], bounds, maxzoom: maxZoom } },
    layers: [ground, ...LAYERS],
  };
}
