// OpenStreetMap has no shape for the sea, only coastlines with the water on their right. An extract holds pieces of
// them, which are closed here along the edge of a box around the map.
import { boundsOf, contains, isRing, joinLines } from '../extract/rings.js';

/** Every tile by the sea reads its whole outline, so a longer coast is drawn as a line only. */
export const MOST_COAST_POINTS = 200_000;
/** Piers and bridges stand in the sea. More streets than this under it means that the pieces were joined wrongly. */
const MOST_FLOODED = 0.03;

/** The nearest point on the box's edge, and how far round it is: 0 to 4, clockwise from the north-west corner. */
function onEdge([x, y], [west, south, east, north]) {
  const [across, up] = [(x - west) / (east - west), (y - south) / (north - south)];
  return [
    { gap: north - y, point: [x, north], round: across },
    { gap: east - x, point: [east, y], round: 2 - up },
    { gap: y - south, point: [x, south], round: 3 - across },
    { gap: x - west, point: [west, y], round: 3 + up },
  ].reduce((nearest, edge) => (edge.gap < nearest.gap ? edge : nearest));
}

function closeAlong(box, lines) {
  const [west, south, east, north] = box;
  const corners = [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
  if (lines.length === 0) return [[...corners, corners[0]]];

  const pieces = lines.map((line) => ({ line, start: onEdge(line[0], box), end: onEdge(line.at(-1), box) }));
  const unused = new Set(pieces);
  const rings = [];
  for (const first of unused) {
    const parts = [];
    let piece = first;
    do {
      unused.delete(piece);
      const { start, line, end } = piece;
      const ahead = (other) => (other.start.round - end.round + 4) % 4;
      piece = [first, ...unused].reduce((next, other) => (ahead(other) < ahead(next) ? other : next));
      parts.push([start.point], line, [end.point]);
      for (let corner = Math.floor(end.round) + 1; corner <= end.round + ahead(piece); corner++) {
        parts.push([corners[corner % 4]]);
      }
    } while (piece !== first);
    rings.push([...parts.flat(), first.start.point]);
  }
  return rings;
}

/** Gives the outlines of the `seas` and of the `islands` in them. `streets` is a sample of points that are on land. */
export function shapeSea(coastlines, roadBounds, streets) {
  const coasts = joinLines(coastlines, { mayReverse: false });
  const islands = coasts.filter(isRing);
  const box = boundsOf([roadBounds.slice(0, 2), roadBounds.slice(2), ...coasts.flat()]);
  const mainland = streets.filter((point) => !islands.some((island) => contains(island, point)));
  const seas = closeAlong(
    box,
    coasts.filter((coast) => !isRing(coast)),
  ).filter((sea) => mainland.filter((point) => contains(sea, point)).length <= MOST_FLOODED * streets.length);
  return { seas, islands };
}
