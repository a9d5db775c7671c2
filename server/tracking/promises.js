// Gives each dispatched stop its promise, and a new one when the forecast has left it behind. Beside `promise`, a stop
// keeps its `promiseBasis`, which is null until one has been worked out:
//
//   window   the window that it was made for
//   etaAt    the forecast at the time
//   first    the promise at dispatch, and `renewed`, once an update has replaced it
import { isDeepStrictEqual } from 'node:util';
import { promiseFor } from '@route-manager/core/promise';
import { isHeldOver, isStale } from '@route-manager/core/standing';
import { MINUTE, toIso } from '@route-manager/core/time';
import { IANAZone } from 'luxon';
import { windowOf } from '../orders/queries.js';
import { notesOf } from '../record/change.js';
import { everyStopOf } from '../record/queries.js';
import { setStop } from '../record/writes.js';

const OUTSIDE_MS = 15 * MINUTE;
const FURTHER_MS = 45 * MINUTE;
/** A planner who is rearranging a route is given this long to finish. */
export const SETTLING_MS = 2 * MINUTE;

const isWaiting = (stop) => stop.status === 'Pending' && !stop.removed;

function isLeftBehind({ promise, promiseBasis: basis }, etaAt) {
  const hasMovedFar = Math.abs(etaAt - Date.parse(basis.etaAt)) >= FURTHER_MS;
  if (!promise) return hasMovedFar;
  const isOutside = etaAt < Date.parse(promise.start) - OUTSIDE_MS || etaAt > Date.parse(promise.end) + OUTSIDE_MS;
  return isOutside && (hasMovedFar || !basis.renewed);
}

function promised({ org }, item) {
  const { promise, promiseBasis: before, order } = item.stop;
  const slot = promiseFor(item, { offsetMin: IANAZone.create(org.timezone).offset(item.etaAt) });
  const renewal = before && { renewed: true, first: before.renewed ? before.first : promise };
  return {
    promise: slot && { start: toIso(slot.start), end: toIso(slot.end) },
    promiseBasis: { window: windowOf(order), etaAt: toIso(item.etaAt), ...renewal },
  };
}

export function createPromises({ log, mailConfigured, record, timelines }) {
  /** Promises those of the route's stops that `isDue(item, snapshot)`, unless they have changed meanwhile. */
  async function promiseWhere(routeId, isDue) {
    const first = await timelines.snapshotOf(routeId);
    if (!first?.route.dispatchedAt) return;
    const dueIn = (snapshot) => [...snapshot.arrivals.values()].filter((item) => item.stop && isDue(item, snapshot));
    if (dueIn(first).length === 0) return;
    const snapshot = (await first.refined) ?? first;
    const basisOf = (stop) => [isWaiting(stop), stop.seq, stop.promiseBasis, windowOf(stop.order)];
    await record.change(snapshot.route.orgId, async (trx) => {
      const latest = new Map((await everyStopOf(trx, [routeId])).map((stop) => [stop.id, basisOf(stop)]));
      for (const item of dueIn(snapshot)) {
        const isUnchanged = isDeepStrictEqual(latest.get(item.id), basisOf(item.stop));
        if (isUnchanged) await setStop(trx, item.id, promised(snapshot, item));
      }
    });
  }

  /** Road times have no place in a transaction, so a promise follows just after the change that calls for it. */
  const give = (routeId) =>
    promiseWhere(routeId, ({ stop }) => !stop.promiseBasis).catch((error) =>
      log.error({ err: error }, 'Promises were put off until the next review'),
    );

  // A promise changes only with an email, so a customer who can't be sent one keeps theirs.
  const isRenewable = ({ stop, etaAt }, { timeline, asOf }) =>
    mailConfigured &&
    stop.order.customerEmail &&
    timeline.phase !== 'over' &&
    !isStale(timeline, asOf) &&
    Math.abs(asOf - Date.parse(stop.updatedAt)) >= SETTLING_MS &&
    isLeftBehind(stop, etaAt);

  return {
    give,
    review: (routeId) =>
      promiseWhere(routeId, (item, snapshot) => !item.stop.promiseBasis || isRenewable(item, snapshot)),

    /** In a change: takes back the promises of windows that have changed. Gives true when a stop is owed one. */
    async follow(trx, route) {
      const { now } = notesOf(trx);
      for (const stop of route.stops.filter(({ status, promiseBasis }) => status === 'Pending' && promiseBasis)) {
        if (isDeepStrictEqual(stop.promiseBasis.window, windowOf(stop.order))) continue;
        await setStop(trx, stop.id, { promise: null, promiseBasis: null });
        Object.assign(stop, { promise: null, promiseBasis: null });
      }
      return route.stops.some((stop) => isWaiting(stop) && !stop.promiseBasis && !isHeldOver(route, stop, now));
    },
  };
}
