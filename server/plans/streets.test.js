import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { expect, test } from 'vitest';
import { writePbf } from '../demo/town-pbf.js';
import { createSheet, through } from '../demo/town-sheet.js';
import { importMap } from '../maps/import.js';
import { hasValhalla } from '../maps/roads/valhalla.js';
import { DEPOT } from '../testing/day.js';
import { tempFolder } from '../testing/operator.js';
import { at, numbersOn, openDesk, problemsOf, reasonsOf, refusalOf } from './testing/desk.js';

/** A one-way ring road of 3 km a side that starts at the depot. Its middle is far from any road. */
async function importRing(dataDir) {
  const sheet = createSheet(DEPOT, (point) => point);
  const corners = [
    [0, 0],
    [3000, 0],
    [3000, 3000],
    [0, 3000],
    [0, 0],
  ];
  for (let side = 0; side < 4; side++) {
    sheet.line(through(corners.slice(side, side + 2)), { highway: 'residential', name: 'Ring Road', oneway: 'yes' });
  }
  const file = path.join(dataDir, 'ring.osm.pbf');
  await writePbf(file, sheet);
  await importMap({ file, dataDir });
  return sheet.at;
}

test.runIf(hasValhalla())(
  'on real roads, routes follow one-way streets and never include a place with no road',
  async () => {
    const DATA_DIR = await tempFolder();
    const spot = await importRing(DATA_DIR);
    const [east, north, west, middle] = [
      [3000, 1500],
      [1500, 3000],
      [0, 1500],
      [1500, 1500],
    ].map(spot);
    const vans = [{ depotLng: spot([500, 0]).lng }];
    const desk = await openDesk({ env: { DATA_DIR }, orders: [west, middle, east, north], vans });
    const plan = await desk.optimize();
    expect(plan.routes.map(numbersOn)).toEqual([[3, 4, 1]]);
    expect(plan).toMatchObject({ estimated: false, totalsKm: expect.closeTo(12, 0) });
    expect(reasonsOf(plan)).toEqual({ 2: 'unreachable' });
    expect(refusalOf(await desk.insert({ orderId: desk.orders[1].id }))).toBe('422 unreachable');

    await desk.admin.patch(`/orders/${desk.orders[0].id}`, middle);
    expect(problemsOf((await desk.plan()).routes[0])).toEqual(['unreachable']);
    expect(refusalOf(await desk.dispatch())).toBe('422 unreachable');
    await desk.admin.patch(`/orders/${desk.orders[0].id}`, west);
    await desk.dispatch();

    // A van whose fix is off the roads keeps its stops.
    const points = [{ id: randomUUID(), ...spot([1400, 1400]), accuracyM: 5, at: at('07:00') }];
    await desk.vans[0].driver.post('/locations', { routeId: plan.routes[0].id, points });
    expect((await desk.optimize()).totals.stops).toBe(3);
  },
);
