// Reads of the day's record that several parts share.
import { isOnRoute } from '@route-manager/core/stop-state';
import { routesWithTracks } from './location-queries.js';

/** Every stop row of a route in sequence, removed ones included, without orders. */
export const stopRows = (db, routeId) =>
  db.selectFrom('stops').selectAll().where('routeId', '=', routeId).orderBy('seq').execute();

/** The stops on these routes in sequence, each with its `order`. Removed stops are included. */
export const everyStopOf = async (db, routeIds) =>
  routeIds.length > 0 ? stopsWithOrders(db.selectFrom('stops').where('routeId', 'in', routeIds)) : [];

/** The same, without removed stops that nobody began. */
export const stopsOfRoutes = async (db, routeIds) => (await everyStopOf(db, routeIds)).filter(isOnRoute);

/** The stop's `order` is as its record has it, if it was visited or has left its route. A draft's `number` is its `seq`. */
export function withOrder(stop, currentOrder) {
  const order = stop.shownOrder ? { ...currentOrder, ...stop.shownOrder } : currentOrder;
  // A spread would give each stop a hidden class of its own, which makes every later read of it several times slower.
  return Object.assign({}, stop, { number: stop.number ?? stop.seq, order, currentOrder });
}

/** The stops that `query`, on the stops table, finds, in sequence and each with its order. */
export async function stopsWithOrders(query) {
  const stops = await query.selectAll('stops').orderBy('seq').execute();
  const orders = await query.innerJoin('orders', 'orders.id', 'stops.orderId').selectAll('orders').execute();
  const byId = new Map(orders.map((order) => [order.id, order]));
  // Outside a transaction a stop can leave between the two reads. Its route's version has then moved on too.
  return stops.filter((stop) => byId.has(stop.orderId)).map((stop) => withOrder(stop, byId.get(stop.orderId)));
}

export const findRoute = (db, id) => db.selectFrom('routes').selectAll().where('id', '=', id).executeTakeFirst();

/** The stop, if it was ever dispatched to this driver. */
export const stopDispatchedTo = (db, driverId, stopId) =>
  db
    .selectFrom('stops')
    .innerJoin('stopDrivers', 'stopDrivers.stopId', 'stops.id')
    .selectAll('stops')
    .where('stopDrivers.stopId', '=', stopId)
    .where('stopDrivers.driverId', '=', driverId)
    .executeTakeFirst();

/** Adds what `isOffRoad` reads to a query for routes. */
export const withVehicleDays = (query) =>
  query.innerJoin('plans', 'plans.id', 'routes.planId').select('plans.vehicleDays');

export const isOffRoad = ({ vehicleDays, vehicleId }) => Boolean(vehicleDays[vehicleId]?.offRoad);

/** A query for dispatched routes, each with its vehicle's name. */
export const routesWithVans = (db) =>
  db
    .selectFrom('routes')
    .innerJoin('vehicles', 'vehicles.id', 'routes.vehicleId')
    .selectAll('routes')
    .select('vehicles.name as vehicleName')
    .where('routes.dispatchedAt', 'is not', null);

/** Those that the driver has or once had. */
export function routesOfDriver(db, driverId) {
  const own = db.selectFrom('routes').select('id').where('driverId', '=', driverId);
  const former = db.selectFrom('stopCopies').select('routeId as id').where('driverId', '=', driverId);
  return routesWithVans(db).where('routes.id', 'in', own.union(former));
}

export const eventsOfStop = (db, stopId) =>
  db
    .selectFrom('stopEvents')
    .innerJoin('users', 'users.id', 'stopEvents.userId')
    .selectAll('stopEvents')
    .select('users.displayName as userName')
    .where('stopId', '=', stopId)
    .orderBy('at')
    .orderBy('counter', (order) => order.nullsLast())
    .orderBy('receivedAt')
    .execute();

/**
 * A route with its stops, its org's settings and the track of the driver who has it now. The track is read first: the
 * other way round, a fix from after a delivery could meet the stop still open. Removed stops are included, since their
 * links still answer.
 */
export async function routeWithTrack(db, routeId, stopsOf = ({ id }) => everyStopOf(db, [id])) {
  const row = await routesWithTracks(db)
    .innerJoin('orgs', 'orgs.id', 'routes.orgId')
    .$call(withVehicleDays)
    .selectAll('routes')
    .select(['orgs.name', 'orgs.timezone', 'orgs.trackingLinks', 'orgs.contact'])
    .select(['tracks.fix', 'tracks.movedTo', 'tracks.privateSpots', 'tracks.paused', 'tracks.resumedAt'])
    .select('tracks.backlogAt')
    .where('routes.id', '=', routeId)
    .executeTakeFirst();
  if (!row) return null;
  const { name, timezone, trackingLinks, contact, vehicleDays, ...rest } = row;
  const { fix, movedTo, privateSpots, paused, resumedAt, backlogAt, depotLat, depotLng, ...route } = rest;
  route.offRoad = isOffRoad(row);
  return {
    org: { name, timezone, trackingLinks, contact },
    route: { ...route, depot: { lat: depotLat, lng: depotLng }, stops: await stopsOf(route) },
    track: { fix, movedTo, privateSpots: privateSpots ?? [], paused: Boolean(paused), resumedAt, backlogAt },
  };
}

/** The stop of the order's present attempt, if it has been planned. `dispatched` says that a driver may have it. */
export async function currentStopOf(trx, orderId) {
  const stop = await trx
    .selectFrom('stops')
    .innerJoin('routes', 'routes.id', 'stops.routeId')
    .leftJoin('stopDrivers', 'stopDrivers.stopId', 'stops.id')
    .selectAll('stops')
    .select(['routes.date', 'routes.shiftEndAt', 'routes.dispatchedAt', 'stopDrivers.driverId as sentTo'])
    .where('orderId', '=', orderId)
    .where('formerWindow', 'is', null)
    .executeTakeFirst();
  return stop && { ...stop, dispatched: Boolean(stop.dispatchedAt ?? stop.sentTo) };
}
