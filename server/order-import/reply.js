// An import's reply can run to megabytes, so it is sent in pieces and never built as one string.
import { PassThrough, Readable } from 'node:stream';
import { errorBody, toRefusal } from '../http/error-reply.js';

function* resultJson({ batches, ...summary }) {
  yield `${JSON.stringify(summary).slice(0, -1)},"rows":[`;
  for (const [i, batch] of batches.entries()) yield (i === 0 ? '' : ',') + batch.slice(1, -1);
  yield ']}';
}

export const sendResult = (reply, result) =>
  reply.type('application/json; charset=utf-8').send(Readable.from(resultJson(result), { objectMode: false }));

/** Sends a line for each step of `run(onProgress)`, then one with its result or its error. */
export async function sendWithProgress(reply, run) {
  const lines = new PassThrough();
  const write = (value) => lines.write(`${JSON.stringify(value)}\n`);
  reply.type('application/x-ndjson').header('x-accel-buffering', 'no').send(lines);
  try {
    const result = await run((progress) => write({ progress }));
    Readable.from(['{"result":', ...resultJson(result), '}\n']).pipe(lines);
  } catch (error) {
    write(errorBody(toRefusal(error, reply.request)));
    lines.end();
  }
  return reply;
}
