// What it would cost each van to take some more stops. Its own keep their order, and none is given up to make room.
import { MINUTE } from '@route-manager/core/time';
import { holds, obstacle, openRoute, placeAll, sequenceOf, whyNot } from './placing.js';
import { planRefusal, vanProblem } from './refusals.js';
import { rounded, scheduleAll } from './schedule.js';
import { asItStands } from './vans.js';

const OBSTACLES = ['unreachable', 'shift', 'capacity', 'needs'];

/** Of several vans' reasons, that of the one which came closest. */
export const closestObstacle = (reasons) => OBSTACLES.find((code) => reasons.includes(code)) ?? 'no_vehicle';

function isUpset({ stops, arrivals }, id) {
  const at = stops.findIndex((stop) => stop.id === id);
  const { order, promise } = stops[at];
  return arrivals[at] > (promise?.end ?? order.windowEnd) || arrivals[at] < promise?.start;
}

async function askVan(maps, van, { vans, stops, needsDriver }) {
  const reason = obstacle(van, stops, { needsDriver });
  if (reason) return { van, reason };
  const opened = await openRoute(maps, van, { vans, wanted: stops });
  const closingFirst = stops.toSorted((a, b) => a.order.windowEnd.localeCompare(b.order.windowEnd));
  const [route] = await placeAll([opened], closingFirst);
  const leftOut = stops.find(({ id }) => !holds(route, id));
  if (leftOut) return { van, reason: whyNot(route, leftOut.id) };

  const [before, after] = await scheduleAll(maps, [asItStands(van), sequenceOf(route)]);
  const added = (field) => rounded(after.times[field] - before.times[field]);
  const extra = {
    addedMin: added('driveMin'),
    addedKm: added('distanceKm'),
    addedLateMin: rounded((after.lateMs - before.lateMs) / MINUTE),
    affected: van.pending.filter(({ id }) => isUpset(after, id) && !isUpset(before, id)).length,
    collects: [...route.offered.values()].some(({ stop }) => stop.collectFrom),
  };
  return { van, schedule: after, cost: route.cost - opened.cost, extra };
}

/** Asks the `chosen` one of the day's `vans`, or else all but the `source`, to take `stops`. The cheapest offer is first. */
export async function askVans({ maps }, day, { vans, stops, source, chosen }) {
  const [first, ...rest] = chosen ? [chosen] : vans.filter((van) => van !== source);
  const ask = (van) => askVan(maps, van, { vans, stops, needsDriver: day.dispatched });
  // One van goes ahead, or each would ask the router for the same ways between the depot and the stops.
  const answers = first ? [await ask(first), ...(await Promise.all(rest.map(ask)))] : [];
  return {
    source,
    chosen,
    stops,
    offers: answers.filter(({ reason }) => !reason).sort((a, b) => a.cost - b.cost),
    refused: answers.filter(({ reason }) => reason),
  };
}

/** The cheapest offer. With none, it refuses for the `chosen` van's obstacle, or that of the van that came closest. */
export function bestOffer({ offers, refused, chosen, stops }, refuse) {
  if (offers.length > 0) return offers[0];
  if (chosen) throw planRefusal.van(refused[0].reason, chosen, stops);
  throw refuse(closestObstacle(refused.filter(({ van }) => !van.barred).map(({ reason }) => reason)));
}

const naming = ({ route, vehicle }) => ({
  routeId: route?.id ?? null,
  vehicleId: vehicle.id,
  vehicleName: vehicle.name,
});

/** Offers as a reply gives them. `more(offer)` adds fields to each. */
export const describeOffers = ({ offers, refused, stops }, more) => ({
  proposals: offers.map((offer) => ({ ...naming(offer.van), ...offer.extra, ...more(offer) })),
  refused: refused.map(({ van, reason }) => ({
    ...naming(van),
    reason,
    message: vanProblem(reason, van, stops).message,
  })),
});
