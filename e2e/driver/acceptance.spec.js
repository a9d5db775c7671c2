// The driver's acceptance checks, with the planner's side of each done in the console.
import { createHash } from 'node:crypto';
import { addUser, createTestOrg, sampleOrder, sampleVehicle } from '../../server/testing/day.js';
import * as planner from '../support/console.js';
import { expect, FILM, inSequence, test } from '../support/driver-test.js';

test.use({ permissions: ['geolocation', 'camera', 'microphone'] });

const sha256 = (bytes) => createHash('sha256').update(Buffer.from(bytes)).digest('hex');

test('Acceptance 3: Today shows the dispatched stops in sequence, with windows and ETAs', async ({
  app,
  server,
  browser,
}) => {
  const { admin, org } = await createTestOrg(server);
  const driver = await addUser(admin, 'driver', 'Sam Rivera');
  await admin.post('/vehicles', sampleVehicle({ driverId: driver.user.id }));
  const orders = [];
  for (const [index, fields] of inSequence(3).entries())
    orders.push(await admin.post('/orders', sampleOrder(Date.now(), index + 1, fields)));

  await app.signIn(server.url, driver);
  await expect(app.heading('No route dispatched yet')).toBeVisible();

  const desk = await planner.openConsole(browser, admin);
  await planner.optimizePlan(desk);
  await planner.dispatchPlan(desk);
  await desk.close();

  const clock = (instant) =>
    new Date(instant).toLocaleTimeString('en-GB', { timeZone: org.timezone, timeStyle: 'short' });
  await expect(app.rows()).toHaveText(
    orders.map(
      ({ address, windowStart, windowEnd }, index) =>
        new RegExp(`^${index + 1}.*${address}.*Pending${clock(windowStart)}–${clock(windowEnd)}ETA \\d\\d:\\d\\d`),
    ),
  );
  await expect(app.rows().nth(2)).toContainText(`ETA ${clock(orders[2].windowStart)}`);
  await expect(app.page.getByText('Van 1', { exact: true })).toBeVisible();
  await expect(app.heading('Next: stop 1')).toBeVisible();
});

test('Acceptance 4: a check-in at stop 2 is refused while stop 1 is checked in', async ({ app, startDay }) => {
  const day = await startDay();
  await app.openStop('Customer 1');
  await app.checkIn();
  await app.tap('Back');

  await app.openStop('Customer 2');
  await app.tap('Check in');

  await expect(app.notice('You are still checked in at stop 1')).toBeVisible();
  await app.tap('Open stop 1');
  await expect(app.heading('Stop 1')).toBeVisible();
  await expect.poll(async () => (await day.stopOnServer(0)).status).toBe('CheckedIn');
  expect((await day.stopOnServer(1)).status).toBe('Pending');
});

test('Acceptance 5: an out-of-sequence check-in asks once, and never again for that stop', async ({
  app,
  startDay,
}) => {
  const day = await startDay();
  await app.openStop('Customer 3');
  await app.tap('Check in');
  await expect(app.sheet('Out of sequence')).toContainText('Stop 1 is next on your route');
  await app.tap('Check in here');
  await expect(app.button('Complete')).toBeVisible();
  await expect.poll(async () => (await day.stopOnServer(2)).status).toBe('CheckedIn');

  // The hardest case: the stop is Pending again, after a restart.
  await day.admin.post(`/stops/${day.stops[2].id}/reopen`);
  await app.page.reload();
  await expect(app.notice('Reopened Customer 3')).toBeVisible();
  await app.openStop('Customer 3');
  await app.checkIn();
  await expect(app.sheet('Out of sequence')).toBeHidden();
});

test('Acceptance 6: scanning A1 and X9 shows A1 matched, X9 unexpected and A2 missing', async ({
  app,
  startDay,
  context,
}) => {
  const day = await startDay({ stops: [{ barcodes: ['A1', 'A2'] }, { barcodes: ['X9'] }] });
  // The camera's code and its barcode reader must come out of the offline copy.
  await app.keptForOffline();
  await context.setOffline(true);
  await app.openStop('Customer 1');
  await app.checkIn();

  await app.tap(/^Scan/);

  await expect(app.page.getByTestId('scan-result')).toHaveText([
    /^X9.Unexpected.*Belongs to stop 2, Customer 2/,
    /^A2.Missing/,
    /^A1.Matched/,
  ]);
  await app.tap('Done');
  await app.tap('Complete');
  await expect(app.sheet("Scans don't match")).toContainText('A2 was not scanned');
  await app.tap('Yes, handed over');
  await context.setOffline(false);
  await app.expectPending(0);
  const stop = await day.stopOnServer(0);
  expect(stop).toMatchObject({
    status: 'Completed',
    scanResult: { matched: ['A1'], unexpected: ['X9'], missing: ['A2'] },
  });
  expect(stop.scans).toHaveLength(2);
});

