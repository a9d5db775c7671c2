// The planner's live board: every dispatched route of a date, with exact positions and whatever needs attention.
import { isStale } from '@route-manager/core/eta';
import { hasScanMismatch } from '@route-manager/core/scans';
import { isMistake, isOnRoute } from '@route-manager/core/stop-state';
import { findOrg } from '../accounts/orgs.js';
import { dateIn } from '../org-time.js';
import { dispatchedRoutes, emailsOfPlan, livePlanOn, proofsOfPlan, scansOfPlan } from './live-queries.js';
import { LIVE_ORDER_FIELDS, LIVE_STOP_FIELDS } from './shapes.js';
import { etasOf } from './snapshot.js';

function pick(source, fields) {
  const picked = {};
  for (const field of fields) picked[field] = source[field];
  return picked;
}

async function workOnPlan(db, planId) {
  const scanned = new Map();
  for (const { stopId, code } of await scansOfPlan(db, planId)) {
    if (!scanned.has(stopId)) scanned.set(stopId, []);
    scanned.get(stopId).push(code);
  }
  const emails = await emailsOfPlan(db, planId);
  return {
    scanned,
    proofIds: new Set((await proofsOfPlan(db, planId)).map(({ id }) => id)),
    emailFailed: new Set(emails.filter(({ status }) => status === 'failed').map(({ stopId }) => stopId)),
  };
}

function liveStop(stop, etaAt, { scanned, proofIds, emailFailed }) {
  const servedAt = stop.checkInAt ?? etaAt;
  return Object.assign(pick(stop, LIVE_STOP_FIELDS), {
    etaAt,
    late: servedAt !== null && servedAt > stop.order.windowEnd,
    flags: stop.flags,
    mistake: isMistake(stop),
    scanMismatch: hasScanMismatch(stop.order.barcodes, scanned.get(stop.id) ?? []),
    emailFailed: emailFailed.has(stop.id),
    proofUploading: stop.proofIds.some((id) => !proofIds.has(id)),
    order: pick(stop.order, LIVE_ORDER_FIELDS),
  });
}

function liveRoute({ vehicleId, name, driverId, displayName }, snapshot, work, now) {
  const { route, track, arrivals } = snapshot;
  const etas = new Map(etasOf(snapshot, now).map(({ stopId, etaAt }) => [stopId, etaAt]));
  return {
    ...pick(route, ['id', 'version', 'depot', 'departAt', 'startedAt', 'finishedAt', 'lastHeardAt']),
    vehicle: { id: vehicleId, name },
    driver: driverId && { id: driverId, displayName },
    paused: track.paused,
    stale: isStale(route, { now, fix: track.fix }),
    estimated: [...arrivals.values()].some((arrival) => arrival.estimated),
    position: track.fix,
    stops: route.stops.filter(isOnRoute).map((stop) => liveStop(stop, etas.get(stop.id) ?? null, work)),
  };
}

const byVehicleName = new Intl.Collator('en', { numeric: true });

/** With no `date`, the org's today. */
export async function liveBoard({ db, now, tracking }, orgId, date) {
  date ??= dateIn((await findOrg(db, orgId)).timezone, now());
  const plan = await livePlanOn(db, orgId, date);
  if (!plan) return { date, planId: null, routes: [] };

  const rows = (await dispatchedRoutes(db, plan.id)).sort((a, b) => byVehicleName.compare(a.name, b.name));
  const snapshots = await Promise.all(rows.map(({ id }) => tracking.links.snapshotOf(id)));
  const work = await workOnPlan(db, plan.id);
  return { date, planId: plan.id, routes: rows.map((row, i) => liveRoute(row, snapshots[i], work, now())) };
}
