// The street map of the customer's page and the console. MapLibre is large, so it loads only when a map is shown.
export { MAP_FONT } from './font-name.js';

/** MapLibre's `Marker`, `LngLatBounds` and `NavigationControl`. */
export const loadMapLibre = () => import('./maplibre.js');

/**
 * Draws a map in `container`, and resolves once layers can be added to it. `options` are MapLibre's; with no `center`
 * or `bounds` it opens on the imported map. With none imported, the ground is blank. Rejects where there is no WebGL.
 */
export async function createMap(container, options = {}) {
  const [{ drawMap }, imported] = await Promise.all([loadMapLibre(), fetchImported()]);
  return drawMap(container, imported, options);
}

async function fetchImported() {
  const response = await fetch('/map');
  if (!response.ok) throw new Error(`The map could not be loaded (${response.status}).`);
  return (await response.json()).map;
}
