import { sql } from 'kysely';
import { columnTypes } from '../portable.js';

export async function up(db) {
  const { json } = columnTypes(db);
  // What its last Optimize after dispatch changed.
  await db.schema.alterTable('plans').addColumn('lastOptimize', json).execute();
  // When a planner last chose its goal.
  await db.schema.alterTable('plans').addColumn('goalChosenAt', 'text').execute();
  await db.schema.createIndex('plans_goal').on('plans').columns(['orgId', 'goalChosenAt']).execute();
  // The break and the collections in its planned times.
  await db.schema.alterTable('routes').addColumn('interludes', json).execute();
  // The collection that it needs if its van, or the one that had it, turns out to have left before it was added.
  await db.schema.alterTable('stops').addColumn('unlessLoaded', json).execute();

  for (const column of ['collectFrom', 'unlessLoaded']) {
    const index = db.schema.createIndex(`stops_${column}`).on('stops').column('routeId');
    await index.where(sql.ref(column), 'is not', null).execute();
  }
}
