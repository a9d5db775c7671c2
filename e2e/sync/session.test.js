import { SECOND } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { createHardware } from '../../driver/src/store/testing/fake-device.js';
import { driving, PNG } from '../../server/testing/driving.js';
import { createPhone, SIGNATURE } from './support/phone.js';
import { startPhoneDay } from './support/setup.js';

test('an expired session returns to Sign-in and stops GPS, and the work goes after signing in', async () => {
  const { phone, stops, server, driver, onServer } = await startPhoneDay();
  await server.services.db.deleteFrom('sessions').where('userId', '=', driver.user.id).execute();
  phone.online = false;
  await phone.deliver(stops[0]);
  await phone.reconnect();
  expect(phone.state('session')).toEqual({ status: 'signedOut', user: null, endedBy: 'expired', hasUnsent: true });
  expect(phone.hardware.gpsRunning).toBe(false);

  await phone.signIn(driver);
  expect((await onServer(stops[0])).status).toBe('Completed');
  expect(phone.hardware.gpsRunning).toBe(false);
});

test("on a shared phone the next driver can neither see nor send the last one's work", async () => {
  const { phone, drivers, routes, rowsOf } = await startPhoneDay({ stops: 4, vans: 2 });
  phone.online = false;
  await phone.deliver(routes[0].stops[0], phone.photo());
  await phone.actions.signOut();
  phone.online = true;
  await phone.signIn(drivers[1]);
  await phone.wait(15 * SECOND);
  expect([...phone.state('routes').places.keys()]).toEqual(routes[1].stops.map(({ id }) => id));
  expect(phone.state('outbox').pending).toBe(0);
  expect(await rowsOf('stopEvents')).toEqual([]);

  await phone.actions.signOut();
  await phone.signIn(drivers[0]);
  const senders = [...(await rowsOf('stopEvents')), ...(await rowsOf('proofs'))].map(
    (row) => row.userId ?? row.driverId,
  );
  expect(senders).toEqual(Array(4).fill(drivers[0].user.id));
});

test('signing out stops GPS, ends the session there and erases the route', async () => {
  const { phone, rowsOf } = await startPhoneDay();
  await phone.actions.setTracking(true);
  await phone.settle();
  const sessions = await rowsOf('sessions');
  await phone.actions.signOut();
  await phone.settle();
  expect(phone.hardware).toMatchObject({ gpsRunning: false, secret: null });
  expect(await rowsOf('sessions')).toHaveLength(sessions.length - 1);
  expect([...phone.hardware.rows.values()].join()).not.toContain('Harbour Road');
});

test('a sign-out that could not be saved leaves the driver signed in, with tracking that still follows the route', async () => {
  let failing = false;
  const alterDevice = (device) => {
    const remove = (keys) => (failing ? Promise.reject(new Error('I/O error')) : device.storage.remove(keys));
    return { ...device, storage: { ...device.storage, remove } };
  };
  const { phone, stops } = await startPhoneDay({ phone: { alterDevice } });
  failing = true;
  await expect(phone.actions.signOut()).rejects.toMatchObject({ code: 'not_saved' });
  await phone.actions.checkIn(stops[0].id);
  await phone.settle();
  expect(phone.hardware.gpsRunning).toBe(true);
});

test('sign-in names its cause: no server, a bad address, no signal, a wrong password or a planner', async () => {
  const { server, driver, admin } = await startPhoneDay({ stops: 1 });
  const phone = createPhone(server, { url: '' });
  await phone.launch();
  const codeOf = (action) => action.catch((error) => error.code);
  expect(await codeOf(phone.signIn(driver))).toBe('no_server');
  expect(await codeOf(phone.actions.setServerUrl('ftp://depot'))).toBe('bad_server_url');
  await phone.actions.setServerUrl(` ${server.url}/ `);
  await phone.launch();
  phone.online = false;
  expect(await codeOf(phone.signIn(driver))).toBe('unreachable');
  phone.online = true;
  expect(await codeOf(phone.signIn({ ...driver, password: 'guess' }))).toBe('wrong_sign_in');
  expect(await codeOf(phone.signIn(admin))).toBe('not_a_driver');
  await phone.signIn(driver);
  expect(phone.stops()).toHaveLength(1);
  expect([...phone.hardware.rows.values()].join()).not.toContain(JSON.parse(phone.hardware.secret).token);
});

