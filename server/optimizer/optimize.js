// The optimizer: a pure function of a travel matrix. It minimizes its goal's cost (cost.js), within each vehicle's
// capacity and shift. All times are whole seconds, and loads are whole numbers.
//
//   goal      'driving', 'hours' or 'even'
//   travel    { size, seconds, guessed? }  row-major and one-way; -1 where there is no road. `guessed` marks with 1 the
//             legs whose times are only guesses, and none of those is on a route that comes back
//   vehicles  [{ start, end, from, until, capacity }]  start and end are rows of the matrix. Optional:
//               rest                  { seconds, from, until }, the break that is owed
//               legFactor, serviceFactor  what its driver takes, as multiples of the times given
//   jobs      [{ row, opens, closes, service, load, margin?, priority?, allowed? }]
//             Service should start `margin` before `closes`. A higher priority is placed first. `allowed`
//             holds a boolean for each vehicle.
//   starts    plans to improve on, the one in use first; each is a list of jobs for every vehicle
import { isBetter, snapshot, startAnnealing } from './annealing.js';
import { withFamiliarVehicles } from './familiar.js';
import { inFirstOrder, Insertion } from './insertion.js';
import { buildNetwork, NO_ROAD } from './network.js';
import { seededRandom } from './random.js';
import { correctLegs, correctFactors, correctShifts, penalizeGuesses, shareOutWork } from './revisions.js';
import { Solution } from './solution.js';
import { twoOpt } from './two-opt.js';

// A small plan has nothing left to find long before the time limit.
const roundsFor = (jobCount) => 25 * jobCount ** 2;

// The share of the time limit that is left for the last 2-opt and the reply.
const RESERVE = 0.02;

// The shares of the budget at which the search takes stock. It asks for a review only once it has cooled, since a hot
// plan is full of legs that won't be kept, and only if it is long enough to be worth the wait.
const STAGES = [0.1, 0.25, 0.4, 0.55, 0.7, 0.85];
const COOL = 0.55;
const LONG_MS = 1000;
const LAST_STAGE = 0.96;
const LAST_REVIEWS = 20;

const NO_CORRECTIONS = { legs: [], factors: [], ends: [] };

/** Makes a whole plan of `routes`: drops what may no longer stay, inserts every other job, and runs 2-opt. */
function complete(solution, routes, { insertion, random, outOfTime }) {
  const { network } = solution;
  insertion.noteFactors();
  solution.setRoutes(routes.map((route, vehicle) => route.filter((job) => network.mayCarry(vehicle, job))));
  routes.forEach((_, vehicle) => {
    while (solution.costs[vehicle] === Infinity) solution.setRoute(vehicle, solution.routes[vehicle].slice(0, -1));
  });
  for (const job of inFirstOrder(network, solution.leftOut(), random)) insertion.anywhere(job);
  twoOpt(solution, outOfTime);
  return snapshot(solution);
}

const bestOf = (plans) => plans.reduce((best, plan) => (isBetter(plan, best) ? plan : best));

function improve(solution, { vehicles, starts = [] }, search) {
  const { network } = solution;
  const { review } = search;
  const mend = (routes) => complete(solution, routes, search);
  const startWithBestOf = (plans) => solution.setRoutes(bestOf(plans.map(mend)).routes);
  const isCorrected = (answer) => [correctLegs(network, answer), correctFactors(network, answer)].includes(true);
  function settle(isWrong) {
    // No 2-opt here: it would only go looking for more guesses to like.
    for (let i = 0; i < LAST_REVIEWS && isWrong(review(solution.routes)); i++) {
      complete(solution, solution.routes, { ...search, outOfTime: () => true });
    }
  }

  for (const routes of starts) isCorrected(review(routes));
  startWithBestOf([...starts, vehicles.map(() => [])]);
  if (shareOutWork(solution)) mend(solution.routes);
  const annealing = startAnnealing(solution, search);
  for (const stage of STAGES) {
    annealing.runTo(stage);
    const isReviewed = stage >= COOL && search.isLong && isCorrected(review(solution.routes));
    if (shareOutWork(solution) || isReviewed) annealing.revise(mend);
  }

  // The search ends on true times.
  if (network.guessed) {
    annealing.runTo(LAST_STAGE);
    solution.setRoutes(annealing.bestRoutes());
    settle((answer) => correctLegs(network, answer));
    penalizeGuesses(network, true);
    annealing.revise(mend);
  }
  annealing.runTo(1);
  startWithBestOf([...starts.slice(0, 1).filter((routes) => routes.flat().length > 0), annealing.bestRoutes()]);
  solution.setRoutes(withFamiliarVehicles(solution.routes, starts[0] ?? [], network.kinds));
  if (network.guessed) penalizeGuesses(network, false);
  settle((answer) => correctLegs(network, answer) || correctShifts(solution, answer, vehicles));
}

/** Why a job was left out. `capacity` means that no vehicle has room, and `shift` that none with room has time. */
function reasonFor(solution, job) {
  const { vehicles, jobs, drive, mayCarry, startOf, endOf } = solution.network;
  const allowed = [...vehicles.keys()].filter((vehicle) => mayCarry(vehicle, job));
  if (allowed.length === 0) return 'no_vehicle';
  const joined = allowed.filter((vehicle) => drive(startOf(vehicle), job) + drive(job, endOf(vehicle)) < NO_ROAD);
  if (joined.length === 0) return 'unreachable';
  const fitsAShift = joined.some((vehicle) => solution.price(vehicle, [job]) < Infinity);
  return fitsAShift && allowed.every((vehicle) => jobs[job].load > solution.room[vehicle]) ? 'capacity' : 'shift';
}

/**
 * Returns `{ routes, unassigned: [{ job, reason }] }`, where jobs are indexes and there is a route for each vehicle.
 * `review(routes)` is asked now and then how those routes really go, and gives `{ legs, factors, ends }`: see
 * revisions.js. The clock stops while it answers.
 */
export function optimize(problem, { timeLimitMs, seed = 1, onProgress, review = () => NO_CORRECTIONS }) {
  let began = performance.now();
  const timeSpent = () => (performance.now() - began) / timeLimitMs;
  const { jobs, vehicles } = problem;
  const solution = new Solution(buildNetwork(problem));
  const random = seededRandom(seed);
  const timedReview = (routes) => {
    const asked = performance.now();
    const corrections = review(routes);
    began += performance.now() - asked;
    return corrections;
  };
  const search = {
    random,
    insertion: new Insertion(solution, random),
    review: timedReview,
    isLong: timeLimitMs >= LONG_MS,
    outOfTime: () => timeSpent() >= 1,
    spent(rounds) {
      // Time counts in whole hundredths, so that it has no say in a search that the rounds will end first.
      const share = Math.max(rounds / roundsFor(jobs.length), Math.floor((100 * timeSpent()) / (1 - RESERVE)) / 100);
      onProgress?.(Math.min(1, share));
      return share;
    },
  };

  if (jobs.length > 0 && vehicles.length > 0) improve(solution, problem, search);
  return {
    routes: solution.routes,
    unassigned: solution.leftOut().map((job) => ({ job, reason: reasonFor(solution, job) })),
  };
}
