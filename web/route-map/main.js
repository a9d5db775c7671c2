// The street map of the driver's app in a browser. The app shows this page in a frame, and calls `showRoute`.
import { colors } from '@route-manager/core/tokens';
import { createMap, MAP_FONT } from '../map/index.js';

const LINE = { 'line-color': colors.accent, 'line-width': 3 };
const DISCS = {
  'circle-radius': ['get', 'radius'],
  'circle-color': ['get', 'fill'],
  'circle-stroke-color': ['get', 'ink'],
  'circle-stroke-width': 2,
};
const LABELS = {
  'text-field': ['get', 'label'],
  'text-font': MAP_FONT,
  'text-size': 13,
  'symbol-sort-key': ['*', -1, ['get', 'rank']],
};

let opening;

async function open({ bounds, line, points }) {
  const map = await createMap(document.body, { bounds, fitBoundsOptions: { padding: 44, maxZoom: 16 } });
  if (!map.getSource('streets')) return null;
  map.addSource('line', { type: 'geojson', data: line }).addSource('points', { type: 'geojson', data: points });
  map.addLayer({ id: 'line', type: 'line', source: 'line', paint: LINE });
  map.addLayer({ id: 'discs', type: 'circle', source: 'points', paint: DISCS });
  map.addLayer({
    id: 'labels',
    type: 'symbol',
    source: 'points',
    layout: LABELS,
    paint: { 'text-color': ['get', 'ink'] },
  });
  await map.once('load');
  return map;
}

/** Draws or redraws the route, given as GeoJSON. Resolves to whether it has streets under it. */
window.showRoute = async (route) => {
  // MapLibre can pass to its worker only objects that were made in this page.
  const { bounds, line, points } = structuredClone(route);
  const map = await (opening ??= open({ bounds, line, points }).catch(() => null));
  map?.getSource('line').setData(line);
  map?.getSource('points').setData(points);
  return Boolean(map);
};
