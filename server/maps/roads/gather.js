// Asks the router for the legs that the survey chose, and mends the holes in its answers.
import { distanceM } from '@route-manager/core/geo';
import PQueue from 'p-queue';
import { hubBlocks, neighbourhoodBlocks } from './survey.js';
import { eachRow, MISSED, UNKNOWN, UNREACHABLE } from './table.js';

const NEIGHBOURS_ASKED = 12;
const FAILURES_ALLOWED = 3;

export const chunks = (list, size) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, i) => list.slice(i * size, (i + 1) * size));

/** Valhalla searches once from each point on a block's shorter side, so that side is what gets shared out. */
function split({ sources, targets, withinM }, { searches, long, pairs }) {
  const isForwards = sources.length <= targets.length;
  const [few, many] = isForwards ? [sources, targets] : [targets, sources];
  return chunks(few, withinM ? few.length : searches).flatMap((some) =>
    chunks(many, Math.min(long, Math.floor(pairs / some.length))).map((others) =>
      isForwards ? { sources: some, targets: others, withinM } : { sources: others, targets: some },
    ),
  );
}

/** Only a few tasks are with the router at a time, so that one plan's don't all go before the next plan's. */
export async function runAll(router, tasks) {
  const queue = new PQueue({ concurrency: router.width });
  try {
    return await queue.addAll(tasks);
  } finally {
    queue.clear();
  }
}

async function askBlock(table, router, { sources, targets, withinM }, asker) {
  const pointsAt = (places) => places.map((place) => table.points[place]);
  const rows = await router.block(pointsAt(sources), pointsAt(targets), { ...asker, withinM });
  rows.forEach((legs, row) => {
    const found = legs.map((leg, column) => [targets[column], leg ?? { seconds: MISSED }]);
    table.record(sources[row], withinM ? found.filter((_, column) => legs[column]) : found);
  });
}

/** Asks for one leg by itself, unless that has been done. Says whether there is a way. */
export async function askLeg(table, router, [from, to], asker) {
  if ([UNKNOWN, MISSED].includes(table.at(from, to))) {
    const leg = await router.leg(table.points[from], table.points[to], { ...asker, isBulk: true });
    table.record(from, [[to, leg ?? { seconds: UNREACHABLE }]]);
  }
  return table.at(from, to) >= 0;
}

/**
 * Where a point's nearest road leads nowhere, Valhalla's matrix misses nearly all of its row or column. Its route search
 * tries the next road too. If that links the point to its neighbours, its other legs can be guessed; if not, it has none.
 */
async function mend(table, router, asker) {
  const { points, onRoad, size, seconds, at } = table;
  const sides = [(place, other) => [place, other], (place, other) => [other, place]].map((pairOf) => ({
    pairOf,
    missed: new Int32Array(size),
    found: new Int32Array(size),
  }));
  const [out, back] = sides;
  await eachRow(onRoad, (from) => {
    for (const to of onRoad) {
      if (from === to || at(from, to) === UNKNOWN) continue;
      const tally = at(from, to) < 0 ? 'missed' : 'found';
      out[tally][from] += 1;
      back[tally][to] += 1;
    }
  });
  const isCutOff = ({ missed, found }, place) => missed[place] > 0 && missed[place] >= found[place];
  const isSuspect = (place) => Number(sides.some((side) => isCutOff(side, place)));

  async function link(place, pairOf) {
    const neighbours = onRoad
      .filter((other) => other !== place)
      .map((other) => ({ other, suspect: isSuspect(other), away: distanceM(points[place], points[other]) }))
      .sort((a, b) => a.suspect - b.suspect || a.away - b.away);
    let failures = 0;
    for (const { other } of neighbours.slice(0, NEIGHBOURS_ASKED)) {
      if (await askLeg(table, router, pairOf(place, other), asker)) continue;
      if (++failures === FAILURES_ALLOWED) break;
    }
    // Its own few neighbours on an island prove nothing, so it is the first, the least suspect, that count.
    const proofs = neighbours.slice(0, FAILURES_ALLOWED).map(({ other }) => at(...pairOf(place, other)));
    if (proofs.some((time) => time >= 0)) return;
    for (const [from, to] of onRoad.map((other) => pairOf(place, other))) {
      if (at(from, to) < 0) seconds[from * size + to] = UNREACHABLE;
    }
  }

  const suspects = sides.flatMap((side) =>
    onRoad.filter((place) => isCutOff(side, place)).map((place) => [place, side.pairOf]),
  );
  await runAll(
    router,
    suspects.map((suspect) => () => link(...suspect)),
  );
}

/** Fills in the table as far as the router is asked. `asker` is `{ orgId, signal }`. */
export async function gather(table, router, { hubs, onProgress, asker }) {
  const wanted = [...hubBlocks(table, hubs), ...(await neighbourhoodBlocks(table, hubs))];
  const blocks = wanted.flatMap((block) => split(block, router.blockLimits));
  let done = 0;
  await runAll(
    router,
    blocks.map((block) => async () => {
      await askBlock(table, router, block, asker);
      onProgress?.(++done / (blocks.length + 1));
    }),
  );
  await mend(table, router, asker);
}
