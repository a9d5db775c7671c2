// Moves one Pending stop by hand, within its route or to another. Every other stop keeps its order.
import { withoutLater } from '@route-manager/core/said';
import { isAhead } from '@route-manager/core/stop-state';
import { findOwned } from '../db/owned.js';
import { movedByPlanner } from '../record/writes.js';
import { changePlan, saveSchedules } from './change.js';
import { requireVersion } from './day.js';
import { obstacle } from './offers.js';
import { takeOn } from './parcels.js';
import { planRefusal } from './refusals.js';
import { isAnyCutOff } from './roads.js';
import { requireIdle } from './runs.js';
import { overrunMs, scheduleAll } from './schedule.js';
import { asItStands, findVan, isNamed, locateVans, without } from './vans.js';

/** The van's sequence with `stop` in the place of the Pending stop that is at `seq` or next after it. */
function withStopAt(van, stop, seq) {
  const displaced = van.stops.find((other) => isAhead(other) && other.seq >= seq);
  const { stops } = without(van, [stop]);
  return { van, stops: stops.toSpliced(displaced ? van.pending.indexOf(displaced) : stops.length, 0, stop) };
}

function asIfNotPutOff(day, stopId) {
  const vans = day.vans.map((van) => ({
    ...van,
    route: van.route && { ...van.route, said: withoutLater(van.route.said, stopId) },
  }));
  return { ...day, vans };
}

async function moveBetween(maps, source, target, stop, seq) {
  const reason = obstacle(target, [stop], source.route.dispatchedAt);
  if (reason) throw planRefusal.van(reason, target);
  if (await isAnyCutOff(maps, target.depot, [stop.order])) throw planRefusal.van('unreachable', target);
  const { van, stops } = takeOn([source], target, [stop]);
  return [withStopAt(van, stops[0], seq), without(source, [stop])];
}

/** A van that is already running past its shift may still be rearranged, as long as that makes it no later. */
async function checkShifts(maps, schedules) {
  for (const { van, times } of schedules.filter(({ van, stops, times }) => stops.length && overrunMs(van, times))) {
    const [before] = await scheduleAll(maps, [asItStands(van)]);
    if (overrunMs(van, times) > overrunMs(van, before.times)) throw planRefusal.van('shift', van);
  }
}

/** Returns the id of the stop's plan. */
export async function moveStop(services, orgId, stopId, { seq, planVersion, ...destination }) {
  const { db, maps, now } = services;
  const { routeId } = await findOwned(db, 'stops', orgId, stopId);
  const { planId } = await findOwned(db, 'routes', orgId, routeId);
  const propose = async (day) => {
    requireVersion(day, planVersion);
    const vans = await locateVans(services, asIfNotPutOff(day, stopId));
    const [source, target] = [findVan(vans, { routeId }), findVan(vans, destination)];
    const stop = source.pending.find(({ id }) => id === stopId);
    if (!stop) throw planRefusal.stopBegun();
    const sequences =
      source === target ? [withStopAt(target, stop, seq)] : await moveBetween(maps, source, target, stop, seq);
    const schedules = await scheduleAll(maps, sequences);
    await checkShifts(maps, schedules);
    return {
      vans: [source, target],
      async write(trx, latest) {
        requireVersion(latest, planVersion);
        await requireIdle(trx, planId, now());
        await saveSchedules(trx, day, schedules);
        await movedByPlanner(trx, stopId);
      },
    };
  };
  await changePlan(services, orgId, planId, propose, (van) => isNamed(van, { routeId }) || isNamed(van, destination));
  return planId;
}
