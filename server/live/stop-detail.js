// Everything about one stop, for the planner.
import { isLatestAttempt, resultOf, statesOf } from '@route-manager/core/results';
import { matchScans, scannedCodes, stopExpecting } from '@route-manager/core/scans';
import { hasOutcome, orderStateOf, stateOf } from '@route-manager/core/stop-state';
import { etasByStop } from '@route-manager/core/timeline';
import { findOwned } from '../db/owned.js';
import { crewsOf } from '../fleet/crews.js';
import { timesOf } from '../plans/following.js';
import { proofsOfStop } from '../proofs/proofs.js';
import { attemptsOf, namedRoutesOf } from '../record/planner-queries.js';
import { eventsOfStop, withOrder } from '../record/queries.js';
import { setSeen } from '../record/writes.js';
import { pick } from '../util/collections.js';
import { refusal } from '../util/errors.js';
import { attentionOf, evidenceOf, flagsOf } from './flags.js';

/** Those of a stop's unexpected codes that another stop of its day expects, on its own route if there is one. */
async function straysOf({ db, timelines }, route, codes) {
  if (codes.length === 0) return [];
  const routes = await namedRoutesOf(db, route.planId);
  const snapshots = await Promise.all(routes.map(({ id }) => timelines.snapshotOf(id)));
  const stops = [...route.stops, ...snapshots.flatMap((snapshot) => snapshot?.route.stops ?? [])];
  return codes.flatMap((code) => {
    const stop = stopExpecting(stops, code);
    if (!stop) return [];
    const { vehicleName } = routes.find(({ id }) => id === stop.routeId);
    return { code, stopId: stop.id, customerName: stop.order.customerName, vehicleName };
  });
}

const isUndelivered = (stop) => isLatestAttempt(stop) && ['coming', 'needs_date'].includes(orderStateOf(stop));

const recordableOn = ({ dispatchedAt, stops }, stopId) =>
  stops
    .filter((stop) => dispatchedAt && isUndelivered(stop) && (stop.id === stopId || !hasOutcome(stop)))
    .map(({ id, number, order }) => ({ id, number, order: pick(order, ['customerName']) }));

// A visit has any number of photos, but one signature, note and recording, and a later one replaces it.
function withReplaced(proof, i, proofs) {
  const isAlike = (other) => ['kind', 'attempt', 'driverId'].every((field) => other[field] === proof[field]);
  return { ...proof, replaced: proof.kind !== 'photo' && proofs.slice(i + 1).some(isAlike) };
}

const otherAttempt = (stop) => ({ ...pick(stop, ['id', 'status', 'outcomeAt']), result: resultOf(stop) });

async function readStop({ db, timelines }, orgId, id) {
  const row = await findOwned(db, 'stops', orgId, id);
  const order = await findOwned(db, 'orders', orgId, row.orderId);
  const snapshot = await timelines.snapshotOf(row.routeId);
  // A draft's route can be gone between the two reads.
  if (!snapshot) throw refusal.notFound('stop');
  return { stop: withOrder(row, order), snapshot };
}

/** With no `flags` named, every flag that the stop has. */
export async function markSeen(services, { orgId }, { stopIds, flags: names }) {
  const found = await Promise.all(stopIds.map((id) => readStop(services, orgId, id)));
  const snapshots = new Map(found.map(({ snapshot }) => [snapshot.route.id, snapshot]));
  const evidence = await evidenceOf(services.db, [...snapshots.values()]);
  await services.record.change(orgId, async (trx) => {
    for (const { stop } of found) {
      const marks = flagsOf(stop, evidence).flatMap(({ name, mark }) => (!names || names.includes(name) ? mark : []));
      const { seen } = await findOwned(trx, 'stops', orgId, stop.id);
      await setSeen(trx, stop.id, [...new Set([...seen, ...marks])]);
    }
  });
  return { ok: true };
}

export async function stopDetail(services, orgId, id) {
  const { db, now, tracking, mail } = services;
  const { stop, snapshot } = await readStop(services, orgId, id);
  const crewOf = await crewsOf(db, orgId);
  const events = await eventsOfStop(db, id);
  const proofs = await proofsOfStop(db, id);
  const scans = events.filter((event) => event.type === 'scan');
  const latestCodes = scannedCodes(events.filter((event) => event.attempt === stop.attempt));
  const scanResult = matchScans(stop.order.barcodes, latestCodes);
  const attempts = (await attemptsOf(db, stop.orderId)).map((row) => withOrder(row, stop.currentOrder));
  const planners = [stop, ...stop.earlierVisits].map((visit) => visit.recordedBy);
  const named = (visit) => ({ ...visit, state: stateOf(visit), ...crewOf(snapshot.route, visit) });

  return {
    ...named(stop),
    ...statesOf(stop),
    latest: isLatestAttempt(stop),
    earlierVisits: stop.earlierVisits.map(named),
    recordable: recordableOn(snapshot.route, id),
    attention: attentionOf(stop, await evidenceOf(db, [snapshot])),
    etaAt: timesOf(stop, etasByStop(snapshot.timeline, now())).etaAt,
    events: events
      .filter(({ type }) => type !== 'scan')
      .map((event) => ({ ...event, byOffice: planners.includes(event.userId) })),
    scans,
    scanResult,
    strays: await straysOf(services, snapshot.route, scanResult.unexpected),
    proofs: proofs.map(withReplaced),
    proofUploading: stop.proofIds.filter((proofId) => !proofs.some((proof) => proof.id === proofId)).length,
    otherAttempts: attempts.filter((other) => other.id !== id).map(otherAttempt),
    notifications: await mail.forStops(db, [id]),
    trackingUrl: (await tracking.urlFor(id)) ?? null,
  };
}
