// Breaks, and hold-ups as long as one. The fit sets them aside, since no one leg is likely to hold one, but a stop on the
// far side of lunch is later for it. This gives back the time that they add to the average stop in each hour of the day.
import { expectedLegSec, expectedServiceSec } from '@route-manager/core/learned';

const SHORTEST_BREAK_SEC = 10 * 60;
// A gap of hours is a split shift or a forgotten tap, and counts only as this much.
const LONGEST_BREAK_SEC = 30 * 60;
// Each hour starts with this many stops that had no break.
const UNBROKEN_STOPS = 50;

const breakIn = (takenSec, expectedSec) =>
  takenSec - 2 * expectedSec > SHORTEST_BREAK_SEC ? Math.min(LONGEST_BREAK_SEC, takenSec - expectedSec) : 0;

/** Seconds for each hour from 0 to 23. `legs` and `services` are the samples that `model` was fitted to. */
export function fitBreaks(model, legs, services) {
  const seconds = Array(24).fill(0);
  const stops = Array(24).fill(UNBROKEN_STOPS);
  for (const { visit, weight, givenSec, takenSec } of legs.filter((leg) => !leg.visit.first)) {
    stops[visit.hour] += weight;
    seconds[visit.hour] += weight * breakIn(takenSec, expectedLegSec(model, visit, givenSec));
  }
  for (const { visit, weight, takenSec } of services) {
    seconds[visit.hour] += weight * breakIn(takenSec, expectedServiceSec(model, visit));
  }
  return seconds.map((total, hour) => Math.round(total / stops[hour]));
}
