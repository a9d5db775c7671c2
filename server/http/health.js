// Healthy means that a driver's work would be kept: the database takes a write, and the disk has room for a photo.
import { SECOND, toIso } from '@route-manager/core/time';
import { z } from 'zod';
import { tryWrite } from '../db/jobs.js';
import { requireRoom } from '../util/disk.js';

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

  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        tags: ['server'],
        summary: '200 when the server can save. Otherwise 503, with the cause',
        response: { 200: z.object({ ok: z.boolean() }) },
      },
    },
    async () => {
      await requireRoom(config.dataDir);
      await (written ??= write());
      return { ok: true };
    },
  );
}
