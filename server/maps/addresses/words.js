// Cuts addresses into words that can be compared, the same way for the map's names and for what people type.
import { ABBREVIATIONS, INDOORS, NUMBER_SUFFIX } from './vocabulary.js';

const PLAIN_LETTERS = { ß: 'ss', ø: 'o', æ: 'ae', œ: 'oe', ł: 'l', đ: 'd', ı: 'i', þ: 'th', ð: 'd' };
const WORD = /\d+(?:[-/]\d+)*\p{L}*|[\p{L}\p{N}]+/gu;
export const ASIDE = /\([^()]*\)/g;
const ORDINAL = /^(\d+)(st|nd|rd|th)$/;

const plain = (text) =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[ßøæœłđıþð]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(ASIDE, ' ')
    .replace(/['’]s\b/g, 's')
    .replace(/(?<=\d)\p{Pd}(?=\d)/gu, '-')
    .replace(/\b(\d{5})-\d{4}\b/g, '$1');

const split = (text) =>
  text
    .replace(/(?<=\d(?:st|nd|rd|th))(?=\p{L}{2})|(?<=\d)(?!st|nd|rd|th)(?=\p{L}{4})|(?<=\p{L}{4})(?=\d)/gu, ' ')
    .match(WORD) ?? [];

export const hasDigit = (word) => /\d/.test(word);

/** "218th" and "218" name the same street. */
export const wordsOf = (text) => split(plain(text)).map((word) => word.replace(ORDINAL, '$1'));

/** Without its spaces, but for those between two numbers. */
export const joined = (words) => words.join(' ').replace(/(?<!\d) | (?!\d)/g, '');

/** A street's name as words, and their `whole`, which is the same for "Main St", "Main Street" and "Mainstreet". */
export function streetWords(name) {
  const written = wordsOf(name);
  const last = written.at(-1) ?? '';
  const meaning = last.length > 1 && !hasDigit(last) && ABBREVIATIONS.get(last)?.[0];
  const words = meaning ? written.with(-1, meaning) : written;
  return { words, whole: joined(words) };
}

/** "12 A", "12a" and "12-A" are one number, and so are "87-19" and "87 19". */
export const numberKey = (words) =>
  words.reduce((key, word) => `${key}${NUMBER_SUFFIX.test(word) ? '' : '-'}${word}`).replace(/^0+(?=\d)/, '');

/** What was typed, less flat numbers, as `{ word, part, isOrdinal }`. `part` counts the commas before the word. */
export function tokensOf(text) {
  const outdoors = INDOORS.reduce((rest, pattern) => rest.replace(pattern, ','), plain(text));
  return outdoors
    .replace(/\b(no|nr|nro|n°)\.?\s*(?=\d)/g, '')
    .split(/[,;\n]/)
    .flatMap((piece, part) =>
      split(piece).map((word) => ({ word: word.replace(ORDINAL, '$1'), part, isOrdinal: ORDINAL.test(word) })),
    );
}
