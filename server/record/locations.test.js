import { LIMITS } from '@route-manager/core/limits';
import { DAY, HOUR, MINUTE, SECOND } from '@route-manager/core/time';
import { describe, expect, it } from 'vitest';
import { addUser } from '../testing/day.js';
import { along, phoneOf, trackedDay, useServer } from '../tracking/testing/day.js';

const t = useServer();
const liveRoute = async ({ admin, date }) => (await admin.get(`/live?date=${date}`)).routes[0];
const trailsOf = async ({ admin, van }) => (await admin.get(`/routes/${van.routeId}/breadcrumbs`)).trails;
const latitudes = (trail) => trail.points.map(([, lat]) => lat);

describe('POST /locations', () => {
  it('stores a batch once, however often its reply is lost', async () => {
    const day = await trackedDay(t, 1);
    const points = [day.van.point(along(0)), day.van.point(along(0.2))];
    const first = await day.van.upload([...points, points[0]]);
    expect(first.body).toEqual({ stored: 2, routeVersion: (await liveRoute(day)).version });
    expect((await day.van.upload(points)).body.stored).toBe(0);
    expect((await trailsOf(day))[0].points).toHaveLength(2);
  });

  it('drops each bad point alone, and takes a null or negative speed as unknown', async () => {
    const day = await trackedDay(t, 1);
    const point = (fields) => day.van.point(along(0.5), fields);
    const bad = [{ lat: 91 }, { lng: -181 }, { lat: '43' }, { lat: null }, { accuracyM: 100.5 }, { at: 'noon' }].map(
      point,
    );
    const good = [{ accuracyM: 100 }, { speedMps: null }, { speedMps: undefined }, { speedMps: -1 }].map(point);
    expect((await day.van.upload([...bad, null, 7, ...good])).body.stored).toBe(4);
    expect((await liveRoute(day)).position).toMatchObject({ ...along(0.5), speedMps: null });
  });

  it('goes by when points were captured, whatever order they arrive in', async () => {
    const day = await trackedDay(t, 2);
    const { clock } = t.server;
    await day.van.moveTo(along(0.6));
    await day.van.upload([0.3, 0].map((n) => day.van.point(along(n), { at: clock.iso((n - 1) * MINUTE) })));
    expect((await day.view(day.stops[0])).driverPos).toEqual({ ...along(0.6), approximate: false });
    expect(latitudes((await trailsOf(day))[0])).toEqual([0, 0.3, 0.6].map((n) => along(n).lat));
  });

  it('starts the route with its first good point, even one from before dispatch', async () => {
    const day = await trackedDay(t, 1);
    await day.van.moveTo(along(0), { accuracyM: 500 });
    await day.van.pause(false);
    expect(await liveRoute(day)).toMatchObject({ startedAt: null, lastHeardAt: t.server.clock.iso() });
    await day.van.moveTo(along(0), { at: t.server.clock.iso(-HOUR) });
    expect((await liveRoute(day)).startedAt).toBe(t.server.clock.iso());
  });

  it("corrects times by the phone's clock", async () => {
    const day = await trackedDay(t, 1);
    const { clock } = t.server;
    const point = day.van.point(along(0), { at: clock.iso(-3 * HOUR - 10 * SECOND) });
    await day.van.upload([point], {}, { 'x-device-time': clock.iso(-3 * HOUR) });
    expect(await liveRoute(day)).toMatchObject({ stale: false, position: { at: clock.iso(-10 * SECOND) } });
  });

  it('does not let a point from the future stay fresh, or hide the real ones after it', async () => {
    const day = await trackedDay(t, 1);
    const { clock } = t.server;
    await day.van.upload([2, 1].map((n) => day.van.point(along(n), { at: clock.iso(n * DAY) })));
    expect((await liveRoute(day)).position).toMatchObject({ ...along(2), at: clock.iso() });
    clock.advance(6 * MINUTE);
    expect((await liveRoute(day)).stale).toBe(true);
    await day.van.moveTo(along(0.5));
    expect(await liveRoute(day)).toMatchObject({ stale: false, position: along(0.5) });
  });

  it('keeps the latest of a pause and a resume, whichever arrives last', async () => {
    const day = await trackedDay(t, 1);
    const { clock } = t.server;
    await day.van.pause(true);
    await day.van.pause(false, clock.iso(-MINUTE));
    await day.van.moveTo(along(0));
    expect((await liveRoute(day)).paused).toBe(true);
    await day.van.pause(true, clock.iso(DAY));
    clock.advance(SECOND);
    await day.van.pause(false);
    expect((await liveRoute(day)).paused).toBe(false);
  });

  it('keeps the newest fix when batches race', async () => {
    const day = await trackedDay(t, 1);
    const sent = [0, 1, 2, 3, 4, 5, 6, 7].map((n) => day.van.moveTo(along(n), { at: t.server.clock.iso(-n * SECOND) }));
    expect((await Promise.all(sent)).map(({ body }) => body.stored)).toEqual(Array(8).fill(1));
    expect((await liveRoute(day)).position).toMatchObject(along(0));
  });

  it('takes the largest batch and thins its trail, and refuses a larger one by name', async () => {
    const day = await trackedDay(t, 1);
    const points = Array.from({ length: LIMITS.pointsPerBatch }, (_, i) =>
      day.van.point(along(i / 1000), { at: t.server.clock.iso((i - LIMITS.pointsPerBatch) * SECOND) }),
    );
    const refused = await day.van.upload([...points, points[0]]);
    expect([refused.status, refused.body.error.message]).toEqual([413, expect.stringContaining('5000 points')]);
    expect((await day.van.upload(points)).body.stored).toBe(LIMITS.pointsPerBatch);
    const trail = latitudes((await trailsOf(day))[0]);
    expect([trail.length, trail[0], trail.at(-1)]).toEqual([2000, points[0].lat, points.at(-1).lat]);
  });

  it("refuses another driver's route and another org's", async () => {
    const [day, other] = [await trackedDay(t, 1, 1), await trackedDay(t, 1)];
    for (const phone of [day.phones[1], other.van]) {
      expect((await phone.upload([phone.point(along(0))], { routeId: day.van.routeId })).status).toBe(404);
    }
    expect((await other.admin.send('GET', `/routes/${day.van.routeId}/breadcrumbs`)).status).toBe(404);
  });
});

