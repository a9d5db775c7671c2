// The order in which a route's open stops will be served. The list's highlight, the ETA, the emails and the position
// that a customer may see all come from here. Every function takes a route's stops in sequence.
import { checkedInStop, isClosed } from './stop-state.js';

/** The stops that this route's van has been to, in the order that it went. */
export const visitedStops = (stops) =>
  stops
    .filter((stop) => stop.status !== 'Pending' && !stop.elsewhere)
    .sort((a, b) => (a.checkInAt === b.checkInAt ? a.seq - b.seq : a.checkInAt < b.checkInAt ? -1 : 1));

/** The checked-in stop, then Pending stops by sequence. One passed by two served stops in a row goes to the end. */
export function upcomingStops(stops) {
  const served = visitedStops(stops).filter(isClosed);
  const passedBelow = served.reduce(
    (highest, stop, i) => (i === 0 ? highest : Math.max(highest, Math.min(stop.seq, served[i - 1].seq))),
    -Infinity,
  );
  const pending = stops.filter((stop) => stop.status === 'Pending');
  const current = checkedInStop(stops);
  return [
    ...(current ? [current] : []),
    ...pending.filter((stop) => stop.seq >= passedBelow),
    ...pending.filter((stop) => stop.seq < passedBelow),
  ];
}

/** True for any Pending stop but the first one, the next one and the one after the last visited. */
export function isOutOfSequence(stops, stopId) {
  const pending = stops.filter((stop) => stop.status === 'Pending');
  const lastSeq = visitedStops(stops).at(-1)?.seq ?? -Infinity;
  const expected = [pending[0], upcomingStops(stops)[0], pending.find((stop) => stop.seq > lastSeq)];
  return !expected.some((stop) => stop?.id === stopId);
}
