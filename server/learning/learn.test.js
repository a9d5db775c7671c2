import { arrivalSpread, learnedTimes, NO_HISTORY } from '@route-manager/core/learned';
import { HOUR, MINUTE } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { summarize } from './accuracy.js';
import { learn, NOTHING_LEARNED } from './learn.js';
import { replay } from './replay.js';
import { learnNightly, madeUpRound, randomNumbers } from './testing/made-up-rounds.js';

const random = randomNumbers(1);
const daysOf = (count, drivers) =>
  Array.from({ length: count }, (_, day) => drivers.map((habits) => madeUpRound(random, day, habits)));
const modelOf = (days) => learnNightly(days).at(-1).model;

/** The times for a stop that is 300 s away by the router, in the middle of a round. */
function timesAhead(model, options) {
  const stop = { lat: 43.715, lng: 7.415, roadSec: 300, serviceMin: 5 };
  const lastCall = { lat: 43.7, lng: 7.41 };
  const ten = Array(10).fill(stop);
  const standing = { driverId: 'ada', lastCall, visited: ten, calls: ten, breakAllowanceMs: 0, ...options };
  const timesOf = learnedTimes(model, standing, { roadSecs: standing.calls.map((call) => call.roadSec), ...options });
  return timesOf(0, options?.at ?? Date.parse('2027-03-25T10:00Z'));
}

const near = (value, share = 0.12) => expect.toSatisfy((found) => Math.abs(found / value - 1) < share, `near ${value}`);

test("with no history, or only a few stops of it, times are exactly the router's and the planner's", () => {
  expect(timesAhead(NO_HISTORY, { pace: 2 })).toEqual({ legSec: 300, serviceSec: 300 });
  expect(modelOf(daysOf(1, [{ count: 6 }]))).toEqual(NO_HISTORY);
});

test("each driver's times are learned, and a new driver gets times between them", () => {
  const model = modelOf(daysOf(6, [{}, { driverId: 'bo', pace: 0.8, serviceSec: 20 }]));
  expect(timesAhead(model)).toEqual({ legSec: near(510), serviceSec: near(120) });
  expect(timesAhead(model, { driverId: 'bo' })).toEqual({ legSec: near(300), serviceSec: near(20) });
  expect(timesAhead(model, { driverId: 'cy' }).legSec).toEqual(near(400, 0.15));
});

test('a driver who checks in and completes in one go has the service counted once, before the check-in', () => {
  const model = modelOf(daysOf(6, [{}, { driverId: 'bo', parkSec: 300, serviceSec: 0 }]));
  const { legSec, serviceSec } = timesAhead(model, { driverId: 'bo' });
  expect(legSec).toEqual(near(750));
  expect(serviceSec).toBeLessThan(5);
  expect(timesAhead(model)).toEqual({ legSec: near(510), serviceSec: near(120) });
});

test('lunch lengthens no ordinary leg, but a stop on the far side of it is expected later', () => {
  const habits = { count: 30, extraSec: (index) => (index === 17 ? 1800 : 0) };
  const model = modelOf(daysOf(12, [habits, habits]));
  expect(timesAhead(model).legSec).toEqual(near(510));
  const round = madeUpRound(random, 12, habits);
  const [{ arrivals }] = replay(model, round);
  expect(Math.abs(arrivals.at(-1).etaAt - round.stops.at(-1).arrivedAt)).toBeLessThan(15 * MINUTE);
});

test('loading at the depot counts in the first leg until the van is under way', () => {
  const model = modelOf(daysOf(12, [{ extraSec: (index) => (index === 0 ? 900 : 0) }]));
  const first = { visited: [], at: Date.parse('2027-03-25T09:00Z') };
  expect(timesAhead(model, first).legSec).toEqual(near(1410, 0.2));
  expect(timesAhead(model, { ...first, enRoute: true }).legSec).toEqual(near(510, 0.2));
});

test('a change of habit outweighs an older and longer history', () => {
  const days = Array.from({ length: 40 }, (_, day) => [madeUpRound(random, day, { pace: day < 30 ? 1 : 2 })]);
  expect(timesAhead(learn(NOTHING_LEARNED, days.flat(), 0).model).legSec).toEqual(near(660, 0.15));
});

test("a slow day moves that day's later ETAs", () => {
  const model = modelOf(daysOf(4, [{}]));
  const lastLegOn = (pace) => {
    const round = madeUpRound(randomNumbers(2), 4, { pace });
    return [...replay(model, round)].at(-1).arrivals[0].legSec;
  };
  expect(lastLegOn(3)).toBeGreaterThan(1.2 * lastLegOn(1.5));
});

test('the range starts wide, then holds about 80% of arrivals at each distance and narrows as the van nears', () => {
  const { model, scores } = learnNightly(daysOf(16, Array(6).fill({}))).at(-1);
  const { bands, errorMin, formulaErrorMin } = summarize(Object.values(scores).slice(4));
  expect(bands.map((band) => band.coverage)).toEqual(Array(4).fill(near(0.8)));
  expect(bands.map((band) => band.rangeMin)).toEqual(bands.map((band) => band.rangeMin).sort((a, b) => a - b));
  expect(errorMin).toBeLessThan(formulaErrorMin);
  const anHourOff = { workSec: 3600, stopsAhead: 6 };
  expect(arrivalSpread(NO_HISTORY, anHourOff).lateSec).toBeGreaterThan(5 * arrivalSpread(model, anHourOff).lateSec);
});

test('changing the future changes no earlier prediction', () => {
  const days = daysOf(6, [{}, { driverId: 'bo' }]);
  const moment = days[3][0].stops[8].leftAt;
  const delay = (ms) => (ms > moment ? ms + (ms - moment) / 10 + HOUR : ms);
  const delayed = (stop) => ({ ...stop, arrivedAt: delay(stop.arrivedAt), leftAt: delay(stop.leftAt) });
  const otherFuture = days.map((rounds) => rounds.map((round) => ({ ...round, stops: round.stops.map(delayed) })));

  const [predictions, others] = [days, otherFuture].map((history) => {
    const models = [NO_HISTORY, ...learnNightly(history).map((learned) => learned.model)];
    return history.flatMap((rounds, day) => rounds.flatMap((round) => [...replay(models[day], round)]));
  });
  const earlier = (all) => all.filter(({ at }) => at <= moment);
  expect(earlier(predictions).length).toBeGreaterThan(130);
  expect(earlier(others)).toEqual(earlier(predictions));
  expect(others.at(-20).arrivals).not.toEqual(predictions.at(-20).arrivals);
});
