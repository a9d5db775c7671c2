// What Plan, Live and the printed route read from a route: its stops in running order, what is left, and its hours.
import { joined } from '../utils/format.js';

export const inState = (stops, ...states) => stops.filter((stop) => states.includes(stop.state));
/** Unlike a stop's state, its result allows for a day that has been closed or has ended. */
export const withResult = (stops, ...results) => stops.filter((stop) => results.includes(stop.result));
export const stopsLeft = (stops) => withResult(stops, 'ahead', 'at_door', 'owed').length;

/** The route with its stops in the order that they were and will be served, which a driver can change. */
function inRunningOrder(route) {
  if (!route.upcoming) return route;
  const places = new Map(route.upcoming.map((id, place) => [id, place]));
  const placeOf = (stop) => places.get(stop.id) ?? (['ahead', 'owed'].includes(stop.state) ? Infinity : -1);
  const byPlace = (a, b) => placeOf(a) - placeOf(b) || Date.parse(a.checkInAt) - Date.parse(b.checkInAt) || 0;
  return { ...route, stops: route.stops.toSorted(byPlace) };
}

// A van that is off the road, or whose day has ended, will make no more calls.
const isGoingOn = ({ vehicle, offRoad = vehicle.offRoad, stops }) => !offRoad && stopsLeft(stops) > 0;

/** A plan or a live board with its routes in running order, each with the `pickups` that other vans will make from it. */
export function asRunning(day) {
  const routes = day.routes.map((route) => (isGoingOn(route) ? route : { ...route, interludes: [] }));
  const calls = routes.flatMap(({ vehicle, interludes = [] }) => interludes.map((call) => ({ ...call, vehicle })));
  const pickupsFrom = ({ vehicle }) => calls.filter(({ collection }) => collection?.vehicleId === vehicle.id);
  return { ...day, routes: routes.map((route) => ({ ...inRunningOrder(route), pickups: pickupsFrom(route) })) };
}

function callWords({ collection }) {
  if (!collection) return 'break';
  return collection.vehicleId ? `meets ${collection.vehicleName}` : 'loads at the depot';
}

/** "leaves 07:15 · break 12:10 · back 15:02", with any calls for parcels. */
export function hoursOf(route, time) {
  const { hasLeft, departAt, backAt = route.returnAt, interludes = [], pickups } = route;
  const own = [
    !hasLeft &&
      `${route.dispatchedAt !== null && Date.parse(departAt) < Date.now() ? 'due out' : 'leaves'} ${time(departAt)}`,
    ...interludes.map((call) => `${callWords(call)} ${time(call.from)}`),
    route.noBreakDue && 'no break due',
    `back ${time(backAt)}`,
  ];
  const others = pickups.map(({ vehicle, from }) => `${vehicle.name} comes for parcels ${time(from)}`);
  return joined([...(backAt && isGoingOn(route) ? own : []), ...others]);
}
