import { call, CallFailure } from '../../api/http.js';

async function* jsonLines(response) {
  const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
  let unfinished = '';
  for (let read = await reader.read(); !read.done; read = await reader.read()) {
    const lines = read.value.split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop();
    yield* lines.filter(Boolean).map((line) => JSON.parse(line));
  }
  if (unfinished) yield JSON.parse(unfinished);
}

const cutOff = () => new Error('The connection was lost before the end. Try again: importing twice doubles nothing.');

/** Previews or imports a file's `bytes`. `choices` holds the mapping and the answers to the server's questions. */
export async function sendFile(bytes, { date, choices: { columns, ...answers }, preview, onProgress, signal }) {
  const response = await call('POST', '/orders/import', {
    query: { date, preview, progress: true, columns: columns && JSON.stringify(columns), ...answers },
    headers: { 'Content-Type': 'text/csv' },
    body: bytes,
    signal,
  });
  try {
    for await (const { progress, result, error } of jsonLines(response)) {
      if (error) throw new CallFailure(response.status, error);
      if (result) return result;
      onProgress(progress);
    }
  } catch (error) {
    throw error instanceof CallFailure ? error : cutOff();
  }
  throw cutOff();
}
