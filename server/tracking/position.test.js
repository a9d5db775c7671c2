import { distanceM } from '@route-manager/core/geo';
import { HOUR, MINUTE, SECOND } from '@route-manager/core/time';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { snapToGrid } from './position.js';
import { along, trackedDay, useServer } from './testing/day.js';

const t = useServer();
const exact = (n) => ({ ...along(n), approximate: false });
const snapped = (n) => ({ ...snapToGrid(along(n)), approximate: true });

async function drivenDay(...vans) {
  const day = await trackedDay(t, ...vans);
  function driveTo(n, fields) {
    t.server.clock.advance(30 * SECOND);
    return day.van.moveTo(along(n), fields);
  }
  const positions = (stops = day.stops) => Promise.all(stops.map(async (stop) => (await day.view(stop)).driverPos));
  return { ...day, driveTo, positions };
}

describe("the van's position", () => {
  it('is shown to the next customer alone, and never exactly at or near another door', async () => {
    const { van, stops, driveTo, positions } = await drivenDay(3);
    expect(await positions()).toEqual([null, null, null]);
    await driveTo(0);
    expect(await positions()).toEqual([exact(0), null, null]);
    await driveTo(1);
    await van.checkIn(stops[0]);
    expect(await positions()).toEqual([exact(1), snapped(1), null]);
    await van.complete(stops[0]);
    await driveTo(1.35);
    expect(await positions()).toEqual([null, snapped(1.35), null]);
    await driveTo(1.37);
    expect(await positions()).toEqual([null, exact(1.37), null]);
  });

  it('is shown to nobody else from an out-of-sequence check-in until the next one', async () => {
    const { van, stops, view, driveTo, positions } = await drivenDay(5);
    await driveTo(0);
    await driveTo(3);
    await van.checkIn(stops[2]);
    expect(await positions()).toEqual([null, null, exact(3), null, null]);
    expect((await view(stops[0])).state).toBe('on_the_way');
    await van.complete(stops[2]);
    await driveTo(3.5);
    expect(await positions()).toEqual([null, null, null, null, null]);
    await van.deliver(stops[3]);
    await driveTo(4.5);
    expect(await positions()).toEqual([null, null, null, null, exact(4.5)]);
  });

  it('is approximate where tracking began, unless that is the depot', async () => {
    const { driveTo, positions } = await drivenDay(1);
    await driveTo(-4);
    expect(await positions()).toEqual([snapped(-4)]);
    await driveTo(-3.7);
    expect(await positions()).toEqual([snapped(-3.7)]);
    await driveTo(-3.5);
    expect(await positions()).toEqual([exact(-3.5)]);
  });

  it("hides the driver's home when the phone first reports an old position from the depot", async () => {
    const { van, positions } = await drivenDay(1);
    await van.upload([van.point(along(0), { at: t.server.clock.iso(-12 * HOUR) }), van.point(along(-4))]);
    expect(await positions()).toEqual([snapped(-4)]);
  });

  it('is hidden while paused and until a new fix, and is approximate where the break was', async () => {
    const { van, stops, view, driveTo, positions } = await drivenDay(1);
    await driveTo(0);
    await van.pause();
    await driveTo(-2);
    expect(await view(stops[0])).toMatchObject({ paused: true, driverPos: null });
    t.server.clock.advance(SECOND);
    await van.pause(false);
    expect(await view(stops[0])).toMatchObject({ paused: false, driverPos: null });
    await driveTo(-4);
    expect(await positions()).toEqual([snapped(-4)]);
    await driveTo(-3);
    expect(await positions()).toEqual([exact(-3)]);
  });

  it('does not give away an earlier door when stop events arrive ahead of the points', async () => {
    const { van, stops, driveTo, positions } = await drivenDay(3);
    await driveTo(0);
    await driveTo(1);
    await van.deliver(stops[0]);
    t.server.clock.advance(SECOND);
    await van.deliver(stops[1]);
    expect(await positions()).toEqual([null, null, snapped(1)]);
  });

  it('does not give away a door whose outcome the office recorded', async () => {
    const { admin, van, stops, driveTo, positions } = await drivenDay(2);
    await driveTo(0);
    await driveTo(1);
    await van.checkIn(stops[0]);
    await admin.post(`/stops/${stops[0].id}/outcome`, { status: 'Completed', note: 'The driver rang' });
    await driveTo(1.2);
    expect(await positions()).toEqual([null, snapped(1.2)]);
  });

  it('does not give away a door that the van stands at without checking in', async () => {
    const { driveTo, positions } = await drivenDay(2);
    await driveTo(0);
    await driveTo(2, { speedMps: 0 });
    expect(await positions()).toEqual([snapped(2), null]);
  });

  it('does not follow a driver home from a door with no outcome, nor show where the van is long parked', async () => {
    const { admin, van, stops, driveTo, positions } = await drivenDay(1);
    await driveTo(1);
    await van.checkIn(stops[0]);
    t.server.clock.advance(5 * MINUTE);
    await driveTo(5);
    expect(await positions()).toEqual([null]);
    await admin.post(`/stops/${stops[0].id}/reopen`);
    expect(await positions()).toEqual([exact(5)]);
    t.server.clock.advance(15 * MINUTE);
    await driveTo(5);
    expect(await positions()).toEqual([snapped(5)]);
  });

  it("follows a stop to another van, and is nobody's when the first van serves it after all", async () => {
    const { admin, phones, routes, stops, move, view, driveTo, positions } = await drivenDay(2, 1);
    await driveTo(0);
    await phones[1].moveTo(along(0.1));
    expect((await move(stops[0], phones[1].routeId, 1)).status).toBe(200);
    expect(await positions()).toEqual([null, exact(0)]);
    const { collectFrom } = await admin.get(`/stops/${stops[0].id}`);
    await phones[1].say(routes[1], 'collected', { collectionId: collectFrom.id });
    expect(await positions()).toEqual([exact(0.1), exact(0)]);
    await phones[0].checkIn(stops[0]);
    expect(await view(stops[0])).toMatchObject({ state: 'arrived', driverPos: null, lastHeardAt: null });
  });
});

describe('the grid', () => {
  it('moves a point at most to the middle of its 500 m cell, anywhere on Earth', () => {
    const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
    const property = fc.property(fc.record({ lat: degrees(80), lng: degrees(179.9) }), (point) => {
      const centre = snapToGrid(point);
      expect(distanceM(point, centre)).toBeLessThan(355);
      expect(snapToGrid(centre)).toEqual(centre);
      expect(snapToGrid({ ...centre, lat: centre.lat + 0.002 })).toEqual(centre);
    });
    fc.assert(property, { seed: 1 });
  });
});
