// One try at one leased email, and what becomes of it: sent, dropped, put back, retried later or failed.
import { DAY, MINUTE, SECOND, toIso } from '@route-manager/core/time';
import { deleteNotification, settle } from './leases.js';

export const RETRY_AFTER_MS = [30 * SECOND, 4 * MINUTE, 30 * MINUTE];
/** An email that could not go for this long is no longer news. */
export const SHELF_LIFE_MS = DAY;
export const TOO_OLD = 'Not sent: it was more than a day old.';

const MAX_ATTEMPTS = RETRY_AFTER_MS.length + 1;

const FIRST_GAP_MS = 50;
const LONGEST_GAP_MS = 30 * SECOND;

/**
 * Finds the rate that a mail server accepts. There is no wait between emails until it says "too fast". The wait then
 * grows with each refusal in a row, and shrinks again with each email that it takes.
 */
export function createThrottle() {
  let gapMs = 0;
  let refusalsInARow = 0;
  return {
    waitMs: () => Math.min(gapMs * 1.5 ** refusalsInARow, LONGEST_GAP_MS),
    slowDown() {
      if (refusalsInARow++ === 0) gapMs = Math.min(Math.max(gapMs * 1.25, FIRST_GAP_MS), LONGEST_GAP_MS);
    },
    speedUp() {
      refusalsInARow = 0;
      gapMs = gapMs < 1 ? 0 : gapMs * 0.98;
    },
  };
}

/**
 * `compose(notification)` gives `{ message, record }`, or null to drop the email. `record` is optional: columns that are
 * saved on the notification once its message has gone.
 */
export async function attempt({ db, log, now, mailer, compose, throttle }, notification) {
  const end = (changes) => settle(db, notification, changes);
  const uncounted = { attempts: notification.attempts - 1 };
  const giveUp = (error) => end({ ...uncounted, status: 'failed', error });

  function recordFailure(failure) {
    const error = failure.message.replace(/[\s\p{Cc}]+/gu, ' ').slice(0, 300);
    if (failure.rateLimited) {
      throttle.slowDown();
      return end({ ...uncounted, nextAttemptAt: toIso(now()), error });
    }
    // The error's text can hold the customer's address, so only the planner sees it.
    log.warn({ code: failure.code, smtpCode: failure.responseCode, id: notification.id }, 'An email was not sent');
    const wait = RETRY_AFTER_MS[notification.attempts - 1];
    return end({ ...(wait ? { nextAttemptAt: toIso(now() + wait) } : { status: 'failed' }), error });
  }

  if (notification.attempts > MAX_ATTEMPTS) return giveUp('The server stopped during the last attempt.');
  if (now() - Date.parse(notification.createdAt) > SHELF_LIFE_MS) return giveUp(TOO_OLD);
  let email;
  try {
    email = await compose(notification);
    if (email) await mailer.send(email.message);
  } catch (failure) {
    return recordFailure(failure);
  }
  if (!email) return deleteNotification(db, notification);
  throttle.speedUp();
  return end({ ...email.record, status: 'sent', sentAt: toIso(now()), error: null });
}
