// What a CSV file and a workbook's sheet share: a header near the top, and rows of tidy cells below it.
import { LIMITS } from '@route-manager/core/limits';
import { refusal } from '../util/errors.js';
import { isKnownHeader } from './columns.js';
import { brokenHeader, emptyFile, noHeader } from './refusals.js';

export const TITLE_LINES = 30;

/**
 * Exports often carry a title. The header is the one of the `top` rows that names the most fields. Gives its `index`,
 * which is -1 when they are all blank, and how many fields are `known`.
 */
export function findHeader(top, chosenHeaders) {
  const rows = top.map((row) => row.map((cell) => cell.trim()).filter(Boolean));
  const counts = rows.map((row) => row.filter((cell) => isKnownHeader(cell) || chosenHeaders.includes(cell)).length);
  const known = Math.max(0, ...counts);
  const index = [
    known >= 2 ? counts.indexOf(known) : -1,
    rows.findIndex((row) => row.length >= 3),
    rows.findIndex((row) => row.length > 0),
  ].find((found) => found >= 0);
  return { index: index ?? -1, known };
}

const tidy = (cell) =>
  cell
    .normalize('NFC')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[\u00A0\u202F]|(?!\n)\p{Cc}/gu, ' ')
    .trim();

/** Adds `{ cells, ...where }` to `rows`, unless it is blank. */
export function addRow(rows, typed, where) {
  const cells = typed.slice(0, typed.findLastIndex((cell) => cell.trim()) + 1).map(tidy);
  if (cells.some(Boolean)) rows.push({ cells, ...where });
  if (rows.length > LIMITS.importRows + 1) throw refusal.tooLarge('The file', `${LIMITS.importRows} rows`);
}

/** Every column gets a name of its own, so that a mapping can point at it. */
function nameColumns(cells) {
  const names = new Set();
  cells.forEach((cell, i) => {
    let name = cell.slice(0, LIMITS.nameChars).replace(/\s+/g, ' ') || `Column ${i + 1}`;
    while (names.has(name)) name = `${name} (${i + 1})`;
    names.add(name);
  });
  return [...names];
}

/** Gives `{ headers, rows: [{ line, lastLine, cells, badQuotes }] }`, without repeats of the header. */
export function tableOf([header, ...rows], chosenHeaders) {
  if (!header) throw emptyFile();
  if (header.cells.length > LIMITS.importColumns) throw refusal.tooLarge('The file', `${LIMITS.importColumns} columns`);
  const looksLikeData = header.cells.some((cell) => /^\d+[.,:/-]\d|\w@\w/.test(cell));
  if (looksLikeData && findHeader([header.cells], chosenHeaders).known === 0) throw noHeader(header.line);
  if (header.badQuotes) throw brokenHeader(header.line);
  const repeatsHeader = ({ cells }) => header.cells.every((cell, i) => cell === cells[i]);
  return { headers: nameColumns(header.cells), rows: rows.filter((row) => !repeatsHeader(row)) };
}
