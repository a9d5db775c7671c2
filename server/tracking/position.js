// The van's position as a customer may see it. Near a place that is somebody else's business, such as another
// customer's door or the driver's home, it is snapped to a fixed grid.
import { isStale, lastActionAt, SAME_PLACE_M } from '@route-manager/core/eta';
import { distanceM } from '@route-manager/core/geo';
import { checkedInStop, isMistake } from '@route-manager/core/stop-state';
import { visitedStops } from '@route-manager/core/upcoming';

const PRIVATE_RADIUS_M = 200;
const DEPOT_RADIUS_M = 100;
const CELL_M = 500;
const METRES_PER_DEGREE = 111_195;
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

function isSomewherePrivate(route, { fix, beginnings }, stop) {
  const within = (metres) => (place) => distanceM(fix, place) <= metres;
  const current = checkedInStop(route.stops);
  if (current && current !== stop) return true;

  const others = route.stops.filter((other) => other !== stop);
  const served = visitedStops(others);
  const lastServed = [served.at(-1), served.findLast((other) => !isMistake(other))];
  // Stop events can arrive ahead of the points, which leaves the newest fix at a door further back.
  const justLeft = served.filter((other) => lastServed.includes(other) || lastActionAt(other) >= fix.at);
  if (justLeft.map((other) => other.order).some(within(PRIVATE_RADIUS_M))) return true;

  // A van also stands at a door before the driver checks in, and after the planner reopens or cancels the stop.
  const standsAway = (fix.speedMps ?? 0) < WALKING_MPS && !within(SAME_PLACE_M)(stop.order);
  if (standsAway && others.map((other) => other.order).some(within(SAME_PLACE_M))) return true;

  return beginnings.filter((place) => distanceM(place, route.depot) > DEPOT_RADIUS_M).some(within(PRIVATE_RADIUS_M));
}

/** For a `stop` that is at most one stop away. Null when there is no fix that may be shown. */
export function positionFor(route, track, stop, now) {
  const { fix, paused, resumedAt } = track;
  if (!fix || paused || isStale(route, { now, fix }) || (resumedAt && fix.at < resumedAt)) return null;
  if (isSomewherePrivate(route, track, stop)) return { ...snapToGrid(fix), approximate: true };
  return { lat: fix.lat, lng: fix.lng, approximate: false };
}
