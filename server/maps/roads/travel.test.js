import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { distanceM, straightLineLeg } from '@route-manager/core/geo';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { writeTown } from '../../demo/town.js';
import { writeCounty } from '../testing/county.js';
import { cellOf, importDrawn, openMaps } from '../testing/open.js';

function watchChildren() {
  const children = [];
  const record = ({ process: child }) => children.push(child);
  subscribe('child_process', record);
  onTestFinished(() => unsubscribe('child_process', record));
  return children;
}

test('with no map, every time is the labelled straight-line estimate', async () => {
  const maps = openMaps({ dataDir: import.meta.dirname });
  const [a, b] = [
    { lat: 1, lng: 1 },
    { lat: 1.01, lng: 1.02 },
  ];
  const estimate = straightLineLeg(a, b);
  expect(await maps.legs([[a, b]])).toEqual([estimate]);
  expect(await maps.matrix([a, b])).toMatchObject({
    seconds: Int32Array.of(0, estimate.seconds, estimate.seconds, 0),
    estimated: true,
  });
  expect(await maps.path([a, b])).toEqual([
    [1, 1],
    [1.02, 1.01],
  ]);
  expect(await maps.suggest('High Street')).toEqual([]);
  expect(await maps.findHouse('1 High Street')).toBeNull();
});

describe('in the demo town', () => {
  let town, maps;
  const house = (address) => town.drawn.addresses.find((other) => other.address === `${address}, Alderwick`);
  const ownMaps = () => {
    const own = openMaps(town);
    onTestFinished(own.close);
    return own;
  };
  beforeAll(async () => {
    town = await importDrawn(writeTown);
    maps = openMaps(town);
  });
  afterAll(() => maps.close().then(town.remove));

  test('a one-way street is short one way and long the other', async () => {
    const [a, b] = [house('3 Weavers Row'), house('9 Weavers Row')];
    const [along, against] = await maps.legs([
      [a, b],
      [b, a],
    ]);
    expect(along).toMatchObject({ estimated: false, metres: expect.closeTo(distanceM(a, b), -1.5) });
    expect(against.metres).toBeGreaterThan(4 * along.metres);
  });

  test('a path across the river goes round by a bridge, and is as long as its leg', async () => {
    const ends = [house('1 Heron Quay'), house('2 Willow Embankment')];
    const [[leg], path] = await Promise.all([maps.legs([ends]), maps.path(ends)]);
    const points = path.map(([lng, lat]) => ({ lat, lng }));
    const length = points.slice(1).reduce((sum, point, i) => sum + distanceM(points[i], point), 0);
    expect(length).toBeGreaterThan(3 * distanceM(...ends));
    expect(length).toBeCloseTo(leg.metres, -1.5);
  });

  test('a sample is a depot and distinct houses, all linked by road, and legs repeat their matrix', async () => {
    const { depot, addresses } = await maps.sample(30);
    const points = [depot, ...addresses, depot];
    expect(new Set(points.map(({ address }) => address)).size).toBe(31);
    const progress = [];
    const matrix = await maps.matrix(points, { onProgress: (done) => progress.push(done) });
    expect(matrix.estimated).toBe(false);
    expect(Math.min(...matrix.seconds)).toBe(0);
    expect(cellOf(matrix, 0, 31)).toBe(0);
    expect(progress).toEqual([...progress.toSorted().slice(0, -1), 1]);
    const legs = await maps.legs(points.flatMap((from) => points.map((to) => [from, to])));
    expect(legs.map(({ seconds }) => seconds)).toEqual([...matrix.seconds]);
  });

  test('a cancelled matrix stops with the reason', async () => {
    const cancel = new AbortController();
    const onProgress = () => cancel.abort(new Error('Cancelled'));
    const matrix = maps.matrix(town.drawn.addresses.slice(0, 200), { signal: cancel.signal, onProgress });
    await expect(matrix).rejects.toThrow('Cancelled');
    expect(maps.warnings).toEqual([]);
  });

  test('a routing process that dies is replaced, and closing ends it', async () => {
    const [own, children] = [ownMaps(), watchChildren()];
    const { depot, addresses } = town.drawn;
    await own.legs([[depot, addresses[0]]]);
    children[0].kill('SIGSTOP');
    const asked = own.legs([[depot, addresses[1]]]);
    setImmediate(() => children[0].kill('SIGKILL'));
    expect(await asked).toMatchObject([{ estimated: false }]);
    expect(children).toHaveLength(2);
    await Promise.all([once(children[1], 'exit'), own.close()]);
  });

  test('a live leg is answered while every matrix process is stuck', async () => {
    const [own, children] = [ownMaps(), watchChildren()];
    const { depot, addresses } = town.drawn;
    await own.matrix(addresses.slice(0, 2));
    children.forEach((child) => child.kill('SIGSTOP'));
    const matrix = own.matrix(addresses.slice(0, 5));
    expect(await own.legs([[depot, addresses[0]]])).toMatchObject([{ estimated: false }]);
    children.forEach((child) => child.kill('SIGCONT'));
    expect(await matrix).toMatchObject({ estimated: false });
  });
});

