import fs from 'node:fs/promises';
import path from 'node:path';
import { DAY, HOUR, SECOND } from '@route-manager/core/time';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase } from '../testing/database.js';
import { makeTempFolder, removeFolder } from '../testing/launch.js';
import { tempFolder } from '../testing/operator.js';
import { startServer } from '../testing/server.js';
import { createJobs } from './jobs.js';
import { loadMigrations, migrate, openDatabase } from './open.js';
import { isPostgres } from './portable.js';
import { DATABASE_FILE, PROOFS_FOLDER, UNFINISHED_FILE } from './sqlite-folder.js';

async function emptyDatabase() {
  const [dataDir, database] = await Promise.all([makeTempFolder(), createTestDatabase()]);
  const config = { dataDir, databaseUrl: database.url };
  const db = await openDatabase(config);
  onTestFinished(async () => {
    await db.destroy();
    await Promise.all([database.drop(), removeFolder(dataDir)]);
  });
  return { config, db };
}

test('every commit is flushed to disk', async () => {
  const { db } = await emptyDatabase();
  const { rows } = await (isPostgres(db) ? sql`show synchronous_commit` : sql`pragma synchronous`).execute(db);
  expect(rows).toEqual([isPostgres(db) ? { synchronous_commit: 'on' } : { synchronous: 2 }]);
});

test('booleans, JSON, instants and awkward text come back as they went in', async () => {
  const { db } = await emptyDatabase();
  const org = {
    id: 'o',
    name: "O'Hara ☃ \\",
    timezone: 'UTC',
    proofPolicy: { photo: ['\0'] },
    trackingLinks: false,
    createdAt: '2027-03-18T07:00:00.123Z',
  };
  await db.insertInto('orgs').values(org).execute();
  expect(await db.selectFrom('orgs').selectAll().executeTakeFirst()).toMatchObject(org);
  expect(await db.selectFrom('orgs').select('id').where('name', '=', 'a\0b').execute()).toEqual([]);
});

test('a migration that fails leaves nothing half done', async () => {
  const { db } = await emptyDatabase();
  async function up(trx) {
    await trx.schema.createTable('half').addColumn('id', 'text').execute();
    throw new Error('Cut short');
  }
  await expect(migrate(db, { ...(await loadMigrations()), '999-broken': { up } })).rejects.toThrow('Cut short');
  expect((await db.introspection.getTables()).map((table) => table.name)).not.toContain('half');
});

test('a database from a newer release is refused', async () => {
  const { config, db } = await emptyDatabase();
  await migrate(db, { ...(await loadMigrations()), '999-future': { up: async () => undefined } });
  await expect(openDatabase(config)).rejects.toThrow('written by a newer release');
});

test('a timed job is taken by one process only', async () => {
  const { services } = await startServer();
  const runs = { shared: 0, own: 0 };
  const processes = [1, 2, 3].map((n) => {
    const jobs = createJobs(services);
    jobs.every('shared', 60_000, () => runs.shared++);
    jobs.every(`own-${n}`, 60_000, () => runs.own++);
    jobs.start();
    return jobs;
  });
  await vi.waitUntil(() => runs.own === 3, { timeout: 20_000 });
  await Promise.all(processes.map((jobs) => jobs.close()));
  expect(runs.shared).toBe(1);
});

test('timed jobs go on after the clock has been a day ahead, also through a restart', async () => {
  const { services, clock } = await startServer();
  let runs = 0;
  function start() {
    const jobs = createJobs(services);
    jobs.every('hourly', HOUR, () => runs++);
    jobs.start();
    onTestFinished(jobs.close);
    return jobs;
  }
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  async function runsAfter(jump, expected) {
    clock.advance(jump);
    await expect.poll(() => (vi.advanceTimersByTime(SECOND), runs), { timeout: 20_000 }).toBe(expected);
  }

  const first = start();
  await runsAfter(DAY, 1);
  await runsAfter(-DAY, 2);
  await runsAfter(DAY, 3);
  await first.close();
  start();
  await runsAfter(-DAY, 4);
});

test.each([
  ['has no database yet', (file) => fs.rename(file, path.join(file, '..', UNFINISHED_FILE)), 'but no'],
  ['has only proof files', (file) => fs.rm(file).then(() => fs.mkdir(path.join(file, '..', PROOFS_FOLDER))), 'but no'],
  ['has half a database', (file) => fs.truncate(file, 20_000), 'is damaged'],
  ['has an empty database', (file) => fs.truncate(file, 0), 'is empty'],
])('a backup that was cut short and %s is refused', async (_case, cutShort, cause) => {
  const dataDir = await tempFolder();
  await (await openDatabase({ dataDir })).destroy();
  await cutShort(path.join(dataDir, DATABASE_FILE));
  await expect(openDatabase({ dataDir })).rejects.toThrow(new RegExp(`^${dataDir}.*${cause}.*was cut short`));
});
