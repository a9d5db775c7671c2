// Healthy means that a driver's work would be kept: the database takes a write, and the disk has room for a photo.
import { SECOND, toIso } from '@route-manager/core/time';
import { tryWrite } from '../db/jobs.js';
import { requireRoom } from '../util/disk.js';
import { routeOptions } from './guard.js';
import { done } from './shapes.js';

export default async function healthRoutes(app, { config, db, now }) {
  let written = null;

  // Anyone may ask, so all who ask within a second share one write.
  async function write() {
    await tryWrite(db, toIso(now())).catch((error) => {
      written = null;
      throw error;
    });
    setTimeout(() => (written = null), SECOND).unref();
  }

  const summary = '200 when the server can save. Otherwise 503, with the cause';
  app.get('/health', routeOptions('server')('public', summary, { response: { 200: done } }), async () => {
    await requireRoom(config.dataDir);
    await (written ??= write());
    return { ok: true };
  });
}
