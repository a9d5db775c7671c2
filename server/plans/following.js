// How a dispatched route is going, read from its timeline. Plan and Live both show this, so they agree.
import { straightLineLeg } from '@route-manager/core/geo';
import { arrivalOf, lateMsOf } from '@route-manager/core/results';
import { isAhead, orderStateOf } from '@route-manager/core/stop-state';
import { MINUTE, SECOND, toIso } from '@route-manager/core/time';
import { etasByStop } from '@route-manager/core/timeline';
import { pick } from '../util/collections.js';

/** Whole minutes past the order's window, rounded up so that a late stop never shows as 0. */
export const lateMinAt = (instant, order) => (instant ? Math.ceil(lateMsOf(instant, order) / MINUTE) : 0);

/** A stop's ETA, and its lateness as served or expected. Nobody expects one that needs a new date. `etas` are by stop id. */
export function timesOf(stop, etas) {
  const etaAt = etas.has(stop.id) && orderStateOf(stop) !== 'needs_date' ? toIso(etas.get(stop.id)) : null;
  const lateMin = lateMinAt(arrivalOf(stop) ?? etaAt, stop.order);
  return { etaAt, late: lateMin > 0, lateMin };
}

/** The breaks and collections ahead, each with the stop that follows it. */
export const interludesOf = ({ items }) =>
  items.flatMap(({ kind, etaAt, leaveAt, collection }, i) => {
    if (kind === 'stop') return [];
    return {
      kind,
      from: toIso(etaAt),
      until: toIso(leaveAt),
      beforeStopId: items.slice(i).find(({ stop }) => stop)?.id ?? null,
      collection: collection
        ? { ...pick(collection, ['vehicleId', 'vehicleName', 'lat', 'lng']), stops: collection.stops.length }
        : null,
    };
  });

/** `etas` are by stop id, and `course` is what a reply says of the route. */
export function follow({ route, timeline }, now) {
  const etas = etasByStop(timeline, now);
  const waiting = route.stops.filter(isAhead).map(({ id }) => id);
  const last = timeline.items.findLast(({ stop }) => stop);
  const course = {
    phase: timeline.phase,
    hasLeft: timeline.hasLeft,
    backAt: last ? toIso(last.leaveAt + straightLineLeg(last, route.depot).seconds * SECOND) : null,
    upcoming: [...etas.keys()],
    headingStopId: timeline.heading?.id ?? null,
    putOff: route.said.putOff.filter((id) => waiting.includes(id) && id !== timeline.heading?.id),
    breakUntil: timeline.takingBreak && toIso(timeline.takingBreak.until),
    interludes: interludesOf(timeline),
    noBreakDue:
      Boolean(route.plannedBreak && timeline.owedBreak && waiting.length > 0) &&
      !timeline.items.some(({ kind }) => kind === 'break'),
  };
  return { etas, course };
}

// No road is taken to be this much slower than the straight line, which spares the router most of a route's stops.
const longestMs = (from, to) => 4 * straightLineLeg(from, to).seconds * SECOND + 15 * MINUTE;

/** The ids of the stops ahead from which the van would not be back by `shiftEnd`, going by its timeline. */
export async function stopsPastShift(maps, { route: { depot }, timeline }, shiftEnd) {
  const nearEnd = timeline.items.filter((item) => item.stop && item.leaveAt + longestMs(item, depot) > shiftEnd);
  if (nearEnd.length === 0) return [];
  const legs = await maps.legs(nearEnd.map(({ lat, lng }) => [{ lat, lng }, depot]));
  return nearEnd.filter(({ leaveAt }, i) => leaveAt + legs[i].seconds * SECOND > shiftEnd).map(({ id }) => id);
}
