// A small HTTP client for tests and benchmarks.

/**
 * `send(method, path, body, headers)` gives `{ status, headers, body }` whatever the status. `get`, `post`, `patch` and
 * `delete` give the body, and throw unless the call succeeded. A FormData, Buffer or string body is sent as it is.
 */
export function httpClient(url, token) {
  async function send(method, path, body, headers = {}) {
    const raw = body === undefined || body instanceof FormData || Buffer.isBuffer(body) || typeof body === 'string';
    const response = await fetch(url + path, {
      method,
      body: raw ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!raw && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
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
