// Holds phones' requests until one of their routes changes. A cursor is a digest of a driver's route versions, so
// nothing is stored, any server process can answer, and a change between two requests is never missed.
import { createHash } from 'node:crypto';
import { DAY, SECOND, toIso } from '@route-manager/core/time';
import { routesWithVans } from '../record/queries.js';

// Proxies commonly end a request that is silent for 30 seconds.
const HOLD_MS = 25 * SECOND;
// A little more than the week of routes that a phone is sent.
const LOOK_BACK_MS = 9 * DAY;

const cursorOf = (routes) =>
  createHash('sha256')
    .update(routes.map(({ id, version }) => `${id} ${version}`).join())
    .digest('base64url');

export function createNudges({ db, bus, now }) {
  const waiters = new Set();
  let closed = false;

  const versions = () => routesWithVans(db).clearSelect().select(['routes.id', 'routes.driverId', 'routes.version']);
  function routesOf(driverId) {
    const recent = versions().where('date', '>=', toIso(now() - LOOK_BACK_MS).slice(0, 10));
    return recent.where('routes.driverId', '=', driverId).orderBy('routes.id').execute();
  }
  const wakeAll = () => waiters.forEach((waiter) => waiter.wake());

  // Drivers' own events are announced too. They leave the version as it is, and wake nobody.
  async function onRoute({ orgId, routeId }) {
    if (![...waiters].some((waiter) => waiter.user.orgId === orgId)) return;
    const route = await versions().where('routes.id', '=', routeId).executeTakeFirst();
    for (const waiter of waiters) {
      const known = waiter.routes.find(({ id }) => id === routeId)?.version;
      const current = route?.driverId === waiter.user.id ? route.version : undefined;
      if (known !== current) waiter.wake();
    }
  }

  const unsubscribe = [bus.subscribe('route', onRoute), bus.subscribe('resync', wakeAll)];

  return {
    /** Resolves to the driver's cursor once it differs from `cursor`, or when the hold is over. */
    async wait(user, cursor, signal) {
      // The waiter is listed before the first read, so that a change during that read still wakes it.
      const waiter = { user, routes: [] };
      const woken = new Promise((resolve) => (waiter.wake = resolve));
      const timer = setTimeout(waiter.wake, HOLD_MS);
      signal.addEventListener('abort', waiter.wake);
      waiters.add(waiter);
      try {
        waiter.routes = await routesOf(user.id);
        if (cursorOf(waiter.routes) === cursor && !closed) {
          await woken;
          if (!closed && !signal.aborted) waiter.routes = await routesOf(user.id);
        }
        return cursorOf(waiter.routes);
      } finally {
        clearTimeout(timer);
        waiters.delete(waiter);
      }
    },

    close() {
      closed = true;
      unsubscribe.forEach((stop) => stop());
      wakeAll();
    },
  };
}
