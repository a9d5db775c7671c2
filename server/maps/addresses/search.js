// Address search. The street is chosen first, by its name alone, and the number is then looked up exactly on that
// street, so a number that doesn't exist never leads to a house on a street that merely looks similar.
import { distanceM } from '@route-manager/core/geo';
import { interpolate, isNumberedByBlock, withBlock } from './house-numbers.js';
import { FIT, readLocalities } from './localities.js';
import { readingsOf } from './readings.js';
import { isStreetWord, nameCost, needsTypo, SURE } from './spelling.js';
import { indexStreets } from './street-index.js';
import { isNumberFirst, labelOf } from './vocabulary.js';
import { tokensOf } from './words.js';

const SUGGESTIONS = 8;
const MOST_TOKENS = 24;
const LEFT_OVER = { known: 0.7, unknown: 1.7 };
const TIE = 0.005;

export function openSearch(db, { country, centre }) {
  const candidates = indexStreets(db);
  const localities = readLocalities(db, country);
  const housesNumbered = db.prepare('SELECT * FROM houses WHERE nameId = ? AND key = ?');
  const housesOf = db.prepare('SELECT * FROM houses WHERE nameId = ?');
  const keysOf = db.prepare('SELECT DISTINCT key FROM houses WHERE nameId = ?').pluck();
  const stretchesOf = db.prepare('SELECT town, 1 AS isTownGuessed, lat, lng FROM streets WHERE nameId = ?');

  /** Each street that the text could mean, with its cheapest reading, the cheapest first. */
  function matchStreets(tokens, isExact) {
    const spans = readingsOf(tokens, isNumberFirst(country));
    const { isKnown } = localities.placesIn(tokens);
    const leftOver = (start, end) =>
      isKnown.reduce((sum, known, i) => sum + (i >= start && i < end ? 0 : LEFT_OVER[known ? 'known' : 'unknown']), 0);

    const readings = (street, span) => {
      const spelling = nameCost(span, street);
      if (spelling > (isExact ? SURE : Number.MAX_VALUE)) return [];
      return [undefined, ...span.numbers].map((number) => {
        const [start, end] = [Math.min(span.start, number?.start ?? Infinity), Math.max(span.end, number?.end ?? 0)];
        const cost = spelling + (number?.cost ?? 0) + leftOver(start, end);
        return { street, span, number, spelling, cost, before: tokens.slice(0, start), after: tokens.slice(end) };
      });
    };
    const byCost = (a, b) => a.cost - b.cost;
    return candidates(spans, isExact)
      .flatMap((street) =>
        spans
          .flatMap((span) => readings(street, span))
          .sort(byCost)
          .slice(0, 1),
      )
      .sort(byCost);
  }

  /** The words that run on from the street's name and aren't a place. They may make it another street. */
  function runOn(tokens, { span, before, after }) {
    const { part } = tokens[span.start];
    const next = after[0] === tokens[span.end] && after[0]?.part === part && !localities.placesIn(after).isNamed[0];
    const last =
      before.length === span.start && before.at(-1)?.part === part && !localities.placesIn(before).isNamed.at(-1);
    return [...(next ? [after[0].word] : []), ...(last ? [before.at(-1).word] : [])].filter((word) => !/\d/.test(word));
  }

  function judged(match, places, level) {
    const towns = places.length > 0 ? stretchesOf.all(match.street.id).map(({ town }) => town) : [];
    const fitOf = localities.judge(match, towns);
    return places.map((place) => ({ match, place, level, fit: fitOf(place) }));
  }

  /** What `find(key)` gives for the number as typed or else, on a street that is numbered by block, with its hyphen. */
  function byNumber(match, keys, level, find) {
    const blockKey = withBlock(keys[0]);
    const typed = keys.map(find).find(({ length }) => length);
    const found = typed ?? (blockKey && isNumberedByBlock(keysOf.all(match.street.id)) ? find(blockKey) : []);
    return judged(match, found, level).filter(({ fit }) => fit > FIT.contradicted);
  }

  const housesFor = (match) =>
    byNumber(match, match.number.keys, 'house', (key) => housesNumbered.all(match.street.id, key));

  const neighboursFor = (match) =>
    byNumber(match, [match.number.keys[0]], 'interpolated', (key) => interpolate(key, housesOf.all(match.street.id)));

  const bestOf = (matches) => matches.filter(({ cost, number }) => number && cost <= matches[0].cost + TIE);
  const present = ({ match, place, level }) => ({
    label: labelOf(match.street.name, place, country),
    lat: place.lat,
    lng: place.lng,
    level,
  });

  return {
    suggest(text, near = centre) {
      const tokens = tokensOf(text).slice(0, MOST_TOKENS);
      const matches = matchStreets(tokens, false);
      const best = bestOf(matches).filter((match) => !runOn(tokens, match).some(isStreetWord));
      const ranked = (answers) =>
        answers.sort(
          (a, b) => a.match.cost - b.match.cost || b.fit - a.fit || distanceM(a.place, near) - distanceM(b.place, near),
        );
      const found = best.map(housesFor);
      // A typo that fits two streets can't choose between them, even when only one has the number.
      const isGuess =
        found.some(({ length }) => length === 0) && best.some(({ span, street }) => needsTypo(span, street));
      const houses = isGuess ? [] : found.flat();
      const numbered = isGuess || houses.length > 0 ? houses : best.flatMap(neighboursFor);
      const streets = matches
        .filter(({ cost }) => cost <= matches[0].cost + 1)
        .filter((match) => !houses.some((house) => house.match === match))
        .slice(0, 3 * SUGGESTIONS)
        .flatMap((match) => judged(match, stretchesOf.all(match.street.id), 'street'));
      return [...ranked(numbered), ...ranked(streets)].slice(0, SUGGESTIONS).map(present);
    },

    /** Nobody checks this answer, so there is no guessing: no typos, no half words, and one house or none. */
    findHouse(text) {
      const tokens = tokensOf(text);
      if (tokens.length > MOST_TOKENS) return null;
      const best = bestOf(matchStreets(tokens, true)).filter((match) => runOn(tokens, match).length === 0);
      const houses = best.flatMap(housesFor).sort((a, b) => b.fit - a.fit);
      const [first, second] = houses;
      return first?.fit > FIT.unknownTown && second?.fit !== first.fit ? present(first) : null;
    },
  };
}
