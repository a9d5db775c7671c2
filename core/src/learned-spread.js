// How arrivals fall around an estimate. A miss is the logarithm of the time taken over the time expected, and a model's
// `spread` gives the 10th, 50th and 90th percentile of an org's misses at each horizon: 1, 2, 4, 8, 16 and 32 stops ahead.

export const HORIZONS = 6;

/** A new org's range runs from about half of the time expected to about twice it. */
export const DEFAULT_MISSES = { low: -0.7, middle: 0, high: 0.7 };

// Added to both times, so that half a minute on a very short leg is no great miss, and a range never closes entirely.
const SLACK_SEC = 60;

export const missOf = (takenSec, expectedSec) =>
  Math.log((Math.max(0, takenSec) + SLACK_SEC) / (expectedSec + SLACK_SEC));

/** The inverse of `missOf`: the time taken. */
export const withMiss = (expectedSec, miss) => (expectedSec + SLACK_SEC) * Math.exp(miss) - SLACK_SEC;

/** A position among the horizons, which is fractional between two of them. */
export const horizonOf = (stopsAhead) => Math.min(HORIZONS - 1, Math.log2(stopsAhead));

export function missesAt({ spread }, stopsAhead) {
  if (!spread) return DEFAULT_MISSES;
  const horizon = horizonOf(stopsAhead);
  const [near, far] = [spread[Math.floor(horizon)], spread[Math.ceil(horizon)]];
  const between = (name) => near[name] + (far[name] - near[name]) * (horizon % 1);
  return { low: between('low'), middle: between('middle'), high: between('high') };
}
