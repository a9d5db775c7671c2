import { LIMITS } from '@route-manager/core/limits';
import { date } from '@route-manager/core/schemas/fields';
import { MINUTE } from '@route-manager/core/time';
import { z } from 'zod';
import { findOwned } from '../db/owned.js';
import { refusal } from '../errors.js';
import { limitAttempts } from '../http/attempts.js';
import { STREAM_ROUTE, useEventStreams } from '../http/event-stream.js';
import { byId } from '../http/shapes.js';
import { liveBoard } from './live.js';
import { recordLocations, trailsOf } from './locations.js';
import { liveShape, locationsInput, locationsReply, trailsShape, viewShape } from './shapes.js';

const UNKNOWN_LINKS_PER_MINUTE = 30;

const byToken = z.object({ token: z.string() });

async function refuseLongBatch({ body }) {
  if (Array.isArray(body?.points) && body.points.length > LIMITS.pointsPerBatch) {
    throw refusal.tooLarge('This batch', `${LIMITS.pointsPerBatch} points`);
  }
}

async function customerRoutes(app, { links }) {
  const openStream = await useEventStreams(app);
  const guesses = limitAttempts(app, { what: 'unknown links', max: UNKNOWN_LINKS_PER_MINUTE, windowMs: MINUTE });

  // Only a miss is counted or refused, so a guesser never locks out the customers who share their address.
  async function linkOf(request) {
    const link = await links.find(request.params.token);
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
      const json = await links.read(await linkOf(request));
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
      await links.read(link);
      openStream(reply, (onChange) => links.watch(link, onChange));
    },
  );
}

export default async function trackingRoutes(app, services) {
  await customerRoutes(app, services.tracking);

  app.post(
    '/locations',
    {
      config: { access: 'driver' },
      preValidation: refuseLongBatch,
      schema: {
        tags: ['driver'],
        summary: "Upload GPS points, or pause or resume tracking. A route's first point starts it",
        body: locationsInput,
        response: { 200: locationsReply },
      },
    },
    (request) => {
      const batch = { ...request.body, points: request.body.points.filter(Boolean) };
      return recordLocations(services, request.user, batch, (at) => request.correctTime(at));
    },
  );

  app.get(
    '/live',
    {
      config: { access: 'planner' },
      schema: {
        tags: ['live'],
        summary: "A date's dispatched routes, with positions, ETAs and what needs attention",
        querystring: z.object({ date: date.optional() }),
        response: { 200: liveShape },
      },
    },
    ({ user, query }) => liveBoard(services, user.orgId, query.date),
  );

  app.get(
    '/routes/:id/breadcrumbs',
    {
      config: { access: 'planner' },
      schema: { tags: ['live'], summary: 'Where the van has been', params: byId, response: { 200: trailsShape } },
    },
    async ({ user, params }) => {
      const route = await findOwned(services.db, 'routes', user.orgId, params.id);
      return { trails: await trailsOf(services.db, route.id) };
    },
  );
}
