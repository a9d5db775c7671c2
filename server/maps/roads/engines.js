// The two ways to reach Valhalla. An engine's `ask(action, request, { timeoutMs, isBulk })` gives `{ result }`, or
// `{ refusal }` with Valhalla's error code, and throws when it gets no answer.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';

const CHILD = new URL('child.js', import.meta.url);
const IDLE_MS = 120_000;
const BULK_NICENESS = 5;
const PATHS = { route: 'route', locate: 'locate', matrix: 'sources_to_targets' };

/** Child processes on the roads in `folder`. They start when needed, one for each question being answered. */
export function localEngine(folder, log) {
  const children = new Set();
  let isClosed = false;

  function start(isBulk) {
    if (isClosed) throw new Error('The router is closed.');
    // It answers one question at a time, and each further thread would hold a search's worth of memory.
    const env = { ...process.env, UV_THREADPOOL_SIZE: '1' };
    const child = fork(CHILD, [folder], { env, execArgv: [], stdio: ['ignore', 'ignore', 'inherit', 'ipc'] });
    child.on('error', (error) => log.warn({ err: error }, 'A routing process failed'));
    if (!child.pid) throw new Error('A routing process could not be started.');
    const state = { child, isBulk, exit: new AbortController() };
    children.add(state);
    child.on('exit', () => {
      clearTimeout(state.killTimer);
      children.delete(state);
      state.exit.abort('The routing process ended.');
    });
    if (isBulk) os.setPriority(child.pid, Math.min(os.getPriority() + BULK_NICENESS, 19));
    return state;
  }

  function killAfter(state, ms) {
    clearTimeout(state.killTimer);
    if (ms) state.killTimer = setTimeout(() => state.child.kill('SIGKILL'), ms);
  }

  /** A process that fails stays busy, so it is not asked again before it is killed. */
  async function askOnce(message, { timeoutMs, isBulk }) {
    const isFree = (state) => !state.child.killed && !state.isBusy && state.isBulk === isBulk;
    const state = [...children].find(isFree) ?? start(isBulk);
    state.isBusy = true;
    killAfter(state, timeoutMs);
    state.child.send(message);
    const [reply] = await once(state.child, 'message', { signal: state.exit.signal });
    state.isBusy = false;
    killAfter(state, isBulk ? IDLE_MS : null);
    return reply;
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
      for (const { child } of children) child.kill('SIGKILL');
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
