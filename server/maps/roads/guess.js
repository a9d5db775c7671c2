// Guesses the legs that the router was not asked for, well enough for a search to choose between them.
import { distanceM, straightLineLeg } from '@route-manager/core/geo';
import { UNREACHABLE } from './table.js';

// A search picks out whichever guesses are too hopeful, so they lean the other way.
const CAUTION = 1.05;
// Getting out of one street and into another takes time, however near they are.
const START_M = 500;

/** Flat coordinates in metres, which is near enough within a region and far quicker than the great circle. */
function flatten(points) {
  const [{ lat, lng }] = points;
  const perDegree = (step) => distanceM({ lat, lng }, { lat, lng, ...step }) * 1000;
  const [north, east] = [perDegree({ lat: lat + 0.001 }), perDegree({ lng: lng + 0.001 })];
  const [xs, ys] = [Float64Array.from(points, (p) => p.lng * east), Float64Array.from(points, (p) => p.lat * north)];
  return (a, b) => START_M + Math.sqrt((xs[a] - xs[b]) ** 2 + (ys[a] - ys[b]) ** 2);
}

/**
 * Gives `guess(from, to)` in seconds. Where the way back is not known either, a leg is taken to go at the pace of two
 * that are much like it: from the hub beside each of its ends to the other end.
 */
export function createGuesser({ points, at }, hubs) {
  const away = flatten(points);
  const nearer = (place) => (best, hub) =>
    at(hub, place) >= 0 && (best < 0 || at(hub, place) < at(best, place)) ? hub : best;
  const hubOf = Int32Array.from(points, (_, place) => hubs.reduce(nearer(place), -1));
  return (from, to) => {
    if (at(to, from) >= 0) return at(to, from);
    const first = hubOf[from];
    const last = hubOf[to];
    const onwards = first < 0 ? UNREACHABLE : at(first, to);
    const back = last < 0 ? UNREACHABLE : at(last, from);
    if (onwards < 0 || back < 0) return straightLineLeg(points[from], points[to]).seconds;
    return Math.round((CAUTION * away(from, to) * (onwards + back)) / (away(first, to) + away(last, from)));
  };
}
