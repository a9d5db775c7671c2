// Gives an extract's tagged nodes, ways and relations with their coordinates. The nodes of a large region don't fit
// in memory, so they wait in a scratch database for the ways that use them.
import fs from 'node:fs';
import Database from 'better-sqlite3';
import { UsageError } from '../../util/errors.js';
import { readBlocks } from './blocks.js';
import { isRing, toPolygons } from './rings.js';

const SCALE = 1e7;
/** Even an extract that is cut along a border has this share of its ways' nodes. */
const LEAST_NODES_FOUND = 0.5;
const NODES_ON_WAYS =
  'The map file keeps its coordinates on its ways and leaves out their nodes, which the road builder needs. Import ' +
  'the extract that it was made from, or make it again with: osmium add-locations-to-ways --keep-untagged-nodes';

function openScratch(file) {
  const db = new Database(file);
  db.unsafeMode().exec(`
    PRAGMA journal_mode = OFF;
    PRAGMA synchronous = OFF;
    CREATE TABLE nodes (id INTEGER PRIMARY KEY, x INTEGER, y INTEGER);
    CREATE TABLE ways (id INTEGER PRIMARY KEY, refs TEXT);
    BEGIN`);
  const putNode = db.prepare('INSERT OR REPLACE INTO nodes VALUES (?, ?, ?)');
  const putWay = db.prepare('INSERT OR REPLACE INTO ways VALUES (?, ?)');
  const getRefs = db.prepare('SELECT refs FROM ways WHERE id = ?').pluck();
  const getPoints = db.prepare('SELECT x, y FROM json_each(?) AS ref LEFT JOIN nodes ON nodes.id = ref.value').raw();
  const getShareFound = db
    .prepare('SELECT avg(ref.value IN (SELECT id FROM nodes)) FROM ways, json_each(ways.refs) AS ref')
    .pluck();

  return {
    addNode: ({ id, lat, lon }) => putNode.run(id, Math.round(lon * SCALE), Math.round(lat * SCALE)),
    addWay: ({ id, refs }) => putWay.run(id, JSON.stringify(refs)),
    /** A way that leaves the extract has nodes missing, and comes back as the stretches between the gaps. */
    linesOf(wayId) {
      const lines = [[]];
      for (const [x, y] of getPoints.all(getRefs.get(wayId) ?? '[]')) {
        if (x === null) lines.push([]);
        else lines.at(-1).push([x / SCALE, y / SCALE]);
      }
      return lines.filter((line) => line.length > 0);
    },
    /** The share of all ways' nodes that the file has. */
    nodesFound: () => getShareFound.get() ?? 1,
    close() {
      db.close();
      fs.rmSync(file);
    },
  };
}

const isLine = (points) => points.length > 1;

function shapeOf(item, scratch) {
  if (item.type === 'node') return { point: [item.lon, item.lat] };
  if (item.type === 'way') {
    const stretches = scratch.linesOf(item.id);
    const lines = stretches.filter(isLine);
    if (lines.length === 0) return { point: stretches[0]?.[0] };
    // An area that the extract's edge cuts through is closed along the cut.
    const outline = item.refs[0] === item.refs.at(-1) ? stretches.flat() : [];
    return { lines, polygons: outline.length > 2 ? [[isRing(outline) ? outline : [...outline, outline[0]]]] : [] };
  }
  if (item.tags.type !== 'multipolygon') return {};
  const linesAs = (isInner) =>
    item.members
      .filter(({ type, role }) => type === 'way' && (role === 'inner') === isInner)
      .flatMap(({ ref }) => scratch.linesOf(ref))
      .filter(isLine);
  return { polygons: toPolygons(linesAs(false), linesAs(true)) };
}

/** A feature is `{ type, id, tags, members?, point?, lines, polygons }`, with coordinates as GeoJSON has them. */
export async function readFeatures(file, scratchFile, onProgress, onFeature) {
  const scratch = openScratch(scratchFile);
  let hasLocationsOnWays = false;
  try {
    await readBlocks(file, (items, done) => {
      for (const item of items) {
        hasLocationsOnWays ||= item.optional_features?.includes('LocationsOnWays');
        if (item.type === 'node') scratch.addNode(item);
        if (item.type === 'way') scratch.addWay(item);
        const { type, id, tags, members } = item;
        if (tags) onFeature({ type, id, tags, members, lines: [], polygons: [], ...shapeOf(item, scratch) });
      }
      onProgress(done);
    });
    if (hasLocationsOnWays && scratch.nodesFound() < LEAST_NODES_FOUND) throw new UsageError(NODES_ON_WAYS);
  } finally {
    scratch.close();
  }
}
