// What ends every change. A route is finished when its last stop is checked out of, and a plan is closed while none of its stops is open.
import { isClosed, isOnRoute, isRouteFinished } from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { inChunks } from '../db/portable.js';

const raised = (eb) => ({ version: eb('version', '+', 1) });

/** Each version rises once, however many writes the change made. */
export async function raiseVersions(trx, { resent, revised }) {
  const planIds = new Set();
  for (const routeId of resent) {
    const raising = trx.updateTable('routes').set(raised).where('id', '=', routeId);
    const route = await raising.returning(['planId', 'version']).executeTakeFirst();
    if (!route || !revised.has(routeId)) continue;
    planIds.add(route.planId);
    for (const ids of inChunks(revised.get(routeId))) {
      await trx.updateTable('stops').set({ changedVersion: route.version }).where('id', 'in', ids).execute();
    }
  }
  for (const planId of planIds) await trx.updateTable('plans').set(raised).where('id', '=', planId).execute();
}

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
export async function settleRoute(trx, routeId, { now, closed }) {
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
  if (finished !== Boolean(route.finishedAt)) {
    const finishedAt = finished ? toIso(now) : null;
    await trx.updateTable('routes').set({ finishedAt }).where('id', '=', routeId).execute();
  }

  const open = stops.some((stop) => !isClosed(stop) && !stop.removed) || (await openStopOfPlan(trx, route.planId));
  const status = open ? 'dispatched' : 'closed';
  if (status !== route.status) await trx.updateTable('plans').set({ status }).where('id', '=', route.planId).execute();
  if (status !== route.status && !open) closed.add(route.planId);
  return true;
}
