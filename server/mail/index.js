// Customer emails. A change queues them in its own transaction, and they are sent after it commits.
import { SECOND } from '@route-manager/core/time';
import { notesOf } from '../record/change.js';
import { compose, senderFor } from './compose.js';
import { followRoute } from './follow.js';
import { deleteOfOrder, notificationsOfStops } from './queries.js';
import { reviewRoutes } from './review.js';
import { createSender, NO_MAIL_SERVER, SENT_AT_ONCE } from './sender.js';
import { createSmtpMailer } from './smtp-mailer.js';

export function createMail(services) {
  const { config, jobs, now, record } = services;
  const smtp =
    config.smtpUrl && !services.mailer ? createSmtpMailer(config.smtpUrl, { connections: SENT_AT_ONCE }) : null;
  const mailer = services.mailer ?? smtp;
  const sender = createSender(services, { mailer, compose: (notification) => compose(services, notification) });

  record.follow('route', async (trx, _routeId, found) => {
    if (await followRoute(trx, found, now())) notesOf(trx).afterwards.push(sender.start);
  });
  // What went to a mistyped address never reached the customer, so it is queued again.
  record.follow('readdressed', deleteOfOrder);
  jobs.every('review-forecasts', 30 * SECOND, (shutdown) => reviewRoutes(services, shutdown));

  return {
    drain: sender.drain,
    sendAgain: sender.sendAgain,
    /** Sends at once, past the queue, and rejects with the mail server's error. */
    sendNow: (orgName, message) => mailer.send({ from: senderFor(services, orgName), ...message }),
    async forStops(handle, stopIds) {
      const notifications = await notificationsOfStops(handle, stopIds);
      if (mailer) return notifications;
      return notifications.map((one) => (one.status === 'queued' ? { ...one, error: NO_MAIL_SERVER } : one));
    },
    async close() {
      await sender.close();
      await smtp?.close();
    },
  };
}
