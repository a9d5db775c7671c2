// The driver's routes as the server last sent them, a row each. An entry is `{ route, held, change }`: the
// version on screen, a newer one that waits while a stop is checked in, and the banner that has not been dismissed.
import { isAtDoor, withNewerWork, withReplies } from '@route-manager/core/driver-stop';
import { followedBy, summarizeChange } from '@route-manager/core/route-changes';
import { checkedInStop } from '@route-manager/core/stop-state';
import { createQueue } from './queue.js';
import { itemsOn, newestSaid } from './route-view.js';
import { UNREADABLE } from './rows.js';

const asOldest = (route) => ({
  ...route,
  said: { ...route.said, revision: -1 },
  stops: route.stops.map((stop) => ({ ...stop, revision: -1 })),
});

function withWorkOf(route, other) {
  const copies = new Map(other.stops.map((stop) => [stop.id, stop]));
  const said = other.id === route.id && other.said.revision > route.said.revision ? other.said : route.said;
  return { ...route, said, stops: route.stops.map((stop) => withNewerWork(stop, copies.get(stop.id))) };
}

export function createRouteCache({ device, rows, clock, stores, owner, signal, inBackground }, { outbox, viewOf }) {
  const prefix = `routes/${owner}/`;
  const entries = new Map();
  const enqueue = createQueue();

  /** Writes the entry as it is by then, so an earlier write never overtakes a later one. */
  const persist = (id) =>
    enqueue(async () => {
      if (signal.aborted) return;
      await (entries.has(id) ? rows.write(prefix + id, entries.get(id)) : rows.remove([prefix + id]));
    });

  function put(entry) {
    const { route, change } = entry;
    const isOver = route.driverId !== owner && route.stops.length === 0 && Date.parse(route.shiftEndAt) < clock.now();
    if (isOver && !change && !entry.held) entries.delete(route.id);
    else entries.set(route.id, entry);
    return inBackground(persist(route.id));
  }

  const routesBeside = (routeId) =>
    [...entries.values()].map(({ route, held }) => held ?? route).filter(({ id }) => id !== routeId);
  const isOnAnotherRoute = (stopId, routeId) =>
    routesBeside(routeId).some(({ stops }) => stops.some(({ id }) => id === stopId));

  // The stop may have been reopened, and then also moved to another of this driver's routes.
  function isStillAtDoor({ route, held }) {
    const atDoor = checkedInStop(viewOf(route).route.stops);
    // With all its work discarded, a stop that the server no longer lists has no visit to finish.
    const isKnown = ({ id }) => outbox.about(id).length > 0 || held.stops.some((stop) => stop.id === id);
    if (!atDoor || !isKnown(atDoor)) return false;
    const cached = { ...route, stops: route.stops.filter(({ id }) => id === atDoor.id) };
    return isAtDoor(viewOf([held, ...routesBeside(route.id)].reduce(withWorkOf, cached)).route.stops[0]);
  }

  // A stop that was taken away after the driver served it stays until the server has the whole visit.
  function merged({ route, held }) {
    const { stops, said } = withWorkOf(held, route);
    const listed = new Set(stops.map(({ id }) => id));
    const shown = viewOf(route).route.stops;
    const served = route.stops
      .filter(({ id }) => !listed.has(id) && shown.some((stop) => stop.id === id && stop.driverId === owner))
      .filter(({ id }) => outbox.about(id).length > 0 && !isOnAnotherRoute(id, route.id))
      .map((stop) => ({ ...stop, isUnlisted: true }));
    const isMoved = (id) => stops.some((stop) => stop.id === id && stop.movedVersion > route.version);
    const putOff = said.putOff.filter((id) => held.said.putOff.includes(id) || !isMoved(id));
    return { ...held, said: { ...said, putOff }, stops: [...served, ...stops].sort((a, b) => a.seq - b.seq) };
  }

  /** The entry with its held version applied, or the same entry if the driver is still at the door. */
  function released(entry) {
    const isSameVersion = entry.held.version === entry.route.version && entry.held.driverId === owner;
    if (!isSameVersion && isStillAtDoor(entry)) return entry;
    const route = merged(entry);
    const [before, after] = [entry.route, route].map((version) => viewOf(version).route);
    return { route, held: null, change: followedBy(entry.change, summarizeChange(before, after)) };
  }

  /** A route for today that arrives `besideOthers` may be hidden behind them, so it gets a banner. */
  function receive(route, besideOthers) {
    const entry = entries.get(route.id);
    if (entry) return put(released({ ...entry, held: route }));
    const isNews = besideOthers && route.date <= stores.routes.getState().today;
    const added = isNews && summarizeChange({ ...route, stops: [] }, route);
    put({ route, held: null, change: added ? { ...added, newVehicle: route.vehicle.name } : null });
  }

  function withAllReplies(route) {
    const stops = route.stops.map((stop) => withReplies(stop, outbox.about(stop.id)));
    return { ...route, stops, said: newestSaid({ ...route, stops }, itemsOn(route, outbox)) };
  }

  // Each browser tab polls for itself. But a tab that drops sent events leaves their replies only in its routes.
  function takeWorkFromOtherTab(_key, theirs) {
    const ours = entries.get(theirs?.route?.id);
    if (ours) entries.set(ours.route.id, { ...ours, route: withWorkOf(ours.route, theirs.route) });
  }

  return {
    async load() {
      rows.watch(prefix, takeWorkFromOtherTab, signal);
      // The cache can be fetched again, so one that can't be read must not keep the outbox shut.
      const found = await rows.readAll(prefix).catch((error) => {
        device.crashReports.report(error);
        return [];
      });
      for (const [, entry] of found) if (entry && entry !== UNREADABLE) entries.set(entry.route.id, entry);
    },

    entries: () => [...entries.values()].sort((a, b) => Date.parse(a.route.departAt) - Date.parse(b.route.departAt)),
    receive,
    /** Who is coming to this van for parcels. That needs no new version, and does not wait for the end of a visit. */
    receivePickups(routeId, pickups) {
      const entry = entries.get(routeId);
      if (!entry || !pickups || JSON.stringify(pickups) === JSON.stringify(entry.route.pickups ?? [])) return;
      put({ ...entry, route: { ...entry.route, pickups }, held: entry.held && { ...entry.held, pickups } });
    },
    /** For a server that has gone back: what is on screen stays, but gives way to whatever the server says next. */
    rewind: () =>
      Promise.all(
        [...entries.values()].map(({ route, held, change }) =>
          put({ route: asOldest(withAllReplies(route)), held: held && asOldest(held), change }),
        ),
      ),
    erase: () => enqueue(async () => rows.remove(await rows.keys(prefix))),

    /** Takes the whole list. A cached route that is not on it is no longer this driver's. */
    receiveAll(routes) {
      const missing = [...entries.values()].filter(({ route }) => !routes.some(({ id }) => id === route.id));
      const { today } = stores.routes.getState();
      const hadOthers = missing.length < entries.size || missing.some(({ route }) => route.date === today);
      routes.forEach((route) => receive(route, hadOthers));
      missing.forEach(({ route }) => receive({ ...route, stops: [], driverId: null }));
    },

    /** Applies what was held for a stop that is no longer checked in. */
    release() {
      for (const entry of [...entries.values()].filter(({ held }) => held)) {
        const next = released(entry);
        if (next !== entry) put(next);
      }
    },

    async dismiss(change) {
      const entry = change && [...entries.values()].find((each) => each.change === change);
      if (entry) await put({ ...entry, change: null });
    },

    /** Copies the replies in the outbox into their routes, and resolves once that is on disk. */
    async absorbReplies() {
      for (const [id, entry] of entries) entries.set(id, { ...entry, route: withAllReplies(entry.route) });
      await Promise.all([...entries.keys()].map(persist));
    },
  };
}
