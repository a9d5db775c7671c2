// Everything that needs MapLibre itself.
import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { fontFaces } from './font.js';
import './map.css';
import { mapStyle } from './style.js';

export { LngLatBounds, Marker, NavigationControl } from 'maplibre-gl';

const CREDIT = '<a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">© OpenStreetMap</a>';

setWorkerUrl(workerUrl);

export async function drawMap(container, imported, options) {
  const opensOnImport = imported && !options.center && !options.bounds;
  const map = new MapLibreMap({
    container,
    style: { ...mapStyle(imported, location.origin), 'font-faces': fontFaces },
    attributionControl: imported ? { compact: false, customAttribution: CREDIT } : false,
    maxZoom: 19,
    dragRotate: false,
    touchPitch: false,
    ...(opensOnImport && { center: [imported.centre.lng, imported.centre.lat], zoom: 13 }),
    ...options,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  await map.once('style.load');
  return map;
}
