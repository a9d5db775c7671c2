import { createTestOrg, dispatchedDay } from '../../server/testing/day.js';
import { driving } from '../../server/testing/driving.js';
import { chooseFile, DESK, dialog, field, openScreen, openStop, press, signInToConsole } from '../support/console.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

test.use(DESK);

const MARKUP = '<img src=x onerror=alert(1)>';

test(
  'markup in a name is plain text on every screen, and every screen passes axe',
  { tag: '@long' },
  async ({ page, server }) => {
    test.slow();
    const named = { customerName: MARKUP, address: `1 ${MARKUP}`, reference: `R ${MARKUP}`, notes: MARKUP };
    const { admin, driver, stops } = await dispatchedDay(server, {
      name: MARKUP,
      stops: [named, { urgent: true }, { ...named, load: 5000 }],
      vehicle: { name: `Van ${MARKUP}` },
      settings: { emailTemplate: { subject: MARKUP, body: `${MARKUP} {orgName}` } },
    });
    await admin.patch(`/users/${driver.user.id}`, { displayName: `Driver ${MARKUP}` });
    const stop = stops.find(({ order }) => order.customerName === MARKUP);
    await driving(driver, server.clock).prove(stop, { kind: 'note', text: MARKUP });

    const faults = [];
    page.on('dialog', (alert) => faults.push(alert.message()) && alert.dismiss());
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => message.text().includes('Content Security Policy') && faults.push(message.text()));
    async function check(scope = page.getByRole('main')) {
      await expect(scope.getByText(MARKUP).first()).toBeVisible();
      await expect(page.locator('img[src=x]')).toHaveCount(0);
      await expectAccessible(page);
    }

    await signInToConsole(page, admin);
    await check();
    await page
      .getByRole('button', { name: `Edit ${MARKUP}` })
      .first()
      .click();
    await expect(field(page, 'Customer name')).toHaveValue(MARKUP);
    await expectAccessible(page);
    await press(page, 'Cancel');

    await chooseFile(page, `Name,Address,Lat,Lng,${MARKUP}\n${MARKUP},${MARKUP},43.7,7.4,1`);
    await check(page.getByRole('table'));

    await openScreen(page, 'Plan');
    await page.locator('[data-ready]').waitFor();
    await check();
    await press(page, `Insert ${MARKUP}`);
    await check(dialog(page, 'Choose a route').getByRole('status'));
    await press(page, 'Leave unassigned');

    await openScreen(page, 'Live');
    await expect(page.getByText('No mail server is set')).toBeVisible();
    await check();
    await check((await openStop(page, MARKUP)).getByRole('figure'));
    await page.keyboard.press('Escape');

    await openScreen(page, 'Simulation');
    await press(page, 'Copy the plan');
    await check();
    await openScreen(page, 'Fleet');
    await check();
    await openScreen(page, 'Settings', 'Users');
    await check();
    await openScreen(page, 'Settings', 'Notifications');
    await expect(page.frameLocator('iframe').getByText(`${MARKUP} ${MARKUP}`).last()).toBeVisible();
    await check();
    for (const section of ['Company and depot', 'Driver app']) {
      await openScreen(page, 'Settings', section);
      await expectAccessible(page);
    }
    expect(faults).toEqual([]);
  },
);

const EMPTY = {
  Orders: 'No orders for this date',
  Live: 'Nothing is dispatched for this date',
  Plan: 'No orders for this date',
  Simulation: 'No simulation for this date',
};

test('a screen that failed to load never looks empty, and can be tried again', async ({ page, server }) => {
  const { admin } = await createTestOrg(server);
  await signInToConsole(page, admin);
  await expect(page.getByText('Set your depot')).toBeVisible();
  await expectAccessible(page);

  for (const [screen, empty] of Object.entries(EMPTY)) {
    const calls = (url) => !url.pathname.startsWith('/console/');
    await page.route(calls, (route) => route.fulfill({ status: 200, contentType: 'text/html', body: 'Wi-Fi login' }));
    await openScreen(page, screen);
    await expect(page.getByRole('alert')).toContainText(/Couldn't load.*The server can't be reached/);
    await expect(page.getByText(empty)).toBeHidden();
    if (screen === 'Live') await expectAccessible(page);

    await page.unroute(calls);
    // Live asks again by itself.
    if (screen !== 'Live') await press(page, 'Try again');
    await expect(page.getByText(empty)).toBeVisible();
  }

  await openScreen(page, 'Live');
  await press(page, 'Results');
  await expect(page.getByText('How well promises were kept shows here')).toBeVisible();
  await expectAccessible(page);
});
