// Where maps are kept: DATA_DIR/map holds a folder for each import, and current.json describes the one in use.
// Renaming that file into place is the swap, so a server never sees half a map.
import fs from 'node:fs';
import path from 'node:path';

const rootOf = (dataDir) => path.join(dataDir, 'map');
const pointerOf = (dataDir) => path.join(rootOf(dataDir), 'current.json');
const STAGING = /^staging-(\d+)-/;

export const filesOf = (folder) => ({ database: path.join(folder, 'map.db'), roads: path.join(folder, 'roads') });

/** Gives a function that returns the map in use, or null. It is the same object until another map is imported. */
export function watchMap(dataDir) {
  const pointer = pointerOf(dataDir);
  let seen;
  let map = null;
  return () => {
    const stat = fs.statSync(pointer, { throwIfNoEntry: false });
    const version = stat && `${stat.ino} ${stat.mtimeMs}`;
    if (version !== seen) {
      const summary = stat && JSON.parse(fs.readFileSync(pointer, 'utf8'));
      map = summary ? { ...summary, files: filesOf(path.join(rootOf(dataDir), summary.id)) } : null;
      seen = version;
    }
    return map;
  };
}

export function makeStagingFolder(dataDir) {
  fs.mkdirSync(rootOf(dataDir), { recursive: true });
  return fs.mkdtempSync(path.join(rootOf(dataDir), `staging-${process.pid}-`));
}

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

/** Puts a finished folder in use. The map before it stays on disk, since a server may still be reading it. */
export function swapIn(dataDir, staging, summary) {
  const root = rootOf(dataDir);
  const previous = watchMap(dataDir)()?.id;
  const folder = path.join(root, summary.id);
  fs.chmodSync(staging, 0o755);
  fs.renameSync(staging, folder);
  const draft = path.join(folder, 'current.json');
  fs.writeFileSync(draft, JSON.stringify(summary), { flush: true });
  fs.renameSync(draft, pointerOf(dataDir));

  for (const entry of fs.readdirSync(root, { withFileTypes: true })) {
    const importer = STAGING.exec(entry.name)?.[1];
    const isSpent = importer ? !isRunning(Number(importer)) : /^[0-9a-f]{12}$/.test(entry.name);
    if (isSpent && ![summary.id, previous].includes(entry.name)) {
      fs.rmSync(path.join(root, entry.name), { recursive: true, force: true });
    }
  }
}
