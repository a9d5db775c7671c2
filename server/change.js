// The one way to write plans, routes, stops and orders: a transaction that holds the org, so that reading and then
// writing is safe on both databases, and that keeps links, emails and open pages in step with the routes.
import { lockOrg } from './db/portable.js';
import { settleRoute } from './stops/settle.js';

/** Runs `work(trx, touch)`, which calls `touch(routeId)` for each route that it changes. */
export async function change(services, orgId, work) {
  const touched = new Set();
  const result = await services.db.transaction().execute(async (trx) => {
    await lockOrg(trx, orgId);
    const value = await work(trx, (routeId) => touched.add(routeId));
    for (const routeId of touched) {
      const dispatched = await settleRoute(trx, routeId, services.now());
      if (dispatched) await services.tracking.follow(trx, routeId);
    }
    return value;
  });
  for (const routeId of touched) services.bus.publish('route', { orgId, routeId });
  return result;
}
