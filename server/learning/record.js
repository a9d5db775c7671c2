// Turns an org's past routes into rounds, each once, and again if a late sync changes it.
import { setImmediate } from 'node:timers/promises';
import { toIso } from '@route-manager/core/time';
import { IANAZone } from 'luxon';
import { inChunks } from '../db/portable.js';
import { stopsOfRoutes } from '../stops/queries.js';
import { plannedDates, saveRounds, startedRoutes } from './queries.js';
import { drivenLegs, roundOf } from './rounds.js';

// Live ETAs share the router, and never wait behind more than this many of our legs.
const LEGS_AT_ONCE = 5;

export const offsetMinAt = (timezone, ms) => IANAZone.create(timezone).offset(ms);

/** The round of a route that has its `depot` and `stops`, as far as it has got. */
export async function readRound(maps, route, offsetMin) {
  const roadSecs = [];
  for (const pairs of inChunks(drivenLegs(route), LEGS_AT_ONCE)) {
    roadSecs.push(...(await maps.legs(pairs)).map((leg) => leg.seconds));
  }
  return roundOf(route, roadSecs, offsetMin);
}

const stampOf = (route) => `${route.version} ${route.lastHeardAt} ${route.finishedAt}`;

async function rowFor({ db, maps }, org, route, generation) {
  const stops = await stopsOfRoutes(db, [route.id]);
  const depot = { lat: route.depotLat, lng: route.depotLng };
  const offsetMin = offsetMinAt(org.timezone, Date.parse(route.startedAt));
  const round = await readRound(maps, { ...route, depot, stops }, offsetMin);
  return {
    routeId: route.id,
    orgId: org.id,
    date: route.date,
    stamp: stampOf(route),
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
  const { db } = services;
  const isOver = (route) => route.finishedAt || route.shiftEndAt < toIso(services.now());
  for (const { date } of await plannedDates(db, org.id, { from, before })) {
    const routes = await startedRoutes(db, org.id, date);
    const due = routes.filter((route) => isOver(route) && route.stamp !== stampOf(route));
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
