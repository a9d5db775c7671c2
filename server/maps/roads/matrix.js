// The travel times that a search works with. The legs that it is likely to use are true road times and the rest are
// guesses, which it has confirmed before it keeps any.
import { straightLineLeg } from '@route-manager/core/geo';
import { LRUCache } from 'lru-cache';
import { inChunks } from '../../db/portable.js';
import { isInside } from '../coverage.js';
import { askEach, askLeg, gather } from './gather.js';
import { createGuesser } from './guess.js';
import { keyOf } from './known-legs.js';
import { orWhenDown } from './router.js';
import { hubsOf } from './survey.js';
import { eachRow, openTable, sharedCells, UNKNOWN, UNREACHABLE } from './table.js';

const POINTS_PER_LOCATE = 250;

/** A number for each point, the same for those that have ways to and from the same depots. No route leaves a region. */
function regionsOf({ points, at }, depots) {
  const regions = new Map();
  return Int32Array.from(points, (_, row) => {
    const ways = depots
      .map((depot) => Number(at(depot, row) === UNREACHABLE || at(row, depot) === UNREACHABLE))
      .join('');
    return regions.get(ways) ?? regions.set(ways, regions.size).get(ways);
  });
}

/**
 * Gives `matrix(points, options)`, whose result is row by row:
 *
 *   size, seconds, metres   with -1 for no road link
 *   guessed                 1 for each leg that is a guess, or null when none is
 *   confirm(cells)          puts the true times in place of those guesses
 *   estimated               whether any leg is a straight-line estimate
 *
 * The options are `depots`, the indexes of the points that routes begin and end at; `orgId`, whose
 * turn it takes; `isUrgent`, to ask only about the surroundings of new points; `signal`; and `onProgress`, which gets 0 to 1.
 */
export function createMatrices({ router, coverage, known }) {
  const nearRoad = new LRUCache({ max: 50_000 });

  /** One point with no road near it fails a whole block, so each is checked first. */
  function screen(points, asker) {
    const unchecked = points.filter((point) => nearRoad.get(keyOf(point)) === undefined);
    const check = async (some) =>
      (await router.nearRoad(some, asker)).forEach((is, i) => nearRoad.set(keyOf(some[i]), is));
    return askEach(router, inChunks(unchecked, POINTS_PER_LOCATE), check);
  }

  return async function matrix(points, { depots: given = [0], isUrgent = false, onProgress, ...asker } = {}) {
    const rows = [...points.keys()];
    const keys = points.map(keyOf);
    const firstAt = new Map(keys.map((key, row) => [key, row]).reverse());
    const twinOf = keys.map((key) => firstAt.get(key));
    const isScreened = router && (await screen(points, asker).catch(orWhenDown(null)));
    const isOnRoad = keys.map((key) => nearRoad.get(key) === true);
    const isStranded = keys.map((key, i) => coverage && nearRoad.get(key) === false && isInside(coverage, points[i]));
    const onRoad = rows.filter((row) => isOnRoad[row] && twinOf[row] === row);
    const table = await openTable({ points, keys, onRoad }, known);
    const depots = [...new Set(given.map((row) => twinOf[row]))].filter((row) => isOnRoad[row]);
    const hubs = hubsOf(table, { depots, isUrgent });
    const gathering = isScreened && gather(table, router, { hubs, depots, isUrgent, onProgress, asker });
    const isUp = gathering && (await gathering.then(() => true, orWhenDown(false)));

    const { size, seconds, metres } = table;
    const result = { size, seconds, metres, guessed: null, estimated: !router, confirm };
    function estimate(cell) {
      const leg = straightLineLeg(points[Math.floor(cell / size)], points[cell % size]);
      [seconds[cell], metres[cell], result.estimated] = [leg.seconds, leg.metres, true];
    }

    async function confirm(cells) {
      if (cells.length === 0) return;
      await askEach(router, cells, async (cell) => {
        const pair = [Math.floor(cell / size), cell % size];
        seconds[cell] = UNKNOWN;
        await askLeg(table, router, pair, asker).catch((error) => orWhenDown()(error) ?? estimate(cell));
        result.guessed[cell] = 0;
      });
    }

    const guess = isUp && onRoad.length > 0 && (await createGuesser(table, hubs));
    const regionOf = regionsOf(table, depots);
    await eachRow(rows, (from) => {
      asker.signal?.throwIfAborted();
      for (let to = 0, cell = from * size; to < size; to++, cell++) {
        if (seconds[cell] >= UNREACHABLE) continue;
        const twin = twinOf[from] * size + twinOf[to];
        if (twinOf[from] === twinOf[to]) seconds[cell] = 0;
        else if (isStranded[from] || isStranded[to]) seconds[cell] = UNREACHABLE;
        else if (twin !== cell) {
          [seconds[cell], metres[cell]] = [seconds[twin], metres[twin]];
          if (result.guessed) result.guessed[cell] = result.guessed[twin];
        } else if (isUp && isOnRoad[from] && isOnRoad[to] && regionOf[from] !== regionOf[to]) {
          seconds[cell] = UNREACHABLE;
        } else if (isUp && isOnRoad[from] && isOnRoad[to]) {
          seconds[cell] = guess(from, to);
          (result.guessed ??= sharedCells(Uint8Array, size))[cell] = 1;
        } else estimate(cell);
      }
    });
    onProgress?.(1);
    return result;
  };
}
