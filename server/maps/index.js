// Travel times, the street map and addresses, all from the imported map. A new import is picked up by the next call.
// Routing runs in child processes, and tiles and searches in worker threads, each started when first needed.
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { Piscina } from 'piscina';
import { localEngine, remoteEngine } from './roads/engines.js';
import { createRouter } from './roads/router.js';
import { createTravel } from './roads/travel.js';
import { hasValhalla } from './roads/valhalla.js';
import { pickSample } from './sample.js';
import { watchMap } from './store.js';

const TILE_CACHE_BYTES = 32 * 1024 * 1024;
const WORKER_IDLE_MS = 3_600_000;

function mapWorker(file) {
  let pool;
  return {
    run({ files: { database }, country, centre }, task) {
      const filename = new URL(file, import.meta.url).href;
      pool ??= new Piscina({ filename, minThreads: 0, maxThreads: 1, idleTimeout: WORKER_IDLE_MS, execArgv: [] });
      return pool.run({ map: { database, country, centre }, ...task });
    },
    close: () => pool?.close(),
  };
}

export function createMaps({ config, log, now }) {
  const current = watchMap(config.dataDir);
  const tileWorker = mapWorker('tiles/worker.js');
  const addressWorker = mapWorker('addresses/worker.js');
  // A file's rows wait here, and not in the worker's queue, where they would hold up a planner who is typing.
  const bulkSearches = new PQueue({ concurrency: 4 });
  const tiles = new LRUCache({
    maxSize: TILE_CACHE_BYTES,
    sizeCalculation: (tile) => tile.length + 200,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: [map, at] }) => Buffer.from(await tileWorker.run(map, at)),
  });
  const opened = new Set();
  let inUse;
  let isClosed = false;

  function engineFor(map) {
    if (isClosed) return null;
    if (config.valhallaUrl) return remoteEngine(config.valhallaUrl);
    return map?.canRoute && hasValhalla() ? localEngine(map.files.roads, log) : null;
  }

  function release(roads) {
    if (roads === inUse || roads.calls > 0) return;
    roads.travel.close();
    opened.delete(roads);
  }

  /** A call that began on the old map finishes on it. */
  const onRoads =
    (method) =>
    async (...args) => {
      const map = current();
      if (inUse?.map !== map) {
        const engine = engineFor(map);
        inUse = { map, calls: 0, travel: createTravel(engine && createRouter(engine, { log, now }), map?.coverage) };
        opened.add(inUse).forEach(release);
      }
      const roads = inUse;
      roads.calls += 1;
      try {
        return await roads.travel[method](...args);
      } finally {
        roads.calls -= 1;
        release(roads);
      }
    };

  async function search(name, args, withNoMap) {
    const map = current();
    return map ? addressWorker.run(map, { name, args }) : withNoMap;
  }

  const legs = onRoads('legs');
  return {
    /** The imported map's `{ id, bounds, centre }`, or null. */
    current,
    /** For each `[from, to]`: `{ seconds, metres, estimated }`. A point with `isVan` may be on a motorway. */
    legs,
    /** The times between all of some points, for a search: see roads/matrix.js. */
    matrix: onRoads('matrix'),
    /** `[lng, lat]` points along the streets. */
    path: onRoads('path'),
    suggest: (text, { near } = {}) => search('suggest', [text, near ?? undefined], []),
    findHouse: (address) => bulkSearches.add(() => search('findHouse', [address], null)),
    /** `{ depot, addresses }`, each `{ address, lat, lng }`, linked by road. A small map may give fewer. */
    sample: (count, { radiusM = 3000 } = {}) =>
      pickSample({ legs, scatter: (wanted) => search('scatter', [wanted, radiusM], []) }, count),
    /** A gzipped vector tile of `map`. */
    tile: (map, { z, x, y }) => tiles.fetch(`${map.id}/${z}/${x}/${y}`, { context: [map, { z, x, y }] }),
    async close() {
      isClosed = true;
      for (const { travel } of opened) travel.close();
      await Promise.all([tileWorker.close(), addressWorker.close()]);
    },
  };
}
