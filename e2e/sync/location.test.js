import { HOUR, MINUTE, SECOND } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { DEPOT } from '../../server/testing/day.js';
import { startPhoneDay } from './support/setup.js';

const north = (metres, more) => ({ lat: DEPOT.lat + metres / 111_195, lng: DEPOT.lng, ...more });

async function startTracked(options) {
  const day = await startPhoneDay(options);
  await day.phone.actions.setTracking(true);
  await day.phone.settle();
  return day;
}

test('GPS runs from the first check-in to the last check-out, and only a tap is a pause', async () => {
  const { phone, stops, rowsOf } = await startPhoneDay({ stops: 2 });
  await phone.fixes(DEPOT);
  expect(phone.hardware.gpsRunning).toBe(false);
  expect(await rowsOf('locationPoints')).toEqual([]);

  await phone.deliver(stops[0]);
  await phone.wait(SECOND);
  expect(phone.hardware.gpsRunning).toBe(true);
  expect(await rowsOf('tracks')).toMatchObject([{ paused: false }]);

  await phone.deliver(stops[1]);
  await phone.settle();
  expect(phone.state('tracking')).toMatchObject({ on: false, available: false });
  expect(phone.hardware.gpsRunning).toBe(false);
  expect(await rowsOf('tracks')).toMatchObject([{ paused: false }]);
});

test('a check-in never overrides Pause, even after a restart', async () => {
  const { phone, stops } = await startTracked();
  await phone.actions.setTracking(false);
  await phone.launch();
  await phone.actions.checkIn(stops[0].id);
  await phone.settle();
  expect(phone.hardware.gpsRunning).toBe(false);
});

test('Pause stops GPS even on a full disk, and a point that cannot be kept is reported', async () => {
  const { phone } = await startTracked();
  phone.hardware.diskFull = true;
  await phone.fixes(DEPOT);
  expect(phone.state('tracking').notice).toBe('storage_full');
  await expect(phone.actions.setTracking(false)).rejects.toMatchObject({ code: 'not_saved' });
  await phone.settle();
  expect(phone.hardware.gpsRunning).toBe(false);
});

test('a fix is kept each 30 s or 50 m, never when worse than 100 m, and is not counted as pending', async () => {
  const { phone, server, rowsOf } = await startTracked();
  phone.online = false;
  const fixes = [
    north(0),
    north(20),
    north(60),
    north(500, { accuracyM: 101 }),
    north(61),
    north(62, { speedMps: -1 }),
  ];
  for (const fix of fixes) {
    server.clock.advance(10 * SECOND);
    await phone.fixes(fix);
  }
  expect(phone.state('outbox').pending).toBe(0);
  await phone.launch();
  await phone.reconnect();
  expect((await rowsOf('locationPoints')).map(({ lat }) => lat).sort()).toEqual([0, 60, 62].map((m) => north(m).lat));
});

test('a position from before tracking began is not sent', async () => {
  const { phone, server, rowsOf } = await startTracked();
  await phone.fixes(north(9000, { timestamp: server.clock.now() - HOUR }), north(0));
  expect(await rowsOf('locationPoints')).toMatchObject([DEPOT]);
});

test.each([3 * HOUR, -3 * HOUR])(
  'with a clock off by %d ms, satellite time and phone time both arrive true',
  async (error) => {
    const { phone, server, rowsOf } = await startPhoneDay();
    phone.clockErrorMs = error;
    await phone.actions.refresh();
    await phone.actions.setTracking(true);
    const times = [];
    for (const stampError of [0, error]) {
      server.clock.advance(MINUTE);
      times.push(server.clock.iso());
      await phone.fixes(north(0, { timestamp: server.clock.now() + stampError }));
    }
    expect((await rowsOf('locationPoints')).map(({ at }) => at).sort()).toEqual(times);
  },
);

test('the location task, launched with no screen, uploads its points and the events that were waiting', async () => {
  const { phone, stops, rowsOf } = await startTracked();
  phone.online = false;
  await phone.deliver(stops[0]);
  await phone.launch({ screen: false });
  phone.online = true;
  await phone.fixes(DEPOT);
  expect([(await rowsOf('locationPoints')).length, (await rowsOf('stopEvents')).length]).toEqual([1, 3]);
});

