// Everything about an import that needs only the file: its columns, its questions, and each row as an order.
import { fileTypeFromBuffer } from 'file-type';
import { LRUCache } from 'lru-cache';
import { dateIn } from '../util/org-time.js';
import { askForColumns, billingColumns, isShopExport, mapColumns } from './columns.js';
import { readCsv } from './csv.js';
import { settleDateOrder } from './dates.js';
import { settleClock } from './hours.js';
import { createKeys, headersKeyOf, sameDetails } from './keys.js';
import { settleDecimalMark } from './numbers.js';
import { emptyFile, quoted, unreadable } from './refusals.js';
import { isTotal, misalignment, problemAt, readOrder, textsOf } from './row.js';
import { mergeItems, whyCancelled, whySent, withBilling, withTotals } from './shop.js';
import { doubtStrays } from './strays.js';
import { tableOf } from './table.js';
import { readWindow } from './window.js';
import { readWorkbook } from './workbook.js';

const PROGRESS_ROWS = 1000;
const OTHER_FORMATS = {
  cfb: 'an old or password-protected Excel workbook',
  ods: 'an OpenDocument spreadsheet',
  pdf: 'a PDF',
};

async function readTable(bytes, options) {
  if (bytes.length === 0) throw emptyFile();
  const { ext } = (await fileTypeFromBuffer(bytes).catch(() => ({ ext: 'zip' }))) ?? {};
  if (ext in OTHER_FORMATS) throw unreadable(OTHER_FORMATS[ext]);
  const { rows, assumption } = await (/^(xls[xm]|zip)$/.test(ext) ? readWorkbook : readCsv)(bytes, options);
  return { ...tableOf(rows, options.chosenHeaders), assumption };
}

/** Each order's row as `{ line, texts }`, or with the `fault` that keeps it from being read. */
function textRows({ headers, rows }, { columns, billing, isShop }) {
  const positionsOf = (some) => Object.entries(some).map(([field, header]) => [field, headers.indexOf(header)]);
  const [positions, billingPositions] = [positionsOf(columns), positionsOf(billing)];
  const read = rows.flatMap((row) => {
    const fault = misalignment(row, headers);
    if (fault) return { line: row.line, fault };
    const texts = withBilling(textsOf(row.cells, positions), textsOf(row.cells, billingPositions));
    return isTotal(row.cells, texts) ? [] : { line: row.line, texts };
  });
  return isShop ? mergeItems(read, columns) : read;
}

/** The different texts in some fields, each where it first appears. */
function distinctCells(rows, columns, fields) {
  const cells = new Map();
  for (const { line, texts, items = [texts] } of rows) {
    for (const field of fields) {
      for (const { [field]: text } of items) {
        if (text && !cells.has(text)) cells.set(text, { line, column: columns[field] ?? columns.window, text });
      }
    }
  }
  return [...cells.values()];
}

function settleFormats(rows, columns, { dateOrder, decimalMark, clock }) {
  const cells = (...fields) => distinctCells(rows, columns, fields);
  const dates = dateOrder ? { value: dateOrder } : settleDateOrder(cells('date', 'windowStart', 'windowEnd'));
  const numbers = decimalMark ? { value: decimalMark } : settleDecimalMark(cells('load', 'serviceMin'), cells('lat'));
  const windows = new Set(rows.map(({ texts }) => JSON.stringify([texts.windowStart, texts.windowEnd])));
  const hours = settleClock(
    [...windows].map((ends) => JSON.parse(ends)),
    clock,
  );
  const questions = [dates.question, numbers.question].filter(Boolean);
  return { dateOrder: dates.value, decimalMark: numbers.value, clock: hours.value, questions, hours };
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
  const { columns, isShop } = context;
  const keyOf = createKeys();
  const firstRows = new Map();
  return (row) => {
    const { line, fault } = row;
    if (fault) return { line, status: 'refused', order: {}, problems: [fault] };
    const texts = withTotals(row, context);
    const { order, problems, building } = readOrder(texts, context);
    const isSound = !problems.some(({ level }) => level === 'error');
    const date = isSound && dateIn(context.timezone, Date.parse(order.windowStart));
    // A shop never uses a number twice, and tomorrow's export may hold today's orders again.
    const makeKey = () => keyOf(order, isShop && !texts.date ? null : date);
    const cancelled = whyCancelled(texts, isShop);
    const skipped = cancelled ?? whySent(texts, isShop);
    if (skipped) {
      const key = cancelled && isSound && order.reference ? makeKey() : undefined;
      return { line, status: 'skipped', order, problems: [problemAt(columns, 'notice', ...skipped)], key };
    }
    if (!isSound) return { line, status: 'refused', order, problems };

    const key = makeKey();
    const first = firstRows.get(key);
    if (!first) {
      firstRows.set(key, { line, order });
      return { line, status: 'ready', order, problems, key, date, building };
    }
    const same = sameDetails(order, first.order);
    const message = `${quoted(order.reference)} is already on line ${first.line}${same ? '' : ', with other details'}`;
    problems.push(problemAt(columns, same ? 'notice' : 'error', 'reference', message));
    return { line, status: same ? 'duplicate' : 'refused', order, problems };
  };
}

/**
 * Gives `{ headers, columns, ignored, remembered, assumptions, questions, rows }`, with no rows while there are
 * questions. A row whose status is 'ready' also has its `key`, its `date` for the org, and the `building` to look up.
 * `mappings` holds the planner's earlier choices of columns, by `headersKeyOf`.
 */
export async function readFile(bytes, options, onProgress) {
  const { mappings = {}, chosenDate, timezone, depot } = options;
  const chosenHeaders = [options.columns ?? {}, ...Object.values(mappings)].flatMap(Object.values);
  const table = await readTable(bytes, { ...options, chosenHeaders });
  const { headers } = table;
  const remembered = mappings[headersKeyOf(headers)];
  const chosen = { ...remembered, ...options.columns };
  const columns = mapColumns(headers, chosen);
  const layout = { columns, billing: billingColumns(headers, columns, chosen), isShop: isShopExport(headers) };
  const raw = textRows(table, layout);

  const { hours, ...formats } = settleFormats(
    raw.filter((row) => row.texts),
    columns,
    options,
  );
  const used = [columns, layout.billing].flatMap(Object.values);
  const file = {
    headers,
    columns,
    ignored: headers.filter((header) => !used.includes(header)),
    remembered: Boolean(remembered),
    assumptions: [table.assumption, hours.assumption].filter(Boolean),
    questions: [askForColumns(columns), ...formats.questions].filter(Boolean),
  };
  if (file.questions.length > 0) return { ...file, rows: [] };

  const numberFirst = headers.indexOf(columns.houseNumber) < headers.indexOf(columns.address);
  const context = { ...formats, ...layout, chosenDate, timezone, numberFirst };
  const readRow = createRowReader({ ...context, windowOf: rememberWindows(context) });
  const rows = raw.map((row, done) => {
    if (done % PROGRESS_ROWS === 0) onProgress?.({ done, total: raw.length });
    return readRow(row);
  });
  doubtStrays(rows, depot);
  return { ...file, rows };
}
