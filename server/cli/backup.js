// The database is copied first, as one snapshot. Proof files are written before their rows and never changed or
// deleted, so copying them afterwards finds every file that the snapshot names.
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import PQueue from 'p-queue';
import { DATABASE_FILE, PROOFS_FOLDER, UNFINISHED_FILE } from '../db/sqlite-folder.js';
import { diskFault, flushFile, flushFolder, requireWritableFolder } from '../util/disk.js';
import { UsageError } from '../util/errors.js';

const COPIED_AT_ONCE = 16;
const MISSING_SHOWN = 20;

function reading(file, work) {
  const database = new Database(file, { readonly: true });
  try {
    return work(database);
  } finally {
    database.close();
  }
}

/** Gives the keys of the files that are not there. */
async function copyProofs(keys, from, to) {
  const missing = [];
  const queue = new PQueue({ concurrency: COPIED_AT_ONCE });
  let failure;
  async function copy(key) {
    const [source, target] = [from, to].map((folder) => path.join(folder, PROOFS_FOLDER, key));
    if (!existsSync(source)) return missing.push(key);
    await fs.mkdir(path.dirname(target), { recursive: true });
    await fs.copyFile(source, target);
    await flushFile(target);
  }
  for (const key of keys) {
    await queue.onEmpty();
    if (failure) break;
    queue.add(() => copy(key).catch((error) => (failure = error)));
  }
  await queue.onIdle();
  if (failure) throw failure;
  return missing;
}

// The copy takes its real name last, so a backup that was cut short can't pass for a whole one.
async function copyInstallation({ dataDir, s3Url }, dir) {
  const unfinished = path.join(dir, UNFINISHED_FILE);
  await fs.writeFile(unfinished, '');
  reading(path.join(dataDir, DATABASE_FILE), (database) => database.prepare('vacuum into ?').run(unfinished));
  const keys = reading(unfinished, (database) =>
    database.prepare('select distinct fileKey from proofs where fileKey is not null').pluck().all(),
  );
  const missing = await copyProofs(keys, dataDir, dir);
  await flushFile(unfinished);
  await fs.rename(unfinished, path.join(dir, DATABASE_FILE));
  await flushFolder(dir);
  return s3Url ? [] : missing;
}

export async function backup(config, dir) {
  const { dataDir, databaseUrl, s3Url } = config;
  if (databaseUrl)
    throw new UsageError('DATABASE_URL is set. Back PostgreSQL up with pg_dump, then copy the proof files.');
  if (!existsSync(path.join(dataDir, DATABASE_FILE)))
    throw new UsageError(`There is no database in ${dataDir}. Set DATA_DIR to the server's folder.`);
  await requireWritableFolder(dir);
  if ((await fs.readdir(dir)).length > 0) throw new UsageError(`${dir} is not empty. Give a new or empty folder.`);

  const missing = await copyInstallation(config, dir).catch((error) => {
    const cause = diskFault(error) ?? error.message;
    throw new UsageError(`The backup of ${dataDir} to ${dir} was cut short, and can't be restored: ${cause}.`);
  });
  if (missing.length > 0) {
    const shown = missing
      .sort()
      .slice(0, MISSING_SHOWN)
      .map((key) => path.join(dataDir, PROOFS_FOLDER, key));
    const lacking = missing.length === 1 ? '1 proof file is' : `${missing.length} proof files are`;
    throw new UsageError(
      `${lacking} missing from the server, and so from this backup. The rest is in ${dir}, and can be restored.\n${shown.join('\n')}`,
    );
  }

  console.log(
    `Backed up to ${dir}. To restore, start the server with DATA_DIR set to that folder and import the map again.`,
  );
  if (s3Url) console.log('Proof files in the S3 bucket were not copied.');
}
