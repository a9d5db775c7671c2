// The data folder of an installation on SQLite: its files, and what stops a command from using it.
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@route-manager/core/time';
import Database from 'better-sqlite3';
import { cantWrite, diskFault, requireWritableFolder } from '../util/disk.js';
import { UsageError } from '../util/errors.js';

export const DATABASE_FILE = 'route-manager.sqlite';
/** A backup's database has this name until the backup is whole. */
export const UNFINISHED_FILE = `${DATABASE_FILE}.partial`;
export const PROOFS_FOLDER = 'proofs';

const LOCK_FILE = 'serve.lock';

const isEmpty = async (file) => (await fs.stat(file)).size === 0;

const incomplete = (cause) =>
  new UsageError(
    `${cause} If this is a backup, it or its copy was cut short: restore a whole one. Nothing was changed.`,
  );

/** Gives the database's path. What is left of an installation must never pass for a new, empty one. */
export async function databaseFileIn(dataDir) {
  const file = path.join(dataDir, DATABASE_FILE);
  if (existsSync(file)) {
    await fs.access(file, fs.constants.W_OK).catch((error) => Promise.reject(cantWrite(file, error)));
    // Another command may be creating it at this moment.
    if ((await isEmpty(file)) && (await sleep(SECOND).then(() => isEmpty(file)))) {
      throw incomplete(`${file} is empty. To start with no data, delete it.`);
    }
    return file;
  }
  const remains = [UNFINISHED_FILE, PROOFS_FOLDER].find((name) => existsSync(path.join(dataDir, name)));
  if (remains) throw incomplete(`${dataDir} has ${remains} but no ${DATABASE_FILE}.`);
  return file;
}

/** The error to show for one that SQLite gave while opening `file`. */
export function explainSqlite(file, error) {
  if (/^SQLITE_(CORRUPT|NOTADB)/.test(error.code)) return incomplete(`${file} is damaged (${error.message}).`);
  return diskFault(error) || error.code === 'SQLITE_CANTOPEN' ? cantWrite(file, error) : error;
}

/**
 * Keeps any other server out of the folder, since it would not hear of this one's changes. Gives the function that lets
 * go. SQLite takes the lock from the operating system, which drops it however the process ends.
 */
export async function lockFolder(dataDir) {
  await requireWritableFolder(dataDir);
  await databaseFileIn(dataDir);
  const file = path.join(dataDir, LOCK_FILE);
  let lock;
  try {
    lock = new Database(file, { timeout: SECOND });
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
    return () => lock.close();
  } catch (error) {
    lock?.close();
    if (error.code !== 'SQLITE_BUSY') throw explainSqlite(file, error);
    throw new UsageError(
      `Another server is already running on ${dataDir}. Stop it first. To run several, use PostgreSQL (DATABASE_URL).`,
    );
  }
}
