import fs from 'node:fs/promises';
import path from 'node:path';
import { PbfWriter } from 'pbf';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { writePbf } from '../demo/town-pbf.js';
import { UsageError } from '../util/errors.js';
import { importMap } from './import.js';
import { ENGLAND, writeCounty } from './testing/county.js';
import { importDrawn, openMaps } from './testing/open.js';

let county, maps, bytes;
const folders = () => fs.readdir(path.join(county.dataDir, 'map'));

beforeAll(async () => {
  county = await importDrawn(writeCounty);
  bytes = await fs.readFile(county.file);
  maps = openMaps(county);
});
afterAll(() => maps.close().then(county.remove));

/** How much longer the left turn at the crossroads takes than the right turn. */
async function leftTurnExtra(at) {
  const [left, right] = await maps.legs([
    [at([0, -200]), at([-200, 0])],
    [at([0, -200]), at([200, 0])],
  ]);
  expect([left.estimated, right.estimated]).toEqual([false, false]);
  return left.seconds - right.seconds;
}

const lone = [
  { id: 1, lat: 1, lng: 1 },
  { id: 2, lat: 1, lng: 1.001 },
];
const street = (id) => ({ id, refs: [1, 2], tags: { highway: 'residential' } });

function encode(fields) {
  const pbf = new PbfWriter();
  for (const [tag, value] of Object.entries(fields)) {
    if (typeof value === 'number') pbf.writeVarintField(Number(tag), value);
    else pbf.writeBytesField(Number(tag), Buffer.from(value));
  }
  return pbf.finish();
}

/** A block of a file, by the field numbers of fileformat.proto: a blob's 1 is uncompressed, and its 6 is lz4. */
function block(type, blobFields) {
  const blob = encode(blobFields);
  const header = encode({ 1: type, 3: blob.length });
  return Buffer.concat([Buffer.of(0, 0, 0, header.length), header, blob]);
}

const header = (fields) => block('OSMHeader', { 1: encode({ 4: 'OsmSchema-V0.6', ...fields }) });

async function writeWithoutNodes(file) {
  await writePbf(file, { nodes: [], ways: [street(1)] });
  await fs.writeFile(file, [header({ 5: 'LocationsOnWays' }), await fs.readFile(file)]);
}

test.each([
  ['missing', () => {}, /There is no file at/],
  ['a folder', (file) => fs.mkdir(file), /can't be read/],
  ['empty', (file) => fs.writeFile(file, ''), /not an OpenStreetMap/],
  ['XML', (file) => fs.writeFile(file, '<?xml version="1.0"?><osm></osm>'), /not an OpenStreetMap/],
  ['cut short', (file) => fs.writeFile(file, bytes.subarray(0, -20)), /damaged or cut short/],
  ['damaged', (file) => fs.writeFile(file, Buffer.from(bytes).fill(7, 300, 340)), /damaged or cut short/],
  ['uncompressed', (file) => fs.writeFile(file, [header(), block('OSMData', { 1: 'x' })]), /uncompressed.*osmium cat/],
  ['lz4', (file) => fs.writeFile(file, block('OSMHeader', { 6: 'x' })), /compressed with lz4.*osmium cat/],
  ['without the nodes of its ways', writeWithoutNodes, /coordinates on its ways.*--keep-untagged-nodes/],
  ['without roads', (file) => writePbf(file, { nodes: lone, ways: [] }), /has no roads/],
  [
    'refused by Valhalla',
    (file) => writePbf(file, { nodes: lone, ways: [street(9), street(3)] }),
    /Valhalla could not.*unsorted/is,
  ],
])('a file that is %s gets a clear error, and the old map stays in use', async (name, write, message) => {
  const [before, inUse] = [await folders(), maps.current()];
  const file = path.join(county.dataDir, name);
  await write(file);
  const error = await importMap({ file, dataDir: county.dataDir }).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(UsageError);
  expect(error.message).toMatch(message);
  expect(maps.current()).toBe(inUse);
  expect(await folders()).toEqual(before);
});

test('a running service changes to each new import, and drives on the side that its country does', async () => {
  const first = maps.current().id;
  expect(county.summary).toEqual({ roads: 65, addresses: 0, drivingSide: 'right', canRoute: true });
  expect(await leftTurnExtra(county.drawn)).toBeGreaterThan(0);
  const [before] = await maps.suggest('Ring Road');

  const at = await writeCounty(county.file, ENGLAND);
  const finished = [];
  const onProgress = ({ step, fraction }) => fraction === 1 && finished.push(step);
  expect(await importMap({ ...county, onProgress })).toMatchObject({ drivingSide: 'left' });
  expect(finished).toEqual(['Reading the map', 'Listing addresses', 'Building roads']);
  expect(await leftTurnExtra(at)).toBeLessThan(0);
  expect((await maps.suggest('Ring Road'))[0].lat - before.lat).toBeCloseTo(8, 1);

  const second = maps.current().id;
  await fs.mkdir(path.join(county.dataDir, 'map', 'staging-99999999-crashed'));
  await importMap(county);
  expect(second).not.toBe(first);
  expect((await folders()).sort()).toEqual(['current.json', second, maps.current().id].sort());
});

test('where Valhalla has no program, the import still gives addresses, and times are estimates', async () => {
  const { arch } = process;
  Object.defineProperty(process, 'arch', { value: 'riscv64' });
  onTestFinished(() => Object.defineProperty(process, 'arch', { value: arch }));
  const at = await writeCounty(county.file);
  expect(await importMap(county)).toMatchObject({ canRoute: false });
  expect(await maps.legs([[at([0, 0]), at([500, 0])]])).toMatchObject([{ estimated: true }]);
  expect(await maps.suggest('ring rd')).toMatchObject([{ label: 'Ring Road', level: 'street' }]);
});
