import { MINUTE } from '@route-manager/core/time';
import { describe, expect, test } from 'vitest';
import { addUser, createTestOrg, optimize, sampleOrder, sampleVehicle } from '../testing/day.js';
import {
  at,
  DATE,
  duringSearch,
  inTurn,
  numbersOn,
  openDesk,
  problemsOf,
  reasonsOf,
  refusalOf,
  stopOf,
  stopsOf,
  windowOf,
} from './testing/desk.js';

describe('optimizing', () => {
  test('Acceptance 2: of three loads of 4, a van that holds 10 takes two, and with another van none is left out', async () => {
    const desk = await openDesk({ orders: Array(3).fill({ load: 4 }), vans: [{ capacity: 10 }] });
    const plan = await desk.optimize();
    expect(stopsOf(plan)).toHaveLength(2);
    expect(reasonsOf(plan)).toEqual({ 3: 'capacity' });
    expect(plan).toMatchObject({ estimated: true, totals: { stops: 2, unassigned: 1, vehicles: 1 } });

    await desk.addVan({ capacity: 10 });
    expect((await desk.optimize()).totals).toMatchObject({ stops: 3, unassigned: 0, vehicles: 2 });
  });

  test('each order that is on no route says why, and an urgent one is placed first', async () => {
    const orders = [
      { load: 0.1 },
      { load: 0.1 },
      { load: 0.2, urgent: true },
      { load: 0, ...windowOf('22:30', '23:00') },
    ];
    const desk = await openDesk({ orders, vans: 0 });
    expect(reasonsOf(await desk.plan())[1]).toBe('not_planned');
    expect(reasonsOf(await desk.optimize())[1]).toBe('no_vehicle');
    await desk.addVan({ capacity: 0.3 });
    const plan = await desk.optimize();
    expect(Object.values(reasonsOf(plan))).toEqual(['capacity', 'shift']);
    expect(stopOf(plan, 3)).toBeDefined();
    expect(plan.routes[0]).toMatchObject({ load: 0.3, problems: [] });
  });

  test('a stop is placed late rather than left out, and is flagged', async () => {
    const plan = await (await openDesk({ orders: [windowOf('07:00', '07:30')] })).optimize();
    expect(stopOf(plan, 1)).toMatchObject({ plannedArrival: at('08:01:27'), late: true, lateMin: 32 });
    expect(plan.totals).toMatchObject({ lateStops: 1, lateMin: 32 });
  });

  test('a route leaves in time for its first window, never in the past, and from the start of a shift that is over', async () => {
    const desk = await openDesk({ orders: [windowOf('10:00', '21:00')] });
    const route = async () => (await desk.optimize({ timeLimitSec: 5 })).routes[0];
    expect(await route()).toMatchObject({ departAt: at('09:58:33'), returnAt: at('10:06:27'), durationMin: 7.9 });
    desk.setClock('13:00');
    expect((await route()).departAt).toBe(at('13:01'));
    desk.setClock('23:00');
    const afterHours = await route();
    expect(afterHours.departAt).toBe(at('09:58:33'));
    expect(problemsOf(afterHours)).toEqual(['shift_over']);
  });

  test('a van whose shift is over gets nothing while another is still working', async () => {
    const desk = await openDesk({ vans: [{ shiftEnd: '12:00' }, { shiftStart: '14:00', capacity: 2 }] });
    desk.setClock('13:00');
    const plan = await desk.optimize();
    expect(plan.routes.map(({ vehicle }) => vehicle.name)).toEqual(['Van 2']);
    expect(plan.totals).toMatchObject({ stops: 2, unassigned: 1 });
  });

  test('an order that is deleted or made heavier during the search is not planned as it was', async () => {
    const desk = await openDesk({ vans: [{ capacity: 5 }] });
    duringSearch(desk, async () => {
      await desk.admin.delete(`/orders/${desk.orders[0].id}`);
      await desk.admin.patch(`/orders/${desk.orders[1].id}`, { load: 6 });
    });
    const plan = await desk.optimize();
    expect(plan.routes.map(numbersOn)).toEqual([[3]]);
    expect(reasonsOf(plan)).toEqual({ 2: 'capacity' });
  });

  test('a running optimize shows its progress and holds up Dispatch, and one whose process died does not', async () => {
    const desk = await openDesk();
    await desk.optimize();
    const run = { planId: desk.id, id: 'of another process', phase: 'search', percent: 40, heardAt: at('07:00') };
    await desk.t.services.db.insertInto('planRuns').values(run).execute();
    expect((await desk.admin.get(`/plans/${desk.id}/progress`)).optimizing).toEqual({ phase: 'search', percent: 40 });
    expect(refusalOf(await desk.dispatch())).toBe('409 optimizing');
    expect(refusalOf(await desk.move(1, { vehicleId: desk.vans[0].id }, 2))).toBe('409 optimizing');

    desk.t.clock.advance(MINUTE);
    expect(await desk.plan()).toMatchObject({ optimizing: null, optimizeError: expect.stringContaining('stopped') });
    expect((await desk.optimize()).optimizeError).toBeNull();
    expect((await desk.dispatch()).status).toBe(200);
  });

  test('a search that fails, or that the closing of its plan overtakes, saves nothing', async () => {
    const desk = await openDesk({ env: { LOG_LEVEL: 'silent' } });
    duringSearch(desk, () => Promise.reject(new Error('The worker died')));
    expect(await desk.optimize()).toMatchObject({ routes: [], optimizeError: expect.stringContaining('failed') });

    duringSearch(desk, desk.close);
    await desk.optimize();
    await desk.t.services.plans.runs.close();
    expect(await desk.plan()).toMatchObject({ status: 'closed', routes: [], optimizeError: null });
  });
});

