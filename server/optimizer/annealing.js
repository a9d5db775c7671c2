// Improves a solution by taking stops out and inserting them again, round after round. A worse result is accepted now
// and then, often at first and hardly ever at the end, which lets the search leave a plan that no single round betters.
import { inSomeOrder } from './insertion.js';
import { below, pick } from './random.js';
import { removeStrings } from './string-removal.js';

// Temperatures are in legs: multiples of the first plan's mean drive between two stops.
const HOT = 5;
const COLD = 0.025;
const IDLE_VEHICLE_CHANCE = 0.02;
const LEFT_OUT_CHANCE = 0.2;
const ROUNDS_PER_LOOK = 32;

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

function rebuildAround(centre, solution, insertion, random) {
  const freed = inSomeOrder(solution.network, removeStrings(solution, centre, random), random);
  if (random() < IDLE_VEHICLE_CHANCE) insertion.onIdleVehicle(freed.shift());
  for (const job of freed) insertion.nearby(job);
}

/** `spent(rounds)` is the share of the budget that is gone. */
export function startAnnealing(solution, { insertion, random, spent }) {
  const leg = meanLeg(solution);
  let best = snapshot(solution);
  let rounds = 0;
  let share = spent(0);

  function runTo(until) {
    let current = snapshot(solution);
    solution.keep();
    for (; share < until; rounds += ROUNDS_PER_LOOK, share = spent(rounds)) {
      const temperature = leg * HOT * (COLD / HOT) ** share;
      const leftOut = current.missing > 0 ? solution.leftOut() : [];
      for (let round = 0; round < ROUNDS_PER_LOOK; round++) {
        const helpLeftOut = leftOut.length > 0 && random() < LEFT_OUT_CHANCE;
        const centre = helpLeftOut ? pick(random, leftOut) : below(random, solution.network.jobs.length);
        rebuildAround(centre, solution, insertion, random);
        const result = { missing: solution.missing, cost: solution.cost };
        if (isBetter(result, current, -temperature * Math.log(1 - random()))) {
          solution.keep();
          current = result;
          if (isBetter(current, best)) best = snapshot(solution);
        } else {
          solution.undo();
        }
      }
    }
  }

  return {
    /** Goes on from `solution` until this share of the budget is gone. */
    runTo,
    bestRoutes: () => best.routes,
    /** For when costs have changed, and plans found earlier can't be compared with those to come. */
    forgetBest: () => (best = snapshot(solution)),
  };
}
