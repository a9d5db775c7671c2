import { expect, test } from 'vitest';
import { weighPoints } from './believed.js';
import { SECOND, toIso } from './time.js';

/** Points ten seconds apart: each s is on the street, and each x is 30 km off. Gives the believed ones. */
function believedOf(pattern) {
  const points = [...pattern].map((where, i) => {
    return { where, lat: 43 + i / 1000 + (where === 'x' ? 0.27 : 0), lng: 7, at: toIso(i * 10 * SECOND) };
  });
  return weighPoints(points)
    .believed.map(({ where }) => where)
    .join('');
}

test.each([
  ['sssx', 'sss'],
  ['sssxss', 'sssss'],
  ['sssxxsxs', 'sssss'],
  ['xss', 'ss'],
  ['sssxxx', 'sssxxx'],
])('of %s, %s is believed', (pattern, believed) => expect(believedOf(pattern)).toBe(believed));
