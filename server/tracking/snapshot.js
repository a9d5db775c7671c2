// A snapshot is one route at one moment: its rows, whose turn it is, and when the van will reach each open stop.
// Customers' views, the driver's ETAs and the console's live board are all read from it.
import { freshUntil, roadAhead } from '@route-manager/core/eta';
import { forecast } from '@route-manager/core/eta-forecast';
import { MINUTE, toIso } from '@route-manager/core/time';
import { routeWithTrack } from './queries.js';
import { whoseTurn } from './turn.js';

/** Each route has its own second of the minute, the same in every process, so a fleet is never recomputed at once. */
function nextTickOf(routeId, now) {
  const offset = Number.parseInt(routeId.slice(0, 8), 16) % MINUTE;
  return now + MINUTE - ((now - offset) % MINUTE);
}

function withArrivals(base, ahead, { model, pace }, legs) {
  const { current, pending } = ahead;
  const { currentServiceSec, arrivals } = forecast(model, {
    ...ahead,
    pace,
    driverId: base.route.driverId,
    current: current && { ...current.order, checkInAt: current.checkInAt },
    stops: pending.map(({ order: { lat, lng, serviceMin, windowStart } }, i) => {
      return { lat, lng, serviceMin, windowStart, roadSec: legs[i].seconds };
    }),
  });
  const firstEstimated = legs.findIndex((leg) => leg.estimated);
  const entries = arrivals.map((arrival, i) => [
    pending[i].id,
    {
      ...arrival,
      legFrom: legs[i].from,
      stopsAway: i + (current ? 1 : 0),
      estimated: firstEstimated >= 0 && i >= firstEstimated,
    },
  ]);
  return { ...base, current, currentServiceSec, arrivals: new Map(entries) };
}

/**
 * Null when there is no such route. A snapshot is true until `validUntil`, unless the route changes. If the router was
 * slow, `refined` is the promise of the same snapshot on its road times.
 */
export async function takeSnapshot(services, roadLegs, routeId) {
  const found = await routeWithTrack(services.db, routeId);
  if (!found) return null;
  const { org, route, track } = found;
  const learned = { model: await services.learning.modelFor(route.orgId), pace: await services.learning.paceOf(route) };

  const asOf = services.now();
  const nextTickAt = nextTickOf(routeId, asOf);
  const staleAt = freshUntil(route, track.fix) + 1;
  const validUntil = staleAt > asOf ? Math.min(staleAt, nextTickAt) : nextTickAt;
  const base = { org, route, track, asOf, nextTickAt, validUntil, turn: whoseTurn(route, asOf), refined: null };

  const ahead = roadAhead(route, { now: asOf, fix: track.fix });
  const { legs, answer } = await roadLegs(routeId, ahead.place, ahead.pending);
  const refined = answer?.then((exact) => withArrivals(base, ahead, learned, exact)) ?? null;
  return { ...withArrivals(base, ahead, learned, legs), refined };
}

/** The `etas` of the driver's API: each open stop's ETA, and the times that the phone needs to keep it moving offline. */
export function etasOf({ current, currentServiceSec, arrivals }, now) {
  const etas = [...arrivals].map(([stopId, { etaAt, serviceSec, legSec, legFrom }]) => {
    return { stopId, etaAt: toIso(Math.max(etaAt, now)), serviceSec, legSec, from: legFrom };
  });
  if (!current) return etas;
  const from = { lat: current.order.lat, lng: current.order.lng };
  return [{ stopId: current.id, etaAt: toIso(now), serviceSec: currentServiceSec, legSec: 0, from }, ...etas];
}
