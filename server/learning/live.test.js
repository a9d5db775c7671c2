import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, SECOND, toIso } from '@route-manager/core/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { up as dropEffects } from '../db/migrations/205-fewer-effects.js';
import { DEPOT, dispatchedDay, optimize, sampleOrder } from '../testing/day.js';
import { driving } from '../testing/driving.js';
import { startServer } from '../testing/server.js';

const STOPS = 12;
// The router says 87 s for each leg, and the planner 5 minutes for each stop.
const LEG_MS = 4 * MINUTE;
const SERVICE_MS = 8 * MINUTE;

const tomorrowOf = (date) => toIso(Date.parse(date) + DAY).slice(0, 10);

// Windows that open a minute apart and close in turn fix the order of the stops.
const windowOf = (now, n) => ({ windowStart: toIso(now + n * SECOND), windowEnd: toIso(now + n * 7 * MINUTE) });
const ordersAt = (now) => Array.from({ length: STOPS }, (_, i) => windowOf(now, i + 1));
const startFleet = (t) => dispatchedDay(t, { stops: ordersAt(t.clock.now()) });

async function dispatchAgain(t, { admin, driver }, date) {
  const now = t.clock.now();
  for (const [i, window] of ordersAt(now).entries()) await admin.post('/orders', sampleOrder(now, i + 1, window));
  const { id } = await admin.post('/plans', { date });
  await optimize(admin, id, { timeLimitSec: 1 });
  await admin.post(`/plans/${id}/dispatch`);
  return (await driver.get(`/routes?date=${date}`)).routes[0];
}

async function setOff({ clock }, driver, route) {
  const point = { id: randomUUID(), ...DEPOT, accuracyM: 5, speedMps: 0, at: clock.iso() };
  await driver.post('/locations', { routeId: route.id, points: [point] });
  return (await driver.get(`/routes/${route.id}/updates?sinceVersion=0`)).etas.map(({ etaAt }) => Date.parse(etaAt));
}

/** Reports the stops from `from` on, as driven from `startAt`. The events carry their own times, as in a late sync. */
async function report({ clock }, driver, route, startAt, from = 0, to = STOPS) {
  const drive = driving(driver, clock);
  for (let i = from; i < to; i++) {
    const arrivedAt = startAt + LEG_MS + i * (LEG_MS + SERVICE_MS);
    await drive.checkIn(route.stops[i], { at: toIso(arrivedAt) });
    await drive.complete(route.stops[i], { at: toIso(arrivedAt + SERVICE_MS) });
    await drive.checkOut(route.stops[i], { at: toIso(arrivedAt + SERVICE_MS) });
  }
}

const missMin = (etas, startAt) =>
  etas.reduce((sum, eta, i) => sum + Math.abs(startAt + LEG_MS + i * (LEG_MS + SERVICE_MS) - eta), 0) / STOPS / MINUTE;

test("the live ETA improves over an org's days, survives a restart, and tells no other org anything", async () => {
  const t = await startServer();
  const fleet = await startFleet(t);
  let { route, date } = fleet;
  expect(await fleet.admin.get('/eta/accuracy')).toMatchObject({ forecasts: 0, errorMin: null, learnedAt: null });

  const misses = [];
  for (let day = 0; day < 3; day++) {
    const startAt = t.clock.now();
    misses.push(missMin(await setOff(t, fleet.driver, route), startAt));
    t.clock.advance(DAY);
    await report(t, fleet.driver, route, startAt);
    await t.services.jobs.run('learning');
    route = await dispatchAgain(t, fleet, (date = tomorrowOf(date)));
  }
  expect(misses[0]).toBeGreaterThan(30);
  expect(Math.max(...misses.slice(1))).toBeLessThan(3);

  await t.restart();
  expect(missMin(await setOff(t, fleet.driver, route), t.clock.now())).toBeLessThan(3);
  const accuracy = await fleet.admin.get('/eta/accuracy');
  // Only what was forecast before the van came counts: at dispatch and on setting off, and nothing during the late sync.
  expect(accuracy).toMatchObject({ routes: 3, forecasts: 3 * 2 * STOPS });
  expect(accuracy.errorMin).toBeLessThan(misses[0] / 2);
  // Only the first stop can be reached in its window. The first day promised every stop, and later days only that one.
  expect(accuracy).toMatchObject({ promises: STOPS + 2, promisesKept: 3 });

  const stranger = await startFleet(t);
  expect(missMin(await setOff(t, stranger.driver, stranger.route), t.clock.now())).toBe(misses[0]);
  expect((await stranger.admin.get('/eta/accuracy')).forecasts).toBe(0);
});

