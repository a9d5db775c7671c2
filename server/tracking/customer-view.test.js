import { straightLineLeg } from '@route-manager/core/geo';
import { DAY, HOUR, MINUTE, SECOND } from '@route-manager/core/time';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTracking } from './index.js';
import { along, trackedDay, useServer } from './testing/day.js';

const t = useServer();
const iso = (ms) => t.server.clock.iso(ms);
const advance = (ms) => t.server.clock.advance(ms);
const LEG = straightLineLeg(along(0), along(1)).seconds * SECOND;
const SERVICE = 5 * MINUTE;
const widthOf = ({ etaRange }) => Date.parse(etaRange.to) - Date.parse(etaRange.from);

describe("a customer's view", () => {
  it('goes from scheduled to delivered as the van works its way there', async () => {
    const { van, stops, view } = await trackedDay(t, 3);
    const mine = stops[2];
    const scheduled = await view(mine);
    expect(scheduled).toMatchObject({
      state: 'scheduled',
      etaAt: iso(3 * LEG + 2 * SERVICE),
      stopsAway: 2,
      stale: false,
    });

    await van.moveTo(along(0));
    expect(await view(mine)).toMatchObject({ state: 'on_the_way', stopsAway: 2, driverPos: null, lastHeardAt: iso() });
    await van.deliver(stops[0]);
    await van.checkIn(stops[1]);
    expect(await view(mine)).toMatchObject({ state: 'next', stopsAway: 1, etaAt: iso(SERVICE + LEG) });
    await van.complete(stops[1]);
    const next = await view(mine);
    expect(next).toMatchObject({ state: 'next', stopsAway: 0, etaAt: iso(LEG) });
    expect(widthOf(next)).toBeLessThan(widthOf(scheduled));

    await van.checkIn(mine);
    expect(await view(mine)).toMatchObject({ state: 'arrived', etaRange: null, late: false });
    advance(MINUTE);
    await van.complete(mine);
    const closed = { state: 'delivered', closedAt: iso(), etaAt: null, driverPos: null, lastHeardAt: null };
    expect(await view(mine)).toMatchObject(closed);
  });

  it('names nobody, and holds no note, id or other stop', async () => {
    const { van, stops, view } = await trackedDay(t, [{}, { notes: 'Dog bites' }]);
    await van.moveTo(along(0));
    await van.checkIn(stops[0]);
    const texts = [JSON.stringify(await view(stops[1]))];
    await van.reschedule(stops[1], { reason: 'refused', note: 'Rude' });
    texts.push(JSON.stringify(await view(stops[1])));
    expect(texts.join()).not.toMatch(/Customer \d|Driver \d|Van \d|Dog|Rude|1 Harbour Road|@|[\da-f]{8}-/);
    expect(texts.join()).toContain('2 Harbour Road');
  });

  it('slides once departure is overdue, and is not stale', async () => {
    const { stops, view } = await trackedDay(t, 1);
    advance(HOUR);
    expect(await view(stops[0])).toMatchObject({ state: 'scheduled', etaAt: iso(LEG), stale: false });
  });

  it('is not stale while a van with signal stands still for 20 minutes, and its ETA slides', async () => {
    const { van, stops, view } = await trackedDay(t, 2);
    for (let minute = 0; minute < 20; minute += 4) {
      advance(4 * MINUTE);
      await van.moveTo(along(0), { speedMps: 0 });
      expect(await view(stops[1])).toMatchObject({ stale: false, etaAt: iso(2 * LEG + SERVICE) });
    }
  });

  it('goes stale by when the fix was captured, and only GPS clears that', async () => {
    const { van, stops, view } = await trackedDay(t, 2);
    await van.moveTo(along(0), { at: iso(-5 * MINUTE) });
    expect((await view(stops[0])).stale).toBe(false);
    advance(SECOND);
    expect(await view(stops[0])).toMatchObject({ stale: true, driverPos: null });

    await van.deliver(stops[0]);
    expect(await view(stops[1])).toMatchObject({ stale: true, etaAt: iso(LEG), lastHeardAt: iso() });
    await van.moveTo(along(1.5));
    expect((await view(stops[1])).stale).toBe(false);
  });

  it('keeps the promised window, and says when the van will miss it', async () => {
    const window = { start: iso(), end: iso(10 * MINUTE) };
    const { stops, view } = await trackedDay(t, [{ windowStart: window.start, windowEnd: window.end }]);
    expect((await view(stops[0])).late).toBe(false);
    advance(9 * MINUTE);
    expect(await view(stops[0])).toMatchObject({ late: true, window });
  });

  it('never promises the van before the window opens', async () => {
    const windowStart = iso(2 * HOUR + 2 * MINUTE);
    const { stops, view } = await trackedDay(t, [{}, { windowStart }, {}]);
    expect(await view(stops[1])).toMatchObject({ etaAt: windowStart, etaRange: { from: windowStart } });
    expect((await view(stops[2])).etaAt).toBe(iso(2 * HOUR + 2 * MINUTE + SERVICE + LEG));
  });
});

