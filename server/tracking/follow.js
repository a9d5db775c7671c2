// Brings a dispatched route's links and emails into line with its state, in the transaction that changed it.
import { lastActionAt } from '@route-manager/core/eta';
import { MINUTE, SECOND, toIso } from '@route-manager/core/time';
import { visitedStops } from '@route-manager/core/upcoming';
import { issueMissingLinks } from './links.js';
import { routeWithTrack } from './queries.js';
import { whoseTurn } from './turn.js';

const LATE_SYNC_MS = 2 * MINUTE;
const REST_OF_OUTBOX_MS = 10 * SECOND;

/** A phone that is catching up sends its past one event at a time. An email waits, in case the next one overtakes it. */
function holdUntil(route, now) {
  const last = visitedStops(route.stops).at(-1);
  const newsAt = Date.parse(last ? lastActionAt(last) : route.startedAt);
  return now - newsAt > LATE_SYNC_MS ? toIso(now + REST_OF_OUTBOX_MS) : undefined;
}

export async function follow(services, trx, routeId) {
  const now = services.now();
  const { route } = await routeWithTrack(trx, routeId);
  await issueMissingLinks(trx, routeId);

  const waiting = route.stops.filter((stop) => stop.status === 'Pending' && !stop.removed);
  const due = { dispatched: waiting, next: whoseTurn(route, now).told };
  const notBefore = { next: holdUntil(route, now) };
  const emails = [];
  for (const [kind, stops] of Object.entries(due)) {
    const overtaken = route.stops.filter((stop) => !stops.includes(stop)).map(({ id }) => id);
    await services.mail.drop(trx, overtaken, kind);
    emails.push(...stops.map(({ id, orgId }) => ({ orgId, stopId: id, kind, notBefore: notBefore[kind] })));
  }
  await services.mail.queue(trx, emails);
}
