import { orderInput } from '@route-manager/core/schemas/order';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createOrgClock } from '../../utils/org-clock.js';
import { onNextDay, orderBody, orderChanges, orderValues, skippedTimes } from './order-values.js';

const clock = createOrgClock('Europe/Monaco');
const ORDER = {
  reference: null,
  customerName: 'Ilsa Varnet',
  customerEmail: null,
  customerPhone: 'ask at desk',
  address: '4 Rue Grimaldi',
  lat: 43.7335,
  lng: 7.4195,
  windowStart: '2027-03-27T08:00:00.000Z',
  windowEnd: '2027-03-27T22:59:59.000Z',
  serviceMin: 5,
  load: 1.5,
  needs: ['fridge', 'tail lift'],
  barcodes: ['012345678905', 'B,7', 'B,7'],
  urgent: false,
  notes: null,
};

function changesFrom(order, typed) {
  const values = { ...orderValues(clock, '2027-03-27', order), ...typed };
  return orderChanges(order, orderInput.parse(orderBody(clock, values, order)));
}

test('an order that is opened and saved untouched changes nothing, even in the hour that comes twice', () => {
  const secondHalfPastTwo = { windowStart: '2027-10-31T01:30:00.000Z', windowEnd: '2027-10-31T03:00:00.000Z' };
  expect(changesFrom(ORDER, {})).toEqual({});
  expect(changesFrom({ ...ORDER, ...secondHalfPastTwo }, {})).toEqual({});
});

test('a typed time is read in the org’s zone', () => {
  expect(changesFrom(ORDER, { windowEnd: '2027-03-28T09:00' })).toEqual({
    windowEnd: '2027-03-28T07:00:00.000Z',
  });
});

test('barcodes typed on one line are separate codes', () => {
  expect(changesFrom(ORDER, { barcodes: 'B,7\nA1, A2;A3\n' })).toEqual({ barcodes: ['B,7', 'A1', 'A2', 'A3'] });
});

test('a time that the clocks skip is named as such', () => {
  expect(skippedTimes(clock, { windowStart: '2027-03-28T02:30', windowEnd: '2027-03-28T04:00' })).toEqual({
    windowStart: "is a time that doesn't exist in Europe/Monaco",
  });
});

test('an edited address is sent with its position, and a number that is still text is sent as a number', () => {
  expect(changesFrom(ORDER, { address: '4 Rue Grimaldi, Apt 3', load: '2.50' })).toEqual({
    address: '4 Rue Grimaldi, Apt 3',
    lat: ORDER.lat,
    lng: ORDER.lng,
    load: 2.5,
  });
});

test('a new date starts as tomorrow at the same hours, across a clock change', () => {
  vi.setSystemTime('2027-03-29T10:00:00Z');
  onTestFinished(vi.useRealTimers);
  expect(clock.window(onNextDay(clock, ORDER), '2027-03-29')).toBe('Tue 30 Mar 09:00–23:59');
});
