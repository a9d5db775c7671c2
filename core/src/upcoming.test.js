import { expect, test } from 'vitest';
import { isOutOfSequence, upcomingStops } from './upcoming.js';

/** Six stops, of which `served` were completed in that order. */
function route(served, checkedIn) {
  const visits = [...served, checkedIn];
  return [1, 2, 3, 4, 5, 6].map((seq) => ({
    id: seq,
    seq,
    status: seq === checkedIn ? 'CheckedIn' : served.includes(seq) ? 'Completed' : 'Pending',
    checkInAt: visits.includes(seq) ? `2027-03-18T1${visits.indexOf(seq)}:00:00.000Z` : null,
  }));
}
const order = (stops) => upcomingStops(stops).map((stop) => stop.id);
const questioned = (stops) => order(stops).filter((id) => isOutOfSequence(stops, id));

test('the checked-in stop comes first, then Pending stops by sequence', () => {
  expect(order(route([1], 4))).toEqual([4, 2, 3, 5, 6]);
});

test('a stop goes to the end once two in a row beyond it are served', () => {
  expect(order(route([2]))).toEqual([1, 3, 4, 5, 6]);
  expect(order(route([2], 3))).toEqual([3, 1, 4, 5, 6]);
  expect(order(route([2, 3]))).toEqual([4, 5, 6, 1]);
  expect(order(route([4, 1, 5]))).toEqual([2, 3, 6]);
});

test("another van's visit says nothing of where this one is", () => {
  const stops = route([2], 3).map((stop) => ({ ...stop, elsewhere: stop.status !== 'Pending' }));
  expect(order(stops)).toEqual([1, 4, 5, 6]);
});

test('only the first Pending stop and the one after the last visited are in sequence', () => {
  expect(questioned(route([]))).toEqual([2, 3, 4, 5, 6]);
  expect(questioned(route([3]))).toEqual([2, 5, 6]);
});
