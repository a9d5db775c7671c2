// What a round needs beyond plain deliveries, worked with no signal and then synced.
import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, toIso } from '@route-manager/core/time';
import { DEPOT, dispatchedDay, optimize, sampleOrder } from '../../server/testing/day.js';
import { expect, test } from '../support/driver-test.js';

const catchLinks = (page) => page.evaluate(() => void (window.open = (url) => (window.opened = url)));
const lastLink = (page) => page.evaluate(() => window.opened);

async function typeCodes(page, codes) {
  for (const code of codes) {
    await page.getByRole('textbox', { name: 'Type a code' }).fill(code);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('textbox', { name: 'Type a code' })).toHaveValue('');
  }
}

test('Four flats are loaded, called and handed over together, far from the door and with one item missing', async ({
  app,
  page,
  context,
  startDay,
}) => {
  const flat = (barcodes) => ({ lat: DEPOT.lat + 0.005, customerPhone: '+1 718 555 0101', barcodes });
  const day = await startDay({
    stops: [flat(['00340123450000000017']), flat(['P2B', 'P2C']), flat([]), flat([]), {}],
    settings: { proofPolicy: { signature: true, photo: false }, contact: { phone: '020 7946 0018', email: null } },
  });
  await expect(app.row('R-1')).toBeVisible();
  await app.keptForOffline();
  await context.setOffline(true);
  await catchLinks(page);

  await app.tap(/^Load check/);
  await typeCodes(page, ['p2b']);
  await expect(page.getByText('Stop 2', { exact: true })).toBeVisible();
  await app.tap('Done');
  await expect(app.button(/^Load check 3 missing/)).toBeVisible();
  await app.tap('Call office');
  expect(await lastLink(page)).toBe('tel:02079460018');

  await app.tap('Open stop');
  await app.tap('Call');
  expect(await lastLink(page)).toBe('tel:+17185550101');
  await app.checkIn();
  await expect(app.notice('You are 560 m from this door.')).toBeVisible();
  await expect(app.button(/^3 more at this door/)).toBeInViewport({ ratio: 0.98 });
  await app.tap(/^3 more at this door/);
  await app.tap('Hand over together');
  await app.sign('Ana at reception');
  await app.tap(/^Scan/);
  await typeCodes(page, [']C100340123450000000017', 'P2B', 'P2X']);
  await app.tap('Take back P2X');
  await app.tap('Done');
  await app.tap(/^Handover/);
  await page.getByRole('radio', { name: 'Reception' }).click();
  await app.tap('Front desk');
  await app.tap('Save');
  await app.tap('Complete 4 orders');
  await app.tap('No, 1 missing');
  await expect(app.notice('Recorded 560 m from the door.')).toBeVisible();
  await page.reload();
  await app.tap('Check out');
  await expect(app.heading('Stop 5')).toBeVisible();

  await context.setOffline(false);
  await app.tap('Back');
  await app.expectPending(0);
  for (const [index, missing] of [[], ['P2C'], [], []].entries()) {
    expect(await day.stopOnServer(index)).toMatchObject({
      status: 'Completed',
      checkOutAssumed: false,
      handover: { to: 'reception', detail: 'Front desk' },
      missing,
      distanceM: 556,
      scanResult: { missing, unexpected: [] },
      proofs: [{ signerName: 'Ana at reception' }],
    });
  }
});

