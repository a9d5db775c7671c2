import { refusal } from '../errors.js';

/** Starts a query on one org's rows. Whatever a request names by id is read through here. */
export const ownedBy = (db, table, orgId) => db.selectFrom(table).where(`${table}.orgId`, '=', orgId);

/** The org's row with this id. Another org's row is as absent as one that never existed. */
export async function findOwned(db, table, orgId, id) {
  const row = await ownedBy(db, table, orgId).selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw refusal.notFound(table.replace(/s$/, ''));
  return row;
}
