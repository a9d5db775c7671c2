// The tables that planning owns: simulations, and the optimize runs in progress.
import { plansOn } from '../record/plan-queries.js';

export const insertSimulation = (trx, planId, contents) =>
  trx
    .insertInto('simulations')
    .values({ planId, ...contents })
    .execute();

export const findSimulation = (db, planId) =>
  db.selectFrom('simulations').selectAll().where('planId', '=', planId).executeTakeFirstOrThrow();

export const updateSimulation = (trx, planId, fields) =>
  trx.updateTable('simulations').set(fields).where('planId', '=', planId).execute();

export const simulationsOn = (db, orgId, date) =>
  plansOn(db, orgId, date)
    .innerJoin('simulations', 'simulations.planId', 'plans.id')
    .select(['plans.id', 'name', 'createdAt'])
    .orderBy('createdAt')
    .orderBy('plans.id')
    .execute();

export const findRun = (db, planId) =>
  db.selectFrom('planRuns').selectAll().where('planId', '=', planId).executeTakeFirst();

export const replaceRun = (db, run) =>
  db
    .insertInto('planRuns')
    .values(run)
    .onConflict((conflict) => conflict.column('planId').doUpdateSet(run))
    .execute();

/** False when the run is no longer its plan's own. */
export async function updateRun(db, { planId, id }, fields) {
  const query = db.updateTable('planRuns').set(fields).where('planId', '=', planId).where('id', '=', id);
  return (await query.executeTakeFirst()).numUpdatedRows > 0;
}

export const deleteRun = (trx, planId) => trx.deleteFrom('planRuns').where('planId', '=', planId).execute();
