import { ownedBy } from '../db/owned.js';
import { onDate } from '../orders/queries.js';

/** The orders that rows with these keys became, each with its `key`. */
export const ordersByKey = (db, orgId, keys) =>
  ownedBy(db, 'importedRows', orgId)
    .innerJoin('orders', 'orders.id', 'importedRows.orderId')
    .selectAll('orders')
    .select('importedRows.key')
    .where('importedRows.key', 'in', keys)
    .execute();

export const ordersByReference = (db, orgId, references, { from, to }) =>
  ownedBy(db, 'orders', orgId)
    .selectAll()
    .where('reference', 'in', references)
    .where('windowStart', '>=', from)
    .where('windowStart', '<', to)
    .execute();

/** A date's orders that no imported row stands for. */
export const ordersEnteredByHand = (db, org, date) =>
  ownedBy(db, 'orders', org.id)
    .leftJoin('importedRows', 'importedRows.orderId', 'orders.id')
    .selectAll('orders')
    .$call(onDate(org, date))
    .where('importedRows.orderId', 'is', null)
    .execute();

export const rememberRows = (trx, orgId, rows) =>
  trx
    .insertInto('importedRows')
    .values(rows.map(({ key, order }) => ({ orgId, key, orderId: order.id })))
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'key']).doUpdateSet(({ ref }) => ({ orderId: ref('excluded.orderId') })),
    )
    .execute();
