// A server that is restored from a backup. e2e/operations/restore.check.js does the same with the manual's commands.
import { DAY, HOUR, SECOND } from '@route-manager/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { dispatchedDay, sampleOrder } from '../../server/testing/day.js';
import { PNG } from '../../server/testing/driving.js';
import { startServer } from '../../server/testing/server.js';
import { backUp } from './support/backup.js';
import { signedInPhone } from './support/phone.js';

const POLL = 15 * SECOND;

async function backedUpDay(options) {
  const server = await startServer({ env: { DATABASE_URL: undefined } });
  const day = await dispatchedDay(server, options);
  const phone = await signedInPhone(server, day.driver);
  onTestFinished(() => {
    phone.kill();
    expect(phone.crashes).toEqual([]);
  });
  const onServer = (stop) => day.admin.get(`/stops/${stop.id}`);
  const statuses = async () => (await Promise.all(day.stops.map(onServer))).map(({ status }) => status);
  return { ...day, server, phone, onServer, statuses, restore: await backUp(server) };
}

test('lost work goes again before newer work, with its times and proof, and nothing waits for a new date', async () => {
  const { server, phone, stops, admin, plan, restore, onServer, statuses } = await backedUpDay();
  const at = server.clock.iso();
  await phone.deliver(stops[0], phone.photo());
  await phone.deliver(stops[1]);
  await phone.wait(POLL);
  phone.online = false;
  await phone.deliver(stops[2]);
  await phone.wait(DAY);
  await restore();
  await admin.post(`/plans/${plan.id}/close`);
  expect((await admin.get('/orders?needsNewDate=true')).orders).toHaveLength(3);

  await phone.launch();
  await phone.reconnect();
  expect(await statuses()).toEqual(['Completed', 'Completed', 'Completed']);
  const { outcomeAt, proofs } = await onServer(stops[0]);
  expect([outcomeAt, await admin.get(`/proofs/${proofs[0].id}/file`)]).toEqual([at, PNG]);
  expect((await admin.get('/orders?needsNewDate=true')).orders).toEqual([]);
  expect(phone.state('outbox')).toMatchObject({ pending: 0, refused: [] });
});

test('flats that shared one photo, a Later and a break all come back', async () => {
  const flat = { lat: 43.735 };
  const { phone, stops, driver, restore, onServer } = await backedUpDay({ stops: [flat, flat, flat, {}] });
  const flats = stops.filter(({ order }) => order.lat === flat.lat);
  const ids = flats.map(({ id }) => id);
  const other = stops.find((stop) => !flats.includes(stop));
  await phone.actions.checkIn(ids[0], { confirmed: true });
  await phone.actions.chooseTogether(ids[0], ids);
  await phone.actions.addProof(ids[0], phone.photo());
  await phone.actions.complete(ids[0]);
  await phone.actions.checkOut(ids[2]);
  await phone.actions.putOff(other.id);
  await phone.actions.startBreak(30);
  await phone.wait(POLL);
  await phone.wait(POLL);
  await restore();
  await phone.launch();
  await phone.wait(POLL);

  const served = { status: 'Completed', proofs: [{ kind: 'photo' }], events: { length: 3 } };
  expect(await Promise.all(flats.map(onServer))).toMatchObject([served, served, served]);
  const { said } = (await driver.get('/routes')).routes[0];
  expect(said).toMatchObject({ putOff: [other.id], breaks: [{ minutes: 30, endedAt: null }] });
});

test('work on a stop that the backup lacks is listed until it is discarded', async () => {
  const { server, phone, admin, plan, restore } = await backedUpDay();
  const order = await admin.post('/orders', sampleOrder(server.clock.now(), 9));
  await admin.post(`/plans/${plan.id}/insert`, { orderId: order.id });
  await phone.wait(POLL);
  const stop = phone.stops().find(({ orderId }) => orderId === order.id);
  await phone.actions.checkIn(stop.id, { confirmed: true });
  await phone.wait(POLL);
  await restore();
  await phone.wait(POLL);
  await phone.deliver(stop);
  await phone.wait(POLL);

  const { refused } = phone.state('outbox');
  const listed = (what) => ({ what, stopName: 'Customer 9', code: 'not_found' });
  expect(refused).toMatchObject(['checkin', 'Completed', 'checkout'].map(listed));
  for (const { id } of refused) await phone.actions.discard(id);
  await phone.settle();
  expect(phone.statuses()).toEqual(['Pending', 'Pending', 'Pending']);
  await phone.actions.signOut();
  expect([...phone.hardware.rows.values()].join()).not.toContain('Customer');
});

