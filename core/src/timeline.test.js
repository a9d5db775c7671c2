import { describe, expect, it } from 'vitest';
import { straightLineLeg } from './geo.js';
import { offlineTimeline } from './offline-timeline.js';
import { NOTHING_SAID, saidAfter } from './said.js';
import { isStale, standingOf } from './standing.js';
import { UNTOUCHED } from './stop-state.js';
import { MINUTE, toIso } from './time.js';
import { etasByStop, timeline } from './timeline.js';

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
  const hours = { shiftStartAt: at(0), departAt: at(0), shiftEndAt: at(480), startedAt: at(0) };
  return { depot: place(0), ...hours, said: NOTHING_SAID, stops, etas, ...routeFields };
}

const done = (minute) => ({
  status: 'Completed',
  checkInAt: at(minute),
  outcomeAt: at(minute),
  checkOutAt: at(minute),
});

const timelineAt = (route, minute, fix = null) => offlineTimeline(route, { now: ms(minute), fix });

function minutesOf(route, minute, fix) {
  const etas = [...etasByStop(timelineAt(route, minute, fix), ms(minute))];
  return Object.fromEntries(etas.map(([id, etaAt]) => [id, Math.round((etaAt - NINE) / MINUTE)]));
}

/** The route after its driver's events, each `[minute, type, fields]`. */
const saying = (route, ...events) =>
  events.reduce(
    (r, [minute, type, fields]) => ({ ...r, said: saidAfter(r, { type, at: at(minute), ...fields }) }),
    route,
  );

