// One night's learning for one org, as a pure function. The new rounds first test the model that was in force while they
// were driven, which gives the range and the org's score. Then the model is fitted again with them.
import { NO_HISTORY } from '@route-manager/core/learned';
import { LEG_EFFECTS, SERVICE_EFFECTS } from '@route-manager/core/learned-effects';
import { DAY } from '@route-manager/core/time';
import { ACCURACY_DAYS, addToScore, noScore, outcomesOf } from './accuracy.js';
import { fitBreaks } from './breaks.js';
import { fitEffects } from './fit.js';
import { addMisses, fadeMisses, noMisses, spreadOf } from './misses.js';
import { timingsOf } from '../timelines/rounds.js';

/** Older rounds have faded too far to matter. */
export const HISTORY_DAYS = 84;
const HALF_LIFE_DAYS = 21;
// The model that missed has since improved, so misses fade sooner.
const MISSES_HALF_LIFE_DAYS = 10;

// A trial run of a few stops teaches nothing, and should leave the plain formula in place.
const FEWEST_LEGS = 10;

export const NOTHING_LEARNED = { model: NO_HISTORY, misses: null, scores: {}, through: null };

const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** Ages count from the newest round, so that a holiday fades nothing. */
function fitModel(rounds, offsetMin) {
  const legs = [];
  const services = [];
  for (const round of rounds) {
    const age = daysBetween(round.date, rounds.at(-1).date);
    const weight = 0.5 ** (age / HALF_LIFE_DAYS);
    for (const { visit, roadSec, legSec, serviceSec } of timingsOf(round, Math.floor(age / 7))) {
      if (legSec !== null) legs.push({ visit, weight, givenSec: roadSec, takenSec: legSec });
      if (serviceSec !== null) services.push({ visit, weight, givenSec: visit.serviceMin * 60, takenSec: serviceSec });
    }
  }
  if (legs.length < FEWEST_LEGS) return NO_HISTORY;
  const effects = { legs: fitEffects(LEG_EFFECTS, legs), services: fitEffects(SERVICE_EFFECTS, services) };
  return { ...effects, breaks: fitBreaks(effects, legs, services), spread: null, offsetMin };
}

/** No model was in force before an org's first one, so a stand-in fitted without the last rounds is tested on those. */
function addFirstMisses(misses, rounds, offsetMin) {
  const cut = Math.max(Math.ceil(rounds.length / 2), rounds.length - 200);
  const standIn = fitModel(rounds.slice(0, cut), offsetMin);
  if (standIn.legs) for (const round of rounds.slice(cut)) addMisses(misses, standIn, outcomesOf(standIn, round));
}

/**
 * `before` is this function's last result, or NOTHING_LEARNED. `rounds` is the org's history by date, and those with
 * `isNew` have not been through here yet. `offsetMin` is the org's UTC offset on the day that the model is for.
 */
export function learn(before, rounds, offsetMin) {
  const through = rounds.at(-1).date;
  const isWithin = (days, date) => daysBetween(date, through) < days;
  const recent = rounds.filter((round) => isWithin(HISTORY_DAYS, round.date));
  const scores = structuredClone(before.scores);
  const elapsed = Math.max(0, Math.min(HISTORY_DAYS, daysBetween(before.through ?? through, through)));
  const misses = fadeMisses(before.misses ?? noMisses(), 0.5 ** (elapsed / MISSES_HALF_LIFE_DAYS));

  for (const round of recent.filter(({ isNew, date }) => isNew && isWithin(ACCURACY_DAYS, date))) {
    const outcomes = outcomesOf(before.model, round);
    addToScore((scores[round.date] ??= noScore()), round, outcomes);
    if (before.model.legs) addMisses(misses, before.model, outcomes);
  }
  if (!before.model.legs) addFirstMisses(misses, recent, offsetMin);

  const model = fitModel(recent, offsetMin);
  return {
    model: model.legs ? { ...model, spread: spreadOf(misses) } : model,
    misses,
    scores: Object.fromEntries(Object.entries(scores).filter(([date]) => isWithin(ACCURACY_DAYS, date))),
    through,
  };
}
