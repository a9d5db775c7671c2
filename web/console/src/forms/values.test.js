import { expect, test } from 'vitest';
import { withTypedNumber } from './values.js';

test.each([
  ['220 jamaica av', 'Jamaica Avenue, Hollis', '220 Jamaica Avenue, Hollis'],
  ['89-999 221 pl', '221st Place, Bellaire', '89-999 221st Place, Bellaire'],
  ['mannerheimint 999b, 00100', 'Mannerheimintie, Helsinki', 'Mannerheimintie 999b, Helsinki'],
  ['221st pl', '221st Place, Bellaire', '221st Place, Bellaire'],
  ['high st', 'High Street', 'High Street'],
])('typing "%s" and choosing the street "%s" gives "%s"', (typed, label, address) => {
  expect(withTypedNumber(label, typed)).toBe(address);
});
