// A maps service on a throwaway folder, with no HTTP server around it.
import path from 'node:path';
import { createClock, makeTempFolder, removeFolder } from '../../testing/launch.js';
import { importMap } from '../import.js';
import { createMaps } from '../index.js';

/** `write(file)` makes the extract, and what it returns comes back as `drawn`. */
export async function importDrawn(write) {
  const dataDir = await makeTempFolder();
  const file = path.join(dataDir, 'extract.osm.pbf');
  const drawn = await write(file);
  const summary = await importMap({ file, dataDir });
  return { dataDir, file, drawn, summary, remove: () => removeFolder(dataDir) };
}

export function openMaps(config) {
  const clock = createClock('2027-03-18T07:00:00Z');
  const warnings = [];
  const log = { warn: (_details, message) => warnings.push(message) };
  return { ...createMaps({ config, log, now: clock.now }), clock, warnings };
}

export const cellOf = ({ size, seconds }, from, to) => seconds[from * size + to];
