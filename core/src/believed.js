// Which GPS points are believed. A phone can jump 30 km and back while claiming 10 m accuracy, so a point is judged by
// whether a van could have got there from those around it.
import { distanceM } from './geo.js';
import { SECOND } from './time.js';

const FASTEST_MPS = 60;
// A receiver that finds its satellites again corrects itself by hundreds of metres at once.
const CORRECTION_M = 750;

/** This many points that agree with each other are believed, wherever they are. */
export const CONVINCING_POINTS = 3;

export const isReachable = (a, b) =>
  distanceM(a, b) <= CORRECTION_M + (FASTEST_MPS * Math.abs(Date.parse(a.at) - Date.parse(b.at))) / SECOND;

// When a run is believed, the few points just before it that contradict it were the wrong ones.
function dropContradicted(believed, point) {
  const fewest = Math.max(0, believed.length - CONVINCING_POINTS + 1);
  for (let kept = believed.length - 1; kept >= fewest; kept--) {
    if (kept === 0 || isReachable(believed[kept - 1], point)) return void (believed.length = kept);
  }
}

/** Sorts `points`, which are in time order, into the `believed` and the newest ones that are still `doubted`. */
export function weighPoints(points) {
  const believed = [];
  let doubted = [];
  for (const point of points) {
    if (believed.length === 0 || isReachable(believed.at(-1), point)) {
      believed.push(point);
      doubted = [];
      continue;
    }
    doubted = doubted.length > 0 && isReachable(doubted.at(-1), point) ? [...doubted, point] : [point];
    if (doubted.length < Math.min(CONVINCING_POINTS, believed.length + 1)) continue;
    dropContradicted(believed, doubted[0]);
    believed.push(...doubted);
    doubted = [];
  }
  return { believed, doubted };
}
