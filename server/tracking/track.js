// A track sums up what one driver's phone has reported on one route: the newest fix, whether tracking is paused, and
// the places where tracking began. Points and switches may arrive in any order.
import { MINUTE } from '@route-manager/core/time';

// A phone can report a position cached hours ago before its first real one, so each long silence starts anew.
const NEW_BEGINNING_AFTER_MS = 30 * MINUTE;
const MAX_BEGINNINGS = 50;

const byTime = (a, b) => Date.parse(a.at) - Date.parse(b.at);

/** The track after the driver paused or resumed at `at`. The latest switch stands, whichever arrived last. */
export function withSwitch(track, { paused, at }) {
  if (track.switchedAt && at < track.switchedAt) return track;
  return { ...track, paused, switchedAt: at, resumedAt: track.paused && !paused ? at : track.resumedAt };
}

export function withPoints(track, points) {
  const { fix, beginnings, resumedAt } = track;
  const fixes = points.map(({ id: _id, ...point }) => point);
  const known = [...beginnings, ...(fix ? [fix] : []), ...fixes].sort(byTime);
  const begins = (point, before) =>
    !before ||
    byTime(point, before) > NEW_BEGINNING_AFTER_MS ||
    (resumedAt !== null && before.at < resumedAt && point.at >= resumedAt);
  return {
    ...track,
    fix: known.at(-1) ?? null,
    beginnings: known
      .filter((point, i) => point !== fix && begins(point, known[i - 1]))
      .slice(-MAX_BEGINNINGS)
      .map(({ lat, lng, at }) => ({ lat, lng, at })),
  };
}
