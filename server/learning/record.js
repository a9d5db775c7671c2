// Turns an org's past routes into rounds, each once, and again if a late sync changes it.
import { setImmediate } from 'node:timers/promises';
import { toIso } from '@route-manager/core/time';
import { IANAZone } from 'luxon';
import { inChunks } from '../db/portable.js';
import { stopsOfRoutes } from '../record/queries.js';
import { readRound } from '../timelines/read-round.js';
import { plannedDates, saveRounds, startedRoutes } from './queries.js';

export const offsetMinAt = (timezone, ms) => IANAZone.create(timezone).offset(ms);

// A route that was timed against straight lines is timed again once there is a map.
const stampOf = (route, maps) =>
  `${route.version} ${route.lastHeardAt} ${route.finishedAt}${maps.current() ? '' : ' no map'}`;

async function rowFor({ db, maps }, org, route, generation) {
  const stops = await stopsOfRoutes(db, [route.id]);
  const depot = { lat: route.depotLat, lng: route.depotLng };
  const offsetMin = offsetMinAt(org.timezone, Date.parse(route.startedAt));
  const round = await readRound(maps, { ...route, depot, stops }, offsetMin);
  return {
    routeId: route.id,
    orgId: org.id,
    date: route.date,
    stamp: stampOf(route, maps),
    newIn: generation,
    changedIn: generation,
    round: JSON.stringify(round),
  };
}

/**
 * Records the routes of the dates from `from` up to `before`, for that `generation` of the model to learn. One that was
 * never finished counts once its shift is over.
 */
export async function recordRounds(services, org, { from, before, generation, signal }) {
  const { db, maps } = services;
  const isOver = (route) => route.finishedAt || route.shiftEndAt < toIso(services.now());
  for (const { date } of await plannedDates(db, org.id, { from, before })) {
    const routes = await startedRoutes(db, org.id, date);
    const due = routes.filter((route) => isOver(route) && route.stamp !== stampOf(route, maps));
    for (const some of inChunks(due, 20)) {
      const rows = [];
      for (const route of some) {
        rows.push(await rowFor(services, org, route, generation));
        // SQLite answers without giving way, so requests get their turn here.
        await setImmediate(null, { signal });
      }
      await saveRounds(db, rows);
    }
    await setImmediate(null, { signal });
  }
}
