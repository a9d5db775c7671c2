// The one way to write plans, routes, stops and orders: a transaction that holds the org, so that reading and then
// writing is safe on both databases, and that keeps links, emails and open pages in step with the routes.
import { lockOrg } from './db/portable.js';
import { settleRoute } from './stops/settle.js';

const lastInLine = new Map();

// An org's changes wait here rather than at its lock, where each would hold a connection that a reader needs.
function inTurn(orgId, task) {
  const turn = lastInLine.get(orgId)?.then(task, task) ?? task();
  lastInLine.set(orgId, turn);
  return turn.finally(() => lastInLine.get(orgId) === turn && lastInLine.delete(orgId));
}

/** Runs `work(trx, touch)`, which calls `touch(routeId)` for each route that it changes. */
export async function change(services, orgId, work) {
  const touched = new Set();
  async function transact(trx) {
    await lockOrg(trx, orgId);
    const value = await work(trx, (routeId) => touched.add(routeId));
    for (const routeId of touched) {
      const dispatched = await settleRoute(trx, routeId, services.now());
      if (dispatched) await services.tracking.follow(trx, routeId);
    }
    return value;
  }
  const result = await inTurn(orgId, () => services.db.transaction().execute(transact));
  for (const routeId of touched) services.bus.publish('route', { orgId, routeId });
  return result;
}
