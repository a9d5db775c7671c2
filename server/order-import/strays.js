// Coordinates that can't be right, since they are far beyond a day's drive from everything else.
import { distanceM } from '@route-manager/core/geo';

const FAR_M = 500_000;
const FEWEST_FOR_A_MIDDLE = 3;

function middleOf(points) {
  const median = (axis) => Float64Array.from(points, (point) => point[axis]).sort()[Math.floor(points.length / 2)];
  return points.length >= FEWEST_FOR_A_MIDDLE ? { lat: median('lat'), lng: median('lng') } : null;
}

/** Takes the coordinates from each ready row that strays, and gives it a `doubt`: the reason to hold it for a pin. */
export function doubtStrays(rows, depot) {
  const placed = rows.filter(({ status, order }) => status === 'ready' && order.lat !== null);
  const middle = middleOf(placed.map(({ order }) => order));
  const isNear = (anchor, point) => anchor && distanceM(anchor, point) < FAR_M;
  for (const row of placed) {
    const { lat, lng } = row.order;
    const swapped = { lat: lng, lng: lat };
    // When the whole file is swapped its rows agree, and only the depot shows it.
    const anchor = isNear(depot, swapped) ? depot : middle;
    if (!anchor || isNear(anchor, row.order) || isNear(depot, row.order)) continue;

    const km = Math.round(distanceM(anchor, row.order) / 1000).toLocaleString('en');
    const hint = isNear(anchor, swapped) ? ', and look swapped' : '';
    const from = anchor === depot ? 'the depot' : 'the other rows';
    row.doubt = `The coordinates ${lat}, ${lng} are ${km} km from ${from}${hint}. Correct the file, or drop a pin.`;
    Object.assign(row.order, { lat: null, lng: null });
  }
}
