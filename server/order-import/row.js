// One row's cells as an order, with everything that is wrong with them. The order's own rules are core's `orderInput`.
import { LIMITS } from '@route-manager/core/limits';
import { ORDER_DEFAULTS, orderFields, orderInput, splitCodes } from '@route-manager/core/schemas/order';
import { isDelivery, isNothing, isUrgent, plainValue, readBarcodes, readCode, unguarded } from './cells.js';
import { FIELDS } from './columns.js';
import { readCoordinate, readMinutes, readNumber } from './numbers.js';
import { BadCell, quoted } from './refusals.js';
import { splitWindow } from './window.js';

const LABELS = Object.fromEntries(FIELDS.map(({ field, label }) => [field, label]));
const FREE_TEXT = new Set('customerName lastName company address address2 city state country notes'.split(' '));
const DEFAULTED = new Set(['date', 'windowStart', 'windowEnd', 'window', 'serviceMin', 'load']);

const READERS = {
  reference: readCode,
  lat: readCoordinate,
  lng: readCoordinate,
  serviceMin: readMinutes,
  load: readNumber,
  barcodes: readBarcodes,
  needs: (text) => [...new Set(splitCodes(text))],
  notes: (text) => text,
};

/** `message` reads on from the name of the field's column. */
export function problemAt(columns, level, field, message) {
  const column = columns[field] ?? (field.startsWith('window') ? columns.window : null) ?? null;
  return { level, field, column, message: `${column ?? LABELS[field]} ${message}.` };
}

/** Each mapped field's text in a row, or '' where it has none. `positions` is `[field, index of its cell]` pairs. */
export function textsOf(cells, positions) {
  const texts = {};
  for (const [field, index] of positions) {
    const typed = cells[index] ?? '';
    const isPlaceholder = typed !== '' && !FREE_TEXT.has(field) && isNothing(typed);
    if (isPlaceholder && DEFAULTED.has(field)) (texts.placeholders ??= []).push([field, typed]);
    texts[field] = isPlaceholder ? '' : FREE_TEXT.has(field) ? typed : plainValue(typed);
  }
  if (/^(any ?time|all day)$/i.test(texts.window)) texts.window = '';
  const ends = texts.window && !texts.windowStart && !texts.windowEnd && splitWindow(texts.window);
  return ends ? { ...texts, windowStart: ends[0], windowEnd: ends[1] } : texts;
}

const joined = (parts, separator) => parts.filter(Boolean).join(separator);
const personOf = (texts) => joined([texts.customerName, texts.lastName], ' ');

/** The whole address, and the same without the flat, floor or company, which no map knows. */
function addressesOf(texts, { numberFirst }) {
  const { houseNumber, address, address2, city, state, postcode = '', country } = texts;
  const company = personOf(texts) ? texts.company : '';
  if (!address) return ['', ''];
  const street = joined(numberFirst ? [houseNumber, address] : [address, houseNumber], ' ').replaceAll('\n', ', ');
  const [flat, firm, ...town] = [address2, company, city, state, unguarded(postcode), country].map((part = '') =>
    isNothing(part) ? '' : part,
  );
  return [joined([street, flat, firm, ...town], ', '), joined([street, ...town], ', ')];
}

function readFields(texts, context, report) {
  const fields = {};
  for (const [field, read] of Object.entries(READERS)) {
    try {
      if (texts[field]) fields[field] = read(texts[field], context.decimalMark);
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      report('error', field, error.message);
    }
  }
  if (fields.lat === 0 && fields.lng === 0) {
    report('notice', 'lat', 'and the longitude are both 0, which is taken to mean that the place is not known');
    return { ...fields, lat: null, lng: null };
  }
  return fields;
}

/** A number is kept as typed, whether or not it can be dialled. */
function readPhone(text, report) {
  const isDamaged = /^\d[.,]\d+e\+\d+$/i.test(text);
  if (!isDamaged && text.length <= LIMITS.nameChars) return unguarded(text) || null;
  const cause = isDamaged ? 'lost digits in the spreadsheet' : 'is too long';
  report('warning', 'customerPhone', `is ${quoted(text)}, which ${cause}, so it is left out`);
  return null;
}

