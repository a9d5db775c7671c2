// Turns a file's bytes into column names and rows of cells, each row with the line that it starts on.
import { LIMITS } from '@route-manager/core/limits';
import chardet from 'chardet';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { refusal } from '../errors.js';
import { isKnownHeader } from './columns.js';
import { brokenHeader, emptyFile, noHeader, notCsv } from './refusals.js';

const WORKBOOKS = {
  xlsx: 'an Excel workbook',
  cfb: 'an Excel workbook',
  ods: 'an OpenDocument spreadsheet',
  zip: 'a zip archive',
  pdf: 'a PDF',
};

const TITLE_LINES = 30;
const TITLE_CHARS = 100_000;

async function textOf(bytes) {
  const workbook = WORKBOOKS[(await fileTypeFromBuffer(bytes))?.ext];
  if (workbook) throw notCsv(workbook);
  const encoding = chardet.detect(bytes);
  if (!iconv.encodingExists(encoding)) throw notCsv('text in an encoding that is not supported');
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw notCsv(`binary data (at line ${countLines(text, 0, text.indexOf('\0')) + 1})`);
  return text;
}

/** Exports often carry a title. The header is the line near the top that names the most fields. */
function findHeaderLine(text, chosenHeaders) {
  const lines = text.slice(0, TITLE_CHARS).split('\n', TITLE_LINES);
  const parsed = lines.map((line) => Papa.parse(line));
  const cells = parsed.map(({ data }) => (data[0] ?? []).map((cell) => cell.trim()).filter(Boolean));
  const known = cells.map((row) => row.filter((cell) => isKnownHeader(cell) || chosenHeaders.includes(cell)).length);
  const mostKnown = Math.max(...known);
  const index = [
    mostKnown >= 2 ? known.indexOf(mostKnown) : -1,
    cells.findIndex((row) => row.length >= 3),
    cells.findIndex((row) => row.length > 0),
  ].find((found) => found >= 0);
  if (index === undefined) throw emptyFile();
  const looksLikeData = cells[index].some((cell) => /^\d+[.,:/-]\d|\w@\w/.test(cell));
  if (looksLikeData && !cells[index].some(isKnownHeader)) throw noHeader(index + 1);
  const offset = lines.slice(0, index).reduce((sum, line) => sum + line.length + 1, 0);
  return { line: index + 1, offset, delimiter: parsed[index].meta.delimiter };
}

function countLines(text, from, to) {
  let count = 0;
  for (let at = from; at < to; at++) if (text[at] === '\n') count += 1;
  return count;
}

const tidy = (cell) =>
  cell
    .normalize('NFC')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[\u00A0\u202F]|(?!\n)\p{Cc}/gu, ' ')
    .trim();

function parseRows(text, { line: firstLine, delimiter }) {
  const rows = [];
  let line = firstLine;
  let cursor = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    skipEmptyLines: false,
    step({ data, errors, meta }) {
      const lines = countLines(text, cursor, meta.cursor - 1) + 1;
      const cells = data.slice(0, data.findLastIndex((cell) => cell.trim()) + 1).map(tidy);
      if (cells.some(Boolean)) rows.push({ line, lastLine: line + lines - 1, cells, badQuotes: errors.length > 0 });
      if (rows.length > LIMITS.importRows + 1) throw refusal.tooLarge('The file', `${LIMITS.importRows} rows`);
      line += lines;
      cursor = meta.cursor;
    },
  });
  return rows;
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

/** Gives `{ headers, rows: [{ line, lastLine, cells, badQuotes }] }`, without blank rows or repeats of the header. */
export async function readTable(bytes, chosenHeaders) {
  if (bytes.length === 0) throw emptyFile();
  const text = await textOf(bytes);
  const start = findHeaderLine(text, chosenHeaders);
  const [header, ...rows] = parseRows(text.slice(start.offset), start);
  if (!header) throw emptyFile();
  if (header.cells.length > LIMITS.importColumns) throw refusal.tooLarge('The file', `${LIMITS.importColumns} columns`);
  if (header.badQuotes) throw brokenHeader(header.line);
  const repeatsHeader = ({ cells }) => header.cells.every((cell, i) => cell === cells[i]);
  return { headers: nameColumns(header.cells), rows: rows.filter((row) => !repeatsHeader(row)) };
}
