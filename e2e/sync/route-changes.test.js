import { DAY, HOUR, MINUTE, SECOND } from '@route-manager/core/time';
import { expect, test, vi } from 'vitest';
import { addUser, sampleOrder } from '../../server/testing/day.js';
import { startPhoneDay } from './support/setup.js';

const POLL = 15 * SECOND;
const idsOf = (stops) => stops.map((stop) => stop.stopId ?? stop.id);
const ROOMY = { stops: 4, vans: 2 };

async function insertOrder({ admin, plan, server }) {
  const order = await admin.post('/orders', sampleOrder(server.clock.now(), 9, { urgent: true }));
  await admin.post(`/plans/${plan.id}/insert`, { orderId: order.id });
  return order;
}

async function twoVans() {
  const day = await startPhoneDay(ROOMY);
  for (const { vehicle } of day.routes) await day.admin.patch(`/vehicles/${vehicle.id}`, { capacity: 100 });
  return day;
}

test('changes wait while a stop is checked in, through a restart, and then make one banner for the net change', async () => {
  const day = await startPhoneDay({ stops: 4 });
  const { phone, stops, admin } = day;
  await phone.actions.checkIn(stops[0].id);
  await phone.settle();
  const withdrawn = await insertOrder(day);
  await phone.wait(POLL);
  await admin.delete(`/orders/${withdrawn.id}`);
  await admin.delete(`/orders/${stops[3].orderId}`);
  await phone.wait(POLL);
  phone.online = false;
  await phone.launch();
  expect(idsOf(phone.stops())).toEqual(idsOf(stops));
  expect(phone.state('routes').change).toBeNull();

  await phone.actions.complete(stops[0].id);
  expect(phone.state('routes').change).toMatchObject({ added: [], removed: [{ stopId: stops[3].id }] });
  expect(phone.statuses()).toEqual(['Completed', 'Pending', 'Pending']);
  await phone.reconnect();
  expect(phone.app.state.chimes).toBe(1);
});

test('a banner sums up later changes until it is dismissed, and mute silences only its sound', async () => {
  const day = await startPhoneDay();
  const { phone, stops, admin } = day;
  await phone.actions.setSoundOn(false);
  await insertOrder(day);
  await phone.wait(POLL);
  await phone.launch();
  await admin.delete(`/orders/${stops[1].orderId}`);
  await phone.wait(POLL);
  expect(phone.state('routes').change).toMatchObject({
    added: [{ name: 'Customer 9' }],
    removed: [{ stopId: stops[1].id }],
  });
  expect(phone.app.state.chimes).toBe(0);

  await phone.actions.dismissChange();
  await phone.launch();
  expect(phone.state('routes').change).toBeNull();
});

test('reopening the checked-in stop applies the update at once', async () => {
  const { phone, stops, admin } = await startPhoneDay();
  await phone.actions.checkIn(stops[0].id);
  await phone.settle();
  await admin.post(`/stops/${stops[0].id}/reopen`);
  await phone.wait(POLL);
  expect(phone.state('routes')).toMatchObject({
    checkedInStopId: null,
    change: { reopened: [{ stopId: stops[0].id }] },
  });
});

test('cancelling the checked-in stop shows a notice at once, while the update waits', async () => {
  const day = await startPhoneDay();
  const { phone, stops, admin } = day;
  await phone.actions.checkIn(stops[0].id);
  await phone.settle();
  await admin.delete(`/orders/${stops[0].orderId}`);
  await insertOrder(day);
  await phone.wait(POLL);
  expect(phone.state('routes')).toMatchObject({
    withdrawn: { stopId: stops[0].id, reason: 'cancelled' },
    change: null,
  });

  await phone.actions.reschedule(stops[0].id, { reason: 'other' });
  expect(phone.state('routes')).toMatchObject({ withdrawn: null, change: { added: [{ name: 'Customer 9' }] } });
});

