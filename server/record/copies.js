// What a driver's phone shows of a stop can be older than the stop. So a copy is kept just before its order is edited, and
// just before it leaves the driver. A copy says: up to this `version` of this route, the driver was sent this.
import { toIso } from '@route-manager/core/time';
import { inChunks } from '../db/portable.js';
import { pick } from '../util/collections.js';
import { notesOf } from './change.js';
import { stopsWithOrders } from './queries.js';

const RECORDED = [
  ...['reference', 'customerName', 'customerPhone', 'address', 'lat', 'lng'],
  ...['windowStart', 'windowEnd', 'barcodes', 'notes'],
];

/** The fields of an order that a stop's record keeps. */
export const recordOf = (order) => pick(order, RECORDED);

/** `query` is on the stops table. A stop that no driver has needs no copy. */
export async function keepCopies(trx, query) {
  const sent = query.innerJoin('routes', 'routes.id', 'stops.routeId').where('routes.dispatchedAt', 'is not', null);
  const routes = await sent.select(['routes.id', 'routes.driverId', 'routes.version']).distinct().execute();
  if (routes.length === 0) return;
  const until = toIso(notesOf(trx).now);
  const copies = (await stopsWithOrders(sent)).map(({ currentOrder, shownOrder, earlierVisits, ...stop }) => {
    const { driverId, version } = routes.find(({ id }) => id === stop.routeId);
    return { stopId: stop.id, routeId: stop.routeId, version, driverId, until, stop };
  });
  for (const chunk of inChunks(copies)) {
    const inserting = trx.insertInto('stopCopies').values(chunk);
    await inserting.onConflict((conflict) => conflict.doNothing()).execute();
  }
}

/**
 * The copy that a driver's phone showed when it made `event`, or nothing if it showed the stop as it is. `route` is the
 * stop's present one.
 */
export async function copyShown(trx, stop, route, event) {
  const theirs = trx.selectFrom('stopCopies').where('stopId', '=', stop.id).where('driverId', '=', event.driverId);
  const copies = await theirs.selectAll().orderBy('until').orderBy('version').execute();
  const last = route.driverId === event.driverId ? undefined : copies.at(-1);
  const routeId = event.routeId ?? last?.routeId ?? route.id;
  const wasShown = (copy) =>
    event.routeVersion === undefined ? event.at < copy.until : event.routeVersion <= copy.version;
  return copies.find((copy) => copy.routeId === routeId && wasShown(copy)) ?? last;
}
