import { expect, test } from 'vitest';
import { knownSpeed, onPhoneClock, sampleFixes } from './gps.js';
import { HOUR, SECOND, toIso } from './time.js';

const NOW = Date.UTC(2027, 2, 18, 9);
const fix = (seconds, more) => ({ lat: 43, lng: 7, accuracyM: 5, at: toIso(NOW + seconds * SECOND), ...more });

test('an impossible or vague fix is dropped alone', () => {
  const bad = [{ lat: 91 }, { lng: NaN }, { accuracyM: 100.1 }, { accuracyM: -1 }, { accuracyM: null }];
  const good = fix(0, { accuracyM: 100 });
  expect(sampleFixes(null, [...bad.map((fields) => fix(0, fields)), good])).toEqual([good]);
});

test('a parked van still reports after the clock is set back', () => {
  expect(sampleFixes(fix(3600), [fix(0), fix(29), fix(30)])).toEqual([fix(0), fix(30)]);
});

test('a null, negative or NaN speed is unknown', () => {
  expect([null, -1, NaN, 0, 8.5].map(knownSpeed)).toEqual([null, null, null, 0, 8.5]);
});

test("a fix keeps its age on the phone's clock, whichever clock stamped it, and is never in the future", () => {
  const slowPhone = { now: NOW, skewMs: 2 * HOUR };
  expect(onPhoneClock(NOW - 5000.4, slowPhone)).toBe(NOW - 5000);
  expect(onPhoneClock(NOW + 2 * HOUR - 5000, slowPhone)).toBe(NOW - 5000);
  expect(onPhoneClock(NOW + 2 * HOUR, { now: NOW, skewMs: 0 })).toBe(NOW);
});
