// Queueing emails in the notifications table, and reading them back. The sender's side of it is in leases.js.
import { randomUUID } from 'node:crypto';
import { toIso } from '@route-manager/core/time';
import { inChunks } from '../db/portable.js';

const SHOWN = ['id', 'stopId', 'kind', 'channel', 'status', 'attempts', 'nextAttemptAt', 'sentAt', 'error'];
const JUDGED = ['id', 'stopId', 'orderId', 'number', 'kind', 'status', 'sending', 'sentAt', 'told', 'spent'];

const idsOf = (emails) => inChunks(emails.map(({ id }) => id));

/** The emails about these stops' orders, whichever of an order's stops each was for. An order's come oldest first. */
export function emailsAbout(db, stops) {
  const orderIds = stops.map(({ orderId }) => orderId);
  return db.selectFrom('notifications').select(JUDGED).where('orderId', 'in', orderIds).orderBy('number').execute();
}

export async function insertEmails(trx, emails, { now, lastNumber }) {
  const rows = emails.map(({ waitMs, told = null, ...email }, i) => ({
    ...{ ...email, told, id: randomUUID(), number: lastNumber + i + 1 },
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

/** The routes, as `{ routeId }`, of stops whose email gave a new date that is yet to come. */
export const routesAwaitingNewDates = (db, now) =>
  db
    .selectFrom('notifications')
    .innerJoin('stops', 'stops.id', 'notifications.stopId')
    .select('routeId')
    .where('watchUntil', '>', now)
    .execute();

/** Gives nothing once the email has been deleted, as it is when its order's email address is corrected. */
export const recipientOf = (db, id) =>
  db
    .selectFrom('notifications')
    .innerJoin('orders', 'orders.id', 'notifications.orderId')
    .innerJoin('orgs', 'orgs.id', 'orders.orgId')
    .select(['orders.customerName', 'orders.customerEmail', 'orgs.emailTemplate'])
    .where('notifications.id', '=', id)
    .executeTakeFirst();

export async function notificationsOfStops(db, stopIds) {
  const query = db.selectFrom('notifications').select([...SHOWN, 'told']);
  const found = await query.where('stopId', 'in', stopIds).orderBy('number').execute();
  return found.map(({ told, ...email }) => ({ ...email, ending: told?.ending ?? null }));
}
