// A real SMTP server on loopback that keeps what it receives.
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** `messages` holds mailparser's result for each email, with the envelope's `recipients`. `options` go to smtp-server. */
export async function startSmtp(options) {
  const messages = [];
  let server;
  let port = 0;

  async function start() {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData(stream, { envelope }, done) {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        simpleParser(stream).then((message) => {
          messages.push({ ...message, recipients });
          done();
        }, done);
      },
      ...options,
    });
    await new Promise((resolve, reject) => server.on('error', reject).listen(port, '127.0.0.1', resolve));
    port = server.server.address().port;
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    /** Comes back on the same port after `close`. */
    restart: start,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
