import { colors } from '@route-manager/core/tokens';
import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { addUser, dispatchedDay } from '../../server/testing/day.js';
import { driving, PNG } from '../../server/testing/driving.js';
import {
  DESK,
  dialog,
  expectDrawn,
  field,
  fillIn,
  openScreen,
  openStop,
  press,
  routeCard,
  saveSettings,
  signInToConsole,
} from '../support/console.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

test.use(DESK);

test("an admin's save leaves a colleague's change standing, and a doubtful number is asked about", async ({
  page,
  server,
}) => {
  const { admin, driver, route } = await dispatchedDay(server);
  const [colleague, planner] = [await addUser(admin, 'admin', 'Noor'), await addUser(admin, 'planner')];
  await signInToConsole(page, admin);

  await openScreen(page, 'Settings', 'Users');
  await press(page, 'Edit Noor');
  await admin.patch(`/users/${colleague.user.id}`, { role: 'planner' });
  await fillIn(page, { Name: 'Noor Haddad' });
  await press(page, 'Save');
  await expect(page.getByRole('row', { name: 'Noor Haddad' })).toContainText('Planner');

  await openScreen(page, 'Settings', 'Company');
  await fillIn(page, { Phone: '+377 93 00 00 00' });
  await field(page, 'Distances').selectOption('Miles');
  await admin.patch('/org', {
    name: 'Quay Couriers',
    contact: { email: 'desk@example.com' },
    proofPolicy: { photo: true },
    depot: { lat: 43.7, lng: 7.4, address: '1 Quay' },
  });
  await saveSettings(page);
  await expect(field(page, 'Name')).toHaveValue('Quay Couriers');
  await expect(field(page, 'Address')).toHaveValue('1 Quay');
  expect((await admin.get('/org')).contact).toEqual({ phone: '+377 93 00 00 00', email: 'desk@example.com' });
  await openScreen(page, 'Plan');
  await expect(routeCard(page, 'Van 1')).toContainText(/\d mi\b/);
  await expect(page.getByRole('main')).not.toContainText(/\d km/);

  await openScreen(page, 'Fleet');
  await press(page, 'Edit Van 1');
  await admin.patch(`/vehicles/${route.vehicle.id}`, { shiftEnd: '21:00' });
  await admin.patch(`/users/${driver.user.id}`, { active: false });
  await page.getByRole('switch', { name: 'Plan a break' }).check();
  await fillIn(page, {
    Capacity: '1,200',
    'Break minutes': '1:30',
    Depot: '7 Dock Lane',
    Latitude: '43,74',
    Longitude: '7.42',
  });
  await press(page, 'Save');
  await expect(field(page, 'Capacity')).toHaveAccessibleDescription(/Capacity could be 1200 or 1\.2\./);
  await expect(field(page, 'Break minutes')).toHaveAccessibleDescription(/must be a number, but is “1:30”/);
  await fillIn(page, { Capacity: '1 200', 'Break minutes': '90' });
  await press(page, 'Save');
  await expect(page.getByRole('table', { name: 'Vehicles' }).getByRole('cell')).toContainText([
    '7 Dock Lane',
    '08:00–21:00',
    '1,200',
    '90 min, 12:00–14:00',
    'Deactivated',
  ]);

  await page.evaluate(() => localStorage.clear());
  await signInToConsole(page, planner);
  await openScreen(page, 'Settings', 'Driver app');
  const track = (name) => page.getByRole('switch', { name }).locator('+ *');
  const brand = `rgb(${colors.brand
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16))
    .join(', ')})`;
  await expect(track('Require a photo')).toHaveCSS('background-color', brand);
  await expect(track('Require a signature')).not.toHaveCSS('background-color', brand);
});

test("a finished day shows its results, and the fullest stop's proof prints on one page", async ({ page, server }) => {
  const words = (length) => 'Wide words\n'.repeat(length).slice(0, length);
  const barcodes = Array.from({ length: 300 }, (_, n) => `PARCEL-${n}`);
  const order = { customerName: 'Ilsa Varnet', reference: words(100), address: words(500), barcodes };
  const { admin, driver, stops, date } = await dispatchedDay(server, { stops: [order] });
  const [stop] = stops;
  const drive = driving(driver, server.clock);
  await drive.checkIn(stop);
  await drive.scan(stop, barcodes[0]);
  for (const proof of [
    { kind: 'signature', signerName: words(200), file: PNG },
    { kind: 'note', text: words(1000) },
    ...Array(5).fill({ kind: 'photo', file: PNG }),
  ])
    await drive.prove(stop, proof);
  const handover = { to: 'neighbour', detail: words(120) };
  await drive.complete(stop, { handover, missing: barcodes.slice(1), distanceM: 20, proofIds: [randomUUID()] });
  await drive.checkOut(stop);

  await signInToConsole(page, admin);
  await openScreen(page, 'Live');
  await expect(routeCard(page, 'Van 1')).toContainText(/min worked · 100% on time/);
  await press(page, 'Results');
  const saving = page.waitForEvent('download');
  await press(dialog(page, 'Results'), 'Download');
  expect((await saving).suggestedFilename()).toBe(`stops-${date}-to-${date}.csv`);
  expect(await text(await (await saving).createReadStream())).toContain('Completed in part');

  const panel = await openStop(page, 'Ilsa Varnet');
  await expectDrawn(panel, 'Photo');
  await page.evaluate(() => (window.print = () => (document.title = 'Printing')));
  await press(panel, 'Print');
  await expect(page).toHaveTitle('Printing');
  for (const format of ['A4', 'Letter']) {
    const pdf = await page.pdf({ format, margin: { top: '1cm', bottom: '1cm', left: '1cm', right: '1cm' } });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  }
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('heading')).toHaveText(['Proof of delivery']);
  await expect(page.locator('img:visible')).toHaveCount(6);
});

test("the office records a dead phone's deliveries, and no screen claims that a driver did", async ({
  page,
  server,
}) => {
  const { admin, stops } = await dispatchedDay(server, { stops: 3 });
  const names = stops.map(({ order }) => order.customerName);
  await signInToConsole(page, await addUser(admin, 'planner', 'Noor'));
  const panel = await openStop(page, names[0]);
  await press(panel, 'Record outcome');
  const form = dialog(page, 'Record an outcome');
  await form.getByRole('checkbox', { name: `2. ${names[1]}` }).check();
  const now = await field(form, 'Time').inputValue();
  await fillIn(form, { Time: '2099-01-01T10:00', Note: 'The driver rang in.' });
  await press(form, 'Record');
  await expect(field(form, 'Time')).toHaveAccessibleDescription('Time is in the future.');
  await expectAccessible(page);
  await fillIn(form, { Time: now });
  await press(form, 'Record');

  await expect(page.getByText('2 stops recorded as Completed.')).toBeVisible();
  await expect(panel).toContainText('Recorded byThe office (Noor)Office noteThe driver rang in.');
  await expect(panel).toContainText('(the office: Noor)');
  const claims = /Driver 1|Arrived|From the door|No proof|Not scanned|Check-out/;
  await expect(panel).not.toContainText(claims);
  await page.emulateMedia({ media: 'print' });
  const printed = page.locator('body > :visible');
  await expect(printed).toContainText(/Proof of delivery.*The office \(Noor\)/);
  await expect(printed).not.toContainText(claims);
  await page.emulateMedia({ media: 'screen' });
  await page.keyboard.press('Escape');
  await expect(routeCard(page, 'Van 1').getByRole('listitem')).toHaveText([
    /By the office/,
    /By the office/,
    /Pending/,
  ]);
});
