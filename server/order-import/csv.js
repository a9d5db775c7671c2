// Reads a CSV file's rows, each with the line that it starts on.
import { LIMITS } from '@route-manager/core/limits';
import Papa from 'papaparse';
import { refusal } from '../util/errors.js';
import { decode } from './decode.js';
import { unreadable } from './refusals.js';
import { addRow, findHeader, TITLE_LINES } from './table.js';

const TITLE_CHARS = 100_000;

function countLines(text, from, to) {
  let count = 0;
  for (let at = from; at < to; at++) if (text[at] === '\n') count += 1;
  return count;
}

/** Blank lines are no rows, but each costs time and memory, so they are counted before anything else is done. */
function withPlainLineEnds(text) {
  const lineEnd = /\r\n?|\n/g;
  for (let lines = 1; lineEnd.test(text); lines++) {
    if (lines > LIMITS.importLines) throw refusal.tooLarge('The file', `${LIMITS.importLines} lines, blank or not`);
  }
  return text.replace(/\r\n?/g, '\n');
}

function parseRows(text, firstLine, delimiter) {
  const rows = [];
  let line = firstLine;
  let cursor = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    skipEmptyLines: false,
    step({ data, errors, meta }) {
      const lines = countLines(text, cursor, meta.cursor - 1) + 1;
      addRow(rows, data, { line, lastLine: line + lines - 1, badQuotes: errors.length > 0 });
      line += lines;
      cursor = meta.cursor;
    },
  });
  return rows;
}

/** Gives `{ rows, assumption }`. The first row is the header. */
export function readCsv(bytes, { encoding, chosenHeaders }) {
  const decoded = decode(bytes, encoding);
  if (!decoded) throw unreadable('binary data');
  const text = withPlainLineEnds(decoded.text);
  if (text.includes('\0')) throw unreadable(`binary data (at line ${countLines(text, 0, text.indexOf('\0')) + 1})`);

  const lines = text.slice(0, TITLE_CHARS).split('\n', TITLE_LINES);
  const parsed = lines.map((line) => Papa.parse(line));
  const { index } = findHeader(
    parsed.map(({ data }) => data[0] ?? []),
    chosenHeaders,
  );
  const offset = lines.slice(0, index).reduce((sum, line) => sum + line.length + 1, 0);
  const rows = index < 0 ? [] : parseRows(text.slice(offset), index + 1, parsed[index].meta.delimiter);
  return { rows, assumption: decoded.assumption };
}
