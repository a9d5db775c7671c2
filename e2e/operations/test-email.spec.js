import { createTestOrg } from '../../server/testing/day.js';
import { launchServer } from '../../server/testing/launch.js';
import { startSmtp } from '../../server/testing/smtp.js';
import { DESK, openScreen, press, signInToConsole } from '../support/console.js';
import { expect, test as base } from '../support/fixtures.js';

const REFUSAL = '5.7.1 <b>Sender</b> vans@example.com is not verified';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async smtp({}, use) {
    let asked = 0;
    const refusal = Object.assign(new Error(REFUSAL), { responseCode: 550 });
    const smtp = await startSmtp({ onMailFrom: (_from, _session, done) => done(asked++ === 0 ? refusal : null) });
    await use(smtp);
    await smtp.close();
  },
  async server({ smtp }, use) {
    const server = await launchServer({ env: { SMTP_URL: smtp.url, MAIL_FROM: 'vans@example.com' } });
    await use(server);
    await server.close();
  },
});

test.use(DESK);

test("a test email shows the mail server's own error, and then reaches the admin", async ({ page, server, smtp }) => {
  const { admin } = await createTestOrg(server);
  const card = page.getByRole('region', { name: 'Notifications' });
  await signInToConsole(page, admin);
  await openScreen(page, 'Settings', 'Notifications');

  await press(page, 'Send a test email');
  await expect(card.getByRole('alert')).toContainText(`550 ${REFUSAL}`);

  await press(page, 'Send a test email');
  await expect(card.getByRole('status')).toContainText(`accepted it for ${admin.user.email}`);
  await expect(card.getByRole('alert')).toBeHidden();
  expect(smtp.messages).toMatchObject([
    { recipients: [admin.user.email], from: { value: [{ address: 'vans@example.com' }] } },
  ]);

  await smtp.close();
  await press(page, 'Send a test email');
  await expect(card.getByRole('alert')).toContainText(/The email was not sent.*(ECONNREFUSED|closed|421)/);
});
