// Takes in a phone's GPS points and its pauses, and forgets them when they are old.
import { setImmediate } from 'node:timers/promises';
import { FRESH_MS } from '@route-manager/core/policy';
import { isWithinDay } from '@route-manager/core/said';
import { DAY, MINUTE, toIso } from '@route-manager/core/time';
import { findOwned } from '../db/owned.js';
import { refusal } from '../util/errors.js';
import { followVan } from './collections.js';
import * as queries from './location-queries.js';
import { findRoute, routesOfDriver } from './queries.js';
import { isNewest, linesOf, NO_POINTS, withPoints, withSwitch } from './track.js';
import { setRoute } from './writes.js';

const MAX_TRAIL_POINTS = 2000;

/** A dispatched route that is this driver's, or was. One who has handed it over may still hold reports from before. */
export async function routeOnceHad(db, driver, routeId) {
  const route = await findOwned(db, 'routes', driver.orgId, routeId);
  const former = routesOfDriver(db, driver.id).where('routes.id', '=', routeId);
  const had = route.driverId === driver.id || (await former.executeTakeFirst());
  if (!route.dispatchedAt || !had) throw refusal.notFound('route');
  return route;
}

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

const fromAllPoints = async (trx, key, track, breaks) =>
  withPoints({ ...track, ...NO_POINTS }, await queries.pointsOfTrack(trx, key), breaks);

/** Works the track of the route's driver out again, after news of a time that its points already cover. */
export async function retrace(trx, { id, driverId, said }, now) {
  const key = { routeId: id, driverId };
  const track = await queries.holdTrack(trx, key, toIso(now));
  await queries.saveTrack(trx, key, await fromAllPoints(trx, key, track, said.breaks));
}

/** What was stored while the server's clock was ahead would outrank all real news until then. Points go; a pause stays. */
async function withoutFuture(trx, key, track, now) {
  const isFuture = (dated) => Boolean(dated) && Date.parse(dated.at) > now + MINUTE;
  if (![track.fix, track.switches.at(-1)].some(isFuture)) return track;
  await queries.deletePointsAfter(trx, key, toIso(now));
  const switches = track.switches.map((each) => (isFuture(each) ? { ...each, at: toIso(now - MINUTE) } : each));
  return switches.reduce(withSwitch, { ...track, switches: [] });
}

/** Gives how many points were new. A batch takes no change, since batches are the bulk of all writes. */
async function storeBatch(trx, key, { points, switched, heardAt }) {
  const { said } = await queries.markHeard(trx, key, heardAt);
  const before = await queries.holdTrack(trx, key, heardAt);
  const known = await withoutFuture(trx, key, before, Date.parse(heardAt));
  const track = switched ? withSwitch(known, switched) : known;
  const added = await queries.insertPoints(trx, key, points);
  const inOrder = track === before && (added.length === 0 || isNewest(track, added[0]));
  const breaks = said?.breaks ?? [];
  const traced = inOrder ? withPoints(track, added, breaks) : await fromAllPoints(trx, key, track, breaks);
  const isBacklog = Date.parse(heardAt) - Date.parse(added[0]?.at) > FRESH_MS;
  await queries.saveTrack(trx, key, isBacklog ? { ...traced, backlogAt: heardAt } : traced);
  return added.length;
}

/** `points` are the batch's good ones, and `paused`, if given, is a switch made at `at`. */
export async function recordLocations(services, driver, { routeId, points: given, paused, at }, correctTime) {
  const { bus, db, record } = services;
  const now = services.now();
  const route = await routeOnceHad(db, driver, routeId);
  const points = inTimeOrder(given, correctTime, now);
  const switched = paused == null ? null : { paused, at: toIso(at ? Math.min(Date.parse(correctTime(at)), now) : now) };
  const batch = { points, switched, heardAt: toIso(now) };
  const stored = await db.transaction().execute((trx) => storeBatch(trx, { routeId, driverId: driver.id }, batch));
  bus.publish('fix', { orgId: driver.orgId, routeId });

  // This goes by the batch rather than by what was new in it, so a repeat starts the route if the first try could not.
  const first =
    !route.startedAt && route.driverId === driver.id && points.find((point) => isWithinDay(route, point.at));
  if (first) {
    await record.change(driver.orgId, async (trx) => {
      const { startedAt, dispatchedAt } = await findRoute(trx, routeId);
      if (!startedAt) await setRoute(trx, routeId, { startedAt: first.at > dispatchedAt ? first.at : dispatchedAt });
    });
  }
  await followVan(services, driver.orgId, routeId);
  return { stored, routeVersion: route.version };
}

function thinned(points, share) {
  const count = Math.max(2, Math.floor(points.length * share));
  if (points.length <= count) return points;
  return Array.from({ length: count }, (_, i) => points[Math.round((i * (points.length - 1)) / (count - 1))]);
}

/** The lines that each of the route's drivers drove, oldest first. There is a gap between one and the next. */
export async function trailsOf(db, routeId) {
  const trails = [];
  for (const { driverId, switches } of await queries.tracksOfRoute(db, routeId)) {
    const points = await queries.pointsOfTrack(db, { routeId, driverId });
    for (const line of linesOf(points, switches)) {
      const shown = thinned(line, MAX_TRAIL_POINTS / points.length);
      trails.push({ driverId, from: line[0].at, points: shown.map(({ lat, lng }) => [lng, lat]) });
    }
  }
  return trails.sort((a, b) => Date.parse(a.from) - Date.parse(b.from));
}

/** Works in small steps, so that no driver's call waits behind it. */
export async function deleteOldBreadcrumbs({ config, db, now }, signal) {
  const before = toIso(now() - config.breadcrumbDays * DAY);
  while (!signal.aborted && (await queries.deleteSomePoints(db, before))) await setImmediate();
  await queries.deleteIdleTracks(db, before);
}
