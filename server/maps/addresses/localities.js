// Reads what surrounds a street and number (town, region, postcode, country), and judges a house by it.
import { distanceM } from '@route-manager/core/geo';
import { hasDigit, wordsOf } from './words.js';

const LONGEST_PLACE = 6;
const LANGUAGES = ['en', 'fr', 'de', 'es'];
const OTHER_COUNTRY_NAMES = {
  US: ['USA', 'United States of America'],
  GB: ['Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['The Netherlands'],
};

/** How a house fits the rest of what was typed. A higher one is preferred. */
export const FIT = { contradicted: 0, unknownTown: 1, unopposed: 2, near: 3, named: 4 };

const placeKey = (words) => words.map((word) => (word === 'saint' ? 'st' : word)).join(' ');
const keyOfName = (name) => placeKey(wordsOf(name));
const compact = (words) => words.join('').replaceAll('-', '');
const shapeOf = (postcode) => postcode.replace(/\d/g, '9').replace(/\p{L}/gu, 'a');

function namesOfCountry(code) {
  if (!code) return [];
  const inLanguage = (language) => new Intl.DisplayNames(language, { type: 'region' }).of(code);
  const ownLanguage = new Intl.Locale('und', { region: code }).maximize().language;
  return [...[ownLanguage, ...LANGUAGES].map(inLanguage), ...(OTHER_COUNTRY_NAMES[code] ?? [])];
}

export function readLocalities(db, country) {
  const countries = new Set(namesOfCountry(country).map(keyOfName));
  const regionNames = db.prepare('SELECT name FROM regions').pluck().all();
  const regions = new Set(regionNames.flatMap((name) => [name, name.replace(/\bcounty\b/i, '')]).map(keyOfName));
  const towns = new Map(
    db
      .prepare('SELECT town FROM towns')
      .pluck()
      .all()
      .map((town) => [keyOfName(town), []]),
  );
  for (const { names, ...place } of db.prepare('SELECT * FROM places').iterate()) {
    for (const key of new Set(JSON.parse(names).map(keyOfName))) towns.set(key, [...(towns.get(key) ?? []), place]);
  }
  const isPlace = (key) => towns.has(key) || regions.has(key) || countries.has(key);

  /** The places named in `tokens`, longest first, and whether each token is accounted for. */
  function placesIn(tokens) {
    const names = [];
    const isKnown = tokens.map(({ word }) => hasDigit(word) || word.length <= 2);
    const isNamed = tokens.map(() => false);
    for (let start = 0; start < tokens.length; start++) {
      for (let end = Math.min(tokens.length, start + LONGEST_PLACE); end > start; end--) {
        const key = placeKey(tokens.slice(start, end).map(({ word }) => word));
        if (tokens[start].part !== tokens[end - 1].part || !isPlace(key)) continue;
        names.push(key);
        isKnown.fill(true, start, end);
        isNamed.fill(true, start, end);
        start = end - 1;
        break;
      }
    }
    return { names, isKnown, isNamed };
  }

  /** `before` and `after` are the tokens around the street and its number. `townsOfStreet` have such a street. */
  function judge({ before, after }, townsOfStreet) {
    const [lead, tail] = [placesIn(before), placesIn(after)];
    const named = [...lead.names, ...tail.names].filter((key) => towns.has(key));
    const words = [...before, ...after].map(({ word }) => word);
    const postcodes = words.flatMap((word, i) => [compact([word]), compact(words.slice(i, i + 2))]);
    const isDistrict = (key) => towns.get(key).some((place) => place.isDistrict);

    const withOwnStreet = new Set(townsOfStreet.map((town) => keyOfName(town ?? '')));

    return (house) => {
      const own = JSON.parse(house.postcodes ?? '[]').map((postcode) => compact(wordsOf(postcode)));
      const hasPostcode = own.some((postcode) => postcodes.includes(postcode));
      if (!hasPostcode && own.some((postcode) => postcodes.map(shapeOf).includes(shapeOf(postcode)))) {
        return FIT.contradicted;
      }
      const town = keyOfName(house.town ?? '');
      const isOwn = (key) => key === town || towns.get(key).some(({ name }) => name === house.town);
      if (named.some(isOwn)) return FIT.named;
      const others = named.filter((key) => !countries.has(key));
      if (others.some((key) => !isDistrict(key) && withOwnStreet.has(key))) return FIT.contradicted;
      const reaches = (place) => (place.isDistrict || house.isTownGuessed) && distanceM(place, house) <= place.reachM;
      if (hasPostcode || others.some((key) => towns.get(key).some(reaches))) return FIT.near;
      // A city that is also a region, such as Berlin, holds the places that are guessed inside it.
      if (others.some((key) => !(regions.has(key) && house.isTownGuessed))) return FIT.contradicted;
      // A town that the map doesn't know is most likely outside it.
      return tail.isKnown.includes(false) && (house.town || own.length > 0) ? FIT.unknownTown : FIT.unopposed;
    };
  }

  return { placesIn, judge };
}
