// Moves one Pending stop by hand, within its route or to another. Every other stop keeps its order.
import { withoutLater } from '@route-manager/core/said';
import { isAhead } from '@route-manager/core/stop-state';
import { findOwned } from '../db/owned.js';
import { movedByPlanner } from '../record/writes.js';
import { changePlan, saveSchedules } from './change.js';
import { requireVersion } from './day.js';
import { takeOn } from './parcels.js';
import { obstacle } from './placing.js';
import { planRefusal } from './refusals.js';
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

function moveBetween(vans, source, target, stop, seq) {
  const reason = obstacle(target, [stop], { needsDriver: source.route.dispatchedAt });
  if (reason) throw planRefusal.van(reason, target, [stop]);
  return [withStopAt(target, takeOn(vans, target, [stop])[0], seq), without(source, [stop])];
}

/** A route that already runs past its shift, or has a stop with no road, may still be rearranged if that makes it no worse. */
async function requireNoWorse(maps, { van, stops, times }) {
  if (stops.length === 0 || !(times.unreachable || overrunMs(van, times))) return;
  const [{ times: before }] = await scheduleAll(maps, [asItStands(van)]);
  if (times.unreachable && !before.unreachable) throw planRefusal.van('unreachable', van);
  if (overrunMs(van, times) > overrunMs(van, before)) throw planRefusal.van('shift', van);
}

export async function moveStop(services, orgId, stopId, { seq, planVersion, ...destination }) {
  const { db, maps, now } = services;
  const { routeId, collectFrom } = await findOwned(db, 'stops', orgId, stopId);
  const { planId } = await findOwned(db, 'routes', orgId, routeId);
  const propose = async (day) => {
    requireVersion(day, planVersion);
    const vans = await locateVans(services, asIfNotPutOff(day, stopId));
    const [source, target] = [findVan(vans, { routeId }), findVan(vans, destination)];
    const stop = source.pending.find(({ id }) => id === stopId);
    if (!stop) throw planRefusal.stopBegun();
    const sequences =
      source === target ? [withStopAt(target, stop, seq)] : moveBetween(vans, source, target, stop, seq);
    const schedules = await scheduleAll(maps, sequences);
    for (const schedule of schedules) await requireNoWorse(maps, schedule);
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
  const names = [{ routeId }, destination, { vehicleId: collectFrom?.vehicleId }];
  await changePlan(services, orgId, planId, propose, (van) => names.some((name) => isNamed(van, name)));
}
