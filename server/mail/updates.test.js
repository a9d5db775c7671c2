import { DAY, HOUR, MINUTE } from '@route-manager/core/time';
import { describe, expect, it, onTestFinished } from 'vitest';
import { optimize } from '../testing/day.js';
import { along, trackedDay, useServer } from '../tracking/testing/day.js';

const t = useServer();
const iso = (ms) => t.server.clock.iso(ms);
const tomorrow = () => ({ windowStart: iso(DAY), windowEnd: iso(DAY + HOUR) });

// Each test begins on a morning of its own, so that the clock's job meets no other test's routes.
async function emailedDay(...vans) {
  t.server.clock.advance(3 * DAY - ((t.server.clock.now() - 7 * HOUR) % DAY));
  const day = await trackedDay(t, ...vans);
  await t.server.services.mail.drain();
  const edit = (stop, fields) => day.admin.patch(`/orders/${stop.orderId}`, fields);
  const updatesTo = async (stop) => (await day.newsTo(stop)).filter((news) => !['dispatched', 'next'].includes(news));
  const secondsTo = async (stop) => (await day.newsTo(stop)).filter((news) => news === 'next').length;
  return { ...day, edit, updatesTo, secondsTo };
}

describe('an update', () => {
  it('goes for a cancel, a new window, a miss and a closed day, each once', async () => {
    const { admin, planId, van, stops, edit, pass, updatesTo, lastEmailTo } = await emailedDay(4);
    await van.reschedule(stops[0], { note: 'Private' });
    await admin.delete(`/orders/${stops[1].orderId}`);
    await edit(stops[2], { windowEnd: iso(3 * HOUR) });
    await pass(2);
    await admin.post(`/plans/${planId}/close`);
    await pass(2);
    await pass(5);
    expect(await Promise.all(stops.map(updatesTo))).toEqual([
      ['missed'],
      ['cancelled'],
      ['moved', 'missed'],
      ['missed'],
    ]);
    expect(lastEmailTo(stops[0]).text).toMatch(/at 8:00 am\. Nobody answered the door\./);
    expect(lastEmailTo(stops[0]).text).not.toContain('Private');
    expect(lastEmailTo(stops[3]).text).toContain('We have no record that it was delivered.');
  });

  it('gives a new address, no time for a stop reopened after the shift, and a delivery heard of days late', async () => {
    const { admin, van, stops, edit, pass, updatesTo, lastEmailTo } = await emailedDay(2);
    await van.reschedule(stops[0]);
    await edit(stops[1], { address: '9 Quay Lane', ...along(2) });
    await pass(2);
    expect(lastEmailTo(stops[1]).text).toContain("We'll bring it to 9 Quay Lane.");
    await van.reschedule(stops[1]);
    await pass(16 * 60);
    await admin.post(`/stops/${stops[0].id}/reopen`);
    await pass(2);
    await pass(24 * 60);
    await van.complete(stops[1], { at: iso(-39 * HOUR) });
    await pass(2);
    expect(await Promise.all(stops.map(updatesTo))).toEqual([['missed'], ['address', 'missed', 'delivered']]);
  });

  it('is one email for changes within two minutes, and none for a change that was undone', async () => {
    const { admin, van, stops, edit, pass, updatesTo, lastEmailTo } = await emailedDay(3);
    await van.reschedule(stops[0]);
    await van.reschedule(stops[1]);
    await edit(stops[2], { windowEnd: iso(3 * HOUR) });
    await pass(1);
    await edit(stops[0], tomorrow());
    await admin.post(`/stops/${stops[1].id}/reopen`);
    await admin.delete(`/orders/${stops[2].orderId}`);
    await pass(1);
    await pass(3);
    expect(await Promise.all(stops.map(updatesTo))).toEqual([['moved'], [], ['cancelled']]);
    expect(lastEmailTo(stops[0]).text).toMatch(/Nobody answered the door\. We now expect to reach you on .*9:01 am/);
  });

  it('follows a miss through its new dates to a cancel, as the link does, and outlasts the link', async () => {
    const { admin, van, stops, edit, view, pass, updatesTo, lastEmailTo } = await emailedDay(2);
    for (const stop of stops) await van.reschedule(stop, { reason: 'no_access' });
    const closedAt = iso();
    await pass(2);
    for (const days of [1, 5]) {
      const newWindow = { start: iso(days * DAY), end: iso(days * DAY + HOUR) };
      for (const stop of stops) await edit(stop, { windowStart: newWindow.start, windowEnd: newWindow.end });
      expect(await view(stops[0])).toMatchObject({ state: 'rescheduled', reason: 'no_access', closedAt, newWindow });
      await pass(2);
    }
    await admin.delete(`/orders/${stops[0].orderId}`);
    expect(await view(stops[0])).toMatchObject({ state: 'cancelled', newWindow: null });
    await pass(2);
    await pass(3 * 24 * 60);
    await admin.delete(`/orders/${stops[1].orderId}`);
    await pass(2);
    for (const stop of stops) expect(await updatesTo(stop)).toEqual(['missed', 'moved', 'moved', 'cancelled']);
    expect(lastEmailTo(stops[1]).text).not.toContain('/t/');
  });

  it('gives a move to tomorrow once, whatever then becomes of today, and tomorrow brings a new link', async () => {
    const { admin, planId, van, stops, edit, view, pass, newsTo } = await emailedDay(2);
    const [, stop] = stops;
    const { windowStart: start, windowEnd: end } = tomorrow();
    const steps = [
      () => edit(stop, tomorrow()),
      () => optimize(admin, planId, { timeLimitSec: 1 }),
      () => admin.post(`/plans/${planId}/close`),
    ];
    for (const step of steps) {
      await step();
      await pass(2);
      expect(await view(stop)).toMatchObject({
        state: 'scheduled',
        newWindow: { start, end },
        stopsAway: null,
        promise: null,
      });
    }
    const next = await admin.post('/plans', { date: start.slice(0, 10) });
    await optimize(admin, next.id, { timeLimitSec: 1 });
    const [second] = (await admin.post(`/plans/${next.id}/dispatch`)).routes[0].stops;
    await pass(5);
    expect(await newsTo(stop)).toEqual(['dispatched', 'moved', 'dispatched']);
    await van.complete(second);
    await pass(1);
    expect((await view(stop)).state).toBe('delivered');
  });

  it('goes for a delivery in part or not to a person at the address, and the page says the same', async () => {
    const outcomes = [
      { handover: { to: 'safe_place', detail: '<b>Shed</b>' } },
      { missing: ['B'] },
      { handover: { to: 'someone_else' } },
      {},
    ];
    const { van, stops, view, pass, updatesTo, lastEmailTo } = await emailedDay(
      Array(4).fill({ barcodes: ['A', 'B'] }),
    );
    for (const [i, stop] of stops.entries()) await van.complete(stop, outcomes[i]);
    await pass(2);
    expect(await Promise.all(stops.map(updatesTo))).toEqual([['delivered'], ['delivered'], [], []]);
    expect(lastEmailTo(stops[0]).html).toContain('Left in a safe place: &lt;b&gt;Shed');
    expect(lastEmailTo(stops[1]).text).toContain('1 of 2 items delivered');
    expect(await view(stops[0])).toMatchObject({ ...outcomes[0], items: null });
    expect(await view(stops[1])).toMatchObject({ handover: null, items: { delivered: 1, ordered: 2 } });
  });

  it('takes a miss back when the stop is reopened, or turns out to have been delivered', async () => {
    const { admin, van, stops, pass, updatesTo } = await emailedDay(2);
    for (const stop of stops) await van.reschedule(stop);
    await pass(2);
    await admin.post(`/stops/${stops[0].id}/reopen`);
    await van.complete(stops[1]);
    await pass(2);
    expect(await Promise.all(stops.map(updatesTo))).toEqual([
      ['missed', 'back'],
      ['missed', 'delivered'],
    ]);
  });

  it('that has failed is not queued over and over', async () => {
    const { admin, stops, pass } = await emailedDay(2);
    t.mailer.down = true;
    onTestFinished(() => void (t.mailer.down = false));
    await admin.delete(`/orders/${stops[0].orderId}`);
    for (const minutes of [2, 1, 4, 30, 1, 5]) await pass(minutes);
    const { notifications } = await admin.get(`/stops/${stops[0].id}`);
    expect(notifications).toMatchObject([{ status: 'sent' }, { kind: 'update', status: 'failed' }]);
  });
});

