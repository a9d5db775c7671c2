// Numbers as people and spreadsheets write them. Most show which mark is the decimal one; "1,250" and "1.250" do not.
import { BadCell, quoted } from './refusals.js';

const LONGEST = 40;
const PATTERNS = {
  point: /^[+-]?(?=\.?\d)(?:[1-9]\d{0,2}(?:[, '’]\d{3})+|\d*)(?:\.\d*)?(?:e[+-]?\d+)?$/i,
  comma: /^[+-]?(?=,?\d)(?:[1-9]\d{0,2}(?:[. '’]\d{3})+|\d*)(?:,\d*)?(?:e[+-]?\d+)?$/i,
};

/** The number that `text` is with each decimal mark, or undefined where it is none. */
function readingsOf(typed) {
  const text = typed.replace(/^'/, '').replace(/^[−–]/, '-');
  const fits = (mark) => text.length <= LONGEST && PATTERNS[mark].test(text);
  return {
    point: fits('point') ? Number(text.replace(/[, '’]/g, '')) : undefined,
    comma: fits('comma') ? Number(text.replace(/[. '’]/g, '').replace(',', '.')) : undefined,
  };
}

const notANumber = (text) => new BadCell(`must be a number, but is ${quoted(text)}`);

export function readNumber(text, decimalMark) {
  const readings = readingsOf(text);
  const value = readings[decimalMark] ?? readings.point ?? readings.comma;
  if (value === undefined) throw notANumber(text);
  return value;
}

/** No coordinate reaches a thousand, so its one mark is always the decimal one. */
export function readCoordinate(text) {
  const [, digits, side = ''] = text.match(/^([^°NSEW]{1,40}?) ?°? ?([NSEW])?$/) ?? [null, text];
  const value = readingsOf(digits.replace(',', '.')).point;
  if (value === undefined) throw notANumber(text);
  return side === 'S' || side === 'W' ? -Math.abs(value) : value;
}

/** "5", "5 min", or a spreadsheet's "00:05" or "1:30:00". */
export function readMinutes(text, decimalMark) {
  const clock = text.match(/^(0{1,2}):([0-5]\d)$/) ?? text.match(/^(\d{1,2}):([0-5]\d):00$/);
  if (clock) return Number(clock[1]) * 60 + Number(clock[2]);
  return readNumber(text.replace(/ ?(?:m|mins?|minutes?)\.?$/i, ''), decimalMark);
}

/**
 * `{ value }` with the file's decimal mark, or `{ question }` when a number depends on it and nothing shows it.
 * `amounts` and `coordinates` are `[{ line, column, text }]`.
 */
export function settleDecimalMark(amounts, coordinates) {
  const read = amounts.map((cell) => ({ ...cell, ...readingsOf(cell.text) }));
  const open = read.filter(({ point, comma }) => point !== undefined && comma !== undefined && point !== comma);
  if (open.length === 0) return { value: undefined };

  const shownBy = (mark, other) => read.some((cell) => cell[mark] !== undefined && cell[other] === undefined);
  const [point, comma] = [shownBy('point', 'comma'), shownBy('comma', 'point')];
  if (point !== comma) return { value: point ? 'point' : 'comma' };

  // Coordinates are often pasted from a map, with points, so they only vouch for the mark that they use themselves.
  const vouched = (sign) =>
    [open, coordinates].every((cells) => cells.length > 0 && cells.every(({ text }) => text.includes(sign)));
  if (!point && vouched('.')) return { value: 'point' };
  if (!point && vouched(',')) return { value: 'comma' };

  const [cell] = open;
  const message = `${cell.column} on line ${cell.line} is ${quoted(cell.text)}, which could be ${cell.point} or ${cell.comma}. Choose the file's decimal mark.`;
  const choices = [
    { value: 'point', label: `Decimal point: ${cell.point}` },
    { value: 'comma', label: `Decimal comma: ${cell.comma}` },
  ];
  return { question: { code: 'decimal_mark_needed', option: 'decimalMark', message, choices } };
}
