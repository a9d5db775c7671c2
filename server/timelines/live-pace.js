// The pace of each route that is being driven, worked out once for each stop that it finishes.
import { setTimeout } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { paceAfter } from './pace.js';
import { readRound } from './read-round.js';
import { servedStops } from './rounds.js';

const ROUTER_WAIT_MS = 100;
const REMEMBERED_ROUTES = 10_000;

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
