// How arrivals fall around an estimate. A miss is the logarithm of the time taken over the time expected, and a model's
// `spread` gives the 10th, 50th and 90th percentile of an org's misses at each horizon. The first six horizons are 1, 2, 4,
// 8, 16 and 32 doors ahead. Three more are kinds of stop:

/** The stop that the driver says they are heading for. */
export const HEADING = 6;
/** A stop that even a slow van reaches before its window opens. */
export const WAITING = 7;
/** A stop that the driver has passed over. It is listed last, though many drivers go back for it sooner. */
export const PASSED_OVER = 8;

const spreadOf = (lows, highs) => lows.map((low, horizon) => ({ low, middle: 0, high: highs[horizon] }));

/** Around learned times, until the org's own misses are known. */
export const FIRST_SPREAD = spreadOf(
  [-0.5, -0.45, -0.35, -0.27, -0.22, -0.2, -0.4, 0, -1.5],
  [0.7, 0.55, 0.4, 0.3, 0.25, 0.22, 0.45, 1.8, 0.2],
);

/** Around the router's and the planner's times, which vans seldom beat. Far ahead it runs to a third slower. */
const PLAIN_SPREAD = spreadOf(
  [-0.3, -0.25, -0.15, -0.08, -0.04, 0, -0.2, 0, -1.5],
  [0.8, 0.65, 0.5, 0.36, 0.29, 0.29, 0.55, 1.8, 0.29],
);

// Added to both times, so that half a minute on a very short leg is no great miss, and a range never closes entirely.
const SLACK_SEC = 60;

export const missOf = (takenSec, expectedSec) =>
  Math.log((Math.max(0, takenSec) + SLACK_SEC) / (expectedSec + SLACK_SEC));

/** The inverse of `missOf`: the time taken. */
export const withMiss = (expectedSec, miss) => (expectedSec + SLACK_SEC) * Math.exp(miss) - SLACK_SEC;

/** A horizon, which is fractional between two of the first six. `doors` counts the stop's own. */
export const horizonOf = (doors, isHeading) => (isHeading && doors === 1 ? HEADING : Math.min(5, Math.log2(doors)));

export function missesAt({ legs, spread }, horizon) {
  const at = (index) => spread?.[index] ?? (legs ? FIRST_SPREAD : PLAIN_SPREAD)[index];
  const [near, far] = [at(Math.floor(horizon)), at(Math.ceil(horizon))];
  const between = (name) => near[name] + (far[name] - near[name]) * (horizon % 1);
  return { low: between('low'), middle: between('middle'), high: between('high') };
}