test('a stop that was cancelled while its driver delivered it offline stays delivered, and is flagged', async () => {
  const { phone, stops, admin, onServer } = await startPhoneDay();
  phone.online = false;
  await admin.delete(`/orders/${stops[0].orderId}`);
  await phone.deliver(stops[0]);
  await phone.reconnect();
  expect(await onServer(stops[0])).toMatchObject({ status: 'Completed', flags: ['cancelled'] });
  expect(phone.place(stops[0]).stop.status).toBe('Completed');
  expect(phone.state('routes').change).toBeNull();
});

test('when two drivers act on one stop, Completed wins, both proofs are kept and both phones agree', async () => {
  const { phone, stops, routes, drivers, move, addPhone, onServer } = await twoVans();
  const [stop] = stops;
  phone.online = false;
  await move(stop, routes[1].id, 1);
  await phone.deliver(stop, phone.photo());
  const other = await addPhone(drivers[1]);
  await other.actions.checkIn(stop.id);
  await other.actions.addProof(stop.id, { kind: 'note', text: 'No parcel in my van' });
  await other.actions.reschedule(stop.id, { reason: 'missing_parcel' });
  await other.settle();

  await phone.reconnect();
  await other.wait(POLL);
  const { status, proofs, flags } = await onServer(stop);
  expect([status, proofs.length]).toEqual(['Completed', 2]);
  expect(flags).toContain('two_drivers');
  expect(other.place(stop).stop).toMatchObject({ status: 'Completed', elsewhere: true });
});

test('a driver at the door of a stop that was moved away is told so, and can still finish and check out', async () => {
  const { phone, stops, routes, move, onServer } = await twoVans();
  const [stop] = stops;
  await move(stop, routes[1].id, 1);
  await phone.actions.checkIn(stop.id);
  await phone.settle();
  expect(phone.state('routes')).toMatchObject({ checkedInStopId: stop.id, withdrawn: { reason: 'moved' } });

  await phone.actions.complete(stop.id);
  await phone.wait(POLL);
  await phone.actions.checkOut(stop.id);
  await phone.settle();
  expect(await onServer(stop)).toMatchObject({ status: 'Completed', checkOutAssumed: false, elsewhere: true });
});

test('a route that is given to another driver leaves the phone with one banner, and GPS stops', async () => {
  const { phone, stops, route, admin } = await startPhoneDay();
  await phone.actions.setTracking(true);
  await admin.patch(`/routes/${route.id}`, { driverId: (await addUser(admin, 'driver')).user.id });
  await phone.wait(POLL);
  expect(phone.state('routes')).toMatchObject({ load: 'takenAway', route: null });
  expect(idsOf(phone.state('routes').change.removed)).toEqual(idsOf(stops));
  expect(phone.hardware.gpsRunning).toBe(false);
  await phone.actions.dismissChange();
  await phone.launch();
  expect(phone.state('routes')).toMatchObject({ load: 'takenAway', change: null });
});

test('the banner of a route that was taken away does not greet the driver next morning', async () => {
  const { phone, route, admin } = await startPhoneDay();
  await admin.patch(`/routes/${route.id}`, { driverId: (await addUser(admin, 'driver')).user.id });
  await phone.wait(POLL);
  expect(phone.state('routes').change).not.toBeNull();
  phone.online = false;
  await phone.wait(22 * HOUR);
  expect(phone.state('routes').change).toBeNull();
});

test("a checked-in stop that is reopened and moved to the driver's other van does not block the next check-in", async () => {
  const { phone, stops, routes, driver, admin, move } = await twoVans();
  await admin.patch(`/routes/${routes[1].id}`, { driverId: driver.user.id });
  await phone.actions.checkIn(stops[0].id);
  await phone.settle();
  await admin.post(`/stops/${stops[0].id}/reopen`);
  await move(stops[0], routes[1].id, 1);
  await phone.actions.refresh();
  await phone.actions.checkIn(stops[1].id);
  expect(phone.place(stops[0])).toMatchObject({ routeId: routes[1].id, stop: { status: 'Pending' } });
});

test("the server's nudge brings a change with no poll", async () => {
  const day = await startPhoneDay({ phone: { push: true } });
  await insertOrder(day);
  await vi.waitFor(() => expect(day.phone.stops()).toHaveLength(4), { timeout: 20_000 });
  expect(day.phone.app.state.chimes).toBe(1);
});

