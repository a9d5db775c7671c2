// The timeline where there is no router to ask: it goes by the legs that were last known.
import { distanceM, straightLineLeg } from './geo.js';
import { SAME_SPOT_M } from './policy.js';
import { timeline } from './timeline.js';

/** The seconds from `from` to `to`, going by a `known` leg `{ from, legSec }` to the same point where there is one. */
export function legLike(known, from, to) {
  if (known && distanceM(known.from, from) <= SAME_SPOT_M) return known.legSec;
  const { seconds } = straightLineLeg(from, to);
  if (!known) return seconds;
  const knownSeconds = straightLineLeg(known.from, to).seconds;
  // A short leg is mostly parking, so its pace is not carried over to a longer one.
  if (seconds >= knownSeconds) return known.legSec + seconds - knownSeconds;
  return Math.round((known.legSec * seconds) / knownSeconds);
}

/** For the phone. `route.etas` are as the server last sent them, with the org's learned times already in them. */
export function offlineTimeline(route, { now, fix }) {
  const given = new Map(route.etas.map((eta) => [eta.stopId ?? eta.collectionId, eta]));
  const stops = route.stops.map((stop) =>
    given.has(stop.id) ? { ...stop, order: { ...stop.order, serviceMin: given.get(stop.id).serviceSec / 60 } } : stop,
  );
  return timeline({ ...route, stops }, { now, fix, legs: (from, to, { id }) => legLike(given.get(id), from, to) });
}
