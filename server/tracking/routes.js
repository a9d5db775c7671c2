import { MINUTE } from '@route-manager/core/time';
import { z } from 'zod';
import { refusal } from '../util/errors.js';
import { limitAttempts } from '../http/attempts.js';
import { STREAM_ROUTE, useEventStreams } from '../http/event-stream.js';
import { viewShape } from './shapes.js';

const UNKNOWN_LINKS_PER_MINUTE = 30;

const byToken = z.object({ token: z.string() });

export default async function customerRoutes(app, { tracking }) {
  const openStream = await useEventStreams(app);
  const guesses = limitAttempts(app, { what: 'unknown links', max: UNKNOWN_LINKS_PER_MINUTE, windowMs: MINUTE });

  // Only a miss is counted or refused, so a guesser never locks out the customers who share their address.
  async function linkOf(request) {
    const link = await tracking.findLink(request.params.token);
    if (link) return link;
    await guesses.count(request);
    throw refusal.notFound('tracking link');
  }

  app.get(
    '/track/:token',
    {
      config: { access: 'public' },
      compress: false,
      schema: {
        tags: ['customer'],
        summary: 'One delivery, as its customer may see it. 410 once the link has expired',
        params: byToken,
        response: { 200: viewShape },
      },
    },
    async (request, reply) => {
      const json = await tracking.read(await linkOf(request));
      return reply.type('application/json; charset=utf-8').send(json);
    },
  );

  app.get(
    '/track/:token/stream',
    {
      ...STREAM_ROUTE,
      config: { access: 'public' },
      schema: {
        tags: ['customer'],
        summary: 'The same view as server-sent events: at once, on each change and every 20 seconds',
        params: byToken,
        response: {
          200: { description: 'One view per event', content: { 'text/event-stream': { schema: viewShape } } },
        },
      },
    },
    async (request, reply) => {
      const link = await linkOf(request);
      // An expired link is refused here, while a status can still be sent.
      await tracking.read(link);
      openStream(reply, (onChange) => tracking.watch(link, onChange));
    },
  );
}
