// Everything about an import that needs only the file: its columns, its questions, and each row as an order.
import { LRUCache } from 'lru-cache';
import { dateIn } from '../org-time.js';
import { askForColumns, mapColumns } from './columns.js';
import { settleDateOrder } from './dates.js';
import { createKeys, sameDetails } from './keys.js';
import { settleDecimalMark } from './numbers.js';
import { quoted } from './refusals.js';
import { isTotal, misalignment, problemAt, readOrder, textsOf } from './row.js';
import { readTable } from './table.js';
import { readWindow } from './window.js';

const PROGRESS_ROWS = 1000;

/** The different texts in some fields, each where it first appears. */
function distinctCells(rows, columns, fields) {
  const cells = new Map();
  for (const { line, texts } of rows.filter((row) => row.texts)) {
    for (const field of fields) {
      const text = texts[field];
      if (text && !cells.has(text)) cells.set(text, { line, column: columns[field] ?? columns.window, text });
    }
  }
  return [...cells.values()];
}

function settleFormats(rows, columns, { dateOrder, decimalMark }) {
  const cells = (...fields) => distinctCells(rows, columns, fields);
  const dates = dateOrder ? { value: dateOrder } : settleDateOrder(cells('date', 'windowStart', 'windowEnd'));
  const numbers = decimalMark ? { value: decimalMark } : settleDecimalMark(cells('load', 'serviceMin'), cells('lat'));
  const questions = [dates.question, numbers.question].filter(Boolean);
  return { dateOrder: dates.value, decimalMark: numbers.value, questions };
}

/** Time zone arithmetic is most of a row's cost, and a file has few different windows. */
function rememberWindows(context) {
  const windows = new LRUCache({
    max: 5000,
    memoMethod(key) {
      const [date, windowStart, windowEnd] = JSON.parse(key);
      return readWindow({ date, windowStart, windowEnd }, context);
    },
  });
  return ({ date, windowStart, windowEnd }) => windows.memo(JSON.stringify([date, windowStart, windowEnd]));
}

function createRowReader(context) {
  const keyOf = createKeys();
  const firstRows = new Map();
  return ({ line, texts, fault }) => {
    if (fault) return { line, status: 'refused', order: {}, problems: [fault] };
    const { order, problems, building } = readOrder(texts, context);
    if (problems.some(({ level }) => level === 'error')) return { line, status: 'refused', order, problems };

    const date = dateIn(context.timezone, Date.parse(order.windowStart));
    const key = keyOf(order, date);
    const first = firstRows.get(key);
    if (!first) {
      firstRows.set(key, { line, order });
      return { line, status: 'ready', order, problems, key, date, building };
    }
    const same = sameDetails(order, first.order);
    const message = `${quoted(order.reference)} is already on line ${first.line}${same ? '' : ', with other details'}`;
    problems.push(problemAt(context.columns, same ? 'notice' : 'error', 'reference', message));
    return { line, status: same ? 'duplicate' : 'refused', order, problems };
  };
}

/**
 * Gives `{ headers, columns, questions, rows }`, with no rows while there are questions. A row whose status is 'ready'
 * also has its `key`, its `date` for the org, and the `building` to look up.
 */
export async function readFile(bytes, { columns: chosen = {}, chosenDate, timezone, ...answers }, onProgress) {
  const table = await readTable(bytes, Object.values(chosen));
  const { headers } = table;
  const columns = mapColumns(headers, chosen);
  const positions = Object.entries(columns).map(([field, header]) => [field, headers.indexOf(header)]);
  const raw = table.rows.flatMap((row) => {
    const fault = misalignment(row, headers);
    const texts = fault ? null : textsOf(row.cells, positions);
    return texts && isTotal(row.cells, texts) ? [] : { line: row.line, fault, texts };
  });

  const formats = settleFormats(raw, columns, answers);
  const questions = [askForColumns(columns), ...formats.questions].filter(Boolean);
  if (questions.length > 0) return { headers, columns, questions, rows: [] };

  const numberFirst = headers.indexOf(columns.houseNumber) < headers.indexOf(columns.address);
  const context = { ...formats, columns, chosenDate, timezone, numberFirst };
  const readRow = createRowReader({ ...context, windowOf: rememberWindows(context) });
  const rows = raw.map((row, done) => {
    if (done % PROGRESS_ROWS === 0) onProgress?.({ done, total: raw.length });
    return readRow(row);
  });
  return { headers, columns, questions, rows };
}
