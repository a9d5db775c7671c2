// Routes and stops as a driver's phone is given them.
import { NOTHING_SAID } from '@route-manager/core/said';
import { checkedInStop, hasOutcome, lastActionAt } from '@route-manager/core/stop-state';
import { DAY, toIso } from '@route-manager/core/time';
import { etasByStop } from '@route-manager/core/timeline';
import { findOrg } from '../accounts/orgs.js';
import { findOwned } from '../db/owned.js';
import { refusal } from '../util/errors.js';
import { dateIn, utcOffsetsAround } from '../util/org-time.js';
import { pick } from '../util/collections.js';
import { collectionsFrom } from '../record/collections.js';
import { notePhoneVersion } from '../record/phone-version.js';
import { isOffRoad, routesOfDriver, routesWithVans, stopsOfRoutes, withVehicleDays } from '../record/queries.js';
import { phoneOrder, phoneOrg, phoneRoute, phoneStop } from './shapes.js';

const UNFINISHED_DAYS = 7;

const [ORDER, ORG, ROUTE, STOP] = [phoneOrder, phoneOrg, phoneRoute, phoneStop].map(({ shape }) => Object.keys(shape));

/** Each open stop's ETA, and the times that the phone needs to keep it moving offline. */
export async function etasOf({ timelines, now }, routeId) {
  const { timeline, arrivals } = await timelines.snapshotOf(routeId);
  const { current, currentServiceSec } = timeline;
  const etas = etasByStop(timeline, now());
  const ahead = [...arrivals.values()].map(({ kind, id, etaAt, serviceSec, legSec, legFrom }) => {
    return { [`${kind}Id`]: id, etaAt: toIso(etas.get(id) ?? etaAt), serviceSec, legSec, from: legFrom };
  });
  if (!current) return ahead;
  const from = pick(current.order, ['lat', 'lng']);
  return [{ stopId: current.id, etaAt: toIso(now()), serviceSec: currentServiceSec, legSec: 0, from }, ...ahead];
}

async function pickupsOf({ db, timelines }, routeId) {
  const describe = async ({ id, route, stops }) => {
    const driver = await findOwned(db, 'users', route.orgId, route.driverId);
    const call = (await timelines.snapshotOf(route.id)).arrivals.get(id);
    return {
      id,
      vehicleName: (await findOwned(db, 'vehicles', route.orgId, route.vehicleId)).name,
      driverName: driver.displayName,
      driverPhone: driver.phone ?? null,
      etaAt: call ? toIso(call.etaAt) : null,
      stops: stops.map(({ id: stopId, collectFrom, order }) => ({
        id: stopId,
        number: collectFrom.number ?? null,
        ...pick(order, ['customerName', 'reference', 'barcodes']),
      })),
    };
  };
  return Promise.all((await collectionsFrom(db, routeId)).filter(({ route }) => route.dispatchedAt).map(describe));
}

export const driverStop = (stop, etas) => ({
  ...pick(stop, STOP),
  etaAt: etas.find(({ stopId }) => stopId === stop.id)?.etaAt ?? null,
  oldAddress: stop.flags.includes('old_address'),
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

const withStops = (route, stops, etas, pickups = []) => ({
  ...pick(route, ROUTE),
  vehicle: { id: route.vehicleId, name: route.vehicleName },
  depot: { lat: route.depotLat, lng: route.depotLng },
  offRoad: isOffRoad(route),
  pickups,
  etas,
  stops: stops.map((stop) => driverStop(stop, etas)),
});

// The route's row is read before its stops, so a change in between leaves the version behind and is fetched again.
async function ownRoute(services, route) {
  const stops = await stopsOfRoutes(services.db, [route.id]);
  const atDoor = checkedInStop(stops);
  if (atDoor) atDoor.visit = await visitOf(services.db, atDoor);
  return withStops(route, stops, await etasOf(services, route.id), await pickupsOf(services, route.id));
}

/** A route that has gone to another driver is, to its former one, the visits that they made. Null if they made none. */
async function formerRoute({ db }, route, driver) {
  const isTheirs = (stop) => hasOutcome(stop) && stop.driverId === driver.id && stop.vehicleId === route.vehicleId;
  const stops = (await stopsOfRoutes(db, [route.id])).filter(isTheirs);
  if (stops.length === 0) return null;
  const said = { ...NOTHING_SAID, revision: route.said.revision };
  return withStops({ ...route, said, finishedAt: stops.map(lastActionAt).sort().at(-1) }, stops, []);
}

/** Today's and tomorrow's routes, a night shift that is still running, and the last week's unfinished ones. */
function current(driver, timezone, now) {
  const day = (offset) => dateIn(timezone, now + offset * DAY);
  return (query) =>
    query
      .where('routes.date', '>=', day(-UNFINISHED_DAYS))
      .where('routes.date', '<=', day(1))
      .where((eb) => {
        const isUnfinished = eb('finishedAt', 'is', null).and('routes.driverId', '=', driver.id);
        return eb.or([eb('routes.date', '>=', day(0)), isUnfinished, eb('shiftEndAt', '>', toIso(now))]);
      });
}

export async function listRoutes(services, driver, date) {
  const { db, now } = services;
  const org = await findOrg(db, driver.orgId);
  const routes = await withVehicleDays(routesOfDriver(db, driver.id))
    .$call(date ? (query) => query.where('routes.date', '=', date) : current(driver, org.timezone, now()))
    .orderBy('departAt')
    .execute();
  const isOwn = (route) => route.driverId === driver.id;
  for (const route of routes.filter(isOwn)) await notePhoneVersion(services, route);
  const views = routes.map((route) =>
    isOwn(route) ? ownRoute(services, route) : formerRoute(services, route, driver),
  );
  return { routes: (await Promise.all(views)).filter(Boolean), org: driverOrg(org, now()) };
}

export async function routeUpdates(services, driver, id, sinceVersion) {
  const { db, now } = services;
  const org = driverOrg(await findOrg(db, driver.orgId), now());
  const row = await withVehicleDays(routesWithVans(db)).where('routes.id', '=', id).executeTakeFirst();
  if (row?.driverId !== driver.id) {
    const route = row && (await formerRoute(services, row, driver));
    if (!route) throw refusal.notFound('route');
    return {
      version: row.version,
      said: route.said,
      etas: [],
      pickups: [],
      route: row.version === sinceVersion ? null : route,
      org,
    };
  }
  await notePhoneVersion(services, row, sinceVersion);
  const route = row.version === sinceVersion ? null : await ownRoute(services, row);
  const { etas, pickups } = route ?? { etas: await etasOf(services, id), pickups: await pickupsOf(services, id) };
  return { version: row.version, said: row.said, etas, pickups, route, org };
}
