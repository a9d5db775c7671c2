import { DAY, HOUR, MINUTE } from '@route-manager/core/time';
import { DEPOT } from '../../server/testing/day.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { A_RANGE, between, headline, trackedDay, vanPin } from './customer.js';

test.use({ viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' });

async function expectState(page, heading, ...texts) {
  await expect(headline(page)).toContainText(heading);
  for (const text of texts) await expect(page.getByText(text, { exact: true })).toBeVisible();
  await expectAccessible(page);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
}

test('one open page follows a delivery through every state, each accessible at 320 px', async ({ server, page }) => {
  const name = 'Rindfleischetikettierungsüberwachungsgesellschaft <b>& Sons</b>';
  const settings = { contact: { phone: '+377 93 15 12 34', email: 'deliveries-and-collections@harbour.example' } };
  const day = await trackedDay(server, { name, settings, stops: Array(3).fill({ serviceMin: 15 }) });
  const { admin, van, route, stops, links } = day;
  const [first, second, third] = stops;
  await page.goto(links[2]);
  await expectState(page, 'Scheduled', name, '2 stops before yours', 'Promised window', third.order.reference);
  await expect(page.getByRole('link', { name: settings.contact.phone })).toHaveAttribute('href', 'tel:+37793151234');

  await van.isAt(DEPOT);
  await expectState(page, 'On the way', 'Live', 'Last heard from the driver just now');
  await expect(headline(page)).toHaveText(A_RANGE);

  await van.pause(true);
  await expectState(page, 'On the way', 'Live location is paused');
  await van.pause(false);
  server.clock.advance(6 * MINUTE);
  await expectState(page, 'On the way', "Driver's location is out of date");

  await van.deliver(first);
  await van.isAt(second.order);
  await van.checkIn(second);
  await expect(vanPin(page)).toBeVisible();
  await expectState(page, "You're planned next", 'At the stop before yours', 'Approximate location');
  await admin.patch(`/orders/${third.orderId}`, { windowEnd: server.clock.iso(MINUTE) });
  await expectState(page, "You're planned next", 'Running late');

  await van.complete(second);
  await van.checkOut(second);
  await van.say(route, 'heading', { stopId: third.id });
  await van.isAt(between(second.order, third.order, 0.6));
  await expectState(page, /You're next\s*\d min/, 'Driving to you now');
  await expect(page.getByText('Approximate location')).toBeHidden();

  await van.checkIn(third);
  await expectState(page, 'Your driver is here');

  server.clock.advance(6 * MINUTE);
  await expectState(page, 'Your driver arrived');

  await van.complete(third, { handover: { to: 'neighbour', detail: '<i>Number 12</i>' } });
  await expectState(page, 'Delivered', 'Left with a neighbour', '<i>Number 12</i>');
  await expect(vanPin(page)).toBeHidden();
  await expect(page.getByRole('status')).toHaveText(/^Delivered\. Today at/);
});

test('a delivery that is rescheduled, cancelled or unknown says what to do next, in large text', async ({
  server,
  page,
}) => {
  const { admin, van, stops, links } = await trackedDay(server, { stops: 2 });
  const browserSettings = await page.context().newCDPSession(page);
  await browserSettings.send('Page.enable');
  await browserSettings.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.goto(`${links[0]}).`);
  await expectState(page, 'Scheduled', 'Your door');
  await expect(page.getByRole('list', { name: 'Progress' })).toHaveCSS('font-size', '26px');

  await van.checkIn(stops[0]);
  await van.reschedule(stops[0], { note: 'Private note' });
  await expectState(page, 'Rescheduled', 'Nobody answered the door', 'Harbour Couriers will set a new date.');
  const tomorrow = { windowStart: server.clock.iso(DAY), windowEnd: server.clock.iso(DAY + HOUR) };
  await admin.patch(`/orders/${stops[0].orderId}`, tomorrow);
  await expectState(page, 'Now coming tomorrow');

  await page.goto(`${links[1]}/`);
  await admin.delete(`/orders/${stops[1].orderId}`);
  await expectState(page, 'Cancelled', 'Please contact Harbour Couriers.');

  await page.goto(links[1].slice(0, -3));
  await expectState(page, 'Link not found', 'Check the link');
});
