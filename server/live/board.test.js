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
    expect(await admin.get('/live?date=2020-01-01')).toEqual({ date: '2020-01-01', planId: null, routes: [] });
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
    expect(await shown()).toMatchObject([
      { scanMismatch: true, proofUploading: false, mistake: false, emailFailed: true, flags: [] },
      { scanMismatch: false, proofUploading: true, etaAt: null },
      { mistake: true },
      { flags: ['cancelled'] },
    ]);
    await van.prove(stops[1], { id: proofId, kind: 'note', text: 'In the porch' });
    expect((await shown())[1].proofUploading).toBe(false);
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
