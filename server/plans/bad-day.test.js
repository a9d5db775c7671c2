import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addUser, optimize } from '../testing/day.js';
import {
  at,
  DATE,
  depotNear,
  inTurn,
  linkOf,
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
  twoVansOut,
  windowOf,
} from './testing/desk.js';

const sorted = (route) => numbersOn(route).sort();
const handOver = (desk, body) => desk.admin.send('POST', `/plans/${desk.id}/hand-over`, body);
const onDate = (desk, van, body) => desk.admin.send('PATCH', `/plans/${desk.id}/vehicles/${van.id}`, body);
const routeOf = async (van) => (await van.driver.get(`/routes?date=${DATE}`)).routes[0];
const undated = async ({ admin }) =>
  (await admin.get('/orders?needsNewDate=true')).orders.map((o) => o.reference).sort();

/** Van 1 has delivered order 1 and has 2 aboard. Van 2 has delivered 3 and has 4 aboard. */
async function bothStarted() {
  const { desk, plan } = await twoVansOut();
  await desk.vans[0].drive.deliver(stopOf(plan, 1));
  await desk.vans[1].drive.deliver(stopOf(plan, 3));
  return { desk, plan, broken: desk.vans[0], helper: desk.vans[1] };
}

describe('a hand-over', () => {
  test('the cheapest van drives to the parcels first, the stops keep their links, and the van gets no more', async () => {
    const { desk, plan, broken, helper } = await bothStarted();
    await desk.addVan(depotNear(60));
    const link = await linkOf(desk, stopOf(plan, 2));
    const { proposals } = await desk.admin.post(`/plans/${desk.id}/hand-over/proposals`, { vehicleId: broken.id });
    expect(proposals).toMatchObject([{ vehicleName: 'Van 2', collects: true }, { vehicleName: 'Van 3' }]);

    const { body } = await handOver(desk, { vehicleId: broken.id });
    expect(body.routes.map(sorted)).toEqual([[1], [2, 3, 4]]);
    expect(await linkOf(desk, stopOf(body, 2))).toBe(link);
    const { etas, stops } = await routeOf(helper);
    const { collectFrom, plannedArrival, etaAt } = stops.find((stop) => numberOf(stop) === 2);
    expect(collectFrom).toMatchObject({ ...near(1), vehicleName: 'Van 1' });
    expect(etas[0].collectionId).toBe(collectFrom.id);
    expect(etaAt).toBe(plannedArrival);
    expect(stopOf(await desk.optimize(), 2)).toMatchObject({ collectFrom, plannedArrival });

    const { id: orderId } = await desk.addOrder(near(1));
    const { refused } = await desk.admin.post(`/plans/${desk.id}/proposals`, { orderId });
    expect(refused).toMatchObject([{ vehicleName: 'Van 1', reason: 'off_road' }]);
  });

  test('parcels are fetched from wherever they are, and not by the van that still has them', async () => {
    const { desk, plan, broken, helper } = await bothStarted();
    const spare = await desk.addVan();
    const from = async () => stopOf(await desk.plan(), 2).collectFrom;
    await desk.move(2, { vehicleId: helper.id }, 9);
    await handOver(desk, { vehicleId: helper.id, toVehicleId: spare.id, stopIds: [stopOf(plan, 2).id] });
    expect(await from()).toMatchObject({ ...near(1), vehicleName: 'Van 1' });
    await desk.move(2, { vehicleId: broken.id }, 9);
    expect(await from()).toBeNull();

    await desk.move(2, { vehicleId: helper.id }, 9);
    await helper.drive.say(plan.routes[1], 'collected', { collectionId: (await from()).id });
    await desk.move(2, { vehicleId: broken.id }, 9);
    expect(await from()).toMatchObject({ ...near(1), vehicleName: 'Van 2' });
  });

  test('a spare van that has collected has the parcels aboard, although it has sent nothing else', async () => {
    const { desk, broken, helper } = await bothStarted();
    const spare = await desk.addVan();
    const { body } = await handOver(desk, { vehicleId: broken.id, toVehicleId: spare.id });
    await spare.drive.say(body.routes[2], 'collected', { collectionId: stopOf(body, 2).collectFrom.id });
    expect((await desk.plan()).routes[2].phase).toBe('under_way');
    await desk.move(2, { vehicleId: helper.id }, 9);
    expect(stopOf(await desk.plan(), 2).collectFrom).toMatchObject({ vehicleName: 'Van 3' });
  });

  test('one that cannot be made says why, and delivered load takes no room', async () => {
    const { desk, plan, broken, helper } = await bothStarted();
    const vehicleId = broken.id;
    await desk.admin.patch(`/vehicles/${helper.id}`, { capacity: 1 });
    expect(refusalOf(await handOver(desk, { vehicleId }))).toBe('422 capacity');
    expect(refusalOf(await handOver(desk, { vehicleId, toVehicleId: vehicleId }))).toBe('422 same_vehicle');
    expect(refusalOf(await handOver(desk, { vehicleId, stopIds: [stopOf(plan, 1).id] }))).toBe('409 stop_begun');
    await helper.drive.deliver(stopOf(plan, 4));
    expect((await desk.move(2, { vehicleId: helper.id }, 9)).status).toBe(200);
    expect(refusalOf(await handOver(desk, { vehicleId }))).toBe('422 nothing_to_hand_over');
  });
});

