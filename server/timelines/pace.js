// How a round is going against what the model expects, so that snow or a heavy load moves the ETAs still to come.
import { expectedLegSec, expectedServiceSec } from '@route-manager/core/learned';
import { missOf } from '@route-manager/core/learned-spread';
import { timingsOf } from './rounds.js';

// One stop can't count as more than twice or half its expected time, so lunch is not taken for a slow day.
const LARGEST_MISS = 0.7;
// Today's stops are weighed against this many ordinary ones.
const ORDINARY_STOPS = 15;

/** The multiplier for the times ahead at the round's start, which is 1, and after each of its stops. */
export function pacesOf(model, round) {
  let misses = 0;
  let count = 0;
  const paces = timingsOf(round).map(({ visit, roadSec, legSec, serviceSec }) => {
    if (model.legs && legSec !== null && !visit.first) {
      const expectedSec = expectedLegSec(model, visit, roadSec) + expectedServiceSec(model, visit);
      misses += Math.max(-LARGEST_MISS, Math.min(LARGEST_MISS, missOf(legSec + serviceSec, expectedSec)));
      count += 1;
    }
    return Math.exp(misses / (count + ORDINARY_STOPS));
  });
  return [1, ...paces];
}
