// A planner's desk for the plan tests: an org in UTC with a fleet and orders, and short names for the calls.
// Order n lies 87 seconds of driving beyond order n - 1, on a line north of the depot.
import { HOUR, MINUTE, toIso } from '@route-manager/core/time';
import { afterAll } from 'vitest';
import { addUser, createTestOrg, DEPOT, optimize, sampleOrder, sampleVehicle } from '../../testing/day.js';
import { driving } from '../../testing/driving.js';
import { launchServer } from '../../testing/launch.js';
import { MORNING, startServer } from '../../testing/server.js';

export const DATE = '2027-03-18';
export const TOMORROW = '2027-03-19';
export const at = (time, date = DATE) => toIso(Date.parse(`${date}T${time}Z`));
export const windowOf = (from, to, date) => ({ windowStart: at(from, date), windowEnd: at(to, date) });
export const near = (n) => ({ lat: DEPOT.lat + 0.005 * n, lng: DEPOT.lng });
export const depotNear = (n) => ({ depotLat: near(n).lat });

/** Windows that make the orders be served by their numbers. */
export const inTurn = (count) =>
  Array.from({ length: count }, (_, i) => {
    const opens = Date.parse(at('08:00')) + i * 20 * MINUTE;
    return { windowStart: toIso(opens), windowEnd: toIso(opens + 10 * MINUTE) };
  });

export const numberOf = (stop) => Number(stop.order.reference.slice(2));
export const numbersOn = (route) => route.stops.map(numberOf);
export const stopsOf = (plan) => plan.routes.flatMap((route) => route.stops);
export const stopOf = (plan, n) => stopsOf(plan).find((stop) => numberOf(stop) === n);
export const reasonsOf = (plan) => Object.fromEntries(plan.unassigned.map((item) => [numberOf(item), item.reason]));
export const problemsOf = (route) => route.problems.map(({ code }) => code);
export const refusalOf = ({ status, body }) => `${status} ${body.error?.code}`;

// Each test has its own org, so those of one file share a server unless they need a setting of their own.
let shared;
afterAll(async () => (await shared)?.close());
const sharedServer = () => (shared ??= launchServer({ at: MORNING, inMemory: true }));

/** `orders` and `vans` are counts or lists of fields. The clock stands at 07:00, and shifts run from 08:00 to 22:00. */
export async function openDesk({ orders = 3, vans = 1, ...options } = {}) {
  const t = await (Object.keys(options).length > 0 ? startServer(options) : sharedServer());
  const setClock = (time, date) => t.clock.advance(Date.parse(at(time, date)) - t.clock.now());
  setClock('07:00');
  const { admin, org } = await createTestOrg(t, { timezone: 'UTC' });
  const { id } = await admin.post('/plans', { date: DATE });
  const call = (action) => (body) => admin.send('POST', `/plans/${id}/${action}`, body);
  const desk = {
    t,
    admin,
    org,
    id,
    orders: [],
    vans: [],
    plan: () => admin.get(`/plans/${id}`),
    optimize: (body) => optimize(admin, id, body),
    dispatch: call('dispatch'),
    insert: call('insert'),
    close: call('close'),
    setClock,
    async addOrder(fields) {
      const body = sampleOrder(Date.parse(at('07:00')) + HOUR, desk.orders.length + 1, fields);
      desk.orders.push(await admin.post('/orders', body));
      return desk.orders.at(-1);
    },
    /** Gives the vehicle with its `driver`, and that driver's calls as `drive`. */
    async addVan(fields) {
      const driver = fields?.driverId === null ? null : await addUser(admin, 'driver');
      const name = `Van ${desk.vans.length + 1}`;
      const vehicle = await admin.post('/vehicles', sampleVehicle({ name, driverId: driver?.user.id, ...fields }));
      desk.vans.push({ ...vehicle, driver, drive: driving(driver, t.clock) });
      return desk.vans.at(-1);
    },
    async move(n, to, seq) {
      const plan = await desk.plan();
      return admin.send('POST', `/stops/${stopOf(plan, n).id}/move`, { ...to, seq, planVersion: plan.version });
    },
    async dispatched() {
      await desk.optimize();
      return admin.post(`/plans/${id}/dispatch`);
    },
  };
  const each = (items) => (Array.isArray(items) ? items : Array(items).fill({}));
  for (const fields of each(orders)) await desk.addOrder(fields);
  for (const fields of each(vans)) await desk.addVan(fields);
  return desk;
}

/** Runs `meanwhile` once, after the next call of `owner[method]` has its answer and before the caller hears it. */
export function interrupt(owner, method, meanwhile) {
  const real = owner[method];
  owner[method] = async (...args) => {
    owner[method] = real;
    const answer = await real(...args);
    await meanwhile();
    return answer;
  };
}

export const duringPlacing = ({ t }, meanwhile) => interrupt(t.services.maps, 'matrix', meanwhile);
export const duringSearch = ({ t }, meanwhile) => interrupt(t.services.plans.optimizer, 'solve', meanwhile);

export const linkOf = async ({ admin }, stop) => (await admin.get(`/stops/${stop.id}`)).trackingUrl;

/** Van 1 has orders 1 and 2. Van 2, whose depot is far up the line, has 3 and 4. */
export async function twoVansOut() {
  const desk = await openDesk({ orders: [...inTurn(2), near(21), near(22)], vans: [{}, depotNear(20)] });
  const plan = await desk.dispatched();
  desk.setClock('08:00');
  return { desk, plan };
}
