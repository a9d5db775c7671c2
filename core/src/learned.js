// The inputs of the ETA sum, corrected by a model of one org's history. The server fits the model; these functions only
// read it. Instants are epoch milliseconds.
import { applyEffects, describeVisit, LEG_EFFECTS, SERVICE_EFFECTS } from './learned-effects.js';
import { missesAt, withMiss } from './learned-spread.js';
import { SECOND } from './time.js';

/** With this model a leg takes the router's time, a stop takes the planner's, and the range is a wide default. */
export const NO_HISTORY = { legs: null, services: null, breaks: null, spread: null, offsetMin: 0 };

export const expectedLegSec = (model, visit, roadSec) =>
  model.legs ? applyEffects(LEG_EFFECTS, model.legs, visit, roadSec) : roadSec;

export const expectedServiceSec = (model, visit) =>
  model.services ? applyEffects(SERVICE_EFFECTS, model.services, visit, visit.serviceMin * 60) : visit.serviceMin * 60;

/** The whole service time of a stop that the driver checked in at `at`. */
export function learnedServiceSec(model, { driverId, at, ...stop }) {
  const visit = describeVisit({ driverId, at, offsetMin: model.offsetMin, from: stop, stop, index: 0, count: 1 });
  return Math.round(expectedServiceSec(model, visit));
}

/**
 * `{ legSec, serviceSec }` for each of `stops`, which are `[{ lat, lng, roadSec, serviceMin, windowStart? }]` in upcoming
 * order. The van sets off at `at` from `origin`, the depot or the last of the stops that it has `served`. When it is
 * `underWay`, the first `roadSec` is what is left of that leg. `pace` is above 1 on a day that is going slowly.
 */
export function learnedTimes(model, { driverId, at, origin, served, underWay = false, pace = 1, stops }) {
  if (!model.legs) return stops.map((stop) => ({ legSec: stop.roadSec, serviceSec: Math.round(stop.serviceMin * 60) }));
  const route = { driverId, offsetMin: model.offsetMin, count: served + stops.length };
  let leavesAt = at;
  let usualSec = 0;
  let allowedSec = 0;
  return stops.map((stop, i) => {
    const index = served + i;
    const from = i === 0 ? origin : stops[i - 1];
    // What sets a first leg apart is loading and getting away, which are over once the van is moving.
    const visit = describeVisit({ ...route, at: leavesAt, from, stop, index, first: index === 0 && !underWay });
    const usualLegSec = expectedLegSec(model, visit, stop.roadSec) * pace;
    const serviceSec = Math.round(expectedServiceSec(model, visit) * pace);
    usualSec += usualLegSec + (i === 0 ? 0 : model.breaks[visit.hour]);
    // Usual times add up to less than a usual run of them takes, or to more. The org's median miss says by how much.
    const likelySec = withMiss(usualSec, missesAt(model, i + 1).middle);
    const legSec = Math.round(Math.max(usualLegSec / 2, likelySec - allowedSec));
    usualSec += serviceSec;
    allowedSec += legSec + serviceSec;
    const opensAt = stop.windowStart ? Date.parse(stop.windowStart) : -Infinity;
    leavesAt = Math.max(leavesAt + legSec * SECOND, opensAt) + serviceSec * SECOND;
    return { legSec, serviceSec };
  });
}

/** How far the 80% range reaches either side of an ETA that lies `workSec` of driving and service away. */
export function arrivalSpread(model, { workSec, stopsAhead }) {
  const { low, middle, high } = missesAt(model, stopsAhead);
  return {
    earlySec: Math.round(workSec - Math.max(0, withMiss(workSec, low - middle))),
    lateSec: Math.round(withMiss(workSec, high - middle) - workSec),
  };
}
