// Travel times, the street map and addresses, all from the imported map. A new import is picked up by the next call.
// Routing runs in child processes, and tiles and searches in worker threads, each started when first needed.
import { HOUR } from '@route-manager/core/time';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { Piscina } from 'piscina';
import { localEngine, remoteEngine } from './roads/engines.js';
import { createRouter } from './roads/router.js';
import { createTravel } from './roads/travel.js';
import { hasValhalla } from './roads/valhalla.js';
import { samplePlaces } from './sample.js';
import { watchMap } from './store.js';

const TILE_CACHE_BYTES = 32 * 1024 * 1024;
const WORKER = new URL('worker.js', import.meta.url).href;

const workerOn = (map) =>
  new Piscina({ filename: WORKER, workerData: map, minThreads: 0, maxThreads: 1, idleTimeout: HOUR, execArgv: [] });

/** What is running for one map, which is null before the first import. */
function openMap(map, router) {
  const travel = createTravel(router, map?.coverage);
  const [tileWorker, addressWorker] = [workerOn(map), workerOn(map)];
  const tiles = new LRUCache({
    maxSize: TILE_CACHE_BYTES,
    sizeCalculation: (tile) => tile.length + 200,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) => Buffer.from(await tileWorker.run(context, { name: 'tile' })),
  });
  return {
    ...travel,
    map,
    calls: 0,
    suggest: (text, { near } = {}) =>
      map ? addressWorker.run({ text, near: near ?? undefined }, { name: 'suggest' }) : [],
    findHouse: (address) => map && addressWorker.run(address, { name: 'findHouse' }),
    tile: ({ z, x, y }) => tiles.fetch(`${z}/${x}/${y}`, { context: { z, x, y } }),
    close: () => Promise.all([router?.close(), tileWorker.close(), addressWorker.close()]),
  };
}

export function createMaps({ config, log, now }) {
  const current = watchMap(config.dataDir);
  // A file's rows wait here, and not in the worker's queue, where they would hold up a planner who is typing.
  const bulkSearches = new PQueue({ concurrency: 4 });
  const opened = new Set();
  let newest;
  let isClosed = false;

  function routerFor(map) {
    if (isClosed) return null;
    if (config.valhallaUrl) return createRouter(remoteEngine(config.valhallaUrl), { log, now });
    return map?.canRoute && hasValhalla() ? createRouter(localEngine(map.files.roads, log), { log, now }) : null;
  }

  function closeIfDone(open) {
    if (open !== newest && open.calls === 0 && opened.delete(open)) open.close();
  }

  /** A call that began on the old map finishes on it. */
  async function call(method, ...args) {
    const map = current();
    if (newest?.map !== map) {
      newest = openMap(map, routerFor(map));
      opened.add(newest).forEach(closeIfDone);
    }
    const open = newest;
    open.calls += 1;
    try {
      return await open[method](...args);
    } finally {
      open.calls -= 1;
      closeIfDone(open);
    }
  }

  const legs = (pairs) => call('legs', pairs);
  return {
    /** The imported map's `{ id, bounds, centre }`, or null. */
    current,
    /** For each `[from, to]`: `{ seconds, metres, estimated }`. A point with `isVan` may be on a motorway. */
    legs,
    /** The times between all of some points, for a search: see roads/matrix.js. */
    matrix: (points, options) => call('matrix', points, options),
    /** `[lng, lat]` points along the streets. */
    path: (points) => call('path', points),
    suggest: (text, options) => call('suggest', text, options),
    findHouse: (address) => bulkSearches.add(() => call('findHouse', address)),
    sample: (count, options) => samplePlaces(current(), legs, count, options),
    /** A gzipped vector tile. */
    tile: (position) => call('tile', position),
    async close() {
      isClosed = true;
      await Promise.all([...opened].map((open) => open.close()));
    },
  };
}
