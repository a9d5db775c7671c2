// Turns a draft's vans and stops into the optimizer's numbers, and answers its questions about the routes so far.
import { setImmediate } from 'node:timers/promises';
import { walk } from '@route-manager/core/arrivals';
import { learnedTimes } from '@route-manager/core/learned';
import { callAt } from '@route-manager/core/standing';
import { SECOND } from '@route-manager/core/time';
import { legsAhead } from '@route-manager/core/timeline';
import { sum } from '../util/collections.js';
import { carriersOf } from './parcels.js';
import { callsFor, deadlineOf, marginMsOf, timeAhead } from './schedule.js';
import { asItStands, toUnits } from './vans.js';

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

function vehicleOf({ depot, from, shift, vehicle, standing: { owedBreak: owed } }, roads) {
  const inSeconds = (ms) => Math.ceil(ms / SECOND);
  return {
    start: roads.rowOf(depot),
    end: roads.rowOf(depot),
    from: inSeconds(from),
    until: shift.end / SECOND,
    capacity: toUnits(vehicle.capacity),
    rest: owed && { seconds: inSeconds(owed.ms), from: inSeconds(owed.from), until: inSeconds(owed.until) },
  };
}

/** The search improves on the vans' own routes, and on `start` if that is given: sequences from an earlier search. */
export function buildProblem({ vans, stops, roads, start }) {
  const jobOf = new Map(stops.map(({ orderId }, job) => [orderId, job]));
  const toJobs = (sequences) =>
    vans.map(({ vehicle }) => {
      const sequence = sequences.find(({ van }) => van.vehicle.id === vehicle.id);
      return sequence?.stops.flatMap(({ orderId }) => jobOf.get(orderId) ?? []) ?? [];
    });
  // Stops that may go on the same vans share one list.
  const lists = new Map();
  function allowedFor(stop) {
    const list = carriersOf(vans, stop.order);
    const key = list.map(Number).join('');
    if (!lists.has(key)) lists.set(key, list.every(Boolean) ? null : list);
    return lists.get(key);
  }

  const [anyVan] = vans;
  const isLearned = Boolean(anyVan?.model.legs);
  const marginMs = anyVan ? marginMsOf(anyVan) : 0;
  const vehicles = vans.map((van) => vehicleOf(van, roads));
  const stays = stops.map((stop) => (isLearned ? staySecOf(anyVan, stop) : Math.round(stop.order.serviceMin * 60)));

  function visitOf(stop, job) {
    const { closes, aims } = deadlineOf(stop, marginMs);
    const window = { opens: callAt(stop).opensAt / SECOND, closes: closes / SECOND, margin: (closes - aims) / SECOND };
    return { row: roads.rowOf(stop.order), service: stays[job], ...window };
  }

  function factorsOn(van, calls, roadSecs) {
    const stayOf = ({ stop }) => stays[jobOf.get(stop.orderId)];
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
      load: toUnits(stop.order.load),
      priority: Number(stop.order.urgent),
      allowed: allowedFor(stop),
    })),
    starts: [vans.map(asItStands), start].filter(Boolean).map(toJobs),
    review,
  };
}
