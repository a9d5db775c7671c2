import { offsetAt, toIso } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { dayBounds, shiftOn, utcOffsetsAround } from './org-time.js';

test('the day that the clocks go forward has 23 hours', () => {
  expect(dayBounds('Europe/Monaco', '2027-03-28')).toEqual({
    from: '2027-03-27T23:00:00.000Z',
    to: '2027-03-28T22:00:00.000Z',
  });
});

test('a shift that ends at or before its start ends the next day', () => {
  const { start, end } = shiftOn('Europe/Monaco', '2027-03-27', { shiftStart: '22:00', shiftEnd: '06:00' });
  expect([start, end].map(toIso)).toEqual(['2027-03-27T21:00:00.000Z', '2027-03-28T04:00:00.000Z']);
});

test('the offsets sent to a phone change at the very minute that the clocks do', () => {
  const offsets = utcOffsetsAround('Europe/Monaco', Date.parse('2027-03-27T12:00:00Z'));
  expect(['2027-03-28T00:59:00Z', '2027-03-28T01:00:00Z'].map((at) => offsetAt(offsets, Date.parse(at)))).toEqual([
    60, 120,
  ]);
});
