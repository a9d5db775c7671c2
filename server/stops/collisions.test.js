import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { driving, PNG } from '../testing/driving.js';
import { startDay } from '../testing/server.js';

async function movedStop() {
  const day = await startDay({ stops: 3, vans: 2 });
  const from = day.routes.findIndex((route) => route.stops.length === 2);
  const [old, next] = [from, 1 - from].map((n) => driving(day.drivers[n], day.t.clock));
  const stop = day.routes[from].stops[0];
  const route = day.routes[1 - from];
  await day.admin.post(`/stops/${stop.id}/move`, { routeId: route.id, seq: 2, planVersion: day.plan.version });
  return { ...day, old, next, stop, route };
}

test('work on a moved stop is kept and flagged, and does not block its new driver', async () => {
  const { old, next, stop, route, detail } = await movedStop();
  const reply = await old.checkIn(stop);
  expect(reply).toMatchObject({
    status: 409,
    body: { stop: { status: 'CheckedIn', routeId: route.id, elsewhere: true } },
  });
  expect((await next.checkIn(route.stops[0])).status).toBe(200);
  await old.complete(stop);
  expect(await detail(stop)).toMatchObject({ status: 'Completed', flags: ['moved'], seq: 2 });
});

test('when two drivers act, Completed beats Rescheduled and all proof is kept', async () => {
  const { admin, old, next, stop, detail } = await movedStop();
  await next.checkIn(stop);
  await next.prove(stop, { kind: 'note', text: 'Nobody in' });
  await next.reschedule(stop);
  await old.prove(stop, { kind: 'photo', file: PNG });
  await old.deliver(stop);
  const { status, flags, proofs } = await detail(stop);
  expect([status, flags, proofs.length]).toEqual(['Completed', ['moved', 'two_drivers'], 2]);
  expect((await admin.get('/orders?needsNewDate=true')).orders).toEqual([]);
});

test('a delivery made offline to a cancelled order is kept and flagged', async () => {
  const { admin, driver, drive, route, stops, detail } = await startDay();
  await admin.delete(`/orders/${stops[0].orderId}`);
  const update = await driver.get(`/routes/${route.id}/updates?sinceVersion=${route.version}`);
  expect(update.route.stops.map((stop) => stop.id)).toEqual([stops[1].id, stops[2].id]);
  expect((await drive.deliver(stops[0])).status).toBe(409);
  expect(await detail(stops[0])).toMatchObject({ status: 'Completed', flags: ['cancelled'] });
});

test("an event made before the planner's edit is applied, with 409", async () => {
  const { admin, drive, route, stops } = await startDay();
  await admin.patch(`/orders/${stops[0].orderId}`, { notes: 'Side door' });
  const { status, body } = await drive.complete(stops[0], { routeVersion: route.version });
  expect([status, body.stop.status, body.stop.order.notes]).toEqual([409, 'Completed', 'Side door']);
  expect((await drive.checkIn(stops[1], { routeVersion: route.version })).status).toBe(200);
});

test('a reopened stop shows both attempts, and a replayed event does not undo the reopen', async () => {
  const { t, admin, drive, stops, plan, detail } = await startDay({ stops: 1 });
  const first = { id: randomUUID(), at: t.clock.iso() };
  await drive.reschedule(stops[0], first);
  t.clock.advance(MINUTE);
  await admin.post(`/stops/${stops[0].id}/reopen`);
  await drive.reschedule(stops[0], first);
  await drive.checkOut(stops[0], { at: first.at });
  expect(await detail(stops[0])).toMatchObject({ status: 'Pending', checkOutAt: null, order: { needsNewDate: false } });
  expect((await admin.get(`/plans/${plan.id}`)).status).toBe('dispatched');

  t.clock.advance(MINUTE);
  await drive.deliver(stops[0]);
  const outcomes = (await detail(stops[0])).events.filter((event) => event.type === 'outcome');
  expect(outcomes).toMatchObject([
    { status: 'Rescheduled', attempt: 1 },
    { status: 'Completed', attempt: 2 },
  ]);
});

test('a delivery that syncs after its order got a new date takes the new date back', async () => {
  const { t, admin, drive, stops, plan } = await startDay({ stops: 1 });
  await admin.post(`/plans/${plan.id}/close`);
  await admin.patch(`/orders/${stops[0].orderId}`, {
    windowStart: t.clock.iso(DAY),
    windowEnd: t.clock.iso(DAY + MINUTE),
  });
  await drive.deliver(stops[0]);
  expect((await admin.get('/orders?date=2027-03-19')).orders).toEqual([]);
  expect((await admin.get('/orders?date=2027-03-18')).orders).toMatchObject([
    { status: 'Completed', needsNewDate: false },
  ]);
});
