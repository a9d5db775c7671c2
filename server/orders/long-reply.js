// A reply that can run to megabytes is sent in pieces, and never built as one string.
import { Readable } from 'node:stream';

/** The JSON of `fields` with one more, `name`, which joins the `batches`: JSON arrays, none of them empty. */
export function* jsonInPieces({ batches, ...fields }, name) {
  yield `${JSON.stringify(fields).slice(0, -1)},"${name}":[`;
  for (const [i, batch] of batches.entries()) yield (i === 0 ? '' : ',') + batch.slice(1, -1);
  yield ']}';
}

export const sendInPieces = (reply, result, name) =>
  reply.type('application/json; charset=utf-8').send(Readable.from(jsonInPieces(result, name), { objectMode: false }));
