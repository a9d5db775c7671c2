import { inChunks } from '../db/portable.js';
import { drivenLegs, roundOf } from './rounds.js';

// Live ETAs share the router, and never wait behind more than this many of our legs.
const LEGS_AT_ONCE = 5;

/** The round of a route that has its `depot` and `stops`, as far as it has got. */
export async function readRound(maps, route, offsetMin) {
  const roadSecs = [];
  for (const pairs of inChunks(drivenLegs(route), LEGS_AT_ONCE)) {
    roadSecs.push(...(await maps.legs(pairs)).map((leg) => leg.seconds));
  }
  return roundOf(route, { roadSecs, offsetMin });
}
