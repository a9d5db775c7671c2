import { randomUUID } from 'node:crypto';
import { offlineTimeline } from '@route-manager/core/offline-timeline';
import { etasByStop } from '@route-manager/core/timeline';
import { HOUR, MINUTE } from '@route-manager/core/time';
import { describe, expect, it } from 'vitest';
import { along, trackedDay, useServer } from '../tracking/testing/day.js';

const t = useServer();

describe('GET /live', () => {
  it("gives today's routes with exact positions, and the ETAs that the driver sees", async () => {
    const { admin, date, van, stops } = await trackedDay(t, [{}, { windowEnd: t.server.clock.iso(MINUTE) }], 1);
    await van.moveTo(along(1));
    await van.checkIn(stops[0]);
    const live = await admin.get('/live');
    expect(live).toMatchObject({
      date,
      routes: [
        { vehicle: { name: 'Van 1' }, driver: { displayName: 'Driver 1' }, position: along(1), stale: false },
        { vehicle: { name: 'Van 2' }, position: null, startedAt: null, stale: false },
      ],
    });
    const [route] = (await van.client.get('/routes')).routes;
    const [current, next] = route.stops;
    expect(live.routes[0].stops).toMatchObject([
      { status: 'CheckedIn', etaAt: current.etaAt, late: false },
      { status: 'Pending', etaAt: next.etaAt, late: true },
    ]);
    expect(await admin.get('/live?date=2020-01-01')).toMatchObject({ date: '2020-01-01', planId: null, routes: [] });
  });

  it('says when a van will be back, which slides as it falls behind', async () => {
    const { admin, van, stops } = await trackedDay(t, 2);
    const route = async () => (await admin.get('/live')).routes[0];
    const before = await route();
    t.server.clock.advance(HOUR);
    await van.checkIn(stops[0]);
    const after = await route();
    expect([before.hasLeft, after.hasLeft]).toEqual([false, true]);
    expect(Date.parse(after.backAt) - Date.parse(before.backAt)).toBeGreaterThan(55 * MINUTE);
  });

  it('calls a removed van off the road only where it had not finished', async () => {
    const { admin, van, stops, routes } = await trackedDay(t, 1, 1);
    await van.deliver(stops[0]);
    t.server.clock.advance(MINUTE);
    for (const { vehicleId } of routes) await admin.delete(`/vehicles/${vehicleId}`);
    expect((await admin.get('/live')).routes.map(({ offRoad }) => offRoad)).toEqual([false, true]);
  });

  it('flags collisions, mistakes, scan mismatches, failed emails and proof that is still uploading', async () => {
    t.mailer.down = true;
    const { admin, van, stops, emailCounts } = await trackedDay(t, 5);
    for (let attempt = 0; attempt < 4; attempt++) {
      await emailCounts(stops);
      t.server.clock.advance(HOUR);
    }
    const proofId = randomUUID();
    await van.scan(stops[0], 'X9');
    await van.scan(stops[1], stops[1].order.barcodes[0]);
    await van.complete(stops[1], { proofIds: [proofId] });
    await van.reschedule(stops[2], { reason: 'checked_in_by_mistake' });
    for (const { orderId } of stops.slice(3)) await admin.delete(`/orders/${orderId}`);
    await van.complete(stops[3]);

    const shown = async () => (await admin.get('/live')).routes[0].stops;
    const flagged = (...names) => ({ attention: names.map((name) => ({ name })) });
    expect(await shown()).toMatchObject([
      { ...flagged('scan_mismatch', 'email_failed'), proofUploading: false, flags: [] },
      { ...flagged('email_failed'), proofUploading: true, etaAt: null },
      { ...flagged('mistake', 'email_failed'), state: 'owed', orderState: 'coming' },
      { flags: ['cancelled'] },
    ]);
    await van.prove(stops[1], { id: proofId, kind: 'note', text: 'In the porch' });
    expect((await shown())[1].proofUploading).toBe(false);
  });
});

