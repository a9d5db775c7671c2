// The SQL behind the console's live board. Each query starts from one plan or its routes, so none grows with other days.

const namedRoutes = (db) =>
  db
    .selectFrom('routes')
    .innerJoin('vehicles', 'vehicles.id', 'routes.vehicleId')
    .leftJoin('users', 'users.id', 'routes.driverId')
    .select(['routes.id', 'routes.vehicleId', 'vehicles.name', 'routes.driverId', 'users.displayName'])
    .select(['routes.version', 'routes.phoneVersion', 'vehicles.retiredAt']);

export const namedRoute = (db, id) => namedRoutes(db).where('routes.id', '=', id).executeTakeFirst();

export const dispatchedRoutes = (db, planId) =>
  namedRoutes(db).where('planId', '=', planId).where('dispatchedAt', 'is not', null).execute();

const ofRoutes = (db, routeIds, table) =>
  db.selectFrom('stops').innerJoin(table, `${table}.stopId`, 'stops.id').where('stops.routeId', 'in', routeIds);

/** The scans, and those taken back, of each stop's latest attempt. */
export const scansOf = (db, routeIds) =>
  ofRoutes(db, routeIds, 'stopEvents')
    .select(['stopId', 'type', 'code'])
    .where('type', 'in', ['scan', 'unscan'])
    .orderBy('at')
    .orderBy('counter', (order) => order.nullsLast())
    .whereRef('stopEvents.attempt', '=', 'stops.attempt')
    .execute();

export const loadScansOf = (db, routeIds) =>
  db
    .selectFrom('routeEvents')
    .select(['routeId', 'type', 'code', 'at'])
    .where('routeId', 'in', routeIds)
    .where('type', 'in', ['load', 'unscan'])
    .orderBy('at')
    .orderBy('counter', (order) => order.nullsLast())
    .execute();

export const proofsOf = (db, routeIds) => ofRoutes(db, routeIds, 'proofs').select('proofs.id').execute();

// Asked for `failed` by name, SQLite would start from the status's index and walk every org's failures.
export const failedEmailsOf = (db, routeIds) =>
  ofRoutes(db, routeIds, 'notifications')
    .select('stopId')
    .where('notifications.status', 'not in', ['queued', 'sent'])
    .execute();

/** Every stop of a plan with the codes that it expects. Those of the route `routeId` come first. */
export const expectedCodes = (db, planId, routeId) =>
  db
    .selectFrom('routes')
    .innerJoin('vehicles', 'vehicles.id', 'routes.vehicleId')
    .innerJoin('stops', 'stops.routeId', 'routes.id')
    .innerJoin('orders', 'orders.id', 'stops.orderId')
    .select(['stops.id', 'orders.customerName', 'orders.barcodes', 'vehicles.name as vehicleName'])
    .where('routes.planId', '=', planId)
    .orderBy((eb) => eb('routes.id', '=', routeId), 'desc')
    .execute();
