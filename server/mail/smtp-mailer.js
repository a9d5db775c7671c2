// Hands emails to a mail server. A refusal that means "too fast", and not "no", is marked `rateLimited`.
import { MINUTE, SECOND } from '@route-manager/core/time';

const THIS_MACHINE = /^(localhost|127(\.\d+){3}|\[::1\])$/i;
const NO_TLS = 'The mail server offers no STARTTLS, so neither the password nor the email was sent.';

// SMTP has no code for a rate limit. Providers use 421, 454 or any other temporary code with words such as these.
const TOO_FAST = /^(421|454)|^4.*(\brate\b|throttl|too many|too fast|slow down)/is;
// Temporary too, but about one mailbox (4.1.x, 4.2.x), the account's rights or its password.
const OTHER_CAUSE = /^\d+[ -]4\.[12]\.\d|relay access|authentication fail/i;

function explain(error) {
  if (error.code === 'ETLS' && error.responseCode) error.message = `${NO_TLS} It answered: ${error.response}`;
  else error.rateLimited = TOO_FAST.test(error.response ?? '') && !OTHER_CAUSE.test(error.response);
  throw error;
}

/** Sends through the server that `url` names. nodemailer is loaded with the first email. */
export function createSmtpMailer(url, { connections }) {
  const { hostname, password } = new URL(url);
  let opening;

  async function open() {
    const { createTransport } = await import('nodemailer');
    return createTransport({
      url,
      // No option in the URL can switch this off.
      ...(password && !THIS_MACHINE.test(hostname) && { requireTLS: true }),
      pool: true,
      maxConnections: connections,
      // The queue counts the attempts. A silent retry of the pool's own could send an email twice.
      maxRequeues: 0,
      connectionTimeout: 15 * SECOND,
      socketTimeout: 30 * SECOND,
      disableFileAccess: true,
      disableUrlAccess: true,
    });
  }

  return {
    async send(message) {
      const transport = await (opening ??= open());
      // A server that answers a byte at a time never times its socket out, and must not outlast the email's lease.
      await transport.sendMail({ ...message, signal: AbortSignal.timeout(2 * MINUTE) }).catch(explain);
    },
    close: async () => (await opening)?.close(),
  };
}
