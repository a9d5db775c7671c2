// CSV for spreadsheets. A spreadsheet guesses each cell's kind, so text that it would run or rewrite gets an apostrophe.
import Papa from 'papaparse';

/** Excel reads a file as UTF-8 only when it begins with this. */
export const BYTE_ORDER_MARK = '\uFEFF';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?';
const NOT_KEPT = new RegExp(
  [
    /^\s*[=+\-@]|^[\t\r]/.source,
    // 00123, 1E5, 3-4, 10%, 2 pm and twelve digits or more. A short whole number comes out as it went in.
    /^(?![1-9]\d{0,10}$)[($€£.]*\d[\d\s.,:/%)e+-]*(?:[ap]m)?$/.source,
    `^(?:\\d+[ /-]?${MONTH}|${MONTH}[ /-]?\\d)[\\d ,/-]*$`,
    /^(?:true|false)$/.source,
  ].join('|'),
  'i',
);

// A spreadsheet that splits on semicolons or tabs ignores the quotes, and starts a cell after each of these.
const BEFORE_FORMULA = /[;\t\r\n](?=[ "]*[=+\-@])/g;

/** For a cell that holds what a user typed. */
export const asText = (text) => text && (NOT_KEPT.test(text) ? `'${text}` : text).replace(BEFORE_FORMULA, "$&'");

export const csvLines = (rows) => `${Papa.unparse(rows)}\r\n`;