describe('editing a draft', () => {
  test('a stop is dragged within its route or to an idle van, unless that breaks a hard constraint', async () => {
    const desk = await openDesk({ orders: inTurn(3) });
    const { routes, version } = await desk.optimize();
    const [small, brief, spare] = [
      await desk.addVan({ capacity: 0 }),
      await desk.addVan({ shiftEnd: '08:05' }),
      await desk.addVan(),
    ];
    expect((await desk.move(1, { routeId: routes[0].id }, 2)).body.routes.map(numbersOn)).toEqual([[2, 1, 3]]);
    expect(stopOf(await desk.plan(), 1).late).toBe(true);
    expect(refusalOf(await desk.move(1, { vehicleId: small.id }, 1))).toBe('422 capacity');
    expect(refusalOf(await desk.move(1, { vehicleId: brief.id }, 1))).toBe('422 shift');
    const old = { routeId: routes[0].id, seq: 1, planVersion: version };
    expect(refusalOf(await desk.admin.send('POST', `/stops/${routes[0].stops[2].id}/move`, old))).toBe(
      '409 stale_plan',
    );

    expect((await desk.move(2, { vehicleId: spare.id }, 9)).body.routes.map(numbersOn)).toEqual([[1, 3], [2]]);
    const { body } = await desk.move(2, { routeId: routes[0].id }, 2);
    expect(body.routes).toMatchObject([{ stops: routes[0].stops, distanceKm: routes[0].distanceKm }]);
    expect(body.idleVehicles).toHaveLength(3);
  });

  test('an order that moves to another date leaves the draft and its totals, and joins that day', async () => {
    const desk = await openDesk({ orders: 2 });
    await desk.optimize();
    await desk.admin.patch(`/orders/${desk.orders[1].id}`, windowOf('09:00', '10:00', '2027-03-19'));
    expect(await desk.plan()).toMatchObject({ totalsKm: 1.45, unassigned: [], routes: [{ stops: [{ seq: 1 }] }] });
    expect(reasonsOf(await desk.admin.post('/plans', { date: '2027-03-19' }))).toEqual({ 2: 'not_planned' });
    await desk.admin.delete(`/orders/${desk.orders[0].id}`);
    expect(await desk.plan()).toMatchObject({ totalsKm: 0, routes: [] });
  });
});

describe('dispatching', () => {
  test('nothing goes out until every route has an active driver, and a repeat changes nothing', async () => {
    const desk = await openDesk({ orders: 2, vans: [{ capacity: 1 }, { capacity: 1 }] });
    expect(refusalOf(await desk.dispatch())).toBe('422 nothing_to_dispatch');
    const { routes } = await desk.optimize();
    await desk.admin.patch(`/users/${desk.vans[1].driverId}`, { active: false });
    const refused = await desk.dispatch();
    expect(refused.body.error).toMatchObject({ code: 'no_driver', message: expect.stringContaining('Van 2') });
    expect((await desk.vans[0].driver.get(`/routes?date=${DATE}`)).routes).toEqual([]);

    const doubled = await desk.admin.patch(`/routes/${routes[1].id}`, { driverId: desk.vans[0].driverId });
    expect(doubled.routes.map(problemsOf)).toEqual([['driver_busy'], ['driver_busy']]);
    const relief = await addUser(desk.admin, 'driver');
    await desk.admin.patch(`/routes/${routes[1].id}`, { driverId: relief.user.id });
    const { body } = await desk.dispatch();
    expect((await relief.get(`/routes?date=${DATE}`)).routes).toMatchObject([{ id: routes[1].id }]);
    expect((await desk.dispatch()).body).toEqual(body);
  });

  test('a draft that the fleet or the clock has overtaken is timed again, or refused if it no longer fits', async () => {
    const desk = await openDesk();
    await desk.optimize();
    const van = `/vehicles/${desk.vans[0].id}`;
    await desk.admin.patch(van, { capacity: 2 });
    expect(refusalOf(await desk.dispatch())).toBe('422 capacity');
    await desk.admin.patch(van, { capacity: 3, shiftEnd: '09:10' });
    desk.setClock('09:00');
    expect(problemsOf((await desk.plan()).routes[0])).toEqual(['departure_passed']);
    expect(refusalOf(await desk.dispatch())).toBe('422 shift');

    await desk.admin.patch(van, { shiftEnd: '10:00' });
    const [route] = (await desk.dispatch()).body.routes;
    expect(route).toMatchObject({ departAt: at('09:00'), shiftEndAt: at('10:00'), problems: [] });
    expect(route.stops[0].plannedArrival > at('09:00')).toBe(true);
  });

  test('a route that fills its shift can still be dispatched after a few minutes of review', async () => {
    const desk = await openDesk({ orders: 1, vans: [{ shiftEnd: '08:08' }] });
    await desk.optimize();
    desk.setClock('08:04');
    expect((await desk.dispatch()).body.routes).toMatchObject([{ departAt: at('08:00'), dispatchedAt: at('08:04') }]);
  });

  test('a retired van is not dispatched, and the next optimize empties it', async () => {
    const desk = await openDesk();
    await desk.optimize();
    await desk.admin.delete(`/vehicles/${desk.vans[0].id}`);
    expect(refusalOf(await desk.dispatch())).toBe('422 retired');
    const spare = await desk.addVan();
    expect(await desk.dispatched()).toMatchObject({ routes: [{ vehicleId: spare.id }], idleVehicles: [] });
  });
});

