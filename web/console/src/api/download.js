import { call } from './http.js';

const cutOff = () => Promise.reject(new Error('The connection was lost before the end of the file. Try again.'));

/** Saves a file from the server as `name`. A plain link would not carry the session. */
export async function download(name, path, query) {
  const response = await call('GET', path, { query });
  // A proxy or a Wi-Fi login page can answer 200 in the server's place.
  if (!response.headers.has('Content-Disposition')) return cutOff();
  const href = URL.createObjectURL(await response.blob().catch(cutOff));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
