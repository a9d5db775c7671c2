// An optimize goes on after its request is answered. Its progress is a row, which any server process can report, and
// which the running process keeps fresh. A row that has gone quiet belongs to a process that died, and blocks nothing.
import { randomUUID } from 'node:crypto';
import { SECOND, toIso } from '@route-manager/core/time';
import { Refusal } from '../util/errors.js';
import { createProgress } from '../optimizer/pool.js';
import { planRefusal } from './refusals.js';

const REPORT_MS = 400;
const QUIET_MS = 15 * SECOND;

const INTERRUPTED = 'The server stopped before it had finished optimizing. Optimize again.';
const FAILED = 'Optimizing failed, and the plan is unchanged. The server log has the cause.';

/** False when the run is no longer its plan's own. */
async function updateRun(db, { planId, id }, fields) {
  const query = db.updateTable('planRuns').set(fields).where('planId', '=', planId).where('id', '=', id);
  return (await query.executeTakeFirst()).numUpdatedRows > 0;
}

/** A run whose row is gone stops, and saves nothing. */
export const deleteRun = (trx, planId) => trx.deleteFrom('planRuns').where('planId', '=', planId).execute();

export async function progressOf(db, planId, now) {
  const run = await db.selectFrom('planRuns').selectAll().where('planId', '=', planId).executeTakeFirst();
  if (!run) return { optimizing: null, optimizeError: null };
  const error = run.error ?? (Math.abs(now - Date.parse(run.heardAt)) > QUIET_MS ? INTERRUPTED : null);
  return { optimizing: error ? null : { phase: run.phase, percent: run.percent }, optimizeError: error };
}

export async function requireIdle(db, planId, now) {
  if ((await progressOf(db, planId, now)).optimizing) throw planRefusal.optimizing();
}

/** For the transaction that saves a run's result. It throws if another run has taken this one's place. */
export async function requireCurrent(trx, run) {
  if (!(await updateRun(trx, run, { percent: 100 }))) run.controller.abort();
  run.signal.throwIfAborted();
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
      await db.deleteFrom('planRuns').where('planId', '=', run.planId).where('id', '=', run.id).execute();
    } catch (error) {
      const expected = run.signal.aborted ? INTERRUPTED : error instanceof Refusal && error.message;
      if (!expected) logFailure(error);
      await updateRun(db, run, { error: expected || FAILED }).catch(logFailure);
    } finally {
      clearInterval(timer);
      running.delete(run);
    }
  }

  return {
    /** Starts `work(run)` in place of any run that the plan has. */
    async start(planId, work) {
      const row = { planId, id: randomUUID(), phase: 'roads', percent: 0, heardAt: toIso(now()), error: null };
      const inserting = db.insertInto('planRuns').values(row);
      await inserting.onConflict((conflict) => conflict.column('planId').doUpdateSet(row)).execute();
      const controller = new AbortController();
      const run = { ...row, controller, signal: controller.signal, progress: createProgress() };
      running.add(run);
      run.done = carryOut(run, work);
    },
    async close() {
      for (const run of running) run.controller.abort();
      await Promise.all([...running].map((run) => run.done));
    },
  };
}
