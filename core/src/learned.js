// The inputs of the ETA sum, corrected by a model of one org's history. The server fits the model; these functions only
// read it. Instants are epoch milliseconds.
import { applyEffects, LEG_EFFECTS, SERVICE_EFFECTS } from './learned-effects.js';
import { horizonOf, missesAt, withMiss } from './learned-spread.js';
import { pausesOf } from './pauses.js';
import { DAY, HOUR, MINUTE, SECOND } from './time.js';
import { atOneDoor } from './upcoming.js';

/** With this model a leg takes the router's time, a stop takes the planner's, and the range runs to a third slower. */
export const NO_HISTORY = { legs: null, services: null, breaks: null, spread: null, offsetMin: 0 };

export const expectedLegSec = (model, visit, roadSec) =>
  model.legs ? applyEffects(LEG_EFFECTS, model.legs, visit, roadSec) : roadSec;

export const expectedServiceSec = ({ services }, visit) =>
  services ? applyEffects(SERVICE_EFFECTS, services, visit, visit.stop.serviceMin * 60) : visit.stop.serviceMin * 60;

export const hourOf = (at, offsetMin) => Math.floor(((at + offsetMin * MINUTE) % DAY) / HOUR);

/** For each of `points` in order, how many in a row share its door. Together they are one visit. */
export function doorShares(points) {
  const shares = [];
  for (let first = 0, i = 1; i <= points.length; i++) {
    if (i < points.length && atOneDoor(points[i - 1], points[i])) continue;
    shares.push(...Array(i - first).fill(i - first));
    first = i;
  }
  return shares;
}

const sharesOf = ({ visited, calls }) => doorShares([...visited.map(({ order }) => order), ...calls]);

/** The whole service time of a standing's current stop. */
export function learnedServiceSec(model, standing) {
  const { driverId, current, visited } = standing;
  const together = sharesOf(standing)[visited.indexOf(current)];
  return Math.round(expectedServiceSec(model, { driverId, stop: current.order, together }));
}

/** True for an hour at which the org's drivers usually stop. A long hold-up at another hour is not their lunch. */
export const isBreakHour = (breaks, hour) => breaks[hour] > Math.max(...breaks) / 3;

/** The share of the usual break time still to expect. After a pause at about such an hour, it is what such vans went on to take. */
function breakShareOf({ breaks, breaksAgain = 1, offsetMin }, standing) {
  const hasPaused = pausesOf(standing).some(({ from, to }) =>
    [from, to, to + HOUR / 2].some((at) => isBreakHour(breaks, hourOf(at, offsetMin))),
  );
  return hasPaused ? breaksAgain : 1;
}

/**
 * The `timesOf` that `walk` takes, for a standing's calls. When the van is `enRoute`, the first of `roadSecs` is what is
 * left of that leg. `pace` is above 1 on a day that is going slowly.
 */
export function learnedTimes(model, standing, { roadSecs, pace = 1 }) {
  const { driverId, calls, visited, heading, lastCall, enRoute } = standing;
  if (!model.legs) return (i) => ({ legSec: roadSecs[i], serviceSec: Math.round(calls[i].serviceMin * 60) });
  const [{ offsetMin }, count] = [model, visited.length + calls.length];
  let usualSec = 0;
  let allowedSec = 0;
  // Planned, declared and learned breaks are one allowance, so the learned ones count only beyond the others.
  let uncountedSec = standing.breakAllowanceMs / SECOND;
  const breakShare = breakShareOf(model, standing);
  let doors = 0;
  const shares = sharesOf(standing);
  return (i, at) => {
    const index = visited.length + i;
    const [from, stop] = [calls[i - 1] ?? lastCall, calls[i]];
    const [together, hour] = [shares[index], hourOf(at, offsetMin)];
    // What sets a first leg apart is loading and getting away, which are over once the van is moving.
    const first = index === 0 && !enRoute;
    const visit = { driverId, from, stop, hour, first, count, left: count - index, together, weeksAgo: 0 };
    const sameDoor = together > 1 && atOneDoor(from, stop);
    if (i === 0 || !sameDoor) doors += 1;
    const usualLegSec = sameDoor ? 0 : expectedLegSec(model, visit, roadSecs[i]) * pace;
    const serviceSec = Math.round(expectedServiceSec(model, visit) * pace);
    const breakSec = i === 0 || sameDoor ? 0 : breakShare * model.breaks[hour];
    usualSec += usualLegSec + Math.max(0, breakSec - uncountedSec);
    uncountedSec = Math.max(0, uncountedSec - breakSec);
    // If ten usual stops add up to 60 minutes but ten in a row usually take 66, the org's median miss adds the other 6.
    const likelySec = withMiss(usualSec, missesAt(model, horizonOf(doors, heading)).middle);
    const legSec = Math.round(Math.max(usualLegSec / 2, likelySec - allowedSec));
    usualSec += serviceSec;
    allowedSec += legSec + serviceSec;
    return { legSec, serviceSec };
  };
}
