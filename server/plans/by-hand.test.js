import { describe, expect, test } from 'vitest';
import { addUser, optimize } from '../testing/day.js';
import { driving } from '../testing/driving.js';
import {
  DATE,
  interrupt,
  inTurn,
  linkOf,
  numberOf,
  numbersOn,
  openDesk,
  reasonsOf,
  refusalOf,
  stopOf,
  stopsOf,
  TOMORROW,
  twoVansOut,
  windowOf,
} from './testing/desk.js';

describe('by hand', () => {
  test('a move reaches both drivers, and leaves begun stops in their places', async () => {
    const { desk, plan } = await twoVansOut();
    const [first, second] = plan.routes;
    await desk.vans[0].drive.checkIn(stopOf(plan, 1));
    expect(refusalOf(await desk.move(1, { routeId: second.id }, 1))).toBe('409 stop_begun');
    const { body } = await desk.move(3, { routeId: first.id }, 1);
    expect(body.routes.map(numbersOn)).toEqual([[1, 3, 2], [4]]);
    expect(body.routes.map(({ version }) => version)).toEqual([first.version + 1, second.version + 1]);

    // Its former driver had no signal, and delivers it all the same.
    await desk.vans[1].drive.deliver(stopOf(plan, 3));
    const replanned = await desk.optimize();
    expect(stopOf(replanned, 3)).toMatchObject({ seq: 2, status: 'Completed', elsewhere: true });
    expect(replanned.routes[0].distanceKm).toBe(first.distanceKm);
  });

  test("a stop is reopened after closing only if it fits, beside a missed stop's parcel", async () => {
    const { desk, plan } = await twoVansOut();
    await desk.vans[0].drive.reschedule(stopOf(plan, 1));
    await desk.close();
    const withCapacity = async (capacity) => {
      await desk.admin.patch(`/vehicles/${desk.vans[0].id}`, { capacity });
      return desk.admin.send('POST', `/stops/${stopOf(plan, 2).id}/reopen`);
    };
    expect(refusalOf(await withCapacity(1))).toBe('422 capacity');
    expect((await withCapacity(2)).status).toBe(200);
  });

  test("a move undoes its own stop's Later, and no other's", async () => {
    const desk = await openDesk({ orders: inTurn(3) });
    const plan = await desk.dispatched();
    const [route] = plan.routes;
    desk.setClock('08:00');
    await desk.vans[0].drive.say(route, 'later', { stopId: stopOf(plan, 1).id });
    const putOffAfter = async (n) => (await desk.move(n, { routeId: route.id }, 1)).body.routes[0].putOff;
    expect(await putOffAfter(3)).toEqual([stopOf(plan, 1).id]);
    expect(await putOffAfter(1)).toEqual([]);
  });

  test('a move that a check-in overtakes is refused', async () => {
    const { desk, plan } = await twoVansOut();
    interrupt(desk.t.services.maps, 'matrix', () => desk.vans[0].drive.checkIn(stopOf(plan, 1)));
    expect(refusalOf(await desk.move(1, { routeId: plan.routes[1].id }, 1))).toBe('409 stop_begun');
    expect(stopOf(await desk.plan(), 1)).toMatchObject({ routeId: plan.routes[0].id, status: 'CheckedIn' });
  });

  test('another driver takes a route over mid-stop, and the work of both is kept', async () => {
    const { desk, plan } = await twoVansOut();
    await desk.vans[0].drive.checkIn(stopOf(plan, 1));
    const relief = await addUser(desk.admin, 'driver');
    await desk.admin.patch(`/routes/${plan.routes[0].id}`, { driverId: relief.user.id });
    expect((await desk.vans[0].driver.get(`/routes?date=${DATE}`)).routes).toEqual([]);
    await driving(relief, desk.t.clock).deliver(stopOf(plan, 2));
    await desk.vans[0].drive.complete(stopOf(plan, 1));
    expect((await desk.plan()).routes[0].stops).toMatchObject([{ status: 'Completed' }, { status: 'Completed' }]);
  });

  test('closing lets a driver finish at the door, and leaves an order that has a later date to that day', async () => {
    const desk = await openDesk({ orders: inTurn(2) });
    const plan = await desk.dispatched();
    await desk.vans[0].drive.checkIn(stopOf(plan, 1));
    await desk.admin.patch(`/orders/${desk.orders[1].id}`, windowOf('09:00', '10:00', TOMORROW));
    expect((await desk.close()).body.status).toBe('dispatched');
    await desk.vans[0].drive.complete(stopOf(plan, 1));
    expect((await desk.plan()).status).toBe('closed');
    expect(reasonsOf(await desk.admin.post('/plans', { date: TOMORROW }))).toEqual({ 2: 'not_planned' });
  });

  test('closing sends what is left to "Needs new date", and an urgent order opens the plan again', async () => {
    const desk = await openDesk({ orders: inTurn(3) });
    const plan = await desk.dispatched();
    const { drive } = desk.vans[0];
    const undated = async () => (await desk.admin.get('/orders?needsNewDate=true')).orders.map((o) => o.reference);
    await desk.addOrder(windowOf('12:00', '13:00'));
    await drive.deliver(stopOf(plan, 1));
    expect((await desk.close()).body).toMatchObject({ status: 'closed', unassigned: [], totalsKm: 1.45 });
    expect(await undated()).toEqual(['R-2', 'R-3', 'R-4']);

    await drive.deliver(stopOf(plan, 2));
    await desk.admin.patch(`/orders/${desk.orders[2].id}`, windowOf('09:00', '10:00', TOMORROW));
    const { body } = await desk.insert({ orderId: desk.orders[3].id });
    expect(body.status).toBe('dispatched');
    expect(stopsOf(body).map(numberOf)).toEqual([1, 2, 4]);
    expect(await undated()).toEqual([]);
    const next = await optimize(desk.admin, (await desk.admin.post('/plans', { date: TOMORROW })).id);
    expect(await linkOf(desk, stopOf(next, 3))).toBeNull();
  });
});
