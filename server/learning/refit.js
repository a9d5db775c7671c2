// Brings one org's model up to date. Only days that are over are learned from, so the model does not shift under a route
// that is being driven. SQLite answers without yielding, so each loop lets requests in, and the fit runs in a worker thread.
import { setImmediate } from 'node:timers/promises';
import { DAY, toIso } from '@route-manager/core/time';
import { IANAZone } from 'luxon';
import { Piscina } from 'piscina';
import { routeWithTrack } from '../record/queries.js';
import { findLearned, saveLearned } from '../timelines/models.js';
import { readRound } from '../timelines/rounds.js';
import { dateIn } from '../util/org-time.js';
import { HISTORY_DAYS, NOTHING_LEARNED } from './learn.js';
import * as queries from './queries.js';

// By then every route of a date is over, a night shift's too, and its forecasts have been scored.
const FORECAST_DAYS = 3;

const offsetMinAt = (org, ms) => IANAZone.create(org.timezone).offset(ms);

// A late sync changes a route's stamp. So does a first map, since the route was timed against straight lines.
const stampOf = (route, maps) =>
  `${route.version} ${route.lastHeardAt} ${route.finishedAt}${maps.current() ? '' : ' no map'}`;

/** Stores the round of each route on `dates` that is new or has changed. One that was never finished counts after its shift. */
async function recordRounds({ db, maps, now }, org, dates, { generation, signal }) {
  const isOver = (route) => route.finishedAt || route.shiftEndAt < toIso(now());
  const isDue = (route) => isOver(route) && route.stamp !== stampOf(route, maps);
  for (const { id: routeId } of (await queries.startedRoutes(db, org.id, dates)).filter(isDue)) {
    const { route } = await routeWithTrack(db, routeId);
    const round = JSON.stringify(await readRound(maps, route, offsetMinAt(org, Date.parse(route.startedAt))));
    const version = { stamp: stampOf(route, maps), newIn: generation, changedIn: generation };
    await queries.saveRound(db, { routeId, orgId: org.id, date: route.date, round, ...version });
    await setImmediate(null, { signal });
  }
}

async function relearn({ bus, db, now }, org, { generation, signal }) {
  const rounds = [];
  for (const { date } of await queries.roundDates(db, org.id)) {
    rounds.push(...(await queries.roundsOn(db, org.id, date)));
    await setImmediate(null, { signal });
  }
  const forecasts = await queries.unscoredForecasts(db, org.id, generation);
  const before = (await findLearned(db, org.id, Object.keys(NOTHING_LEARNED))) ?? NOTHING_LEARNED;
  // Clocks change in the small hours, so the offset some hours on is the one that the day will be driven in.
  const offsetMin = offsetMinAt(org, now() + DAY / 4);

  const pool = new Piscina({ filename: new URL('./worker.js', import.meta.url).href, minThreads: 0, maxThreads: 1 });
  const learned = await pool.run({ before, rounds, forecasts, offsetMin }, { signal }).finally(() => pool.destroy());
  await saveLearned(db, org.id, { ...learned, generation, learnedAt: toIso(now()) });
  bus.publish('org', { orgId: org.id });
}

export async function refit(services, org, signal) {
  const { db, now } = services;
  const daysAgo = (days) => dateIn(org.timezone, now() - days * DAY);
  const generation = ((await findLearned(db, org.id, ['generation']))?.generation ?? 0) + 1;
  await recordRounds(services, org, { from: daysAgo(HISTORY_DAYS), before: daysAgo(0) }, { generation, signal });
  await queries.forgetRounds(db, org.id, daysAgo(HISTORY_DAYS));
  if (await queries.anyRoundChangedIn(db, org.id, generation)) await relearn(services, org, { generation, signal });
  await queries.forgetForecasts(db, org.id, daysAgo(FORECAST_DAYS));
}
