// Stores what the street map draws, indexed by place and by the zoom from which it shows. Tiles are cut on demand.
import { boundsOf, contains, middleOf } from '../extract/rings.js';
import { areaKind, lineKind, MAX_ZOOM, placeKind } from './kinds.js';
import { MOST_COAST_POINTS, shapeSea } from './sea.js';

const BUILDING_ZOOM = 14;
const STREETS_SAMPLED = 300;
const TILE_PX = 512;

/** The zoom at which something this wide fills `pixels`. */
function zoomToFill([west, south, east, north], pixels) {
  const degrees = Math.sqrt((east - west) * (north - south));
  return Math.max(0, Math.ceil(Math.log2((360 * pixels) / (TILE_PX * degrees))));
}

export function shapeWriter(db) {
  db.exec(`
    CREATE TABLE shapes (id INTEGER PRIMARY KEY, layer TEXT, kind TEXT, name TEXT, geometry TEXT);
    CREATE VIRTUAL TABLE shapeBoxes USING rtree(id, west, east, south, north, fromZoom, toZoom)`);
  const putShape = db.prepare('INSERT INTO shapes VALUES (NULL, ?, ?, ?, ?)');
  const putBox = db.prepare('INSERT INTO shapeBoxes VALUES (?, ?, ?, ?, ?, ?, ?)');

  function put(layer, [kind, zoom], name, geometry, [west, south, east, north]) {
    if (zoom > MAX_ZOOM) return;
    const { lastInsertRowid } = putShape.run(layer, kind, name ?? null, JSON.stringify(geometry));
    putBox.run(lastInsertRowid, west, east, south, north, zoom, MAX_ZOOM + 1);
  }

  const putLabel = (kind, name, point) =>
    put('labels', kind, name, { type: 'Point', coordinates: point }, [...point, ...point]);

  function putArea(kind, name, polygon) {
    const bounds = boundsOf(polygon[0]);
    const zoom = kind === 'building' ? BUILDING_ZOOM : zoomToFill(bounds, 3);
    put('areas', [kind, zoom], null, { type: 'Polygon', coordinates: polygon }, bounds);
    if (!name || kind === 'building') return;
    const middle = middleOf({ polygons: [polygon] });
    if (contains(polygon[0], middle)) putLabel([kind, zoomToFill(bounds, 50)], name, middle);
  }

  let coastPoints = 0;
  const linesOfKind = (kind, limit) =>
    db
      .prepare('SELECT geometry FROM shapes WHERE kind = ? ORDER BY (id * 2654435761) % 4294967296 LIMIT ?')
      .pluck()
      .all(kind, limit)
      .map((geometry) => JSON.parse(geometry).coordinates);

  return {
    add(feature) {
      const { tags, point, lines, polygons } = feature;
      const [place, line, area] = [placeKind(tags), lineKind(tags), areaKind(tags)];
      if (place && point && tags.name) putLabel(place, tags.name, point);
      for (const coordinates of line ? lines : []) {
        put('lines', line, tags.name, { type: 'LineString', coordinates }, boundsOf(coordinates));
        if (line[0] === 'coast') coastPoints += coordinates.length;
      }
      for (const polygon of area ? polygons : []) putArea(area, tags.name, polygon);
      // Shops repeat their building's number.
      const door = tags['addr:housenumber'] && (area || !tags.name) && middleOf(feature);
      if (door) putLabel(['house', MAX_ZOOM], tags['addr:housenumber'], door);
    },
    finish(roadBounds) {
      if (coastPoints === 0 || coastPoints > MOST_COAST_POINTS) return;
      const streets = linesOfKind('street', STREETS_SAMPLED).map(([point]) => point);
      const { seas, islands } = shapeSea(linesOfKind('coast', coastPoints), roadBounds, streets);
      for (const ring of seas) putArea('sea', null, [ring]);
      for (const ring of islands) putArea('island', null, [ring]);
    },
  };
}
