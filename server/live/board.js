// The planner's live board: every dispatched route of a date, with exact positions and whatever needs attention.
import { FRESH_MS, NEAR_MS } from '@route-manager/core/policy';
import { resultOf, resultsOf, resultVisitOf, statesOf } from '@route-manager/core/results';
import { isStale } from '@route-manager/core/standing';
import { isOnRoute, isOpen, orderStateOf } from '@route-manager/core/stop-state';
import { MINUTE } from '@route-manager/core/time';
import { findOrg } from '../accounts/orgs.js';
import { crewsOf } from '../fleet/crews.js';
import { dateIn } from '../util/org-time.js';
import { pick } from '../util/collections.js';
import { isOnDuty, readDay } from '../plans/day.js';
import { follow, timesOf } from '../plans/following.js';
import { livePlanOn } from '../record/plan-queries.js';
import { namedRoutesOf, proofsOf, stopsWorkedAfterDay } from '../record/planner-queries.js';
import { attentionOf, evidenceOf } from './flags.js';
import { LIVE_ORDER_FIELDS, LIVE_STOP_FIELDS, LIVE_VISIT_FIELDS, liveStopShape } from './shapes.js';

const UNASSIGNED_LISTED = 100;

// An object that is given this many fields one at a time becomes a hash table, which is slow to fill and to serialize.
const LIVE_STOP = Object.fromEntries(Object.keys(liveStopShape.shape).map((field) => [field, null]));

function liveStop(stop, etas, { evidence, proofIds }) {
  const [row, visit] = [{ ...LIVE_STOP }, resultVisitOf(stop)];
  for (const field of LIVE_STOP_FIELDS) row[field] = stop[field];
  for (const field of LIVE_VISIT_FIELDS) row[field] = visit[field];
  return Object.assign(row, statesOf(stop), timesOf(stop, etas), {
    attention: attentionOf(stop, evidence),
    flags: stop.flags,
    proofUploading: stop.proofIds.some((id) => !proofIds.has(id)),
    order: pick(stop.order, LIVE_ORDER_FIELDS),
  });
}

// A miss that was reopened and then taken off its route is still part of the van's day.
const isListed = (stop) => isOnRoute(stop) || resultOf(stop) === 'missed';
const isExpected = (stop) => isOpen(stop) && orderStateOf(stop) === 'coming';

/** How long a van that should be at work has sent nothing, or null. With tracking paused, only the driver's taps arrive. */
function silentMinOf({ route, track, timeline }, now) {
  const instants = [route.lastHeardAt, route.dispatchedAt, !timeline.hasLeft && route.departAt].filter(Boolean);
  const silentMs = now - Math.max(...instants.map(Date.parse));
  return route.stops.some(isExpected) && silentMs > (track.paused ? NEAR_MS : FRESH_MS)
    ? Math.floor(silentMs / MINUTE)
    : null;
}

function liveRoute(row, snapshot, work, now) {
  const { route, track, timeline, arrivals } = snapshot;
  const { etas, course } = follow(snapshot, now);
  // A van that was removed after it had finished was on the road that day.
  const retiredAt = route.finishedAt && route.finishedAt < row.retiredAt ? null : row.retiredAt;
  return {
    ...pick(route, ['id', 'version', 'driverId', 'depot', 'departAt', 'startedAt', 'finishedAt', 'lastHeardAt']),
    ...pick(work.crewOf(route), ['vehicle', 'driver']),
    ...course,
    offRoad: !isOnDuty({ retiredAt, ...work.vehicleDays[row.vehicleId] }),
    phoneBehind: row.phoneVersion !== row.version,
    paused: track.paused,
    stale: isStale(timeline, now),
    silentMin: silentMinOf(snapshot, now),
    estimated: [...arrivals.values()].some((arrival) => arrival.estimated),
    position: timeline.fix,
    results: resultsOf(route),
    stops: route.stops.filter(isListed).map((stop) => liveStop(stop, etas, work)),
  };
}

async function unassignedOf(db, orgId, planId) {
  const { waiting, unlisted } = await readDay(db, orgId, planId, () => false);
  const orders = waiting.toSorted((a, b) => b.urgent - a.urgent);
  return { count: orders.length + unlisted, orders: orders.slice(0, UNASSIGNED_LISTED) };
}

const byVehicleName = new Intl.Collator('en', { numeric: true });

/** With no `date`, the org's today. */
export async function liveBoard({ db, now, timelines }, orgId, date) {
  date ??= dateIn((await findOrg(db, orgId)).timezone, now());
  const plan = await livePlanOn(db, orgId, date);
  const rows = plan ? (await namedRoutesOf(db, plan.id)).filter((row) => row.dispatchedAt) : [];
  const workedAfterDay = (await stopsWorkedAfterDay(db, orgId)).map((stop) => pick(stop, ['id', 'order']));
  if (rows.length === 0) return { date, planId: plan?.id ?? null, routes: [], workedAfterDay };

  rows.sort((a, b) => byVehicleName.compare(a.vehicleName, b.vehicleName));
  const routeIds = rows.map(({ id }) => id);
  const snapshots = await Promise.all(routeIds.map((id) => timelines.snapshotOf(id)));
  const proofIds = new Set((await proofsOf(db, routeIds)).map(({ id }) => id));
  const crewOf = await crewsOf(db, orgId);
  const work = { crewOf, evidence: await evidenceOf(db, snapshots), proofIds, vehicleDays: plan.vehicleDays };
  return {
    date,
    planId: plan.id,
    unassigned: await unassignedOf(db, orgId, plan.id),
    workedAfterDay,
    routes: rows.map((row, i) => liveRoute(row, snapshots[i], work, now())),
  };
}
