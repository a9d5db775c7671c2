import { DAY, MINUTE } from '@route-manager/core/time';
import { stockedDay } from '../../server/testing/day.js';
import { startSmtp } from '../../server/testing/smtp.js';
import { dispatchPlan, openConsole, optimizePlan } from '../support/console.js';
import { test as base, expect, expectAccessible } from '../support/fixtures.js';
import { A_RANGE, headline, PHONE, trackedDay } from './customer.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async smtp({}, use) {
    const smtp = await startSmtp();
    await use(smtp);
    await smtp.close();
  },
  serverOptions: ({ smtp }, use) => use({ env: { SMTP_URL: smtp.url, MAIL_FROM: 'vans@example.com' } }),
});

test.use({ viewport: PHONE });

test('Acceptance 10: dispatch emails the customer a link, and the link shows the ETA', async ({
  server,
  smtp,
  browser,
  page,
}) => {
  const { admin } = await stockedDay(server, {
    stops: [{ customerEmail: 'ann@example.com' }, { customerEmail: null }],
  });
  const desk = await openConsole(browser, admin);
  await optimizePlan(desk);
  await dispatchPlan(desk);
  await desk.close();
  await expect.poll(() => smtp.messages.map(({ recipients }) => recipients)).toEqual([['ann@example.com']]);

  await page.setContent(smtp.messages[0].html);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Track your delivery' }).click();

  await expect(page).toHaveURL(/\/t\/\w{32}$/);
  expect(smtp.messages[0].text).toContain(page.url());
  await expect(headline(page)).toHaveText(A_RANGE);
  await expect(page).toHaveTitle(A_RANGE);
  await expect(page.getByText('1 Harbour Road')).toBeVisible();
});

test('Acceptance 12: a link past its expiry shows "Link expired", on a page left open too', async ({
  server,
  page,
}) => {
  const { links, stops } = await trackedDay(server, { stops: 1 });
  await page.goto(links[0]);
  await expect(page.getByText('1 Harbour Road')).toBeVisible();

  server.clock.advance(Date.parse(stops[0].order.windowEnd) + DAY + MINUTE - server.clock.now());
  await expect(headline(page)).toHaveText('Link expired');
  expect(await page.content()).not.toContain('Harbour');

  await page.reload();
  await expect(headline(page)).toHaveText('Link expired');
  await expectAccessible(page);
});
