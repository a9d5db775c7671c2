// Routes and stops as a driver's phone is given them.
import { checkedInStop } from '@route-manager/core/stop-state';
import { DAY, toIso } from '@route-manager/core/time';
import { etasByStop } from '@route-manager/core/timeline';
import { findOrg } from '../accounts/orgs.js';
import { refusal } from '../util/errors.js';
import { dateIn, utcOffsetsAround } from '../util/org-time.js';
import { pick } from '../util/collections.js';
import { notePhoneVersion } from '../record/phone-version.js';
import { routesOfDriver, stopsOfRoutes } from '../record/queries.js';
import { phoneOrder, phoneOrg, phoneRoute, phoneStop } from './shapes.js';

const UNFINISHED_DAYS = 7;

const [ORDER, ORG, ROUTE, STOP] = [phoneOrder, phoneOrg, phoneRoute, phoneStop].map(({ shape }) => Object.keys(shape));

/** Each open stop's ETA, and the times that the phone needs to keep it moving offline. */
export async function etasOf({ timelines, now }, routeId) {
  const { timeline, arrivals } = await timelines.snapshotOf(routeId);
  const { current, currentServiceSec, heldOver } = timeline;
  const etas = etasByStop(timeline, now());
  const atDoor = ({ id, order }, serviceSec = order.serviceMin * 60) => {
    return { stopId: id, etaAt: toIso(etas.get(id)), serviceSec, legSec: 0, from: { lat: order.lat, lng: order.lng } };
  };
  const ahead = [...arrivals.values()].map(({ kind, id, etaAt, serviceSec, legSec, legFrom }) => {
    return { [`${kind}Id`]: id, etaAt: toIso(etas.get(id) ?? etaAt), serviceSec, legSec, from: legFrom };
  });
  return [...(current ? [atDoor(current, currentServiceSec)] : []), ...ahead, ...heldOver.map((stop) => atDoor(stop))];
}

export const driverStop = (stop, etas) => ({
  ...pick(stop, STOP),
  etaAt: etas.find(({ stopId }) => stopId === stop.id)?.etaAt ?? null,
  order: pick(stop.order, ORDER),
});

const driverOrg = (org, now) => ({ ...pick(org, ORG), utcOffsets: utcOffsetsAround(org.timezone, now) });

async function visitOf(db, { id, attempt, driverId }) {
  const made = (table, maker) =>
    db
      .selectFrom(table)
      .where('stopId', '=', id)
      .where('attempt', '=', attempt)
      .where(maker, '=', driverId)
      .orderBy('at');
  const scans = made('stopEvents', 'userId').select(['id', 'type', 'code']).where('type', 'in', ['scan', 'unscan']);
  const proofs = made('proofs', 'driverId').select(['id', 'kind', 'at', 'text', 'signerName', 'durationSec']);
  return { attempt, scans: await scans.orderBy('counter').execute(), proofs: await proofs.execute() };
}

// The route's row is read before its stops, so a change in between leaves the version behind and is fetched again.
async function driverRoute(services, route) {
  const stops = await stopsOfRoutes(services.db, [route.id]);
  const etas = await etasOf(services, route.id);
  const atDoor = checkedInStop(stops);
  const visit = atDoor && (await visitOf(services.db, atDoor));
  return {
    ...pick(route, ROUTE),
    vehicle: { id: route.vehicleId, name: route.vehicleName },
    depot: { lat: route.depotLat, lng: route.depotLng },
    etas,
    stops: stops.map((stop) => driverStop(stop === atDoor ? { ...stop, visit } : stop, etas)),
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
  for (const route of routes) await notePhoneVersion(services, route);
  return { routes: await Promise.all(routes.map((route) => driverRoute(services, route))), org: driverOrg(org, now()) };
}

export async function routeUpdates(services, driver, id, sinceVersion) {
  const { db, now } = services;
  const row = await routesOfDriver(db, driver.id).where('routes.id', '=', id).executeTakeFirst();
  if (!row) throw refusal.notFound('route');
  await notePhoneVersion(services, row, sinceVersion);
  const route = row.version === sinceVersion ? null : await driverRoute(services, row);
  const etas = route?.etas ?? (await etasOf(services, id));
  return { version: row.version, said: row.said, etas, route, org: driverOrg(await findOrg(db, driver.orgId), now()) };
}
