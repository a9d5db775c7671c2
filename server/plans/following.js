// How a dispatched route is going, read from its timeline. Plan and Live both show this, so they tell one story.
import { lateMsOf } from '@route-manager/core/results';
import { isWaiting } from '@route-manager/core/stop-state';
import { MINUTE, toIso } from '@route-manager/core/time';
import { etasByStop } from '@route-manager/core/timeline';
import { pick } from '../util/collections.js';

/** Whole minutes past the order's window, rounded up so that a late stop never shows as 0. */
export const lateMinAt = (instant, order) => (instant ? Math.ceil(lateMsOf(instant, order) / MINUTE) : 0);

/** A stop's ETA, and its lateness as served or expected. Nobody expects one that needs a new date. `etas` are by stop id. */
export function timesOf(stop, etas) {
  const etaAt = etas.has(stop.id) && !stop.order.needsNewDate ? toIso(etas.get(stop.id)) : null;
  const lateMin = lateMinAt(stop.checkInAt ?? etaAt, stop.order);
  return { etaAt, late: lateMin > 0, lateMin };
}

/** The breaks and collections ahead, each with the stop that follows it. */
const interludesOf = ({ items }) =>
  items.flatMap(({ kind, etaAt, leaveAt, collection }, i) => {
    if (kind === 'stop') return [];
    return {
      kind,
      from: toIso(etaAt),
      until: toIso(leaveAt),
      beforeStopId: items.slice(i).find(({ stop }) => stop)?.id ?? null,
      collection: collection
        ? { ...pick(collection, ['vehicleName', 'lat', 'lng']), stops: collection.stops.length }
        : null,
    };
  });

/** `etas` are by stop id, and `course` is what a reply says of the route. */
export function follow({ route, timeline }, now) {
  const etas = etasByStop(timeline, now);
  const waiting = route.stops.filter(isWaiting).map(({ id }) => id);
  const course = {
    phase: timeline.phase,
    upcoming: [...etas.keys()],
    headingStopId: timeline.heading?.id ?? null,
    putOff: route.said.putOff.filter((id) => waiting.includes(id) && id !== timeline.heading?.id),
    breakUntil: timeline.takingBreak && toIso(timeline.takingBreak.until),
    interludes: interludesOf(timeline),
  };
  return { etas, course };
}
