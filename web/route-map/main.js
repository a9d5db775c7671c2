// The street map of the driver's app in a browser. The app shows this page in a frame, and calls `showRoute`.
import { createMap, MAP_FONT } from '../map/index.js';

let opening;

async function open({ bounds, sources, layers }) {
  const map = await createMap(document.body, { bounds, fitBoundsOptions: { padding: 44, maxZoom: 16 } });
  if (!map.getSource('streets')) return null;
  for (const [id, source] of Object.entries(sources)) map.addSource(id, source);
  for (const layer of layers) map.addLayer(layer);
  map.setLayoutProperty('stop-labels', 'text-font', MAP_FONT);
  await map.once('load');
  return map;
}

/** Draws or redraws the route, given as a map style's sources and layers. Resolves to whether it has streets under it. */
window.showRoute = async (given) => {
  // MapLibre can pass to its worker only objects that were made in this page.
  const route = structuredClone(given);
  const map = await (opening ??= open(route).catch(() => null));
  for (const [id, { data }] of Object.entries(route.sources)) map?.getSource(id).setData(data);
  return Boolean(map);
};
