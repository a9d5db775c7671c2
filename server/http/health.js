import { sql } from 'kysely';
import { z } from 'zod';

export default async function healthRoutes(app, { db }) {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        tags: ['server'],
        summary: '200 when the database answers',
        response: { 200: z.object({ ok: z.boolean() }) },
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { ok: true };
    },
  );
}