describe('the shown time', () => {
  it('ignores small changes, survives a restart of its cache, and follows a real delay at once', async () => {
    const { van, stops, view } = await trackedDay(t, 3);
    await van.moveTo(along(0));
    const { etaAt, etaRange } = await view(stops[2]);
    for (const n of [0.2, 0.1, 0.5]) {
      advance(15 * SECOND);
      await van.moveTo(along(n));
      t.server.services.bus.publish('resync', {});
      expect(await view(stops[2])).toMatchObject({ etaAt, etaRange });
    }
    advance(25 * SECOND);
    await van.moveTo(along(-3));
    const delay = Date.parse((await view(stops[2])).etaAt) - Date.parse(etaAt);
    expect(delay).toBeGreaterThan(3 * LEG);
  });

  it('is the same from every process, whenever each of them first looked', async () => {
    const { van, stops, view } = await trackedDay(t, 3);
    const peer = createTracking(t.server.services);
    await van.moveTo(along(0));
    await view(stops[2]);
    for (let step = 1; step <= 8; step++) {
      advance(25 * SECOND);
      if (step % 3 === 0) await van.moveTo(along(0));
      expect((await peer.latestFor(stops[2].id)).view).toEqual(await view(stops[2]));
    }
  });

  it('moves by however little when that breaks the promised window', async () => {
    const { stops, view } = await trackedDay(t, [{ windowEnd: iso(LEG + 10 * SECOND) }]);
    expect((await view(stops[0])).late).toBe(false);
    advance(20 * SECOND);
    t.server.services.bus.publish('resync', {});
    expect(await view(stops[0])).toMatchObject({ late: true, etaAt: iso(LEG) });
  });
});

describe('a stop that does not go to plan', () => {
  it('shows Rescheduled, and comes back on the same link when it is reopened', async () => {
    const { admin, van, stops, view } = await trackedDay(t, 2);
    await van.reschedule(stops[0]);
    expect(await view(stops[0])).toMatchObject({ state: 'rescheduled', closedAt: iso() });
    await admin.post(`/stops/${stops[0].id}/reopen`);
    expect(await view(stops[0])).toMatchObject({ state: 'next', closedAt: null, etaAt: expect.any(String) });
  });

  it('claims no van and no time after a check-in by mistake, and needs a new date once the day is closed', async () => {
    const { admin, planId, van, stops, view } = await trackedDay(t, 2);
    await van.moveTo(along(0));
    await van.reschedule(stops[0], { reason: 'checked_in_by_mistake' });
    const nothing = { etaAt: null, promise: null, stopsAway: null, driverPos: null, closedAt: null, reason: null };
    expect(await view(stops[0])).toMatchObject({ state: 'scheduled', ...nothing });
    await admin.post(`/plans/${planId}/close`);
    expect(await view(stops[0])).toMatchObject({ state: 'rescheduled', newWindow: null, ...nothing });
  });

  it('says what was first promised while its window is another', async () => {
    const { admin, stops, view } = await trackedDay(t, 1);
    const { window, firstWindow } = await view(stops[0]);
    const endAt = (windowEnd) => admin.patch(`/orders/${stops[0].orderId}`, { windowEnd });
    await endAt(iso(HOUR));
    await endAt(iso(2 * HOUR));
    expect(await view(stops[0])).toMatchObject({ window: { end: iso(2 * HOUR) }, firstWindow: window });
    await endAt(window.end);
    expect([firstWindow, (await view(stops[0])).firstWindow]).toEqual([null, null]);
  });

  it("shows delivered on a second attempt's link when the first one's delivery syncs late", async () => {
    const { admin, planId, van, stops, view, plan } = await trackedDay(t, 2);
    const { orderId } = stops[0];
    await van.reschedule(stops[0]);
    await admin.patch(`/orders/${orderId}`, { windowEnd: iso(5 * HOUR) });
    await admin.post(`/plans/${planId}/insert`, { orderId });
    const second = (await plan()).routes[0].stops.find((stop) => stop.orderId === orderId && stop.id !== stops[0].id);
    await van.complete(stops[0]);
    expect(await view(second)).toMatchObject({ state: 'delivered', etaAt: null, driverPos: null });
  });

  it('shows a cancelled order as cancelled, unless the van delivered it all the same', async () => {
    const { admin, van, stops, view } = await trackedDay(t, 2);
    await van.moveTo(along(0));
    await admin.delete(`/orders/${stops[0].orderId}`);
    expect(await view(stops[0])).toMatchObject({ state: 'cancelled', etaAt: null, driverPos: null });
    expect(await view(stops[1])).toMatchObject({ state: 'next', stopsAway: 0 });
    await van.checkIn(stops[0]);
    expect(await view(stops[0])).toMatchObject({ state: 'cancelled', driverPos: null });
    await van.complete(stops[0]);
    expect((await view(stops[0])).state).toBe('delivered');
  });

  it('shows what was left when the plan was closed as rescheduled, with the reason of a miss that was reopened', async () => {
    const { admin, planId, van, stops, view } = await trackedDay(t, 2);
    await van.reschedule(stops[0], { reason: 'no_access' });
    await admin.post(`/stops/${stops[0].id}/reopen`);
    await admin.post(`/plans/${planId}/close`);
    expect(await view(stops[0])).toMatchObject({ state: 'rescheduled', reason: 'no_access', closedAt: iso() });
    expect(await view(stops[1])).toMatchObject({ state: 'rescheduled', reason: null, etaAt: null });
  });

  it("keeps an old attempt's window and expiry when its order gets a new date", async () => {
    const { admin, van, stops, view, status } = await trackedDay(t, 1);
    await van.reschedule(stops[0]);
    const { window } = await view(stops[0]);
    await admin.patch(`/orders/${stops[0].orderId}`, { windowStart: iso(5 * DAY), windowEnd: iso(6 * DAY) });
    expect(await view(stops[0])).toMatchObject({ state: 'rescheduled', window });
    advance(2 * DAY);
    expect(await status(stops[0])).toBe(410);
  });

  it('keeps the link of an unvisited stop for its new date, unless it had expired before that was set', async () => {
    const { admin, stops, status } = await trackedDay(t, 2);
    const window = { windowStart: iso(5 * DAY), windowEnd: iso(5 * DAY + HOUR) };
    await admin.patch(`/orders/${stops[0].orderId}`, window);
    expect(await Promise.all(stops.map(status))).toEqual([200, 200]);
    advance(3 * DAY);
    await admin.patch(`/orders/${stops[1].orderId}`, window);
    expect(await Promise.all(stops.map(status))).toEqual([200, 410]);
    advance(3 * DAY + HOUR);
    expect(await status(stops[0])).toBe(410);
  });

  it('holds nobody up, and sees no van, once its window is moved to another day', async () => {
    const { admin, van, stops, view } = await trackedDay(t, 3);
    await admin.patch(`/orders/${stops[0].orderId}`, { windowStart: iso(DAY), windowEnd: iso(DAY + HOUR) });
    await van.moveTo(along(0));
    expect(await view(stops[0])).toMatchObject({
      state: 'rescheduled',
      newWindow: { start: iso(DAY) },
      driverPos: null,
    });
    expect(await view(stops[1])).toMatchObject({
      state: 'next',
      etaAt: iso(straightLineLeg(along(0), along(2)).seconds * SECOND),
    });
    await van.checkIn(stops[1]);
    expect((await view(stops[2])).state).toBe('next');
  });
});

