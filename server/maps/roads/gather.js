// Asks the router for a table's unknown rows and columns, and mends the holes in its answers.
import { distanceM } from '@route-manager/core/geo';
import PQueue from 'p-queue';
import { eachRow, fillThroughOthers, keyOf, newTable, UNKNOWN, UNREACHABLE } from './table.js';

const NEIGHBOURS_ASKED = 12;
const FAILURES_ALLOWED = 3;

export const chunks = (list, size) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, i) => list.slice(i * size, (i + 1) * size));

/** Valhalla searches once from each point on a block's shorter side, so `few` is what gets shared out. */
function blocksOf(few, many, { width, blockLimits: { short, pairs } }) {
  const perBlock = Math.min(short, Math.max(10, Math.ceil(few.length / width)));
  return chunks(few, perBlock).flatMap((some) =>
    chunks(many, Math.floor(pairs / some.length)).map((others) => [some, others]),
  );
}

/** Only a few tasks are with the router at a time, so that two plans take turns. */
async function runAll(router, tasks) {
  const queue = new PQueue({ concurrency: router.width });
  try {
    await queue.addAll(tasks);
  } finally {
    queue.clear();
  }
}

async function askBlock(table, router, [sources, targets], signal) {
  const pointsAt = (indexes) => indexes.map((i) => table.points[i]);
  const rows = await router.block(pointsAt(sources), pointsAt(targets), signal);
  rows.forEach(({ seconds, km }, row) => {
    targets.forEach((to, column) => {
      if (seconds[column] === null || sources[row] === to) return;
      table.seconds[sources[row] * table.size + to] = Math.round(seconds[column]);
      table.metres[sources[row] * table.size + to] = Math.round(km[column] * 1000);
    });
  });
}

/**
 * Where a point's nearest road leads nowhere, Valhalla's matrix gives it a nearly empty row or column. Its route search
 * tries the next road too, so that links the point to its neighbours, and the rest is reached through them.
 */
async function mend(table, router, signal) {
  const { points, size, seconds, metres } = table;
  const [gapsOut, gapsIn] = [new Int32Array(size), new Int32Array(size)];
  await eachRow(size, (from) => {
    for (let to = 0; to < size; to++) {
      if (seconds[from * size + to] !== UNKNOWN) continue;
      gapsOut[from] += 1;
      gapsIn[to] += 1;
    }
  });
  const isCutOff = (gaps) => gaps > 0 && gaps >= (size - 1) / 2;
  const isSuspect = (i) => Number(isCutOff(gapsOut[i]) || isCutOff(gapsIn[i]));

  async function link(i, pairWith) {
    const neighbours = points
      .map((point, other) => ({ pair: pairWith(other), suspect: isSuspect(other), away: distanceM(points[i], point) }))
      .filter(({ pair: [from, to] }) => seconds[from * size + to] === UNKNOWN)
      .sort((a, b) => a.suspect - b.suspect || a.away - b.away);
    let failures = 0;
    for (const { pair } of neighbours.slice(0, NEIGHBOURS_ASKED)) {
      const [from, to] = pair;
      const leg = await router.leg(points[from], points[to], { isBulk: true, signal });
      if (leg) [seconds[from * size + to], metres[from * size + to]] = [leg.seconds, leg.metres];
      else if (++failures === FAILURES_ALLOWED) return;
    }
  }

  await runAll(
    router,
    points.flatMap((_, i) => [
      ...(isCutOff(gapsOut[i]) ? [() => link(i, (other) => [i, other])] : []),
      ...(isCutOff(gapsIn[i]) ? [() => link(i, (other) => [other, i])] : []),
    ]),
  );
  // The second round joins a mended row to a mended column.
  await fillThroughOthers(table);
  await fillThroughOthers(table);
  await eachRow(size, (from) => {
    for (let cell = from * size; cell < (from + 1) * size; cell++) {
      if (seconds[cell] === UNKNOWN) seconds[cell] = metres[cell] = UNREACHABLE;
    }
  });
}

/** The whole table for `points`, which are distinct and each near a road. What `earlier` holds isn't asked again. */
export async function gatherTable(router, points, earlier, { onProgress, signal }) {
  const table = await newTable(points, earlier);
  const all = points.map((_, i) => i);
  const isOld = points.map((point) => earlier?.index.has(keyOf(point)));
  const [old, fresh] = [all.filter((i) => isOld[i]), all.filter((i) => !isOld[i])];
  const blocks = [...blocksOf(fresh, all, router), ...blocksOf(fresh, old, router).map((sides) => sides.toReversed())];
  let done = 0;
  await runAll(
    router,
    blocks.map((block) => async () => {
      await askBlock(table, router, block, signal);
      onProgress?.(++done / (blocks.length + 1));
    }),
  );
  await mend(table, router, signal);
  return table;
}
