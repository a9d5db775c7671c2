// A visit is a record, and a stop keeps its number, whatever the planner does later.
import { DAY, HOUR, MINUTE } from '@route-manager/core/time';
import { describe, expect, test, vi } from 'vitest';
import { addUser, PASSWORD, sampleOrder } from '../testing/day.js';
import { signIn } from '../testing/client.js';
import { driving } from '../testing/driving.js';
import { startDay } from '../testing/server.js';

const ELSEWHERE = { address: '9 Far Lane', lat: 43.78, lng: 7.41, notes: 'Gate 4411' };
const MISTAKE = { reason: 'checked_in_by_mistake' };
const tomorrow = ({ clock }) => ({ windowStart: clock.iso(DAY + 2 * HOUR), windowEnd: clock.iso(DAY + 4 * HOUR) });
const routeOf = async (driver, date) => (await driver.get(`/routes?date=${date}`)).routes[0];
const numbersOf = async (driver, date) => (await routeOf(driver, date)).stops.map(({ number }) => number);

describe('an edit', () => {
  test.each([
    ['its version', ({ route }) => ({ routeVersion: route.version })],
    ['its time', ({ t }) => ({ at: t.clock.iso(-2 * MINUTE) })],
  ])('that a phone had not seen, going by %s, leaves the visit at the old address', async (_, stampOf) => {
    const day = await startDay();
    const { t, admin, drive, stops, detail } = day;
    await admin.patch(`/orders/${stops[0].orderId}`, ELSEWHERE);
    t.clock.advance(MINUTE);
    const { stop } = (await drive.checkIn(stops[0], stampOf(day))).body;
    expect([stop.oldAddress, stop.order.notes]).toEqual([true, null]);
    await drive.complete(stops[0], stampOf(day));
    const { address, lat } = stops[0].order;
    expect(await detail(stops[0])).toMatchObject({ flags: ['old_address'], order: { address, lat } });

    await admin.post(`/stops/${stops[0].id}/reopen`);
    t.clock.advance(MINUTE);
    await drive.deliver(stops[0]);
    expect(await detail(stops[0])).toMatchObject({
      flags: [],
      order: { address: ELSEWHERE.address },
      earlierVisits: [{ status: 'Completed', order: { address } }],
    });
  });

  test('after a miss leaves the address that was tried', async () => {
    const { admin, drive, stops, detail } = await startDay();
    await drive.reschedule(stops[0], { reason: 'wrong_address' });
    await admin.patch(`/orders/${stops[0].orderId}`, ELSEWHERE);
    expect(await detail(stops[0])).toMatchObject({ flags: [], order: { address: stops[0].order.address } });
  });

  test('to another day takes the stop off its route, which finishes without it', async () => {
    const { t, admin, driver, date, drive, stops, plan } = await startDay({ stops: 2 });
    await admin.patch(`/orders/${stops[1].orderId}`, tomorrow(t));
    await drive.deliver(stops[0]);
    expect(await routeOf(driver, date)).toMatchObject({ finishedAt: t.clock.iso(), stops: [{ id: stops[0].id }] });
    expect((await admin.get(`/plans/${plan.id}`)).status).toBe('closed');
    expect((await admin.post('/plans', { date: '2027-03-19' })).unassigned).toMatchObject([
      { orderId: stops[1].orderId },
    ]);
  });

  test("after midnight on a night route can give a stop back the evening's window", async () => {
    const night = { stops: 1, timezone: 'UTC', vehicle: { shiftStart: '22:00', shiftEnd: '06:00' } };
    const { t, admin, stops, detail } = await startDay(night, { at: '2027-03-18T21:00:00.000Z' });
    const [{ order }] = stops;
    t.clock.advance(4 * HOUR);
    for (const windowStart of [t.clock.iso(), order.windowStart])
      await admin.patch(`/orders/${order.id}`, { windowStart });
    expect(await detail(stops[0])).toMatchObject({ state: 'ahead', order: { windowStart: order.windowStart } });
  });

  test('or a move into a past day is refused', async () => {
    const { t, admin, stops, detail } = await startDay({ stops: 1 });
    const [{ orderId }] = stops;
    const replies = [
      await admin.send('POST', '/orders/move', { orderIds: [orderId], date: '2027-03-17' }),
      await admin.send('PATCH', `/orders/${orderId}`, { windowStart: t.clock.iso(-DAY) }),
    ];
    for (const reply of replies) expect(reply).toMatchObject({ status: 422, body: { error: { code: 'past_date' } } });
    expect((await detail(stops[0])).state).toBe('ahead');
  });
});

