import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { expect, test } from 'vitest';
import { signIn } from '../testing/client.js';
import { PASSWORD } from '../testing/day.js';
import { tempFolder } from '../testing/operator.js';
import { startServer } from '../testing/server.js';
import { DATABASE_FILE } from './sqlite-folder.js';

const FIXTURES = path.join(import.meta.dirname, 'fixtures');

test.each(fs.readdirSync(FIXTURES))('the database in %s opens whole', async (dump) => {
  const dataDir = await tempFolder();
  const stored = new Database(path.join(dataDir, DATABASE_FILE));
  stored.pragma('foreign_keys = OFF');
  stored.exec(fs.readFileSync(path.join(FIXTURES, dump), 'utf8')).close();

  const t = await startServer({ env: { DATA_DIR: dataDir, DATABASE_URL: '' } });
  const admin = await signIn(t.url, 'admin@example.com', PASSWORD);
  const plan = await admin.post('/plans', { date: '2027-03-18' });
  const stops = await Promise.all(plan.routes[0].stops.map(({ id }) => admin.get(`/stops/${id}`)));
  expect(stops).toMatchObject([
    { status: 'Completed', scans: [{ matched: true }], proofs: [{ signerName: 'Edda' }] },
    { status: 'Rescheduled', order: { needsNewDate: true } },
    { status: 'Pending' },
  ]);
  expect((await t.guest.get(`/track/${stops[2].trackingUrl.split('/').at(-1)}`)).state).toBe('next');
  expect((await admin.get(`/routes/${plan.routes[0].id}/breadcrumbs`)).trails).toMatchObject([
    { points: [[7.41, 43.731]] },
  ]);
  expect((await admin.get(`/plans/${plan.id}/simulations`)).simulations).toHaveLength(1);
});
