// Today's pace: how a round is going against what the model expects, so that snow or a heavy load moves the ETAs still to
// come. It is worked out once for each stop that a van finishes.
import { setTimeout } from 'node:timers/promises';
import { expectedLegSec, expectedServiceSec } from '@route-manager/core/learned';
import { missOf } from '@route-manager/core/learned-spread';
import { LRUCache } from 'lru-cache';
import { readRound, servedStops, timingsOf } from './rounds.js';

const ROUTER_WAIT_MS = 100;
const REMEMBERED_ROUTES = 10_000;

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

export function createLivePace({ maps, log }) {
  const known = new LRUCache({ max: REMEMBERED_ROUTES });

  /** While the router is slow, the route keeps the pace that it had. */
  return async function paceOf(model, route) {
    const served = servedStops(route);
    if (served.length < 2) return 1;
    const stamp = served.map((stop) => stop.outcomeAt).join();
    const last = known.get(route.id);
    if (last?.stamp === stamp && last.model === model) return last.pace;

    const entry = { stamp, model, pace: last?.pace ?? 1 };
    known.set(route.id, entry);
    const working = readRound(maps, route, model.offsetMin)
      .then((round) => (entry.pace = paceAfter(model, round)))
      .catch((error) => log.error({ err: error }, "A route's pace could not be worked out"));
    await Promise.race([working, setTimeout(ROUTER_WAIT_MS, null, { ref: false })]);
    return entry.pace;
  };
}