describe('a route handed to another driver', () => {
  it('still takes the points of a first driver who was offline until then, without starting', async () => {
    const day = await trackedDay(t, 1);
    const relief = await addUser(day.admin, 'driver');
    await day.admin.patch(`/routes/${day.van.routeId}`, { driverId: relief.user.id });
    expect((await day.van.moveTo(along(0))).body.stored).toBe(1);
    expect(await liveRoute(day)).toMatchObject({ startedAt: null, lastHeardAt: null, position: null });
  });

  it("never shows the first driver's position or pause again, and keeps both trails", async () => {
    const day = await trackedDay(t, 2);
    const [stop] = day.stops;
    await day.van.moveTo(along(0));
    const relief = await addUser(day.admin, 'driver');
    await day.admin.patch(`/routes/${day.van.routeId}`, { driverId: relief.user.id });
    expect((await day.van.moveTo(along(-1))).body.stored).toBe(1);
    await day.van.pause();
    expect(await day.view(stop)).toMatchObject({ driverPos: null, paused: false });

    t.server.clock.advance(SECOND);
    await phoneOf(t.server, relief, day.van.routeId).moveTo(along(0));
    expect((await day.view(stop)).driverPos).toEqual({ ...along(0), approximate: false });
    expect((await trailsOf(day)).map(({ points }) => points.length)).toEqual([2, 1]);
  });
});

describe('old breadcrumbs', () => {
  it('are deleted after the set number of days, with the last position', async () => {
    const { clock, services } = t.server;
    const day = await trackedDay(t, 1);
    await day.van.moveTo(along(0));
    clock.advance(2 * DAY);
    await day.van.moveTo(along(1));
    clock.advance((services.config.breadcrumbDays - 1) * DAY);
    await services.jobs.run('delete-breadcrumbs');
    const left = () => services.db.selectFrom('locationPoints').select('lat').execute();
    expect(await left()).toEqual([{ lat: along(1).lat }]);

    clock.advance(2 * DAY);
    await services.jobs.run('delete-breadcrumbs');
    expect(await left()).toEqual([]);
    expect(await services.db.selectFrom('tracks').select('fix').execute()).toEqual([]);
  });
});
