// What can go wrong with a disk, in an operator's words, whether a file, SQLite or PostgreSQL ran into it.
import fs from 'node:fs/promises';
import { UsageError } from './errors.js';

// SQLite has codes of its own. 53100 and 25006 are PostgreSQL's.
const CAUSES = [
  [/^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/, 'the disk is full'],
  [/^(EROFS|SQLITE_READONLY|25006)/, 'the storage is read-only'],
  [/^(EACCES|EPERM)$/, 'permission is denied'],
  [/^(EIO|SQLITE_IOERR)/, 'the disk is full or failing'],
];
const LEAST_FREE_BYTES = 1024 * 1024;

/** The cause, such as "the disk is full", or undefined for an error that has nothing to do with the disk. */
export const diskFault = (error) => CAUSES.find(([codes]) => codes.test(error.code))?.[1];

export const cantWrite = (place, error) =>
  new UsageError(`Can't write to ${place}: ${diskFault(error) ?? error.message} (${error.code}).`);

/** Makes the folder if it is missing, and refuses one that can't be written to. */
export async function requireWritableFolder(folder) {
  try {
    await fs.mkdir(folder, { recursive: true, mode: 0o700 });
    await fs.access(folder, fs.constants.W_OK);
  } catch (error) {
    throw cantWrite(folder, error);
  }
}

/** Fails as a write would, when the folder's disk has no room for a photo. */
export async function requireRoom(folder) {
  const { blocks, bavail, bsize } = await fs.statfs(folder);
  // Some network file systems report no size at all.
  if (blocks > 0 && bavail * bsize < LEAST_FREE_BYTES) {
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  }
}

/** Makes the folder's list of files durable. Windows can't open a folder, and journals a rename by itself. */
export async function flushFolder(folder) {
  if (process.platform !== 'win32') await flushFile(folder, 'r');
}

export async function flushFile(file, flags = 'r+') {
  const handle = await fs.open(file, flags);
  await handle.sync().finally(() => handle.close());
}
