// Judges a plan from the API's replies alone. It shares no code with planning, only the travel estimate.
import { straightLineLeg } from '@route-manager/core/geo';
import { openCollections } from '@route-manager/core/standing';
import { upcomingStops } from '@route-manager/core/upcoming';
import { expect } from 'vitest';

const ms = Date.parse;
const total = (values) => values.reduce((a, b) => a + b, 0);
const stopsOf = (plan) => plan.routes.flatMap((route) => route.stops);
const begun = (stop) => stop.status !== 'Pending';

function parts(route) {
  const done = route.stops.filter(begun).sort((a, b) => ms(a.checkInAt) - ms(b.checkInAt) || a.seq - b.seq);
  return { done, left: upcomingStops(route).filter((stop) => !begun(stop)) };
}

export function checkEveryOrderOnce(plan, orders, undated) {
  const listed = [...stopsOf(plan), ...plan.unassigned].map((item) => item.orderId);
  listed.push(...undated.map((order) => order.id));
  expect(listed.sort()).toEqual(orders.map((order) => order.id).sort());
}

/** A route's totals are those of its last planning, so only `routes` are measured. */
export function checkTotals(plan, routes) {
  for (const route of routes) {
    const { done, left } = parts(route);
    const [made, ahead] = [done, left].map((stops) => stops.map((stop) => stop.order));
    const points = [route.depot, ...made, ...openCollections(route), ...ahead, route.depot];
    const legs = points.slice(1).map((to, i) => straightLineLeg(points[i], to));
    expect(Math.abs(route.distanceKm - total(legs.map((leg) => leg.metres)) / 1000)).toBeLessThan(0.006);
    expect(route.driveMin).toBeCloseTo(total(legs.map((leg) => leg.seconds)) / 60, 1);
    expect(new Set(route.stops.map((stop) => stop.seq)).size).toBe(route.stops.length);
    if (!route.startedAt) expect(route.durationMin).toBeCloseTo((ms(route.returnAt) - ms(route.departAt)) / 60_000, 1);
  }
  expect(plan.totalsKm).toBeCloseTo(total(plan.routes.map((route) => route.distanceKm)));
  expect(plan.totalsMin).toBeCloseTo(total(plan.routes.map((route) => route.durationMin)));
}

/** Drives a route that was planned at `now` by a driver who sends no fixes. */
export function checkDrivable(route, { capacity, shiftStart, shiftEnd }, now) {
  const { done, left } = parts(route);
  const last = done.at(-1);
  let at = last?.order ?? route.depot;
  let clock = last ? now : ms(route.departAt);
  if (last?.status === 'CheckedIn') clock = Math.max(now, ms(last.checkInAt) + last.order.serviceMin * 60_000);
  if (!last) clock = Math.max(clock, ms(`${route.date}T${shiftStart}Z`));
  for (const collection of openCollections(route)) {
    clock += (straightLineLeg(at, collection).seconds + 300 + 10 * collection.stops.length) * 1000;
    at = collection;
  }
  for (const { order, plannedArrival, late } of left) {
    clock = Math.max(clock + straightLineLeg(at, order).seconds * 1000, ms(order.windowStart));
    expect([ms(plannedArrival), late]).toEqual([clock, clock > ms(order.windowEnd)]);
    expect(clock).toBeGreaterThanOrEqual(now);
    [at, clock] = [order, clock + order.serviceMin * 60_000];
  }
  const home = clock + straightLineLeg(at, route.depot).seconds * 1000;
  if (home > ms(`${route.date}T${shiftEnd}Z`) && left.length > 0) expect(left.at(-1).pastShift).toBe(true);
  expect(total(route.stops.map((stop) => (stop.status === 'Completed' ? 0 : stop.order.load)))).toBeLessThanOrEqual(
    capacity,
  );
}

/** `byHand` allows what only a planner may do: move a parcel to or from a van that has started. */
export function checkKept(before, after, { byHand, cancelled }) {
  expect(stopsOf(after).filter(begun)).toEqual(stopsOf(before).filter(begun));
  const started = new Set(before.routes.filter((route) => route.startedAt).map((route) => route.id));
  for (const old of before.routes.filter((route) => route.dispatchedAt).flatMap((route) => route.stops)) {
    const stop = stopsOf(after).find(({ orderId }) => orderId === old.orderId);
    if (!stop && cancelled) continue;
    expect(stop?.id).toBe(old.id);
    if (stop.routeId === old.routeId) continue;
    const wasAboard = started.has(old.routeId) && !old.collectFrom;
    if (wasAboard) expect(stop.collectFrom).not.toBeNull();
    const isRelieved = before.routes.find(({ id }) => id === old.routeId).problems.some(({ blocking }) => blocking);
    if (!byHand && !isRelieved) expect([old, stop].filter(({ routeId }) => started.has(routeId))).toEqual([]);
  }
}
