// The optimizer's worker threads. They start when first needed and end when idle. There may be more of them than cores,
// so that one org's search starts at once beside another's, and the system shares the cores out.
import os from 'node:os';
import { MessageChannel } from 'node:worker_threads';
import { SECOND } from '@route-manager/core/time';
import { createTurns } from '../util/turns.js';

const THREADS_EACH = Math.max(1, os.availableParallelism() - 1);
const ORGS_AT_ONCE = 4;
const NICENESS = 5;

async function openPool() {
  const { Piscina } = await import('piscina');
  return new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    // A thread would otherwise inherit the parent's flags, some of which stop it from starting.
    execArgv: [],
    minThreads: 0,
    maxThreads: ORGS_AT_ONCE * THREADS_EACH,
    idleTimeout: 60 * SECOND,
    niceIncrement: NICENESS,
  });
}

const sharedInteger = () => new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
export const createProgress = sharedInteger;

/** Answers the worker's questions with the problem's own `review`. One that fails ends the search. */
async function run(pool, problem, { signal, ...settings }) {
  const { port1, port2: port } = new MessageChannel();
  const answered = sharedInteger();
  const failure = new AbortController();
  port1.on('message', async (routes) => {
    try {
      port1.postMessage(await problem.review(routes));
      Atomics.store(answered, 0, 1);
      Atomics.notify(answered, 0);
    } catch (error) {
      failure.abort(error);
    }
  });
  const cloneable = { ...problem, review: Boolean(problem.review) };
  const options = { signal: AbortSignal.any([failure.signal, signal].filter(Boolean)), transferList: [port] };
  try {
    return await pool.run({ problem: cloneable, line: { port, answered }, ...settings }, options);
  } catch (error) {
    throw failure.signal.reason ?? error;
  } finally {
    port1.close();
  }
}

export function createOptimizer() {
  let opening;
  const inTurn = createTurns(THREADS_EACH);
  return {
    /** Gives what `optimize` does. Meanwhile `progress[0]` rises from 0 to 100. */
    async solve(problem, { timeLimitMs, seed, signal, orgId, progress = createProgress() }) {
      const pool = await (opening ??= openPool());
      return inTurn(orgId, () => run(pool, problem, { timeLimitMs, seed, signal, progress }));
    },
    close: async () => (await opening)?.destroy(),
  };
}
