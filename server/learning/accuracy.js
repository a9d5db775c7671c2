// An org's score: how the promises and forecasts that customers were given compared with what happened.
import { MINUTE } from '@route-manager/core/time';
import { wasTimedAtTheDoor } from '../timelines/rounds.js';
import { sum } from '../util/collections.js';

export const ACCURACY_DAYS = 28;

export const noScore = () => ({ routes: 0, promises: 0, kept: 0, forecasts: 0, errorMs: 0, inRange: 0 });

/** `outcomes` are those of the round's forecasts. */
export function addToScore(score, round, outcomes) {
  if (outcomes.length === 0) return;
  const promised = round.stops.filter((stop, index) => stop.promise && wasTimedAtTheDoor(round, index));
  const isKept = ({ promise, arrivedAt }) =>
    Date.parse(promise.start) <= arrivedAt && arrivedAt <= Date.parse(promise.end);
  score.routes += 1;
  score.promises += promised.length;
  score.kept += promised.filter(isKept).length;
  score.forecasts += outcomes.length;
  score.errorMs += sum(outcomes, ({ etaAt, arrivedAt }) => Math.abs(arrivedAt - etaAt));
  score.inRange += outcomes.filter(({ from, to, arrivedAt }) => from <= arrivedAt && arrivedAt <= to).length;
}

/** Several days' scores as counts and averages. */
export function summarize(scores) {
  const totalOf = (name) => sum(scores, (score) => score[name]);
  const forecasts = totalOf('forecasts');
  const mean = (name, unit, digits) => (forecasts ? Number((totalOf(name) / unit / forecasts).toFixed(digits)) : null);
  return {
    routes: totalOf('routes'),
    promises: totalOf('promises'),
    promisesKept: totalOf('kept'),
    forecasts,
    errorMin: mean('errorMs', MINUTE, 1),
    coverage: mean('inRange', 1, 3),
  };
}
