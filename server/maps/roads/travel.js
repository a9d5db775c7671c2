// Travel times and paths on one map, cached. Wherever roads give no answer, the straight-line estimate does.
import { straightLineLeg } from '@route-manager/core/geo';
import { LRUCache } from 'lru-cache';
import { createKnownLegs, keyOf } from './known-legs.js';
import { createMatrices } from './matrix.js';
import { orWhenDown } from './router.js';
import { UNREACHABLE } from './table.js';

const NO_ROUTE = false;

/** `router` is null with no road data, and `coverage` with no imported map. */
export function createTravel(router, coverage) {
  const known = createKnownLegs();
  const askedOnce = (ask, limits) =>
    new LRUCache({
      ...limits,
      ignoreFetchAbort: true,
      fetchMethod: async (_key, _stale, { context }) => (await ask(...context)) ?? NO_ROUTE,
    });
  const legs = askedOnce(router?.leg, { max: 50_000 });
  const shapes = askedOnce(router?.shape, { maxSize: 400_000, sizeCalculation: (shape) => shape.length || 1 });

  async function lookUp(cache, from, to) {
    if (!router) return NO_ROUTE;
    return cache.fetch(`${keyOf(from)} ${keyOf(to)}`, { context: [from, to] }).catch(orWhenDown(NO_ROUTE));
  }

  /** A leg that a plan was made with keeps that plan's time. */
  async function leg([from, to]) {
    const [fromKey, toKey] = [keyOf(from), keyOf(to)];
    if (router && fromKey === toKey) return { seconds: 0, metres: 0, estimated: false };
    const planned = known.get(fromKey, toKey);
    const found = planned?.seconds >= UNREACHABLE ? planned : await lookUp(legs, from, to);
    if (!found || found.seconds === UNREACHABLE) return straightLineLeg(from, to);
    return { seconds: found.seconds, metres: found.metres, estimated: false };
  }

  async function path(points) {
    const straight = (some) => some.map(({ lat, lng }) => [lng, lat]);
    if (points.length < 2) return straight(points);
    const pieces = await Promise.all(
      points.slice(1).map(async (to, i) => (await lookUp(shapes, points[i], to)) || straight([points[i], to])),
    );
    return pieces.flat().filter(([lng, lat], i, all) => i === 0 || lng !== all[i - 1][0] || lat !== all[i - 1][1]);
  }

  const matrix = createMatrices({ router, coverage, known });
  return { legs: (pairs) => Promise.all(pairs.map(leg)), matrix, path };
}
