// A file's numbers, and its decimal mark.
import { degreesOf, readingsOf } from '@route-manager/core/written-numbers';
import { BadCell, quoted } from './refusals.js';

const notANumber = (text) => new BadCell(`must be a number, but is ${quoted(text)}`);

export function readNumber(text, decimalMark) {
  const readings = readingsOf(text);
  const value = readings[decimalMark] ?? readings.point ?? readings.comma;
  if (value === undefined) throw notANumber(text);
  return value;
}

export function readCoordinate(text) {
  const value = degreesOf(text);
  if (value === undefined) throw notANumber(text);
  return value;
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