test(
  "Later, Navigate and a break reach the office, and tomorrow's route stays a preview",
  { tag: '@long' },
  async ({ app, page, context, server }) => {
    const now = Date.now();
    const soon = { windowStart: toIso(now - HOUR), windowEnd: toIso(now + 8 * MINUTE) };
    const day = await dispatchedDay(server, { stops: [soon, {}, {}] });
    const { admin, driver, date } = day;
    await admin.post('/orders', sampleOrder(now + DAY, 9));
    const tomorrow = await admin.post('/plans', { date: toIso(Date.parse(date) + DAY).slice(0, 10) });
    await optimize(admin, tomorrow.id, { timeLimitSec: 1 });
    await admin.post(`/plans/${tomorrow.id}/dispatch`);
    await app.signIn(server.url, driver);
    await expect(app.heading('Next: stop 1')).toBeVisible();
    await context.setOffline(true);
    await catchLinks(page);

    await app.tap(/Van 1 · 1 stop/);
    await expect(app.notice('Preview of your route')).toBeVisible();
    await app.tap('Open stop');
    await expect(app.button('Status')).toBeVisible();
    await expect(app.button('Later')).toBeHidden();
    await app.tap('Check in');
    await expect(app.sheet("Not today's route")).toBeVisible();
    for (const name of ['Cancel', 'Back', 'Back to today', 'Open stop', 'Later']) await app.tap(name);
    await expect(page.getByText(/^Stop 1 is now last. At .+ it will miss its window/)).toBeVisible();
    await expect(app.rows().last()).toContainText('Later');

    await app.tap('Find a stop');
    await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('r-3');
    await expect(app.rows()).toHaveCount(1);
    await app.row('Customer 3').click();
    await app.tap('Navigate');
    await app.tap('Back');
    await app.tab('Today').click();
    await expect(app.heading(/^Heading for stop/)).toBeVisible();
    await app.tap(/^Take a break/);
    await app.tap('30 min');
    await expect(app.notice('On a break until')).toBeVisible();

    await context.setOffline(false);
    await app.expectPending(0);
    const idOf = (reference) => day.stops.find(({ order }) => order.reference === reference).id;
    expect((await driver.get(`/routes?date=${date}`)).routes[0].said).toMatchObject({
      heading: { stopId: idOf('R-3') },
      putOff: [idOf('R-1')],
      breaks: [{ minutes: 30, endedAt: null }],
    });
  },
);

test(
  'Parcels are collected from another van, and changes, a lost recording and a mistake are all told',
  { tag: '@long' },
  async ({ app, page, context, server }) => {
    await context.grantPermissions(['microphone']);
    const farOff = (n) => ({ lat: DEPOT.lat + 0.1 + 0.002 * (n % 4), lng: DEPOT.lng + 0.003 * Math.floor(n / 4) });
    const day = await dispatchedDay(server, {
      stops: Array.from({ length: 12 }, (_, n) => farOff(n)),
      vans: 2,
      settings: { contact: { phone: '020 7946 0018', email: null } },
    });
    const { admin, driver, drivers, plan, routes } = day;
    await admin.patch(`/vehicles/${routes[0].vehicleId}`, { capacity: 100 });
    await drivers[1].post(`/routes/${routes[1].id}/events`, {
      id: randomUUID(),
      type: 'heading',
      stopId: routes[1].stops[0].id,
      at: toIso(Date.now()),
    });
    await admin.post(`/plans/${plan.id}/hand-over`, { vehicleId: routes[1].vehicleId });
    await app.signIn(server.url, driver);
    await expect(page.getByText('From Van 2', { exact: true })).toBeVisible();
    await app.keptForOffline();
    await context.setOffline(true);
    await app.tap('Collected');
    await app.tab('Stops').click();
    await app.tap('Route map');
    await expect(page.getByText(/^Depot · 11/)).toBeInViewport({ ratio: 1 });
    await app.tap('Back');
    await context.setOffline(false);
    await app.expectPending(0);
    const [{ said, stops }] = (await driver.get(`/routes?date=${day.date}`)).routes;
    expect(said.collected).toHaveLength(1);

    await app.tab('Today').click();
    for (const { order } of stops.slice(-6)) await admin.delete(`/orders/${order.id}`);
    await expect(app.notice('and 4 more')).toBeVisible();
    await app.tap(/^Route updated/);
    for (const { order } of stops.slice(-6)) await expect(app.sheet('Notices')).toContainText(order.address);
    for (const name of ['Got it', 'Open stop', 'Check in', /^Add proof/, /^Voice note/]) await app.tap(name);
    await expect(app.notice('Recording')).toBeVisible();
    await context.setOffline(true);
    await page.reload();
    await expect(app.notice('That voice note was not saved.')).toBeVisible();
    for (const name of ['Dismiss', 'Open stop']) await app.tap(name);
    await app.reschedule('Checked in by mistake');
    await app.tab('Today').click();
    await expect(app.notice('Still owed').getByRole('button', { name: 'Call office' })).toBeVisible();

    await context.setOffline(false);
    for (const name of ['Check out', 'Check in', 'Back']) await app.tap(name);
    await expect.poll(async () => (await admin.get(`/stops/${stops[1].id}`)).status).toBe('CheckedIn');
    await admin.delete(`/orders/${stops[1].order.id}`);
    await expect(app.notice('Your dispatcher has cancelled this order. You are checked in at')).toBeVisible();
    await app.tab('Settings').click();
    await expect(app.notice('Your dispatcher has cancelled this order.')).toBeVisible();
  },
);

