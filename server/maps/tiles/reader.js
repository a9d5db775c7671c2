// Cuts one vector tile out of the stored shapes. It runs in a worker thread.
import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT from 'geojson-vt';
import { groupBy } from '../../util/collections.js';
import { MAX_ZOOM } from './kinds.js';

const EXTENT = 4096;
const BUFFER = 128;

const lngAt = (x, z) => (x / 2 ** z) * 360 - 180;
const latAt = (y, z) => (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) * 180) / Math.PI;

function cutLayer(shapes, { z, x, y }) {
  const features = shapes.map(({ kind, name, geometry }) => ({
    type: 'Feature',
    properties: { kind, name },
    geometry: JSON.parse(geometry),
  }));
  const options = { extent: EXTENT, buffer: BUFFER, maxZoom: MAX_ZOOM, indexMaxZoom: 0, tolerance: 2 };
  return new GeoJSONVT({ type: 'FeatureCollection', features }, options).getTile(z, x, y);
}

/** Gives a function from `{ z, x, y }` to that tile, gzipped. */
export function tileCutter(db) {
  const select = db.prepare(`
    SELECT layer, kind, name, geometry FROM shapeBoxes CROSS JOIN shapes USING (id)
    WHERE east >= ? AND west <= ? AND north >= ? AND south <= ? AND fromZoom <= ?`);
  return ({ z, x, y }) => {
    const [before, after] = [-BUFFER / EXTENT, 1 + BUFFER / EXTENT];
    const shapes = select.all(lngAt(x + before, z), lngAt(x + after, z), latAt(y + after, z), latAt(y + before, z), z);
    const layers = [...groupBy(shapes, ({ layer }) => layer)]
      .map(([name, inLayer]) => [name, cutLayer(inLayer, { z, x, y })])
      .filter(([, layer]) => layer?.features.length > 0);
    return gzipSync(fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: EXTENT }));
  };
}
