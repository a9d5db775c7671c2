// Turns vans and stops into the optimizer's numbers, and answers its questions about the routes that it has so far.
import { setImmediate } from 'node:timers/promises';
import { walk } from '@route-manager/core/arrivals';
import { learnedTimes } from '@route-manager/core/learned';
import { callAt } from '@route-manager/core/standing';
import { SECOND } from '@route-manager/core/time';
import { legsAhead } from '@route-manager/core/timeline';
import { sum } from '../util/collections.js';
import { callsFor, deadlineOf, marginMsOf, timeAhead } from './schedule.js';
import { asItStands, roomAfter, toUnits } from './vans.js';

/** The leg and the number of stops that a van's factors are first fitted on. */
const TRIAL = { roadSec: 120, stops: 20 };

// The org's model knows the hour, the door and the driver. The optimizer has only one service time for each stop and two
// factors for each van, so those are fitted to what the model expects.

/** Driving and service in all, by the model, for calls that are made one after another. */
function workSecOf({ model, pace, standing, from }, calls, roadSecs) {
  const timesOf = learnedTimes(model, { ...standing, calls }, { roadSecs, pace });
  return sum(walk(calls, { startAt: from, owedBreak: null }, timesOf), (times) => times.legSec + times.serviceSec);
}

/** What a stop takes apart from the road to it, for no driver in particular. With no history it is the planner's time. */
function staySecOf({ model, standing, from }, stop) {
  const call = callAt(stop);
  const underWay = { ...standing, driverId: null, enRoute: true };
  return workSecOf({ model, standing: underWay, from: Math.max(from, call.opensAt) }, [call], [0]);
}

/** The multiples of `roadSecs` and of `staySec`, the calls' stays together, at which this van would make them. */
function fitFactors(van, calls, roadSecs, staySec) {
  const parkedSec = workSecOf(van, calls, Array(calls.length).fill(0));
  const ratio = (learned, given) => (learned > 0 && given > 0 ? learned / given : 1);
  return {
    legFactor: ratio(workSecOf(van, calls, roadSecs) - parkedSec, sum(roadSecs)),
    serviceFactor: ratio(parkedSec, staySec),
  };
}

/** The search has a say only after the stop that the driver is heading for and any parcels to fetch. */
function searchStartOf(van, roads) {
  const { calls, heading, owedBreak } = van.standing;
  const settled = calls.filter(({ stop }) => !stop || stop.id === heading?.id);
  if (settled.length === 0) return { spot: van.origin, from: van.from, owedBreak };
  const { items } = timeAhead(van, settled, roads.secondsOf);
  const hasRested = items.some(({ kind }) => kind === 'break' && !van.standing.takingBreak);
  return { spot: settled.at(-1), from: items.at(-1).leaveAt, owedBreak: hasRested ? null : owedBreak };
}

// These take up a van's room whatever the search does with them.
const stopsAboard = (van) => (van.started ? van.pending : []);

function vehicleOf(van, roads) {
  const { spot, from, owedBreak: owed } = searchStartOf(van, roads);
  const inSeconds = (ms) => Math.ceil(ms / SECOND);
  return {
    start: roads.rowOf(spot),
    end: roads.rowOf(van.depot),
    from: inSeconds(from),
    until: van.shift.end / SECOND,
    capacity: Math.max(0, roomAfter(van, stopsAboard(van))),
    rest: owed && { seconds: inSeconds(owed.ms), from: inSeconds(owed.from), until: inSeconds(owed.until) },
    underWay: van.started || spot !== van.origin,
    worked: van.started ? Math.max(0, inSeconds(from - Date.parse(van.route.departAt))) : 0,
  };
}

/**
 * `carriersOf(stop)` gives a boolean for each van. The search improves on the vans' own routes, and on `start` if that is
 * given: sequences from an earlier search.
 */
