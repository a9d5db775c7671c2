// Works through the queue, a few emails at a time. Each is chosen only when a place is free, so an urgent one never
// waits behind others that were taken earlier, and a slow one holds up nothing but its own place.
import { setImmediate as yieldToRequests, setTimeout as sleep } from 'node:timers/promises';
import { HOUR, MINUTE, SECOND, toIso } from '@route-manager/core/time';
import { Refusal } from '../util/errors.js';
import { attempt, createThrottle, RETRY_AFTER_MS, SHELF_LIFE_MS, TOO_OLD } from './attempt.js';
import { bringForward, failOverdue, leaseNext, requeueFailed, requeueYoung } from './leases.js';

export const SENT_AT_ONCE = 5;
export const LEASE_MS = 5 * MINUTE;
export const NO_MAIL_SERVER = 'Not sent: no mail server is set.';

const POLL_MS = 5 * SECOND;
const LONGEST_WAIT_MS = Math.max(LEASE_MS, ...RETRY_AFTER_MS);

/** With no `mailer` nothing is sent, and the queue only expires. */
export function createSender({ db, jobs, log, now }, { mailer, compose }) {
  const throttle = createThrottle();
  const closing = new AbortController();
  const inFlight = new Map();
  const lastOrgs = {};
  let running = null;
  let wanted = false;
  let wake;

  function lookAgain() {
    wanted = true;
    wake?.();
  }

  function begin(notification) {
    const sending = attempt({ db, log, now, mailer, compose, throttle }, notification)
      .catch((error) => log.error({ err: error }, "An email's attempt was not recorded"))
      .finally(() => {
        inFlight.delete(notification.id);
        lookAgain();
      });
    inFlight.set(notification.id, sending);
  }

  async function beginNext() {
    const busy = [...inFlight.keys()];
    const next = await leaseNext(db, { at: toIso(now()), until: toIso(now() + LEASE_MS), busy, lastOrgs });
    if (!next) return;
    wanted = true;
    begin(next);
  }

  // While an email hangs the timed job is still waiting for it, so retries that fall due are looked for here.
  async function untilWanted() {
    const poll = setTimeout(lookAgain, POLL_MS);
    await new Promise((resolve) => (wake = resolve));
    clearTimeout(poll);
  }

  // Even with no wait, the request that queued the email replies first, and others get in between emails.
  const pause = (ms) => (ms > 0 ? sleep(ms, null, { signal: closing.signal }).catch(() => null) : yieldToRequests());

  async function work() {
    try {
      while (wanted || inFlight.size > 0) {
        if (!wanted) await untilWanted();
        await pause(throttle.waitMs());
        if (closing.signal.aborted) return;
        wanted = false;
        if (inFlight.size < SENT_AT_ONCE) await beginNext();
      }
    } finally {
      running = null;
    }
  }

  /** Resolves once nothing is due or in flight. */
  async function drain() {
    if (!mailer) return;
    lookAgain();
    await (running ??= work());
  }

  const start = () => void drain().catch((error) => log.error({ err: error }, 'The email queue could not be read'));

  async function stop() {
    closing.abort();
    lookAgain();
    await Promise.allSettled([running]);
    await Promise.all(inFlight.values());
  }

  // Picks up retries, and what a restart or a dead peer left behind.
  jobs.every('send-mail', POLL_MS, async (shutdown) => {
    // A shutdown waits for its jobs, and must not wait for the whole queue.
    shutdown.addEventListener('abort', stop);
    // No email is ever put off for this long, unless the clock was ahead at the time.
    await bringForward(db, toIso(now() + LONGEST_WAIT_MS + MINUTE), toIso(now()));
    await drain();
  });
  jobs.every('expire-mail', HOUR, async () => {
    const oldest = toIso(now() - SHELF_LIFE_MS);
    await failOverdue(db, oldest, mailer ? TOO_OLD : NO_MAIL_SERVER);
    // These only looked a day old, to a clock that has since gone back.
    await requeueYoung(db, { error: TOO_OLD, createdAfter: oldest, at: toIso(now()) });
  });

  return {
    drain,
    start,
    /** A repeat, or an email that has not failed, changes nothing. */
    async sendAgain(id) {
      if (!mailer) throw new Refusal(409, 'no_mail_server', NO_MAIL_SERVER);
      await requeueFailed(db, id, toIso(now()));
      start();
    },
    close: stop,
  };
}
