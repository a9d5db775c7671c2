// Writes a fleet and a draft plan straight to the database, so that stops come in a known order with no optimizing.
import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, toIso } from '@route-manager/core/time';
import { startSession } from '../../accounts/sessions.js';
import { inChunks } from '../../db/portable.js';
import { insertOrders } from '../../orders/queries.js';
import { sampleVehicle } from '../../testing/day.js';

export async function insertRows(db, table, rows) {
  for (const chunk of inChunks(rows)) await db.insertInto(table).values(chunk).execute();
}

/** Adds `count` vans, each with a signed-in driver. Gives `[{ vehicleId, depot, session: { token, user } }]`. */
export async function addVans(services, orgId, count, depot) {
  const { db, now } = services;
  const vans = [];
  for (let n = 1; n <= count; n++) {
    const [id, vehicleId] = [randomUUID(), randomUUID()];
    const user = { id, orgId, role: 'driver', displayName: `Driver ${n}`, email: `${id}@example.com`, authSubject: id };
    const vehicle = sampleVehicle({ name: `Van ${n}`, driverId: id, depotLat: depot.lat, depotLng: depot.lng });
    await insertRows(db, 'users', [{ ...user, passwordHash: 'none', createdAt: toIso(now()) }]);
    await insertRows(db, 'vehicles', [{ ...vehicle, id: vehicleId, orgId }]);
    vans.push({ vehicleId, depot, session: await startSession(services, user) });
  }
  return vans;
}

/** `ordersOf(van, index)` gives that van's orders in sequence. Gives `{ planId, routes: [{ ...van, id, stops }] }`. */
export const addDraftPlan = ({ db, now }, { orgId, date, departAt, vans, ordersOf }) =>
  db.transaction().execute(async (trx) => {
    const planId = randomUUID();
    await insertRows(trx, 'plans', [{ id: planId, orgId, date, kind: 'live', status: 'draft' }]);
    const routes = [];
    for (const [index, van] of vans.entries()) {
      const { vehicleId, depot, session } = van;
      const route = { id: randomUUID(), orgId, planId, date, vehicleId, driverId: session.user.id };
      const shift = {
        departAt: toIso(departAt),
        shiftStartAt: toIso(departAt),
        shiftEndAt: toIso(departAt + 13 * HOUR),
      };
      await insertRows(trx, 'routes', [{ ...route, ...shift, depotLat: depot.lat, depotLng: depot.lng }]);
      const orders = await insertOrders(trx, orgId, ordersOf(van, index), now());
      const stops = orders.map((order, i) => {
        const times = { plannedArrival: toIso(departAt + i * 10 * MINUTE), updatedAt: toIso(now()) };
        return { id: randomUUID(), orgId, routeId: route.id, orderId: order.id, seq: i + 1, ...times };
      });
      await insertRows(trx, 'stops', stops);
      routes.push({ ...van, id: route.id, stops: stops.map((stop, i) => ({ ...stop, order: orders[i] })) });
    }
    return { planId, routes };
  });
