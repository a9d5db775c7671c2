import { describe, expect, test } from 'vitest';
import { changesFrom, forgottenCheckOuts, isRouteFinished, UNTOUCHED } from './stop-state.js';

const at = (time) => `2027-03-18T${time}:00.000Z`;
const pending = { ...UNTOUCHED, id: 'a', attempt: 1 };
const after = (stop, ...events) => events.reduce((state, event) => ({ ...state, ...changesFrom(state, event) }), stop);
const checkin = (time, more) => ({ type: 'checkin', at: at(time), driverId: 'ann', ...more });
const checkout = (time, more) => ({ type: 'checkout', at: at(time), driverId: 'ann', ...more });
const outcome = (status, time, more) => ({
  type: 'outcome',
  status,
  at: at(time),
  driverId: 'ann',
  reason: 'refused',
  ...more,
});
const reopened = (reopenedFrom) => ({ ...pending, attempt: 2, reopenedAt: at('11:00'), reopenedFrom });

describe('a stop', () => {
  test('keeps its outcome through check-out, and no event takes it back', () => {
    const stop = after(pending, checkin('10:00'), outcome('Completed', '10:04'), checkout('10:05'), checkin('10:06'));
    expect(stop).toMatchObject({
      status: 'Completed',
      checkInAt: at('10:00'),
      outcomeAt: at('10:04'),
      checkOutAt: at('10:05'),
    });
  });

  test('has times that never run backwards when the clock is set back', () => {
    const stop = after(pending, checkin('10:00'), outcome('Completed', '09:04'), checkout('09:05'));
    expect([stop.outcomeAt, stop.checkOutAt]).toEqual([at('10:00'), at('10:00')]);
  });

  test('ends Completed whichever of two drivers reports first', () => {
    const delivered = [checkin('10:00'), outcome('Completed', '10:04')];
    const failed = [checkin('10:30', { driverId: 'bo' }), outcome('Rescheduled', '10:34', { driverId: 'bo' })];
    for (const events of [delivered.concat(failed), failed.concat(delivered)]) {
      expect(after(pending, ...events)).toMatchObject({ status: 'Completed', driverId: 'ann', rescheduleReason: null });
    }
  });

  test('takes a real miss over a mistake, and a visit that was made after a reopen by a phone that had not heard of it', () => {
    const mistaken = after(pending, outcome('Rescheduled', '10:30', { reason: 'checked_in_by_mistake' }));
    expect(after(mistaken, outcome('Rescheduled', '10:04')).rescheduleReason).toBe('refused');
    expect(after(reopened('Completed'), outcome('Completed', '12:00', { attempt: 1 })).status).toBe('Completed');
  });

  test('stays reopened against events from before the reopen, unless they are news', () => {
    const old = { attempt: 1 };
    expect(after(reopened('Completed'), checkin('10:00', old), outcome('Completed', '10:04', old)).status).toBe(
      'Pending',
    );
    expect(after(reopened('Rescheduled'), outcome('Rescheduled', '10:04')).status).toBe('Pending');
    expect(after(reopened('CheckedIn'), outcome('Completed', '10:04', old), checkout('10:05', old))).toMatchObject({
      status: 'Completed',
      checkOutAt: at('10:05'),
    });
  });
});

describe('a forgotten check-out', () => {
  const done = after(pending, checkin('10:00'), outcome('Completed', '10:04'));
  const next = { ...pending, id: 'b' };
  const assumed = [{ id: 'a', checkOutAt: at('10:04'), checkOutAssumed: true }];

  test("takes the outcome's time at the next check-in", () => {
    expect(forgottenCheckOuts([done, next], Date.parse(at('12:00')))).toEqual([]);
    expect(forgottenCheckOuts([done, after(next, checkin('10:20'))], Date.parse(at('10:20')))).toEqual(assumed);
  });

  test('ends the route 15 minutes after the last outcome', () => {
    expect(forgottenCheckOuts([done], Date.parse(at('10:18')))).toEqual([]);
    expect(forgottenCheckOuts([done], Date.parse(at('10:19')))).toEqual(assumed);
    expect([isRouteFinished([done]), isRouteFinished([{ ...done, ...assumed[0] }])]).toEqual([false, true]);
  });

  test('gives way to the real one', () => {
    expect(after({ ...done, ...assumed[0] }, checkout('10:06')).checkOutAt).toBe(at('10:06'));
  });
});
