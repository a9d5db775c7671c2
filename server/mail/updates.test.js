import { DAY, HOUR } from '@route-manager/core/time';
import { describe, expect, it, onTestFinished } from 'vitest';
import { optimize } from '../testing/day.js';
import { along } from '../tracking/testing/day.js';
import { useEmailedDays } from './testing/emailed-day.js';

const { t, iso, tomorrow, emailedDay } = useEmailedDays();

describe('an update', () => {
  it('goes for a cancel, a new window, a miss and a closed day, each once', async () => {
    const { admin, planId, van, stops, edit, pass, updatesTo, lastEmailTo } = await emailedDay(4);
    await van.reschedule(stops[0], { note: 'Private' });
    await admin.delete(`/orders/${stops[1].orderId}`);
    await edit(stops[2], { windowEnd: iso(3 * HOUR) });
    await pass(2);
    await admin.post(`/plans/${planId}/close`);
    await pass(2);
    await pass(5);
    expect(await Promise.all(stops.map(updatesTo))).toEqual([
      ['missed'],
      ['cancelled'],
      ['moved', 'missed'],
      ['missed'],
    ]);
    expect(lastEmailTo(stops[0]).text).toMatch(/at 8:00 am\. Nobody answered the door\./);
    expect(lastEmailTo(stops[0]).text).not.toContain('Private');
    expect(lastEmailTo(stops[3]).text).toContain('We have no record that it was delivered.');
  });

  it('gives a new address, no time for a stop reopened after the shift, and a delivery heard of days late', async () => {
    const { admin, van, stops, edit, pass, updatesTo, lastEmailTo } = await emailedDay(2);
    await van.reschedule(stops[0]);
    await edit(stops[1], { address: '9 Quay Lane', ...along(2) });
    await pass(2);
    expect(lastEmailTo(stops[1]).text).toContain("We'll bring it to 9 Quay Lane.");
    await van.reschedule(stops[1]);
    await pass(16 * 60);
    await admin.post(`/stops/${stops[0].id}/reopen`);
    await pass(2);
    await pass(24 * 60);
    await van.complete(stops[1], { at: iso(-39 * HOUR) });
    await pass(2);
    expect(await Promise.all(stops.map(updatesTo))).toEqual([['missed'], ['address', 'missed', 'delivered']]);
  });

  it('is one email for changes within two minutes, and none for a change that was undone', async () => {
    const { admin, van, stops, edit, pass, updatesTo, lastEmailTo } = await emailedDay(3);
    await van.reschedule(stops[0]);
    await van.reschedule(stops[1]);
    await edit(stops[2], { windowEnd: iso(3 * HOUR) });
    await pass(1);
    await edit(stops[0], tomorrow());
    await admin.post(`/stops/${stops[1].id}/reopen`);
    await admin.delete(`/orders/${stops[2].orderId}`);
    await pass(1);
    await pass(3);
    expect(await Promise.all(stops.map(updatesTo))).toEqual([['moved'], [], ['cancelled']]);
    expect(lastEmailTo(stops[0]).text).toMatch(/Nobody answered the door\. We now expect to reach you on .*9:01 am/);
  });

  it('does not go for a move to another day that is undone within two minutes', async () => {
    const { stops, edit, pass, updatesTo } = await emailedDay(2);
    const { windowStart, windowEnd } = stops[0].order;
    await edit(stops[0], tomorrow());
    await pass(1);
    await edit(stops[0], { windowStart, windowEnd });
    for (const minutes of [1, 3]) await pass(minutes);
    expect(await updatesTo(stops[0])).toEqual([]);
  });

  it('names the address that a driver with no signal went to, and the new one for what is to come', async () => {
    const { van, stops, edit, view, pass, updatesTo, lastEmailTo } = await emailedDay(2);
    const { version: routeVersion } = await van.client.get(`/routes/${van.routeId}/updates`);
    const [first, second] = stops.map(({ order }) => order.address);
    for (const stop of stops) await edit(stop, { address: '9 Quay Lane', ...along(9) });
    await van.moveTo(along(1));
    await van.checkIn(stops[0], { routeVersion });
    expect(await view(stops[0])).toMatchObject({
      state: 'arrived',
      earlierAddress: first,
      driver: null,
      driverPos: null,
    });
    await pass(2);
    expect(await updatesTo(stops[0])).toEqual([]);
    await van.complete(stops[0], { routeVersion, handover: { to: 'customer' } });
    await van.reschedule(stops[1], { routeVersion, reason: 'wrong_address' });
    await pass(2);
    expect(await view(stops[0])).toMatchObject({ destination: { address: first }, earlierAddress: first });
    expect(lastEmailTo(stops[0]).text).toContain(`at the earlier address, ${first}. Handed to someone there.`);
    expect(lastEmailTo(stops[0]).text).not.toContain('Quay');
    expect(lastEmailTo(stops[1]).text).toContain(`at the earlier address, ${second}.`);

    await edit(stops[1], tomorrow());
    await pass(2);
    expect(await view(stops[1])).toMatchObject({ destination: { address: '9 Quay Lane' }, earlierAddress: second });
    expect(lastEmailTo(stops[1]).text).toContain('Delivery address: 9 Quay Lane');
    expect(await Promise.all(stops.map(updatesTo))).toEqual([['delivered'], ['address', 'missed', 'moved']]);
  });

  it("gives the office's outcome with its time, and names no driver", async () => {
    const { admin, planId, stops, view, pass, updatesTo, lastEmailTo } = await emailedDay(3);
    const record = (stop, status, at) => admin.post(`/stops/${stop.id}/outcome`, { status, at, note: 'Private' });
    const closedAt = iso();
    await pass(10);
    await admin.post(`/plans/${planId}/close`);
    await record(stops[0], 'Completed', closedAt);
    await record(stops[1], 'Rescheduled', closedAt);
    await pass(2);
    await record(stops[2], 'Completed', closedAt);
    await pass(2);
    expect(await Promise.all(stops.map(updatesTo))).toEqual([[], ['missed'], ['missed', 'delivered']]);
    expect(await Promise.all(stops.map(view))).toMatchObject([
      { state: 'delivered', closedAt, handover: null, arrivedAt: null },
      { state: 'rescheduled', closedAt, reason: 'other' },
      { state: 'delivered', closedAt },
    ]);
    for (const stop of stops.slice(1)) expect(lastEmailTo(stop).text).not.toMatch(/driver|no record|Private/);
  });

  it('follows a miss through its new dates to a cancel, as the link does, and outlasts the link', async () => {
    const { admin, van, stops, edit, view, pass, updatesTo, lastEmailTo } = await emailedDay(2);
    for (const stop of stops) await van.reschedule(stop, { reason: 'no_access' });
    const closedAt = iso();
    await pass(2);
    for (const days of [1, 5]) {
      const newWindow = { start: iso(days * DAY), end: iso(days * DAY + HOUR) };
      for (const stop of stops) await edit(stop, { windowStart: newWindow.start, windowEnd: newWindow.end });
      expect(await view(stops[0])).toMatchObject({ state: 'rescheduled', reason: 'no_access', closedAt, newWindow });
      await pass(2);
    }
    await admin.delete(`/orders/${stops[0].orderId}`);
    expect(await view(stops[0])).toMatchObject({ state: 'cancelled', newWindow: null });
    await pass(2);
    await pass(3 * 24 * 60);
    await admin.delete(`/orders/${stops[1].orderId}`);
    await pass(2);
    for (const stop of stops) expect(await updatesTo(stop)).toEqual(['missed', 'moved', 'moved', 'cancelled']);
    expect(lastEmailTo(stops[1]).text).not.toContain('/t/');
  });

  it('gives a move to tomorrow once, whatever then becomes of today, and tomorrow brings a new link', async () => {
    const { admin, planId, van, stops, edit, view, pass, newsTo } = await emailedDay(2);
    const [, stop] = stops;
    const { windowStart: start, windowEnd: end } = tomorrow();
    const steps = [
      () => edit(stop, tomorrow()),
      () => optimize(admin, planId, { timeLimitSec: 1 }),
      () => admin.post(`/plans/${planId}/close`),
    ];
    for (const step of steps) {
      await step();
      await pass(2);
      expect(await view(stop)).toMatchObject({
        state: 'rescheduled',
        newWindow: { start, end },
        stopsAway: null,
        promise: null,
      });
    }
    const next = await admin.post('/plans', { date: start.slice(0, 10) });
    await optimize(admin, next.id, { timeLimitSec: 1 });
    const [second] = (await admin.post(`/plans/${next.id}/dispatch`)).routes[0].stops;
    await pass(5);
    expect(await newsTo(stop)).toEqual(['dispatched', 'moved', 'dispatched']);
    await van.complete(second);
    await pass(1);
    expect((await view(stop)).state).toBe('delivered');
  });

  it('goes for a delivery in part or not to a person at the address, and the page says the same', async () => {
    const outcomes = [
      { handover: { to: 'safe_place', detail: '<b>Shed</b>' } },
      { missing: ['B'] },
      { handover: { to: 'someone_else' } },
      {},
    ];
    const { van, stops, view, pass, updatesTo, lastEmailTo } = await emailedDay(
      Array(4).fill({ barcodes: ['A', 'B'] }),
    );
    for (const [i, stop] of stops.entries()) await van.complete(stop, outcomes[i]);
    await pass(2);
    expect(await Promise.all(stops.map(updatesTo))).toEqual([['delivered'], ['delivered'], [], []]);
    expect(lastEmailTo(stops[0]).html).toContain('Left in a safe place: &lt;b&gt;Shed');
    expect(lastEmailTo(stops[1]).text).toContain('1 of 2 items delivered');
    expect(await view(stops[0])).toMatchObject({ ...outcomes[0], items: null });
    expect(await view(stops[1])).toMatchObject({ handover: null, items: { delivered: 1, ordered: 2 } });
  });

  it('takes a miss back when the stop is reopened, or turns out to have been delivered', async () => {
    const { admin, van, stops, pass, updatesTo } = await emailedDay(2);
    for (const stop of stops) await van.reschedule(stop);
    await pass(2);
    await admin.post(`/stops/${stops[0].id}/reopen`);
    await van.complete(stops[1]);
    await pass(2);
    expect(await Promise.all(stops.map(updatesTo))).toEqual([
      ['missed', 'back'],
      ['missed', 'delivered'],
    ]);
  });

  it('tells of a second miss when only the second email had taken the first one back', async () => {
    const { admin, van, stops, pass, updatesTo } = await emailedDay(2);
    await van.reschedule(stops[0]);
    await pass(2);
    await admin.post(`/stops/${stops[0].id}/reopen`);
    await pass(1);
    await van.reschedule(stops[0]);
    await pass(2);
    expect(await updatesTo(stops[0])).toEqual(['missed', 'missed']);
  });

  it('that has failed is not queued over and over', async () => {
    const { admin, stops, pass } = await emailedDay(2);
    t.mailer.down = true;
    onTestFinished(() => void (t.mailer.down = false));
    await admin.delete(`/orders/${stops[0].orderId}`);
    for (const minutes of [2, 1, 4, 30, 1, 5]) await pass(minutes);
    const { notifications } = await admin.get(`/stops/${stops[0].id}`);
    expect(notifications).toMatchObject([{ status: 'sent' }, { kind: 'update', status: 'failed' }]);
  });
});
