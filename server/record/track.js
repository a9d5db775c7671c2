// A track sums up what one driver's phone has reported on one route, so that no view has to read the points:
//
//   fix           the newest believed point
//   movedTo       the first point at the spot where the van is now, which tells how long it has stood there
//   backlogAt     when the phone last sent points that it had been holding for want of a signal
//   recent        the last few points, `believed` and `doubted`, by which the next ones are judged
//   switches      every pause and resume as { paused, at }, in order. `paused` and `resumedAt` follow from them
//   privateSpots  where tracking began or resumed, or a break was taken. Any of them may be the driver's home
import { CONVINCING_POINTS, isReachable, weighPoints } from '@route-manager/core/believed';
import { distanceM } from '@route-manager/core/geo';
import { MINUTE } from '@route-manager/core/time';

// A phone can report a position cached hours ago before its first real one, so each long silence starts anew.
const NEW_BEGINNING_AFTER_MS = 30 * MINUTE;
const MOVED_M = 100;
const MAX_SWITCHES = 500;
const MAX_SPOTS = 200;

export const NO_POINTS = { fix: null, movedTo: null, recent: { believed: [], doubted: [] }, privateSpots: [] };

const byTime = (a, b) => Date.parse(a.at) - Date.parse(b.at);
const lastMove = (spot, point) => (!spot || (point.at > spot.at && distanceM(spot, point) > MOVED_M) ? point : spot);
const isResume = ({ paused }, i, switches) => !paused && switches[i - 1]?.paused;

/** The track after the driver paused or resumed at `at`. Switches may arrive in any order, and more than once. */
export function withSwitch(track, { paused, at }) {
  if (track.switches.findLast((known) => known.at === at)?.paused === paused) return track;
  const switches = [...track.switches, { paused, at }].sort(byTime).slice(-MAX_SWITCHES);
  return { ...track, switches, paused: switches.at(-1).paused, resumedAt: switches.findLast(isResume)?.at ?? null };
}

/** True when `point` can be added after those that the track already has. */
export const isNewest = ({ recent }, point) =>
  point.at >= ((recent.doubted.at(-1) ?? recent.believed.at(-1))?.at ?? '');

/** `points` are in time order and the track's newest. `breaks` are those that the driver has declared. */
export function withPoints(track, points, breaks) {
  const { recent, switches } = track;
  const fixes = points.map(({ lat, lng, accuracyM, speedMps, at }) => ({ lat, lng, accuracyM, speedMps, at }));
  const { believed, doubted } = weighPoints([...recent.believed, ...recent.doubted, ...fixes]);
  const breakTimes = breaks.flatMap(({ from, endedAt }) => (endedAt ? [from, endedAt] : []));
  const begins = (point, before) =>
    byTime(point, before) > NEW_BEGINNING_AFTER_MS ||
    !isReachable(before, point) ||
    switches.some(({ paused, at }) => !paused && before.at < at && at <= point.at);
  const spots = believed.flatMap((point, i) => {
    const before = believed[i - 1];
    if (recent.believed.includes(point)) return [];
    if (!before) return [point];
    const rested = breakTimes.some((at) => before.at <= at && at < point.at);
    return [rested && before, begins(point, before) && point].filter(Boolean);
  });
  return {
    ...track,
    fix: believed.at(-1) ?? null,
    movedTo: believed.reduce(lastMove, track.movedTo),
    recent: { believed: believed.slice(-CONVINCING_POINTS), doubted },
    privateSpots: [...track.privateSpots, ...spots.map(({ lat, lng, at }) => ({ lat, lng, at }))].slice(-MAX_SPOTS),
  };
}

/** The believed ones of a driver's `points`, which are in time order, as lines that break at each switch and each jump. */
export function linesOf(points, switches) {
  const isCut = (before, point) =>
    !isReachable(before, point) ||
    switches.some(({ paused, at }) => (paused ? before.at <= at && at < point.at : before.at < at && at <= point.at));
  const lines = [];
  weighPoints(points).believed.forEach((point, i, believed) => {
    if (i === 0 || isCut(believed[i - 1], point)) lines.push([]);
    lines.at(-1).push(point);
  });
  return lines;
}
