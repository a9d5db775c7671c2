// Lists a map's addresses: street names, the towns that each runs in, their houses, and the names of places.
import { distanceM } from '@route-manager/core/geo';
import { groupBy, sum } from '../../util/collections.js';
import { middleOf } from '../extract/rings.js';
import { placeWriter } from './places.js';
import { ASIDE, numberKey, streetWords, wordsOf } from './words.js';

const SCHEMA = `
  CREATE TABLE names (id INTEGER PRIMARY KEY, key TEXT UNIQUE, name TEXT);
  CREATE TABLE streets (nameId INTEGER, town TEXT, lat REAL, lng REAL);
  CREATE TABLE houses (
    nameId INTEGER, key TEXT, number TEXT, town TEXT, isTownGuessed INTEGER, postcodes TEXT, lat REAL, lng REAL);
  CREATE INDEX streetsByName ON streets (nameId);
  CREATE TEMP TABLE roads (nameId INTEGER, lat REAL, lng REAL);
  CREATE TEMP TABLE doors (
    osm TEXT PRIMARY KEY, nameId INTEGER, numbers TEXT, city TEXT, postcode TEXT, isShop INTEGER, lat REAL, lng REAL)`;

/** A building and the shops in it repeat one address, across a large site too, unless they name different towns. */
function isSameHouse(a, b) {
  // A common name has thousands of each number, so most pairs must be cheap to dismiss.
  if (Math.abs(a.lat - b.lat) > 0.004) return false;
  const isOtherTown = a.city && b.city && a.city !== b.city;
  return distanceM(a, b) < (isOtherTown ? 60 : 400);
}

const withoutAside = (name) => name.replace(ASIDE, '').trim();

/** "31;33" is two houses, and "5, 3rd floor" is one. */
const numbersIn = (text) =>
  text
    .split(/[;,]/)
    .map((number) => number.trim())
    .filter((number, i) => (i === 0 ? /^\p{L}?\d/u : /^\d[\d/-]*\s?\p{L}?$/u).test(number));

const rounded = (degrees) => Math.round(degrees * 1e6) / 1e6;
const cellOf = ({ lat, lng }) => `${Math.round(lat * 100)} ${Math.round(lng * 100)}`;

function housesAt(doors) {
  const numbered = doors.flatMap((door) =>
    numbersIn(door.numbers).map((number) => ({ ...door, number, key: numberKey(wordsOf(number)) })),
  );
  return [...groupBy(numbered, ({ key }) => key).values()].flatMap((repeats) => {
    const houses = [];
    for (const door of repeats) {
      const house = houses.find((other) => isSameHouse(other, door));
      if (!house) houses.push({ ...door, repeats: [door] });
      else house.repeats.push(door);
    }
    return houses.map(({ repeats: all, ...house }) => ({
      ...house,
      city: all.find(({ city }) => city)?.city,
      postcodes: JSON.stringify([...new Set(all.flatMap(({ postcode }) => postcode ?? []))]),
    }));
  });
}

function mostCentral(points) {
  const mean = (axis) => sum(points, (point) => point[axis]) / points.length;
  const middle = { lat: mean('lat'), lng: mean('lng') };
  return points.reduce((best, point) => (distanceM(point, middle) < distanceM(best, middle) ? point : best));
}

