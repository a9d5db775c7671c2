import { randomUUID } from 'node:crypto';
import { MINUTE } from '@route-manager/core/time';
import { describe, expect, test } from 'vitest';
import { createFakeMailer } from '../testing/fake-mailer.js';
import { pick } from '../util/collections.js';
import {
  at,
  DATE,
  near,
  numberOf,
  numbersOn,
  openDesk,
  problemsOf,
  reasonsOf,
  refusalOf,
  stopOf,
  stopsOf,
  TOMORROW,
  windowOf,
} from './testing/desk.js';

const NOTHING = { added: [], moved: [], removed: [], toFetch: [], affected: [] };
const idsOn = (plan) => plan.routes.map(({ stops }) => stops.map(({ id }) => id));
const edit = ({ admin }, stop, fields) => admin.patch(`/orders/${stop.orderId}`, fields);
const phoneOf = async ({ vans: [van] }) => (await van.driver.get(`/routes?date=${DATE}`)).routes[0];

describe('a dispatched day holds', () => {
  test.each([
    ['driving', 0],
    ['hours', 2],
    ['even', 2],
  ])('under %s, after %i deliveries, an edit, new orders and Optimize disturb nobody else', async (goal, served) => {
    const mailer = createFakeMailer();
    const desk = await openDesk({ orders: 12, vans: [{ capacity: 8 }, { capacity: 8 }], mailer });
    await desk.optimize({ goal });
    const { body: plan } = await desk.dispatch();
    await desk.t.services.mail.drain();
    const [route] = plan.routes.toSorted((a, b) => b.stops.length - a.stops.length);
    for (const stop of route.stops.slice(0, served)) {
      desk.setClock(stop.plannedArrival.slice(11, 19));
      await desk.vans.find(({ id }) => id === route.vehicleId).drive.deliver(stop);
    }

    const edited = route.stops[served];
    const { changes } = await edit(desk, edited, windowOf('12:00', '14:00'));
    expect(changes.moved).toMatchObject([{ stopId: edited.id, etaAt: at('12:00'), emailed: true }]);
    expect(changes.affected.filter(({ late, emailed }) => late || emailed)).toEqual([]);
    for (const n of [2, 6, 10]) await desk.addOrder(near(n));
    const first = await desk.optimize({ goal });
    expect(first.lastOptimize).toMatchObject({ added: [{}, {}, {}], moved: [], affected: [] });
    expect(stopsOf(plan).map((stop) => stopOf(first, numberOf(stop)).routeId)).toEqual(
      stopsOf(plan).map(({ routeId }) => routeId),
    );
    const second = await desk.optimize({ goal });
    expect([idsOn(second), second.lastOptimize]).toEqual([idsOn(first), NOTHING]);

    desk.t.clock.advance(3 * MINUTE);
    await desk.t.services.jobs.run('review-forecasts');
    await desk.t.services.mail.drain();
    const updates = mailer.messages.filter(({ subject }) => /new time|late|earlier/.test(subject));
    expect(updates.map(({ to }) => to)).toEqual([edited.order.customerEmail]);

    const pin = { lat: edited.order.lat + 0.0002, lng: edited.order.lng };
    expect((await edit(desk, edited, pin)).changes.moved).toMatchObject([{ emailed: false }]);
    expect((await edit(desk, edited, { ...pin, address: '9 Quay' })).changes.moved).toMatchObject([{ emailed: true }]);
  });

  test('an edited stop goes inside its window, and the planner is told whom that makes late', async () => {
    const desk = await openDesk({ orders: [windowOf('08:00', '08:05'), {}] });
    const plan = await desk.dispatched();
    const { changes } = await edit(desk, stopOf(plan, 2), windowOf('08:00', '08:04'));
    expect(changes).toMatchObject({ moved: [{ number: 2, late: false }], affected: [{ number: 1, late: true }] });
    expect((await edit(desk, stopOf(plan, 2), windowOf('09:00', '10:00', TOMORROW))).changes.removed).toHaveLength(1);
  });

  test('a driver is no longer heading for a stop that is edited to hours later', async () => {
    const desk = await openDesk();
    const [route] = (await desk.dispatched()).routes;
    desk.setClock('08:00');
    await desk.vans[0].drive.say(route, 'heading', { stopId: route.stops[0].id });
    await edit(desk, route.stops[0], windowOf('12:00', '14:00'));
    const { said, etas } = await phoneOf(desk);
    expect([said.heading, etas.at(-1).stopId]).toEqual([null, route.stops[0].id]);
  });

  test('Optimize changes the order of a route to save ten minutes, and not to save three', async () => {
    const desk = await openDesk({ orders: [near(1), near(2), near(3), near(8)] });
    await desk.optimize();
    const arrange = async (numbers) => {
      for (const [i, n] of numbers.entries()) await desk.move(n, { vehicleId: desk.vans[0].id }, i + 1);
    };
    await arrange([2, 1, 3, 4]);
    await desk.dispatch();
    expect(numbersOn((await desk.optimize()).routes[0])).toEqual([2, 1, 3, 4]);
    await edit(desk, stopOf(await desk.plan(), 2), near(7));
    await arrange([2, 1, 4, 3]);
    const before = await desk.plan();
    expect((await desk.optimize()).totals.driveMin).toBeLessThan(before.totals.driveMin - 10);
  });

  test('a van keeps its time to leave through tracking at the depot and a new order, until it drives off', async () => {
    const desk = await openDesk({ orders: [windowOf('11:30', '13:00')] });
    const [route] = (await desk.dispatched()).routes;
    const [{ driver }] = desk.vans;
    const fixAt = (time, spot) => {
      desk.setClock(time);
      const points = [{ id: randomUUID(), ...spot, accuracyM: 5, at: at(time) }];
      return driver.post('/locations', { routeId: route.id, points });
    };
    await fixAt('08:05', near(0));
    const added = stopOf((await desk.insert({ orderId: (await desk.addOrder()).id })).body, 2);
    expect(added.collectFrom).toBeNull();
    await desk.move(2, { routeId: route.id }, 1);
    const { departAt, etas } = await phoneOf(desk);
    expect([departAt, etas[0].etaAt > departAt]).toEqual([route.departAt, true]);

    await fixAt('08:10', near(1));
    expect((await phoneOf(desk)).etas[0].etaAt).toBe(at('08:11:27'));
  });
});

