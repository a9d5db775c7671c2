import { expect, test } from '../support/driver-test.js';

test('A plain delivery takes three taps in one spot, and a double tap takes only one step', async ({
  app,
  page,
  startDay,
}) => {
  const day = await startDay();
  await app.tap('Open stop');
  const spot = await app.button('Check in').boundingBox();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);

  for (const [step, next] of [
    ['Check in', 'Complete'],
    ['Complete', 'Check out'],
    ['Check out', 'Check in'],
  ]) {
    await page.clock.runFor(500);
    await expect(app.button(step)).toBeEnabled();
    await page.touchscreen.tap(spot.x + 100, spot.y + 30);
    await expect(app.button(next)).toBeDisabled();
    expect(await app.button(next).boundingBox()).toEqual(spot);
    await page.clock.runFor(300);
    await page.touchscreen.tap(spot.x + 100, spot.y + 30);
  }
  await page.clock.resume();

  await expect(app.heading('Stop 2')).toBeVisible();
  await app.tap('Back');
  await expect(app.row('Customer 2')).toHaveAttribute('aria-current', 'step');
  await app.expectPending(0);
  expect((await day.stopOnServer(0)).events.map(({ type }) => type)).toEqual(['checkin', 'outcome', 'checkout']);
  expect((await day.stopOnServer(1)).status).toBe('Pending');
});

test('A signature needs a real stroke and a name, and what was entered is not lost without a question', async ({
  app,
  page,
  startDay,
}) => {
  const day = await startDay();
  await app.tap('Open stop');
  await app.checkIn();
  await app.tap(/^Add proof/);
  await app.tap(/^Signature/);

  await page.getByRole('img', { name: 'Signature pad' }).click();
  await app.tap('Save signature');
  await expect(app.notice('Ask them to sign in the box.')).toBeVisible();
  await app.drawSignature();
  await app.tap('Save signature');
  await expect(app.notice("Enter the signer's name.")).toBeVisible();
  await app.tap('Use "Customer 1"');
  await app.tap('Clear');
  await app.tap('Save signature');
  await expect(app.notice('Ask them to sign in the box.')).toBeVisible();

  await app.drawSignature();
  await page.goBack();
  await app.tap('Keep it');
  await app.tap('Save signature');
  await app.tap('Remove signature');
  await app.tap('Remove');
  await expect(app.button(/^Signature Optional/)).toBeVisible();
  await app.tap('Done');

  await app.tap('Reschedule');
  const sheet = app.sheet('Why reschedule?');
  await sheet.getByRole('textbox').fill('Gate <b>locked</b>');
  await sheet.getByRole('button', { name: 'Reschedule' }).click();
  await expect(app.notice('Choose a reason.')).toBeVisible();
  await app.tap('Close');
  await app.tap('Keep it');
  await sheet.getByRole('radio', { name: 'No access' }).click();
  await sheet.getByRole('button', { name: 'Reschedule' }).click();

  await expect(app.row('Customer 1')).toContainText('Rescheduled');
  await app.expectPending(0);
  expect(await day.stopOnServer(0)).toMatchObject({
    rescheduleReason: 'no_access',
    rescheduleNote: 'Gate <b>locked</b>',
    proofs: [],
  });
});

test("The planner's changes reach an open stop: a new address, a removal, and a cancellation at the door", async ({
  app,
  page,
  context,
  startDay,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { admin, orders } = await startDay();
  await app.openStop('Customer 2');
  await admin.patch(`/orders/${orders[1].id}`, { address: '9 Quay (rear)', lat: 43.741, lng: 7.42 });
  await expect(app.notice('New address for Customer 2 (9 Quay (rear))')).toHaveCount(1);

  await page.evaluate(() => void (window.open = (url) => (window.opened = url)));
  await app.tap('Navigate');
  expect(await page.evaluate(() => window.opened)).toBe(
    'google.navigation:q=43.741,7.42&mode=d&title=9%20Quay%20(rear)',
  );
  await app.tap('Copy address');
  await expect(page.getByText('Address copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('9 Quay (rear)');

  await admin.delete(`/orders/${orders[1].id}`);
  await expect(page.getByText('Your dispatcher took that stop off your route.')).toBeVisible();
  await expect(app.rows()).toHaveCount(2);

  await app.openStop('Customer 1');
  await app.checkIn();
  await admin.delete(`/orders/${orders[0].id}`);
  await expect(app.notice('Your dispatcher has cancelled this order.')).toBeVisible();
});

test('A long route scrolls to its end on Today, and going back from a stop returns to the same place', async ({
  app,
  page,
  startDay,
}) => {
  await startDay({ stops: 30 });
  await app.row('Customer 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(app.row('Customer 30')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await app.row('Customer 30').click();
  await expect(app.heading('Stop 30')).toBeVisible();

  await page.goBack();

  await expect(app.row('Customer 30')).toBeInViewport();
});

test.describe('With the microphone allowed', () => {
  test.use({ permissions: ['geolocation', 'microphone'] });

  test('leaving the screen in the middle of a recording switches the microphone off', async ({
    app,
    page,
    startDay,
  }) => {
    await page.addInitScript(() => {
      const { start } = MediaRecorder.prototype;
      MediaRecorder.prototype.start = function watched() {
        window.microphone = this.stream;
        return start.call(this);
      };
    });
    await startDay();
    await app.tap('Open stop');
    await app.checkIn();
    await app.tap(/^Add proof/);
    await app.tap(/^Voice note/);
    await expect(app.notice('Recording')).toBeVisible();
    expect(await page.evaluate(() => window.microphone.active)).toBe(true);

    await page.goBack();

    await expect.poll(() => page.evaluate(() => window.microphone.active)).toBe(false);
  });
});

test.describe('With location, the camera and the microphone all refused', () => {
  test.use({ permissions: [] });

  test('the app says what is off, takes typed codes, and still delivers', async ({ app, page, startDay }) => {
    const day = await startDay({ stops: [{ barcodes: ['012345678905', 'B2', 'B2'] }] });
    await expect(app.notice('tracking and ETA are off')).toBeVisible();
    await app.tap('Open stop');
    await app.checkIn();

    await app.tap(/^Scan/);
    await expect(app.notice('The camera is not allowed. You can type the codes instead.')).toBeVisible();
    for (const [index, code] of ['0012345678905', 'B2', 'B2'].entries()) {
      await page.getByRole('textbox', { name: 'Type a code' }).fill(code);
      await page.keyboard.press('Enter');
      await expect(app.heading(`${index + 1} of 3 matched`)).toBeVisible();
    }
    await app.tap('Done');

    await app.tap(/^Add proof/);
    await expect(app.notice('Voice notes are hidden because the microphone is not allowed.')).toBeVisible();
    await expect(app.button(/^Voice note/)).toBeHidden();
    await app.tap('Done');
    await app.tap('Complete');
    await app.expectPending(0);
    expect(await day.stopOnServer(0)).toMatchObject({
      status: 'Completed',
      scanResult: { missing: [], unexpected: [] },
    });
  });
});
