// How far typed words are from a street's name. Digits must always be the same.
import { LRUCache } from 'lru-cache';
import { ABBREVIATIONS, ENDINGS, PARTICLES, STREET_WORDS } from './vocabulary.js';
import { hasDigit } from './words.js';

const COST = {
  shortened: 0.02,
  rejoined: 0.04,
  noParticle: 0.05,
  begun: 0.35,
  typo: 0.5,
  noType: 0.55,
  noWord: 0.65,
  notYetTyped: 0.75,
};
/** Below this, the words are the street's own, written another way. */
export const SURE = 0.25;
const TOO_FAR = 1.65;

const meanings = new LRUCache({
  max: 20_000,
  memoMethod: (word) => [word, ...(ABBREVIATIONS.get(word) ?? []), ...lengthened(word)],
});
export const meaningsOf = (word) => meanings.memo(word);
export const isStreetWord = (word) => meaningsOf(word).some((meaning) => STREET_WORDS.has(meaning));
const isPlain = (word) => PARTICLES.has(word) || isStreetWord(word);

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
  // "St" is more likely short for Street than the start of Station.
  if (word.startsWith(typed)) return ABBREVIATIONS.has(typed) ? COST.typo : COST.begun;
  return typedAs.some((one) => isOneTypoApart(one, word)) ? COST.typo : Infinity;
}

function costOfLeavingOut(word) {
  if (hasDigit(word)) return Infinity;
  if (PARTICLES.has(word)) return COST.noParticle;
  return isStreetWord(word) ? COST.noType : COST.noWord;
}

/** Every typed word must be found in the name, in order. `costs[i]` is for the typed words against its first i. */
function alignedCost(typed, name) {
  if (typed.length > name.length || (typed.every(isPlain) && !name.every(isPlain))) return Infinity;
  const skips = name.map(costOfLeavingOut);
  let costs = skips.reduce((sums, skip) => [...sums, sums.at(-1) + skip], [0]);
  for (const word of typed) {
    const next = [Infinity];
    name.forEach((other, i) => {
      next.push(Math.min(costs[i] === Infinity ? Infinity : costs[i] + wordCost(word, other), next[i] + skips[i]));
    });
    if (next.every((cost) => cost === Infinity)) return Infinity;
    costs = next;
  }
  return Math.min(costs.at(-1), Math.min(...costs.slice(name.findLastIndex(hasDigit) + 1)) + COST.notYetTyped);
}

/** `span` is a reading's street. Gives Infinity when it is not this one. */
export function nameCost(span, street) {
  let cost = alignedCost(span.words, street.words);
  for (const whole of span.wholes) {
    if (whole === street.whole) cost = Math.min(cost, COST.rejoined);
    else if (isOneTypoApart(whole, street.whole) && digitsOf(whole) === digitsOf(street.whole)) {
      cost = Math.min(cost, COST.rejoined + COST.typo);
    }
  }
  return cost > TOO_FAR ? Infinity : cost;
}

/** Whether the span only fits the street if a letter in it is wrong. */
export const needsTypo = (span, street) =>
  !span.wholes.includes(street.whole) &&
  span.words.some((typed) => street.words.every((word) => wordCost(typed, word) >= COST.typo));
