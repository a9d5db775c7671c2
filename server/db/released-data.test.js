// What each release stored opens in this one, on SQLite and, with TEST_DATABASE_URL, on PostgreSQL.
import fs from 'node:fs';
import path from 'node:path';
import { MINUTE } from '@route-manager/core/time';
import Database from 'better-sqlite3';
import { Kysely, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { signIn } from '../testing/client.js';
import { createTestDatabase } from '../testing/database.js';
import { PASSWORD } from '../testing/day.js';
import { driving } from '../testing/driving.js';
import { createFakeMailer } from '../testing/fake-mailer.js';
import { tempFolder } from '../testing/operator.js';
import { startServer } from '../testing/server.js';
import { postgresDialect } from './dialects.js';
import { DATABASE_FILE } from './sqlite-folder.js';
import { loadMigrations, migrate } from './open.js';

const FIXTURES = path.join(import.meta.dirname, 'fixtures');

/** Gives PostgreSQL the tables that the release's own migrations make, and then its rows. */
async function copyToPostgres(stored, url) {
  const db = new Kysely({ dialect: postgresDialect(url, console.error) });
  const all = await loadMigrations();
  const released = stored.prepare('select name from kysely_migration').pluck().all();
  await migrate(db, Object.fromEntries(released.map((name) => [name, all[name]])));
  const copied = new Set(['kysely_migration', 'kysely_migration_lock']);
  async function copy(table) {
    if (copied.has(table)) return;
    copied.add(table);
    for (const key of stored.pragma(`foreign_key_list("${table}")`)) await copy(key.table);
    const rows = stored.prepare(`select * from "${table}"`).all();
    if (rows.length > 0) await db.insertInto(table).values(rows).execute();
  }
  for (const { name } of await db.introspection.getTables()) await copy(name);
  // Copied rows don't advance their sequence.
  if (copied.has('orderTexts'))
    await sql`select setval(pg_get_serial_sequence('"orderTexts"', 'serial'), max(serial)) from "orderTexts"`.execute(
      db,
    );
  await db.destroy();
}

async function startOn(dump, { edit = '', ...options } = {}) {
  const dataDir = await tempFolder();
  const stored = new Database(path.join(dataDir, DATABASE_FILE));
  // A dump writes its search index straight into the schema.
  stored.unsafeMode(true);
  stored.pragma('foreign_keys = OFF');
  stored.exec(fs.readFileSync(path.join(FIXTURES, dump), 'utf8') + edit);
  const { url = '', drop } = await createTestDatabase();
  onTestFinished(drop);
  if (url) await copyToPostgres(stored, url);
  stored.close();
  const t = await startServer({ env: { DATA_DIR: dataDir, DATABASE_URL: url }, ...options });
  const admin = await signIn(t.url, 'admin@example.com', PASSWORD);
  const plan = await admin.post('/plans', { date: '2027-03-18' });
  const detailsOf = ({ routes }) => Promise.all(routes[0].stops.map(({ id }) => admin.get(`/stops/${id}`)));
  const viewOf = (stop) => t.guest.get(`/track/${stop.trackingUrl.split('/').at(-1)}`);
  const trails = async () => (await admin.get(`/routes/${plan.routes[0].id}/breadcrumbs`)).trails;
  return { t, admin, plan, stops: await detailsOf(plan), detailsOf, viewOf, trails };
}

test('a worked day that 0.1.0 stored opens whole', async () => {
  const { admin, plan, stops, viewOf, trails } = await startOn('release-0.1.0.sql');
  expect(stops).toMatchObject([
    { status: 'Completed', scans: [{ matched: true }], proofs: [{ signerName: 'Edda' }] },
    { status: 'Rescheduled', order: { needsNewDate: true } },
    { status: 'Pending' },
  ]);
  expect((await viewOf(stops[2])).state).toBe('next');
  expect(await trails()).toMatchObject([{ points: [[7.41, 43.731]] }]);
  const { simulations } = await admin.get(`/plans/${plan.id}/simulations`);
  expect(simulations).toHaveLength(1);
  expect((await admin.get(`/plans/${simulations[0].id}`)).simulation.orders[0].needs).toEqual([]);
  const { id, customerName } = stops[0].order;
  expect((await admin.get(`/orders?q=${customerName.slice(1)}`)).orders).toMatchObject([{ id }]);
});

test.each(fs.readdirSync(FIXTURES).filter((name) => name.startsWith('mid-day')))(
  "%s opens whole, sends no email for its past, and is finished with the first release's calls",
  async (dump) => {
    const mailer = createFakeMailer();
    const day = await startOn(dump, { at: '2027-03-18T08:26:00.000Z', mailer });
    const { t, admin, plan, stops, viewOf } = day;
    expect(stops).toMatchObject([
      { status: 'Completed', scans: [{ matched: true }], proofs: [{ signerName: 'Edda' }] },
      { status: 'Rescheduled', order: { needsNewDate: true } },
      { status: 'CheckedIn' },
      { status: 'Pending' },
      { status: 'Pending' },
    ]);
    const states = (await Promise.all(stops.map(viewOf))).map(({ state }) => state);
    expect(states).toEqual(['delivered', 'rescheduled', 'arrived', 'next', 'on_the_way']);
    expect((await day.trails()).flatMap(({ points }) => points)).toHaveLength(5);
    // Its driver had switched tracking on for tomorrow's route too.
    const [tomorrow] = await day.detailsOf(await admin.post('/plans', { date: '2027-03-19' }));
    expect(await viewOf(tomorrow)).toMatchObject({ state: 'scheduled', driverPos: null });

    for (let minute = 0; minute < 4; minute++) {
      for (const job of t.services.jobs.names()) await t.services.jobs.run(job);
      t.clock.advance(MINUTE);
    }
    expect(mailer.messages).toEqual([]);

    const { email } = (await admin.get('/users')).users.find(({ role }) => role === 'driver');
    const drive = driving(await signIn(t.url, email, PASSWORD), t.clock);
    for (const stop of stops.slice(2)) expect((await drive.deliver(stop)).body.stop.status).toBe('Completed');
    expect((await admin.get(`/plans/${plan.id}`)).status).toBe('closed');
  },
);

test("a 0.1.0 vehicle at the org's depot keeps that address when the org's depot moves", async () => {
  const edit = `update orgs set depot = '{"lat":43.73,"lng":7.41,"address":"1 Quay"}';`;
  const { admin } = await startOn('release-0.1.0.sql', { edit });
  await admin.patch('/org', { depot: { lat: 1, lng: 2 } });
  expect((await admin.get('/vehicles')).vehicles).toMatchObject([{ depotAddress: '1 Quay' }]);
});

test("0.2.0's held-over stop leaves its route, its visits become records, and its mistake is owed", async () => {
  const mailer = createFakeMailer();
  const { t, admin, plan } = await startOn('bad-day-0.2.0.sql', { at: '2027-03-18T08:16:00.000Z', mailer });
  const [first, second] = plan.routes;
  const listed = ({ stops }) => stops.map(({ number, state }) => [number, state]);
  expect(listed(first)).toEqual([
    [1, 'delivered'],
    [3, 'missed'],
  ]);
  expect(listed(second)[3]).toEqual([4, 'owed']);
  const live = await admin.get('/live?date=2027-03-18');
  expect([plan.status, ...live.routes.map(({ finishedAt }) => Boolean(finishedAt))]).toEqual([
    'dispatched',
    true,
    false,
  ]);
  expect((await admin.post('/plans', { date: '2027-03-19' })).unassigned).toHaveLength(1);
  const { earlierVisits } = await admin.get(`/stops/${first.stops[0].id}`);
  expect(earlierVisits).toMatchObject([{ status: 'Rescheduled', order: { address: '6 Harbour Road' } }]);

  for (let minute = 0; minute < 4; minute++) {
    for (const job of t.services.jobs.names()) await t.services.jobs.run(job);
    t.clock.advance(MINUTE);
  }
  await t.services.mail.drain();
  expect(mailer.messages).toEqual([]);

  const [miss, handedOver, owed] = [first.stops[1], second.stops[0], second.stops[3]];
  await admin.post(`/stops/${handedOver.id}/reopen`);
  for (const { orderId } of [miss, handedOver]) await admin.patch(`/orders/${orderId}`, { notes: 'Gate 4411' });
  const { users } = await admin.get('/users');
  const [former, present] = await Promise.all(
    ['Driver 1', 'Driver 2'].map(async (name) => {
      const { email } = users.find(({ displayName }) => displayName === name);
      return driving(await signIn(t.url, email, PASSWORD), t.clock);
    }),
  );
  for (const stop of [miss, handedOver]) expect((await former.scan(stop, 'P0')).body.stop.order.notes).toBeNull();

  await admin.post(`/stops/${owed.id}/reopen`);
  for (const stop of [handedOver, owed]) await present.deliver(stop);
  expect((await admin.get(`/plans/${plan.id}`)).status).toBe('closed');
});

test('a 0.2.0 visit keeps its van when its driver has swapped routes since', async () => {
  const edit = `create temp table swapped as select a.id, b.driverId from routes a join routes b on a.id <> b.id;
    update routes set driverId = (select driverId from swapped where swapped.id = routes.id);`;
  const { stops } = await startOn('bad-day-0.2.0.sql', { at: '2027-03-18T08:16:00.000Z', edit });
  expect(stops[0].earlierVisits).toMatchObject([{ driver: { displayName: 'Driver 1' }, vehicle: stops[0].vehicle }]);
});

test("0.2.0's ETA scores still count, with no promises", async () => {
  const band = { forecasts: 2, errorMs: 6 * MINUTE, formulaErrorMs: 0, inRange: 1, rangeMs: 0 };
  const scores = JSON.stringify({ '2027-03-17': { routes: 1, bands: [band, band] } });
  const edit = `insert into "etaModels" ("orgId", generation, model, misses, trials, scores, through, "learnedAt")
    select id, 1, '{"legs":null}', '[]', '[]', '${scores}', '2027-03-17', '2027-03-18T00:00:00.000Z' from orgs;`;
  const { admin } = await startOn('mid-day-0.2.0.sql', { edit });
  expect(await admin.get('/eta/accuracy')).toMatchObject({ promises: 0, forecasts: 4, errorMin: 3, coverage: 0.5 });
});
