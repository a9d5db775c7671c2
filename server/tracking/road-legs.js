// Road times for a route's open stops, without ever waiting long for the router.
import { legLike } from '@route-manager/core/eta';
import { LRUCache } from 'lru-cache';

const ROUTER_WAIT_MS = 250;
const REMEMBERED_LEGS = 100_000;

const placeOf = ({ lat, lng }) => ({ lat, lng });
const keyOf = ({ id, order }) => `${id} ${order.lat} ${order.lng}`;

async function within(ms, promise) {
  let timer;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, ms, null)));
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

export function createRoadLegs(services) {
  // The last road leg into each stop. Going by it keeps ETAs from jumping to the straight line while the router is slow.
  const remembered = new LRUCache({ max: REMEMBERED_LEGS });
  const asking = new Map();
  let isBehind = false;

  function standIn(stop, from) {
    const known = remembered.get(keyOf(stop));
    return { from, seconds: legLike(known, from, stop.order), estimated: !known };
  }

  async function ask(stops, starts) {
    const legs = await services.maps.legs(stops.map((stop, i) => [starts[i], placeOf(stop.order)]));
    return legs.map(({ seconds, estimated }, i) => {
      if (!estimated) remembered.set(keyOf(stops[i]), { from: starts[i], legSec: seconds });
      return { from: starts[i], seconds, estimated };
    });
  }

  /**
   * The `legs` from `place` through `stops`, as `{ from, seconds, estimated }`. If the router is slow they are stand-ins,
   * and `answer` is the promise of its reply.
   */
  return async function roadLegs(routeId, place, stops) {
    if (stops.length === 0) return { legs: [], answer: null };
    const starts = stops.map((_, i) => placeOf(i === 0 ? place : stops[i - 1].order));
    const standIns = () => stops.map((stop, i) => standIn(stop, starts[i]));

    // A route asks one thing at a time, and never about a place that the van has since left, so a router that has
    // fallen behind can catch up.
    const isLatest = () => asking.get(routeId) === answer;
    const answer = Promise.resolve(asking.get(routeId))
      .then(() => (isLatest() ? ask(stops, starts) : null))
      .catch((error) => services.log.error({ err: error }, 'Road times failed, so ETAs are estimated'))
      .then((legs) => {
        if (isLatest()) asking.delete(routeId);
        return legs ?? standIns();
      });
    asking.set(routeId, answer);

    // While an earlier answer is overdue this one will be too, unless its legs are cached.
    const legs = await within(isBehind ? 0 : ROUTER_WAIT_MS, answer);
    if (legs) return { legs, answer: null };
    if (!isBehind) answer.then(() => (isBehind = false));
    isBehind = true;
    return { legs: standIns(), answer };
  };
}