test('a stop keeps its number, and one that joins a route takes the next unused', async () => {
  const { t, admin, driver, date, drive, stops, plan } = await startDay({ stops: 5 });
  for (const stop of stops.slice(2, 4)) await drive.deliver(stop);
  for (const { orderId } of [stops[1], stops[4]]) await admin.delete(`/orders/${orderId}`);
  expect(await numbersOf(driver, date)).toEqual([1, 3, 4]);
  const { id: orderId } = await admin.post('/orders', sampleOrder(t.clock.now(), 9));
  await admin.post(`/plans/${plan.id}/insert`, { orderId });
  const { stops: after } = await routeOf(driver, date);
  expect(Object.fromEntries(after.map((stop) => [stop.number, stop.orderId]))).toEqual({
    1: stops[0].orderId,
    3: stops[2].orderId,
    4: stops[3].orderId,
    6: orderId,
  });
});

test('a check-in by mistake at the last stop leaves the route and the plan open, until its order is dealt with', async () => {
  const { t, admin, driver, date, drive, stops, plan } = await startDay({ stops: 1 });
  const standing = async () => [
    (await routeOf(driver, date)).finishedAt,
    (await admin.get(`/plans/${plan.id}`)).status,
  ];
  await drive.reschedule(stops[0], MISTAKE);
  await drive.checkOut(stops[0]);
  expect(await standing()).toEqual([null, 'dispatched']);
  await admin.patch(`/orders/${stops[0].orderId}`, tomorrow(t));
  expect(await standing()).toEqual([t.clock.iso(), 'closed']);
});