test('nothing is polled in the background, and returning to the app fetches at once', async () => {
  const day = await startPhoneDay();
  const { phone } = day;
  phone.hardware.inFront = false;
  await phone.app.emit('front');
  await insertOrder(day);
  await phone.wait(MINUTE);
  expect(phone.stops()).toHaveLength(3);

  phone.hardware.inFront = true;
  await phone.app.emit('front');
  await phone.settle();
  expect(phone.stops()).toHaveLength(4);
});

test('a night route stays on Today past midnight, and within reach once its shift is long over', async () => {
  const { phone, route } = await startPhoneDay({ vehicle: { shiftStart: '08:00', shiftEnd: '04:00' } });
  await phone.wait(17 * HOUR);
  expect(phone.state('routes').today).not.toBe(route.date);
  expect(phone.state('routes').route.id).toBe(route.id);

  await phone.wait(DAY / 2);
  expect(phone.state('routes')).toMatchObject({ load: 'ready', route: null, otherRoutes: [{ id: route.id }] });
  await phone.actions.showRoute(route.id);
  expect(phone.stops()).toHaveLength(3);
});

test('with a banner left open, a change that undoes it or repeats it raises a new one with a chime', async () => {
  const day = await startPhoneDay();
  const { phone, stops, admin, route, move } = day;
  async function bannerAfter(edit) {
    const { chimes } = phone.app.state;
    await edit();
    await phone.wait(POLL);
    expect(phone.app.state.chimes).toBe(chimes + 1);
    return phone.state('routes').change;
  }
  let order;
  await bannerAfter(async () => (order = await insertOrder(day)));
  expect(await bannerAfter(() => admin.delete(`/orders/${order.id}`))).toMatchObject({ added: [], removed: [{}] });
  const { lat, lng, address: former } = stops[0].order;
  for (const address of ['1 Mill Lane', former]) {
    const { edited } = await bannerAfter(() => admin.patch(`/orders/${stops[0].orderId}`, { address, lat, lng }));
    expect(edited).toMatchObject([{ address, addressChanged: true }]);
  }
  for (const seq of [3, 1]) await bannerAfter(() => move(phone.stops().at(seq === 3 ? 0 : -1), route.id, seq));
});

test('a mistake that is reported offline leaves a reopened stop Pending', async () => {
  const { phone, stops, admin, onServer } = await startPhoneDay();
  await phone.actions.checkIn(stops[0].id);
  await phone.settle();
  phone.online = false;
  await admin.post(`/stops/${stops[0].id}/reopen`);
  await phone.actions.reschedule(stops[0].id, { reason: 'checked_in_by_mistake' });
  await phone.actions.checkOut(stops[0].id);
  await phone.reconnect();
  expect([(await onServer(stops[0])).status, phone.statuses()[0]]).toEqual(['Pending', 'Pending']);
});

test('a delivery made offline at an address that had been changed keeps that address, and the driver is told', async () => {
  const { phone, stops, admin } = await startPhoneDay();
  const { address, lat } = stops[0].order;
  phone.online = false;
  await admin.patch(`/orders/${stops[0].orderId}`, { address: '9 Mill Lane', lat: lat + 0.05, lng: 7.41 });
  await phone.deliver(stops[0]);
  await phone.reconnect();
  await phone.wait(POLL);
  await phone.launch();
  expect(phone.place(stops[0]).stop).toMatchObject({ status: 'Completed', oldAddress: true, order: { address } });
  expect(phone.state('routes').change.oldAddress).toMatchObject([{ address }]);
  await phone.actions.dismissChange();
  await phone.actions.refresh();
  expect(phone.state('routes').change).toBeNull();
});

test('an outcome that the office records comes with a banner', async () => {
  const { phone, stops, admin } = await startPhoneDay();
  await admin.post(`/stops/${stops[0].id}/outcome`, { status: 'Completed', note: 'Collected at the depot' });
  await phone.wait(POLL);
  expect(phone.state('routes')).toMatchObject({
    nextStopId: stops[1].id,
    change: { recorded: [{ stopId: stops[0].id }] },
  });
  expect(phone.place(stops[0]).stop.recordedBy).toBe(admin.user.id);
});
