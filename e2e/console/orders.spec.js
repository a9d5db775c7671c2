import path from 'node:path';
import { writeTown } from '../../server/demo/town.js';
import { importMap } from '../../server/maps/import.js';
import { createTestOrg, dispatchedDay } from '../../server/testing/day.js';
import { driving } from '../../server/testing/driving.js';
import { chooseFile, DESK, dialog, field, fillIn, press, signInToConsole } from '../support/console.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

test.use({ ...DESK, timezoneId: 'Asia/Tokyo' });

test('an order is placed by a suggestion, moved by a pin, found and deleted, all in the org’s zone', async ({
  page,
  server,
}) => {
  const file = path.join(server.dataDir, 'town.osm.pbf');
  const [house] = (await writeTown(file)).addresses;
  await importMap({ file, dataDir: server.dataDir });
  const { admin } = await createTestOrg(server, { timezone: 'America/Chicago' });
  const saved = async () => (await admin.get('/orders?date=2027-03-19')).orders[0];
  await signInToConsole(page, admin);
  await page.goto(`${server.url}/console/orders?date=2027-03-18`);

  await test.step('each problem shows at its field', async () => {
    await press(page, 'New order');
    await fillIn(page, { Address: house.address.slice(0, 8), Load: -2, 'Window start': '2027-03-19T14:00' });
    await expect(field(page, 'Window end')).toHaveValue('2027-03-19T23:59');
    await fillIn(page, { 'Window end': '2027-03-19T12:00' });
    await press(page, 'Save');
    await expect(field(page, 'Customer name')).toBeFocused();
    await expect(field(page, 'Load')).toHaveAccessibleDescription('Load must be 0 or more.');
    await expect(field(page, 'Window end')).toHaveAccessibleDescription(/must be after the start/);
    await page.keyboard.press('Escape');
    await press(dialog(page, 'Discard your changes?'), 'Keep editing');
  });

  await test.step('a suggestion places it', async () => {
    await fillIn(page, { 'Customer name': 'Séverine Brûlac', Load: 2, 'Window end': '2027-03-19T16:00' });
    await field(page, 'Address').click();
    await page.getByRole('option', { name: `${house.address} House`, exact: true }).click();
    await press(page, 'Save');
    await expect(page.getByText('Order saved for Fri 19 Mar 2027.')).toBeVisible();
    expect(await saved()).toMatchObject({ windowStart: '2027-03-19T19:00:00.000Z', lat: expect.closeTo(house.lat, 4) });
  });

  await test.step('another address loses the old position, until a pin is dropped', async () => {
    await page.getByRole('searchbox').fill('severine');
    await expect(page.getByRole('row', { name: 'Séverine' })).toContainText('19 Mar 14:00–16:00');
    await press(page, 'Edit Séverine Brûlac');
    await fillIn(page, { Address: 'Blue door behind the bakery' });
    await expect(field(page, 'Latitude')).toHaveValue('');
    await page.locator('[data-ready] canvas').click({ position: { x: 60, y: 180 } });
    await press(page, 'Save');
    await expect.poll(saved).toMatchObject({ address: 'Blue door behind the bakery' });
    const { lat, lng } = await saved();
    expect(lat).toBeLessThan(house.lat);
    expect((await admin.get('/addresses?q=Blue door behind the bakery')).suggestions[0]).toMatchObject({ lat, lng });
  });

  await test.step('a pin is forgotten, and never follows an address that is retyped', async () => {
    await press(page, 'Edit Séverine Brûlac');
    await press(page, 'Forget the pin');
    await expect(field(page, 'Latitude')).toHaveValue('');
    await page.locator('[data-ready] canvas').click({ position: { x: 60, y: 180 } });
    await fillIn(page, { Address: house.address, 'Customer phone': '+1 718 555 0101' });
    await admin.patch(`/orders/${(await saved()).id}`, { notes: "A colleague's" });
    await press(page, 'Save');
    const both = { customerPhone: '+1 718 555 0101', notes: "A colleague's" };
    await expect.poll(saved).toMatchObject({ lat: expect.closeTo(house.lat, 4), ...both });
    for (const q of [house.address, 'Blue door behind the bakery']) {
      expect((await admin.get(`/addresses?q=${q}`)).suggestions.map(({ level }) => level)).not.toContain('pin');
    }
  });

  await press(page, 'Delete Séverine Brûlac');
  await press(dialog(page, 'Delete this order?'), 'Delete');
  await expect(page.getByText('No order matches')).toBeVisible();

  await test.step('imported rows wait through a reload, and one pin places both that are at one address', async () => {
    const unknown = house.address.replace(/^\d+/, '9999');
    await chooseFile(page, `Name,Address,Apt,Date\nAda,"${unknown}",1A,2027-03-20\nBo,"${unknown}",2B,2027-03-20`);
    await press(page, 'Continue to pins');
    await page.getByRole('link', { name: 'Open Orders' }).click();
    await page.reload();
    await page.getByRole('link', { name: 'Drop pins' }).click();
    await press(page.getByRole('row', { name: 'Ada' }), 'Drop a pin');
    await expect(page.getByText(/^Street only:/)).toBeVisible();
    await page.locator('[data-ready] canvas').click();
    await press(page, 'Save');
    await expect(page.getByText('Choose a CSV or Excel file')).toBeVisible();
    const street = (await admin.get(`/addresses?q=${unknown}`)).suggestions[0];
    const there = { lat: expect.closeTo(street.lat, 3), lng: expect.closeTo(street.lng, 3) };
    expect((await admin.get('/orders?date=2027-03-20')).orders).toMatchObject([there, there]);
  });

  await test.step('signing out asks about a waiting row, and leaves nothing of it in the browser', async () => {
    await chooseFile(page, 'Name,Address\nCy Dale,1 Nowhere Lane');
    await press(page, 'Continue to pins');
    const stored = () => page.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(stored).toContain('Cy Dale');
    await page.getByRole('button', { name: /^Account:/ }).click();
    await page.getByRole('menuitem', { name: 'Sign out' }).click();
    await press(dialog(page, 'Sign out?'), 'Sign out');
    await expect(field(page, 'Email')).toBeVisible();
    expect(await stored()).not.toContain('Cy Dale');
  });
});

