import { expect, test } from 'vitest';
import { changedFields, typedDegrees, typedNumber, withTypedNumber } from './values.js';

test.each([
  [' ', ''],
  [1.125, 1.125],
  ['0', 0],
  ['2.50', 2.5],
  ['2,5', 2.5],
  ['0,125', 0.125],
  ['1 200', 1200],
  ['1,200.5', 1200.5],
  ['1.200.000', 1_200_000],
  ['1,200', { problem: 'could be 1200 or 1.2. Type the one that you mean' }],
  ['1.200', { problem: 'could be 1200 or 1.2. Type the one that you mean' }],
  ['1:30', { problem: 'must be a number, but is “1:30”' }],
  ['1h30', { problem: 'must be a number, but is “1h30”' }],
  ['5-10', { problem: 'must be a number, but is “5-10”' }],
  ['0x10', { problem: 'must be a number, but is “0x10”' }],
])('a number typed as "%s" is read as %j', (typed, read) => {
  expect(typedNumber(typed)).toEqual(read);
});

test('a typed coordinate keeps its side of the globe, and its one mark is the decimal one', () => {
  expect(['40,712', '40.700', '73.9° W', 0].map(typedDegrees)).toEqual([40.712, 40.7, -73.9, 0]);
  expect(typedDegrees('40°42′')).toHaveProperty('problem');
});

test('only changed fields are sent, with those that belong to them', () => {
  const before = { name: 'Van', lat: 1, lng: 2, break: { minutes: 30 } };
  expect(changedFields(before, { ...structuredClone(before), lat: 3 }, [['lat', 'lng']])).toEqual({ lat: 3, lng: 2 });
});

test.each([
  ['220 jamaica av', 'Jamaica Avenue, Hollis', '220 Jamaica Avenue, Hollis'],
  ['89-999 221 pl', '221st Place, Bellaire', '89-999 221st Place, Bellaire'],
  ['mannerheimint 999b, 00100', 'Mannerheimintie, Helsinki', 'Mannerheimintie 999b, Helsinki'],
  ['221st pl', '221st Place, Bellaire', '221st Place, Bellaire'],
  ['high st', 'High Street', 'High Street'],
])('typing "%s" and choosing the street "%s" gives "%s"', (typed, label, address) => {
  expect(withTypedNumber(label, typed)).toBe(address);
});
