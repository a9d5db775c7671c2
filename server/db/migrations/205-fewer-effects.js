import { sql } from 'kysely';

export async function up(db) {
  await db.schema.alterTable('forecasts').renameColumn('told', 'forecast').execute();
  await db
    .updateTable('forecasts')
    .set({ forecast: sql`replace(forecast, '"doubt":', '"uncertainty":')` })
    .execute();

  for (const { orgId, generation, trials } of await db.selectFrom('etaModels').selectAll().execute()) {
    const renamed = JSON.stringify(trials).replaceAll('"doubt":', '"uncertainty":');
    await db.updateTable('etaModels').set({ trials: renamed }).where('orgId', '=', orgId).execute();
    // The model has effects that are no longer read. Marking its rounds as changed has it fitted again without them.
    await db
      .updateTable('rounds')
      .set({ changedIn: generation + 1 })
      .where('orgId', '=', orgId)
      .execute();
  }
  // A job with no row is due as soon as the server starts.
  await db.deleteFrom('jobs').where('name', '=', 'learning').execute();
}
