import { HOUR, MINUTE } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { startDay } from '../testing/server.js';

/** It is 10:00, and the first stop's phone has been dead since 08:00. */
async function deadPhone() {
  const day = await startDay({ stops: 2 });
  day.t.clock.advance(3 * HOUR);
  const record = (stop, fields) => day.admin.send('POST', `/stops/${stop.id}/outcome`, { note: 'By phone', ...fields });
  return { ...day, record, ago: (minutes) => day.t.clock.iso(-minutes * MINUTE) };
}

test('the office finishes a route with no proof, once however often it is asked', async () => {
  const { admin, drive, plan, stops, detail, ago } = await deadPhone();
  await drive.checkIn(stops[0], { at: ago(90) });
  const request = { stopIds: stops.map(({ id }) => id), status: 'Completed', note: 'By phone', at: ago(60) };
  for (let tap = 0; tap < 2; tap++)
    expect(await admin.post('/stops/outcomes', request)).toEqual({ changed: 2, skipped: [] });
  expect(await detail(stops[0])).toMatchObject({
    ...{ state: 'delivered', recordedBy: admin.user.id, driverId: null, checkInAt: ago(90), outcomeAt: ago(60) },
    events: [{ type: 'checkin' }, { type: 'outcome', note: 'By phone' }],
  });
  expect((await admin.get(`/plans/${plan.id}`)).status).toBe('closed');
});

test.each([
  ['Completed', 'Completed', 90, 'delivered', false],
  ['Rescheduled', 'Completed', 90, 'delivered', false],
  ['Rescheduled', 'Rescheduled', 90, 'missed', false],
  ['Completed', 'Rescheduled', 30, 'missed', false],
  ['Completed', 'Rescheduled', 90, 'delivered', true],
])(
  "the office's %s of an hour ago meets a driver's %s from %i minutes ago",
  async (office, own, minutes, state, stands) => {
    const { admin, driver, drive, stops, detail, record, ago } = await deadPhone();
    await record(stops[0], { status: office, at: ago(60) });
    await drive.checkIn(stops[0], { at: ago(minutes + 2) });
    await drive.reschedule(stops[0], { status: own, at: ago(minutes) });
    await drive.checkOut(stops[0], { at: ago(minutes - 1) });
    const byOffice = { status: office, recordedBy: admin.user.id, outcomeAt: ago(60) };
    const byDriver = { status: own, recordedBy: null, driverId: driver.user.id, checkInAt: ago(minutes + 2) };
    const [present, earlier] = stands ? [byOffice, byDriver] : [byDriver, byOffice];
    const stop = await detail(stops[0]);
    expect(stop).toMatchObject({ ...present, state, earlierVisits: [earlier] });
    expect(stop.order.needsNewDate).toBe(state === 'missed');
  },
);

test("a driver's delivery counts after the office's own was reopened", async () => {
  const { admin, drive, stops, record, ago } = await deadPhone();
  await record(stops[0], { status: 'Completed' });
  await admin.post(`/stops/${stops[0].id}/reopen`);
  expect((await drive.complete(stops[0], { at: ago(90), attempt: 1 })).body.stop.status).toBe('Completed');
});

test('the office is refused an outcome that would be false, with the cause', async () => {
  const { admin, drive, stops, record, ago } = await deadPhone();
  const codeOf = async (...request) => (await record(...request)).body.error.code;
  expect(await codeOf(stops[0], { status: 'Completed', at: ago(-10) })).toBe('invalid');
  expect(await codeOf(stops[0], { status: 'Completed', at: ago(24 * 60) })).toBe('invalid');
  await record(stops[0], { status: 'Rescheduled', reason: 'refused' });
  expect(await codeOf(stops[0], { status: 'Rescheduled', reason: 'damaged' })).toBe('has_outcome');
  await drive.deliver(stops[0]);
  expect(await codeOf(stops[0], { status: 'Rescheduled' })).toBe('has_outcome');
  await admin.delete(`/orders/${stops[1].orderId}`);
  expect(await codeOf(stops[1], { status: 'Completed' })).toBe('order_cancelled');
});
