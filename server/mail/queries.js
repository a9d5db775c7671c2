// Queueing emails in the notifications table, and reading them back. The sender's side of it is in leases.js.
import { randomUUID } from 'node:crypto';
import { toIso } from '@route-manager/core/time';
import { inChunks } from '../db/portable.js';
import { groupBy } from '../util/collections.js';

const SHOWN = ['id', 'stopId', 'kind', 'channel', 'status', 'attempts', 'nextAttemptAt', 'sentAt', 'error'];
const JUDGED = ['id', 'stopId', 'orderId', 'number', 'kind', 'status', 'sending', 'sentAt', 'told', 'spent'];

const idsOf = (emails) => inChunks(emails.map(({ id }) => id));

/** The emails about each order on the route, oldest first, by order id. They include those of its other attempts. */
export async function emailsOfRoute(db, routeId) {
  const orders = db.selectFrom('stops').select('orderId').where('routeId', '=', routeId);
  const emails = await db.selectFrom('notifications').select(JUDGED).where('orderId', 'in', orders).execute();
  emails.sort((a, b) => a.number - b.number);
  return groupBy(emails, ({ orderId }) => orderId);
}

export const emailsOfOrder = (db, orderId) =>
  db
    .selectFrom('notifications')
    .select(JUDGED)
    .where('orderId', '=', orderId)
    .where('spent', '=', false)
    .orderBy('number')
    .execute();

export async function insertEmails(trx, emails, now) {
  const rows = emails.map(({ waitMs, told = null, ...email }) => ({
    ...{ ...email, told, id: randomUUID() },
    ...{ nextAttemptAt: toIso(now + waitMs), createdAt: toIso(now) },
  }));
  for (const chunk of inChunks(rows)) await trx.insertInto('notifications').values(chunk).execute();
}

/** An email that is being sent stays: without its row it could be queued, and sent, a second time. */
export async function deleteWaiting(trx, emails) {
  const waiting = trx.deleteFrom('notifications').where('status', '=', 'queued').where('sending', '=', false);
  for (const ids of idsOf(emails)) await waiting.where('id', 'in', ids).execute();
}

export async function markSpent(trx, emails) {
  for (const ids of idsOf(emails)) {
    await trx.updateTable('notifications').set({ spent: true }).where('id', 'in', ids).execute();
  }
}

export const deleteOfOrder = (trx, orderId) => trx.deleteFrom('notifications').where('orderId', '=', orderId).execute();

/** The ids of routes whose shift ended after `since` with a stop still owed, and of those that gave a date yet to come. */
export async function routesWithCustomersWaiting(db, { since, now }) {
  const owed = db
    .selectFrom('stops')
    .select('id')
    .whereRef('routeId', '=', 'routes.id')
    .where((stop) => stop('status', '=', 'Pending').or('rescheduleReason', '=', 'checked_in_by_mistake'));
  const open = await db
    .selectFrom('routes')
    .select('id as routeId')
    .where('shiftEndAt', '>', since)
    .where('dispatchedAt', 'is not', null)
    .where(({ exists }) => exists(owed))
    .execute();
  const watched = await db
    .selectFrom('notifications')
    .innerJoin('stops', 'stops.id', 'notifications.stopId')
    .select('routeId')
    .where('watchUntil', '>', now)
    .execute();
  return new Set([...open, ...watched].map(({ routeId }) => routeId));
}

export const recipientOf = (db, orderId) =>
  db
    .selectFrom('orders')
    .innerJoin('orgs', 'orgs.id', 'orders.orgId')
    .select(['orders.customerName', 'orders.customerEmail', 'orgs.emailTemplate'])
    .where('orders.id', '=', orderId)
    .executeTakeFirstOrThrow();

export async function notificationsOfStops(db, stopIds) {
  const found = [];
  for (const chunk of inChunks(stopIds)) {
    const query = db
      .selectFrom('notifications')
      .select([...SHOWN, 'told'])
      .where('stopId', 'in', chunk);
    found.push(...(await query.orderBy('stopId').orderBy('number').execute()));
  }
  return found.map(({ told, ...email }) => ({ ...email, ending: told?.ending ?? null }));
}
