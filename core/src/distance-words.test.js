import { expect, test } from 'vitest';
import { kmInWords, metresInWords } from './distance-words.js';

test.each([
  [kmInWords, 12.44, '12.4 km', '7.7 mi'],
  [kmInWords, 1609.344, '1,609.3 km', '1,000 mi'],
  [metresInWords, 248, '250 m', '810 ft'],
  [metresInWords, 351, '350 m', '0.2 mi'],
  [metresInWords, 996, '1 km', '0.6 mi'],
])('%#: a distance is worded in either unit', (inWords, value, metric, imperial) => {
  expect([inWords(value, 'km'), inWords(value, 'mi')]).toEqual([metric, imperial]);
});
