// Keeps collections true as the day goes on: a call on a van goes to where that van is now, a driver has collected only
// the parcels that their phone listed, and a van that left with no signal has none that was added afterwards.
import { randomUUID } from 'node:crypto';
import { distanceM } from '@route-manager/core/geo';
import { AT_DOOR_M } from '@route-manager/core/policy';
import { openCollections, standingOf } from '@route-manager/core/standing';
import { pick } from '../util/collections.js';
import { routeWithTrack, stopRows } from './queries.js';
import { resendRoute, setStop } from './writes.js';

/** The open collections that other vans are to make from this route's van, each with the `route` that will make it. */
export async function collectionsFrom(db, routeId) {
  const rows = await db
    .selectFrom('routes as own')
    .innerJoin('routes', 'routes.planId', 'own.planId')
    .innerJoin('stops', 'stops.routeId', 'routes.id')
    .select(['own.vehicleId', 'stops.routeId', 'stops.collectFrom'])
    .where('own.id', '=', routeId)
    .where('stops.collectFrom', 'is not', null)
    .where('stops.checkInAt', 'is', null)
    .execute();
  const isFromIt = ({ vehicleId }) => vehicleId === rows[0].vehicleId;
  const found = [];
  for (const id of new Set(rows.filter((row) => isFromIt(row.collectFrom)).map((row) => row.routeId))) {
    const { route } = await routeWithTrack(db, id);
    for (const collection of openCollections(route).filter(isFromIt)) found.push({ ...collection, route });
  }
  return found;
}

async function amend(trx, stops, fields) {
  for (const { id, routeId, collectFrom } of stops) {
    await setStop(trx, id, { collectFrom: { ...collectFrom, ...fields } });
    resendRoute(trx, routeId);
  }
}

/** After news of where a route's van is. */
export async function followVan({ db, now, record }, orgId, routeId) {
  const collections = await collectionsFrom(db, routeId);
  if (collections.length === 0) return;
  const { route, track } = await routeWithTrack(db, routeId);
  const spot = pick(standingOf(route, { now: now(), fix: track.fix }).origin, ['lat', 'lng']);
  if (collections.every((collection) => distanceM(collection, spot) <= AT_DOOR_M)) return;
  await record.change(orgId, async (trx) => {
    for (const { stops } of await collectionsFrom(trx, routeId)) await amend(trx, stops, spot);
  });
}

/** A stop that joined a collection after the version that its driver saw is left for another call. */
export async function keepUnseenToCollect(trx, routeId, { collectionId, routeVersion }) {
  const isUnseen = ({ collectFrom }) => collectFrom?.id === collectionId && collectFrom.sinceVersion > routeVersion;
  await amend(trx, (await stopRows(trx, routeId)).filter(isUnseen), { id: randomUUID() });
}

/** For news that a route's van was on its way by `at`. Nothing was loaded into it, or out of it, after that. */
export async function collectLeftBehind(trx, { id: routeId, planId, vehicleId }, at) {
  const ofPlan = trx.selectFrom('stops').innerJoin('routes', 'routes.id', 'stops.routeId').where('planId', '=', planId);
  for (const stop of await ofPlan.selectAll('stops').where('unlessLoaded', 'is not', null).execute()) {
    const { at: addedAt, ...collectFrom } = stop.unlessLoaded;
    const isAboutIt = stop.routeId === routeId || collectFrom.vehicleId === vehicleId;
    // A visit with no call listed shows that the parcels were loaded only if it was a delivery.
    const provesNothing = stop.status === 'CheckedIn' || stop.status === 'Rescheduled';
    if (!isAboutIt || at >= addedAt || provesNothing) continue;
    await setStop(trx, stop.id, { collectFrom, unlessLoaded: null });
    resendRoute(trx, stop.routeId);
  }
}
