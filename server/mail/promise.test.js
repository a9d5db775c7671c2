import { DAY, HOUR, MINUTE } from '@route-manager/core/time';
import { describe, expect, it } from 'vitest';
import { along } from '../tracking/testing/day.js';
import { useEmailedDays } from './testing/emailed-day.js';

const { t, iso, emailedDay } = useEmailedDays();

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
