// Lets two routes that pass close to each other exchange all that follows (2-opt*). Taking out a few stops at a time
// hardly ever gets there, since every step on the way is dearer.
import { pick } from './random.js';
import { LEFT_OUT } from './solution.js';

const NEAR = 10;

/** Has the job's vehicle go on to a neighbour on another route, if the windows of one nearly allow it. */
export function swapTails(solution, job, random) {
  const { routes, vehicleOf, next, previous, leaves, safeArrival, network } = solution;
  const one = vehicleOf[job];
  const isCandidate = (other) =>
    vehicleOf[other] !== LEFT_OUT &&
    vehicleOf[other] !== one &&
    leaves[job] <= safeArrival[next[other]] &&
    leaves[previous[other]] <= safeArrival[next[job]];
  const candidates = network.neighbours[job].subarray(1, 1 + NEAR).filter(isCandidate);
  if (one === LEFT_OUT || candidates.length === 0) return;

  const other = pick(random, candidates);
  const two = vehicleOf[other];
  const [cutOne, cutTwo] = [routes[one].indexOf(job) + 1, routes[two].indexOf(other)];
  const first = routes[one].slice(0, cutOne).concat(routes[two].slice(cutTwo));
  const second = routes[two].slice(0, cutTwo).concat(routes[one].slice(cutOne));
  const mayTake = (vehicle, route) => route.every((stop) => network.mayCarry(vehicle, stop));
  if (!mayTake(one, first) || !mayTake(two, second)) return;
  solution.setRoute(one, first);
  solution.setRoute(two, second);
}
