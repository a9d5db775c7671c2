// What a driver says about their route. Like the work at a door, each action writes one row and only then shows. Each
// resolves to false if it had nothing new to say.
import { isWithinDay } from '@route-manager/core/said';
import { isAhead } from '@route-manager/core/stop-state';
import { toIso } from '@route-manager/core/time';
import { Failure } from '../services/failure.js';

const isOnBreak = ({ said }) => said.breaks.some(({ endedAt }) => !endedAt);
const hasAhead = (route, stopId) => route?.stops.some((stop) => stop.id === stopId && isAhead(stop));

export function createRouteEvents({ clock, act }, { outbox, routes }) {
  const isDue = (route) => route && isWithinDay(route, toIso(clock.now()));

  /** An action that records the event, if any, that `eventFor(route, input)` gives for `routeOf(input)`. */
  const saying = (routeOf, eventFor) => (input) =>
    act(async () => {
      const route = routeOf(input);
      const event = eventFor(route, input);
      if (event) await outbox.addToRoute(route, event);
      return Boolean(event);
    });

  const routeOfStop = (stopId) => routes.byId(routes.placeOf(stopId)?.routeId);
  const routeOfCollection = (id) => routes.all().find(({ stops }) => stops.some((stop) => stop.collectFrom?.id === id));

  return {
    headFor: saying(routes.worked, (route, stopId) => {
      if (!isDue(route) || (stopId && !hasAhead(route, stopId))) return null;
      const { heading, latest } = route.said;
      const isSaid = latest && (heading?.stopId ?? null) === stopId && !isOnBreak(route);
      return !isSaid && { type: 'heading', stopId };
    }),

    putOff: saying(routeOfStop, (route, stopId) => {
      if (!hasAhead(route, stopId)) throw new Failure('stop_changed');
      const { putOff, heading } = route.said;
      return (putOff.at(-1) !== stopId || heading?.stopId === stopId) && { type: 'later', stopId };
    }),

    startBreak: saying(routes.worked, (route, minutes) => {
      if (!isDue(route)) throw new Failure('no_route');
      return !isOnBreak(route) && { type: 'break', minutes };
    }),

    endBreak: saying(routes.worked, (route) => route && isOnBreak(route) && { type: 'break_end' }),

    collected: saying(routeOfCollection, (route, collectionId) => {
      if (!route) throw new Failure('no_route');
      return !route.said.collected.some(({ id }) => id === collectionId) && { type: 'collected', collectionId };
    }),
  };
}
