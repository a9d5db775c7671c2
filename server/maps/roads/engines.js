// The two ways to reach Valhalla. An engine's `ask(action, request, { timeoutMs, isBulk })` gives `{ result }`, or
// `{ refusal }` with Valhalla's error code, and throws when it gets no answer.
import { fork } from 'node:child_process';
import os from 'node:os';

const CHILD = new URL('child.js', import.meta.url);
const IDLE_MS = 120_000;
const BULK_NICENESS = 5;
const PATHS = { route: 'route', locate: 'locate', matrix: 'sources_to_targets' };

function exchange(child, message, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => child.kill('SIGKILL'), timeoutMs);
    const settle = (finish, value) => {
      clearTimeout(timer);
      child.off('message', answered).off('exit', ended);
      finish(value);
    };
    const answered = (reply) => settle(resolve, reply);
    const ended = () => settle(reject, new Error('The routing process ended.'));
    child.on('message', answered).on('exit', ended);
    child.send(message, (error) => error && ended());
  });
}

/** Child processes on the roads in `folder`. They start when needed, one for each question being answered. */
export function localEngine(folder, log) {
  const children = new Map();
  let isClosed = false;

  function start(isBulk) {
    if (isClosed) throw new Error('The router is closed.');
    // It answers one question at a time, and each further thread would hold a search's worth of memory.
    const env = { ...process.env, UV_THREADPOOL_SIZE: '1' };
    const child = fork(CHILD, [folder], { env, execArgv: [], stdio: ['ignore', 'ignore', 'inherit', 'ipc'] });
    child.on('error', (error) => log.warn({ err: error }, 'A routing process failed'));
    child.on('exit', () => {
      clearTimeout(children.get(child).idleTimer);
      children.delete(child);
    });
    if (!child.pid) throw new Error('A routing process could not be started.');
    children.set(child, { isBulk });
    if (isBulk) os.setPriority(child.pid, Math.min(os.getPriority() + BULK_NICENESS, 19));
    return child;
  }

  async function askOnce(message, { timeoutMs, isBulk }) {
    const free = [...children].find(([child, state]) => !child.killed && !state.isBusy && state.isBulk === isBulk);
    const child = free?.[0] ?? start(isBulk);
    const state = children.get(child);
    clearTimeout(state.idleTimer);
    state.isBusy = true;
    try {
      const reply = await exchange(child, message, timeoutMs);
      state.isBusy = false;
      if (isBulk) state.idleTimer = setTimeout(() => child.kill('SIGKILL'), IDLE_MS);
      return reply;
    } catch (error) {
      child.kill('SIGKILL');
      throw error;
    }
  }

  return {
    bulkWidth: Math.min(os.availableParallelism(), 4),
    liveWidth: 1,
    // A block is kept to about a second on a large map, since whoever comes next has to wait for one.
    block: { searches: 8, long: 1250, pairs: 15_000 },
    /** A process that died is replaced, and the question put once more. */
    ask: (action, request, options) =>
      askOnce({ action, request }, options).catch(() => askOnce({ action, request }, options)),
    close() {
      isClosed = true;
      for (const child of children.keys()) child.kill('SIGKILL');
    },
  };
}

/** The org's own Valhalla server, asked within the limits that Valhalla ships with. */
export function remoteEngine(url) {
  const { origin, pathname, username, password } = new URL(url);
  const base = origin + pathname.replace(/\/$/, '');
  const headers = { 'content-type': 'application/json' };
  if (username) {
    headers.authorization = `Basic ${Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64')}`;
  }
  const running = new Set();
  return {
    bulkWidth: 2,
    liveWidth: 4,
    block: { searches: 50, long: 2500, pairs: 2500 },
    async ask(action, request, { timeoutMs }) {
      const call = new AbortController();
      const timer = setTimeout(() => call.abort(), timeoutMs);
      running.add(call);
      try {
        const body = JSON.stringify(request);
        const response = await fetch(`${base}/${PATHS[action]}`, {
          method: 'POST',
          headers,
          body,
          signal: call.signal,
        });
        const text = await response.text();
        if (!response.ok && response.status !== 400) throw new Error(`Valhalla answered ${response.status}.`);
        // A parser's own message would quote the reply, which holds customers' coordinates.
        if (!/^\s*[[{]/.test(text)) throw new Error('The reply is not from Valhalla.');
        return response.ok ? { result: JSON.parse(text) } : { refusal: JSON.parse(text).error_code };
      } finally {
        clearTimeout(timer);
        running.delete(call);
      }
    },
    close: () => running.forEach((call) => call.abort()),
  };
}
