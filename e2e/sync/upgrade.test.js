// The fixture is all that release 0.1.0 had stored on a phone, five minutes into a day with no signal.
import { readFile } from 'node:fs/promises';
import { MINUTE, SECOND } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { startPhoneDay } from './support/setup.js';

test("a 0.1.0 phone opens with no signal, goes on with its day and syncs, and a newer format's row is left alone", async () => {
  const { phone, server, stops, route, driver, rowsOf, onServer } = await startPhoneDay({ stops: 2 });
  const fixture = await readFile(new URL('./fixtures/phone-0.1.0.json', import.meta.url), 'utf8');
  const ids = { OWNER: driver.user.id, ROUTE: route.id, STOP1: stops[0].id, STOP2: stops[1].id };
  const { rows, files } = JSON.parse(fixture.replaceAll(/OWNER|ROUTE|STOP\d/g, (name) => ids[name]));
  const newer = [`outbox/${ids.OWNER}/newer`, JSON.stringify({ format: 99, value: {} })];
  phone.kill();
  phone.hardware.rows = new Map([...Object.entries(rows).map(([key, row]) => [key, JSON.stringify(row)]), newer]);
  phone.hardware.files = new Map(Object.entries(files));
  phone.online = false;
  server.clock.advance(10 * MINUTE);

  await phone.launch();
  expect(phone.statuses()).toEqual(['Completed', 'CheckedIn']);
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
