// A problem laid out for the search. Every job is a node, and so are each vehicle's start and end, so that one set of
// flat arrays describes any two neighbours on a route.
import { GOALS } from './cost.js';

// Longer than any shift, so a route that needs a missing road never fits one.
export const NO_ROAD = 10_000_000;

const NEIGHBOURS = 100;
const WAIT_WEIGHT = 0.03;

/** Each job's nearest jobs, itself first. Two jobs are near when one can follow the other with little driving or waiting. */
function findNeighbours({ jobs, drive }) {
  const follow = (a, b) => {
    const gap = jobs[a].service + drive(a, b);
    const wait = Math.max(0, jobs[b].opens - jobs[a].closes - gap);
    const late = Math.max(0, jobs[a].opens + gap - jobs[b].closes);
    return Math.min(NO_ROAD, Math.round(drive(a, b) + WAIT_WEIGHT * wait + late));
  };
  // Distance and job share one number, which a typed array sorts many times faster than a comparator would.
  const keys = new Float64Array(jobs.length);
  return jobs.map((_, a) => {
    for (let b = 0; b < jobs.length; b++) {
      keys[b] = (a === b ? 0 : 1 + Math.min(follow(a, b), follow(b, a))) * jobs.length + b;
    }
    return Int32Array.from(keys.sort().subarray(0, NEIGHBOURS), (key) => key % jobs.length);
  });
}

/** For each job and neighbour, the drive between them the quicker way, or that between the job and a depot if it is less. */
function findNearness({ neighbours, drive, depots }) {
  const between = (a, b) => Math.min(drive(a, b), drive(b, a));
  return neighbours.map((near, job) => {
    const toDepot = Math.min(...depots.map((depot) => between(job, depot)));
    return near.map((other) => Math.min(toDepot, between(job, other)));
  });
}

/** Vehicles of one kind are interchangeable. A kind is named by its first vehicle. */
export function findKinds({ jobs, vehicles }) {
  const limits = [...new Set(jobs.map((job) => job.allowed))].filter(Boolean);
  const keys = vehicles.map((fields, vehicle) => JSON.stringify([fields, limits.map((allowed) => allowed[vehicle])]));
  return keys.map((key) => keys.indexOf(key));
}

/** Every vehicle has every field, in one order. */
function inFull({ start, end, from, until, capacity, ...given }) {
  const { legFactor = 1, serviceFactor = 1, rest = null } = given;
  return { start, end, from, until, capacity, legFactor, serviceFactor, rest };
}

export function buildNetwork({ travel, jobs, vehicles: given, goal = 'driving' }) {
  const vehicles = given.map(inFull);
  const { size } = travel;
  const seconds = new Int32Array(travel.seconds);
  for (let cell = seconds.indexOf(-1); cell >= 0; cell = seconds.indexOf(-1, cell)) seconds[cell] = NO_ROAD;
  const nodes = [
    ...jobs,
    ...vehicles.flatMap(({ start, end, from, until }) =>
      [start, end].map((row) => ({ row, opens: from, closes: until, service: 0 })),
    ),
  ];
  const row = Int32Array.from(nodes, (node) => node.row);
  const allowed = jobs.map((job) => job.allowed ?? null);
  const drive = (from, to) => seconds[row[from] * size + row[to]];
  const neighbours = findNeighbours({ jobs, drive });
  return {
    goal: GOALS[goal],
    jobs,
    vehicles,
    seconds,
    guessed: travel.guessed && new Uint8Array(travel.guessed),
    nodeCount: nodes.length,
    startOf: (vehicle) => jobs.length + 2 * vehicle,
    endOf: (vehicle) => jobs.length + 2 * vehicle + 1,
    drive,
    opens: Float64Array.from(nodes, (node) => node.opens),
    aims: Float64Array.from(nodes, (node) => node.closes - (node.margin ?? 0)),
    closes: Float64Array.from(nodes, (node) => node.closes),
    service: Float64Array.from(nodes, (node) => node.service),
    load: Float64Array.from(jobs, (job) => job.load),
    mayCarry: (vehicle, job) => allowed[job] === null || allowed[job][vehicle],
    // One job of a higher priority outweighs all those below it.
    worth: Float64Array.from(jobs, (job) => (jobs.length + 1) ** (job.priority ?? 0)),
    neighbours,
    nearness: findNearness({ neighbours, drive, depots: [...nodes.keys()].slice(jobs.length) }),
    kinds: findKinds({ jobs, vehicles }),
  };
}
