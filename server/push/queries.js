/** The id and version of each route dispatched to this driver for `fromDate` or later. */
export const routeVersionsOf = (db, driverId, fromDate) =>
  db
    .selectFrom('routes')
    .select(['id', 'version'])
    .where('driverId', '=', driverId)
    .where('date', '>=', fromDate)
    .where('dispatchedAt', 'is not', null)
    .orderBy('id')
    .execute();

export const versionOfRoute = (db, routeId) =>
  db.selectFrom('routes').select(['driverId', 'version']).where('id', '=', routeId).executeTakeFirst();
