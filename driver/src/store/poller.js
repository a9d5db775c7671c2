// Keeps the cached routes up to date, one fetch at a time so that an old answer never follows a newer one.
import { MINUTE } from '@route-manager/core/time';
import { Failure } from '../services/failure.js';
import { createTurns } from './in-turn.js';

// Most polls only ask whether the open routes changed. The whole list is larger, and also shows new routes.
const LIST_EVERY_MS = 5 * MINUTE;

export function createPoller({ api, device, signal, stores, inBackground }, { routes, etas, onPolled }) {
  const inTurn = createTurns();
  let listedAt = null;
  let listWanted = false;
  let next = null;

  async function fetchList() {
    const reply = await api.routes();
    listedAt = device.now();
    routes.receiveOrg(reply.org);
    routes.cache.receiveAll(reply.routes);
    reply.routes.forEach((route) => etas.receive(route.id, route.etas));
  }

  async function fetchUpdates() {
    const open = new Set(routes.all().flatMap((route) => (route.finished ? [] : [route.id])));
    for (const { route, held } of routes.cache.entries().filter((entry) => open.has(entry.route.id))) {
      const reply = await api.updates(route.id, (held ?? route).version);
      routes.receiveOrg(reply.org);
      if (reply.route) routes.cache.receive(reply.route);
      else routes.cache.receiveSaid(route.id, reply.said);
      etas.receive(route.id, reply.etas);
    }
  }

  function fetchNews() {
    const { route } = stores.routes.getState();
    const isListOld = listedAt === null || Math.abs(device.now() - listedAt) >= LIST_EVERY_MS;
    if (listWanted || isListOld || !route || route.finished) {
      listWanted = false;
      listedAt = null;
      return fetchList();
    }
    // A route that was given to another driver is not found.
    return fetchUpdates().catch((error) => (error.status === 404 ? fetchList() : Promise.reject(error)));
  }

  async function run() {
    next = null;
    if (signal.aborted) return;
    try {
      await fetchNews();
      routes.heardFromServer(true);
    } catch (error) {
      if (!(error instanceof Failure)) device.crashReports.report(error);
      routes.heardFromServer(false);
    }
    if (signal.aborted) return;
    onPolled();
    await inBackground(routes.tidy());
  }

  /** Resolves after a fetch that began after this call. Never rejects. */
  return function poll({ list = false } = {}) {
    listWanted ||= list;
    next ??= inTurn(run);
    return next;
  };
}