test('a van that must leave sooner for an urgent order has time to spare', async () => {
  const desk = await openDesk({ orders: [windowOf('11:30', '13:00')] });
  await desk.dispatched();
  const { body } = await desk.insert({ orderId: (await desk.addOrder(windowOf('08:00', '10:00'))).id });
  expect(stopOf(body, 2).etaAt).toBe(at('09:45'));
});

describe('a parcel at the depot', () => {
  test('a van that has left calls for it where that costs least, at the time proposed', async () => {
    const desk = await openDesk({
      orders: [
        windowOf('08:00', '08:03'),
        { ...near(-1), ...windowOf('08:00', '08:30') },
        { ...near(9), ...windowOf('09:00', '09:20') },
      ],
    });
    const plan = await desk.dispatched();
    desk.setClock('08:02');
    await desk.vans[0].drive.deliver(stopOf(plan, 1));
    const { id: orderId } = await desk.addOrder({ ...near(10), ...windowOf('09:30', '11:00') });
    const [proposal] = (await desk.admin.post(`/plans/${desk.id}/proposals`, { orderId })).proposals;
    const { body } = await desk.insert({ orderId });
    const added = stopOf(body, 4);
    expect(added).toMatchObject({ ...pick(proposal, ['seq', 'number', 'plannedArrival']), etaAt: at('09:30') });
    expect(added.collectFrom).toMatchObject({ ...near(0), vehicleId: null, vehicleName: 'the depot' });
    const { etas } = await phoneOf(desk);
    expect(etas.slice(-2).map(({ stopId }) => stopId)).toEqual([stopOf(plan, 3).id, added.id]);
    expect(etas.filter(({ collectionId }) => collectionId)).toHaveLength(1);
  });

  test('a van that has finished takes what there was no room for, and collects only what its phone listed', async () => {
    const desk = await openDesk({ orders: 5, vans: [{ capacity: 3 }] });
    const [route] = (await desk.dispatched()).routes;
    const [{ drive }] = desk.vans;
    for (const stop of route.stops) await drive.deliver(stop);
    desk.setClock('12:00');
    const second = await desk.optimize();
    expect(second).toMatchObject({ status: 'dispatched', unassigned: [], lastOptimize: { toFetch: [{}, {}] } });
    const [{ version, interludes }] = second.routes;
    expect(interludes).toMatchObject([{ collection: { vehicleId: null, stops: 2 } }]);

    const { body } = await desk.insert({ orderId: (await desk.addOrder()).id });
    await drive.say(route, 'collected', { collectionId: stopOf(body, 6).collectFrom.id, routeVersion: version });
    expect((await desk.plan()).routes[0].interludes).toMatchObject([{ collection: { stops: 1 } }]);
  });

  test('a van that left with no signal is sent back for it, once that is known or it is overdue', async () => {
    const desk = await openDesk({ orders: 2, vans: [{ capacity: 1 }, { capacity: 1 }] });
    const { routes } = await desk.dispatched();
    const insertOn = async ({ id: routeId, vehicleId }) => {
      await desk.admin.patch(`/vehicles/${vehicleId}`, { capacity: 2 });
      const { body } = await desk.insert({ orderId: (await desk.addOrder()).id, routeId });
      return stopOf(body, desk.orders.length).collectFrom;
    };
    desk.setClock('08:03');
    expect(await insertOn(routes[0])).toBeNull();
    await desk.vans[0].drive.checkIn(routes[0].stops[0], { at: at('08:02') });
    expect(stopOf(await desk.plan(), 3).collectFrom).toMatchObject({ vehicleName: 'the depot' });
    desk.setClock('08:10');
    expect(await insertOn(routes[1])).toMatchObject({ vehicleName: 'the depot' });
  });

  test('a missed one is not there, but in the van that missed it', async () => {
    const desk = await openDesk({ orders: 2 });
    const missed = stopOf(await desk.dispatched(), 1);
    await desk.vans[0].drive.reschedule(missed);
    await edit(desk, missed, windowOf('15:00', '16:00'));
    const { proposals } = await desk.admin.post(`/plans/${desk.id}/proposals`, { orderId: missed.orderId });
    expect(proposals).toMatchObject([{ collects: false }]);
  });
});

