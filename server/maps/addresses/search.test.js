import fs from 'node:fs/promises';
import { distanceM } from '@route-manager/core/geo';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dataBlock, writePbf } from '../../demo/town-pbf.js';
import { box, createSheet } from '../../demo/town-sheet.js';
import { WISCONSIN } from '../testing/county.js';
import { importDrawn, openMaps } from '../testing/open.js';

/** A block with one relation, which names the street of a house. Field numbers are those of osmformat.proto. */
const associatedStreet = (name, wayId) =>
  dataBlock(4, [{ tags: { type: 'associatedStreet', name } }], (_relation, pbf, indexOf) => {
    pbf.writeVarintField(1, 1);
    pbf.writePackedVarint(8, [indexOf('house')]);
    pbf.writePackedSVarint(9, [wayId]);
    pbf.writePackedVarint(10, [1]);
  });

const ASHBY = { x: 0, tags: { 'addr:city': 'Ashby', 'addr:postcode': '54001' } };
// Its houses name no town, as most don't.
const BRAMLEY = { x: 2500, tags: {} };
const STREETS = [
  [ASHBY, 'High Street', ['2', '4', '12', '12A', '31;33', '5, 3rd floor']],
  [BRAMLEY, 'High Street', ['12', '14']],
  [ASHBY, 'High Street North', ['99']],
  [ASHBY, 'North Main Street', ['7']],
  [ASHBY, 'Main Street', ['7']],
  [ASHBY, 'Park Road', ['1']],
  [ASHBY, 'Park Avenue', ['8']],
  [ASHBY, '218th Street', ['87-19', '87-23']],
  [ASHBY, '219th Street', ['87-40']],
  [ASHBY, 'Mill Row', ['10-12', '14-16', '18']],
  [ASHBY, "Saint Mary's Lane", ['3']],
  [ASHBY, 'Yrjönkatu', ['21']],
  [ASHBY, 'Iso Roobertinkatu', ['4']],
  [ASHBY, 'Hauptstraße', ['6']],
  [ASHBY, 'Hegastrasse', ['3']],
  [ASHBY, 'Eggastrasse', ['8']],
  [ASHBY, 'Rua de Santa Catarina', ['10 bis']],
  [BRAMLEY, 'Quiet Close', []],
];

async function writeStreets(file) {
  const sheet = createSheet(WISCONSIN);
  STREETS.forEach(([{ x, tags }, name, numbers], i) => {
    sheet.line(
      [
        [x, 50 * i],
        [x + 300, 50 * i],
      ],
      { highway: 'residential', name },
    );
    numbers.forEach((number, k) =>
      sheet.node([x + 40 * k, 50 * i + 10], { 'addr:street': name, 'addr:housenumber': number, ...tags }),
    );
  });
  sheet.node([0, 0], { place: 'village', name: 'Ashby' });
  sheet.node([2500, 0], { place: 'village', name: 'Bramley' });
  sheet.node([8, 12], { name: 'Bakery', 'addr:street': 'High St', 'addr:housenumber': '2' });
  const ref = sheet.area(box(2500, 760, 2520, 780), { building: 'yes', 'addr:housenumber': '9' });
  // A building that the extract's edge has cut down to one corner.
  const tags = { building: 'yes', 'addr:street': 'Quiet Close', 'addr:housenumber': '40' };
  sheet.ways.push({ id: 999, refs: [sheet.node([2600, 760]), 9001, 9002], tags });
  await writePbf(file, sheet);
  await fs.appendFile(file, associatedStreet('Quiet Close', ref));
  return sheet.at;
}

let map, maps;
const inAshby = (address) => `${address}, Ashby 54001`;
beforeAll(async () => {
  map = await importDrawn(writeStreets);
  maps = openMaps(map);
});
afterAll(() => maps.close().then(map.remove));

test.each([
  ['2 High Street', inAshby('2 High Street')],
  ['4 HIGH ST., Apt 3B, Ashby, WI 54001-1234, USA', inAshby('4 High Street')],
  ['Flat 12, 4 High Street, Ashby', inAshby('4 High Street')],
  ['Acme Tools Ltd, 4 High Street #12, United States', inAshby('4 High Street')],
  ['4 High Street 2nd floor Ashby', inAshby('4 High Street')],
  ['4 High Street (side door), Townville 54001', inAshby('4 High Street')],
  ['12 a High Street', inAshby('12A High Street')],
  ['33 High Street', inAshby('33 High Street')],
  ['5 High Street', inAshby('5 High Street')],
  ['12 High Street, Ashby', inAshby('12 High Street')],
  ['12 High Street, 54001', inAshby('12 High Street')],
  ['12 High Street Bramley', '12 High Street, Bramley'],
  ['99 High St N', inAshby('99 High Street North')],
  ['7 N Main St', inAshby('7 North Main Street')],
  ['87 19 218 st', inAshby('87-19 218th Street')],
  ['8719 218th St', inAshby('87-19 218th Street')],
  ['3 St Marys Ln', inAshby("3 Saint Mary's Lane")],
  ['Yrjonk. 21 B 14, 54001 Ashby', inAshby('21 Yrjönkatu')],
  ['Haupt Str. 6', inAshby('6 Hauptstraße')],
  ['R. Santa Catarina, nº 10 bis', inAshby('10 bis Rua de Santa Catarina')],
  ['9 Quiet Close', '9 Quiet Close, Bramley'],
  ['40 Quiet Close', '40 Quiet Close, Bramley'],
])('"%s" is one house, in a file and as a suggestion', async (text, label) => {
  const house = await maps.findHouse(text);
  expect(house).toMatchObject({ label, level: 'house' });
  expect((await maps.suggest(text))[0]).toEqual(house);
  expect(await maps.findHouse(label)).toEqual(house);
});

