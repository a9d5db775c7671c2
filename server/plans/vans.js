// Where each van of a day stands at one moment: what it has done, what is left, and when and where it can go on from.
import { NO_HISTORY } from '@route-manager/core/learned';
import { NOTHING_SAID } from '@route-manager/core/said';
import { standingOf } from '@route-manager/core/standing';
import { MINUTE, SECOND, toIso } from '@route-manager/core/time';
import { freeAt } from '@route-manager/core/timeline';
import { upcomingStops } from '@route-manager/core/upcoming';
import { refusal } from '../util/errors.js';
import { dayBounds } from '../util/org-time.js';
import { newestFixes } from '../record/location-queries.js';

// A draft is not stale until its departure is this long past, or one that fills its shift could never be reviewed in time.
const REVIEW_MS = 5 * MINUTE;

const roundUp = (ms, step) => Math.ceil(ms / step) * step;

/** Why a van can be given no more work, if so. A draft whose every shift is over is planned as if it lay ahead. */
function whyBarred({ vehicle, route, driver, shiftOver }, isPastDraft) {
  if (vehicle.retiredAt) return 'retired';
  if (vehicle.offRoad) return 'off_road';
  if (shiftOver && !isPastDraft) return 'shift';
  return route?.dispatchedAt && !driver ? 'no_driver' : null;
}

/** The van's route as the timeline takes it. Until it has started, it follows its vehicle's depot and hours. */
function routeOf({ vehicle, route, driver, stops, shift }, earliest) {
  const { depotLat, depotLng } = route?.startedAt ? route : vehicle;
  return {
    said: NOTHING_SAID,
    ...route,
    stops,
    driverId: driver?.id ?? null,
    depot: { lat: depotLat, lng: depotLng },
    shiftStartAt: route?.startedAt ? route.shiftStartAt : toIso(shift.start),
    shiftEndAt: toIso(shift.end),
    plannedBreak: shift.plannedBreak,
    departAt: toIso(earliest),
  };
}

/**
 * `fixes` holds the newest fix by route id. `leadMs` is how long the planning itself may take. Only timing needs what
 * `learnedOf` gives.
 */
export function vansAt(day, time, { fixes = new Map(), leadMs = 0, model = NO_HISTORY, paces = new Map() } = {}) {
  const isPastDraft = !day.simulation && !day.dispatched && day.lastShiftEnd <= time;
  return day.vans.map((van) => {
    const { route, shift } = van;
    const shiftOver = !day.simulation && shift.end <= time;
    // A simulation has its whole day ahead of it, and so has a draft whose shift is over.
    const now = day.simulation || (shiftOver && !day.dispatched) ? 0 : roundUp(time, SECOND);
    const facts = routeOf(van, Math.max(shift.start, roundUp(now + leadMs, MINUTE)));
    const standing = standingOf(facts, { now, fix: fixes.get(route?.id) });
    const { visited, started, origin } = standing;
    return {
      ...van,
      facts,
      model,
      pace: paces.get(route?.id),
      goal: day.plan.goal,
      standing,
      visited,
      started,
      shiftOver,
      depot: facts.depot,
      pending: upcomingStops(facts).filter((stop) => stop.status === 'Pending'),
      // A draft's stop is not held over: its window has to fit the shift before it goes out.
      heldOver: new Set(route?.dispatchedAt ? standing.heldOver.map((stop) => stop.order) : []),
      origin,
      from: roundUp(freeAt(standing, model).at, SECOND),
      barred: whyBarred({ ...van, shiftOver }, isPastDraft),
    };
  });
}

const startedIds = (day) => day.vans.filter(({ route }) => route?.startedAt).map(({ route }) => route.id);

export const fixesOf = (db, day) => newestFixes(db, startedIds(day));

/** The org's `model`, and the `paces` at which its started routes are going today, by route id. */
export async function learnedOf(timelines, day) {
  const model = await timelines.modelFor(day.plan.orgId);
  const snapshots = await Promise.all((model.legs ? startedIds(day) : []).map(timelines.snapshotOf));
  return { model, paces: new Map(snapshots.map(({ route, pace }) => [route.id, pace])) };
}

export const locateVans = async ({ db, now, timelines }, day) =>
  vansAt(day, now(), { fixes: await fixesOf(db, day), ...(await learnedOf(timelines, day)) });

/** A request names a van by its route or, when it has none yet, by its vehicle. */
export const isNamed = ({ route, vehicle }, { routeId, vehicleId }) =>
  routeId ? route?.id === routeId : vehicle.id === vehicleId;

export function findVan(vans, name) {
  const van = vans.find((other) => isNamed(other, name));
  if (!van) throw refusal.notFound(name.routeId ? 'route in this plan' : 'vehicle');
  return van;
}

export const pendingOrders = (van) => van.pending.map((stop) => stop.order);
export const asItStands = (van) => ({ van, orders: pendingOrders(van) });

/** These orders with the one that the driver is heading for first, and those that they have put off last. */
export function asSaid(van, orders) {
  const ranks = new Map(van.pending.map((stop) => [stop.order, van.facts.said.putOff.indexOf(stop.id) + 1]));
  ranks.set(van.standing.heading?.order, -1);
  return orders.toSorted((a, b) => (ranks.get(a) ?? 0) - (ranks.get(b) ?? 0));
}

/** An order that was edited to a later day while it was on the route has its new date already. */
export const hasLaterDate = ({ plan, timezone }, van, { windowStart }) =>
  Date.parse(windowStart) >= van.shift.end && windowStart >= dayBounds(timezone, plan.date).to;

/** How much later than planned a van can leave at the earliest. */
export const overdueMs = (van) => (van.started ? 0 : Math.max(0, van.from - Date.parse(van.route.departAt)));
export const isPastReview = (van) => overdueMs(van) > REVIEW_MS;