test('a day is learned once it is over, again after a late sync, and is scored only once', async () => {
  const t = await startServer();
  const { admin, driver, route, org } = await startFleet(t);
  const startAt = t.clock.now();
  const nightly = async () => {
    await t.services.jobs.run('learning');
    return { ...(await admin.get('/eta/accuracy')), model: await t.services.timelines.modelFor(org.id) };
  };
  await setOff(t, driver, route);
  t.clock.advance(DAY / 4);
  await report(t, driver, route, startAt, 0, 4);
  expect(await nightly()).toMatchObject({ learnedAt: null });

  t.clock.advance(DAY);
  const first = await nightly();
  expect(first).toMatchObject({ routes: 1, learnedAt: t.clock.iso(), model: { legs: null } });
  t.clock.advance(MINUTE);
  expect(await nightly()).toEqual(first);

  await report(t, driver, route, startAt, 4);
  expect(await nightly()).toMatchObject({ routes: 1, forecasts: first.forecasts, model: { legs: expect.any(Object) } });

  // A first map has the day timed again, on roads.
  t.clock.advance(MINUTE);
  t.services.maps.current = () => ({});
  expect(await nightly()).toMatchObject({ routes: 1, forecasts: first.forecasts, learnedAt: t.clock.iso() });
});

/** Stores the model, trials and forecasts as earlier releases did, with the leg's time in effects that have since gone. */
async function storeAsReleased(db, dueAt) {
  const { model, trials } = await db.selectFrom('etaModels').selectAll().executeTakeFirstOrThrow();
  const legs = { fixed: { all: 0 }, pace: { all: 0 }, driverFixed: {}, plannedService: { 5: Math.log(153 / 30) } };
  const oldTrials = JSON.stringify(trials).replaceAll('uncertainty', 'doubt');
  expect(oldTrials).toContain('doubt');
  await db
    .updateTable('etaModels')
    .set({ model: { ...model, legs }, trials: oldTrials })
    .execute();
  await db.schema.alterTable('forecasts').renameColumn('forecast', 'told').execute();
  await db
    .updateTable('forecasts')
    .set({ told: sql`replace(told, 'uncertainty', 'doubt')` })
    .execute();
  await db.insertInto('jobs').values({ name: 'learning', dueAt }).execute();
}

test("an earlier release's model is fitted again as the server starts, and its forecasts are still scored", async () => {
  const t = await startServer();
  const fleet = await startFleet(t);
  let { route, date } = fleet;
  async function finishDay(startAt) {
    t.clock.advance(DAY);
    await report(t, fleet.driver, route, startAt);
    await t.services.jobs.run('learning');
  }
  for (let day = 0; day < 2; day++) {
    await finishDay(t.clock.now());
    route = await dispatchAgain(t, fleet, (date = tomorrowOf(date)));
  }
  await t.restart();
  await storeAsReleased(t.services.db, t.clock.iso(30 * MINUTE));
  await dropEffects(t.services.db);
  const startAt = t.clock.now();
  const missNow = async () => missMin(await setOff(t, fleet.driver, route), startAt);
  expect(await missNow()).toBeGreaterThan(10);

  t.services.jobs.start();
  await expect.poll(missNow, { timeout: 20_000, interval: 200 }).toBeLessThan(3);
  // A restart stops the timed jobs again.
  await t.restart();
  await finishDay(startAt);
  // Two days' forecasts at dispatch, and the third's at dispatch and on setting off.
  expect(await fleet.admin.get('/eta/accuracy')).toMatchObject({ routes: 3, forecasts: 4 * STOPS });
});
