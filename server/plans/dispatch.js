// Sends routes to their drivers, and says what is wrong with one. Edits to orders, vehicles and drivers are never refused
// for a plan's sake, so a route that was sound when it was made can stop being so.
import { isDeepStrictEqual } from 'node:util';
import { FRESH_MS } from '@route-manager/core/policy';
import { isOpen, orderStateOf } from '@route-manager/core/stop-state';
import { sendToDriver } from '../record/writes.js';
import { changePlan, saveSchedules } from './change.js';
import { requireLive, requireVersion } from './day.js';
import { meetsNeeds } from './parcels.js';
import { planRefusal, vanProblem } from './refusals.js';
import { requireIdle } from './runs.js';
import { overrunMs, scheduleAll, vehicleFields } from './schedule.js';
import { asItStands, isOverloaded, locateVans } from './vans.js';

/** How much later than planned a van can leave at the earliest. */
const overdueMs = (van) => (van.hasLeft ? 0 : Math.max(0, van.from - Date.parse(van.route.departAt)));

// A draft that fills its shift would stop fitting while the planner looks it over, so its times stand for a while.
const hasStaleTimes = (van) => overdueMs(van) > FRESH_MS;

const sharesDriver = (van, other) =>
  other.vehicle !== van.vehicle &&
  other.driver === van.driver &&
  other.stops.some(isOpen) &&
  other.route.departAt < van.route.returnAt &&
  van.route.departAt < other.route.returnAt;

/** These keep no route from being dispatched. */
const NOTICES = ['driver_busy', 'shift_over', 'departure_passed'];

/** `times` are the route's newest. `isPastShift` is given for one that is being driven, whose times no longer say. */
export function problemsOf(day, van, { times = van.route, isPastShift = overrunMs(van, times) > 0 }) {
  const isLive = !day.simulation;
  const tests = {
    day_over: isLive && van.pending.some((stop) => orderStateOf(stop) === 'needs_date'),
    no_driver: isLive && !van.driver,
    retired: van.barred === 'retired',
    off_road: van.barred === 'off_road',
    unreachable: times.unreachable,
    capacity: isOverloaded(van, van.pending),
    needs: van.pending.some(({ order }) => !meetsNeeds(van, order)),
    shift: van.barred === 'shift' || isPastShift,
    driver_busy: van.driver && day.vans.some((other) => sharesDriver(van, other)),
    shift_over: van.shiftOver && !van.barred,
    departure_passed: isLive && !van.route.dispatchedAt && hasStaleTimes(van),
  };
  const codes = tests.day_over ? ['day_over'] : Object.keys(tests).filter((code) => tests[code]);
  return codes.map((code) => ({ ...vanProblem(code, van), blocking: !NOTICES.includes(code) }));
}

/** What a planner should know before Dispatch, beyond each route's problems. */
export function dispatchWarnings({ mailConfigured, now }, vans) {
  const unsent = vans.filter(({ route }) => route && !route.dispatchedAt);
  const overdue = unsent.filter((van) => van.shiftOver).flatMap((van) => van.pending);
  const closed = overdue.filter(({ order }) => Date.parse(order.windowEnd) < now());
  const messages = {
    shift_over:
      overdue.length > 0 &&
      `The shift is over for ${overdue.length} of these stops, so they will be hours later than the times shown.` +
        (closed.length > 0 ? ` The window has closed for ${closed.length}.` : ''),
    no_mail: unsent.length > 0 && !mailConfigured && 'This server has no mail server, so customers will get no email.',
  };
  return Object.entries(messages).flatMap(([code, message]) => (message ? { code, message } : []));
}

const vehicleHasChanged = (van) => !isDeepStrictEqual({ ...van.route }, { ...van.route, ...vehicleFields(van) });

/** New times for the routes that the clock or the fleet has overtaken. */
async function refreshStale(maps, vans) {
  const stale = vans.filter((van) => vehicleHasChanged(van) || overdueMs(van) > 0);
  const schedules = await scheduleAll(maps, stale.map(asItStands));
  return schedules.filter(({ van, times }) => vehicleHasChanged(van) || hasStaleTimes(van) || !overrunMs(van, times));
}

/** Sends every route that has not gone out yet, or none of them. A draft that has gone stale is timed again first. */
export function dispatchPlan(services, orgId, planId, { planVersion }) {
  const { db, maps, now } = services;
  return changePlan(services, orgId, planId, async (day) => {
    requireLive(day);
    await requireIdle(db, planId, now());
    const vans = (await locateVans(services, day)).filter((van) => van.pending.length > 0 && !van.route.dispatchedAt);
    if (vans.length === 0 && day.dispatched) return null;
    if (vans.length === 0) throw planRefusal.nothingToDispatch();

    const schedules = await refreshStale(maps, vans);
    const problems = vans.flatMap((van) => problemsOf(day, van, schedules.find((each) => each.van === van) ?? {}));
    const faults = problems.filter(({ blocking }) => blocking);
    if (faults.length > 0) throw planRefusal.unfit(faults);
    return {
      vans: day.vans,
      async write(trx, latest) {
        requireVersion(latest, planVersion);
        await requireIdle(trx, planId, now());
        await saveSchedules(trx, day, schedules, { status: 'dispatched' });
        for (const { route, driver } of vans) await sendToDriver(trx, route.id, driver.id);
      },
    };
  });
}
