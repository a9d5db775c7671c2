// Time alone can call for an email: a forecast slides, the van comes near, or the day ends. This looks over the routes
// that still have a customer waiting, and starts a change only where there is something to send.
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { DAY, HOUR, MINUTE, toIso } from '@route-manager/core/time';
import { routesWithUnvisitedStops } from '../record/customer-queries.js';
import { touchRoute } from '../record/writes.js';
import { doingOf, isCatchingUp, isNext, isWatched } from '../tracking/driver.js';
import { emailsDue } from './follow.js';
import { emailsAbout, markSpent, routesAwaitingNewDates } from './queries.js';

const WRONG_MS = 30 * MINUTE;

/** The next stop's second email, if it turned out wrong or went long ahead, and the van is now really near. */
function outdatedSeconds(snapshot, emails) {
  const { next: stop } = snapshot.timeline;
  const etaAt = snapshot.arrivals.get(stop?.id)?.etaAt;
  if (!stop || !isNext(snapshot, stop, etaAt) || !isWatched(snapshot) || isCatchingUp(snapshot)) return [];
  if (['held_up', 'on_break'].includes(doingOf(snapshot, stop))) return [];
  return emails.filter(({ stopId, kind, status, spent, told, sentAt }) => {
    if (stopId !== stop.id || kind !== 'next' || status !== 'sent' || spent) return false;
    const emailedEta = Date.parse(told?.etaAt);
    return Math.abs(etaAt - emailedEta) > WRONG_MS || emailedEta - Date.parse(sentAt) > HOUR;
  });
}

async function reviewRoute({ db, record, timelines, tracking }, routeId) {
  await tracking.reviewPromises(routeId);
  const snapshot = await timelines.snapshotOf(routeId);
  const emails = await emailsAbout(db, snapshot.route.stops);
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
  const routes = [
    ...(await routesWithUnvisitedStops(db, toIso(now() - DAY))),
    ...(await routesAwaitingNewDates(db, toIso(now()))),
  ];
  for (const routeId of new Set(routes.map((route) => route.routeId))) {
    if (shutdown.aborted) return;
    await reviewRoute(services, routeId).catch((error) =>
      log.error({ err: error }, "A route's emails were not reviewed"),
    );
    await yieldToRequests();
  }
}
