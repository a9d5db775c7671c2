// Takes a few short strings of neighbouring stops out of their routes, after Christiaens and Vanden Berghe's "Slack
// Induction by String Removals". The gaps lie close together, so inserting the stops again can rearrange them.
import { below } from './random.js';
import { LEFT_OUT } from './solution.js';

const MEAN_REMOVED = 10;
const LONGEST_STRING = 10;
const SPLIT_CHANCE = 0.5;
const LONGER_STAY_CHANCE = 0.7;

/** Cuts `length` stops around `job` from its route. Half of the time, a run in the string's middle stays. */
function cutString(solution, job, length, random, freed) {
  const vehicle = solution.vehicleOf[job];
  const route = solution.routes[vehicle];
  let staying = 0;
  if (length > 1 && length < route.length && random() < SPLIT_CHANCE) {
    do staying++;
    while (length + staying < route.length && random() < LONGER_STAY_CHANCE);
  }
  const span = length + staying;
  const index = route.indexOf(job);
  const earliest = Math.max(0, index - span + 1);
  const from = earliest + below(random, Math.min(index, route.length - span) - earliest + 1);
  const stayFrom = from + 1 + below(random, length - 1);

  const rest = [];
  for (let i = 0; i < route.length; i++) {
    const cut = i >= from && i < from + span && (i < stayFrom || i >= stayFrom + staying);
    (cut ? freed : rest).push(route[i]);
  }
  solution.setRoute(vehicle, rest);
}

/** Returns the jobs to insert: those taken out around `centre`, and a few nearby that were already left out. */
export function removeStrings(solution, centre, random) {
  const { routes, inUse, vehicleOf, network } = solution;
  const longest = Math.min(LONGEST_STRING, network.jobs.length / Math.max(1, inUse));
  const strings = 1 + below(random, (4 * MEAN_REMOVED) / (1 + longest) - 1);
  const cutVehicles = [];
  const freed = [];
  let waiting = 0;
  for (const job of network.neighbours[centre]) {
    const vehicle = vehicleOf[job];
    if (vehicle === LEFT_OUT) {
      if (waiting < MEAN_REMOVED && !freed.includes(job)) {
        freed.push(job);
        waiting++;
      }
    } else if (cutVehicles.length === strings) {
      break;
    } else if (!cutVehicles.includes(vehicle)) {
      cutString(solution, job, 1 + below(random, Math.min(routes[vehicle].length, longest)), random, freed);
      cutVehicles.push(vehicle);
    }
  }
  return freed;
}
