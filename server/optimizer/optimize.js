// The optimizer: a pure function of a travel matrix. It minimizes drive time plus 1000 times lateness, within each
// vehicle's capacity and shift. All times are whole seconds, and loads are whole numbers.
//
//   travel    { size, seconds }  row-major and one-way; -1 where there is no road
//   vehicles  [{ start, end, from, until, capacity }]  start and end are places in the matrix
//   jobs      [{ place, opens, closes, service, load, priority?, allowed? }]
//             A higher priority (0 to 2) is placed first. `allowed` holds a boolean for each vehicle.
//   starts    plans to improve on, the one in use first; each is a list of jobs for every vehicle
import { anneal, isBetter, snapshot } from './annealing.js';
import { withFamiliarVehicles } from './familiar.js';
import { inFirstOrder } from './insertion-order.js';
import { Insertion } from './insertion.js';
import { buildNetwork } from './network.js';
import { seededRandom } from './random.js';
import { reasonFor } from './reasons.js';
import { Solution } from './solution.js';
import { twoOpt } from './two-opt.js';

// A small plan has nothing left to find long before the time limit.
const roundsFor = (jobCount) => 25 * jobCount ** 2;

// The share of the time limit that is left for the last 2-opt and the reply.
const RESERVE = 0.02;

/** Makes a whole plan of `routes`: drops what may no longer stay, inserts every other job, and runs 2-opt. */
function complete(solution, routes, { insertion, random, outOfTime }) {
  const { network } = solution;
  solution.setRoutes(routes.map((route, vehicle) => route.filter((job) => network.mayCarry(vehicle, job))));
  routes.forEach((_, vehicle) => {
    while (solution.costs[vehicle] === Infinity) solution.setRoute(vehicle, solution.routes[vehicle].slice(0, -1));
  });
  for (const job of inFirstOrder(network, solution.leftOut(), random)) insertion.anywhere(job);
  twoOpt(solution, outOfTime);
  return snapshot(solution);
}

/** Returns `{ routes, unassigned: [{ job, reason }] }`, where jobs are indexes and there is a route for each vehicle. */
export function optimize(problem, { timeLimitMs, seed = 1, onProgress }) {
  const began = performance.now();
  const timeSpent = () => (performance.now() - began) / timeLimitMs;
  const { jobs, vehicles, starts = [] } = problem;
  const solution = new Solution(buildNetwork(problem));
  const random = seededRandom(seed);
  const search = {
    random,
    insertion: new Insertion(solution, random),
    outOfTime: () => timeSpent() >= 1,
    spent(rounds) {
      // Time counts in whole hundredths, so that it has no say in a search that the rounds will end first.
      const share = Math.max(rounds / roundsFor(jobs.length), Math.floor((100 * timeSpent()) / (1 - RESERVE)) / 100);
      onProgress?.(Math.min(1, share));
      return share;
    },
  };

  if (jobs.length > 0 && vehicles.length > 0) {
    const firstPlans = [...starts, vehicles.map(() => [])].map((routes) => complete(solution, routes, search));
    solution.setRoutes(firstPlans.reduce((best, plan) => (isBetter(plan, best) ? plan : best)).routes);
    anneal(solution, search);
    complete(solution, solution.routes, search);
    solution.setRoutes(withFamiliarVehicles(solution.routes, starts[0] ?? [], solution.network.kinds));
  }
  return {
    routes: solution.routes,
    unassigned: solution.leftOut().map((job) => ({ job, reason: reasonFor(solution, job) })),
  };
}
