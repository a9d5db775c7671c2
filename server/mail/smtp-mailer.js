import { SECOND } from '@route-manager/core/time';

/** Sends through the server that `url` names. nodemailer is loaded with the first email. */
export function createSmtpMailer(url, { connections }) {
  let opening;

  async function open() {
    const { createTransport } = await import('nodemailer');
    return createTransport({
      url,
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
    send: async (message) => (await (opening ??= open())).sendMail(message),
    close: async () => (await opening)?.close(),
  };
}
