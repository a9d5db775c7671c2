// The questions that we put to Valhalla, in our own units. There are two queues, so that a live ETA's leg never waits
// behind a planner's matrix. Every call throws RouterDown when Valhalla can't answer.
import polyline from '@mapbox/polyline';
import PQueue from 'p-queue';

/** A point further than this from a road has no road link. Valhalla's own default is 35 km. */
const SNAP_M = 500;
const LIVE = { timeoutMs: 8000, isBulk: false };
const BULK = { timeoutMs: 180_000, isBulk: true };
/** After a failure nothing is asked for this long, so that callers get their estimates at once. */
export const REST_MS = 10_000;
/** Valhalla's codes for too many pairs, too far apart, unconnected regions, no road near, no path, and "unknown". */
const NO_WAY = [150, 154, 170, 171, 442, 499];

export class RouterDown extends Error {}

const location = ({ lat, lng }) => ({ lat, lon: lng, search_cutoff: SNAP_M });
const halves = (list) => [list.slice(0, list.length >> 1), list.slice(list.length >> 1)];

export function createRouter(engine, { log, now }) {
  const live = new PQueue({ concurrency: engine.liveWidth });
  const bulk = new PQueue({ concurrency: engine.bulkWidth });
  let restUntil = -Infinity;
  let isClosed = false;

  /** Gives `read(result)`, or null when Valhalla knows of no way. */
  function ask(action, request, read, { isBulk, priority, signal }) {
    const task = async () => {
      signal?.throwIfAborted();
      if (isClosed || now() < restUntil) throw new RouterDown();
      try {
        const { result, refusal } = await engine.ask(action, { costing: 'auto', ...request }, isBulk ? BULK : LIVE);
        if (NO_WAY.includes(refusal)) return null;
        if (!result) throw new Error(`Valhalla refused with code ${refusal}.`);
        return read(result);
      } catch (error) {
        if (!isClosed && now() >= restUntil) log.warn({ err: error }, 'Routing failed, so travel times are estimates');
        restUntil = now() + REST_MS;
        throw new RouterDown();
      }
    };
    return (isBulk ? bulk : live).add(task, { priority: priority ?? 0 });
  }

  const route = (from, to, read, options) =>
    ask('route', { locations: [from, to].map(location), directions_type: 'none' }, ({ trip }) => read(trip), options);

  async function block(sources, targets, signal) {
    const request = { sources: sources.map(location), targets: targets.map(location), verbose: false };
    const read = ({ sources_to_targets: { durations, distances } }) =>
      durations.map((seconds, row) => ({ seconds, km: distances[row] }));
    const rows = await ask('matrix', request, read, { isBulk: true, signal });
    if (rows) return rows;

    // One far or unconnected point gets a whole block refused, so it is narrowed down by halves.
    if (sources.length === 1 && targets.length === 1) return [{ seconds: [null], km: [null] }];
    if (sources.length >= targets.length) {
      return (await Promise.all(halves(sources).map((half) => block(half, targets, signal)))).flat();
    }
    const [left, right] = await Promise.all(halves(targets).map((half) => block(sources, half, signal)));
    return left.map(({ seconds, km }, i) => ({
      seconds: [...seconds, ...right[i].seconds],
      km: [...km, ...right[i].km],
    }));
  }

  /** Whether each point has a road near it. */
  async function nearRoad(points, signal) {
    const read = (found) => found.map(({ edges }) => edges?.length > 0);
    const answers = await ask('locate', { locations: points.map(location) }, read, { isBulk: true, signal });
    if (answers || points.length === 1) return answers ?? [false];
    return (await Promise.all(halves(points).map((half) => nearRoad(half, signal)))).flat();
  }

  return {
    width: engine.bulkWidth,
    blockLimits: engine.block,
    /** A row for each source: `{ seconds, km }`, with null where no way was found. */
    block,
    /** `{ seconds, metres }` or null. */
    leg: (from, to, options = {}) =>
      route(
        from,
        to,
        ({ summary }) => ({ seconds: Math.round(summary.time), metres: Math.round(summary.length * 1000) }),
        options,
      ),
    /** `[lng, lat]` points or null. Drawing can wait, so legs go first. */
    shape: (from, to) =>
      route(from, to, ({ legs }) => polyline.toGeoJSON(legs[0].shape, 6).coordinates, { priority: -1 }),
    nearRoad,
    close() {
      isClosed = true;
      engine.close();
    },
  };
}
