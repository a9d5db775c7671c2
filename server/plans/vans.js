// Where each van of a day stands at one moment: what it has done, what is left, and when and where it can go on from.
import { isHeldOver } from '@route-manager/core/eta';
import { checkedInStop } from '@route-manager/core/stop-state';
import { MINUTE, SECOND, toIso } from '@route-manager/core/time';
import { upcomingStops, visitedStops } from '@route-manager/core/upcoming';
import { refusal } from '../errors.js';
import { newestFixes } from '../tracking/index.js';

// A draft is not stale until its departure is this long past, or one that fills its shift could never be reviewed in time.
const REVIEW_MS = 5 * MINUTE;

// A fix from this long before the last check-in says less about where the van is than that stop does.
const OUTDATED_FIX_MS = 5 * MINUTE;

const roundUp = (ms, step) => Math.ceil(ms / step) * step;

function latestPoint({ stops, visited, depot }, fix) {
  const current = checkedInStop(stops);
  if (current) return current.order;
  const last = visited.at(-1);
  const outdated = fix && last && Date.parse(last.checkInAt) - Date.parse(fix.at) > OUTDATED_FIX_MS;
  return (outdated ? null : fix) ?? last?.order ?? depot;
}

function freeAt({ stops, started }, now, leadMs) {
  const current = checkedInStop(stops);
  if (current) return Math.max(now, Date.parse(current.checkInAt) + current.order.serviceMin * MINUTE);
  return started ? now : roundUp(now + leadMs, MINUTE);
}

/** Why a van can be given no more work, if so. Once every shift is over, the day is planned as if it lay ahead. */
function whyBarred({ vehicle, route, driver, shiftOver }, dayOver) {
  if (vehicle.retiredAt) return 'retired';
  if (shiftOver && !dayOver) return 'shift';
  return route?.dispatchedAt && !driver ? 'no_driver' : null;
}

/** Orders whose window was edited to after the shift. They keep their stops, but nobody waits at a door for them. */
function heldOverOrders({ route, stops, shift }, now) {
  const held = route?.dispatchedAt
    ? stops.filter((stop) => isHeldOver({ shiftEndAt: toIso(shift.end) }, stop, now))
    : [];
  return new Set(held.map((stop) => stop.order));
}

/** `fixes` holds the newest fix by route id. `leadMs` is how long the planning itself may take. */
export function vansAt(day, time, { fixes = new Map(), leadMs = 0 } = {}) {
  // A simulation always has the whole day ahead of it.
  const now = day.simulation ? 0 : time;
  const dayOver = day.lastShiftEnd <= now;
  return day.vans.map((base) => {
    const { vehicle, route, stops, shift } = base;
    const visited = visitedStops(stops);
    const started = Boolean(route?.startedAt) || visited.length > 0;
    const { depotLat, depotLng } = started ? route : vehicle;
    const shiftOver = shift.end <= now;
    const van = { ...base, visited, started, shiftOver, depot: { lat: depotLat, lng: depotLng } };
    return {
      ...van,
      pending: upcomingStops(stops).filter((stop) => stop.status === 'Pending'),
      heldOver: heldOverOrders(van, now),
      origin: latestPoint(van, started ? fixes.get(route.id) : null),
      from: shiftOver ? shift.start : Math.max(shift.start, roundUp(freeAt(van, now, leadMs), SECOND)),
      barred: whyBarred(van, dayOver),
    };
  });
}

export const fixesOf = (db, day) =>
  newestFixes(
    db,
    day.vans.filter(({ route }) => route?.startedAt).map(({ route }) => route.id),
  );

export const locateVans = async ({ db, now }, day) => vansAt(day, now(), { fixes: await fixesOf(db, day) });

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

/** How much later than planned a van can leave at the earliest. */
export const overdueMs = (van) => (van.started ? 0 : Math.max(0, van.from - Date.parse(van.route.departAt)));
export const isPastReview = (van) => overdueMs(van) > REVIEW_MS;
