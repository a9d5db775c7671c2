// Runs `learn` in a worker thread, on rows whose JSON has not been parsed yet.
import { groupBy } from '../util/collections.js';
import { learn } from './learn.js';

export default function learnFromRows({ before, rounds, forecasts, offsetMin }) {
  const byRoute = groupBy(forecasts, ({ routeId }) => routeId);
  const parsed = rounds.map(({ routeId, round }) => ({
    ...JSON.parse(round),
    forecasts: byRoute.get(routeId)?.map(({ forecast }) => JSON.parse(forecast)),
  }));
  return learn(before, parsed, offsetMin);
}
