// Turns cached routes into the routes that the driver sees, and picks the one for Today. A stop that has not changed
// stays the same object, so a tap redraws one row however long the route is.
import { isAtDoor, viewOfStop } from '@route-manager/core/driver-stop';
import { bearsOnSaid, isOverruled, isWithinDay, saidAfter } from '@route-manager/core/said';
import { scannedCodes } from '@route-manager/core/scans';
import { isOffDuty } from '@route-manager/core/standing';
import {
  awaitsCheckOut,
  forgottenCheckOuts,
  isAhead,
  isOnRoute,
  isRouteFinished,
  lastActionAt,
} from '@route-manager/core/stop-state';
import { MINUTE, offsetAt, toIso } from '@route-manager/core/time';
import { inOrder } from './outbox.js';

export const NO_VISIT = { scans: [], proofs: [], policy: null };

/**
 * The scans and proofs of the present visit, and the proof policy that was in force at its check-in. A visit that was begun
 * on another phone has what that phone sent, and the `usualPolicy`.
 */
function visitAt(stop, items, usualPolicy) {
  // A server that was restored from a backup may have forgotten a reopen.
  const current = items.filter((item) => item.attempt >= stop.attempt);
  if (current.length === 0 && !isAtDoor(stop)) return NO_VISIT;
  const sent = stop.visit?.attempt === stop.attempt ? stop.visit : NO_VISIT;
  const fromAnotherPhone = (list) => list.filter(({ id }) => !current.some((item) => item.id === id));
  return {
    scans: scannedCodes([...fromAnotherPhone(sent.scans), ...current.flatMap(({ event }) => event ?? [])]),
    proofs: [
      ...fromAnotherPhone(sent.proofs).map((proof) => ({ ...proof, file: null, removable: false })),
      ...current
        .filter((item) => item.proof)
        .map(({ id, at, proof, file }) => ({ id, at, ...proof, file: file?.name ?? null, removable: isAtDoor(stop) })),
    ],
    policy: current.findLast((item) => item.policy)?.policy ?? usualPolicy,
  };
}

/** False for a route that is finished, and for one that has only owed stops, which wait for the planner. */
export const hasWorkLeft = ({ stops }) => stops.some((stop) => isAhead(stop) || isAtDoor(stop) || awaitsCheckOut(stop));

const stopOf = (route, stopId) => route.stops.find(({ id }) => id === stopId);

/**
 * The newest `said` that the server has sent, with the route itself or in reply to one of `items`. A reply never undoes a
 * Later: that takes the planner's new version of the route, which brings its banner.
 */
export function newestSaid(route, items) {
  const sent = items.filter(({ state }) => state === 'sent');
  const replies = sent.flatMap(({ reply }) => (reply?.routeId === route.id && reply.said) || []);
  const said = replies.reduce((newest, other) => (other.revision > newest.revision ? other : newest), route.said);
  const laters = sent.flatMap(({ event }) => (event?.type === 'later' ? event : []));
  const standing = laters.filter((later) => !isOverruled(route, stopOf(route, later.stopId), later));
  const shown = new Set([...route.said.putOff, ...standing.map(({ stopId }) => stopId)]);
  const isUndone = (stop) => stop && isAhead(stop) && !said.putOff.includes(stop.id);
  return { ...said, putOff: [...[...shown].filter((id) => isUndone(stopOf(route, id))), ...said.putOff] };
}

// This runs on every tap, and `flatMap` is many times slower over a day's items.
export const itemsOn = (route, outbox) =>
  outbox.about(route.id).concat(...route.stops.map(({ id }) => outbox.about(id)));

export function createViewer({ owner, clock }, { outbox, usualPolicy }) {
  const stopMemos = new WeakMap();
  const routeMemos = new WeakMap();
  const eventMemos = new WeakMap();

  function placeOf(cached, routeId) {
    const items = outbox.about(cached.id);
    const skewMs = clock.skewMs();
    const policy = isAtDoor(cached) || items.length > 0 ? usualPolicy() : null;
    let memo = stopMemos.get(cached);
    if (memo?.items !== items || memo.skewMs !== skewMs || memo.policy !== policy) {
      const stop = viewOfStop(cached, items, { owner, corrected: clock.corrected });
      memo = { items, skewMs, policy, place: { stop, visit: visitAt(stop, items, policy), routeId } };
      stopMemos.set(cached, memo);
    }
    return memo.place;
  }

  function eventOf(item) {
    const skewMs = clock.skewMs();
    if (eventMemos.get(item)?.skewMs !== skewMs)
      eventMemos.set(item, { skewMs, event: { ...item, ...item.event, at: clock.corrected(item) } });
    return eventMemos.get(item).event;
  }

  function saidOf(route, former) {
    const items = itemsOn(route, outbox);
    const unsent = items.filter(({ event, state }) => state === 'waiting' && event && bearsOnSaid(event)).sort(inOrder);
    let said = newestSaid(route, items);
    for (const event of unsent.map(eventOf)) {
      const isVoid = event.type === 'later' && isOverruled(route, stopOf(route, event.stopId), event);
      if (!isVoid) said = saidAfter({ ...route, said }, event);
    }
    return JSON.stringify(said) === JSON.stringify(former) ? former : said;
  }

  /** `{ route, places }`, where each place is `{ stop, visit, routeId }`. */
  return function viewOf(cached) {
    const plain = cached.stops.map((stop) => placeOf(stop, cached.id)).filter(({ stop }) => isOnRoute(stop));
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
    const events = outbox.about(cached.id);
    const isSame = (former) => former.length === places.length && former.every((place, i) => place === places[i]);
    if (memo?.events === events && isSame(memo.places)) return memo;
    const stops = places.map(({ stop }) => stop);
    const said = saidOf({ ...cached, stops }, memo?.route.said);
    const loaded = scannedCodes(events.map(({ event }) => event));
    const gone = cached.driverId !== owner;
    const finished = gone ? !hasWorkLeft({ stops }) : isRouteFinished(stops);
    const view = { events, places, route: { ...cached, stops, said, loaded, gone, finished } };
    routeMemos.set(cached, view);
    return view;
  };
}

export const dateAt = (org, now) => toIso(now + offsetAt(org.utcOffsets, now) * MINUTE).slice(0, 10);

function lastWorkedAt({ stops, driverId, vehicleId }) {
  const own = stops.filter((stop) => stop.driverId === driverId && (stop.vehicleId ?? vehicleId) === vehicleId);
  return Math.max(0, ...own.map((stop) => Date.parse(lastActionAt(stop))));
}

/**
 * A night route while its shift runs, then today's or one that starts just after midnight, then an earlier one that is only
 * overrunning. Of two on one day, the driver stays on the one that they last worked until it has no work left.
 */
export function routeForToday(routes, { today, now }) {
  const earlier = routes.filter((route) => route.date < today && hasWorkLeft(route));
  const todays = routes.filter((route) => route.date === today).sort((a, b) => lastWorkedAt(b) - lastWorkedAt(a));
  return (
    earlier.findLast((route) => now < Date.parse(route.shiftEndAt)) ??
    todays.find(hasWorkLeft) ??
    routes.find((route) => route.date > today && isWithinDay(route, toIso(now))) ??
    todays.find((route) => !route.finished) ??
    todays[0] ??
    routes.findLast((route) => route.date < today && !route.finished && !isOffDuty(route, { now })) ??
    null
  );
}