test('A van that is off the road says who is coming for its parcels, and never that it has finished', async ({
  app,
  page,
  server,
}) => {
  const { admin, drivers, plan, routes } = await dispatchedDay(server, { stops: 4, vans: 2 });
  const [taker, broken] = routes;
  await admin.patch(`/vehicles/${taker.vehicleId}`, { capacity: 100 });
  await app.signIn(server.url, drivers[1]);
  await expect(page.getByText(/^(Leave at|Time to leave)/)).toBeVisible();
  await catchLinks(page);
  await app.tap('Navigate');
  await expect(page.getByText(/^(Leave at|Time to leave)/)).toBeHidden();
  await app.expectPending(0);
  await app.tab('Today').click();

  await admin.post(`/plans/${plan.id}/hand-over`, { vehicleId: broken.vehicleId });

  await expect(app.heading(/^Coming to collect \d orders? from you/)).toBeVisible();
  await expect(page.getByText('Van 2 is off the road')).toBeVisible();
  for (const { order } of broken.stops)
    await expect(page.getByText(new RegExp(`^Stop \\d · ${order.customerName} · `))).toBeVisible();
  await expect(page.getByText('Route finished')).toBeHidden();
});

test('A double tap on Discard, Save signature, Remove, Done or the shutter goes no further than one tap', async ({
  app,
  page,
  context,
  startDay,
}) => {
  await context.grantPermissions(['camera']);
  const day = await startDay({ settings: { proofPolicy: { signature: true, photo: false } } });
  const delays = [60, 150, 300];

  /** The second tap goes where the first went, and the page's clock stands still but for the delay between them. */
  async function doubleTap(name, landmark) {
    await app.button(name).click({ trial: true });
    const { x, y, width, height } = await app.button(name).boundingBox();
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    delays.push(delays.shift());
    await page.clock.runFor(delays[0]);
    await expect(landmark).toBeVisible();
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.clock.resume();
    await app.button('Back').click({ trial: true });
    await expect(landmark).toBeVisible();
  }

  await app.tap('Open stop');
  await app.checkIn();
  await page.clock.install();
  const stillHere = app.button('Complete');
  await app.tap(/^Signature/);
  await app.tap('Use "Customer 1"');
  await app.drawSignature();
  await doubleTap('Save signature', stillHere);
  await app.tap('Reschedule');
  await page.getByRole('textbox').fill('Gate locked');
  await app.tap('Close');
  await doubleTap('Discard', stillHere);
  await app.tap(/^Scan/);
  await doubleTap('Done', stillHere);
  await app.tap(/^Add proof/);
  await app.tap(/^Photos/);
  await doubleTap('Take photo', app.button('Retake'));
  await app.tap('Use photo');
  await app.tap('Remove photo 1');
  await doubleTap('Remove', app.button('Done'));
  await doubleTap('Back', stillHere);

  expect((await day.stopOnServer(0)).status).toBe('CheckedIn');
});
