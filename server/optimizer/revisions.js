// The things that change what routes cost while the search is under way. After any of them the routes are laid again.
import { findKinds, NO_ROAD } from './network.js';

// The share is set a little low, so that all vans are beyond it and each has a reason to pass work to a less busy one.
const SHARE = 0.9;
const GUESS_PENALTY_SEC = 240;

/** Under a goal of even workloads, sets each van's share from the work that there now is. Says whether it did. */
export function shareOutWork(solution) {
  const { goal, jobs, vehicles, mayCarry } = solution.network;
  const { totals } = solution;
  if (goal.evenWeight === 0) return false;
  const onDuty = [...vehicles.keys()].filter((vehicle) => jobs.some((_, job) => mayCarry(vehicle, job)));
  const work = onDuty.reduce((sum, vehicle) => sum + totals[vehicle].busy + totals[vehicle].rest, 0);
  solution.share = Math.max(1, (SHARE * work) / Math.max(1, onDuty.length));
  return true;
}

/** Takes in `[cell, seconds]` pairs with the true times of guessed legs. Says whether there were any. */
export function correctLegs({ seconds, guessed }, { legs }) {
  for (const [cell, time] of legs) {
    seconds[cell] = time < 0 ? NO_ROAD : time;
    guessed[cell] = 0;
  }
  return legs.length > 0;
}

/** Takes in each vehicle's `{ legFactor, serviceFactor }`, where it has one. Says whether there were any. */
export function correctFactors(network, { factors }) {
  factors.forEach((factor, vehicle) => Object.assign(network.vehicles[vehicle], factor));
  if (factors.length > 0) network.kinds = findKinds(network);
  return factors.length > 0;
}

/** Where a route really `ends` after its shift, takes as much off the time that it has here. Says whether any did. */
export function correctShifts({ network, routes, totals }, { ends }, given) {
  const over = [...routes.keys()].filter(
    (vehicle) => routes[vehicle].length > 0 && ends[vehicle] > given[vehicle].until,
  );
  for (const vehicle of over) {
    const until = totals[vehicle].ends - Math.ceil(ends[vehicle] - given[vehicle].until);
    network.vehicles[vehicle].until = network.closes[network.endOf(vehicle)] = until;
  }
  return over.length > 0;
}

/** While this is on, a guessed leg looks so much longer that it is used only where nothing else will do. */
export function penalizeGuesses({ seconds, guessed }, isOn) {
  const shift = isOn ? GUESS_PENALTY_SEC : -GUESS_PENALTY_SEC;
  for (let cell = 0; cell < seconds.length; cell++) if (guessed[cell]) seconds[cell] += shift;
}
