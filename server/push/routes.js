import { z } from 'zod';
import { routeOptions } from '../http/guard.js';
import { createNudges } from './nudges.js';

const route = routeOptions('driver');

export default async function pushRoutes(app, services) {
  const nudges = createNudges(services);
  app.addHook('preClose', async () => nudges.close());

  app.get(
    '/push',
    route('driver', "Wait up to 25 seconds for a change to the driver's routes", {
      description: 'Answers at once when `cursor` is missing or out of date. A new cursor means that a route changed.',
      querystring: z.object({ cursor: z.string().max(100).optional() }),
      response: { 200: z.object({ cursor: z.string() }) },
    }),
    async (request, reply) => {
      const hungUp = new AbortController();
      reply.raw.once('close', () => hungUp.abort());
      const cursor = await nudges.wait(request.user, request.query.cursor, hungUp.signal);
      return reply.header('Cache-Control', 'no-store').send({ cursor });
    },
  );
}