describe('on awkward roads', () => {
  let county, maps, at;
  beforeAll(async () => {
    county = await importDrawn(writeCounty);
    at = county.drawn;
    maps = openMaps(county);
  });
  afterAll(() => maps.close().then(county.remove));

  test.each([
    ['in a field inside the map', [1500, 1200]],
    ['on a road that joins no other', [0, 2000]],
  ])('a point %s is unreachable, and spoils nothing else', async (_, place) => {
    const points = [at([-500, 0]), at([500, 0]), at(place)];
    const matrix = await maps.matrix(points);
    expect(matrix.estimated).toBe(false);
    expect([...matrix.seconds].map(Math.sign)).toEqual([0, 1, -1, 1, 0, -1, -1, -1, 0]);
    expect(await maps.legs([[points[0], points[2]]])).toEqual([straightLineLeg(points[0], points[2])]);
  });

  test.each([5000, 900_000])('a point %i m outside the map is estimated and labelled, not snapped', async (metres) => {
    const points = [at([-500, 0]), at([500, 0]), at([0, -metres])];
    const matrix = await maps.matrix(points);
    expect(matrix.estimated).toBe(true);
    expect(cellOf(matrix, 0, 2)).toBe(straightLineLeg(points[0], points[2]).seconds);
    expect(matrix.metres[1]).toBeCloseTo(1000, -1.5);
    expect(await maps.legs([[points[0], points[2]]])).toMatchObject([{ estimated: true }]);
  });

  test('a stop whose nearest road leads nowhere is served from the street beside it', async () => {
    const trapped = at([1000, -110]);
    const others = Array.from({ length: 20 }, (_, i) => at([-2950 + 140 * i, 0]));
    const legs = await maps.legs(others.map((other) => [trapped, other]));
    const matrix = await maps.matrix([...others, trapped]);
    const cells = others.map((_, to) => 20 * matrix.size + to);
    await matrix.confirm(cells.filter((cell) => matrix.guessed?.[cell]));
    expect(cells.map((cell) => matrix.seconds[cell])).toEqual(legs.map(({ seconds }) => seconds));
    expect(legs.some(({ estimated }) => estimated)).toBe(false);
  });

  test('a house is on its street though a motorway runs nearer behind it, and a van there is on the motorway', async () => {
    const [opposite, house] = [at([2980, 2000]), at([3020, 2005])];
    const [across, fromVan] = await maps.legs([
      [house, opposite],
      [{ ...house, isVan: true }, opposite],
    ]);
    expect(across.metres).toBeLessThan(20);
    expect(fromVan.metres).toBeGreaterThan(3000);
    const { metres } = await maps.matrix([opposite, house]);
    expect(Math.max(...metres)).toBeLessThan(20);
  });

  test('a point that Valhalla chokes on costs nobody else their road times', async () => {
    const [a, b, pole] = [at([-700, 0]), at([700, 0]), { lat: 90, lng: 180 }];
    expect(
      await maps.legs([
        [pole, { lat: 89.999, lng: 180 }],
        [a, b],
      ]),
    ).toMatchObject([{ estimated: true }, { estimated: false }]);
    expect((await maps.matrix([a, b, pole])).metres[1]).toBeCloseTo(1400, -1.5);
    expect(maps.warnings).toEqual([]);
  });

  test('a map with no houses gives road points as its sample, and none on the island', async () => {
    const { depot, addresses } = await maps.sample(10, { radiusM: 6000 });
    const names = [depot, ...addresses].map(({ address }) => address);
    expect(names).toContain('Ring Road');
    expect(names).not.toContain('Island Road');
  });
});
