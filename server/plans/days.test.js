import { MINUTE, toIso } from '@route-manager/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEPOT, optimize, sampleOrder } from '../testing/day.js';
import { checkDrivable, checkEveryOrderOnce, checkKept, checkTotals } from './testing/checker.js';
import { at, openDesk, stopsOf } from './testing/desk.js';

const between = (min, max) => fc.integer({ min, max });
const offset = between(-40, 40).map((steps) => steps / 1000);
const anOrder = fc.record({
  north: offset,
  east: offset,
  opensMin: between(0, 150),
  widthMin: between(5, 120),
  serviceMin: between(0, 20),
  load: between(0, 6),
  urgent: fc.boolean(),
});
const aVan = fc.record({
  capacity: between(4, 30),
  shiftStart: fc.constantFrom('08:00', '08:45'),
  shiftEnd: fc.constantFrom('10:31', '11:00', '14:00'),
  depotLat: offset.map((north) => DEPOT.lat + north),
});
const aStep = fc.record({
  action: fc.constantFrom('optimize', 'insert', 'move', 'handOver', 'add', 'cancel', 'drive', 'drive', 'drive'),
  afterMin: between(1, 12),
  order: anOrder,
  pick: fc.nat(),
  seq: between(1, 6),
});
const aDay = fc.record({
  orders: fc.array(anOrder, { minLength: 4, maxLength: 10 }),
  vans: fc.array(aVan, { minLength: 3, maxLength: 3 }),
  steps: fc.array(aStep, { minLength: 12, maxLength: 12 }),
});

const choose = (items, pick) => items[pick % items.length];
const pendingOf = (plan) => stopsOf(plan).filter((stop) => stop.status === 'Pending');

async function liveThrough(desk, date, { orders, vans, steps }) {
  const { admin, t } = desk;
  const open = [];
  async function add({ north, east, opensMin, widthMin, ...fields }) {
    const opens = Date.parse(at('08:00', date)) + opensMin * MINUTE;
    const place = { lat: DEPOT.lat + north, lng: DEPOT.lng + east, windowEnd: toIso(opens + widthMin * MINUTE) };
    open.push(await admin.post('/orders', sampleOrder(opens, open.length, { ...place, ...fields })));
    return open.at(-1).id;
  }
  const vanOf = (route) => desk.vans.findIndex(({ id }) => id === route.vehicleId);
  const actions = {
    optimize: (plan) => optimize(admin, plan.id),
    dispatch: (plan) => admin.send('POST', `/plans/${plan.id}/dispatch`),
    add: (_, { order }) => add(order),
    insert: async (plan, { order }) => admin.send('POST', `/plans/${plan.id}/insert`, { orderId: await add(order) }),
    move(plan, { pick, seq }) {
      const to = { vehicleId: choose(desk.vans, pick >> 4).id, seq, planVersion: plan.version };
      return admin.send('POST', `/stops/${choose(pendingOf(plan), pick).id}/move`, to);
    },
    handOver(plan, { pick }) {
      const { vehicleId } = plan.routes.find(({ id }) => id === choose(pendingOf(plan), pick).routeId);
      return admin.send('POST', `/plans/${plan.id}/hand-over`, { vehicleId, offRoad: pick % 2 === 0 });
    },
    cancel(plan, { pick }) {
      const { orderId } = choose(pendingOf(plan), pick);
      const index = open.findIndex(({ id }) => id === orderId);
      return admin.delete(`/orders/${open.splice(index, 1)[0].id}`);
    },
    async drive(plan, { pick }) {
      const stop = choose(pendingOf(plan), pick);
      const route = plan.routes.find(({ id }) => id === stop.routeId);
      const { drive } = desk.vans[vanOf(route)];
      const current = route.stops.find(({ status }) => status === 'CheckedIn');
      if (current) await drive.complete(current);
      await drive.checkIn(stop);
      if (pick % 2) await drive.complete(stop);
    },
  };

  desk.setClock('08:00', date);
  for (const [i, van] of vans.entries()) await admin.patch(`/vehicles/${desk.vans[i].id}`, van);
  for (const order of orders) await add(order);
  let plan = await admin.post('/plans', { date });
  for (const step of [{ action: 'optimize' }, { action: 'dispatch' }, ...steps, { action: 'optimize' }]) {
    const { action, afterMin = 0 } = step;
    if (['move', 'handOver', 'cancel', 'drive'].includes(action) && pendingOf(plan).length === 0) continue;
    t.clock.advance(afterMin * MINUTE);
    const before = plan;
    const reply = await actions[action](plan, step);
    expect(reply?.optimizeError ?? null).toBeNull();
    if (typeof reply?.status === 'number') expect([200, 422]).toContain(reply.status);
    plan = await admin.get(`/plans/${plan.id}`);
    const { orders: undated } = await admin.get(`/orders?date=${date}&needsNewDate=true`);
    checkEveryOrderOnce(plan, open, undated);
    const byHand = action === 'move' || action === 'handOver';
    if (action !== 'drive') checkKept(before, plan, { byHand, cancelled: action === 'cancel' });
    if (action !== 'optimize' && action !== 'insert') continue;

    const versionOf = (route) => before.routes.find(({ id }) => id === route.id)?.version;
    const replanned = plan.routes.filter((route) => route.version !== versionOf(route));
    if (action === 'insert') expect(replanned).toHaveLength(reply.status === 200 ? 1 : 0);
    for (const route of replanned) checkDrivable(route, vans[vanOf(route)], t.clock.now());
    checkTotals(plan, replanned);
  }
}

test('through any day, each order is listed once, replans are drivable and true, and begun stops never move', async () => {
  const desk = await openDesk({ orders: 0, vans: 3 });
  // Days run backwards, so that no session expires however many there are.
  let daysAgo = 0;
  const nextDate = () => toIso(Date.parse(at('12:00')) - daysAgo++ * 1440 * MINUTE).slice(0, 10);
  const property = fc.asyncProperty(aDay, (day) => liveThrough(desk, nextDate(), day));
  await fc.assert(property, { endOnFailure: true, seed: 1, numRuns: 8 });
});