test('a lost reply doubles no order, and the orders of a status get a new date or are deleted together', async ({
  page,
  server,
}) => {
  const { admin, driver, stops, route } = await dispatchedDay(server, { stops: 4 });
  await driving(driver, server.clock).deliver(stops[0]);
  await signInToConsole(page, admin);
  await page.goto(`${server.url}/console/orders`);
  const rows = page.getByRole('table', { name: 'Orders' }).locator('tbody tr');

  await page.route('**/orders', (call) => call.fetch().then(() => call.abort()), { times: 1 });
  await press(page, 'New order');
  await fillIn(page, { 'Customer name': 'Ada Lune', Address: '1 Quay', Latitude: '43,73', Longitude: 7.42 });
  await press(page, 'Save');
  await expect(page.getByText("The server can't be reached")).toBeVisible();
  await fillIn(page, { Barcodes: 'A1, A2' });
  await press(page, 'Save');
  await expect(rows).toHaveCount(5);
  expect((await admin.get('/orders?q=lune')).orders).toMatchObject([{ lat: 43.73, barcodes: ['A1', 'A2'] }]);

  await field(page, 'Status').selectOption('Pending');
  await expect(rows).toContainText(Array(3).fill(route.vehicle.name));
  await field(page, 'Select all').check();
  await expectAccessible(page);
  await press(page, 'Give a new date');
  await press(page, 'Move');
  await expect(page.getByText(/^3 orders moved to/)).toBeVisible();
  await field(page, 'Status').selectOption('Any status');
  await expect(rows).toHaveCount(2);

  await press(page, 'Next day');
  await expect(rows).toHaveCount(3);
  await field(page, 'Select all').check();
  await rows.first().getByRole('checkbox').uncheck();
  await press(page, 'Delete selected');
  await press(dialog(page, 'Delete 2 orders?'), 'Delete');
  await expect(rows).toHaveCount(1);
});
