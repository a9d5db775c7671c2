// The results file, made one route at a time as the caller reads it, so that a year takes no more memory than a day.
import { setImmediate } from 'node:timers/promises';
import { resultVisitOf } from '@route-manager/core/results';
import { MINUTE, toIso } from '@route-manager/core/time';
import { IANAZone } from 'luxon';
import { crewsOf } from '../fleet/crews.js';
import { livePlansBetween, namedRoutesOf } from '../record/planner-queries.js';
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

export async function* stopsFile(db, org, dates) {
  const crewOf = await crewsOf(db, org.id);
  const plans = await livePlansBetween(db, org.id, dates);
  yield BYTE_ORDER_MARK + csvLines([Object.keys(STOP_COLUMNS)]);
  for (const plan of plans) {
    const time = localTimes(org.timezone);
    for (const route of await namedRoutesOf(db, plan.id)) {
      const rows = (await everyStopOf(db, [route.id])).map((stop) => {
        const visit = resultVisitOf(stop);
        const row = { stop, visit, route, crew: crewOf(route, visit), time };
        return CELLS.map((cell) => cell(row));
      });
      if (rows.length > 0) yield csvLines(rows);
      // SQLite answers at once, so nothing else would get a turn.
      await setImmediate();
    }
  }
}
