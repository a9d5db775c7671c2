// The calls of a driver's phone.
import { createHash } from 'node:crypto';
import { LIMITS } from '@route-manager/core/limits';
import { date } from '@route-manager/core/schemas/fields';
import { isAhead } from '@route-manager/core/stop-state';
import { z } from 'zod';
import { refusal } from '../util/errors.js';
import { errorBody } from '../http/error-reply.js';
import { bearerToken, routeOptions } from '../http/guard.js';
import { byId, errorShape } from '../http/shapes.js';
import { followVan } from '../record/collections.js';
import { recordLocations } from '../record/locations.js';
import { stopChanged } from '../record/refusals.js';
import { recordRouteEvent } from '../record/route-events.js';
import { recordStopEvent } from '../record/stop-events.js';
import { locationsInput, receiptsInput, routeEventInput, stopEventInput } from './inputs.js';
import { missingWork } from './receipts.js';
import { etasShape, phoneOrg, phoneRoute, phoneStop, pickupsShape, saidShape } from './shapes.js';
import { driverStop, etasOf, listRoutes, routeUpdates } from './views.js';

const said = saidShape.nullable().describe("Null when the route is no longer this driver's");

// A phone that gives no id of its own is known by its sign-in.
const phoneIdOf = (request) =>
  request.body.phoneId ??
  createHash('sha256')
    .update(`phone ${bearerToken(request)}`)
    .digest('base64url');
const eventOf = (request) => ({
  ...request.body,
  at: request.correctTime(request.body.at),
  phoneId: phoneIdOf(request),
});

async function refuseLongBatch({ body }) {
  if (Array.isArray(body?.points) && body.points.length > LIMITS.pointsPerBatch) {
    throw refusal.tooLarge('This batch', `${LIMITS.pointsPerBatch} points`);
  }
}

const route = (summary, schema) => routeOptions('driver')('driver', summary, schema);

export default async function driverRoutes(app, services) {
  app.get(
    '/routes',
    route("Your routes on a date. With no date: today's, tomorrow's and recent unfinished ones", {
      querystring: z.object({ date: date.optional() }),
      response: { 200: z.object({ routes: z.array(phoneRoute), org: phoneOrg }) },
    }),
    ({ user, query }) => listRoutes(services, user, query.date),
  );

  app.get(
    '/routes/:id/updates',
    route('The latest ETAs and settings, and the route if its version has changed', {
      params: byId,
      querystring: z.object({ sinceVersion: z.coerce.number('must be a number').optional() }),
      response: {
        200: z.object({
          version: z.number(),
          said: saidShape,
          etas: etasShape,
          pickups: pickupsShape,
          route: phoneRoute.nullable(),
          org: phoneOrg,
        }),
      },
    }),
    ({ user, params, query }) => routeUpdates(services, user, params.id, query.sinceVersion),
  );

  app.post(
    '/stops/:id/events',
    route('Report a check-in, scan, outcome or check-out. Safe to repeat; recorded with 409 too', {
      params: byId,
      body: stopEventInput,
      response: { 200: z.object({ stop: phoneStop, said }), 409: errorShape.extend({ stop: phoneStop, said }) },
    }),
    async (request, reply) => {
      const { stop, own, collided, ...rest } = await recordStopEvent(
        services,
        request.user,
        request.params.id,
        eventOf(request),
      );
      if (own && request.body.type === 'checkin') await followVan(services, request.user.orgId, stop.routeId);
      const etas = own && isAhead(stop) ? await etasOf(services, stop.routeId) : [];
      reply.code(collided ? 409 : 200);
      return { stop: driverStop(stop, etas), ...rest, ...(collided && errorBody(stopChanged())) };
    },
  );

  app.post(
    '/routes/:id/events',
    route(
      'Say where you are heading, put a stop off, take a break, or report a load scan or a collection. Safe to repeat',
      {
        params: byId,
        body: routeEventInput,
        response: { 200: z.object({ said, version: z.number() }) },
      },
    ),
    (request) => recordRouteEvent(services, request.user, request.params.id, eventOf(request)),
  );

  app.post(
    '/receipts',
    route('Which of your events and proofs the server does not have, as after a restore from a backup', {
      body: receiptsInput,
      response: { 200: z.object({ missing: z.array(z.string()) }) },
    }),
    async ({ user, body }) => ({ missing: await missingWork(services.db, user, body.ids) }),
  );

  app.post(
    '/locations',
    {
      ...route("Upload GPS points, or pause or resume tracking. Within its day, a route's first point starts it", {
        body: locationsInput,
        response: { 200: z.object({ stored: z.number().describe('New points'), routeVersion: z.number() }) },
      }),
      preValidation: refuseLongBatch,
    },
    (request) => {
      const batch = { ...request.body, points: request.body.points.filter(Boolean) };
      return recordLocations(services, request.user, batch, (at) => request.correctTime(at));
    },
  );
}
