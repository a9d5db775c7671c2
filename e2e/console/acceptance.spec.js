import { createTestOrg, DEPOT, stockedDay } from '../../server/testing/day.js';
import {
  DESK,
  dialog,
  dispatchPlan,
  fillIn,
  insertUrgentOrder,
  openScreen,
  optimizePlan,
  press,
  routeCard,
  signInToConsole,
} from '../support/console.js';
import { driverApp, PHONE } from '../support/driver.js';
import { expect, test } from '../support/fixtures.js';

test.use(DESK);

test('Acceptance 1: a new org’s Plan says that there are no orders, and Optimize is disabled', async ({
  page,
  server,
}) => {
  const { admin } = await createTestOrg(server);
  await signInToConsole(page, admin);
  await expect(page.getByRole('heading', { name: 'Get started' })).toBeVisible();

  await openScreen(page, 'Plan');
  await expect(page.getByText('No orders for this date')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Optimize' })).toBeDisabled();
});

test('Acceptance 2: of three loads of 4, a van that holds 10 takes two and one is unassigned', async ({
  page,
  server,
}) => {
  const { admin } = await createTestOrg(server);
  await signInToConsole(page, admin);

  await openScreen(page, 'Fleet');
  await press(page, 'Add vehicle');
  await fillIn(dialog(page, 'Add vehicle'), { Name: 'Van 1', Capacity: 10, Latitude: DEPOT.lat, Longitude: DEPOT.lng });
  await press(page, 'Save');
  await expect(page.getByRole('cell', { name: 'Van 1', exact: true })).toBeVisible();

  await openScreen(page, 'Orders');
  for (const n of [1, 2, 3]) {
    await press(page, 'New order');
    const place = { Address: `${n} Harbour Road`, Latitude: `43.7${n + 3}`, Longitude: DEPOT.lng };
    await fillIn(dialog(page, 'New order'), { 'Customer name': `Customer ${n}`, Load: 4, ...place });
    await press(page, 'Save');
    await expect(dialog(page, 'New order')).toBeHidden();
  }

  await optimizePlan(page);
  await expect(routeCard(page, 'Van 1').getByRole('listitem')).toHaveCount(2);
  await expect(routeCard(page, 'Van 1')).toContainText('load 8 of 10');
  await expect(routeCard(page, 'Unassigned').getByRole('listitem')).toHaveText([/No vehicle has room for its load/]);
});

test('Acceptance 9: an urgent order mid-route gives the driver one banner, and completed stops stay as they were', async ({
  page,
  browser,
  server,
}) => {
  const { admin, driver, date } = await stockedDay(server, { stops: 3 });
  await signInToConsole(page, admin);
  await optimizePlan(page);
  await dispatchPlan(page);
  const stopsNow = async () => (await driver.get(`/routes?date=${date}`)).routes[0].stops;

  const app = driverApp(await browser.newPage(PHONE));
  await app.signIn(server.url, driver);
  await app.openStop((await stopsNow())[0].order.customerName);
  await app.deliver();
  await expect.poll(async () => (await stopsNow())[0].checkOutAt).not.toBeNull();
  const [delivered] = await stopsNow();

  await insertUrgentOrder(page, { customerName: 'Rush Pharmacy', address: '9 Quay Street', lat: 43.742, lng: 7.411 });

  await expect(app.notice('Route updated')).toHaveCount(1);
  await expect(app.notice('Route updated')).toContainText('Rush Pharmacy');
  const stops = await stopsNow();
  expect(stops[0]).toEqual(delivered);
  expect(stops.map((stop) => stop.status)).toEqual(['Completed', 'Pending', 'Pending', 'Pending']);
  await expect(routeCard(page, 'Van 1').getByRole('listitem').filter({ hasText: 'Rush Pharmacy' })).toContainText(
    'Urgent',
  );
  await app.page.close();
});
