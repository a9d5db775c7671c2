// Records what a driver says about their route: where they are heading, a stop left for later, a break, a parcel loaded
// or a collection made. Every event is kept, and the rule in core decides what it changes.
import { isOverruled, isWithinDay, saidAfter } from '@route-manager/core/said';
import { toIso } from '@route-manager/core/time';
import { refusal } from '../util/errors.js';
import { collectLeftBehind, keepUnseenToCollect } from './collections.js';
import { retrace, routeOnceHad } from './locations.js';
import { stopDispatchedTo } from './queries.js';
import { storeOnce } from './store-once.js';
import { setRoute } from './writes.js';

/**
 * Notes that the route's own driver was heard from, and folds `event`, if there is one, into what they have said. Within
 * its day, an event that `starts` the route does so. Gives the route's `said`.
 */
export async function hearDriver(trx, route, { event, starts, now }) {
  const after = event ? saidAfter(route, event) : route.said;
  const said = after === route.said ? after : { ...after, revision: after.revision + 1 };
  const startedAt = route.startedAt ?? (starts && isWithinDay(route, event.at) ? event.at : null);
  await setRoute(trx, route.id, { said, startedAt, lastHeardAt: toIso(now) });
  // Points travel apart from events, so those from a break may be here already, and must now be kept private.
  const hadBreak = route.said.breaks.some(({ endedAt }) => !endedAt);
  if (said !== route.said && hadBreak) await retrace(trx, { ...route, said }, now);
  return said;
}

/** Gives false for a repeat. */
function storeEvent(trx, routeId, userId, event, now) {
  const { id, type, at, counter, stopId, collectionId, minutes, code } = event;
  const row = { id, type, at, counter, stopId, collectionId, minutes, code, routeId, userId, receivedAt: toIso(now) };
  return storeOnce(row, {
    insert: trx.insertInto('routeEvents'),
    stored: trx.selectFrom('routeEvents'),
    about: 'routeId',
  });
}

/** Gives the route's `said` and `version` as they now are. */
export const recordRouteEvent = ({ record }, driver, routeId, event) =>
  record.change(driver.orgId, async (trx, now) => {
    const route = await routeOnceHad(trx, driver, routeId);
    const stop = event.stopId && (await stopDispatchedTo(trx, driver.id, event.stopId));
    if (event.stopId && !stop) throw refusal.notFound('stop');
    const isNew = await storeEvent(trx, routeId, driver.id, event, now);
    const starts = ['heading', 'collected'].includes(event.type);
    if (isNew && starts) await collectLeftBehind(trx, route, event.at);
    if (route.driverId !== driver.id) return { said: null, version: route.version };
    if (!isNew) return { said: route.said, version: route.version };
    if (event.type === 'collected') await keepUnseenToCollect(trx, routeId, event);
    const heard = isOverruled(route, stop, event) ? {} : { event, starts };
    return { said: await hearDriver(trx, route, { ...heard, now }), version: route.version };
  });
