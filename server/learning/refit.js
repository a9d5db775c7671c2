// Brings one org's model up to date. The database is read a day at a time between requests, and the arithmetic runs in a
// worker thread. Only days that are over are learned from, so the model does not shift under a route that is being driven.
import { setImmediate } from 'node:timers/promises';
import { DAY, toIso } from '@route-manager/core/time';
import { dateIn } from '../util/org-time.js';
import { HISTORY_DAYS, NOTHING_LEARNED } from './learn.js';
import * as queries from './queries.js';
import { offsetMinAt, recordRounds } from './record.js';

// By then every route of a date is over, a night shift's too, and its forecasts have been scored.
const FORECAST_DAYS = 3;

/** `days` is a list of each date's rounds as JSON bytes, which move to the worker without being copied. */
async function learnInWorker({ before, days, offsetMin }, signal) {
  const { Piscina } = await import('piscina');
  const pool = new Piscina({ filename: new URL('./worker.js', import.meta.url).href, minThreads: 0, maxThreads: 1 });
  try {
    return await pool.run({ before, days, offsetMin }, { signal, transferList: days.map((bytes) => bytes.buffer) });
  } finally {
    await pool.destroy();
  }
}

async function eachDate(dates, signal, work) {
  const results = [];
  for (const date of dates) {
    results.push(await work(date));
    await setImmediate(null, { signal });
  }
  return results;
}

async function readDay(db, orgId, date, generation) {
  const rows = await queries.roundsOn(db, orgId, date);
  const isNew = ({ newIn }) => newIn === generation;
  const forecasts = rows.some(isNew) ? await queries.forecastsOn(db, orgId, date) : [];
  const toldOn = ({ routeId }) => forecasts.filter((row) => row.routeId === routeId).map(({ told }) => told);
  return new TextEncoder().encode(`[${rows.map((row) => `[${row.round},${isNew(row) ? `[${toldOn(row)}]` : null}]`)}]`);
}

export async function refit(services, org, signal) {
  const { db } = services;
  const now = services.now();
  const from = dateIn(org.timezone, now - HISTORY_DAYS * DAY);
  const generation = ((await queries.findLearned(db, org.id, ['generation']))?.generation ?? 0) + 1;
  await recordRounds(services, org, { from, before: dateIn(org.timezone, now), generation, signal });

  const stored = (await queries.roundDates(db, org.id)).map(({ date }) => date);
  const [faded, dates] = [stored.filter((date) => date < from), stored.filter((date) => date >= from)];
  await eachDate(faded, signal, (date) => queries.forgetRounds(db, org.id, date));
  if (await queries.anyRoundChangedIn(db, org.id, generation))
    await relearn(services, org, { dates, generation, signal });
  await queries.forgetForecasts(db, org.id, dateIn(org.timezone, now - FORECAST_DAYS * DAY));
}

async function relearn(services, org, { dates, generation, signal }) {
  const { db } = services;
  const now = services.now();
  const days = await eachDate(dates, signal, (date) => readDay(db, org.id, date, generation));
  const before =
    (await queries.findLearned(db, org.id, ['model', 'misses', 'trials', 'scores', 'through'])) ?? NOTHING_LEARNED;
  // Clocks change in the small hours, so the offset some hours on is the one that the day will be driven in.
  const offsetMin = offsetMinAt(org.timezone, now + DAY / 4);
  const learned = await learnInWorker({ before, days, offsetMin }, signal);

  await queries.saveLearned(db, org.id, { ...learned, generation, learnedAt: toIso(now) });
  // Each route takes the new model up within its minute. Recomputing a whole fleet at once would hold up its events.
  services.bus.publish('model', { orgId: org.id });
}
