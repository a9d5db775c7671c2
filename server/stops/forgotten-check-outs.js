import { FORGOTTEN_CHECKOUT_MS, forgottenCheckOuts, isOnRoute } from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { change } from '../change.js';
import { setStop, stopRows } from './queries.js';

/** Records the check-outs that `stops` show to have been forgotten. Gives how many. */
export async function recordForgottenCheckOuts(trx, stops, now, { byClock = true } = {}) {
  const forgotten = forgottenCheckOuts(stops.filter(isOnRoute), byClock ? now : -Infinity);
  for (const { id, ...changes } of forgotten) {
    await setStop(trx, id, { ...changes, revision: stops.find((stop) => stop.id === id).revision + 1 }, now);
  }
  return forgotten.length;
}

/** No check-in follows a route's last stop, so its forgotten check-out is found by the clock. */
export async function checkOutOfLastStops(services) {
  const routes = await services.db
    .selectFrom('routes')
    .innerJoin('stops', 'stops.routeId', 'routes.id')
    .select(['routes.id', 'routes.orgId'])
    .distinct()
    .where('finishedAt', 'is', null)
    .where('checkOutAt', 'is', null)
    .where('outcomeAt', '<=', toIso(services.now() - FORGOTTEN_CHECKOUT_MS))
    .execute();
  for (const route of routes) {
    await change(services, route.orgId, async (trx, touch) => {
      if (await recordForgottenCheckOuts(trx, await stopRows(trx, route.id), services.now())) touch(route.id);
    });
  }
}
