// The notifications table, which is also the queue of emails.
import { randomUUID } from 'node:crypto';
import { inChunks, skipLocked } from '../db/portable.js';

const SHOWN = ['id', 'stopId', 'kind', 'channel', 'status', 'attempts', 'nextAttemptAt', 'sentAt', 'error'];

const stopsWithOrders = (db) => db.selectFrom('stops').innerJoin('orders', 'orders.id', 'stops.orderId');

/** Queues those of `emails` that are not there yet, and whose customer has an address. */
export async function insertMissing(trx, emails, at) {
  for (const chunk of inChunks(emails)) {
    const stopIds = chunk.map(({ stopId }) => stopId);
    const known = await stopsWithOrders(trx)
      .leftJoin('notifications', 'notifications.stopId', 'stops.id')
      .select(['stops.id', 'notifications.kind'])
      .where('stops.id', 'in', stopIds)
      .where('orders.customerEmail', 'is not', null)
      .execute();
    const kindsByStop = new Map();
    for (const { id, kind } of known) kindsByStop.set(id, [...(kindsByStop.get(id) ?? []), kind]);
    const rows = chunk
      .filter(({ stopId, kind }) => kindsByStop.has(stopId) && !kindsByStop.get(stopId).includes(kind))
      .map(({ notBefore, ...email }) => ({
        ...email,
        id: randomUUID(),
        nextAttemptAt: notBefore ?? at,
        createdAt: at,
      }));
    if (rows.length === 0) continue;
    await trx
      .insertInto('notifications')
      .values(rows)
      .onConflict((conflict) => conflict.columns(['stopId', 'kind']).doNothing())
      .execute();
  }
}

/** An email that is being sent stays: without its row it could be queued, and sent, a second time. */
export async function deleteWaiting(trx, stopIds, kind) {
  for (const chunk of inChunks(stopIds)) {
    await trx
      .deleteFrom('notifications')
      .where('stopId', 'in', chunk)
      .where('kind', '=', kind)
      .where('status', '=', 'queued')
      .where('sending', '=', false)
      .execute();
  }
}

export const deleteOfStop = (trx, stopId) => trx.deleteFrom('notifications').where('stopId', '=', stopId).execute();

/** Takes due emails in one statement, so that no other process takes them before `until`. */
export function leaseDue(db, { at, until, limit }) {
  const due = db
    .selectFrom('notifications')
    .select('id')
    .where('status', '=', 'queued')
    .where('nextAttemptAt', '<=', at)
    .orderBy('nextAttemptAt')
    .limit(limit)
    .$call(skipLocked(db));
  return db
    .with(
      (cte) => cte('due').materialized(),
      () => due,
    )
    .updateTable('notifications')
    .set((column) => ({ sending: true, nextAttemptAt: until, attempts: column('attempts', '+', 1) }))
    .where('id', 'in', (query) => query.selectFrom('due').select('id'))
    .returningAll()
    .execute();
}

/** Records how an attempt ended, unless the lease ran out and another process has begun the next. */
export const settle = (db, { id, attempts }, changes) =>
  db
    .updateTable('notifications')
    .set({ sending: false, nextAttemptAt: null, ...changes })
    .where('id', '=', id)
    .where('attempts', '=', attempts)
    .execute();

export const deleteNotification = (db, { id }) => db.deleteFrom('notifications').where('id', '=', id).execute();

export const failOverdue = (db, dueBefore, error) =>
  db
    .updateTable('notifications')
    .set({ status: 'failed', sending: false, nextAttemptAt: null, error })
    .where('status', '=', 'queued')
    .where('nextAttemptAt', '<', dueBefore)
    .execute();

export const recipientOf = (db, stopId) =>
  stopsWithOrders(db)
    .innerJoin('orgs', 'orgs.id', 'stops.orgId')
    .select(['orders.customerName', 'orders.customerEmail', 'orgs.emailTemplate'])
    .where('stops.id', '=', stopId)
    .executeTakeFirstOrThrow();

export async function notificationsOfStops(db, stopIds) {
  const found = [];
  for (const chunk of inChunks(stopIds)) {
    const query = db.selectFrom('notifications').select(SHOWN).where('stopId', 'in', chunk);
    found.push(...(await query.orderBy('stopId').orderBy('kind').execute()));
  }
  return found;
}
