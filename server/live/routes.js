import { date } from '@route-manager/core/schemas/fields';
import { z } from 'zod';
import { findOwned } from '../db/owned.js';
import { byId } from '../http/shapes.js';
import { reopenStop } from '../plans/reopen.js';
import { trailsOf } from '../record/locations.js';
import { liveBoard } from './board.js';
import { FLAGS } from './flags.js';
import { detailShape, liveShape, trailsShape } from './shapes.js';
import { markSeen, stopDetail } from './stop-detail.js';

const route = (summary, schema) => ({ config: { access: 'planner' }, schema: { tags: ['live'], summary, ...schema } });
const oneStop = { tags: ['stops'], params: byId, response: { 200: detailShape } };

export default async function liveRoutes(app, services) {
  app.get(
    '/live',
    route("A date's dispatched routes, with positions, ETAs and what needs attention", {
      querystring: z.object({ date: date.optional() }),
      response: { 200: liveShape },
    }),
    ({ user, query }) => liveBoard(services, user.orgId, query.date),
  );

  app.get(
    '/routes/:id/breadcrumbs',
    route('Where the van has been, as lines with a gap between each', { params: byId, response: { 200: trailsShape } }),
    async ({ user, params }) => {
      const { id } = await findOwned(services.db, 'routes', user.orgId, params.id);
      return { trails: await trailsOf(services.db, id) };
    },
  );

  app.get(
    '/stops/:id',
    route('A stop with its order, history, scans, proof, emails and link', oneStop),
    ({ user, params }) => stopDetail(services, user.orgId, params.id),
  );

  app.post(
    '/stops/:id/seen',
    route("Mark a stop's flags as seen: those named, or all of them", {
      ...oneStop,
      body: z.object({ flags: z.array(z.enum(FLAGS)).optional() }).nullish(),
    }),
    async ({ user, params, body }) => {
      await markSeen(services, user.orgId, params.id, body?.flags);
      return stopDetail(services, user.orgId, params.id);
    },
  );

  app.post('/stops/:id/reopen', route('Put a stop back to Pending', oneStop), async ({ user, params }) => {
    await reopenStop(services, user, params.id);
    return stopDetail(services, user.orgId, params.id);
  });
}
