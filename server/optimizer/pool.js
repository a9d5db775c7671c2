// The optimizer's worker threads. They start when first needed and end when idle.
import os from 'node:os';
import { SECOND } from '@route-manager/core/time';

/** Short searches have threads of their own, so an urgent order never waits behind someone's 30 seconds. */
const SHORT_MS = SECOND;

async function openPool() {
  const { Piscina } = await import('piscina');
  return new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    // A thread would otherwise inherit the parent's flags, some of which stop it from starting.
    execArgv: [],
    minThreads: 0,
    maxThreads: Math.max(1, os.availableParallelism() - 1),
    idleTimeout: 60 * SECOND,
  });
}

export const createProgress = () => new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));

export function createOptimizer() {
  const pools = {};
  return {
    /** Gives one result for each problem. Meanwhile `progress[0]` rises from 0 to 100. */
    async solve(problems, { timeLimitMs, signal, progress = createProgress() }) {
      const pool = await (pools[timeLimitMs <= SHORT_MS ? 'short' : 'long'] ??= openPool());
      return pool.run({ problems, timeLimitMs, progress }, { signal });
    },
    close: () => Promise.all(Object.values(pools).map(async (pool) => (await pool).destroy())),
  };
}
