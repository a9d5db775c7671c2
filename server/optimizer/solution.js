// The routes that the search is working on. Beside each route's jobs it keeps, for every node, when the vehicle leaves
// it and how late it could arrive there, which lets an insertion be priced without walking the route.
import { costOf } from './cost.js';
import { newTotals, Timing } from './timing.js';

export const LEFT_OUT = -1;

export class Solution {
  /** The sum of the finite `costs`, which are whole numbers so that it never drifts, and how many are not finite. */
  #sum = 0;
  #broken = 0;
  #timing;
  #trial = newTotals();

  constructor(network) {
    const { nodeCount, jobs, vehicles } = network;
    this.network = network;
    this.#timing = new Timing(network);
    /** Each vehicle's jobs in order. A list is replaced and never edited, so holding one is enough to go back to it. */
    this.routes = vehicles.map(() => []);
    this.inUse = 0;
    /** The waiting on all routes. */
    this.wait = 0;
    this.costs = new Float64Array(vehicles.length);
    this.totals = vehicles.map(newTotals);
    /** The work that each van would have if all had the same. */
    this.share = Infinity;
    this.room = new Float64Array(vehicles.length);
    this.vehicleOf = new Int32Array(nodeCount).fill(LEFT_OUT);
    this.next = new Int32Array(nodeCount);
    this.previous = new Int32Array(nodeCount);
    this.onward = new Int32Array(nodeCount);
    this.begins = new Float64Array(nodeCount);
    this.leaves = new Float64Array(nodeCount);
    /** The driving and service that is left on arriving. */
    this.busyFrom = new Float64Array(nodeCount);
    /** The latest arrival that makes no stop from here on late, or later than it is. */
    this.safeArrival = new Float64Array(nodeCount);
    /** The latest arrival that still ends the route within the shift. */
    this.lastArrival = new Float64Array(nodeCount);
    /** The worth of the jobs left out. Less of it beats any saving in cost. */
    this.missing = jobs.reduce((sum, _, job) => sum + network.worth[job], 0);
    vehicles.forEach((_, vehicle) => this.setRoute(vehicle, []));
  }

  /** The routes' costs together, or Infinity when a route breaks a hard constraint. */
  get cost() {
    return this.#broken > 0 ? Infinity : this.#sum;
  }

  leftOut() {
    return this.network.jobs.map((_, job) => job).filter((job) => this.vehicleOf[job] === LEFT_OUT);
  }

  /** As `setRoute`, but quicker, for a route that only has one more job, which was left out. */
  add(job, vehicle, route) {
    this.vehicleOf[job] = vehicle;
    this.missing -= this.network.worth[job];
    this.#time(vehicle, route);
  }

  setRoutes(routes) {
    routes.forEach((route, vehicle) => this.setRoute(vehicle, route));
  }

  /** What the vehicle's route would cost if it were this one. Its load is not looked at. */
  price(vehicle, route, totals = this.#trial) {
    const { goal, vehicles } = this.network;
    this.#timing.time(vehicle, route, totals);
    return route.length > 0 && totals.ends > vehicles[vehicle].until ? Infinity : costOf(goal, totals, this.share);
  }

  /** As `setRoutes`, but quicker, for when no cost has been revised since the routes were last laid. */
  restore(routes) {
    for (let vehicle = 0; vehicle < routes.length; vehicle++) {
      if (routes[vehicle] !== this.routes[vehicle]) this.setRoute(vehicle, routes[vehicle]);
    }
  }

  setRoute(vehicle, route) {
    const { worth } = this.network;
    const { vehicleOf } = this;
    let { missing } = this;
    for (const job of this.routes[vehicle]) {
      // Another route may have taken the job already.
      if (vehicleOf[job] !== vehicle) continue;
      vehicleOf[job] = LEFT_OUT;
      missing += worth[job];
    }
    for (const job of route) {
      if (vehicleOf[job] === LEFT_OUT) missing -= worth[job];
      vehicleOf[job] = vehicle;
    }
    this.missing = missing;
    this.#time(vehicle, route);
  }

  #time(vehicle, route) {
    this.#tally(vehicle, -1);
    this.routes[vehicle] = route;
    const cost = this.price(vehicle, route, this.totals[vehicle]);
    this.#link(vehicle, route);
    this.costs[vehicle] = route.length > 0 && this.room[vehicle] < 0 ? Infinity : Math.round(cost);
    this.#tally(vehicle, 1);
  }

  /** Adds a route to the plan's totals, or with a `sign` of -1 takes it off. */
  #tally(vehicle, sign) {
    if (this.routes[vehicle].length > 0) this.inUse += sign;
    this.wait += sign * this.totals[vehicle].wait;
    if (this.costs[vehicle] === Infinity) this.#broken += sign;
    else this.#sum += sign * this.costs[vehicle];
  }

  /** Goes back along the route that has just been timed, and notes at each node what lies ahead of it. */
  #link(vehicle, route) {
    const { load, closes, vehicles, startOf, endOf } = this.network;
    const { next, previous, onward, begins, leaves, busyFrom, safeArrival, lastArrival } = this;
    const { legs, begins: beginsAt, leaves: leavesAt } = this.#timing.soonest;
    const start = startOf(vehicle);
    let after = endOf(vehicle);
    let room = vehicles[vehicle].capacity;
    safeArrival[after] = lastArrival[after] = closes[after];
    for (let i = route.length - 1; i >= 0; i--) {
      const job = route[i];
      const needs = leavesAt[i] - beginsAt[i] + legs[i + 1];
      next[job] = after;
      previous[after] = job;
      onward[job] = legs[i + 1];
      begins[job] = beginsAt[i];
      leaves[job] = leavesAt[i];
      busyFrom[job] = busyFrom[after] + needs;
      const noLater = closes[job] > beginsAt[i] ? closes[job] : beginsAt[i];
      const inTime = safeArrival[after] - needs;
      safeArrival[job] = noLater < inTime ? noLater : inTime;
      lastArrival[job] = lastArrival[after] - needs;
      room -= load[job];
      after = job;
    }
    next[start] = after;
    previous[after] = start;
    onward[start] = legs[0];
    leaves[start] = vehicles[vehicle].from;
    this.vehicleOf[start] = vehicle;
    this.room[vehicle] = room;
  }
}
