import { HOUR } from '@route-manager/core/time';
import { describe, expect, it } from 'vitest';
import { along } from '../tracking/testing/day.js';
import { useEmailedDays } from './testing/emailed-day.js';

const { t, iso, emailedDay } = useEmailedDays();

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

  it("is not set off by the office's outcome, until the driver is heard from", async () => {
    const { admin, van, stops, pass, secondsTo } = await emailedDay(2);
    await van.moveTo(along(0));
    t.server.clock.advance(HOUR);
    await admin.post(`/stops/${stops[0].id}/outcome`, { status: 'Completed' });
    expect(await secondsTo(stops[1])).toBe(0);
    await pass(2, along(1.5));
    expect(await secondsTo(stops[1])).toBe(1);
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