describe('a call on another van', () => {
  test('it follows that van, whose driver is told who is coming for what until they have been', async () => {
    const { desk, plan, broken: giver, helper } = await bothStarted();
    const { changes } = (await desk.move(2, { vehicleId: helper.id }, 9)).body;
    expect(changes).toMatchObject({ moved: [{ number: 3, fromVehicleName: 'Van 1' }], toFetch: [{ number: 3 }] });
    const { version, pickups } = await routeOf(giver);
    expect(pickups).toMatchObject([{ vehicleName: 'Van 2', stops: [{ number: 2, barcodes: ['P2'] }] }]);

    desk.setClock('08:10');
    const points = [{ id: randomUUID(), ...near(5), accuracyM: 5, at: at('08:10') }];
    await giver.driver.post('/locations', { routeId: plan.routes[0].id, points });
    const { collectFrom } = stopOf({ routes: [await routeOf(helper)] }, 2);
    expect(collectFrom).toMatchObject({ id: pickups[0].id, ...near(5) });

    await helper.drive.say(plan.routes[1], 'collected', { collectionId: collectFrom.id });
    expect((await giver.driver.get(`/routes/${plan.routes[0].id}/updates?sinceVersion=${version}`)).pickups).toEqual(
      [],
    );
  });

  test("a van that is off the road says so on its driver's phone, and a stop is reopened on another", async () => {
    const { desk, plan, broken, helper } = await bothStarted();
    const { id } = stopOf(plan, 2);
    await broken.drive.checkIn({ id });
    const { version } = await routeOf(broken);
    await onDate(desk, broken, { offRoad: true });
    expect(await routeOf(broken)).toMatchObject({ offRoad: true, version: version + 1 });

    expect(refusalOf(await desk.admin.send('POST', `/stops/${id}/reopen`))).toBe('422 off_road');
    const { proposals } = await desk.admin.post(`/stops/${id}/reopen/proposals`);
    expect(proposals).toMatchObject([{ vehicleId: helper.id, collects: true }]);
    expect(await desk.admin.post(`/stops/${id}/reopen`, { vehicleId: helper.id })).toMatchObject({
      state: 'ahead',
      routeId: plan.routes[1].id,
      collectFrom: { ...near(2), vehicleName: 'Van 1' },
      changes: { added: [{ stopId: id }] },
    });
  });
});

