// Where the Valhalla from npm keeps its programs, and its configuration. Valhalla refuses a partial configuration,
// so valhalla-defaults.json holds the output of its own valhalla_build_config, less the paths.
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

export function builderPath() {
  const entry = createRequire(import.meta.url).resolve('@valhallajs/valhallajs');
  return path.join(path.dirname(entry), process.platform, process.arch, 'valhalla_build_tiles');
}

/** The package is optional, and has no programs for Windows or Intel Macs. */
export function hasValhalla() {
  try {
    return fs.existsSync(builderPath());
  } catch (error) {
    if (error.code === 'MODULE_NOT_FOUND') return false;
    throw error;
  }
}

export function valhallaConfig(folder) {
  const config = JSON.parse(fs.readFileSync(new URL('valhalla-defaults.json', import.meta.url), 'utf8'));
  Object.assign(config.mjolnir, {
    tile_dir: folder,
    include_bicycle: false,
    include_pedestrian: false,
    max_cache_size: 400_000_000,
  });
  // With this on, one point on an island fails a whole matrix.
  config.loki.use_connectivity = false;
  config.thor.source_to_target_algorithm = 'timedistancematrix';
  config.service_limits.auto.max_matrix_location_pairs = 1_000_000;
  return config;
}