test('an order goes only on a van that has all that it needs, in any letter case', async () => {
  const orders = [{ needs: ['Fridge'] }, { needs: ['fridge', 'lift'] }, { urgent: true }];
  const desk = await openDesk({ orders, vans: [{ capacity: 1 }, { capacity: 1, features: ['FRIDGE'] }] });
  const draft = await desk.optimize();
  expect([draft.routes.map(numbersOn), reasonsOf(draft)]).toEqual([[[3], [1]], { 2: 'needs' }]);
  expect((await desk.move(1, { vehicleId: desk.vans[0].id }, 1)).body.error).toMatchObject({
    code: 'needs',
    message: 'Van 1 lacks what the order of Customer 1 needs: Fridge.',
  });
  await desk.dispatch();
  expect(refusalOf(await desk.insert({ orderId: desk.orders[1].id }))).toBe('422 needs');
  await desk.admin.patch(`/vehicles/${desk.vans[1].id}`, { features: [] });
  expect(problemsOf((await desk.plan()).routes[1])).toEqual(['needs']);
});

test("a draft shows its break or that none is due, the org's last goal, and what Dispatch should warn of", async () => {
  const lunch = { minutes: 30, from: '12:00', until: '14:00' };
  const desk = await openDesk({ orders: [windowOf('08:00', '09:00')], vans: [{ break: lunch }] });
  expect((await desk.optimize({ goal: 'hours' })).routes).toMatchObject([{ interludes: [], noBreakDue: true }]);
  await desk.addOrder(windowOf('15:00', '16:00'));
  desk.setClock('07:01');
  const plan = await desk.optimize({ goal: 'even' });
  const interludes = [{ kind: 'break', from: at('12:00'), beforeStopId: stopOf(plan, 2).id }];
  expect(plan.routes).toMatchObject([{ interludes, noBreakDue: false }]);
  expect(await desk.admin.post('/plans', { date: TOMORROW })).toMatchObject({ goal: 'driving', lastGoal: 'even' });
  expect((await desk.admin.post(`/plans/${desk.id}/simulations`)).simulation.live).toEqual(plan.totals);

  desk.setClock('22:30');
  expect((await desk.plan()).dispatchWarnings).toMatchObject([
    { code: 'shift_over', message: expect.stringContaining('closed for 2') },
    { code: 'no_mail' },
  ]);
});
