import { gzipSync } from 'node:zlib';
import { HOUR, MINUTE, SECOND } from '@route-manager/core/time';
import { DEPOT } from '../../server/testing/day.js';
import { openScreen, signInToConsole } from '../support/console.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { A_RANGE, headline, PHONE, trackedDay, vanPin } from './customer.js';

test.use({ viewport: PHONE });

const setHidden = (page, hidden) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);

/** Runs the page's clock on until `check` passes, so that no test waits out a real timer. */
const expectInTime = (page, check) =>
  expect(async () => {
    await page.clock.fastForward(10 * SECOND);
    await check();
  }).toPass({ intervals: [100], timeout: 20_000 });

test('the page needs at most 30 KB gzipped to show the ETA, and two font files', async ({ server, page }) => {
  const { links } = await trackedDay(server, { stops: 1 });
  const responses = [];
  page.on('response', (response) => responses.push(response));
  await page.goto(links[0]);
  await expect(headline(page)).toHaveText(A_RANGE);

  const needed = responses.filter((response) => !['font', 'eventsource'].includes(response.request().resourceType()));
  const sizes = await Promise.all(needed.map(async (response) => gzipSync(await response.body()).length));
  expect(needed.map((response) => response.request().resourceType())).toContain('script');
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(30_000);
  await page.evaluate(() => document.fonts.ready);
  expect(responses.filter((response) => response.request().resourceType() === 'font')).toHaveLength(2);
});

for (const [network, handle] of [
  ['refuses the stream', (route) => route.abort()],
  ['holds the stream back', () => null],
]) {
  test(`on a network that ${network}, the page keeps up by polling`, async ({ server, page }) => {
    const { van, stops, links } = await trackedDay(server, { stops: 1 });
    await page.clock.install();
    await page.route('**/stream', handle);
    await page.goto(links[0]);
    await expect(headline(page)).toContainText('Scheduled');

    await van.deliver(stops[0]);
    await expectInTime(page, () => expect(headline(page)).toHaveText('Delivered', { timeout: 500 }));
    await expect(page.getByText('Connection lost', { exact: true })).toBeHidden();
  });
}

test('with its connection lost the page keeps the last estimate, and catches up afterwards', async ({
  server,
  page,
}) => {
  const { van, stops, links } = await trackedDay(server, { stops: 2 });
  const wifiLogin = (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Sign in to Wi-Fi</h1>' });
  await van.isAt(DEPOT);
  await page.clock.install();
  await page.route('**/track/**', wifiLogin);
  await page.goto(links[1]);
  await expect(headline(page)).toHaveText("Can't connect");
  await expectAccessible(page);
  await page.unroute('**/track/**');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(headline(page)).toHaveText(/\d min/);

  await page.route('**/track/**', wifiLogin);
  await server.restart();
  await expectInTime(page, () => expect(page.getByText('Offline')).toBeVisible({ timeout: 500 }));
  await expect(headline(page)).toHaveText(A_RANGE);
  await expect(vanPin(page)).toBeHidden();
  await expectAccessible(page);

  for (const stop of stops) await van.deliver(stop);
  await page.unroute('**/track/**');
  await expectInTime(page, () => expect(headline(page)).toHaveText('Delivered', { timeout: 500 }));
});

test('a tab that slept catches up as soon as it is shown', async ({ server, page }) => {
  const { van, stops, links } = await trackedDay(server, { stops: 1 });
  await page.clock.install();
  await page.goto(links[0]);
  await expect(headline(page)).toContainText('Scheduled');
  await Promise.all([page.waitForResponse(/\/track\/\w+$/), setHidden(page, true)]);
  await page.clock.pauseAt(Date.now() + MINUTE);

  await van.deliver(stops[0]);
  await setHidden(page, false);
  await expect(page).toHaveTitle(/^Delivered/);
});

test('a browser with no valid language tag or time zone gets the page and the console', async ({ server, page }) => {
  const { admin, links } = await trackedDay(server, { stops: 1 });
  await page.addInitScript(() => {
    Object.defineProperties(navigator, { language: { value: 'en-US@posix' }, languages: { value: ['en-US@posix'] } });
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { ...resolvedOptions.call(this), timeZone: 'Etc/Unknown' };
    };
  });
  await page.goto(links[0]);
  await expect(headline(page)).toHaveText(A_RANGE);

  await signInToConsole(page, admin);
  await openScreen(page, 'Live');
  await expect(page.getByText('Customer 1').first()).toBeVisible();
});

test('a page whose script never arrives says what to try', async ({ server, page }) => {
  await page.route('**/assets/*.js', (route) => route.abort());
  await page.goto(`${server.url}/t/example`);
  await expect(page.getByText('Nothing yet? Reload')).toBeHidden();
  await page.evaluate(() => document.getAnimations().forEach((animation) => animation.finish()));
  await expect(page.getByText('Nothing yet? Reload')).toBeVisible();
});

test.describe('on a phone abroad whose clock is wrong', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Asia/Kathmandu' });

  test("the minutes are the server's, and times are the org's in the phone's 24-hour habit", async ({
    server,
    page,
  }) => {
    const { van, links } = await trackedDay(server, { stops: Array(2).fill({ serviceMin: 10 }) });
    await van.isAt(DEPOT);
    await page.clock.install({ time: Date.now() + 30 * HOUR });
    await page.goto(links[1]);

    await expect(headline(page)).toHaveText(/ 1[2-6] min/);
    await expect(page.getByText(/^Today, 08:\d\d – 18:\d\d$/)).toBeVisible();
    await expect(page.getByText(/Times are in/)).toBeVisible();
  });
});
