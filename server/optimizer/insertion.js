// Greedy insertion: each job in turn goes to the position where it adds least. What a position adds is worked out from
// the times stored at its two ends. With a break or margins that is only an estimate, and the least that it could add.
// Where the estimate turns out wrong, each position that still looks the best is timed in full.
import { costOf, LATE_WEIGHT } from './cost.js';
import { pick } from './random.js';
import { LEFT_OUT } from './solution.js';
import { scaled, newTotals } from './timing.js';

const NEAR = 30;
// Overlooking a position now and then keeps the search from rebuilding the routes that it just took apart.
const BLINK = 0.01;
// A position whose estimate was out by no more than this many seconds of driving is kept.
const CLOSE_ENOUGH = 30;

// The order in which jobs are inserted changes from round to round, and the more important always go first.
const byChance = (_network, _job, random) => random();
const heaviestFirst = ({ jobs }, job, random) => random() - jobs[job].load;
const farthestFirst = ({ drive, startOf }, job) => -drive(startOf(0), job);
const nearestFirst = ({ drive, startOf }, job) => drive(startOf(0), job);
const narrowestFirst = ({ opens, closes }, job, random) => random() + closes[job] - opens[job];
const soonestFirst = ({ closes }, job, random) => random() + closes[job];

const MIX = [byChance, byChance, byChance, heaviestFirst, heaviestFirst, farthestFirst, farthestFirst].concat([
  nearestFirst,
  narrowestFirst,
  narrowestFirst,
  soonestFirst,
]);

function sortBy(rank, network, jobs, random) {
  return jobs
    .map((job) => ({ job, rank: rank(network, job, random) }))
    .sort((a, b) => network.worth[b.job] - network.worth[a.job] || a.rank - b.rank)
    .map(({ job }) => job);
}

export const inFirstOrder = (network, jobs, random) => sortBy(narrowestFirst, network, jobs, random);
export const inSomeOrder = (network, jobs, random) => sortBy(pick(random, MIX), network, jobs, random);

export class Insertion {
  #cost = Infinity;
  #after = 0;
  #timesInFull = false;
  #blink = 0;
  #totals = newTotals();
  #isByDriveAlone;
  #isExact;
  #quickestLeg = 1;
  #quickestStay = 1;

  constructor(solution, random) {
    this.solution = solution;
    this.network = solution.network;
    this.random = random;
    const { goal, jobs, vehicles } = solution.network;
    this.#isByDriveAlone = goal.waitWeight === 0;
    this.noteFactors();
    this.#isExact = !jobs.some(({ margin }) => margin) && !vehicles.some(({ rest }) => rest);
  }

