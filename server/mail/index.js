// Customer emails. A change queues them in its own transaction, and they are sent after it commits.
import { HOUR, SECOND, toIso } from '@route-manager/core/time';
import { currentStopOf } from '../record/queries.js';
import { followRoute } from './follow.js';
import { deleteOfStop, failOverdue, notificationsOfStops } from './queries.js';
import { createSender, SENT_AT_ONCE, SHELF_LIFE_MS, TOO_OLD } from './sender.js';
import { createSmtpMailer } from './smtp-mailer.js';

const NO_MAIL_SERVER = 'Not sent: no mail server is set.';

export function createMail(services) {
  const { bus, config, db, jobs, now, record } = services;
  const smtp =
    config.smtpUrl && !services.mailer ? createSmtpMailer(config.smtpUrl, { connections: SENT_AT_ONCE }) : null;
  const mailer = services.mailer ?? smtp;
  const sender = mailer && createSender(services, mailer);

  record.follow('route', (trx, routeId) => followRoute(trx, routeId, now()));
  // What went to a mistyped address never reached the customer, so it is queued again.
  record.follow('readdressed', async (trx, orderId) => {
    const stop = await currentStopOf(trx, orderId);
    if (stop) await deleteOfStop(trx, stop.id);
  });

  const drain = async () => sender?.drain();
  const stopSending = () => sender?.close();
  const unsubscribe = bus.subscribe('route', drain);
  // Picks up retries, and what a restart or a dead peer left behind.
  jobs.every('send-mail', 5 * SECOND, (shutdown) => {
    // A shutdown waits for its jobs, and must not wait for the whole queue.
    shutdown.addEventListener('abort', stopSending);
    return drain();
  });
  jobs.every('expire-mail', HOUR, () =>
    failOverdue(db, toIso(now() - SHELF_LIFE_MS), mailer ? TOO_OLD : NO_MAIL_SERVER),
  );

  return {
    drain,
    async forStops(handle, stopIds) {
      const notifications = await notificationsOfStops(handle, stopIds);
      if (mailer) return notifications;
      return notifications.map((one) => (one.status === 'queued' ? { ...one, error: NO_MAIL_SERVER } : one));
    },
    async close() {
      unsubscribe();
      await stopSending();
      await smtp?.close();
    },
  };
}
