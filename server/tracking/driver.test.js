import { DAY, HOUR, MINUTE } from '@route-manager/core/time';
import { beforeEach, expect, it } from 'vitest';
import { along, trackedDay, useServer } from './testing/day.js';

const t = useServer();
const iso = (ms) => t.server.clock.iso(ms);
const advance = (ms) => t.server.clock.advance(ms);

beforeEach(() => advance(DAY - ((t.server.clock.now() - 7 * HOUR) % DAY)));

it('says "driving" only once the driver heads there, and only while the van is seen to move', async () => {
  const { van, routes, stops, view, pass } = await trackedDay(t, 2);
  await van.moveTo(along(0));
  expect(await view(stops[0])).toMatchObject({ state: 'next', heading: false, driver: null });
  await van.say(routes[0], 'heading', { stopId: stops[0].id });
  await pass(4, along(0.3));
  expect([(await view(stops[0])).driver, (await view(stops[1])).driver]).toEqual(['driving', null]);
  await pass(3, along(0.31));
  expect(await view(stops[0])).toMatchObject({ heading: true, driver: 'held_up', stale: false });
  await pass(1, along(0.6));
  expect((await view(stops[0])).driver).toBe('driving');
  advance(6 * MINUTE);
  expect(await view(stops[0])).toMatchObject({ state: 'next', heading: false, driver: null });
});

it('says that the driver is at the door only while a check-in or a fix there is fresh', async () => {
  const { van, stops, view, pass } = await trackedDay(t, 1);
  await van.checkIn(stops[0]);
  const arrived = { state: 'arrived', arrivedAt: iso() };
  expect(await view(stops[0])).toMatchObject({ ...arrived, driver: 'at_door' });
  await pass(7, along(1));
  expect((await view(stops[0])).driver).toBe('at_door');
  await pass(1, along(2));
  expect((await view(stops[0])).driver).toBeNull();
  advance(20 * HOUR);
  expect(await view(stops[0])).toMatchObject({ ...arrived, driver: null, etaAt: null, driverPos: null });
});

it('gives a break with its end and no position, until it has run over with no word', async () => {
  const { van, routes, stops, view } = await trackedDay(t, 1);
  await van.moveTo(along(0));
  await van.say(routes[0], 'break', { minutes: 15 });
  expect(await view(stops[0])).toMatchObject({ driver: 'on_break', breakUntil: iso(15 * MINUTE), driverPos: null });
  advance(25 * MINUTE);
  expect(await view(stops[0])).toMatchObject({ driver: null, breakUntil: null });
});

it('gives no time for a route that was abandoned overnight', async () => {
  const { van, stops, view } = await trackedDay(t, 2);
  await van.deliver(stops[0]);
  advance(18 * HOUR);
  expect(await view(stops[1])).toMatchObject({
    overdue: true,
    etaAt: null,
    etaRange: null,
    stopsAway: null,
    late: false,
  });
});
