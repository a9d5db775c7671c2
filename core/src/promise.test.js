import fc from 'fast-check';
import { expect, test } from 'vitest';
import { promiseFor } from './promise.js';
import { HOUR, MINUTE, toIso } from './time.js';

const ms = (time) => Date.parse(`2027-03-18T${time}Z`);
const spanOf = (text) => text.split('-').map(ms);

function slotOf(window, eta, range, { learned = false, leaves = '08:00', offsetMin = 0 } = {}) {
  const [[windowStart, windowEnd], [from, to]] = [spanOf(window).map(toIso), spanOf(range)];
  const times = { earliestAt: ms(leaves), etaAt: ms(eta), from, to, slot: learned ? { from, to } : null };
  const slot = promiseFor({ stop: { order: { windowStart, windowEnd } }, ...times }, { offsetMin });
  return slot && [slot.start, slot.end].map((at) => toIso(at).slice(11, 16)).join('-');
}

test('with no history a slot is the range, rounded outwards and clipped to the window', () => {
  expect(slotOf('00:00-24:00', '12:10', '12:05-13:35')).toBe('12:00-13:45');
  expect(slotOf('11:00-13:20', '12:10', '12:05-13:35')).toBe('12:00-13:20');
});

test('with history it is as narrow as that allows, and never under an hour', () => {
  expect(slotOf('00:00-24:00', '12:40', '12:11-13:19', { learned: true })).toBe('12:15-13:30');
  expect(slotOf('00:00-24:00', '12:30', '12:25-12:40', { learned: true })).toBe('12:00-13:00');
  expect(slotOf('11:00-13:00', '12:50', '12:45-13:00', { learned: true })).toBe('12:00-13:00');
});

test('a window of an hour or less is the slot, and a stop that is planned late gets none', () => {
  expect(slotOf('12:10-12:50', '12:15', '12:10-12:20')).toBe('12:10-12:50');
  expect(slotOf('12:10-12:50', '12:51', '12:40-13:20')).toBeNull();
});

test('a slot is not spent on the time before the van can leave', () => {
  expect(slotOf('00:00-24:00', '08:04', '08:03-08:08')).toBe('08:00-09:00');
});

test('any slot lies in its window, holds the ETA, lasts an hour if it can, and has local quarter hours for ends', () => {
  const minutes = (most) => fc.nat(most).map((count) => count * MINUTE);
  const cases = fc.tuple(minutes(600), minutes(400), minutes(400), minutes(120), minutes(120), fc.boolean());
  fc.assert(
    fc.property(cases, fc.constantFrom(0, 345, -210), ([after, before, beyond, early, late, learned], offsetMin) => {
      const etaAt = ms('08:00') + after;
      const [opensAt, closesAt] = [etaAt - before, etaAt + beyond];
      const order = { windowStart: toIso(opensAt), windowEnd: toIso(closesAt) };
      const range = { from: Math.max(opensAt, etaAt - early), to: etaAt + late };
      const item = { stop: { order }, earliestAt: ms('08:00'), etaAt, ...range, slot: learned ? range : null };
      const { start, end } = promiseFor(item, { offsetMin });
      const inOrder = [opensAt, start, etaAt, end, closesAt];
      expect(inOrder).toEqual(inOrder.toSorted((a, b) => a - b));
      expect(end - start).toBeGreaterThanOrEqual(Math.min(HOUR, closesAt - opensAt));
      for (const at of [start, end])
        if (at !== opensAt && at !== closesAt) expect((at / MINUTE + offsetMin) % 15).toBe(0);
    }),
    { seed: 1, numRuns: 500 },
  );
});
