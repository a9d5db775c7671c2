// Takes in a phone's GPS points and its pauses, and forgets them when they are old.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY, toIso } from '@route-manager/core/time';
import { change } from '../change.js';
import { refusal } from '../errors.js';
import * as queries from './location-queries.js';
import { withPoints, withSwitch } from './track.js';

const MAX_TRAIL_POINTS = 2000;

/**
 * Sorts by the phone's times and then corrects them. A point dated in the future would stay the newest, and fresh,
 * until then, so it is brought back to now, in order.
 */
function inTimeOrder(points, correctTime, now) {
  const sorted = points.toSorted((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return sorted.map((point, i) => {
    const latest = now - (sorted.length - 1 - i);
    return { ...point, at: toIso(Math.min(Date.parse(correctTime(point.at)), latest)) };
  });
}

/** `points` are the batch's good ones, and `paused`, if given, is a switch made at `at`. */
export async function recordLocations(services, driver, { routeId, points, paused, at }, correctTime) {
  const { bus, db } = services;
  const now = services.now();
  const heardAt = toIso(now);
  const key = { routeId, driverId: driver.id };
  const route = await queries.routeForLocations(db, driver.orgId, routeId);
  const isTheirs = route?.driverId === driver.id;
  // A driver who has handed the route over may still hold points from before. They join that driver's own trail.
  if (!route?.dispatchedAt || !(isTheirs || (await queries.hadRoute(db, key)))) throw refusal.notFound('route');

  const ordered = inTimeOrder(points, correctTime, now);
  const switchedAt = toIso(at ? Math.min(Date.parse(correctTime(at)), now) : now);
  const stored = await db.transaction().execute(async (trx) => {
    let track = await queries.holdTrack(trx, key, heardAt);
    if (paused != null) track = withSwitch(track, { paused, at: switchedAt });
    const added = await queries.insertPoints(trx, key, ordered);
    await queries.saveTrack(trx, key, withPoints(track, added));
    await queries.markHeard(trx, key, heardAt);
    return added.length;
  });
  bus.publish('fix', { orgId: driver.orgId, routeId });

  // This goes by the batch rather than by what was new in it, so a repeat starts the route if the first try could not.
  if (isTheirs && !route.startedAt && ordered.length > 0) {
    await change(services, driver.orgId, async (trx, touch) => {
      await queries.markStarted(trx, key, ordered[0].at > route.dispatchedAt ? ordered[0].at : route.dispatchedAt);
      touch(routeId);
    });
  }
  return { stored, routeVersion: route.version };
}

function thinned(points) {
  if (points.length <= MAX_TRAIL_POINTS) return points;
  const step = (points.length - 1) / (MAX_TRAIL_POINTS - 1);
  return Array.from({ length: MAX_TRAIL_POINTS }, (_, i) => points[Math.round(i * step)]);
}

/** One trail for each driver that had the route, oldest point first. */
export async function trailsOf(db, routeId) {
  const trails = new Map();
  for (const { driverId, lat, lng } of await queries.pointsOfRoute(db, routeId)) {
    if (!trails.has(driverId)) trails.set(driverId, []);
    trails.get(driverId).push([lng, lat]);
  }
  return [...trails].map(([driverId, points]) => ({ driverId, points: thinned(points) }));
}

/** Works in small steps, so that no driver's call waits behind it. */
export async function deleteOldBreadcrumbs({ config, db, now }, signal) {
  const before = toIso(now() - config.breadcrumbDays * DAY);
  while (!signal.aborted && (await queries.deleteSomePoints(db, before))) await nextTurn();
  await queries.deleteIdleTracks(db, before);
}
