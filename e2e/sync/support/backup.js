// Backs a test server's SQLite file up and puts it back, as an operator would. Proof files are never changed, so they stay.
import fs from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { DATABASE_FILE } from '../../../server/db/sqlite-folder.js';

export const canBackUp = ({ services: { config } }) => !config.databaseUrl && !config.inMemory;

/** Resolves to the function that restores this backup, until the next is taken. */
export async function backUp(server) {
  const [live, copy] = [DATABASE_FILE, 'backup'].map((name) => path.join(server.dataDir, name));
  await fs.rm(copy, { force: true });
  await sql`vacuum into ${copy}`.execute(server.services.db);
  return () =>
    server.restart(async () => {
      await Promise.all(['-wal', '-shm'].map((suffix) => fs.rm(live + suffix, { force: true })));
      await fs.copyFile(copy, live);
    });
}
