// Plan, Live, the phone with no signal and the customer's page are four readers of one timeline.
import { offlineTimeline } from '@route-manager/core/offline-timeline';
import { MINUTE, SECOND } from '@route-manager/core/time';
import { etasByStop } from '@route-manager/core/timeline';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { along, trackedDay, useServer } from '../tracking/testing/day.js';

const t = useServer();

/** The most that steadying, and never showing a time within the present minute, can move a customer's time. */
const STEADYING_MS = 3 * MINUTE;

const aStep = fc.record({
  action: fc.constantFrom(
    'heading',
    'later',
    'break',
    'breakEnd',
    'arrive',
    'arrive',
    'finish',
    'fix',
    'move',
    'handOver',
  ),
  van: fc.nat(1),
  pick: fc.nat(99),
  afterMin: fc.integer({ min: 1, max: 14 }),
});
const aDay = fc.record({
  opensMin: fc.array(fc.constantFrom(0, 0, 0, 40, 90), { minLength: 9, maxLength: 9 }),
  steps: fc.array(aStep, { minLength: 12, maxLength: 12 }),
});

function actionsOf(day, route, phone, { pick }) {
  const pending = route.stops.filter(({ status }) => status === 'Pending');
  const stop = pending[pick % pending.length];
  const current = route.stops.find(({ status }) => status === 'CheckedIn');
  const finish = async () => current && phone[pick % 4 ? 'complete' : 'reschedule'](current);
  const handedOver = stop && { vehicleId: route.vehicleId, stopIds: [stop.id] };
  return {
    heading: () => stop && phone.say(route, 'heading', { stopId: stop.id }),
    later: () => stop && phone.say(route, 'later', { stopId: stop.id }),
    break: () => phone.say(route, 'break', { minutes: 15 * (1 + (pick % 3)) }),
    breakEnd: () => phone.say(route, 'break_end'),
    arrive: () => finish().then(() => stop && phone.checkIn(stop)),
    finish,
    fix: () => phone.moveTo(along((pick % 20) / 4)),
    move: () => stop && day.move(stop, day.routes[pick % 2].id, 1 + (pick % 5)),
    handOver: () => stop && day.admin.send('POST', `/plans/${day.planId}/hand-over`, handedOver),
  };
}

async function expectAgreement(day, phone, planned, live) {
  const now = t.server.clock.now();
  const [cached] = (await phone.client.get('/routes')).routes;
  const offline = etasByStop(offlineTimeline(cached, { now, fix: live.position }), now);
  expect([planned.upcoming, [...offline.keys()]]).toEqual([live.upcoming, live.upcoming]);
  expect(planned.interludes).toEqual(live.interludes);

  let before = { stopsAway: -1 };
  for (const id of live.upcoming) {
    const [inPlan, inLive] = [planned, live].map(({ stops }) => stops.find((stop) => stop.id === id));
    expect(inPlan.late).toBe(inLive.late);
    if (inLive.status !== 'Pending') continue;
    expect(inPlan.etaAt).toBe(inLive.etaAt);
    expect(Math.abs(offline.get(id) - Date.parse(inLive.etaAt))).toBeLessThanOrEqual(SECOND);
    const page = await day.view(inLive);
    expect(Math.abs(Date.parse(page.etaAt) - Date.parse(inLive.etaAt))).toBeLessThanOrEqual(STEADYING_MS);
    expect(page.stopsAway).toBeGreaterThan(before.stopsAway);
    if (before.state) expect(page.state).not.toBe('next');
    before = page;
  }
}

async function liveThrough({ opensMin, steps }) {
  const { clock } = t.server;
  const orders = opensMin.map((minutes) => ({
    windowStart: clock.iso(minutes * MINUTE),
    windowEnd: clock.iso((minutes + 45) * MINUTE),
  }));
  const day = await trackedDay(t, orders.slice(0, 6), orders.slice(6));
  const routeOf = ({ routes }, van) => routes.find(({ id }) => id === day.routes[van].id);
  let plan = await day.plan();
  for (const step of steps) {
    clock.advance(step.afterMin * MINUTE);
    const reply = await actionsOf(day, routeOf(plan, step.van), day.phones[step.van], step)[step.action]();
    expect(reply?.status ?? 200).toBe(200);
    plan = await day.plan();
    const live = await day.admin.get('/live');
    for (const van of [0, 1]) await expectAgreement(day, day.phones[van], routeOf(plan, van), routeOf(live, van));
    expect(plan.totals.lateStops).toBe(live.routes.flatMap(({ stops }) => stops).filter(({ late }) => late).length);
  }
}

test("over random days, Plan, Live, the phone and the customer's page agree on the order and the times", async () => {
  const morning = t.server.clock.now();
  const property = fc.asyncProperty(aDay, (day) => {
    t.server.clock.advance(morning - t.server.clock.now());
    return liveThrough(day);
  });
  await fc.assert(property, { endOnFailure: true, seed: 12, numRuns: 6 });
});
