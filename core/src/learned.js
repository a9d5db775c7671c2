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
 * The `timesOf` that `walk` takes, for a standing's calls. When the van is `enRoute`, the first of `roadSecs` is what is
 * left of that leg. `pace` is above 1 on a day that is going slowly.
 */
export function learnedTimes(model, standing, { roadSecs, pace = 1 }) {
  const { driverId, calls, visited, lastCall, enRoute, breakAllowanceMs } = standing;
  if (!model.legs) return (i) => ({ legSec: roadSecs[i], serviceSec: Math.round(calls[i].serviceMin * 60) });
  const route = { driverId, offsetMin: model.offsetMin, count: visited.length + calls.length };
  let usualSec = 0;
  let allowedSec = 0;
  // Planned, declared and learned breaks are one allowance, so the learned ones count only beyond the others.
  let uncountedSec = breakAllowanceMs / SECOND;
  return (i, at) => {
    const index = visited.length + i;
    const from = calls[i - 1] ?? lastCall;
    // What sets a first leg apart is loading and getting away, which are over once the van is moving.
    const visit = describeVisit({ ...route, at, from, stop: calls[i], index, first: index === 0 && !enRoute });
    const usualLegSec = expectedLegSec(model, visit, roadSecs[i]) * pace;
    const serviceSec = Math.round(expectedServiceSec(model, visit) * pace);
    const breakSec = i === 0 ? 0 : model.breaks[visit.hour];
    usualSec += usualLegSec + Math.max(0, breakSec - uncountedSec);
    uncountedSec = Math.max(0, uncountedSec - breakSec);
    // If ten usual stops add up to 60 minutes but ten in a row usually take 66, the org's median miss adds the other 6.
    const likelySec = withMiss(usualSec, missesAt(model, i + 1).middle);
    const legSec = Math.round(Math.max(usualLegSec / 2, likelySec - allowedSec));
    usualSec += serviceSec;
    allowedSec += legSec + serviceSec;
    return { legSec, serviceSec };
  };
}

/** How far the 80% range reaches either side of an ETA that lies `workSec` of driving and service away. */
export function arrivalSpread(model, { workSec, stopsAhead }) {
  const { low, middle, high } = missesAt(model, stopsAhead);
  return {
    earlySec: Math.round(workSec - Math.max(0, withMiss(workSec, low - middle))),
    lateSec: Math.round(withMiss(workSec, high - middle) - workSec),
  };
}
