import { distanceM } from '@route-manager/core/geo';
import { NOTHING_SAID } from '@route-manager/core/said';
import { HOUR, MINUTE } from '@route-manager/core/time';
import { isOutOfSequence, upcomingStops, visitedStops } from '@route-manager/core/upcoming';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { stopsOfRoutes } from '../record/queries.js';
import { DEPOT } from '../testing/day.js';
import { snapToGrid } from './position.js';
import { viewShape } from './shapes.js';
import { trackedDay, useServer } from './testing/day.js';
import { playDay, randomSteps } from './testing/random-day.js';

const t = useServer();
const OPEN = ['scheduled', 'on_the_way', 'next', 'arrived'];

/** Holds a shown position against the rules, from the stored stops and what the phone really sent. */
function checkPosition({ driverPos }, stop, routeStops, { points, paused }) {
  const { clock } = t.server;
  const today = routeStops.filter((other) => other.status !== 'Pending' || other.order.windowStart < clock.iso(HOUR));
  const upcoming = upcomingStops({ stops: today, said: NOTHING_SAID });
  const current = upcoming.find((other) => other.status === 'CheckedIn');
  expect([current, upcoming.find((other) => other.status === 'Pending')]).toContain(stop);
  if (current && current !== stop) {
    const before = today.map((other) => (other === current ? { ...other, status: 'Pending', removed: null } : other));
    expect(isOutOfSequence({ stops: before, said: NOTHING_SAID }, current.id)).toBe(false);
  }

  const fix = points.at(-1);
  expect([paused, fix.at >= clock.iso(-5 * MINUTE)]).toEqual([false, true]);
  if (driverPos.approximate) return expect(driverPos).toMatchObject(snapToGrid(fix));
  expect(driverPos).toMatchObject({ lat: fix.lat, lng: fix.lng });
  expect(current ?? stop).toBe(stop);
  const lastServed = visitedStops({ stops: routeStops }).findLast((other) => other !== stop)?.order;
  const home = distanceM(points[0], DEPOT) > 100 && points[0];
  for (const place of [lastServed, home].filter(Boolean)) expect(distanceM(fix, place)).toBeGreaterThan(200);
}

function checkTimes({ state, etaAt, etaRange, window, newWindow, promise, late, overdue }, stop) {
  const now = t.server.clock.iso();
  expect(state === 'delivered').toBe(stop?.status === 'Completed');
  if (!OPEN.includes(state) || overdue) return expect(etaAt).toBeNull();
  if (newWindow) return expect([state, promise]).toEqual(['scheduled', null]);
  if (stop.rescheduleReason === 'checked_in_by_mistake') return expect(etaAt).toBeNull();
  expect(etaAt >= now).toBe(true);
  if (state === 'arrived') return expect(stop.status).toBe('CheckedIn');
  expect([stop.status, late]).toEqual(['Pending', etaAt > (promise ?? window).end]);
  const times = [now > window.start ? now : window.start, etaRange.from, etaAt, etaRange.to];
  expect(times).toEqual(times.toSorted());
}

it('on random days shows no position that it may not, has no open ETA in the past, and sends no email twice', async () => {
  const { db, mail } = t.server.services;
  const seen = new Set();

  async function playAndCheck(steps) {
    const day = await trackedDay(t, 5, 3);
    let everyStop = [];
    await playDay(day, t.server.clock, steps, async (stops, heardByRoute) => {
      everyStop = stops;
      await mail.drain();
      const stored = await stopsOfRoutes(db, [...heardByRoute.keys()]);
      for (const { id } of stops) {
        const view = viewShape.parse((await t.server.services.tracking.latestFor(id)).view);
        const stop = stored.find((other) => other.id === id);
        seen.add(view.state).add(view.driverPos?.approximate);
        checkTimes(view, stop);
        if (!view.driverPos) continue;
        expect(OPEN).toContain(view.state);
        const routeStops = stored.filter((other) => other.routeId === stop.routeId);
        checkPosition(view, stop, routeStops, heardByRoute.get(stop.routeId));
      }
    });

    const counts = await day.emailCounts(everyStop);
    for (const [i, { id }] of everyStop.entries()) {
      const sent = (await mail.forStops(db, [id])).filter(({ status }) => status === 'sent');
      expect(counts[i]).toBe(sent.length);
      expect(sent.filter(({ kind }) => kind === 'dispatched').length).toBeLessThanOrEqual(1);
    }
  }

  await fc.assert(fc.asyncProperty(randomSteps, playAndCheck), { endOnFailure: true, seed: 3, numRuns: 8 });
  expect([...seen]).toEqual(expect.arrayContaining([...OPEN, 'delivered', 'rescheduled', 'cancelled', true, false]));
});
