// Each fixture is all that a release had stored on a phone, a few minutes into a day that has lost its signal.
import { readFile } from 'node:fs/promises';
import { DAY, HOUR, MINUTE, SECOND } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { startPhoneDay } from './support/setup.js';

/** Gives the day's phone the rows and files of a release, with this day's ids, and no signal. */
async function restoreRelease(release, { phone, driver, route, stops }) {
  const fixture = await readFile(new URL(`./fixtures/phone-${release}.json`, import.meta.url), 'utf8');
  const idOf = (name, n) => ({ OWNER: driver.user, ROUTE: route })[name]?.id ?? stops[n - 1].id;
  const { rows, files } = JSON.parse(fixture.replaceAll(/OWNER|ROUTE|STOP(\d)/g, idOf));
  phone.kill();
  phone.hardware.rows = new Map(Object.entries(rows).map(([key, row]) => [key, JSON.stringify(row)]));
  phone.hardware.files = new Map(Object.entries(files));
  phone.online = false;
}

test('a 0.2.0 phone opens with no signal and without its held-over stop, keeps its Later and Pause, and finishes', async () => {
  const day = await startPhoneDay({ stops: 5 });
  const { phone, server, stops, admin, plan, rowsOf, onServer } = day;
  await restoreRelease('0.2.0', day);
  const window = { windowStart: server.clock.iso(DAY), windowEnd: server.clock.iso(DAY + HOUR) };
  await admin.patch(`/orders/${stops[1].orderId}`, window);
  server.clock.advance(10 * MINUTE);

  await phone.launch();
  expect(phone.stops().map(({ number, status }) => `${number} ${status}`)).toEqual([
    '1 Completed',
    '3 Pending',
    '4 Completed',
    '5 CheckedIn',
  ]);
  expect(phone.state('routes')).toMatchObject({ route: { said: { putOff: [stops[2].id] } }, change: { recorded: [] } });
  await phone.actions.complete(stops[4].id);
  expect(await phone.actions.checkOut(stops[4].id)).toBe(stops[2].id);
  await phone.deliver(stops[2]);
  expect([phone.state('routes').route.finished, phone.hardware.gpsRunning]).toEqual([true, false]);

  // This server never had stop 1's visit, so the phone sends that again from its copies.
  await phone.launch();
  await phone.reconnect();
  await phone.wait(MINUTE);
  expect(phone.state('outbox')).toMatchObject({ pending: 0, refused: [] });
  expect(await onServer(stops[3])).toMatchObject({ scans: [{ code: 'P3' }], proofs: [{ signerName: 'Ana' }] });
  expect(await onServer(stops[4])).toMatchObject({ proofs: [{ text: 'By the gate' }] });
  expect(await rowsOf('tracks')).toMatchObject([{ paused: true, fix: { at: '2027-03-18T07:02:00.000Z' } }]);
  const [route] = (await admin.get(`/plans/${plan.id}`)).routes;
  expect(route.stops.map(({ status }) => status)).toEqual(Array(4).fill('Completed'));
});

test("a 0.1.0 phone opens with no signal, goes on with its day and syncs, and a newer format's row is left alone", async () => {
  const day = await startPhoneDay({ stops: 2 });
  const { phone, server, stops, driver, rowsOf, onServer } = day;
  await restoreRelease('0.1.0', day);
  const newer = [`outbox/${driver.user.id}/newer`, JSON.stringify({ format: 99, value: {} })];
  phone.hardware.rows.set(...newer);
  server.clock.advance(10 * MINUTE);

  await phone.launch();
  expect(phone.statuses()).toEqual(['Completed', 'CheckedIn']);
  expect(phone.stops().map(({ number }) => number)).toEqual([1, 2]);
  expect(phone.place(stops[1]).visit.proofs).toMatchObject([{ text: 'By the gate' }]);
  expect(phone.state('tracking').on).toBe(true);
  expect(phone.state('settings').batteryWarningSeen).toBe(true);
  expect(phone.state('routes').org).toMatchObject({ units: 'km', contact: { phone: null } });
  await phone.actions.complete(stops[1].id);
  await phone.actions.startBreak(15);
  await phone.wait(SECOND);
  expect(phone.state('etas').timeline.phase).toBe('on_break');

  await phone.launch();
  await phone.reconnect();
  expect(await onServer(stops[0])).toMatchObject({
    status: 'Completed',
    checkOutAt: '2027-03-18T07:04:00.000Z',
    scans: [{ code: 'P1' }],
    proofs: [{ signerName: 'Ana' }],
  });
  expect(await onServer(stops[1])).toMatchObject({ status: 'Completed', proofs: [{ text: 'By the gate' }] });
  expect(await rowsOf('locationPoints')).toMatchObject([{ at: '2027-03-18T07:01:00.000Z' }]);
  expect(phone.state('outbox')).toMatchObject({ pending: 0, refused: [{ code: 'unreadable' }] });
  expect(phone.hardware.rows.get(newer[0])).toBe(newer[1]);
});
