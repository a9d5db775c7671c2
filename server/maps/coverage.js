// Which places a map covers. An extract is cut along a border and often carries strays from far away, so its bounding
// box says little. A point is inside when roads lie to its north, south, east and west.
import { sum } from '../util/collections.js';

const CELLS_PER_DEGREE = 100;
const AROUND = [-1, 0, 1];
const total = (cells, field) => sum(cells, (cell) => cell[field]);
const cellOf = (degrees) => Math.floor(degrees * CELLS_PER_DEGREE);

function widen(spans, cell, value) {
  const span = (spans[cell] ??= [value, value]);
  span[0] = Math.min(span[0], value);
  span[1] = Math.max(span[1], value);
}

const extremes = (spans) =>
  Object.values(spans).reduce((all, span) => [Math.min(all[0], span[0]), Math.max(all[1], span[1])]);

/** Takes each road's line. The `centre` that it gives is where they are densest. */
export function coverageRecorder() {
  const rows = {};
  const columns = {};
  const cells = new Map();
  return {
    add(line) {
      for (const [lng, lat] of line) {
        widen(rows, cellOf(lat), lng);
        widen(columns, cellOf(lng), lat);
      }
      const [lng, lat] = line[line.length >> 1];
      const [x, y] = [cellOf(lng), cellOf(lat)];
      if (!cells.has(`${x} ${y}`)) cells.set(`${x} ${y}`, { x, y, lats: 0, lngs: 0, roads: 0 });
      const cell = cells.get(`${x} ${y}`);
      cell.lats += lat;
      cell.lngs += lng;
      cell.roads += 1;
    },
    finish() {
      const densest = [...cells.values()]
        .map(({ x, y }) => AROUND.flatMap((dx) => AROUND.flatMap((dy) => cells.get(`${x + dx} ${y + dy}`) ?? [])))
        .reduce((best, near) => (total(near, 'roads') > total(best, 'roads') ? near : best));
      const mean = (field) => total(densest, field) / total(densest, 'roads');
      const centre = { lat: mean('lats'), lng: mean('lngs') };
      const [[west, east], [south, north]] = [extremes(rows), extremes(columns)];
      return { centre, bounds: [west, south, east, north], coverage: { rows, columns } };
    },
  };
}

export function isInside({ rows, columns }, { lat, lng }) {
  const spans = (span, value) => span !== undefined && value >= span[0] && value <= span[1];
  return spans(rows[cellOf(lat)], lng) && spans(columns[cellOf(lng)], lat);
}