test("when only the planner's work was lost, the phone takes the older route with a banner", async () => {
  const { server, phone, stops, admin, onServer } = await backedUpDay();
  await phone.deliver(stops[0]);
  await phone.settle();
  const restore = await backUp(server);
  await admin.post(`/stops/${stops[0].id}/reopen`);
  await admin.delete(`/orders/${stops[2].orderId}`);
  await phone.wait(POLL);
  await phone.actions.dismissChange();
  await restore();
  await phone.wait(POLL);
  expect(phone.statuses()).toEqual(['Completed', 'Pending', 'Pending']);
  expect(phone.state('routes').change.added).toMatchObject([{ stopId: stops[2].id }]);
  expect((await onServer(stops[0])).events).toHaveLength(3);
});

test('a check-in that followed a lost reopen is accepted', async () => {
  const { phone, stops, admin, restore, statuses } = await backedUpDay();
  await phone.actions.checkIn(stops[0].id);
  await phone.settle();
  await admin.post(`/stops/${stops[0].id}/reopen`);
  await phone.wait(POLL);
  await phone.actions.checkIn(stops[1].id, { confirmed: true });
  await phone.wait(POLL);
  await restore();
  await phone.wait(POLL);
  expect([await statuses(), phone.statuses()]).toEqual(Array(2).fill(['Pending', 'CheckedIn', 'Pending']));
});

test('copies give way to new work on a full disk, and go after 48 hours or at sign-out', async () => {
  const { phone, stops } = await backedUpDay();
  const { hardware } = phone;
  async function deliver(stop) {
    await phone.deliver(stop, phone.photo());
    await phone.wait(POLL);
    expect(hardware.files.size).toBe(1);
  }
  await deliver(stops[0]);
  const [copy] = hardware.files.keys();
  Object.defineProperty(hardware, 'diskFull', { get: () => hardware.files.has(copy) });
  await deliver(stops[1]);
  await phone.wait(47 * HOUR);
  expect(hardware.files.size).toBe(1);
  await phone.wait(2 * HOUR);
  await deliver(stops[2]);
  await phone.actions.signOut();
  expect(hardware.files.size).toBe(0);
});

test('a full disk that keeps the rows it failed to write, as on iOS, does not hang the app', async () => {
  const { phone, stops } = await backedUpDay();
  await phone.deliver(stops[0], phone.photo());
  await phone.settle();
  Object.assign(phone.hardware, { diskFull: true, failedRowsLinger: true });
  await phone.wait(POLL);
  await expect(phone.actions.checkIn(stops[1].id)).rejects.toMatchObject({ code: 'not_saved' });
  expect(phone.hardware.files.size).toBe(0);
});

test('copies last 48 hours though the clock was put forward just before they were made', async () => {
  const { phone, stops } = await backedUpDay({ stops: 1 });
  const copies = () => [...phone.hardware.rows.keys()].filter((key) => key.startsWith('copies/'));
  await phone.actions.checkIn(stops[0].id);
  await phone.actions.complete(stops[0].id);
  await phone.wait(POLL);
  phone.online = false;
  phone.clockErrorMs = 29 * HOUR;
  // With its check-out forgotten, the visit is over and is put away before the server can tell the time.
  await phone.wait(HOUR);
  expect(copies()).not.toEqual([]);
  await phone.reconnect();
  await phone.wait(46 * HOUR);
  expect(copies()).not.toEqual([]);
  await phone.wait(3 * HOUR);
  expect(copies()).toEqual([]);
});
