// The order in which a route's open stops will be served. Every function takes a route: its `stops` in sequence, and
// what its driver has `said`.
import { distanceM } from './geo.js';
import { ONE_DOOR_M } from './policy.js';
import { checkedInStop, isAhead, isDriven } from './stop-state.js';

export const atOneDoor = (a, b) => distanceM(a, b) <= ONE_DOOR_M;

/** The stops that this route's van has been to, in the order that it went. */
export const visitedStops = ({ stops, vehicleId }) =>
  stops
    // A driver with two routes may have been there in their other van.
    .filter((stop) => isDriven(stop) && (!stop.vehicleId || stop.vehicleId === vehicleId))
    .sort((a, b) => (a.checkInAt === b.checkInAt ? a.seq - b.seq : a.checkInAt < b.checkInAt ? -1 : 1));

/** The first stop of each visit to a door. Handing over its other parcels says nothing of where the driver goes next. */
export const visitedDoors = (route) =>
  visitedStops(route)
    // A phone keeps a stop that has left the route until its visit is sent, but its seq no longer means anything.
    .filter((stop) => !stop.isUnlisted)
    .filter((stop, i, visited) => i === 0 || !atOneDoor(stop.order, visited[i - 1].order));

const inTheirTurn = ({ stops, said }) => stops.filter((stop) => isAhead(stop) && !said.putOff.includes(stop.id));

/** A driver who has begun stops 3 and 4 in a row has passed over 2. */
export function passedOverStops(route) {
  const doors = visitedDoors(route);
  const passedBelow = Math.max(...doors.slice(1).map((stop, i) => Math.min(stop.seq, doors[i].seq)));
  return inTheirTurn(route).filter((stop) => stop.seq < passedBelow);
}

function pendingStops(route) {
  const passedOver = passedOverStops(route);
  return [
    ...inTheirTurn(route).filter((stop) => !passedOver.includes(stop)),
    ...passedOver,
    ...route.said.putOff.flatMap((id) => route.stops.filter((stop) => stop.id === id && isAhead(stop))),
  ];
}

/** The Pending stop that the driver has said they are driving to. */
export const headingStop = ({ stops, said }) => stops.find((stop) => stop.id === said.heading?.stopId && isAhead(stop));

/** The checked-in stop, the one that the driver is heading for, the rest by sequence, then those passed over or put off. */
export const upcomingStops = (route) =>
  [...new Set([checkedInStop(route.stops), headingStop(route), ...pendingStops(route)])].filter(Boolean);

/** The Pending stop that follows the last one visited, by sequence. */
export function followingStop(route) {
  const lastSeq = visitedDoors(route).at(-1)?.seq ?? -Infinity;
  return inTheirTurn(route).find((stop) => stop.seq > lastSeq);
}

/** True for any stop but the first Pending one not put off, the one after the last visited, and others at their doors. */
export function isOutOfSequence(route, stopId) {
  const { order } = route.stops.find((stop) => stop.id === stopId);
  const expected = [inTheirTurn(route)[0], pendingStops(route)[0], followingStop(route), visitedStops(route).at(-1)];
  return !expected.some((stop) => stop && atOneDoor(stop.order, order));
}
