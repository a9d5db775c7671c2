// The record of how far an org's forecasts missed, from which the 80% range comes. For each horizon it holds a histogram
// of misses, and the number of rounds behind it. Only forecasts by a model that had not seen the round are entered.
import { DEFAULT_MISSES, HORIZONS, horizonOf, missesAt, missOf } from '@route-manager/core/learned-spread';
import { SECOND } from '@route-manager/core/time';

const BIN = 0.01;
const WIDEST_MISS = 4;
const BINS = (2 * WIDEST_MISS) / BIN;

// The forecasts of one round miss together, so trust goes by rounds.
const ROUNDS_TO_TRUST = 8;

export const noMisses = () => Array.from({ length: HORIZONS }, () => ({ rounds: 0, bins: Array(BINS).fill(0) }));

export const fadeMisses = (misses, share) =>
  misses.map(({ rounds, bins }) => ({ rounds: rounds * share, bins: bins.map((weight) => weight * share) }));

/** Enters one round's `outcomes` under `model`. */
export function addMisses(misses, model, outcomes) {
  const reached = new Set();
  for (const { stopsAhead, workSec, etaAt, arrivedAt, waits } of outcomes) {
    // An ETA that is simply the opening of the window would make the others look surer than they are.
    if (waits) continue;
    // The model has allowed for its median miss already. The record is of misses before any such allowance.
    const miss = missOf(workSec + (arrivedAt - etaAt) / SECOND, workSec) + missesAt(model, stopsAhead).middle;
    const horizon = misses[Math.round(horizonOf(stopsAhead))];
    horizon.bins[Math.max(0, Math.min(BINS - 1, Math.floor((miss + WIDEST_MISS) / BIN)))] += 1;
    reached.add(horizon);
  }
  for (const horizon of reached) horizon.rounds += 1;
}

function percentile(bins, share) {
  let left = share * bins.reduce((sum, weight) => sum + weight);
  let bin = 0;
  while (left > bins[bin]) left -= bins[bin++];
  return (bin + left / bins[bin]) * BIN - WIDEST_MISS;
}

/** A model's `spread`. A horizon with few rounds leans on the nearer one, and the nearest on the wide default. */
export function spreadOf(misses) {
  let nearer = DEFAULT_MISSES;
  return misses.map(({ rounds, bins }) => {
    if (rounds === 0) return nearer;
    const trust = Math.min(1, rounds / ROUNDS_TO_TRUST);
    const blend = (name, share) => trust * percentile(bins, share) + (1 - trust) * nearer[name];
    nearer = { low: blend('low', 0.1), middle: blend('middle', 0.5), high: blend('high', 0.9) };
    return nearer;
  });
}
