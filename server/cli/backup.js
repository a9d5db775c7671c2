// The database is copied first, as one snapshot. Proof files are written before their rows and never changed, so
// copying them afterwards finds every file that the snapshot names, unless its customer was erased meanwhile.
import { existsSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import Database from 'better-sqlite3';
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

const proofKeysIn = (file) =>
  reading(file, (database) =>
    database.prepare('select distinct fileKey from proofs where fileKey is not null').pluck().all(),
  );

const sizeOf = (file) => statSync(file, { throwIfNoEntry: false })?.size;

/** Gives whether the server has the file. One that it has lost is still carried over from the older backup. */
async function copyProof(key, { dataDir, dir, since }) {
  const inFolder = (folder) => path.join(folder, PROOFS_FOLDER, key);
  const [size, olderSize] = [sizeOf(inFolder(dataDir)), since && sizeOf(inFolder(since))];
  if (size === undefined && !olderSize) return false;
  await fs.mkdir(path.dirname(inFolder(dir)), { recursive: true });
  // A file is named by its hash, so a shorter copy of it is damaged.
  if (olderSize >= (size ?? 0)) await fs.link(inFolder(since), inFolder(dir));
  else await fs.copyFile(inFolder(dataDir), inFolder(dir)).then(() => flushFile(inFolder(dir)));
  return size !== undefined;
}

/** Gives the keys of the proof files that the server should have and does not. */
async function copyInstallation(folders) {
  const live = path.join(folders.dataDir, DATABASE_FILE);
  // The copy takes its real name last, so a backup that was cut short can't pass for a whole one.
  const unfinished = path.join(folders.dir, UNFINISHED_FILE);
  await fs.writeFile(unfinished, '');
  reading(live, (database) => database.prepare('vacuum into ?').run(unfinished));
  const missing = new Set();
  const copy = async (key) => (await copyProof(key, folders)) || missing.add(key);
  await Readable.from(proofKeysIn(unfinished)).forEach(copy, { concurrency: COPIED_AT_ONCE });
  await flushFile(unfinished);
  await fs.rename(unfinished, path.join(folders.dir, DATABASE_FILE));
  await flushFolder(folders.dir);
  return proofKeysIn(live).filter((key) => missing.has(key));
}

export async function backup({ dataDir, databaseUrl, s3Url }, dir, { since }) {
  if (databaseUrl)
    throw new UsageError('DATABASE_URL is set. Back PostgreSQL up with pg_dump, then copy the proof files.');
  if (!existsSync(path.join(dataDir, DATABASE_FILE)))
    throw new UsageError(`There is no database in ${dataDir}. Set DATA_DIR to the server's folder.`);
  if (since !== undefined && !existsSync(path.join(since, DATABASE_FILE)))
    throw new UsageError(`--since needs a whole backup, and "${since}" has no ${DATABASE_FILE}.`);
  await requireWritableFolder(dir);
  if ((await fs.readdir(dir)).length > 0) throw new UsageError(`${dir} is not empty. Give a new or empty folder.`);
  if (since && statSync(since).dev !== statSync(dir).dev)
    throw new UsageError(`--since makes hard links, so ${since} and ${dir} must be on the same disk.`);

  const missing = await copyInstallation({ dataDir, dir, since }).catch((error) => {
    const cause = diskFault(error) ?? error.message;
    throw new UsageError(`The backup of ${dataDir} to ${dir} was cut short, and can't be restored: ${cause}.`);
  });
  if (missing.length > 0 && !s3Url) {
    const shown = missing.slice(0, MISSING_SHOWN).map((key) => path.join(dataDir, PROOFS_FOLDER, key));
    const lacking = missing.length === 1 ? '1 proof file is' : `${missing.length} proof files are`;
    throw new UsageError(
      `${lacking} missing from the server. The rest is in ${dir}, and can be restored.\n${shown.join('\n')}`,
    );
  }

  console.log(
    `Backed up to ${dir}. To restore, start the server with DATA_DIR set to that folder and import the map again.`,
  );
  if (s3Url) console.log('Proof files in the S3 bucket were not copied.');
}
