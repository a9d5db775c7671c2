// What a driver says about their route. Like the work at a door, each action writes one row and only then shows, and
// actions take turns, so a double tap meets the result of the first.
import { isWithinDay } from '@route-manager/core/said';
import { toIso } from '@route-manager/core/time';
import { Failure } from '../services/failure.js';
import { createTurns } from './in-turn.js';

const isOnBreak = ({ said }) => said.breaks.some(({ endedAt }) => !endedAt);
const isPending = ({ stops }, stopId) => stops.some(({ id, status }) => id === stopId && status === 'Pending');

export function createRouteEvents({ clock, stores, signal }, { outbox, routes, onRecorded }) {
  const inTurn = createTurns();
  const todays = () => stores.routes.getState().todayRouteId;

  /** Records the event that `eventFor(route)` gives. Resolves to false if it gives none, having nothing new to say. */
  const say = (routeIdOf, eventFor) =>
    inTurn(async () => {
      if (signal.aborted) throw new Failure('signed_out');
      const route = routes.all().find(({ id }) => id === routeIdOf());
      const event = eventFor(route);
      if (!event) return false;
      await outbox.addToRoute(route, { ...event, routeVersion: route.version });
      onRecorded();
      return true;
    });

  const isDue = (route) => route && isWithinDay(route, toIso(clock.now()));
  function demand(route) {
    if (!route) throw new Failure('no_route');
    return route;
  }

  return {
    headFor: (stopId) =>
      say(todays, (route) => {
        if (!isDue(route) || (stopId && !isPending(route, stopId))) return null;
        const { heading, latest } = route.said;
        const isSaid = latest && (heading?.stopId ?? null) === stopId && !isOnBreak(route);
        return !isSaid && { type: 'heading', stopId };
      }),

    putOff: (stopId) =>
      say(
        () => routes.placeOf(stopId)?.routeId,
        (route) => {
          if (!route || !isPending(route, stopId)) throw new Failure('stop_changed');
          const { putOff, heading } = route.said;
          return (putOff.at(-1) !== stopId || heading?.stopId === stopId) && { type: 'later', stopId };
        },
      ),

    startBreak: (minutes) =>
      say(todays, (route) => !isOnBreak(demand(isDue(route) && route)) && { type: 'break', minutes }),

    endBreak: () => say(todays, (route) => route && isOnBreak(route) && { type: 'break_end' }),

    collected: (collectionId) =>
      say(
        () => routes.all().find(({ stops }) => stops.some((stop) => stop.collectFrom?.id === collectionId))?.id,
        (route) =>
          !demand(route).said.collected.some(({ id }) => id === collectionId) && { type: 'collected', collectionId },
      ),
  };
}
