// Publishes the routes store from the cache and the outbox, and sounds the one alert for a change.
import { isAtDoor, withdrawalOf } from '@route-manager/core/driver-stop';
import { isOffDuty } from '@route-manager/core/standing';
import { awaitsCheckOut, checkedInStop, isOpen } from '@route-manager/core/stop-state';
import { upcomingStops } from '@route-manager/core/upcoming';
import { createRouteCache } from './route-cache.js';
import { createViewer, dateAt, hasWorkLeft, routeForToday } from './route-view.js';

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
    ? route.stops.map(({ id }) => id).filter((id) => !held.stops.some((stop) => stop.id === id && isOpen(stop)))
    : [];

export function createRoutes(day, outbox) {
  const { device, rows, owner, signal, clock, stores, publish, inBackground } = day;
  const viewOf = createViewer(day, { outbox, usualPolicy: () => saved.get().org?.proofPolicy ?? null });
  const cache = createRouteCache(day, { outbox, viewOf });
  const saved = rows.record(`org/${owner}`, { defaults: { org: null }, signal });
  const alerted = new WeakSet();
  let chosen = null;
  let answered = null;

  function withdrawnIn(entry) {
    const stop = checkedInStop(viewOf(entry.route).route.stops);
    const reason = stop && withdrawalOf(stop, outbox.about(stop.id), entry);
    return reason && { stopId: stop.id, name: stop.order.customerName, reason };
  }

  function alertOnce(news, quietly) {
    const fresh = news.filter((item) => item && !alerted.has(item));
    fresh.forEach((item) => alerted.add(item));
    const isWanted = !quietly && !signal.aborted && stores.settings.getState().soundOn;
    if (fresh.length > 0 && isWanted) inBackground(device.chime());
  }

  // "No route dispatched yet" is the server's to say. Until it has, an empty cache proves nothing.
  function loadState(route, today) {
    if (route) return 'ready';
    if (all().some(({ date }) => date === today)) return 'takenAway';
    return answered === null ? 'loading' : answered ? 'ready' : 'unreachable';
  }

  /** The `route` to show, and the one that is being `worked`. They differ while the driver only looks at another. */
  function pick(routes, { today, now }) {
    const usual = routeForToday(routes, { today, now });
    const choice = chosen?.on === today && routes.find(({ id }) => id === chosen.routeId);
    // A choice lasts for the day that it was made on, or until the driver has worked that route to its end.
    const route = choice && (hasWorkLeft(choice) || !chosen.hadWork) ? choice : usual;
    const isWorkable = route && hasWorkLeft(route) && (usual ? route.date === usual.date : route.date < today);
    return { route, worked: isWorkable ? route : usual };
  }

  function show({ quietly = false } = {}) {
    cache.release();
    const { org } = saved.get();
    const entries = org ? cache.entries() : [];
    const views = entries.map((entry) => viewOf(entry.route));
    const cached = views.map((view) => view.route);
    const routes = cached.filter(
      ({ stops, gone, offRoad, pickups }) => stops.length > 0 || (!gone && (offRoad || pickups?.length > 0)),
    );
    const now = clock.now();
    const today = org && dateAt(org, now);
    const { route, worked } = pick(routes, { today, now });
    const stops = route?.stops ?? [];
    const isNews = (each) => each.date === today || (each.gone && !isOffDuty(each, { now }));
    const announced = [worked, route, ...cached.filter(isNews)];
    const changeOf = (shown) => entries[cached.indexOf(shown)]?.change;

    publish('routes', {
      load: loadState(route, today),
      route,
      todayRouteId: worked?.id ?? null,
      otherRoutes: routes.filter((other) => other !== route && (!other.finished || other.date === today)),
      today,
      org,
      nextStopId: (route && upcomingStops(route)[0]?.id) ?? null,
      checkedInStopId: checkedInStop(stops)?.id ?? null,
      checkOutStopId: stops.findLast(awaitsCheckOut)?.id ?? null,
      change: announced.map(changeOf).find(Boolean) ?? null,
      withdrawn: entries.map(withdrawnIn).find(Boolean) ?? null,
      leavingIds: entries.flatMap(leavingIn),
      places: placesOf(views),
    });
    const { change, withdrawn } = stores.routes.getState();
    alertOnce([change, withdrawn], quietly);
  }

  /** Every cached route as the driver sees it. */
  const all = () => cache.entries().map((entry) => viewOf(entry.route).route);
  const byId = (routeId) => all().find(({ id }) => id === routeId);

  return {
    cache,
    show,
    all,
    byId,
    worked: () => byId(stores.routes.getState().todayRouteId),
    placeOf: (stopId) => stores.routes.getState().places.get(stopId),
    load: () => Promise.all([cache.load(), saved.load()]),

    /** Notes whether the last attempt to fetch routes got an answer. */
    noteAnswer(came) {
      answered = came;
    },
    receiveOrg(org) {
      if (JSON.stringify(org) !== JSON.stringify(saved.get().org)) inBackground(saved.force({ org }));
    },
    choose(routeId) {
      const route = byId(routeId);
      chosen = route && { routeId, on: stores.routes.getState().today, hadWork: hasWorkLeft(route) };
    },
    async dismissChange() {
      const written = cache.dismiss(stores.routes.getState().change);
      show();
      await written;
    },
  };
}
