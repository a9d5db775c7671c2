// Everything about one stop, for the planner.
import { matchScans, scannedCodes } from '@route-manager/core/scans';
import { toIso } from '@route-manager/core/time';
import { etasByStop } from '@route-manager/core/timeline';
import { findOwned } from '../db/owned.js';
import { proofsOfStop } from '../proofs/proofs.js';
import { eventsOfStop, withOrder } from '../record/queries.js';

export async function stopDetail(services, orgId, id) {
  const { db, now, timelines, tracking, mail } = services;
  const stop = await findOwned(db, 'stops', orgId, id);
  const order = await findOwned(db, 'orders', orgId, stop.orderId);
  const events = await eventsOfStop(db, id);
  const proofs = await proofsOfStop(db, id);
  const scans = events.filter((event) => event.type === 'scan');
  const latestCodes = scannedCodes(events.filter((event) => event.attempt === stop.attempt));
  const snapshot = await timelines.snapshotOf(stop.routeId);
  const etaAt = snapshot && etasByStop(snapshot.timeline, now()).get(id);
  const others = db
    .selectFrom('stops')
    .select(['id', 'status', 'outcomeAt'])
    .where('orderId', '=', order.id)
    .where('id', '!=', id);

  return {
    ...withOrder(stop, order),
    etaAt: etaAt ? toIso(etaAt) : null,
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
