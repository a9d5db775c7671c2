// Everything about one stop, for the planner.
import { matchScans, scannedCodes, stopExpecting } from '@route-manager/core/scans';
import { toIso } from '@route-manager/core/time';
import { etasByStop } from '@route-manager/core/timeline';
import { findOwned } from '../db/owned.js';
import { refusal } from '../util/errors.js';
import { proofsOfStop } from '../proofs/proofs.js';
import { eventsOfStop, withOrder } from '../record/queries.js';
import { setStop } from '../record/writes.js';
import { crewOf } from './board.js';
import { attentionOf, evidenceOf, flagsOf } from './flags.js';
import { expectedCodes, namedRoute } from './queries.js';

/** Those of a stop's unexpected codes that another stop of its day expects. */
async function straysOf(db, route, codes) {
  if (codes.length === 0) return [];
  const rows = await expectedCodes(db, route.planId, route.id);
  const stops = rows.map(({ barcodes, ...stop }) => ({ ...stop, order: { barcodes } }));
  return codes.flatMap((code) => {
    const stop = stopExpecting(stops, code);
    return stop ? { code, stopId: stop.id, customerName: stop.customerName, vehicleName: stop.vehicleName } : [];
  });
}

// A stop has any number of photos, but one signature, note and recording for each attempt and a later one replaces it.
const withReplaced = (proof, i, proofs) => ({
  ...proof,
  replaced:
    proof.kind !== 'photo' &&
    proofs.slice(i + 1).some(({ kind, attempt }) => kind === proof.kind && attempt === proof.attempt),
});

async function readStop({ db, timelines }, orgId, id) {
  const row = await findOwned(db, 'stops', orgId, id);
  const order = await findOwned(db, 'orders', orgId, row.orderId);
  const snapshot = await timelines.snapshotOf(row.routeId);
  // A draft's route can be gone between the two reads.
  if (!snapshot) throw refusal.notFound('stop');
  return { stop: withOrder(row, order), snapshot, evidence: await evidenceOf(db, [snapshot]) };
}

/** With no `names`, every flag that the stop has. */
export async function markSeen(services, orgId, id, names) {
  const { stop, evidence } = await readStop(services, orgId, id);
  const marks = flagsOf(stop, evidence).flatMap(({ name, mark }) => (!names || names.includes(name) ? mark : []));
  await services.record.change(orgId, async (trx) => {
    const { seen } = await findOwned(trx, 'stops', orgId, id);
    await setStop(trx, id, { seen: [...new Set([...seen, ...marks])] });
  });
}

export async function stopDetail(services, orgId, id) {
  const { db, now, tracking, mail } = services;
  const { stop, snapshot, evidence } = await readStop(services, orgId, id);
  const { order } = stop;
  const events = await eventsOfStop(db, id);
  const proofs = await proofsOfStop(db, id);
  const scans = events.filter((event) => event.type === 'scan');
  const latestCodes = scannedCodes(events.filter((event) => event.attempt === stop.attempt));
  const scanResult = matchScans(order.barcodes, latestCodes);
  const etaAt = etasByStop(snapshot.timeline, now()).get(id);
  const others = db
    .selectFrom('stops')
    .select(['id', 'status', 'outcomeAt'])
    .where('orderId', '=', order.id)
    .where('id', '!=', id);

  return {
    ...stop,
    ...crewOf(await namedRoute(db, stop.routeId)),
    attention: attentionOf(stop, evidence),
    etaAt: etaAt ? toIso(etaAt) : null,
    events: events.filter((event) => event.type !== 'scan'),
    scans,
    scanResult,
    strays: await straysOf(db, snapshot.route, scanResult.unexpected),
    proofs: proofs.map(withReplaced),
    proofUploading: stop.proofIds.filter((proofId) => !proofs.some((proof) => proof.id === proofId)).length,
    otherAttempts: await others.orderBy('plannedArrival').execute(),
    notifications: await mail.forStops(db, [id]),
    trackingUrl: (await tracking.urlFor(id)) ?? null,
  };
}
