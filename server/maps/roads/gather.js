// Asks the router for the legs that the survey chose.
import PQueue from 'p-queue';
import { inChunks } from '../../db/portable.js';
import { hubBlocks, neighbourhoodBlocks } from './survey.js';
import { JOINED, MISSED, UNKNOWN, UNREACHABLE } from './table.js';

/** Valhalla searches once from each source, or in a check from each target, so those are what gets shared out. */
function split({ sources, targets, ...kind }, { searches, long, pairs }) {
  const [few, many] = kind.isCheck ? [targets, sources] : [sources, targets];
  return inChunks(few, kind.withinM ? few.length : searches).flatMap((some) =>
    inChunks(many, Math.min(long, Math.floor(pairs / some.length))).map((others) =>
      kind.isCheck ? { sources: others, targets: some, ...kind } : { sources: some, targets: others, ...kind },
    ),
  );
}

/** Only a few tasks are with the router at a time, so that one plan's don't all go before the next plan's. */
export async function askEach(router, items, ask) {
  const queue = new PQueue({ concurrency: router.width });
  try {
    return await queue.addAll(items.map((item) => () => ask(item)));
  } finally {
    queue.clear();
  }
}

async function askBlock(table, router, { sources, targets, withinM, isCheck }, asker) {
  const pointsAt = (rows) => rows.map((row) => table.points[row]);
  const answers = await router.block(pointsAt(sources), pointsAt(targets), { ...asker, withinM, isCheck });
  const learnedOf = (leg) => (leg && !isCheck ? leg : { seconds: leg ? JOINED : MISSED });
  answers.forEach((legs, i) => {
    const found = legs.map((leg, column) => [targets[column], learnedOf(leg)]);
    table.record(sources[i], withinM ? found.filter((_, column) => legs[column]) : found);
  });
}

/** Asks for one leg by itself. */
export async function askLeg(table, router, [from, to], asker) {
  const leg = await router.leg(table.points[from], table.points[to], { ...asker, isBulk: true });
  table.record(from, [[to, leg ?? { seconds: UNREACHABLE }]]);
}

/**
 * Fills in the table as far as the router is asked, which settles whether each point has a way to and from each depot.
 * `asker` is `{ orgId, signal }`.
 */
export async function gather(table, router, { hubs, depots, isUrgent, onProgress, asker }) {
  const wanted = [...hubBlocks(table, { hubs, depots, isUrgent }), ...(await neighbourhoodBlocks(table, { isUrgent }))];
  const blocks = wanted.flatMap((block) => split(block, router.blockLimits));
  let done = 0;
  await askEach(router, blocks, async (block) => {
    await askBlock(table, router, block, asker);
    onProgress?.(++done / (blocks.length + 1));
  });

  // Where a point's nearest road leads nowhere the matrix misses it, but the route search tries the next road too.
  const missed = depots
    .flatMap((depot) =>
      table.onRoad.flatMap((row) => [
        [depot, row],
        [row, depot],
      ]),
    )
    .filter((pair) => [MISSED, UNKNOWN].includes(table.at(...pair)));
  await askEach(router, missed, (pair) => askLeg(table, router, pair, asker));
}
