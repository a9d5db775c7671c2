// Queueing emails in the notifications table, and reading them back. The sender's side of it is in leases.js.
import { randomUUID } from 'node:crypto';
import { inChunks } from '../db/portable.js';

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
