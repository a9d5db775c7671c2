import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { optimize, sampleOrder } from '../testing/day.js';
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

test('a delivery that syncs after its order was dispatched again takes the new stop off its route', async () => {
  const { t, admin, driver, drive, stops, plan, detail } = await startDay({ stops: 1 });
  await admin.post(`/plans/${plan.id}/close`);
  await admin.patch(`/orders/${stops[0].orderId}`, {
    windowStart: t.clock.iso(DAY),
    windowEnd: t.clock.iso(DAY + HOUR),
  });
  const next = await optimize(admin, (await admin.post('/plans', { date: '2027-03-19' })).id);
  await admin.post(`/plans/${next.id}/dispatch`);

  await drive.deliver(stops[0]);
  expect((await driver.get('/routes?date=2027-03-19')).routes[0].stops).toEqual([]);
  expect((await admin.get(`/plans/${next.id}`)).totalsKm).toBe(0);
  expect((await admin.get('/orders?q=Customer')).orders).toMatchObject([{ stopId: stops[0].id, status: 'Completed' }]);
  const link = (await detail(next.routes[0].stops[0])).trackingUrl.split('/').at(-1);
  expect((await t.guest.get(`/track/${link}`)).state).toBe('delivered');
});

test("a former driver's older visit does not overwrite the present driver's", async () => {
  const { t, old, next, stop, detail } = await movedStop();
  const at = t.clock.iso();
  t.clock.advance(20 * MINUTE);
  await next.checkIn(stop);
  await old.checkIn(stop, { at });
  await old.reschedule(stop, { at });
  expect(await detail(stop)).toMatchObject({ status: 'CheckedIn', elsewhere: false });
  await next.reschedule(stop, { reason: 'refused' });
  await old.checkIn(stop, { at });
  expect(await detail(stop)).toMatchObject({ status: 'Rescheduled', rescheduleReason: 'refused' });
});

test('a delivery made after a reopen counts, even from a clock that is a little slow', async () => {
  const { t, admin, driver, drive, stops } = await startDay({ stops: 1 });
  await drive.deliver(stops[0]);
  await admin.post(`/stops/${stops[0].id}/reopen`);
  const [{ version: routeVersion }] = (await driver.get('/routes')).routes;
  const { status, body } = await drive.complete(stops[0], { routeVersion, at: t.clock.iso(-MINUTE / 2) });
  expect([status, body.stop.status]).toEqual([200, 'Completed']);
});

test('a stop that comes back to its route takes a free place, and only if the van has room', async () => {
  const { t, admin, drive, stops, plan } = await startDay({ stops: 2, vehicle: { capacity: 2 } });
  await admin.post(`/plans/${plan.id}/close`);
  const urgent = await admin.post('/orders', sampleOrder(t.clock.now(), 3, { urgent: true, load: 2 }));
  await admin.post(`/plans/${plan.id}/insert`, { orderId: urgent.id });
  await admin.delete(`/orders/${stops[0].orderId}`);
  await drive.deliver(stops[0]);
  const places = (await admin.get(`/plans/${plan.id}`)).routes[0].stops.map((stop) => stop.seq);
  expect(new Set(places).size).toBe(2);
  expect((await admin.get('/orders?date=2027-03-18')).orders).toHaveLength(3);
  expect((await admin.send('POST', `/stops/${stops[1].id}/reopen`)).body.error.code).toBe('capacity');
});
