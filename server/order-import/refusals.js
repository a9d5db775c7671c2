import { Refusal } from '../util/errors.js';

export const emptyFile = () => new Refusal(422, 'empty_file', 'The file is empty.');

export const unreadable = (kind) =>
  new Refusal(422, 'not_csv', `This is ${kind}. In your spreadsheet, save it as .xlsx or as "CSV UTF-8".`);

export const tooBigToRead = () =>
  new Refusal(413, 'too_large', 'The file has too many cells to read. Copy just the orders into a new file.');

export const noHeader = (line) =>
  new Refusal(422, 'no_header', `Line ${line} holds an order, not column names. Add a row above it that names them.`);

export const brokenHeader = (line) =>
  new Refusal(422, 'broken_quotes', `A quotation mark in the column names on line ${line} is not closed.`);

export const unanswered = (questions) => new Refusal(422, questions[0].code, questions[0].message, { questions });

/** A cell that can't be used. The message reads on from the name of its column. */
export class BadCell {
  constructor(message) {
    this.message = message;
  }
}

/** A cell's text, short enough for a message. */
export const quoted = (text) => `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;
