// Keeps the cached routes up to date, one fetch at a time so that an old answer never follows a newer one.
import { MINUTE } from '@route-manager/core/time';
import { createQueue } from './queue.js';

// Most polls only ask whether the open routes changed. The whole list is larger, and also shows new routes.
const LIST_EVERY_MS = 5 * MINUTE;

/** Versions and revisions only rise. An answer that is behind what was known before it was asked for shows a restore. */
function hasGoneBack(known, { version, said, stops = [] }) {
  if (!known) return false;
  const revisions = new Map(known.stops.map(({ id, revision }) => [id, revision]));
  const isBehind = ({ id, revision }) => revision < revisions.get(id);
  return version < known.version || said.revision < known.saidRevision || stops.some(isBehind);
}

export function createPoller({ api, device, signal, inBackground }, { routes, etas, archive, onPolled }) {
  const enqueue = createQueue();
  let listedAt = null;
  let listWanted = false;
  let next = null;

  /** By route id, the newest of all that the phone has heard, on screen or held. */
  function knownRoutes() {
    const shown = routes.all();
    return new Map(
      routes.cache.entries().map(({ route, held }, i) => {
        const { version, said } = held ?? route;
        return [route.id, { ...shown[i], version, saidRevision: Math.max(said.revision, shown[i].said.revision) }];
      }),
    );
  }

  async function fetchList() {
    const known = knownRoutes();
    const receiveEtas = etas.expect();
    const reply = await api.routes();
    if (reply.routes.some((route) => hasGoneBack(known.get(route.id), route))) await archive.recover();
    listedAt = device.now();
    routes.receiveOrg(reply.org);
    routes.cache.receiveAll(reply.routes);
    reply.routes.forEach((route) => receiveEtas(route.id, route));
  }

  async function fetchUpdates() {
    for (const [routeId, known] of knownRoutes()) {
      if (known.finished) continue;
      const receiveEtas = etas.expect();
      const reply = await api.updates(routeId, known.version);
      // What the driver did on another phone raises no version, and shows only in `said`.
      const isAhead = !reply.route && reply.said.revision > knownRoutes().get(routeId)?.saidRevision;
      if (isAhead || hasGoneBack(known, reply.route ?? reply)) return fetchList();
      routes.receiveOrg(reply.org);
      if (reply.route) routes.cache.receive(reply.route);
      routes.cache.receivePickups(routeId, reply.pickups);
      receiveEtas(routeId, reply);
    }
  }

  function fetchRoutes() {
    const route = routes.worked();
    const isListOld = listedAt === null || Math.abs(device.now() - listedAt) >= LIST_EVERY_MS;
    if (listWanted || isListOld || !route || route.finished) {
      listWanted = false;
      listedAt = null;
      return fetchList();
    }
    // A route that was given to another driver before its first visit is not found.
    return fetchUpdates().catch((error) => (error.status === 404 ? fetchList() : Promise.reject(error)));
  }

  async function run() {
    next = null;
    if (signal.aborted) return;
    const answered = (await inBackground(fetchRoutes().then(() => 'answered'))) === 'answered';
    routes.noteAnswer(answered);
    if (signal.aborted) return;
    onPolled();
    await inBackground(archive.tidy({ answered }));
  }

  /** Resolves after a fetch that began after this call. Never rejects. */
  return function poll({ list = false } = {}) {
    listWanted ||= list;
    next ??= enqueue(run);
    return next;
  };
}
