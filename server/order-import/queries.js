import { toIso } from '@route-manager/core/time';
import { ownedBy } from '../db/owned.js';
import { onDate, ordersAmong, ordersOf } from '../orders/queries.js';

const MAPPINGS_USED = 100;

/** What became of the rows with these keys: each is its `key`, whether it was `held`, and its order's fields or nulls. */
export const rowsByKey = (db, orgId, keys) =>
  ownedBy(db, 'importedRows', orgId)
    .leftJoin('orders', 'orders.id', 'orderId')
    .selectAll('orders')
    .select(['importedRows.key', 'importedRows.held'])
    .where('importedRows.key', 'in', keys)
    .execute();

/** An order is in it once for each row that it came from, with that row's `key` and `marks`, or once with nulls. */
const withOrigins = (query) =>
  query
    .leftJoin('importedRows', 'importedRows.orderId', 'orders.id')
    .selectAll('orders')
    .select(['importedRows.key', 'importedRows.held', 'importedRows.marks'])
    .execute();

export const ordersByReference = (db, orgId, references, { from, to }) =>
  withOrigins(
    ordersOf(db, orgId)
      .where('reference', 'in', references)
      .where('windowStart', '>=', from)
      .where('windowStart', '<', to),
  );

export const ordersById = (db, ids) => withOrigins(ordersAmong(db, ids));

export const orderIdsOn = (db, org, date, { unreferenced }) =>
  ordersOf(db, org.id)
    .select('orders.id')
    .$call(onDate(org, date))
    .$if(unreferenced, (query) => query.where((eb) => eb(eb.fn.coalesce('reference', eb.val('')), '=', '')))
    .execute();

/** The rows with no reference that files gave for a date, wherever their orders are now. */
export const rowsFor = (db, orgId, date) =>
  ownedBy(db, 'importedRows', orgId).select(['orderId', 'held']).where('date', '=', date).execute();

/** `rows` is `[{ key, orderId, held, date, marks }]`. A row that was ever held stays so. */
export const rememberRows = (trx, orgId, rows) =>
  trx
    .insertInto('importedRows')
    .values(rows.map((row) => ({ orgId, ...row })))
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'key']).doUpdateSet(({ ref, or }) => ({
        orderId: ref('excluded.orderId'),
        held: or([ref('excluded.held'), ref('importedRows.held')]),
      })),
    )
    .execute();

/** The org's latest choices of columns, by their files' headers. */
export async function mappingsOf(db, orgId) {
  const rows = await ownedBy(db, 'importMappings', orgId)
    .selectAll()
    .orderBy('usedAt', 'desc')
    .limit(MAPPINGS_USED)
    .execute();
  return Object.fromEntries(rows.map(({ headersKey, columns }) => [headersKey, columns]));
}

export const rememberMapping = (db, orgId, headersKey, columns, now) =>
  db
    .insertInto('importMappings')
    .values({ orgId, headersKey, columns, usedAt: toIso(now) })
    .onConflict((conflict) => conflict.columns(['orgId', 'headersKey']).doUpdateSet({ columns, usedAt: toIso(now) }))
    .execute();
