// Turns an OpenStreetMap extract into road data, a street map and a list of addresses. All of it is built in a new
// folder and swapped in at the end, so a failure leaves the old map in use.
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { cantWrite, diskFault } from '../util/disk.js';
import { UsageError } from '../util/errors.js';
import { addressWriter } from './addresses/writer.js';
import { coverageRecorder } from './coverage.js';
import { readFeatures } from './extract/features.js';
import { buildRoads } from './roads/build.js';
import { hasValhalla } from './roads/valhalla.js';
import { filesOf, makeStagingFolder, swapIn } from './store.js';
import { isDrivable } from './tiles/kinds.js';
import { shapeWriter } from './tiles/writer.js';

async function countryAt({ lat, lng }) {
  const { driveSide, iso1A2Code } = await import('@rapideditor/country-coder');
  return { country: iso1A2Code([lng, lat]), drivingSide: driveSide([lng, lat]) ?? 'right' };
}

async function buildDatabase(file, folder, report) {
  const db = new Database(filesOf(folder).database);
  try {
    db.exec('BEGIN');
    const shapes = shapeWriter(db);
    const addresses = addressWriter(db);
    const coverage = coverageRecorder();
    let roads = 0;
    await readFeatures(file, path.join(folder, 'scratch.db'), report('Reading the map'), (feature) => {
      shapes.add(feature);
      addresses.add(feature);
      if (feature.lines.length === 0 || !isDrivable(feature.tags)) return;
      feature.lines.forEach(coverage.add);
      roads += 1;
    });
    if (roads === 0) throw new UsageError(`${file} has no roads in it.`);
    const extent = coverage.finish();
    shapes.finish(extent.bounds);
    const houses = addresses.finish(report('Listing addresses'));
    db.exec('COMMIT');
    return { roads, addresses: houses, ...extent };
  } finally {
    db.close();
  }
}

/** `onProgress` gets `{ step, fraction }`, at most once for each hundredth of a step. */
export async function importMap({ file, dataDir, onProgress }) {
  const report = (step) => {
    let last;
    return (done) => {
      const fraction = Math.floor(done * 100) / 100;
      if (fraction !== last) onProgress?.({ step, fraction });
      last = fraction;
    };
  };
  let folder;
  try {
    folder = makeStagingFolder(dataDir);
    const { roads, addresses, ...extent } = await buildDatabase(file, folder, report);
    const { country, drivingSide } = await countryAt(extent.centre);
    const canRoute = hasValhalla();
    if (canRoute) await buildRoads({ file, folder: filesOf(folder).roads, drivingSide }, report('Building roads'));
    swapIn(dataDir, folder, { id: randomBytes(6).toString('hex'), canRoute, country, ...extent });
    return { roads, addresses, drivingSide, canRoute };
  } catch (error) {
    throw diskFault(error) ? cantWrite(path.join(dataDir, 'map'), error) : error;
  } finally {
    if (folder) fs.rmSync(folder, { recursive: true, force: true });
  }
}
