// Greedy insertion: each job in turn goes to the place where it adds least.
import { LATE_WEIGHT } from './network.js';
import { pick } from './random.js';
import { LEFT_OUT } from './solution.js';

const NEAR = 50;
// Overlooking a place now and then keeps the search from rebuilding the routes that it just took apart.
const BLINK = 0.01;

export class Insertion {
  #cost = Infinity;
  #after = 0;
  #late = false;
  #blink = 0;

  constructor(solution, random) {
    this.solution = solution;
    this.network = solution.network;
    this.random = random;
  }

  /** Tries every place on every route. A job that fits nowhere stays out. */
  anywhere(job) {
    this.#cost = Infinity;
    this.#blink = 0;
    this.#tryAllRoutes(job);
    this.#takeBest(job);
  }

  /** Tries the places beside the job's neighbours, and the rest only when none of those is on time. */
  nearby(job) {
    const { neighbours, opens, closes, service } = this.network;
    const { vehicleOf, previous, next, leaves, safeArrival } = this.solution;
    const near = neighbours[job];
    const doneBy = opens[job] + service[job];
    const due = closes[job];
    this.#cost = Infinity;
    this.#blink = BLINK;
    for (let i = 1, count = Math.min(NEAR, near.length); i < count; i++) {
      const other = near[i];
      if (vehicleOf[other] === LEFT_OUT || !this.#hasRoom(vehicleOf[other], job)) continue;
      // The windows alone rule most places out, which spares a look at the matrix.
      if (leaves[other] <= due && doneBy <= safeArrival[next[other]]) this.#tryAfter(other, job);
      if (doneBy <= safeArrival[other] && leaves[previous[other]] <= due) this.#tryAfter(previous[other], job);
    }
    if (this.#cost === Infinity || this.#late) this.#tryAllRoutes(job);
    this.#takeBest(job);
  }

  /** Starts a new route with the job. That seldom pays for one job alone, so greed would never find it. */
  onIdleVehicle(job) {
    const idle = [];
    this.solution.routes.forEach((route, vehicle) => {
      if (route.length === 0 && this.#hasRoom(vehicle, job)) idle.push(vehicle);
    });
    this.#cost = Infinity;
    if (idle.length > 0) this.#tryAfter(this.network.startOf(pick(this.random, idle)), job);
    if (this.#cost === Infinity) this.nearby(job);
    else this.#takeBest(job);
  }

  #hasRoom(vehicle, job) {
    return this.network.load[job] <= this.solution.room[vehicle] && this.network.mayCarry(vehicle, job);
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
        // From here on, the job's own lateness costs more than the best place so far.
        if (LATE_WEIGHT * (leaves[node] - closes[job]) >= this.#cost) break;
        this.#tryAfter(node, job);
      }
    }
  }

  #tryAfter(node, job) {
    const { drive, opens, closes, service } = this.network;
    const { next, onward, leaves, safeArrival, lastArrival } = this.solution;
    const following = next[node];
    const there = drive(node, job);
    const back = drive(job, following);
    const detour = there + back - onward[node];
    if (detour >= this.#cost) return;

    const begins = Math.max(leaves[node] + there, opens[job]);
    const arrives = begins + service[job] + back;
    if (arrives > lastArrival[following]) return;
    let late = Math.max(0, begins - closes[job]);
    const overSafe = Math.max(0, arrives - safeArrival[following]);
    if (detour + LATE_WEIGHT * (late + overSafe) >= this.#cost) return;
    if (overSafe > 0) late += this.#addedLateness(following, arrives);

    const cost = detour + LATE_WEIGHT * late;
    if (cost >= this.#cost || this.random() < this.#blink) return;
    this.#cost = cost;
    this.#after = node;
    this.#late = late > 0;
  }

  /** How much later the stops from `node` on become, all told, when the vehicle reaches it at `arrives`. */
  #addedLateness(node, arrives) {
    const { opens, closes, service } = this.network;
    const { next, onward, leaves, safeArrival } = this.solution;
    let added = 0;
    for (let at = node, clock = arrives; clock > safeArrival[at]; at = next[at]) {
      const begins = Math.max(clock, opens[at]);
      added += Math.max(0, begins - Math.max(closes[at], leaves[at] - service[at]));
      clock = begins + service[at] + onward[at];
    }
    return added;
  }

  #takeBest(job) {
    if (this.#cost === Infinity) return;
    const vehicle = this.solution.vehicleOf[this.#after];
    const route = this.solution.routes[vehicle];
    // A vehicle's start is in no list, and its -1 puts the job first.
    this.solution.setRoute(vehicle, route.toSpliced(route.indexOf(this.#after) + 1, 0, job));
  }
}
