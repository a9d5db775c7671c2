import { columnTypes } from '../portable.js';

export async function up(db) {
  await db.schema.alterTable('passkeys').addColumn('lastUsedAt', columnTypes(db).instant).execute();
  await db.schema.alterTable('vehicles').addColumn('depotAddress', 'text').execute();

  // A vehicle at the org's depot keeps that address, should the org's depot move.
  for (const { id, depot } of await db.selectFrom('orgs').select(['id', 'depot']).execute()) {
    if (!depot?.address) continue;
    await db
      .updateTable('vehicles')
      .set({ depotAddress: depot.address })
      .where('orgId', '=', id)
      .where('depotLat', '=', depot.lat)
      .where('depotLng', '=', depot.lng)
      .execute();
  }
}
