// The org's learned times in the optimizer's terms. The model knows the hour, the door and the driver, and the optimizer
// has only one service time for each stop and two multiples for each van, so those are fitted to what the model expects.
import { learnedTimes } from '@route-manager/core/learned';
import { callAt } from '@route-manager/core/standing';
import { SECOND } from '@route-manager/core/time';
import { sum } from '../util/collections.js';

/** Driving and service in all, for calls that are made one after another. */
function workSecOf({ model, pace, standing, from }, calls, roadSecs) {
  const timesOf = learnedTimes(model, { ...standing, calls }, { roadSecs, pace });
  let leavesAt = from;
  return sum([...calls.keys()], (i) => {
    const { legSec, serviceSec } = timesOf(i, leavesAt);
    leavesAt = Math.max(leavesAt + legSec * SECOND, calls[i].opensAt) + serviceSec * SECOND;
    return legSec + serviceSec;
  });
}

/** What a stop takes apart from the road to it, for no driver in particular. With no history it is the planner's time. */
export function staySecOf({ model, standing, from }, order) {
  const call = callAt({ order });
  const underWay = { ...standing, driverId: null, enRoute: true };
  return workSecOf({ model, standing: underWay, from: Math.max(from, call.opensAt) }, [call], [0]);
}

/** The multiples of `roadSecs` and of `staySec`, the calls' stays together, at which this van would make them. */
export function paceOf(van, calls, roadSecs, staySec) {
  const parkedSec = workSecOf(van, calls, Array(calls.length).fill(0));
  const ratio = (learned, given) => (learned > 0 && given > 0 ? learned / given : 1);
  return {
    legPace: ratio(workSecOf(van, calls, roadSecs) - parkedSec, sum(roadSecs, Number)),
    servicePace: ratio(parkedSec, staySec),
  };
}