test.each([
  ['12 High Street', 'two towns have it'],
  ['14 High Street, Ashby', 'only the next village has that number'],
  ['4 High Street, Bramley', 'only the next village has that number'],
  ['4 High Street, Chicago', 'the town is not on the map'],
  ['4 High Street, Lebanon', 'the town is named like a country'],
  ['4 High Street, 60601', 'the postcode is another'],
  ['4 High Street Cottages, Ashby', 'the street is another'],
  ['4 Hgih Street', 'nobody would check a guessed spelling'],
  ['Pieni Yrjönkatu 21', 'the street is another'],
  ['Roobertinkatu 4', 'a word of the name is missing'],
  ['High Street, Ashby', 'it has no number'],
])('"%s" waits for a pin, since %s', async (text) => {
  expect(await maps.findHouse(text)).toBeNull();
});

test.each([
  '99 High Street',
  '4A High Street',
  '3 High Street',
  '4 High Street North',
  '4 High Street South',
  '8 Park Road',
  '8 Park Raod',
  '1 Park Lane',
  '87-40 218th Street',
  '87-19 217th Street',
  '87 218th Street',
  '8721 218th Street',
  '8740 218th Street',
  '1012 Mill Row',
  'Heggastrasse 8',
])('"%s" does not exist, and never gives another house', async (text) => {
  expect((await maps.suggest(text)).filter(({ level }) => level === 'house')).toEqual([]);
  expect(await maps.findHouse(text)).toBeNull();
});

test.each([
  ['4 Hgih Street', '4 High Street'],
  ['4 HighStreet', '4 High Street'],
  ['87-19 218ht Stret', '87-19 218th Street'],
  ['Yrjnökatu 21', '21 Yrjönkatu'],
  ['3 saint ma', "3 Saint Mary's Lane"],
])('"%s" suggests %s first', async (text, address) => {
  expect((await maps.suggest(text))[0]).toMatchObject({ label: inAshby(address), level: 'house' });
});

test('a missing number between two neighbours is interpolated, and any other gives the street', async () => {
  const [between] = await maps.suggest('87-21 218th St');
  expect(between).toMatchObject({ label: inAshby('87-21 218th Street'), level: 'interpolated' });
  for (const neighbour of ['87-19 218th St', '87-23 218th St']) {
    expect(distanceM(between, await maps.findHouse(neighbour))).toBeCloseTo(20, 0);
  }
  expect((await maps.suggest('8721 218th St'))[0]).toEqual(between);
  expect(await maps.suggest('87-22 218th St')).toMatchObject([{ label: '218th Street, Ashby', level: 'street' }]);
});

test('of two towns with the same address, the nearer comes first', async () => {
  const labels = async (x) =>
    (await maps.suggest('12 High Street', { near: map.drawn([x, 0]) })).map(({ label }) => label);
  expect((await labels(0)).slice(0, 2)).toEqual([inAshby('12 High Street'), '12 High Street, Bramley']);
  expect((await labels(3000)).slice(0, 2)).toEqual(['12 High Street, Bramley', inAshby('12 High Street')]);
});

test('whatever is typed, a suggested house has a number that was typed', async () => {
  const words = [
    'High',
    'St',
    'Park',
    'Road',
    '218th',
    'N',
    'a',
    '2',
    '4',
    '8',
    '12',
    '87-19',
    ',',
    'Ashby',
    '__proto__',
  ];
  const word = fc.oneof(
    { arbitrary: fc.constantFrom(...words), weight: 6 },
    fc.string({ unit: 'binary', maxLength: 6 }),
  );
  const check = async (typed) => {
    const text = typed.join(' ');
    for (const answer of [...(await maps.suggest(text)), await maps.findHouse(text)]) {
      if (answer?.level === 'house') expect(text).toContain(/^[\d-]+/.exec(answer.label)[0]);
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(word, { maxLength: 8 }), check), { seed: 3, numRuns: 400 });
});
