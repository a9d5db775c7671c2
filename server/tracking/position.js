// The van's position as a customer may see it. Near a place that is somebody else's business, such as another
// customer's door or the driver's home, it is snapped to a fixed grid.
import { distanceM, METRES_PER_DEGREE } from '@route-manager/core/geo';
import { SAME_SPOT_M, STOPPED_MS } from '@route-manager/core/policy';
import { isStale } from '@route-manager/core/standing';
import { lastActionAt } from '@route-manager/core/stop-state';

const PRIVATE_RADIUS_M = 200;
const DEPOT_RADIUS_M = 100;
const CELL_M = 500;
const WALKING_MPS = 2;

/** The centre of the point's cell. The grid never moves, so many looks at it can't be averaged into a finer fix. */
export function snapToGrid({ lat, lng }) {
  const centre = (degrees, step, limit) => {
    const middle = (Math.floor(degrees / step) + 0.5) * step;
    return Number(Math.min(limit, Math.max(-limit, middle)).toFixed(6));
  };
  const latStep = CELL_M / METRES_PER_DEGREE;
  const row = centre(lat, latStep, 90);
  return { lat: row, lng: centre(lng, latStep / Math.cos((row * Math.PI) / 180), 180) };
}

function isSomewherePrivate({ route, track, timeline }, stop) {
  const { fix, current, visited } = timeline;
  const within = (metres) => (point) => distanceM(fix, point) <= metres;
  if (current && current !== stop) return true;
  if (route.said.breaks.some(({ endedAt }) => fix.at <= endedAt)) return true;

  const others = route.stops.filter((other) => other !== stop);
  // Stop events can arrive ahead of the points, which leaves the newest fix at a door further back. A check-in that was a
  // mistake, or whose outcome the office gave, is not among `visited`, and the van may have been at that door too.
  const since = visited.findLast((other) => other !== stop)?.checkInAt ?? '';
  const justLeft = others.filter(
    (other) => other.checkInAt && (other.checkInAt >= since || lastActionAt(other) >= fix.at),
  );
  if (justLeft.map((other) => other.order).some(within(PRIVATE_RADIUS_M))) return true;

  // A van also stands at a door before the driver checks in, and after the planner reopens or cancels the stop.
  const standsAway = (fix.speedMps ?? 0) < WALKING_MPS && !within(SAME_SPOT_M)(stop.order);
  if (standsAway && others.map((other) => other.order).some(within(SAME_SPOT_M))) return true;

  // A driver need not say that they have stopped for lunch, or gone home.
  const isParked = !current && Date.parse(fix.at) - Date.parse(track.movedTo?.at) > STOPPED_MS;
  const spots = [...track.privateSpots, ...(isParked ? [fix] : [])].filter(
    (spot) => distanceM(spot, route.depot) > DEPOT_RADIUS_M,
  );
  return spots.some(within(PRIVATE_RADIUS_M));
}

/** For a `stop` that is at most one stop away. Null when there is no fix that may be shown. */
export function positionFor(snapshot, stop) {
  const { track, timeline, asOf } = snapshot;
  const { fix, phase } = timeline;
  if (!fix || phase !== 'under_way' || isStale(timeline, asOf)) return null;
  if (track.paused || (track.resumedAt && fix.at < track.resumedAt)) return null;
  if (isSomewherePrivate(snapshot, stop)) return { ...snapToGrid(fix), approximate: true };
  return { lat: fix.lat, lng: fix.lng, approximate: false };
}
