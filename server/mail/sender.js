// Works through the queue. Each email is written at the moment that it is sent, so a retry carries the newest ETA.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY, MINUTE, SECOND, toIso } from '@route-manager/core/time';
import addressparser from 'nodemailer/lib/addressparser';
import { deleteNotification, leaseDue, recipientOf, settle } from './queries.js';
import { oneLine, renderEmail } from './render.js';

export const SENT_AT_ONCE = 5;
export const RETRY_AFTER_MS = [30 * SECOND, 4 * MINUTE, 30 * MINUTE];
export const LEASE_MS = 5 * MINUTE;
/** An email that could not go for this long is no longer news. */
export const SHELF_LIFE_MS = DAY;
export const TOO_OLD = 'Not sent: it was more than a day old.';

const MAX_ATTEMPTS = RETRY_AFTER_MS.length + 1;
const CLOSED = ['delivered', 'rescheduled', 'cancelled'];

const isOvertaken = (kind, view) => CLOSED.includes(view.state) || (kind === 'next' && view.state === 'arrived');

export function createSender(services, mailer) {
  const { config, db, log, now } = services;
  let running = null;
  let wanted = false;
  let closed = false;

  function senderFor(orgName) {
    const [{ name, address }] = addressparser(config.mailFrom ?? `no-reply@${publicHost()}`, { flatten: true });
    return { name: name || oneLine(orgName), address };
  }

  const publicHost = () => new URL(services.publicUrl()).hostname;

  /** The message, or null when there is no longer anything to tell, or anyone to tell it to. */
  async function compose({ id, stopId, kind }) {
    const { customerName, customerEmail, emailTemplate } = await recipientOf(db, stopId);
    const view = customerEmail && (await services.tracking.viewFor(stopId));
    if (!view || isOvertaken(kind, view)) return null;
    const link = await services.tracking.urlFor(stopId);
    const from = senderFor(view.orgName);
    return {
      from,
      to: customerEmail,
      // The same on every attempt, so a mailbox can tell a repeat after a crash from a new email.
      messageId: `<${id}@${from.address.split('@').at(-1)}>`,
      headers: { 'Auto-Submitted': 'auto-generated' },
      ...renderEmail({ template: emailTemplate, kind, customerName, view, link }),
    };
  }

  function recordFailure(notification, error) {
    // The error's text can hold the customer's address, so only the planner sees it.
    log.warn({ code: error.code, smtpCode: error.responseCode, id: notification.id }, 'An email was not sent');
    const wait = RETRY_AFTER_MS[notification.attempts - 1];
    const next = wait ? { nextAttemptAt: toIso(now() + wait) } : { status: 'failed' };
    return settle(db, notification, { ...next, error: oneLine(error.message).slice(0, 300) });
  }

  async function attempt(notification) {
    const giveUp = (error) =>
      settle(db, notification, { status: 'failed', attempts: notification.attempts - 1, error });
    if (notification.attempts > MAX_ATTEMPTS) return giveUp('The server stopped during the last attempt.');
    if (now() - Date.parse(notification.createdAt) > SHELF_LIFE_MS) return giveUp(TOO_OLD);
    let message;
    try {
      message = await compose(notification);
      if (message) await mailer.send(message);
    } catch (error) {
      return recordFailure(notification, error);
    }
    if (!message) return deleteNotification(db, notification);
    return settle(db, notification, { status: 'sent', sentAt: toIso(now()), error: null });
  }

  async function work() {
    try {
      while (wanted) {
        // Lets the request that queued the email reply first, and others in between batches.
        await nextTurn();
        if (closed) return;
        wanted = false;
        const batch = await leaseDue(db, { at: toIso(now()), until: toIso(now() + LEASE_MS), limit: SENT_AT_ONCE });
        const results = await Promise.allSettled(batch.map(attempt));
        const broken = results.find(({ status }) => status === 'rejected');
        if (broken) throw broken.reason;
        wanted ||= batch.length > 0;
      }
    } finally {
      running = null;
    }
  }

  return {
    /** Resolves once nothing is due. */
    drain() {
      wanted = true;
      return (running ??= work());
    },
    async close() {
      closed = true;
      await Promise.allSettled([running]);
    },
  };
}
