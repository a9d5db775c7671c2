// Drives one route on paper, in whole seconds. This is the optimizer's own copy of the arrival sum in core's
// arrivals.js, kept free of objects for speed, and a property test holds the two together.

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
    const { drive, opens, startOf, vehicles } = this.network;
    const { from, until, underWay, leavesLater, legFactor, rest } = vehicles[vehicle];
    // A van that has not left waits at the depot rather than at its first door.
    const isOff = underWay || route.length === 0;
    const departs = isOff
      ? from
      : Math.max(from, opens[route[0]] - scaled(drive(startOf(vehicle), route[0]), legFactor));
    this.#drive(vehicle, route, departs, totals, this.soonest);
    let delay = leavesLater ? Math.min(totals.wait, totals.latest - departs) : 0;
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
    const { drive, opens, aims, closes, service, startOf, endOf, vehicles } = this.network;
    const { legFactor, serviceFactor, worked, rest, leavesLater } = vehicles[vehicle];
    let at = startOf(vehicle);
    let clock = departs;
    let owed = rest !== null;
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
      if (owed && !isHome && clock < rest.until) {
        const rests = Math.max(clock, rest.from) + rest.seconds;
        const isDue = clock >= rest.from || begin + stay + rest.seconds > rest.until;
        if (isDue && (i > 0 || rests + leg <= begin)) {
          begin = Math.max(rests + leg, begin);
          rested = rest.seconds;
          owed = false;
        }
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
    totals.busy = worked + busy;
    totals.rest = rested;
    totals.departs = departs;
    totals.latest = departs + slack;
    totals.ends = clock;
  }
}