test('two tabs show the same deliveries, send each once, and sign out together', async () => {
  const hardware = createHardware();
  const { phone: first, server, stops, rowsOf } = await startPhoneDay({ phone: { hardware } });
  const second = createPhone(server, { hardware });
  await second.launch();
  first.app.state.onRowChange = (key, text) => queueMicrotask(() => second.app.emit('rows', key, text));
  second.app.state.onRowChange = (key, text) => queueMicrotask(() => first.app.emit('rows', key, text));

  first.online = second.online = false;
  await first.deliver(stops[0], first.photo());
  await second.deliver(stops[1]);
  await first.settle();
  expect([first.statuses(), second.statuses()]).toEqual(Array(2).fill(['Completed', 'Completed', 'Pending']));
  await Promise.all([first.reconnect(), second.reconnect()]);
  await first.wait(15 * SECOND);
  expect([(await rowsOf('stopEvents')).length, (await rowsOf('proofs')).length]).toEqual([6, 1]);
  expect(second.state('outbox')).toMatchObject({ pending: 0, refused: [] });
  expect(second.statuses()).toEqual(['Completed', 'Completed', 'Pending']);

  await first.actions.signOut();
  await first.settle();
  expect(second.state('session').status).toBe('signedOut');
});

test('a visit goes on from another phone, with the proof policy and what was scanned and sent', async () => {
  const { phone, stops, driver, server, addPhone, onServer } = await startPhoneDay({
    settings: { proofPolicy: { photo: true, signature: true } },
  });
  const [{ id, order }] = stops;
  const other = await addPhone(driver);
  await phone.actions.checkIn(id);
  await phone.actions.scan(id, order.barcodes[0]);
  await phone.settle();
  await driving(driver, server.clock).prove(stops[0], { kind: 'photo', file: PNG });
  await other.wait(15 * SECOND);

  const visit = { scans: order.barcodes, proofs: [{ kind: 'photo', removable: false }], policy: { signature: true } };
  expect(other.place(stops[0]).visit).toMatchObject(visit);
  await expect(other.actions.complete(id)).rejects.toMatchObject({ details: { kinds: ['signature'] } });
  await other.actions.addProof(id, { kind: 'signature', signerName: 'Ana', svg: SIGNATURE });
  await other.actions.complete(id);
  await other.settle();
  expect(await onServer(stops[0])).toMatchObject({ status: 'Completed', proofs: [{}, {}] });
});

test('each driver on a phone gets the battery warning once, and only the right password tells of deactivation', async () => {
  const { phone, drivers, admin } = await startPhoneDay({ vans: 2 });
  await phone.actions.seeBatteryWarning();
  for (const [driver, seen] of [
    [drivers[1], false],
    [drivers[0], true],
  ]) {
    await phone.actions.signOut();
    await phone.signIn(driver);
    expect(phone.state('settings').batteryWarningSeen).toBe(seen);
  }
  await phone.actions.signOut();
  await admin.patch(`/users/${drivers[0].user.id}`, { active: false });
  await expect(phone.signIn(drivers[0])).rejects.toMatchObject({ code: 'deactivated' });
  await expect(phone.signIn({ ...drivers[0], password: 'a guess' })).rejects.toMatchObject({ code: 'wrong_sign_in' });
});

test("signing out or in on one phone stops its own GPS, and leaves another's tracking on", async () => {
  const { phone, driver, addPhone, rowsOf } = await startPhoneDay();
  await phone.actions.setTracking(true);
  const other = await addPhone(driver);
  await other.actions.setTracking(true);
  await other.wait(1000);
  await phone.actions.signOut();
  await phone.signIn(driver);
  expect([phone.hardware.gpsRunning, other.hardware.gpsRunning]).toEqual([false, true]);
  expect(await rowsOf('tracks')).toMatchObject([{ paused: false }]);
});

test('a driver who is made a planner is told, and their work waits until they are a driver again', async () => {
  const { phone, driver, admin, stops, onServer } = await startPhoneDay();
  phone.online = false;
  await phone.deliver(stops[0]);
  await admin.patch(`/users/${driver.user.id}`, { role: 'planner' });
  await phone.reconnect();
  expect(phone.state('session')).toMatchObject({ status: 'signedOut', endedBy: 'roleChanged', hasUnsent: true });
  expect(phone.hardware.gpsRunning).toBe(false);
  await admin.patch(`/users/${driver.user.id}`, { role: 'driver' });
  await phone.signIn(driver);
  expect(await onServer(stops[0])).toMatchObject({ status: 'Completed' });
});
