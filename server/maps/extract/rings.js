// The geometry of OpenStreetMap areas, whose outlines come as loose ways in any order and direction.
const samePoint = (a, b) => a[0] === b[0] && a[1] === b[1];

export const isRing = (line) => line.length > 3 && samePoint(line[0], line.at(-1));

/** Joins lines end to end, as far as they go. */
export function joinLines(lines, { mayReverse }) {
  const byEnd = new Map();
  for (const line of lines) {
    for (const end of mayReverse ? [line[0], line.at(-1)] : [line[0]]) {
      byEnd.set(`${end}`, [...(byEnd.get(`${end}`) ?? []), line]);
    }
  }
  // Lines that nothing leads into go first, so that an open chain is followed from its start.
  const ends = new Set(lines.map((line) => `${line.at(-1)}`));
  const unused = new Set([...lines.filter((line) => !ends.has(`${line[0]}`)), ...lines]);
  const chains = [];
  for (const first of unused) {
    unused.delete(first);
    const chain = [...first];
    while (!isRing(chain)) {
      const next = byEnd.get(`${chain.at(-1)}`)?.find((line) => unused.has(line));
      if (!next) break;
      unused.delete(next);
      for (const point of (samePoint(next[0], chain.at(-1)) ? next : next.toReversed()).slice(1)) chain.push(point);
    }
    chains.push(chain);
  }
  return chains;
}

const joinRings = (lines) => joinLines(lines, { mayReverse: true }).filter(isRing);

export function contains(ring, [x, y]) {
  let inside = false;
  for (let i = 1; i < ring.length; i++) {
    const [[x1, y1], [x2, y2]] = [ring[i - 1], ring[i]];
    if (y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1)) inside = !inside;
  }
  return inside;
}

/** An outline that doesn't close is left out. */
export function toPolygons(outerLines, innerLines) {
  const holes = joinRings(innerLines);
  return joinRings(outerLines).map((ring) => [ring, ...holes.filter((hole) => contains(ring, hole[0]))]);
}

/** West, south, east and north. */
export function boundsOf(points) {
  const bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    bounds[0] = Math.min(bounds[0], x);
    bounds[1] = Math.min(bounds[1], y);
    bounds[2] = Math.max(bounds[2], x);
    bounds[3] = Math.max(bounds[3], y);
  }
  return bounds;
}

/** One point that stands for a feature, or undefined when it has no shape. */
export function middleOf({ point, lines, polygons }) {
  if (point || polygons.length === 0) return point ?? lines[0]?.[lines[0].length >> 1];
  const [west, south, east, north] = boundsOf(polygons[0][0]);
  return [(west + east) / 2, (south + north) / 2];
}
