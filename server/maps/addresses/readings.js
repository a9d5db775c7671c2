// The ways to read typed tokens as a street with a house number before or after it. Whatever a reading leaves over
// may be a town, a postcode or a company's name.
import { meaningsOf } from './spelling.js';
import { NUMBER_SUFFIX } from './vocabulary.js';
import { joined, numberKey } from './words.js';

const LONGEST_NAME = 9;
// A number in two tokens costs more than an abbreviation, so that "12 E Main St" is on East Main Street if there is one.
const COST = { otherOrder: 0.1, acrossComma: 0.03, inTwoTokens: 0.07 };

/** Each number that could start at token `start`, as `{ start, end, keys }`, with the likeliest key first. */
function numbersAt(tokens, start) {
  const { word, part, isOrdinal } = tokens[start];
  if (isOrdinal || !/^\p{L}?\d/u.test(word)) return [];
  const [second, third] = [1, 2].map((ahead) => {
    const token = tokens[start + ahead];
    return token?.part === part && !token.isOrdinal ? token.word : '';
  });
  const numbers = [{ start, end: start + 1, keys: [numberKey([word])] }];
  if (NUMBER_SUFFIX.test(second) || /^(\d{1,3}\p{L}?|\d\/\d)$/u.test(second)) {
    numbers.push({ start, end: start + 2, keys: [numberKey([word, second])] });
  }
  // "Annankatu 5 A 12" is flat 12 on staircase A, which may not be an address of its own.
  if (/^[a-z]$/.test(second) && /^\d{1,3}$/.test(third)) {
    numbers.push({ start, end: start + 3, keys: [numberKey([word, second]), numberKey([word])], isLast: true });
  }
  return numbers;
}

/**
 * Each span of tokens that could be a street: `{ start, end, words, wholes, numbers }`. `wholes` are the words run
 * together, once for each meaning of the last. A number has the `cost` of its place.
 */
export function readingsOf(tokens, numberFirst) {
  const numbers = tokens.flatMap((_, i) => numbersAt(tokens, i));
  const spans = [];
  tokens.forEach(({ part }, start) => {
    for (let end = start + 1; end <= start + LONGEST_NAME && tokens[end - 1]?.part === part; end++) {
      const placed = (number, isFirst) => ({
        ...number,
        cost:
          (number.end - number.start > 1 ? COST.inTwoTokens : 0) +
          (isFirst === numberFirst ? 0 : COST.otherOrder) +
          (tokens[number.start].part === part ? 0 : COST.acrossComma),
      });
      // In "Rue Haute 12, Mons" the number belongs to what is before it.
      const isFree = ({ start: at }) => tokens[at].part === part || tokens[at - 1]?.part !== tokens[at].part;
      const isPostcode = ({ start: at }) => tokens[at].part !== part && /^(0\d{3}|\d{5})/.test(tokens[at].word);
      const words = tokens.slice(start, end).map(({ word }) => word);
      spans.push({
        start,
        end,
        words,
        wholes: meaningsOf(words.at(-1)).map((last) => joined(words.with(-1, last))),
        numbers: [
          ...numbers
            .filter((number) => number.end === start && !number.isLast && isFree(number))
            .map((number) => placed(number, true)),
          ...numbers
            .filter((number) => number.start === end && !isPostcode(number))
            .map((number) => placed(number, false)),
        ],
      });
    }
  });
  return spans;
}