describe('what needs attention', () => {
  it('is a miss, a part delivery, a far outcome or a parcel not loaded, until it is seen', async () => {
    const { admin, van, stops, routes } = await trackedDay(t, 5);
    const unseen = async () =>
      (await admin.get('/live')).routes[0].stops.map(({ attention }) =>
        attention.flatMap(({ name, seen }) => (seen ? [] : name)),
      );
    t.server.clock.advance(MINUTE);
    for (const { order } of stops.slice(0, 4)) await van.say(routes[0], 'load', { code: order.barcodes[0] });
    expect((await unseen()).flat()).toEqual([]);

    await van.reschedule(stops[0]);
    await van.complete(stops[1], { missing: stops[1].order.barcodes, distanceM: 301 });
    await van.complete(stops[2], { distanceM: 300 });
    expect(await unseen()).toEqual([['missed'], ['part_delivery', 'far_from_door'], [], [], ['not_loaded']]);

    await admin.post(`/stops/${stops[0].id}/seen`);
    await admin.post(`/stops/${stops[1].id}/seen`, { flags: ['far_from_door'] });
    expect((await unseen()).slice(0, 2)).toEqual([[], ['part_delivery']]);
    await admin.post(`/stops/${stops[0].id}/reopen`);
    t.server.clock.advance(MINUTE);
    await van.reschedule(stops[0]);
    expect((await unseen())[0]).toEqual(['missed']);
  });

  it('is a miss that was reopened and not tried again before its plan closed', async () => {
    const { admin, van, stops } = await trackedDay(t, 2);
    await van.reschedule(stops[0]);
    await admin.post(`/stops/${stops[0].id}/reopen`);
    await admin.post(`/plans/${(await admin.get('/live')).planId}/close`);
    expect((await admin.get('/live')).routes[0].stops).toMatchObject([
      { result: 'missed', rescheduleReason: 'nobody_home', attention: [{ name: 'missed', seen: false }] },
    ]);
  });

  it('is marked as seen on many stops at once', async () => {
    const { admin, van, stops } = await trackedDay(t, 3);
    for (const stop of stops) await van.complete(stop, { missing: stop.order.barcodes, distanceM: 301 });
    await admin.post('/stops/seen', { stopIds: [stops[0].id, stops[2].id], flags: ['far_from_door'] });
    const seen = (await admin.get('/live')).routes[0].stops.map(({ attention }) => attention.map(({ seen }) => seen));
    expect(seen.flat()).toEqual([false, true, false, false, false, true]);
  });

  it('is a van at work that has sent nothing, whether or not it has left', async () => {
    const { admin, date, van, stops } = await trackedDay(t, 1, 1);
    const silences = async () => (await admin.get(`/live?date=${date}`)).routes.map(({ silentMin }) => silentMin);
    expect(await silences()).toEqual([null, null]);
    t.server.clock.advance(10 * MINUTE);
    await van.moveTo(along(1));
    expect(await silences()).toEqual([null, 10]);
    t.server.clock.advance(2 * HOUR);
    expect(await silences()).toEqual([120, 130]);
    await van.deliver(stops[0]);
    t.server.clock.advance(HOUR);
    expect(await silences()).toEqual([null, 190]);
    t.server.clock.advance(24 * HOUR);
    await t.server.services.jobs.run('end-days');
    expect(await silences()).toEqual([null, null]);
  });

  it('is work dated after its day, on a stop that is on no route', async () => {
    const { admin, date, van, stops } = await trackedDay(t, 2);
    await admin.delete(`/orders/${stops[1].orderId}`);
    t.server.clock.advance(48 * HOUR);
    await van.complete(stops[1]);
    const board = () => admin.get(`/live?date=${date}`);
    expect(await board()).toMatchObject({ routes: [{ stops: [{}] }], workedAfterDay: [{ id: stops[1].id }] });
    expect(await admin.get('/live')).toMatchObject({ routes: [], workedAfterDay: [{ id: stops[1].id }] });
    await admin.post('/stops/seen', { stopIds: [stops[1].id] });
    expect((await board()).workedAfterDay).toEqual([]);
  });

  it('is an order on no route, and a phone that lacks the latest change', async () => {
    const { admin, van, stops, order } = await trackedDay(t, 2);
    const isBehind = async () => (await admin.get('/live')).routes[0].phoneBehind;
    const poll = (version) => van.client.get(`/routes/${van.routeId}/updates?sinceVersion=${version}`);
    expect(await isBehind()).toBe(true);
    const [{ version }] = (await van.client.get('/routes')).routes;
    expect(await isBehind()).toBe(false);
    await admin.delete(`/orders/${stops[1].orderId}`);
    const update = await poll(version);
    expect(await isBehind()).toBe(true);
    await poll(update.version);
    expect(await isBehind()).toBe(false);

    const { id } = await admin.post('/orders', order());
    expect((await admin.get('/live')).unassigned).toMatchObject({ count: 1, orders: [{ id }] });
  });
});

describe('GET /stops/{id}', () => {
  it('names the van, the driver, the stop that a stray code belongs to, and the note that stands', async () => {
    const { admin, van, stops, routes } = await trackedDay(t, 1, 1);
    const [other] = routes[1].stops;
    await van.checkIn(stops[0]);
    for (const code of ['X9', other.order.barcodes[0]]) await van.scan(stops[0], code);
    for (const text of ['In the porch', 'In the shed']) {
      t.server.clock.advance(MINUTE);
      await van.prove(stops[0], { kind: 'note', text });
    }
    expect(await admin.get(`/stops/${stops[0].id}`)).toMatchObject({
      vehicle: { name: 'Van 1' },
      driver: { displayName: 'Driver 1' },
      strays: [{ stopId: other.id, customerName: other.order.customerName, vehicleName: 'Van 2' }],
      proofs: [{ replaced: true }, { text: 'In the shed', replaced: false }],
    });
  });
});

describe("the driver's ETAs", () => {
  it('are the ones that the phone works out for itself once it is offline', async () => {
    const { van, stops } = await trackedDay(t, [{}, {}, { windowStart: t.server.clock.iso(HOUR) }, {}]);
    await van.moveTo(along(0));
    await van.checkIn(stops[0]);
    const [cached] = (await van.client.get('/routes')).routes;
    t.server.clock.advance(20 * MINUTE);
    const { etas } = await van.client.get(`/routes/${van.routeId}/updates`);
    const online = etas.map(({ stopId, etaAt }) => [stopId, Date.parse(etaAt)]);
    const now = t.server.clock.now();
    expect([...etasByStop(offlineTimeline(cached, { now, fix: null }), now)]).toEqual(online);
  });
});
