import { DAY, HOUR, MINUTE } from '@route-manager/core/time';
import { describe, expect, it } from 'vitest';
import { optimize } from '../testing/day.js';
import { startServer } from '../testing/server.js';
import { createTracking } from './index.js';
import { along, trackedDay, useServer } from './testing/day.js';

const t = useServer();
const iso = (ms) => t.server.clock.iso(ms);

describe('a link', () => {
  it('is 32 characters of its own, kept through a replan and a second dispatch', async () => {
    const { admin, planId, stops } = await trackedDay(t, 3);
    const links = () => Promise.all(stops.map(async ({ id }) => (await admin.get(`/stops/${id}`)).trackingUrl));
    const before = await links();
    expect(new Set(before).size).toBe(3);
    expect(before[0]).toMatch(/\/t\/[A-Za-z0-9]{32}$/);
    await optimize(admin, planId, { timeLimitSec: 1 });
    await admin.post(`/plans/${planId}/dispatch`);
    expect(await links()).toEqual(before);
  });

  it('expires 24 hours after its current window, with no data', async () => {
    const { admin, stops, status, pathOf } = await trackedDay(t, [{ windowEnd: iso(HOUR) }]);
    const [stop] = stops;
    t.server.clock.advance(DAY + HOUR - 1);
    expect(await status(stop)).toBe(200);
    t.server.clock.advance(1);
    for (const path of [await pathOf(stop), `${await pathOf(stop)}/stream`]) {
      const reply = await t.server.guest.send('GET', path);
      expect([reply.status, reply.body]).toEqual([410, { error: { code: 'link_expired', message: 'Link expired.' } }]);
    }
    await admin.patch(`/orders/${stop.orderId}`, { windowEnd: iso(HOUR) });
    expect(await status(stop)).toBe(200);
  });

  it('stops at once when links are switched off, open pages too, and works again when they are on', async () => {
    const { admin, stops, status, watch } = await trackedDay(t, 1);
    const page = await watch(stops[0]);
    await admin.patch('/org', { trackingLinks: false });
    await page.ended;
    expect(await status(stops[0])).toBe(410);
    expect((await admin.get(`/stops/${stops[0].id}`)).trackingUrl).toBeNull();
    await admin.patch('/org', { trackingLinks: true });
    expect(await status(stops[0])).toBe(200);
  });

  it("ends when its order's email address is corrected: earlier attempts', open pages' and other processes' too", async () => {
    const { admin, planId, van, stops, plan, pathOf, status, watch } = await trackedDay(t, 2);
    const { orderId } = stops[0];
    await van.reschedule(stops[0]);
    await admin.patch(`/orders/${orderId}`, { windowEnd: iso(5 * HOUR) });
    await admin.post(`/plans/${planId}/insert`, { orderId });
    const second = (await plan()).routes[0].stops.find((stop) => stop.orderId === orderId && stop.id !== stops[0].id);
    const pages = [await watch(stops[0]), await watch(second)];
    const peer = createTracking(t.server.services);
    const remembered = await peer.findLink((await pathOf(second)).split('/').at(-1));
    await peer.read(remembered);

    await admin.patch(`/orders/${orderId}`, { customerEmail: 'right@example.com' });
    await Promise.all(pages.map(({ ended }) => ended));
    expect(await Promise.all([stops[0], second, stops[1]].map(status))).toEqual([410, 410, 200]);
    await expect(peer.read(remembered)).rejects.toThrow('Link expired');

    const { trackingUrl } = await admin.get(`/stops/${second.id}`);
    await t.server.services.mail.drain();
    expect(t.mailer.messages.find(({ to }) => to === 'right@example.com').text).toContain(trackingUrl);
    expect((await t.server.guest.get(`/track/${trackingUrl.split('/').at(-1)}`)).reference).toBe('R-1');
    await admin.patch(`/orders/${orderId}`, { customerEmail: stops[0].order.customerEmail });
    expect(await status(second)).toBe(410);
  });

  it('ends with a corrected email address also at the door, after the delivery and after a cancel', async () => {
    const { admin, van, stops, status } = await trackedDay(t, 3);
    await van.deliver(stops[0]);
    await van.checkIn(stops[1]);
    await admin.delete(`/orders/${stops[2].orderId}`);
    for (const stop of stops) {
      const edit = (fields) =>
        admin.send('PATCH', `/orders/${stop.orderId}`, { customerEmail: 'a@b.example', ...fields });
      expect([(await edit({ load: 2 })).status, await status(stop)]).toEqual([409, 200]);
      expect([(await edit()).status, await status(stop)]).toEqual([200, 410]);
    }
  });

  it('is neither cached nor indexed', async () => {
    const { stops, pathOf, watch } = await trackedDay(t, 1);
    const polled = Object.fromEntries((await t.server.guest.send('GET', await pathOf(stops[0]))).headers);
    const { headers } = (await watch(stops[0])).response;
    const expected = {
      'cache-control': expect.stringContaining('no-store'),
      'x-robots-tag': 'noindex',
      'referrer-policy': 'no-referrer',
    };
    expect([polled, headers]).toMatchObject([expected, expected]);
  });

  it('keeps working for an address that is refused for guessing', async () => {
    const server = await startServer({ inMemory: true });
    const { stops, status, watch } = await trackedDay({ server }, 2);
    const guess = (n, end = '') => server.guest.send('GET', `/track/${String(n).padStart(32, 'x')}${end}`);
    expect((await guess(0, '/stream')).status).toBe(404);
    expect((await server.guest.send('GET', '/track/short%00')).status).toBe(404);
    for (let n = 0; n < 28; n++) expect((await guess(n)).status).toBe(404);
    const refused = await guess(99);
    expect([refused.status, refused.headers.has('retry-after')]).toEqual([429, true]);
    expect(await status(stops[0])).toBe(200);
    expect((await (await watch(stops[1])).until()).state).toBe('scheduled');
  });
});

describe('an open page', () => {
  it('is sent its view at once, and again on each change through to Delivered', async () => {
    const { van, stops, view, watch } = await trackedDay(t, 2);
    const page = await watch(stops[1]);
    expect(await page.until()).toEqual(await view(stops[1]));
    const steps = [
      ['on_the_way', () => van.moveTo(along(0))],
      ['next', () => van.checkIn(stops[0])],
      ['arrived', () => van.complete(stops[0]).then(() => van.checkIn(stops[1]))],
      ['delivered', () => van.complete(stops[1])],
    ];
    for (const [state, step] of steps) {
      await step();
      await page.until((sent) => sent.state === state);
    }
    expect(page.events.at(-1)).toEqual(await view(stops[1]));
  });

  it('loses the van when the fix goes stale, with nothing but time passing', async () => {
    const { van, stops, watch } = await trackedDay(t, 1);
    await van.moveTo(along(0));
    const page = await watch(stops[0]);
    await page.until(({ driverPos }) => driverPos);
    t.server.clock.advance(6 * MINUTE);
    const view = await page.until(({ stale }) => stale);
    expect([view.driverPos, view.etaAt > iso()]).toEqual([null, true]);
  });

  it('follows its stop to another van', async () => {
    const { phones, stops, move, watch } = await trackedDay(t, 2, 1);
    const page = await watch(stops[1]);
    await move(stops[1], phones[1].routeId, 1);
    await page.until(({ stopsAway }) => stopsAway === 0);
    await phones[1].moveTo(along(0));
    expect((await page.until(({ state }) => state === 'next')).driverPos).toMatchObject(along(0));
  });
});