test('a simulation is edited, optimized and compared, and touches nothing real', async () => {
  const desk = await openDesk({ orders: Array(3).fill({ load: 4 }), vans: [{ capacity: 10 }] });
  const { admin } = desk;
  const live = await desk.optimize();
  const copy = await admin.post(`/plans/${desk.id}/simulations`, { name: 'Growth' });
  expect(copy).toMatchObject({ kind: 'simulation', totals: live.totals, simulation: { baseline: live.totals } });
  expect(copy.routes.map(numbersOn)).toEqual(live.routes.map(numbersOn));

  const addOrders = [4, 5].map((n) => sampleOrder(desk.t.clock.now(), n));
  const changes = { addVehicles: [sampleVehicle({ name: 'Extra', capacity: 1 })], removeOrderIds: [desk.orders[0].id] };
  await admin.patch(`/simulations/${copy.id}`, { ...changes, addOrders });
  await admin.patch(`/simulations/${copy.id}`, { addOrders: [sampleOrder(desk.t.clock.now(), 6)] });
  const grown = await optimize(admin, copy.id);
  expect(grown.totals).toMatchObject({ stops: 5, unassigned: 0, vehicles: 2 });
  expect(grown.simulation.baseline).toEqual(live.totals);
  expect((await admin.get(`/plans/${copy.id}/routes/${grown.routes[1].id}/path`)).line).toHaveLength(3);

  const tomorrow = { addOrders: [{ ...addOrders[0], ...windowOf('09:00', '10:00', '2027-03-19') }] };
  expect(refusalOf(await admin.send('PATCH', `/simulations/${copy.id}`, tomorrow))).toBe('422 wrong_date');
  expect(refusalOf(await admin.send('POST', `/plans/${copy.id}/dispatch`))).toBe('422 simulation');
  expect(await desk.plan()).toEqual(live);
  expect((await admin.get(`/orders?date=${DATE}`)).orders).toHaveLength(3);
  expect((await admin.get('/vehicles')).vehicles).toHaveLength(1);

  expect((await admin.get(`/plans/${desk.id}/simulations`)).simulations).toMatchObject([{ name: 'Growth' }]);
  expect((await admin.send('DELETE', `/simulations/${desk.id}`)).status).toBe(404);
  await admin.delete(`/simulations/${copy.id}`);
  expect((await admin.send('GET', `/plans/${copy.id}`)).status).toBe(404);
});

test("another org's plan is not found, and a driver may not plan", async () => {
  const desk = await openDesk();
  const { routes, version } = await desk.optimize();
  const [{ id: routeId, stops }] = routes;
  const copy = await desk.admin.post(`/plans/${desk.id}/simulations`);
  const { admin: stranger } = await createTestOrg(desk.t);
  const own = await stranger.post('/plans', { date: DATE });
  const order = { orderId: desk.orders[0].id };
  const calls = [
    ...['', '/progress', '/simulations'].map((path) => ['GET', `/plans/${desk.id}${path}`]),
    ...[desk.id, own.id].map((id) => ['GET', `/plans/${id}/routes/${routeId}/path`]),
    ...['optimize', 'dispatch', 'close', 'simulations'].map((path) => ['POST', `/plans/${desk.id}/${path}`]),
    ...[desk.id, own.id].flatMap((id) =>
      ['insert', 'proposals'].map((path) => ['POST', `/plans/${id}/${path}`, order]),
    ),
    ['POST', `/stops/${stops[0].id}/move`, { routeId, seq: 2, planVersion: version }],
    ['PATCH', `/routes/${routeId}`, { driverId: desk.vans[0].driverId }],
    ['PATCH', `/simulations/${copy.id}`, {}],
    ['DELETE', `/simulations/${copy.id}`],
  ];
  for (const call of calls) {
    const statuses = [(await stranger.send(...call)).status, (await desk.vans[0].driver.send(...call)).status];
    expect(statuses, call.join(' ')).toEqual([404, 403]);
  }
});