test('GPS stops in the background when the planner removes the last open stop', async () => {
  const { phone, stops, admin } = await startTracked({ stops: 1 });
  await phone.launch({ screen: false });
  await admin.delete(`/orders/${stops[0].orderId}`);
  await phone.fixes(DEPOT);
  await phone.settle();
  expect(phone.hardware.gpsRunning).toBe(false);
});

test('GPS pauses with a notice two hours after both the shift and the last stop event, until Start', async () => {
  const { phone, server, stops, route } = await startTracked();
  await phone.wait(Date.parse(route.shiftEndAt) - server.clock.now() + 30 * MINUTE);
  await phone.deliver(stops[0]);
  await phone.wait(2 * HOUR - MINUTE);
  expect(phone.hardware.gpsRunning).toBe(true);

  await phone.launch({ screen: false });
  server.clock.advance(MINUTE);
  await phone.fixes(DEPOT);
  expect(phone.hardware.gpsRunning).toBe(false);
  await phone.launch();
  expect(phone.state('tracking')).toMatchObject({ on: false, notice: 'idle' });

  await phone.actions.showRoute(route.id);
  await phone.actions.setTracking(true);
  expect(phone.state('tracking').notice).toBeNull();
  await phone.wait(HOUR);
  expect(phone.state('tracking').on).toBe(true);
});

test('when iOS has run GPS all evening with no app, the next launch stops it and keeps none of its fixes', async () => {
  const { phone, server, route, rowsOf } = await startTracked();
  phone.kill();
  const cutOff = Date.parse(route.shiftEndAt) + 2 * HOUR;
  server.clock.advance(cutOff + 3 * HOUR - server.clock.now());
  const evening = [1, 2, 3].map((hours) => north(hours * 1000, { timestamp: cutOff + hours * HOUR - MINUTE }));
  phone.requests.length = 0;

  await phone.launch({ screen: false });
  await phone.fixes(...evening);
  expect(phone.hardware.gpsRunning).toBe(false);
  expect([...phone.hardware.rows.keys()].filter((key) => key.startsWith('points/'))).toEqual([]);
  expect(phone.requests.filter(({ url }) => url === '/locations')).toEqual([]);

  // Nor are they taken for new ones if they are handed over only after Start.
  await phone.launch();
  await phone.actions.showRoute(route.id);
  await phone.actions.setTracking(true);
  await phone.fixes(...evening, north(0));
  expect(await rowsOf('locationPoints')).toMatchObject([DEPOT]);
});

test('the notice that GPS was paused does not greet the driver next morning', async () => {
  const { phone, server, route } = await startTracked();
  await phone.wait(Date.parse(route.shiftEndAt) + 2 * HOUR - server.clock.now());
  expect(phone.state('tracking').notice).toBe('idle');
  await phone.wait(7 * HOUR);
  expect(phone.state('tracking').notice).toBeNull();
  await phone.launch();
  expect(phone.state('tracking').notice).toBeNull();
});

test('with location denied deliveries work, and tracking begins when it is allowed in Settings', async () => {
  const { phone, stops } = await startPhoneDay();
  phone.hardware.access = { permission: 'blocked', approximate: false };
  await phone.launch();
  await phone.deliver(stops[0]);
  await phone.settle();
  expect(phone.state('tracking')).toMatchObject({ on: false, permission: 'blocked' });
  expect(phone.hardware.gpsRunning).toBe(false);

  phone.hardware.access = { permission: 'whileUsing', approximate: true };
  await phone.app.emit('front');
  await phone.settle();
  expect(phone.state('tracking')).toMatchObject({ on: true, approximate: true });
});

test("ETAs are the server's while online, and keep moving offline", async () => {
  const { phone, stops, onServer } = await startTracked();
  const etaOf = (stop) => Date.parse(phone.state('etas').byStop[stop.id]);
  await phone.wait(15 * SECOND);
  const online = etaOf(stops[2]);
  expect(Math.abs(online - Date.parse((await onServer(stops[2])).etaAt))).toBeLessThan(MINUTE);

  phone.online = false;
  await phone.wait(20 * MINUTE);
  const slid = etaOf(stops[2]);
  expect(slid - online).toBeGreaterThan(18 * MINUTE);
  await phone.deliver(stops[0]);
  await phone.wait(SECOND);
  expect(slid - etaOf(stops[2])).toBeGreaterThan(4 * MINUTE);
  expect(phone.state('etas').byStop[stops[0].id]).toBeUndefined();
});
