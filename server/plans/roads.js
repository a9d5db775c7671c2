import { straightLineLeg } from '@route-manager/core/geo';

const pointKey = ({ lat, lng }) => `${lat},${lng}`;

/** The travel matrix of some points, looked up by point. Points at the same spot share a place. */
async function gatherRoads(maps, points, options) {
  const distinct = new Map(points.map(({ lat, lng }) => [pointKey({ lat, lng }), { lat, lng }]));
  const places = new Map([...distinct.keys()].map((key, place) => [key, place]));
  const matrix = await maps.matrix([...distinct.values()], options);
  const { size, seconds, metres } = matrix;
  const estimatedRows = new Set();
  const placeOf = (point) => places.get(pointKey(point));
  return {
    travel: { size, seconds },
    placeOf,
    has: (point) => places.has(pointKey(point)),
    /** Null when either point is not in the matrix, or no road joins them. */
    leg(from, to) {
      const cell = placeOf(from) * size + placeOf(to);
      const estimated = matrix.estimated || estimatedRows.has(placeOf(from));
      return seconds[cell] >= 0 ? { seconds: seconds[cell], metres: metres[cell], estimated } : null;
    },
    /** Makes every leg that leaves `from` a straight-line estimate. */
    estimateFrom(from) {
      estimatedRows.add(placeOf(from));
      [...distinct.values()].forEach((to, place) => {
        const cell = placeOf(from) * size + place;
        ({ seconds: seconds[cell], metres: metres[cell] } = straightLineLeg(from, to));
      });
    },
  };
}

export const pointsOf = (vans, parcels) => [
  ...vans.flatMap((van) => [van.depot, van.origin]),
  ...parcels.map((parcel) => parcel.order),
];

/** The roads for a search. A van whose fix is off the map's roads got there somehow, so it must not lose its stops. */
export async function gatherRoadsFor(maps, vans, parcels, options) {
  const roads = await gatherRoads(maps, pointsOf(vans, parcels), options);
  for (const { origin, depot } of vans) if (!roads.leg(origin, depot)) roads.estimateFrom(origin);
  return roads;
}

/** Whether any of the orders has no road to or from the depot. A leg alone can't tell: with no road, it is estimated. */
export async function isAnyCutOff(maps, depot, orders) {
  const roads = await gatherRoads(maps, [depot, ...orders]);
  return orders.some((order) => !roads.leg(depot, order) || !roads.leg(order, depot));
}

/** Looks up the legs between `pairs` of points. Those in `roads` keep the times that the optimizer saw. */
export async function gatherLegs(maps, pairs, roads) {
  const pairKey = (from, to) => `${pointKey(from)} ${pointKey(to)}`;
  const unknown = pairs.filter(([from, to]) => !roads?.leg(from, to));
  const found = await maps.legs(unknown.map((pair) => pair.map(({ lat, lng }) => ({ lat, lng }))));
  const legs = new Map(unknown.map((pair, i) => [pairKey(...pair), found[i]]));
  return (from, to) => roads?.leg(from, to) ?? legs.get(pairKey(from, to));
}
