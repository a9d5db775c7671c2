// Drives one route on paper, in whole seconds. This is the optimizer's own copy of the arrival sum in core's
// arrivals.js, kept free of objects for speed, and a property test holds the two together.
import { WORK_BEFORE_BREAK_MS } from '@route-manager/core/arrivals';
import { SECOND } from '@route-manager/core/time';

/** Rounds as Math.round does for what is not negative, in a fraction of its time. */
export const scaled = (seconds, factor) => (factor === 1 ? seconds : (seconds * factor + 0.5) | 0);

/** What driving a route comes to. `late` and `tight` are the seconds past windows' ends and inside their margins. */
export const newTotals = () => ({
  drive: 0,
  late: 0,
  tight: 0,
  wait: 0,
  busy: 0,
  rest: 0,
  departs: 0,
  latest: 0,
  ends: 0,
});

/** Leaving later can move a break, and the stops after it. If that does harm, half the delay is tried, this often in all. */
export const LATER_TRIES = 4;

const newTimes = (calls) => ({
  legs: new Int32Array(calls),
  begins: new Float64Array(calls),
  leaves: new Float64Array(calls),
});

export class Timing {
  #later = newTotals();
  #unkept;

  constructor(network) {
    this.network = network;
    /** By position on the route last timed, the way home included: the drive there, and the soonest start and end of service. */
    this.soonest = newTimes(network.jobs.length + 1);
    this.#unkept = newTimes(network.jobs.length + 1);
  }

  /** Fills in `totals`. A van that may leave later does, by as much of its waiting as puts no stop at risk. */
  time(vehicle, route, totals) {
    const { drive, opens, startOf, vehicles, goal } = this.network;
    const { from, until, legFactor, rest } = vehicles[vehicle];
    // A van waits at the depot rather than at its first door.
    const inTime = route.length > 0 ? opens[route[0]] - scaled(drive(startOf(vehicle), route[0]), legFactor) : from;
    const departs = Math.max(from, inTime);
    this.#drive(vehicle, route, departs, totals, this.soonest);
    let delay = goal.waitWeight > 0 ? Math.min(totals.wait, totals.latest - departs) : 0;
    if (!rest) {
      totals.departs += delay;
      totals.wait -= delay;
      return;
    }
    const later = this.#later;
    for (let tries = 0; delay > 0 && tries < LATER_TRIES; tries++, delay = Math.floor(delay / 2)) {
      this.#drive(vehicle, route, departs + delay, later, this.#unkept);
      if (later.late > totals.late || later.ends > Math.max(totals.ends, until)) continue;
      Object.assign(totals, later);
      return;
    }
  }

  #drive(vehicle, route, departs, totals, { legs, begins, leaves }) {
    const { drive, opens, aims, closes, service, startOf, endOf, vehicles, goal } = this.network;
    const { legFactor, serviceFactor, rest } = vehicles[vehicle];
    const leavesLater = goal.waitWeight > 0;
    let at = startOf(vehicle);
    let clock = departs;
    let restFrom = 0;
    let restUntil = -Infinity;
    let driven = 0;
    let busy = 0;
    let rested = 0;
    let late = 0;
    let tight = 0;
    let slack = Infinity;
    for (let i = 0; i <= route.length; i++) {
      const isHome = i === route.length;
      const node = isHome ? endOf(vehicle) : route[i];
      const leg = scaled(drive(at, node), legFactor);
      const stay = scaled(service[node], serviceFactor);
      let begin = clock + leg;
      if (begin < opens[node]) begin = opens[node];
      const isOwed = rested === 0 && clock < restUntil && !isHome;
      if (isOwed && (clock >= restFrom || begin + stay + rest.seconds > restUntil)) {
        rested = rest.seconds;
        begin = Math.max(Math.max(clock, restFrom) + rested + leg, begin);
      }
      if (i === 0 && rest && begin < rest.until) {
        restFrom = Math.max(rest.from, begin + WORK_BEFORE_BREAK_MS / SECOND);
        restUntil = rest.until + restFrom - rest.from;
      }
      driven += leg;
      busy += leg;
      if (!isHome) {
        if (begin > aims[node]) {
          late += Math.max(0, begin - closes[node]);
          tight += Math.min(begin, closes[node]) - aims[node];
        }
        if (leavesLater) slack = Math.min(slack, Math.max(aims[node], begin) - (departs + busy + rested));
      }
      busy += stay;
      clock = begin + stay;
      legs[i] = leg;
      begins[i] = begin;
      leaves[i] = clock;
      at = node;
    }
    totals.drive = driven;
    totals.late = late;
    totals.tight = tight;
    totals.wait = clock - departs - busy - rested;
    totals.busy = busy;
    totals.rest = rested;
    totals.departs = departs;
    totals.latest = departs + slack;
    totals.ends = clock;
  }
}