describe('a router in trouble', () => {
  function routeWith(legs) {
    const spy = vi.spyOn(t.server.services.maps, 'legs').mockImplementation(legs);
    onTestFinished(() => spy.mockRestore());
    return spy;
  }
  const tenMinutesEach = (pairs) => pairs.map(() => ({ seconds: 600, metres: 5000, estimated: false }));

  it("holds up no driver, keeps the last road times, and its answer reaches the customer's page", async () => {
    const { van, stops, view, watch } = await trackedDay(t, 2);
    routeWith(async (pairs) => tenMinutesEach(pairs));
    await van.moveTo(along(0));
    const page = await watch(stops[1]);
    expect(await page.until()).toMatchObject({ etaAt: iso(25 * MINUTE), estimated: false });

    let answer;
    const answered = new Promise((resolve) => (answer = resolve));
    routeWith((pairs) => answered.then(() => tenMinutesEach(pairs)));
    await van.moveTo(along(0.5));
    const { etas } = await van.client.get(`/routes/${van.routeId}/updates`);
    expect(etas.map(({ legSec }) => Math.round(legSec / 60))).toEqual([5, 10]);
    expect((await view(stops[1])).etaAt < iso(21 * MINUTE)).toBe(true);
    answer();
    await page.until(({ etaAt }) => etaAt === iso(25 * MINUTE));
  });

  it('is not asked about places that the van left while it was busy', async () => {
    const { van, stops, view } = await trackedDay(t, 1);
    let answer;
    const answered = new Promise((resolve) => (answer = resolve));
    const legs = routeWith((pairs) => answered.then(() => tenMinutesEach(pairs)));
    for (const n of [0.2, 0.4, 0.6]) {
      advance(SECOND);
      await van.moveTo(along(n));
      expect((await view(stops[0])).estimated).toBe(true);
    }
    answer();
    expect((await t.server.services.tracking.latestFor(stops[0].id)).view).toMatchObject({ estimated: false });
    expect(legs.mock.calls.map(([[[from]]]) => from)).not.toContainEqual(along(0.4));
  });
});