describe('a van that cannot go on', () => {
  test('its stops are shared so that none is late, where one van could not take them all in time', async () => {
    const desk = await openDesk({ orders: Array(8).fill({ ...near(1), ...windowOf('08:00', '09:00') }) });
    await desk.vans[0].drive.deliver((await desk.dispatched()).routes[0].stops[0]);
    desk.setClock('08:35');
    await onDate(desk, desk.vans[0], { offRoad: true });
    await desk.addVan();
    await desk.addVan();
    const { totals, lastOptimize } = await desk.optimize();
    expect([totals.lateStops, totals.vehicles, lastOptimize.toFetch.length]).toEqual([0, 3, 7]);
  });

  test.each([
    ['removed', (desk, van) => desk.admin.delete(`/vehicles/${van.id}`)],
    ['off the road', (desk, van) => onDate(desk, van, { offRoad: true })],
    ['past its shift', (desk, van) => desk.admin.patch(`/vehicles/${van.id}`, { shiftEnd: '08:05' })],
  ])('one that is %s mid-route has its stops shared out by Optimize, as far as they fit', async (_, stop) => {
    const desk = await openDesk({ orders: 5 });
    const plan = await desk.dispatched();
    desk.setClock('08:10');
    await desk.vans[0].drive.deliver(plan.routes[0].stops[0]);
    await stop(desk, desk.vans[0]);
    await desk.addVan({ capacity: 2 });
    await desk.addVan({ capacity: 1 });
    const { routes, unassigned } = await desk.optimize();
    expect([routes.map(({ stops }) => stops.length), unassigned]).toEqual([[2, 2, 1], []]);
    expect(routes.slice(1).map(({ interludes }) => interludes[0].collection.stops)).toEqual([2, 1]);
    expect(routes[0].problems[0].blocking).toBe(true);
    expect(routes.map(({ cannotGoOn }) => cannotGoOn)).toEqual([true, false, false]);
  });

  test.each([false, true])('one that has not left is emptied at once (the other has started: %s)', async (started) => {
    const { desk, plan } = await twoVansOut();
    if (started) await desk.vans[1].drive.deliver(stopOf(plan, 3));
    await desk.admin.delete(`/vehicles/${desk.vans[0].id}`);
    const replanned = await desk.optimize();
    expect(replanned.routes.map(sorted)).toEqual([[], [1, 2, 3, 4]]);
    expect(stopOf(replanned, 1).collectFrom).toMatchObject({ ...near(0), vehicleName: 'Van 1' });
  });

  test('a van is left out for one date, and one with no usual driver is given one', async () => {
    const desk = await openDesk({ vans: [{}, { driverId: null }] });
    await onDate(desk, desk.vans[1], { offRoad: true });
    await desk.dispatched();
    expect(refusalOf(await desk.move(1, { vehicleId: desk.vans[1].id }, 1))).toBe('422 off_road');
    expect((await desk.admin.post('/plans', { date: TOMORROW })).idleVehicles[1].offRoad).toBe(false);

    const relief = await addUser(desk.admin, 'driver');
    await onDate(desk, desk.vans[1], { offRoad: false, driverId: relief.user.id });
    await desk.move(1, { vehicleId: desk.vans[1].id }, 1);
    expect(numbersOn(await routeOf({ driver: relief }))).toEqual([1]);

    // A route that has gone out follows the van's driver for the date, there and back.
    const driverAfter = async (driverId) => (await onDate(desk, desk.vans[0], { driverId })).body.routes[0].driverId;
    expect(await driverAfter(relief.user.id)).toBe(relief.user.id);
    expect(await driverAfter(null)).toBe(desk.vans[0].driver.user.id);
  });
});

describe('a late day', () => {
  test('Optimize takes no stop off, says which are past the shift, and a later shift end mends that', async () => {
    const desk = await openDesk({ orders: 4, vans: [{ shiftEnd: '10:00' }] });
    const plan = await desk.dispatched();
    await desk.vans[0].drive.deliver(plan.routes[0].stops[0]);
    desk.setClock('09:45');
    await desk.addOrder();
    const late = await desk.optimize();
    expect([sorted(late.routes[0]), reasonsOf(late)]).toEqual([[1, 2, 3, 4], { 5: 'shift' }]);
    expect(problemsOf(late.routes[0])).toEqual(['shift']);
    expect(stopsOf(late).map(({ pastShift }) => pastShift)).toEqual([false, false, true, true]);

    const { body } = await onDate(desk, desk.vans[0], { shiftEnd: '11:00' });
    expect([problemsOf(body.routes[0]), reasonsOf(body)]).toEqual([[], { 5: 'shift' }]);
    expect(body.unassigned[0].message).toMatch(/^At the last Optimize/);
    expect((await routeOf(desk.vans[0])).shiftEndAt).toBe(at('11:00'));
    expect((await desk.admin.get('/vehicles')).vehicles[0].shiftEnd).toBe('10:00');
  });

  test('after every shift has ended, Optimize changes nothing', async () => {
    const desk = await openDesk({ vans: 2 });
    await desk.dispatched();
    desk.setClock('22:30');
    const before = await desk.plan();
    expect(await desk.optimize()).toEqual(before);
    expect(refusalOf(await desk.insert({ orderId: (await desk.addOrder()).id }))).toBe('422 no_vehicle');
  });

  test('Optimize keeps the stop that the driver is heading for first, and one put off last', async () => {
    const desk = await openDesk({ orders: 4 });
    const plan = await desk.dispatched();
    desk.setClock('08:00');
    await desk.vans[0].drive.say(plan.routes[0], 'heading', { stopId: stopOf(plan, 4).id });
    await desk.vans[0].drive.say(plan.routes[0], 'later', { stopId: stopOf(plan, 3).id });
    await desk.addOrder();
    const [{ upcoming }] = (await desk.optimize()).routes;
    expect([upcoming[0], upcoming[4]]).toEqual([stopOf(plan, 4).id, stopOf(plan, 3).id]);
  });
});

