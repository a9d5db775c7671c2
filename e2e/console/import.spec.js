import fs from 'node:fs';
import { createTestOrg } from '../../server/testing/day.js';
import { chooseFile, DESK, dialog, field, fillIn, press, signInToConsole } from '../support/console.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

// The computer's zone must make no difference.
test.use({ ...DESK, timezoneId: 'America/Los_Angeles' });

const sample = (name, type = 'csv') =>
  fs.readFileSync(new URL(`../../server/order-import/fixtures/${name}.${type}`, import.meta.url));
const row = (page, name) => page.getByRole('table', { name: 'Rows' }).getByRole('row', { name });

async function openInMonaco(page, server) {
  const { admin } = await createTestOrg(server, { timezone: 'Europe/Monaco' });
  await signInToConsole(page, admin);
  await page.goto(`${server.url}/console/orders?date=2027-03-18`);
  return admin;
}

async function importAll(page, count) {
  await press(page, `Import ${count} orders`);
  await expect(page.getByText(`${count} orders imported.`)).toBeVisible();
}

test('each sample file shows its rows’ results, and a second import adds nothing', async ({ page, server }) => {
  await openInMonaco(page, server);

  await chooseFile(page, sample('day-first'));
  await expect(row(page, 'OR-101')).toContainText('08:00–10:00');
  await expect(row(page, 'OR-103')).toContainText('2 Apr 13:00–15:00');
  await expect(row(page, 'OR-104')).toContainText(/Refused.*pickup/);
  await expectAccessible(page);
  await importAll(page, 3);
  await chooseFile(page, sample('day-first'));
  await expect(page.getByText('Already there (3)')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import 0 orders' })).toBeDisabled();

  await chooseFile(page, sample('split-address'));
  await expect(row(page, 'Edda Lorvane')).toContainText('Apt 3B');
  await expect(page.getByText(/Ignored columns:.*Proof of delivery/)).toBeVisible();
  await importAll(page, 3);

  await chooseFile(page, sample('excel-barcodes'));
  await expect(row(page, '00073')).toContainText(/Refused.*4\.00638E\+12/);
  await importAll(page, 3);

  await chooseFile(page, sample('clock-changes'));
  await expect(row(page, 'N-2')).toContainText('28 Mar 01:30–03:30');
  await expect(row(page, 'N-3')).toContainText(/Refused.*02:30/);
  await importAll(page, 4);

  await chooseFile(page, sample('bad-rows'));
  await expect(page.getByText('Refused (2)')).toBeVisible();
  await importAll(page, 2);
  await expect(page.getByRole('radio', { name: /^Needs a pin/ })).toBeChecked();
  await press(row(page, 'B-4'), 'Drop a pin');
  const pinDialog = dialog(page, 'Drop a pin for line 5');
  await press(pinDialog, 'Save');
  await expect(field(pinDialog, 'Address')).toHaveAccessibleDescription(/not found on the map/);
  await fillIn(pinDialog, { Latitude: 43.735, Longitude: 7.42 });
  await press(pinDialog, 'Save');
  await page.getByText(/^All rows/).click();
  await expect(row(page, 'B-4')).toContainText('Imported');
});

test('the mapping can be changed, and an open date order is asked about', async ({ page, server }) => {
  const admin = await openInMonaco(page, server);
  const columns = page.getByRole('region', { name: 'Columns' });

  await chooseFile(page, sample('french-excel'));
  await field(columns, 'Load').selectOption('Durée');
  await expect(row(page, 'Séverine Brûlac').getByRole('cell', { name: '5', exact: true })).toBeVisible();
  await field(columns, 'Load').selectOption('Poids');
  await expect(row(page, 'Séverine Brûlac')).toContainText('09:30–11:002.5');
  await importAll(page, 3);

  await chooseFile(
    page,
    'Who,Address,Lat,Lng,Date\nAda Lune,1 Quay,43.73,7.41,02/04/2027\nBo Rell,2 Quay,43.74,7.41,02/04/2027',
  );
  await expect(page.getByRole('button', { name: 'Import 0 orders' })).toBeDisabled();
  await field(columns, 'Customer name').selectOption('Who');
  await page.getByRole('button', { name: /Month first/ }).click();
  await expect(row(page, 'Ada Lune')).toContainText('4 Feb');
  await press(page, 'Change my answer');
  await page.getByRole('button', { name: /Day first/ }).click();
  await importAll(page, 2);
  expect((await admin.get('/orders?date=2027-04-02')).orders).toHaveLength(2);

  await chooseFile(page, 'Who,Address,Lat,Lng,Date\nCy Dale,3 Quay,43.73,7.41,2027-04-05');
  await expect(columns).toContainText('chosen last time');
  await press(page, 'Import 1 order');
  await page.getByRole('link', { name: 'Open Orders' }).click();
  await expect(page.getByRole('row', { name: 'Cy Dale' })).toContainText('Any time');

  await chooseFile(page, '');
  await expect(page.getByRole('alert')).toContainText('empty');
  const downloading = page.waitForEvent('download');
  await press(page, 'Download template');
  expect(fs.readFileSync(await (await downloading).path(), 'utf8')).toMatch(/address/i);

  await chooseFile(page, sample('workbook', 'xlsx'), 'orders.xlsx');
  await expect(page.getByText('read from the sheet "Thursday"')).toBeVisible();
  await field(page, 'Sheet').selectOption('Friday');
  await expect(row(page, 'Di Lune')).toContainText('Needs a pin');
});
