// The optimizer's worker threads. They start when first needed and end when idle. There may be more of them than cores,
// so that one org's search starts at once beside another's, and the system shares the cores out.
import os from 'node:os';
import { MessageChannel } from 'node:worker_threads';
import { SECOND } from '@route-manager/core/time';
import { createTurns } from '../util/turns.js';

const THREADS_EACH = Math.max(1, os.availableParallelism() - 1);
const ORGS_AT_ONCE = 4;
const PLAN_NICENESS = 5;

async function openPool(options) {
  const { Piscina } = await import('piscina');
  return new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    // A thread would otherwise inherit the parent's flags, some of which stop it from starting.
    execArgv: [],
    minThreads: 0,
    maxThreads: ORGS_AT_ONCE * THREADS_EACH,
    idleTimeout: 60 * SECOND,
    ...options,
  });
}

const sharedInteger = () => new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
export const createProgress = sharedInteger;

/** Answers the worker's questions with each problem's own `review`. One that fails ends the search. */
async function run(pool, problems, { signal, ...settings }) {
  const { port1, port2: port } = new MessageChannel();
  const answered = sharedInteger();
  const failure = new AbortController();
  port1.on('message', async ({ problem, routes }) => {
    try {
      port1.postMessage(await problems[problem].review(routes));
      Atomics.store(answered, 0, 1);
      Atomics.notify(answered, 0);
    } catch (error) {
      failure.abort(error);
    }
  });
  const cloneable = problems.map((problem) => ({ ...problem, review: Boolean(problem.review) }));
  const options = { signal: AbortSignal.any([failure.signal, signal].filter(Boolean)), transferList: [port] };
  try {
    return await pool.run({ problems: cloneable, line: { port, answered }, ...settings }, options);
  } catch (error) {
    throw failure.signal.reason ?? error;
  } finally {
    port1.close();
  }
}

export function createOptimizer() {
  const pools = {};
  const inTurn = createTurns(THREADS_EACH);
  return {
    /**
     * Gives one result for each problem. Meanwhile `progress[0]` rises from 0 to 100. A search for a whole plan names
     * its `orgId`. One that doesn't is urgent, and has threads of its own that go ahead of the others.
     */
    async solve(problems, { timeLimitMs, signal, orgId, progress = createProgress() }) {
      const pool = await (orgId
        ? (pools.plans ??= openPool({ niceIncrement: PLAN_NICENESS }))
        : (pools.urgent ??= openPool()));
      return inTurn(orgId, () => run(pool, problems, { timeLimitMs, signal, progress }));
    },
    close: () => Promise.all(Object.values(pools).map(async (pool) => (await pool).destroy())),
  };
}
