// How far typed words are from a street's name. Digits must always be the same.
import { ABBREVIATIONS, ENDINGS, PARTICLES, STREET_WORDS } from './vocabulary.js';
import { hasDigit } from './words.js';

const COST = { shortened: 0.02, rejoined: 0.04, noParticle: 0.05, begun: 0.35, typo: 0.5, noType: 0.55, noWord: 0.65 };
/** Below this, the words are the street's own, written another way. */
export const SURE = 0.25;
const TOO_FAR = 1.6;

export const meaningsOf = (word) => [word, ...(ABBREVIATIONS.get(word) ?? []), ...lengthened(word)];
export const isStreetWord = (word) => meaningsOf(word).some((meaning) => STREET_WORDS.has(meaning));

/** Without its spaces, but for those between two numbers. */
export const joined = (words) => words.join(' ').replace(/(?<!\d) | (?!\d)/g, '');

function lengthened(word) {
  return ENDINGS.filter(([, short]) => word.length > short.length + 2 && word.endsWith(short)).map(
    ([ending, short]) => word.slice(0, -short.length) + ending,
  );
}

/** One letter added, dropped or changed, or two swapped. */
function isOneTypoApart(a, b) {
  if (Math.abs(a.length - b.length) > 1 || Math.max(a.length, b.length) < 3) return false;
  let i = 0;
  while (i < a.length && a[i] === b[i]) i++;
  const sameFrom = (inA, inB) => a.slice(i + inA) === b.slice(i + inB);
  return (
    sameFrom(1, 1) || sameFrom(1, 0) || sameFrom(0, 1) || (a[i] === b[i + 1] && a[i + 1] === b[i] && sameFrom(2, 2))
  );
}

const digitsOf = (word) => word.replace(/\D+/g, ' ').trim();

function wordCost(typed, word) {
  if (typed === word) return 0;
  const [typedAs, wordAs] = [meaningsOf(typed), meaningsOf(word)];
  if (typedAs.includes(word) || wordAs.includes(typed)) return COST.shortened;
  if (hasDigit(typed) || hasDigit(word)) {
    if (digitsOf(typed) !== digitsOf(word)) return Infinity;
    // A mistyped ordinal, such as "218ht".
    if (/^\d+$/.test(word)) return /^\d+\p{L}{1,3}$/u.test(typed) ? COST.typo : Infinity;
  }
  // "St" is short for Street, and never the start of Station.
  if (word.startsWith(typed)) return ABBREVIATIONS.has(typed) ? COST.typo : COST.begun;
  return typedAs.some((one) => isOneTypoApart(one, word)) ? COST.typo : Infinity;
}

function costOfLeavingOut(word) {
  if (hasDigit(word)) return Infinity;
  if (PARTICLES.has(word)) return COST.noParticle;
  return isStreetWord(word) ? COST.noType : COST.noWord;
}

/** Every typed word must be found in the name, in order. Infinity when it is not this street. */
export function nameCost(typed, name) {
  const skips = name.map(costOfLeavingOut);
  let costs = skips.reduce((sums, skip) => [...sums, sums.at(-1) + skip], [0]);
  for (const word of typed) {
    const next = [Infinity];
    name.forEach((other, i) => {
      next.push(Math.min(costs[i] === Infinity ? Infinity : costs[i] + wordCost(word, other), next[i] + skips[i]));
    });
    costs = next;
  }
  const rejoined = typed.length === name.length ? Infinity : COST.rejoined + wordCost(joined(typed), joined(name));
  const cost = Math.min(costs.at(-1), rejoined);
  return cost > TOO_FAR ? Infinity : cost;
}
