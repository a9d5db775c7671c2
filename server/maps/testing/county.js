// A small map of awkward roads: a ring around open country, and two roads that join nothing, one far from it and one near.
import { writePbf } from '../../demo/town-pbf.js';
import { createSheet, through } from '../../demo/town-sheet.js';

export const WISCONSIN = { lat: 44.31, lng: -89.62 };
export const ENGLAND = { lat: 52.31, lng: -1.62 };

export async function writeCounty(file, origin = WISCONSIN) {
  const sheet = createSheet(origin);
  const road = (corners, tags) => sheet.line(through(corners, 100), { highway: 'residential', ...tags });

  road(
    [
      [0, 0],
      [3000, 0],
      [3000, 4000],
      [-3000, 4000],
      [-3000, 0],
      [0, 0],
    ],
    { name: 'Ring Road' },
  );
  road(
    [
      [0, 0],
      [0, 300],
    ],
    { name: 'North Arm' },
  );
  road(
    [
      [0, 0],
      [0, -300],
    ],
    { name: 'South Arm' },
  );
  road(
    [
      [-200, 2000],
      [200, 2000],
    ],
    { name: 'Island Road' },
  );

  road(
    [
      [950, -100],
      [1050, -100],
    ],
    { name: 'Gated Yard' },
  );
  // A motorway 15 m behind the houses on the ring's east side, which joins the ring only at its corners.
  road(
    [
      [3000, 0],
      [3030, 100],
      [3030, 3900],
      [3000, 4000],
    ],
    { highway: 'motorway', oneway: 'yes' },
  );
  // Valhalla takes a network of under 50 junctions for an island.
  for (let x = -2900; x < 3000; x += 100)
    road([
      [x, 4000],
      [x, 4100],
    ]);

  await writePbf(file, sheet);
  return sheet.at;
}