describe('the ETA sum', () => {
  it("adds each leg and the service before it, never the customer's own", () => {
    expect(minutesOf(routeWith(), 0)).toEqual({ a: 10, b: 25, c: 40 });
  });

  it('waits for a window to open, and carries the wait forward', () => {
    expect(minutesOf(routeWith({ b: { order: { windowStart: at(60) } } }), 0)).toEqual({ a: 10, b: 60, c: 75 });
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

  it('uses the straight line for a stop that it was given no leg for', () => {
    const { seconds } = straightLineLeg(place(0), place(1));
    expect(timelineAt(routeWith({}, { etas: [] }), 0).items[0].etaAt).toBe(NINE + seconds * 1000);
  });
});

describe('what the driver says', () => {
  it('makes the stop that they head for next, until they check in anywhere', () => {
    const heading = saying(routeWith({ b: done(5) }), [6, 'heading', { stopId: 'c' }]);
    expect(timelineAt(routeWith({ b: done(5) }), 6)).toMatchObject({ next: null, soon: [{ id: 'a' }, { id: 'c' }] });
    expect(timelineAt(heading, 6)).toMatchObject({ next: { id: 'c' }, soon: [{ id: 'c' }] });
    expect(minutesOf(heading, 6).c).toBe(16);
    expect(saying(heading, [9, 'checkin', { stopId: 'a' }]).said.heading).toBeNull();
  });

  it('goes by the newest word: by time, or by the counter when the clock was set back', () => {
    const first = [20, 'heading', { stopId: 'b', counter: 7 }];
    const headingAfter = (fields) =>
      saying(routeWith(), first, [5, 'heading', { stopId: 'c', ...fields }]).said.heading;
    expect([{}, { counter: 6 }, { counter: 8 }].map((fields) => headingAfter(fields).stopId)).toEqual(['b', 'b', 'c']);
  });

  it('allows for a break at once, slides when it runs over, and ends it at the next Navigate', () => {
    const resting = saying(routeWith(), [0, 'break', { minutes: 30 }]);
    expect([5, 50].map((minute) => minutesOf(resting, minute).a)).toEqual([40, 60]);
    expect(timelineAt(resting, 5).phase).toBe('on_break');
    expect(minutesOf(saying(resting, [12, 'heading', { stopId: 'a' }]), 12).a).toBe(22);
  });

  it('counts a planned and a declared break once, and lets a break fill a wait', () => {
    const plannedBreak = { minutes: 30, from: at(72), until: at(150) };
    const planned = routeWith({ b: { order: { windowStart: at(70) } } }, { plannedBreak });
    expect(minutesOf(planned, 0)).toEqual({ a: 10, b: 70, c: 115 });
    expect(minutesOf(saying(planned, [0, 'break', { minutes: 30 }]), 0)).toEqual({ a: 40, b: 70, c: 85 });
    expect(minutesOf(routeWith({ b: { order: { windowStart: at(160) } } }, { plannedBreak }), 0).c).toBe(175);
  });

  it('plans no break until an hour after the first stop, and none on a route that begins after its hours', () => {
    const plannedBreak = { minutes: 30, from: at(0), until: at(45) };
    const route = (a) => routeWith({ a, b: { order: { windowStart: at(70) } } }, { plannedBreak });
    const breakOf = (given, minute) => timelineAt(given, minute).items.find(({ kind }) => kind === 'break')?.etaAt;
    expect(breakOf(route({}), 0)).toBe(ms(75));
    expect(breakOf(route(done(10)), 20)).toBe(ms(75));
    expect(breakOf(route({}), 40)).toBeUndefined();
  });

  it('does not owe a planned break that was taken without a word, though a hold-up before its hours is no break', () => {
    const planned = (from) =>
      routeWith({ a: done(10), b: done(52) }, { plannedBreak: { minutes: 30, from: at(from), until: at(200) } });
    expect(timelineAt(planned(20), 52).owedBreak).toBeNull();
    expect(timelineAt(planned(100), 52).owedBreak).toMatchObject({ ms: 30 * MINUTE });
  });

  it('fetches handed-over parcels first, until the driver has them', () => {
    const route = routeWith({
      b: { collectFrom: { id: 'van', ...place(-1), vehicleId: 'two', vehicleName: 'Van 2' } },
    });
    const ids = (given) => timelineAt(given, 0).items.map(({ id }) => id);
    expect(timelineAt(route, 0).next).toBeNull();
    expect(ids(route)).toEqual(['van', 'a', 'b', 'c']);
    expect(ids(saying(route, [0, 'heading', { stopId: 'a' }]))).toEqual(['a', 'van', 'b', 'c']);
    expect(ids(saying(route, [0, 'collected', { collectionId: 'van' }]))).toEqual(['a', 'b', 'c']);
  });

  it('drives on from the other van after a collection, until a newer fix or stop says otherwise', () => {
    const collectFrom = { id: 'van', ...place(-9), vehicleId: 'two', vehicleName: 'Van 2' };
    const originOf = (a, fix) => {
      const route = saying(routeWith({ a, b: { collectFrom } }), [30, 'collected', { collectionId: 'van' }]);
      return standingOf(route, { now: ms(50), fix }).origin;
    };
    expect(originOf({})).toMatchObject(place(-9));
    expect(originOf(done(10), { ...place(0), at: at(20) })).toMatchObject(place(-9));
    expect(originOf(done(10), { ...place(0), at: at(40) })).toMatchObject(place(0));
    expect(originOf(done(45))).toMatchObject(place(1));
  });
});

describe('a standing', () => {
  const standingAt = (route, minute, fix) => standingOf(route, { now: ms(minute), fix });

  it('is not under way before its day, whatever arrived then', () => {
    const evening = { ...place(2), at: at(-800) };
    const route = saying(routeWith({ a: done(-800) }, { startedAt: null }), [-800, 'heading', { stopId: 'c' }]);
    const untouched = { started: false, next: null, soon: [], fix: null, heading: null, origin: place(0) };
    expect(standingAt(route, -799, evening)).toMatchObject({ phase: 'not_due', ...untouched });
    expect(standingAt(route, -60, evening)).toMatchObject({ phase: 'waiting', ...untouched });
  });

  it('is over, with nobody next, two hours after both the shift and the last stop event', () => {
    const route = routeWith({ a: done(500) });
    expect(standingAt(route, 619)).toMatchObject({ phase: 'under_way', next: { id: 'b' } });
    expect(standingAt(route, 620)).toMatchObject({ phase: 'over', next: null });
  });

  it('is stale just over five minutes after the newest fix was captured, or after a start with none', () => {
    const standing = standingAt(routeWith(), 15, { ...place(0), at: at(10) });
    expect([ms(15), ms(15) + 1].map((now) => isStale(standing, now))).toEqual([false, true]);
    expect(isStale(standingAt(routeWith(), 6), ms(6))).toBe(true);
    expect(isStale(standingAt(routeWith({}, { startedAt: null }), 400), ms(400))).toBe(false);
  });
});

describe('a timeline with no history', () => {
  it('has a range that is wider further off, until a wait absorbs it', () => {
    const [first, second, third] = timelineAt(routeWith({ c: { order: { windowStart: at(200) } } }), 0).items;
    expect(first.from).toBeLessThan(first.etaAt);
    expect(first.to).toBeGreaterThan(first.etaAt);
    expect(second.to - second.from).toBeGreaterThan(first.to - first.from);
    expect(third.from).toBe(ms(200));
    expect(third.to).toBeLessThan(ms(206));
  });

  it('runs to a third slower, follows the pace of the day, and stays within windows that such a van keeps', () => {
    const lastOf = (windowOf, pace) => {
      const stops = Array.from({ length: 33 }, (_, i) => {
        const [opens, closes] = windowOf(i).map(at);
        const order = { ...place(i + 1), serviceMin: 8, windowStart: opens, windowEnd: closes };
        return { id: i, seq: i + 1, ...UNTOUCHED, order };
      });
      const { items } = timeline(routeWith({}, { stops, shiftEndAt: at(600) }), { now: NINE, legs: () => 180, pace });
      expect(items.filter(({ stop, to }) => toIso(to) > stop.order.windowEnd)).toEqual([]);
      return [items.at(-1).etaAt, items.at(-1).to].map((instant) => Math.round((instant - NINE) / MINUTE));
    };
    const anyTime = () => [0, 900];
    expect(lastOf(anyTime)).toEqual([355, 475]);
    expect(lastOf(anyTime, 1.2)).toEqual([355, 570]);
    expect(lastOf((i) => [60 * (i >> 2), 60 * (i >> 2) + 60], 1.2)[0]).toBe(480);
  });

  it('counts doors, not parcels, in how many stops away one is', () => {
    const { items } = timelineAt(routeWith({ b: { order: place(1) } }), 0);
    expect(items.map(({ stopsAway }) => stopsAway)).toEqual([0, 0, 1]);
  });
});
