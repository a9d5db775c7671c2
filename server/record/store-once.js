import { idReused } from './refusals.js';

/**
 * Stores an event under the id that its phone gave it, and gives false for a repeat. `insert` and `stored` are queries on
 * its table, and `about` is the column that names its stop or route.
 */
export async function storeOnce(row, { insert, stored, about }) {
  const inserting = insert.values(row).onConflict((conflict) => conflict.doNothing());
  if (await inserting.returning('id').executeTakeFirst()) return true;
  const first = await stored.select([about, 'type']).where('id', '=', row.id).executeTakeFirst();
  if (first[about] !== row[about] || first.type !== row.type) throw idReused();
  return false;
}
