// Travel times and paths on one map, cached. Wherever roads give no answer, the straight-line estimate does.
import { straightLineLeg } from '@route-manager/core/geo';
import { LRUCache } from 'lru-cache';
import { isInside } from '../coverage.js';
import { chunks, gatherTable } from './gather.js';
import { RouterDown } from './router.js';
import { eachRow, keyOf, UNREACHABLE } from './table.js';

const MB = 1024 * 1024;
const POINTS_PER_LOCATE = 250;
const NO_ROUTE = false;

const orWhenDown = (fallback) => (error) => {
  if (error instanceof RouterDown) return fallback;
  throw error;
};

/** `router` is null with no road data, and `coverage` with no imported map. */
export function createTravel(router, coverage) {
  const tables = new LRUCache({
    // An urgent order makes a small table for each van, and those must not push out the day's.
    max: 2000,
    maxSize: 256 * MB,
    sizeCalculation: ({ size }) => 8 * size * size + 1,
    ttl: 12 * 3_600_000,
    ttlAutopurge: true,
  });
  const nearRoad = new LRUCache({ max: 50_000 });
  const askedOnce = (ask, limits) =>
    new LRUCache({
      ...limits,
      ignoreFetchAbort: true,
      fetchMethod: async (_key, _stale, { context }) => (await ask(...context)) ?? NO_ROUTE,
    });
  const legs = askedOnce(router?.leg, { max: 50_000 });
  const shapes = askedOnce(router?.shape, { maxSize: 400_000, sizeCalculation: (shape) => shape.length || 1 });

  async function lookUp(cache, from, to) {
    if (!router) return NO_ROUTE;
    return cache.fetch(`${keyOf(from)} ${keyOf(to)}`, { context: [from, to] }).catch(orWhenDown(NO_ROUTE));
  }

  /** A leg that a plan was made with keeps that plan's time. */
  function fromTables(fromKey, toKey) {
    for (const { index, size, seconds, metres } of tables.values()) {
      if (!index.has(fromKey) || !index.has(toKey)) continue;
      const cell = index.get(fromKey) * size + index.get(toKey);
      return seconds[cell] === UNREACHABLE ? NO_ROUTE : { seconds: seconds[cell], metres: metres[cell] };
    }
    return undefined;
  }

  async function leg([from, to]) {
    const [fromKey, toKey] = [keyOf(from), keyOf(to)];
    if (router && fromKey === toKey) return { seconds: 0, metres: 0, estimated: false };
    const found = fromTables(fromKey, toKey) ?? (await lookUp(legs, from, to));
    return found ? { ...found, estimated: false } : straightLineLeg(from, to);
  }

  /** One point with no road near it fails a whole matrix, so each is checked first. */
  async function screen(points, signal) {
    for (const some of chunks(
      points.filter((point) => nearRoad.get(keyOf(point)) === undefined),
      POINTS_PER_LOCATE,
    )) {
      const answers = await router.nearRoad(some, signal);
      some.forEach((point, i) => nearRoad.set(keyOf(point), answers[i]));
    }
    return points.filter((point) => nearRoad.get(keyOf(point)));
  }

  /** The cached table that holds the most of `wanted`, a Map by key. */
  function closestTable(wanted) {
    let [closest, most] = [undefined, 0];
    for (const table of tables.values()) {
      if (table.size <= most) continue;
      const [few, many] = table.size < wanted.size ? [table.index, wanted] : [wanted, table.index];
      const shared = [...few.keys()].filter((key) => many.has(key)).length;
      if (shared > most) [closest, most] = [table, shared];
    }
    return closest && tables.get(closest);
  }

  async function roadTable(points, options) {
    const distinct = new Map(points.map(({ lat, lng }) => [keyOf({ lat, lng }), { lat, lng }]));
    const earlier = closestTable(distinct);
    const extend = async () => {
      const onRoad = await screen([...distinct.values()], options.signal);
      if (onRoad.every((point) => earlier?.index.has(keyOf(point)))) return earlier;
      const table = await gatherTable(router, onRoad, earlier, options);
      if (earlier?.points.every((point) => table.index.has(keyOf(point)))) tables.delete(earlier);
      tables.set(table, table);
      return table;
    };
    return extend().catch(orWhenDown(earlier));
  }

  async function matrix(points, options = {}) {
    const table = router ? await roadTable(points, options) : undefined;
    const size = points.length;
    const keys = points.map(keyOf);
    const inTable = keys.map((key) => table?.index.get(key) ?? -1);
    const isStranded = keys.map((key, i) => coverage && nearRoad.get(key) === false && isInside(coverage, points[i]));
    const [seconds, metres] = [new Int32Array(size * size), new Int32Array(size * size)];
    let estimated = !router;
    await eachRow(size, (from) => {
      options.signal?.throwIfAborted();
      for (let to = 0, cell = from * size; to < size; to++, cell++) {
        if (inTable[from] >= 0 && inTable[to] >= 0) {
          seconds[cell] = table.seconds[inTable[from] * table.size + inTable[to]];
          metres[cell] = table.metres[inTable[from] * table.size + inTable[to]];
        } else if (keys[from] === keys[to]) continue;
        else if (isStranded[from] || isStranded[to]) seconds[cell] = metres[cell] = UNREACHABLE;
        else {
          const estimate = straightLineLeg(points[from], points[to]);
          seconds[cell] = estimate.seconds;
          metres[cell] = estimate.metres;
          estimated = true;
        }
      }
    });
    options.onProgress?.(1);
    return { size, seconds, metres, estimated };
  }

  async function path(points) {
    const straight = (some) => some.map(({ lat, lng }) => [lng, lat]);
    if (points.length < 2) return straight(points);
    const pieces = await Promise.all(
      points.slice(1).map(async (to, i) => (await lookUp(shapes, points[i], to)) || straight([points[i], to])),
    );
    return pieces.flat().filter(([lng, lat], i, all) => i === 0 || lng !== all[i - 1][0] || lat !== all[i - 1][1]);
  }

  return { legs: (pairs) => Promise.all(pairs.map(leg)), matrix, path, close: () => router?.close() };
}
