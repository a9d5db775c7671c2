// An optimize goes on after its request is answered. Its progress is a row, which any server process can report, and
// which the running process keeps fresh. A row that has gone quiet belongs to a process that died, and blocks nothing.
import { randomUUID } from 'node:crypto';
import { SECOND, toIso } from '@route-manager/core/time';
import { Refusal } from '../util/errors.js';
import { createProgress } from '../optimizer/pool.js';
import { deleteRun, findRun, replaceRun, updateRun } from './queries.js';
import { planRefusal } from './refusals.js';

const REPORT_MS = 400;
const QUIET_MS = 15 * SECOND;

const INTERRUPTED = 'The server stopped before it had finished optimizing. Optimize again.';
const FAILED = 'Optimizing failed, and the plan is unchanged. The server log has the cause.';

export async function progressOf(db, planId, now) {
  const run = await findRun(db, planId);
  if (!run) return { optimizing: null, optimizeError: null };
  const error = run.error ?? (Math.abs(now - Date.parse(run.heardAt)) > QUIET_MS ? INTERRUPTED : null);
  return { optimizing: error ? null : { phase: run.phase, percent: run.percent }, optimizeError: error };
}

export async function requireIdle(db, planId, now) {
  if ((await progressOf(db, planId, now)).optimizing) throw planRefusal.optimizing();
}

export function createRuns({ db, now, log }) {
  const running = new Set();

  async function report(run) {
    const fields = { phase: run.phase, percent: run.progress[0], heardAt: toIso(now()) };
    // Its row has gone to a newer run, or its plan was closed or deleted.
    if (!(await updateRun(db, run, fields))) run.controller.abort();
  }

  async function carryOut(run, work) {
    const logFailure = (error) => log.error({ err: error, planId: run.planId }, 'Optimizing failed');
    const timer = setInterval(() => report(run).catch(logFailure), REPORT_MS);
    try {
      await work(run);
    } catch (error) {
      const expected = run.signal.aborted ? INTERRUPTED : error instanceof Refusal && error.message;
      if (!expected) logFailure(error);
      await updateRun(db, run, { error: expected || FAILED }).catch(logFailure);
    } finally {
      clearInterval(timer);
      running.delete(run);
    }
  }

  function createRun(planId) {
    const controller = new AbortController();
    return {
      id: randomUUID(),
      planId,
      controller,
      signal: controller.signal,
      phase: 'roads',
      progress: createProgress(),
      /** For the transaction that saves the result. It throws if another run has taken this one's place. */
      async finish(trx) {
        if (!(await updateRun(trx, this, { percent: 100 }))) controller.abort();
        controller.signal.throwIfAborted();
        await deleteRun(trx, planId);
      },
    };
  }

  return {
    /** Starts `work(run)` in place of any run that the plan has. */
    async start(planId, work) {
      const run = createRun(planId);
      await replaceRun(db, { planId, id: run.id, phase: run.phase, percent: 0, heardAt: toIso(now()), error: null });
      running.add(run);
      run.done = carryOut(run, work);
    },
    async close() {
      for (const run of running) run.controller.abort();
      await Promise.all([...running].map((run) => run.done));
    },
  };
}
