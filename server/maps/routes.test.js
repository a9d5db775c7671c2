import path from 'node:path';
import { expect, test } from 'vitest';
import { mapStyle } from '../../web/map/style.js';
import { writeTown } from '../demo/town.js';
import { startServer } from '../testing/server.js';
import { importMap } from './import.js';

test('a running server starts to serve tiles once a map is imported', async () => {
  const { url, dataDir } = await startServer();
  const get = (address, headers) => fetch(url + address, { headers });
  expect(await (await get('/map')).json()).toEqual({ map: null });
  expect((await get('/map/tiles/0/0/0')).status).toBe(404);

  const file = path.join(dataDir, 'town.osm.pbf');
  await writeTown(file);
  await importMap({ file, dataDir });
  const { map } = await (await get('/map')).json();
  const [{ tiles }] = Object.values(mapStyle(map, '').sources);
  const tileAt = (zxy, headers) => get(tiles[0].replace('{z}/{x}/{y}', zxy), headers);

  const close = await tileAt('14/4113/5937');
  expect(close.headers.get('content-encoding')).toBe('gzip');
  expect(close.headers.get('cache-control')).toMatch(/immutable/);
  const text = await close.text();
  for (const word of ['High Street', 'River Alder', 'Alder Park', 'building', 'water']) expect(text).toContain(word);

  const far = await (await tileAt('9/128/185', { 'accept-encoding': 'identity' })).text();
  expect(far).toContain('Alderwick');
  expect(far).not.toContain('building');
  expect(await (await tileAt('14/0/0')).text()).toBe('');
  expect((await get('/map/tiles/9/128/185?v=older')).headers.get('cache-control')).toBe('no-store');
  expect((await tileAt('3/8/0')).status).toBe(404);
  expect((await tileAt('16/0/0')).status).toBe(422);
});
