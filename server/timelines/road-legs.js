// Road times for a route's calls, without ever waiting long for the router.
import { setTimeout } from 'node:timers/promises';
import { legLike } from '@route-manager/core/offline-timeline';
import { legsAhead } from '@route-manager/core/timeline';
import { LRUCache } from 'lru-cache';

const ROUTER_WAIT_MS = 250;
const REMEMBERED_LEGS = 100_000;

const keyOf = ({ id, lat, lng }) => `${id} ${lat} ${lng}`;

export function createRoadLegs({ maps, log }) {
  // The last road leg into each stop. Going by it keeps ETAs from jumping to the straight line while the router is slow.
  const remembered = new LRUCache({ max: REMEMBERED_LEGS });
  const asking = new Map();
  let isBehind = false;

  function standIn(call, [from, to]) {
    const known = remembered.get(keyOf(call));
    return { seconds: legLike(known, from, to), estimated: !known };
  }

  async function ask(calls, pairs) {
    const legs = await maps.legs(pairs);
    legs.forEach(({ seconds, estimated }, i) => {
      if (!estimated) remembered.set(keyOf(calls[i]), { from: pairs[i][0], legSec: seconds });
    });
    return legs;
  }

  /**
   * The `legs` to a standing's calls, as `{ seconds, estimated }`. If the router is slow they are stand-ins, and `answer`
   * is the promise of its reply.
   */
  return async function roadLegs(routeId, standing) {
    const { calls } = standing;
    if (calls.length === 0) return { legs: [], answer: null };
    const pairs = legsAhead(standing);
    const standIns = () => calls.map((call, i) => standIn(call, pairs[i]));

    // A route asks one thing at a time, and never about a place that the van has since left, so a router that has
    // fallen behind can catch up.
    const isLatest = () => asking.get(routeId) === answer;
    const answer = Promise.resolve(asking.get(routeId))
      .then(() => (isLatest() ? ask(calls, pairs) : null))
      .catch((error) => log.error({ err: error }, 'Road times failed, so ETAs are estimated'))
      .then((legs) => {
        if (isLatest()) asking.delete(routeId);
        return legs ?? standIns();
      });
    asking.set(routeId, answer);

    // While an earlier answer is overdue this one will be too, unless its legs are cached.
    const legs = await Promise.race([answer, setTimeout(isBehind ? 0 : ROUTER_WAIT_MS)]);
    if (legs) return { legs, answer: null };
    if (!isBehind) answer.then(() => (isBehind = false));
    isBehind = true;
    return { legs: standIns(), answer };
  };
}
