// A small HTTP client for tests and benchmarks.

/**
 * `send(method, path, body, headers)` gives `{ status, headers, body }` whatever the status. `get`, `post`, `patch` and
 * `delete` give the body, and throw unless the call succeeded. A FormData, Buffer or string body is sent as it is.
 * `open` gives the unread Response.
 */
export function httpClient(url, token) {
  function open(method, path, body, headers = {}) {
    const raw = body === undefined || body instanceof FormData || Buffer.isBuffer(body) || typeof body === 'string';
    return fetch(url + path, {
      method,
      body: raw ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!raw && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  }

  async function send(...call) {
    const response = await open(...call);
    const isJson = response.headers.get('content-type')?.includes('application/json');
    const reply = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: reply };
  }

  const succeed = (method) => async (path, body, headers) => {
    const reply = await send(method, path, body, headers);
    if (reply.status >= 300) throw new Error(`${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  };

  return {
    url,
    token,
    open,
    send,
    get: succeed('GET'),
    post: succeed('POST'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
}

/** A signed-in client, with its `user`, `email` and `password`. */
export async function signIn(url, email, password) {
  const { token, user } = await httpClient(url).post('/auth/login', { email, password });
  return { ...httpClient(url, token), user, email, password };
}
