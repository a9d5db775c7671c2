// Replayed forecasts, scored by how many stops ahead they were and beside the plain formula, for tests and benchmarks.
import { MINUTE } from '@route-manager/core/time';
import { timeStanding } from '@route-manager/core/timeline';
import { sum } from '../../util/collections.js';
import { forecastOf, outcomesOf } from '../forecasts.js';

const BANDS = { 1: [1, 1], '2-5': [2, 5], '6-15': [6, 15], '16+': [16, Infinity], all: [1, Infinity] };

function withFormula(replayed) {
  const { at, stops } = forecastOf(replayed);
  const byFormula = timeStanding(replayed.timeline, { roadSecs: replayed.roadSecs }).items.filter(({ stop }) => stop);
  return { at, stops: stops.map((stop, i) => ({ ...stop, formulaAt: byFormula[i].etaAt })) };
}

/** The outcomes of a round's `replay`. */
export const replayedOutcomes = (round, replayed) => outcomesOf({ ...round, forecasts: replayed.map(withFormula) });

function averagesOf(outcomes) {
  const mean = (valueOf, digits) => Number((sum(outcomes, valueOf) / outcomes.length).toFixed(digits));
  return {
    forecasts: outcomes.length,
    errorMin: mean(({ arrivedAt, etaAt }) => Math.abs(arrivedAt - etaAt) / MINUTE, 1),
    formulaErrorMin: mean(({ arrivedAt, formulaAt }) => Math.abs(arrivedAt - formulaAt) / MINUTE, 1),
    coverage: mean(({ arrivedAt, from, to }) => Number(from <= arrivedAt && arrivedAt <= to), 3),
    rangeMin: mean(({ from, to }) => (to - from) / MINUTE, 1),
  };
}

export const byBand = (outcomes) =>
  Object.fromEntries(
    Object.entries(BANDS).map(([name, [least, most]]) => [
      name,
      averagesOf(outcomes.filter(({ stopsAhead }) => least <= stopsAhead && stopsAhead <= most)),
    ]),
  );
