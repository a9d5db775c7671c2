// Every call to the server, with one kind of error.
import { expireSession, session } from './session.js';

const TIMEOUT_MS = 60_000;

export class CallFailure extends Error {
  constructor(status, { code, message, details }) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

const unreachable = (status) =>
  new CallFailure(status, {
    code: 'unreachable',
    message: "The server can't be reached. Check your connection, then try again.",
  });

const isJson = (response) => response.headers.get('Content-Type')?.includes('application/json');

/** Resolves to a successful Response. `json` is sent as JSON, and `body` as it is. */
export async function call(method, path, { query, json, body, headers, signal, token = session.get()?.token } = {}) {
  const search = new URLSearchParams(Object.entries(query ?? {}).filter(([, value]) => value != null)).toString();
  const response = await fetch(search ? `${path}?${search}` : path, {
    method,
    signal,
    body: json ? JSON.stringify(json) : body,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(json && { 'Content-Type': 'application/json' }),
      ...headers,
    },
  }).catch((error) => {
    throw error.name === 'AbortError' ? error : unreachable(0);
  });
  if (response.ok) return response;

  const { error } = isJson(response) ? await response.json() : {};
  if (error?.code === 'signed_out' && token) expireSession(token);
  throw error ? new CallFailure(response.status, error) : unreachable(response.status);
}

async function callForJson(method, path, { signal, ...options } = {}) {
  const limits = [signal, AbortSignal.timeout(TIMEOUT_MS)].filter(Boolean);
  const response = await call(method, path, { ...options, signal: AbortSignal.any(limits) });
  if (response.status === 204) return null;
  // A proxy or a Wi-Fi login page can answer 200 in the server's place.
  if (!isJson(response)) throw unreachable(response.status);
  return response.json().catch(() => Promise.reject(unreachable(response.status)));
}

export const api = {
  get: (path, query, signal) => callForJson('GET', path, { query, signal }),
  post: (path, json = {}) => callForJson('POST', path, { json }),
  patch: (path, json) => callForJson('PATCH', path, { json }),
  delete: (path) => callForJson('DELETE', path),
};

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
