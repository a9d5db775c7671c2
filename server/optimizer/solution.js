// The routes that the search is working on. Beside each route's jobs it keeps, for every node, when the vehicle leaves
// it and how late it could arrive there, which lets an insertion be priced without walking the route.
import { LATE_WEIGHT } from './network.js';

export const LEFT_OUT = -1;

export class Solution {
  /** The routes changed since `keep`, as they were then. */
  #before = new Map();

  constructor(network) {
    const { nodeCount, jobs, vehicles } = network;
    this.network = network;
    /** Each vehicle's jobs in order. A list is replaced and never edited, so holding one is enough to go back to it. */
    this.routes = vehicles.map(() => []);
    this.costs = new Float64Array(vehicles.length);
    this.room = new Float64Array(vehicles.length);
    this.vehicleOf = new Int32Array(nodeCount).fill(LEFT_OUT);
    this.next = new Int32Array(nodeCount);
    this.previous = new Int32Array(nodeCount);
    this.onward = new Int32Array(nodeCount);
    this.leaves = new Float64Array(nodeCount);
    /** The latest arrival that makes no stop from here on late, or later than it is. */
    this.safeArrival = new Float64Array(nodeCount);
    /** The latest arrival that still ends the route within the shift. */
    this.lastArrival = new Float64Array(nodeCount);
    /** The worth of the jobs left out. Less of it beats any saving in cost. */
    this.missing = jobs.reduce((sum, _, job) => sum + network.worth[job], 0);
    vehicles.forEach((_, vehicle) => this.#lay(vehicle, []));
  }

  /** Drive time plus weighted lateness, or Infinity when a route breaks a hard constraint. */
  get cost() {
    let sum = 0;
    for (let vehicle = 0; vehicle < this.costs.length; vehicle++) sum += this.costs[vehicle];
    return sum;
  }

  leftOut() {
    return this.network.jobs.map((_, job) => job).filter((job) => this.vehicleOf[job] === LEFT_OUT);
  }

  setRoute(vehicle, route) {
    if (!this.#before.has(vehicle)) this.#before.set(vehicle, this.routes[vehicle]);
    this.#lay(vehicle, route);
  }

  setRoutes(routes) {
    routes.forEach((route, vehicle) => this.setRoute(vehicle, route));
  }

  keep() {
    this.#before.clear();
  }

  undo() {
    for (const [vehicle, route] of this.#before) this.#lay(vehicle, route);
    this.#before.clear();
  }

  #lay(vehicle, route) {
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
    this.routes[vehicle] = route;
    this.#timeForwards(vehicle, route);
    this.#timeBackwards(vehicle);
  }

  #timeForwards(vehicle, route) {
    const { load, vehicles, drive, opens, closes, service, startOf, endOf } = this.network;
    const { next, previous, onward, leaves } = this;
    const end = endOf(vehicle);
    let at = startOf(vehicle);
    let room = vehicles[vehicle].capacity;
    let cost = 0;
    this.vehicleOf[at] = vehicle;
    leaves[at] = opens[at];
    for (let i = 0; i <= route.length; i++) {
      const node = i < route.length ? route[i] : end;
      const leg = drive(at, node);
      const begins = Math.max(leaves[at] + leg, opens[node]);
      next[at] = node;
      previous[node] = at;
      onward[at] = leg;
      leaves[node] = begins + service[node];
      cost += leg;
      if (node !== end) {
        cost += LATE_WEIGHT * Math.max(0, begins - closes[node]);
        room -= load[node];
      }
      at = node;
    }
    const broken = route.length > 0 && (room < 0 || leaves[end] > closes[end]);
    this.costs[vehicle] = broken ? Infinity : cost;
    this.room[vehicle] = room;
  }

  #timeBackwards(vehicle) {
    const { closes, service, startOf, endOf } = this.network;
    const { previous, onward, leaves, safeArrival, lastArrival } = this;
    const start = startOf(vehicle);
    const end = endOf(vehicle);
    safeArrival[end] = lastArrival[end] = closes[end];
    for (let after = end, job = previous[end]; job !== start; after = job, job = previous[job]) {
      const needs = service[job] + onward[job];
      const noLater = Math.max(closes[job], leaves[job] - service[job]);
      safeArrival[job] = Math.min(noLater, safeArrival[after] - needs);
      lastArrival[job] = lastArrival[after] - needs;
    }
  }
}
