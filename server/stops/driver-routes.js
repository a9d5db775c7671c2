import { date } from '@route-manager/core/schemas/fields';
import { MINUTE } from '@route-manager/core/time';
import { z } from 'zod';
import { errorBody } from '../http/error-reply.js';
import { byId, errorShape, isoTime, orgShape, point, stopShape } from '../http/shapes.js';
import { driverStop, listRoutes, routeUpdates } from './driver-views.js';
import { eventInput } from './event-input.js';
import { checkOutOfLastStops } from './forgotten-check-outs.js';
import { recordEvent } from './record-event.js';
import { stopChanged } from './refusals.js';

const org = orgShape.extend({ utcOffsets: z.array(z.object({ from: isoTime, minutes: z.number() })) });
const etas = z.array(z.looseObject({ stopId: z.string(), etaAt: isoTime.nullable() }));
const routeShape = z.object({
  id: z.string(),
  date: z.string(),
  version: z.number(),
  vehicle: z.object({ id: z.string(), name: z.string() }),
  depot: point,
  departAt: isoTime,
  shiftEndAt: isoTime,
  distanceKm: z.number(),
  durationMin: z.number(),
  startedAt: isoTime.nullable(),
  finishedAt: isoTime.nullable(),
  etas,
  stops: z.array(stopShape),
});
const route = (summary, schema) => ({ config: { access: 'driver' }, schema: { tags: ['driver'], summary, ...schema } });

export default async function driverRoutes(app, services) {
  services.jobs.every('forgotten-check-outs', MINUTE, () => checkOutOfLastStops(services));

  app.get(
    '/routes',
    route("Your routes on a date. With no date: today's, tomorrow's and recent unfinished ones", {
      querystring: z.object({ date: date.optional() }),
      response: { 200: z.object({ routes: z.array(routeShape), org }) },
    }),
    ({ user, query }) => listRoutes(services, user, query.date),
  );

  app.get(
    '/routes/:id/updates',
    route('The latest ETAs and settings, and the route if its version has changed', {
      params: byId,
      querystring: z.object({ sinceVersion: z.coerce.number('must be a number').optional() }),
      response: { 200: z.object({ version: z.number(), etas, route: routeShape.nullable(), org }) },
    }),
    ({ user, params, query }) => routeUpdates(services, user, params.id, query.sinceVersion),
  );

  app.post(
    '/stops/:id/events',
    route('Report a check-in, scan, outcome or check-out. Safe to repeat; recorded with 409 too', {
      params: byId,
      body: eventInput,
      response: { 200: z.object({ stop: stopShape }), 409: errorShape.extend({ stop: stopShape }) },
    }),
    async (request, reply) => {
      const event = { ...request.body, at: request.correctTime(request.body.at) };
      const { stop, collided } = await recordEvent(services, request.user, request.params.id, event);
      const stopEtas = stop.status === 'Pending' ? await services.tracking.etas(stop.routeId) : [];
      reply.code(collided ? 409 : 200);
      return { stop: driverStop(stop, stopEtas), ...(collided && errorBody(stopChanged())) };
    },
  );
}
