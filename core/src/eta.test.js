import { describe, expect, it } from 'vitest';
import { forecast } from './eta-forecast.js';
import { arrivalTimes, isStale, offlineEtas } from './eta.js';
import { straightLineLeg } from './geo.js';
import { NO_HISTORY } from './learned.js';
import { UNTOUCHED } from './stop-state.js';
import { MINUTE, toIso } from './time.js';

const NINE = Date.parse('2027-03-18T09:00:00Z');
const ms = (minutes) => NINE + minutes * MINUTE;
const at = (minutes) => toIso(ms(minutes));
const place = (n) => ({ lat: 43 + n / 100, lng: 7 });

/** Stops a, b and c lie in a line, ten minutes apart by road, with five minutes of service each. */
function routeWith(stopFields = {}, routeFields = {}) {
  const stops = ['a', 'b', 'c'].map((id, i) => {
    const { order, ...fields } = stopFields[id] ?? {};
    return {
      id,
      seq: i + 1,
      ...UNTOUCHED,
      ...fields,
      order: { ...place(i + 1), serviceMin: 5, windowStart: at(0), ...order },
    };
  });
  const etas = stops.map(({ id }, i) => ({ stopId: id, legSec: 600, serviceSec: 300, from: place(i) }));
  return { depot: place(0), departAt: at(0), shiftEndAt: at(480), startedAt: at(0), stops, etas, ...routeFields };
}

const done = (minute) => ({
  status: 'Completed',
  checkInAt: at(minute),
  outcomeAt: at(minute),
  checkOutAt: at(minute),
});

function minutesOf(route, minute, fix = null) {
  const etas = Object.entries(offlineEtas(route, { now: ms(minute), fix }));
  return Object.fromEntries(etas.map(([id, etaAt]) => [id, Math.round((Date.parse(etaAt) - NINE) / MINUTE)]));
}

describe('the ETA sum', () => {
  it("adds each leg and the service before it, never the customer's own", () => {
    expect(minutesOf(routeWith(), 0)).toEqual({ a: 10, b: 25, c: 40 });
  });

  it('waits for a window to open, and carries the wait forward', () => {
    const legs = [0, 60, 0].map((opens) => ({ legSec: 600, serviceSec: 300, opensAt: ms(opens) }));
    expect(arrivalTimes(NINE, legs)).toEqual([ms(10), ms(60), ms(75)]);
  });

  it('keeps the planned times until departure is overdue, and then slides', () => {
    const route = routeWith({}, { startedAt: null, departAt: at(30) });
    expect(minutesOf(route, 0).a).toBe(40);
    expect(minutesOf(route, 30).a).toBe(40);
    expect(minutesOf(route, 45).a).toBe(55);
  });

  it("counts what is left of the current stop's service, and slides when it runs over", () => {
    const route = routeWith({ a: { status: 'CheckedIn', checkInAt: at(10) } });
    expect(minutesOf(route, 12)).toEqual({ a: 12, b: 25, c: 40 });
    expect(minutesOf(route, 30)).toEqual({ a: 30, b: 40, c: 55 });
  });

  it('starts from the newest fix, at the pace of the leg that it was given', () => {
    expect(minutesOf(routeWith(), 5, { ...place(0.8), at: at(5) })).toEqual({ a: 7, b: 22, c: 37 });
  });

  it('starts from the last stop when that is newer than the fix', () => {
    expect(minutesOf(routeWith({ a: done(20) }), 20, { ...place(0), at: at(1) })).toEqual({ b: 30, c: 45 });
  });

  it('is not held back by stop events that a wrong clock dated in the future', () => {
    expect(minutesOf(routeWith({ a: done(600) }), 20, { ...place(1.5), at: at(20) }).b).toBe(25);
    expect(minutesOf(routeWith({ a: { status: 'CheckedIn', checkInAt: at(600) } }), 20).b).toBe(35);
  });

  it('follows the upcoming order once a stop has been passed by', () => {
    expect(minutesOf(routeWith({ b: done(20), c: done(30) }), 30).a).toBeGreaterThan(30);
    const etas = minutesOf(routeWith({ b: { status: 'CheckedIn', checkInAt: at(20) } }), 20);
    expect(Object.keys(etas)).toEqual(['b', 'a', 'c']);
  });

  it('does not take a check-in by mistake for a visit', () => {
    const mistake = { ...done(1), status: 'Rescheduled', rescheduleReason: 'checked_in_by_mistake' };
    expect(minutesOf(routeWith({ c: mistake }), 1)).toEqual({ a: 11, b: 26 });
  });

  it('leaves out stops that were removed or begun by another van', () => {
    const route = routeWith({
      b: { removed: 'cancelled' },
      c: { status: 'CheckedIn', checkInAt: at(0), elsewhere: true },
    });
    expect(minutesOf(route, 0)).toEqual({ a: 10 });
  });

  it('does not make the others wait for a stop that was moved to another day', () => {
    const etas = minutesOf(routeWith({ b: { order: { windowStart: at(1440) } } }), 0);
    expect(etas).toEqual({ a: 10, c: 28, b: 1440 });
  });

  it('uses the straight line for a stop that it was given no leg for', () => {
    const { seconds } = straightLineLeg(place(0), place(1));
    expect(offlineEtas(routeWith({}, { etas: [] }), { now: NINE, fix: null }).a).toBe(toIso(NINE + seconds * 1000));
  });
});

describe('stale', () => {
  it('begins just over five minutes after the newest fix was captured', () => {
    const fix = { ...place(0), at: at(10) };
    expect(isStale(routeWith(), { now: ms(15), fix })).toBe(false);
    expect(isStale(routeWith(), { now: ms(15) + 1, fix })).toBe(true);
  });

  it('counts from the start of a route that has had no fix, and never applies before it', () => {
    expect(isStale(routeWith(), { now: ms(6), fix: null })).toBe(true);
    expect(isStale(routeWith({}, { startedAt: null }), { now: ms(600), fix: null })).toBe(false);
  });
});

describe('a forecast with no history', () => {
  const stops = [1, 2, 3].map((n) => ({ ...place(n), roadSec: 600, serviceMin: 5, windowStart: at(n === 3 ? 90 : 0) }));
  const current = { ...place(0), serviceMin: 5, checkInAt: at(-2) };
  const { arrivals } = forecast(NO_HISTORY, { departAt: NINE, origin: place(0), served: 1, current, stops });

  it('is exactly the sum', () => {
    expect(arrivals.map(({ etaAt }) => etaAt)).toEqual([ms(13), ms(28), ms(90)]);
  });

  it('has a range around each ETA that is wider further off, and never opens before the window', () => {
    const [first, second, third] = arrivals;
    expect(first.from).toBeLessThan(first.etaAt);
    expect(first.to).toBeGreaterThan(first.etaAt);
    expect(second.to - second.from).toBeGreaterThan(first.to - first.from);
    expect(third.from).toBe(ms(90));
  });
});
