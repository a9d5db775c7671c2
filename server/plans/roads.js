// Road times for planning, looked up by point: a matrix for a search, and single legs for timing a route.
import { straightLineLeg } from '@route-manager/core/geo';

const spotOf = ({ lat, lng, isVan }) => ({ lat, lng, isVan });
const pointKey = ({ lat, lng, isVan = false }) => `${lat},${lng},${isVan}`;

/** The travel matrix of some points. Points at the same spot share a row. With no `orgId` to queue under, it is urgent. */
async function gatherRoads(maps, points, { depots, ...options }) {
  const distinct = new Map(points.map((point) => [pointKey(point), spotOf(point)]));
  const rows = new Map([...distinct.keys()].map((key, row) => [key, row]));
  // A search asks for the same few points millions of times.
  const asked = new WeakMap();
  const rowOf = (point) => asked.get(point) ?? asked.set(point, rows.get(pointKey(point))).get(point);
  const matrix = await maps.matrix([...distinct.values()], {
    depots: [...new Set(depots.map(rowOf))],
    isUrgent: !options.orgId,
    ...options,
  });
  const { size, seconds, metres, guessed } = matrix;
  const estimatedRows = new Set();
  const cellOf = (from, to) => rowOf(from) * size + rowOf(to);
  return {
    travel: { size, seconds, guessed },
    rowOf,
    has: (point) => rows.has(pointKey(point)),
    /** Null when either point is not in the matrix, no road joins them, or the time is only a guess. */
    leg(from, to) {
      const cell = cellOf(from, to);
      const estimated = matrix.estimated || estimatedRows.has(rowOf(from));
      return seconds[cell] >= 0 && !guessed?.[cell]
        ? { seconds: seconds[cell], metres: metres[cell], estimated }
        : null;
    },
    isJoined: (from, to) => seconds[cellOf(from, to)] >= 0,
    /** The best time at hand, which may be a guess. */
    secondsOf: (from, to) =>
      seconds[cellOf(from, to)] >= 0 ? seconds[cellOf(from, to)] : straightLineLeg(from, to).seconds,
    /** Finds the true time of each guessed leg along some lists of rows, and gives them as `[cell, seconds]`. */
    async confirm(lists) {
      const along = lists.flatMap((list) => list.slice(1).map((to, i) => list[i] * size + to));
      const cells = [...new Set(along)].filter((cell) => guessed?.[cell]);
      await matrix.confirm(cells);
      return cells.map((cell) => [cell, seconds[cell]]);
    },
    /** Makes every leg that leaves `from` a straight-line estimate. */
    estimateFrom(from) {
      estimatedRows.add(rowOf(from));
      for (const to of distinct.values()) {
        const cell = cellOf(from, to);
        ({ seconds: seconds[cell], metres: metres[cell] } = straightLineLeg(from, to));
        if (guessed) guessed[cell] = 0;
      }
    },
  };
}

export const pointsOf = (vans, stops) => [
  ...vans.flatMap((van) => [van.depot, van.origin]),
  ...stops.flatMap(({ order, collectFrom }) => (collectFrom ? [order, collectFrom] : order)),
];

/** The roads for a search. A van whose fix is off the map's roads got there somehow, so it must not lose its stops. */
export async function gatherRoadsFor(maps, vans, stops, options) {
  const roads = await gatherRoads(maps, pointsOf(vans, stops), {
    depots: vans.map(({ depot }) => depot),
    ...options,
  });
  for (const { origin, depot } of vans) if (!roads.isJoined(origin, depot)) roads.estimateFrom(origin);
  return roads;
}

/** Whether any of the orders has no road to or from the depot. A leg alone can't tell: with no road, it is estimated. */
export async function isAnyCutOff(maps, depot, orders) {
  const roads = await gatherRoads(maps, [depot, ...orders], { depots: [depot] });
  return orders.some((order) => !roads.isJoined(depot, order) || !roads.isJoined(order, depot));
}

/** Looks up the legs between `pairs` of points. Those in `roads` keep the times that the optimizer saw. */
export async function gatherLegs(maps, pairs, roads) {
  const pairKey = (from, to) => `${pointKey(from)} ${pointKey(to)}`;
  const unknown = pairs.filter(([from, to]) => !roads?.leg(from, to));
  const found = await maps.legs(unknown.map((pair) => pair.map(spotOf)));
  const legs = new Map(unknown.map((pair, i) => [pairKey(...pair), found[i]]));
  return (from, to) => roads?.leg(from, to) ?? legs.get(pairKey(from, to));
}
