// An import's reply with its progress, as lines of JSON.
import { PassThrough, Readable } from 'node:stream';
import { errorBody, toRefusal } from '../http/error-reply.js';
import { jsonInPieces } from '../orders/long-reply.js';

/** Sends a line for each step of `run(onProgress)`, then one with its result or its error. */
export async function sendWithProgress(reply, run) {
  const lines = new PassThrough();
  const write = (value) => lines.write(`${JSON.stringify(value)}\n`);
  reply.type('application/x-ndjson').header('x-accel-buffering', 'no').send(lines);
  try {
    const result = await run((progress) => write({ progress }));
    Readable.from(['{"result":', ...jsonInPieces(result, 'rows'), '}\n']).pipe(lines);
  } catch (error) {
    write(errorBody(toRefusal(error, reply.request)));
    lines.end();
  }
  return reply;
}
