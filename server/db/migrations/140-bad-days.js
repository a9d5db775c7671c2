import { columnTypes, defaulting, primary, required } from '../portable.js';

export async function up(db) {
  const { json } = columnTypes(db);
  const add = (table, ...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();

  // By vehicle id, what differs on the plan's date, as { offRoad, shiftEnd, driverId }.
  await add('plans', 'vehicleDays', json, defaulting('{}'));
  // What its reasons for leaving orders out rest on.
  await add('plans', 'grounds', json);
  // The newest version that its driver's phone is known to have. Nothing says that a phone lacks an earlier route.
  await add('routes', 'phoneVersion', 'integer');
  await db
    .updateTable('routes')
    .set(({ ref }) => ({ phoneVersion: ref('version') }))
    .where('dispatchedAt', 'is not', null)
    .execute();
  // The flags that a planner has marked as seen.
  await add('stops', 'seen', json, defaulting('[]'));
  // The real vehicles and orders that have been taken out of it, as { vehicles, orders }.
  await add('simulations', 'leftOut', json);
  // The goal for which its baseline was planned as it is itself, if it has been.
  await add('simulations', 'baselineGoal', 'text');

  // The last date of each org that has ended, and the orders that then went to "Needs new date".
  await db.schema
    .createTable('dayEnds')
    .addColumn('orgId', 'text', (column) => primary(column).references('orgs.id'))
    .addColumn('date', 'text', required)
    .addColumn('orderIds', json, required)
    .execute();
}
