// Moves one Pending stop by hand, within its route or to another. Every other stop keeps its order.
import { withoutLater } from '@route-manager/core/said';
import { findOwned } from '../db/owned.js';
import { forgetLater } from '../record/route-events.js';
import { amendPlan } from './amend.js';
import { takeOn } from './collections.js';
import { requireVersion } from './day.js';
import { isOverloaded } from './loads.js';
import { parcelsOn } from './parcels.js';
import { planRefusal } from './refusals.js';
import { isAnyCutOff } from './roads.js';
import { requireIdle } from './runs.js';
import { saveOutings } from './save.js';
import { overrunMs, timeOutings } from './timetable.js';
import { asItStands, findVan, isNamed, locateVans, pendingOrders } from './vans.js';

/** The target's orders, with `order` in the place of the Pending stop that is at `seq` or next after it. */
function withOrderAt(target, order, seq) {
  const displaced = target.stops.find((stop) => stop.status === 'Pending' && stop.seq >= seq);
  const others = pendingOrders(target).filter((other) => other !== order);
  return others.toSpliced(displaced ? target.pending.indexOf(displaced) : others.length, 0, order);
}

function asIfNotPutOff(day, stopId) {
  const vans = day.vans.map((van) => ({
    ...van,
    route: van.route && { ...van.route, said: withoutLater(van.route.said, stopId) },
  }));
  return { ...day, vans };
}

async function checkTarget(maps, source, target, order) {
  if (target.barred) throw planRefusal.van(target.barred, target);
  if (source.route.dispatchedAt && !target.driver) throw planRefusal.van('no_driver', target);
  if (isOverloaded(target, [...pendingOrders(target), order])) throw planRefusal.van('capacity', target);
  if (await isAnyCutOff(maps, target.depot, [order])) throw planRefusal.van('unreachable', target);
}

/** A van that is already running past its shift may still be rearranged, as long as that makes it no later. */
async function checkShifts(maps, outings) {
  for (const { van, times } of outings.filter(({ van, orders, times }) => orders.length && overrunMs(van, times))) {
    const [before] = await timeOutings(maps, [asItStands(van)]);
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
    const target = findVan(vans, destination);
    const source = vans.find((van) => van.pending.some((stop) => stop.id === stopId));
    if (!source) throw planRefusal.stopBegun();
    const parcel = parcelsOn(source).find(({ stop }) => stop.id === stopId);
    const { order } = parcel;

    const { van, parcels: loose } = source === target ? { van: target, parcels: [] } : takeOn(target, [parcel]);
    const sequences = [{ van, orders: withOrderAt(target, order, seq) }];
    if (source !== target) {
      await checkTarget(maps, source, target, order);
      sequences.push({ van: source, orders: pendingOrders(source).filter((other) => other !== order) });
    }
    const outings = await timeOutings(maps, sequences);
    await checkShifts(maps, outings);
    return {
      vans: [source, target],
      async write(trx, latest) {
        requireVersion(latest, planVersion);
        await requireIdle(trx, planId, now());
        await forgetLater(trx, day.vans.find((van) => van.route?.id === routeId).route, stopId);
        await saveOutings(trx, { day, outings, loose });
      },
    };
  };
  await amendPlan(services, orgId, planId, propose, (van) => isNamed(van, { routeId }) || isNamed(van, destination));
  return planId;
}
