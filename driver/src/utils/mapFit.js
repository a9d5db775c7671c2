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
