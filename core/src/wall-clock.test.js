import { expect, test } from 'vitest';
import { wallClock } from './wall-clock.js';

const twelve = wallClock('America/New_York', { hour12: true });
const twentyFour = wallClock('Europe/Paris', { hour12: false });

test('a time is in the given zone and habit, with noon and midnight right', () => {
  expect(twelve.time('2027-03-09T05:05:00Z')).toBe('12:05 am');
  expect(twelve.time('2027-03-09T17:00:00Z')).toBe('12:00 pm');
  expect(twentyFour.time('2027-03-08T23:05:00Z')).toBe('00:05');
});

test.each([
  ['names its half of the day once', '2027-03-09T14:00:00Z', '2027-03-09T16:30:00Z', '9:00 – 11:30 am'],
  ['across noon names both', '2027-03-09T16:30:00Z', '2027-03-09T17:10:00Z', '11:30 am – 12:10 pm'],
  ['into the night needs no date', '2027-03-10T04:30:00Z', '2027-03-10T05:30:00Z', '11:30 pm – 12:30 am'],
  ['of a day names its end', '2027-03-09T14:00:00Z', '2027-03-10T14:00:00Z', '9:00 am – Wednesday 10 March, 9:00 am'],
  ['that ends with its day says so', '2027-03-09T05:00:00Z', '2027-03-10T05:00:00Z', '12:00 am – midnight'],
  ['within one minute is a time', '2027-03-09T14:00:00Z', '2027-03-09T14:00:40Z', '9:00 am'],
  ['over a clock change follows the clock', '2027-03-14T06:30:00Z', '2027-03-14T07:30:00Z', '1:30 – 3:30 am'],
])('a span %s', (_title, from, to, words) => {
  expect(twelve.span(from, to)).toBe(words);
});

test("days are counted on the zone's calendar, on the night that the clocks change too", () => {
  const now = '2027-03-14T04:30:00Z';
  expect(twelve.day('2027-03-13T12:00:00Z', now)).toBe('Today');
  expect(twelve.day('2027-03-15T03:45:00Z', now)).toBe('Tomorrow');
  expect(twelve.day('2027-03-15T04:15:00Z', now)).toBe('Monday 15 March');
  expect(twelve.day('2027-03-12T12:00:00Z', now)).toBe('Yesterday');
});

const OFFSETS = [
  { from: '2027-03-01T00:00:00Z', minutes: -300 },
  { from: '2027-03-14T07:00:00Z', minutes: -240 },
];

test.each([
  ['to midnight', '2027-03-09T05:00:00Z', '2027-03-10T05:00:00Z', 'Any time'],
  ['to 23:59', '2027-03-09T05:00:00Z', '2027-03-10T04:59:00Z', 'Any time'],
  ['of a day that loses an hour', '2027-03-14T05:00:00Z', '2027-03-15T04:00:00Z', 'Sun 14 Mar, Any time'],
  ['of most of a day', '2027-03-09T05:01:00Z', '2027-03-10T05:00:00Z', '00:01–24:00'],
  ['of two days', '2027-03-09T05:00:00Z', '2027-03-11T05:00:00Z', '00:00–Thu 11 Mar 00:00'],
  ['on another day', '2027-03-15T13:00:00Z', '2027-03-15T15:00:00Z', 'Mon 15 Mar 09:00–11:00'],
])('a window %s reads the same from a zone and from its offsets', (_title, start, end, words) => {
  for (const zone of ['America/New_York', OFFSETS]) {
    expect(wallClock(zone, { hour12: false, compact: true }).window({ start, end }, '2027-03-09')).toBe(words);
  }
});
