import { learnedTimes, NO_HISTORY } from '@route-manager/core/learned';
import { promiseFor } from '@route-manager/core/promise';
import { HOUR, MINUTE } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { summarize } from './accuracy.js';
import { learn, NOTHING_LEARNED } from './learn.js';
import { byBand, replayedOutcomes } from './testing/bands.js';
import { learnNightly, madeUpRound, randomNumbers } from './testing/made-up-rounds.js';
import { replay, replayDays } from './testing/replay.js';

const random = randomNumbers(1);
const daysOf = (count, drivers) =>
  Array.from({ length: count }, (_, day) => drivers.map((habits) => madeUpRound(random, day, habits)));
const modelOf = (days) => learnNightly(days).at(-1).model;

/** The times for a door that no round has been to, 300 s away by the router, in the middle of a round. */
function timesAhead(model, options) {
  const stop = { lat: 43.715, lng: 7.385, roadSec: 300, serviceMin: 5 };
  const lastCall = { lat: 43.7, lng: 7.41 };
  const ten = Array(10).fill(stop);
  const visited = ten.map(() => ({ order: lastCall }));
  const calls = ten.map((call, i) => ({ ...call, lat: call.lat + i / 100 }));
  const standing = { driverId: 'ada', lastCall, visited, calls, breakAllowanceMs: 0, ...options };
  const timesOf = learnedTimes(model, standing, { roadSecs: standing.calls.map((call) => call.roadSec), ...options });
  return timesOf(0, options?.at ?? Date.parse('2027-03-25T10:00Z'));
}

/** The items of each of a round's forecasts. */
const itemsOf = (model, round) => replay(model, round).map(({ timeline }) => timeline.items);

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

test('lunch lengthens no ordinary leg, makes the stops beyond it later, and is not expected twice', () => {
  const habits = { count: 30, extraSec: (index) => (index === 17 ? 1800 : 0) };
  const model = modelOf(daysOf(12, [habits, habits]));
  expect(timesAhead(model).legSec).toEqual(near(510));
  const round = madeUpRound(random, 12, habits);
  const missAtEnd = (items) => Math.abs(items.at(-1).etaAt - round.stops.at(-1).arrivedAt);
  expect(missAtEnd(itemsOf(model, round)[0])).toBeLessThan(15 * MINUTE);

  const workAfter = (lunchIndex) => {
    const early = madeUpRound(randomNumbers(3), 12, { count: 30, extraSec: (i) => (i === lunchIndex ? 2100 : 0) });
    const shift = Date.parse(`${early.date}T11:01Z`) - early.stops[14].leftAt;
    const moved = (stop) => ({ ...stop, arrivedAt: stop.arrivedAt + shift, leftAt: stop.leftAt + shift });
    const items = itemsOf(model, { ...early, stops: early.stops.map(moved) })[15];
    return items.at(-1).etaAt - items[0].etaAt;
  };
  expect(workAfter(null) - workAfter(14)).toBeGreaterThan(5 * MINUTE);
});

test('twelve flats that are handed over together are forecast as one visit', () => {
  const withFlats = (day) => {
    const round = madeUpRound(random, day, { count: 15, serviceSec: 300 });
    const first = round.stops[5];
    const flats = Array.from({ length: 11 }, () => ({ ...first, roadSec: 0, arrivedAt: first.leftAt }));
    return { ...round, count: 26, stops: round.stops.toSpliced(6, 0, ...flats).map((stop, id) => ({ ...stop, id })) };
  };
  const [items] = itemsOf(modelOf([0, 1, 2].map((day) => [withFlats(day)])), withFlats(3));
  expect((items[16].leaveAt - items[5].etaAt) / MINUTE).toEqual(near(5, 0.25));
  expect(items[16].stopsAway).toBe(5);
  expect(items[17].serviceSec).toEqual(near(300, 0.2));
});

test('the range and the slots hold for the planned order, where drivers do not keep to it', () => {
  const strayed = (round) => {
    const plan = [...round.stops.keys()].map((i) => [i, i + (random() < 0.2 ? 12 * random() - 6 : 0)]);
    return { ...round, plan: plan.sort((a, b) => a[1] - b[1]).map(([i]) => i) };
  };
  const days = daysOf(10, Array(5).fill({})).map((rounds) => rounds.map(strayed));
  const { model, scores } = learnNightly(days.slice(0, 7)).at(-1);
  expect(summarize(Object.values(scores).slice(3)).coverage).toEqual(near(0.8, 0.07));
  const kept = days
    .slice(7)
    .flat()
    .flatMap((round) =>
      itemsOf(model, round)[0].map((item) => {
        const { start, end } = promiseFor(item, round);
        return start <= round.stops[item.id].arrivedAt && round.stops[item.id].arrivedAt <= end;
      }),
    );
  expect(kept.filter(Boolean).length / kept.length).toEqual(near(0.92, 0.04));
});

test('a model from the first release, which has six horizons and no slots, still gives ranges and slots', () => {
  const { legs, services, breaks, spread, offsetMin } = modelOf(daysOf(3, [{}]));
  const round = { ...madeUpRound(random, 3), announces: true };
  for (const item of itemsOf({ legs, services, breaks, spread: spread.slice(0, 6), offsetMin }, round)[2]) {
    const { start, end } = promiseFor(item, round);
    expect([item.from < item.etaAt, item.etaAt < item.to, start <= item.etaAt, item.etaAt <= end]).not.toContain(false);
  }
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
    return itemsOf(model, round).at(-1)[0].legSec;
  };
  expect(lastLegOn(3)).toBeGreaterThan(1.2 * lastLegOn(1.5));
});

test('the range holds about 80% of arrivals at each distance and narrows as the van nears', () => {
  const days = daysOf(12, Array(6).fill({}));
  const outcomes = [...replayDays(days)].map(({ forecasts }, day) =>
    days[day].flatMap((round, i) => replayedOutcomes(round, forecasts[i])),
  );
  const { all, ...byName } = byBand(outcomes.slice(4).flat());
  const bands = Object.values(byName);
  expect(bands.map((band) => band.coverage)).toEqual(Array(4).fill(near(0.8, 0.14)));
  expect(bands.map((band) => band.rangeMin)).toEqual(bands.map((band) => band.rangeMin).sort((a, b) => a - b));
  expect(all.errorMin).toBeLessThan(all.formulaErrorMin);
});

test('changing the future changes no earlier prediction', () => {
  const days = daysOf(6, [{}, { driverId: 'bo' }]);
  const moment = days[3][0].stops[8].leftAt;
  const delay = (ms) => (ms > moment ? ms + (ms - moment) / 10 + HOUR : ms);
  const delayed = (stop) => ({ ...stop, arrivedAt: delay(stop.arrivedAt), leftAt: delay(stop.leftAt) });
  const otherFuture = days.map((rounds) => rounds.map((round) => ({ ...round, stops: round.stops.map(delayed) })));

  const [predictions, others] = [days, otherFuture].map((history) => {
    const models = [NO_HISTORY, ...learnNightly(history).map((learned) => learned.model)];
    return history.flatMap((rounds, day) =>
      rounds.flatMap((round) => replay(models[day], round).map(({ timeline }) => timeline)),
    );
  });
  const earlier = (all) => all.filter(({ now }) => now <= moment);
  expect(earlier(predictions).length).toBeGreaterThan(130);
  expect(earlier(others)).toEqual(earlier(predictions));
  expect(others.at(-20).items).not.toEqual(predictions.at(-20).items);
});
