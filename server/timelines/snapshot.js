// A snapshot is one route at one moment: its rows, its track and its timeline on road times. Customers' views, the
// driver's ETAs, Plan and Live are all read from it.
import { standingOf } from '@route-manager/core/standing';
import { MINUTE } from '@route-manager/core/time';
import { timeStanding } from '@route-manager/core/timeline';
import { everyStopOf, routeWithTrack } from '../record/queries.js';

/** Each route has its own second of the minute, the same in every process, so a fleet is never recomputed at once. */
function nextTickOf(routeId, now) {
  const offset = Number.parseInt(routeId.slice(0, 8), 16) % MINUTE;
  return now + MINUTE - ((now - offset) % MINUTE);
}

function onLegs(standing, learned, legs) {
  const roadSecs = legs.map((leg) => leg.seconds);
  const timeline = timeStanding(standing, { ...learned, roadSecs });
  const arrivals = new Map();
  let estimated = false;
  for (const item of timeline.items.filter(({ kind }) => kind !== 'break')) {
    estimated ||= legs[arrivals.size].estimated;
    arrivals.set(item.id, Object.assign(item, { estimated }));
  }
  return { timeline, arrivals, ...learned };
}

/**
 * `{ org, route, track, timeline, arrivals, model, pace, asOf, nextTickAt, validUntil, refined }`, or null for no such route.
 * `arrivals` has the timeline's stops and collections by id, each `estimated` once the way to it has a straight line in it.
 * A snapshot is true until `validUntil`, unless the route changes. If the router was slow, `refined` is the promise of the
 * same snapshot on its road times. The stops of `knownRoute`, if given, are used unless its version has moved on.
 */
export async function takeSnapshot({ db, now, modelFor, paceOf, roadLegs }, routeId, knownRoute) {
  const stopsOf = ({ version }) => (version === knownRoute?.version ? knownRoute.stops : everyStopOf(db, [routeId]));
  const found = await routeWithTrack(db, routeId, stopsOf);
  if (!found) return null;
  const model = await modelFor(found.route.orgId);
  const learned = { model, pace: await paceOf(model, found.route) };

  const asOf = now();
  const standing = standingOf(found.route, { now: asOf, fix: found.track.fix });
  const nextTickAt = nextTickOf(routeId, asOf);
  const staleAt = standing.freshUntil + 1;
  const validUntil = staleAt > asOf ? Math.min(staleAt, nextTickAt) : nextTickAt;
  const base = { ...found, asOf, nextTickAt, validUntil, refined: null };

  const { legs, answer } = await roadLegs(routeId, standing);
  const refined = answer?.then((exact) => ({ ...base, ...onLegs(standing, learned, exact) })) ?? null;
  return { ...base, ...onLegs(standing, learned, legs), refined };
}
