// A route is finished when its last stop is checked out of, and a plan is closed while none of its stops is open.
import { isClosed, isOnRoute, isRouteFinished } from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { setRoute } from './queries.js';

const openStopOfPlan = (trx, planId) =>
  trx
    .selectFrom('routes')
    .innerJoin('stops', 'stops.routeId', 'routes.id')
    .select('stops.id')
    .where('planId', '=', planId)
    .where('status', 'in', ['Pending', 'CheckedIn'])
    .where('removed', 'is', null)
    .limit(1)
    .executeTakeFirst();

/** Brings a route and its plan into line with its stops. Gives false, and does nothing, unless it was dispatched. */
export async function settleRoute(trx, routeId, now) {
  const route = await trx
    .selectFrom('routes')
    .innerJoin('plans', 'plans.id', 'routes.planId')
    .select(['planId', 'dispatchedAt', 'finishedAt', 'plans.status'])
    .where('routes.id', '=', routeId)
    .executeTakeFirst();
  if (!route?.dispatchedAt) return false;

  const stops = await trx
    .selectFrom('stops')
    .select(['status', 'checkOutAt', 'elsewhere', 'removed'])
    .where('routeId', '=', routeId)
    .execute();
  const finished = isRouteFinished(stops.filter(isOnRoute));
  if (finished !== Boolean(route.finishedAt))
    await setRoute(trx, routeId, { finishedAt: finished ? toIso(now) : null });

  const open = stops.some((stop) => !isClosed(stop) && !stop.removed) || (await openStopOfPlan(trx, route.planId));
  const status = open ? 'dispatched' : 'closed';
  if (status !== route.status) await trx.updateTable('plans').set({ status }).where('id', '=', route.planId).execute();
  return true;
}