  /** To be called again when the vehicles' factors have changed. */
  noteFactors() {
    const quickest = (factor) => Math.min(...this.network.vehicles.map((vehicle) => vehicle[factor]));
    [this.#quickestLeg, this.#quickestStay] = [quickest('legFactor'), quickest('serviceFactor')];
  }

  /** Tries every position on every route. A job that fits nowhere stays out. */
  anywhere(job) {
    this.#cost = Infinity;
    this.#blink = 0;
    this.#timesInFull = !this.#isExact;
    this.#tryAllRoutes(job);
    this.#takeBest(job);
  }

  nearby(job) {
    const { solution } = this;
    this.#cost = Infinity;
    this.#blink = BLINK;
    this.#timesInFull = false;
    this.#tryNearby(job);
    if (this.#isExact || this.#cost === Infinity) return this.#takeBest(job);

    const vehicle = solution.vehicleOf[this.#after];
    const [route, costBefore] = [solution.routes[vehicle], this.#costNow(vehicle)];
    this.#takeBest(job);
    const added = solution.costs[vehicle] - costBefore;
    if (added <= this.#cost + CLOSE_ENOUGH) return;
    solution.setRoute(vehicle, route);
    this.#cost = added;
    this.#timesInFull = true;
    this.#tryNearby(job);
    this.#takeBest(job);
  }

  /** Starts a new route with the job. That seldom pays for one job alone, so greed would never find it. */
  onIdleVehicle(job) {
    const idle = [];
    this.solution.routes.forEach((route, vehicle) => {
      if (route.length === 0 && this.#hasRoom(vehicle, job)) idle.push(vehicle);
    });
    this.#cost = Infinity;
    this.#timesInFull = !this.#isExact;
    if (idle.length > 0) this.#tryAfter(this.network.startOf(pick(this.random, idle)), job);
    if (this.#cost === Infinity) this.nearby(job);
    else this.#takeBest(job);
  }

  #hasRoom(vehicle, job) {
    return this.network.load[job] <= this.solution.room[vehicle] && this.network.mayCarry(vehicle, job);
  }

  /** Tries the positions beside the job's neighbours, and the rest only when none of those is on time and near. */
  #tryNearby(job) {
    const { neighbours, nearness, opens, closes, service, goal } = this.network;
    const { vehicleOf, previous, next, onward, leaves, safeArrival, wait } = this.solution;
    const near = neighbours[job];
    const apart = nearness[job];
    const mostSaved = goal.waitWeight * wait;
    const doneBy = opens[job] + service[job] * this.#quickestStay;
    const due = closes[job];
    for (let i = 1, count = Math.min(NEAR, near.length); i < count; i++) {
      const other = near[i];
      // A detour is at least twice the drive to its nearer end, less the leg that it replaces. That rules out short legs.
      const tooShort = 2 * apart[i] * this.#quickestLeg - this.#cost - mostSaved;
      if (onward[other] <= tooShort && onward[previous[other]] <= tooShort) continue;
      if (vehicleOf[other] === LEFT_OUT || !this.#hasRoom(vehicleOf[other], job)) continue;
      // The windows alone rule most positions out, which spares a look at the matrix.
      if (leaves[other] <= due && doneBy <= safeArrival[next[other]]) this.#tryAfter(other, job);
      if (doneBy <= safeArrival[other] && leaves[previous[other]] <= due) this.#tryAfter(previous[other], job);
    }
    if (this.#cost >= LATE_WEIGHT) this.#tryAllRoutes(job);
  }

  #tryAllRoutes(job) {
    const { kinds, startOf, endOf, closes } = this.network;
    const { routes, next, leaves } = this.solution;
    let idleKind = null;
    for (let vehicle = 0; vehicle < routes.length; vehicle++) {
      if (routes[vehicle].length === 0) {
        if (kinds[vehicle] === idleKind) continue;
        idleKind = kinds[vehicle];
      }
      if (!this.#hasRoom(vehicle, job)) continue;
      for (let node = startOf(vehicle), end = endOf(vehicle); node !== end; node = next[node]) {
        // From here on, the job's own lateness costs more than the best position so far.
        if (LATE_WEIGHT * (leaves[node] - closes[job]) >= this.#cost) break;
        this.#tryAfter(node, job);
      }
    }
  }

  /** Most positions are ruled out by their drives alone. The one from the job lies in a row that is at hand, so it goes first. */
  #tryAfter(node, job) {
    const { drive, goal } = this.network;
    const { vehicleOf, next, onward, totals } = this.solution;
    const back = drive(job, next[node]);
    const toBeat = this.#cost + onward[node] + goal.waitWeight * totals[vehicleOf[node]].wait;
    if (back * this.#quickestLeg >= toBeat) return;
    const there = drive(node, job);
    if ((there + back) * this.#quickestLeg < toBeat) this.#timeAfter(node, job, there, back);
  }

  #timeAfter(node, job, roadThere, roadBack) {
    const { opens, closes, service, vehicles } = this.network;
    const { vehicleOf, next, onward, leaves, safeArrival, lastArrival } = this.solution;
    const vehicle = vehicleOf[node];
    const { legFactor, serviceFactor } = vehicles[vehicle];
    const following = next[node];
    const there = scaled(roadThere, legFactor);
    const back = scaled(roadBack, legFactor);
    const detour = there + back - onward[node];
    const stay = scaled(service[job], serviceFactor);
    const begins = leaves[node] + there > opens[job] ? leaves[node] + there : opens[job];
    const arrives = begins + stay + back;
    if (arrives > lastArrival[following]) return;
    let late = begins > closes[job] ? begins - closes[job] : 0;
    const overSafe = arrives > safeArrival[following] ? arrives - safeArrival[following] : 0;
    // Where waiting counts, the job and its detour may fill some.
    const least = this.#isByDriveAlone ? detour : Math.min(0, detour) - stay;
    if (least + LATE_WEIGHT * (late + overSafe) >= this.#cost) return;
    if (overSafe > 0) late += this.#addedLateness(following, arrives);

    let cost = detour + LATE_WEIGHT * late;
    if (!this.#isByDriveAlone || !this.#isExact)
      cost = this.#leastAdded(node, job, { there, stay, back, begins, late });
    if (cost >= this.#cost || this.random() < this.#blink) return;
    if (this.#timesInFull) cost = this.solution.price(vehicle, this.#routeWith(job, node)) - this.#costNow(vehicle);
    if (cost >= this.#cost) return;
    this.#cost = cost;
    this.#after = node;
  }

  /** A route that has lost a stop may need a missing road for now, and has a finite cost here all the same. */
  #costNow(vehicle) {
    return costOf(this.network.goal, this.solution.totals[vehicle], this.solution.share);
  }

  #leastAdded(node, job, { there, stay, back, begins, late }) {
    const { goal, aims, closes } = this.network;
    const { vehicleOf, next, onward, busyFrom, safeArrival, totals, share } = this.solution;
    const vehicle = vehicleOf[node];
    const now = totals[vehicle];
    const following = next[node];
    const detour = there + back - onward[node];
    const then = this.#totals;
    then.drive = now.drive + detour;
    then.late = now.late + late;
    then.tight = now.tight + Math.max(0, Math.min(begins, closes[job]) - aims[job]);
    then.rest = now.rest;
    then.busy = now.busy + detour + stay;
    if (!this.#isByDriveAlone) {
      const arrives = begins + stay + back;
      const toFollowing = then.busy - busyFrom[following];
      const forJob = Math.max(aims[job], begins) - (toFollowing - back - stay);
      const forRest = Math.max(safeArrival[following], arrives) - toFollowing;
      const departs = Math.min(now.latest, forJob, forRest);
      const ends = Math.max(now.ends, arrives + busyFrom[following]);
      then.wait = Math.max(0, ends - departs - then.busy - now.rest);
    }
    return costOf(goal, then, share) - this.#costNow(vehicle);
  }

  /** How much later the stops from `node` on become, all told, when the vehicle reaches it at `arrives`. */
  #addedLateness(node, arrives) {
    const { opens, closes } = this.network;
    const { next, begins, busyFrom, safeArrival } = this.solution;
    let added = 0;
    for (let at = node, clock = arrives; clock > safeArrival[at]; at = next[at]) {
      const begin = Math.max(clock, opens[at]);
      added += Math.max(0, begin - Math.max(closes[at], begins[at]));
      clock = begin + busyFrom[at] - busyFrom[next[at]];
    }
    return added;
  }

  #routeWith(job, after) {
    const route = this.solution.routes[this.solution.vehicleOf[after]];
    // A vehicle's start is in no list, and its -1 puts the job first.
    return route.toSpliced(route.indexOf(after) + 1, 0, job);
  }

  #takeBest(job) {
    if (this.#cost === Infinity) return;
    this.solution.add(job, this.solution.vehicleOf[this.#after], this.#routeWith(job, this.#after));
  }
}