test('Acceptance 7: Complete without a required signature is blocked, and the Signature field is highlighted', async ({
  app,
  startDay,
  browser,
}) => {
  const day = await startDay();
  const desk = await planner.openConsole(browser, day.admin);
  await planner.setProofPolicy(desk, { signature: true });
  await Promise.all([app.page.waitForResponse('**/routes'), app.tap('Refresh')]);
  await app.openStop('Customer 1');
  await app.checkIn();

  await app.tap('Complete');

  const highlighted = app.button(/^Signature Required to complete/);
  await expect(highlighted).toBeInViewport();
  await expect(highlighted).toHaveCSS('background-color', 'rgb(251, 233, 235)');
  await expect(app.notice('This stop needs a signature first.')).toBeVisible();
  await expect.poll(async () => (await day.stopOnServer(0)).status).toBe('CheckedIn');

  await app.sign('Ada Lovelace');
  await expect(app.notice('This stop needs a signature first.')).toBeHidden();
  await app.tap('Complete');
  await app.expectPending(0);
  const panel = await planner.openStop(desk, 'Customer 1');
  await planner.expectDrawn(panel, 'Signature');
  await expect(panel).toContainText('Ada Lovelace');
  await desk.close();
});

/** The bytes of each proof file that waits on the phone. */
const filesOnPhone = (page) =>
  page.evaluate(async () => {
    const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await answer(indexedDB.open('route-manager-proofs'));
    const files = await answer(database.transaction('files').objectStore('files').getAll());
    database.close();
    return files.map(({ bytes }) => [...new Uint8Array(bytes)]);
  });

test('Acceptance 8: a stop completed offline with a photo and a voice note syncs, and the planner sees the proof', async ({
  app,
  startDay,
  browser,
  context,
  page,
}) => {
  const day = await startDay();
  await app.keptForOffline();
  await context.setOffline(true);
  await app.openStop('Customer 1');
  await app.checkIn();
  await app.tap(/^Add proof/);
  await app.tap(/^Photos/);
  await app.tap('Take photo');
  await app.tap('Use photo');
  await app.tap(/^Voice note/);
  await expect(page.getByRole('timer')).toHaveText(/0:0[1-9]/);
  await app.tap('Stop and save');
  await app.tap(/Tap to play/);
  await expect(app.button(/Playing/)).toBeVisible();
  await expect(app.button(/Tap to play/)).toBeVisible();
  await expect(page.getByText("wouldn't play")).toBeHidden();
  await app.tap('Done');
  await app.tap('Complete');
  await expect(app.button('Check out')).toBeVisible();

  await page.reload();
  await expect(app.notice('Offline · 4 waiting to send')).toBeVisible();
  await expect(app.row('Customer 1')).toContainText('Completed');
  await app.expectPending(4);
  const captured = (await filesOnPhone(page)).map(sha256);
  expect((await day.stopOnServer(0)).status).toBe('Pending');

  await context.setOffline(false);

  await app.expectPending(0);
  const { status, proofs } = await day.stopOnServer(0);
  expect({ status, kinds: proofs.map(({ kind }) => kind) }).toEqual({ status: 'Completed', kinds: ['photo', 'voice'] });
  const stored = await Promise.all(proofs.map(({ id }) => day.admin.get(`/proofs/${id}/file`)));
  expect(stored.map(sha256).sort()).toEqual(captured.sort());

  const desk = await planner.openConsole(browser, day.admin);
  const panel = await planner.openStop(desk, 'Customer 1');
  expect(await planner.expectDrawn(panel, 'Photo')).toEqual({ width: FILM.width, height: FILM.height });
  await planner.expectPlays(panel);
  await desk.close();
});

test('Acceptance 11: the custom button replaces Status, and opens its link with the stop id', async ({
  app,
  startDay,
  browser,
  context,
  server,
}) => {
  const day = await startDay();
  await app.openStop('Customer 1');
  await app.tap('Status');
  await expect(app.sheet('Status')).toContainText('Pending');
  await app.tap('Close');

  const desk = await planner.openConsole(browser, day.admin);
  await planner.setCustomButton(desk, { label: 'Report damage', urlTemplate: `${server.url}/health?stop={stopId}` });
  await desk.close();
  await app.tap('Back');
  await app.tab('Today').click();
  await app.tap('Refresh');
  await app.tap('Open stop');

  await expect(app.button('Report damage')).toBeVisible();
  await expect(app.button('Status')).toBeHidden();
  const [opened] = await Promise.all([context.waitForEvent('page'), app.tap('Report damage')]);
  await expect(opened).toHaveURL(`${server.url}/health?stop=${day.stops[0].id}`);
  await opened.close();

  await app.checkIn();
  await expect(app.button('Reschedule')).toBeVisible();
});
