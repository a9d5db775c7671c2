// Guesses the legs that the router was not asked for, well enough for a search to choose between them.
import { METRES_PER_DEGREE, straightLineLeg } from '@route-manager/core/geo';
import { eachRow, UNREACHABLE } from './table.js';

// A search picks out whichever guesses are too hopeful, so the rougher kinds lean the other way.
const CAUTION = 1.4;
const BACK_CAUTION = 1.1;
const NO_WAY = 2 ** 30;
// Getting out of one street and into another takes time, however near they are.
const START_M = 500;

/** Flat coordinates in metres, which is near enough within a region and far quicker than the great circle. */
function flatten(points) {
  const eastwards = METRES_PER_DEGREE * Math.cos((points[0].lat * Math.PI) / 180);
  const xs = Float64Array.from(points, ({ lng }) => lng * eastwards);
  const ys = Float64Array.from(points, ({ lat }) => lat * METRES_PER_DEGREE);
  return (a, b) => START_M + Math.sqrt((xs[a] - xs[b]) ** 2 + (ys[a] - ys[b]) ** 2);
}

/** Takes a leg to go at the pace of two that are much like it: from the hub beside each of its ends to the other end. */
function byHubs({ points, at }, hubs) {
  const away = flatten(points);
  const nearer = (row) => (best, hub) => (at(hub, row) >= 0 && (best < 0 || at(hub, row) < at(best, row)) ? hub : best);
  const hubOf = Int32Array.from(points, (_, row) => hubs.reduce(nearer(row), -1));
  return (from, to) => {
    const first = hubOf[from];
    const last = hubOf[to];
    const onwards = first < 0 ? UNREACHABLE : at(first, to);
    const back = last < 0 ? UNREACHABLE : at(last, from);
    if (onwards < 0 || back < 0) return straightLineLeg(points[from], points[to]).seconds;
    return Math.round((CAUTION * away(from, to) * (onwards + back)) / (away(first, to) + away(last, from)));
  };
}

/**
 * Gives `guess(from, to)` in seconds, to be asked row by row: the least of the quickest way through one other point,
 * the way back where that is known, and a guess by the hubs. It goes by the legs that are known now.
 */
export async function createGuesser(table, hubs) {
  const { onRoad, size, seconds } = table;
  const roughly = byHubs(table, hubs);
  const timedFrom = [];
  const timedTo = Array.from({ length: size }, () => []);
  await eachRow(onRoad, (from) => {
    timedFrom[from] = onRoad.filter((to) => seconds[from * size + to] >= 0);
    for (const to of timedFrom[from]) timedTo[to].push(from);
  });

  const best = new Int32Array(size);
  let opened = -1;
  function openRow(from) {
    opened = from;
    best.fill(NO_WAY);
    for (const via of timedFrom[from]) {
      const there = seconds[from * size + via];
      for (const to of timedFrom[via]) best[to] = Math.min(best[to], there + seconds[via * size + to]);
    }
    for (const to of timedTo[from]) best[to] = Math.min(best[to], Math.round(BACK_CAUTION * seconds[to * size + from]));
  }
  return (from, to) => {
    if (from !== opened) openRow(from);
    return Math.min(best[to], roughly(from, to));
  };
}
