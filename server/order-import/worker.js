// Reads a file away from the thread that answers requests.
import { inChunks } from '../db/portable.js';
import { Refusal } from '../util/errors.js';
import { readFile } from './read-file.js';

const BATCH_ROWS = 200;

/** Rows go back in batches of JSON, so that the server can take them in a few at a time. */
export default async function readInWorker({ bytes, options, port }) {
  try {
    const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    const { rows, ...layout } = await readFile(file, options, (progress) => port.postMessage(progress));
    return {
      ...layout,
      total: rows.length,
      keys: new Set(rows.flatMap((row) => row.key ?? [])),
      batches: inChunks(rows, BATCH_ROWS).map((some) => JSON.stringify(some)),
    };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // An error's own fields do not survive the crossing between threads.
    return { refused: [error.statusCode, error.code, error.message, error.details] };
  }
}
