// What the record makes of a day on which drivers change the order, rest, pause and are replaced.
import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, SECOND } from '@route-manager/core/time';
import { describe, expect, it } from 'vitest';
import { addUser } from '../testing/day.js';
import { along, phoneOf, trackedDay, useServer } from '../tracking/testing/day.js';

const t = useServer();
const wait = (ms) => t.server.clock.advance(ms);
const statesOf = (day) => Promise.all(day.stops.map(async (stop) => (await day.view(stop)).state));
const liveOf = async ({ admin, date }) => (await admin.get(`/live?date=${date}`)).routes[0];
const upcomingOf = async (day) => (await liveOf(day)).upcoming.map((id) => day.stops.findIndex((s) => s.id === id) + 1);
const trailsOf = async ({ admin, van }) =>
  (await admin.get(`/routes/${van.routeId}/breadcrumbs`)).trails.map(({ points }) => points.length);

async function drive(van, ...spots) {
  for (const spot of spots) {
    wait(30 * SECOND);
    await van.moveTo(spot);
  }
}

describe('route events', () => {
  it('make the stop that the driver heads for next, once however often they are sent', async () => {
    const day = await trackedDay(t, 4);
    const { van, stops, routes } = day;
    await drive(van, along(0));
    const first = { id: randomUUID(), stopId: stops[2].id };
    await van.say(routes[0], 'heading', first);
    expect(await statesOf(day)).toEqual(['on_the_way', 'on_the_way', 'next', 'on_the_way']);
    await van.say(routes[0], 'heading', { stopId: stops[3].id });
    expect((await van.say(routes[0], 'heading', first)).status).toBe(200);
    expect(await upcomingOf(day)).toEqual([4, 1, 2, 3]);
    expect((await van.say(routes[0], 'break_end', { id: first.id })).body.error.code).toBe('id_reused');
    expect((await van.say(routes[0], 'heading', { stopId: randomUUID() })).status).toBe(404);
  });

  it('put a stop off without changing its seq, until the planner moves it', async () => {
    const day = await trackedDay(t, 3);
    const { van, stops, routes } = day;
    const { version } = await liveOf(day);
    await van.say(routes[0], 'later', { stopId: stops[0].id });
    expect(await upcomingOf(day)).toEqual([2, 3, 1]);
    expect((await liveOf(day)).stops.map(({ id }) => id)).toEqual(stops.map(({ id }) => id));
    await day.move(stops[0], van.routeId, 2);
    expect(await upcomingOf(day)).toEqual([2, 1, 3]);
    await van.say(routes[0], 'later', { stopId: stops[0].id, routeVersion: version });
    expect(await upcomingOf(day)).toEqual([2, 1, 3]);
  });

  it.each(['before', 'after'])(
    'hide a break, and its spot afterwards, when they arrive %s its points',
    async (when) => {
      const day = await trackedDay(t, 6);
      const { van, stops, routes } = day;
      const cafe = { ...along(0.5), lng: along(0).lng + 0.01 };
      await drive(van, along(0), cafe);
      const from = t.server.clock.iso();
      if (when === 'before') {
        await van.say(routes[0], 'break', { minutes: 30 });
        expect(await day.view(stops[0])).toMatchObject({
          driverPos: null,
          breakUntil: t.server.clock.iso(30 * MINUTE),
        });
      }
      wait(20 * MINUTE);
      await drive(van, cafe);
      const at = t.server.clock.iso();
      if (when === 'before') await van.say(routes[0], 'break_end');
      await drive(van, { ...cafe, lat: cafe.lat + 0.001 });
      if (when === 'after') {
        await van.say(routes[0], 'break', { minutes: 30, at: from });
        await van.say(routes[0], 'break_end', { at });
      }
      expect(await day.view(stops[0])).toMatchObject({ driverPos: { approximate: true }, breakUntil: null });
      await drive(van, along(0.7));
      expect((await day.view(stops[0])).driverPos.approximate).toBe(false);
    },
  );
});

