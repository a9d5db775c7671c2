// One night's learning for one org, as a pure function. The forecasts that were given on the new rounds are set against
// what happened, which gives the range and the org's score. Then the model is fitted again with those rounds.
import { NO_HISTORY } from '@route-manager/core/learned';
import { LEG_EFFECTS, SERVICE_EFFECTS } from '@route-manager/core/learned-effects';
import { DAY } from '@route-manager/core/time';
import { ACCURACY_DAYS, addToScore, noScore } from './accuracy.js';
import { fitBreaks } from './breaks.js';
import { fitEffects } from './fit.js';
import { addMisses, fadeMisses, NO_MISSES, spreadOf } from './misses.js';
import { slotReachOf, withTrial } from './slots.js';
import { outcomesOf } from './forecasts.js';
import { timingsOf } from '../timelines/rounds.js';

/** Older rounds have faded too far to matter. */
export const HISTORY_DAYS = 84;
const HALF_LIFE_DAYS = 21;
// The model that missed has since improved, so misses fade sooner.
const MISSES_HALF_LIFE_DAYS = 10;

// A trial run of a few stops teaches nothing, and should leave the plain formula in place.
const FEWEST_LEGS = 10;

export const NOTHING_LEARNED = { model: NO_HISTORY, misses: [], trials: [], scores: {}, through: null };

const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** Ages count from the newest round, so that a holiday fades nothing. */
function fitModel(rounds, offsetMin) {
  const timings = rounds.map((round) => {
    const age = daysBetween(round.date, rounds.at(-1).date);
    const weight = 0.5 ** (age / HALF_LIFE_DAYS);
    return timingsOf(round, Math.floor(age / 7)).map((timing) => Object.assign(timing, { weight }));
  });
  const legs = [];
  const services = [];
  for (const { visit, weight, roadSec, legSec, serviceSec } of timings.flat()) {
    if (legSec !== null) legs.push({ visit, weight, givenSec: roadSec, takenSec: legSec });
    // The stops of one visit are one piece of evidence between them.
    const service = {
      visit,
      weight: weight / visit.together,
      givenSec: visit.stop.serviceMin * 60,
      takenSec: serviceSec,
    };
    if (serviceSec !== null) services.push(service);
  }
  if (legs.length < FEWEST_LEGS) return NO_HISTORY;
  const effects = { legs: fitEffects(LEG_EFFECTS, legs), services: fitEffects(SERVICE_EFFECTS, services) };
  return { ...effects, ...fitBreaks(effects, timings), spread: null, offsetMin };
}

/**
 * `before` is this function's last result, or NOTHING_LEARNED. `rounds` is the org's history by date, and those with
 * `forecasts` have not been scored yet. `offsetMin` is the org's UTC offset on the day that the model is for.
 */
export function learn(before, rounds, offsetMin) {
  const through = rounds.at(-1).date;
  const isWithin = (days, date) => daysBetween(date, through) < days;
  const recent = rounds.filter((round) => isWithin(HISTORY_DAYS, round.date));
  const scores = structuredClone(before.scores);
  const elapsed = Math.max(0, Math.min(HISTORY_DAYS, daysBetween(before.through ?? through, through)));
  const kept = 0.5 ** (elapsed / MISSES_HALF_LIFE_DAYS);
  const misses = fadeMisses(before.misses.length > 0 ? before.misses : NO_MISSES, kept);
  let { trials } = before;

  for (const round of recent.filter(({ forecasts, date }) => forecasts && isWithin(ACCURACY_DAYS, date))) {
    const outcomes = outcomesOf(round);
    addToScore((scores[round.date] ??= noScore()), round, outcomes);
    addMisses(misses, outcomes);
    trials = withTrial(trials, outcomes);
  }

  const fitted = fitModel(recent, offsetMin);
  const model = { ...fitted, spread: spreadOf(misses) };
  return {
    model: model.legs ? { ...model, slotReach: slotReachOf(model, trials) } : fitted,
    misses,
    trials,
    scores: Object.fromEntries(Object.entries(scores).filter(([date]) => isWithin(ACCURACY_DAYS, date))),
    through,
  };
}
