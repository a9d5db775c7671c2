// Reads the sheet of an .xlsx workbook that holds the orders, with each cell as the text that a CSV file would have.
import { LIMITS } from '@route-manager/core/limits';
import { unzipSync } from 'fflate';
import { DateTime } from 'luxon';
import readExcelFile from 'read-excel-file/universal';
import { megabytes, Refusal, refusal } from '../util/errors.js';
import { quoted, unreadable } from './refusals.js';
import { addRow, findHeader, TITLE_LINES } from './table.js';

/** A cell has no time zone, and a time alone is dated at the start of the spreadsheet's calendar. */
function momentText(cell) {
  const at = DateTime.fromMillis(Math.round(cell.getTime() / 1000) * 1000, { zone: 'utc', locale: 'en' });
  return at.toFormat(at.year < 1905 ? 'H:mm:ss' : 'yyyy-MM-dd HH:mm:ss').replace(' 00:00:00', '');
}

/** A spreadsheet keeps 15 digits, so a longer code is shown as damaged. 1.125 gets a zero, or it could be 1,125. */
const numberText = (cell) => (Math.abs(cell) >= 1e15 ? cell.toExponential() : String(cell).replace(/\.\d{3}$/, '$&0'));

function textOf(cell) {
  if (cell instanceof Date) return momentText(cell);
  return typeof cell === 'number' ? numberText(cell) : String(cell ?? '');
}

/** A small file can unpack to gigabytes. No part is unpacked past the size that it declares. */
function refuseHuge(bytes) {
  let left = LIMITS.unpackedWorkbookBytes;
  unzipSync(bytes, { filter: ({ originalSize }) => void (left -= originalSize) });
  if (left < 0) throw refusal.tooLarge('The unpacked workbook', megabytes(LIMITS.unpackedWorkbookBytes));
}

async function sheetsOf(bytes) {
  try {
    refuseHuge(bytes);
    return await readExcelFile(new Uint8Array(bytes));
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable('a damaged workbook, or another kind of zip archive');
  }
}

/** Gives `{ rows, assumption }` for the `sheet` that is named, or else the one whose header names the most fields. */
export async function readWorkbook(bytes, { sheet: named, chosenHeaders }) {
  const topOf = (data) => data.slice(0, TITLE_LINES).map((cells) => cells.map(textOf));
  const sheets = (await sheetsOf(bytes)).map((each) => ({ ...each, ...findHeader(topOf(each.data), chosenHeaders) }));
  const filled = sheets.filter(({ index }) => index >= 0);
  const best = named ? sheets.find(({ sheet }) => sheet === named) : filled.toSorted((a, b) => b.known - a.known)[0];
  if (named && !best)
    throw refusal.invalid([{ field: 'sheet', message: `is ${quoted(named)}, which is not in the file` }]);
  if (!filled.includes(best)) return { rows: [] };

  const rows = [];
  for (let at = best.index; at < best.data.length; at++) addRow(rows, best.data[at].map(textOf), { line: at + 1 });
  const message = `The orders were read from the sheet ${quoted(best.sheet)}.`;
  const choices = filled.map(({ sheet }) => ({ value: sheet, label: sheet }));
  return { rows, assumption: { option: 'sheet', label: 'Sheet', value: best.sheet, message, choices } };
}
