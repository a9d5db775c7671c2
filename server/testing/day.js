// Builds orgs and dispatched days through the API, as their users would.
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { HOUR, MINUTE, toIso } from '@route-manager/core/time';
import { createOrg } from '../accounts/orgs.js';
import { dateIn } from '../util/org-time.js';
import { signIn } from './client.js';

export const PASSWORD = 'correct horse battery';
export const DEPOT = { lat: 43.73, lng: 7.41 };

const uniqueEmail = (name) => `${name}-${randomUUID().slice(0, 8)}@example.com`;

/** A zone where it is now between 08:00 and 09:00, so that a test on the real clock never meets midnight. */
export function morningZone(now) {
  const ahead = ((8 - new Date(now).getUTCHours() + 35) % 24) - 11;
  return ahead === 0 ? 'UTC' : `Etc/GMT${ahead > 0 ? '-' : '+'}${Math.abs(ahead)}`;
}

export async function addUser(admin, role, displayName = `Test ${role}`) {
  const email = uniqueEmail(role);
  await admin.post('/users', { email, password: PASSWORD, displayName, role });
  return signIn(admin.url, email, PASSWORD);
}

async function orgOf(admin, now) {
  const org = await admin.get('/org');
  return { org, admin, date: dateIn(org.timezone, now) };
}

/** Gives `{ org, admin, date }`, where `admin` is a signed-in client and `date` is today for the org. */
export async function createTestOrg(
  server,
  { name = 'Harbour Couriers', timezone = morningZone(server.clock.now()) } = {},
) {
  const email = uniqueEmail('admin');
  await createOrg(server.services, { name, timezone, email, password: PASSWORD });
  return orgOf(await signIn(server.url, email, PASSWORD), server.clock.now());
}

/** The body of the `n`th order, counted from 1. Orders lie 550 m apart in a line, with a window that is open now. */
export function sampleOrder(now, n, fields) {
  const windowStart = Math.floor(now / MINUTE) * MINUTE;
  return {
    reference: `R-${n}`,
    customerName: `Customer ${n}`,
    customerEmail: `customer${n}@example.com`,
    address: `${n} Harbour Road`,
    lat: DEPOT.lat + 0.005 * n,
    lng: DEPOT.lng,
    windowStart: toIso(windowStart),
    windowEnd: toIso(windowStart + 10 * HOUR),
    serviceMin: 5,
    load: 1,
    barcodes: [`P${n}`],
    ...fields,
  };
}

export const sampleVehicle = (fields) => ({
  name: 'Van 1',
  capacity: 1000,
  shiftStart: '08:00',
  shiftEnd: '22:00',
  depotLat: DEPOT.lat,
  depotLng: DEPOT.lng,
  ...fields,
});

/** Optimizes a plan and gives it once the work has ended. */
export async function optimize(planner, planId, body = {}) {
  await planner.post(`/plans/${planId}/optimize`, body);
  for (;;) {
    const plan = await planner.get(`/plans/${planId}`);
    if (!plan.optimizing) return plan;
    await setTimeout(15);
  }
}

/**
 * An org with orders, vans and drivers for today. `stops` is a count or a list of order fields. With several `vans`, capacities
 * make them share the stops evenly. Gives createTestOrg's fields and `{ orders, drivers, driver }`.
 * Pass `admin` to use an existing org.
 */
export async function stockedDay(server, { stops = 3, vans = 1, settings, vehicle, admin: given, ...orgOptions } = {}) {
  const made = given ? await orgOf(given, server.clock.now()) : await createTestOrg(server, orgOptions);
  const { admin } = made;
  if (settings) await admin.patch('/org', settings);

  const orders = [];
  for (const fields of Array.isArray(stops) ? stops : Array(stops).fill({})) {
    orders.push(await admin.post('/orders', sampleOrder(server.clock.now(), orders.length + 1, fields)));
  }
  const drivers = [];
  for (let n = 1; n <= vans; n++) {
    drivers.push(await addUser(admin, 'driver', `Driver ${n}`));
    const share = vans > 1 && { capacity: Math.ceil(orders.length / vans) };
    await admin.post(
      '/vehicles',
      sampleVehicle({ name: `Van ${n}`, driverId: drivers.at(-1).user.id, ...share, ...vehicle }),
    );
  }
  return { ...made, orders, drivers, driver: drivers[0] };
}

/** `stockedDay`, planned and dispatched. `routes` are as each driver gets them; `route` and `stops` are the first's. */
export async function dispatchedDay(server, options) {
  const day = await stockedDay(server, options);
  const { admin, date, drivers } = day;
  const { id } = await admin.post('/plans', { date });
  await optimize(admin, id, { timeLimitSec: 1 });
  await admin.post(`/plans/${id}/dispatch`);
  const routes = await Promise.all(drivers.map(async (driver) => (await driver.get(`/routes?date=${date}`)).routes[0]));
  const plan = await admin.get(`/plans/${id}`);
  return { ...day, plan, routes, route: routes[0], stops: routes[0]?.stops };
}
