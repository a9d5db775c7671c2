import path from 'node:path';
import { writeTown } from '../../server/demo/town.js';
import { importMap } from '../../server/maps/import.js';
import { createTestOrg } from '../../server/testing/day.js';
import { DESK, dialog, field, fillIn, press, signInToConsole } from '../support/console.js';
import { expect, test } from '../support/fixtures.js';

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

  await press(page, 'Delete Séverine Brûlac');
  await press(dialog(page, 'Delete this order?'), 'Delete');
  await expect(page.getByText('No order matches')).toBeVisible();
});
