// The order in which jobs are inserted. It changes from round to round, and the more important always go first.
import { pick } from './random.js';

const byChance = (_network, _job, random) => random();
const heaviestFirst = ({ jobs }, job, random) => random() - jobs[job].load;
const farthestFirst = ({ drive, startOf }, job) => -drive(startOf(0), job);
const nearestFirst = ({ drive, startOf }, job) => drive(startOf(0), job);
const narrowestFirst = ({ opens, closes }, job, random) => random() + closes[job] - opens[job];
const soonestFirst = ({ closes }, job, random) => random() + closes[job];

const MIX = [byChance, byChance, byChance, heaviestFirst, heaviestFirst, farthestFirst, farthestFirst].concat([
  nearestFirst,
  narrowestFirst,
  narrowestFirst,
  soonestFirst,
]);

function sortBy(rank, network, jobs, random) {
  return jobs
    .map((job) => ({ job, rank: rank(network, job, random) }))
    .sort((a, b) => network.worth[b.job] - network.worth[a.job] || a.rank - b.rank)
    .map(({ job }) => job);
}

export const inFirstOrder = (network, jobs, random) => sortBy(narrowestFirst, network, jobs, random);
export const inSomeOrder = (network, jobs, random) => sortBy(pick(random, MIX), network, jobs, random);
