// Gives each dispatched stop its promise, and a new one when the forecast has left it behind. Beside `promise`, a stop
// keeps its `promiseBasis`, which is null until one has been worked out:
//
//   window   the window that it was made for
//   etaAt    the forecast at the time
//   first    the promise at dispatch, and `renewed`, once an update has replaced it
//   reached  how far its van had got at the time, and `slips`, how often it has been put back since the van got that far
import { isDeepStrictEqual } from 'node:util';
import { SETTLING_MS } from '@route-manager/core/policy';
import { promiseFor } from '@route-manager/core/promise';
import { isStale } from '@route-manager/core/standing';
import { isAhead } from '@route-manager/core/stop-state';
import { MINUTE, toIso } from '@route-manager/core/time';
import { IANAZone } from 'luxon';
import { windowOf } from '../orders/queries.js';
import { everyStopOf } from '../record/queries.js';
import { setPromise } from '../record/writes.js';
import { isCatchingUp } from './driver.js';
import { isStalled } from './summary.js';

const OUTSIDE_MS = 15 * MINUTE;
const FURTHER_MS = 45 * MINUTE;

const reachedBy = ({ route, timeline }) => [route.id, route.driverId, timeline.started, timeline.visited.length].join();

function isLeftBehind({ stop: { promise, promiseBasis: basis }, etaAt }, snapshot) {
  if (isStalled(basis)) return basis.reached !== reachedBy(snapshot);
  const hasMovedFar = Math.abs(etaAt - Date.parse(basis.etaAt)) >= FURTHER_MS;
  if (!promise) return hasMovedFar;
  const isOutside = etaAt < Date.parse(promise.start) - OUTSIDE_MS || etaAt > Date.parse(promise.end) + OUTSIDE_MS;
  return isOutside && (hasMovedFar || !basis.renewed);
}

function promised(snapshot, item) {
  const { promise, promiseBasis: before, order } = item.stop;
  const slot = promiseFor(item, { offsetMin: IANAZone.create(snapshot.org.timezone).offset(item.etaAt) });
  const basis = { window: windowOf(order), etaAt: toIso(item.etaAt) };
  if (before) {
    const reached = reachedBy(snapshot);
    const isOverdue = basis.etaAt > before.etaAt && snapshot.timeline.departAt <= snapshot.asOf;
    const slips = isOverdue ? (before.reached === reached ? before.slips : 0) + 1 : 0;
    Object.assign(basis, { renewed: true, first: before.renewed ? before.first : promise, reached, slips });
  }
  return {
    promise: slot && !isStalled(basis) ? { start: toIso(slot.start), end: toIso(slot.end) } : null,
    promiseBasis: basis,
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
    const basisOf = (stop) => [isAhead(stop), stop.seq, stop.promiseBasis, windowOf(stop.order)];
    await record.change(snapshot.route.orgId, async (trx) => {
      const latest = new Map((await everyStopOf(trx, [routeId])).map((stop) => [stop.id, basisOf(stop)]));
      for (const item of dueIn(snapshot)) {
        const isUnchanged = isDeepStrictEqual(latest.get(item.id), basisOf(item.stop));
        if (isUnchanged) await setPromise(trx, item.id, promised(snapshot, item));
      }
    });
  }

  /** Road times have no place in a transaction, so a promise follows just after the change that calls for it. */
  const give = (routeId) =>
    promiseWhere(routeId, ({ stop }) => !stop.promiseBasis).catch((error) =>
      log.error({ err: error }, 'Promises were put off until the next review'),
    );

  // A promise changes only with an email, so a customer who can't be sent one keeps theirs.
  const isDueUpdate = (item, snapshot) =>
    mailConfigured &&
    Boolean(item.stop.order.customerEmail && item.stop.promiseBasis) &&
    snapshot.timeline.phase !== 'over' &&
    !isStale(snapshot.timeline, snapshot.asOf) &&
    isLeftBehind(item, snapshot);

  const isRenewable = (item, snapshot) =>
    !isCatchingUp(snapshot) &&
    Math.abs(snapshot.asOf - Date.parse(item.stop.updatedAt)) >= SETTLING_MS &&
    isDueUpdate(item, snapshot);

  return {
    give,
    isDueUpdate,
    review: (routeId) =>
      promiseWhere(routeId, (item, snapshot) => !item.stop.promiseBasis || isRenewable(item, snapshot)),

    /** In a change: takes back the promises of windows that have changed. Gives true when a stop needs one. */
    async follow(trx, route) {
      const unpromised = route.stops.filter(
        (stop) => isAhead(stop) && !isDeepStrictEqual(stop.promiseBasis?.window, windowOf(stop.order)),
      );
      for (const stop of unpromised)
        if (stop.promiseBasis) await setPromise(trx, stop.id, { promise: null, promiseBasis: null });
      return unpromised.length > 0;
    },
  };
}
