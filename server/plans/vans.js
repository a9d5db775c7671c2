// Where each van of a day stands at one moment: what it has done, what is left, how much room it has, and when
// and where it can go on from.
import { NO_HISTORY } from '@route-manager/core/learned';
import { parcelPlace } from '@route-manager/core/parcels';
import { FRESH_MS } from '@route-manager/core/policy';
import { NOTHING_SAID } from '@route-manager/core/said';
import { isStale, standingOf } from '@route-manager/core/standing';
import { isAhead } from '@route-manager/core/stop-state';
import { MINUTE, SECOND, toIso } from '@route-manager/core/time';
import { freeAt } from '@route-manager/core/timeline';
import { upcomingStops } from '@route-manager/core/upcoming';
import { newestFixes } from '../record/location-queries.js';
import { sum } from '../util/collections.js';
import { refusal } from '../util/errors.js';
import { isOnDuty } from './day.js';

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

/** A van that sends no position may be out with a dead phone, once it has been worked from or is overdue to leave. */
function mayHaveLeft({ departAt }, standing) {
  const isOverdue = standing.now > Date.parse(departAt) + FRESH_MS;
  return standing.fix ? isOverdue && isStale(standing, standing.now) : isOverdue || standing.started;
}

/**
 * `fixes` holds the newest fix by route id. `leadMs` is how long the planning itself may take. Only timing needs what
 * `learnedOf` gives.
 */
export function vansAt(day, time, { fixes = new Map(), leadMs = 0, model = NO_HISTORY, paceOf = () => 1 } = {}) {
  const isPastDraft = !day.simulation && !day.dispatched && day.hours.lastShiftEnd <= time;
  return day.vans.map((van) => {
    const { route, shift } = van;
    const shiftOver = !day.simulation && shift.end <= time;
    // A simulation has its whole day ahead of it, and so has a draft whose shift is over.
    const now = day.simulation || (shiftOver && !day.dispatched) ? 0 : roundUp(time, SECOND);
    const facts = routeOf(van, Math.max(shift.start, roundUp(now + leadMs, MINUTE)));
    const standing = standingOf(facts, { now, fix: fixes.get(route?.id) });
    const { visited, origin } = standing;
    const keepsDeparture = Boolean(route?.dispatchedAt) && van.stops.length > 0;
    return {
      ...van,
      facts,
      model,
      pace: paceOf(route?.id),
      goal: day.plan.goal,
      standing,
      visited,
      hasLeft: standing.hasLeft || (keepsDeparture && mayHaveLeft(route, standing)),
      keepsDeparture,
      shiftOver,
      depot: facts.depot,
      pending: upcomingStops(facts).filter(isAhead),
      origin,
      from: roundUp(freeAt(standing, model).at, SECOND),
      barred: whyBarred({ ...van, shiftOver }, isPastDraft),
    };
  });
}

const startedIds = (day) => day.vans.filter(({ route }) => route?.startedAt).map(({ route }) => route.id);

export const fixesOf = (db, day) => newestFixes(db, startedIds(day));

/** The org's `model`, and `paceOf(routeId)`, which is above 1 for a started route that is going slowly today. */
export async function learnedOf(timelines, day) {
  const model = await timelines.modelFor(day.plan.orgId);
  const snapshots = await Promise.all((model.legs ? startedIds(day) : []).map(timelines.snapshotOf));
  return { model, paceOf: (id) => snapshots.find(({ route }) => route.id === id)?.pace };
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

/** True for one of a day's vans that has dispatched stops ahead, but is removed, off the road or past its shift. */
export const cannotGoOn = ({ vehicle, route, shift, stops }, now) =>
  Boolean(route?.dispatchedAt) && stops.some(isAhead) && (!isOnDuty(vehicle) || shift.end <= now);

// Sequences, as schedule.js takes them.
export const asItStands = (van) => ({ van, stops: van.pending });
export const without = (van, gone) => ({
  van,
  stops: van.pending.filter((stop) => !gone.some(({ id }) => id === stop.id)),
});

// Loads are added in millionths, so that 0.1 and 0.2 fit a capacity of 0.3.
const UNITS = 1_000_000;
export const toUnits = (load) => Math.round(load * UNITS);

/** The load of `ahead`, and of what the van still carries for stops that it has begun. */
function unitsWith({ vehicle, route, stops }, ahead) {
  const isStillAboard = (stop) => !isAhead(stop) && parcelPlace(stop, { ...route, stops }).vehicleId === vehicle.id;
  const loads = new Map([...stops.filter(isStillAboard), ...ahead].map(({ order }) => [order.id, order.load]));
  return sum([...loads.values()], toUnits);
}

export const loadOf = (van) => unitsWith(van, van.pending) / UNITS;

/** The units that a van has free if its stops ahead are these. Negative when they are too much. */
export const roomAfter = (van, ahead) => toUnits(van.vehicle.capacity) - unitsWith(van, ahead);
export const isOverloaded = (van, ahead) => roomAfter(van, ahead) < 0;
