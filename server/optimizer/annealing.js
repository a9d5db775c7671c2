// Improves a solution by taking stops out and inserting them again, round after round. A worse result is accepted now
// and then, often at first and hardly ever at the end, which lets the search leave a plan that no single round betters.
// A plan's broad shape sets early and partly by luck. So where there are rounds to spare, several rival plans share them,
// and the worse ones are dropped as the search cools.
import { inSomeOrder } from './insertion.js';
import { below, pick } from './random.js';
import { removeStrings } from './string-removal.js';
import { swapTails } from './tail-swap.js';

// Temperatures are in legs: multiples of the first plan's mean drive between two stops. Each goal has its own `hot`.
const COLD = 0.03;
const TAIL_SWAP_CHANCE = 0.2;
const IDLE_VEHICLE_CHANCE = 0.04;
const LEFT_OUT_CHANCE = 0.2;
const ROUNDS_PER_LOOK = 32;

/** The share of the budget by which one rival is left. */
const RIVALS_UNTIL = 0.85;

export const snapshot = ({ routes, missing, cost }) => ({ routes: [...routes], missing, cost });

/** Placing more comes first, then costing less. `margin` is how much dearer still counts as better. */
export function isBetter({ missing, cost }, than, margin = 0) {
  if (cost === Infinity) return false;
  return missing === than.missing ? cost < than.cost + margin : missing < than.missing;
}

function meanLeg({ routes, onward }) {
  const placed = routes.flat();
  return placed.reduce((sum, job) => sum + onward[job], 1) / Math.max(1, placed.length);
}

/** Says whether the result is better than `before`, and gives up as soon as it can't be. */
function rebuildAround(centre, solution, { insertion, random }, before, margin) {
  const { worth, goal } = solution.network;
  if (random() < TAIL_SWAP_CHANCE) swapTails(solution, centre, random);
  const freed = inSomeOrder(solution.network, removeStrings(solution, centre, random), random);
  if (random() < IDLE_VEHICLE_CHANCE) insertion.onIdleVehicle(freed.shift());
  let toPlace = freed.reduce((sum, job) => sum + worth[job], 0);
  for (const job of freed) {
    // One more stop makes a route cheaper only by filling a wait.
    const atBest = { missing: solution.missing - toPlace, cost: solution.cost - goal.waitWeight * solution.wait };
    if (!isBetter(atBest, before, margin)) return false;
    insertion.nearby(job);
    toPlace -= worth[job];
  }
  return isBetter(solution, before, margin);
}

/** Gives one rival, `{ current, best }`, its next few rounds. */
function anneal(rival, temperature, solution, search) {
  const { random } = search;
  solution.restore(rival.current.routes);
  const leftOut = solution.missing > 0 ? solution.leftOut() : [];
  for (let round = 0; round < ROUNDS_PER_LOOK; round++) {
    const helpLeftOut = leftOut.length > 0 && random() < LEFT_OUT_CHANCE;
    const centre = helpLeftOut ? pick(random, leftOut) : below(random, solution.network.jobs.length);
    if (rebuildAround(centre, solution, search, rival.current, -temperature * Math.log(1 - random()))) {
      rival.current = snapshot(solution);
      if (isBetter(rival.current, rival.best)) rival.best = rival.current;
    } else {
      solution.restore(rival.current.routes);
    }
  }
}

/** `search.spent(rounds)` is the share of the budget that is gone. */
export function startAnnealing(solution, search) {
  const leg = meanLeg(solution);
  const { hot } = solution.network.goal;
  let best = snapshot(solution);
  let plans = [best];
  let rounds = 0;
  let share = search.spent(0);

  /** A plan needs about jobs² rounds. The first stage has one rival, and shows how many rounds there will be in all. */
  function rivalCount() {
    const affordable = rounds / (share * solution.network.jobs.length ** 2);
    return affordable > 1 ? Math.max(1, Math.round(affordable ** (1 - share / RIVALS_UNTIL))) : 1;
  }

  function runTo(until) {
    const starts = Array.from({ length: rivalCount() }, (_, i) => plans[i % plans.length]);
    const rivals = starts.map((plan) => ({ current: plan, best: plan }));
    for (let look = 0; share < until; look++, rounds += ROUNDS_PER_LOOK, share = search.spent(rounds)) {
      anneal(rivals[look % rivals.length], leg * hot * (COLD / hot) ** share, solution, search);
    }
    rivals.sort((a, b) => a.best.missing - b.best.missing || a.best.cost - b.best.cost);
    if (isBetter(rivals[0].best, best)) best = rivals[0].best;
    plans = rivals.map(({ current }) => current);
    solution.restore(plans[0].routes);
  }

  /** For when costs have changed, and earlier plans can't be compared with those to come. `mend(routes)` gives a plan. */
  function revise(mend) {
    plans = plans.with(0, snapshot(solution)).map(({ routes }) => mend(routes));
    [best] = plans;
    solution.restore(best.routes);
  }

  /** `runTo` goes on until that share of the budget is gone, and leaves the leading rival in `solution`. */
  return { runTo, revise, bestRoutes: () => best.routes };
}
