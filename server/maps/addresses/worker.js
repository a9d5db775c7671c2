// Searches the addresses in a worker thread.
import { withOpenMap } from '../open-map.js';
import { labelOf } from './label.js';
import { openSearch } from './search.js';

const METRES_PER_DEGREE = 111_000;

/** Houses around the map's middle, then points on its streets, in an order that is scattered but always the same. */
function scatter(db, { centre, country }, count, radiusM) {
  const tall = radiusM / METRES_PER_DEGREE;
  const wide = tall / Math.cos((centre.lat * Math.PI) / 180);
  const from = (table) =>
    db
      .prepare(
        `SELECT name, place.* FROM ${table} AS place CROSS JOIN names ON names.id = nameId
         WHERE lat BETWEEN ? AND ? AND lng BETWEEN ? AND ? ORDER BY (place.rowid * 2654435761) % 4294967296 LIMIT ?`,
      )
      .all(centre.lat - tall, centre.lat + tall, centre.lng - wide, centre.lng + wide, count);
  return [...from('houses'), ...from('streets')]
    .slice(0, count)
    .map((place) => ({ address: labelOf(place.name, place, country), lat: place.lat, lng: place.lng }));
}

export default withOpenMap((db, map) => {
  const tasks = { ...openSearch(db, map), scatter: (count, radiusM) => scatter(db, map, count, radiusM) };
  return ({ name, args }) => tasks[name](...args);
});
