import { straightLineLeg } from '@route-manager/core/geo';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { watchMap } from '../store.js';
import { writeCounty } from '../testing/county.js';
import { cellOf, importDrawn, openMaps } from '../testing/open.js';
import { startValhallaServer } from '../testing/valhalla-server.js';
import { REST_MS } from './router.js';

let county, valhalla, maps, at;
const alongTheRing = (count) => Array.from({ length: count }, (_, i) => at([-2900 + 40 * i, 0]));
const asked = (action) => valhalla.asked.filter((request) => request.action === action);

beforeAll(async () => {
  county = await importDrawn(writeCounty);
  at = county.drawn;
});
afterAll(() => county.remove());
beforeEach(async () => {
  valhalla = await startValhallaServer(watchMap(county.dataDir)().files.roads);
  // This server has imported no map of its own.
  maps = openMaps({ dataDir: import.meta.dirname, valhallaUrl: valhalla.url.replace('//', '//fleet:p%40ss@') });
  return () => maps.close().then(valhalla.close);
});

test("a matrix past Valhalla's stock limit is asked in blocks, and a new point costs one row", async () => {
  const points = alongTheRing(61);
  const first = await maps.matrix(points.slice(0, 60));
  expect(first.estimated).toBe(false);
  expect(first.metres[59]).toBeCloseTo(59 * 40, -1.5);

  valhalla.asked.length = 0;
  const extended = await maps.matrix([points[0], ...points.slice(1).toReversed()]);
  expect(asked('matrix').map(({ sources, targets }) => sources.length * targets.length)).toEqual([60]);
  expect(cellOf(extended, 60, 2)).toBe(cellOf(first, 1, 59));
  // The legs to the new point are guessed from those back, until one is wanted.
  expect(extended.guessed[2 * 61 + 1]).toBe(1);
  await extended.confirm([2 * 61 + 1]);
  expect([extended.guessed[2 * 61 + 1], extended.metres[2 * 61 + 1]]).toEqual([0, expect.closeTo(40, -0.5)]);

  valhalla.asked.length = 0;
  await maps.matrix(points.slice(5, 20));
  await maps.legs([[points[60], points[3]]]);
  expect(valhalla.asked).toEqual([]);
});

test('a time is never taken from a backward search, which Valhalla gets wrong', async () => {
  const points = alongTheRing(30);
  await maps.matrix(points.slice(0, 27));
  const { guessed } = await maps.matrix(points);
  expect(guessed).toBeNull();
  expect(asked('matrix').filter(({ sources, targets }) => sources.length > targets.length)).toEqual([]);
});

test("an org's blocks take turns with another org's many, and an urgent one goes before both", async () => {
  const rowOf = (north, count) => Array.from({ length: count }, (_, i) => at([-2900 + 40 * i, north]));
  const many = [1, 2, 3].map((n) => rowOf(3 * n, 101));
  const [few, urgent] = [rowOf(20, 4), rowOf(30, 3)];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  valhalla.intercept = (action) => action === 'matrix' && released;
  const cancel = new AbortController();
  const large = many.map((points) => maps.matrix(points, { orgId: 'large', signal: cancel.signal }).catch(() => null));
  await expect.poll(() => asked('matrix').length).toBe(2);
  valhalla.asked.length = 0;
  const small = [maps.matrix(few, { orgId: 'small' }), maps.matrix(urgent, { isUrgent: true })];
  release();
  await Promise.all(small);
  expect(valhalla.asked[0].locations).toHaveLength(3);
  // The large org wants 21 blocks.
  expect(asked('matrix').length).toBeLessThan(9);
  expect(asked('route')).toEqual([]);
  cancel.abort();
  await Promise.all(large);
});

test("many small matrices don't push the day's out of the cache", async () => {
  const points = alongTheRing(80);
  await maps.matrix(points.slice(0, 4));
  for (let i = 10; i < 80; i++) await maps.matrix([points[i]]);
  valhalla.asked.length = 0;
  await maps.matrix(points.slice(0, 4));
  expect(valhalla.asked).toEqual([]);
});

test('a leg is asked once, with the password in the address', async () => {
  const pair = alongTheRing(2);
  await maps.legs([pair, pair]);
  expect(await maps.legs([pair])).toMatchObject([{ estimated: false }]);
  expect(valhalla.asked).toMatchObject([{ authorization: `Basic ${btoa('fleet:p@ss')}` }]);
});

test('a block that is refused for one of its points is narrowed down to that point', async () => {
  const points = alongTheRing(6);
  valhalla.intercept = (action, response) => {
    const { sources = [], targets = [], locations = [] } = valhalla.asked.at(-1);
    const hasOddOne = [...sources, ...targets, ...locations].some(({ lon }) => lon === points[5].lng);
    if (action !== 'locate' && hasOddOne) response.writeHead(400).end('{"error_code":170}');
  };
  const matrix = await maps.matrix(points);
  expect([...matrix.seconds.subarray(0, 6)].map(Math.sign)).toEqual([0, 1, 1, 1, 1, -1]);
  expect(matrix.estimated).toBe(false);
});

test('a live leg is answered while matrices wait', async () => {
  const points = alongTheRing(60);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  valhalla.intercept = (action) => action === 'matrix' && released;
  const matrix = maps.matrix(points);
  await expect.poll(() => asked('matrix').length).toBe(2);
  expect(await maps.legs([[points[0], points[9]]])).toMatchObject([{ estimated: false }]);
  release();
  expect(await matrix).toMatchObject({ estimated: false });
});

test.each([
  ['drops the connection', (response) => response.destroy()],
  ['answers 503', (response) => response.writeHead(503).end()],
  ['answers with a login page', (response) => response.end('<html>Sign in</html>')],
  ['answers with other JSON', (response) => response.end('{"ok":true}')],
])('when the router %s, times are estimates until it is back', async (_, fail) => {
  const [a, b, c] = alongTheRing(3);
  await maps.matrix([a, b]);
  valhalla.intercept = (_action, response) => void fail(response);
  expect(await maps.legs([[a, c]])).toEqual([straightLineLeg(a, c)]);

  valhalla.asked.length = 0;
  const matrix = await maps.matrix([a, b, c]);
  expect(matrix.estimated).toBe(true);
  expect([...matrix.metres.subarray(0, 3)]).toEqual([0, expect.closeTo(40, -0.5), straightLineLeg(a, c).metres]);
  expect(await maps.path([a, c])).toHaveLength(2);
  expect(valhalla.asked).toEqual([]);
  expect(maps.warnings).toHaveLength(1);

  valhalla.intercept = undefined;
  maps.clock.advance(REST_MS);
  expect(await maps.legs([[a, c]])).toMatchObject([{ estimated: false }]);
  expect(await maps.matrix([a, b, c])).toMatchObject({ estimated: false });
});
