import { expect, test } from 'vitest';
import { dispatchedDay } from '../testing/day.js';
import { driving } from '../testing/driving.js';
import { startServer } from '../testing/server.js';

async function waitingDay(options) {
  const t = await startServer();
  const day = await dispatchedDay(t, options);
  const cursors = await Promise.all(day.drivers.map(async (driver) => (await driver.get('/push')).cursor));
  const waits = day.drivers.map((driver, i) => driver.get(`/push?cursor=${cursors[i]}`));
  return { t, ...day, cursors, waits };
}

test("a planner's change wakes its own driver, and no other", async () => {
  const { t, admin, drivers, routes, cursors, waits } = await waitingDay({ stops: 4, vans: 2 });
  let otherAnswered = false;
  const other = waits[1].finally(() => (otherAnswered = true));
  await driving(drivers[1], t.clock).deliver(routes[1].stops[0]);
  await admin.patch(`/orders/${routes[0].stops[0].orderId}`, { notes: 'Side door' });

  expect((await waits[0]).cursor).not.toBe(cursors[0]);
  await admin.get('/health');
  expect(otherAnswered).toBe(false);
  await t.restart();
  expect(await other).toEqual({ cursor: cursors[1] });
});

test('a change made between two requests is answered at once', async () => {
  const { admin, driver, stops, cursors, waits } = await waitingDay();
  await admin.delete(`/orders/${stops[0].orderId}`);
  await waits[0];
  expect((await driver.get(`/push?cursor=${cursors[0]}`)).cursor).not.toBe(cursors[0]);
  expect((await admin.send('GET', '/push')).status).toBe(403);
});
