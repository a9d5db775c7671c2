// What may be said of the driver in the present tense. Each claim needs fresh evidence, and is null without it.
import { distanceM } from '@route-manager/core/geo';
import { AT_DOOR_M, FRESH_MS, NEAR_MS, SETTLING_MS } from '@route-manager/core/policy';
import { isStale } from '@route-manager/core/standing';
import { lastActionAt } from '@route-manager/core/stop-state';
import { MINUTE, SECOND } from '@route-manager/core/time';
import { atOneDoor } from '@route-manager/core/upcoming';

export const DRIVER_DOINGS = ['at_door', 'at_building', 'at_stop', 'on_break', 'driving', 'waiting', 'held_up'];

/** A van that has stopped reporting says nothing of where it is, and nor does a route long after its shift. */
export const isWatched = ({ timeline, track, asOf }) =>
  Boolean(timeline.fix) && timeline.phase !== 'over' && !track.paused && !isStale(timeline, asOf);

/** A phone that has its signal back may send its points ahead of its deliveries, and the van then only seems late. */
export const isCatchingUp = ({ track, asOf }) => Math.abs(asOf - Date.parse(track.backlogAt)) < SETTLING_MS;

/** A stop is `next` once it is the first Pending one and the van is expected within 30 minutes. */
export const isNext = ({ timeline, asOf }, stop, etaAt) => stop === timeline.next && etaAt - asOf <= NEAR_MS;

/** The driver has said that they are going there, and either said so just now or is still reporting. */
export const isHeadedFor = (snapshot, stop) =>
  snapshot.timeline.heading === stop &&
  (isWatched(snapshot) || snapshot.asOf - Date.parse(snapshot.route.said.heading.at) <= FRESH_MS);

function isAtCurrentStop(snapshot) {
  const { current, fix } = snapshot.timeline;
  if (snapshot.asOf - Date.parse(current.checkInAt) <= FRESH_MS) return true;
  return isWatched(snapshot) && distanceM(fix, current.order) <= AT_DOOR_M;
}

function isStandingStill({ route, track, timeline, asOf }) {
  const last = timeline.visited.at(-1);
  const moves = [(track.movedTo ?? timeline.fix).at, route.said.latest?.at, last && lastActionAt(last)];
  return asOf - Math.max(...moves.filter(Boolean).map(Date.parse)) > FRESH_MS;
}

/** One of DRIVER_DOINGS, as it bears on `stop`, or null. `held_up` is a van that should have moved on by now. */
export function doingOf(snapshot, stop) {
  const { route, timeline, arrivals, asOf } = snapshot;
  const { current, currentServiceSec, phase } = timeline;
  if (current === stop) return isAtCurrentStop(snapshot) ? 'at_door' : null;
  if (phase === 'on_break') {
    const { from, minutes } = route.said.breaks.at(-1);
    return isWatched(snapshot) || asOf <= Date.parse(from) + minutes * MINUTE + FRESH_MS ? 'on_break' : null;
  }
  if (phase !== 'under_way') return null;
  // A pause means nothing to a customer who is hours away.
  const heldUp = arrivals.get(stop.id)?.etaAt - asOf <= NEAR_MS ? 'held_up' : null;
  if (current) {
    if (!isAtCurrentStop(snapshot)) return null;
    if (atOneDoor(current.order, stop.order)) return 'at_building';
    return asOf > Date.parse(current.checkInAt) + currentServiceSec * SECOND + FRESH_MS ? heldUp : 'at_stop';
  }
  if (!isWatched(snapshot) || timeline.departAt > asOf) return null;
  const first = arrivals.get(timeline.calls[0]?.id);
  if (first && first.etaAt > first.arriveAt + MINUTE) return first.stop === stop ? 'waiting' : null;
  if (isStandingStill(snapshot)) return heldUp;
  return timeline.heading && atOneDoor(timeline.heading.order, stop.order) ? 'driving' : null;
}
