// Turns cached routes into the routes that the driver sees, and picks the one for Today. A stop that has not changed
// stays the same object, so a tap redraws one row however long the route is.
import { bearsOnSaid, isWithinDay, saidAfter } from '@route-manager/core/said';
import { scannedCodes } from '@route-manager/core/scans';
import { isOffDuty } from '@route-manager/core/standing';
import { forgottenCheckOuts, isStillOwed, isRouteFinished } from '@route-manager/core/stop-state';
import { MINUTE, offsetAt, toIso } from '@route-manager/core/time';
import { viewOfStop, visitAt } from './stop-view.js';

export const sameItems = (a, b) => a.length === b.length && a.every((item, i) => item === b[i]);

/** The newest `said` that the server has sent, with the route itself or in reply to one of `items`. */
export const newestSaid = (route, items) =>
  items.reduce(
    (newest, { reply }) =>
      reply?.routeId === route.id && reply.said?.revision > newest.revision ? reply.said : newest,
    route.said,
  );

export const itemsOn = (route, outbox) => [
  ...outbox.ofRoute(route.id),
  ...route.stops.flatMap(({ id }) => outbox.ofStop(id)),
];

export function createViewer({ owner, clock }, { outbox, usualPolicy }) {
  const stopMemos = new WeakMap();
  const routeMemos = new WeakMap();

  function placeOf(cached, routeId) {
    const items = outbox.ofStop(cached.id);
    const skewMs = clock.skewMs();
    const policy = cached.status === 'CheckedIn' || items.length > 0 ? usualPolicy() : null;
    let memo = stopMemos.get(cached);
    if (memo?.items !== items || memo.skewMs !== skewMs || memo.policy !== policy) {
      const stop = viewOfStop(cached, items, { owner, corrected: clock.corrected });
      memo = { items, skewMs, policy, place: { stop, visit: visitAt(stop, items, policy), routeId } };
      stopMemos.set(cached, memo);
    }
    return memo.place;
  }

  function saidOf(cached, former) {
    const items = itemsOn(cached, outbox);
    const unsent = items
      .filter(({ event, state }) => event && state === 'waiting' && bearsOnSaid(event))
      .sort((a, b) => a.counter - b.counter);
    const said = unsent.reduce(
      (before, item) => {
        const event = { stopId: item.stopId, ...item.event, at: clock.corrected(item), counter: item.counter };
        return saidAfter({ ...cached, said: before }, event);
      },
      newestSaid(cached, items),
    );
    return JSON.stringify(said) === JSON.stringify(former) ? former : said;
  }

  /** `{ route, places }`, where each place is `{ stop, visit, routeId }`. */
  return function viewOf(cached) {
    const plain = cached.stops.map((stop) => placeOf(stop, cached.id));
    const forgotten = forgottenCheckOuts(
      plain.map(({ stop }) => stop),
      clock.now(),
    );
    const checkOuts = new Map(forgotten.map((checkOut) => [checkOut.id, checkOut]));
    const places = plain.map((place) => {
      if (!checkOuts.has(place.stop.id)) return place;
      place.checkedOut ??= { ...place, stop: { ...place.stop, ...checkOuts.get(place.stop.id) } };
      return place.checkedOut;
    });
    const memo = routeMemos.get(cached);
    const events = outbox.ofRoute(cached.id);
    if (memo?.events === events && sameItems(memo.places, places)) return memo;
    const stops = places.map(({ stop }) => stop);
    const said = saidOf(cached, memo?.route.said);
    const loaded = scannedCodes(events.map(({ event }) => event));
    const owed = stops.flatMap((stop) => (isStillOwed(stop) && !cached.gone ? stop.id : []));
    const finished = isRouteFinished(stops) && owed.length === 0;
    const view = { events, places, route: { ...cached, stops, said, loaded, owed, finished } };
    routeMemos.set(cached, view);
    return view;
  };
}

export const dateAt = (org, now) => toIso(now + offsetAt(org.utcOffsets, now) * MINUTE).slice(0, 10);

/** A night route while its shift runs, then today's or one that starts just after midnight, then an earlier one that is only overrunning. */
export function routeForToday(routes, { today, now }) {
  const earlier = routes.filter((route) => route.date < today && !route.finished);
  const todays = routes.filter((route) => route.date === today);
  return (
    earlier.findLast((route) => now < Date.parse(route.shiftEndAt)) ??
    todays.find((route) => !route.finished) ??
    routes.find((route) => route.date > today && isWithinDay(route, toIso(now))) ??
    todays.at(-1) ??
    earlier.findLast((route) => !isOffDuty(route, { now })) ??
    null
  );
}
