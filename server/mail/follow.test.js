import { DAY, HOUR, MINUTE } from '@route-manager/core/time';
import { describe, expect, it, onTestFinished } from 'vitest';
import { along, trackedDay, useServer } from '../tracking/testing/day.js';

const t = useServer();
const iso = (ms) => t.server.clock.iso(ms);

function takeMailDown() {
  t.mailer.down = true;
  const restore = () => void (t.mailer.down = false);
  onTestFinished(restore);
  return restore;
}

describe('emails', () => {
  it('go on dispatch, to the first stop when the route starts, and at each check-in to the stop after', async () => {
    const { admin, planId, van, stops, emailCounts } = await trackedDay(t, [{}, {}, { customerEmail: null }, {}]);
    expect(await emailCounts(stops)).toEqual([1, 1, 0, 1]);
    await van.moveTo(along(0));
    expect(await emailCounts(stops)).toEqual([2, 1, 0, 1]);
    await van.checkIn(stops[0]);
    await admin.post(`/plans/${planId}/dispatch`);
    await van.complete(stops[0]);
    expect(await emailCounts(stops)).toEqual([2, 2, 0, 1]);
  });

  it('do not announce a van that is already at the door', async () => {
    const { van, stops, emailCounts } = await trackedDay(t, 2);
    await emailCounts(stops);
    await van.checkIn(stops[0]);
    expect(await emailCounts(stops)).toEqual([1, 2]);
  });

  it('still go to the following stop after an out-of-sequence check-in', async () => {
    const { van, stops, emailCounts } = await trackedDay(t, 4);
    await emailCounts(stops);
    await van.checkIn(stops[2]);
    expect(await emailCounts(stops)).toEqual([2, 1, 1, 2]);
  });

  it('go to whoever becomes next through a cancellation, and never again after a reopen', async () => {
    const { admin, van, stops, emailCounts } = await trackedDay(t, 3);
    await van.moveTo(along(0));
    await emailCounts(stops);
    await van.reschedule(stops[0]);
    await emailCounts(stops);
    await admin.delete(`/orders/${stops[1].orderId}`);
    expect(await emailCounts(stops)).toEqual([2, 2, 2]);
    await admin.post(`/stops/${stops[0].id}/reopen`);
    expect(await emailCounts(stops)).toEqual([2, 2, 2]);
  });

  it('are dropped when a late sync overtakes them, however quickly mail is sent', async () => {
    const { van, stops, emailCounts } = await trackedDay(t, 4);
    await emailCounts(stops);
    t.server.clock.advance(HOUR);
    for (const [i, stop] of stops.slice(0, 3).entries()) {
      await van.checkIn(stop, { at: iso((10 * i - 50) * MINUTE) });
      await emailCounts(stops);
      await van.complete(stop, { at: iso((10 * i - 45) * MINUTE) });
    }
    t.server.clock.advance(MINUTE);
    expect(await emailCounts(stops)).toEqual([1, 1, 1, 2]);
  });

  it('that are waiting for the mail server are dropped when they stop being true', async () => {
    const restore = takeMailDown();
    const { admin, van, stops, move, emailCounts } = await trackedDay(t, 3);
    await van.moveTo(along(0));
    await emailCounts(stops);
    await admin.delete(`/orders/${stops[2].orderId}`);
    await move(stops[1], van.routeId, 1);
    await emailCounts(stops);
    restore();
    t.server.clock.advance(MINUTE);
    expect(await emailCounts(stops)).toEqual([1, 2, 0]);
  });

  it('do not tell a stop that was moved to another day that it is next', async () => {
    const { admin, van, stops, emailCounts } = await trackedDay(t, 2);
    await admin.patch(`/orders/${stops[0].orderId}`, { windowStart: iso(DAY), windowEnd: iso(DAY + HOUR) });
    await van.moveTo(along(0));
    expect(await emailCounts(stops)).toEqual([1, 2]);
  });
});
