// Fits the multipliers of core's learned-effects.js to past visits: one effect at a time, a Newton step on each of its
// groups, round and round. A group with few visits stays near its prior of no effect, and a visit far from the rest,
// such as a leg with lunch in it, counts no more than one that is moderately slow.
import { FIRST_FIXED_SEC } from '@route-manager/core/learned-effects';

// The effects that may be largest, such as the org's own pace, settle first, or the others would take up their part.
const BROAD_PRIOR = 2;
const BROAD_PASSES = 6;
const PASSES = 8;

// Errors are relative to the expected time plus this, so that a service of no time at all can be fitted.
const SLACK_SEC = 10;
// Huber's threshold, as a multiple of the median error.
const OUTLIER = 2;
// Where times are tidy, a visit that is this many times slower still held a break. It fades out, or its door and its hour
// would each learn a part of that. Where they are not, real rounds show that such a visit does tell of its door.
const FAR_OUT = 3;
const TIDY_CAP = 0.6;
const LEAST_ERROR = 0.05;

// These bound a model's size, whatever the fleet's.
const SMALLEST_EFFECT = 0.005;
const MOST_GROUPS = 4000;

function groupSamples([name, { scales, prior, key }], samples) {
  const groups = new Map();
  const groupOf = Int32Array.from(samples, ({ visit }) => {
    const found = key(visit);
    if (found === null) return -1;
    if (!groups.has(found)) groups.set(found, groups.size);
    return groups.get(found);
  });
  return { name, scales, prior, keys: [...groups.keys()], groupOf, values: new Float64Array(groups.size) };
}

/** The error beyond which a visit is down-weighted, and the variance of one visit's evidence. */
function noiseOf({ taken, fixed, pace, weights }) {
  const errors = taken.map((seconds, i) => Math.abs(seconds - fixed[i] - pace[i]) / (fixed[i] + pace[i] + SLACK_SEC));
  const cap = OUTLIER * Math.max(LEAST_ERROR, errors.toSorted()[errors.length >> 1]);
  let squares = 0;
  let total = 0;
  errors.forEach((error, i) => {
    squares += weights[i] * Math.min(error, cap) ** 2;
    total += weights[i] * Math.min(1, cap / error);
  });
  return { cap, variance: Math.max(LEAST_ERROR ** 2, squares / total) };
}

function improve(effect, { taken, fixed, pace, weights }, { cap, variance }) {
  const { groupOf, values } = effect;
  const parts = { fixed: [fixed], pace: [pace], both: [fixed, pace] }[effect.scales];
  const farOut = cap < TIDY_CAP ? FAR_OUT * cap : Infinity;
  const pull = new Float64Array(values.length);
  const evidence = new Float64Array(values.length);
  for (let i = 0; i < taken.length; i++) {
    if (groupOf[i] < 0) continue;
    const expected = fixed[i] + pace[i];
    const share = (parts.length === 2 ? expected : parts[0][i]) / (expected + SLACK_SEC);
    const error = (taken[i] - expected) / (expected + SLACK_SEC);
    const weight = weights[i] * Math.min(1, cap / Math.abs(error)) * (error > farOut ? (farOut / error) ** 2 : 1);
    pull[groupOf[i]] += weight * share * error;
    evidence[groupOf[i]] += weight * share * share;
  }
  const shrink = variance / effect.prior ** 2;
  const multipliers = values.map((value, group) => {
    const step = Math.max(-1, Math.min(1, (pull[group] - shrink * value) / (evidence[group] + shrink)));
    values[group] += step;
    return Math.exp(step);
  });
  for (const part of parts)
    for (let i = 0; i < part.length; i++) if (groupOf[i] >= 0) part[i] *= multipliers[groupOf[i]];
  effect.evidence = evidence;
}

/** An effect's multipliers by key: those that change the most visits by the most. */
function tableOf({ keys, values, evidence }) {
  const worth = (group) => Math.abs(values[group]) * evidence[group];
  const kept = [...values.keys()].filter((group) => Math.abs(values[group]) >= SMALLEST_EFFECT);
  kept.sort((a, b) => worth(b) - worth(a));
  return Object.fromEntries(kept.slice(0, MOST_GROUPS).map((group) => [keys[group], Number(values[group].toFixed(3))]));
}

/** `samples` is `[{ visit, givenSec, takenSec, weight }]`. Gives what `applyEffects` reads, or null for no samples. */
export function fitEffects(effects, samples) {
  if (samples.length === 0) return null;
  const state = {
    taken: Float64Array.from(samples, (sample) => sample.takenSec),
    weights: Float64Array.from(samples, (sample) => sample.weight),
    fixed: new Float64Array(samples.length).fill(FIRST_FIXED_SEC),
    pace: Float64Array.from(samples, (sample) => sample.givenSec),
  };
  const grouped = Object.entries(effects).map((entry) => groupSamples(entry, samples));
  const broad = grouped.filter(({ prior }) => prior >= BROAD_PRIOR);
  for (let pass = 0; pass < BROAD_PASSES + PASSES; pass++) {
    const noise = noiseOf(state);
    for (const effect of pass < BROAD_PASSES ? broad : grouped) improve(effect, state, noise);
  }
  return Object.fromEntries(grouped.map((effect) => [effect.name, tableOf(effect)]));
}