describe('a driver whom a stop has left', () => {
  async function handedOver() {
    const day = await startDay({ stops: 3, vans: 2 });
    const from = day.routes.findIndex((route) => route.stops.length === 2);
    const [route, other] = [day.routes[from], day.routes[1 - from]];
    const [stop] = route.stops;
    const request = { vehicleId: route.vehicleId, toVehicleId: other.vehicleId, stopIds: [stop.id] };
    await day.admin.post(`/plans/${day.plan.id}/hand-over`, request);
    return { ...day, route, stop, former: day.drivers[from] };
  }

  test('reads it as it was, and can change nothing after that day', async () => {
    const { t, admin, stop, former, detail } = await handedOver();
    await admin.patch(`/orders/${stop.orderId}`, ELSEWHERE);
    t.clock.advance(20 * DAY);
    const drive = driving(await signIn(t.url, former.email, PASSWORD), t.clock);
    const { status, body } = await drive.complete(stop);
    expect([status, body.stop.status, body.stop.order]).toEqual([409, 'Pending', stop.order]);
    expect(await detail(stop)).toMatchObject({
      status: 'Pending',
      flags: ['after_day'],
      events: [{ type: 'outcome' }],
    });
  });

  test("has that day's work accepted whenever it arrives, under their own name and van", async () => {
    const { t, route, stop, former, detail } = await handedOver();
    const at = t.clock.iso(2 * HOUR);
    t.clock.advance(20 * DAY);
    await driving(former, t.clock).complete(stop, { at });
    expect(await detail(stop)).toMatchObject({
      status: 'Completed',
      driver: { id: former.user.id },
      vehicle: { id: route.vehicleId },
    });
    await driving(former, t.clock).checkOut(stop);
    expect((await detail(stop)).flags).toEqual(['moved']);
  });

  test("is not left checked in by an outcome from after that day, and a check-in still ends their own van's break", async () => {
    const { t, route, stop, former, detail } = await handedOver();
    const drive = driving(former, t.clock);
    await drive.say(route, 'break', { minutes: 30 });
    expect((await drive.checkIn(stop)).body.said.breaks).toMatchObject([{ endedAt: t.clock.iso() }]);
    t.clock.advance(2 * DAY);
    await drive.complete(stop);
    expect((await detail(stop)).state).toBe('ahead');
  });

  test('is not answered with their old check-in once the route has gone to another driver and its day is over', async () => {
    const { t, admin, drive, route, stops } = await startDay();
    const { revision } = (await drive.checkIn(stops[0])).body.stop;
    t.clock.advance(2 * DAY);
    await admin.patch(`/routes/${route.id}`, { driverId: (await addUser(admin, 'driver')).user.id });
    expect((await drive.complete(stops[0])).body.stop).toMatchObject({ status: 'Pending', revision: revision + 1 });
  });

  test('has a forgotten check-out assumed, though the route that the stop is on has stops left', async () => {
    const { t, stop, former, detail } = await handedOver();
    const { outcomeAt } = (await driving(former, t.clock).complete(stop)).body.stop;
    t.clock.advance(15 * MINUTE);
    await t.services.jobs.run('forgotten-check-outs');
    expect((await detail(stop)).checkOutAt).toBe(outcomeAt);
  });

  test('reads no newer address through a check-in that they had made by mistake', async () => {
    const { t, admin, drive, route, stops } = await startDay();
    await drive.reschedule(stops[0], MISTAKE);
    await admin.patch(`/routes/${route.id}`, { driverId: (await addUser(admin, 'driver')).user.id });
    for (const edit of [ELSEWHERE, tomorrow(t)]) await admin.patch(`/orders/${stops[0].orderId}`, edit);
    expect((await drive.checkIn(stops[0])).body.stop.order.address).toBe(stops[0].order.address);
  });

  test('only withdraws their own check-in with a mistake', async () => {
    const { t, stop, former, detail } = await handedOver();
    const drive = driving(former, t.clock);
    await drive.checkIn(stop);
    await drive.reschedule(stop, MISTAKE);
    expect((await detail(stop)).state).toBe('ahead');
  });

  test('keeps the visits that they made on a route that has gone to another driver', async () => {
    const { admin, driver, date, drive, route, stops } = await startDay();
    await drive.complete(stops[0]);
    const relief = await addUser(admin, 'driver');
    await admin.patch(`/routes/${route.id}`, { driverId: relief.user.id });
    const kept = { driverId: relief.user.id, finishedAt: expect.any(String), stops: [{ driverId: driver.user.id }] };
    expect(await routeOf(driver, date)).toMatchObject(kept);
    expect((await driver.get(`/routes/${route.id}/updates`)).route).toMatchObject(kept);
    expect((await routeOf(relief, date)).stops).toHaveLength(3);
  });
});

test('the search for forgotten check-outs leaves a route with stops left alone', async () => {
  const { t, drive, stops } = await startDay();
  await drive.complete(stops[0]);
  t.clock.advance(HOUR);
  const change = vi.spyOn(t.services.record, 'change');
  await t.services.jobs.run('forgotten-check-outs');
  expect(change).not.toHaveBeenCalled();
});

test('an outcome whose check-in was reopened meanwhile does not end a break', async () => {
  const { t, admin, drive, route, stops } = await startDay();
  await drive.checkIn(stops[0]);
  await drive.say(route, 'break', { minutes: 30 });
  t.clock.advance(MINUTE);
  await admin.post(`/stops/${stops[0].id}/reopen`);
  const { stop, said } = (await drive.reschedule(stops[0], { attempt: stops[0].attempt })).body;
  expect([stop.status, said.breaks[0].endedAt]).toEqual(['Rescheduled', null]);
});
