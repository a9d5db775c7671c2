// The stand-in for app tests: the real server on an in-memory database, with switches for a bad day. The switches act
// on the driver's calls only, so a test's planner can go on working while the phone is cut off.
import { setTimeout } from 'node:timers/promises';
import { findOwned } from '../db/owned.js';
import { reviseRoute } from '../record/writes.js';
import { launchServer } from './launch.js';

/** A planner's edit that lands just before the event does, so that the 409 is the server's own. */
async function editStopFirst(services, { user, params, body }) {
  await services.record.change(user.orgId, async (trx) => {
    const { routeId } = await findOwned(trx, 'stops', user.orgId, params.id);
    reviseRoute(trx, routeId, [params.id]);
  });
  body.routeVersion ??= 0;
}

/** `launchServer`, plus `switches`: `delayMs` holds each call, `offline` drops it, and `conflict` makes events 409. */
export async function launchStandIn(options) {
  const switches = { delayMs: 0, offline: false, conflict: false };

  function prepare(app) {
    app.addHook('onRequest', async (request, reply) => {
      if (request.routeOptions.config.access !== 'driver') return;
      if (switches.delayMs > 0) await setTimeout(switches.delayMs);
      if (switches.offline) reply.hijack().raw.destroy();
    });
    app.addHook('preHandler', async (request) => {
      if (switches.conflict && request.routeOptions.url === '/stops/:id/events') {
        await editStopFirst(server.services, request);
      }
    });
  }

  const server = await launchServer({ ...options, inMemory: true, prepare });
  return Object.assign(server, { switches });
}
