import { inChunks } from '../db/portable.js';
import { drivenLegs, roundOf } from './rounds.js';

// Live ETAs share the router, and never wait behind more than this many of our legs.
const LEGS_AT_ONCE = 5;

const collectedOn = (db, routeId) =>
  db
    .selectFrom('routeEvents')
    .select(['collectionId', 'at'])
    .where('routeId', '=', routeId)
    .where('type', '=', 'collected')
    .execute();

/** The round of a route that has its `depot` and `stops`, as far as it has got. */
export async function readRound({ db, maps }, route, offsetMin) {
  const roadSecs = [];
  for (const pairs of inChunks(drivenLegs(route), LEGS_AT_ONCE)) {
    roadSecs.push(...(await maps.legs(pairs)).map((leg) => leg.seconds));
  }
  const collected = route.said.collected.length > 0 ? await collectedOn(db, route.id) : [];
  return roundOf(route, { roadSecs, offsetMin, collected });
}
