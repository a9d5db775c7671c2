// Finds the few street names that typed words could mean. Houses aren't indexed: their numbers are looked up exactly.
import SearchableMap from 'minisearch/SearchableMap';
import { isStreetWord, meaningsOf } from './spelling.js';
import { PARTICLES } from './vocabulary.js';
import { hasDigit, streetWords } from './words.js';

const CANDIDATES = 40;
/** A word in more names than this, such as "street", picks none out. It only ranks those that other words found. */
const COMMON = 1500;

export function indexStreets(db) {
  const byWord = new SearchableMap();
  const byWhole = new SearchableMap();
  for (const { id, name } of db.prepare('SELECT * FROM names').iterate()) {
    const street = { id, name, ...streetWords(name) };
    for (const word of new Set(street.words)) byWord.fetch(word, () => []).push(street);
    byWhole.set(street.whole, street);
  }

  /** Lists of streets, each with how well it fits the word. */
  function listsFor(word, isExact) {
    const lists = meaningsOf(word).map((meaning) => [byWord.get(meaning) ?? [], 1]);
    if (isExact) return lists;
    if (hasDigit(word)) return [...lists, [byWord.get(word.replace(/\D+$/, '')) ?? [], 0.8]];
    if (word.length > 1) for (const streets of byWord.atPrefix(word).values()) lists.push([streets, 0.8]);
    // Two letters swapped count here as two changes.
    const near = word.length > 2 ? byWord.fuzzyGet(word, word.length > 3 ? 2 : 1) : [];
    for (const [, [streets, changes]] of near) lists.push([streets, 0.9 - 0.2 * changes]);
    return lists;
  }

  /** The streets whose whole name the span is, wherever its spaces fall. */
  function runTogether({ wholes, words, numbers }, isExact) {
    const exact = wholes.flatMap((whole) => byWhole.get(whole) ?? []);
    const isWorthGuessing =
      !isExact && exact.length === 0 && numbers.length > 0 && words.length <= 2 && wholes[0].length > 7;
    return isWorthGuessing ? [...byWhole.fuzzyGet(wholes[0], 2).values()].map(([street]) => street) : exact;
  }

  /** `spans` are the readings' streets. With `isExact`, typos and half-typed words find nothing. */
  return function candidates(spans, isExact) {
    const words = [...new Set(spans.flatMap((span) => span.words))].filter((word) => !PARTICLES.has(word));
    const scores = new Map();
    for (const word of words) {
      const fits = new Map();
      for (const [streets, fit] of listsFor(word, isExact).filter(([streets]) => streets.length <= COMMON)) {
        for (const street of streets) fits.set(street, Math.max(fit, fits.get(street) ?? 0));
      }
      for (const [street, fit] of fits) scores.set(street, (scores.get(street) ?? 0) + fit);
    }
    const meanings = new Set(words.flatMap(meaningsOf));
    const unexplained = (street) => street.words.filter((word) => !meanings.has(word) && !PARTICLES.has(word));
    const weight = (street) => unexplained(street).reduce((sum, word) => sum + (isStreetWord(word) ? 0.1 : 0.15), 0);
    const ranked = [...scores]
      .map(([street, score]) => ({ street, score: score - weight(street) }))
      .sort((a, b) => b.score - a.score)
      .slice(0, CANDIDATES)
      .map(({ street }) => street);
    const whole = spans.flatMap((span) => runTogether(span, isExact));
    return [...new Set([...whole, ...ranked])];
  };
}
