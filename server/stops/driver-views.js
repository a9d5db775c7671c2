// Routes and stops as a driver's phone is given them.
import { DAY, toIso } from '@route-manager/core/time';
import { findOrg } from '../accounts/orgs.js';
import { refusal } from '../errors.js';
import { dateIn, utcOffsetsAround } from '../org-time.js';
import { routesOfDriver, stopsOfRoutes } from './queries.js';

const UNFINISHED_DAYS = 7;

export const etaOf = (stopId, etas) => etas.find((eta) => eta.stopId === stopId)?.etaAt ?? null;

export function driverStop({ flags, order, ...stop }, etas) {
  const { customerEmail, ...shown } = order;
  return { ...stop, etaAt: etaOf(stop.id, etas), order: shown };
}

function driverOrg({ name, timezone, proofPolicy, customButton }, now) {
  return { name, timezone, proofPolicy, customButton, utcOffsets: utcOffsetsAround(timezone, now) };
}

// The route's row is read before its stops, so a change in between leaves the version behind and is fetched again.
async function driverRoute(services, { vehicleName, depotLat, depotLng, ...route }) {
  const stops = await stopsOfRoutes(services.db, [route.id]);
  const etas = await services.tracking.etas(route.id);
  return {
    ...route,
    vehicle: { id: route.vehicleId, name: vehicleName },
    depot: { lat: depotLat, lng: depotLng },
    etas,
    stops: stops.map((stop) => driverStop(stop, etas)),
  };
}

/** Today's and tomorrow's routes, a night shift that is still running, and the last week's unfinished ones. */
function current(timezone, now) {
  const day = (offset) => dateIn(timezone, now + offset * DAY);
  return (query) =>
    query
      .where('date', '>=', day(-UNFINISHED_DAYS))
      .where('date', '<=', day(1))
      .where((eb) =>
        eb.or([eb('date', '>=', day(0)), eb('finishedAt', 'is', null), eb('shiftEndAt', '>', toIso(now))]),
      );
}

export async function listRoutes(services, driver, date) {
  const { db, now } = services;
  const org = await findOrg(db, driver.orgId);
  const routes = await routesOfDriver(db, driver.id)
    .$call(date ? (query) => query.where('date', '=', date) : current(org.timezone, now()))
    .orderBy('departAt')
    .execute();
  return { routes: await Promise.all(routes.map((route) => driverRoute(services, route))), org: driverOrg(org, now()) };
}

export async function routeUpdates(services, driver, id, sinceVersion) {
  const { db, now } = services;
  const row = await routesOfDriver(db, driver.id).where('routes.id', '=', id).executeTakeFirst();
  if (!row) throw refusal.notFound('route');
  const route = row.version === sinceVersion ? null : await driverRoute(services, row);
  const etas = route?.etas ?? (await services.tracking.etas(id));
  return { version: row.version, etas, route, org: driverOrg(await findOrg(db, driver.orgId), now()) };
}
