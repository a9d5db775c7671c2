import { expect, test } from 'vitest';
import { asRunning, hoursOf } from './running.js';

const route = (id, result, fields) => ({ vehicle: { id, name: id }, hasLeft: true, stops: [{ result }], ...fields });

test.each([
  ['ahead', false, ['B comes for parcels 09:00', 'meets A 09:00 · back 10:00']],
  ['ahead', true, ['', '']],
  ['not_attempted', false, ['', '']],
])('the times of a van whose stop is %s, with offRoad %s', (result, offRoad, hours) => {
  const interludes = [{ from: '09:00', collection: { vehicleId: 'A', vehicleName: 'A' } }];
  const routes = [route('A', 'delivered'), route('B', result, { offRoad, interludes, backAt: '10:00' })];
  expect(asRunning({ routes }).routes.map((each) => hoursOf(each, String))).toEqual(hours);
});