/** These never cost a customer their delivery: what can't be read is left out, with a warning. */
function readLeniently({ customerEmail, customerPhone = '', urgent, type }, report) {
  const email = orderFields.shape.customerEmail.safeParse(customerEmail ?? '');
  if (!email.success) {
    report('warning', 'customerEmail', `is ${quoted(customerEmail)}, which is not an email address, so it is left out`);
  }
  if (urgent && isUrgent(urgent) === undefined) {
    report('warning', 'urgent', `is ${quoted(urgent)}, which is neither yes nor no, so the order is not urgent`);
  }
  const delivery = !type || isDelivery(type);
  if (delivery === false) report('error', 'type', `is ${quoted(type)}, a pickup, and only deliveries can be planned`);
  if (delivery === undefined) report('warning', 'type', `is ${quoted(type)}, which is taken to be a delivery`);
  return {
    customerEmail: email.data ?? null,
    customerPhone: readPhone(customerPhone, report),
    urgent: Boolean(urgent && isUrgent(urgent)),
  };
}

/** A spreadsheet's sum under the orders. */
export const isTotal = (cells, texts) =>
  !(texts.customerName && texts.address) &&
  /^(?:grand |sub ?)?(?:totals?|summe|totaal|totale):?$/i.test(cells.find(Boolean));

/** Why a row's cells can't be trusted to lie under the right headers, or null. */
export function misalignment({ line, lastLine, cells, badQuotes }, headers) {
  const lines = lastLine > line ? `, so lines ${line} to ${lastLine} were read as one row` : '';
  const message = badQuotes
    ? `A quotation mark is out of place or not closed${lines}. Inside a quoted value, write it twice.`
    : cells.length > headers.length &&
      `The row has ${cells.length} values under ${headers.length} column names. Put quotation marks around a value that holds the separator, with no space before the first.`;
  return message ? { level: 'error', field: null, column: null, message } : null;
}

/** Gives `{ order, problems, building }`. With an error among the problems, `order` has only its sound fields. */
export function readOrder(texts, context) {
  const problems = [];
  const report = (level, field, message) => problems.push(problemAt(context.columns, level, field, message));
  const failed = (field) => problems.some((problem) => problem.level === 'error' && problem.field === field);

  for (const [field, text] of texts.placeholders ?? [])
    report('warning', field, `is ${quoted(text)}, so the default is used`);
  const { notes, ...window } = context.windowOf(texts);
  for (const { level, field, message } of notes) report(level, field, message);
  if (texts.window && !texts.windowStart && !texts.windowEnd) {
    report('error', 'window', `must look like 09:00-11:00, but is ${quoted(texts.window)}`);
  }
  if (texts.isBilled) report('notice', 'address', 'is empty, so the order goes to its billing name and address');
  const [address, building] = addressesOf(texts, context);
  const fields = {
    ...ORDER_DEFAULTS,
    customerName: (personOf(texts) || (texts.company ?? '')).replaceAll('\n', ' '),
    address,
    lat: null,
    lng: null,
    ...window,
    ...readFields(texts, context, report),
    ...readLeniently(texts, report),
  };

  const { data, error } = orderInput.safeParse(fields);
  for (const { code, path, message } of error?.issues ?? []) {
    const [field] = path;
    const explained =
      failed(field) || (code === 'custom' && field === 'lat' && failed('lng')) || fields[field] === undefined;
    if (!explained) report('error', field, texts[field] ? `${message}, but is ${quoted(texts[field])}` : message);
  }
  const order = data && !problems.some(({ level }) => level === 'error') ? data : null;
  return {
    order: order ?? Object.fromEntries(Object.entries(fields).filter(([field]) => !failed(field))),
    problems,
    building,
  };
}