describe('what was not delivered needs a new date', () => {
  test('an unassigned order does when the last stop closes, and a later one can still be planned', async () => {
    const desk = await openDesk({ orders: [{}, { load: 1e6 }] });
    const plan = await desk.dispatched();
    await desk.addOrder(windowOf('15:00', '16:00'));
    await desk.vans[0].drive.deliver(stopOf(plan, 1));
    expect(await undated(desk)).toEqual(['R-2']);
    expect(reasonsOf(await desk.plan())).toEqual({ 3: 'not_planned' });
  });

  test('every other does at the end of its day, unless only a wrong clock ended it', async () => {
    const desk = await openDesk({ orders: inTurn(3) });
    const never = await openDesk({ orders: 1 });
    await never.optimize();
    const plan = await desk.dispatched();
    await desk.addOrder();
    await desk.addOrder(windowOf('09:00', '10:00', TOMORROW));
    await desk.vans[0].drive.deliver(stopOf(plan, 1));
    await desk.vans[0].drive.checkIn(stopOf(plan, 2));
    async function undatedAt(time, date) {
      desk.setClock(time, date);
      await desk.t.services.jobs.run('end-days');
      return [await undated(desk), await undated(never)];
    }
    const all = [['R-2', 'R-3', 'R-4'], ['R-1']];
    expect(await undatedAt('00:01', TOMORROW)).toEqual(all);
    expect(await undatedAt('23:59')).toEqual([[], []]);
    expect(await undatedAt('00:01', TOMORROW)).toEqual(all);

    await desk.admin.post(`/stops/${stopOf(plan, 2).id}/reopen`);
    await desk.vans[0].drive.checkIn(stopOf(plan, 3));
    expect(await undated(desk)).toEqual(all[0]);
    await desk.vans[0].drive.complete(stopOf(plan, 3));
    await desk.admin.patch(`/orders/${desk.orders[1].id}`, windowOf('09:00', '10:00', TOMORROW));
    expect(await undated(desk)).toEqual(['R-4']);
    expect(reasonsOf(await desk.admin.post('/plans', { date: TOMORROW }))).toEqual({
      2: 'not_planned',
      5: 'not_planned',
    });
  });

  test.each(['closing', "the day's end"])('after %s so do an owed stop and a window of several days', async (end) => {
    const threeDays = { windowEnd: at('18:00', '2027-03-20') };
    const desk = await openDesk({ orders: [{}, threeDays] });
    const plan = await desk.dispatched();
    await desk.addOrder(threeDays);
    const { drive } = desk.vans[0];
    await drive.checkIn(stopOf(plan, 1));
    await drive.reschedule(stopOf(plan, 1), { reason: 'checked_in_by_mistake' });
    await drive.checkOut(stopOf(plan, 1));
    if (end === 'closing') await desk.close();
    else {
      desk.setClock('00:01', TOMORROW);
      await desk.t.services.jobs.run('end-days');
    }
    const ended = await desk.plan();
    expect([await undated(desk), ended.unassigned]).toEqual([['R-1', 'R-2', 'R-3'], []]);
    expect(stopOf(ended, 1)).toMatchObject({ state: 'not_attempted', orderState: 'needs_date', late: false });
  });

  test.each(['closing', 'the last stop'])("after %s, an earlier attempt's page says so", async (end) => {
    const desk = await openDesk({ orders: [{ load: 2 }], vans: [{ capacity: 2 }] });
    const link = await linkOf(desk, stopOf(await desk.dispatched(), 1));
    const page = async () => JSON.stringify(await desk.t.guest.get(`/track/${link.split('/').at(-1)}`));
    await desk.admin.post('/orders/move', { orderIds: [desk.orders[0].id], date: TOMORROW });
    await desk.addOrder({ urgent: true, ...windowOf('09:00', '10:00', TOMORROW) });
    const { id } = await desk.admin.post('/plans', { date: TOMORROW });
    await optimize(desk.admin, id);
    const plan = await desk.admin.post(`/plans/${id}/dispatch`);
    desk.setClock('09:00', TOMORROW);
    expect(await page()).toContain(`${TOMORROW}T08:00`);

    if (end === 'closing') await desk.admin.post(`/plans/${id}/close`);
    else {
      desk.setClock('22:30', TOMORROW);
      await desk.vans[0].drive.deliver(stopOf(plan, 2));
    }
    expect(await page()).not.toContain(`${TOMORROW}T08:00`);
  });

  test('a plan whose last stop is owed stays open until it is closed by hand', async () => {
    const desk = await openDesk({ orders: 1 });
    const stop = stopOf(await desk.dispatched(), 1);
    await desk.vans[0].drive.reschedule(stop, { reason: 'checked_in_by_mistake' });
    await desk.vans[0].drive.checkOut(stop);
    expect((await desk.plan()).status).toBe('dispatched');
    expect((await desk.close()).body).toMatchObject({ status: 'closed', routes: [{ finishedAt: at('07:00') }] });
  });

  test('a day that has ended expects nobody, goes to no driver, and is not stretched by clearing it up', async () => {
    const desk = await openDesk({ orders: inTurn(2) });
    const never = await openDesk({ orders: 1 });
    const draft = await never.optimize();
    const plan = await desk.dispatched();
    desk.setClock('08:10');
    await desk.vans[0].drive.deliver(stopOf(plan, 1));
    desk.setClock('07:00', TOMORROW);
    await desk.t.services.jobs.run('end-days');

    await expect(never.admin.post(`/plans/${draft.id}/dispatch`)).rejects.toThrow('day_over');
    expect(stopOf(await desk.plan(), 2)).toMatchObject({ status: 'Pending', etaAt: null, late: false });
    expect(String(await desk.admin.get(`/reports/stops.csv?from=${plan.date}&to=${plan.date}`))).toMatch(
      'Not attempted',
    );
    await desk.admin.post('/orders/move', { orderIds: [desk.orders[1].id], date: TOMORROW });
    expect((await desk.plan()).totals.minutes).toBeLessThan(30);
  });
});

