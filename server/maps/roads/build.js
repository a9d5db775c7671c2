// Builds Valhalla's road graph. The builder is run directly, since the package's wrapper exits 0 when it crashes.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import readline from 'node:readline';
import { requireRoom } from '../../util/disk.js';
import { UsageError } from '../../util/errors.js';
import { builderPath, valhallaConfig } from './valhalla.js';

/** What the builder logs as it starts each stage. */
const STAGES = [
  /Parsing ways/,
  /Parsing relations/,
  /Parsing nodes/,
  /Creating graph/,
  /Building \d+ tiles/,
  /Enhancing/,
  /HierarchyBuilder/,
  /Creating shortcuts/,
  /Validating/,
];

export async function buildRoads({ file, folder, drivingSide }, onProgress) {
  const config = valhallaConfig(folder);
  config.logging.type = 'std_out';
  // Valhalla takes the side from country borders, which an extract rarely holds whole. Told to use borders and given
  // none, it drives on the left; told not to, it drives on the right.
  config.mjolnir.data_processing.use_admin_db = drivingSide === 'left';
  fs.mkdirSync(folder);
  // The builder tells a file's format by its name.
  const link = path.join(folder, 'extract.osm.pbf');
  fs.symlinkSync(path.resolve(file), link);
  onProgress(0);

  const builder = spawn(builderPath(), ['--inline-config', JSON.stringify(config), link]);
  let complaint = '';
  builder.stderr.on('data', (text) => (complaint = `${complaint}${text}`.slice(-300)));
  let reached = 0;
  readline.createInterface(builder.stdout).on('line', (line) => {
    const stage = STAGES.findIndex((pattern) => pattern.test(line));
    reached = Math.max(reached, stage);
    onProgress(reached / STAGES.length);
  });
  const [code, signal] = await once(builder, 'close');
  fs.rmSync(link, { force: true });
  // On a full disk the builder dies of SIGBUS, or writes short files and says nothing.
  await requireRoom(folder);
  if (code !== 0) {
    throw new UsageError(
      `Valhalla could not build roads from ${file} (${signal ?? `exit ${code}`}). ${complaint}`.trim(),
    );
  }
  onProgress(1);
}
