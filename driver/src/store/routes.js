// Publishes the routes store from the cache and the outbox, and sounds the one alert for a change.
import { awaitsCheckOut, checkedInStop } from '@route-manager/core/stop-state';
import { upcomingStops } from '@route-manager/core/upcoming';
import { createRouteCache } from './route-cache.js';
import { createViewer, dateAt, routeForToday, sameItems } from './route-view.js';
import { isAtDoor } from './stop-view.js';

// A stop that moves between two of the driver's routes is on both until each is updated. The copy that they are checked
// in at has to be the one that they can reach.
function placesOf(views) {
  const places = new Map();
  for (const place of views.flatMap((view) => view.places)) {
    if (!places.has(place.stop.id) || isAtDoor(place.stop)) places.set(place.stop.id, place);
  }
  return places;
}

const leavingIn = ({ route, held }) =>
  held
    ? route.stops.map(({ id }) => id).filter((id) => !held.stops.some((stop) => stop.id === id && !stop.removed))
    : [];

export function createRoutes(day, outbox) {
  const { device, rows, owner, signal, clock, stores, publish, inBackground } = day;
  const viewOf = createViewer(day, { outbox, usualPolicy: () => saved.get().org?.proofPolicy ?? null });
  const cache = createRouteCache(day, { outbox, viewOf });
  const saved = rows.record(`org/${owner}`, { defaults: { org: null }, signal });
  const alerted = new WeakSet();
  let chosen = null;
  let usualId = null;
  let heard = null;

  /** Why the planner took away the stop that the driver is at, if they did. */
  function withdrawalOf(stop, { route, held }) {
    const reply = outbox.ofStop(stop.id).findLast((item) => item.reply)?.reply;
    const listed = held?.stops.find(({ id }) => id === stop.id);
    if (listed) return listed.removed;
    const hasLeft = reply && (held || reply.routeId !== route.id);
    return reply?.removed ?? stop.removed ?? (hasLeft ? 'moved' : null);
  }

  function withdrawnOf(entries, views) {
    const at = views.findIndex(({ route }) => checkedInStop(route.stops));
    const atDoor = views[at] && checkedInStop(views[at].route.stops);
    const reason = atDoor && withdrawalOf(atDoor, entries[at]);
    if (!reason) return null;
    const { withdrawn } = stores.routes.getState();
    return withdrawn?.stopId === atDoor.id && withdrawn.reason === reason
      ? withdrawn
      : { stopId: atDoor.id, name: atDoor.order.customerName, reason };
  }

  const bannerOf = (byUrgency) => byUrgency.map((route) => cache.changeOf(route?.id)).find(Boolean) ?? null;

  function alertOnce(news, quietly) {
    const fresh = news.filter((item) => item && !alerted.has(item));
    fresh.forEach((item) => alerted.add(item));
    const isWanted = !quietly && !signal.aborted && stores.settings.getState().soundOn;
    if (fresh.length > 0 && isWanted) inBackground(device.chime());
  }

  // "No route dispatched yet" is the server's to say. Until it has, an empty cache proves nothing.
  function loadState(route) {
    if (route || heard) return 'ready';
    return heard === null ? 'loading' : 'unreachable';
  }

  function show({ quietly = false } = {}) {
    cache.release();
    const { org } = saved.get();
    const entries = org ? cache.entries() : [];
    const views = entries.map((entry) => viewOf(entry.route));
    const routes = views.map((view) => view.route).filter((route) => route.stops.length > 0);
    const now = clock.now();
    const today = org && dateAt(org, now);
    const usual = routeForToday(routes, { today, now });
    // A choice lasts for the day that it was made on. Another day's route is only looked at, unless it is left
    // over from an earlier day and there is no other.
    const route = (chosen?.on === today && routes.find(({ id }) => id === chosen.routeId)) || usual;
    const todays = (usual ? route.date === usual.date : route?.date < today) ? route : usual;
    // A route that arrives behind a preview would otherwise go unseen.
    if (usual && usual.id !== usualId && route !== todays) cache.announce(usual.id);
    usualId = usual?.id ?? null;
    const stops = route?.stops ?? [];
    const atDoor = checkedInStop(stops);
    const others = routes.filter((other) => other !== route && (!other.finished || other.date === today));
    const leaving = entries.flatMap(leavingIn);
    const { otherRoutes, leavingIds } = stores.routes.getState();
    const change = bannerOf([todays, route, ...entries.map((each) => each.route).filter(({ gone }) => gone)]);
    const withdrawn = withdrawnOf(entries, views);

    publish('routes', {
      load: loadState(route),
      route,
      todayRouteId: todays?.id ?? null,
      otherRoutes: sameItems(others, otherRoutes) ? otherRoutes : others,
      today,
      org,
      nextStopId: (route && upcomingStops(route)[0]?.id) ?? null,
      checkedInStopId: atDoor?.id ?? null,
      checkOutStopId: stops.findLast(awaitsCheckOut)?.id ?? null,
      change,
      withdrawn,
      leavingIds: sameItems(leaving, leavingIds) ? leavingIds : leaving,
      places: placesOf(views),
    });
    alertOnce([change, withdrawn], quietly);
  }

  const placeOf = (stopId) => stores.routes.getState().places.get(stopId);
  /** Every cached route as the driver sees it. */
  const all = () => cache.entries().map((entry) => viewOf(entry.route).route);

  return {
    cache,
    show,
    placeOf,
    load: () => Promise.all([cache.load(), saved.load()]),
    all,

    /** Notes whether the last attempt to fetch routes got an answer. */
    heardFromServer(answered) {
      heard = answered;
    },
    receiveOrg(org) {
      if (JSON.stringify(org) !== JSON.stringify(saved.get().org)) inBackground(saved.force({ org }));
    },

    choose(routeId) {
      chosen = { routeId, on: stores.routes.getState().today };
    },

    actions: {
      async dismissChange() {
        const written = cache.dismissChanges(stores.routes.getState().change);
        show();
        await written;
      },
    },
  };
}
