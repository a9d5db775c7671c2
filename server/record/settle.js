// What ends every change: versions rise, new stops get their numbers, and each route and plan follows its stops.
import { withoutLater } from '@route-manager/core/said';
import { isOnRoute, isOpen, isRouteFinished, MISTAKE } from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { sql } from 'kysely';
import { inChunks } from '../db/portable.js';
import { groupBy } from '../util/collections.js';
import { routeWithTrack } from './queries.js';

const raised = (eb) => ({ version: eb('version', '+', 1) });
const updateRoute = (trx, id, changes) => trx.updateTable('routes').set(changes).where('id', '=', id).execute();

async function updateStops(trx, stopIds, changes) {
  for (const ids of inChunks(stopIds)) await trx.updateTable('stops').set(changes).where('id', 'in', ids).execute();
}

async function undoLaters(trx, { id, version, said }, stopIds) {
  await updateStops(trx, stopIds, { movedVersion: version });
  const undone = said.putOff.filter((stopId) => stopIds.includes(stopId));
  if (undone.length === 0) return;
  await updateRoute(trx, id, { said: { ...undone.reduce(withoutLater, said), revision: said.revision + 1 } });
}

/** Each version rises once, however many writes the change made. */
export async function raiseVersions(trx, { resent, revised, moved }) {
  const planIds = new Set();
  for (const routeId of resent) {
    const raising = trx.updateTable('routes').set(raised).where('id', '=', routeId);
    const route = await raising.returning(['id', 'planId', 'version', 'said']).executeTakeFirst();
    if (!route || !revised.has(routeId)) continue;
    planIds.add(route.planId);
    await updateStops(trx, revised.get(routeId), { changedVersion: route.version });
    if (moved.has(routeId)) await undoLaters(trx, route, moved.get(routeId));
  }
  for (const planId of planIds) await trx.updateTable('plans').set(raised).where('id', '=', planId).execute();
}

/** Parcels are loaded by their stops' numbers, so a route never uses one twice. */
async function numberStops(trx, { id, lastNumber }) {
  const stops = trx.selectFrom('stops').select(['id', 'seq', 'status', 'removed']).where('routeId', '=', id);
  const unnumbered = (await stops.where('number', 'is', null).orderBy('seq').execute()).filter(isOnRoute);
  if (unnumbered.length === 0) return;
  // At dispatch the seqs run from 1, and one statement numbers the whole route.
  const offsets = unnumbered.map((stop, i) => ({ id: stop.id, offset: lastNumber + i + 1 - stop.seq }));
  for (const [offset, alike] of groupBy(offsets, (stop) => stop.offset)) {
    const ids = alike.map((stop) => stop.id);
    await updateStops(trx, ids, { number: sql`seq + ${offset}` });
  }
  await updateRoute(trx, id, { lastNumber: lastNumber + unnumbered.length });
}

/** `isOpen`, for a query on stops. */
const openStops = ({ and, eb, or }) =>
  or([
    eb('stops.status', '=', 'CheckedIn'),
    and([
      eb('stops.status', '=', 'Pending').or('stops.rescheduleReason', '=', MISTAKE),
      eb('stops.removed', 'is', null),
    ]),
  ]);

const openStopOfPlan = (trx, planId) =>
  trx
    .selectFrom('routes')
    .innerJoin('stops', 'stops.routeId', 'routes.id')
    .select('stops.id')
    .where('planId', '=', planId)
    .where(openStops)
    .limit(1)
    .executeTakeFirst();

/** Brings a route and its plan into line with its stops. Gives it as `routeWithTrack` does, or null for a draft. */
export async function settleRoute(trx, routeId, { now, closed }) {
  const route = await trx
    .selectFrom('routes')
    .innerJoin('plans', 'plans.id', 'routes.planId')
    .select(['routes.id', 'planId', 'dispatchedAt', 'finishedAt', 'lastNumber', 'plans.status'])
    .where('routes.id', '=', routeId)
    .executeTakeFirst();
  if (!route?.dispatchedAt) return null;

  await numberStops(trx, route);
  const found = await routeWithTrack(trx, routeId);
  const { stops } = found.route;
  const finished = isRouteFinished(stops);
  if (finished !== Boolean(route.finishedAt)) {
    found.route.finishedAt = finished ? toIso(now) : null;
    await updateRoute(trx, routeId, { finishedAt: found.route.finishedAt });
  }

  const open = stops.some(isOpen) || (await openStopOfPlan(trx, route.planId));
  const status = open ? 'dispatched' : 'closed';
  if (status !== route.status) await trx.updateTable('plans').set({ status }).where('id', '=', route.planId).execute();
  if (status !== route.status && !open) closed.add(route.planId);
  return found;
}
