import { expect, onTestFinished, test } from 'vitest';
import { emptyInstallation, operatedDay } from '../../server/testing/operator.js';
import { startSmtp } from '../../server/testing/smtp.js';
import { makeCertificate } from './support.js';

async function dayWithSecureMail({ trusted }) {
  const { certFile, cert, key } = await makeCertificate();
  const logins = [];
  function onAuth({ username, password }, { secure }, done) {
    logins.push({ username, password, secure });
    done(null, { user: username });
  }
  const smtp = await startSmtp({ disabledCommands: [], cert, key, onAuth });
  onTestFinished(smtp.close);
  // 0.0.0.0 reaches this test's own mail server, which the sender then takes for another machine's.
  const SMTP_URL = smtp.url.replace('127.0.0.1', 'vans%40example.com:p%2Fss%23word@0.0.0.0');
  const env = { ...(await emptyInstallation()), SMTP_URL, ...(trusted && { NODE_EXTRA_CA_CERTS: certFile }) };
  const { admin, stops } = await operatedDay(env, { stops: 1 });
  return { smtp, logins, detail: () => admin.get(`/stops/${stops[0].id}`) };
}

test('an email goes through a mail server with STARTTLS and a password', async () => {
  const { smtp, logins, detail } = await dayWithSecureMail({ trusted: true });
  await expect.poll(async () => (await detail()).notifications[0].status).toBe('sent');
  expect(logins[0]).toEqual({ username: 'vans@example.com', password: 'p/ss#word', secure: true });
  expect(smtp.messages[0].text).toContain((await detail()).trackingUrl);
});

test('a mail server with an unknown certificate gets no password, and the planner is told why', async () => {
  const { logins, detail } = await dayWithSecureMail({ trusted: false });
  await expect.poll(async () => (await detail()).notifications[0].error).toMatch('certificate');
  expect(logins).toEqual([]);
});
