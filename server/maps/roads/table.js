// A square table of road times and distances between distinct points, and the work on it that needs no router.
import { setImmediate } from 'node:timers/promises';

export const UNREACHABLE = -1;
export const UNKNOWN = -2;
const CELLS_PER_TURN = 50_000;

/** Points within about a metre of each other are the same point. */
export const keyOf = ({ lat, lng }) => `${lat.toFixed(5)},${lng.toFixed(5)}`;

/** Calls `visit` for each row, and lets the server answer requests in between. `visit` may return its cost in cells. */
export async function eachRow(size, visit) {
  let cells = 0;
  for (let row = 0; row < size; row++) {
    cells += visit(row) ?? size;
    if (cells < CELLS_PER_TURN) continue;
    cells = 0;
    await setImmediate();
  }
}

/** A table of `points` with every cell that `earlier` holds copied in, and the rest unknown. */
export async function newTable(points, earlier) {
  const size = points.length;
  const [seconds, metres] = [new Int32Array(size * size), new Int32Array(size * size)];
  const before = points.map((point) => earlier?.index.get(keyOf(point)) ?? -1);
  await eachRow(size, (from) => {
    for (let to = 0; to < size; to++) {
      const isKnown = before[from] >= 0 && before[to] >= 0;
      const cell = isKnown ? before[from] * earlier.size + before[to] : 0;
      seconds[from * size + to] = isKnown ? earlier.seconds[cell] : from === to ? 0 : UNKNOWN;
      if (isKnown) metres[from * size + to] = earlier.metres[cell];
    }
  });
  return { points, size, seconds, metres, index: new Map(points.map((point, i) => [keyOf(point), i])) };
}

/** Fills each unknown cell with the quickest way through one other point, where there is one. */
export function fillThroughOthers({ size, seconds, metres }) {
  return eachRow(size, (from) => {
    const row = from * size;
    if (!seconds.subarray(row, row + size).includes(UNKNOWN)) return size;
    const [known, gaps] = [[], []];
    for (let to = 0; to < size; to++) {
      if (seconds[row + to] === UNKNOWN) gaps.push(to);
      else if (seconds[row + to] >= 0) known.push(to);
    }
    for (const via of known) {
      for (const to of gaps) {
        const onward = seconds[via * size + to];
        const total = seconds[row + via] + onward;
        if (onward < 0 || (seconds[row + to] >= 0 && seconds[row + to] <= total)) continue;
        seconds[row + to] = total;
        metres[row + to] = metres[row + via] + metres[via * size + to];
      }
    }
    return size + known.length * gaps.length;
  });
}
