// House numbers that the map lacks as typed: those that lost a hyphen, and those that lie between two that it has.
// In Queens, 115-24 is house 24 in the block after 115th Avenue, and the post office writes it as 11524.
import { distanceM } from '@route-manager/core/geo';

const WIDEST_GAP = 100;
const FURTHEST_M = 400;

/** "115-24" for "11524", or null for a number that can't have lost a hyphen. */
export const withBlock = (key) => (/^\d{3,5}\p{L}?$/u.test(key) ? key.replace(/\d\d\D?$/, '-$&') : null);

/** Elsewhere a hyphen marks a range, such as 10-12, which is not house 1012. Ranges are few, and share no first number. */
export function isNumberedByBlock(keys) {
  const blocks = keys.flatMap((key) => key.match(/^\d+(?=-\d\d)/) ?? []);
  return blocks.length > keys.length / 2 && new Set(blocks).size < blocks.length;
}

/** "87-19" is number 19 in block "87-". */
function parse(key) {
  const [, block, number] = /^(\d+-)?(\d+)\p{L}*$/u.exec(key) ?? [];
  return { block, number: Number(number) };
}

/** `houses` are those of one street name. Gives a place in each town where the number has close neighbours. */
export function interpolate(key, houses) {
  const { block, number } = parse(key);
  const side = houses
    .map((house) => ({ house, ...parse(house.key) }))
    .filter((other) => other.block === block && other.number % 2 === number % 2)
    .filter((other) => Math.abs(other.number - number) <= WIDEST_GAP)
    .sort((a, b) => Math.abs(a.number - number) - Math.abs(b.number - number));
  const found = new Map();
  for (const below of side.filter((other) => other.number <= number)) {
    if (found.has(below.house.town)) continue;
    const above = side.find((other) => other.number >= number && distanceM(other.house, below.house) <= FURTHEST_M);
    if (!above) continue;
    const share = (number - below.number) / (above.number - below.number) || 0;
    const between = (axis) => Number((below.house[axis] + share * (above.house[axis] - below.house[axis])).toFixed(6));
    found.set(below.house.town, {
      ...below.house,
      number: key.toUpperCase(),
      lat: between('lat'),
      lng: between('lng'),
    });
  }
  return [...found.values()];
}
