// Everything about one stop, for the planner.
import { matchScans } from '@route-manager/core/scans';
import { findOwned } from '../db/owned.js';
import { proofsOfStop } from '../proofs/proofs.js';
import { etaOf } from './driver-views.js';
import { eventsOfStop, withOrder } from './queries.js';

export async function stopDetail(services, orgId, id) {
  const { db, tracking, mail } = services;
  const stop = await findOwned(db, 'stops', orgId, id);
  const order = await findOwned(db, 'orders', orgId, stop.orderId);
  const events = await eventsOfStop(db, id);
  const proofs = await proofsOfStop(db, id);
  const scans = events.filter((event) => event.type === 'scan');
  const latestCodes = scans.filter((scan) => scan.attempt === stop.attempt).map((scan) => scan.code);
  const others = db
    .selectFrom('stops')
    .select(['id', 'status', 'outcomeAt'])
    .where('orderId', '=', order.id)
    .where('id', '!=', id);

  return {
    ...withOrder(stop, order),
    etaAt: etaOf(id, await tracking.etas(stop.routeId)),
    events: events.filter((event) => event.type !== 'scan'),
    scans,
    scanResult: matchScans(order.barcodes, latestCodes),
    proofs,
    proofUploading: stop.proofIds.filter((proofId) => !proofs.some((proof) => proof.id === proofId)).length,
    otherAttempts: await others.orderBy('plannedArrival').execute(),
    notifications: await mail.forStops(db, [id]),
    trackingUrl: (await tracking.urlFor(id)) ?? null,
  };
}
