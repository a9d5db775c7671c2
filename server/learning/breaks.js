// Breaks, and hold-ups as long as one. The fit sets them aside, since no one leg is likely to hold one, but a stop on the
// far side of lunch is later for it. This gives back the time that they add to the average stop in each hour of the day.
import { expectedLegSec, expectedServiceSec, isBreakHour } from '@route-manager/core/learned';

const SHORTEST_BREAK_SEC = 10 * 60;
// A gap of hours is a split shift or a forgotten tap, and counts only as this much.
const LONGEST_BREAK_SEC = 30 * 60;
// Each hour starts with this many stops that had no break.
const UNBROKEN_STOPS = 50;

const breakIn = (takenSec, expectedSec) =>
  takenSec - 2 * expectedSec > SHORTEST_BREAK_SEC ? Math.min(LONGEST_BREAK_SEC, takenSec - expectedSec) : 0;

function breakSecOf(model, { visit, roadSec, legSec, serviceSec, restSec }) {
  const onTheWay = legSec === null || visit.first ? 0 : breakIn(legSec, expectedLegSec(model, visit, roadSec));
  return restSec + onTheWay + (serviceSec === null ? 0 : breakIn(serviceSec, expectedServiceSec(model, visit)));
}

/**
 * `breaks` has seconds for each hour from 0 to 23. `breaksAgain` is the share of those that a driver who has had a break
 * goes on to take: near 0 where it is one lunch, and near 1 where hold-ups come at random. `rounds` has the timings that
 * `model` was fitted to, a list for each round.
 */
export function fitBreaks(model, rounds) {
  const isDriven = ({ visit, legSec, restSec }) => (legSec !== null || restSec > 0) && !visit.first;
  const stopsByRound = rounds.map((timings) =>
    timings.map((timing) => ({
      hour: timing.visit.hour,
      stops: isDriven(timing) ? timing.weight : 0,
      seconds: timing.weight * breakSecOf(model, timing),
    })),
  );
  const hours = Array.from({ length: 24 }, () => ({ seconds: 0, stops: UNBROKEN_STOPS }));
  for (const { hour, stops, seconds } of stopsByRound.flat()) {
    hours[hour].seconds += seconds;
    hours[hour].stops += stops;
  }
  const breaks = hours.map(({ seconds, stops }) => Math.round(seconds / stops));

  let [takenSec, usualSec] = [0, 1];
  for (const round of stopsByRound) {
    const first = round.findIndex(({ hour, seconds }) => seconds > 0 && isBreakHour(breaks, hour));
    for (const { hour, stops, seconds } of first < 0 ? [] : round.slice(first + 1)) {
      takenSec += seconds;
      usualSec += stops * breaks[hour];
    }
  }
  return { breaks, breaksAgain: Math.min(1, takenSec / usualSec) };
}