function listStreets(db, places, onProgress) {
  db.exec('CREATE INDEX roadsByName ON roads (nameId); CREATE INDEX doorsByName ON doors (nameId, isShop)');
  const doorsOf = db.prepare('SELECT * FROM doors WHERE nameId = ? ORDER BY isShop');
  const roadsOf = db.prepare('SELECT * FROM roads WHERE nameId = ?');
  const putStreet = db.prepare('INSERT INTO streets VALUES (:nameId, :town, :lat, :lng)');
  const putHouse = db.prepare(
    'INSERT INTO houses VALUES (:nameId, :key, :number, :town, :isTownGuessed, :postcodes, :lat, :lng)',
  );
  const nameIds = db.prepare('SELECT id FROM names').pluck().all();
  nameIds.forEach((nameId, i) => {
    const houses = housesAt(doorsOf.all(nameId));
    const roads = roadsOf.all(nameId);
    const cities = new Map(houses.filter(({ city }) => city).map((house) => [cellOf(house), house.city]));
    for (const point of [...houses, ...roads])
      point.town = point.city ?? cities.get(cellOf(point)) ?? places.townAt(point);
    for (const house of houses) putHouse.run({ ...house, isTownGuessed: Number(!house.city) });
    const stretches = new Map([houses, roads].flatMap((points) => [...groupBy(points, ({ town }) => town)]));
    for (const points of stretches.values()) putStreet.run(mostCentral(points));
    onProgress(i / nameIds.length);
  });
  db.exec('CREATE INDEX housesByNumber ON houses (nameId, key); CREATE INDEX housesByLat ON houses (lat, lng)');
  onProgress(1);
}

export function addressWriter(db) {
  db.exec(SCHEMA);
  const places = placeWriter(db);
  const findName = db.prepare('SELECT id FROM names WHERE key = ?').pluck();
  const putName = db.prepare('INSERT INTO names VALUES (NULL, ?, ?)');
  const rename = db.prepare('UPDATE names SET name = ? WHERE id = ?');
  const putRoad = db.prepare('INSERT INTO roads VALUES (?, ?, ?)');
  const putDoor = db.prepare('INSERT OR REPLACE INTO doors VALUES (?, ?, ?, ?, ?, ?, ?, ?)');
  const nameDoor = db.prepare('UPDATE doors SET nameId = ? WHERE osm = ? AND nameId IS NULL');

  function nameId(name) {
    const key = streetWords(name).whole;
    return key ? (findName.get(key) ?? putName.run(key, withoutAside(name)).lastInsertRowid) : null;
  }

  function addDoor({ type, id, tags }, [lng, lat]) {
    // Some put the building's name first: "Station Hall, High Street".
    const street = (tags['addr:street'] ?? tags['addr:place'] ?? '').split(',').at(-1).trim();
    const city = /\p{L}/u.test(tags['addr:city'] ?? '') ? tags['addr:city'] : null;
    const isShop = Number(Boolean(tags.name && !tags.building));
    const [numbers, postcode] = [tags['addr:housenumber'], tags['addr:postcode'] ?? null];
    putDoor.run(`${type}${id}`, nameId(street), numbers, city, postcode, isShop, rounded(lat), rounded(lng));
  }

  function addRoad(name, [lng, lat]) {
    const id = nameId(name);
    // A road's own spelling is more careful than its houses'.
    rename.run(withoutAside(name), id);
    putRoad.run(id, rounded(lat), rounded(lng));
  }

  return {
    add(feature) {
      const { type, tags, members, lines } = feature;
      const middle = middleOf(feature);
      places.add(feature, middle);
      if (middle && tags['addr:housenumber']) addDoor(feature, middle);
      if (middle && type !== 'node' && tags.highway && tags.highway !== 'platform' && tags.name) {
        // The middle of a street that loops is not on it.
        const onStreet = middleOf({ lines, polygons: [] }) ?? middle;
        for (const name of tags.name.split(';')) addRoad(name, onStreet);
      }
      if (members && tags.type === 'associatedStreet' && tags.name) {
        const id = nameId(tags.name);
        for (const member of members) nameDoor.run(id, `${member.type}${member.ref}`);
      }
    },
    /** Returns the number of houses. */
    finish(onProgress) {
      listStreets(db, places, onProgress);
      db.exec('CREATE TABLE towns AS SELECT DISTINCT town FROM streets WHERE town IS NOT NULL');
      return db.prepare('SELECT count(*) FROM houses').pluck().get();
    },
  };
}