export function buildProblem({ vans, stops, roads, carriersOf, priorityOf, start }) {
  const jobOf = new Map(stops.map(({ orderId }, job) => [orderId, job]));
  const toJobs = (sequences) =>
    vans.map(({ vehicle }) => {
      const sequence = sequences.find(({ van }) => van.vehicle.id === vehicle.id);
      return sequence?.stops.flatMap(({ orderId }) => jobOf.get(orderId) ?? []) ?? [];
    });
  // Stops that may go on the same vans share one list.
  const lists = new Map();
  function allowedFor(stop) {
    const list = carriersOf(stop);
    const key = list.map(Number).join('');
    if (!lists.has(key)) lists.set(key, list.every(Boolean) ? null : list);
    return lists.get(key);
  }

  const [anyVan] = vans;
  const isLearned = Boolean(anyVan?.model.legs);
  const marginMs = anyVan ? marginMsOf(anyVan) : 0;
  const vehicles = vans.map((van) => vehicleOf(van, roads));
  const aboard = new Set(vans.flatMap(stopsAboard));
  const headedFor = new Map(vans.map(({ standing }, i) => [standing.heading, vehicles[i]]));
  const putOff = new Map(vans.flatMap(({ facts, shift }) => facts.said.putOff.map((id) => [id, shift.end])));
  const stays = stops.map((stop) => (isLearned ? staySecOf(anyVan, stop) : Math.round(stop.order.serviceMin * 60)));

  function visitOf(stop, job) {
    // The stop that a driver is heading for is already in the van's start, and takes no time there.
    const { start: row, from } = headedFor.get(stop) ?? {};
    if (from) return { row, opens: from, closes: from, service: 0 };
    // One that its driver has put off is served last whatever its window, so that must not bend the order of the rest.
    const shiftEnd = putOff.get(stop.id);
    const { closes, aims } = shiftEnd ? { closes: shiftEnd, aims: shiftEnd } : deadlineOf(stop, marginMs);
    const window = { opens: callAt(stop).opensAt / SECOND, closes: closes / SECOND, margin: (closes - aims) / SECOND };
    return { row: roads.rowOf(stop.order), service: stays[job], ...window };
  }

  function factorsOn(van, calls, roadSecs) {
    const stayOf = ({ stop, serviceMin }) => stays[jobOf.get(stop?.orderId)] ?? serviceMin * 60;
    return isLearned ? fitFactors(van, calls, roadSecs, sum(calls, stayOf)) : {};
  }

  async function review(routes) {
    const rowsOf = (jobs, i) => [
      vehicles[i].start,
      ...jobs.map((job) => roads.rowOf(stops[job].order)),
      vehicles[i].end,
    ];
    const legs = await roads.confirm(routes.map((jobs, i) => (jobs.length > 0 ? rowsOf(jobs, i) : [])));
    const [factors, ends] = [[], []];
    for (const [i, van] of vans.entries()) {
      const calls = callsFor({ van, stops: routes[i].map((job) => stops[job]) });
      if (calls.length === 0) continue;
      const roadSecs = legsAhead({ origin: van.origin, calls }).map((pair) => roads.secondsOf(...pair));
      if (isLearned) factors[i] = factorsOn(van, calls, roadSecs);
      ends[i] = timeAhead(van, calls, roads.secondsOf).returns / SECOND;
      // Drivers' calls are let through between two vans.
      await setImmediate();
    }
    return { legs, factors, ends };
  }

  const trial = stops.slice(0, TRIAL.stops).map((stop) => ({ ...callAt(stop), opensAt: 0 }));
  const trialSecs = trial.map(() => TRIAL.roadSec);
  return {
    goal: anyVan?.goal,
    travel: roads.travel,
    vehicles: vans.map((van, i) => ({ ...vehicles[i], ...factorsOn(van, trial, trialSecs) })),
    jobs: stops.map((stop, job) => ({
      ...visitOf(stop, job),
      load: aboard.has(stop) ? 0 : toUnits(stop.order.load),
      priority: priorityOf(stop),
      allowed: allowedFor(stop),
    })),
    starts: [vans.map(asItStands), start].filter(Boolean).map(toJobs),
    review,
  };
}
