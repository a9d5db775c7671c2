// The planner's live board: every dispatched route of a date, with exact positions and whatever needs attention.
import { hasScanMismatch, scannedCodes } from '@route-manager/core/scans';
import { isStale } from '@route-manager/core/standing';
import { isMistake, isOnRoute } from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { etasByStop } from '@route-manager/core/timeline';
import { findOrg } from '../accounts/orgs.js';
import { groupBy } from '../group-by.js';
import { dateIn } from '../org-time.js';
import { pick } from '../pick.js';
import { dispatchedRoutes, emailsOfPlan, livePlanOn, proofsOfPlan, scansOfPlan } from './queries.js';
import { LIVE_ORDER_FIELDS, LIVE_STOP_FIELDS } from './shapes.js';

async function workOnPlan(db, planId) {
  const scanned = groupBy(await scansOfPlan(db, planId), (event) => event.stopId);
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
    scanMismatch: hasScanMismatch(stop.order.barcodes, scannedCodes(scanned.get(stop.id) ?? [])),
    emailFailed: emailFailed.has(stop.id),
    proofUploading: stop.proofIds.some((id) => !proofIds.has(id)),
    order: pick(stop.order, LIVE_ORDER_FIELDS),
  });
}

function liveRoute({ vehicleId, name, driverId, displayName }, snapshot, work, now) {
  const { route, track, timeline, arrivals } = snapshot;
  const etas = new Map([...etasByStop(timeline, now)].map(([stopId, etaAt]) => [stopId, toIso(etaAt)]));
  return {
    ...pick(route, ['id', 'version', 'depot', 'departAt', 'startedAt', 'finishedAt', 'lastHeardAt']),
    vehicle: { id: vehicleId, name },
    driver: driverId && { id: driverId, displayName },
    phase: timeline.phase,
    upcoming: [...etas.keys()],
    breakUntil: timeline.takingBreak && toIso(timeline.takingBreak.until),
    paused: track.paused,
    stale: isStale(timeline, now),
    estimated: [...arrivals.values()].some((arrival) => arrival.estimated),
    position: timeline.fix,
    stops: route.stops.filter(isOnRoute).map((stop) => liveStop(stop, etas.get(stop.id) ?? null, work)),
  };
}

const byVehicleName = new Intl.Collator('en', { numeric: true });

/** With no `date`, the org's today. */
export async function liveBoard({ db, now, timelines }, orgId, date) {
  date ??= dateIn((await findOrg(db, orgId)).timezone, now());
  const plan = await livePlanOn(db, orgId, date);
  if (!plan) return { date, planId: null, routes: [] };

  const rows = (await dispatchedRoutes(db, plan.id)).sort((a, b) => byVehicleName.compare(a.name, b.name));
  const snapshots = await Promise.all(rows.map(({ id }) => timelines.snapshotOf(id)));
  const work = await workOnPlan(db, plan.id);
  return { date, planId: plan.id, routes: rows.map((row, i) => liveRoute(row, snapshots[i], work, now())) };
}
