import path from 'node:path';
import { writeTown } from '../../server/demo/town.js';
import { importMap } from '../../server/maps/import.js';

/** Gives the server the demo's generated town as its map. Resolves to the town's `{ depot, addresses }`. */
export async function importTown(server) {
  const file = path.join(server.dataDir, 'town.osm.pbf');
  const town = await writeTown(file);
  await importMap({ file, dataDir: server.dataDir });
  await server.restart();
  return town;
}
