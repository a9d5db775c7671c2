// Places a house number that the map lacks between its neighbours on the same side of the street.
import { distanceM } from '@route-manager/core/geo';

const WIDEST_GAP = 100;
const FURTHEST_M = 400;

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
