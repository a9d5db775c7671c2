// Random days: what two drivers and a planner might do, in any order, with phones that lose their signal.
import { distanceM } from '@route-manager/core/geo';
import { DAY, HOUR, SECOND } from '@route-manager/core/time';
import fc from 'fast-check';
import { expect } from 'vitest';
import { optimize } from '../../testing/day.js';
import { along } from './day.js';

const WEIGHTS = {
  wait: 5,
  drive: 12,
  work: 12,
  skip: 2,
  pause: 1,
  signal: 3,
  cancel: 1,
  move: 2,
  reopen: 1,
  postpone: 1,
  urgent: 1,
  replan: 1,
};

export const randomSteps = fc.array(
  fc.record({
    action: fc.oneof(...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }))),
    van: fc.constantFrom(0, 0, 1),
    n: fc.nat(999),
  }),
  { minLength: 25, maxLength: 40 },
);

const OUTCOMES = [
  {},
  {},
  {},
  { status: 'Rescheduled', reason: 'nobody_home' },
  { status: 'Rescheduled', reason: 'checked_in_by_mistake' },
];

/** A phone with an outbox. `heard` is what the server has acknowledged: the points, and whether it is paused. */
function simulatePhone(phone, clock) {
  const heard = { points: [], paused: false };
  const outbox = { events: [], locations: [] };
  const begun = new Set();
  let [online, paused, stops, current, parked] = [true, false, [], null, along(0)];

  function checkIn(index) {
    const pending = stops.filter((stop) => stop.status === 'Pending' && !begun.has(`${stop.id} ${stop.attempt}`));
    current = pending[index % pending.length] ?? null;
    if (!current) return;
    begun.add(`${current.id} ${current.attempt}`);
    drive(current.order, 0);
    report({ type: 'checkin' });
  }

  function report(fields) {
    const [stop, at] = [current, clock.iso()];
    outbox.events.push(() => phone.report(stop, { ...fields, at, attempt: stop.attempt }));
  }

  function drive(place, speedMps) {
    // A jump that no van could make would not be believed.
    clock.advance(Math.ceil(distanceM(parked, place) / 50) * SECOND);
    parked = place;
    const point = phone.point(place, { speedMps });
    if (!paused) outbox.locations.push(() => phone.upload([point]).finally(() => heard.points.push(point)));
  }

  return {
    heard,
    drive: (n) => drive(along((n % 100) / 10 - 1), n % 7),
    work(n, index) {
      if (!current) return checkIn(index);
      report({ type: 'outcome', status: 'Completed', ...OUTCOMES[n % OUTCOMES.length] });
      if (n % 3) report({ type: 'checkout' });
      current = null;
    },
    pause() {
      const [value, at] = [(paused = !paused), clock.iso()];
      outbox.locations.push(() => phone.pause(value, at).finally(() => (heard.paused = value)));
    },
    signal: () => (online = !online),
    /** Sends what is waiting, one lane ahead of the other, and calls `afterEach` after every call. */
    async sync(n, afterEach) {
      if (!online) return;
      const lanes = n % 2 ? [outbox.events, outbox.locations] : [outbox.locations, outbox.events];
      for (const send of lanes.flatMap((lane) => lane.splice(0))) {
        expect((await send()).status).toBeLessThan(500);
        await afterEach();
      }
      stops = (await phone.client.get(`/routes/${phone.routeId}/updates`)).route.stops;
    },
  };
}

/** Plays `steps` on a tracked day, and calls `check(stops, heardByRoute)` whenever a customer could look. */
export async function playDay(day, clock, steps, check) {
  const { admin, planId } = day;
  const phones = day.phones.map((phone) => simulatePhone(phone, clock));
  const stops = day.routes.flatMap((route) => route.stops);
  const heard = new Map(phones.map((phone, i) => [day.routes[i].id, phone.heard]));
  const look = () => check(stops, heard);

  async function learnOfNewStops() {
    const planned = (await day.plan()).routes.flatMap((route) => route.stops);
    stops.push(...planned.filter(({ id }) => !stops.some((stop) => stop.id === id)));
  }

  async function urgent() {
    const order = await admin.post('/orders', day.order({ urgent: true }));
    const reply = await admin.send('POST', `/plans/${planId}/insert`, { orderId: order.id });
    await learnOfNewStops();
    return reply;
  }

  for (const phone of phones) await phone.sync(0, look);
  for (const { action, van, n } of steps) {
    clock.advance(SECOND);
    const [phone, stop] = [phones[van], stops[n % stops.length]];
    const tomorrow = { windowStart: clock.iso(DAY), windowEnd: clock.iso(DAY + HOUR) };
    const onPhone = {
      drive: phone.drive,
      work: () => phone.work(n, 0),
      skip: () => phone.work(n, n),
      pause: phone.pause,
      signal: phone.signal,
    };
    const elsewhere = {
      wait: () => clock.advance((n % 400) * SECOND),
      cancel: () => admin.send('DELETE', `/orders/${stop.orderId}`),
      move: () => day.move(stop, day.routes[van].id, (n % 5) + 1),
      reopen: () => admin.send('POST', `/stops/${stop.id}/reopen`),
      postpone: () => admin.send('PATCH', `/orders/${stop.orderId}`, tomorrow),
      replan: () => optimize(admin, planId, { timeLimitSec: 1 }).then(learnOfNewStops),
      urgent,
    };
    if (action in onPhone) {
      onPhone[action](n);
    } else {
      // A planner's call may be refused, as when the stop has begun, but it must not fail.
      expect((await elsewhere[action]())?.status ?? 200).toBeLessThan(500);
      await look();
    }
    await phone.sync(n, look);
  }
}
