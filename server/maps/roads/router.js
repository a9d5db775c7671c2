// The questions that we put to Valhalla, in our own units. There are two queues, so that a live ETA's leg never waits
// behind a planner's matrix. In the second, orgs' plans take turns, and a question from no org is urgent and goes first.
// Every call throws RouterDown when Valhalla can't answer.
import polyline from '@mapbox/polyline';
import PQueue from 'p-queue';
import { createTurns } from '../../util/turns.js';

/** A point further than this from a road has no road link. Valhalla's own default is 35 km. */
const SNAP_M = 500;
const LIVE = { timeoutMs: 8000, isBulk: false };
const BULK = { timeoutMs: 180_000, isBulk: true };
/** After a failure nothing is asked for this long, so that callers get their estimates at once. */
export const REST_MS = 10_000;
/** Valhalla's codes for too many pairs, too far apart, unconnected regions, no road near, no path, and "unknown". */
const NO_WAY = [150, 154, 170, 171, 442, 499];

class RouterDown extends Error {}

/** For `catch`: gives `fallback` when the router is down. */
export const orWhenDown = (fallback) => (error) => {
  if (error instanceof RouterDown) return fallback;
  throw error;
};

/** A search that is cut short may miss a quicker, longer way, so it goes this many times as far as it is trusted. */
const OVERSHOOT = 1.5;
/** Nobody stops at a door from these roads, however near they pass. */
const AT_A_DOOR = { max_road_class: 'trunk', exclude_tunnel: true, exclude_ramp: true };

const location = ({ lat, lng, isVan }) => ({
  lat,
  lon: lng,
  search_cutoff: SNAP_M,
  search_filter: isVan ? undefined : AT_A_DOOR,
});
const legOf = (seconds, km) => ({ seconds: Math.round(seconds), metres: Math.round(km * 1000) });
const byHalves = (list, ask) => Promise.all([list.slice(0, list.length >> 1), list.slice(list.length >> 1)].map(ask));

export function createRouter(engine, { log, now }) {
  const live = new PQueue({ concurrency: engine.liveWidth });
  const bulk = new PQueue({ concurrency: engine.bulkWidth });
  const inTurn = createTurns(engine.bulkWidth);
  let failedAt = -Infinity;
  const isResting = () => Math.abs(now() - failedAt) < REST_MS;
  let isClosed = false;

  /** Gives `read(result)`, or null when Valhalla knows of no way. */
  function ask(action, request, read, { isBulk, priority = 0, orgId, signal }) {
    const task = async () => {
      signal?.throwIfAborted();
      if (isClosed || isResting()) throw new RouterDown();
      try {
        const { result, refusal } = await engine.ask(action, { costing: 'auto', ...request }, isBulk ? BULK : LIVE);
        if (NO_WAY.includes(refusal)) return null;
        if (!result) throw new Error(`Valhalla refused with code ${refusal}.`);
        return read(result);
      } catch (error) {
        if (!isClosed && !isResting()) log.warn({ err: error }, 'Routing failed, so travel times are estimates');
        failedAt = now();
        throw new RouterDown();
      }
    };
    if (!isBulk) return live.add(task, { priority });
    return inTurn(orgId, () => bulk.add(task, { priority: orgId ? 0 : 1 }));
  }

  const route = (from, to, read, options) =>
    ask('route', { locations: [from, to].map(location), directions_type: 'none' }, ({ trip }) => read(trip), options);

  async function block(sources, targets, options) {
    const { withinM, isCheck } = options;
    const halfOfSources = (half) => block(half, targets, options);
    // With more sources than targets Valhalla searches backwards, and finds ways up to twice as long as the best.
    if (sources.length > targets.length && !isCheck) return (await byHalves(sources, halfOfSources)).flat();
    const request = {
      sources: sources.map(location),
      targets: targets.map(location),
      verbose: false,
      expansion_max_distance: withinM && Math.round(OVERSHOOT * withinM),
    };
    const read = ({ sources_to_targets: { durations, distances } }) =>
      durations.map((times, row) =>
        times.map((seconds, column) => {
          const km = distances[row][column];
          return seconds === null || km * 1000 > withinM ? null : legOf(seconds, km);
        }),
      );
    const rows = await ask('matrix', request, read, { ...options, isBulk: true });
    if (rows) return rows;

    // One far or unconnected point gets a whole block refused, so it is narrowed down by halves.
    if (sources.length === 1 && targets.length === 1) return [[null]];
    if (sources.length >= targets.length) return (await byHalves(sources, halfOfSources)).flat();
    const [left, right] = await byHalves(targets, (half) => block(sources, half, options));
    return left.map((legs, row) => [...legs, ...right[row]]);
  }

  /** Whether each point has a road near it. */
  async function nearRoad(points, options) {
    const read = (found) => found.map(({ edges }) => edges?.length > 0);
    const answers = await ask('locate', { locations: points.map(location) }, read, { ...options, isBulk: true });
    if (answers || points.length === 1) return answers ?? [false];
    return (await byHalves(points, (half) => nearRoad(half, options))).flat();
  }

  return {
    width: engine.bulkWidth,
    blockLimits: engine.block,
    /**
     * A row of legs for each source, with null where no way was found, or none of at most `withinM`. With `isCheck`,
     * it is quick for many sources and few targets, but only says whether there is a way.
     */
    block,
    /** `{ seconds, metres }` or null. */
    leg: (from, to, options = {}) => route(from, to, ({ summary }) => legOf(summary.time, summary.length), options),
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
