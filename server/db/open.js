import fs from 'node:fs/promises';
import path from 'node:path';
import { Kysely, Migrator } from 'kysely';
import { requireWritableFolder } from '../util/disk.js';
import { UsageError } from '../util/errors.js';
import { postgresDialect, sqliteDialect } from './dialects.js';
import { databaseFileIn, explainSqlite } from './sqlite-folder.js';

const MIGRATIONS = new URL('./migrations/', import.meta.url);

export async function loadMigrations() {
  const files = (await fs.readdir(MIGRATIONS)).sort();
  const load = async (file) => [path.parse(file).name, await import(new URL(file, MIGRATIONS).href)];
  return Object.fromEntries(await Promise.all(files.map(load)));
}

export async function migrate(db, migrations) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  const applied = await db
    .selectFrom('kysely_migration')
    .select('name')
    .execute()
    .catch(() => Promise.reject(error));
  if (applied.every(({ name }) => name in migrations)) throw error;
  throw new UsageError('This database was written by a newer release. Upgrade the server; nothing was changed.');
}

/** Opens PostgreSQL when `databaseUrl` is set and the embedded SQLite file otherwise, and migrates it. */
export async function openDatabase({ databaseUrl, dataDir, inMemory }, onError = console.error) {
  await requireWritableFolder(dataDir);
  const file = databaseUrl || inMemory ? ':memory:' : await databaseFileIn(dataDir);
  let db;
  try {
    db = new Kysely({ dialect: databaseUrl ? postgresDialect(databaseUrl, onError) : sqliteDialect(file) });
    await migrate(db, await loadMigrations());
    return db;
  } catch (error) {
    await db?.destroy();
    if (error instanceof UsageError) throw error;
    if (!databaseUrl) throw explainSqlite(file, error);
    throw new UsageError(`The database at DATABASE_URL can't be used: ${error.message || error.code}`);
  }
}
