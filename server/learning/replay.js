// Runs a past round through the timeline again. Each forecast knows the stops still to come and the times of those
// already left, and no later time.
import { timeStanding } from '@route-manager/core/timeline';
import { pacesOf } from '../timelines/pace.js';
import { departureFor } from '../timelines/rounds.js';

const UNINTERRUPTED = { started: true, current: null, takingBreak: null, owedBreak: null, breakAllowanceMs: 0 };

/** Yields `{ served, at, arrivals }` for the round's start, where it is known, and each departure but the last. */
export function* replay(model, round) {
  const paces = pacesOf(model, round);
  const planned = round.stops.map(({ lat, lng, roadSec, serviceMin, windowStart }) => {
    return { lat, lng, roadSec, serviceMin, opensAt: windowStart ? Date.parse(windowStart) : -Infinity };
  });
  for (let served = 0; served < planned.length; served++) {
    const { origin, at } = departureFor(round, served);
    if (at === null) continue;
    const [visited, calls] = [planned.slice(0, served), planned.slice(served)];
    const where = { now: at, departAt: at, origin, lastCall: origin, enRoute: false };
    const standing = { ...UNINTERRUPTED, ...where, driverId: round.driverId, visited, calls };
    const roadSecs = calls.map(({ roadSec }) => roadSec);
    yield { served, at, arrivals: timeStanding(standing, { roadSecs, model, pace: paces[served] }).items };
  }
}
