// Lists the towns, districts and regions that a map names. Most houses carry no town, and take the nearest.
import { distanceM, METRES_PER_DEGREE } from '@route-manager/core/geo';

/** How far from its middle each kind of place may reach, in metres. */
const TOWNS = new Map(Object.entries({ city: 20_000, town: 7000, village: 3000, hamlet: 700 }));
const DISTRICTS = new Map(Object.entries({ borough: 10_000, suburb: 4000, quarter: 3000, neighbourhood: 3000 }));
const LOWEST_REGION_LEVEL = 6;

const namesIn = (tags) =>
  Object.entries(tags)
    .filter(([key]) => /^((short|alt|official)_)?name(:\w\w)?$/.test(key))
    .map(([, name]) => name);

export function placeWriter(db) {
  db.exec(`
    CREATE TABLE places (id INTEGER PRIMARY KEY, name TEXT, names TEXT, isDistrict INTEGER, reachM, lat, lng);
    CREATE TABLE regions (name TEXT PRIMARY KEY);
    CREATE VIRTUAL TABLE temp.placeBoxes USING rtree(id, west, east, south, north)`);
  const putPlace = db.prepare('INSERT INTO places VALUES (NULL, ?, ?, ?, ?, ?, ?)');
  const putBox = db.prepare('INSERT INTO placeBoxes VALUES (?, ?, ?, ?, ?)');
  const putRegion = db.prepare('INSERT OR IGNORE INTO regions VALUES (?)');
  const placesAround = db.prepare(`
    SELECT name, isDistrict, reachM, lat, lng FROM placeBoxes CROSS JOIN places USING (id)
    WHERE :lng BETWEEN west AND east AND :lat BETWEEN south AND north`);

  return {
    add({ tags }, middle) {
      if (tags.boundary === 'administrative' && Number(tags.admin_level) <= LOWEST_REGION_LEVEL) {
        for (const name of namesIn(tags)) putRegion.run(name);
      }
      const reachM = TOWNS.get(tags.place) ?? DISTRICTS.get(tags.place);
      if (!reachM || !middle || !tags.name) return;
      const [lng, lat] = middle;
      const isDistrict = Number(DISTRICTS.has(tags.place));
      const { lastInsertRowid } = putPlace.run(tags.name, JSON.stringify(namesIn(tags)), isDistrict, reachM, lat, lng);
      const tall = reachM / METRES_PER_DEGREE;
      const wide = tall / Math.cos((lat * Math.PI) / 180);
      putBox.run(lastInsertRowid, lng - wide, lng + wide, lat - tall, lat + tall);
    },
    /** A district stands in only where no town reaches. */
    townAt(point) {
      const [nearest] = placesAround
        .all({ lat: point.lat, lng: point.lng })
        .map((place) => ({ ...place, share: distanceM(place, point) / place.reachM }))
        .filter(({ share }) => share <= 1)
        .sort((a, b) => a.isDistrict - b.isDistrict || a.share - b.share);
      return nearest?.name ?? null;
    },
  };
}
