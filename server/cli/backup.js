// The database is copied first, as one snapshot. Proof files are written before their rows and never changed or
// deleted, so copying them afterwards finds every file that the snapshot names.
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { DATABASE_FILE } from '../db/open.js';
import { UsageError } from '../errors.js';
import { PROOFS_FOLDER } from '../proofs/file-store.js';

export async function backup({ dataDir, databaseUrl, s3Url }, dir) {
  if (databaseUrl)
    throw new UsageError('DATABASE_URL is set. Back PostgreSQL up with pg_dump, then copy the proof files.');
  const source = path.join(dataDir, DATABASE_FILE);
  if (!existsSync(source))
    throw new UsageError(`There is no database in ${dataDir}. Set DATA_DIR to the server's folder.`);
  await fs.mkdir(dir, { recursive: true, mode: 0o700 });
  if ((await fs.readdir(dir)).length > 0) throw new UsageError(`${dir} is not empty. Give a new or empty folder.`);

  // The copy takes its real name last, so a backup that was cut short can't pass for a whole one.
  const partial = path.join(dir, `${DATABASE_FILE}.partial`);
  const database = new Database(source, { readonly: true });
  try {
    database.prepare('vacuum into ?').run(partial);
  } finally {
    database.close();
  }
  const proofs = path.join(dataDir, PROOFS_FOLDER);
  if (existsSync(proofs)) {
    await fs.cp(proofs, path.join(dir, PROOFS_FOLDER), {
      recursive: true,
      filter: (file) => !file.endsWith('.partial'),
    });
  }
  await fs.rename(partial, path.join(dir, DATABASE_FILE));

  console.log(
    `Backed up to ${dir}. To restore, start the server with DATA_DIR set to that folder and import the map again.`,
  );
  if (s3Url) console.log('Proof files in the S3 bucket were not copied.');
}
