// The results file, made one route at a time as the caller reads it, so that a year takes no more memory than a day.
import { setImmediate } from 'node:timers/promises';
import { MINUTE, toIso } from '@route-manager/core/time';
import { IANAZone } from 'luxon';
import { listUsers } from '../accounts/users.js';
import { ownedBy } from '../db/owned.js';
import { everyStopOf } from '../record/queries.js';
import { BYTE_ORDER_MARK, csvLines } from './csv.js';
import { STOP_COLUMNS } from './stop-columns.js';

const QUARTER = 15 * MINUTE;
const CELLS = Object.values(STOP_COLUMNS);

/** Writes instants as "2027-03-18 09:05:00" on the zone's clock. Finding an offset is slow, and none changes mid-quarter. */
function localTimes(zone) {
  const offsets = new Map();
  return (instant) => {
    if (!instant) return null;
    const ms = Date.parse(instant);
    const quarter = Math.floor(ms / QUARTER);
    if (!offsets.has(quarter)) offsets.set(quarter, IANAZone.create(zone).offset(ms) * MINUTE);
    return toIso(ms + offsets.get(quarter))
      .slice(0, 19)
      .replace('T', ' ');
  };
}

const plansBetween = (db, orgId, { from, to }) =>
  ownedBy(db, 'plans', orgId)
    .select('id')
    .where('kind', '=', 'live')
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .execute();

const routesOfPlan = (db, planId) =>
  db
    .selectFrom('routes')
    .innerJoin('vehicles', 'vehicles.id', 'routes.vehicleId')
    .select(['routes.id', 'date', 'dispatchedAt', 'routes.driverId', 'vehicles.name as van'])
    .where('planId', '=', planId)
    .orderBy('vehicles.name')
    .orderBy('routes.id')
    .execute();

export async function* stopsFile(db, org, dates) {
  const names = new Map((await listUsers(db, org.id)).map((user) => [user.id, user.displayName]));
  const plans = await plansBetween(db, org.id, dates);
  yield BYTE_ORDER_MARK + csvLines([Object.keys(STOP_COLUMNS)]);
  for (const plan of plans) {
    const routes = await routesOfPlan(db, plan.id);
    const time = localTimes(org.timezone);
    for (const route of routes) {
      const rows = (await everyStopOf(db, [route.id])).map((stop) => {
        // A stop can be served by the driver who had it before it was moved.
        const { van } = stop.elsewhere ? (routes.find(({ driverId }) => driverId === stop.driverId) ?? {}) : route;
        const row = { stop, order: stop.order, route, van, driver: names.get(stop.driverId ?? route.driverId), time };
        return CELLS.map((cell) => cell(row));
      });
      if (rows.length > 0) yield csvLines(rows);
      // SQLite answers at once, so nothing else would get a turn.
      await setImmediate();
    }
  }
}
