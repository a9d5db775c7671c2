import { expect, test } from 'vitest';
import { NOTHING_SAID } from './said.js';
import { isOutOfSequence, upcomingStops } from './upcoming.js';

/** Six stops, of which `served` were completed in that order. `doors` moves a stop to another's door. */
function route(served, { checkedIn, said, doors = {}, fields } = {}) {
  const visits = [...served, checkedIn];
  const stops = [1, 2, 3, 4, 5, 6].map((seq) => ({
    id: seq,
    seq,
    order: { lat: doors[seq] ?? seq, lng: 0 },
    status: seq === checkedIn ? 'CheckedIn' : served.includes(seq) ? 'Completed' : 'Pending',
    checkInAt: visits.includes(seq) ? `2027-03-18T1${visits.indexOf(seq)}:00:00.000Z` : null,
    ...(visits.includes(seq) && fields),
  }));
  return { stops, said: { ...NOTHING_SAID, ...said } };
}
const order = (...given) => upcomingStops(route(...given)).map((stop) => stop.id);
const questioned = (...given) => order(...given).filter((id) => isOutOfSequence(route(...given), id));

test("visits from the driver's other van pass no stop over", () => {
  const orderIn = (vehicleId) => upcomingStops({ ...route([3, 4], { fields: { vehicleId: 'own' } }), vehicleId });
  expect([orderIn('own')[0].id, orderIn('other')[0].id]).toEqual([5, 1]);
});

test('the checked-in stop comes first, then the one headed for, the rest by sequence, and those put off', () => {
  expect(order([1], { checkedIn: 4 })).toEqual([4, 2, 3, 5, 6]);
  expect(order([], { checkedIn: 1, said: { heading: { stopId: 5 }, putOff: [4, 2] } })).toEqual([1, 5, 3, 6, 4, 2]);
});

test('a stop goes to the end once two in a row beyond it are begun', () => {
  expect(order([2])).toEqual([1, 3, 4, 5, 6]);
  expect(order([1, 3], { checkedIn: 4 })).toEqual([4, 5, 6, 2]);
  expect(order([4, 1, 5])).toEqual([2, 3, 6]);
});

test("a mistake, another van's visit and a second parcel at one door pass nothing over", () => {
  expect(order([2, 3], { fields: { status: 'Rescheduled', rescheduleReason: 'checked_in_by_mistake' } })[0]).toBe(1);
  expect(order([2], { checkedIn: 3, fields: { elsewhere: true } })).toEqual([1, 4, 5, 6]);
  expect(order([1, 4, 5], { doors: { 4: 1, 5: 1 } })).toEqual([2, 3, 6]);
});

test('only the first Pending stop not put off, the one after the last visited and their doors are in sequence', () => {
  expect(questioned([])).toEqual([2, 3, 4, 5, 6]);
  expect(questioned([3])).toEqual([2, 5, 6]);
  expect(questioned([], { said: { putOff: [1] }, doors: { 5: 2 } })).toEqual([3, 4, 6, 1]);
});
