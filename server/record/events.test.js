import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@route-manager/core/time';
import { describe, expect, test } from 'vitest';
import { startDay } from '../testing/server.js';

describe("a driver's routes", () => {
  test("come in sequence with windows and ETAs, and without the customer's email", async () => {
    const { stops, driver, route } = await startDay();
    expect(stops.map((stop) => stop.seq)).toEqual([1, 2, 3]);
    expect(stops.every((stop) => stop.etaAt && stop.order.windowEnd && !('customerEmail' in stop.order))).toBe(true);
    expect((await driver.get('/routes?date=2027-03-19')).routes).toEqual([]);
    expect(await driver.get(`/routes/${route.id}/updates?sinceVersion=${route.version}`)).toMatchObject({
      route: null,
    });
  });

  test('stay within reach on later days only while unfinished', async () => {
    const { t, driver, drive, stops } = await startDay({ stops: 1 });
    t.clock.advance(2 * DAY);
    expect((await driver.get('/routes')).routes).toHaveLength(1);
    await drive.deliver(stops[0]);
    expect((await driver.get('/routes')).routes).toEqual([]);
  });
});

describe('events', () => {
  test('sent twice, even at once, change nothing', async () => {
    const { t, admin, drive, stops, detail } = await startDay();
    const kinds = [
      { type: 'checkin' },
      { type: 'scan', code: 'P1' },
      { type: 'outcome', status: 'Completed' },
      { type: 'checkout' },
    ];
    const day = stops.flatMap((stop) => kinds.map((kind) => [stop, { ...kind, id: randomUUID(), at: t.clock.iso() }]));
    for (const [stop, event] of day) await Promise.all([drive.report(stop, event), drive.report(stop, event)]);
    const before = await Promise.all(stops.map(detail));
    for (const [stop, event] of day) expect((await drive.report(stop, event)).status).toBe(200);
    expect(await Promise.all(stops.map(detail))).toEqual(before);
    expect(before.map(({ events, scans }) => events.length + scans.length)).toEqual([4, 4, 4]);
    expect((await admin.post('/plans', { date: '2027-03-18' })).status).toBe('closed');
  });

  test('allow one check-in at a time, and the outcome alone frees the next', async () => {
    const { t, drive, stops, detail } = await startDay();
    const replies = await Promise.all(stops.map((stop) => drive.checkIn(stop)));
    expect(replies.map((reply) => reply.body.error?.code).sort()).toEqual([
      'already_checked_in',
      'already_checked_in',
      undefined,
    ]);
    const first = replies.find((reply) => reply.status === 200).body.stop;
    const { outcomeAt } = (await drive.complete(first)).body.stop;
    t.clock.advance(5 * MINUTE);
    expect((await drive.checkIn(stops.find((stop) => stop.id !== first.id))).status).toBe(200);
    expect((await detail(first)).checkOutAt).toBe(outcomeAt);
  });

  test('accept an outcome whose check-in and proof have not arrived', async () => {
    const { drive, stops, detail } = await startDay();
    const id = randomUUID();
    await drive.complete(stops[0], { proofIds: [id] });
    expect(await detail(stops[0])).toMatchObject({ status: 'Completed', proofUploading: 1 });
    await drive.prove(stops[0], { id, kind: 'note', text: 'By the door' });
    expect((await detail(stops[0])).proofUploading).toBe(0);
  });

  test("record the last stop's forgotten check-out after 15 minutes", async () => {
    const { t, drive, stops, detail } = await startDay({ stops: 1 });
    const { outcomeAt } = (await drive.complete(stops[0])).body.stop;
    for (const expected of [null, outcomeAt]) {
      t.clock.advance(8 * MINUTE);
      await t.services.jobs.run('forgotten-check-outs');
      expect((await detail(stops[0])).checkOutAt).toBe(expected);
    }
  });

  test.each([-3 * HOUR, 400 * DAY, -Date.UTC(2027)])(
    'are corrected for a clock that is out by %i ms',
    async (error) => {
      const { t, drive, stops } = await startDay();
      const event = { type: 'checkin', at: t.clock.iso(error - 10 * MINUTE) };
      const { body } = await drive.report(stops[0], event, { 'x-device-time': t.clock.iso(error) });
      expect(body.stop.checkInAt).toBe(t.clock.iso(-10 * MINUTE));
    },
  );

  test('are never dated in the future', async () => {
    const { t, drive, stops } = await startDay();
    expect((await drive.complete(stops[0], { at: t.clock.iso(HOUR) })).body.stop.outcomeAt).toBe(t.clock.iso());
  });

  test('name what is wrong with them', async () => {
    const { drive, stops } = await startDay();
    expect((await drive.reschedule(stops[0], { reason: undefined })).body.error.message).toBe(
      'reason is required to reschedule.',
    );
    const id = randomUUID();
    await drive.scan(stops[0], 'X9', { id });
    expect((await drive.scan(stops[1], 'X9', { id })).body.error.code).toBe('id_reused');
  });
});
