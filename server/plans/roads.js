export const pointKey = ({ lat, lng }) => `${lat},${lng}`;

/** The travel matrix of some points, looked up by point. Points at the same spot share a place. */
export async function gatherRoads(maps, points, options) {
  const distinct = new Map(points.map(({ lat, lng }) => [pointKey({ lat, lng }), { lat, lng }]));
  const places = new Map([...distinct.keys()].map((key, place) => [key, place]));
  const { size, seconds, metres, estimated } = await maps.matrix([...distinct.values()], options);
  const placeOf = (point) => places.get(pointKey(point));
  const has = (point) => places.has(pointKey(point));
  return {
    travel: { size, seconds },
    placeOf,
    has,
    /** Null when either point is not in the matrix, or no road joins them. */
    leg(from, to) {
      const cell = placeOf(from) * size + placeOf(to);
      return seconds[cell] >= 0 ? { seconds: seconds[cell], metres: metres[cell], estimated } : null;
    },
  };
}

/** Looks up the legs between `pairs` of points. Those in `roads` keep the times that the optimizer saw. */
export async function gatherLegs(maps, pairs, roads) {
  const pairKey = (from, to) => `${pointKey(from)} ${pointKey(to)}`;
  const unknown = pairs.filter(([from, to]) => !roads?.leg(from, to));
  const found = await maps.legs(unknown.map((pair) => pair.map(({ lat, lng }) => ({ lat, lng }))));
  const legs = new Map(unknown.map((pair, i) => [pairKey(...pair), found[i]]));
  return (from, to) => roads?.leg(from, to) ?? legs.get(pairKey(from, to));
}
