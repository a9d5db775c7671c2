// Time alone can call for an email: a forecast slides, the van comes near, or the day ends. This looks over the routes
// that still have a customer waiting, and starts a change only where there is something to send.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY, HOUR, MINUTE, toIso } from '@route-manager/core/time';
import { touchRoute } from '../record/writes.js';
import { doingOf, isCatchingUp, isNext, isWatched } from '../tracking/driver.js';
import { emailsDue } from './follow.js';
import { emailsOfRoute, markSpent, routesWithCustomersWaiting } from './queries.js';

const WRONG_MS = 30 * MINUTE;

/** The next stop's second email, if it turned out wrong or went long ahead, and the van is now really near. */
function outdatedSeconds(snapshot, emailsByOrder) {
  const { next: stop } = snapshot.timeline;
  const etaAt = snapshot.arrivals.get(stop?.id)?.etaAt;
  if (!stop || !isNext(snapshot, stop, etaAt) || !isWatched(snapshot) || isCatchingUp(snapshot)) return [];
  if (['held_up', 'on_break'].includes(doingOf(snapshot, stop))) return [];
  return (emailsByOrder.get(stop.orderId) ?? []).filter(({ stopId, kind, status, spent, told, sentAt }) => {
    if (stopId !== stop.id || kind !== 'next' || status !== 'sent' || spent) return false;
    const toldAt = Date.parse(told?.etaAt);
    return Math.abs(etaAt - toldAt) > WRONG_MS || toldAt - Date.parse(sentAt) > HOUR;
  });
}

async function reviewRoute({ db, record, timelines, tracking }, routeId) {
  await tracking.reviewPromises(routeId);
  const snapshot = await timelines.snapshotOf(routeId);
  const emails = await emailsOfRoute(db, routeId);
  const outdated = outdatedSeconds(snapshot, emails);
  const { queue } = emailsDue({ route: snapshot.route, standing: snapshot.timeline }, emails);
  if (outdated.length === 0 && queue.length === 0) return;
  await record.change(snapshot.route.orgId, async (trx) => {
    await markSpent(trx, outdated);
    touchRoute(trx, routeId);
  });
}

export async function reviewRoutes(services, shutdown) {
  const { db, log, now } = services;
  for (const routeId of await routesWithCustomersWaiting(db, { since: toIso(now() - DAY), now: toIso(now()) })) {
    if (shutdown.aborted) return;
    await reviewRoute(services, routeId).catch((error) =>
      log.error({ err: error }, "A route's emails were not reviewed"),
    );
    await nextTurn();
  }
}