describe('the upcoming order', () => {
  it('goes on from a skipped stop once two beyond it are begun', async () => {
    const day = await trackedDay(t, 5);
    for (const n of [1, 3]) {
      await day.van.deliver(day.stops[n - 1]);
      wait(MINUTE);
    }
    await day.van.checkIn(day.stops[3]);
    expect(await statesOf(day)).toEqual(['delivered', 'on_the_way', 'delivered', 'arrived', 'next']);
  });

  it('is not moved by check-ins by mistake, and a mistake does not undo a reopen', async () => {
    const day = await trackedDay(t, 4);
    const { admin, van, stops } = day;
    const mistake = { reason: 'checked_in_by_mistake' };
    for (const stop of [stops[1], stops[2]]) {
      await van.checkIn(stop);
      await van.reschedule(stop, mistake);
      wait(MINUTE);
    }
    expect((await statesOf(day))[0]).toBe('next');
    await van.checkIn(stops[0]);
    await admin.post(`/stops/${stops[0].id}/reopen`);
    for (const seen of [{ attempt: 1 }, {}]) {
      expect((await van.reschedule(stops[0], { ...mistake, ...seen })).body.stop.status).toBe('Pending');
    }
  });
});

describe('GPS', () => {
  it('that jumps 30 km moves no ETA, map or trail, until the following points agree', async () => {
    const day = await trackedDay(t, 2);
    const { van, stops } = day;
    await drive(van, along(0), along(0.3), along(0.6));
    const before = await day.view(stops[0]);
    await van.moveTo(along(55), { at: t.server.clock.iso(1) });
    expect(await day.view(stops[0])).toMatchObject({ etaAt: before.etaAt, driverPos: before.driverPos });
    await drive(van, along(0.7));
    expect(await trailsOf(day)).toEqual([4]);
    await drive(van, along(55), along(55.1), along(55.2));
    expect([(await liveOf(day)).position.lat, await trailsOf(day)]).toEqual([along(55.2).lat, [4, 3]]);
  });

  it('keeps the spot of a pause private and the trail broken, whichever way round its news arrives', async () => {
    const day = await trackedDay(t, 6);
    const { van, stops } = day;
    const home = { ...along(0.5), lng: along(0).lng + 0.01 };
    await drive(van, along(0), along(0.2));
    const [pausedAt, resumedAt] = [1, 9].map((minutes) => t.server.clock.iso(minutes * MINUTE));
    wait(9 * MINUTE);
    await drive(van, home, home);
    await van.pause(false, resumedAt);
    await van.pause(true, pausedAt);
    expect(await day.view(stops[0])).toMatchObject({ paused: false, driverPos: { approximate: true } });
    expect(await trailsOf(day)).toEqual([2, 2]);
  });
});

it('a route is not under way before its day, whatever arrives', async () => {
  const day = await trackedDay(t, 2);
  const { van, stops, routes } = day;
  wait(-DAY / 2);
  await drive(van, along(0.5));
  await van.say(routes[0], 'heading', { stopId: stops[1].id });
  await van.deliver(stops[0]);
  for (const ms of [0, DAY / 2 - HOUR]) {
    wait(ms);
    expect(await day.view(stops[1])).toMatchObject({ state: 'scheduled', driverPos: null });
  }
  expect((await day.emailCounts(stops))[1]).toBe(1);
  await drive(van, along(0));
  expect(await statesOf(day)).toEqual(['delivered', 'on_the_way']);
  wait(HOUR);
});

describe('a stop that its former driver left checked in', () => {
  async function replaced(day) {
    const driver = await addUser(day.admin, 'driver');
    await day.admin.patch(`/routes/${day.van.routeId}`, { driverId: driver.user.id });
    return phoneOf(t.server, driver, day.van.routeId);
  }

  it('is flagged and offered to the new driver, who has not been heard from', async () => {
    const day = await trackedDay(t, 2);
    await day.van.checkIn(day.stops[0]);
    const relief = await replaced(day);
    const live = await liveOf(day);
    expect([live.lastHeardAt, live.stops[0]]).toMatchObject([null, { status: 'Pending', flags: ['left_checked_in'] }]);
    expect((await relief.deliver(day.stops[0])).body.stop.status).toBe('Completed');
  });

  it('comes back to the route when that check-in syncs late and no outcome follows', async () => {
    const day = await trackedDay(t, 1);
    await replaced(day);
    await day.van.checkIn(day.stops[0]);
    wait(15 * MINUTE);
    await t.server.services.jobs.run('forgotten-check-outs');
    expect(await liveOf(day)).toMatchObject({ finishedAt: null, stops: [{ status: 'Pending' }] });
    expect((await day.van.complete(day.stops[0], { attempt: 1 })).body.stop.status).toBe('Completed');
  });
});
