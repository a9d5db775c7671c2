// Turns vans and parcels into the optimizer's numbers, and answers its questions about the routes that it has so far.
import { setImmediate } from 'node:timers/promises';
import { callAt } from '@route-manager/core/standing';
import { SECOND } from '@route-manager/core/time';
import { legsAhead } from '@route-manager/core/timeline';
import { sum } from '../util/collections.js';
import { deadlineOf, marginMsOf } from './deadlines.js';
import { roomAhead, toUnits, unitsOf } from './loads.js';
import { paceOf, staySecOf } from './paces.js';
import { callsFor, opensAt, timeAhead } from './timetable.js';
import { pendingOrders } from './vans.js';

/** The leg and the number of stops that a van's pace is first tried on. */
const TRIAL = { roadSec: 120, stops: 20 };

// The parcels on a started van's route take up its room whatever the search does with them.
const roomOf = (van) => Math.max(0, roomAhead(van) - (van.started ? unitsOf(pendingOrders(van)) : 0));

/** The search has a say only after the stop that the driver is heading for and any parcels to fetch. */
function outsetOf(van, roads) {
  const { calls, heading, owedBreak } = van.standing;
  const settled = calls.filter(({ stop }) => !stop || stop === heading);
  if (settled.length === 0) return { spot: van.origin, from: van.from, owedBreak };
  const { items } = timeAhead(van, settled, roads.secondsOf);
  const hasRested = items.some(({ kind }) => kind === 'break' && !van.standing.takingBreak);
  return { spot: settled.at(-1), from: items.at(-1).leaveAt, owedBreak: hasRested ? null : owedBreak };
}

function vehicleOf(van, { spot, from, owedBreak }, roads) {
  const inSeconds = (ms) => Math.ceil(ms / SECOND);
  return {
    start: roads.rowOf(spot),
    end: roads.rowOf(van.depot),
    from: inSeconds(from),
    until: van.shift.end / SECOND,
    capacity: roomOf(van),
    rest: owedBreak && {
      seconds: inSeconds(owedBreak.ms),
      from: inSeconds(owedBreak.from),
      until: inSeconds(owedBreak.until),
    },
    underWay: van.started || spot !== van.origin,
    worked: van.started ? Math.max(0, inSeconds(from - Date.parse(van.route.departAt))) : 0,
  };
}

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

  const [anyVan] = vans;
  const isLearned = Boolean(anyVan?.model.legs);
  const marginMs = anyVan ? marginMsOf(anyVan) : 0;
  const vehicles = vans.map((van) => vehicleOf(van, outsetOf(van, roads), roads));
  const headedFor = new Map(vans.map(({ standing }, i) => [standing.heading?.orderId, vehicles[i]]));
  const putOff = new Set(vans.flatMap(({ facts }) => facts.said.putOff));
  const stays = parcels.map(({ order }) => (isLearned ? staySecOf(anyVan, order) : Math.round(order.serviceMin * 60)));

  function visitOf({ order, stop, home, promised }, job) {
    // The stop that a driver is heading for is already in the van's start, and takes no time there.
    const { start, from } = headedFor.get(order.id) ?? {};
    if (from) return { row: start, opens: from, closes: from, service: 0 };
    // One that its driver has put off is served last whatever its window, so that must not bend the order of the rest.
    const { closes, aims } =
      home && putOff.has(stop.id)
        ? { closes: home.shift.end, aims: home.shift.end }
        : deadlineOf({ order, promise: promised ? stop.promise : null }, marginMs);
    const window = { opens: opensAt(order) / SECOND, closes: closes / SECOND, margin: (closes - aims) / SECOND };
    return { row: roads.rowOf(order), service: stays[job], ...window };
  }

  function paceOn(van, calls, roadSecs) {
    const stayOf = ({ stop, serviceMin }) => stays[jobOf.get(stop?.order.id)] ?? serviceMin * 60;
    return isLearned ? paceOf(van, calls, roadSecs, sum(calls, stayOf)) : {};
  }

  async function review(routes) {
    const sequences = routes.map((jobs, i) => ({ van: vans[i], orders: jobs.map((job) => parcels[job].order) }));
    const spots = sequences.map(({ van, orders }, i) =>
      orders.length === 0 ? [] : [vehicles[i].start, ...orders.map(roads.rowOf), roads.rowOf(van.depot)],
    );
    const legs = await roads.confirm(spots);
    const [paces, ends] = [[], []];
    for (const [i, sequence] of sequences.entries()) {
      const { van } = sequence;
      const calls = callsFor(sequence);
      if (calls.length === 0) continue;
      const roadSecs = legsAhead({ origin: van.origin, calls }).map((pair) => roads.secondsOf(...pair));
      if (isLearned) paces[i] = paceOn(van, calls, roadSecs);
      ends[i] = timeAhead(van, calls, roads.secondsOf).returns / SECOND;
      // Drivers' calls get a turn between two vans.
      await setImmediate();
    }
    return { legs, paces, ends };
  }

  const trial = parcels.slice(0, TRIAL.stops).map(({ order }) => ({ ...callAt({ order }), opensAt: 0 }));
  return {
    goal: anyVan?.goal,
    travel: roads.travel,
    vehicles: vans.map((van, i) => ({
      ...vehicles[i],
      ...paceOn(van, trial, Array(trial.length).fill(TRIAL.roadSec)),
    })),
    jobs: parcels.map((parcel, job) => ({
      ...visitOf(parcel, job),
      load: parcel.aboard && parcel.promised ? 0 : toUnits(parcel.order.load),
      priority: priorityOf(parcel),
      allowed: allowedFor(parcel),
    })),
    starts: [
      vans.map((van) => toJobs(van.pending.map((stop) => stop.orderId))),
      ...starts.map((start) => vans.map(({ vehicle }) => toJobs(start.get(vehicle.id)))),
    ],
    review,
  };
}
