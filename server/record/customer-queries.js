// What customers' pages and emails read of the record, beyond one route.
import { MISTAKE } from '@route-manager/core/stop-state';
import { stopsWithOrders } from './queries.js';

/** The stop that delivered the order, if any has. */
export const deliveryOf = async (db, orderId) =>
  (await stopsWithOrders(db.selectFrom('stops').where('orderId', '=', orderId).where('status', '=', 'Completed')))[0];

/** Dispatched routes, as `{ routeId }`, whose shift ended after `since` and that have a stop with no visit. */
export function routesWithUnvisitedStops(db, since) {
  const unvisited = db
    .selectFrom('stops')
    .select('id')
    .whereRef('routeId', '=', 'routes.id')
    .where((stop) => stop('status', '=', 'Pending').or('rescheduleReason', '=', MISTAKE));
  return db
    .selectFrom('routes')
    .select('id as routeId')
    .where('shiftEndAt', '>', since)
    .where('dispatchedAt', 'is not', null)
    .where(({ exists }) => exists(unvisited))
    .execute();
}
