// One route's timeline: where it stands, and when its van will be at each thing ahead. Plan, Live, the customer's page,
// the emails, the phone offline and learning all read this. Instants are epoch milliseconds.
//
// An item has a `kind` ('stop', 'collection' or 'break'), and `etaAt` and `leaveAt`, when it begins and ends. A stop or
// collection is its call, with:
//
//   legFrom, legSec   where the drive to it starts, and how long it takes
//   arriveAt          when the van gets there. Until `etaAt` it waits
//   serviceSec
//   from, to          the 80% range of `etaAt`
//   slot, uncertainty what its promise and its range come from: see ranges.js
//   earliestAt        the soonest that the van could be driving
//   stopsAway         the doors before its own, counting the one that the van is at
import { walk } from './arrivals.js';
import { learnedServiceSec, learnedTimes, NO_HISTORY } from './learned.js';
import { addRanges } from './ranges.js';
import { standingOf } from './standing.js';
import { SECOND } from './time.js';
import { atOneDoor } from './upcoming.js';

const pointOf = ({ lat, lng }) => ({ lat, lng });

/** The `[from, to]` of the drive to each call, for asking the router. Only a van may be on a motorway. */
export const legsAhead = ({ origin, calls }) =>
  calls.map((call, i) => [calls[i - 1] ?? origin, call].map(({ lat, lng, isVan }) => ({ lat, lng, isVan })));

/** When the van can drive on. Service or a break that runs over is taken to end now. */
export function freeAt(standing, model = NO_HISTORY) {
  const { now, started, current, takingBreak, departAt } = standing;
  if (!current || !started) return { at: Math.max(departAt, takingBreak?.until ?? 0), currentServiceSec: 0 };
  const checkInAt = Math.min(now, Date.parse(current.checkInAt));
  const currentServiceSec = learnedServiceSec(model, standing);
  return { at: Math.max(departAt, checkInAt + currentServiceSec * SECOND, takingBreak?.until ?? 0), currentServiceSec };
}

/**
 * Times a standing's calls, in whatever order they are given. `roadSecs` has the router's time for each of `legsAhead`,
 * `model` is what the org has learned, and `pace` is above 1 on a day that is going slowly.
 */
export function timeStanding(standing, { roadSecs, model = NO_HISTORY, pace = 1 }) {
  const { calls, current, owedBreak } = standing;
  const { at: startAt, currentServiceSec } = freeAt(standing, model);
  const start = { startAt, owedBreak };
  let stopsAway = 0;
  const timed = walk(calls, start, learnedTimes(model, standing, { roadSecs, pace })).map((times, i) => {
    const before = calls[i - 1] ?? current?.order;
    const isNewDoor = !before || !atOneDoor(before, calls[i]);
    if (before && isNewDoor) stopsAway += 1;
    // A spread with further fields takes many times as long, and this runs for every stop at every fix.
    return Object.assign(times, calls[i], { isNewDoor, stopsAway, legFrom: pointOf(calls[i - 1] ?? standing.origin) });
  });
  addRanges(timed, standing, { start, model, pace });
  return { ...standing, freeAt: startAt, currentServiceSec, items: withBreaks(timed, standing) };
}

/** Timed calls as a timeline's items, with the break that is being taken and the one that is planned. */
export function withBreaks(timed, { takingBreak, owedBreak }) {
  const items = takingBreak ? [{ kind: 'break', etaAt: takingBreak.from, leaveAt: takingBreak.until }] : [];
  for (const item of timed) {
    if (item.breakAt !== null) items.push({ kind: 'break', etaAt: item.breakAt, leaveAt: item.breakAt + owedBreak.ms });
    items.push(item);
  }
  return items;
}

/** `legs(from, to)` gives the router's seconds. */
export function timeline(route, { now, fix, legs, model, pace }) {
  const standing = standingOf(route, { now, fix });
  const roadSecs = legsAhead(standing).map(([from, to], i) => legs(from, to, standing.calls[i]));
  return timeStanding(standing, { roadSecs, model, pace });
}

/** Each open stop's ETA by its id, in upcoming order. None is in the past. */
export const etasByStop = ({ current, items }, now) =>
  new Map([
    ...(current ? [[current.id, now]] : []),
    ...items.filter(({ stop }) => stop).map(({ id, etaAt }) => [id, Math.max(now, etaAt)]),
  ]);
