import { distanceM } from '@route-manager/core/geo';
import { atOneDoor } from '@route-manager/core/upcoming';

// About 200 m, so that a single stop is not drawn at an absurd scale.
const MIN_SPAN_DEGREES = 0.002;

export function boundsOf(places) {
  const lats = places.map((place) => place.lat);
  const lngs = places.map((place) => place.lng);
  const margin = MIN_SPAN_DEGREES / 2;
  return {
    south: Math.min(...lats) - margin,
    north: Math.max(...lats) + margin,
    west: Math.min(...lngs) - margin,
    east: Math.max(...lngs) + margin,
  };
}

/** A function from a place to `{ x, y }` that centres all of `places` in a box, north up and undistorted. */
export function fitInBox(places, { width, height, padding }) {
  const { south, north, west, east } = boundsOf(places);
  const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const squeeze = Math.cos((middle.lat * Math.PI) / 180);
  const scale = Math.min((width - 2 * padding) / ((east - west) * squeeze), (height - 2 * padding) / (north - south));
  return ({ lat, lng }) => ({
    x: width / 2 + (lng - middle.lng) * squeeze * scale,
    y: height / 2 - (lat - middle.lat) * scale,
  });
}

const spanOf = (points) => {
  const { south, north, west, east } = boundsOf(points);
  return distanceM({ lat: south, lng: west }, { lat: north, lng: east });
};

/** What a map should frame: the stops, and of `others` those that don't shrink them to under half of their size. */
export function inFrame(stops, others) {
  const isOneSpot = stops.every((stop) => atOneDoor(stop, stops[0]));
  return [...stops, ...others.filter((point) => isOneSpot || spanOf([...stops, point]) <= 2 * spanOf(stops))];
}

/** `at`, or where the line to it from the middle of the box meets the box's `margin`. */
export function keptInBox(at, { width, height }, margin) {
  const [right, down] = [at.x - width / 2, at.y - height / 2];
  const share = Math.min(1, (width / 2 - margin.x) / Math.abs(right), (height / 2 - margin.y) / Math.abs(down));
  return { x: width / 2 + right * share, y: height / 2 + down * share };
}

const LABEL_SHIFTS = [
  [0, 28],
  [0, -28],
  [40, 0],
  [-40, 0],
  [32, 24],
  [-32, 24],
  [32, -24],
  [-32, -24],
];
// A label's half width and half height, each with a stop's radius added.
const LABEL_REACH = { x: 40, y: 26 };

/** Where beside `at` a label covers the fewest of the `taken` points, without leaving the box. */
export function labelSpot(at, taken, { width }) {
  const covered = ({ x, y }) =>
    taken.filter((point) => Math.abs(point.x - x) < LABEL_REACH.x && Math.abs(point.y - y) < LABEL_REACH.y).length;
  return LABEL_SHIFTS.map(([right, down]) => ({ x: at.x + right, y: at.y + down }))
    .filter(({ x }) => x === at.x || (x > LABEL_REACH.x && x < width - LABEL_REACH.x))
    .reduce((best, spot) => (covered(spot) < covered(best) ? spot : best));
}
