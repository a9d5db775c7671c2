// The driver's app and the customer's page in WebKit, the engine of every browser on an iPhone.
import { MINUTE } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { DEPOT, dispatchedDay } from '../../server/testing/day.js';
import { startServer } from '../../server/testing/server.js';
import { between, trackedDay } from '../tracking/customer.js';
import { openWebKit } from './webkit.js';

test('in WebKit, a route is delivered with proof, half of it after a reload with no server', async () => {
  const server = await startServer({ at: undefined });
  const settings = { proofPolicy: { signature: true, photo: true } };
  const { admin, driver, stops } = await dispatchedDay(server, { stops: 2, settings });
  const app = await openWebKit();

  async function deliver({ order }) {
    for (const name of [/^Stops/, new RegExp(order.customerName), 'Check in', /^Scan/]) await app.tap(name);
    await app.fill(/code/i, `${order.barcodes[0]}\uE007`);
    for (const name of ['Done', /^Signature/]) await app.tap(name);
    await app.fill("Signer's name", order.customerName);
    await app.draw('Signature pad', [
      [-90, 20],
      [-40, -30],
      [0, 30],
      [80, -10],
    ]);
    for (const name of ['Save signature', /^Photo/, 'Take photo', 'Use photo', 'Complete', 'Check out'])
      await app.tap(name);
  }

  await app.goto(`${server.url}/driver/`);
  // WebDriver can't answer the browser's own question about location.
  await app.evaluate(() => {
    const coords = { latitude: 43.73, longitude: 7.41, accuracy: 10 };
    const locate = (report) => setTimeout(() => report({ coords }));
    Object.assign(navigator.geolocation, { getCurrentPosition: locate, watchPosition: locate });
  });
  await app.fill('Email', driver.email);
  await app.fill('Password', driver.password);
  await app.tap('Sign in');
  await app.tap('Continue');
  await deliver(stops[0]);
  await app.shows(stops[1].order.address);
  await expect.poll(() => app.evaluate(() => Boolean(navigator.serviceWorker.controller))).toBe(true);

  await server.restart(async () => {
    await app.reload();
    await deliver(stops[1]);
  });
  for (const { id, order } of stops) {
    const recorded = async () => {
      const { status, checkOutAt, scans, proofs } = await admin.get(`/stops/${id}`);
      return [status, Boolean(checkOutAt), scans.map(({ code }) => code), proofs.map(({ kind }) => kind)];
    };
    await expect.poll(recorded).toEqual(['Completed', true, order.barcodes, ['signature', 'photo']]);
  }
});

test("in WebKit, the customer's page shows each state", async () => {
  const server = await startServer();
  const { admin, van, route, stops, links } = await trackedDay(server, { stops: Array(5).fill({ serviceMin: 15 }) });
  const [first, second, third, missed, cancelled] = stops;
  const page = await openWebKit();
  async function shows(words) {
    await page.shows(words);
    expect(await page.evaluate(() => document.documentElement.scrollWidth > innerWidth)).toBe(false);
  }

  await page.goto(links[2]);
  await shows(/Scheduled/);
  await van.isAt(DEPOT);
  await shows(/Last heard from the driver just now/);
  await van.pause(true);
  await shows(/Live location is paused/);
  await van.pause(false);
  server.clock.advance(6 * MINUTE);
  await van.deliver(first);
  await shows(/location is out of date/);
  await admin.patch(`/orders/${third.orderId}`, { windowEnd: server.clock.iso(MINUTE) });
  await van.isAt(first.order);
  await shows(/Running late/);

  await van.deliver(second);
  await van.say(route, 'heading', { stopId: third.id });
  server.clock.advance(MINUTE);
  await van.isAt(between(second.order, third.order));
  await shows(/You're next.*Driving to you now/s);
  await expect
    .poll(() => page.evaluate(() => Boolean(document.querySelector('[aria-label="Your driver"]'))))
    .toBe(true);
  await van.checkIn(third);
  await shows(/Your driver is here/);
  await van.complete(third, { handover: { to: 'reception' } });
  await shows(/Delivered.*Left at reception/s);

  await page.goto(links[3]);
  await van.checkIn(missed);
  await van.reschedule(missed);
  await shows(/Rescheduled/);
  await page.goto(links[4]);
  await admin.delete(`/orders/${cancelled.orderId}`);
  await shows(/Cancelled/);
  await admin.patch('/org', { trackingLinks: false });
  await page.reload();
  await shows(/Link expired/);
  await page.goto(links[4].slice(0, -3));
  await shows(/Link not found/);
});
