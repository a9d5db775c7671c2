// Turns vans and parcels into the optimizer's numbers.
import { SECOND } from '@route-manager/core/time';
import { roomAhead, toUnits, unitsOf } from './loads.js';
import { opensAt } from './timetable.js';
import { pendingOrders } from './vans.js';

// The parcels on a started van's route take up its room whatever the search does with them.
const roomOf = (van) => Math.max(0, roomAhead(van) - (van.started ? unitsOf(pendingOrders(van)) : 0));

/** `starts` are plans to improve on, each a Map from vehicle id to order ids. The vans' own routes always come first. */
export function buildProblem({ vans, parcels, roads, mayCarry, priorityOf, starts = [] }) {
  const jobOf = new Map(parcels.map(({ order }, job) => [order.id, job]));
  const toJobs = (orderIds = []) => orderIds.map((id) => jobOf.get(id)).filter((job) => job !== undefined);
  const lists = new Map();
  const allowedFor = (parcel) => {
    const list = vans.map((van) => mayCarry(van, parcel));
    const key = list.map(Number).join('');
    if (!lists.has(key)) lists.set(key, list.every(Boolean) ? null : list);
    return lists.get(key);
  };
  return {
    travel: roads.travel,
    vehicles: vans.map((van) => ({
      start: roads.placeOf(van.origin),
      end: roads.placeOf(van.depot),
      from: van.from / SECOND,
      until: van.shift.end / SECOND,
      capacity: roomOf(van),
    })),
    jobs: parcels.map((parcel) => ({
      place: roads.placeOf(parcel.order),
      opens: opensAt(parcel.order) / SECOND,
      closes: Math.floor(Date.parse(parcel.order.windowEnd) / SECOND),
      service: parcel.order.serviceMin * 60,
      load: parcel.aboard && parcel.promised ? 0 : toUnits(parcel.order.load),
      priority: priorityOf(parcel),
      allowed: allowedFor(parcel),
    })),
    starts: [
      vans.map((van) => toJobs(van.pending.map((stop) => stop.orderId))),
      ...starts.map((start) => vans.map(({ vehicle }) => toJobs(start.get(vehicle.id)))),
    ],
  };
}
