// Runs a past round through the live code again, for tests and benchmarks. Each forecast knows the planned order, the stops
// already left and any stop that the driver has named, and nothing else of what was driven.
import { straightLineLeg } from '@route-manager/core/geo';
import { NOTHING_SAID } from '@route-manager/core/said';
import { standingOf } from '@route-manager/core/standing';
import { UNTOUCHED } from '@route-manager/core/stop-state';
import { DAY, toIso } from '@route-manager/core/time';
import { legsAhead, timeStanding } from '@route-manager/core/timeline';
import { paceAfter } from '../../timelines/live-pace.js';
import { departureFor } from '../../timelines/rounds.js';
import { learn, NOTHING_LEARNED } from '../learn.js';
import { periodOf, forecastOf } from '../forecasts.js';

function routeAfter({ driverId, start, stops, plan = [...stops.keys()], announces }, served) {
  const [departAt, shiftEndAt] = [toIso(start.at), toIso(start.at + DAY)];
  const stopAt = (index, seq) => {
    const { id, lat, lng, serviceMin, arrivedAt, leftAt } = stops[index];
    const order = { lat, lng, serviceMin, windowStart: departAt, windowEnd: shiftEndAt };
    if (index >= served) return { ...UNTOUCHED, id, seq, order };
    // Stamps can share a minute, and the added milliseconds keep the order in which the stops were made.
    const [checkInAt, outcomeAt] = [toIso(arrivedAt + index), toIso(leftAt + index)];
    return { ...UNTOUCHED, id, seq, order, status: 'Completed', checkInAt, outcomeAt, checkOutAt: outcomeAt };
  };
  const said = { ...NOTHING_SAID, heading: announces ? { stopId: stops[served].id } : null };
  const hours = { shiftStartAt: departAt, departAt, startedAt: served > 0 ? departAt : null, shiftEndAt };
  return { driverId, depot: start, ...hours, said, stops: plan.map(stopAt) };
}

/**
 * `{ timeline, model, roadSecs }` at the round's start and at each departure but the last, on straight-line times. A round
 * may have a `plan`, the indexes of its stops in planned order, and `announces` if its driver names each next stop.
 */
export const replay = (model, round) =>
  round.stops.map((_, served) => {
    const now = departureFor(round, served).at;
    const standing = standingOf(routeAfter(round, served), { now });
    const roadSecs = legsAhead(standing).map(([from, to]) => straightLineLeg(from, to).seconds);
    const pace = paceAfter(model, { ...round, stops: round.stops.slice(0, served) });
    return { timeline: timeStanding(standing, { roadSecs, model, pace }), model, roadSecs };
  });

/** Yields `{ forecasts, learned }` for each of `days`, which are lists of rounds: each round's replay, and that night's lesson. */
export function* replayDays(days) {
  let learned = NOTHING_LEARNED;
  for (const [day, rounds] of days.entries()) {
    const forecasts = rounds.map((round) => replay(learned.model, round));
    const isKept = ({ timeline }, i, all) => i === 0 || periodOf(timeline) !== periodOf(all[i - 1].timeline);
    const fresh = rounds.map((round, i) => ({ ...round, forecasts: forecasts[i].filter(isKept).map(forecastOf) }));
    learned = learn(learned, [...days.slice(0, day).flat(), ...fresh], rounds.at(-1).offsetMin);
    yield { forecasts, learned };
  }
}
