import { refusal } from '../util/errors.js';

/** Starts a query on one org's rows. Whatever a request names by id is read through here. */
export const ownedBy = (db, table, orgId) => db.selectFrom(table).where(`${table}.orgId`, '=', orgId);

/** The org's row with this id. Another org's row is as absent as one that never existed. */
export async function findOwned(db, table, orgId, id) {
  // Given the org too, PostgreSQL may read all its rows to find this one, until it has counted a new org's import.
  const row = await db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
  if (!row || row.orgId !== orgId) throw refusal.notFound(table.replace(/s$/, ''));
  return row;
}
