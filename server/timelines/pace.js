// How a round is going against what the model expects, so that snow or a heavy load moves the ETAs still to come.
import { expectedLegSec, expectedServiceSec } from '@route-manager/core/learned';
import { missOf } from '@route-manager/core/learned-spread';
import { timingsOf } from './rounds.js';

// One stop can't count as more than twice or half its expected time, so lunch is not taken for a slow day.
const LARGEST_MISS = 0.7;
// Today's stops are weighed against this many ordinary ones, and against few when there is no history.
const ORDINARY_STOPS = 15;
const GUESSED_STOPS = 3;

/** The multiplier for the times ahead, once the van has made the round's stops. */
export function paceAfter(model, round) {
  let misses = 0;
  let count = model.legs ? ORDINARY_STOPS : GUESSED_STOPS;
  for (const { visit, roadSec, legSec, serviceSec } of timingsOf(round)) {
    if (legSec === null || serviceSec === null || visit.first) continue;
    const expectedSec = expectedLegSec(model, visit, roadSec) + expectedServiceSec(model, visit);
    const miss = missOf(legSec + serviceSec, expectedSec);
    misses += Math.max(-LARGEST_MISS, Math.min(LARGEST_MISS, miss));
    count += 1;
  }
  return Math.exp(misses / count);
}
