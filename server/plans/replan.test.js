import { randomUUID } from 'node:crypto';
import { upcomingStops } from '@route-manager/core/upcoming';
import { describe, expect, test } from 'vitest';
import { addUser, optimize } from '../testing/day.js';
import { createFakeMailer } from '../testing/fake-mailer.js';
import { pick } from '../util/collections.js';
import {
  at,
  DATE,
  depotNear,
  duringPlacing,
  inTurn,
  linkOf,
  near,
  numberOf,
  numbersOn,
  openDesk,
  refusalOf,
  stopOf,
  TOMORROW,
  twoVansOut,
  windowOf,
} from './testing/desk.js';

const sorted = (route) => numbersOn(route).sort();
const ahead = (route) => upcomingStops(route).map(numberOf);

describe('an urgent order', () => {
  test('Acceptance 9: it reaches a driver who is mid-route as one update, and completed stops stay unchanged', async () => {
    const mailer = createFakeMailer();
    const desk = await openDesk({ orders: inTurn(3), mailer });
    const { driver, drive } = desk.vans[0];
    const [route] = (await desk.dispatched()).routes;
    desk.setClock('08:00');
    await drive.deliver(route.stops[0]);
    const [before] = (await driver.get(`/routes?date=${DATE}`)).routes;

    const urgent = await desk.addOrder({ urgent: true, ...windowOf('08:00', '08:08') });
    await desk.insert({ orderId: urgent.id, aboard: true });
    const update = await driver.get(`/routes/${route.id}/updates?sinceVersion=${before.version}`);
    expect(update.version).toBe(before.version + 1);
    expect(numbersOn(update.route)).toEqual([1, 4, 2, 3]);
    expect(update.route.stops[0]).toEqual(before.stops[0]);
    expect(update.route.stops[1].etaAt).toBe(at('08:04:20'));
    expect((await drive.checkIn(update.route.stops[1])).status).toBe(200);
    await desk.t.services.mail.drain();
    expect(mailer.messages.map(({ to }) => to)).toContain('customer4@example.com');
  });

  test('the cheapest route is proposed, the planner may choose another, and no other route changes', async () => {
    const { desk, plan } = await twoVansOut();
    await desk.addVan({ capacity: 0 });
    await desk.addVan({ driverId: null });
    const { id: orderId } = await desk.addOrder(near(23));
    const { proposals, refused } = await desk.admin.post(`/plans/${desk.id}/proposals`, { orderId });
    expect(proposals).toMatchObject([{ vehicleName: 'Van 2', addedKm: 1.45, late: false }, { vehicleName: 'Van 1' }]);
    expect(refused.map(({ reason }) => reason)).toEqual(['capacity', 'no_driver']);
    expect((await desk.plan()).version).toBe(plan.version);

    const { body } = await desk.insert({ orderId, routeId: plan.routes[0].id });
    expect(stopOf(body, 5)).toMatchObject(pick(proposals[1], ['seq', 'number', 'plannedArrival']));
    expect(stopOf(body, 5)).toMatchObject({ number: 3, state: 'ahead', orderState: 'coming' });
    expect(body.routes[1]).toEqual(plan.routes[1]);
    expect(refusalOf(await desk.insert({ orderId }))).toBe('409 already_planned');
  });

  test('it never pushes another stop off, and goes to an idle van at once', async () => {
    const desk = await openDesk({ vans: [{ capacity: 4, shiftEnd: '08:30' }] });
    await desk.dispatched();
    const insert = async (fields) => desk.insert({ orderId: (await desk.addOrder({ urgent: true, ...fields })).id });
    expect(refusalOf(await insert({ load: 2 }))).toBe('422 capacity');
    expect(refusalOf(await insert({ serviceMin: 15 }))).toBe('422 shift');
    expect(refusalOf(await insert(windowOf('09:00', '10:00', TOMORROW)))).toBe('422 wrong_date');

    const { driver } = await desk.addVan({ shiftStart: '22:00', shiftEnd: '06:00' });
    await insert(windowOf('01:00', '02:00', TOMORROW));
    expect((await driver.get(`/routes?date=${DATE}`)).routes.map(numbersOn)).toEqual([[7]]);
  });

  test('two at once do not overfill a van, and one that is deleted meanwhile is not inserted', async () => {
    const desk = await openDesk({ vans: [{ capacity: 4 }] });
    await desk.dispatched();
    const [gone, ...rivals] = [await desk.addOrder(), await desk.addOrder(), await desk.addOrder()];
    duringPlacing(desk, () => desk.admin.delete(`/orders/${gone.id}`));
    expect((await desk.insert({ orderId: gone.id })).status).toBe(404);
    const replies = await Promise.all(rivals.map(({ id }) => desk.insert({ orderId: id })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  });
});

describe('optimizing after dispatch', () => {
  test('stops keep their ids and links, and no parcel changes van, however much that would save', async () => {
    const { desk, plan } = await twoVansOut();
    const link = await linkOf(desk, stopOf(plan, 3));
    await desk.vans[0].drive.deliver(stopOf(plan, 1));
    await desk.admin.patch(`/orders/${desk.orders[1].id}`, { ...near(23), ...windowOf('08:00', '18:00') });
    await desk.admin.patch(`/orders/${desk.orders[2].id}`, near(3));
    await desk.addVan();
    const replanned = await desk.optimize();
    expect(replanned.routes.map(sorted)).toEqual(plan.routes.map(sorted));
    expect(stopOf(replanned, 3).id).toBe(stopOf(plan, 3).id);
    expect(await linkOf(desk, stopOf(plan, 3))).toBe(link);
  });

  test('it starts from the newest fix, or from the checked-in stop once that is served', async () => {
    const desk = await openDesk({ orders: 4 });
    const plan = await desk.dispatched();
    const { driver, drive } = desk.vans[0];
    desk.setClock('09:00');
    const points = [{ id: randomUUID(), ...near(5), accuracyM: 5, at: at('09:00') }];
    await driver.post('/locations', { routeId: plan.routes[0].id, points });
    const fromFix = await desk.optimize();
    expect(fromFix.routes[0].version).toBe(plan.routes[0].version + 1);
    expect(fromFix.routes[0].stops[0]).toMatchObject({ id: stopOf(plan, 4).id, plannedArrival: at('09:01:27') });

    await drive.checkIn(stopOf(plan, 3));
    const [fromStop] = (await desk.optimize()).routes;
    expect(ahead(fromStop)).toEqual([3, 4, 2, 1]);
    expect(fromStop.stops[0].plannedArrival).toBe(at('09:06:27'));
  });

  test('what the driver does during the search stands', async () => {
    const desk = await openDesk({ orders: inTurn(4) });
    const plan = await desk.dispatched();
    await desk.addOrder(windowOf('07:00', '08:00'));
    duringPlacing(desk, async () => {
      await desk.vans[0].drive.deliver(stopOf(plan, 1));
      await desk.vans[0].drive.checkIn(stopOf(plan, 2));
      await desk.admin.delete(`/orders/${desk.orders[2].id}`);
    });
    const [route] = (await desk.optimize()).routes;
    expect(route.stops.map((stop) => [stop.seq, numberOf(stop), stop.status])).toEqual([
      [1, 1, 'Completed'],
      [2, 2, 'CheckedIn'],
      [3, 5, 'Pending'],
      [4, 4, 'Pending'],
    ]);
  });

  test('a driver who has passed stops over is sent on in the planned order', async () => {
    const desk = await openDesk({ orders: inTurn(5) });
    const plan = await desk.dispatched();
    await desk.vans[0].drive.deliver(stopOf(plan, 3));
    await desk.vans[0].drive.deliver(stopOf(plan, 4));
    expect(ahead((await desk.plan()).routes[0])).toEqual([5, 1, 2]);
    const replanned = await desk.optimize();
    expect(ahead(replanned.routes[0])).toEqual([1, 2, 5]);
    expect([3, 4].map((n) => stopOf(replanned, n).seq)).toEqual([3, 4]);
  });

  test('a stop that was taken off its started van returns with its link, and another van fetches its parcel', async () => {
    const desk = await openDesk({ orders: inTurn(2) });
    const plan = await desk.dispatched();
    const link = await linkOf(desk, stopOf(plan, 2));
    await desk.vans[0].drive.deliver(stopOf(plan, 1));
    await desk.close();
    const { id: vehicleId } = await desk.addVan();
    const back = stopOf((await desk.insert({ orderId: desk.orders[1].id, vehicleId })).body, 2);
    expect(back).toMatchObject({ id: stopOf(plan, 2).id, state: 'ahead', collectFrom: { vehicleName: 'Van 1' } });
    expect(await linkOf(desk, back)).toBe(link);
  });

  test('an order edited to another date leaves its route at once, and gets a new stop on that day', async () => {
    const desk = await openDesk({ orders: 2 });
    const plan = await desk.dispatched();
    await desk.admin.patch(`/orders/${desk.orders[1].id}`, windowOf('09:00', '10:00', TOMORROW));
    expect(await desk.plan()).toMatchObject({ unassigned: [], totals: { stops: 1 }, routes: [{ problems: [] }] });
    const next = await optimize(desk.admin, (await desk.admin.post('/plans', { date: TOMORROW })).id);
    expect(next).toMatchObject({ status: 'draft', unassigned: [], totals: { stops: 1 } });
    expect(stopOf(next, 2).id).not.toBe(stopOf(plan, 2).id);
  });

  test('a van with no driver gets only new orders, and its route waits for the next Dispatch', async () => {
    const desk = await openDesk({ orders: [near(21)], vans: [{ capacity: 1 }] });
    const plan = await desk.dispatched();
    await desk.addVan({ driverId: null, ...depotNear(20) });
    await desk.addOrder();
    const { routes } = await desk.optimize();
    expect(routes.map(numbersOn)).toEqual([[1], [2]]);
    expect(routes[1]).toMatchObject({ dispatchedAt: null, problems: [{ code: 'no_driver' }] });
    expect(refusalOf(await desk.move(1, { routeId: routes[1].id }, 1))).toBe('422 no_driver');

    const relief = await addUser(desk.admin, 'driver');
    await desk.admin.patch(`/routes/${routes[1].id}`, { driverId: relief.user.id });
    const { body } = await desk.dispatch();
    expect(body.routes[0]).toMatchObject({ version: routes[0].version, dispatchedAt: plan.routes[0].dispatchedAt });
    expect((await relief.get(`/routes?date=${DATE}`)).routes.map(numbersOn)).toEqual([[2]]);
  });
});
