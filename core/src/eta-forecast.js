// The ETA sum with an org's learned times, and the 80% range around each arrival.
import { arrivalTimes, freeAt } from './eta.js';
import { arrivalSpread, learnedServiceSec, learnedTimes } from './learned.js';
import { SECOND } from './time.js';

/**
 * `stops` is `[{ lat, lng, roadSec, serviceMin, windowStart? }]` in upcoming order, and `current` is the checked-in
 * stop as `{ lat, lng, serviceMin, checkInAt }`, if any. `departAt`, `origin`, `served` and `underWay` are as `roadAhead`
 * gives them. Returns `currentServiceSec` and `arrivals`: `[{ etaAt, from, to, legSec, serviceSec, workSec }]`, with
 * times in epoch milliseconds.
 */
export function forecast(model, { driverId, departAt, origin, served, underWay, pace, current, stops }) {
  const currentServiceSec = current
    ? learnedServiceSec(model, { ...current, driverId, at: Date.parse(current.checkInAt) })
    : 0;
  const startAt = current ? freeAt(current.checkInAt, currentServiceSec, departAt) : departAt;
  const legs = learnedTimes(model, { driverId, at: startAt, origin, served, underWay, pace, stops }).map(
    (times, i) => ({
      legSec: times.legSec,
      serviceSec: times.serviceSec,
      opensAt: stops[i].windowStart ? Date.parse(stops[i].windowStart) : -Infinity,
    }),
  );
  let workBeforeSec = (startAt - departAt) / SECOND;
  const arrivals = arrivalTimes(startAt, legs).map((etaAt, i) => {
    const { legSec, serviceSec, opensAt } = legs[i];
    const workSec = workBeforeSec + legSec;
    workBeforeSec = workSec + serviceSec;
    const { earlySec, lateSec } = arrivalSpread(model, { workSec, stopsAhead: i + 1 });
    const from = Math.max(etaAt - earlySec * SECOND, opensAt, departAt);
    return { etaAt, from, to: etaAt + lateSec * SECOND, legSec, serviceSec, workSec };
  });
  return { currentServiceSec, arrivals };
}