test("a van's hours for one date may start at any time and end later, but not by a slip of the clock", async () => {
  const desk = await openDesk({ orders: 1, vans: [{ shiftEnd: '16:00' }] });
  await desk.dispatched();
  const change = (hours) => onDate(desk, desk.vans[0], hours);
  for (const hours of [{ shiftEnd: '15:00' }, { shiftEnd: '06:00' }, { shiftStart: '17:00' }]) {
    expect((await change(hours)).body.error).toMatchObject({ code: 'invalid_shift', message: /^(Van 1|A shift) / });
  }
  expect((await change({ shiftEnd: '00:30' })).body.routes[0].shiftEndAt).toBe(at('00:30', TOMORROW));
  expect((await change({ shiftStart: '09:30' })).body.routes[0].vehicle.shiftStart).toBe('09:30');
  expect((await routeOf(desk.vans[0])).departAt).toBe(at('09:30'));
  expect((await change({ shiftStart: null })).body.routes[0].departAt).toBe(at('08:00'));
});

test('an order is said to have no vehicle, or no room, only while that is so', async () => {
  const desk = await openDesk({ orders: [{ urgent: true }, {}], vans: 0 });
  expect(reasonsOf(await desk.optimize())[2]).toBe('no_vehicle');
  await desk.addVan({ capacity: 1 });
  expect(reasonsOf(await desk.plan())[2]).toBe('not_planned');
  await desk.optimize();
  await desk.addVan({ capacity: 0 });
  expect(reasonsOf(await desk.plan())).toEqual({ 2: 'capacity' });
  await desk.admin.delete(`/orders/${desk.orders[0].id}`);
  expect(reasonsOf(await desk.plan())).toEqual({ 2: 'not_planned' });
});

test("a night shift is given its orders after midnight, but not the next day's", async () => {
  const orders = [
    windowOf('23:00', '23:30'),
    windowOf('01:00', '02:00', TOMORROW),
    windowOf('00:00', '23:59', TOMORROW),
  ];
  const desk = await openDesk({ orders, vans: [{ shiftStart: '22:00', shiftEnd: '06:00' }] });
  const plan = await desk.optimize();
  expect([plan.routes.map(numbersOn), plan.unassigned]).toEqual([[[1, 2]], []]);
  expect(reasonsOf(await desk.admin.post('/plans', { date: TOMORROW }))).toEqual({ 3: 'not_planned' });
});
