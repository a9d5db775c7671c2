// What a planner does, through the API. A call may be refused, as when the stop has been begun.
import { setTimeout } from 'node:timers/promises';
import { DAY, HOUR, MINUTE, toIso } from '@route-manager/core/time';
import { expectThat } from '../fault.js';
import { choose, dateAfter, dateOf, deliveriesOf, newAddress, noteArrival, OFFICE } from '../world.js';

const stopsThat = ({ views }, test) => [...views.listed.values()].filter(test);
const pendingStops = (day) => stopsThat(day, ({ status, route }) => status === 'Pending' && route.date >= day.today());
const stopOf = (day, listed) => day.world.stops.get(listed.id);
const vanOf = (day, route) => day.world.vans.find(({ id }) => id === route.vehicle.id);
const timesOf = ({ windowStart, windowEnd }) => [windowStart, windowEnd].map((at) => at.slice(5, 16)).join(' to ');
const todaysPlan = (day) => day.planner.demand('POST', '/plans', { date: day.today() });

/** Gives the reply's body, or null if the call was refused. */
async function call(day, words, [method, path, body], order) {
  day.pause();
  const reply = await day.planner.send(method, path, body);
  const refusal = reply.body.error?.code ?? reply.body.skipped?.[0]?.code;
  day.say(`The planner ${words}${refusal ? ` (${refusal})` : ''}`);
  if (refusal) return null;
  if (order) {
    day.touched.add(order);
    day.edit = { order, reply: reply.body };
    order.changedAt = day.now();
  }
  return reply.body;
}

function record(day, action) {
  day.world.actions.push({ at: day.now(), by: OFFICE, ...action });
  noteArrival(day.world.actions.at(-1), day.now());
}

/** Most are open all day. Some are narrow, and some last three days. */
function windowFrom(start, pick) {
  const [opensIn, lasts] = choose([...Array(4).fill([0, 9 * HOUR]), [0, HOUR], [HOUR, 2 * HOUR], [0, 3 * DAY]], pick);
  const opens = Math.floor(Date.parse(start) / MINUTE) * MINUTE + opensIn;
  return { windowStart: toIso(opens), windowEnd: toIso(opens + lasts) };
}

export async function addOrder(day, pick, more) {
  const { world } = day;
  const letter = String.fromCharCode(65 + world.orders.length);
  const customer = { customerName: `Customer ${letter}`, customerEmail: `customer${world.houses}@example.com` };
  const parcel = { serviceMin: 5, load: 1, barcodes: [`P-${letter}`] };
  const fields = { ...customer, ...newAddress(world, pick), ...windowFrom(day.now(), pick >> 6), ...parcel, ...more };
  day.pause();
  const { id } = await day.planner.demand('POST', '/orders', fields);
  const order = { name: `order ${letter}`, id, fields, parcel: 'depot', changedAt: day.now() };
  world.orders.push(order);
  day.touched.add(order);
  return order;
}

async function edit(day, order, words, fields) {
  const saved = await call(day, `gives ${order.name} ${words}`, ['PATCH', `/orders/${order.id}`, fields], order);
  if (!saved) return false;
  Object.assign(order.fields, fields);
  record(day, { type: 'edit', order });
  return true;
}

async function editWindow(day, order, start, pick) {
  const window = windowFrom(start, pick);
  const saved = await edit(day, order, `the window ${timesOf(window)}`, window);
  expectThat(!saved || window.windowEnd >= day.today(), 'no order is moved into a past day', order.name);
}

export async function optimize(day) {
  const { id } = await todaysPlan(day);
  day.dates.add(day.today());
  let progress = await call(day, 'optimizes', ['POST', `/plans/${id}/optimize`, {}]);
  while (progress?.optimizing) {
    await setTimeout(8);
    progress = await day.planner.get(`/plans/${id}/progress`);
  }
  day.isReplanned = true;
  expectThat(!progress?.optimizeError, 'Optimize ends well', progress);
  day.touchAll();
}

export async function dispatch(day) {
  const { id } = await todaysPlan(day);
  day.dates.add(day.today());
  await call(day, 'dispatches', ['POST', `/plans/${id}/dispatch`, {}]);
}

async function insert(day, order, van, aboard) {
  const { id } = await todaysPlan(day);
  const body = { orderId: order.id, vehicleId: van?.id, aboard };
  const words = `inserts ${order.name} on ${van?.name ?? 'the cheapest van'}${aboard ? ', which has it aboard' : ''}`;
  const plan = await call(day, words, ['POST', `/plans/${id}/insert`, body], order);
  if (!plan) return;
  day.isReplanned = true;
  if (aboard && van.outOn.has(day.today()) && order.parcel === 'depot') order.parcel = van;
  day.dates.add(day.today());
  if (plan.routes.some(({ dispatchedAt }) => !dispatchedAt)) await dispatch(day);
}

