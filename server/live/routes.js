import { LIMITS } from '@route-manager/core/limits';
import { date, id } from '@route-manager/core/schemas/fields';
import { officeOutcomeInput } from '@route-manager/core/schemas/outcome';
import { z } from 'zod';
import { findOwned } from '../db/owned.js';
import { routeOptions } from '../http/guard.js';
import { byId, done } from '../http/shapes.js';
import { routeOfStop } from '../plans/day.js';
import { reopenStop } from '../plans/hand-over.js';
import { batchShape } from '../plans/order-routes.js';
import { withChanges } from '../plans/shapes.js';
import { summarize } from '../plans/summary.js';
import { trailsOf } from '../record/locations.js';
import { recordOfficeOutcome, recordOfficeOutcomes } from '../record/office-outcome.js';
import { liveBoard } from './board.js';
import { FLAGS } from './flags.js';
import { detailShape, liveShape, trailsShape } from './shapes.js';
import { markSeen, stopDetail } from './stop-detail.js';

const route = (summary, schema) => routeOptions('live')('planner', summary, schema);
const stopIds = z.array(z.string()).max(LIMITS.ordersAtOnce, `must be at most ${LIMITS.ordersAtOnce} stops`);
const reopening = z.object({ vehicleId: id.nullish().describe('By default, the van that has it') }).nullish();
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

  /** A planner's change to one stop, which answers with the stop as it then is, and what that did to the others. */
  function changeStop(action, summary, schema, change) {
    const options = route(summary, { ...oneStop, response: { 200: withChanges(detailShape) }, ...schema });
    app.post(`/stops/:id/${action}`, options, async ({ user, params, body }) => {
      const { planId } = await routeOfStop(services.db, user.orgId, params.id);
      const { changes } = await summarize(services, { planId }, () => change(services, user, params.id, body));
      return { ...(await stopDetail(services, user.orgId, params.id)), changes };
    });
  }

  const flags = z.object({ flags: z.array(z.enum(FLAGS)).optional().describe('By default, all of them') });
  const markOne = (_, user, stopId, body) => markSeen(services, user, { ...body, stopIds: [stopId] });
  changeStop('seen', "Mark a stop's flags as seen", { body: flags.nullish() }, markOne);
  changeStop('reopen', 'Put a stop back to Pending', { body: reopening }, reopenStop);
  changeStop('outcome', "Record a stop's outcome for its driver", { body: officeOutcomeInput }, recordOfficeOutcome);

  app.post(
    '/stops/seen',
    route('Mark the same flags as seen on many stops', {
      tags: ['stops'],
      body: flags.extend({ stopIds: stopIds.min(1) }),
      response: { 200: done },
    }),
    ({ user, body }) => markSeen(services, user, body),
  );

  app.post(
    '/stops/outcomes',
    route('Record the same outcome for many stops', {
      tags: ['stops'],
      body: officeOutcomeInput.extend({ stopIds }),
      response: { 200: batchShape },
    }),
    ({ user, body }) => recordOfficeOutcomes(services, user, body),
  );
}
