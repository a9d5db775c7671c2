// A square table of road times and distances between some points, filled from the legs that are known.
import { setImmediate } from 'node:timers/promises';

export const UNREACHABLE = -1;
export const UNKNOWN = -2;
/** Valhalla's matrix found no way. Its route search tries more roads, and still may. */
export const MISSED = -3;
/** There is a way, but its time is not known. */
export const JOINED = -4;
const CELLS_PER_TURN = 50_000;

/** In shared memory, so that a search's thread is handed them without a copy. */
export const sharedCells = (Cells, size) => new Cells(new SharedArrayBuffer(size * size * Cells.BYTES_PER_ELEMENT));

/** Calls `visit` for each of `rows`, and lets the server answer requests in between. */
export async function eachRow(rows, visit) {
  let cells = 0;
  for (const row of rows) {
    visit(row);
    cells += rows.length;
    if (cells < CELLS_PER_TURN) continue;
    cells = 0;
    await setImmediate();
  }
}

/** A point's row is its index. `onRoad` lists the rows that the router can be asked about. Their `keys` differ. */
export async function openTable({ points, keys, onRoad }, known) {
  const size = points.length;
  const [seconds, metres] = [sharedCells(Int32Array, size).fill(UNKNOWN), new Int32Array(size * size)];
  const rowOf = new Map(onRoad.map((row) => [keys[row], row]));
  function fill(from, to, leg) {
    if (to === undefined || seconds[from * size + to] >= 0) return;
    seconds[from * size + to] = leg.seconds;
    metres[from * size + to] = leg.metres ?? 0;
  }
  await eachRow(onRoad, (from) => {
    seconds[from * size + from] = 0;
    known.eachFrom(keys[from], (key, leg) => fill(from, rowOf.get(key), leg));
  });
  return {
    points,
    onRoad,
    size,
    seconds,
    metres,
    at: (from, to) => seconds[from * size + to],
    /** Takes the router's answers from one point, as `[to, leg]` pairs. */
    record(from, found) {
      for (const [to, leg] of found) fill(from, to, leg);
      known.add(
        keys[from],
        found.map(([to, leg]) => [keys[to], leg]),
      );
    },
  };
}
