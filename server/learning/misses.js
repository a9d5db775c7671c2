// The record of how far an org's forecasts missed, from which the 80% range comes. For each horizon it holds a histogram
// of misses, and the number of rounds behind it. Only forecasts that were really given are entered.
import { FIRST_SPREAD, HEADING, WAITING } from '@route-manager/core/learned-spread';
import { missFrom } from '@route-manager/core/ranges';

const BIN = 0.01;
const WIDEST_MISS = 4;
const BINS = (2 * WIDEST_MISS) / BIN;

// The forecasts of one round miss together, so trust goes by rounds.
const ROUNDS_TO_TRUST = 8;

export const NO_MISSES = FIRST_SPREAD.map(() => ({ rounds: 0, bins: Array(BINS).fill(0) }));

export const fadeMisses = (misses, share) =>
  misses.map(({ rounds, bins }) => ({ rounds: rounds * share, bins: bins.map((weight) => weight * share) }));

/** Enters one round's `outcomes`. Those of the plain formula say nothing of a model. */
export function addMisses(misses, outcomes) {
  const reached = new Set();
  for (const { uncertainty, middle, etaAt, arrivedAt } of outcomes.filter(({ middle }) => middle !== null)) {
    // The model had allowed for its median miss already. The record is of misses before any such allowance.
    const miss = missFrom(uncertainty, arrivedAt - etaAt) + middle;
    const horizon = misses[Math.round(uncertainty.horizon)];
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

/** A model's `spread`. A horizon with few rounds leans on the nearer one if that has enough, or else on the default. */
export function spreadOf(misses) {
  let nearer = null;
  return misses.map(({ rounds, bins }, horizon) => {
    const guess = (horizon < HEADING && nearer) || FIRST_SPREAD[horizon];
    if (rounds === 0) return guess;
    const trust = Math.min(1, rounds / ROUNDS_TO_TRUST);
    const blend = (name, share) => trust * percentile(bins, share) + (1 - trust) * guess[name];
    // A waiting van is expected as the window opens and never before, so all of its uncertainty is on the late side.
    if (horizon === WAITING) return { ...guess, high: blend('high', 0.8) };
    const found = { low: blend('low', 0.1), middle: blend('middle', 0.5), high: blend('high', 0.9) };
    if (trust === 1) nearer = found;
    return found;
  });
}
