import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, toIso } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { optimize } from '../testing/day.js';
import { at, DATE, near, numbersOn, openDesk, refusalOf, stopOf, stopsOf, TOMORROW, windowOf } from './testing/desk.js';

const anyTime = windowOf('00:00', '23:59');
const minutesBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / MINUTE;

test('fewest hours turns waiting into a later start, which the driver and later edits keep', async () => {
  const desk = await openDesk({ orders: [anyTime, anyTime, windowOf('14:00', '16:00')] });
  const plain = await desk.optimize();
  expect(plain).toMatchObject({ goal: 'driving', routes: [{ departAt: at('08:00') }] });
  expect(plain.totals.waitMin).toBeGreaterThan(300);
  expect(plain.totals.minutes).toBeCloseTo(plain.totals.driveMin + plain.totals.waitMin + 15, 1);

  const plan = await desk.optimize({ goal: 'hours' });
  expect(plan).toMatchObject({ goal: 'hours', totals: { waitMin: 0, lateStops: 0, driveMin: plain.totals.driveMin } });
  expect(minutesBetween(plan.routes[0].departAt, at('14:00'))).toBeLessThan(20);
  await desk.dispatch();
  const [route] = (await desk.vans[0].driver.get(`/routes?date=${DATE}`)).routes;
  expect(route.stops.map(({ etaAt }) => etaAt)).toEqual(stopsOf(plan).map(({ plannedArrival }) => plannedArrival));

  await desk.admin.patch(`/orders/${desk.orders[0].id}`, { serviceMin: 9 });
  expect((await desk.plan()).totals.waitMin).toBe(0);
  expect(refusalOf(await desk.admin.send('POST', `/plans/${desk.id}/optimize`, { goal: 'fun' }))).toBe('422 invalid');
});

test('even workloads gives every van about the same day, with no waiting and no detours', async () => {
  const orders = Array.from({ length: 18 }, (_, i) => ({ ...anyTime, ...near(1 + i / 20), serviceMin: 10 }));
  const desk = await openDesk({ orders, vans: 3 });
  expect((await desk.optimize()).routes).toHaveLength(1);
  const plan = await desk.optimize({ goal: 'even' });
  expect(plan.routes.map(({ stops }) => stops.length)).toEqual([6, 6, 6]);
  expect(plan.totals.waitMin).toBe(0);
  expect(plan.totals.driveMin).toBeLessThan(16);
});

test("a vehicle's break is planned around the windows, and counts against its shift", async () => {
  const rest = { minutes: 45, from: '08:10', until: '10:00' };
  const orders = [anyTime, anyTime, anyTime, windowOf('08:00', '08:40')].map((order) => ({ ...order, serviceMin: 35 }));
  const desk = await openDesk({ orders, vans: [{ break: rest, shiftEnd: '10:55' }] });
  const { totals } = await desk.optimize();
  expect(totals).toMatchObject({ lateStops: 0, unassigned: 1, waitMin: 0 });
  expect(totals.minutes).toBeCloseTo(totals.driveMin + 3 * 35 + 45, 1);
});

test("a replan takes a promise's end for the window's, and the planner's late is still the window's", async () => {
  const desk = await openDesk({ orders: [anyTime, anyTime, anyTime, anyTime] });
  const { routes } = await desk.dispatched();
  const last = routes[0].stops.at(-1);
  const promise = { start: at('07:00'), end: at('08:01') };
  await desk.t.services.db.updateTable('stops').set({ promise }).where('id', '=', last.id).execute();
  const plan = await desk.optimize();
  expect(plan.routes[0].stops[0].id).toBe(last.id);
  expect(plan.totals.lateStops).toBe(0);
});

test('after a slow day, plans use the learned times, keep a margin, fit the shift and agree with the driver', async () => {
  const desk = await openDesk({ orders: Array.from({ length: 16 }, () => anyTime), vans: [{ shiftEnd: '11:00' }] });
  const { t, admin, vans } = desk;
  const [{ driver, drive }] = vans;
  const [yesterday] = (await desk.dispatched()).routes;
  desk.setClock('08:00');
  const start = { id: randomUUID(), ...near(0), accuracyM: 5, at: t.clock.iso() };
  await driver.post('/locations', { routeId: yesterday.id, points: [start] });
  for (const stop of yesterday.stops) {
    t.clock.advance(3 * MINUTE);
    await drive.checkIn(stop);
    t.clock.advance(10 * MINUTE);
    await drive.complete(stop);
    await drive.checkOut(stop);
  }
  desk.setClock('07:00', TOMORROW);
  await t.services.jobs.run('learning');

  const tomorrow = ({ windowStart, windowEnd }) => ({
    windowStart: toIso(Date.parse(windowStart) + DAY),
    windowEnd: toIso(Date.parse(windowEnd) + DAY),
  });
  for (let n = 1; n <= 16; n++)
    await desk.addOrder({ ...near(n), ...tomorrow(n === 9 ? windowOf('08:00', '09:10') : anyTime) });
  const { id } = await admin.post('/plans', { date: TOMORROW });
  const plan = await optimize(admin, id);
  // By the planner's five minutes a stop, all sixteen would fit, and number 25 would be on time as the ninth.
  expect(plan.totals.stops).toBeGreaterThan(10);
  expect(plan.totals.stops).toBeLessThan(16);
  expect(plan.totals.lateStops).toBe(0);
  expect(numbersOn(plan.routes[0]).indexOf(25)).toBeLessThan(5);
  expect(minutesBetween(stopOf(plan, 25).plannedArrival, at('09:10', TOMORROW))).toBeGreaterThan(10);

  await admin.post(`/plans/${id}/dispatch`);
  const [route] = (await driver.get(`/routes?date=${TOMORROW}`)).routes;
  expect(route.stops.map(({ etaAt }) => etaAt)).toEqual(stopsOf(plan).map(({ plannedArrival }) => plannedArrival));

  // Today is slower still, and a replan goes at the pace that the driver's ETAs do.
  desk.setClock('08:00', TOMORROW);
  for (const stop of route.stops.slice(0, 4)) {
    t.clock.advance(3 * MINUTE);
    await drive.checkIn(stop);
    t.clock.advance(18 * MINUTE);
    await drive.complete(stop);
    await drive.checkOut(stop);
  }
  const last = stopsOf(await optimize(admin, id)).at(-1);
  expect(Math.abs(minutesBetween(last.plannedArrival, last.etaAt))).toBeLessThan(1);
});
