// Cases that the simulation found in routes that change hands.
import { MINUTE, SECOND } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { addUser } from '../../server/testing/day.js';
import { startPhoneDay } from './support/setup.js';

const giveRoute = ({ admin, route }, driver) => admin.patch(`/routes/${route.id}`, { driverId: driver.user.id });

test("the new driver's delivery is accepted at a stop that was begun and then cancelled", async () => {
  const day = await startPhoneDay();
  const { phone, stops, admin, addPhone, onServer } = day;
  await phone.actions.checkIn(stops[0].id);
  await phone.wait(SECOND);
  await admin.delete(`/orders/${stops[0].orderId}`);
  const relief = await addUser(admin, 'driver');
  await giveRoute(day, relief);

  const other = await addPhone(relief);
  await other.deliver(stops[0]);
  await other.settle();
  expect(other.state('outbox').refused).toEqual([]);
  expect((await onServer(stops[0])).status).toBe('Completed');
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