async function move(day, listed, route, seq) {
  const stop = stopOf(day, listed);
  const { version } = await day.planner.demand('POST', '/plans', { date: route.date });
  const request = ['POST', `/stops/${stop.id}/move`, { routeId: route.id, seq, planVersion: version }];
  const words = `moves ${stop.order.name} to place ${seq} on ${route.vehicle.name}`;
  if (await call(day, words, request, stop.order)) record(day, { type: 'move', stop });
}

async function changeVan(day, which, words, fields) {
  const van = choose(day.world.vans, which);
  const { id } = await todaysPlan(day);
  await call(day, `says that ${van.name} ${words}`, ['PATCH', `/plans/${id}/vehicles/${van.id}`, fields]);
  day.touchAll();
}

/** Half the time, one of the orders or stops that a phone has unsent work on, if there is one. */
function chooseBusy({ world }, items, which) {
  const unsent = world.actions.filter(({ stop, arrivedAt }) => stop && !arrivedAt).map(({ stop }) => stop);
  const busy = items.filter((item) => unsent.some(({ id, order }) => id === item.id || order === item));
  return choose(which % 2 === 0 && busy.length > 0 ? busy : items, which >> 1);
}

/** `run(day, order, pick)` on any order, or `run(day, listed, pick)` on one of the stops that `among` gives. */
const onOrder =
  (run) =>
  (day, { which, pick }) =>
    run(day, chooseBusy(day, day.world.orders, which), pick);
const onStop =
  (among, run) =>
  (day, { which, pick }) =>
    among(day).length && run(day, chooseBusy(day, among(day), which), pick);
const anyStop = (day) => stopsThat(day, () => true);
const routesBeside = (day, { date }) => day.views.routes.filter((route) => route.date === date);