describe('the promise', () => {
  it('is there when dispatch returns and when a stop is added, and none is given to a stop planned late', async () => {
    const { admin, planId, stops, order, edit, view, plan } = await emailedDay([{ serviceMin: 60 }, {}]);
    const added = await admin.post('/orders', order({}));
    await admin.post(`/plans/${planId}/insert`, { orderId: added.id });
    for (const stop of (await plan()).routes[0].stops) {
      const { promise, etaAt, window } = await view(stop);
      const times = [window.start, promise.start, etaAt, promise.end, window.end];
      expect([stop.promise, times]).toEqual([promise, times.toSorted()]);
    }
    await edit(stops[1], { windowEnd: iso(MINUTE) });
    expect(await view(stops[1])).toMatchObject({ promise: null, late: true });
  });

  it('changes by the clock alone, only with an email, and again only for a further 45 minutes', async () => {
    const { stops, view, pass, updatesTo, lastEmailTo } = await emailedDay([{}, { customerEmail: null }]);
    const [first, unreachable] = await Promise.all(stops.map(view));
    const changes = [];
    let { promise } = first;
    for (let minute = 1; minute <= 150; minute++) {
      await pass(1, along(0));
      const now = await view(stops[0]);
      const minutesOut = (Date.parse(now.etaAt) - Date.parse(promise.end)) / MINUTE;
      if (now.promise.end !== promise.end) changes.push({ minute, minutesOut });
      else if (changes.length === 0) expect(minutesOut).toBeLessThan(17);
      expect(await updatesTo(stops[0])).toEqual(changes.map(() => 'late'));
      promise = now.promise;
    }
    expect(changes.length).toBeGreaterThanOrEqual(2);
    expect(changes[1].minute - changes[0].minute).toBeGreaterThanOrEqual(45);
    for (const { minutesOut } of changes) expect(minutesOut).toBeGreaterThan(14);
    expect(lastEmailTo(stops[0]).subject).toContain('is running late');
    expect((await view(stops[0])).firstPromise).toEqual(first.promise);
    expect(await view(stops[1])).toMatchObject({ promise: unreachable.promise, late: true });
  });

  it('stays, with no email, while the forecast is stale', async () => {
    const { van, stops, view, pass, updatesTo } = await emailedDay(1);
    const { promise } = await view(stops[0]);
    await van.moveTo(along(0));
    await pass(120);
    expect([await view(stops[0]), await updatesTo(stops[0])]).toMatchObject([{ promise, stale: true, late: true }, []]);
    await pass(1, along(0.2));
    expect(await updatesTo(stops[0])).toEqual(['late']);
  });

  it('is put back twice for a van that gets nowhere, and then given again only when it does', async () => {
    const { van, stops, view, pass, updatesTo, lastEmailTo } = await emailedDay(2);
    for (let hour = 0; hour < 6; hour++) await pass(80);
    expect(await updatesTo(stops[1])).toEqual(['late', 'late', 'late']);
    expect(lastEmailTo(stops[1]).text).toMatch(/can't give you a time yet(?![^]*Estimated)/);
    expect(await view(stops[1])).toMatchObject({ promise: null });
    await van.moveTo(along(0));
    await pass(1, along(0.5));
    expect(await updatesTo(stops[1])).toHaveLength(4);
    expect(lastEmailTo(stops[1]).text).toContain('We now expect to reach you');
  });

  it('runs out with an email while a stop that was checked in by mistake waits to be reopened', async () => {
    const { admin, van, stops, pass, updatesTo, lastEmailTo } = await emailedDay(1);
    await van.reschedule(stops[0], { reason: 'checked_in_by_mistake' });
    await pass(30);
    expect(await updatesTo(stops[0])).toEqual([]);
    for (const minutes of [60, 2, 30]) await pass(minutes);
    expect(lastEmailTo(stops[0]).text).toContain("can't give you a time yet");
    await admin.post(`/stops/${stops[0].id}/reopen`);
    await pass(3, along(0));
    expect(await updatesTo(stops[0])).toEqual(['late', 'late']);
    expect(lastEmailTo(stops[0]).text).toContain('We now expect');
  });

  it('stays when a phone that has its signal back sends its points ahead of its deliveries', async () => {
    const { van, stops, pass, updatesTo } = await emailedDay([{ serviceMin: 100 }, {}]);
    await van.moveTo(along(0));
    await pass(100);
    const at = iso(-98 * MINUTE);
    await van.upload([van.point(along(1), { at }), van.point(along(1.5))]);
    await pass(1);
    await van.complete(stops[0], { at });
    await pass(4, along(1.6));
    expect(await Promise.all(stops.map(updatesTo))).toEqual([[], []]);
  });

  it('stays when tracking is switched on an hour before the shift', async () => {
    const { van, stops, view, pass, updatesTo } = await emailedDay([0, 1].map(() => ({ windowStart: iso(-DAY) })));
    t.server.clock.advance(-HOUR);
    await pass(3, along(-1));
    expect([await view(stops[0]), await updatesTo(stops[1])]).toMatchObject([{ driverPos: null }, []]);
    await van.say({ id: van.routeId }, 'heading', { stopId: stops[0].id });
    await pass(1, along(0));
    expect(await updatesTo(stops[1])).toEqual(['early']);
  });

  it('is brought forward once a planner has finished rearranging the route', async () => {
    const { van, stops, move, pass, updatesTo } = await emailedDay([{ serviceMin: 180 }, {}, {}]);
    await move(stops[1], van.routeId, 1);
    await move(stops[2], van.routeId, 1);
    await pass(1);
    await move(stops[2], van.routeId, 3);
    await pass(2);
    expect([await updatesTo(stops[1]), await updatesTo(stops[2])]).toEqual([['early'], []]);
  });
});

describe('the second email', () => {
  it('says no more than "on its way" five hours ahead, shows no van, and goes again when the van is near', async () => {
    const { van, stops, edit, view, pass, secondsTo, lastEmailTo } = await emailedDay(2);
    await edit(stops[1], { windowStart: iso(5 * HOUR) });
    await pass(2);
    await van.deliver(stops[0]);
    await van.say({ id: van.routeId }, 'heading', { stopId: stops[1].id });
    await pass(1, along(1.5));
    expect(await view(stops[1])).toMatchObject({ state: 'on_the_way', driverPos: null, heading: false });
    expect(lastEmailTo(stops[1]).subject).toContain('is on its way');
    await pass(260);
    await pass(5, along(1.5));
    expect(await secondsTo(stops[1])).toBe(1);
    await pass(10, along(1.5));
    expect(await view(stops[1])).toMatchObject({ state: 'next', driver: 'waiting', driverPos: { approximate: true } });
    expect([await secondsTo(stops[1]), lastEmailTo(stops[1]).subject]).toEqual([2, expect.stringContaining('is next')]);
  });

  it('that turned out wrong goes again once the van moves, not while it stands', async () => {
    const { van, stops, pass, secondsTo } = await emailedDay(1);
    await van.moveTo(along(0));
    await pass(40, along(0));
    expect(await secondsTo(stops[0])).toBe(1);
    await pass(2, along(0.5));
    expect(await secondsTo(stops[0])).toBe(2);
  });

  it('goes afresh at its turn on another van', async () => {
    const { admin, phones, routes, stops, move, secondsTo } = await emailedDay(2, 1);
    await phones[0].moveTo(along(0));
    expect(await secondsTo(stops[0])).toBe(1);
    await move(stops[0], phones[1].routeId, 2);
    await phones[1].moveTo(along(0));
    const { collectFrom } = await admin.get(`/stops/${stops[0].id}`);
    await phones[1].say(routes[1], 'collected', { collectionId: collectFrom.id });
    expect(await secondsTo(stops[0])).toBe(1);
    await phones[1].checkIn(routes[1].stops[0]);
    expect(await secondsTo(stops[0])).toBe(2);
  });

  it('is not used up by check-ins that are withdrawn as mistakes', async () => {
    const { admin, van, stops, secondsTo } = await emailedDay(4);
    for (const stop of stops.slice(1, 3)) {
      await van.checkIn(stop);
      await secondsTo(stop);
      await van.reschedule(stop, { reason: 'checked_in_by_mistake' });
    }
    for (const stop of stops.slice(1, 3)) await admin.post(`/stops/${stop.id}/reopen`);
    for (const stop of stops.slice(0, 2)) await van.deliver(stop);
    const before = await secondsTo(stops[3]);
    await van.checkIn(stops[2]);
    expect([await secondsTo(stops[0]), await secondsTo(stops[3])]).toEqual([1, before + 1]);
  });

  it('goes to every flat at the next door, and each reads something true', async () => {
    const { van, stops, view, secondsTo } = await emailedDay([{}, ...Array(3).fill(along(2)), {}]);
    await van.checkIn(stops[0]);
    expect(await Promise.all(stops.slice(1).map(secondsTo))).toEqual([1, 1, 1, 0]);
    expect(await view(stops[3])).toMatchObject({ stopsAway: 1, driverPos: null });
    await van.complete(stops[0]);
    await van.checkIn(stops[1]);
    expect(await view(stops[3])).toMatchObject({ stopsAway: 0, driver: 'at_building' });
    expect(await view(stops[4])).toMatchObject({ stopsAway: 1, driver: 'at_stop' });
  });
});
