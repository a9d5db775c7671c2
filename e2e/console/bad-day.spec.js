// A planner mends a bad day in the console.
import { HOUR } from '@route-manager/core/time';
import { addUser, dispatchedDay, sampleVehicle } from '../../server/testing/day.js';
import { driving } from '../../server/testing/driving.js';
import {
  DESK,
  dialog,
  field,
  openConsole,
  openScreen,
  press,
  routeCard,
  signInToConsole,
  stopNames,
} from '../support/console.js';
import { driverApp, PHONE } from '../support/driver.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

test.use(DESK);

/** A dispatched van that has delivered its first stop, and a spare one with a driver. */
async function withSpareVan(server, options) {
  const day = await dispatchedDay(server, { stops: 4, ...options });
  const spare = await addUser(day.admin, 'driver');
  const [{ shiftStart, shiftEnd }] = (await day.admin.get('/vehicles')).vehicles;
  await day.admin.post('/vehicles', sampleVehicle({ name: 'Van 2', shiftStart, shiftEnd, driverId: spare.user.id }));
  const van = driving(day.driver, server.clock);
  await van.deliver(day.stops[0]);
  return { ...day, spare, van, names: day.stops.map(({ order }) => order.customerName) };
}

test('Plan follows the driver, and a van that runs past its shift is mended by a new date and a later end', async ({
  page,
  server,
}) => {
  const { admin, plan, stops, van, names } = await withSpareVan(server);
  const card = routeCard(page, 'Van 1');
  await signInToConsole(page, admin);
  await openScreen(page, 'Plan');
  await expect(stopNames(card)).toHaveText(names);
  await van.say(plan.routes[0], 'later', { stopId: stops[1].id });
  await van.say(plan.routes[0], 'heading', { stopId: stops[3].id });
  await van.say(plan.routes[0], 'break', { minutes: 15 });
  await expect(card.getByRole('listitem')).toHaveText([/Completed/, /^Break/, /Heading here/, /ETA/, /Later/], {
    timeout: 10_000,
  });

  const untilShiftEndMin = (Date.parse(plan.routes[0].shiftEndAt) - server.clock.now()) / 60_000;
  await admin.patch(`/orders/${stops[2].orderId}`, { serviceMin: Math.round(untilShiftEndMin) });
  await expect(card).toContainText('2 stops would keep it out past its shift', { timeout: 10_000 });
  await press(card, 'Change Van 1 for this date');
  const change = dialog(page, 'Van 1 on');
  await expect(change.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expect(change).toContainText('Van 2 would not be back by the end of its shift.');
  await expectAccessible(page);
  await change.getByRole('checkbox', { name: names[2] }).uncheck();
  await press(change, 'Or give them a new date');
  await press(dialog(page, 'New date for 1 order'), 'Move');
  await expect(card).toContainText('1 stop would keep it out past its shift');

  await press(card, 'Change Van 1 for this date');
  const [hours, minutes] = (await field(change, 'Shift ends').inputValue()).split(':');
  await field(change, 'Shift ends').fill(`${String((Number(hours) + 1) % 24).padStart(2, '0')}:${minutes}`);
  await press(change, 'Save');
  await expect(card).not.toContainText('past its shift');
  const { routes } = await admin.get(`/plans/${plan.id}`);
  expect(Date.parse(routes[0].shiftEndAt) - Date.parse(plan.routes[0].shiftEndAt)).toBe(HOUR);
});

test(
  "a breakdown, from the planner's click to the other driver's last delivery",
  { tag: '@long' },
  async ({ browser, server }) => {
    const { admin, driver, spare, stops, names } = await withSpareVan(server);
    const customers = [];
    for (const { id } of stops.slice(1)) {
      customers.push(await browser.newPage());
      await customers.at(-1).goto((await admin.get(`/stops/${id}`)).trackingUrl);
    }
    const desk = await openConsole(browser, admin);

    await test.step('the planner hands over', async () => {
      await openScreen(desk, 'Plan');
      await press(desk, 'Change Van 1 for this date');
      const change = dialog(desk, 'Van 1 on');
      await expect(change.getByRole('radio', { name: 'Van 2' })).toBeChecked();
      await press(change, 'Hand over');
      await expect(desk.getByText('3 stops moved to Van 2. The parcels of 3 stops will be fetched')).toBeVisible();
      await expect(routeCard(desk, 'Van 1')).toContainText(/Off the road.*Van 2 comes for parcels/s);
      await expect(routeCard(desk, 'Van 2')).toContainText('Collects the parcels of 3 stops from Van 1');
      await openScreen(desk, 'Live');
      await expect(routeCard(desk, 'Van 2')).toContainText('The latest change is not on the phone yet');
      expect((await driver.get('/routes')).routes[0].stops).toMatchObject([{ status: 'Completed' }]);
    });

    const app = driverApp(await browser.newPage(PHONE));
    await test.step('the other driver fetches the parcels, while each customer still has a time', async () => {
      await app.signIn(server.url, spare);
      await expect(app.page.getByText('From Van 1', { exact: true })).toBeVisible();
      await expect(routeCard(desk, 'Van 2')).not.toContainText('not on the phone yet');
      for (const customer of customers) await expect(customer.getByRole('main')).toContainText(/Estimated arrival/);
      await app.tap('Collected');
      await expect(routeCard(desk, 'Van 2')).not.toContainText('Collects the parcels');
    });

    await test.step('and delivers them, which each customer sees on the link that they had', async () => {
      const [first] = await stopNames(routeCard(desk, 'Van 2')).allTextContents();
      await app.openStop(first);
      for (let left = names.length - 1; left > 0; left--) await app.deliver();
      for (const customer of customers)
        await expect(customer.getByRole('heading', { name: 'Delivered' })).toBeVisible();
      await expect(routeCard(desk, 'Van 2')).toContainText('Finished');
    });
  },
);

test('a miss on a van that is off the road is reopened on another, whose route prints', async ({ page, server }) => {
  const { admin, plan, driver, stops, van, names } = await withSpareVan(server, {
    stops: [{}, { notes: 'Gate 4471' }],
  });
  await admin.patch(`/users/${driver.user.id}`, { phone: '+1 718 555 0101' });
  await van.reschedule(stops[1]);
  await admin.patch(`/plans/${plan.id}/vehicles/${plan.routes[0].vehicleId}`, { offRoad: true });
  await signInToConsole(page, admin);
  await openScreen(page, 'Live');
  await expect(routeCard(page, 'Van 1').getByRole('link')).toHaveAttribute('href', 'tel:+17185550101');
  await press(routeCard(page, 'Not delivered'), 'Reopen');
  await expect(page.getByRole('radio', { name: 'Van 2' })).toBeChecked();
  await press(dialog(page, 'Choose a van'), 'Reopen');
  await expect(page.getByText(`${names[1]} is stop 1 on Van 2, at about`)).toBeVisible();

  await openScreen(page, 'Plan');
  await expect(routeCard(page, 'Van 2')).toContainText(/\d\d:\d\d · meets Van 1 .* back \d\d:\d\d/);
  await page.evaluate(() => void (globalThis.print = () => {}));
  await press(page, 'Print Van 2');
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('listitem')).toHaveText([/Collects the parcels/, /Harbour Road.*P2.*Gate 4471.*Sign/s]);
});