export const PLANNER = {
  editWindow: [2, onOrder((day, order, pick) => editWindow(day, order, day.now(), pick))],
  editToOtherDay: [
    3,
    onOrder((day, order, pick) => {
      const date = dateAfter(day.today(), choose([1, 1, 1, -5], pick >> 3));
      return editWindow(day, order, `${date}T09:00Z`, pick);
    }),
  ],
  editAddress: [
    6,
    onOrder((day, order, pick) => {
      const place = newAddress(day.world, pick);
      return edit(day, order, `the address ${place.address}`, place);
    }),
  ],
  editEmail: [
    1,
    onOrder((day, order) => {
      return edit(day, order, 'a new email address', { customerEmail: `new${(day.world.houses += 1)}@example.com` });
    }),
  ],
  editAndUndo: [
    1,
    onOrder(async (day, order, pick) => {
      const { address, notes, lat, lng } = order.fields;
      if (!(await edit(day, order, 'a wrong address', newAddress(day.world, pick)))) return;
      if (await edit(day, order, 'its address back', { address, notes, lat, lng })) order.undoneAt = day.now();
    }),
  ],

  newDate: [
    3,
    onOrder(async (day, order, pick) => {
      const date = dateAfter(day.today(), choose([1, 1, 0, -1], pick));
      const request = ['POST', '/orders/move', { orderIds: [order.id], date }];
      if (!(await call(day, `gives ${order.name} the date ${date}`, request, order))) return;
      expectThat(date >= day.today(), 'no order is moved into a past day', order.name);
      const shift = Date.parse(date) - Date.parse(dateOf(order.fields.windowStart));
      for (const end of ['windowStart', 'windowEnd']) order.fields[end] = toIso(Date.parse(order.fields[end]) + shift);
      record(day, { type: 'edit', order });
    }),
  ],

  cancel: [
    2,
    onOrder(async (day, order) => {
      const saved = await call(day, `cancels ${order.name}`, ['DELETE', `/orders/${order.id}`], order);
      if (saved) order.cancelledAt ??= day.now();
    }),
  ],

  insertUrgent: [
    3,
    async (day, { which, pick }) => {
      const van = [null, ...day.world.vans][which % 4];
      await insert(day, await addOrder(day, pick, { urgent: true }), van, Boolean(van) && pick % 3 > 0);
    },
  ],
  insertChilled: [
    2,
    async (day, { which, pick }) =>
      insert(day, await addOrder(day, pick, { needs: ['fridge'] }), [null, ...day.world.vans][which % 4], false),
  ],
  // More than the vans have room for, at times, so that some wait for a second load.
  moreOrders: [
    2,
    async (day, { pick }) => {
      for (const n of [1, 2]) await addOrder(day, pick * n, { load: 1 + (pick % 4) });
      await optimize(day);
    },
  ],
  insertAgain: [1, onOrder((day, order, pick) => insert(day, order, choose([null, ...day.world.vans], pick), false))],

  move: [
    5,
    onStop(pendingStops, (day, listed, pick) =>
      move(day, listed, choose([listed.route, ...routesBeside(day, listed.route)], pick), 1 + ((pick >> 3) % 4)),
    ),
  ],
  movePutOffBack: [
    2,
    onStop(
      (day) => pendingStops(day).filter(({ id, route }) => route.putOff.includes(id)),
      (day, listed) => move(day, listed, listed.route, listed.seq),
    ),
  ],

  handOver: [
    2,
    onStop(pendingStops, async (day, listed, pick) => {
      const from = vanOf(day, listed.route);
      const to = choose(
        day.world.vans.filter((van) => van !== from),
        pick,
      );
      const stopIds = pick % 3 > 0 ? [listed.id] : undefined;
      const { id } = await todaysPlan(day);
      const words = `hands ${stopIds ? stopOf(day, listed).order.name : 'all'} over from ${from.name} to ${to.name}`;
      const request = ['POST', `/plans/${id}/hand-over`, { vehicleId: from.id, toVehicleId: to.id, stopIds }];
      const plan = await call(day, words, request);
      if (plan?.routes.some(({ dispatchedAt }) => !dispatchedAt)) await dispatch(day);
    }),
  ],

  offRoad: [
    2,
    async (day, { which, pick }) => {
      const offRoad = pick % 3 > 0;
      await changeVan(day, which, `is ${offRoad ? 'off' : 'on'} the road`, { offRoad });
      if (offRoad && pick % 2 > 0) await optimize(day);
    },
  ],
  changeStart: [
    1,
    (day, { which, pick }) => {
      const shiftStart = choose(['07:00', '09:30', '11:00', null], pick);
      return changeVan(day, which, `starts at ${shiftStart ?? 'its usual time'}`, { shiftStart });
    },
  ],

  changeDriver: [
    2,
    onStop(anyStop, async (day, { route }, pick) => {
      const driver = choose(
        day.world.drivers.filter(({ id }) => id !== route.driver.id),
        pick,
      );
      const request = ['PATCH', `/routes/${route.id}`, { driverId: driver.id }];
      const saved = await call(day, `gives ${route.vehicle.name}'s route of ${route.date} to ${driver.name}`, request);
      if (saved) record(day, { type: 'changeDriver', routeId: route.id });
    }),
  ],

  reopen: [
    4,
    onStop(
      (day) => stopsThat(day, ({ status }) => status !== 'Pending'),
      async (day, listed, pick) => {
        const stop = stopOf(day, listed);
        const van = listed.route.offRoad || pick % 5 === 0 ? choose(day.world.vans, pick) : null;
        const request = ['POST', `/stops/${stop.id}/reopen`, { vehicleId: van?.id }];
        if (!(await call(day, `reopens ${stop.order.name}${van ? ` on ${van.name}` : ''}`, request, stop.order)))
          return;
        // A driver's delivery is reopened because it did not take place.
        const delivery = deliveriesOf(day.world, stop.order).find((each) => each.stop === stop && each.by !== OFFICE);
        if (delivery) stop.order.parcel = delivery.van ?? vanOf(day, listed.route);
        record(day, { type: 'reopen', stop });
      },
    ),
  ],

  officeOutcome: [
    2,
    onStop(anyStop, async (day, listed, pick) => {
      const stop = stopOf(day, listed);
      const outcome = pick % 3 > 0 ? { status: 'Completed' } : { status: 'Rescheduled', reason: 'nobody_home' };
      const request = ['POST', `/stops/${stop.id}/outcome`, { ...outcome, note: 'The driver rang.' }];
      const saved = await call(day, `records ${stop.order.name} as ${outcome.status}`, request, stop.order);
      if (saved) record(day, { type: 'outcome', stop, ...outcome });
    }),
  ],

  close: [
    1,
    async (day) => {
      await call(day, 'closes the plan', ['POST', `/plans/${(await todaysPlan(day)).id}/close`]);
      day.world.closedAt = day.now();
      day.touchAll();
    },
  ],
  optimize: [2, (day, { pick }) => optimize(day).then(() => pick % 4 > 0 && dispatch(day))],
};
