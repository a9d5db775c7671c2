// Brings a dispatched route's emails into line with its standing, in the transaction that changed it.
import { standingOf } from '@route-manager/core/standing';
import { lastActionAt } from '@route-manager/core/stop-state';
import { MINUTE, SECOND, toIso } from '@route-manager/core/time';
import { routeWithTrack } from '../record/queries.js';
import { deleteWaiting, insertMissing } from './queries.js';

const LATE_SYNC_MS = 2 * MINUTE;
const REST_OF_OUTBOX_MS = 10 * SECOND;

/** A phone that is catching up sends its past one event at a time. An email waits, in case the next one overtakes it. */
function holdUntil(route, { visited, now }) {
  const times = [route.startedAt, route.said.latest?.at, visited.length > 0 && lastActionAt(visited.at(-1))];
  const newsAt = Math.max(...times.filter(Boolean).map(Date.parse));
  return now - newsAt > LATE_SYNC_MS ? toIso(now + REST_OF_OUTBOX_MS) : undefined;
}

export async function followRoute(trx, routeId, now) {
  const { route, track } = await routeWithTrack(trx, routeId);
  const standing = standingOf(route, { now, fix: track.fix });
  const waiting = route.stops.filter((stop) => stop.status === 'Pending' && !stop.removed);
  const due = { dispatched: waiting, next: standing.soon };
  const notBefore = { next: holdUntil(route, standing) };
  const emails = [];
  for (const [kind, stops] of Object.entries(due)) {
    const overtaken = route.stops.filter((stop) => !stops.includes(stop)).map(({ id }) => id);
    await deleteWaiting(trx, overtaken, kind);
    emails.push(...stops.map(({ id, orgId }) => ({ orgId, stopId: id, kind, notBefore: notBefore[kind] })));
  }
  await insertMissing(trx, emails, toIso(now));
}
