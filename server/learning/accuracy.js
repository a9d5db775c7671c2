// An org's score: how the forecasts that customers were given compared with what happened. A score is a list of totals,
// one for each band of stops ahead.
import { MINUTE } from '@route-manager/core/time';
import { sum } from '../util/collections.js';

export const ACCURACY_DAYS = 28;

const BANDS = [
  { stopsAhead: '1', most: 1 },
  { stopsAhead: '2-5', most: 5 },
  { stopsAhead: '6-15', most: 15 },
  { stopsAhead: '16+', most: Infinity },
];

const noTotals = () => ({ forecasts: 0, errorMs: 0, formulaErrorMs: 0, inRange: 0, rangeMs: 0 });

export const noScore = () => ({ routes: 0, bands: BANDS.map(noTotals) });

export function addToScore(score, outcomes) {
  if (outcomes.length === 0) return;
  score.routes += 1;
  outcomes.forEach(({ stopsAhead, etaAt, formulaAt, from, to, arrivedAt }) => {
    const totals = score.bands[BANDS.findIndex(({ most }) => stopsAhead <= most)];
    totals.forecasts += 1;
    totals.errorMs += Math.abs(arrivedAt - etaAt);
    totals.formulaErrorMs += Math.abs(arrivedAt - formulaAt);
    totals.inRange += Number(from <= arrivedAt && arrivedAt <= to);
    totals.rangeMs += to - from;
  });
}

function averagesOf(allTotals) {
  const totalOf = (name) => sum(allTotals, (totals) => totals[name]);
  const forecasts = totalOf('forecasts');
  const mean = (name, unit, digits) => (forecasts ? Number((totalOf(name) / unit / forecasts).toFixed(digits)) : null);
  return {
    forecasts,
    errorMin: mean('errorMs', MINUTE, 1),
    formulaErrorMin: mean('formulaErrorMs', MINUTE, 1),
    coverage: mean('inRange', 1, 3),
    rangeMin: mean('rangeMs', MINUTE, 1),
  };
}

/** Several days' scores as averages, overall and by band. */
export const summarize = (scores) => ({
  routes: sum(scores, (score) => score.routes),
  ...averagesOf(scores.flatMap((score) => score.bands)),
  bands: BANDS.map(({ stopsAhead }, i) => ({ stopsAhead, ...averagesOf(scores.map((score) => score.bands[i])) })),
});
