// Cases that the simulation found in routes that change hands.
import { MINUTE, SECOND } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { addUser } from '../../server/testing/day.js';
import { startPhoneDay } from './support/setup.js';

const giveRoute = ({ admin, route }, driver) => admin.patch(`/routes/${route.id}`, { driverId: driver.user.id });

test("a checked-in stop is offered to its route's new driver, and the former one's delivery still counts", async () => {
  const day = await startPhoneDay();
  const { phone, stops, admin, addPhone, onServer } = day;
  await phone.actions.checkIn(stops[0].id);
  await phone.wait(SECOND);
  const relief = await addUser(admin, 'driver');
  await giveRoute(day, relief);

  const other = await addPhone(relief);
  expect(other.state('routes').nextStopId).toBe(stops[0].id);
  await phone.wait(15 * SECOND);
  expect(phone.state('routes').withdrawn).toMatchObject({ stopId: stops[0].id, reason: 'moved' });
  await phone.actions.complete(stops[0].id);
  await phone.settle();
  expect(await onServer(stops[0])).toMatchObject({
    status: 'Completed',
    flags: expect.arrayContaining(['left_checked_in']),
  });
  await other.actions.refresh();
  expect(other.state('routes').nextStopId).toBe(stops[1].id);
});

test('work done while the route was briefly with another driver still gets its forgotten check-out', async () => {
  const day = await startPhoneDay({ stops: 1 });
  const { phone, stops, server, admin, driver, onServer } = day;
  await giveRoute(day, await addUser(admin, 'driver'));
  await phone.actions.checkIn(stops[0].id);
  await phone.actions.complete(stops[0].id);
  await phone.settle();
  await giveRoute(day, driver);

  await phone.wait(16 * MINUTE);
  await server.services.jobs.run('forgotten-check-outs');
  const { checkOutAt, outcomeAt } = await onServer(stops[0]);
  expect([checkOutAt, phone.stops()[0].checkOutAt]).toEqual([outcomeAt, outcomeAt]);
});

test("a driver whose route is given away at noon keeps the morning's stops, on a new phone too", async () => {
  const { phone, stops, route, admin, driver, addPhone } = await startPhoneDay();
  await phone.deliver(stops[0]);
  await phone.settle();
  await giveRoute({ admin, route }, await addUser(admin, 'driver'));
  await phone.actions.refresh();
  await phone.actions.dismissChange();
  for (const each of [phone, await addPhone(driver)]) {
    expect(each.state('routes').route).toMatchObject({ gone: true, stops: [{ number: 1, status: 'Completed' }] });
    expect(each.hardware.gpsRunning).toBe(false);
  }
});

test('two drivers who swap routes get a banner for the new one', async () => {
  const { phone, admin, routes, drivers } = await startPhoneDay({ stops: 2, vans: 2 });
  await giveRoute({ admin, route: routes[0] }, drivers[1]);
  await giveRoute({ admin, route: routes[1] }, drivers[0]);
  await phone.actions.refresh();
  expect(phone.state('routes').change.newVehicle).toBe(routes[1].vehicle.name);
});

test('a second route that its former driver worked more recently still follows the first', async () => {
  const { phone, admin, routes, drivers, addPhone } = await startPhoneDay({ stops: 4, vans: 2 });
  await phone.deliver(routes[0].stops[0]);
  await phone.wait(MINUTE);
  const other = await addPhone(drivers[1]);
  await other.deliver(routes[1].stops[0]);
  await other.settle();
  await giveRoute({ admin, route: routes[1] }, drivers[0]);
  await phone.actions.refresh();
  expect(phone.state('routes')).toMatchObject({
    todayRouteId: routes[0].id,
    change: { newVehicle: expect.any(String) },
  });
});
