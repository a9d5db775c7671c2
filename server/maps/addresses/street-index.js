// Finds the few street names that typed words could mean. Houses aren't indexed: their numbers are looked up exactly.
import SearchableMap from 'minisearch/SearchableMap';
import { isStreetWord, joined, meaningsOf } from './spelling.js';
import { PARTICLES } from './vocabulary.js';
import { hasDigit } from './words.js';

const CANDIDATES = 40;
/** A word in more names than this, such as "street", picks none out. It only ranks those that other words found. */
const COMMON = 1500;

export function indexStreets(db) {
  const byWord = new SearchableMap();
  const byWhole = new Map();
  for (const { id, key, name } of db.prepare('SELECT * FROM names').iterate()) {
    const street = { id, name, words: key.split(' ') };
    for (const word of new Set(street.words)) byWord.fetch(word, () => []).push(street);
    byWhole.set(joined(street.words), street);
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

  /** `spans` are the readings' streets. With `isExact`, typos and half-typed words find nothing. */
  return function candidates(spans, isExact) {
    const words = [...new Set(spans.flatMap((span) => span.words))].filter((word) => !PARTICLES.has(word));
    const pairs = spans.filter((span) => span.words.length === 2 && !span.words.some(hasDigit));
    const lists = [
      ...words.map((word) => listsFor(word, isExact)),
      ...pairs.map((span) => listsFor(joined(span.words), true)),
    ];
    const scores = new Map();
    for (const listsOfWord of lists) {
      const fits = new Map();
      for (const [streets, fit] of listsOfWord.filter(([streets]) => streets.length <= COMMON)) {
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
    const whole = spans.flatMap(({ words: typed }) =>
      meaningsOf(typed.at(-1)).flatMap((last) => byWhole.get(joined(typed.with(-1, last))) ?? []),
    );
    return [...new Set([...whole, ...ranked])];
  };
}
