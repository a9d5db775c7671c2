// Picks a depot and deliverable addresses from any imported map, for the demo and the benchmarks.
import { METRES_PER_DEGREE } from '@route-manager/core/geo';
import Database from 'better-sqlite3';
import { labelOf } from './addresses/vocabulary.js';

const DEPOTS_TRIED = 5;

/** Houses around the map's middle, then points on its streets, in an order that is scattered but always the same. */
function scatter({ files, centre, country }, count, radiusM) {
  const db = new Database(files.database, { readonly: true });
  const tall = radiusM / METRES_PER_DEGREE;
  const wide = tall / Math.cos((centre.lat * Math.PI) / 180);
  const from = (table) =>
    db
      .prepare(
        `SELECT name, place.* FROM ${table} AS place CROSS JOIN names ON names.id = nameId
         WHERE lat BETWEEN ? AND ? AND lng BETWEEN ? AND ? ORDER BY (place.rowid * 2654435761) % 4294967296 LIMIT ?`,
      )
      .all(centre.lat - tall, centre.lat + tall, centre.lng - wide, centre.lng + wide, count);
  const places = [...from('houses'), ...from('streets')].slice(0, count);
  db.close();
  return places.map((place) => ({ address: labelOf(place.name, place, country), lat: place.lat, lng: place.lng }));
}

/** `{ depot, addresses }`, each `{ address, lat, lng }`, linked by road. A small map may give fewer. */
export async function samplePlaces(map, legs, count, { radiusM = 3000 } = {}) {
  const places = scatter(map, Math.ceil(count * 1.25) + 2 * DEPOTS_TRIED, radiusM);
  for (const depot of places.slice(0, DEPOTS_TRIED)) {
    const others = places.filter((place) => place !== depot);
    const [out, back] = await Promise.all([
      legs(others.map((place) => [depot, place])),
      legs(others.map((place) => [place, depot])),
    ]);
    const linked = others.filter((_, i) => !out[i].estimated && !back[i].estimated);
    if (linked.length > others.length / 2) return { depot, addresses: linked.slice(0, count) };
  }
  // With no road data, every place is as good as another.
  return { depot: places[0], addresses: places.slice(1, count + 1) };
}
