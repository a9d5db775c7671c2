// The engine in a real browser, behind the app's own screens.
import { SECOND } from '@route-manager/core/time';
import { dispatchedDay, sampleOrder } from '../../server/testing/day.js';
import { driverApp, PHONE } from '../support/driver.js';
import { addVirtualAuthenticator, expect, test } from '../support/fixtures.js';

test.use(PHONE);

const nameOf = (stop) => stop.order.customerName;

test('a route that changes mid-stop gives one banner after the outcome, and closed stops stay as they were', async ({
  page,
  server,
}) => {
  const { admin, driver, plan, stops } = await dispatchedDay(server, { stops: 4 });
  const app = driverApp(page);
  await app.signIn(server.url, driver);
  await app.openStop(nameOf(stops[0]));
  await app.deliver();
  await app.checkIn();
  await expect.poll(async () => (await admin.get(`/stops/${stops[1].id}`)).status).toBe('CheckedIn');
  const { status, seq, checkInAt, outcomeAt, checkOutAt } = await admin.get(`/stops/${stops[0].id}`);

  const bothChanges = page.waitForResponse(async (response) => {
    const body = response.url().includes('/routes') ? await response.text() : '';
    return body.includes('Rush Pharmacy') && !body.includes(stops[3].id);
  });
  const order = await admin.post('/orders', sampleOrder(server.clock.now(), 9, { customerName: 'Rush Pharmacy' }));
  await admin.post(`/plans/${plan.id}/insert`, { orderId: order.id });
  await admin.delete(`/orders/${stops[3].orderId}`);
  await bothChanges;
  await expect(app.heading('Stop 2')).toBeVisible();
  await expect(app.notice('Route updated')).toHaveCount(0);

  await app.tap('Complete');
  await expect(app.notice('Route updated')).toHaveCount(1);
  await expect(app.notice('Route updated')).toContainText(/Added .*(Rush Pharmacy|9 Harbour Road).*Removed/);
  await expect(app.row('Rush Pharmacy')).toBeVisible();
  await expect(app.row(nameOf(stops[3]))).toHaveCount(0);
  await expect(app.rows().first()).toContainText(new RegExp(`${nameOf(stops[0])}.*Completed`));
  expect(await admin.get(`/stops/${stops[0].id}`)).toMatchObject({ status, seq, checkInAt, outcomeAt, checkOutAt });
});

test('a driver adds a passkey in Settings, signs out, and signs in with it', async ({ page, server }) => {
  const { driver, stops } = await dispatchedDay(server, { stops: 1 });
  const app = driverApp(page);
  await addVirtualAuthenticator(page);
  await app.signIn(server.url, driver);
  await app.tab('Settings').click();
  await app.tap(/^Add a passkey/);
  await expect(page.getByText('Passkey added')).toBeVisible();

  await app.tap(/^Sign out/);
  await app.sheet('Sign out?').getByRole('button', { name: 'Sign out' }).click();
  await app.tap('Use a passkey');
  await app.tab('Stops').click();
  await expect(app.row(nameOf(stops[0]))).toBeVisible();
});

test('a delivery made offline in one tab shows in the other, which sends it once after the first is closed', async ({
  page,
  context,
  server,
}) => {
  const { admin, driver, stops } = await dispatchedDay(server, { stops: 2 });
  const first = driverApp(page);
  await first.signIn(server.url, driver);
  const second = driverApp(await context.newPage());
  await second.page.goto(`${server.url}/driver/`);
  await second.tab('Stops').click();

  await context.setOffline(true);
  await first.openStop(nameOf(stops[0]));
  await first.deliver();
  await expect(second.row(nameOf(stops[0]))).toContainText('Completed');
  await page.close();
  await context.setOffline(false);
  await second.expectPending(0);
  const { events } = await admin.get(`/stops/${stops[0].id}`);
  expect(events.map(({ type }) => type)).toEqual(['checkin', 'outcome', 'checkout']);
});

test('a parked van goes on reporting from the browser', async ({ page, server }) => {
  const { driver, stops } = await dispatchedDay(server, { stops: 1 });
  const points = () => server.services.db.selectFrom('locationPoints').selectAll().execute();
  const app = driverApp(page);
  await page.clock.install();
  await app.signIn(server.url, driver);
  await app.openStop(nameOf(stops[0]));
  await app.checkIn();
  await expect.poll(points).toHaveLength(1);

  await page.clock.fastForward(31 * SECOND);
  await expect.poll(points).toHaveLength(2);
});

test('an item that a proxy refuses can be discarded, and Sign-in tells of unsent work', async ({
  page,
  context,
  server,
}) => {
  const { driver, stops } = await dispatchedDay(server, { stops: 2 });
  const app = driverApp(page);
  await page.addInitScript(() => (navigator.storage.persist = async () => (globalThis.askedToPersist = true)));
  await page.route('**/stops/*/events', (route) =>
    route.request().postDataJSON().type === 'checkout'
      ? route.fulfill({ status: 413, body: 'Too large' })
      : route.continue(),
  );
  await app.signIn(server.url, driver);
  expect(await page.evaluate(() => globalThis.askedToPersist)).toBe(true);
  await app.openStop(nameOf(stops[0]));
  await app.deliver();
  await page.goto(`${server.url}/driver/`);
  await app.tab(/^Settings/).click();
  await expect(page.getByText(/refuses anything this large/)).toBeVisible();
  await app.tap('Discard');
  await app.sheet('Discard this for good?').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('Everything has been sent')).toBeVisible();

  await context.setOffline(true);
  await app.openStop(nameOf(stops[1]));
  await app.checkIn();
  await page.goto(`${server.url}/driver/`);
  await app.tab(/^Settings/).click();
  await app.tap(/^Sign out/);
  await app.sheet('Sign out?').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText(/This phone has unsent work/)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/This phone has unsent work/)).toBeVisible();
});
