import { NOTHING_SAID } from '@route-manager/core/said';
import { MINUTE, toIso } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { readRound, timingsOf } from './rounds.js';

const at = (minutes) => (minutes == null ? null : toIso(Date.parse('2027-03-18T09:00Z') + minutes * MINUTE));

/** A stop with its check-in, outcome and check-out in minutes from the start. */
const stop = ([checkIn, outcome, checkOut], { opens = -60, door, ...fields } = {}) => ({
  status: 'Completed',
  checkInAt: at(checkIn),
  outcomeAt: at(outcome),
  checkOutAt: at(checkOut),
  order: { ...door, lng: 7.4, serviceMin: 5, windowStart: at(opens) },
  ...fields,
});

/** The router gives 5 minutes a leg. */
async function timingsFor(stops, fields) {
  const numbered = stops.map((each, seq) => ({ ...each, seq, order: { lat: 43.7 + seq / 100, ...each.order } }));
  const route = {
    depot: { lat: 43.7, lng: 7.4 },
    departAt: at(0),
    startedAt: at(0),
    said: NOTHING_SAID,
    stops: numbered,
    ...fields,
  };
  const legs = async (pairs) => pairs.map(([from, to]) => ({ seconds: from.door && to.door ? 0 : 300 }));
  return timingsOf(await readRound({ legs }, route, 0));
}

/** `[leg, service]` in minutes for each stop that is learned from. */
const minutesOf = async (stops, fields) =>
  (await timingsFor(stops, fields)).flatMap(({ legSec, serviceSec }) =>
    [legSec, serviceSec].map((seconds) => (seconds === null ? null : seconds / 60)),
  );

test('legs and services are timed in the order driven, not the order planned', async () => {
  expect(await minutesOf([stop([17, 19, 20]), stop([6, 9, 10])])).toEqual([6, 4, 7, 3]);
});

test('the first leg runs from the planned departure if tracking began earlier, and is unknown with no start', async () => {
  expect(await minutesOf([stop([6, 9, 10])], { startedAt: at(-45) })).toEqual([6, 4]);
  expect(await minutesOf([stop([6, 9, 10])], { startedAt: at(6) })).toEqual([null, 4]);
});

test('a check-out that was forgotten, or tapped at the next door, is taken from the outcome', async () => {
  expect(await minutesOf([stop([6, 9, null]), stop([16, 18, 24.9]), stop([25, 27, 28])])).toEqual([6, 3, 7, 2, 7, 3]);
});

test('stops that were mistaken, served by another van or never closed are left out', async () => {
  const mistaken = stop([11, 12, 12], { status: 'Rescheduled', rescheduleReason: 'checked_in_by_mistake' });
  const others = [mistaken, stop([13, 14, 15], { elsewhere: true }), stop([30], { status: 'CheckedIn' })];
  expect(await minutesOf([stop([6, 9, 10]), ...others, stop([17, 19, 20])])).toEqual([6, 4, 7, 3]);
});

test('stops ticked off from afar teach nothing', async () => {
  expect(await minutesOf([stop([6, 10, 10]), stop([10.1, 10.2, 10.3])])).toEqual([6, 4, null, null]);
});

test('waiting for a window to open is neither driving nor service', async () => {
  const [waitsInTheVan, waitsAtTheDoor] = [stop([60, 63, 64], { opens: 60 }), stop([70, 122, 123], { opens: 120 })];
  expect(await minutesOf([waitsInTheVan, waitsAtTheDoor])).toEqual([null, 4, 6, 3]);
});

test('a declared break is no part of a leg or a service, and one that only a check-in ended hides its leg', async () => {
  const withBreak = (from, to) => ({ said: { ...NOTHING_SAID, breaks: [{ from: at(from), endedAt: at(to) }] } });
  const stops = [stop([6, 9, 10]), stop([47, 49, 50])];
  expect(await minutesOf(stops, withBreak(11, 41))).toEqual([6, 4, 7, 3]);
  expect(await minutesOf(stops, withBreak(10.5, 47))).toEqual([6, 4, null, 3]);
  expect(await minutesOf([stop([6, 39, 40])], withBreak(8, 38))).toEqual([6, 4]);
});

test('a drive by way of another van is no leg, whether or not the driver said that they had collected', async () => {
  const stops = [stop([6, 9, 10]), stop([37, 39, 40]), stop([47, 49, 50], { collectFrom: { id: 'van' } })];
  expect(await minutesOf(stops, { said: { ...NOTHING_SAID, collected: [{ id: 'van', at: at(25) }] } })).toEqual([
    6,
    4,
    null,
    3,
    7,
    3,
  ]);
  expect(await minutesOf(stops)).toEqual([6, 4, 27, 3, null, 3]);
});

test('stops that are handed over together share the time of their one visit', async () => {
  const door = { door: true, lat: 43.8 };
  expect(await minutesOf([stop([6, 12, 12], { door }), stop([12, 12, 12], { door })])).toEqual([6, 3, null, 3]);
});

test("nothing is learned from the office's outcome, or from the stops after it", async () => {
  const [before, after] = [stop([6, 9, 10]), stop([47, 49, 50])];
  const byOffice = (minutes) => stop([minutes, minutes, minutes], { recordedBy: 'planner' });
  // It is recorded as it happens, or that evening, or for a stop that the driver took early.
  expect(await minutesOf([before, byOffice(30), after])).toEqual([6, 4]);
  expect(await minutesOf([before, byOffice(500), after])).toEqual([6, 4]);
  expect(await minutesOf([before, after, byOffice(30)])).toEqual([6, 4]);
  expect(await minutesOf([before, after, byOffice(60)])).toEqual([6, 4, 37, 3]);
});

test('a route that changes driver keeps each stop with who made it, and the changeover is no leg', async () => {
  const stops = [stop([6, 9, 10], { driverId: 'ada' }), stop([47, 49, 50], { driverId: 'bo' })];
  const timings = await timingsFor([...stops, stop([57, 59, 60], { driverId: 'bo' })], { driverId: 'bo' });
  expect(timings.map(({ visit, legSec }) => [visit.driverId, legSec])).toEqual([
    ['ada', 360],
    ['bo', null],
    ['bo', 420],
  ]);
});
